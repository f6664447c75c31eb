import { addDays } from '../calendar/day';
import { instantAt, wallClockAt } from '../calendar/zone';
import { oneByOne, type Batch } from './limit';
import { firstReminderDay, remindersOn, type Moment, type PlanInput } from './plan';
import { reminderDay, type ScheduledReminder, type Notice } from './reminder';

/** Time zones are up to 26 hours apart, so a record older than this can no longer come round again. */
export const DAYS_KEPT_AFTER_DELIVERY = 3;

export interface SystemView {
  /** What the system lists as pending. */
  held: readonly Notice[];
  /** What is in the tray. */
  shown: readonly Notice[];
}

export const idsOf = (notices: readonly Notice[]): Set<string> =>
  new Set(notices.map(({ notificationId }) => notificationId));

/** The notifications of the last few days that have come. They are never scheduled again. */
export function findDelivered(
  records: readonly ScheduledReminder[],
  { held, shown }: SystemView,
  { now, timeZone, reminderTime }: Moment,
): ScheduledReminder[] {
  const today = wallClockAt(now, timeZone).day;
  const [heldIds, shownIds] = [idsOf(held), idsOf(shown)];
  // After a flight the system may have kept to the instant or to the local clock, so either counts.
  const timeCame = (record: ScheduledReminder): boolean =>
    record.fireAt <= now ||
    (reminderDay(record) <= today && instantAt(reminderDay(record), record.time, timeZone) <= now);
  const gone = records.filter(
    (record) =>
      !shownIds.has(record.notificationId) &&
      (record.delivered || (!heldIds.has(record.notificationId) && timeCame(record))),
  );
  // One in the tray has come, whatever its record says, and though Android may go on listing it for a moment.
  return (
    [...gone, ...shown.map((notice) => ({ ...notice, time: reminderTime }))]
      .filter((record) => reminderDay(record) >= addDays(today, -DAYS_KEPT_AFTER_DELIVERY))
      // One for a day still further off came on a clock that was wrong, and is owed again.
      .filter((record) => reminderDay(record) < addDays(today, DAYS_KEPT_AFTER_DELIVERY))
      .map((record) => ({ ...record, delivered: true }))
  );
}

export interface Late {
  /** What to show at once. */
  batch: Batch;
  /** What the system holds in its place. */
  heldId: string;
}

/** What the system still holds from earlier today, as far as it is still called for. */
export function findLate(held: readonly Notice[], input: PlanInput): Late[] {
  const today = wallClockAt(input.now, input.timeZone).day;
  const fromToday = held.filter((notice) => reminderDay(notice) === today);
  if (fromToday.length === 0 || firstReminderDay(input) <= today) return [];
  const calledFor = remindersOn(input, today);
  if (!calledFor) return [];
  const heldIds = new Map(fromToday.map(({ billId, notificationId }) => [billId, notificationId]));
  const whole = calledFor.map((reminder) => ({ ...reminder, fireAt: input.now })) as Batch;
  const mergedId = heldIds.get(null);
  if (mergedId) return [{ batch: whole, heldId: mergedId }];
  return oneByOne(whole).flatMap((batch) => {
    const heldId = heldIds.get(batch[0].billId);
    return heldId ? [{ batch, heldId }] : [];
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
