import { addDays, earlierOf, fromDayNumber, LAST_DAY, laterOf, toDayNumber, type Day } from './day';
import { isRemindableOn, wantsReminders, type RemindedBill, type Snooze } from './reminder';
import { countsInMonths, stepOf, walkDates } from './repeat';
import { openDates } from './schedule';
import { stretchOf } from './timeline';

// The days on which one bill is reminded. Days are numbers here, because this runs for every date of every bill.

/** 1, 3 and 7 days after the due day, and that day itself. */
const UNTIL_PAID_OFFSETS = [-1, -3, -7, 0];
const LONGEST_OFFSET = 7;

export interface BillOutlook {
  /** The first day whose reminder time is still to come. */
  firstDay: number;
  /** Later dates than the next get their reminders up to this day. */
  lastDay: number;
  untilPaid: boolean;
  /** The first day whose reminder time came after the bill was added, if that was lately. */
  addedBefore: number | null;
  /** Days on which it has had its notification. */
  shownOn: readonly number[];
  snoozes: readonly Snooze[];
}

/** In an order in which each outranks those before it: on any one day, it belongs to an earlier date, or to that day. */
export const offsetsOf = ({ reminderOffsets, autopayFrom }: RemindedBill, untilPaid: boolean): number[] => [
  ...[...reminderOffsets].sort((a, b) => b - a),
  ...(untilPaid && autopayFrom === null ? UNTIL_PAID_OFFSETS : []),
];

/** The dates of `openDates`, by arithmetic where the repeat allows it, and without their amounts. */
export function openDayNumbers(bill: RemindedBill, first: number, last: number): number[] {
  if (bill.nextDueDate === null) return [];
  const window = {
    from: laterOf(fromDayNumber(first), bill.nextDueDate),
    to: earlierOf(fromDayNumber(last), bill.lastInstalment ?? LAST_DAY),
  };
  const days: number[] = [];
  for (const period of bill.periods) {
    const { from, to } = stretchOf(bill, period, window);
    if (from > to) continue;
    walkDates(period, from, to, (date) => {
      if (countsInMonths(period)) return days.push(toDayNumber(date)) > 0;
      const step = stepOf(period);
      for (let day = toDayNumber(date), end = toDayNumber(to); day <= end; day += step) days.push(day);
      return false;
    });
  }
  if (bill.settledAhead.length === 0) return days;
  const settled = new Set(bill.settledAhead.map(toDayNumber));
  return days.filter((day) => !settled.has(day));
}

const firstOpenFrom = (bill: RemindedBill, from: Day): Day | undefined =>
  openDates(bill, { from, max: 1 })[0]?.dueDate;

/** The earliest open date that still has one of the bill's own reminders ahead. */
function nextToRemind(bill: RemindedBill, { firstDay, shownOn }: BillOutlook): number | undefined {
  const offsets = bill.reminderOffsets;
  let date = firstOpenFrom(bill, fromDayNumber(firstDay + Math.min(...offsets)));
  for (; date !== undefined; date = firstOpenFrom(bill, addDays(date, 1))) {
    const due = toDayNumber(date);
    if (offsets.some((offset) => due - offset >= firstDay && !shownOn.includes(due - offset))) return due;
  }
  return undefined;
}

/** The date that was next when the bill was added, if all of its reminders had passed by then. */
function addedTooLateFor(bill: RemindedBill, addedBefore: number): number | undefined {
  const date = firstOpenFrom(bill, fromDayNumber(addedBefore));
  if (date === undefined || !isRemindableOn(bill, date, date)) return undefined;
  return toDayNumber(date) - Math.min(...bill.reminderOffsets) < addedBefore ? toDayNumber(date) : undefined;
}

/** For each day with a reminder, the date that it is for: the one due that day, else the earliest. */
export function reminderDaysOf(bill: RemindedBill, outlook: BillOutlook): Map<number, number> {
  const { firstDay, lastDay, addedBefore } = outlook;
  const dueByDay = new Map<number, number>();

  if (wantsReminders(bill)) {
    const offsets = bill.reminderOffsets;
    const next = nextToRemind(bill, outlook);
    // With no date left to reach, none lies further off than this.
    const lastOfAll = Math.max(firstDay, ...outlook.shownOn) + LONGEST_OFFSET;
    const lastReached = Math.max(next ?? lastOfAll, lastDay < firstDay ? 0 : lastDay + Math.max(...offsets));
    const dates = openDayNumbers(bill, firstDay - LONGEST_OFFSET, lastReached);
    for (const offset of offsetsOf(bill, outlook.untilPaid)) {
      for (const due of dates) {
        const day = due - offset;
        if (day >= firstDay && (day <= lastDay || due === next || offset <= 0)) dueByDay.set(day, due);
      }
    }
    const tooLate = addedBefore === null ? undefined : addedTooLateFor(bill, addedBefore);
    if (tooLate !== undefined && tooLate >= firstDay) dueByDay.set(tooLate, tooLate);
  }

  for (const { dueDate, remindOn } of outlook.snoozes) {
    const [due, day] = [toDayNumber(dueDate), toDayNumber(remindOn)];
    const rival = dueByDay.get(day) ?? Infinity;
    const comesFirst = due === day || (rival !== day && due < rival);
    if (day >= firstDay && comesFirst && isRemindableOn(bill, dueDate, remindOn)) dueByDay.set(day, due);
  }
  for (const day of outlook.shownOn) dueByDay.delete(day);
  return dueByDay;
}
