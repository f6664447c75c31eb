import { memoize } from '../shared/memoize';
import { toPlainDigits } from '../text/digits';
import { numberFormat } from '../text/intl';
import { foldForSearch } from '../text/text';

/** Signs that are written in any language, and that Intl does not give. */
const OTHER_SIGNS: Record<string, string[]> = {
  JPY: ['円'],
  CNY: ['元', 'RMB'],
  INR: ['Rs.', 'Rs', 'रु.', 'रु'],
  RUB: ['₽', 'руб.', 'руб', 'р.', 'р'],
};

/** Between them, these take every plural form of the app's languages. */
const PLURAL_COUNTS = [1, 2, 5, 11];

const withoutFigure = (amount: string): string =>
  toPlainDigits(amount)
    .replace(/\d([\d.,٫]*\d)?/, '')
    .trim();

const byLocaleAndCurrency = <Result>(
  find: (locale: string, currency: string) => Result,
): ((locale: string, currency: string) => Result) => {
  const inLocale = memoize((locale: string) => memoize((currency: string) => find(locale, currency)));
  return (locale, currency) => inLocale(locale)(currency);
};

export const signsOf = byLocaleAndCurrency((locale, currency) => {
  const signIn = (tag: string): string =>
    withoutFigure(numberFormat(tag, { style: 'currency', currency }).format(1));
  const english = signIn('en');
  // Hermes has no narrow signs, but most codes start with the region that writes them that way: $ in en-CA.
  const narrow = [signIn(`en-${currency.slice(0, 2)}`), english.replace(/^[A-Z]+(?=[$£¥])/, '')];
  return [currency, signIn(locale), english, ...narrow, ...(OTHER_SIGNS[currency] ?? [])];
});

/**
 * The currency's name as it follows a count. Hermes has no DisplayNames, so it comes from an amount that
 * spells it out. The region is left off, as some put the sign in too: "€1 euro" in en-DE.
 */
const nameAfter = byLocaleAndCurrency((locale, currency) => {
  const spelled = numberFormat(locale.replace(/-([A-Z]{2}|\d{3})$/, ''), {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  return memoize((count: number) => withoutFigure(spelled.format(count)));
});

export const nameOf = (locale: string, currency: string): string => nameAfter(locale, currency)(1);

/** In each plural form. */
export const namesOf = (locale: string, currency: string): string[] =>
  PLURAL_COUNTS.map(nameAfter(locale, currency));

/** The figure without a closing dash (12,- or 500/-), and without one of `names` on either side of it. */
export function withoutCurrency(text: string, names: () => string[]): string {
  const [, before = '', figure = text, after = ''] = /^(\D*?)([.,٫]?\d(?:.*\d)?[.,]?)(\D*)$/.exec(text) ?? [];
  const dash = /[.,]$/.test(figure) ? /^[-−–—]{1,2}/ : /^ ?\/[-−–—]/;
  const rest = after.replace(dash, '');
  if (before === '' && rest === '') return figure;

  const known = new Set(['', ...names().map(foldForSearch)]);
  if (!known.has(foldForSearch(rest))) return text;
  // In Rs.500 the dot belongs to the sign, and in $.50 to the figure.
  if (figure.startsWith('.') && known.has(foldForSearch(`${before}.`))) return figure.slice(1);
  return known.has(foldForSearch(before)) ? figure : text;
}
