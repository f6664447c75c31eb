import type { Backup, ReportProgress } from '../backup/backup';
import type { Bill, BillRecord } from '../bills/bill';
import { overdueWindow, owedIn } from '../bills/schedule';
import type { Day } from '../calendar/day';
import type { ImportProblem } from '../csv/importError';
import { billOf } from '../ledger/ledger';
import type { Payment } from '../payments/payment';
import { Additions, type LeftOutRow } from './Additions';
import type { Layout } from './matchColumns';
import type { ImportSource } from './openImport';
import { Questions, type Answers, type Question } from './questions';
import { createReaders } from './readers';
import { startingOn } from './readListedBill';

export interface ImportPlan {
  additions: Backup;
  /** Bills, payments and splits that are left as they are stored. */
  alreadyStored: number;
  /** Of the files that are not the app's own. */
  layouts: Layout[];
  /** The new bills of typed rows, as they will stand. */
  listed: Bill[];
  leftOut: LeftOutRow[];
  /** The files and rows that cannot be imported. The rest can be without them. */
  problems: ImportProblem[];
  questions: Question[];
}

export const isAnswered = ({ questions }: ImportPlan): boolean =>
  questions.every(({ answer }) => answer !== undefined);

/** The editor's question, asked once for all the typed bills whose dates began long ago. */
function withChosenStart(
  { listed, payments }: Additions,
  today: Day,
  questions: Questions,
): Map<BillRecord, Bill> {
  const paid = new Map([...listed].map(({ id }) => [id, [] as Payment[]]));
  for (const payment of paid.size > 0 ? payments : []) paid.get(payment.billId)?.push(payment);
  const stand = (bill: BillRecord): Bill => billOf({ bill, payments: paid.get(bill.id) ?? [] });
  const bills = new Map([...listed].map((bill) => [bill, stand(bill)]));
  // On autopay even one past date is in doubt, since the bank has probably paid it.
  const old = [...bills].filter(
    ([, bill]) => owedIn(bill, overdueWindow(today)).count > (bill.autopayFrom ? 0 : 1),
  );
  if (old.length === 0) return bills;
  const count = old.reduce((sum, [, bill]) => sum + owedIn(bill, overdueWindow(today)).count, 0);
  if (questions.ask('pastDates', { topic: 'pastDates', count }, ['track', 'today']) === 'today')
    for (const [record] of old) bills.set(record, stand(startingOn(record, today)));
  return bills;
}

/** What the files would add to what is stored, given the answers so far. */
export async function planImport(
  source: ImportSource,
  answers: Answers,
  report?: ReportProgress,
): Promise<ImportPlan> {
  const questions = new Questions(answers);
  const problems = [...source.problems];
  const { layouts, readers } = createReaders(source, questions, problems);
  const found = new Additions(source, problems);
  for (const reader of readers) if (reader.kind === 'bills') found.addBills(reader);
  for (const reader of readers) if (reader.kind === 'payments') await found.addPayments(reader, report);
  for (const reader of readers) if (reader.kind === 'splits') found.addSplits(reader);

  const listed = withChosenStart(found, source.today, questions);
  const { payments, splits, alreadyStored, leftOut } = found;
  const bills = found.bills.map((bill) => ({ ...bill, periods: listed.get(bill)?.periods ?? bill.periods }));
  return {
    additions: { bills, payments, splits },
    alreadyStored,
    layouts: layouts.filter(({ table }) => table.ownKind === undefined),
    listed: [...listed.values()],
    leftOut,
    problems,
    questions: questions.list(),
  };
}
