import { decimalMarkOf } from '@/domain/money/amount';
import { decimalsOf, hasUnusedDecimals } from '@/domain/money/currency';
import { toDecimalString, type Money } from '@/domain/money/money';
import { memoize } from '@/domain/shared/memoize';
import { numberFormat } from '@/domain/text/intl';
import { isolateLatinSign } from './bidi';
import { LANGUAGES, type Language } from './languages';

/** `parseTypedAmount` reads each of these back as the same amount. */
export interface MoneyFormat {
  /** An estimate is marked as one. */
  money: (money: Money) => string;
  /** For a chart's axis, whose amounts are whole units. */
  roundMoney: (money: Money) => string;
  /** Without sign or grouping. */
  amountForField: (money: Money) => string;
}

export const decimal = (units: number, decimals: number): Intl.StringNumericLiteral =>
  toDecimalString(units, decimals) as Intl.StringNumericLiteral;

function decimalsShown({ amount, currency }: Money): number {
  const decimals = decimalsOf(currency);
  if (!hasUnusedDecimals(currency)) return decimals;
  if (amount % 10 ** decimals === 0) return 0;
  // Never three, which in Iraqi dinars would read as thousands.
  return decimals === 3 && amount % 10 !== 0 ? 4 : 2;
}

export function createMoneyFormat(language: Language, locale: string): MoneyFormat {
  const { isRtl, estimateMark = '≈\u00a0' } = LANGUAGES[language];
  const withDecimals = (options: Intl.NumberFormatOptions): ((decimals: number) => Intl.NumberFormat) =>
    memoize((decimals: number) =>
      numberFormat(locale, { ...options, minimumFractionDigits: decimals, maximumFractionDigits: decimals }),
    );
  const signed = memoize((currency: string) => withDecimals({ style: 'currency', currency }));
  const [grouped, ungrouped] = [withDecimals({}), withDecimals({ useGrouping: false })];
  const figureOf = ({ amount, currency }: Money): Intl.StringNumericLiteral =>
    decimal(amount, decimalsOf(currency));

  // Some regions write money with other marks than numbers: en-DE has €1,200.50 beside 1.200,5. What is
  // shown must read as it would be typed. Swiss French means it, and only three decimals can mislead there.
  const needsNumberMarks = memoize(
    (currency: string) =>
      (language === 'en' || decimalsOf(currency) === 3) &&
      !signed(currency)(2).format(1.5).includes(decimalMarkOf(locale)),
  );

  function withSign(money: Money, decimals: number): string {
    const text = signed(money.currency)(decimals).format(figureOf(money));
    if (isRtl) return isolateLatinSign(text);
    return needsNumberMarks(money.currency)
      ? text.replace(/\d(.*\d)?/, grouped(decimals).format(figureOf(money)).replace(/^\D+/, ''))
      : text;
  }

  // On Android each use of a formatter is a call into Java.
  const exact = memoize((currency: string) =>
    memoize((amount: number) => withSign({ amount, currency }, decimalsShown({ amount, currency }))),
  );
  return {
    money: ({ amount, currency, isEstimate }) => (isEstimate ? estimateMark : '') + exact(currency)(amount),
    roundMoney: (money) => withSign(money, 0),
    amountForField: (money) => ungrouped(decimalsShown(money)).format(figureOf(money)),
  };
}
