import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import type { SqlConnection, SqlValue } from '@/platform/sqlite';
import { createDatabase } from './database';
import { createRepository, type Repository } from './repository';
import type { Stamps } from './stamps';

/** For tests and tools: the app's own SQL on an in-memory SQLite. The app itself never imports this. */
export interface MemoryRepository extends Repository {
  sqlite: SqlJsDatabase;
  /** Fails the next write at this statement, counting its BEGIN as 0. Without a number, at its COMMIT. */
  failNextWrite: (statement?: number) => void;
}

export function connectTo(sqlite: SqlJsDatabase, beforeStatement?: (sql: string) => void): SqlConnection {
  async function all<Row>(sql: string, values: SqlValue[] = []): Promise<Row[]> {
    beforeStatement?.(sql);
    const statement = sqlite.prepare(sql, values);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }
  async function exec(sql: string): Promise<void> {
    beforeStatement?.(sql);
    sqlite.exec(sql);
  }
  const one = async <Row>(sql: string, values?: SqlValue[]): Promise<Row> =>
    (await all(sql, values))[0] as Row;
  return { all, one, run: all, exec };
}

export async function openMemorySqlite(file?: Uint8Array): Promise<SqlJsDatabase> {
  return new (await initSqlJs()).Database(file);
}

export async function createMemoryRepository(stamps: Stamps, file?: Uint8Array): Promise<MemoryRepository> {
  const sqlite = await openMemorySqlite(file);
  let failAt: number | 'commit' | undefined;
  let position: number | undefined;

  function failIfDue(sql: string): void {
    if (sql.startsWith('BEGIN')) position = -1;
    if (position === undefined) return;
    position += 1;
    const isDue = (failAt === position && sql !== 'ROLLBACK') || (failAt === 'commit' && sql === 'COMMIT');
    if (isDue || sql === 'COMMIT') failAt = undefined;
    if (isDue || sql === 'COMMIT' || sql === 'ROLLBACK') position = undefined;
    if (isDue) throw new Error('database or disk is full');
  }

  const repository = createRepository(
    createDatabase(async () => connectTo(sqlite, failIfDue)),
    stamps,
  );
  await repository.open();
  return { ...repository, sqlite, failNextWrite: (statement) => void (failAt = statement ?? 'commit') };
}
