// How a bill repeats. `series.ts` turns this into dates.
import { SHORTEST_MONTH } from '../calendar/day';
import { longestRest, workingWeekdays, type Weekend } from '../calendar/weekend';
import { isSameValue } from '../shared/sameValue';

export const REPEAT_UNITS = ['day', 'week', 'month', 'year'] as const;
export type RepeatUnit = (typeof REPEAT_UNITS)[number];

/** The limits of `repeatEvery`. */
export const REPEAT_RANGE = { min: 1, max: 365 } as const;

export const isRepeatCount = (count: number): boolean =>
  Number.isInteger(count) && count >= REPEAT_RANGE.min && count <= REPEAT_RANGE.max;

/** As a day of the month, it clamps to the last one. */
export const LAST_OF_MONTH = 31;
export const MAX_NTH_WEEKDAY = 4;
export const MAX_NTH_WORKING_DAY = 10;

export const WEEKEND_MOVES = ['stay', 'later', 'earlier'] as const;

export interface Interval {
  repeatUnit: RepeatUnit | 'once';
  repeatEvery: number;
}

/** For a repeat in months or years. At most one of the first three is set; with none, the first date's day is kept. */
export interface DateRules {
  /** One or two, ascending. */
  daysOfMonth: number[] | null;
  /** Such as the second Wednesday. An `nth` of -1 is the last. */
  weekdayOfMonth: { nth: number; weekday: number } | null;
  /** The first to tenth, or -1 for the last. */
  workingDayOfMonth: number | null;
  /** The only months with a date, from 1 for January, ascending. */
  months: number[] | null;
  onWeekend: (typeof WEEKEND_MOVES)[number];
  /** Empty unless a rule needs it. It is stored, so that travel moves no date. */
  weekend: Weekend;
}

export interface Repeat extends Interval, DateRules {}

/** The repeat alone, out of anything that has one. */
export function repeatOf(terms: Interval & Partial<DateRules>): Repeat {
  const { repeatUnit, repeatEvery, daysOfMonth = null, weekdayOfMonth = null, months = null } = terms;
  const { workingDayOfMonth = null, onWeekend = 'stay', weekend = [] } = terms;
  return {
    repeatUnit,
    repeatEvery,
    daysOfMonth,
    weekdayOfMonth,
    workingDayOfMonth,
    months,
    onWeekend,
    weekend,
  };
}

export const isSameRepeat = (a: Repeat, b: Repeat): boolean => isSameValue(repeatOf(a), repeatOf(b));

export const countsInMonths = ({ repeatUnit }: Pick<Repeat, 'repeatUnit'>): boolean =>
  repeatUnit === 'month' || repeatUnit === 'year';

/** Whether its day of the month is simply that of its first date. */
export const keepsOwnDay = (repeat: Repeat): boolean =>
  countsInMonths(repeat) && !repeat.daysOfMonth && !repeat.weekdayOfMonth && !repeat.workingDayOfMonth;

const STEPS = { once: 0, day: 1, week: 7, month: 1, year: 12 };

/** The interval in months, or in days for a repeat that does not count in months. */
export const stepOf = ({ repeatUnit, repeatEvery }: Interval): number => STEPS[repeatUnit] * repeatEvery;

/** Whether the two fall due equally often, so that each date of one has its counterpart in the other. */
export const keepsRhythm = (a: Repeat, b: Repeat): boolean =>
  countsInMonths(a) === countsInMonths(b) &&
  stepOf(a) === stepOf(b) &&
  (a.daysOfMonth?.length ?? 1) === (b.daysOfMonth?.length ?? 1) &&
  a.months?.length === b.months?.length;

/** Two days of the month that are close together could be moved onto the same working day. */
export function couldMeetOffWeekend({
  daysOfMonth,
  weekend,
}: Pick<Repeat, 'daysOfMonth' | 'weekend'>): boolean {
  const [first = 0, second] = daysOfMonth ?? [];
  if (second === undefined) return false;
  const inFebruary = Math.min(second, SHORTEST_MONTH);
  return Math.min(inFebruary - first, SHORTEST_MONTH - inFebruary + first) <= longestRest(weekend);
}

export type RuleProblem = 'noMonth' | 'noWeekend' | 'noWorkingDay' | 'tooFewWorkingDays' | 'datesCouldMeet';

/** What makes the rules senseless, if anything. */
export function findRuleProblem(rules: DateRules): RuleProblem | null {
  const { months, weekend, workingDayOfMonth, onWeekend } = rules;
  const workingDays = workingWeekdays(weekend).length;
  if (months?.length === 0) return 'noMonth';
  if (onWeekend === 'stay' && workingDayOfMonth === null) return null;
  if (weekend.length === 0) return 'noWeekend';
  if (workingDays === 0) return 'noWorkingDay';
  if ((workingDayOfMonth ?? 0) > (workingDays * SHORTEST_MONTH) / 7) return 'tooFewWorkingDays';
  return onWeekend !== 'stay' && couldMeetOffWeekend(rules) ? 'datesCouldMeet' : null;
}

/** For a repeat that comes from a file, where no form has checked it. */
export function hasSoundRules(repeat: Repeat): boolean {
  const { daysOfMonth, weekdayOfMonth, workingDayOfMonth, months, onWeekend, repeatUnit } = repeat;
  const dayRules = [daysOfMonth, weekdayOfMonth, workingDayOfMonth].filter(Boolean).length;
  const isMonthly = repeatUnit === 'month' && repeat.repeatEvery === 1;
  const canMove = countsInMonths(repeat) || repeatUnit === 'once';
  return (
    dayRules <= 1 && (isMonthly || !months) && (canMove || onWeekend === 'stay') && !findRuleProblem(repeat)
  );
}
