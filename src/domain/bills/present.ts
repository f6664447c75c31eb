// Where a bill stands today: the date that is coming, its present terms, and changes that are still ahead.
import { addDays, FIRST_DAY, laterOf, type Day } from '../calendar/day';
import { isSamePrice, type Money } from '../money/money';
import type { Bill } from './bill';
import { openDates, owedIn, usualPrice, type Occurrence } from './schedule';
import { isSameSeries } from './series';
import { dueDates, isPaused, lastPeriod, periodOn, type DueDate, type Period } from './timeline';

/** Of a paused bill with instalments, those that only resuming would make owed. */
export const instalmentsPutOff = (bill: Bill): number =>
  isPaused(bill) && bill.instalments !== null
    ? Math.max(0, bill.instalments - bill.instalmentsBefore - bill.paidCount - owedIn(bill, {}).count)
    : 0;

/** The first open date from `day` on. For a paused bill, the one that resuming would give. */
export function comingDate(bill: Bill, day: Day): DueDate | undefined {
  const waitsForResume = isPaused(bill) && (bill.instalments === null || instalmentsPutOff(bill) > 0);
  if (!waitsForResume) return openDates(bill, { from: day, max: 1 })[0];
  const from = laterOf(day, bill.nextDueDate ?? addDays(bill.lastSettledDate ?? FIRST_DAY, 1));
  return dueDates({ ...bill, pausedOn: null }, { from, max: 1 }, new Set(bill.settledAhead))[0];
}

/** A finished bill has ended and owes nothing. A pause counts only while there is something left to resume. */
export function billStatus(bill: Bill, today: Day): 'active' | 'paused' | 'finished' {
  if (isPaused(bill) && comingDate(bill, today)) return 'paused';
  return bill.nextDueDate === null ? 'finished' : 'active';
}

export const isFinished = (bill: Bill, today: Day): boolean => billStatus(bill, today) === 'finished';

/** The terms of the coming date, or else of the bill's last one. A change that starts later is not among them. */
export function presentTerms(bill: Bill, today: Day): Period {
  if (bill.periods.length === 1) return lastPeriod(bill);
  const day = comingDate(bill, today)?.dueDate ?? bill.lastInstalment ?? bill.endsOn ?? bill.lastSettledDate;
  const isSingle = lastPeriod(bill).repeatUnit === 'once' && !comingDate(bill, today);
  return day === null || isSingle ? lastPeriod(bill) : periodOn(bill, day);
}

export const isOnce = (bill: Bill, today: Day): boolean => presentTerms(bill, today).repeatUnit === 'once';

/** What a date usually costs at present. */
export const usualAmount = (bill: Bill, today: Day): Money => usualPrice(bill, presentTerms(bill, today));

export const costsAsUsual = (bill: Bill, date: Occurrence, today: Day): boolean =>
  isSamePrice(date, usualAmount(bill, today));

export interface ComingChange {
  /** The first date on the new terms. */
  dueDate: Day;
  period: Period;
  /** Null where it stays as it is. */
  price: Money | null;
  hasNewDates: boolean;
}

/** The changes of price or repeat that start after the coming date. */
export function comingChanges(bill: Bill, today: Day): ComingChange[] {
  const later = bill.periods.slice(bill.periods.indexOf(presentTerms(bill, today)));
  return later.flatMap((period, index) => {
    const before = later[index - 1];
    const [first] = dueDates({ ...bill, periods: [period], pausedOn: null }, { max: 1 });
    if (!before || !first || !comingDate(bill, first.dueDate)) return [];
    const price = isSamePrice(before, period) ? null : usualPrice(bill, period);
    const hasNewDates = !isSameSeries(before, period);
    return price || hasNewDates ? [{ dueDate: first.dueDate, period, price, hasNewDates }] : [];
  });
}
