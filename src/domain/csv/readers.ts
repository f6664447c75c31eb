import { MAX_BILLS } from '../ledger';
import { foldForSearch } from '../text';
import { DATE_COLUMNS, NUMBER_COLUMNS, type Column } from './columns';
import type { ListKind } from './columnScores';
import { provenOrders, type DateOrder } from './dateSpellings';
import { failFile, problemOf, type ImportProblem } from './importError';
import { listLayout, ownLayout, proposeColumns, REQUIRED, type Layout } from './matchColumns';
import { provenMarks } from './numberSpellings';
import type { ImportSource } from './openImport';
import { kindKey, type Questions } from './questions';
import type { Reader } from './row';
import { isFilled } from './sourceRows';
import { cellsIn, type Table } from './table';

/** Room for totals and income among the most bills that can be stored. */
const MAX_BILL_ROWS = 2 * MAX_BILLS;

function once<Value>(compute: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= compute());
}

const cellsOf = ({ table, positions }: Layout, columns: Column[]): Set<string> =>
  cellsIn(
    table,
    columns.map((column) => positions[column]),
  );

/** A list of bills can have a paid date too. It is payments when it names bills that are known, or one bill many times. */
function likelyKind(table: Table, source: ImportSource, knownNames: () => Set<string>): ListKind {
  const { positions } = proposeColumns(table, 'payments', source.words);
  const { bill_id: id, bill_name: name, paid_date: paid, amount, state } = positions;
  if (paid === undefined || (id ?? name) === undefined) return 'bills';
  if (amount === undefined || name === undefined) return 'payments';
  const isSettled = (cells: string[]): boolean =>
    isFilled(cells[paid]) || source.words.means(cells[state ?? -1] ?? '', 'skipped');
  if (!table.rows.every(({ cells }) => isSettled(cells) || !isFilled(cells[positions.due_date ?? -1])))
    return 'bills';
  const names = [...cellsIn(table, [name])];
  const isLog = names.length * 2 <= table.rows.length;
  return id !== undefined || isLog || names.some((each) => knownNames().has(foldForSearch(each)))
    ? 'payments'
    : 'bills';
}

function layOut(table: Table, index: number, source: ImportSource, questions: Questions): Layout {
  if (table.ownKind) return ownLayout(table, index, table.ownKind);
  const { tables, stored, words } = source;
  const knownNames = once(() => {
    const chosen = tables.filter((other) => other !== table && other.rows.length <= MAX_BILL_ROWS);
    const listed = chosen.flatMap((other) => [
      ...cellsIn(other, [proposeColumns(other, 'bills', words).positions.name]),
    ]);
    return new Set([...stored.bills.map(({ name }) => name), ...listed].map(foldForSearch));
  });
  const kind =
    (questions.answers[kindKey(index)] as ListKind | undefined) ?? likelyKind(table, source, knownNames);
  return listLayout(table, index, kind, proposeColumns(table, kind, words), questions);
}

function checkLayout({ table, kind, positions }: Layout): void {
  if (kind === 'bills' && table.rows.length > MAX_BILL_ROWS) failFile(table.file, 'tooManyRows');
  const isThere = (column: Column): boolean =>
    column in positions || (column === 'bill_name' && 'bill_id' in positions);
  if (kind !== 'splits' && table.rows.length > 0 && !REQUIRED[kind].every(isThere))
    failFile(table.file, 'noHeader');
}

/** A layout for each table, and a reader for each that has the columns it needs. */
export function createReaders(
  source: ImportSource,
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

  const ordersIn = usable.map((layout) => once(() => provenOrders(cellsOf(layout, DATE_COLUMNS))));
  // Files picked together come from one spreadsheet, so one can settle the order of another's dates.
  const ordersOfAll = (): DateOrder[] => [...new Set(ordersIn.flatMap((orders) => orders()))];
  const readers = usable.map((layout, at): Reader => {
    const { delimiter, ownKind } = layout.table;
    return {
      ...layout,
      words: source.words,
      questions,
      notation: {
        marks: once(() => provenMarks(cellsOf(layout, NUMBER_COLUMNS))),
        delimiter,
        isOwn: ownKind !== undefined,
      },
      orders: once(() => (ordersIn[at]?.().length ? ordersIn[at]() : ordersOfAll())),
      days: new Map(),
    };
  });
  return { layouts, readers };
}
