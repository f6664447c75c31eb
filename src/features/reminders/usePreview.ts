import { useStore } from 'zustand';
import { isFinished } from '@/domain/bills/bill';
import { isPaused } from '@/domain/bills/timeline';
import { previewReminders, type DatePreview } from '@/domain/reminders/preview';
import type { RemindedBill } from '@/domain/reminders/reminder';
import { timeZoneStore, useMinute } from '@/platform/clock';
import { coverageStore } from '@/state/reminders/stores';
import { useSetting } from '@/state/settings';

/** When a bill's reminders will come, by the same plan that schedules them. */
export const usePreview = (bill: RemindedBill): DatePreview[] =>
  previewReminders(bill, {
    now: useMinute(),
    timeZone: useStore(timeZoneStore),
    reminderTime: useSetting('reminderTime'),
    untilPaid: useSetting('untilPaid'),
    snoozes: useStore(coverageStore)?.snoozes,
  });

/** Why the plan has nothing for a bill. */
export function whySilent(bill: RemindedBill): 'paused' | 'noneChosen' | 'noneLeft' {
  if (isPaused(bill)) return 'paused';
  return bill.reminderOffsets.length === 0 && !isFinished(bill) ? 'noneChosen' : 'noneLeft';
}
