import {
  clampedDay,
  dayOfMonth,
  firstDayOf,
  lastDayOf,
  monthNumberOf,
  monthOf,
  shiftMonth,
  type Day,
  type Month,
} from '../calendar/day';
import { totalsByCurrency, type Money } from '../money/money';
import { divideHalfUp, sumOf } from '../money/rounding';
import { PAYMENT_STATUSES } from '../payments/payment';
import type { SearchTerm } from './search';

export const STATUS_FILTERS = [...PAYMENT_STATUSES, 'automatic', 'byHand'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

/** Every part narrows the payments further. Dates go by the day listed, both ends included. */
export interface PaymentFilter {
  billId?: string;
  categoryId?: number;
  from?: Day;
  to?: Day;
  status?: StatusFilter;
  currency?: string;
  search?: SearchTerm[];
}

/** Of dates settled by paying. Skips and part payments are in none of them. */
export interface OnTimeCounts {
  paidCount: number;
  onTimeCount: number;
  byHandCount: number;
  byHandOnTimeCount: number;
}

/** The payments of one month in one currency. */
export interface MonthTally extends Money, OnTimeCounts {
  month: Month;
}

export interface Figure {
  paidCount: number;
  onTimeCount: number;
  /** Null when no payment counts. */
  percent: number | null;
  /** Null unless automatic payments have moved the figure. */
  byHandPercent: number | null;
}

export interface Summary extends Figure {
  totals: Money[];
}

/** The one definition of the on-time figure. */
export const onTimePercent = (onTimeCount: number, paidCount: number): number | null =>
  paidCount === 0 ? null : divideHalfUp(onTimeCount, 100, paidCount);

/** How many were late when the figure still rounds to 100%, and otherwise 0. */
export const lateBehindFullMarks = ({
  onTimeCount,
  paidCount,
}: Pick<OnTimeCounts, 'onTimeCount' | 'paidCount'>): number =>
  onTimePercent(onTimeCount, paidCount) === 100 ? paidCount - onTimeCount : 0;

const GOOD_PERCENT = 80;

/** The figure counts only what was paid, so it is no good news while anything is overdue. */
export const isGoodNews = (percent: number | null, overdueCount: number): boolean =>
  overdueCount === 0 && percent !== null && percent >= GOOD_PERCENT;

export function figureOf(parts: readonly OnTimeCounts[]): Figure {
  const sum = (field: keyof OnTimeCounts): number => sumOf(parts.map((part) => part[field]));
  const [paidCount, onTimeCount] = [sum('paidCount'), sum('onTimeCount')];
  const percent = onTimePercent(onTimeCount, paidCount);
  const byHand = onTimePercent(sum('byHandOnTimeCount'), sum('byHandCount'));
  return { paidCount, onTimeCount, percent, byHandPercent: byHand === percent ? null : byHand };
}

export const paidTotals = (tallies: readonly Money[], defaultCurrency: string): Money[] =>
  totalsByCurrency(
    tallies.filter((tally) => tally.amount > 0),
    defaultCurrency,
  );

export const summarize = (tallies: readonly MonthTally[], defaultCurrency: string): Summary => ({
  ...figureOf(tallies),
  totals: paidTotals(tallies, defaultCurrency),
});

export const talliesOf = <Tally extends { month: Month }>(tallies: readonly Tally[], month: Month): Tally[] =>
  tallies.filter((tally) => tally.month === month);

export const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear', 'last12Months'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export interface DayRange {
  from: Day;
  to: Day;
}

export const monthsRange = (first: Month, last: Month = first): DayRange => ({
  from: firstDayOf(first),
  to: lastDayOf(last),
});

export const yearOf = (day: Day | Month): number => Number(day.slice(0, 4));

export const yearRange = (year: number): DayRange => monthsRange(`${year}-01`, `${year}-12`);

const aYearBefore = (day: Day): Day => clampedDay(monthNumberOf(day) - 12, dayOfMonth(day));

/** The end of a month stays its end, so that February is whole in a leap year too. */
export const rangeAYearBefore = ({ from, to }: DayRange): DayRange => ({
  from: aYearBefore(from),
  to: to === lastDayOf(monthOf(to)) ? lastDayOf(shiftMonth(monthOf(to), -12)) : aYearBefore(to),
});

export function presetRange(preset: RangePreset, today: Day): DayRange {
  const month = monthOf(today);
  switch (preset) {
    case 'thisMonth':
      return monthsRange(month);
    case 'lastMonth':
      return monthsRange(shiftMonth(month, -1));
    case 'thisYear':
      return yearRange(yearOf(today));
    case 'lastYear':
      return yearRange(yearOf(today) - 1);
    case 'last12Months':
      return monthsRange(shiftMonth(month, -11), month);
  }
}
