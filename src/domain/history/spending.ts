import type { Month } from '../calendar/day';
import { decimalsOf } from '../money/currency';
import type { Money } from '../money/money';
import type { MonthTally } from './history';

export interface CategorySpending extends Money {
  month: Month;
  categoryId: number;
}

export interface Spending {
  /** Of all time, oldest first. */
  tallies: MonthTally[];
  /** The month that `categories` is of. Null for each currency's latest. */
  month: Month | null;
  /** Largest first. */
  categories: CategorySpending[];
}

/** The months in which money was paid in a currency, oldest first. */
export const paidMonthsOf = (tallies: readonly MonthTally[], currency: string): Month[] =>
  tallies.filter((tally) => tally.currency === currency && tally.amount > 0).map(({ month }) => month);

/** What was paid in each of the months. A month without payments is zero, but before the first one it is unknown. */
export function spendingByMonth(
  tallies: readonly MonthTally[],
  months: readonly Month[],
  currency: string,
): (Money | null)[] {
  const own = tallies.filter((tally) => tally.currency === currency && tally.amount > 0);
  const [first] = own;
  return months.map((month) =>
    !first || month < first.month
      ? null
      : (own.find((tally) => tally.month === month) ?? { amount: 0, currency }),
  );
}

/** The top of an axis that holds `largest`: round, and with a whole unit of the currency at its middle. */
export function axisMaximum(largest: number, currency: string): number {
  for (let power = 10 ** decimalsOf(currency); ; power *= 10) {
    const multiple = [2, 4, 6, 8, 10].find((candidate) => candidate * power >= largest);
    if (multiple) return multiple * power;
  }
}
