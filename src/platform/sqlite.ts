import { openDatabaseAsync, type SQLiteExecuteAsyncResult, type SQLiteStatement } from 'expo-sqlite';

export type SqlValue = string | number | null;

/** Takes one call at a time. */
export interface SqlConnection {
  /** Runs one or more statements that take no values. */
  exec: (sql: string) => Promise<void>;
  run: (sql: string, values?: SqlValue[]) => Promise<unknown>;
  all: <Row>(sql: string, values?: SqlValue[]) => Promise<Row[]>;
  /** For a statement that always gives one row. It waits for one trip fewer than `all`. */
  one: <Row>(sql: string, values?: SqlValue[]) => Promise<Row>;
}

export async function openSqlite(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('bills.db');
  // Preparing and finalizing are each a trip to SQLite's thread, which costs more than most queries.
  const prepared = new Map<string, SQLiteStatement>();

  async function execute<Row, Result>(
    sql: string,
    values: SqlValue[],
    finish: (cursor: SQLiteExecuteAsyncResult<Row>) => Promise<Result> | Result,
  ): Promise<Result> {
    const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
    prepared.delete(sql);
    try {
      const result = await finish(await statement.executeAsync<Row>(values));
      prepared.set(sql, statement);
      return result;
    } finally {
      // One that failed would report its error again at its next use.
      if (!prepared.has(sql)) await statement.finalizeAsync();
    }
  }

  return {
    exec: (sql) => database.execAsync(sql),
    run: (sql, values = []) => execute(sql, values, ({ changes }) => changes),
    all: <Row>(sql: string, values: SqlValue[] = []) =>
      execute<Row, Row[]>(sql, values, (cursor) => cursor.getAllAsync()),
    one: <Row>(sql: string, values: SqlValue[] = []) =>
      execute<Row, Row>(sql, values, async (cursor) => {
        // The row came with the cursor. Left unfinished, the statement would keep its lock.
        const [row] = await Promise.all([cursor.getFirstAsync(), cursor.resetAsync()]);
        return row as Row;
      }),
  };
}
