import type { Day } from '../calendar/day';
import { reminderDay, type Reminder } from './reminder';

/** The reminders that share one notification. Never empty. */
export type Batch = [Reminder, ...Reminder[]];

export interface Fitted {
  /** One for each notification, soonest first. */
  batches: Batch[];
  /** From this day on, a day's reminders share one notification. */
  mergedFrom: Day | null;
  firstDayLeftOut: Day | null;
}

export const oneByOne = (day: Batch): Batch[] => day.map((reminder) => [reminder]);

/** Every day gets one notification, and the nearest days use what room is left to have one for each bill. */
export function fitWithin(days: readonly Batch[], limit: number): Fitted {
  const batches: Batch[] = [];
  let mergedFrom: Day | null = null;
  let room = Math.max(0, limit - days.length);
  for (const day of days.slice(0, limit)) {
    const apart: Batch[] = mergedFrom === null ? oneByOne(day) : [day];
    room -= apart.length - 1;
    if (room < 0) mergedFrom ??= reminderDay(day[0]);
    batches.push(...(room < 0 ? [day] : apart));
  }
  const leftOut = days[limit];
  return { batches, mergedFrom, firstDayLeftOut: leftOut ? reminderDay(leftOut[0]) : null };
}
