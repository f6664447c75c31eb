import { openDates, type Schedule } from '../bills/schedule';
import type { DateWindow } from '../bills/timeline';
import { earlierOf, FIRST_DAY, LAST_DAY, laterOf, type Day } from '../calendar/day';

/** The payments that settled one due date, of any bill. `daysLate` is added over the late ones. */
export type DueDateTally = [dueDate: Day, onTimeCount: number, lateCount: number, daysLate: number];

export interface Punctuality {
  currentStreak: number;
  bestStreak: number;
  /** Over the late payments only. Null when there are none. */
  averageDaysLate: number | null;
}

/** Finds the first open date from a day on, for days that only go forward. Missed dates are never listed. */
function missedDateFinder(
  bills: readonly Schedule[],
  { from = FIRST_DAY, to = LAST_DAY }: DateWindow,
): (day: Day) => Day | undefined {
  const firstFrom = (bill: Schedule, day: Day): Day | undefined =>
    openDates(bill, { from: laterOf(day, from), to, max: 1 })[0]?.dueDate;
  const cursors = bills
    .filter(({ nextDueDate }) => nextDueDate !== null && nextDueDate <= to)
    .map((bill) => ({ bill, next: firstFrom(bill, from) }));
  return (day) => {
    let earliest: Day | undefined;
    for (const cursor of cursors) {
      if (cursor.next !== undefined && cursor.next < day) cursor.next = firstFrom(cursor.bill, day);
      if (cursor.next !== undefined) earliest = earlierOf(cursor.next, earliest ?? cursor.next);
      if (earliest === day) break;
    }
    return earliest;
  };
}

/**
 * Takes the dates in order. What the bills still owe in `overdue` breaks a run where it fell due, and leaves no
 * current one. On a shared date the late and the unpaid come last, so the current streak is never flattered.
 */
export function punctualityOf(
  dates: readonly DueDateTally[],
  bills: readonly Schedule[],
  overdue: DateWindow,
): Punctuality {
  const firstMissedFrom = missedDateFinder(bills, overdue);
  let missed = firstMissedFrom(FIRST_DAY);
  const isBehind = missed !== undefined;
  let [streak, bestStreak, allLate, allDaysLate] = [0, 0, 0, 0];
  for (const [dueDate, onTimeCount, lateCount, daysLate] of dates) {
    if (missed !== undefined && missed < dueDate) {
      streak = 0;
      missed = firstMissedFrom(dueDate);
    }
    streak += onTimeCount;
    bestStreak = Math.max(bestStreak, streak);
    if (lateCount > 0) streak = 0;
    allLate += lateCount;
    allDaysLate += daysLate;
  }
  return {
    currentStreak: isBehind ? 0 : streak,
    bestStreak,
    averageDaysLate: allLate === 0 ? null : allDaysLate / allLate,
  };
}
