import type { Inventory, ReportProgress } from '../backup/backup';
import { isZip, readBackup, type NamedBytes } from '../backup/backupFile';
import { failFile, problemOf, type ImportProblem } from '../csv/importError';
import { MAX_CELLS, MAX_IMPORT_BYTES } from '../csv/limits';
import type { Settings } from '../settings/settings';
import type { ImportContext } from './readBill';
import { readTable, type Table } from './table';
import type { Vocabulary } from './vocabulary';

export interface ImportFile {
  name: string;
  size: number;
  read: () => Promise<Uint8Array>;
}

export interface OpenedFiles {
  tables: Table[];
  /** Of a backup. */
  settings: Partial<Settings>;
  /** Of the files that could not be read at all. */
  problems: ImportProblem[];
}

/** All that a plan is made from, but for the person's answers. */
export interface ImportSource extends OpenedFiles, ImportContext {
  stored: Inventory;
  words: Vocabulary;
}

/** Unpacks and parses the files. That is done once, however often the person changes a choice. */
export async function openImport(
  files: readonly ImportFile[],
  words: Vocabulary,
  report?: ReportProgress,
): Promise<OpenedFiles> {
  const opened: OpenedFiles = { tables: [], settings: {}, problems: [] };
  const totalSize = files.reduce((total, { size }) => total + size, 0);
  let [bytesLeft, cellsLeft, sizeDone] = [MAX_IMPORT_BYTES, MAX_CELLS, 0];

  function unpack(picked: NamedBytes): NamedBytes[] {
    if (!isZip(picked.bytes)) return [picked];
    const backup = readBackup(picked, bytesLeft);
    opened.settings = { ...backup.settings, ...opened.settings };
    return backup.files;
  }

  async function open({ name, size, read }: ImportFile): Promise<void> {
    if (size > bytesLeft) failFile(name, 'tooBig');
    const parts = unpack({ name, bytes: await read() });
    const unpacked = parts.reduce((total, { bytes }) => total + bytes.length, 0);
    bytesLeft -= unpacked;
    for (const part of parts) {
      const share = unpacked && (size * part.bytes.length) / unpacked;
      const table = await readTable(part, words, cellsLeft, (done) =>
        report?.((sizeDone + share * done) / totalSize),
      );
      opened.tables.push(table);
      cellsLeft -= table.size;
      sizeDone += share;
    }
  }

  for (const file of files) await open(file).catch((error) => opened.problems.push(problemOf(error)));
  return opened;
}
