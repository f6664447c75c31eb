import { commit } from '@/components/commit';
import { closeSheet } from '@/components/overlay/sheets';
import { showToast } from '@/components/overlay/toast';
import { openDateOn } from '@/domain/bills/schedule';
import type { Day } from '@/domain/calendar/day';
import type { ReminderResponse } from '@/platform/notifications/ReminderScheduler';
import { findBill } from '@/state/bills';
import { currentLocale } from '@/state/locale';
import { whenUnlocked } from '@/state/lock';
import { dismiss, keepRemindersInStep, snoozeUntilTomorrow, syncReminders } from '@/state/reminders/commands';
import { actInBackground, actOnce, isPausedBill } from '@/state/reminders/responses';
import { settingsStore } from '@/state/settings';
import { askForAmount, payToday } from '../payments/openPayment';
import { offerExactAlarmsOnceAllowed } from './permission';

/** Where a notification leads. */
export interface Destinations {
  openBill: (billId: string, dueDate?: Day) => void;
  openHome: () => void;
}

async function snooze(billId: string, dueDate: Day, notificationId: string): Promise<boolean> {
  const { t, format } = currentLocale();
  if (isPausedBill(billId)) {
    showToast(t('reminders.snoozePaused'));
    return true;
  }
  if (!(await commit(() => snoozeUntilTomorrow(billId, dueDate)))) return false;
  await dismiss(notificationId);
  await syncReminders();
  showToast(t('reminders.snoozedToast', { time: format.time(settingsStore.getState().reminderTime) }));
  return true;
}

/** False when nothing was decided, so that pressing the button again tries again. */
async function actOnScreen({ action, reminder }: ReminderResponse, to: Destinations): Promise<boolean> {
  const { billId, dueDate, notificationId, isCancelBy } = reminder;
  const bill = billId === null ? null : findBill(billId);
  if (bill === undefined) {
    showToast(currentLocale().t('refusal.billGone'));
    return true;
  }
  closeSheet();
  if (bill) to.openBill(bill.id, isCancelBy ? undefined : dueDate);
  else to.openHome();
  const owed = bill && openDateOn(bill, dueDate);
  if (!bill || !owed || action === 'open') return true;
  if (action === 'snooze') return snooze(bill.id, dueDate, notificationId);
  // This button never pays by itself, so hearing of one press twice is harmless. Android leaves the notification
  // up, and the person may close the sheet and press it again.
  if (action === 'enterAmount') {
    askForAmount(bill, owed);
    return false;
  }
  // The bill has become an estimate since this was shown, so the sheet opens, and the button is spent.
  if (owed.isEstimate) await dismiss(notificationId);
  return payToday(bill.id, dueDate);
}

/** From the first screen on: keeps reminders in step, and acts on taps. */
export function followReminders(to: Destinations): () => void {
  async function respond(response: ReminderResponse): Promise<void> {
    if (!response.isInBackground && !(await whenUnlocked())) return;
    if (response.isInBackground || response.action === 'undo') await actInBackground(response);
    else await actOnce(response, () => actOnScreen(response, to));
  }
  const stops = [offerExactAlarmsOnceAllowed(), keepRemindersInStep((response) => void respond(response))];
  return () => stops.forEach((stop) => stop());
}
