import { isPaidAutomatically, REMINDER_OFFSETS, type Bill } from '../bills/bill';
import { nextCancelDay } from '../bills/cancelBy';
import { openDates } from '../bills/schedule';
import { addDays, daysBetween, LAST_DAY, laterOf, toDayNumber, type Day } from '../calendar/day';
import { isActive, isRemindableOn, reminderDay, type Reminder, type Snooze } from './reminder';
import { firstUnpaidBefore } from './subject';

// Which reminders one bill gets.

/** The due day, and 1, 3 and 7 days after. */
export const UNTIL_PAID_OFFSETS = [0, -1, -3, -7];
const WEEK = 7;

/** The days that are being planned. It is the same for every bill. */
export interface Span {
  today: Day;
  firstDay: Day;
  /** Nothing is planned past this many days. */
  length: number;
  /** Dates after a bill's next one are planned too, if they have a reminder within this many days. */
  reach: number;
  /** How many weekly reminders of an overdue date are planned. */
  weeks: number;
  untilPaid: boolean;
}

/** What has already happened to one bill's reminders. */
export interface BillPast {
  /** Those that have come. Undefined when that is not known, and all whose time has passed are taken to have. */
  delivered: readonly Reminder[] | undefined;
  snoozes: readonly Snooze[];
}

/**
 * The offset of a bill's reminder on each day, counted from the span's first, with holes for days that have none.
 * Plain numbers, because a large household has tens of thousands.
 */
export type OffsetsByDay = number[];

/** The days of the span on which the bill has had its one notification, as it can have after a flight west. */
const usedDays = ({ firstDay }: Span, { delivered = [] }: BillPast): number[] =>
  delivered.map((reminder) => daysBetween(firstDay, reminderDay(reminder))).filter((day) => day >= 0);

const hasHadNone = ({ delivered }: BillPast, date: Day, isCancelBy = false): boolean =>
  delivered?.every((had) => had.dueDate !== date || Boolean(had.isCancelBy) !== isCancelBy) ?? false;

/** The earliest open date that still has one of the bill's own reminders ahead. */
function nextRemindedDate(bill: Bill, firstDay: Day, used: readonly number[]): Day | undefined {
  const offsets = bill.reminderOffsets;
  const isFree = (day: number): boolean => day >= 0 && !used.includes(day);
  return openDates(bill, {
    from: addDays(firstDay, Math.min(...offsets)),
    max: 1 + used.length * offsets.length,
  }).find(({ dueDate }) => offsets.some((offset) => isFree(daysBetween(firstDay, dueDate) - offset)))
    ?.dueDate;
}

/** Two weeks after the date, three weeks after, and so on, starting with the first that is still ahead. */
function weeklyOffsets(dueDate: Day, { firstDay, weeks }: Span): number[] {
  const firstWeek = Math.max(2, Math.ceil(daysBetween(dueDate, firstDay) / WEEK));
  return Array.from({ length: weeks }, (_, index) => -(firstWeek + index) * WEEK);
}

/** The reminders of a bill's due dates. */
export function dueOffsets(bill: Bill, span: Span, past: BillPast): OffsetsByDay {
  const { today, firstDay, length, reach, untilPaid } = span;
  const first = toDayNumber(firstDay);
  const used = usedDays(span, past);
  const byDay: OffsetsByDay = [];

  // A bill gets one a day: for the date due that day, else for its earliest date.
  function claim(dueDate: Day, offsets: readonly number[]): void {
    const due = toDayNumber(dueDate) - first;
    for (const offset of offsets) {
      const day = due - offset;
      if (day < 0 || day >= length || (used.length > 0 && used.includes(day))) continue;
      const held = byDay[day];
      if (held === undefined || offset === 0 || (offset < held && held !== 0)) byDay[day] = offset;
    }
  }

  for (const { dueDate, remindOn } of past.snoozes)
    if (isRemindableOn(bill, dueDate, remindOn)) claim(dueDate, [daysBetween(remindOn, dueDate)]);

  const own = bill.reminderOffsets;
  if (own.length === 0 || !isActive(bill)) return byDay;

  const next = nextRemindedDate(bill, firstDay, used) ?? LAST_DAY;
  const last = reach > 0 ? laterOf(next, addDays(firstDay, reach - 1 + Math.max(...own))) : next;
  const withUntilPaid = [...own, ...UNTIL_PAID_OFFSETS];
  for (const { dueDate } of openDates(bill, { from: addDays(firstDay, -WEEK), to: last })) {
    const isByHand = !isPaidAutomatically(bill, dueDate);
    claim(dueDate, untilPaid && isByHand ? withUntilPaid : own);
    // A date before the next has no reminder ahead. If it has had none either, it gets one on the day.
    if (isByHand && dueDate < next && hasHadNone(past, dueDate)) claim(dueDate, [0]);
  }

  const overdue = untilPaid ? firstUnpaidBefore(bill, today) : undefined;
  if (overdue) claim(overdue, weeklyOffsets(overdue, span));
  return byDay;
}

/** The reminders of a bill's last day for cancelling. They do not depend on the offsets chosen for its due dates. */
export function cancelByOffsets(bill: Bill, span: Span, past: BillPast): OffsetsByDay {
  const byDay: OffsetsByDay = [];
  const cancelBy = isActive(bill) ? nextCancelDay(bill, span.firstDay) : null;
  if (cancelBy === null) return byDay;
  const last = daysBetween(span.firstDay, cancelBy);
  const used = usedDays(span, past);
  const isFree = (offset: number): boolean => last - offset >= 0 && !used.includes(last - offset);
  const isUntold = !REMINDER_OFFSETS.some(isFree) && hasHadNone(past, cancelBy, true);
  for (const offset of isUntold ? [0] : REMINDER_OFFSETS)
    if (isFree(offset) && last - offset < span.length) byDay[last - offset] = offset;
  return byDay;
}

function firstDueDayLacking(bill: Bill, span: Span, past: BillPast): Day | undefined {
  const planned = dueOffsets(bill, span, past);
  // Plan again, as far as a date whose reminders all lie past those planned.
  const from = addDays(span.firstDay, planned.length + WEEK);
  const until = openDates(bill, { from, max: 1 })[0]?.dueDate ?? from;
  const reach = daysBetween(span.firstDay, until);
  const owed = dueOffsets(bill, { ...span, today: until, reach, weeks: Math.ceil(reach / WEEK) }, past);
  const day = owed.findIndex((offset, index) => offset !== undefined && planned[index] === undefined);
  return day < 0 ? undefined : addDays(span.firstDay, day);
}

/** A yearly last day for cancelling comes round again, and only the next one is planned. */
function firstCancelDayLacking(bill: Bill, { firstDay }: Span): Day | undefined {
  const planned = isActive(bill) ? nextCancelDay(bill, firstDay) : null;
  const following = planned && nextCancelDay(bill, addDays(planned, 1));
  return following ? addDays(following, -Math.max(...REMINDER_OFFSETS)) : undefined;
}

/** The first days on which the bill will lack a reminder of each kind, if the app never runs again. */
export const firstDaysLacking = (bill: Bill, span: Span, past: BillPast): (Day | undefined)[] => [
  firstDueDayLacking(bill, span, past),
  firstCancelDayLacking(bill, span),
];
