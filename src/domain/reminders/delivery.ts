import type { Bill } from '../bills/bill';
import { addDays, daysBetween } from '../calendar/day';
import { instantAt, type WallTime } from '../calendar/zone';
import { byBill, isMerged, type Batch } from './limit';
import { firstReminderDay, remindersToday, todayOf, type Moment, type PlanInput } from './plan';
import {
  inPlanOrder,
  isStillTrueOn,
  reminderDay,
  reminderId,
  type Notice,
  type Reminder,
  type ScheduledReminder,
} from './reminder';
import { asSpoken } from './subject';

// What has come and what has not, told from the app's records and from what the system reports.

/** Time zones are up to 26 hours apart, so a day further off than this cannot be today anywhere. */
export const DAYS_OF_TRAVEL = 3;
/** A date's first reminder comes a week before it, and has to be remembered until then. */
const DAYS_REMEMBERED = 7 + DAYS_OF_TRAVEL;

export const idsOf = (notices: readonly Notice[]): Set<string> =>
  new Set(notices.map(({ notificationId }) => notificationId));

/** The record of the notification that a batch is to be. `delivered` are those that have come. */
export function recordOf(
  batch: Batch,
  bills: ReadonlyMap<string, Bill>,
  time: WallTime,
  delivered: readonly Notice[],
): ScheduledReminder {
  const covers = batch.map((planned) => {
    const bill = bills.get(planned.billId);
    return bill ? asSpoken(bill, planned) : planned;
  }) as Batch;
  const key = isMerged(covers) ? mergedKey(covers, delivered) : covers.sort(inPlanOrder)[0];
  return { ...key, notificationId: reminderId(key), time, covers, delivered: false };
}

/** A day can have a second merged one, for bills added after the first came. It must not take the first's id. */
function mergedKey([first]: Batch, delivered: readonly Notice[]): Omit<Notice, 'notificationId'> {
  const day = reminderDay(first);
  const earlier = delivered.filter((notice) => notice.billId === null && reminderDay(notice) === day).length;
  return { billId: null, dueDate: addDays(day, earlier), offsetDays: earlier, fireAt: first.fireAt };
}

/** After a flight the system may have kept to the instant or to the local clock, so either counts. */
export function hasTimeCome(moment: Moment): (record: ScheduledReminder) => boolean {
  const { now, timeZone } = moment;
  const today = todayOf(moment);
  return (record) =>
    record.fireAt <= now ||
    (reminderDay(record) <= today && instantAt(reminderDay(record), record.time, timeZone) <= now);
}

/** What a notification covers when there is no record to say. Of a merged one, nothing is known. */
export const ownCover = ({ billId, dueDate, offsetDays, fireAt, isCancelBy }: Notice): Reminder[] =>
  billId === null ? [] : [{ billId, dueDate, offsetDays, fireAt, isCancelBy }];

export interface SystemView {
  /** What the system lists as pending. */
  held: readonly Notice[];
  /** What is in the tray. */
  shown: readonly Notice[];
  /** One that is no longer held was shown. Not so without permission, or in a page that has been closed. */
  showsWhatItHeld: boolean;
}

/** The notifications of the last ten days that have come. They are never scheduled again. */
export function findDelivered(
  records: readonly ScheduledReminder[],
  { held, shown, showsWhatItHeld }: SystemView,
  moment: Moment,
): ScheduledReminder[] {
  const today = todayOf(moment);
  const [heldIds, shownIds, recordedIds] = [idsOf(held), idsOf(shown), idsOf(records)];
  const timeCame = hasTimeCome(moment);
  // One in the tray has come, though Android may go on listing it as pending for a moment.
  const came = records.filter(
    (record) =>
      record.delivered ||
      shownIds.has(record.notificationId) ||
      (showsWhatItHeld && !heldIds.has(record.notificationId) && timeCame(record)),
  );
  const unrecorded = shown
    .filter(({ notificationId }) => !recordedIds.has(notificationId))
    .map((notice) => ({ ...notice, time: moment.reminderTime, covers: ownCover(notice) }));
  return (
    [...came, ...unrecorded]
      .filter((record) => reminderDay(record) >= addDays(today, -DAYS_REMEMBERED))
      // One for a day still further off came on a clock that was wrong, and is owed again.
      .filter((record) => reminderDay(record) < addDays(today, DAYS_OF_TRAVEL))
      .map((record) => ({ ...record, delivered: true }))
  );
}

/** Reminders to show at once, and the id of what the system holds in their place, if anything. */
export interface Late {
  batch: Batch;
  heldId?: string;
}

/** What a phone still holds from earlier today, as far as it is still called for. */
export function findLate(held: readonly Notice[], input: PlanInput): Late[] {
  const today = todayOf(input);
  const fromToday = held.filter((notice) => reminderDay(notice) === today);
  if (fromToday.length === 0 || firstReminderDay(input) <= today) return [];
  const calledFor = remindersToday(input)?.map((reminder) => ({ ...reminder, fireAt: input.now }));
  if (!calledFor) return [];
  const heldIds = new Map(fromToday.map(({ billId, notificationId }) => [billId, notificationId]));
  if (heldIds.has(null)) return [{ batch: calledFor as Batch, heldId: heldIds.get(null) }];
  return [...byBill(calledFor)].flatMap(([billId, batch]) =>
    heldIds.has(billId) ? [{ batch, heldId: heldIds.get(billId) }] : [],
  );
}

/** What a closed page missed, on any day, as reminders for today: each bill's earliest date that still stands. */
export function findMissed(missed: readonly ScheduledReminder[], input: PlanInput): Late[] {
  const today = todayOf(input);
  const toldToday = byBill((input.delivered ?? []).filter((had) => reminderDay(had) === today));
  const missedByBill = byBill(missed.flatMap(({ covers }) => covers));
  const owed = input.bills.flatMap((bill) => {
    const standing = (toldToday.has(bill.id) ? [] : (missedByBill.get(bill.id) ?? []))
      .filter((reminder) => isStillTrueOn(bill, reminder, today))
      .map((reminder) => ({
        ...reminder,
        offsetDays: daysBetween(today, reminder.dueDate),
        fireAt: input.now,
      }))
      .sort(inPlanOrder);
    return [standing.find(({ isCancelBy }) => isCancelBy), standing.find(({ isCancelBy }) => !isCancelBy)];
  });
  const inOrder = owed.filter((reminder) => reminder !== undefined).sort(inPlanOrder);
  if (input.dailySummary && inOrder.length > 0) return [{ batch: inOrder as Batch }];
  return [...byBill(inOrder).values()].map((batch) => ({ batch }));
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
    const old = byId.get(record.notificationId) ?? record;
    byId.set(record.notificationId, {
      ...old,
      fireAt: Math.min(old.fireAt, record.fireAt),
      time: old.time < record.time ? old.time : record.time,
    });
  }
  return [...byId.values()];
}
