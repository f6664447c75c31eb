import { addDays, type Day } from '../calendar/day';
import type { PlannedReminder } from './reminder';

export interface ReminderDay {
  day: Day;
  fireAt: number;
  /** By due date, and then by id. Grouped, because a large plan has tens of thousands. */
  groups: { offsetDays: number; billIds: string[] }[];
}

/** One notification: a single reminder, or all of a day's. */
export interface Notice extends ReminderDay {
  /** The plan was cut after this one, so it says to open the app. */
  isLast: boolean;
}

export interface Fitted {
  /** Soonest first. */
  notices: Notice[];
  /** From this day on, a day's reminders share one notification. */
  mergedFrom: Day | null;
  firstDayLeftOut: Day | null;
}

export const countOf = ({ groups }: ReminderDay): number =>
  groups.reduce((count, { billIds }) => count + billIds.length, 0);

export const remindersIn = ({ day, fireAt, groups }: ReminderDay): PlannedReminder[] =>
  groups.flatMap(({ offsetDays, billIds }) => {
    const dueDate = addDays(day, offsetDays);
    return billIds.map((billId) => ({ billId, dueDate, offsetDays, fireAt }));
  });

export const oneByOne = ({ day, fireAt, groups }: ReminderDay): Notice[] =>
  groups.flatMap(({ offsetDays, billIds }) =>
    billIds.map((billId) => ({ day, fireAt, groups: [{ offsetDays, billIds: [billId] }], isLast: false })),
  );

/** Merges days, the furthest first, until they fit. Only if that is not enough is the far end cut. */
export function fitWithin(days: readonly ReminderDay[], limit: number, outOfReach: Day | null): Fitted {
  const kept = days.slice(0, limit);
  const firstDayLeftOut = days[limit]?.day ?? outOfReach;

  let count = kept.reduce((sum, day) => sum + countOf(day), 0);
  let mergedFrom: Day | null = null;
  for (const day of [...kept].reverse()) {
    if (count <= limit) break;
    count -= countOf(day) - 1;
    if (countOf(day) > 1) mergedFrom = day.day;
  }

  const notices = kept.flatMap((whole) =>
    mergedFrom !== null && whole.day >= mergedFrom ? [{ ...whole, isLast: false }] : oneByOne(whole),
  );
  const last = notices[notices.length - 1];
  if (last) last.isLast = firstDayLeftOut !== null;
  return { notices, mergedFrom, firstDayLeftOut };
}
