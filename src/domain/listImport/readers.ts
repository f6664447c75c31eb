import type { Backup } from '../backup/backup';
import { failFile, problemOf, type ImportProblem } from '../csv/importError';
import { MAX_CELL_LENGTH } from '../csv/limits';
import { isFilled } from '../csv/rows';
import { MAX_BILLS } from '../ledger/ledger';
import { groupBy } from '../shared/groupBy';
import { memoize } from '../shared/memoize';
import { foldForSearch } from '../text/text';
import { DATE_COLUMNS, NUMBER_COLUMNS, type Column } from './columns';
import type { ListKind } from './columnScores';
import { currenciesOf, signInHeader } from './currencySpellings';
import {
  isDayAndMonth,
  looksLikeDate,
  provenOrders,
  readDate,
  readDateWithoutYear,
  readShortMonth,
  readYearFirst,
  type DateOrder,
} from './dateSpellings';
import { gaveAnyOf } from './identity';
import { listLayout, ownLayout, type Layout } from './matchColumns';
import { looksLikeAmount, provenMarks, takeApart } from './numberSpellings';
import { isMissing, proposeColumns, REQUIRED } from './proposeColumns';
import { kindKey, type Questions } from './questions';
import { readDaysOfMonth } from './repeatSpellings';
import type { ImportContext, Reader } from './row';
import { cellsIn, type Table } from './table';

export interface ListSource extends ImportContext {
  tables: Table[];
  stored: Backup;
}

/** Room for totals and income among the most bills that can be stored. */
const MAX_BILL_ROWS = 2 * MAX_BILLS;

const YEARS_TO_A_DUE_DATE = 3;

const cellsOf = ({ table, positions }: Layout, columns: Column[]): Set<string> =>
  cellsIn(
    table,
    columns.map((column) => positions[column]),
  );

/** Of the stored bills, and of those in the other files. */
function knownNames(table: Table, { tables, stored, words }: ListSource): Set<string> {
  const others = tables.filter((other) => other !== table && other.rows.length <= MAX_BILL_ROWS);
  const listed = others.flatMap((other) => [
    ...cellsIn(other, [proposeColumns(other, 'bills', words).positions.name]),
  ]);
  return new Set([...stored.bills.map(({ name }) => name), ...listed].map(foldForSearch));
}

/** It has repeats, gives dates as "next" or as days of the month, or has been imported as bills before. */
function speaksOfBills(table: Table, { words, stored }: ListSource): boolean {
  if (table.rows.length > MAX_BILL_ROWS) return false;
  const { repeat_unit: repeat, first_due_date: due = -1 } = proposeColumns(table, 'bills', words).positions;
  return (
    repeat !== undefined ||
    words.fit(table.headers[due] ?? '', 'next') > 0 ||
    [...cellsIn(table, [due])].some((cell) => readDaysOfMonth(cell, words)) ||
    gaveAnyOf(table, stored.bills)
  );
}

/** A list of bills can have a paid date too. It is payments when all of it is paid, and it is of bills that are known. */
function likelyKind(table: Table, source: ListSource): ListKind {
  const { positions } = proposeColumns(table, 'payments', source.words);
  const { bill_id: id, bill_name: name, due_date: due, paid_date: paid, amount, state } = positions;
  if (paid === undefined || (id ?? name) === undefined) return 'bills';
  const dated = table.rows.filter(({ cells }) => isFilled(cells[due ?? paid]));
  const settled = dated.filter(
    ({ cells }) => isFilled(cells[paid]) || source.words.means(cells[state ?? -1] ?? '', 'skipped'),
  );
  if (name === undefined || (amount === undefined && settled.length > 0)) return 'payments';
  if (settled.length < dated.length || speaksOfBills(table, source)) return 'bills';
  const isAhead = (cell: string): boolean => /^\d/.test(cell) && cell > source.today;
  if ([...cellsIn(table, [paid])].some((cell) => isAhead(readDate(cell, []) ?? ''))) return 'bills';
  const known = knownNames(table, source);
  return [...cellsIn(table, [name])].some((each) => known.has(foldForSearch(each))) ? 'payments' : 'bills';
}

function layOut(table: Table, index: number, source: ListSource, questions: Questions): Layout {
  if (table.ownKind) return ownLayout(table, index, table.ownKind);
  const kind = (questions.answers[kindKey(index)] as ListKind | undefined) ?? likelyKind(table, source);
  return listLayout(table, index, kind, proposeColumns(table, kind, source.words), questions);
}

function checkLayout({ table, kind, positions }: Layout): void {
  if (kind === 'bills' && table.rows.length > MAX_BILL_ROWS) failFile(table.file, 'tooManyRows');
  if (
    (kind === 'bills' || kind === 'payments') &&
    table.rows.length > 0 &&
    REQUIRED[kind].some((column) => isMissing(column, positions))
  )
    failFile(table.file, kind === 'payments' && isMissing('due_date', positions) ? 'noDueDates' : 'noHeader');
}

function holdsText({ table, positions }: Layout, position: number, { words }: ListSource): boolean {
  if (position === positions.notes || position === positions.category) return true;
  if (Object.values(positions).includes(position)) return false;
  return [...cellsIn(table, [position])].some((cell) => !looksLikeAmount(cell, words));
}

/** A layout for each table, and a reader for each that has the columns it needs. */
export function createReaders(
  source: ListSource,
  questions: Questions,
  problems: ImportProblem[],
): { layouts: Layout[]; readers: Reader[] } {
  const layouts: Layout[] = [];
  const usable: Layout[] = [];
  source.tables.forEach((table, index) => {
    try {
      const layout = layOut(table, index, source, questions);
      layouts.push(layout);
      checkLayout(layout);
      usable.push(layout);
    } catch (error) {
      problems.push(problemOf(error));
    }
  });

  // These scan a whole file, which one spelled as the export spells it never needs.
  const marksIn = memoize((layout: Layout) => provenMarks(cellsOf(layout, NUMBER_COLUMNS)));
  const ordersIn = memoize((layout: Layout) =>
    provenOrders([...layout.table.headers, ...cellsOf(layout, DATE_COLUMNS)]),
  );
  const signsIn = memoize((layout: Layout) => {
    const beside = [...cellsOf(layout, ['amount'])].flatMap(
      (cell) => takeApart(cell, source.words)?.sign ?? [],
    );
    const named = [...cellsOf(layout, ['currency'])].filter((cell) => cell.length <= MAX_CELL_LENGTH);
    const overOtherTables = source.tables
      .filter((table) => table !== layout.table && table.file === layout.table.file)
      .flatMap(({ title, headers }) => [title, ...headers].flatMap((text) => signInHeader(text) ?? []));
    return [...new Set([...named, ...beside, ...overOtherTables])].filter(
      (sign) => currenciesOf(sign).length > 0,
    );
  });
  // Files picked together come from one spreadsheet, so one can settle the order of another's dates.
  const ordersFor = (layout: Layout): DateOrder[] =>
    ordersIn(layout).length > 0 ? ordersIn(layout) : [...new Set(usable.flatMap(ordersIn))];
  const readers = usable.map((layout): Reader => {
    const { delimiter, ownKind } = layout.table;
    const notation = { marks: () => marksIn(layout), delimiter, isOwn: ownKind !== undefined };
    return {
      ...source,
      ...layout,
      questions,
      notation,
      signs: () => signsIn(layout),
      orders: () => ordersFor(layout),
      mayStartWithYear: memoize(() =>
        [...cellsOf(layout, DATE_COLUMNS)]
          .filter(looksLikeDate)
          .every((cell) => readYearFirst(cell, source.today)),
      ),
      mayGiveMonths: memoize(() =>
        [...cellsOf(layout, ['first_due_date'])]
          .filter((cell) => isDayAndMonth(cell) || readDateWithoutYear(cell, source.today))
          .every((cell) => /[-/]/.test(cell) && readShortMonth(cell, source.today, YEARS_TO_A_DUE_DATE)),
      ),
      rowsByName: memoize(() =>
        groupBy(layout.table.rows, ({ cells }) =>
          foldForSearch(cells[layout.positions.name ?? -1] ?? '').trim(),
        ),
      ),
      holdsText: memoize((position: number) => holdsText(layout, position, source)),
      days: new Map(),
    };
  });
  return { layouts, readers };
}
