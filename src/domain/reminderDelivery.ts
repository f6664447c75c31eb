import { isPaused } from './timeline';
import { addDays } from './day';
import { reminderDay, type ReminderKey, type ScheduledReminder, type Snooze } from './reminder';
import { firstReminderDay, type Moment, type RemindedBill } from './reminderPlan';
import { openDateOn } from './schedule';
import { instantAt, wallClockAt } from './zone';

/** Time zones are up to 26 hours apart, so a record older than this can no longer come round again. */
export const DAYS_KEPT_AFTER_DELIVERY = 3;

/** The recent records whose time came and which the system no longer holds. They are never scheduled again. */
export function findDelivered(
  records: readonly ScheduledReminder[],
  heldIds: ReadonlySet<string>,
  { now, timeZone }: Moment,
): ScheduledReminder[] {
  const today = wallClockAt(now, timeZone).day;
  const oldestKept = addDays(today, -DAYS_KEPT_AFTER_DELIVERY);
  const timeCame = (record: ScheduledReminder): boolean =>
    record.fireAt <= now ||
    (reminderDay(record) <= today && instantAt(reminderDay(record), record.time, timeZone) <= now);
  return records
    .filter((record) => reminderDay(record) >= oldestKept)
    .filter((record) => record.delivered || (!heldIds.has(record.notificationId) && timeCame(record)))
    .map((record) => ({ ...record, delivered: true }));
}

/** Of the reminders that the system holds, those from earlier today that are still called for. */
export function findLate<Held extends ReminderKey>(
  held: readonly Held[],
  bills: ReadonlyMap<string, RemindedBill>,
  snoozes: readonly Snooze[],
  moment: Moment,
): Held[] {
  const today = wallClockAt(moment.now, moment.timeZone).day;
  if (firstReminderDay(moment) <= today) return [];
  return held.filter((reminder) => {
    const { billId, dueDate, offsetDays } = reminder;
    const bill = bills.get(billId);
    if (reminderDay(reminder) !== today || !bill || isPaused(bill) || !openDateOn(bill, dueDate))
      return false;
    return (
      bill.reminderOffsets.some((offset) => offset === offsetDays) ||
      snoozes.some(
        (snooze) => snooze.billId === billId && snooze.dueDate === dueDate && snooze.remindOn === today,
      )
    );
  });
}

/**
 * The records to keep while the system is being changed from `before` to `after`. If that is cut short a
 * reminder may come at either time, so each is recorded with the earlier one and none is dropped.
 */
export function coverEither(
  before: readonly ScheduledReminder[],
  after: readonly ScheduledReminder[],
): ScheduledReminder[] {
  const byId = new Map(before.map((record) => [record.notificationId, record]));
  for (const record of after) {
    const { fireAt, time } = byId.get(record.notificationId) ?? record;
    byId.set(record.notificationId, {
      ...record,
      fireAt: Math.min(fireAt, record.fireAt),
      time: time < record.time ? time : record.time,
    });
  }
  return [...byId.values()];
}
