import { readFigure, readWithinLimits, type Notation, type Reading } from './amount';
import { decimalsOf, hasUnusedDecimals } from './currency';
import { namesOf, signsOf, withoutCurrency } from './currencyNames';

export interface TypedAmountOptions {
  allowZero?: boolean;
  /** What people call the currency, beyond the names that Intl has. */
  everydayNames?: readonly string[];
}

const ESTIMATE_MARK = /^[≈約约] */;
const COUNTS_IN_MYRIADS = /^(ja|zh)\b/;

function sumOf(readings: Reading[]): Reading {
  return (
    readings.find(({ problem }) => problem) ?? {
      value: readings.reduce((sum, { value = 0 }) => sum + value, 0),
    }
  );
}

/** 8万5000, 8万5千 or 1.5万. */
function readMyriads(figure: string, notation: Notation): Reading {
  const [isMatch, myriads, thousands, ones] = /^(?:([^万千]+)万)?(?:(\d)千)?([^万千]+)?$/.exec(figure) ?? [];
  if (!isMatch) return { problem: 'notANumber' };
  // In Chinese, 8万5 is also short for 85,000.
  if (notation.locale.startsWith('zh') && /^\d\d?$/.test(ones ?? '')) return { problem: 'shortened' };
  const read = (text = '0', zeros: number): Reading =>
    readFigure(text.trim(), { locale: notation.locale, decimals: notation.decimals + zeros });
  const parts = [read(myriads, 4), read(thousands, 3), read(ones, 0)];
  const [high = 0, middle = 0, low = 0] = parts.map(({ value }) => value);
  const thousand = 10 ** (notation.decimals + 3);
  const overlaps =
    low >= (thousands ? thousand : 10 * thousand) || (middle + low > 0 && high % (10 * thousand) > 0);
  return overlaps ? { problem: 'badGrouping' } : sumOf(parts);
}

/** Reads an amount as people type it, in minor units. Nothing is rounded or guessed. */
export function parseTypedAmount(
  typed: string,
  locale: string,
  currency: string,
  { allowZero = false, everydayNames = [] }: TypedAmountOptions = {},
): Reading {
  const notation = { locale, decimals: decimalsOf(currency), alwaysGroups: hasUnusedDecimals(currency) };
  // One word of a name is enough: рублей for российских рублей.
  const names = (): string[] => [
    ...signsOf(locale, currency),
    ...namesOf(locale, currency).flatMap((name) => [name, ...name.split(/[ -]/)]),
    ...everydayNames,
  ];

  function readTerm(term: string): Reading {
    if (term === '') return { problem: 'unfinishedSum' };
    const figure = withoutCurrency(term, names);
    return COUNTS_IN_MYRIADS.test(locale) && /[万千]/.test(figure)
      ? readMyriads(figure, notation)
      : readFigure(figure, notation);
  }

  return readWithinLimits(typed, currency, allowZero, (plain) =>
    sumOf(
      plain
        .replace(ESTIMATE_MARK, '')
        .split(/ *\+ */)
        .map(readTerm),
    ),
  );
}
