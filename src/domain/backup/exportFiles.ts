import type { Backup, ReportProgress } from './backup';
import { csvSources } from './csvSources';

export interface CsvFile {
  name: string;
  text: string;
}

/** The export's files, each as one text. */
export async function exportFiles(backup: Backup, report?: ReportProgress): Promise<CsvFile[]> {
  const files: CsvFile[] = [];
  for (const { name, write } of csvSources(backup, report)) {
    const pieces: string[] = [];
    await write((piece) => pieces.push(piece));
    files.push({ name, text: pieces.join('') });
  }
  return files;
}
