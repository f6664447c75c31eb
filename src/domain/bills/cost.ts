import { addDays, type Day } from '../calendar/day';
import { totalsByCurrency, type Money } from '../money/money';
import { divideHalfUp } from '../money/rounding';
import type { Bill, BillRecord } from './bill';
import { billStatus, instalmentsPutOff, isOnce, presentTerms, usualAmount } from './present';
import type { RepeatUnit } from './repeat';
import { owedIn } from './schedule';

/** Which instalment an open or paid date is, from 1. Paying dates in another order changes no number. */
export const instalmentNumber = (bill: Bill, dueDate: Day): number =>
  bill.instalmentsBefore +
  bill.paidInstalments.filter((day) => day < dueDate).length +
  owedIn(bill, { to: addDays(dueDate, -1) }).count +
  1;

export const hasEnd = ({ instalments, endsOn }: BillRecord): boolean =>
  instalments !== null || endsOn !== null;

/** All that a bill with an end has yet to be paid. A pause only puts it off. */
export function leftToPay(bill: Bill, today: Day, defaultCurrency: string): Money[] {
  const putOff = instalmentsPutOff(bill);
  const usual = usualAmount(bill, today);
  const later = putOff > 0 ? [{ ...usual, amount: usual.amount * putOff }] : [];
  return totalsByCurrency([...owedIn(bill, {}).amounts, ...later], defaultCurrency);
}

const IN_A_YEAR: Record<RepeatUnit, number> = { day: 365, week: 52, month: 12, year: 1 };

/** At its present terms, and for no more dates than it has left. A single date costs its amount. */
export function yearlyCost(bill: Bill, today: Day): Money {
  const usual = usualAmount(bill, today);
  const { repeatUnit, repeatEvery, daysOfMonth, months } = presentTerms(bill, today);
  if (repeatUnit === 'once') return usual;
  const dates = (months?.length ?? IN_A_YEAR[repeatUnit]) * (daysOfMonth?.length ?? 1);
  const isEnding = hasEnd(bill) && billStatus(bill, today) === 'active';
  const left = isEnding ? owedIn(bill, { from: today }).count : Infinity;
  return { ...usual, amount: Math.min(divideHalfUp(usual.amount, dates, repeatEvery), usual.amount * left) };
}

/** What the bills that go on repeating cost on average. */
export function runningCosts(
  bills: readonly Bill[],
  today: Day,
  defaultCurrency: string,
): { month: Money[]; year: Money[] } {
  const costs = bills
    .filter((bill) => billStatus(bill, today) === 'active' && !isOnce(bill, today))
    .map((bill) => yearlyCost(bill, today));
  const year = totalsByCurrency(
    costs.filter(({ amount }) => amount > 0),
    defaultCurrency,
  );
  return { year, month: year.map((total) => ({ ...total, amount: divideHalfUp(total.amount, 1, 12) })) };
}
