import type { ImportProblem } from '../csv/importError';
import { Additions, type Objection } from './Additions';
import type { Backup, Inventory, ReportProgress } from './backup';
import type { ExportedFile, Located } from './readExport';

export interface RestorePlan {
  additions: Backup;
  /** Bills, payments and splits that are left as they are stored. */
  alreadyStored: number;
  /** The files and rows that cannot be imported. The rest can be without them. */
  problems: ImportProblem[];
}

const RECORDS_PER_STEP = 10_000;

/** What the app's own files would add to what is stored. */
export async function planRestore(
  files: readonly ExportedFile[],
  stored: Inventory,
  report?: ReportProgress,
): Promise<RestorePlan> {
  const additions = new Additions(stored);
  const problems: ImportProblem[] = [];
  const total = files.reduce(
    (sum, file) => sum + file.bills.length + file.payments.length + file.splits.length,
    0,
  );
  let done = 0;

  async function addAll<Item>(
    file: string,
    items: Located<Item>[],
    add: (record: Item) => Objection,
  ): Promise<void> {
    for (let start = 0; start < items.length; start += RECORDS_PER_STEP) {
      const step = items.slice(start, start + RECORDS_PER_STEP);
      for (const { record, row } of step) {
        const objection = add(record);
        if (objection) problems.push({ file, row, cause: { is: objection } });
      }
      await report?.((done += step.length) / total);
    }
  }

  // Bills go first, since a payment needs its bill.
  for (const { name, bills } of files) await addAll(name, bills, (bill) => additions.addBill(bill));
  for (const { name, payments } of files)
    await addAll(name, payments, (payment) => additions.addPayment(payment));
  for (const { name, splits } of files) await addAll(name, splits, (split) => additions.addSplit(split));
  const { bills, payments, splits, alreadyStored } = additions;
  return { additions: { bills, payments, splits }, alreadyStored, problems };
}
