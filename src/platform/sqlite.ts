import { openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no values. */
  exec: (sql: string) => Promise<void>;
  run: (sql: string, values?: SqlValue[]) => Promise<unknown>;
  all: <Row>(sql: string, values?: SqlValue[]) => Promise<Row[]>;
}

export async function openSqlite(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('bills.db');
  return {
    exec: (sql) => database.execAsync(sql),
    run: (sql, values = []) => database.runAsync(sql, values),
    all: (sql, values = []) => database.getAllAsync(sql, values),
  };
}
