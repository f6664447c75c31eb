import { commit } from '@/components/commit';
import { confirmLoss } from '@/components/overlay/confirm';
import { showToast } from '@/components/overlay/toast';
import { noteError } from '@/platform/errorLog';
import { clearFilters } from '@/state/historyFilters';
import { currentLocale } from '@/state/locale';
import { queryClient } from '@/state/queryClient';
import { saveSettings } from '@/state/settings';
import { deleteEverything } from '@/state/transfer';
import { clearOldTransfers } from '../transfer/clearOldTransfers';
import { stage, type ShowProgress } from '../transfer/progress';

/** They spoke of the data that is now gone. */
const NO_COPIES = { lastExportedOn: null, lastBackupOfferedOn: null, restoredOn: null, backupNudgedOn: null };

/** Asks twice. The reminders go with the sync that follows every write. */
export async function deleteAllData(show: ShowProgress): Promise<boolean> {
  const { t } = currentLocale();
  const isSure =
    (await confirmLoss(t, t('wipe.firstTitle'), t('wipe.firstText'), t('wipe.continue'))) &&
    (await confirmLoss(t, t('wipe.secondTitle'), t('wipe.secondText'), t('wipe.confirm')));
  if (!isSure) return false;
  show(0.1);
  // First, since it frees storage.
  clearOldTransfers();
  if (!(await commit(() => deleteEverything(stage(show, 0.1, 1))))) return false;
  queryClient.clear();
  clearFilters();
  showToast(t('wipe.done'));
  await saveSettings(NO_COPIES).catch((error) => noteError('write', error));
  return true;
}
