import type { Bill } from './bill';
import { addDays, clampedDay, dayOfMonth, FIRST_DAY, laterOf, monthNumberOf, type Day } from './day';
import type { Money } from './money';
import { Refusal } from './refusal';
import {
  countsInMonths,
  currentPeriod,
  dueDates,
  stepOf,
  type Period,
  type Repeat,
  type Timeline,
} from './schedule';

type EditedBill = Pick<Bill, 'periods' | 'pausedOn' | 'lastSettledDate'>;

/** What the editor says about a bill's dates and price. */
export interface Terms extends Repeat, Money {
  dueDate: Day;
  /** Owe none of the dates before today. */
  startsToday?: boolean;
}

/** The periods up to and including `day`, and those after it. One that spans the day is cut in two. */
function cutAfter(periods: Period[], day: Day): [Period[], Period[]] {
  const endsAfter = ({ endsOn }: Period): boolean => endsOn === null || endsOn > day;
  return [
    periods
      .filter(({ startsOn }) => startsOn <= day)
      .map((period) => (endsAfter(period) ? { ...period, endsOn: day } : period)),
    periods
      .filter(endsAfter)
      .map((period) => ({ ...period, startsOn: laterOf(period.startsOn, addDays(day, 1)) })),
  ];
}

export function startTimeline(terms: Terms, today: Day): Timeline {
  const { dueDate, repeatUnit, repeatEvery, amount, currency } = terms;
  const startsOn = terms.startsToday ? laterOf(dueDate, today) : dueDate;
  return {
    periods: [{ firstDueDate: dueDate, repeatUnit, repeatEvery, amount, currency, startsOn, endsOn: null }],
    pausedOn: null,
  };
}

export const pause = ({ periods, pausedOn }: Timeline, today: Day): Timeline => ({
  periods,
  pausedOn: pausedOn ?? today,
});

export function resume({ periods, pausedOn }: Timeline, today: Day): Timeline {
  const yesterday = addDays(today, -1);
  if (pausedOn === null || pausedOn >= yesterday) return { periods, pausedOn: null };
  return { periods: [...cutAfter(periods, pausedOn)[0], ...cutAfter(periods, yesterday)[1]], pausedOn: null };
}

/** The first day that an edit may change, or null when the bill has no past to protect. */
export const firstEditableDay = ({ lastSettledDate }: EditedBill, today: Day): Day | null =>
  lastSettledDate === null ? null : laterOf(today, addDays(lastSettledDate, 1));

/** The date that the editor opens with. */
export function editableDueDate(bill: EditedBill, today: Day): Day {
  const from = firstEditableDay(bill, today);
  const { firstDueDate } = currentPeriod(bill);
  if (from === null) return firstDueDate;
  return dueDates({ periods: bill.periods, pausedOn: null }, { from, max: 1 })[0]?.dueDate ?? firstDueDate;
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
export function editTimeline(bill: EditedBill, terms: Terms, today: Day): Timeline {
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
