import { exportFiles } from '@/domain/backup/exportFiles';
import { openImport } from '@/domain/importing/openImport';
import { isAnswered, planImport } from '@/domain/importing/planImport';
import type { Answers } from '@/domain/listImport/questions';
import { importWords } from '@/i18n/importWords';
import type { Ledger } from './ledger';

export type Texts = Record<string, string | Uint8Array>;

export const exported = async (ledger: Pick<Ledger, 'readEverything'>) =>
  Object.fromEntries(
    (await exportFiles(await ledger.readEverything())).map(({ name, text }) => [name, text]),
  );

export const opened = (texts: Texts) =>
  openImport(
    Object.entries(texts).map(([name, text]) => ({
      name,
      size: text.length,
      read: async () => (typeof text === 'string' ? Buffer.from(text) : text),
    })),
    importWords,
  );

/** What the import's sheet would show. */
export async function review(
  ledger: Ledger,
  texts: Texts,
  answers: Answers = {},
  defaultCurrency = 'USD',
  suggestCategory = (_: string): number | null => null,
) {
  const files = await opened(texts);
  const { today } = ledger.calendar;
  const context = {
    today,
    timestamp: `${today}T12:00:00.000Z`,
    defaultCurrency,
    suggestCategory,
    defaultOffsets: [1 as const, 3 as const, 7 as const],
  };
  const source = { ...files, ...context, stored: await ledger.readEverything(), words: importWords };
  return { ...(await planImport(source, answers)), settings: files.settings, madeOn: files.madeOn };
}

/** Imports files that have no problem and leave no question open. */
export async function importInto(ledger: Ledger, texts: Texts, answers?: Answers) {
  const plan = await review(ledger, texts, answers);
  if (plan.problems.length > 0 || !isAnswered(plan))
    throw new Error(
      JSON.stringify([plan.problems, [...plan.questions, ...plan.differences].map(({ key }) => key)]),
    );
  await ledger.addBackup(plan.additions, plan.replaced);
  return plan;
}
