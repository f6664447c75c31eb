import { isPaidAutomatically, type Autopay, type Bill } from '../bills/bill';
import { openDateOn, type Schedule } from '../bills/schedule';
import { isPaused } from '../bills/timeline';
import { addDays, type Day } from '../calendar/day';
import type { WallTime } from '../calendar/zone';

export interface RemindedBill extends Schedule, Autopay, Pick<Bill, 'id' | 'reminderOffsets'> {
  /** Left out for a bill that is being added now. */
  createdAt?: string;
}

/** What a notification is about. One that merges a day's reminders has no bill, and that day as its date. */
export interface NoticeKey {
  billId: string | null;
  dueDate: Day;
  /** Days before the due date. Zero or below for the due day and after. */
  offsetDays: number;
}

/** One reminder for one date. */
export interface ReminderKey extends NoticeKey {
  billId: string;
}

export interface PlannedReminder extends ReminderKey {
  /** Milliseconds since the epoch. */
  fireAt: number;
}

export interface TimedNotice extends NoticeKey {
  notificationId: string;
  fireAt: number;
}

/** The record of a notification that was handed to the system. */
export interface ScheduledReminder extends TimedNotice {
  /** The wall time that it was set for, which iOS may follow into another zone. */
  time: WallTime;
  delivered: boolean;
}

export interface Snooze {
  billId: string;
  dueDate: Day;
  remindOn: Day;
}

/** The same reminder always has the same id, so scheduling it again replaces it and cannot double it. */
export const reminderId = ({ billId, dueDate, offsetDays }: NoticeKey): string =>
  `${billId ?? 'all'}/${dueDate}/${offsetDays}`;

export const reminderDay = ({ dueDate, offsetDays }: Omit<NoticeKey, 'billId'>): Day =>
  addDays(dueDate, -offsetDays);

export const wantsReminders = (bill: RemindedBill): boolean =>
  bill.reminderOffsets.length > 0 && bill.nextDueDate !== null && !isPaused(bill);

/** Whether, as things stand, a date can be reminded of on a day. Autopay will have settled it by its due day. */
export const isRemindableOn = (bill: RemindedBill, dueDate: Day, day: Day): boolean =>
  !isPaused(bill) &&
  (day < dueDate || !isPaidAutomatically(bill, dueDate)) &&
  openDateOn(bill, dueDate) !== undefined;
