import { commitWithUndo } from '@/components/commit';
import { totalOwed } from '@/domain/bills/agenda';
import type { Bill } from '@/domain/bills/bill';
import { currentPeriod, isOnce, isPaused } from '@/domain/bills/timeline';
import type { LedgerRule } from '@/domain/ledger/ledger';
import { cancelBill, pauseBill, restartBill, resumeBill } from '@/domain/ledger/lifecycle';
import { repeatName } from '@/i18n/phrases';
import { today } from '@/platform/clock';
import { ask } from '@/platform/dialogs';
import { changeBill } from '@/state/bills';
import { currentLocale } from '@/state/locale';
import { settingsStore } from '@/state/settings';

const apply = ({ id }: Bill, rule: LedgerRule, toast: string): Promise<boolean> =>
  commitWithUndo(
    () => changeBill(id, rule),
    () => toast,
  );

export function togglePause(bill: Bill): Promise<boolean> {
  const { t } = currentLocale();
  return isPaused(bill)
    ? apply(bill, resumeBill, t('bill.resumedToast'))
    : apply(bill, pauseBill, t('bill.pausedToast'));
}

export async function cancel(bill: Bill): Promise<void> {
  const { t, format } = currentLocale();
  const { count, totals } = totalOwed([bill], { to: today() }, settingsStore.getState().currency);
  const openOnes =
    count === 0
      ? 'keep'
      : await ask({
          title: t('bill.endTitle', { name: bill.name }),
          message: t('bill.endWithOpen', { count, amount: format.facts(...totals.map(format.money)) }),
          cancelLabel: t('common.back'),
          answers: [
            { value: 'keep', label: t('bill.endKeep') },
            { value: 'skip', label: t('bill.endSkip') },
          ],
        });
  if (openOnes) await apply(bill, cancelBill(openOnes), t('bill.endedToast'));
}

export async function restart(bill: Bill): Promise<void> {
  const locale = currentLocale();
  const { t } = locale;
  // A repeating bill that was cancelled on its first date is stored just as a single one is.
  const how = isOnce(bill)
    ? await ask({
        title: t('bill.restart'),
        message: t('bill.restartText'),
        cancelLabel: t('common.cancel'),
        answers: [
          { value: 'once', label: t('schedule.once') },
          { value: 'repeating', label: repeatName(locale, currentPeriod(bill)) },
        ],
      })
    : 'repeating';
  if (how) await apply(bill, restartBill(how), t('bill.restartedToast'));
}
