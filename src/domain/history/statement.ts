// The record as something to show to others. Like the on-time record, it takes whole bills and goes by due date.
import { listOwed, totalOwed, type OwedTotal } from '../bills/agenda';
import type { Bill } from '../bills/bill';
import { firstOverdueDay, overdueWindow } from '../bills/schedule';
import type { Day } from '../calendar/day';
import type { Money } from '../money/money';
import { countsForOnTime, moneyOf, type Payment } from '../payments/payment';
import { compareText } from '../text/text';
import { figureOf, paidTotals, type DayRange, type Figure } from './history';
import { overduePartOf, type RecordScope } from './onTimeRecord';

/** A page holds about 30 rows, and a phone lays all the pages out in memory. */
export const MAX_STATEMENT_ROWS = { document: 5000, csv: 50_000 };
export type StatementFormat = keyof typeof MAX_STATEMENT_ROWS;

/** A payment or a skip, or else what an overdue date still owes. */
export type StatementRow = { bill: Bill; dueDate: Day } & (
  { payment: Payment; owed?: undefined } | { payment?: undefined; owed: Money }
);

export interface OverdueBill extends OwedTotal {
  bill: Bill;
  since: Day;
}

export interface Statement {
  bills: readonly Bill[];
  scope: RecordScope;
  today: Day;
  /** By due date, then by bill. */
  rows: StatementRow[];
  /** Late fees included. */
  totals: Money[];
  fees: Money[];
  figure: Figure;
  /** All that the bills have overdue today, in the range or not. */
  overdue: OwedTotal;
  overdueBills: OverdueBill[];
}

/** What a statement is made from. */
export interface StatementSource {
  bills: Bill[];
  /** Those due in the range, and those of one date in the order in which they were paid. */
  payments: Payment[];
}

export const countOverdueRows = (bills: readonly Bill[], range: DayRange | undefined, today: Day): number =>
  totalOwed(bills, overduePartOf(range, today), '').count;

export const feeOf = ({ lateFee, currency }: Payment): Money => ({ amount: lateFee, currency });

function figureOfPayments(payments: readonly Payment[]): Figure {
  const counted = payments.filter(countsForOnTime);
  const byHand = counted.filter(({ isAutomatic }) => !isAutomatic);
  const countOnTime = (some: Payment[]): number => some.filter(({ onTime }) => onTime).length;
  return figureOf([
    {
      paidCount: counted.length,
      onTimeCount: countOnTime(counted),
      byHandCount: byHand.length,
      byHandOnTimeCount: countOnTime(byHand),
    },
  ]);
}

interface Reader {
  today: Day;
  defaultCurrency: string;
  compareNames: (a: string, b: string) => number;
}

export function buildStatement(
  { payments, ...source }: StatementSource,
  scope: RecordScope,
  { today, defaultCurrency, compareNames }: Reader,
): Statement {
  const bills = [...source.bills].sort((a, b) => compareNames(a.name, b.name));
  const places = new Map(bills.map(({ id }, place) => [id, place]));
  const placeOf = (billId: string): number => places.get(billId) ?? -1;
  const paid = payments.flatMap((payment): StatementRow[] => {
    const bill = bills[placeOf(payment.billId)];
    return bill ? [{ bill, dueDate: payment.dueDate, payment }] : [];
  });
  const unpaid = listOwed(bills, overduePartOf(scope.range, today), () => 0).map((owed): StatementRow => ({
    bill: owed.bill,
    dueDate: owed.dueDate,
    owed,
  }));
  const overdueOf = (some: Bill[]): OwedTotal => totalOwed(some, overdueWindow(today), defaultCurrency);
  return {
    bills,
    scope,
    today,
    // The sort is stable, so a date's payments keep their order, and what it still owes comes after them.
    rows: [...paid, ...unpaid].sort(
      (a, b) => compareText(a.dueDate, b.dueDate) || placeOf(a.bill.id) - placeOf(b.bill.id),
    ),
    totals: paidTotals(payments.map(moneyOf), defaultCurrency),
    fees: paidTotals(payments.map(feeOf), defaultCurrency),
    figure: figureOfPayments(payments),
    overdue: overdueOf(bills),
    overdueBills: bills.flatMap((bill) => {
      const since = firstOverdueDay(bill, today);
      return since ? [{ bill, since, ...overdueOf([bill]) }] : [];
    }),
  };
}
