import { isPaidAutomatically } from '../bills/bill';
import { openDates } from '../bills/schedule';
import { addDays, daysBetween, LAST_DAY, laterOf, toDayNumber, type Day } from '../calendar/day';
import { isRemindableOn, wantsReminders, type RemindedBill, type Snooze } from './reminder';

// Which reminders one bill gets.

/** The due day, and 1, 3 and 7 days after. */
export const UNTIL_PAID_OFFSETS = [0, -1, -3, -7];
const WEEK = 7;

/** The days that are being planned. It is the same for every bill. */
export interface Span {
  firstDay: Day;
  /** Nothing is planned past this many days. */
  length: number;
  /** Dates after a bill's next one are planned too, if they have a reminder within this many days. */
  reach: number;
  untilPaid?: boolean;
}

/** What has already happened to one bill's reminders. */
export interface BillPast {
  /** The days on which it has had its notification. */
  shownOn: readonly Day[];
  snoozes: readonly Snooze[];
  /** For a bill added lately, the first day whose reminder time came after that. */
  addedBefore: Day | null;
}

/** The earliest open date that still has one of the bill's own reminders ahead. */
function nextRemindedDate(bill: RemindedBill, { firstDay }: Span, { shownOn }: BillPast): Day | undefined {
  const offsets = bill.reminderOffsets;
  const isAhead = (day: Day): boolean => day >= firstDay && !shownOn.includes(day);
  return openDates(bill, {
    from: addDays(firstDay, Math.min(...offsets)),
    max: 1 + shownOn.length * offsets.length,
  }).find(({ dueDate }) => offsets.some((offset) => isAhead(addDays(dueDate, -offset))))?.dueDate;
}

/** The open dates that the plan covers, in order. Those of the past week may still be reminded of. */
function plannedDates(bill: RemindedBill, span: Span, past: BillPast): Day[] {
  if (!wantsReminders(bill)) return [];
  const { firstDay, reach } = span;
  const next = nextRemindedDate(bill, span, past) ?? LAST_DAY;
  const reached = reach > 0 ? addDays(firstDay, reach - 1 + Math.max(...bill.reminderOffsets)) : next;
  return openDates(bill, { from: addDays(firstDay, -WEEK), to: laterOf(next, reached) }).map(
    ({ dueDate }) => dueDate,
  );
}

/** The date that was next when the bill was added, if that was too late for all of its reminders. */
function dateAddedTooLate(bill: RemindedBill, dates: Day[], { addedBefore }: BillPast): Day | undefined {
  if (addedBefore === null) return undefined;
  const first = dates.find((dueDate) => dueDate >= addedBefore);
  return first && daysBetween(addedBefore, first) < Math.min(...bill.reminderOffsets) ? first : undefined;
}

/**
 * The offset of the bill's reminder on each day, counted from the first, with holes for days that have none.
 * Plain numbers, because a large household has tens of thousands.
 */
export function offsetsByDay(bill: RemindedBill, span: Span, past: BillPast): number[] {
  const { firstDay, length, untilPaid } = span;
  const first = toDayNumber(firstDay);
  const dates = plannedDates(bill, span, past);
  const tooLate = dateAddedTooLate(bill, dates, past);
  const shown = past.shownOn.map((day) => toDayNumber(day) - first);
  const byDay: number[] = [];

  // A bill gets one a day: for the date due that day, else for its earliest date.
  function claim(dueDate: Day, offsets: readonly number[]): void {
    const due = toDayNumber(dueDate) - first;
    for (const offset of offsets) {
      const day = due - offset;
      if (day < 0 || day >= length || (shown.length > 0 && shown.includes(day))) continue;
      const held = byDay[day];
      if (held === undefined || offset === 0 || (offset < held && held !== 0)) byDay[day] = offset;
    }
  }

  const chased = [...bill.reminderOffsets, ...UNTIL_PAID_OFFSETS];
  for (const dueDate of dates) {
    const isByHand = !isPaidAutomatically(bill, dueDate);
    claim(dueDate, untilPaid && isByHand ? chased : bill.reminderOffsets);
    if (dueDate === tooLate && isByHand) claim(dueDate, [0]);
  }
  for (const { dueDate, remindOn } of past.snoozes)
    if (isRemindableOn(bill, dueDate, remindOn)) claim(dueDate, [daysBetween(remindOn, dueDate)]);

  return byDay;
}
