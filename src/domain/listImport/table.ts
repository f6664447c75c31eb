import type { ReportProgress } from '../backup/backup';
import { failFile } from '../csv/importError';
import { MAX_CELL_LENGTH, MAX_COLUMNS } from '../csv/limits';
import { isFilled, rowsOf, sampleOf, type CellBudget, type NamedBytes, type SourceRow } from '../csv/rows';
import { memoize } from '../shared/memoize';
import type { FileKind, Positions } from './columns';
import {
  findStart,
  headsBills,
  isAnotherHeader,
  isTelling,
  isValue,
  ownKindOf,
  ownTitleIn,
  ROWS_SEARCHED_FOR_HEADER,
} from './headerRows';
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
      header === '' && headsBills(headers.slice(0, at), words) && headsBills(headers.slice(at), words),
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
  const ownTitle = ownTitleIn(headers, words);
  const telling = [...above.map((row) => headingIn(row, words)), ownTitle].find((text) =>
    isTelling(text, words),
  );
  // The title above all the tables is the sheet's, and says nothing that sets one apart.
  const setsApart = (isOneOfSeveral && title) || ownTitle;
  const asked = telling ?? (isOneOfSeveral || next >= 0 ? setsApart : undefined);
  const table = {
    ...source,
    headers,
    title,
    ...splitHeadings(rows.slice(0, end), asked ?? title, asked !== undefined, words),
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
