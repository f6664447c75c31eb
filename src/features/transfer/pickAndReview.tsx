import { openSheet } from '@/components/overlay/sheets';
import { showToast } from '@/components/overlay/toast';
import { noteError } from '@/platform/errorLog';
import { pickFiles } from '@/platform/files';
import { currentLocale } from '@/state/locale';
import { startImport } from './importSession';
import { ImportSheet } from './ImportSheet';

/** Opens the file picker, and then the import's sheet. */
export async function pickAndReview(): Promise<void> {
  try {
    const files = await pickFiles();
    if (files.length > 0) openSheet(<ImportSheet session={startImport(files)} />);
  } catch (error) {
    noteError('import', error);
    showToast(currentLocale().t('transfer.unreadable'), { isError: true });
  }
}
