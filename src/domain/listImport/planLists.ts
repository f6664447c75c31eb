import type { ReportProgress } from '../backup/backup';
import type { RestorePlan } from '../backup/planRestore';
import type { Bill, BillRecord } from '../bills/bill';
import { doubtsAboutPastDates, PAST_DATES_ANSWERS } from '../bills/pastDates';
import { overdueWindow, owedIn } from '../bills/schedule';
import type { Day } from '../calendar/day';
import type { ImportProblem } from '../csv/importError';
import { billOf } from '../ledger/standing';
import type { Payment } from '../payments/payment';
import { ListReading, type LeftOutRow } from './ListReading';
import type { Layout } from './matchColumns';
import { Questions, type Answers, type Question } from './questions';
import { createReaders, type ListSource } from './readers';
import { startingOn } from './readListedBill';

export interface ListPlan extends RestorePlan {
  /** Of the files that are not the app's own. */
  layouts: Layout[];
  /** The new bills of typed rows, as they will stand. */
  listed: Bill[];
  leftOut: LeftOutRow[];
  questions: Question[];
}

/** The editor's question, asked once for all the typed bills whose dates began long ago. */
function withChosenStart(
  { listed, additions: { payments } }: ListReading,
  today: Day,
  questions: Questions,
): Map<BillRecord, Bill> {
  const paid = new Map([...listed].map(({ id }) => [id, [] as Payment[]]));
  for (const payment of paid.size > 0 ? payments : []) paid.get(payment.billId)?.push(payment);
  const stand = (bill: BillRecord): Bill => billOf({ bill, payments: paid.get(bill.id) ?? [] });
  const bills = new Map([...listed].map((bill) => [bill, stand(bill)]));
  const old = [...bills].filter(([, bill]) => {
    const { count } = owedIn(bill, overdueWindow(today));
    const doubts = doubtsAboutPastDates(count, {
      startsAutopay: bill.autopayFrom !== null,
      hasNewStart: true,
    });
    return doubts.mayBePaid || doubts.mayNotBeOwed;
  });
  if (old.length === 0) return bills;
  const count = old.reduce((sum, [, bill]) => sum + owedIn(bill, overdueWindow(today)).count, 0);
  if (questions.ask('pastDates', { topic: 'pastDates', count }, PAST_DATES_ANSWERS) === 'today')
    for (const [record] of old) bills.set(record, stand(startingOn(record, today)));
  return bills;
}

/** What the tables would add to what is stored, given the answers so far. */
export async function planLists(
  source: ListSource,
  answers: Answers,
  report?: ReportProgress,
): Promise<ListPlan> {
  const questions = new Questions(answers);
  const problems: ImportProblem[] = [];
  const { layouts, readers } = createReaders(source, questions, problems);
  const found = new ListReading(source, problems);
  for (const reader of readers) if (reader.kind === 'bills') found.addBills(reader);
  for (const reader of readers) if (reader.kind === 'payments') await found.addPayments(reader, report);
  for (const reader of readers) if (reader.kind === 'splits') found.addSplits(reader);

  const listed = withChosenStart(found, source.today, questions);
  const { payments, splits, alreadyStored } = found.additions;
  const bills = found.additions.bills.map((bill) => ({
    ...bill,
    periods: listed.get(bill)?.periods ?? bill.periods,
  }));
  return {
    additions: { bills, payments, splits },
    alreadyStored,
    layouts: layouts.filter(({ table }) => table.ownKind === undefined),
    listed: [...listed.values()],
    leftOut: found.leftOut,
    problems,
    questions: questions.list(),
  };
}
