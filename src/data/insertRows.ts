import type { SqlConnection, SqlValue } from '@/platform/sqlite';

const ROWS_PER_STATEMENT = 500;

/** Inserts rows that all have the same columns. They cross to SQLite as one JSON value, far faster than one by one. */
export async function insertRows(
  sql: SqlConnection,
  table: string,
  rows: readonly Record<string, SqlValue>[],
  onInserted?: (count: number) => Promise<void> | void,
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const cells = columns.map((_, index) => `value ->> ${index}`);
  const statement = `INSERT INTO ${table} (${columns.join(', ')}) SELECT ${cells.join(', ')} FROM json_each(?)`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await sql.run(statement, [JSON.stringify(batch.map((row) => Object.values(row)))]);
    await onInserted?.(batch.length);
  }
}
