import type { Reading } from '@/domain/money/amount';
import { parseTypedAmount } from '@/domain/money/typedAmount';
import { vocabularyOf } from './amountWords';
import type { Locale } from './locale';

/** Reads what was typed in an amount field, as minor units. */
export const readAmount = (
  locale: Locale,
  typed: string,
  currency: string,
  { allowZero = false } = {},
): Reading =>
  parseTypedAmount(typed, locale.format.locale, currency, {
    allowZero,
    vocabulary: () => vocabularyOf(locale)(currency),
  });

/** Text that means in `to` what this meant in `from`. It is changed only where it has to be. */
export function respellAmount(typed: string, currency: string, from: Locale, to: Locale): string {
  const { value: amount } = readAmount(from, typed, currency);
  return amount === undefined || amount === readAmount(to, typed, currency).value
    ? typed
    : to.format.amountForField({ amount, currency });
}
