import type { Bill } from '../bills/bill';
import type { Series } from '../bills/repeat';
import { openDates } from '../bills/schedule';
import { isOnce, periodOn, withGap } from '../bills/timeline';
import { addDays, earlierOf, laterOf, type Day } from '../calendar/day';
import { billOf, settledDatesOf, type BillLedger } from '../ledger/ledger';
import { Refusal } from '../ledger/refusal';
import { counterparts, keepsRhythmFrom } from './counterparts';
import { editedPeriod, lastCycleUpTo, lastDayOfBill, nearestCycle } from './cycles';
import {
  changesDates,
  editedSeries,
  endOf,
  NOTHING_MOVES,
  withEnd,
  type BillEdit,
  type Outcome,
} from './edit';
import { cutBefore } from './periods';
import { redate } from './redate';
import { relabel, reprice } from './reprice';
import { dateAfter, dateFrom, nearestDate, startingOn } from './series';

/** As if it were resumed today, since a change can be made ready during a pause. */
function unpaused({ bill, payments }: BillLedger, today: Day): Bill {
  const periods = bill.pausedOn === null ? bill.periods : withGap(bill.periods, bill.pausedOn, today);
  return billOf({ bill: { ...bill, periods, pausedOn: null }, payments });
}

const openFrom = (bill: Bill, from: Day): Day | undefined => openDates(bill, { from, max: 1 })[0]?.dueDate;

/** The first open date from `day` on, or else the last one before it. */
const openDateFor = (bill: Bill, day: Day): Day | undefined =>
  openFrom(bill, day) ?? openDates(bill, {}).pop()?.dueDate;

/** The cycle that a new date stands for: the nearest, or one from `from` on that it puts off within its month or year. */
function cycleOf(bill: Bill, day: Day, from: Day): Day {
  const last = lastCycleUpTo(bill, earlierOf(day, lastDayOfBill(bill) ?? day));
  const unit = last && periodOn(bill, last).repeatUnit;
  const calendarPart = (date: Day): string => date.slice(0, unit === 'year' ? 4 : unit === 'month' ? 7 : 10);
  return last && last >= from && calendarPart(last) === calendarPart(day) ? last : nearestCycle(bill, day);
}

/** The new dates, and the old one that the first replaces. A date typed for an earlier cycle gives only its day. */
function newDates(bill: Bill, edit: BillEdit, from: Day, today: Day): { series: Series; replaced: Day } {
  const typed = editedSeries(edit.date ? editedPeriod(bill, today) : periodOn(bill, from), edit, from);
  const kept = lastCycleUpTo(bill, addDays(from, -1));
  let first = kept ? dateFrom(typed, laterOf(typed.firstDueDate, addDays(kept, 1))) : typed.firstDueDate;
  while (cycleOf(bill, first, from) < from && first < from) first = dateAfter(typed, first);
  return { series: startingOn(typed, first), replaced: laterOf(from, cycleOf(bill, first, from)) };
}

/**
 * The first date to change: the open one at `asked`, by default the first from today on. If the typed date
 * stands for a later one, the default waits for that, so that nothing is dropped. Null when no date is open.
 */
export function changeStart(stored: BillLedger, edit: BillEdit, today: Day, asked?: Day): Day | null {
  const bill = unpaused(withEnd(stored, edit), today);
  const from = openDateFor(bill, asked ?? today);
  if (from === undefined || asked || !edit.date) return from ?? null;
  return openFrom(bill, newDates(bill, edit, from, today).replaced) ?? from;
}

/** On a new rhythm a settled date has no counterpart and stays, and an open one goes to the nearest new date. */
function successorsFrom(
  { bill, payments }: BillLedger,
  replaced: Day,
  series: Series,
): Outcome['successorOf'] {
  if (keepsRhythmFrom(bill, replaced, series)) return counterparts(bill, replaced, series);
  const settled = settledDatesOf(payments);
  const first = series.firstDueDate;
  return (day) => {
    if (day < replaced || settled.has(day)) return null;
    return day === replaced ? first : laterOf(first, nearestDate(series, day));
  };
}

/** A bill that had ended and now goes on owes nothing for the time between. */
function withoutTimeEnded(
  stored: BillLedger,
  { ledger, startsOn, ...outcome }: Outcome,
  today: Day,
): Outcome {
  const endedOn = lastDayOfBill(billOf(stored));
  const goesOn = isOnce(stored.bill) ? startsOn : earlierOf(startsOn, today);
  const periods = endedOn === null ? ledger.bill.periods : withGap(ledger.bill.periods, endedOn, goesOn);
  return { ...outcome, startsOn, ledger: { ...ledger, bill: { ...ledger.bill, periods } } };
}

/** Earlier dates keep their terms, and every payment keeps its amount and the day it was made. */
export function changeFromDate(
  stored: BillLedger,
  edit: BillEdit,
  asked: Day | undefined,
  today: Day,
): Outcome {
  const from = changeStart(stored, edit, today, asked);
  if (from === null) throw new Refusal('notOwed');
  const { bill, payments } = withEnd(stored, edit);
  const cut = { bill: { ...bill, periods: cutBefore(bill.periods, from).flat() }, payments };
  const priced = reprice(cut, (period) =>
    period.startsOn < from ? period : (edit.amount ?? relabel(period, edit.currency ?? period.currency)),
  );
  if (!changesDates(edit))
    return withoutTimeEnded(stored, { ledger: priced, startsOn: from, successorOf: NOTHING_MOVES }, today);

  const { series, replaced } = newDates(unpaused({ bill, payments }, today), edit, from, today);
  const successorOf = successorsFrom(priced, replaced, series);
  const ledger = redate(priced, { from, series, successorOf, end: endOf(stored.bill, edit), today });
  return withoutTimeEnded(stored, { ledger, startsOn: series.firstDueDate, successorOf }, today);
}
