import { isPaused } from '@/domain/bills/timeline';
import type { Day } from '@/domain/calendar/day';
import { Refusal } from '@/domain/ledger/refusal';
import { recordPayments, removePayment } from '@/domain/payments/paying';
import { createQueue } from '@/domain/shared/queue';
import { now, today } from '@/platform/clock';
import { noteError } from '@/platform/errorLog';
import type {
  PendingReminder,
  ReminderContent,
  ReminderResponse,
} from '@/platform/notifications/ReminderScheduler';
import { scheduler } from '@/platform/notifications/scheduler';
import { changeBill, findBill } from '../bills';
import { databaseStore } from '../database';
import { currentLocale } from '../locale';
import { saveSetting, settingsStore } from '../settings';
import { dismiss, snoozeUntilTomorrow, syncReminders } from './commands';

const RESPONSES_REMEMBERED = 50;
const oneAtATime = createQueue();
/** Kept here as well, for when storage is what fails. */
const handledSinceStart = new Set<string>();

/**
 * Acts on a tap once, however often and by whichever way the system reports it: a repeat after Undo must not
 * pay again. `act` returns false to let the same tap try again.
 */
export const actOnce = ({ responseId }: ReminderResponse, act: () => Promise<boolean>): Promise<void> =>
  oneAtATime(async () => {
    const { handledResponses } = settingsStore.getState();
    if (handledSinceStart.has(responseId) || handledResponses.includes(responseId) || !(await act())) return;
    handledSinceStart.add(responseId);
    await saveSetting('handledResponses', [responseId, ...handledResponses].slice(0, RESPONSES_REMEMBERED));
  }).catch((error) => noteError('reminder tap', error));

export function isPausedBill(billId: string): boolean {
  const bill = findBill(billId);
  return bill !== undefined && isPaused(bill);
}

type Complaint = Pick<ReminderContent, 'body' | 'buttons'>;

/** With no screen for a toast, a quiet notification confirms the payment and offers Undo. */
async function payWithReceipt(billId: string, dueDate: Day): Promise<void> {
  const [change] = await changeBill(billId, recordPayments([{ dueDate, paidDate: today() }]));
  const payment = change?.added.find((added) => added.dueDate === dueDate);
  if (!payment || !change?.after) return;
  const { t, format } = currentLocale();
  const amount = format.money({ amount: payment.amountPaid, currency: payment.currency });
  const receipt: PendingReminder = {
    notificationId: `paid/${billId}/${dueDate}`,
    billId,
    dueDate,
    offsetDays: 0,
    fireAt: now(),
    title: t('payment.paidToast', { name: change.after.name, date: format.day(dueDate, today()) }),
    body: settingsStore.getState().hideAmounts ? '' : amount,
    buttons: 'undo',
    paymentId: payment.id,
  };
  // The payment is stored, so a failure here must not be reported as a failure to pay.
  await scheduler.showNow(receipt).catch((error) => noteError('reminder tap', error));
}

/** Returns what to tell the person, if anything. A date or a payment that is already gone needs no word. */
async function write({ action, reminder, isInBackground }: ReminderResponse): Promise<Complaint | null> {
  const { billId, dueDate, paymentId, buttons } = reminder;
  const { t } = currentLocale();
  if (billId === null || action === 'open' || action === 'enterAmount') return null;
  const failure = { body: t(`notification.${action}Failed`), buttons };
  if (databaseStore.getState().status !== 'ready') return failure;
  // It was shown before the lock was switched on. It comes back with buttons that open the app.
  if (isInBackground && settingsStore.getState().appLock) return { body: t('notification.locked'), buttons };
  if (action === 'snooze' && isPausedBill(billId))
    return { body: t('reminders.snoozePaused'), buttons: 'none' };
  try {
    if (action === 'pay') await payWithReceipt(billId, dueDate);
    else if (action === 'snooze') await snoozeUntilTomorrow(billId, dueDate);
    else if (paymentId) await changeBill(billId, removePayment(paymentId));
    return null;
  } catch (error) {
    const reason = error instanceof Refusal ? error.reason : null;
    if (reason === 'notOwed' || reason === 'billGone' || reason === 'paymentGone') return null;
    if (reason === 'amountNeeded') return { body: t('refusal.amountNeeded'), buttons: 'enterAmount' };
    if (reason === 'clockBack') return { body: t('refusal.clockBack'), buttons };
    if (reason === null) noteError('write', error);
    return failure;
  }
}

/** A button that leaves the app closed. The notification goes if it worked, and otherwise comes back and says why. */
export async function actInBackground(response: ReminderResponse): Promise<void> {
  let complaint = null as Complaint | null;
  await actOnce(response, async () => {
    complaint = await write(response);
    if (!complaint) await dismiss(response.reminder.notificationId);
    return true;
  });
  // Outside `actOnce`, so that the next button need not wait for it.
  await syncReminders();
  // After the sync, which tidies the tray. With a time of its own, a press on this one is a new tap.
  if (complaint)
    await scheduler
      .showNow({ ...response.reminder, ...complaint, fireAt: now() })
      .catch((error) => noteError('reminder tap', error));
}
