import { commit, reportUnreadable } from '@/components/commit';
import { confirmLoss } from '@/components/overlay/confirm';
import { showToast } from '@/components/overlay/toast';
import type { Bill } from '@/domain/bills/bill';
import { isFinished } from '@/domain/bills/present';
import { today } from '@/platform/clock';
import { deleteBill, readLedger } from '@/state/bills';
import { currentLocale } from '@/state/locale';

export async function askAndDelete(bill: Bill): Promise<boolean> {
  const { id, name } = bill;
  const { t } = currentLocale();
  const ledger = await readLedger(id).catch(reportUnreadable);
  if (!ledger) return false;
  const count = ledger.payments.length;
  const loss = count === 0 ? t('editor.deleteText') : t('editor.deleteWithPayments', { count });
  const instead =
    count > 0 && !isFinished(bill, today()) ? [t('editor.endInstead', { action: t('bill.end') })] : [];
  const message = [loss, ...instead].join('\n\n');
  if (!(await confirmLoss(t, t('editor.deleteTitle', { name }), message, t('common.delete')))) return false;
  if (!(await commit(() => deleteBill(id)))) return false;
  showToast(t('editor.deleted'));
  return true;
}
