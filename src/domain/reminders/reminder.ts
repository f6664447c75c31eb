import { isPaidAutomatically, type Bill } from '../bills/bill';
import { nextCancelDay } from '../bills/cancelBy';
import { openDateOn } from '../bills/schedule';
import { isPaused } from '../bills/timeline';
import { addDays, type Day } from '../calendar/day';
import type { WallTime } from '../calendar/zone';

/** One reminder of one date of one bill. */
export interface Reminder {
  billId: string;
  dueDate: Day;
  /** Days before the date. Zero on the day, and negative after it. */
  offsetDays: number;
  /** Milliseconds since the epoch. */
  fireAt: number;
  /** The date is the bill's last day for cancelling, on which nothing is due. */
  isCancelBy?: boolean;
}

/** One notification. A merged one, for several bills, has no bill, and its date and offset only give its day. */
export interface Notice extends Omit<Reminder, 'billId'> {
  billId: string | null;
  notificationId: string;
}

/** The record of a notification that was handed to the system. */
export interface ScheduledReminder extends Notice {
  /** The reminders that it carries, each with the date that it speaks of. */
  covers: Reminder[];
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
export const reminderId = ({
  billId,
  dueDate,
  offsetDays,
}: Pick<Notice, 'billId' | 'dueDate' | 'offsetDays'>): string =>
  `${billId ?? 'all'}/${dueDate}/${offsetDays}`;

/** The day on which it comes. */
export const reminderDay = ({ dueDate, offsetDays }: Pick<Reminder, 'dueDate' | 'offsetDays'>): Day =>
  addDays(dueDate, -offsetDays);

/** The order within a day: by date and then by bill. A last day for cancelling comes before a payment on it. */
export const inPlanOrder = (a: Reminder, b: Reminder): number =>
  a.offsetDays - b.offsetDays ||
  (a.billId === b.billId ? (a.isCancelBy ? -1 : 1) : a.billId < b.billId ? -1 : 1);

/** Neither paused nor finished. */
export const isActive = (bill: Bill): boolean => bill.nextDueDate !== null && !isPaused(bill);

export const wantsReminders = (bill: Bill): boolean =>
  (bill.reminderOffsets.length > 0 || bill.cancelBy !== null) && isActive(bill);

/** Whether a date will still be open on that day. Autopay pays its dates as their due day begins. */
export const isRemindableOn = (bill: Bill, dueDate: Day, day: Day): boolean =>
  !isPaused(bill) &&
  (day < dueDate || !isPaidAutomatically(bill, dueDate)) &&
  openDateOn(bill, dueDate) !== undefined;

/** Whether what a reminder speaks of is still there to be done on that day. */
export const isStillTrueOn = (
  bill: Bill,
  { dueDate, isCancelBy }: Pick<Reminder, 'dueDate' | 'isCancelBy'>,
  day: Day,
): boolean =>
  isCancelBy ? isActive(bill) && nextCancelDay(bill, day) === dueDate : isRemindableOn(bill, dueDate, day);
