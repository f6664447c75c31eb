import type { Reading } from '@/domain/money/amount';
import { parseTypedAmount } from '@/domain/money/typedAmount';
import { memoize } from '@/domain/shared/memoize';
import { toPlainDigits } from '@/domain/text/digits';
import type { Locale } from './locale';

/** The catalogue lists them as "USD buck bucks; GBP quid". */
const namesByCurrency = memoize((list: string) => {
  const entries = toPlainDigits(list).split('; ');
  return new Map(entries.map((entry) => [entry.slice(0, 3), entry.split(' ').slice(1)]));
});

/** What speakers of the language call a currency, beyond its official name. */
export const everydayCurrencyNames = ({ t }: Locale, currency: string): string[] =>
  namesByCurrency(t('currencyWords')).get(currency) ?? [];

/** Reads what was typed in an amount field, as minor units. */
export const readAmount = (
  locale: Locale,
  typed: string,
  currency: string,
  { allowZero = false } = {},
): Reading =>
  parseTypedAmount(typed, locale.format.locale, currency, {
    allowZero,
    everydayNames: everydayCurrencyNames(locale, currency),
  });

/** Text that means in `to` what this meant in `from`. It is changed only where it has to be. */
export function respellAmount(typed: string, currency: string, from: Locale, to: Locale): string {
  const { value: amount } = readAmount(from, typed, currency);
  return amount === undefined || amount === readAmount(to, typed, currency).value
    ? typed
    : to.format.amountForField({ amount, currency });
}
