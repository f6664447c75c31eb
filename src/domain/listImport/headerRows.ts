// Telling a row of headers from a title and from a row of bills.
import { MAX_COLUMNS } from '../csv/limits';
import { isFilled } from '../csv/rows';
import { OWN_HEADERS, type FileKind } from './columns';
import { looksLikeDate } from './dateSpellings';
import { looksLikeAmount } from './numberSpellings';
import { FIT, toWord, type Vocabulary } from './vocabulary';

export const ROWS_SEARCHED_FOR_HEADER = 50;
const HEADER_TERMS = [
  'name',
  'amount',
  'dueDate',
  'paidDate',
  'repeat',
  'currency',
  'category',
  'notes',
] as const;

export function ownKindOf(cells: string[]): FileKind | undefined {
  const words = new Set(cells.slice(0, MAX_COLUMNS).map(toWord));
  return OWN_HEADERS.find(([, columns]) => columns.every((column) => words.has(toWord(column))))?.[0];
}

export const isValue = (cell: string, words: Vocabulary): boolean =>
  looksLikeAmount(cell.trim(), words) || looksLikeDate(cell.trim());

interface Start {
  /** Of the table's first row, which is its header unless it holds values. */
  index: number;
  isHeader: boolean;
  /** The higher, the surer. */
  score: number;
}

/**
 * The header is the first row with three known words, or with two and a bill under it, or else with two.
 * In another language, it is the first row wide enough.
 */
export function findStart(rows: string[][], words: Vocabulary): Start | undefined {
  const top = rows
    .slice(0, ROWS_SEARCHED_FOR_HEADER)
    .map((cells) => cells.slice(0, MAX_COLUMNS).filter(isFilled));
  const own = top.findIndex(ownKindOf);
  if (own >= 0) return { index: own, isHeader: true, score: Infinity };

  const valuesIn = (cells: string[]): number => cells.filter((cell) => isValue(cell, words)).length;
  const known = top.map((cells) =>
    valuesIn(cells) * 2 > cells.length
      ? 0
      : cells.filter((cell) => !/\d/.test(cell) && HEADER_TERMS.some((term) => words.fit(cell, term))).length,
  );
  const firstData = top.findIndex((cells) => cells.length >= 3 && valuesIn(cells) >= 2);
  // A summary above the table may look like data, but three known words are a header wherever they stand.
  const isEligible = (count: number, index: number): boolean =>
    count >= 3
      ? valuesIn(top[index] ?? []) < 2 || count * 2 > (top[index]?.length ?? 0)
      : count === 2 && (firstData < 0 || index < firstData);
  const headsABill = (index: number): boolean => {
    const [own = [], below = []] = top.slice(index, index + 2);
    const values = valuesIn(below);
    const isHeader = valuesIn(own) === 0 && own.some((cell) => words.fit(cell, 'dueDate'));
    return isHeader && below.length >= 3 && values > 0 && values < below.length;
  };
  const most = Math.max(0, ...known.filter(isEligible));
  const isHeaderRow = (count: number, index: number): boolean =>
    (count >= Math.min(most, 3) && isEligible(count, index)) || (count === 2 && headsABill(index));
  if (most > 0) return { index: known.findIndex(isHeaderRow), isHeader: true, score: most };
  if (firstData < 0) return undefined;
  const above = top[firstData - 1] ?? [];
  const isHeader = above.length >= 3 && valuesIn(above) === 0;
  return { index: isHeader ? firstData - 1 : firstData, isHeader, score: 1 };
}

/** It says that the rows under it have stopped, or are income. "Income and expenses" does not. */
export const isTelling = (text: string | undefined, words: Vocabulary): boolean =>
  text !== undefined &&
  (words.fit(text, 'finished') > 0 ||
    words.fit(text, 'paused') > 0 ||
    (words.fit(text, 'income') > 0 && !words.fit(text, 'name')));

const isKnownHeader = (cell: string, words: Vocabulary): boolean =>
  HEADER_TERMS.some((term) => words.wholeFit(cell, term));

const headsAmounts = (cells: string[], words: Vocabulary): boolean =>
  cells.some((cell) => words.fit(cell, 'amount') && !words.wholeFit(cell, 'name'));

/** What stands over the names if no header says "Name" or the like, such as "Loans" or "Cancelled". */
export function ownTitleIn(headers: string[], words: Vocabulary): string | undefined {
  const first = headers.find(isFilled);
  const hasNames = headers.some((cell) => words.wholeFit(cell, 'name'));
  return first === undefined || hasNames || isKnownHeader(first, words) ? undefined : first;
}

/** They head names, amounts and dates, and so are a table by themselves. */
export const headsBills = (headers: string[], words: Vocabulary): boolean =>
  (headers.some((cell) => words.wholeFit(cell, 'name')) || ownTitleIn(headers, words) !== undefined) &&
  headsAmounts(headers, words) &&
  headers.some((cell) => words.fit(cell, 'dueDate') && words.wholeFit(cell, 'paidDate') < FIT.whole);

/** Cells with no figure, and with two of the words that head columns. */
export function isAnotherHeader(cells: string[], words: Vocabulary): boolean {
  const filled = cells.filter(isFilled);
  if (filled.length < 3 || filled.some((cell) => /\d/.test(cell))) return false;
  const known = filled.filter((cell) => isKnownHeader(cell, words)).length;
  // A bill that lacks its figures can have such words too, as "Gym, , , Monthly, Subscription, Due" has.
  const width = cells.lastIndexOf(filled.at(-1) ?? '') + 1 - cells.findIndex(isFilled);
  return known >= 2 && (headsAmounts(filled, words) || 2 * known >= width);
}
