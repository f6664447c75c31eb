import { closeSheet } from '@/components/overlay/sheets';
import { showToast } from '@/components/overlay/toast';
import { repository } from '@/data/appRepository';
import { findBill, householdStore } from '@/state/bills';
import { saveSetting, settingsStore } from '@/state/settings';
import type { Day } from '@/domain/day';
import { reminderId } from '@/domain/reminder';
import { openDateOn } from '@/domain/schedule';
import { currentLocale } from '@/state/locale';
import type { ReminderResponse } from '@/platform/notifications/ReminderScheduler';
import { scheduler } from '@/platform/notifications/scheduler';
import { createQueue } from '@/domain/queue';
import { payToday } from '../payments/openPayment';
import { commit, reportUnreadable } from '@/components/commit';

export type OpenBill = (billId: string, dueDate: Day) => void;

const RESPONSES_REMEMBERED = 50;
const oneAtATime = createQueue();

async function snooze(response: ReminderResponse): Promise<boolean> {
  if (!(await commit(() => repository.snoozeUntilTomorrow(response.billId, response.dueDate)))) return false;
  householdStore.setState({});
  const { t, format } = currentLocale();
  showToast(t('reminders.snoozedToast', { time: format.time(settingsStore.getState().reminderTime) }));
  // Android leaves a notification up after one of its buttons is pressed.
  await scheduler.dismiss(reminderId(response)).catch(() => undefined);
  return true;
}

/** False when a write failed, so that pressing the button again may try again. */
async function act(response: ReminderResponse, openBill: OpenBill): Promise<boolean> {
  const { action, billId, dueDate } = response;
  const bill = findBill(billId);
  if (!bill) {
    showToast(currentLocale().t('refusal.billGone'));
    return true;
  }
  closeSheet();
  openBill(billId, dueDate);
  if (action === 'open' || !openDateOn(bill, dueDate)) return true;
  return action === 'pay' ? payToday(billId, dueDate) : snooze(response);
}

/** Acts on a tap once, however often the system reports it: a repeat after Undo must not pay again. */
export const respond = (response: ReminderResponse, openBill: OpenBill): Promise<void> =>
  oneAtATime(async () => {
    const { handledResponses } = settingsStore.getState();
    if (handledResponses.includes(response.responseId)) return;
    if (!(await act(response, openBill).catch(reportUnreadable))) return;
    const handled = [response.responseId, ...handledResponses].slice(0, RESPONSES_REMEMBERED);
    await saveSetting('handledResponses', handled).catch(() => undefined);
  });
