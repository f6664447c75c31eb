import { addDays, LAST_DAY, monthOf, type Day } from '../calendar/day';
import { monthsRange } from '../history/history';
import { totalsByCurrency, type Money } from '../money/money';
import { memoize } from '../shared/memoize';
import type { Bill } from './bill';
import { nextCancelDay } from './cancelBy';
import { openDates, overdueWindow, owedIn, upcomingWindow, type Occurrence, type Owed } from './schedule';
import type { DateWindow } from './timeline';

export interface OwedDate extends Occurrence {
  bill: Bill;
}

export interface OwedTotal {
  count: number;
  totals: Money[];
}

const addUp = (parts: readonly Owed[], defaultCurrency: string): OwedTotal => ({
  count: parts.reduce((count, part) => count + part.count, 0),
  totals: totalsByCurrency(
    parts.flatMap(({ amounts }) => amounts),
    defaultCurrency,
  ),
});

/** How many dates the bills owe in a window, and how much. It lists none of them. */
export const totalOwed = (bills: readonly Bill[], window: DateWindow, defaultCurrency: string): OwedTotal =>
  addUp(
    bills.map((bill) => owedIn(bill, window)),
    defaultCurrency,
  );

type Part = 'overdue' | 'upcoming' | 'soon' | 'thisMonth' | 'overdueThisMonth';

/** `soon` is the first days of `upcoming`. `thisMonth` is the open dates of this calendar month, overdue or not. */
export type Agenda = Record<Part, OwedTotal>;

const SOON_DAYS = 7;

export const lastSoonDay = (today: Day): Day => addDays(today, SOON_DAYS);

// A write replaces only the bills that it changed, so the others are not worked out again.
const agendaOf = memoize((bill: Bill) =>
  memoize((today: Day): Record<Part, Owed> => {
    const month = monthsRange(monthOf(today));
    const overdue = owedIn(bill, overdueWindow(today));
    const upcoming = owedIn(bill, upcomingWindow(today));
    const partOf = (whole: Owed, window: DateWindow): Owed =>
      whole.count > 0 ? owedIn(bill, window) : whole;
    return {
      overdue,
      upcoming,
      soon: partOf(upcoming, { from: today, to: lastSoonDay(today) }),
      thisMonth: owedIn(bill, month),
      overdueThisMonth: partOf(overdue, { ...month, ...overdueWindow(today) }),
    };
  }),
);

export function buildAgenda(bills: readonly Bill[], today: Day, defaultCurrency: string): Agenda {
  const ofBills = bills.map((bill) => agendaOf(bill)(today));
  const total = (part: Part): OwedTotal =>
    addUp(
      ofBills.map((parts) => parts[part]),
      defaultCurrency,
    );
  return {
    overdue: total('overdue'),
    upcoming: total('upcoming'),
    soon: total('soon'),
    thisMonth: total('thisMonth'),
    overdueThisMonth: total('overdueThisMonth'),
  };
}

export const countOverdue = (bills: readonly Bill[], today: Day): number =>
  bills.reduce((count, bill) => count + agendaOf(bill)(today).overdue.count, 0);

const firstOwedFrom = memoize((bill: Bill) =>
  memoize((from: Day | undefined): OwedDate | null => {
    const [date] = openDates(bill, { from, max: 1 });
    return date ? { ...date, bill } : null;
  }),
);

/** The earliest `max` open dates of all the bills, those of one day by name. No later date is worked out. */
export function listOwed(
  bills: readonly Bill[],
  { from, to = LAST_DAY, max = Infinity }: DateWindow,
  compareNames: (a: string, b: string) => number,
): OwedDate[] {
  const nextByDay = new Map<Day, OwedDate[]>();
  function advance(bill: Bill, start: Day | undefined): void {
    const date = firstOwedFrom(bill)(start);
    if (!date || date.dueDate > to) return;
    const sameDay = nextByDay.get(date.dueDate) ?? [];
    sameDay.push(date);
    nextByDay.set(date.dueDate, sameDay);
  }
  for (const bill of max > 0 ? bills : []) advance(bill, from);
  const listed: OwedDate[] = [];
  while (listed.length < max && nextByDay.size > 0) {
    const [day, dates] = [...nextByDay].reduce((earliest, entry) =>
      entry[0] < earliest[0] ? entry : earliest,
    );
    nextByDay.delete(day);
    listed.push(...dates.sort((a, b) => compareNames(a.bill.name, b.bill.name)));
    if (listed.length < max) for (const { bill } of dates) advance(bill, addDays(day, 1));
  }
  return listed.slice(0, max);
}

export interface CancelDay {
  bill: Bill;
  day: Day;
}

/** The bills whose next last day for cancelling lies between two days, both included. */
export const listCancelDays = (bills: readonly Bill[], from: Day, to: Day = LAST_DAY): CancelDay[] =>
  bills.flatMap((bill) => {
    const day = nextCancelDay(bill, from);
    return day !== null && day <= to ? [{ bill, day }] : [];
  });
