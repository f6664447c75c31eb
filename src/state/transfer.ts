import { repository } from '@/data/appRepository';
import type { Backup, Inventory, ReportProgress } from '@/domain/backup/backup';
import { reloadHousehold } from './bills';

export const readEverything = (report?: ReportProgress): Promise<Backup> => repository.readEverything(report);

export const readInventory = (): Promise<Inventory> => repository.readInventory();

export async function addBackup(additions: Backup, report?: ReportProgress): Promise<void> {
  await repository.addBackup(additions, report);
  await reloadHousehold();
}

export async function removeBackup(additions: Backup): Promise<void> {
  await repository.removeBackup(additions);
  await reloadHousehold();
}

export async function deleteEverything(report?: ReportProgress): Promise<void> {
  await repository.deleteEverything(report);
  await reloadHousehold();
}
