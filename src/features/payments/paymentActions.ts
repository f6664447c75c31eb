import { commitWithUndo } from '@/components/commit';
import type { ToastAction } from '@/components/overlay/toast';
import { shareOrCopy } from '@/components/shareOrCopy';
import type { Bill } from '@/domain/bills/bill';
import { openDateOn, type Occurrence } from '@/domain/bills/schedule';
import type { Day } from '@/domain/calendar/day';
import type { BillChange } from '@/domain/ledger/ledger';
import { payOff, paysOff } from '@/domain/ledger/lifecycle';
import type { Money } from '@/domain/money/money';
import { correctPayment, recordPayments, removePayment, type PaymentEntry } from '@/domain/payments/paying';
import { daysLate, isImplausiblyEarly, moneyOf, type Payment } from '@/domain/payments/payment';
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
  if (paidDate !== null) return t('payment.paidToast', values);
  const last = change?.after?.lastInstalment;
  return last
    ? t('payment.skippedInstalment', { ...values, last: format.dayWithYear(last) })
    : t('payment.skippedToast', values);
}

/** A bill is often logged some days after it was paid, so a tap that made it late offers to put that right. */
function offerOnTime([change]: BillChange[], dueDate: Day): ToastAction | undefined {
  const { t } = currentLocale();
  const isNew = ({ id }: Payment): boolean => !change?.removed.some((old) => old.id === id);
  const late = change?.added.find(
    (payment) => isNew(payment) && payment.dueDate === dueDate && daysLate(payment) > 0,
  );
  if (!late) return undefined;
  const onPress = (): Promise<boolean> =>
    commitWithUndo(
      () => changeBill(late.billId, correctPayment(late.id, { paidDate: dueDate })),
      () => t('payment.corrected'),
    );
  return { title: t('payment.wasOnTime'), onPress, testID: 'was-on-time' };
}

export async function record(bill: NamedBill, entry: PaymentEntry): Promise<boolean> {
  const isStored = await commitWithUndo(
    () => changeBill(bill.id, recordPayments([entry])),
    ([change]) => describe(bill, entry, change),
    // In the sheet the person has chosen the day, and typed the amount.
    (changes) => (entry.amount === undefined ? offerOnTime(changes, entry.dueDate) : undefined),
  );
  if (isStored) confirmByTouch();
  return isStored;
}

/** As `record`, for a typed amount. One that covers all that is left of a loan offers to finish it. */
export async function recordTyped(
  bill: Bill,
  entry: PaymentEntry,
  { currency }: Occurrence,
): Promise<boolean> {
  const { t, format } = currentLocale();
  const paid = { amount: (entry.amount ?? 0) - (entry.lateFee ?? 0), currency };
  if (entry.fullAmount || !paysOff(bill, paid, todayStore.getState())) return record(bill, entry);
  const answer = await ask({
    title: t('payment.payOffTitle', { name: bill.name }),
    message: t('payment.payOffText', { amount: format.money(paid) }),
    cancelLabel: t('common.back'),
    answers: [
      { value: 'goOn', label: t('payment.payOffDecline') },
      { value: 'finish', label: t('payment.payOffAccept') },
    ],
  });
  if (answer !== 'finish') return answer !== null && record(bill, entry);
  return commitWithUndo(
    () => changeBill(bill.id, payOff(entry)),
    () => t('payment.paidOff', { name: bill.name }),
  );
}

/** Asks before a change makes part payments cover their date. False when the person backs out. */
export async function confirmCovered(dueDate: Day, paid: Money, price: Money): Promise<boolean> {
  const { t, format } = currentLocale();
  const answer = await ask({
    title: t('payment.coveredTitle', { date: format.dayWithYear(dueDate) }),
    message: t('payment.coveredText', { paid: format.money(paid), amount: format.money(price) }),
    cancelLabel: t('common.back'),
    answers: [{ value: 'confirm', label: t('payment.rest.settles') }],
  });
  return answer !== null;
}

/** The bank did not pay: the date is owed again, and autopay leaves it alone. */
export function markFailed({ name }: NamedBill, { id, billId, dueDate }: Payment): Promise<boolean> {
  const { t, format } = currentLocale();
  return commitWithUndo(
    () => changeBill(billId, removePayment(id)),
    () => t('payment.failedToast', { name, date: format.day(dueDate, todayStore.getState()) }),
  );
}

export const deletePayment = ({ id, billId }: Payment): Promise<boolean> =>
  commitWithUndo(
    () => changeBill(billId, removePayment(id)),
    () => currentLocale().t('payment.deleted'),
  );

/** `owed` is the date that the payment will be for. */
export async function changePayment(
  payment: Payment,
  changes: Partial<PaymentEntry>,
  owed: Occurrence,
): Promise<boolean> {
  if (Object.keys(changes).length === 0) return true;
  const { amount = payment.amountPaid, lateFee = payment.lateFee } = changes;
  const { paidSoFar = 0, currency } = owed;
  const coversParts = changes.dueDate && paidSoFar > 0 && amount - lateFee >= owed.amount;
  const total = (rest: number): Money => ({ amount: paidSoFar + rest, currency });
  if (coversParts && !(await confirmCovered(owed.dueDate, total(amount - lateFee), total(owed.amount))))
    return false;
  return commitWithUndo(
    () => changeBill(payment.billId, correctPayment(payment.id, changes)),
    () => currentLocale().t('payment.corrected'),
  );
}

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

/** One line for a supplier who asks whether it was paid. */
export function sharePayment({ name }: NamedBill, payment: Payment): Promise<void> {
  const locale = currentLocale();
  const { t, format } = locale;
  const { dueDate, paidDate, note } = payment;
  const line = t('payment.shareLine', {
    name,
    amount: format.money(moneyOf(payment)),
    date: format.dayWithYear(paidDate ?? dueDate),
    due: format.dayWithYear(dueDate),
  });
  return shareOrCopy(note === '' ? line : format.facts(line, note), {
    copied: t('payTo.copied'),
    failed: t('payTo.copyFailed'),
  });
}
