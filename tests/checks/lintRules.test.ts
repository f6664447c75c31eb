import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { expect, it } from 'vitest';

const eslint = new ESLint({ overrideConfig: [typescript.configs.disableTypeChecked as never] });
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
  ['components/form', '../../features/bills/BillFacts', 'downwards'],
  ['features/bills', 'expo-sqlite', 'touches the device'],
])('keeps %s from importing %s', async (folder, source, complaint) => {
  expect(await complaintsAbout(`export { thing } from '${source}';`, folder)).toContain(complaint);
});
