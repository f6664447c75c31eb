import type { SqlConnection, SqlValue } from '@/platform/sqlite';

const ROWS_PER_STATEMENT = 2000;

type Row = Record<string, SqlValue>;

/** Inserts a row for each item, all with the same columns. They cross to SQLite as one JSON value, far faster than one by one. */
export async function insertEach<Item>(
  sql: SqlConnection,
  table: string,
  items: readonly Item[],
  toRow: (item: Item) => Row,
  onInserted?: (count: number) => Promise<void> | void,
): Promise<void> {
  if (items[0] === undefined) return;
  const columns = Object.keys(toRow(items[0]));
  const cells = columns.map((_, index) => `value ->> ${index}`);
  // OFFSET keeps the subquery apart, so that each row is parsed once rather than once for each cell.
  const rows = 'SELECT jsonb(value) AS value FROM json_each(?) LIMIT -1 OFFSET 0';
  const statement = `INSERT INTO ${table} (${columns.join(', ')}) SELECT ${cells.join(', ')} FROM (${rows})`;
  const batchFrom = async (start: number): Promise<string> =>
    JSON.stringify(items.slice(start, start + ROWS_PER_STATEMENT).map((item) => Object.values(toRow(item))));
  let batch = await batchFrom(0);
  for (let end = ROWS_PER_STATEMENT; end - ROWS_PER_STATEMENT < items.length; end += ROWS_PER_STATEMENT) {
    // The next batch is made ready while SQLite's thread stores this one.
    [, batch] = await Promise.all([sql.run(statement, [batch]), batchFrom(end)]);
    await onInserted?.(Math.min(end, items.length));
  }
}

export const insertRows = (sql: SqlConnection, table: string, rows: readonly Row[]): Promise<void> =>
  insertEach(sql, table, rows, (row) => row);
