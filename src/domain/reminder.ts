import { addDays, type Day } from './day';
import type { WallTime } from './zone';

/** One reminder for one date. A snooze is the same thing, with an offset that can be zero or below. */
export interface ReminderKey {
  billId: string;
  dueDate: Day;
  offsetDays: number;
}

export interface PlannedReminder extends ReminderKey {
  /** Milliseconds since the epoch. */
  fireAt: number;
}

/** The record of a reminder that was handed to the system. */
export interface ScheduledReminder extends PlannedReminder {
  notificationId: string;
  /** The wall time that it was set for, which iOS follows into another zone. */
  time: WallTime;
  delivered: boolean;
}

export interface Snooze {
  billId: string;
  dueDate: Day;
  remindOn: Day;
}

/** The same reminder always has the same id, so scheduling it again replaces it and cannot double it. */
export const reminderId = ({ billId, dueDate, offsetDays }: ReminderKey): string =>
  `${billId}/${dueDate}/${offsetDays}`;

export const reminderDay = ({ dueDate, offsetDays }: Omit<ReminderKey, 'billId'>): Day =>
  addDays(dueDate, -offsetDays);
