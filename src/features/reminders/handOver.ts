import type { PendingReminder, ReminderScheduler } from '@/platform/notifications/ReminderScheduler';

export interface HandOver {
  /** What the system holds now. */
  held: readonly PendingReminder[];
  /** What it should hold, soonest first. */
  wanted: readonly PendingReminder[];
  /** Ids that it holds and is about to show. */
  showing: ReadonlySet<string>;
  /** Schedule even those that it lists: Android's list outlives its alarms. */
  rearm: boolean;
}

const isSame = (a: PendingReminder, b: PendingReminder): boolean =>
  a.fireAt === b.fireAt && a.title === b.title && a.body === b.body;

/** Makes the system hold what is wanted. One failure does not stop the rest. Returns the ids that failed. */
export async function handOver(
  scheduler: ReminderScheduler,
  { held, wanted, showing, rearm }: HandOver,
): Promise<Set<string>> {
  const failed = new Set<string>();
  const keep = new Set([...showing, ...wanted.map(({ notificationId }) => notificationId)]);
  const unwanted = held.filter(({ notificationId }) => !keep.has(notificationId));

  // Cancelling comes first, to make room under the limit.
  for (const billId of new Set(unwanted.map((reminder) => reminder.billId))) {
    await scheduler.cancelForBill(billId, keep).catch(() => {
      for (const reminder of unwanted) if (reminder.billId === billId) failed.add(reminder.notificationId);
    });
  }

  const heldById = new Map(held.map((reminder) => [reminder.notificationId, reminder]));
  let room = scheduler.limit - (held.length - unwanted.length) - failed.size;
  for (const reminder of wanted) {
    const { notificationId, billId, dueDate, offsetDays, fireAt, title, body } = reminder;
    const twin = heldById.get(notificationId);
    if (twin && !rearm && isSame(twin, reminder)) continue;
    if (!twin && (room -= 1) < 0) failed.add(notificationId);
    else
      await scheduler
        .schedule(billId, dueDate, offsetDays, fireAt, { title, body })
        .catch(() => failed.add(notificationId));
  }
  return failed;
}
