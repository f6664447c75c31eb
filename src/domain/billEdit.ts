import type { Bill } from './bill';
import { addDays, clampedDay, dayOfMonth, FIRST_DAY, laterOf, monthNumberOf, type Day } from './day';
import { Refusal } from './refusal';
import { countsInMonths, stepOf, type Repeat } from './repeat';
import {
  currentPeriod,
  cutAfter,
  dueDates,
  startTimeline,
  type Period,
  type Terms,
  type Timeline,
} from './timeline';

type EditedBill = Timeline & Pick<Bill, 'lastSettledDate'>;

/** The first day that an edit may change, or null when the bill has no past to protect. */
export const firstEditableDay = ({ lastSettledDate }: EditedBill, today: Day): Day | null =>
  lastSettledDate === null ? null : laterOf(today, addDays(lastSettledDate, 1));

/** The date that the editor opens with. */
export function editableDueDate(bill: EditedBill, today: Day): Day {
  const from = firstEditableDay(bill, today);
  const { firstDueDate } = currentPeriod(bill);
  if (from === null) return firstDueDate;
  return dueDates({ ...bill, pausedOn: null }, { from, max: 1 })[0]?.dueDate ?? firstDueDate;
}

/** A bill on the 31st shows 28 February. Counting from an earlier 31st keeps it there under a new repeat. */
function anchorKeepingDayOfMonth(previous: Period, repeat: Repeat, dueDate: Day): Day {
  const wanted = dayOfMonth(previous.firstDueDate);
  const isClamped = clampedDay(monthNumberOf(dueDate), wanted) === dueDate;
  if (!isClamped || !countsInMonths(previous) || !countsInMonths(repeat)) return dueDate;
  for (let month = monthNumberOf(dueDate); month >= monthNumberOf(FIRST_DAY); month -= stepOf(repeat)) {
    if (dayOfMonth(clampedDay(month, wanted)) === wanted) return clampedDay(month, wanted);
  }
  return dueDate;
}

export function changesDates(bill: EditedBill, terms: Terms, today: Day): boolean {
  const { repeatUnit, repeatEvery } = currentPeriod(bill);
  return (
    terms.dueDate !== editableDueDate(bill, today) ||
    terms.repeatUnit !== repeatUnit ||
    terms.repeatEvery !== repeatEvery
  );
}

/** Applies an edit. Settled and overdue dates of a bill with payments keep their old terms. */
export function editTimeline(
  bill: EditedBill,
  terms: Terms,
  today: Day,
): Pick<Timeline, 'periods' | 'pausedOn'> {
  const { pausedOn } = bill;
  const from = firstEditableDay(bill, today);
  const [past, future] = from === null ? [[], bill.periods] : cutAfter(bill.periods, addDays(from, -1));
  const previous = currentPeriod(bill);
  const { amount, currency, dueDate } = terms;

  if (!changesDates(bill, terms, today)) {
    if (amount === previous.amount && currency === previous.currency)
      return { periods: bill.periods, pausedOn };
    return { periods: [...past, ...future.map((period) => ({ ...period, amount, currency }))], pausedOn };
  }

  if (from !== null && dueDate < from) throw new Refusal('dateTooEarly');
  const dateLeftAlone = dueDate === editableDueDate(bill, today);
  const firstDueDate = dateLeftAlone ? anchorKeepingDayOfMonth(previous, terms, dueDate) : dueDate;
  return { periods: [...past, { ...currentPeriod(startTimeline(terms, today)), firstDueDate }], pausedOn };
}
