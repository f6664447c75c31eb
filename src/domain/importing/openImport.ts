import { partOf, type ReportProgress } from '../backup/backup';
import { isZip, readBackup, readDetails, type BackupDetails } from '../backup/backupFile';
import { readExport, type ExportedFile } from '../backup/readExport';
import type { Day } from '../calendar/day';
import { failFile, problemOf, type ImportProblem } from '../csv/importError';
import { MAX_CELLS, MAX_IMPORT_BYTES } from '../csv/limits';
import type { CellBudget, NamedBytes } from '../csv/rows';
import { readTables, type Table } from '../listImport/table';
import type { Vocabulary } from '../listImport/vocabulary';
import type { Settings } from '../settings/settings';

export interface ImportFile {
  name: string;
  size: number;
  read: () => Promise<Uint8Array>;
}

/** It has either exports or tables. One file that is not as the app wrote it makes tables of all, since they refer to each other. */
export interface OpenedFiles {
  exports: ExportedFile[];
  tables: Table[];
  /** Of a backup. */
  settings: Partial<Settings>;
  madeOn?: Day;
  /** Of the files that could not be read at all. */
  problems: ImportProblem[];
}

export const hasOwnFiles = ({ exports, tables }: OpenedFiles): boolean =>
  exports.length > 0 || tables.some(({ ownKind }) => ownKind !== undefined);

const sizeOf = (files: readonly NamedBytes[]): number =>
  files.reduce((sum, { bytes }) => sum + bytes.length, 0);

/** The CSV files among those chosen or inside a zip, and the first `settings.json` of either. */
async function unpack(
  chosen: readonly ImportFile[],
  problems: ImportProblem[],
  report?: ReportProgress,
): Promise<{ files: NamedBytes[]; details?: BackupDetails }> {
  const files: NamedBytes[] = [];
  const details: (BackupDetails | undefined)[] = [];
  for (const { name, size, read } of chosen) {
    const room = MAX_IMPORT_BYTES - sizeOf(files);
    try {
      if (size > room) failFile(name, 'tooBig');
      const file = { name, bytes: await read() };
      if (isZip(file.bytes)) {
        const backup = await readBackup(file, room, report);
        files.push(...backup.files);
        details.push(backup.details);
      } else if (name.endsWith('.json')) details.push(readDetails(name, file.bytes));
      else files.push(file);
    } catch (error) {
      problems.push(problemOf(error));
    }
  }
  return { files, details: details.find(Boolean) };
}

/** The result of each file that `read` does not refuse. */
async function readEach<Result>(
  files: readonly NamedBytes[],
  read: (file: NamedBytes, budget: CellBudget, report: ReportProgress) => Promise<Result>,
  problems: ImportProblem[],
  report?: ReportProgress,
): Promise<Map<NamedBytes, Result>> {
  const results = new Map<NamedBytes, Result>();
  const total = sizeOf(files) || 1;
  let [cellsLeft, bytesDone] = [MAX_CELLS, 0];
  for (const file of files) {
    const budget = { cells: cellsLeft };
    try {
      results.set(
        file,
        await read(file, budget, (done) => report?.((bytesDone + file.bytes.length * done) / total)),
      );
      cellsLeft = budget.cells;
    } catch (error) {
      problems.push(problemOf(error));
    }
    bytesDone += file.bytes.length;
  }
  return results;
}

/** Unpacks and parses the files. That is done once, however often the person changes a choice. */
export async function openImport(
  chosen: readonly ImportFile[],
  words: Vocabulary,
  report?: ReportProgress,
): Promise<OpenedFiles> {
  const problems: ImportProblem[] = [];
  const { files, details } = await unpack(chosen, problems, partOf(report, 0, 0.1));
  const { settings = {}, madeOn } = details ?? {};
  const reportReading = partOf(report, 0.1, 1);
  const exact = await readEach(files, readExport, problems, reportReading);
  const exports = [...exact.values()];
  if (exports.every((file) => file !== undefined)) return { exports, tables: [], settings, madeOn, problems };

  const tables = await readEach(
    [...exact.keys()],
    (file, budget, reportFile) => readTables(file, words, budget, reportFile),
    problems,
    reportReading,
  );
  return { exports: [], tables: [...tables.values()].flat(), settings, madeOn, problems };
}
