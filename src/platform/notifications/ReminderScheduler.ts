import type { Day } from '@/domain/calendar/day';
import type { Notice } from '@/domain/reminders/reminder';

/** `askable` is off, but the system will still show its prompt. */
export type PermissionStatus = 'granted' | 'askable' | 'denied';

export interface ReminderText {
  title: string;
  body: string;
}

export interface ReminderContent extends ReminderText, Pick<Notice, 'isCancelBy'> {
  /** `pay` and `enterAmount` are Mark paid, which comes with Snooze. `undo` is a receipt's. */
  buttons: 'pay' | 'enterAmount' | 'undo' | 'none';
  /** Only on a receipt: the quiet notification that confirms a payment made with the app closed. */
  paymentId?: string;
  /** What the text says, before its amounts and dates are formatted. While this is the same, so is the text. */
  draft?: string;
}

/** A notification as the system holds or shows it. */
export type PendingReminder = Notice & ReminderContent;

export interface ReminderResponse {
  reminder: PendingReminder;
  action: 'open' | 'pay' | 'enterAmount' | 'snooze' | 'undo';
  /** The button left the app closed, so no screen can report on it. */
  isInBackground: boolean;
  /** The same each time that the system reports this one tap. */
  responseId: string;
}

export interface SystemLabels {
  channel: string;
  receiptChannel: string;
  markPaid: string;
  snooze: string;
  undo: string;
  /** Every button opens the app, so that none can pass by its lock. */
  opensApp: boolean;
}

export interface ReminderEvents {
  onShown: () => void;
  onResponse: (response: ReminderResponse) => void;
}

/** A null bill stands for the notifications that merge a day's reminders. */
export interface ReminderScheduler {
  /** How many notifications may be pending. */
  readonly limit: number;
  /** False in a browser, which forgets what is pending when the page closes. */
  readonly remindsWhenClosed: boolean;
  /** Replaces the same reminder if it is pending. Null, with nothing done, without permission or for a past time. */
  schedule: (
    billId: string | null,
    dueDate: Day,
    offsetDays: number,
    fireAt: number,
    content: ReminderContent,
  ) => Promise<string | null>;
  /** Takes the place of the same one in the tray. A pending one has to be cancelled afterwards. */
  showNow: (reminder: PendingReminder) => Promise<void>;
  /** Cancels the bill's pending reminders: all of them, or those with these ids. */
  cancelForBill: (billId: string | null, only?: readonly string[]) => Promise<void>;
  listPending: () => Promise<PendingReminder[]>;
  listShown: () => Promise<PendingReminder[]>;
  /**
   * Only on a system that may never run the app in the background. Replaces the notifications that ask the
   * person to open the app. They are no bill's, and neither list has them.
   */
  setLapseWarnings?: (times: readonly number[], text: ReminderText) => Promise<void>;
  dismiss: (notificationId: string) => Promise<void>;
  permissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<void>;
  /** Names the Android channels and the action buttons. Comes before asking or scheduling. */
  setLabels: (labels: SystemLabels) => Promise<void>;
  showTest: (text: ReminderText) => Promise<void>;
  /** Also reports the tap that started the app. */
  listen: (events: ReminderEvents) => () => void;
}
