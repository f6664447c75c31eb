import type { Bill } from './bill';
import { monthOf, type Day } from './day';
import { totalsByCurrency, type Money } from './money';
import { overdueDates, upcomingDates, type Occurrence } from './schedule';
import { compareText } from './text';

export interface OwedDate extends Occurrence {
  bill: Bill;
}

export interface Agenda {
  overdue: OwedDate[];
  upcoming: OwedDate[];
  overdueTotals: Money[];
  /** The open dates of this calendar month, overdue or not. */
  dueThisMonth: Money[];
}

/** What is owed, earliest first. Dates on one day keep the order of `bills`. */
export function buildAgenda(bills: readonly Bill[], today: Day, defaultCurrency: string): Agenda {
  const collect = (datesOf: typeof overdueDates): OwedDate[] =>
    bills
      .flatMap((bill) =>
        datesOf(bill, today).map(({ dueDate, amount, currency }) => ({ bill, dueDate, amount, currency })),
      )
      .sort((a, b) => compareText(a.dueDate, b.dueDate));
  const [overdue, upcoming] = [collect(overdueDates), collect(upcomingDates)];
  const month = monthOf(today);
  return {
    overdue,
    upcoming,
    overdueTotals: totalsByCurrency(overdue, defaultCurrency),
    // No month ends more than 30 days after its first day, so the two lists cover all of it.
    dueThisMonth: totalsByCurrency(
      [...overdue, ...upcoming].filter(({ dueDate }) => dueDate.startsWith(month)),
      defaultCurrency,
    ),
  };
}
