import { isPaidAutomatically } from '../bills/bill';
import { openDateOn, openDates, usualAmount, type Occurrence } from '../bills/schedule';
import { addDays, type Day } from '../calendar/day';
import { reminderDay, type RemindedBill, type Reminder } from './reminder';

// What a reminder speaks of, on the day when it comes.

/** One that falls on an open due date speaks of that date and acts on it, whichever it was planned for. */
export function asSpoken(bill: RemindedBill, planned: Reminder): Reminder {
  if (planned.offsetDays === 0 || planned.isCancelBy) return planned;
  const day = reminderDay(planned);
  const isDueThatDay = !isPaidAutomatically(bill, day) && openDateOn(bill, day) !== undefined;
  return isDueThatDay ? { ...planned, dueDate: day, offsetDays: 0 } : planned;
}

/** A list can be drawn between a payment and the sync that follows it, when the date is no longer open. */
export const owedOn = (bill: RemindedBill, dueDate: Day): Occurrence =>
  openDateOn(bill, dueDate) ?? { dueDate, ...usualAmount(bill) };

/** The earliest open date before that day which autopay will not pay. */
export function firstUnpaidBefore(bill: RemindedBill, day: Day): Day | undefined {
  const { nextDueDate } = bill;
  if (nextDueDate === null || nextDueDate >= day) return undefined;
  if (!isPaidAutomatically(bill, nextDueDate)) return nextDueDate;
  return openDates(bill, { to: addDays(day, -1) }).find(({ dueDate }) => !isPaidAutomatically(bill, dueDate))
    ?.dueDate;
}
