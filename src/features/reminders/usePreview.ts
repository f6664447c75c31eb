import { useStore } from 'zustand';
import type { Bill } from '@/domain/bills/bill';
import { isPaused } from '@/domain/bills/timeline';
import { previewReminders } from '@/domain/reminders/preview';
import type { Reminder } from '@/domain/reminders/reminder';
import type { Locale } from '@/i18n/locale';
import { timeZoneStore, useMinute } from '@/platform/clock';
import { coverageStore } from '@/state/reminders/stores';
import { useSetting } from '@/state/settings';

/** When a bill's reminders will come, by the same plan that schedules them. */
export function usePreview(bill: Bill): Reminder[] {
  const coverage = useStore(coverageStore);
  return previewReminders(bill, {
    now: useMinute(),
    timeZone: useStore(timeZoneStore),
    reminderTime: useSetting('reminderTime'),
    untilPaid: useSetting('untilPaid'),
    snoozes: coverage?.snoozes,
    delivered: coverage?.delivered,
  });
}

/** What a reminder is for, in a few words: "3 days before", "On the day", "7 days after". */
export function purposeOf({ t }: Locale, { offsetDays }: Reminder): string {
  if (offsetDays === 0) return t('reminders.onTheDay');
  if (offsetDays === 7) return t('reminders.weekBefore');
  return offsetDays > 0
    ? t('reminders.daysBefore', { count: offsetDays })
    : t('reminders.daysAfter', { count: -offsetDays });
}

/** Why the plan has nothing for a bill. */
export function whySilent(bill: Bill): 'paused' | 'noneChosen' | 'noneLeft' {
  if (isPaused(bill)) return 'paused';
  return bill.reminderOffsets.length === 0 && bill.nextDueDate !== null ? 'noneChosen' : 'noneLeft';
}
