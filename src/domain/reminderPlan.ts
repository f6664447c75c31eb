import { addDays, fromDayNumber, toDayNumber, type Day } from './day';
import {
  reminderDay,
  wantsReminders,
  type PlannedReminder,
  type RemindedBill,
  type Snooze,
  type TimedNotice,
} from './reminder';
import { offsetsOf, reminderDaysOf } from './reminderDays';
import { fitWithin, type Fitted, type ReminderDay } from './reminderLimit';
import { countsInMonths, stepOf } from './repeat';
import { compareText } from './text';
import { currentPeriod } from './timeline';
import { instantAt, wallClockAt, type WallTime } from './zone';

export type { RemindedBill };

export interface Moment {
  now: number;
  timeZone: string;
  reminderTime: WallTime;
}

export interface PlanInput extends Moment {
  bills: readonly RemindedBill[];
  /** How many notifications may be pending. */
  limit: number;
  furtherAhead?: boolean;
  untilPaid?: boolean;
  snoozes?: readonly Snooze[];
  /** Notifications that have been shown. Their bills get no other on the same day. */
  delivered?: readonly TimedNotice[];
}

export interface Plan extends Fitted {
  /** All that the notifications cover, by time, due date and bill. */
  reminders: PlannedReminder[];
}

const YEAR = 366;
/** Each sync words the whole plan, so several hundred bills get less than a year, though never less than this. */
const SHORTEST_REACH = 60;
const REMINDERS_WITHIN_REACH = 20_000;
/** A bill added longer ago than its longest offset is no longer too late for anything. */
const DAYS_COUNTED_AS_NEW = 9;

/** The first day whose reminder time is still to come. */
export function firstReminderDay({ now, timeZone, reminderTime }: Moment): Day {
  let day = addDays(wallClockAt(now, timeZone).day, -1);
  while (instantAt(day, reminderTime, timeZone) <= now) day = addDays(day, 1);
  return day;
}

/** How many days Further ahead plans. */
function reachOf({ bills, untilPaid = false }: PlanInput): number {
  let perDay = 0;
  for (const bill of bills.filter(wantsReminders)) {
    const period = currentPeriod(bill);
    const gap = (stepOf(period) * (countsInMonths(period) ? 30 : 1)) / (period.daysOfMonth?.length ?? 1);
    perDay += Math.min(1, offsetsOf(bill, untilPaid).length / gap);
  }
  return Math.max(SHORTEST_REACH, Math.min(YEAR, Math.floor(REMINDERS_WITHIN_REACH / perDay)));
}

/** Every bill's reminders from `first` on: those of its next date, and of later dates for `reach` days. */
function remindersByDay(input: PlanInput, first: Day, reach: number): ReminderDay[] {
  const { timeZone, reminderTime, untilPaid = false, snoozes = [] } = input;
  const firstDay = toDayNumber(first);
  const delivered = (input.delivered ?? []).filter((notice) => reminderDay(notice) >= first);
  const newSince = addDays(first, -DAYS_COUNTED_AS_NEW);
  const idsByDueByDay = new Map<number, Map<number, string[]>>();

  for (const bill of [...input.bills].sort((a, b) => compareText(a.id, b.id))) {
    const { id, createdAt } = bill;
    const addedAt = (): number => (createdAt === undefined ? input.now : Date.parse(createdAt));
    const isNew = createdAt === undefined || createdAt >= newSince;
    const dueByDay = reminderDaysOf(bill, {
      firstDay,
      lastDay: firstDay + reach - 1,
      untilPaid,
      addedBefore: isNew ? toDayNumber(firstReminderDay({ ...input, now: addedAt() })) : null,
      shownOn: delivered
        .filter(({ billId, fireAt }) => (billId === null ? addedAt() < fireAt : billId === id))
        .map((notice) => toDayNumber(reminderDay(notice))),
      snoozes: snoozes.filter(({ billId }) => billId === id),
    });
    dueByDay.forEach((due, day) => {
      let idsByDue = idsByDueByDay.get(day);
      if (!idsByDue) idsByDueByDay.set(day, (idsByDue = new Map<number, string[]>()));
      const ids = idsByDue.get(due);
      if (ids) ids.push(id);
      else idsByDue.set(due, [id]);
    });
  }

  return inOrder(idsByDueByDay).map(([dayNumber, idsByDue]) => {
    const day = fromDayNumber(dayNumber);
    const fireAt = instantAt(day, reminderTime, timeZone);
    const reminders: PlannedReminder[] = [];
    for (const [due, ids] of inOrder(idsByDue)) {
      const [dueDate, offsetDays] = [fromDayNumber(due), due - dayNumber];
      for (const billId of ids) reminders.push({ billId, dueDate, offsetDays, fireAt });
    }
    return { day, fireAt, reminders };
  });
}

const inOrder = <Value>(byDay: Map<number, Value>): [number, Value][] =>
  [...byDay].sort((a, b) => a[0] - b[0]);

/** Everything that should be pending at this moment. */
export function planReminders(input: PlanInput): Plan {
  const first = firstReminderDay(input);
  const reach = input.furtherAhead ? reachOf(input) : 0;
  const days = remindersByDay(input, first, reach);
  const outOfReach = input.furtherAhead && reach < YEAR ? addDays(first, reach) : null;
  const fitted = fitWithin(days, input.limit, outOfReach);
  return {
    ...fitted,
    reminders: ([] as PlannedReminder[]).concat(...fitted.notices.map(({ reminders }) => reminders)),
  };
}

/** What is called for on one day, whether or not its time has passed. */
export const remindersOn = (input: PlanInput, day: Day): PlannedReminder[] =>
  remindersByDay(input, day, 1).find((found) => found.day === day)?.reminders ?? [];
