import { isPaused } from '@/domain/bills/timeline';
import { Refusal } from '@/domain/ledger/refusal';
import { recordPayments } from '@/domain/payments/paying';
import { createQueue } from '@/domain/shared/queue';
import { now, today } from '@/platform/clock';
import { noteError } from '@/platform/errorLog';
import type { ReminderContent, ReminderResponse } from '@/platform/notifications/ReminderScheduler';
import { scheduler } from '@/platform/notifications/scheduler';
import { changeBill, findBill } from '../bills';
import { databaseStore } from '../database';
import { currentLocale } from '../locale';
import { saveSetting, settingsStore } from '../settings';
import { snoozeUntilTomorrow, syncReminders } from './commands';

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

/** Returns what to tell the person, if anything. A date that is settled or gone needs no word. */
async function write({ action, reminder }: ReminderResponse): Promise<Complaint | null> {
  const { billId, dueDate, notificationId, buttons } = reminder;
  const { t } = currentLocale();
  const failure = {
    body: t(action === 'pay' ? 'notification.payFailed' : 'notification.snoozeFailed'),
    buttons,
  };
  if (billId === null) return null;
  if (databaseStore.getState().status !== 'ready') return failure;
  if (action === 'snooze' && isPausedBill(billId))
    return { body: t('reminders.snoozePaused'), buttons: 'none' };
  try {
    if (action === 'pay') await changeBill(billId, recordPayments([{ dueDate, paidDate: today() }]));
    else await snoozeUntilTomorrow(billId, dueDate, notificationId);
    return null;
  } catch (error) {
    const reason = error instanceof Refusal ? error.reason : null;
    if (reason === 'notOwed' || reason === 'billGone') return null;
    if (reason === 'amountNeeded') return { body: t('refusal.amountNeeded'), buttons: 'enterAmount' };
    noteError('write', error);
    return failure;
  }
}

/** Mark paid or Snooze with no screen. The notification goes when it worked, and otherwise comes back and says why. */
export const actInBackground = (response: ReminderResponse): Promise<void> =>
  actOnce(response, async () => {
    const complaint = await write(response);
    if (!complaint)
      await scheduler
        .dismiss(response.reminder.notificationId)
        .catch((error) => noteError('reminder tap', error));
    await syncReminders();
    // After the sync, which clears the tray. With a time of its own, a press on this one is a new tap.
    if (complaint) await scheduler.showNow({ ...response.reminder, ...complaint, fireAt: now() });
    return true;
  });
