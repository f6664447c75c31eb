import { DAY_MS, type Day } from '@/domain/calendar/day';
import { idsOf } from '@/domain/reminders/delivery';
import { reminderDay, type Notice } from '@/domain/reminders/reminder';
import type {
  PendingReminder,
  ReminderContent,
  ReminderScheduler,
} from '@/platform/notifications/ReminderScheduler';

/** Notes a step's failure and goes on. False when it failed. */
export type Attempt = (step: Promise<unknown>) => Promise<boolean>;

/**
 * Which notifications to set again although the system lists them. Android's list outlives its alarms, and an
 * alarm becomes exact only when it is set again. No wake lock is held, so a background run sets only the soonest.
 */
export type Rearm = 'all' | 'soonest' | 'none';

const SOONEST = { within: 3 * DAY_MS, most: 40 };

export interface HandOver<Wanted extends Notice> {
  /** What the system holds now. */
  held: readonly PendingReminder[];
  /** What earlier runs recorded as set. Android lists a notification even when setting its alarm failed. */
  recorded: readonly Notice[];
  /** What it should hold, soonest first. */
  wanted: readonly Wanted[];
  /** Called for one at a time, so that a long plan is worded between the calls to the system. */
  word: (notice: Wanted, held?: ReminderContent) => ReminderContent;
  /** Ids to leave as they are. */
  spared: ReadonlySet<string>;
  rearm: Rearm;
  /** When the plan was made. */
  now: number;
  today: () => Day;
}

const isSame = (held: PendingReminder, fireAt: number, content: ReminderContent): boolean =>
  held.fireAt === fireAt &&
  held.title === content.title &&
  held.body === content.body &&
  held.buttons === content.buttons;

/** Makes the system hold what is wanted. One failure does not stop the rest. Returns the ids that failed. */
export async function handOver<Wanted extends Notice>(
  scheduler: ReminderScheduler,
  { held, recorded, wanted, word, spared, rearm, now, today }: HandOver<Wanted>,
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

  async function set(notice: Notice, content: ReminderContent, isHeld: boolean): Promise<void> {
    const id = await scheduler.schedule(
      notice.billId,
      notice.dueDate,
      notice.offsetDays,
      notice.fireAt,
      content,
    );
    if (id !== null || isHeld) return;
    // Its time came since the plan was made. If the app was suspended past its day, its words are no longer true.
    if (reminderDay(notice) === today()) await scheduler.showNow({ ...notice, ...content });
    else failed.add(notice.notificationId);
  }

  const heldById = new Map(held.map((reminder) => [reminder.notificationId, reminder]));
  const recordedAt = new Map(recorded.map(({ notificationId, fireAt }) => [notificationId, fireAt]));
  for (const [index, notice] of wanted.entries()) {
    const { notificationId, fireAt } = notice;
    const twin = heldById.get(notificationId);
    const content = word(notice, twin);
    const isSoon = index < SOONEST.most && fireAt < now + SOONEST.within;
    const isInDoubt =
      rearm === 'all' || (rearm === 'soonest' && isSoon) || recordedAt.get(notificationId) !== fireAt;
    if (twin && !isInDoubt && isSame(twin, fireAt, content)) continue;
    const hasRoom = twin !== undefined || (room -= 1) >= 0;
    if (!hasRoom || !(await attempt(set(notice, content, twin !== undefined)))) failed.add(notificationId);
  }
  return failed;
}
