import { countsInMonths, stepOf } from '../bills/repeat';
import { currentPeriod } from '../bills/timeline';
import { addDays, toDayNumber, type Day } from '../calendar/day';
import { instantAt, wallClockAt, type WallTime } from '../calendar/zone';
import { memoize } from '../shared/memoize';
import { remindsUntilPaid, UNTIL_PAID_OFFSETS, wishesOf, type BillOutlook } from './days';
import { fitWithin, remindersIn, type Fitted, type ReminderDay } from './limit';
import {
  reminderDay,
  wantsReminders,
  type PlannedReminder,
  type RemindedBill,
  type Snooze,
  type TimedNotice,
} from './reminder';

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
  /** All that the notifications cover, by time, due date and bill. Listed only when asked for. */
  readonly reminders: PlannedReminder[];
}

interface Span {
  first: Day;
  /** For this many days, dates later than each bill's next get their reminders too. */
  reach: number;
  /** Nothing at all is planned after this many days. */
  length: number;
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
    const perDate =
      bill.reminderOffsets.length + (remindsUntilPaid(bill, untilPaid) ? UNTIL_PAID_OFFSETS.length : 0);
    perDay += Math.min(1, perDate / gap);
  }
  return Math.max(SHORTEST_REACH, Math.min(YEAR, Math.floor(REMINDERS_WITHIN_REACH / perDay)));
}

/** Where each bill stands. Most have no past that matters, and share one outlook. */
function outlooksOf(input: PlanInput, { first, reach }: Span): (bill: RemindedBill) => BillOutlook {
  const { untilPaid = false, snoozes = [] } = input;
  const firstDay = toDayNumber(first);
  const usual = {
    firstDay,
    lastDay: firstDay + reach - 1,
    untilPaid,
    addedBefore: null,
    shownOn: [],
    snoozes: [],
  };
  const delivered = (input.delivered ?? []).filter((notice) => reminderDay(notice) >= first);
  const withPast = new Set([...delivered, ...snoozes].map(({ billId }) => billId));
  const newSince = addDays(first, -DAYS_COUNTED_AS_NEW);
  // An import adds all its bills at one instant.
  const firstDayAfter = memoize((now: number) => toDayNumber(firstReminderDay({ ...input, now })));

  return ({ id, createdAt }) => {
    const isNew = createdAt === undefined || createdAt >= newSince;
    if (!isNew && !withPast.has(id) && !withPast.has(null)) return usual;
    const addedAt = createdAt === undefined ? input.now : Date.parse(createdAt);
    return {
      ...usual,
      addedBefore: isNew ? firstDayAfter(addedAt) : null,
      shownOn: delivered
        .filter(({ billId, fireAt }) => (billId === null ? addedAt <= fireAt : billId === id))
        .map((notice) => toDayNumber(reminderDay(notice))),
      snoozes: snoozes.filter(({ billId }) => billId === id),
    };
  };
}

/** For each offset, the ids of the bills reminded on each day, counted from the first. One bill has a day once. */
function shareOutDays(input: PlanInput, span: Span): Map<number, string[][]> {
  const outlookOf = outlooksOf(input, span);
  const { length } = span;
  const firstDay = toDayNumber(span.first);
  const idsByOffset = new Map<number, string[][]>();
  const lastTakenBy: RemindedBill[] = [];
  for (const bill of [...input.bills].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const outlook = outlookOf(bill);
    let taken = 0;
    for (const day of outlook.shownOn) lastTakenBy[day - firstDay] = bill;
    for (const { offset, dates, lastDate } of wishesOf(bill, outlook)) {
      if (taken === length) break;
      let idsByDay = idsByOffset.get(offset);
      if (!idsByDay) idsByOffset.set(offset, (idsByDay = []));
      const shift = offset + firstDay;
      // Counted, because an iterator would double the cost of this, the hottest loop.
      for (let index = 0, count = dates.length; index < count; index += 1) {
        const due = dates[index] as number;
        const day = due - shift;
        if (day < 0 || lastTakenBy[day] === bill) continue;
        if (due > lastDate || day >= length) break;
        lastTakenBy[day] = bill;
        taken += 1;
        (idsByDay[day] ??= []).push(bill.id);
      }
    }
  }
  return idsByOffset;
}

function remindersByDay(input: PlanInput, span: Span): ReminderDay[] {
  const days: ReminderDay[] = [];
  const emptyDay = (day: Day): ReminderDay => ({
    day,
    fireAt: instantAt(day, input.reminderTime, input.timeZone),
    groups: [],
  });
  for (const [offsetDays, idsByDay] of [...shareOutDays(input, span)].sort((a, b) => a[0] - b[0])) {
    idsByDay.forEach((billIds, index) => {
      (days[index] ??= emptyDay(addDays(span.first, index))).groups.push({ offsetDays, billIds });
    });
  }
  return days.filter(Boolean);
}

/** Everything that should be pending at this moment. */
export function planReminders(input: PlanInput): Plan {
  const first = firstReminderDay(input);
  const reach = input.furtherAhead ? reachOf(input) : 0;
  const isShort = reach > 0 && reach < YEAR;
  const days = remindersByDay(input, { first, reach, length: isShort ? reach : Infinity });
  const fitted = fitWithin(days, input.limit, isShort ? addDays(first, reach) : null);
  return {
    ...fitted,
    get reminders() {
      return fitted.notices.flatMap(remindersIn);
    },
  };
}

/** What is called for on one day, whether or not its time has passed. */
export const remindersOn = (input: PlanInput, day: Day): ReminderDay | undefined =>
  remindersByDay(input, { first: day, reach: 1, length: 1 })[0];
