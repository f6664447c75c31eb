import { addDays, type Day } from '../calendar/day';
import { totalsByCurrency, type Money } from '../money/money';
import { divideHalfUp } from '../money/rounding';
import { isFinished, type Bill } from './bill';
import type { RepeatUnit } from './repeat';
import { owedIn, usualAmount } from './schedule';
import { currentPeriod, isOnce, isPaused } from './timeline';

/** Which of its instalments an open date is, from 1. */
export const instalmentNumber = (bill: Bill, dueDate: Day): number =>
  bill.paidCount + owedIn(bill, { to: addDays(dueDate, -1) }).count + 1;

/** All that a bill with an end has yet to be paid. A pause only puts it off. */
export function leftToPay(bill: Bill, defaultCurrency: string): Money[] {
  const { count, amounts } = owedIn(bill, {});
  const putOff = isPaused(bill) && bill.instalments !== null ? bill.instalments - bill.paidCount - count : 0;
  const usual = usualAmount(bill);
  const later = putOff > 0 ? [{ ...usual, amount: usual.amount * putOff }] : [];
  return totalsByCurrency([...amounts, ...later], defaultCurrency);
}

const IN_A_YEAR: Record<RepeatUnit, number> = { day: 365, week: 52, month: 12, year: 1 };

/** At its present terms. A single date costs its amount. */
export function yearlyCost(bill: Bill): Money {
  const usual = usualAmount(bill);
  if (isOnce(bill)) return usual;
  const { repeatUnit, repeatEvery, daysOfMonth } = currentPeriod(bill);
  const dates = IN_A_YEAR[repeatUnit] * (daysOfMonth?.length ?? 1);
  return { ...usual, amount: divideHalfUp(usual.amount, dates, repeatEvery) };
}

const keepsComing = (bill: Bill, today: Day): boolean =>
  !isFinished(bill) && !isPaused(bill) && !isOnce(bill) && (bill.endsOn === null || bill.endsOn > today);

/** What the bills that go on repeating cost on average. */
export function runningCosts(
  bills: readonly Bill[],
  today: Day,
  defaultCurrency: string,
): { month: Money[]; year: Money[] } {
  const year = totalsByCurrency(
    bills.filter((bill) => keepsComing(bill, today)).map(yearlyCost),
    defaultCurrency,
  );
  return { year, month: year.map((total) => ({ ...total, amount: divideHalfUp(total.amount, 1, 12) })) };
}
