import { countsInMonths, stepOf, walkDates } from '../bills/repeat';
import { daysBetween, fromDayNumber, LAST_DAY, toDayNumber, type Day } from '../calendar/day';
import { isRemindableOn, wantsReminders, type RemindedBill, type Snooze } from './reminder';

// What one bill asks to be reminded of. Days are numbers here, because this runs for every date of every bill.

/** The due day, and 7, 3 and 1 days after, in the order in which they claim a day. */
export const UNTIL_PAID_OFFSETS = [0, -7, -3, -1];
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

/** A reminder at one offset, for each of these dates up to the last. */
export interface Wish {
  offset: number;
  dates: readonly number[];
  lastDate: number;
}

export const remindsUntilPaid = (bill: RemindedBill, untilPaid: boolean): boolean =>
  untilPaid && bill.autopayFrom === null;

/** The dates of `openDates` from `first` through `last`, and then on until one is enough. */
export function openDayNumbers(
  { periods, nextDueDate, settledAhead, pausedOn, endsOn, lastInstalment }: RemindedBill,
  first: number,
  last: number,
  isEnough: (day: number) => boolean,
): number[] {
  const days: number[] = [];
  if (nextDueDate === null) return days;
  const from = Math.max(first, toDayNumber(nextDueDate));
  const to = Math.min(endOf(pausedOn), endOf(endsOn), endOf(lastInstalment));
  const settled = settledAhead.length > 0 ? new Set(settledAhead.map(toDayNumber)) : null;
  const visit = (day: number): boolean => {
    if (day > last && days.some(isEnough)) return false;
    if (!settled?.has(day)) days.push(day);
    return true;
  };
  for (const period of periods) {
    const start = Math.max(from, toDayNumber(period.startsOn));
    const end = Math.min(to, endOf(period.endsOn));
    if (start > end) continue;
    if (countsInMonths(period)) {
      walkDates(period, fromDayNumber(start), fromDayNumber(end), (date) => visit(toDayNumber(date)));
    } else {
      const step = stepOf(period);
      let day = toDayNumber(period.firstDueDate);
      if (day < start) day += Math.ceil((start - day) / step) * step;
      while (day <= end && visit(day)) day += step;
    }
  }
  return days;
}

const NO_END = toDayNumber(LAST_DAY);
const endOf = (day: Day | null): number => (day === null ? NO_END : toDayNumber(day));

function ownWishes(bill: RemindedBill, outlook: BillOutlook): Wish[] {
  const { firstDay, lastDay, addedBefore, shownOn } = outlook;
  const offsets = [...bill.reminderOffsets].sort((a, b) => a - b);
  const shortest = offsets[0] ?? 0;
  const hasOneAhead = (due: number): boolean =>
    due - shortest >= firstDay &&
    (shownOn.length === 0 ||
      offsets.some((offset) => due - offset >= firstDay && !shownOn.includes(due - offset)));
  const reach = lastDay < firstDay ? 0 : lastDay + (offsets[offsets.length - 1] ?? 0);
  // The last of these is the last that the plan reaches, or else the bill's last of all.
  const dates = openDayNumbers(bill, firstDay - LONGEST_OFFSET, reach, hasOneAhead);
  const next = dates.find(hasOneAhead) ?? 0;

  const wishes = remindsUntilPaid(bill, outlook.untilPaid)
    ? UNTIL_PAID_OFFSETS.map((offset) => ({ offset, dates, lastDate: NO_END }))
    : [];
  // Added too late for any reminder of the date that was next then.
  const first = addedBefore === null ? undefined : dates.find((due) => due >= addedBefore);
  if (first !== undefined && first - shortest < (addedBefore ?? 0)) {
    const date = fromDayNumber(first);
    if (isRemindableOn(bill, date, date)) wishes.unshift({ offset: 0, dates: [first], lastDate: first });
  }
  for (const offset of offsets)
    wishes.push({ offset, dates, lastDate: Math.max(next, reach && lastDay + offset) });
  return wishes;
}

/** A day goes to the first wish that has it: the one for a date due that day, else for the earliest date. */
export function wishesOf(bill: RemindedBill, outlook: BillOutlook): Wish[] {
  const wishes = wantsReminders(bill) ? ownWishes(bill, outlook) : [];
  if (outlook.snoozes.length === 0) return wishes;
  const snoozed = outlook.snoozes
    .filter(({ dueDate, remindOn }) => isRemindableOn(bill, dueDate, remindOn))
    .map(({ dueDate, remindOn }) => ({
      offset: daysBetween(remindOn, dueDate),
      dates: [toDayNumber(dueDate)],
      lastDate: NO_END,
    }));
  return [...wishes, ...snoozed].sort(
    (a, b) => Number(b.offset === 0) - Number(a.offset === 0) || a.offset - b.offset,
  );
}
