import type { SqlConnection } from '@/platform/sqlite';

/** Deletes the rows that have these items' ids, in one statement. */
export async function deleteRows(
  sql: SqlConnection,
  table: string,
  items: readonly { id: string }[],
): Promise<void> {
  if (items.length === 0) return;
  const ids = JSON.stringify(items.map(({ id }) => id));
  await sql.run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [ids]);
}
