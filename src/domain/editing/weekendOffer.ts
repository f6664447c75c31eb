// A bill that is paid on the Monday after a weekend date may really be due then. The app offers that rule once.
import type { Bill } from '../bills/bill';
import { couldMeetOffWeekend, countsInMonths } from '../bills/repeat';
import { isSameSeries, startingOn } from '../bills/series';
import { dueDateOn, lastPeriod, periodOn } from '../bills/timeline';
import type { Day } from '../calendar/day';
import { workingDayFrom, type Weekend } from '../calendar/weekend';
import { keepingPaidDates } from '../ledger/account';
import { amend, type LedgerRule } from '../ledger/ledger';
import { Refusal } from '../ledger/refusal';
import type { Payment } from '../payments/payment';
import { redate } from './redate';

export function suggestsWeekendRule(
  bill: Bill,
  { dueDate, paidDate, isAutomatic }: Payment,
  weekend: Weekend,
): boolean {
  if (bill.answeredWeekendOffer || isAutomatic || paidDate === dueDate) return false;
  if (paidDate !== workingDayFrom(dueDate, 1, weekend)) return false;
  const terms = periodOn(bill, dueDate);
  const date = dueDateOn(bill, dueDate);
  return (
    date !== undefined &&
    date.movedFrom === undefined &&
    isSameSeries(terms, lastPeriod(bill)) &&
    countsInMonths(terms) &&
    terms.weekend.length === 0 &&
    !couldMeetOffWeekend({ ...terms, weekend })
  );
}

export const declineWeekendRule: LedgerRule = (ledger, context) =>
  amend(ledger, { answeredWeekendOffer: true }, context);

/** From this date on, itself included, weekend dates move to the next working day. Earlier ones stay. */
export const acceptWeekendRule =
  (dueDate: Day, weekend: Weekend): LedgerRule =>
  (ledger, context) => {
    if (!dueDateOn(ledger.bill, dueDate)) throw new Refusal('notOwed');
    const series = {
      ...startingOn(periodOn(ledger.bill, dueDate), dueDate),
      onWeekend: 'later' as const,
      weekend,
    };
    const { bill, payments } = keepingPaidDates(
      redate(ledger, { from: dueDate, series, isCorrection: true }, context.today),
    );
    return amend({ bill: ledger.bill, payments }, { ...bill, answeredWeekendOffer: true }, context);
  };
