import { showToast } from '@/components/overlay/toast';
import { repository } from '@/data/appRepository';
import type { Settlement } from '@/data/payments';
import type { Bill } from '@/domain/bill';
import type { Day } from '@/domain/day';
import type { Payment } from '@/domain/payment';
import { currentLocale } from '@/state/locale';
import { today } from '@/platform/clock';
import { confirmByTouch } from '@/platform/haptics';
import { commit } from '@/components/commit';

type NamedBill = Pick<Bill, 'id' | 'name'>;

function describe({ name }: NamedBill, [first, ...others]: readonly Settlement[]): string {
  const { t, format } = currentLocale();
  if (!first || others.length > 0) return t('payment.settledMany', { name, count: others.length + 1 });
  const values = { name, date: format.day(first.dueDate, today()) };
  return first.paidDate === null ? t('payment.skippedToast', values) : t('payment.paidToast', values);
}

/** One transaction, with one Undo. */
export async function settle(bill: NamedBill, settlements: readonly Settlement[]): Promise<boolean> {
  const done = await commit(() => repository.settle(bill.id, settlements));
  if (!done) return false;
  const ids = done.result.map(({ id }) => id);
  confirmByTouch();
  showToast(describe(bill, settlements), {
    onUndo: () => void commit(() => repository.deletePayments(bill.id, ids)),
  });
  return true;
}

export const payToday = (bill: NamedBill, dueDate: Day): Promise<boolean> =>
  settle(bill, [{ dueDate, paidDate: today() }]);

export async function deletePayment(payment: Payment): Promise<boolean> {
  if (!(await commit(() => repository.deletePayments(payment.billId, [payment.id])))) return false;
  showToast(currentLocale().t('payment.deleted'), {
    onUndo: () => void commit(() => repository.restorePayment(payment)),
  });
  return true;
}

export async function correctPayment(
  { id }: Payment,
  paidDate: Day | null,
  amount: number,
): Promise<boolean> {
  if (!(await commit(() => repository.correctPayment(id, paidDate, amount)))) return false;
  showToast(currentLocale().t('payment.corrected'));
  return true;
}
