import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

const SETTINGS = ['package.json', 'tsconfig.json', '.dependency-cruiser.js', '.dependency-cruiser.web.js'];
const LEAF = 'export const x = 1;';
const from = (source: string) => `export { x } from '${source}';`;
const typeFrom = (source: string) => `import type { X } from '${source}';\nexport type Y = X;`;

/** Runs the project's own command on a `src` that holds only these files. */
function lint(files: Record<string, string>) {
  const cwd = mkdtempSync(join(tmpdir(), 'imports-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  for (const name of SETTINGS) copyFileSync(name, join(cwd, name));
  symlinkSync(resolve('node_modules'), join(cwd, 'node_modules'), 'junction');
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(dirname(join(cwd, 'src', name)), { recursive: true });
    writeFileSync(join(cwd, 'src', name), text);
  }
  const env = { ...process.env, NO_COLOR: '1' };
  const { status, stdout } = spawnSync('npm run lint:imports', { cwd, env, shell: true, encoding: 'utf8' });
  const errors = [...stdout.matchAll(/error ([\w-]+): src\/(\S+)/g)].map(
    ([, rule, file]) => `${rule} ${file}`,
  );
  return { passes: status === 0, errors: errors.sort() };
}

it('fails each import that breaks the layers', () => {
  const cases = [
    ['domain/a.ts', '@/data/leaf', 'upwards'],
    ['domain/b.ts', 'react', 'impure-domain'],
    ['domain/c.ts', 'expo-crypto', 'impure-domain'],
    ['components/form/a.ts', '../../features/bills/leaf', 'upwards'],
    ['state/a.ts', '@/components/leaf', 'upwards'],
    ['i18n/a.ts', '@/state/leaf', 'upwards'],
    ['features/bills/a.ts', '@/data/leaf', 'past-state'],
    ['components/a.ts', '../data/leaf', 'past-state'],
    ['features/bills/b.ts', 'expo-sqlite', 'device'],
    ['features/other/a.ts', '../bills/inner/leaf', 'inside-a-feature'],
    ['state/b.ts', '@/state/missing', 'not-found'],
  ];
  const folders = ['data', 'features/bills', 'features/bills/inner', 'components', 'state'];
  const { passes, errors } = lint({
    ...Object.fromEntries(folders.map((folder) => [`${folder}/leaf.ts`, LEAF])),
    ...Object.fromEntries(cases.map(([file, source]) => [file, from(source)])),
  });
  expect(passes).toBe(false);
  expect(errors).toEqual(expect.arrayContaining(cases.map(([file, , rule]) => `${rule} ${file}`)));
});

it('fails a circle of features, also through a type, a subfolder and unrelated files', () => {
  expect(
    lint({
      'features/a/inner/first.ts': from('@/features/b/leaf'),
      'features/a/leaf.ts': LEAF,
      'features/b/second.ts': typeFrom('../a/leaf'),
      'features/b/leaf.ts': LEAF,
      'features/c/oneWay.ts': from('@/features/a/leaf'),
    }),
  ).toEqual({ passes: false, errors: ['circle-of-features features/a', 'circle-of-features features/b'] });
});

it.each(['egg.ts', 'egg.web.ts'])('fails a circle of files through %s', (egg) => {
  const { passes, errors } = lint({
    'platform/hen.ts': from('./egg'),
    'platform/egg.ts': LEAF,
    [`platform/${egg}`]: from('./hen'),
  });
  expect([passes, errors]).toEqual([false, [expect.stringMatching(/^circle-of-files /)]]);
});

it('passes imports that run downwards, within a feature, or back for a type', () => {
  expect(
    lint({
      'state/a.ts': from('@/data/leaf'),
      'data/leaf.ts': LEAF,
      'platform/a.ts': from('expo-crypto'),
      'domain/shape.ts': from('./user'),
      'domain/user.ts': typeFrom('./shape'),
      'features/a/top.ts': from('./inner/part'),
      'features/a/inner/part.ts': from('../leaf'),
      'features/a/leaf.ts': LEAF,
    }),
  ).toEqual({ passes: true, errors: [] });
});
