import { closeSheet } from '@/components/overlay/sheets';
import { showToast } from '@/components/overlay/toast';
import { repository } from '@/data/appRepository';
import { saveSetting, settingsStore } from '@/data/settings';
import type { Day } from '@/domain/day';
import { reminderId } from '@/domain/reminder';
import { openDateOn } from '@/domain/schedule';
import { currentLocale } from '@/i18n/currentLocale';
import type { ReminderResponse } from '@/platform/notifications/ReminderScheduler';
import { scheduler } from '@/platform/notifications/scheduler';
import { createQueue } from '@/platform/queue';
import { payToday } from '../payments/paymentActions';
import { commit } from '../storage/commit';

export type OpenBill = (billId: string, dueDate: Day) => void;

const RESPONSES_REMEMBERED = 50;
const oneAtATime = createQueue();

async function act(response: ReminderResponse, openBill: OpenBill): Promise<void> {
  const { action, billId, dueDate } = response;
  const { t, format } = currentLocale();
  const bill = await repository.getBill(billId);
  if (!bill) return showToast(t('refusal.billGone'));
  closeSheet();
  openBill(billId, dueDate);
  if (action === 'open' || !openDateOn(bill, dueDate)) return;

  if (action === 'pay') await payToday(bill, dueDate);
  else if (await commit(() => repository.snoozeUntilTomorrow(billId, dueDate))) {
    showToast(t('reminders.snoozedToast', { time: format.time(settingsStore.get().reminderTime) }));
    // Android leaves a notification up after one of its buttons is pressed.
    await scheduler.dismiss(reminderId(response)).catch(() => undefined);
  }
}

/** Acts on a tap once, however often the system reports it: a repeat after Undo must not pay again. */
export const respond = (response: ReminderResponse, openBill: OpenBill): Promise<void> =>
  oneAtATime(async () => {
    const { handledResponses } = settingsStore.get();
    if (handledResponses.includes(response.responseId)) return;
    await act(response, openBill).catch(() =>
      showToast(currentLocale().t('failure.readTitle'), { isError: true }),
    );
    const handled = [response.responseId, ...handledResponses].slice(0, RESPONSES_REMEMBERED);
    await saveSetting('handledResponses', handled).catch(() => undefined);
  });
