import { commitWithUndo } from '@/components/commit';
import type { Bill } from '@/domain/bill';
import { correctPayment, recordPayments, removePayment, type PaymentEntry } from '@/domain/paying';
import type { Payment } from '@/domain/payment';
import { today } from '@/platform/clock';
import { confirmByTouch } from '@/platform/haptics';
import { changeBill } from '@/state/bills';
import { currentLocale } from '@/state/locale';

export type NamedBill = Pick<Bill, 'id' | 'name'>;

function describe({ name }: NamedBill, [first, ...others]: readonly PaymentEntry[]): string {
  const { t, format } = currentLocale();
  if (!first || others.length > 0) return t('payment.settledMany', { name, count: others.length + 1 });
  const values = { name, date: format.day(first.dueDate, today()) };
  return first.paidDate === null ? t('payment.skippedToast', values) : t('payment.paidToast', values);
}

/** One transaction, with one Undo. */
export async function record(bill: NamedBill, entries: readonly PaymentEntry[]): Promise<boolean> {
  const isStored = await commitWithUndo(
    () => changeBill(bill.id, recordPayments(entries)),
    () => describe(bill, entries),
  );
  if (isStored) confirmByTouch();
  return isStored;
}

export const deletePayment = ({ id, billId }: Payment): Promise<boolean> =>
  commitWithUndo(
    () => changeBill(billId, removePayment(id)),
    () => currentLocale().t('payment.deleted'),
  );

export const changePayment = (
  { id, billId }: Payment,
  entry: PaymentEntry & { amount: number },
): Promise<boolean> =>
  commitWithUndo(
    () => changeBill(billId, correctPayment(id, entry)),
    () => currentLocale().t('payment.corrected'),
  );
