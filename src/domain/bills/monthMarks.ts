import {
  addDays,
  dayOfMonth,
  firstDayOf,
  lastDayOf,
  laterOf,
  toDayNumber,
  type Day,
  type Month,
} from '../calendar/day';
import { monthsRange } from '../history/history';
import type { Payment } from '../payments/payment';
import { listCancelDays } from './agenda';
import type { Bill } from './bill';
import { openDates } from './schedule';

/** 1 January 1970 was a Thursday. */
const WEEKDAY_OF_DAY_ZERO = 4;

/** Seven days to a week, from `firstWeekday` with Sunday as 0. The first and last weeks reach into other months. */
export function weeksOf(month: Month, firstWeekday: number): Day[][] {
  const first = firstDayOf(month);
  const lead = (toDayNumber(first) + WEEKDAY_OF_DAY_ZERO + 7 - firstWeekday) % 7;
  return Array.from({ length: Math.ceil((lead + dayOfMonth(lastDayOf(month))) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => addDays(first, week * 7 + weekday - lead)),
  );
}

export const DAY_MARKS = ['overdue', 'due', 'paid', 'cancelBy'] as const;
export type DayMark = (typeof DAY_MARKS)[number];

/** What each day of a month has, by due date. A day can have both open and paid dates. */
export function marksOf(
  month: Month,
  bills: readonly Bill[],
  payments: readonly Payment[],
  today: Day,
): Map<Day, Set<DayMark>> {
  const marks = new Map<Day, Set<DayMark>>();
  const mark = (day: Day, kind: DayMark): unknown =>
    marks.set(day, (marks.get(day) ?? new Set<DayMark>()).add(kind));
  const range = monthsRange(month);
  for (const bill of bills)
    for (const { dueDate } of openDates(bill, range)) mark(dueDate, dueDate < today ? 'overdue' : 'due');
  for (const { dueDate, state, settles } of payments) if (state === 'paid' && settles) mark(dueDate, 'paid');
  for (const { day } of listCancelDays(bills, laterOf(firstDayOf(month), today), lastDayOf(month)))
    mark(day, 'cancelBy');
  return marks;
}
