import { commitWithUndo } from '@/components/commit';
import type { Bill } from '@/domain/bills/bill';
import { nextCancelDay } from '@/domain/bills/cancelBy';
import { isPaused } from '@/domain/bills/timeline';
import { addDays, type Day } from '@/domain/calendar/day';
import type { LedgerRule } from '@/domain/ledger/ledger';
import { endBill, keepPastCancelDay, openAtEnd, pauseBill, resumeBill } from '@/domain/ledger/lifecycle';
import { totalsByCurrency } from '@/domain/money/money';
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

export async function askAndEnd(bill: Bill): Promise<void> {
  const { t, format } = currentLocale();
  const open = openAtEnd(bill, today());
  const totals = totalsByCurrency(open, settingsStore.getState().currency);
  const openOnes =
    open.length === 0
      ? 'keep'
      : await ask({
          title: t('bill.endTitle', { name: bill.name }),
          message: t('bill.endWithOpen', {
            count: open.length,
            amount: format.facts(...totals.map(format.money)),
          }),
          cancelLabel: t('common.back'),
          answers: [
            { value: 'keep', label: t('bill.endKeep') },
            { value: 'skip', label: t('bill.endSkip') },
          ],
        });
  if (openOnes) await apply(bill, endBill(openOnes), t('bill.endedToast'));
}

export function keepBill(bill: Bill, cancelDay: Day): Promise<boolean> {
  const { t, format } = currentLocale();
  const next = nextCancelDay(bill, addDays(cancelDay, 1));
  const toast = next ? t('cancelBy.keptUntil', { date: format.dayWithYear(next) }) : t('cancelBy.kept');
  return apply(bill, keepPastCancelDay(cancelDay), toast);
}
