import { confirmLoss } from '@/components/overlay/confirm';
import { showToast } from '@/components/overlay/toast';
import { deleteEverything } from '@/state/transfer';
import { currentLocale } from '@/state/locale';
import { deleteTransferredFiles } from '@/platform/files';
import { clearFilters } from '../history/filters';
import { changeSetting, commit } from '@/components/commit';
import { queryClient } from '@/state/queryClient';

/** Asks twice. The reminders go with the sync that follows every write. */
export async function deleteAllData(): Promise<boolean> {
  const { t } = currentLocale();
  const isSure =
    (await confirmLoss(t, t('wipe.firstTitle'), t('wipe.firstText'), t('wipe.continue'))) &&
    (await confirmLoss(t, t('wipe.secondTitle'), t('wipe.secondText'), t('wipe.confirm')));
  const wipe = async (): Promise<void> => {
    deleteTransferredFiles();
    await deleteEverything();
  };
  if (!isSure || !(await commit(wipe))) return false;
  queryClient.clear();
  clearFilters();
  showToast(t('wipe.done'));
  await changeSetting('lastExportedOn', null);
  return true;
}
