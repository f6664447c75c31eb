import { expect, test } from 'vitest';
import { namesUsed } from './shakenLibraries';

const namesIn = (...texts: string[]) =>
  namesUsed(
    'lib',
    texts.map((text) => ({ text, loader: 'tsx' })),
  );

test('finds names, renamed ones, the default and re-exports, and leaves out types and other libraries', () => {
  expect(
    namesIn(
      `import Main, {\n  a,\n  b as c,\n  type T,\n} from 'lib';\nimport { x } from 'other';\nuse(<Main />, a as T, c, x);`,
      `import type { U } from 'lib';\nexport { d as e } from 'lib';`,
    ),
  ).toEqual(['a', 'b', 'd', 'default']);
});

test("finds a namespace's members, with type arguments too, but not its types", () => {
  const source = `import * as z from 'lib';\nexport const form: z.infer<z.Kind> = z\n  .pipe(z.custom<string>(), z.NEVER);`;
  expect(namesIn(source)).toEqual(['NEVER', 'custom', 'pipe']);
});

test('stops the build where it cannot tell what is used', () => {
  expect(() => namesIn(`const { a } = require('lib');`)).toThrow('only with import statements');
});
