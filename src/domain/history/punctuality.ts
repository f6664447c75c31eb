import { openDates, type Schedule } from '../bills/schedule';
import { addDays, earlierOf, type Day } from '../calendar/day';
import type { DayRange } from './history';

export interface Punctuality {
  currentStreak: number;
  bestStreak: number;
  /** Over the late payments only. Null when there are none. */
  averageDaysLate: number | null;
}

/** The days of a range on which any of the bills has a date unpaid. A day that many bills share is looked at once. */
export function missedDays(bills: readonly Schedule[], { from, to }: DayRange): Day[] {
  const firstFrom = (bill: Schedule, day: Day): Day | undefined =>
    openDates(bill, { from: day, to, max: 1 })[0]?.dueDate;
  const cursors = bills
    .filter(({ nextDueDate }) => nextDueDate !== null && nextDueDate <= to)
    .map((bill) => ({ bill, next: firstFrom(bill, from) }));

  function earliestFrom(day: Day): Day | undefined {
    let earliest: Day | undefined;
    for (const cursor of cursors) {
      if (cursor.next !== undefined && cursor.next < day) cursor.next = firstFrom(cursor.bill, day);
      if (cursor.next !== undefined) earliest = earlierOf(cursor.next, earliest ?? cursor.next);
      if (earliest === day) break;
    }
    return earliest;
  }

  const days: Day[] = [];
  for (let day = earliestFrom(from); day !== undefined; day = earliestFrom(addDays(day, 1))) days.push(day);
  return days;
}

/** `marks` has a character for each due date, in order: 1 if it was paid on time, and 0 if late or not at all. */
export function streaksOf(marks: string, overdueCount: number): Omit<Punctuality, 'averageDaysLate'> {
  const runs = marks.split('0').map(({ length }) => length);
  return {
    currentStreak: overdueCount > 0 ? 0 : (runs[runs.length - 1] ?? 0),
    bestStreak: runs.reduce((best, run) => Math.max(best, run)),
  };
}
