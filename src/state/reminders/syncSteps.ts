import type { ReminderRepository } from '@/data/reminderRecords';
import type { Bill } from '@/domain/bills/bill';
import { openDateOn } from '@/domain/bills/schedule';
import { isPaused } from '@/domain/bills/timeline';
import { findDelivered, idsOf, type Late } from '@/domain/reminders/delivery';
import type { Moment } from '@/domain/reminders/plan';
import type { ScheduledReminder } from '@/domain/reminders/reminder';
import type { PendingReminder, ReminderScheduler } from '@/platform/notifications/ReminderScheduler';
import type { Attempt } from './handOver';
import { toWanted, type Wording } from './noticeText';

export interface Survey {
  held: PendingReminder[];
  shown: PendingReminder[];
  delivered: ScheduledReminder[];
  /** The held ones that have not come, and their records. */
  waiting: PendingReminder[];
  waitingRecords: ScheduledReminder[];
}

/** Tells what has come from what has not. The moment is taken first, so one that fires meanwhile is not late. */
export async function surveySystem(
  scheduler: ReminderScheduler,
  records: readonly ScheduledReminder[],
  moment: Moment,
  attempt: Attempt,
): Promise<Survey> {
  const held = await scheduler.listPending();
  let shown: PendingReminder[] = [];
  await attempt(scheduler.listShown().then((listed) => (shown = listed)));
  const delivered = findDelivered(records, { held, shown }, moment);
  const deliveredIds = idsOf(delivered);
  const waiting = held.filter(({ notificationId }) => !deliveredIds.has(notificationId));
  const waitingIds = idsOf(waiting);
  const waitingRecords = records.filter(({ notificationId }) => waitingIds.has(notificationId));
  return { held, shown, delivered, waiting, waitingRecords };
}

/** Shows what the system is late with. Where that fails, the one that it holds is spared, and may yet come. */
export async function showLate(
  scheduler: ReminderScheduler,
  late: readonly Late[],
  wording: Wording,
  attempt: Attempt,
): Promise<{ shownNow: PendingReminder[]; spared: Set<string> }> {
  const shownNow: PendingReminder[] = [];
  const spared = new Set<string>();
  for (const { batch, heldId } of late) {
    const { content, ...timed } = toWanted(wording, batch);
    const reminder = { ...timed, ...content() };
    if (await attempt(scheduler.showNow(reminder))) shownNow.push(reminder);
    else spared.add(heldId);
  }
  return { shownNow, spared };
}

const fingerprint = (records: readonly ScheduledReminder[]): string =>
  records
    .map(({ notificationId, fireAt, time, delivered }) => `${notificationId} ${fireAt} ${time} ${delivered}`)
    .sort()
    .join();

/** Writes the records only when they differ from those stored. Of two with one id, the later stands. */
export function recordKeeper(
  repository: ReminderRepository,
  stored: readonly ScheduledReminder[],
): (records: readonly ScheduledReminder[]) => Promise<void> {
  let current = fingerprint(stored);
  return async (records) => {
    const distinct = [...new Map(records.map((record) => [record.notificationId, record])).values()];
    const next = fingerprint(distinct);
    if (next !== current) await repository.replaceReminderRecords(distinct);
    current = next;
  };
}

/** Clears the tray of what is settled, paused or deleted. A merged one names many bills, and goes with the last. */
export async function dismissOutdated(
  scheduler: ReminderScheduler,
  shown: readonly PendingReminder[],
  bills: ReadonlyMap<string, Bill>,
): Promise<void> {
  for (const { notificationId, billId, dueDate } of shown) {
    const bill = billId === null ? undefined : bills.get(billId);
    const stands = billId === null ? bills.size > 0 : bill && !isPaused(bill) && openDateOn(bill, dueDate);
    if (!stands) await scheduler.dismiss(notificationId);
  }
}
