import { inSteps, partOf, type ReportProgress } from '../backup/backup';
import type { ExportedFile, Located } from '../backup/readExport';
import type { ImportProblem } from '../csv/importError';
import type { BillLedger } from '../ledger/ledger';
import type { Repayment } from '../splits/repayment';
import type { Split } from '../splits/split';
import {
  compareLedgers,
  laterSide,
  missingAutomatic,
  SIDES,
  type Comparison,
  type Side,
} from './compareLedgers';
import type { Draft, RecordDraft } from './Draft';
import type { FileRecords, Objection } from './FileRecords';
import { isSameValue } from '../shared/sameValue';

export type Keep = Side | 'both';

type Copies =
  | ({ kind: 'bill'; unmatched: Comparison['unmatched'] } & Record<Side, BillLedger>)
  | ({ kind: 'split' } & Record<Side, Split>)
  | ({ kind: 'repayment' } & Record<Side, Repayment>);

/** A record that is both stored and in the files, and is not the same in the two. */
export type Difference = Copies & {
  /** Of its answer. */
  key: string;
  later: Side | undefined;
  /** Neither is chosen at first. */
  needsChoice: boolean;
  options: readonly Keep[];
  /** Nothing is imported while a difference has none. */
  answer: Keep | undefined;
};

type Choices = Readonly<Record<string, string>>;

const RECORDS_PER_STEP = 500;

/** Gathers the records of files that are exactly as the app wrote them. */
export async function gatherExports(
  files: readonly ExportedFile[],
  records: FileRecords,
  problems: ImportProblem[],
  report?: ReportProgress,
): Promise<void> {
  async function gather<Item>(
    itemsOf: (file: ExportedFile) => Located<Item>[],
    add: (record: Item) => Objection,
    reportKind?: ReportProgress,
  ): Promise<void> {
    for (const file of files) {
      const take = ({ record, row }: Located<Item>): void => {
        const objection = add(record);
        if (objection) problems.push({ file: file.name, row, cause: { is: objection } });
      };
      await inSteps(itemsOf(file), RECORDS_PER_STEP, take, reportKind);
    }
  }

  records.hasPayments ||= files.some(({ isOfPayments }) => isOfPayments);
  // Bills go first, since a payment needs its bill.
  await gather(({ bills }) => bills, records.addBill);
  await gather(({ payments }) => payments, records.addPayment, report);
  await gather(({ splits }) => splits, records.addSplit);
  await gather(({ repayments }) => repayments, records.addRepayment);
}

function restoreBill(id: string, records: FileRecords, draft: Draft, choices: Choices): Difference[] {
  const stored = draft.ledgers.stored.get(id);
  const [terms, payments = []] = [records.bills.get(id), records.paymentsByBill.get(id)];
  if (!stored) {
    if (terms) draft.put({ bill: terms, payments });
    draft.newPayments += payments.length;
    return [];
  }

  // What the chosen files do not cover is taken to be as it is stored.
  const file = { bill: terms ?? stored.bill, payments: records.hasPayments ? payments : stored.payments };
  const comparison = compareLedgers(stored, file);
  if (!comparison) {
    const missing = missingAutomatic(stored, file);
    if (missing.length > 0) draft.put({ bill: stored.bill, payments: [...stored.payments, ...missing] });
    draft.newPayments += missing.length;
    draft.alreadyStored += (terms ? 1 : 0) + payments.length - missing.length;
    return [];
  }

  const { both, hasForked, later, unmatched } = comparison;
  const key = `keep-bill-${id}`;
  const needsChoice = hasForked || !later;
  const options: readonly Keep[] = both ? [...SIDES, 'both'] : SIDES;
  const answer = options.find((option) => option === choices[key]) ?? (needsChoice ? undefined : later);
  if (answer === 'file') draft.put(file);
  if (answer === 'both' && both) draft.put(both);
  return [{ kind: 'bill', stored, file, unmatched, later, needsChoice, key, options, answer }];
}

function restoreRecord<Item extends Split | Repayment>(
  kind: 'split' | 'repayment',
  file: Item,
  records: RecordDraft<Item>,
  choices: Choices,
): Difference | 'same' | undefined {
  const stored = records.stored.get(file.id);
  if (!stored) return void records.changed.set(file.id, file);
  if (isSameValue(stored, { ...file, updatedAt: stored.updatedAt })) return 'same';
  const key = `keep-${kind}-${file.id}`;
  const later = laterSide(stored.updatedAt ?? stored.createdAt, file.updatedAt ?? file.createdAt);
  const answer = SIDES.find((side) => side === choices[key]) ?? later;
  if (answer === 'file') records.changed.set(file.id, file);
  return { kind, stored, file, later, needsChoice: !later, key, options: SIDES, answer } as Difference;
}

/** Puts the files' records into the draft: the new ones, and those that differ as the person has chosen. */
export async function planRestore(
  records: FileRecords,
  draft: Draft,
  choices: Choices,
  report?: ReportProgress,
): Promise<Difference[]> {
  const differences: Difference[] = [];
  await inSteps(
    [...new Set([...records.bills.keys(), ...records.paymentsByBill.keys()])],
    1,
    (id) => differences.push(...restoreBill(id, records, draft, choices)),
    partOf(report, 0, 0.9),
  );
  const note = (found: Difference | 'same' | undefined): void => {
    if (found === 'same') draft.alreadyStored += 1;
    else if (found) differences.push(found);
  };
  await inSteps(
    [...records.splits.values()],
    RECORDS_PER_STEP,
    (split) => note(restoreRecord('split', split, draft.splits, choices)),
    partOf(report, 0.9, 1),
  );
  for (const repayment of records.repayments.values())
    note(restoreRecord('repayment', repayment, draft.repayments, choices));
  return differences;
}
