import { memoize } from '../shared/memoize';
import { toPlainDigits } from '../text/digits';
import { numberFormat } from '../text/intl';
import { decimalsOf } from './currency';
import { signsOf, withoutCurrency } from './currencyNames';

/** In whole units of the currency. */
export const MAX_AMOUNT = 10_000_000;
const MAX_TYPED_LENGTH = 200;

export type AmountProblem =
  | 'empty'
  | 'notANumber'
  | 'negative'
  | 'zero'
  | 'tooLarge'
  | 'tooManyDecimals'
  | 'badGrouping'
  | 'ambiguous'
  | 'unfinishedSum'
  | 'shortened';

export type Reading = { value: number; problem?: undefined } | { value?: undefined; problem: AmountProblem };

const ARABIC_DECIMAL = '٫';
const ARABIC_GROUP = '٬';

/** How one figure is written. */
export interface Notation {
  locale: string;
  decimals: number;
  /** A lone mark before three digits groups them, even where it is the locale's decimal mark. */
  alwaysGroups?: boolean;
  /** The power of ten that the figure counts: 3 in "15k", -2 in "50 cents". */
  power?: number;
}

export const decimalMarkOf = memoize((locale: string): string =>
  toPlainDigits(numberFormat(locale).format(1.5)).replace(/\d/g, ''),
);

/** Where the decimals start: the index of the decimal mark, or the text's length when every mark groups. */
function findDecimalMark(text: string, { locale, decimals, alwaysGroups }: Notation): number | 'ambiguous' {
  const marks = text.match(/[.,٫٬]/g) ?? [];
  const last = marks[marks.length - 1];
  if (last === undefined) return text.length;
  const index = text.lastIndexOf(last);
  if (marks.length > 1) return text.indexOf(last) === index ? index : text.length;
  if (!/^\d{3}$/.test(text.slice(index + 1))) return index;
  if (last === ARABIC_GROUP) return text.length;
  // Spaces or apostrophes already do the grouping, so the one mark is the decimal one.
  if (/[ ']/.test(text)) return index;
  if (alwaysGroups) return text.length;
  if (last === ARABIC_DECIMAL || last === decimalMarkOf(locale).replace(ARABIC_DECIMAL, '.')) return index;
  return decimals === 3 ? 'ambiguous' : text.length;
}

const isGrouped = (whole: string): boolean =>
  /^[1-9]\d{0,2}(\D)\d{3}(\1\d{3})*$/.test(whole) || /^[1-9]\d?(\D)(\d\d\1)+\d{3}$/.test(whole);

/** Reads digits and marks alone, as a count of the last decimal place. */
export function readFigure(figure: string, notation: Notation): Reading {
  const text = figure.replace(/[’‘ʼ]/g, "'").replace(/،/g, ',').replace(/。/g, '.');
  if (!/^[\d.,٫٬ ']+$/.test(text) || !/\d/.test(text)) return { problem: 'notANumber' };
  const mark = findDecimalMark(text, notation);
  if (mark === 'ambiguous') return { problem: 'ambiguous' };
  const [whole, written] = [text.slice(0, mark), text.slice(mark + 1)];
  if (/\D/.test(written) || (/\D/.test(whole) && !isGrouped(whole))) return { problem: 'badGrouping' };
  // Where three digits always group, three decimals can only be written with a zero after them.
  const fraction = notation.alwaysGroups && /^\d\d[1-9]0$/.test(written) ? written.slice(0, 3) : written;
  const places = notation.decimals + (notation.power ?? 0);
  if (fraction.length > places) return { problem: 'tooManyDecimals' };
  return { value: Number(whole.replace(/\D/g, '') + fraction.padEnd(places, '0')) };
}

/** What every number goes through. `read` gets it in lower case, with plain digits. */
function readNumber(typed: string, max: number, read: (plain: string) => Reading): Reading {
  const trimmed = typed.trim();
  if (trimmed.length > MAX_TYPED_LENGTH) return { problem: 'notANumber' };
  const plain = toPlainDigits(trimmed).trim().toLowerCase();
  if (plain === '') return { problem: 'empty' };
  if (/(^|\+)[^\d+]*[-−–][^\d+]*\d/.test(plain)) return { problem: 'negative' };
  const reading = read(plain);
  return (reading.value ?? 0) > max ? { problem: 'tooLarge' } : reading;
}

/** Holds whatever `read` makes of the text to the limits of an amount. */
export function readWithinLimits(
  typed: string,
  currency: string,
  allowZero: boolean,
  read: (plain: string) => Reading,
): Reading {
  const reading = readNumber(typed, MAX_AMOUNT * 10 ** decimalsOf(currency), read);
  return reading.value === 0 && !allowZero ? { problem: 'zero' } : reading;
}

/**
 * Reads a file's amount as minor units: one figure with ISO's decimals, so 250.000 dinars are 250.
 * What a person types goes through `parseTypedAmount`. Nothing is rounded or guessed.
 */
export const parseAmount = (
  text: string,
  locale: string,
  currency: string,
  { allowZero = false } = {},
): Reading =>
  readWithinLimits(text, currency, allowZero, (plain) =>
    readFigure(
      withoutCurrency(plain, () => signsOf(locale, currency)),
      { locale, decimals: decimalsOf(currency) },
    ),
  );

/** Reads 0 to 100 with at most two decimals, as hundredths of a percent. */
export const parsePercent = (typed: string, locale: string): Reading =>
  readNumber(typed, 10_000, (plain) =>
    readFigure(plain.replace(/^[%٪] *| *[%٪]$/, ''), { locale, decimals: 2 }),
  );
