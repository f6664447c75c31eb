import { repository } from '@/data/appRepository';
import type { Backup, ReportProgress } from '@/domain/backup/backup';
import type { Changes } from '@/domain/restore/Draft';
import { reloadHousehold } from './bills';

export const readEverything = (report?: ReportProgress): Promise<Backup> => repository.readEverything(report);

export async function storeImport({ additions, replaced }: Changes, report?: ReportProgress): Promise<void> {
  await repository.addBackup(additions, replaced, report);
  await reloadHousehold();
}

export async function undoImport({ additions, replaced }: Changes): Promise<void> {
  await repository.removeBackup(additions, replaced);
  await reloadHousehold();
}

export async function deleteEverything(report?: ReportProgress): Promise<void> {
  await repository.deleteEverything(report);
  await reloadHousehold();
}
