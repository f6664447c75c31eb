import type { SqlConnection, SqlValue } from '@/platform/sqlite';
import type { Columns } from './recordSql';

// Values cross to SQLite as JSON, which is far faster than binding them one by one. Taking one out with ->> also
// turns a boolean into 0 or 1, and a list or an object into JSON text.

const ROWS_PER_STATEMENT = 2000;

// OFFSET stops SQLite from merging this into the outer query, where it would parse each row once for each cell.
const ROWS_FROM_JSON = 'SELECT jsonb(value) AS value FROM json_each(?2) LIMIT -1 OFFSET 0';

type Statement = Parameters<SqlConnection['run']>;

const valuesOf = <Item>(source: Columns<Item>[string], items: readonly Item[]): unknown[] =>
  items.map(typeof source === 'function' ? source : (item) => item[source]);

function isConstant(values: readonly unknown[]): boolean {
  for (let index = 1; index < values.length; index += 1) if (values[index] !== values[0]) return false;
  return true;
}

/** Taking a cell out of JSON is most of the time, so a column that is the same in every row is sent only once. */
function insertionOf<Item>(table: string, columns: Columns<Item>, items: readonly Item[]): Statement {
  const all = Object.values(columns).map((source) => valuesOf(source, items));
  const varying = all.filter((values) => !isConstant(values));
  const cells = all.map((values, index) =>
    varying.includes(values) ? `value ->> ${varying.indexOf(values)}` : `?1 ->> ${index}`,
  );
  return [
    `INSERT INTO ${table} (${Object.keys(columns).join(', ')}) SELECT ${cells.join(', ')} FROM (${ROWS_FROM_JSON})`,
    [
      JSON.stringify(all.map(([first]) => first)),
      JSON.stringify(items.map((_, row) => varying.map((values) => values[row]))),
    ],
  ];
}

/** Inserts a row for each item. */
export async function insertEach<Item>(
  sql: SqlConnection,
  table: string,
  columns: Columns<Item>,
  items: readonly Item[],
  onInserted?: (count: number) => Promise<void> | void,
): Promise<void> {
  const batchFrom = async (start: number): Promise<Statement | undefined> =>
    start < items.length
      ? insertionOf(table, columns, items.slice(start, start + ROWS_PER_STATEMENT))
      : undefined;
  let batch = await batchFrom(0);
  for (let end = ROWS_PER_STATEMENT; batch; end += ROWS_PER_STATEMENT) {
    // The next batch is made ready while SQLite's thread stores this one.
    [, batch] = await Promise.all([sql.run(...batch), batchFrom(end)]);
    await onInserted?.(Math.min(end, items.length));
  }
}

type Row = Record<string, SqlValue>;

/** For rows that are no record's. All have the same columns. */
export function insertRows(sql: SqlConnection, table: string, rows: readonly Row[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).map((column) => [column, column]);
  return insertEach(sql, table, Object.fromEntries(columns), rows);
}

/** Overwrites the row that has the item's id. */
export async function updateRow<Item extends { id: string }>(
  sql: SqlConnection,
  table: string,
  columns: Columns<Item>,
  item: Item,
): Promise<void> {
  // Setting a key, even to the same value, makes SQLite check every row that refers to it.
  const changed = Object.entries(columns).filter(([column]) => column !== 'id');
  const assignments = changed.map(([column], index) => `${column} = ?1 ->> ${index}`);
  await sql.run(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?2`, [
    JSON.stringify(changed.map(([, source]) => valuesOf(source, [item])[0])),
    item.id,
  ]);
}
