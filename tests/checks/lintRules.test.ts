import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { afterAll, describe, expect, it } from 'vitest';

const overrideConfig = [typescript.configs.disableTypeChecked as never];
const eslint = new ESLint({ overrideConfig });
const complaintsAbout = async (code: string, folder: string) =>
  (await eslint.lintText(code, { filePath: `src/${folder}/Sample.tsx` }))[0].messages
    .map(({ message }) => message)
    .join();

it.each([
  '<Text>Hello</Text>',
  '<Text>{ok ? "Yes" : t("no")}</Text>',
  '<Button title="Save" />',
  '<Button label={`Pay ${name}`} />',
  'showToast("Saved")',
])('fails a literal string in a screen: %s', async (code) =>
  expect(await complaintsAbout(`export const sample = ${code};`, 'features/bills')).toContain(
    'comes from the catalogues',
  ),
);

it.each([
  ['domain', '@/data/settings', 'downwards'],
  ['domain', 'react', 'pure rules'],
  ['domain', 'expo-crypto', 'pure rules'],
  ['components/form', '../../features/bills/BillFacts', 'downwards'],
  ['state', '@/components/commit', 'downwards'],
  ['i18n', '@/state/settings', 'downwards'],
  ['features/bills', '@/data/repository', 'through src/state'],
  ['components', '../data/repository', 'through src/state'],
  ['features/bills', 'expo-sqlite', 'touches the device'],
])('keeps %s from importing %s', async (folder, source, complaint) => {
  expect(await complaintsAbout(`export { thing } from '${source}';`, folder)).toContain(complaint);
});

it.each([
  ['state', '@/data/repository'],
  ['domain/backup', './exportFiles'],
])('lets %s import %s', async (folder, source) => {
  expect(await complaintsAbout(`export { thing } from '${source}';`, folder)).toBe('');
});

it.each([
  "new Intl.NumberFormat('en')",
  "Intl.DateTimeFormat('en')",
  'globalThis.Intl',
  '(1).toLocaleString()',
  "'a'.localeCompare('b')",
])('fails a formatter built outside domain/text/intl: %s', async (code) =>
  expect(await complaintsAbout(`export const sample = ${code};`, 'domain')).toContain('Use domain/text/intl'),
);

describe('circles', () => {
  const cwd = mkdtempSync(join(tmpdir(), 'circles-'));
  afterAll(() => rmSync(cwd, { recursive: true }));

  it('are found between features and between files, and nowhere else', async () => {
    const files = {
      'features/a/first.ts': "export { x } from '@/features/b/leaf';",
      'features/a/leaf.ts': 'export const x = 1;',
      'features/b/second.ts': "export type { X } from '../a/leaf';",
      'features/b/leaf.ts': 'export const x = 1;',
      'features/c/oneWay.ts': "export { x } from '@/features/a/leaf';",
      'platform/hen.ts': "export {\n  x,\n} from './egg';",
      'platform/egg.web.ts': "export { x } from './hen';",
      'domain/shape.ts': "export { x } from './user';",
      'domain/user.ts': "export type { X } from './shape';",
    };
    for (const [name, text] of Object.entries(files)) {
      mkdirSync(dirname(join(cwd, 'src', name)), { recursive: true });
      writeFileSync(join(cwd, 'src', name), text);
    }
    const sample = new ESLint({ cwd, overrideConfigFile: resolve('eslint.config.js'), overrideConfig });
    const circles = (await sample.lintFiles('src'))
      .flatMap(({ messages }) => messages)
      .filter(({ ruleId }) => ruleId === 'local/no-circles');
    expect(circles.map(({ message }) => message.replace(/.*: /, '')).sort()).toEqual([
      'features/a > features/b > features/a.',
      'features/b > features/a > features/b.',
      'platform/egg.web.ts > platform/hen.ts > platform/egg.web.ts.',
      'platform/hen.ts > platform/egg.web.ts > platform/hen.ts.',
    ]);
  });
});
