import { firstDayOf, lastDayOf, monthOf, shiftMonth, type Day, type Month } from './day';
import { totalsByCurrency, type Money } from './money';
import type { PaymentStatus } from './payment';
import { divideHalfUp } from './rounding';

/** Every part narrows the payments further. Dates go by the day listed, both ends included. */
export interface PaymentFilter {
  billId?: string;
  categoryId?: number;
  from?: Day;
  to?: Day;
  status?: PaymentStatus;
  search?: string;
}

/** The payments of one month in one currency. */
export interface MonthTally extends Money {
  month: Month;
  paidCount: number;
  onTimeCount: number;
  skippedCount: number;
}

export interface Summary {
  paidCount: number;
  onTimeCount: number;
  skippedCount: number;
  /** Null when no payment counts. */
  percent: number | null;
  totals: Money[];
}

/** The one definition of the on-time figure. Skips are in neither count. */
export const onTimePercent = (onTimeCount: number, paidCount: number): number | null =>
  paidCount === 0 ? null : divideHalfUp(onTimeCount, 100, paidCount);

export function summarize(tallies: MonthTally[], defaultCurrency: string): Summary {
  const sum = (field: 'paidCount' | 'onTimeCount' | 'skippedCount'): number =>
    tallies.reduce((total, tally) => total + tally[field], 0);
  const [paidCount, onTimeCount] = [sum('paidCount'), sum('onTimeCount')];
  return {
    paidCount,
    onTimeCount,
    skippedCount: sum('skippedCount'),
    percent: onTimePercent(onTimeCount, paidCount),
    totals: totalsByCurrency(
      tallies.filter((tally) => tally.amount > 0),
      defaultCurrency,
    ),
  };
}

export const summarizeMonth = (tallies: MonthTally[], month: Month, defaultCurrency: string): Summary =>
  summarize(
    tallies.filter((tally) => tally.month === month),
    defaultCurrency,
  );

export const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'last12Months'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export interface DayRange {
  from: Day;
  to: Day;
}

export const monthsRange = (first: Month, last: Month = first): DayRange => ({
  from: firstDayOf(first),
  to: lastDayOf(last),
});

export function presetRange(preset: RangePreset, today: Day): DayRange {
  const month = monthOf(today);
  const year = today.slice(0, 4);
  switch (preset) {
    case 'thisMonth':
      return monthsRange(month);
    case 'lastMonth':
      return monthsRange(shiftMonth(month, -1));
    case 'thisYear':
      return monthsRange(`${year}-01`, `${year}-12`);
    case 'last12Months':
      return monthsRange(shiftMonth(month, -11), month);
  }
}
