import type { BillRecord } from '../bills/bill';
import { overdueWindow, owedIn } from '../bills/schedule';
import { withGap } from '../bills/timeline';
import { addDays, earlierOf, FIRST_DAY, type Day } from '../calendar/day';
import { amend, billOf, type BillLedger, type LedgerRule, type WriteContext } from '../ledger/ledger';
import { changeFromDate } from './changeFromDate';
import { hasPast } from './cycles';
import {
  changesDates,
  changesPrice,
  changesWhatIsOwed,
  endOf,
  NOTHING_MOVES,
  withEnd,
  type BillEdit,
  type Outcome,
} from './edit';
import { fixMistake, type Correction } from './fixMistake';
import { joined } from './periods';

/** What the person means by an edit. `simply` is for one that `needsAnswer` lets through. */
export type Answer =
  | ({ kind: 'mistake' } & Correction)
  | { kind: 'fromDate'; from?: Day }
  | { kind: 'simply'; startsToday?: boolean };

/** A new end asks only when it reaches into the past, and so changes what is overdue. */
export function needsAnswer(ledger: BillLedger, edit: BillEdit, today: Day): boolean {
  const bill = billOf(ledger);
  if (changesPrice(edit) || changesDates(edit)) return hasPast(bill, today);
  const overdue = overdueWindow(today);
  return owedIn(bill, overdue).count !== owedIn(billOf(withEnd(ledger, edit)), overdue).count;
}

/** With no past, the bill becomes what the form shows: the typed date is its first, and nothing else moves. */
function correctSimply(stored: BillLedger, edit: BillEdit, startsToday: boolean, today: Day): Outcome {
  const { nextDueDate } = billOf(stored);
  const outcome = fixMistake(
    stored,
    edit,
    { firstDate: edit.date?.dueDate, reachBackTo: nextDueDate },
    today,
  );
  const { bill, payments } = outcome.ledger;
  const { endsOn } = endOf(stored.bill, edit) === 'once' ? bill : withEnd(stored, edit).bill;
  const periods = startsToday ? withGap(bill.periods, addDays(FIRST_DAY, -1), today) : bill.periods;
  const { autopayFrom } = stored.bill;
  return { ...outcome, ledger: { bill: { ...bill, periods, endsOn, autopayFrom }, payments } };
}

function changeTerms(ledger: BillLedger, edit: BillEdit, answer: Answer, today: Day): Outcome {
  if (!changesWhatIsOwed(edit)) return { ledger, startsOn: today, successorOf: NOTHING_MOVES };
  if (answer.kind === 'fromDate') return changeFromDate(ledger, edit, answer.from, today);
  if (answer.kind === 'mistake') return fixMistake(ledger, edit, answer, today);
  return correctSimply(ledger, edit, answer.startsToday ?? false, today);
}

function autopayOf(ledger: BillLedger, { autopay }: BillEdit, today: Day): Partial<BillRecord> {
  if (autopay === undefined) return {};
  if (autopay === 'off') return { autopayFrom: null };
  const autopayFrom = ledger.bill.autopayFrom ?? today;
  if (autopay === 'fromToday') return { autopayFrom };
  return { autopayFrom: earlierOf(autopayFrom, billOf(ledger).nextDueDate ?? today), autopayDeclined: [] };
}

export function outcomeOfEdit(
  stored: BillLedger,
  edit: BillEdit,
  answer: Answer,
  context: WriteContext,
): Outcome {
  const { ledger, ...outcome } = changeTerms(stored, edit, answer, context.today);
  const fields = {
    ...ledger.bill,
    ...(changesWhatIsOwed(edit) && { periods: joined(ledger.bill.periods) }),
    ...edit.details,
    ...autopayOf(ledger, edit, context.today),
  };
  return { ...outcome, ledger: amend({ bill: stored.bill, payments: ledger.payments }, fields, context) };
}

export const editBill =
  (edit: BillEdit, answer: Answer): LedgerRule =>
  (ledger, context) =>
    outcomeOfEdit(ledger, edit, answer, context).ledger;
