import { exportFiles } from '@/domain/csv/exportFiles';
import { planImport } from '@/domain/csv/planImport';
import type { Ledger } from './ledger';

export type Texts = Record<string, string | Uint8Array>;

export const exported = async (ledger: Ledger) =>
  Object.fromEntries(
    (await exportFiles(await ledger.readEverything())).map(({ name, text }) => [name, text]),
  );

export async function importInto(ledger: Ledger, texts: Texts) {
  const files = Object.entries(texts).map(([name, text]) => ({
    name,
    size: text.length,
    read: async () => Buffer.from(text),
  }));
  const plan = await planImport(files, ledger.readEverything, {
    newId: ledger.stamps.newId,
    timestamp: '2027-04-20T12:00:00.000Z',
    today: ledger.calendar.today,
    defaultCurrency: 'USD',
    defaultOffsets: [1, 3, 7],
    categoryNames: ['Miete'],
  });
  await ledger.addBackup(plan.additions);
  return plan;
}
