// Takes everything that hangs on a bill's due dates along to their new days.
import type { BillRecord } from '../bills/bill';
import { addDays, earlierOf, type Day } from '../calendar/day';
import { mapPayments, settledDatesOf, type BillLedger } from '../ledger/ledger';
import { Refusal } from '../ledger/refusal';
import { isUntouchedAutomatic, withOutcome, type Payment } from '../payments/payment';

export interface Places {
  /** The new day of a due date. One that stays, or is none of the bill's, keeps its day. */
  placeOf: (dueDate: Day) => Day;
  /** The day nearest to `day` that has the same dates up to it as before. */
  sameDatesUpTo: (day: Day) => Day;
}

/** Autopay only took the due day for want of a better one, so its paid date moves too, and cannot lie ahead. */
function movedPayment(payment: Payment, dueDate: Day, today: Day): Payment | null {
  if (dueDate === payment.dueDate) return payment;
  if (!isUntouchedAutomatic(payment)) return withOutcome(payment, { dueDate });
  return dueDate > today ? null : withOutcome(payment, { dueDate, paidDate: dueDate });
}

/** `bill` has its new dates already. */
export function carry(
  { bill, payments }: BillLedger,
  { placeOf, sameDatesUpTo }: Places,
  today: Day,
): BillLedger {
  const settled = [...settledDatesOf(payments)];
  if (new Set(settled.map(placeOf)).size < settled.length) throw new Refusal('datesClash');

  const sameDatesFrom = (day: Day): Day => addDays(sameDatesUpTo(addDays(day, -1)), 1);
  const dateAmounts = Object.entries(bill.dateAmounts).map(
    ([day, amount]) => [placeOf(day), amount] as const,
  );
  const carried: BillRecord = {
    ...bill,
    periods: bill.periods.map((period) =>
      period.meanFrom === null ? period : { ...period, meanFrom: sameDatesFrom(period.meanFrom) },
    ),
    dateAmounts: Object.fromEntries(dateAmounts.sort()),
    // A date that is still to come is paid by autopay once that is on, so its start is never put off.
    autopayFrom: bill.autopayFrom && earlierOf(sameDatesFrom(bill.autopayFrom), today),
    autopayDeclined: [...new Set(bill.autopayDeclined.map(placeOf))].sort(),
  };
  return mapPayments({ bill: carried, payments }, (payment) =>
    movedPayment(payment, placeOf(payment.dueDate), today),
  );
}
