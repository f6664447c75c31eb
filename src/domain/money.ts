export interface Money {
  /** Integer minor units. */
  amount: number;
  currency: string;
}

/** Moves the point without a float: 120050 with two decimals is "1200.50". */
export function toDecimalString(units: number, decimals: number): string {
  const digits = String(Math.abs(units)).padStart(decimals + 1, '0');
  const unsigned = decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
  return units < 0 ? `-${unsigned}` : unsigned;
}

/** One total for each currency: the default one first, then by code. */
export function totalsByCurrency(items: Iterable<Money>, defaultCurrency: string): Money[] {
  const totals = new Map<string, number>();
  for (const { amount, currency } of items) totals.set(currency, (totals.get(currency) ?? 0) + amount);
  const rank = (currency: string): string => (currency === defaultCurrency ? '' : currency);
  return [...totals]
    .map(([currency, amount]) => ({ amount, currency }))
    .sort((a, b) => (rank(a.currency) < rank(b.currency) ? -1 : 1));
}
