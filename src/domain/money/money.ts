export interface Money {
  /** Integer minor units. */
  amount: number;
  currency: string;
  /** Worked out from earlier payments rather than known. A total with one in it is one too. */
  isEstimate?: boolean;
}

export const isSamePrice = (a: Money, b: Money): boolean =>
  a.amount === b.amount && a.currency === b.currency;

/** Moves the point without a float: 120050 with two decimals is "1200.50". */
export function toDecimalString(units: number, decimals: number): string {
  const digits = String(Math.abs(units)).padStart(decimals + 1, '0');
  const unsigned = decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
  return units < 0 ? `-${unsigned}` : unsigned;
}

/** One total for each currency: the default one first, then by code. */
export function totalsByCurrency(items: Iterable<Money>, defaultCurrency: string): Money[] {
  const totals = new Map<string, Money>();
  for (const { amount, currency, isEstimate } of items) {
    const total = totals.get(currency) ?? { amount: 0, currency };
    total.amount += amount;
    if (isEstimate) total.isEstimate = true;
    totals.set(currency, total);
  }
  const rank = ({ currency }: Money): string => (currency === defaultCurrency ? '' : currency);
  return [...totals.values()].sort((a, b) => (rank(a) < rank(b) ? -1 : 1));
}
