import type { Bill } from '../bills/bill';
import { periodOn } from '../bills/timeline';
import { earlierOf, laterOf, type Day } from '../calendar/day';
import { totalsByCurrency, type Money } from '../money/money';
import { compareText } from '../text/text';
import { rangeAYearBefore, yearOf, yearRange, type DayRange } from './history';
import type { SettledDate } from './onTimeRecord';

/** What was paid in one currency, by paid date. */
export interface Cost {
  paid: Money;
  paidBefore: Money;
}

export interface BillCost extends Cost {
  billId: string;
  paymentCount: number;
}

export type Price = Omit<SettledDate, 'paidDate'>;

/** Of the dates paid in the year, the last one's price. Before it, the last of the year before, or else the first. */
export interface PriceRise {
  billId: string;
  before: Price;
  after: Price;
  /** How many dates were paid in this year and the one before, and at how many different amounts. */
  dateCount: number;
  amountCount: number;
}

export interface StoredYear {
  year: number;
  /** Of the first payment of all. Null when there is none. */
  firstYear: number | null;
  costs: BillCost[];
  rises: PriceRise[];
}

export interface YearReview {
  year: number;
  /** The days of the year before that it is compared with. Null when nothing was paid in them. */
  comparedWith: DayRange | null;
  totals: Cost[];
  /** By currency, then dearest first. */
  costs: (BillCost & { bill: Bill })[];
  /** Steepest first. */
  rises: (PriceRise & { bill: Bill })[];
}

/** A year under way is compared with the one before only up to the same day. */
export function daysComparedWith(year: number, today: Day): DayRange {
  const { from, to } = yearRange(year);
  return rangeAYearBefore({ from, to: earlierOf(to, today) });
}

/** This year, unless nothing has been settled in it yet. */
export function yearToReview(bills: readonly Bill[], today: Day): number {
  const latest = bills.reduce((day, { lastSettledDate }) => laterOf(day, lastSettledDate ?? ''), '');
  return yearOf(earlierOf(latest || today, today));
}

/** Even if nobody has marked it as a bill that varies. A few late fees or rises are not enough. */
const isSeldomTheSame = ({ dateCount, amountCount }: PriceRise): boolean =>
  amountCount > Math.max(3, dateCount / 2);

/** A year's fee is no rise over a month's. */
function isLikeForLike(bill: Bill, { before, after }: PriceRise): boolean {
  const [rhythmBefore, rhythmAfter] = [before, after].map(({ dueDate }) => {
    const { repeatUnit, repeatEvery, daysOfMonth } = periodOn(bill, dueDate);
    return [repeatUnit, repeatEvery, daysOfMonth?.length ?? 1].join();
  });
  return rhythmBefore === rhythmAfter;
}

/** Of the given bills only. */
export function reviewYear(
  { year, ...stored }: StoredYear,
  bills: readonly Bill[],
  defaultCurrency: string,
  today: Day,
): YearReview {
  const byId = new Map(bills.map((bill) => [bill.id, bill]));
  const withBills = <Row extends { billId: string }>(rows: Row[]): (Row & { bill: Bill })[] =>
    rows.flatMap((row) => {
      const bill = byId.get(row.billId);
      return bill ? [{ ...row, bill }] : [];
    });
  const costs = withBills(stored.costs);
  const totalOf = (field: keyof Cost): Money[] =>
    totalsByCurrency(
      costs.map((cost) => cost[field]),
      defaultCurrency,
    );
  const [paid, paidBefore] = [totalOf('paid'), totalOf('paidBefore')];
  const currencies = paid.map(({ currency }) => currency);
  const steepness = ({ before, after }: PriceRise): number => after.amount / before.amount;
  return {
    year,
    comparedWith: paidBefore.some(({ amount }) => amount > 0) ? daysComparedWith(year, today) : null,
    totals: paid.map((total, index) => ({ paid: total, paidBefore: paidBefore[index] ?? total })),
    costs: costs.sort(
      (a, b) =>
        currencies.indexOf(a.paid.currency) - currencies.indexOf(b.paid.currency) ||
        b.paid.amount - a.paid.amount ||
        compareText(a.bill.name, b.bill.name),
    ),
    rises: withBills(stored.rises)
      .filter((rise) => !rise.bill.varies && !isSeldomTheSame(rise) && isLikeForLike(rise.bill, rise))
      .sort((a, b) => steepness(b) - steepness(a) || compareText(a.bill.name, b.bill.name)),
  };
}
