import type { Day } from '@/domain/day';
import type { PlannedReminder, ReminderKey } from '@/domain/reminder';

/** `askable` is off, but the system will still show its prompt. */
export type PermissionStatus = 'granted' | 'askable' | 'denied';

export interface ReminderText {
  title: string;
  body: string;
}

export interface PendingReminder extends PlannedReminder, ReminderText {
  notificationId: string;
}

export interface ShownReminder extends ReminderKey {
  notificationId: string;
}

export interface ReminderResponse extends ReminderKey {
  action: 'open' | 'pay' | 'snooze';
  /** The same each time that the system reports this one tap. */
  responseId: string;
}

export interface SystemLabels {
  channel: string;
  markPaid: string;
  snooze: string;
}

export interface ReminderEvents {
  onShown: () => void;
  onResponse: (response: ReminderResponse) => void;
}

export interface ReminderScheduler {
  /** How many reminders may be pending. */
  readonly limit: number;
  /** Replaces the same reminder if it is pending. Null, with nothing done, without permission or for a past time. */
  schedule: (
    billId: string,
    dueDate: Day,
    offsetDays: number,
    fireAt: number,
    text: ReminderText,
  ) => Promise<string | null>;
  /** Brings a pending reminder forward to now in one step, so that it is neither lost nor shown twice. */
  showNow: (reminder: PendingReminder) => Promise<void>;
  /** Cancels the bill's pending reminders, other than those whose ids are in `keep`. */
  cancelForBill: (billId: string, keep?: ReadonlySet<string>) => Promise<void>;
  listPending: () => Promise<PendingReminder[]>;
  listShown: () => Promise<ShownReminder[]>;
  dismiss: (notificationId: string) => Promise<void>;
  permissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<void>;
  /** Names the Android channel and the action buttons. Comes before asking or scheduling. */
  setLabels: (labels: SystemLabels) => Promise<void>;
  showTest: (text: ReminderText) => Promise<void>;
  /** Also reports the tap that started the app. */
  listen: (events: ReminderEvents) => () => void;
}
