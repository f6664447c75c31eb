import {
  addDays,
  clampedDay,
  dayOfMonth,
  daysBetween,
  earlierOf,
  FIRST_DAY,
  LAST_DAY,
  laterOf,
  monthNumberOf,
  type Day,
} from './day';
import type { Money } from './money';

export const REPEAT_UNITS = ['day', 'week', 'month', 'year'] as const;
export type RepeatUnit = (typeof REPEAT_UNITS)[number];

export interface Repeat {
  repeatUnit: RepeatUnit;
  repeatEvery: number;
}

/** A stretch of a bill's life with one set of terms. A date is owed only inside a period. */
export interface Period extends Repeat, Money {
  /** Every date is counted from this one, which may lie before `startsOn`. */
  firstDueDate: Day;
  startsOn: Day;
  /** Included. Null for the last period, and only for it. */
  endsOn: Day | null;
}

export interface Timeline {
  /** In order, never empty, never overlapping. */
  periods: Period[];
  /** While paused, the last day that can be owed. Resuming cuts the gap out of the periods. */
  pausedOn: Day | null;
}

/** A timeline with just enough of its payments to tell which dates are open. */
export interface Schedule extends Timeline {
  /** The earliest open date. */
  nextDueDate: Day | null;
  /** Settled dates later than `nextDueDate`. */
  settledAhead: Day[];
}

export interface Occurrence extends Money {
  dueDate: Day;
}

export const countsInMonths = ({ repeatUnit }: Repeat): boolean =>
  repeatUnit === 'month' || repeatUnit === 'year';

const STEPS: Record<RepeatUnit, number> = { day: 1, week: 7, month: 1, year: 12 };

/** The interval in months, or in days for a repeat that does not count in months. */
export const stepOf = (repeat: Repeat): number => STEPS[repeat.repeatUnit] * repeat.repeatEvery;

function nthDate(period: Period, n: number): Day {
  const steps = n * stepOf(period);
  return countsInMonths(period)
    ? clampedDay(monthNumberOf(period.firstDueDate) + steps, dayOfMonth(period.firstDueDate))
    : addDays(period.firstDueDate, steps);
}

function firstIndexFrom(period: Period, day: Day): number {
  if (day <= period.firstDueDate) return 0;
  const distance = countsInMonths(period)
    ? monthNumberOf(day) - monthNumberOf(period.firstDueDate)
    : daysBetween(period.firstDueDate, day);
  const index = Math.floor(distance / stepOf(period));
  return nthDate(period, index) < day ? index + 1 : index;
}

export interface DateWindow {
  from?: Day;
  /** Included. */
  to?: Day;
  max?: number;
}

/** The dates that a timeline calls for, in order, less those in `except`. */
export function dueDates(
  timeline: Timeline,
  { from = FIRST_DAY, to = LAST_DAY, max = Infinity }: DateWindow,
  except?: ReadonlySet<Day>,
): Occurrence[] {
  const found: Occurrence[] = [];
  const lastOwed = earlierOf(to, timeline.pausedOn ?? LAST_DAY);
  for (const period of timeline.periods) {
    const start = laterOf(from, period.startsOn);
    const end = earlierOf(lastOwed, period.endsOn ?? LAST_DAY);
    if (start > end) continue;
    for (let index = firstIndexFrom(period, start); found.length < max; index += 1) {
      const dueDate = nthDate(period, index);
      if (dueDate > end) break;
      if (!except?.has(dueDate)) found.push({ dueDate, amount: period.amount, currency: period.currency });
    }
  }
  return found;
}

export const earliestOpenDate = (timeline: Timeline, settled: Iterable<Day>): Day | null =>
  dueDates(timeline, { max: 1 }, new Set(settled))[0]?.dueDate ?? null;

/** The dates that no payment or skip has settled, in order. */
export function openDates(schedule: Schedule, { from = FIRST_DAY, to, max }: DateWindow): Occurrence[] {
  if (schedule.nextDueDate === null) return [];
  const settled = schedule.settledAhead.length > 0 ? new Set(schedule.settledAhead) : undefined;
  return dueDates(schedule, { from: laterOf(from, schedule.nextDueDate), to, max }, settled);
}

export const openDateOn = (schedule: Schedule, day: Day): Occurrence | undefined =>
  openDates(schedule, { from: day, to: day })[0];

export const overdueDates = (schedule: Schedule, today: Day): Occurrence[] =>
  openDates(schedule, { to: addDays(today, -1) });

const UPCOMING_DAYS = 30;

const lastUpcomingDay = (today: Day): Day => addDays(today, UPCOMING_DAYS);

export const upcomingDates = (schedule: Schedule, today: Day): Occurrence[] =>
  openDates(schedule, { from: today, to: lastUpcomingDay(today) });

/** The terms that apply from here on. */
export function currentPeriod({ periods }: Timeline): Period {
  const period = periods[periods.length - 1];
  if (!period) throw new Error('A bill has no period');
  return period;
}
