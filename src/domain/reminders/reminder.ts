import { isPaidAutomatically, type Autopay, type Bill } from '../bills/bill';
import { openDateOn, type Schedule } from '../bills/schedule';
import { isPaused } from '../bills/timeline';
import { addDays, type Day } from '../calendar/day';
import type { WallTime } from '../calendar/zone';

/** One reminder of one date of one bill. */
export interface Reminder {
  billId: string;
  dueDate: Day;
  /** Days before the due date. Zero on the due day, and negative after it. */
  offsetDays: number;
  /** Milliseconds since the epoch. */
  fireAt: number;
}

/** One notification. A merged one, for several bills, has no bill, its own day as its date, and offset 0. */
export interface Notice extends Omit<Reminder, 'billId'> {
  billId: string | null;
  notificationId: string;
}

/** The record of a notification that was handed to the system. */
export interface ScheduledReminder extends Notice {
  /** The wall time that it was set for, which iOS may follow into another zone. */
  time: WallTime;
  delivered: boolean;
}

export interface Snooze {
  billId: string;
  dueDate: Day;
  remindOn: Day;
}

/** As much of a bill as its reminders depend on, which the editor has before the bill is saved. */
export interface RemindedBill extends Schedule, Autopay, Pick<Bill, 'id' | 'reminderOffsets'> {
  /** Left out for a bill that is being added now. */
  createdAt?: string;
}

/** The same reminder always has the same id, so scheduling it again replaces it and cannot double it. */
export const reminderId = ({
  billId,
  dueDate,
  offsetDays,
}: Pick<Notice, 'billId' | 'dueDate' | 'offsetDays'>): string =>
  `${billId ?? 'all'}/${dueDate}/${offsetDays}`;

/** The day on which it comes. */
export const reminderDay = ({ dueDate, offsetDays }: Pick<Reminder, 'dueDate' | 'offsetDays'>): Day =>
  addDays(dueDate, -offsetDays);

export const wantsReminders = (bill: RemindedBill): boolean =>
  bill.reminderOffsets.length > 0 && bill.nextDueDate !== null && !isPaused(bill);

/** Whether a date will still be open on that day. Autopay pays its dates as their due day begins. */
export const isRemindableOn = (bill: RemindedBill, dueDate: Day, day: Day): boolean =>
  !isPaused(bill) &&
  (day < dueDate || !isPaidAutomatically(bill, dueDate)) &&
  openDateOn(bill, dueDate) !== undefined;
