import { isPaidAutomatically } from './bill';
import { addDays, earlierOf, type Day } from './day';
import { reminderDay, type RemindedBill, type ReminderKey } from './reminder';
import { openDateOn, openDates, usualAmount, type Occurrence } from './schedule';

/** What a reminder speaks of and acts on, as of the day on which it comes. */
export interface Subject {
  key: ReminderKey;
  owed: Occurrence;
  isAutomatic: boolean;
  /** The earliest of the bill's earlier dates that are overdue by then. */
  overdueSince: Day | null;
}

function firstDateToPayByHand(bill: RemindedBill): Day | null {
  if (bill.autopayFrom === null) return bill.nextDueDate;
  const [beforeAutopay] = openDates(bill, { to: addDays(bill.autopayFrom, -1), max: 1 });
  return beforeAutopay?.dueDate ?? bill.autopayDeclined.find((day) => openDateOn(bill, day)) ?? null;
}

/** One that falls on an open due date is about that date, whichever it was planned for. */
export function subjectOf(bill: RemindedBill, planned: ReminderKey): Subject {
  const day = reminderDay(planned);
  const dueThatDay = isPaidAutomatically(bill, day) ? undefined : openDateOn(bill, day);
  const dueDate = dueThatDay ? day : planned.dueDate;
  const earliest = firstDateToPayByHand(bill);
  return {
    key: { billId: bill.id, dueDate, offsetDays: dueThatDay ? 0 : planned.offsetDays },
    owed: dueThatDay ?? openDateOn(bill, dueDate) ?? { dueDate, ...usualAmount(bill) },
    isAutomatic: isPaidAutomatically(bill, dueDate),
    overdueSince: earliest !== null && earliest < earlierOf(dueDate, day) ? earliest : null,
  };
}
