import type { Bill } from '../bills/bill';
import { planReminders, type PlanInput } from './plan';
import type { Reminder } from './reminder';
import { asSpoken } from './subject';

export type PreviewInput = Omit<PlanInput, 'bills' | 'limit' | 'furtherAhead'>;

/** A bill's reminders up to those of its next date, soonest first, each with the date that it speaks of. */
export const previewReminders = (bill: Bill, input: PreviewInput): Reminder[] =>
  planReminders({ ...input, bills: [bill], limit: Infinity }).reminders.map((planned) =>
    asSpoken(bill, planned),
  );
