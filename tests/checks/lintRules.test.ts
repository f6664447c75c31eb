import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { expect, it } from 'vitest';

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

it("keeps React Native's raw controls out of screens", async () =>
  expect(await complaintsAbout("export { Pressable } from 'react-native';", 'features/bills')).toContain(
    "the app's own part",
  ));

it.each([
  "new Intl.NumberFormat('en')",
  "Intl.DateTimeFormat('en')",
  'globalThis.Intl',
  '(1).toLocaleString()',
  "'a'.localeCompare('b')",
])('fails a formatter built outside domain/text/intl: %s', async (code) =>
  expect(await complaintsAbout(`export const sample = ${code};`, 'domain')).toContain('Use domain/text/intl'),
);

it.each(['[2, 1].toSorted()', 'list?.toSorted()', 'new FinalizationRegistry(forget)', 'globalThis.Atomics'])(
  'fails what Hermes lacks: %s',
  async (code) =>
    expect(await complaintsAbout(`export const sample = ${code};`, 'domain')).toContain('Hermes lacks'),
);
