import { readEverything } from '@/state/transfer';
import { exportFiles } from '@/domain/csv/exportFiles';
import { writeExport, type ExportedFile } from '@/platform/files';
import { stage } from './progress';

export async function exportAll(showProgress: (fraction: number) => void): Promise<ExportedFile[]> {
  const files = await exportFiles(
    await readEverything(stage(showProgress, 0, 0.6)),
    stage(showProgress, 0.6, 1),
  );
  return files.map(({ name, text }) => writeExport(name, text));
}
