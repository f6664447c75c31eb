import { commitWithUndo } from '@/components/commit';
import type { Bill } from '@/domain/bills/bill';
import { openDateOn } from '@/domain/bills/schedule';
import type { BillChange } from '@/domain/ledger/ledger';
import { correctPayment, recordPayments, removePayment, type PaymentEntry } from '@/domain/payments/paying';
import { isImplausiblyEarly, type Payment } from '@/domain/payments/payment';
import { todayStore } from '@/platform/clock';
import { ask } from '@/platform/dialogs';
import { confirmByTouch } from '@/platform/haptics';
import { changeBill } from '@/state/bills';
import { currentLocale } from '@/state/locale';

export type NamedBill = Pick<Bill, 'id' | 'name'>;

function describe({ name }: NamedBill, { dueDate, paidDate }: PaymentEntry, change?: BillChange): string {
  const { t, format } = currentLocale();
  const left = change?.after && openDateOn(change.after, dueDate);
  if (left) return t('payment.partToast', { name, amount: format.money(left) });
  const values = { name, date: format.day(dueDate, todayStore.getState()) };
  return paidDate === null ? t('payment.skippedToast', values) : t('payment.paidToast', values);
}

export async function record(bill: NamedBill, entry: PaymentEntry): Promise<boolean> {
  const isStored = await commitWithUndo(
    () => changeBill(bill.id, recordPayments([entry])),
    ([change]) => describe(bill, entry, change),
  );
  if (isStored) confirmByTouch();
  return isStored;
}

export const deletePayment = ({ id, billId }: Payment): Promise<boolean> =>
  commitWithUndo(
    () => changeBill(billId, removePayment(id)),
    () => currentLocale().t('payment.deleted'),
  );

export const changePayment = ({ id, billId }: Payment, entry: Required<PaymentEntry>): Promise<boolean> =>
  commitWithUndo(
    () => changeBill(billId, correctPayment(id, entry)),
    () => currentLocale().t('payment.corrected'),
  );

/** A slip in the year would count as on time, so it is questioned. False when the person goes back to change it. */
export async function confirmPaidDate(
  { dueDate, paidDate }: PaymentEntry,
  stored?: Payment,
): Promise<boolean> {
  const isAsStored = stored?.dueDate === dueDate && stored.paidDate === paidDate;
  if (paidDate === null || isAsStored || !isImplausiblyEarly(dueDate, paidDate)) return true;
  const { t, format } = currentLocale();
  const answer = await ask({
    title: t('payment.earlyTitle', { date: format.dayWithYear(paidDate) }),
    message: t('payment.earlyText', { date: format.dayWithYear(dueDate) }),
    cancelLabel: t('common.cancel'),
    answers: [{ value: 'confirm', label: t('payment.earlyConfirm') }],
  });
  return answer !== null;
}
