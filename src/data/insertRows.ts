import type { SqlConnection, SqlValue } from '@/platform/sqlite';

/** Many rows to a statement are some fifty times faster than one by one. */
const ROWS_PER_STATEMENT = 500;

/** Inserts rows that all have the same columns. */
export async function insertRows(
  sql: SqlConnection,
  table: string,
  rows: readonly Record<string, SqlValue>[],
  onInserted?: (count: number) => Promise<void> | void,
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const slots = `(${columns.map(() => '?').join(', ')})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await sql.run(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => slots).join(', ')}`,
      batch.flatMap((row) => Object.values(row)),
    );
    await onInserted?.(batch.length);
  }
}
