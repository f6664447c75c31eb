import type { Month } from '../calendar/day';
import { decimalsOf } from '../money/currency';
import type { Money } from '../money/money';

export interface MonthSpending extends Money {
  month: Month;
}

export interface CategorySpending extends MonthSpending {
  categoryId: number;
}

/** The first and the latest month in which a currency was paid. */
export interface CurrencySpan {
  currency: string;
  first: Month;
  latest: Month;
}

export interface Spending {
  /** By currency code. */
  spans: CurrencySpan[];
  /** Of the last twelve months. */
  months: MonthSpending[];
  /** The month that `categories` is of. Null for each currency's latest. */
  month: Month | null;
  /** Largest first. */
  categories: CategorySpending[];
}

/** A month without payments is zero, but before the first one it is unknown. */
export const spendingIn = (
  month: Month,
  months: readonly MonthSpending[],
  { currency, first }: CurrencySpan,
): Money | null =>
  month < first
    ? null
    : (months.find((spent) => spent.month === month && spent.currency === currency) ?? {
        amount: 0,
        currency,
      });

/** The top of an axis that holds `largest`: round, and with a whole unit of the currency at its middle. */
export function axisMaximum(largest: number, currency: string): number {
  for (let power = 10 ** decimalsOf(currency); ; power *= 10) {
    const multiple = [2, 4, 6, 8, 10].find((candidate) => candidate * power >= largest);
    if (multiple) return multiple * power;
  }
}
