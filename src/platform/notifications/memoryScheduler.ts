import type { Day } from '@/domain/calendar/day';
import { reminderDay, reminderId } from '@/domain/reminders/reminder';
import type {
  PendingReminder,
  PermissionStatus,
  ReminderEvents,
  ReminderScheduler,
  ReminderText,
} from './ReminderScheduler';

/** What the in-memory scheduler needs of a browser, or of a test. */
export interface Surroundings {
  now: () => number;
  permission: () => PermissionStatus;
  requestPermission: () => Promise<unknown>;
  /** Puts a notification in front of the person, and returns the way to take it down. */
  present: (text: ReminderText, onTap: () => void) => () => void;
}

export interface MemoryScheduler extends ReminderScheduler {
  /** Shows today's reminders whose time has come. The sync words anew those slept through on earlier days. */
  deliverDue: (today: Day) => void;
}

export function createMemoryScheduler(surroundings: Surroundings, limit = 450): MemoryScheduler {
  const pending = new Map<string, PendingReminder>();
  const shown = new Map<string, { reminder: PendingReminder; takeDown: () => void }>();
  let events: ReminderEvents | undefined;

  function show(reminder: PendingReminder): void {
    const { notificationId } = reminder;
    const onTap = (): void =>
      events?.onResponse({
        reminder,
        action: 'open',
        isInBackground: false,
        responseId: `${notificationId}/${surroundings.now()}`,
      });
    pending.delete(notificationId);
    shown.set(notificationId, { reminder, takeDown: surroundings.present(reminder, onTap) });
    events?.onShown();
  }

  return {
    limit,
    remindsWhenClosed: false,
    async schedule(billId, dueDate, offsetDays, fireAt, content) {
      if (surroundings.permission() !== 'granted' || fireAt <= surroundings.now()) return null;
      const notificationId = reminderId({ billId, dueDate, offsetDays });
      pending.set(notificationId, { notificationId, billId, dueDate, offsetDays, fireAt, ...content });
      return notificationId;
    },
    showNow: async (reminder) => show(reminder),
    async cancelForBill(billId, only) {
      for (const [id, reminder] of pending)
        if (reminder.billId === billId && (only?.includes(id) ?? true)) pending.delete(id);
    },
    listPending: async () => [...pending.values()],
    listShown: async () => [...shown.values()].map(({ reminder }) => reminder),
    async dismiss(notificationId) {
      shown.get(notificationId)?.takeDown();
      shown.delete(notificationId);
    },
    permissionStatus: async () => surroundings.permission(),
    requestPermission: async () => void (await surroundings.requestPermission()),
    // Only phones have channels and action buttons.
    setLabels: async () => undefined,
    showTest: async (text) => void surroundings.present(text, () => undefined),
    listen(listeners) {
      events = listeners;
      return () => (events = undefined);
    },
    deliverDue(today) {
      for (const reminder of [...pending.values()]) {
        if (reminder.fireAt <= surroundings.now() && reminderDay(reminder) === today) show(reminder);
      }
    },
  };
}
