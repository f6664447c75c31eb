import type { BillRecord } from '../bills/bill';
import { countDates, type Series } from '../bills/repeat';
import {
  countDueDates,
  dueDates,
  periodOn,
  type DueDate,
  type Period,
  type Timeline,
} from '../bills/timeline';
import { addDays, daysBetween, LAST_DAY, type Day } from '../calendar/day';
import { pausesOf } from './cycles';
import type { Outcome } from './edit';
import { endless, withPauses } from './periods';
import { daysOf, keepsRhythm, nearestDate } from './series';

type Successors = Outcome['successorOf'];

/** Every cycle moves as far as the first does. Paused ones count, so the edge of a pause shifts no later payment. */
function byCycle(bill: BillRecord, first: Day, series: Series): Successors {
  const shift = daysBetween(first, series.firstDueDate);
  return (day) =>
    day >= first && countDates(periodOn(bill, day), day, day) === 1
      ? nearestDate(series, addDays(day, shift))
      : null;
}

/** Counts the dates that are owed, since cycles of different lengths have no counterparts inside a pause. */
function byNumber(bill: BillRecord, first: Day, series: Series): Successors {
  const old = endless(bill.periods);
  const period: Period = { ...periodOn(bill, first), ...series, startsOn: series.firstDueDate, endsOn: null };
  const timeline: Timeline = endless(withPauses([period], pausesOf(bill)));
  let dates: DueDate[] = [];
  let max = 0;
  return (day) => {
    if (day < first || countDueDates(old, { from: day, to: day }) === 0) return null;
    const index = countDueDates(old, { from: first, to: day }) - 1;
    if (index >= max) {
      max = 2 * index + 1;
      dates = dueDates(timeline, { max });
    }
    return dates[index]?.dueDate ?? addDays(LAST_DAY, 1);
  };
}

export const keepsRhythmFrom = ({ periods }: BillRecord, first: Day, series: Series): boolean =>
  periods.every((period) => (period.endsOn ?? LAST_DAY) < first || keepsRhythm(period, series));

/** Counted from `first`, the bill's k-th date becomes the k-th date of the series. */
export const counterparts = (bill: BillRecord, first: Day, series: Series): Successors =>
  (keepsRhythmFrom(bill, first, series) && daysOf(series).length < 2 ? byCycle : byNumber)(
    bill,
    first,
    series,
  );
