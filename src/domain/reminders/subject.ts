import { isPaidAutomatically, type Bill } from '../bills/bill';
import { usualAmount } from '../bills/present';
import { firstOverdueDay, openDateOn, openDates, type Occurrence } from '../bills/schedule';
import { addDays, firstDayOf, lastDayOf, monthOf, type Day, type Month } from '../calendar/day';
import { memoize } from '../shared/memoize';
import { reminderDay, type Reminder } from './reminder';

// What a reminder speaks of, on the day when it comes.

// By the month, because a year's plan asks this of thousands of days.
const daysToPayByHand = memoize((bill: Bill) =>
  memoize((month: Month) =>
    openDates(bill, { from: firstDayOf(month), to: lastDayOf(month) })
      .map(({ dueDate }) => dueDate)
      .filter((dueDate) => !isPaidAutomatically(bill, dueDate)),
  ),
);

/** One that falls on an open due date speaks of that date and acts on it, whichever it was planned for. */
export function asSpoken(bill: Bill, planned: Reminder): Reminder {
  if (planned.offsetDays === 0 || planned.isCancelBy) return planned;
  const day = reminderDay(planned);
  return daysToPayByHand(bill)(monthOf(day)).includes(day)
    ? { ...planned, dueDate: day, offsetDays: 0 }
    : planned;
}

/** A list can be drawn between a payment and the sync that follows it, when the date is no longer open. */
export const owedOn = (bill: Bill, dueDate: Day): Occurrence =>
  openDateOn(bill, dueDate) ?? { dueDate, ...usualAmount(bill, dueDate) };

/** The earliest open date before that day which autopay will not pay. */
export function firstUnpaidBefore(bill: Bill, day: Day): Day | undefined {
  const first = firstOverdueDay(bill, day);
  if (first === null) return undefined;
  if (!isPaidAutomatically(bill, first)) return first;
  return openDates(bill, { to: addDays(day, -1) }).find(({ dueDate }) => !isPaidAutomatically(bill, dueDate))
    ?.dueDate;
}
