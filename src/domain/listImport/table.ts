import type { ReportProgress } from '../backup/backup';
import { failFile } from '../csv/importError';
import { MAX_CELL_LENGTH, MAX_COLUMNS } from '../csv/limits';
import { isFilled, rowsOf, sampleOf, type CellBudget, type NamedBytes, type SourceRow } from '../csv/rows';
import { memoize } from '../shared/memoize';
import { OWN_HEADERS, type FileKind, type Positions } from './columns';
import { looksLikeDate } from './dateSpellings';
import { looksLikeAmount } from './numberSpellings';
import { toWord, type Vocabulary } from './vocabulary';

export interface Table {
  file: string;
  delimiter: string;
  /** Empty strings, in a list that has no header row. */
  headers: string[];
  /** Set for a file of the app's own. */
  ownKind?: FileKind;
  /** Without the header and the blank ones. */
  rows: SourceRow[];
  /** What stands above the header. */
  title: string;
  /** Where headings divide the list, the one that each row is under. They are not among the rows. */
  headings: Map<SourceRow, string>;
}

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED_FOR_HEADER = 50;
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

function ownKindOf(cells: string[]): FileKind | undefined {
  const words = new Set(cells.slice(0, MAX_COLUMNS).map(toWord));
  return OWN_HEADERS.find(([, columns]) => columns.every((column) => words.has(toWord(column))))?.[0];
}

const isValue = (cell: string, words: Vocabulary): boolean =>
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
function findStart(rows: string[][], words: Vocabulary): Start | undefined {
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
    return own.length >= 3 && valuesIn(own) === 0 && below.length >= 3 && values > 0 && values < below.length;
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

/** The delimiter is the one under which a table appears, since a title row misleads a guess by counting. */
function findDelimiter(file: NamedBytes, words: Vocabulary): string {
  const rowsUnder = sampleOf(file);
  let best = { delimiter: '', score: 0 };
  for (const delimiter of DELIMITERS) {
    const score = findStart(rowsUnder(delimiter), words)?.score ?? 0;
    if (score > best.score) best = { delimiter, score };
    if (score === Infinity) break;
  }
  return best.delimiter || failFile(file.name, 'noHeader');
}

/** The text of a row that has nothing else. */
function headingIn({ cells, hasOpenQuote }: SourceRow, words: Vocabulary): string | undefined {
  const [text, other] = cells.filter(isFilled);
  return text && !other && !hasOpenQuote && !isValue(text, words) ? text.trim() : undefined;
}

/** A heading has rows of the list below it. `title` then heads the first of them, as it does if it `isAsked` about. */
function splitHeadings(
  all: SourceRow[],
  title: string,
  isAsked: boolean,
  words: Vocabulary,
): Pick<Table, 'rows' | 'headings'> {
  const [rows, headings] = [[] as SourceRow[], new Map<SourceRow, string>()];
  let heading = title;
  all.forEach((row, index) => {
    const next = all[index + 1];
    const text = next && !headingIn(next, words) ? headingIn(row, words) : undefined;
    if (text) heading = text;
    else if (rows.push(row) && heading) headings.set(row, heading);
  });
  return { rows, headings: rows.length < all.length || isAsked ? headings : new Map() };
}

/** It says that the rows under it have stopped, or are income. "Income and expenses" does not. */
const isTelling = (text: string | undefined, words: Vocabulary): boolean =>
  text !== undefined &&
  (words.fit(text, 'finished') > 0 ||
    words.fit(text, 'paused') > 0 ||
    (words.fit(text, 'income') > 0 && !words.fit(text, 'name')));

/** Cells with no figure, and with two of the words that head columns. */
function isAnotherHeader(cells: string[], words: Vocabulary): boolean {
  const filled = cells.filter(isFilled);
  if (filled.length < 3 || filled.some((cell) => /\d/.test(cell))) return false;
  const known = filled.filter((cell) => HEADER_TERMS.some((term) => words.wholeFit(cell, term))).length;
  const headsAmounts = filled.some((cell) => words.fit(cell, 'amount') && !words.wholeFit(cell, 'name'));
  // A bill that lacks its figures can have such words too, as "Gym, , , Monthly, Subscription, Due" has.
  const width = cells.lastIndexOf(filled.at(-1) ?? '') + 1 - cells.findIndex(isFilled);
  return known >= 2 && (headsAmounts || 2 * known >= width);
}

const inColumns = (rows: SourceRow[], from: number, to?: number): SourceRow[] =>
  rows
    .map((row) => ({ ...row, cells: row.cells.slice(from, to) }))
    .filter(({ cells }) => cells.some(isFilled));

/** One for each header, as a sheet may have several tables under or beside each other. */
function tablesIn(
  all: SourceRow[],
  source: Pick<Table, 'file' | 'delimiter'>,
  words: Vocabulary,
  isOneOfSeveral = false,
): Table[] {
  const top = all.slice(0, ROWS_SEARCHED_FOR_HEADER).map(({ cells }) => cells);
  const { index, isHeader } = findStart(top, words) ?? failFile(source.file, 'noHeader');
  const first = top[index]?.slice(0, MAX_COLUMNS) ?? [];
  const headers = first.map((cell) => (isHeader ? cell.trim() : ''));
  // Two files pasted into one have the same header twice.
  const isData = ({ cells }: SourceRow): boolean =>
    !isHeader || cells.some((cell, at) => cell.trim() !== headers[at]);
  const [ownKind, rows] = [ownKindOf(headers), all.slice(index).filter(isData)];
  if (ownKind) return [{ ...source, headers, ownKind, title: '', rows, headings: new Map() }];

  const gap = headers.findIndex(
    (header, at) =>
      header === '' &&
      isAnotherHeader(headers.slice(0, at), words) &&
      isAnotherHeader(headers.slice(at), words),
  );
  if (gap >= 0)
    return [inColumns(all, 0, gap + 1), inColumns(all, gap + 1)].flatMap((side) =>
      tablesIn(side, source, words, true),
    );

  const above = all.slice(0, index);
  const title = top.slice(0, index).flat().filter(isFilled).join(' ').slice(0, MAX_CELL_LENGTH);
  const next = rows.findIndex(({ cells }, at) => at > 0 && isAnotherHeader(cells, words));
  const nextHasTitle = rows[next - 1]?.cells.filter(isFilled).length === 1;
  const end = next < 0 ? rows.length : next - Number(nextHasTitle);
  // In "Cancelled, Amount, Due", the header of the names is a title too.
  const telling = [...above.map((row) => headingIn(row, words)), headers.find(isFilled)].find((text) =>
    isTelling(text, words),
  );
  const isAsked = isOneOfSeveral || telling !== undefined;
  const table = {
    ...source,
    headers,
    title,
    ...splitHeadings(rows.slice(0, end), telling ?? title, isAsked, words),
  };
  return next < 0 ? [table] : [table, ...tablesIn(rows.slice(end), source, words, true)];
}

export async function readTables(
  file: NamedBytes,
  words: Vocabulary,
  budget: CellBudget,
  report?: ReportProgress,
): Promise<Table[]> {
  const delimiter = findDelimiter(file, words);
  const all: SourceRow[] = [];
  // Most cells of a long file repeat, and take a third less memory when equal ones are one string.
  const shared = memoize((cell: string) => cell);
  for (const [rows, done] of rowsOf(file, delimiter, budget)) {
    for (const row of rows) all.push(Object.assign(row, { cells: row.cells.map(shared) }));
    await report?.(done);
  }
  return tablesIn(all, { file: file.name, delimiter }, words);
}

/** The different values in some of a table's columns. */
export function cellsIn({ rows }: Table, positions: (number | undefined)[]): Set<string> {
  const cells = new Set<string>();
  for (const position of positions)
    if (position !== undefined) for (const row of rows) cells.add(row.cells[position]?.trim() ?? '');
  cells.delete('');
  return cells;
}

/** The export's columns that a header names outright. */
export function namedPositions({ headers }: Table, columns: readonly string[]): Positions {
  const words = headers.map(toWord);
  return Object.fromEntries(
    columns.map((column) => [column, words.indexOf(toWord(column))] as const).filter(([, at]) => at >= 0),
  );
}
