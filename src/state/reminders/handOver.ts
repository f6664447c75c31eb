import { idsOf } from '@/domain/reminders/delivery';
import type { PendingReminder, ReminderScheduler } from '@/platform/notifications/ReminderScheduler';
import type { Wanted } from './noticeText';

/** Notes a step's failure and goes on. False when it failed. */
export type Attempt = (step: Promise<unknown>) => Promise<boolean>;

export interface HandOver {
  /** What the system holds now. */
  held: readonly PendingReminder[];
  /** What it should hold, soonest first. */
  wanted: readonly Wanted[];
  /** Ids to leave as they are. */
  spared: ReadonlySet<string>;
  /** Schedule even those that it lists: Android's list outlives its alarms. */
  rearm: boolean;
}

function isSame(held: PendingReminder, { fireAt, content }: Wanted): boolean {
  const { title, body, buttons } = content();
  return held.fireAt === fireAt && held.title === title && held.body === body && held.buttons === buttons;
}

/** Makes the system hold what is wanted. One failure does not stop the rest. Returns the ids that failed. */
export async function handOver(
  scheduler: ReminderScheduler,
  { held, wanted, spared, rearm }: HandOver,
  attempt: Attempt,
): Promise<Set<string>> {
  const failed = new Set(spared);
  const wantedIds = idsOf(wanted);
  const unwanted = held.filter(
    ({ notificationId }) => !wantedIds.has(notificationId) && !spared.has(notificationId),
  );

  // Cancelling comes first, to make room under the limit.
  let room = scheduler.limit - held.length;
  for (const { billId, notificationId } of unwanted) {
    if (await attempt(scheduler.cancelForBill(billId, [notificationId]))) room += 1;
    else failed.add(notificationId);
  }

  async function set(reminder: Wanted, isHeld: boolean): Promise<void> {
    const { billId, dueDate, offsetDays, fireAt, content } = reminder;
    const id = await scheduler.schedule(billId, dueDate, offsetDays, fireAt, content());
    // Its time came since the plan was made.
    if (id === null && !isHeld) await scheduler.showNow({ ...reminder, ...content() });
  }

  const heldById = new Map(held.map((reminder) => [reminder.notificationId, reminder]));
  for (const reminder of wanted) {
    const twin = heldById.get(reminder.notificationId);
    if (twin && !rearm && isSame(twin, reminder)) continue;
    const hasRoom = twin !== undefined || (room -= 1) >= 0;
    if (!hasRoom || !(await attempt(set(reminder, twin !== undefined)))) failed.add(reminder.notificationId);
  }
  return failed;
}
