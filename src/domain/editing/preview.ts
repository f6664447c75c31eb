import type { Bill } from '../bills/bill';
import { openDateOn, openDates, overdueWindow, owedIn, type Occurrence, type Owed } from '../bills/schedule';
import { currentPeriod, dueDates, periodOn } from '../bills/timeline';
import { addDays, firstDayOf, laterOf, monthOf, type Day } from '../calendar/day';
import { finishWrite } from '../ledger/autopay';
import { billOf, settledDatesOf, type BillLedger } from '../ledger/ledger';
import { resumeBill } from '../ledger/lifecycle';
import { Refusal } from '../ledger/refusal';
import type { Payment } from '../payments/payment';
import { lastCycleUpTo, lastDayOfBill } from './cycles';
import type { BillEdit, Outcome } from './edit';
import { outcomeOfEdit, type Answer } from './editBill';
import { daysOf } from './series';

const COMING_DATES = 3;

export interface EditPreview {
  /** As it would be stored. */
  bill: Bill;
  /** The first date on the new terms. */
  startsOn: Day;
  overdue: Owed;
  overdueCountBefore: number;
  /** The next few open dates, with the first on the new terms among them. Of a paused bill, once it is resumed. */
  coming: Occurrence[];
  /** Of a bill that ends, the last date that it calls for. */
  lastDate: Day | null;
  /** The earliest open date that another replaces. */
  moved: { from: Day; to: Day } | null;
  /** Open dates that would no longer be owed, apart from coming ones that an end cuts off. */
  dropped: Day[];
  /** The two dates of a month in which a monthly bill would fall due twice. */
  twice: [Day, Day] | null;
  /** Payments that would change, as they would be, by due date. */
  corrected: Payment[];
  /** How many payments autopay would record, and how many it would take back as not yet made. */
  recordedCount: number;
  takenBackCount: number;
}

function comingDates(bill: Bill, startsOn: Day, today: Day): Occurrence[] {
  const next = openDates(bill, { from: today, max: COMING_DATES });
  const changed = openDates(bill, { from: startsOn, max: COMING_DATES - 1 });
  const isShown = changed.length === 0 || next.some(({ dueDate }) => dueDate >= startsOn) || startsOn < today;
  return isShown ? next : [...next.slice(0, 1), ...changed];
}

/** Beyond every boundary of both, old and new dates pair off without exception. */
function fateOfOpenDates(
  before: Bill,
  after: Bill,
  outcome: Outcome,
  today: Day,
): Pick<EditPreview, 'moved' | 'dropped'> {
  const horizon = [
    today,
    outcome.startsOn,
    currentPeriod(before).startsOn,
    currentPeriod(after).startsOn,
  ].reduce(laterOf);
  const settled = settledDatesOf(outcome.ledger.payments);
  const lastDay = lastDayOfBill(after);
  const fates = [
    ...openDates(before, { to: horizon }),
    ...openDates(before, { from: addDays(horizon, 1), max: 1 }),
  ].map(({ dueDate }) => {
    const to = outcome.successorOf(dueDate) ?? dueDate;
    return { from: dueDate, to, isOwed: settled.has(to) || openDateOn(after, to) !== undefined };
  });
  const moved = fates.find(({ from, to, isOwed }) => isOwed && from !== to);
  return {
    moved: moved ? { from: moved.from, to: moved.to } : null,
    dropped: fates.flatMap(({ from, to, isOwed }) =>
      isOwed || (from >= today && lastDay !== null && to > lastDay) ? [] : from,
    ),
  };
}

function twiceInMonth(before: Bill, after: Bill, startsOn: Day): EditPreview['twice'] {
  const month = { from: firstDayOf(monthOf(startsOn)), to: startsOn };
  const [first, second] = dueDates(after, month)
    .slice(-2)
    .map(({ dueDate }) => dueDate);
  if (first === undefined || second === undefined) return null;
  const isMonthly = [first, second].every((day) => daysOf(periodOn(after, day)).length === 1);
  const wasSo = dueDates(before, { from: second, to: second }).length > 0;
  return isMonthly && !wasSo ? [first, second] : null;
}

function describe(stored: BillLedger, edit: BillEdit, answer: Answer, today: Day): EditPreview {
  let ids = 0;
  const context = { today, timestamp: stored.bill.updatedAt, newId: () => `preview-${(ids += 1)}` };
  const edited = outcomeOfEdit(stored, edit, answer, context);
  const outcome = { ...edited, ledger: finishWrite(edited.ledger, context) };
  const { ledger, startsOn } = outcome;
  const [before, bill] = [billOf(stored), billOf(ledger)];
  const resumed = billOf(resumeBill(ledger, context));
  const lastDay = lastDayOfBill(resumed);
  const old = new Map(stored.payments.map((payment) => [payment.id, payment]));
  const kept = ledger.payments.filter(({ id }) => old.has(id));
  return {
    bill,
    startsOn,
    overdue: owedIn(bill, overdueWindow(today)),
    overdueCountBefore: owedIn(before, overdueWindow(today)).count,
    coming: comingDates(resumed, startsOn, today),
    lastDate: lastDay && (lastCycleUpTo(resumed, lastDay) ?? lastDay),
    ...fateOfOpenDates(before, bill, outcome, today),
    twice: twiceInMonth(before, bill, startsOn),
    corrected: kept
      .filter((payment) => payment !== old.get(payment.id))
      .sort((a, b) => (a.dueDate < b.dueDate ? -1 : 1)),
    recordedCount: ledger.payments.length - kept.length,
    takenBackCount: old.size - kept.length,
  };
}

/** What saving would do, found by running the rules that save it. Null when they would refuse. */
export function previewEdit(
  stored: BillLedger,
  edit: BillEdit,
  answer: Answer,
  today: Day,
): EditPreview | null {
  try {
    return describe(stored, edit, answer, today);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}
