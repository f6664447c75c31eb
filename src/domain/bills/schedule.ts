import { addDays, earlierOf, FIRST_DAY, LAST_DAY, laterOf, type Day } from '../calendar/day';
import type { Money } from '../money/money';
import { memoize } from '../shared/memoize';
import { countDates } from './repeat';
import { currentPeriod, dueDates, stretchOf, type DateWindow, type DueDate, type Timeline } from './timeline';

/** What a date costs, where that is not simply its period's amount. */
export interface Pricing {
  /** The period's amount is only a first estimate. */
  varies: boolean;
  /** Exact amounts for single dates, in their period's currency. */
  dateAmounts: Record<Day, number>;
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
  /** For a bill that varies and has been paid, the mean of its last three dates. */
  estimate: Money | null;
}

export interface Schedule extends Timeline, Pricing, Standing {}

/** An open date, with what is still owed for it. */
export interface Occurrence extends DueDate {
  /** Only when part of it is paid. */
  paidSoFar?: number;
}

const setOf = memoize((days: Day[]) => new Set(days));

function usualPrice({ varies, estimate }: Schedule, { amount, currency }: Money): Money {
  if (!varies) return { amount, currency };
  return { amount: estimate?.currency === currency ? estimate.amount : amount, currency, isEstimate: true };
}

function priced(schedule: Schedule, date: DueDate): Occurrence {
  const own = schedule.dateAmounts[date.dueDate];
  const paidSoFar = schedule.partPaid[date.dueDate];
  // A remainder of an estimate could be nothing, so a part-paid date keeps to the typed figure.
  if (paidSoFar !== undefined) return { ...date, amount: (own ?? date.amount) - paidSoFar, paidSoFar };
  if (own !== undefined) return { ...date, amount: own };
  return schedule.varies ? { dueDate: date.dueDate, ...usualPrice(schedule, date) } : date;
}

const openWindow = (
  { lastInstalment }: Standing,
  nextDueDate: Day,
  { from = FIRST_DAY, to = LAST_DAY, max }: DateWindow,
): DateWindow => ({ from: laterOf(from, nextDueDate), to: earlierOf(to, lastInstalment ?? LAST_DAY), max });

/** The dates that no payment or skip has settled, in order. */
export function openDates(schedule: Schedule, window: DateWindow): Occurrence[] {
  if (schedule.nextDueDate === null) return [];
  return dueDates(
    schedule,
    openWindow(schedule, schedule.nextDueDate, window),
    setOf(schedule.settledAhead),
  ).map((date) => priced(schedule, date));
}

export const openDateOn = (schedule: Schedule, day: Day): Occurrence | undefined =>
  openDates(schedule, { from: day, to: day })[0];

export interface Owed {
  count: number;
  /** To be added up with `totalsByCurrency`. */
  amounts: Money[];
}

/** What `openDates` would list, counted and summed without listing it. */
export function owedIn(schedule: Schedule, window: Omit<DateWindow, 'max'>): Owed {
  const owed: Owed = { count: 0, amounts: [] };
  if (schedule.nextDueDate === null) return owed;
  const open = openWindow(schedule, schedule.nextDueDate, window);
  const { settledAhead, dateAmounts, partPaid } = schedule;
  const exceptions = new Set([...settledAhead, ...Object.keys(dateAmounts), ...Object.keys(partPaid)]);
  for (const period of schedule.periods) {
    const { from, to } = stretchOf(schedule, period, open);
    let usual = countDates(period, from, to);
    if (usual === 0) continue;
    for (const day of exceptions) {
      if (day < from || day > to || countDates(period, day, day) === 0) continue;
      usual -= 1;
      const date = openDateOn(schedule, day);
      if (date) owed.count += 1;
      if (date) owed.amounts.push(date);
    }
    const price = usualPrice(schedule, period);
    owed.count += usual;
    if (usual > 0) owed.amounts.push({ ...price, amount: price.amount * usual });
  }
  return owed;
}

const UPCOMING_DAYS = 30;

export const overdueWindow = (today: Day): DateWindow => ({ to: addDays(today, -1) });
export const upcomingWindow = (today: Day): DateWindow => ({
  from: today,
  to: addDays(today, UPCOMING_DAYS),
});

export const overdueDates = (schedule: Schedule, today: Day): Occurrence[] =>
  openDates(schedule, overdueWindow(today));

/** What a date usually costs from here on. */
export const usualAmount = (schedule: Schedule): Money => usualPrice(schedule, currentPeriod(schedule));

export function costsAsUsual(schedule: Schedule, { amount, currency }: Occurrence): boolean {
  const usual = usualAmount(schedule);
  return amount === usual.amount && currency === usual.currency;
}
