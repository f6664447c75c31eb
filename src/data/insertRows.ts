import type { SqlConnection, SqlValue } from '@/platform/sqlite';

const ROWS_PER_STATEMENT = 2000;

// OFFSET keeps the subquery apart, so that each row is parsed once rather than once for each cell.
const ROWS_FROM_JSON = 'SELECT jsonb(value) AS value FROM json_each(?2) LIMIT -1 OFFSET 0';

type Row = Record<string, SqlValue>;

/** Taking a cell out of JSON is most of the time, so a column that is the same in every row is sent only once. */
function insertionOf(table: string, rows: readonly Row[]): Parameters<SqlConnection['run']> {
  const [first = {}] = rows;
  const columns = Object.keys(first);
  const varying = columns.filter((column) => rows.some((row) => row[column] !== first[column]));
  const cells = columns.map((column, index) =>
    varying.includes(column) ? `value ->> ${varying.indexOf(column)}` : `?1 ->> ${index}`,
  );
  return [
    `INSERT INTO ${table} (${columns.join(', ')}) SELECT ${cells.join(', ')} FROM (${ROWS_FROM_JSON})`,
    [
      JSON.stringify(Object.values(first)),
      JSON.stringify(rows.map((row) => varying.map((column) => row[column]))),
    ],
  ];
}

/** Inserts a row for each item, all with the same columns. They cross to SQLite as one JSON value, far faster than one by one. */
export async function insertEach<Item>(
  sql: SqlConnection,
  table: string,
  items: readonly Item[],
  toRow: (item: Item) => Row,
  onInserted?: (count: number) => Promise<void> | void,
): Promise<void> {
  const batchFrom = async (start: number): Promise<ReturnType<typeof insertionOf>> =>
    insertionOf(
      table,
      items.slice(start, start + ROWS_PER_STATEMENT).map((item) => toRow(item)),
    );
  let batch = await batchFrom(0);
  for (let end = ROWS_PER_STATEMENT; end - ROWS_PER_STATEMENT < items.length; end += ROWS_PER_STATEMENT) {
    // The next batch is made ready while SQLite's thread stores this one.
    [, batch] = await Promise.all([sql.run(...batch), batchFrom(end)]);
    await onInserted?.(Math.min(end, items.length));
  }
}

export const insertRows = (sql: SqlConnection, table: string, rows: readonly Row[]): Promise<void> =>
  insertEach(sql, table, rows, (row) => row);
