import type { Day } from './day';
import type { PlannedReminder } from './reminder';

export interface ReminderDay {
  day: Day;
  fireAt: number;
  reminders: PlannedReminder[];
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

/** Merges days, the furthest first, until they fit. Only if that is not enough is the far end cut. */
export function fitWithin(days: readonly ReminderDay[], limit: number, outOfReach: Day | null): Fitted {
  const reached = days.filter(({ day }) => outOfReach === null || day < outOfReach);
  const kept = reached.slice(0, limit);
  const firstDayLeftOut = reached[limit]?.day ?? outOfReach;

  let count = kept.reduce((sum, { reminders }) => sum + reminders.length, 0);
  let mergedFrom: Day | null = null;
  for (const { day, reminders } of [...kept].reverse()) {
    if (count <= limit) break;
    count -= reminders.length - 1;
    if (reminders.length > 1) mergedFrom = day;
  }

  const notices = kept
    .flatMap((whole) =>
      mergedFrom !== null && whole.day >= mergedFrom
        ? [whole]
        : whole.reminders.map((reminder) => ({ ...whole, reminders: [reminder] })),
    )
    .map((notice, index, all) => ({
      ...notice,
      isLast: firstDayLeftOut !== null && index === all.length - 1,
    }));
  return { notices, mergedFrom, firstDayLeftOut };
}
