import { createQueue } from '@/domain/queue';
import type { SqlConnection } from '@/platform/sqlite';
import { MIGRATIONS } from './migrations';

export type OpenProblem = 'openElsewhere' | 'tooNew' | 'migrationFailed' | 'unreadable';

/** The database could not be made ready, and has been left as it was. */
export class OpenFailure extends Error {
  constructor(
    readonly problem: OpenProblem,
    cause?: unknown,
  ) {
    super(problem, { cause });
  }
}

// With SQLite's 2 MB cache, a large import spends nearly all its time paging. This one grows only as it is used.
const CONNECTION_SETTINGS =
  'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -48000';

type Work<Result> = (sql: SqlConnection) => Promise<Result>;

export interface Database {
  /** Opens and migrates. It may be called again after it has failed. */
  open: () => Promise<void>;
  read: <Result>(work: Work<Result>) => Promise<Result>;
  /** All of the work or none of it. */
  write: <Result>(work: Work<Result>) => Promise<Result>;
}

async function inTransaction<Result>(sql: SqlConnection, work: Work<Result>): Promise<Result> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already and refuses to again.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(sql: SqlConnection, migrations: readonly string[]): Promise<void> {
  const [{ user_version: version } = { user_version: 0 }] = await sql.all<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > migrations.length) throw new OpenFailure('tooNew');
  for (let next = version; next < migrations.length; next += 1) {
    await inTransaction(sql, () => sql.exec(`${migrations[next]}; PRAGMA user_version = ${next + 1}`)).catch(
      (error) => {
        throw new OpenFailure('migrationFailed', error);
      },
    );
  }
}

/** One connection behind one queue: in expo-sqlite, any other query would join an open transaction. */
export function createDatabase(connect: () => Promise<SqlConnection>, migrations = MIGRATIONS): Database {
  const enqueue = createQueue();
  let ready: SqlConnection | undefined;

  async function open(): Promise<SqlConnection> {
    try {
      const sql = await connect();
      await sql.exec(CONNECTION_SETTINGS);
      await migrate(sql, migrations);
      return sql;
    } catch (error) {
      if (error instanceof OpenFailure) throw error;
      // This is how a browser says that another tab holds the file.
      throw new OpenFailure(
        String(error).includes('NoModificationAllowedError') ? 'openElsewhere' : 'unreadable',
        error,
      );
    }
  }

  const read: Database['read'] = (work) => enqueue(async () => work((ready ??= await open())));
  return {
    open: () => read(async () => undefined),
    read,
    write: (work) => read((sql) => inTransaction(sql, work)),
  };
}
