import type { Bill } from '@/domain/bill';
import { reminderDay, type ReminderKey } from '@/domain/reminder';
import { currentPeriod } from '@/domain/timeline';
import { openDateOn } from '@/domain/schedule';
import type { Locale } from '@/i18n/locale';
import type { ReminderText } from '@/platform/notifications/ReminderScheduler';

function titleOf({ t }: Locale, name: string, daysLeft: number): string {
  if (daysLeft === 0) return t('notification.dueToday', { name });
  return daysLeft > 0
    ? t('notification.dueIn', { name, count: daysLeft })
    : t('notification.overdue', { name, count: -daysLeft });
}

/** Worded for the day on which it is shown, not the day on which it is scheduled. */
export function reminderText(
  locale: Locale,
  bill: Bill,
  reminder: ReminderKey,
  hideAmounts: boolean,
): ReminderText {
  const { format } = locale;
  const date = format.day(reminder.dueDate, reminderDay(reminder));
  const amount = format.money(openDateOn(bill, reminder.dueDate) ?? currentPeriod(bill));
  return {
    title: titleOf(locale, bill.name, reminder.offsetDays),
    body: hideAmounts ? format.facts(date) : format.facts(amount, date),
  };
}
