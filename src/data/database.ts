import type { ReportProgress } from '@/domain/backup/backup';
import { createQueue } from '@/domain/shared/queue';
import type { SqlConnection } from '@/platform/sqlite';
import { MIGRATIONS, type Migration } from './migrations';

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
  /** Opens and migrates, reporting how far the migration is. It may be called again after it has failed. */
  open: (report?: ReportProgress) => Promise<void>;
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

async function runMigration(
  sql: SqlConnection,
  steps: Migration,
  version: number,
  onStep: () => unknown,
): Promise<void> {
  // With keys on, rebuilding a table deletes its children. They can be turned off only outside a transaction.
  await sql.exec('PRAGMA foreign_keys = OFF');
  try {
    await inTransaction(sql, async () => {
      for (const step of steps) {
        await sql.exec(step);
        await onStep();
      }
      const orphans = await sql.all('PRAGMA foreign_key_check');
      if (orphans.length > 0) throw new Error('The migration left rows without their parent');
      await sql.exec(`PRAGMA user_version = ${version}`);
    });
  } finally {
    await sql.exec('PRAGMA foreign_keys = ON');
  }
}

async function migrate(
  sql: SqlConnection,
  migrations: readonly Migration[],
  report?: ReportProgress,
): Promise<void> {
  const { user_version: version } = await sql.one<{ user_version: number }>('PRAGMA user_version');
  if (version > migrations.length) throw new OpenFailure('tooNew');
  const pending = migrations.slice(version);
  const stepCount = pending.flat().length;
  let done = 0;
  // A new database has nothing to wait for.
  const onStep = (): unknown => version > 0 && report?.((done += 1) / stepCount);
  if (version > 0 && stepCount > 0) await report?.(0);
  for (const [index, steps] of pending.entries()) {
    await runMigration(sql, steps, version + index + 1, onStep).catch((error) => {
      throw new OpenFailure('migrationFailed', error);
    });
  }
}

/** One connection behind one queue: in expo-sqlite, any other query would join an open transaction. */
export function createDatabase(connect: () => Promise<SqlConnection>, migrations = MIGRATIONS): Database {
  const enqueue = createQueue();
  let ready: SqlConnection | undefined;

  async function open(report?: ReportProgress): Promise<SqlConnection> {
    try {
      const sql = await connect();
      await sql.exec(CONNECTION_SETTINGS);
      await migrate(sql, migrations, report);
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
    open: (report) => enqueue(async () => void (ready ??= await open(report))),
    read,
    write: (work) => read((sql) => inTransaction(sql, work)),
  };
}
