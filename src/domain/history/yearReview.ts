import type { Bill } from '../bills/bill';
import { dueDates, lastDueDateBy, periodOn, type DueDate } from '../bills/timeline';
import { addDays, addMonths, earlierOf, firstDayOf, laterOf, type Day, type Month } from '../calendar/day';
import { totalsByCurrency, type Money } from '../money/money';
import { compareText } from '../text/text';
import { rangeAYearBefore, yearOf, yearRange, type DayRange } from './history';
import { withBills } from './onTimeRecord';

/** What was paid in one currency, by paid date. */
export interface Cost {
  /** In the whole year. */
  paid: Money;
  /** In the days that are compared: of this year, and of the one before. */
  paidCompared: Money;
  paidBefore: Money;
}

export interface BillCost extends Cost {
  billId: string;
  paymentCount: number;
}

export interface PriceRise {
  bill: Bill;
  before: Money;
  after: Money;
}

export interface StoredYear {
  year: number;
  /** Of the first payment of all. Null when there is none. */
  firstYear: number | null;
  /** Of the first payment of the bills that are reviewed. */
  firstMonth: Month | null;
  costs: BillCost[];
}

export interface YearComparison {
  daysBefore: DayRange;
  /** The record starts in the middle of the year before, so the earlier months are not compared. */
  isPartial: boolean;
}

export interface YearReview {
  year: number;
  /** Null when nothing was paid in the days of the year before. */
  comparison: YearComparison | null;
  totals: Cost[];
  /** By currency, then dearest first. */
  costs: (BillCost & { bill: Bill })[];
  /** Steepest first. */
  rises: PriceRise[];
}

/** A year under way goes up to today. */
export function daysSoFar(year: number, today: Day): DayRange {
  const { from, to } = yearRange(year);
  return { from, to: earlierOf(to, today) };
}

/** This year, unless nothing has been settled in it yet. */
export function yearToReview(bills: readonly Bill[], today: Day): number {
  const latest = bills.reduce((day, { lastSettledDate }) => laterOf(day, lastSettledDate ?? ''), '');
  return yearOf(earlierOf(latest || today, today));
}

/** Only the days that the record covers in both years. */
function comparisonOf(soFar: DayRange, firstMonth: Month): YearComparison {
  const days = { from: laterOf(soFar.from, addMonths(firstDayOf(firstMonth), 12)), to: soFar.to };
  return { daysBefore: rangeAYearBefore(days), isPartial: days.from > soFar.from };
}

/** A year's fee is no rise over a month's, and nor is an amount in another currency. */
function basisOf(bill: Bill, { dueDate }: DueDate): string {
  const { currency, repeatUnit, repeatEvery, daysOfMonth, months } = periodOn(bill, dueDate);
  return [currency, repeatUnit, repeatEvery, daysOfMonth?.length ?? 1, months?.length ?? 12].join();
}

/** By the bill's own price, so that a late fee or one date's own amount is never taken for a rise. */
function riseOf(bill: Bill, { from, to }: DayRange): PriceRise[] {
  if (bill.varies || bill.periods.length === 1) return [];
  const before = lastDueDateBy(bill, addDays(from, -1)) ?? dueDates(bill, { max: 1 })[0];
  const after = lastDueDateBy(bill, to);
  const hasRisen = before && after && after.amount > before.amount;
  return hasRisen && basisOf(bill, before) === basisOf(bill, after) ? [{ bill, before, after }] : [];
}

export function reviewYear(
  { year, firstMonth, ...stored }: StoredYear,
  bills: readonly Bill[],
  defaultCurrency: string,
  today: Day,
): YearReview {
  const soFar = daysSoFar(year, today);
  const costs = withBills(stored.costs, bills);
  const totalOf = (field: keyof Cost): Money[] =>
    totalsByCurrency(
      costs.map((cost) => cost[field]),
      defaultCurrency,
    );
  const [paid, paidCompared, paidBefore] = [totalOf('paid'), totalOf('paidCompared'), totalOf('paidBefore')];
  const currencies = paid.map(({ currency }) => currency);
  const steepness = ({ before, after }: PriceRise): number => after.amount / before.amount;
  const wasPaidBefore = firstMonth !== null && paidBefore.some(({ amount }) => amount > 0);
  return {
    year,
    comparison: wasPaidBefore ? comparisonOf(soFar, firstMonth) : null,
    totals: paid.map((total, index) => ({
      paid: total,
      paidCompared: paidCompared[index] ?? total,
      paidBefore: paidBefore[index] ?? total,
    })),
    costs: costs.sort(
      (a, b) =>
        currencies.indexOf(a.paid.currency) - currencies.indexOf(b.paid.currency) ||
        b.paid.amount - a.paid.amount ||
        compareText(a.bill.name, b.bill.name),
    ),
    rises: [...new Set(costs.map(({ bill }) => bill))]
      .flatMap((bill) => riseOf(bill, soFar))
      .sort((a, b) => steepness(b) - steepness(a) || compareText(a.bill.name, b.bill.name)),
  };
}
