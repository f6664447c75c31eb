import { resolve } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { findUnusedParts } from './emptiedModules';
import { namesImported } from './namesImported';
import { shakeLibraries } from './shakenLibraries';

const APP = resolve('src/App.tsx');
const STRANGER = resolve('node_modules/stranger/index.js');

describe('the names that the app imports', () => {
  const namesIn = (...texts: string[]) =>
    namesImported(
      'lib',
      texts.map((text) => ({ text, fileName: 'sample.tsx' })),
    );

  test('are its named, renamed, default and re-exported ones, without types or other libraries', () => {
    expect(
      namesIn(
        `import Main, {\n  a,\n  b as c,\n  type T,\n} from 'lib';\nimport { x } from 'other';\nuse(<Main />, a as T, c, x);`,
        `import type { U } from 'lib';\nexport { d as e } from "lib";`,
      ),
    ).toEqual(['a', 'b', 'd', 'default']);
  });

  test("are a namespace's members, with type arguments too, but not its types", () => {
    const source = `import * as z from 'lib';\nexport const form: z.infer<z.Kind> = z\n  .pipe(z.custom<string>(), z.NEVER, <z.Part />);`;
    expect(namesIn(source)).toEqual(['NEVER', 'Part', 'custom', 'pipe']);
  });

  test.each([
    `import * as z from 'lib'; const { a } = z;`,
    `import * as z from 'lib'; z[name]();`,
    `import * as z from 'lib'; use({ z });`,
    `import * as z from 'lib'; export { z };`,
    `export * from 'lib';`,
    `export * as z from 'lib';`,
    `import 'lib';`,
    `export { a } from 'lib/part';`,
    `const { a } = require('lib');`,
    'await import(`lib`);',
  ])('cannot be told from %s', (source) => {
    expect(namesIn(`export { b } from 'lib';`, source)).toBeNull();
  });
});

describe('a shaken library', () => {
  test('stays whole when its use cannot be told', () => {
    expect(shakeLibraries(() => null)(APP, 'fflate')).toBeUndefined();
  });

  test('is given to the app, and stops the build when another library imports it', () => {
    const copyFor = shakeLibraries();
    expect(copyFor(APP, 'fflate')).toContain('shaken');
    expect(() => copyFor(STRANGER, 'fflate')).toThrow('imports fflate too');
  });
});

describe('an emptied part', () => {
  const index = resolve('node_modules/react-native-reanimated/src/layoutReanimation/index.ts');
  const isEmptied = (...given: Parameters<typeof findUnusedParts>) =>
    findUnusedParts(...given)(index, './defaultAnimations', 'android');

  test('is left out of this app', () => expect(isEmptied()).toBe(true));

  test.each([
    ['the app imports a name that may need it', () => ['FadeIn'], undefined],
    ['what the app imports cannot be told', () => null, undefined],
    ['a library has been upgraded', undefined, () => '99.0.0'],
  ])('stays, with a warning, when %s', (_, namesOf, versionOf) => {
    const warn = vi.spyOn(console, 'warn').mockImplementation(() => undefined);
    expect(isEmptied(namesOf, versionOf)).toBe(false);
    expect(warn).toHaveBeenCalledOnce();
    warn.mockRestore();
  });

  test('stops the build when a library that was not checked may need it', () => {
    expect(() => findUnusedParts()(STRANGER, 'react-native-reanimated', 'ios')).toThrow('may need a part');
  });
});

test('a joined library is given to every importer, so that there is one of it', () => {
  const copyFor = shakeLibraries();
  expect(copyFor(STRANGER, '@react-navigation/core')).toContain('shaken');
  expect(copyFor(APP, '@react-navigation/core')).toBe(copyFor(STRANGER, '@react-navigation/core'));
});
