import { isPaidAutomatically } from '../bills/bill';
import { openDateOn, openDates, usualAmount, type Occurrence } from '../bills/schedule';
import { addDays, earlierOf, type Day } from '../calendar/day';
import { reminderDay, type RemindedBill, type ReminderKey } from './reminder';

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

function findSubject(bill: RemindedBill, day: Day, plannedOffset: number): Subject {
  const dueThatDay = isPaidAutomatically(bill, day) ? undefined : openDateOn(bill, day);
  const offsetDays = dueThatDay ? 0 : plannedOffset;
  const dueDate = addDays(day, offsetDays);
  const earliest = firstDateToPayByHand(bill);
  return {
    key: { billId: bill.id, dueDate, offsetDays },
    owed: dueThatDay ?? openDateOn(bill, dueDate) ?? { dueDate, ...usualAmount(bill) },
    isAutomatic: isPaidAutomatically(bill, dueDate),
    overdueSince: earliest !== null && earliest < earlierOf(dueDate, day) ? earliest : null,
  };
}

// Every sync asks about every reminder again, and a bill that has not changed is the same object.
const known = new WeakMap<RemindedBill, Map<string, Subject>>();

/** One that falls on an open due date is about that date, whichever it was planned for. */
export function subjectOf(bill: RemindedBill, planned: ReminderKey): Subject {
  const subjects = known.get(bill) ?? new Map<string, Subject>();
  const id = planned.dueDate + planned.offsetDays;
  const subject = subjects.get(id) ?? findSubject(bill, reminderDay(planned), planned.offsetDays);
  known.set(bill, subjects.set(id, subject));
  return subject;
}
