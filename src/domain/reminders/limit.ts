import type { Day } from '../calendar/day';
import { groupBy } from '../shared/groupBy';
import { reminderDay, type Reminder } from './reminder';

/** The reminders that share one notification, the most pressing first. Never empty. */
export type Batch = [Reminder, ...Reminder[]];

export interface Fitted {
  /** One for each notification, soonest first. */
  batches: Batch[];
  /** From this day on, a day's reminders share one notification for lack of room. */
  mergedFrom: Day | null;
  firstDayLeftOut: Day | null;
}

export const isMerged = (batch: Batch): boolean => batch.some(({ billId }) => billId !== batch[0].billId);

/** A bill has two reminders on one day when it has a last day for cancelling near a due date. */
export const byBill = (reminders: readonly Reminder[]): Map<string, Batch> =>
  groupBy(reminders, ({ billId }) => billId);

/** Every day gets one notification. Without a daily summary, the nearest days use the room left for one a bill. */
export function fitWithin(days: readonly Batch[], limit: number, dailySummary = false): Fitted {
  const batches: Batch[] = [];
  let mergedFrom: Day | null = null;
  let room = Math.max(0, limit - days.length);
  for (const day of days.slice(0, limit)) {
    const apart: Batch[] = dailySummary || mergedFrom !== null ? [day] : [...byBill(day).values()];
    room -= apart.length - 1;
    if (room < 0) mergedFrom ??= reminderDay(day[0]);
    batches.push(...(room < 0 ? [day] : apart));
  }
  const leftOut = days[limit];
  return { batches, mergedFrom, firstDayLeftOut: leftOut ? reminderDay(leftOut[0]) : null };
}
