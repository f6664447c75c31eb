import type { ReportProgress } from '@/domain/backup/backup';
import { noteError } from '@/platform/errorLog';
import type { SqlConnection } from '@/platform/sqlite';
import type { Database } from './database';

async function emptyEveryTable(sql: SqlConnection): Promise<void> {
  const tables = await sql.all<{ name: string }>("SELECT name FROM sqlite_master WHERE type = 'table'");
  await sql.exec(tables.map(({ name }) => `DELETE FROM ${name}`).join('; '));
}

/**
 * Deletes all rows in one transaction that needs next to no free storage. Overwriting pages, or following keys
 * row by row, would first copy the whole database into the journal. Without either, SQLite only lists the pages
 * as free, and VACUUM then cuts them off the file.
 */
export async function wipe({ read, write }: Database, report?: ReportProgress): Promise<void> {
  // All three are queued at once, so that nothing else runs while the keys are off.
  await Promise.all([
    read((sql) => sql.exec('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF')),
    write(emptyEveryTable),
    read((sql) => sql.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON')),
  ]);
  await report?.(0.5);
  // The data is gone by now, so a failure here must not be reported as "nothing was changed".
  await read((sql) => sql.exec('VACUUM')).catch((error) => noteError('vacuum', error));
}
