import { openDates } from '../bills/schedule';
import { addDays, daysBetween, type Day } from '../calendar/day';
import { instantAt, wallClockAt, type WallTime } from '../calendar/zone';
import { memoize } from '../shared/memoize';
import { offsetsByDay, UNTIL_PAID_OFFSETS, type BillPast, type Span } from './billReminders';
import { fitWithin, type Batch, type Fitted } from './limit';
import {
  reminderDay,
  wantsReminders,
  type Notice,
  type RemindedBill,
  type Reminder,
  type Snooze,
} from './reminder';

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
  delivered?: readonly Notice[];
}

export interface Plan extends Fitted {
  /** All that the notifications cover, by time, due date and bill. */
  readonly reminders: Reminder[];
}

const YEAR = 366;
/** Each sync words the whole plan, so several hundred bills get less than a year, though never less than this. */
const SHORTEST_REACH = 60;
const MOST_REMINDERS = 20_000;
/** A bill added longer ago than its longest offset is no longer too late for anything. */
const DAYS_COUNTED_AS_NEW = 9;

/** The first day whose reminder time is still to come. */
export function firstReminderDay({ now, timeZone, reminderTime }: Moment): Day {
  let day = addDays(wallClockAt(now, timeZone).day, -1);
  while (instantAt(day, reminderTime, timeZone) <= now) day = addDays(day, 1);
  return day;
}

/** How many days Further ahead plans, judged by the gap between each bill's next two dates. */
function furthestReach({ bills, untilPaid }: PlanInput, firstDay: Day): number {
  let perDay = 0;
  for (const bill of bills.filter(wantsReminders)) {
    const [next, following] = openDates(bill, { from: firstDay, max: 2 });
    const perDate = bill.reminderOffsets.length + (untilPaid ? UNTIL_PAID_OFFSETS.length : 0);
    if (next && following) perDay += Math.min(1, perDate / daysBetween(next.dueDate, following.dueDate));
  }
  return Math.max(SHORTEST_REACH, Math.min(YEAR, Math.floor(MOST_REMINDERS / perDay)));
}

function pastOf(input: PlanInput, firstDay: Day): (bill: RemindedBill) => BillPast {
  const delivered = (input.delivered ?? []).filter((notice) => reminderDay(notice) >= firstDay);
  const newSince = addDays(firstDay, -DAYS_COUNTED_AS_NEW);
  const firstDayAfter = memoize((now: number) => firstReminderDay({ ...input, now }));
  return ({ id, createdAt }) => {
    const addedAt = (): number => (createdAt === undefined ? input.now : Date.parse(createdAt));
    return {
      addedBefore: createdAt === undefined || createdAt >= newSince ? firstDayAfter(addedAt()) : null,
      shownOn: delivered
        .filter(({ billId, fireAt }) => (billId === null ? addedAt() <= fireAt : billId === id))
        .map(reminderDay),
      snoozes: (input.snoozes ?? []).filter(({ billId }) => billId === id),
    };
  };
}

function remindersOfDay(day: Day, billIdsByOffset: Map<number, string[]>, moment: Moment): Batch {
  const fireAt = instantAt(day, moment.reminderTime, moment.timeZone);
  const reminders: Reminder[] = [];
  for (const [offsetDays, billIds] of [...billIdsByOffset].sort(([a], [b]) => a - b)) {
    const dueDate = addDays(day, offsetDays);
    billIds.forEach((billId) => reminders.push({ billId, dueDate, offsetDays, fireAt }));
  }
  return reminders as Batch;
}

/** Each day that has reminders, in order. Within a day they are by due date, and then by bill. */
function remindersByDay(input: PlanInput, span: Span): Batch[] {
  const past = pastOf(input, span.firstDay);
  const days: Map<number, string[]>[] = [];
  for (const bill of [...input.bills].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    offsetsByDay(bill, span, past(bill)).forEach((offset, index) => {
      const billIdsByOffset = (days[index] ??= new Map<number, string[]>());
      const billIds = billIdsByOffset.get(offset);
      if (billIds) billIds.push(bill.id);
      else billIdsByOffset.set(offset, [bill.id]);
    });
  }
  return days.flatMap((billIds, index) => [remindersOfDay(addDays(span.firstDay, index), billIds, input)]);
}

/** Everything that should be pending at this moment. */
export function planReminders(input: PlanInput): Plan {
  const firstDay = firstReminderDay(input);
  const reach = input.furtherAhead ? furthestReach(input, firstDay) : 0;
  const isShortened = reach > 0 && reach < YEAR;
  const length = isShortened ? reach : Infinity;
  const days = remindersByDay(input, { firstDay, reach, length, untilPaid: input.untilPaid });
  const fitted = fitWithin(days, input.limit);
  return {
    ...fitted,
    firstDayLeftOut: fitted.firstDayLeftOut ?? (isShortened ? addDays(firstDay, reach) : null),
    get reminders() {
      return fitted.batches.flat();
    },
  };
}

/** What is called for on one day, whether or not its time has passed. */
export const remindersOn = (input: PlanInput, day: Day): Batch | undefined =>
  remindersByDay(input, { firstDay: day, reach: 1, length: 1, untilPaid: input.untilPaid })[0];
