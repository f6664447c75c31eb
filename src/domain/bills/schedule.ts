// Which of a bill's dates are open, and what each still owes. Nothing here reads a payment.
import { addDays, earlierOf, FIRST_DAY, LAST_DAY, laterOf, type Day } from '../calendar/day';
import type { Money } from '../money/money';
import { memoize } from '../shared/memoize';
import {
  countByPeriod,
  dueDateOn,
  dueDates,
  periodOn,
  type DateWindow,
  type DueDate,
  type Period,
  type Timeline,
} from './timeline';

/** What a date costs, where that is not simply its period's amount. */
export interface Pricing {
  /** The period's amount is only a first estimate. */
  varies: boolean;
  /** Exact amounts for single dates, in their period's currency. */
  dateAmounts: Record<Day, number>;
}

export interface Instalments {
  /** The bill ends once this many dates are paid. Skips do not count. */
  instalments: number | null;
  /** How many of them were paid before the app kept the record. */
  instalmentsBefore: number;
}

/** Just enough of a bill's payments to tell what is open, without reading them. */
export interface Standing {
  /** The earliest open date. */
  nextDueDate: Day | null;
  /** Settled dates later than `nextDueDate`, in order. */
  settledAhead: Day[];
  /** With instalments, the last open date. */
  lastInstalment: Day | null;
  /** What has been paid so far towards dates that are still open. */
  partPaid: Record<Day, number>;
  /** For a bill that varies, the mean of the last three paid dates, by the `startsOn` of each period that has one. */
  estimates: Record<Day, number>;
}

export interface Schedule extends Timeline, Instalments, Pricing, Standing {}

/** An open date, with what is still owed for it. */
export interface Occurrence extends DueDate {
  /** Only when part of it is paid. */
  paidSoFar?: number;
}

const setOf = memoize((days: Day[]) => new Set(days));

/** What one of the period's dates costs, unless it has an amount of its own. */
export function usualPrice({ varies, estimates }: Schedule, { amount, currency, startsOn }: Period): Money {
  return varies
    ? { amount: estimates[startsOn] ?? amount, currency, isEstimate: true }
    : { amount, currency };
}

function priced(schedule: Schedule, date: DueDate): Occurrence {
  const own = schedule.dateAmounts[date.dueDate];
  const paidSoFar = schedule.partPaid[date.dueDate];
  // The rest of an estimate could come to nothing, so a part-paid date keeps to the typed figure.
  if (paidSoFar !== undefined) return { ...date, amount: (own ?? date.amount) - paidSoFar, paidSoFar };
  if (own !== undefined) return { ...date, amount: own };
  return schedule.varies ? { ...date, ...usualPrice(schedule, periodOn(schedule, date.dueDate)) } : date;
}

/** The dates that no payment or skip has settled, in order. */
export function openDates(schedule: Schedule, window: DateWindow): Occurrence[] {
  if (schedule.nextDueDate === null) return [];
  const settled = schedule.settledAhead.length > 0 ? setOf(schedule.settledAhead) : undefined;
  return dueDates(schedule, openPartOf(schedule, window), settled).map((date) => priced(schedule, date));
}

const openPartOf = (
  { nextDueDate, lastInstalment }: Standing,
  { from = FIRST_DAY, to = LAST_DAY, max }: DateWindow,
): DateWindow => ({
  from: laterOf(from, nextDueDate ?? from),
  to: earlierOf(to, lastInstalment ?? to),
  max,
});

export const openDateOn = (schedule: Schedule, day: Day): Occurrence | undefined =>
  openDates(schedule, { from: day, to: day })[0];

export interface Owed {
  count: number;
  /** To be added up with `totalsByCurrency`. */
  amounts: Money[];
}

/** The due dates that do not simply owe their period's price. */
const unusualDaysOf = memoize((schedule: Schedule): Day[] => {
  const { settledAhead, dateAmounts, partPaid } = schedule;
  const days = new Set([...settledAhead, ...Object.keys(dateAmounts), ...Object.keys(partPaid)]);
  return [...days].filter((day) => dueDateOn(schedule, day));
});

/** What `openDates` would list, counted and summed without listing it. */
export function owedIn(schedule: Schedule, window: Omit<DateWindow, 'max'>): Owed {
  if (schedule.nextDueDate === null) return { count: 0, amounts: [] };
  const open = openPartOf(schedule, window);
  const { from = FIRST_DAY, to = LAST_DAY } = open;
  if (from > to) return { count: 0, amounts: [] };
  const unusual = unusualDaysOf(schedule).filter((day) => day >= from && day <= to);
  const amounts: Money[] = unusual.flatMap((day) => openDateOn(schedule, day) ?? []);
  const owed = { count: amounts.length, amounts };
  for (const { period, count } of countByPeriod(schedule, open)) {
    const usual = count && count - unusual.filter((day) => periodOn(schedule, day) === period).length;
    if (usual === 0) continue;
    const price = usualPrice(schedule, period);
    owed.count += usual;
    amounts.push({ ...price, amount: price.amount * usual });
  }
  return owed;
}

const UPCOMING_DAYS = 30;

export const overdueWindow = (today: Day): DateWindow => ({ to: addDays(today, -1) });

export const upcomingWindow = (today: Day): DateWindow => ({
  from: today,
  to: addDays(today, UPCOMING_DAYS),
});

export const firstOverdueDay = ({ nextDueDate }: Standing, today: Day): Day | null =>
  nextDueDate !== null && nextDueDate < today ? nextDueDate : null;

export const overdueDates = (schedule: Schedule, today: Day): Occurrence[] =>
  openDates(schedule, overdueWindow(today));
