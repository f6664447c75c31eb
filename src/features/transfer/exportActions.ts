import { changeSetting } from '@/components/commit';
import { showToast } from '@/components/overlay/toast';
import type { Backup } from '@/domain/backup/backup';
import { backupName, writeBackup } from '@/domain/backup/backupFile';
import { exportFiles } from '@/domain/backup/exportFiles';
import { today } from '@/platform/clock';
import { noteError } from '@/platform/errorLog';
import { offerFiles, pickFolder, writeExport, type ExportedFile } from '@/platform/files';
import { currentLocale } from '@/state/locale';
import { settingsStore } from '@/state/settings';
import { readEverything } from '@/state/transfer';
import { stage, type ShowProgress } from './progress';

const READING = 0.4;

type Kind = 'export' | 'backup';

function reportFailure(kind: Kind, error: unknown): [] {
  const { t } = currentLocale();
  noteError('export', error);
  showToast(t(kind === 'export' ? 'transfer.exportFailed' : 'backup.failed'), { isError: true });
  return [];
}

/** Nothing waits for the sheet, which may never settle. Nor can it tell whether the file was kept. */
function offer(kind: Kind, files: ExportedFile[]): void {
  if (files.length === 0) return;
  offerFiles(files).then(
    () => changeSetting(kind === 'export' ? 'lastExportedOn' : 'lastBackupOfferedOn', today()),
    (error) => reportFailure(kind, error),
  );
}

function read(show: ShowProgress): Promise<Backup> {
  show(0);
  return readEverything(stage(show, 0, READING));
}

/** Writes the files as the data is now, so that no tap can hand out an old one. Gives the names of all of them. */
export async function exportCsv(show: ShowProgress, only?: string): Promise<string[]> {
  try {
    const files = await exportFiles(await read(show), stage(show, READING, 1));
    const wanted = files.filter(({ name }) => name === (only ?? name));
    offer(
      'export',
      wanted.map(({ name, text }) => writeExport(name, text)),
    );
    return files.map(({ name }) => name);
  } catch (error) {
    return reportFailure('export', error);
  }
}

const makeBackup = async (show: ShowProgress): Promise<Uint8Array> =>
  writeBackup(await read(show), settingsStore.getState(), today(), stage(show, READING, 1));

export async function backUp(show: ShowProgress): Promise<void> {
  try {
    offer('backup', [writeExport(backupName(today()), await makeBackup(show))]);
  } catch (error) {
    reportFailure('backup', error);
  }
}

export async function backUpToFolder(show: ShowProgress): Promise<void> {
  try {
    const save = await pickFolder();
    if (!save) return;
    save(backupName(today()), await makeBackup(show));
    showToast(currentLocale().t('backup.saved'));
    await changeSetting('lastBackupOfferedOn', today());
  } catch (error) {
    reportFailure('backup', error);
  }
}
