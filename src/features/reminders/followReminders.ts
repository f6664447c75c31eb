import { commit } from '@/components/commit';
import { closeSheet } from '@/components/overlay/sheets';
import { showToast } from '@/components/overlay/toast';
import { openDateOn } from '@/domain/bills/schedule';
import type { Day } from '@/domain/calendar/day';
import type { ReminderResponse } from '@/platform/notifications/ReminderScheduler';
import { findBill } from '@/state/bills';
import { currentLocale } from '@/state/locale';
import { keepRemindersInStep, snoozeUntilTomorrow } from '@/state/reminders/commands';
import { actInBackground, actOnce, isPausedBill } from '@/state/reminders/responses';
import { settingsStore } from '@/state/settings';
import { payToday } from '../payments/openPayment';
import { offerExactAlarmsOnceAllowed } from './permission';

/** Where a notification leads. */
export interface Destinations {
  openBill: (billId: string, dueDate: Day) => void;
  openHome: () => void;
}

async function snooze(billId: string, dueDate: Day, notificationId: string): Promise<boolean> {
  const { t, format } = currentLocale();
  if (isPausedBill(billId)) {
    showToast(t('reminders.snoozePaused'));
    return true;
  }
  if (!(await commit(() => snoozeUntilTomorrow(billId, dueDate, notificationId)))) return false;
  showToast(t('reminders.snoozedToast', { time: format.time(settingsStore.getState().reminderTime) }));
  return true;
}

/** False when a write failed, so that pressing the button again may try again. */
async function actOnScreen({ action, reminder }: ReminderResponse, to: Destinations): Promise<boolean> {
  const { billId, dueDate, notificationId } = reminder;
  const bill = billId === null ? null : findBill(billId);
  if (bill === undefined) {
    showToast(currentLocale().t('refusal.billGone'));
    return true;
  }
  closeSheet();
  if (bill) to.openBill(bill.id, dueDate);
  else to.openHome();
  if (!bill || action === 'open' || !openDateOn(bill, dueDate)) return true;
  return action === 'pay' ? payToday(bill.id, dueDate) : snooze(bill.id, dueDate, notificationId);
}

/** From the first screen on: keeps reminders in step, and acts on taps. */
export function followReminders(to: Destinations): () => void {
  const respond = (response: ReminderResponse): void =>
    void (response.isInBackground
      ? actInBackground(response)
      : actOnce(response, () => actOnScreen(response, to)));
  const stops = [offerExactAlarmsOnceAllowed(), keepRemindersInStep(respond)];
  return () => stops.forEach((stop) => stop());
}
