// What the editor's two date fields stand for.
import type { Bill } from '../bills/bill';
import { pausesOf, runAround } from '../bills/periods';
import { presentTerms } from '../bills/present';
import type { Repeat } from '../bills/repeat';
import { openDates, type Occurrence } from '../bills/schedule';
import { datesFromFirst, isSameSeries, seriesOf } from '../bills/series';
import { isPaused, unmovedDateOf, type Period } from '../bills/timeline';
import { isDay, type Day } from '../calendar/day';
import { isSamePrice, type Money } from '../money/money';

/** Whether there is anything that an edit could either rewrite or leave alone. */
export const hasPast = (bill: Bill, today: Day): boolean =>
  bill.lastSettledDate !== null ||
  Object.keys(bill.partPaid).length > 0 ||
  bill.nextDueDate === null ||
  bill.nextDueDate < today ||
  isPaused(bill) ||
  pausesOf(bill).length > 0;

/** The period with which the bill's present day and repeat began. Its first date is the one that the editor shows. */
export function startOfTerms(bill: Bill, today: Day): Period {
  const terms = presentTerms(bill, today);
  return runAround(bill.periods, terms, isSameSeries)[0] ?? terms;
}

/** Whether the bill had another day or repeat before that. */
export const hasEarlierTerms = (bill: Bill, today: Day): boolean =>
  startOfTerms(bill, today) !== bill.periods[0];

/** The date that "Next due date" holds: the first open one from `day` on. A paused bill has none to count on from. */
export const nextDateFrom = (bill: Bill, day: Day): Occurrence | undefined =>
  isPaused(bill) ? undefined : openDates(bill, { from: day, max: 1 })[0];

/** The first date with which `next` would fall on the typed day, if there is one. */
export function firstDateGiving(
  bill: Bill,
  repeat: Repeat,
  next: Occurrence,
  typed: Day,
  today: Day,
): Day | null {
  const place = datesFromFirst(startOfTerms(bill, today)).indexFrom(unmovedDateOf(next));
  const first = datesFromFirst(seriesOf(repeat, typed)).dateAt(-place);
  return isDay(first) && datesFromFirst(seriesOf(repeat, first)).dateAt(place) === typed ? first : null;
}

/** The earliest open date whose terms have another price, from before a change or after one that is waiting. */
export const dateAtOtherPrice = (bill: Bill, price: Money): Occurrence | undefined =>
  bill.periods
    .filter((period) => !isSamePrice(period, price))
    .flatMap((period) => openDates({ ...bill, periods: [period] }, { max: 1 }))[0];
