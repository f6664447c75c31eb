import { decimalsOf } from './currency';
import { toPlainDigits } from './digits';
import { memoize } from './memoize';

/** In whole units of the currency. */
export const MAX_AMOUNT = 10_000_000;
const MAX_TYPED_LENGTH = 64;

export type AmountProblem =
  'empty' | 'notANumber' | 'negative' | 'zero' | 'tooLarge' | 'tooManyDecimals' | 'badGrouping' | 'ambiguous';

export type Reading = { value: number; problem?: undefined } | { value?: undefined; problem: AmountProblem };

const ARABIC_DECIMAL = '٫';
const ARABIC_GROUP = '٬';

const decimalMarkOf = memoize((locale: string): string =>
  toPlainDigits(new Intl.NumberFormat(locale).format(1.5)).replace(/\d/g, ''),
);

/** Signs that people type and Intl does not give. */
const EVERYDAY_SIGNS: Record<string, string[]> = {
  JPY: ['円'],
  CNY: ['元', 'RMB'],
  INR: ['Rs.', 'Rs', 'रु.', 'रु'],
  RUB: ['₽', 'руб.', 'руб', 'р.', 'р'],
};

const signsOf = memoize((locale: string) =>
  memoize((currency: string): string[] => {
    const signIn = (tag: string): string =>
      toPlainDigits(new Intl.NumberFormat(tag, { style: 'currency', currency }).format(1))
        .replace(/\d([\d.,٫]*\d)?/, '')
        .trim();
    // Hermes has no narrow signs, but most codes start with the region that writes them that way: $ in en-CA.
    const signs = [
      currency,
      signIn(locale),
      signIn('en'),
      signIn(`en-${currency.slice(0, 2)}`),
      signIn('en').replace(/^[A-Z]+(?=[$£¥])/, ''),
    ];
    return [...signs, ...(EVERYDAY_SIGNS[currency] ?? [])]
      .map((sign) => sign.toLowerCase())
      .sort((a, b) => b.length - a.length);
  }),
);

function withoutSign(text: string, signs: () => string[]): string {
  if (/^[\d.,]*$/.test(text)) return text;
  for (const sign of signs()) {
    if (text.startsWith(sign)) return text.slice(sign.length).trim();
    if (text.endsWith(sign)) return text.slice(0, -sign.length).trim();
  }
  return text;
}

/** Where the decimals start: the index of the decimal mark, or the text's length when every mark groups. */
function findDecimalMark(text: string, localeMark: string, decimals: number): number | 'ambiguous' {
  const marks = text.match(/[.,٫٬]/g) ?? [];
  const last = marks[marks.length - 1];
  if (last === undefined) return text.length;
  const index = text.lastIndexOf(last);
  if (marks.length > 1) return text.indexOf(last) === index ? index : text.length;
  if (!/^\d{3}$/.test(text.slice(index + 1)) || last === ARABIC_DECIMAL) return index;
  if (last === ARABIC_GROUP) return text.length;
  // Spaces or apostrophes already do the grouping, so the one mark is the decimal one.
  if (last === localeMark || /[ ']/.test(text)) return index;
  return decimals === 3 ? 'ambiguous' : text.length;
}

const isGrouped = (whole: string): boolean =>
  /^[1-9]\d{0,2}(\D)\d{3}(\1\d{3})*$/.test(whole) || /^[1-9]\d?(\D)(\d\d\1)+\d{3}$/.test(whole);

function readNumber(
  typed: string,
  locale: string,
  decimals: number,
  max: number,
  signs: () => string[],
): Reading {
  const trimmed = typed.trim();
  if (trimmed.length > MAX_TYPED_LENGTH) return { problem: 'notANumber' };
  const plain = toPlainDigits(trimmed).trim().toLowerCase();
  if (plain === '') return { problem: 'empty' };
  if (/^\D*[-−–]\D*\d/.test(plain)) return { problem: 'negative' };
  const text = withoutSign(plain, signs).replace(/[’‘ʼ]/g, "'").replace(/،/g, ',').replace(/。/g, '.');
  if (!/^[\d.,٫٬ ']+$/.test(text) || !/\d/.test(text)) return { problem: 'notANumber' };

  const localeMark = decimalMarkOf(locale);
  const mark = findDecimalMark(text, localeMark === ARABIC_DECIMAL ? '.' : localeMark, decimals);
  if (mark === 'ambiguous') return { problem: 'ambiguous' };
  const [whole, fraction] = [text.slice(0, mark), text.slice(mark + 1)];
  if (/\D/.test(fraction) || (/\D/.test(whole) && !isGrouped(whole))) return { problem: 'badGrouping' };
  if (fraction.length > decimals) return { problem: 'tooManyDecimals' };

  const value = Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'));
  return value > max * 10 ** decimals ? { problem: 'tooLarge' } : { value };
}

/** Reads a typed amount as minor units. Nothing is rounded or guessed. */
export function parseAmount(
  typed: string,
  locale: string,
  currency: string,
  { allowZero = false } = {},
): Reading {
  const reading = readNumber(typed, locale, decimalsOf(currency), MAX_AMOUNT, () =>
    signsOf(locale)(currency),
  );
  return reading.value === 0 && !allowZero ? { problem: 'zero' } : reading;
}

/** Reads 0 to 100 with at most two decimals, as hundredths of a percent. */
export const parsePercent = (typed: string, locale: string): Reading =>
  readNumber(typed, locale, 2, 100, () => ['%', '٪']);
