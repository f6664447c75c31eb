import { NOTHING, type Backup, type ReportProgress } from './backup';
import { csvSources } from './csvSources';

export interface CsvFile {
  name: string;
  text: string;
}

/** The export's files, each as one text. */
export async function exportFiles(backup: Partial<Backup>, report?: ReportProgress): Promise<CsvFile[]> {
  const files: CsvFile[] = [];
  for (const { name, write } of csvSources({ ...NOTHING, ...backup }, report)) {
    const pieces: string[] = [];
    await write((piece) => pieces.push(piece));
    files.push({ name, text: pieces.join('') });
  }
  return files;
}
