import { parseAmount, type Reading } from '../money/amount';
import { decimalsOf, isCurrency } from '../money/currency';
import { toPlainDigits } from '../text/digits';
import { canMean, currenciesOf } from './currencySpellings';
import { namedCycle, type Cycle } from './repeatSpellings';
import type { Vocabulary } from './vocabulary';

export type DecimalMark = '.' | ',';

/** How a file writes its numbers. */
export interface Notation {
  /** The decimal marks that its own numbers prove. */
  marks: () => DecimalMark[];
  delimiter: string;
  /** An export never groups digits. */
  isOwn: boolean;
}

const LONGEST_AMOUNT = 60;

/** "3/10" or "3rd of 10", alone or among words, but not within a date. */
export const PART_OF_WHOLE =
  /(?<![\d/]|\d[.,])(\d{1,3})(?:st|nd|rd|th)? ?(?:\/|of|de|von|sur|из) ?(\d{1,3})(?![\d/]|[.,]\d)/;

/** 1,200 and 1.250 are the only shapes whose mark can either group or start the decimals. */
const EITHER_WAY = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/;

export function provenMarks(cells: Iterable<string>): DecimalMark[] {
  const marks = new Set<DecimalMark>();
  for (const cell of cells) {
    if (cell.length > LONGEST_AMOUNT) continue;
    const mark = /\d([.,])\d+\D*$/.exec(cell)?.[1] as DecimalMark | undefined;
    if (!mark || EITHER_WAY.test(cell)) continue;
    if (cell.indexOf(mark) === cell.lastIndexOf(mark)) marks.add(mark);
    else if (/\d([.,])\d{3}\1\d{3}\D*$/.test(cell)) marks.add(mark === '.' ? ',' : '.');
  }
  return [...marks];
}

function markFor(
  figure: string,
  currency: string,
  { marks, delimiter, isOwn }: Notation,
): DecimalMark | null {
  const proven = marks();
  if (proven.length === 1) return proven[0] ?? null;
  const ownMark = EITHER_WAY.exec(figure)?.[1] as DecimalMark | undefined;
  if (proven.length > 1 && ownMark) return null;
  if (ownMark && decimalsOf(currency) === 3 && isOwn) return ownMark;
  return delimiter === ';' ? ',' : '.';
}

/** Goes by the file alone, never by the app's language, so that a file reads the same everywhere. */
export function readFigureCell(figure: string, currency: string, notation: Notation): Reading {
  const mark = markFor(figure, currency, notation);
  if (mark === null) return { problem: 'ambiguous' };
  // A column formatted to fixed decimals pads with zeros: 1000.00 for yen.
  const padding = notation.marks().includes(mark)
    ? new RegExp(`(\\${mark}\\d{${decimalsOf(currency)}})0+(?=\\D*$)`)
    : undefined;
  return parseAmount(padding ? figure.replace(padding, '$1') : figure, mark === ',' ? 'de' : 'en', currency, {
    allowZero: true,
  });
}

export interface Price {
  figure: string;
  /** A currency's code or sign, or whatever else stands beside the figure. */
  sign?: string;
  isNegative: boolean;
  isRough: boolean;
  /** What it is the price of, as in `$15.49/mo`. */
  cycle?: Cycle;
}

/** Takes "/mo", "pcm" or "per year" off the end of what follows a figure. */
function withoutCycle(end: string, hasSign: boolean, words: Vocabulary): [string, Cycle?] {
  // With no sign, "36 months" is not a price.
  const pattern = hasSign ? /^(.*?)(\/.+|(?:\s\S+){1,2})$/ : /^(.*?)(\/.+|\s\S+\s\S+)$/;
  const [, rest = '', period] = pattern.exec(end) ?? [];
  const cycle = period && namedCycle(period, words);
  return cycle ? [rest, cycle] : [end];
}

/** Takes apart a cell such as `-€18`, `(18.00)` or `Varies (~$82.10)`. Undefined when there is no one figure in it. */
export function takeApart(cell: string, words: Vocabulary): Price | undefined {
  const text = cell.length > LONGEST_AMOUNT ? '' : toPlainDigits(cell);
  const [, start = '', figure, after = ''] =
    /^(\D*?)((?:(?:^|\B)[.,])?\d(?:[\d.,٫٬ '’]*\d)?(?:[.,][-–]+|\/-)?)(\D*)$/.exec(text) ?? [];
  if (figure === undefined) return undefined;
  const [end, cycle] = withoutCycle(after, currenciesOf(start).length > 0, words);
  const parts = `${start} ${end}`.split(/[\s()~≈−–-]+/).filter(Boolean);
  const signs = parts.filter((part) => !words.means(part, 'varies'));
  const isRough = signs.length < parts.length || /[~≈]/.test(start);
  const isNegative = /[−–-]/.test(start + end) || (!isRough && /^\(|^\D*\(.*\)$/.test(text));
  // In "$5 USD", the code says which dollar.
  const code = signs.find((part) => isCurrency(part) && signs.every((other) => canMean(other, part)));
  return { figure, sign: code ?? (signs.join(' ') || undefined), isNegative, isRough, cycle };
}

export function looksLikeAmount(cell: string, words: Vocabulary): boolean {
  const price = takeApart(cell, words);
  return price !== undefined && (price.sign === undefined || currenciesOf(price.sign).length > 0);
}
