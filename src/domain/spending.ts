import { decimalsOf } from './currency';
import type { Month } from './day';
import type { MonthTally } from './history';

/** What was paid in each of the months, in one currency. A month without payments is zero. */
export const spendingByMonth = (
  tallies: readonly MonthTally[],
  months: readonly Month[],
  currency: string,
): number[] =>
  months.map(
    (month) => tallies.find((tally) => tally.month === month && tally.currency === currency)?.amount ?? 0,
  );

/** The top of an axis that holds `largest`: round, and with a whole unit of the currency at its middle. */
export function axisMaximum(largest: number, currency: string): number {
  for (let power = 10 ** decimalsOf(currency); ; power *= 10) {
    const multiple = [2, 4, 6, 8, 10].find((candidate) => candidate * power >= largest);
    if (multiple) return multiple * power;
  }
}
