import type { Day } from '../calendar/day';
import { planReminders, type PlanInput } from './plan';
import { reminderDay, type RemindedBill } from './reminder';
import { asSpoken } from './subject';

export interface DatePreview {
  dueDate: Day;
  /** The days on which it is reminded, in order. */
  days: Day[];
}

export type PreviewInput = Omit<PlanInput, 'bills' | 'limit' | 'furtherAhead'>;

/** A bill's reminders up to those of its next date, under the dates that they speak of, soonest first. */
export function previewReminders(bill: RemindedBill, input: PreviewInput): DatePreview[] {
  const daysByDate = new Map<Day, Day[]>();
  for (const reminder of planReminders({ ...input, bills: [bill], limit: Infinity }).reminders) {
    const { dueDate } = asSpoken(bill, reminder);
    daysByDate.set(dueDate, [...(daysByDate.get(dueDate) ?? []), reminderDay(reminder)]);
  }
  return [...daysByDate].map(([dueDate, days]) => ({ dueDate, days }));
}
