import type { ReminderRepository } from '@/data/reminderRecords';
import type { Bill } from '@/domain/bills/bill';
import { findDelivered, hasTimeCome, idsOf } from '@/domain/reminders/delivery';
import type { Moment } from '@/domain/reminders/plan';
import type { ScheduledReminder } from '@/domain/reminders/reminder';
import { isReceiptOutdated, outdatedInTray } from '@/domain/reminders/tray';
import type { PendingReminder, ReminderScheduler } from '@/platform/notifications/ReminderScheduler';
import type { Attempt } from './handOver';

export interface Survey {
  held: PendingReminder[];
  /** The reminders in the tray, and the receipts there. */
  shown: PendingReminder[];
  receipts: PendingReminder[];
  delivered: ScheduledReminder[];
  /** The held ones that have not come, and their records. */
  waiting: PendingReminder[];
  waitingRecords: ScheduledReminder[];
  /** Those whose time came while a browser's page was closed or asleep. */
  missed: ScheduledReminder[];
}

/** Tells what has come from what has not. The moment is taken first, so one that fires meanwhile is not late. */
export async function surveySystem(
  scheduler: ReminderScheduler,
  { records, moment, isAllowed }: { records: ScheduledReminder[]; moment: Moment; isAllowed: boolean },
  attempt: Attempt,
): Promise<Survey> {
  const { remindsWhenClosed } = scheduler;
  const held = await scheduler.listPending();
  let tray: PendingReminder[] = [];
  await attempt(scheduler.listShown().then((listed) => (tray = listed)));
  const shown = tray.filter(({ paymentId }) => !paymentId);
  const showsWhatItHeld = remindsWhenClosed && isAllowed;
  const delivered = findDelivered(records, { held, shown, showsWhatItHeld }, moment);
  const deliveredIds = idsOf(delivered);
  const waiting = held.filter(({ notificationId }) => !deliveredIds.has(notificationId));
  const waitingIds = idsOf(waiting);
  const unshown = records.filter((record) => !record.delivered && !deliveredIds.has(record.notificationId));
  return {
    held,
    shown,
    receipts: tray.filter(({ paymentId }) => paymentId),
    delivered,
    waiting,
    waitingRecords: unshown.filter(({ notificationId }) => waitingIds.has(notificationId)),
    missed: remindsWhenClosed ? [] : unshown.filter(hasTimeCome(moment)),
  };
}

const isSameRecord = (a: ScheduledReminder, b: ScheduledReminder | undefined): boolean =>
  a.fireAt === b?.fireAt &&
  a.time === b.time &&
  a.delivered === b.delivered &&
  a.covers.length === b.covers.length &&
  a.covers.every(({ billId, dueDate, isCancelBy }, index) => {
    const twin = b.covers[index];
    return billId === twin?.billId && dueDate === twin.dueDate && isCancelBy === twin.isCancelBy;
  });

/** Writes the records only when they differ from those stored. Of two with one id, the later stands. */
export function recordKeeper(
  repository: ReminderRepository,
  stored: readonly ScheduledReminder[],
): (records: readonly ScheduledReminder[]) => Promise<void> {
  const byId = (records: readonly ScheduledReminder[]): Map<string, ScheduledReminder> =>
    new Map(records.map((record) => [record.notificationId, record]));
  let current = byId(stored);
  return async (records) => {
    const next = byId(records);
    const distinct = [...next.values()];
    const isSame =
      next.size === current.size &&
      distinct.every((record) => isSameRecord(record, current.get(record.notificationId)));
    if (!isSame) await repository.replaceReminderRecords(distinct);
    current = next;
  };
}

export async function tidyTray(
  scheduler: ReminderScheduler,
  { shown, receipts, delivered }: Survey,
  shownNow: readonly ScheduledReminder[],
  bills: ReadonlyMap<string, Bill>,
  moment: Moment,
): Promise<void> {
  const outdated = [
    ...outdatedInTray([...shown, ...shownNow], [...delivered, ...shownNow], bills, moment),
    ...idsOf(receipts.filter((receipt) => isReceiptOutdated(receipt, bills, moment.now))),
  ];
  for (const notificationId of outdated) await scheduler.dismiss(notificationId);
}
