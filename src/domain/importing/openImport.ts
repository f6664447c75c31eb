import type { ReportProgress } from '../backup/backup';
import { isZip, readBackup } from '../backup/backupFile';
import { readExport, type ExportedFile } from '../backup/readExport';
import { failFile, problemOf, type ImportProblem } from '../csv/importError';
import { MAX_CELLS, MAX_IMPORT_BYTES } from '../csv/limits';
import type { CellBudget, NamedBytes } from '../csv/rows';
import { readTable, type Table } from '../listImport/table';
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
  /** Of the files that could not be read at all. */
  problems: ImportProblem[];
}

export const hasOwnFiles = ({ exports, tables }: OpenedFiles): boolean =>
  exports.length > 0 || tables.some(({ ownKind }) => ownKind !== undefined);

const sizeOf = (files: readonly NamedBytes[]): number =>
  files.reduce((sum, { bytes }) => sum + bytes.length, 0);

/** The CSV files among those chosen, and inside any that is a zip. */
async function unpack(
  chosen: readonly ImportFile[],
  problems: ImportProblem[],
): Promise<{ files: NamedBytes[]; settings: Partial<Settings> }> {
  const files: NamedBytes[] = [];
  let settings: Partial<Settings> = {};
  for (const { name, size, read } of chosen) {
    const room = MAX_IMPORT_BYTES - sizeOf(files);
    try {
      if (size > room) failFile(name, 'tooBig');
      const file = { name, bytes: await read() };
      const content = isZip(file.bytes) ? readBackup(file, room) : { files: [file], settings: {} };
      files.push(...content.files);
      settings = { ...content.settings, ...settings };
    } catch (error) {
      problems.push(problemOf(error));
    }
  }
  return { files, settings };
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
  const { files, settings } = await unpack(chosen, problems);
  const exact = await readEach(files, readExport, problems, report);
  const exports = [...exact.values()];
  if (exports.every((file) => file !== undefined)) return { exports, tables: [], settings, problems };

  const tables = await readEach(
    [...exact.keys()],
    (file, budget, reportFile) => readTable(file, words, budget, reportFile),
    problems,
    report,
  );
  return { exports: [], tables: [...tables.values()], settings, problems };
}
