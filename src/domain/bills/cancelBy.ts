// A bill's last day for cancelling: the end of a free trial, or of a contract's notice.
import { addMonths, isDay, type Day } from '../calendar/day';
import type { Bill } from './bill';
import { isFinished, presentTerms } from './present';
import { stepOf } from './repeat';

/** The first such day from `from` on. That of a yearly bill comes round again, whether or not it was answered. */
export function nextCancelDay(bill: Bill, from: Day): Day | null {
  const { cancelBy } = bill;
  if (cancelBy === null || bill.endedOn !== null || isFinished(bill, from)) return null;
  const terms = presentTerms(bill, from);
  const months = stepOf(terms);
  const isYearly = terms.repeatUnit === 'year' || (terms.repeatUnit === 'month' && months % 12 === 0);
  let day = cancelBy;
  for (let laps = 1; isYearly && day < from; laps += 1) day = addMonths(cancelBy, laps * months);
  return day >= from && isDay(day) ? day : null;
}
