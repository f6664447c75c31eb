import { placeOf, type Place } from '@/components/list/place';
import { byName, type Bill } from '@/domain/bills/bill';
import { yearlyCost } from '@/domain/bills/cost';
import { isFinished } from '@/domain/bills/present';
import type { Day } from '@/domain/calendar/day';
import { compareText } from '@/domain/text/text';

export const SORTS = ['date', 'name', 'cost'] as const;
export type Sort = (typeof SORTS)[number];

export type BillItem = { key: string } & (
  { kind: 'finishedHeading' } | { kind: 'bill'; bill: Bill; place: Place }
);

/** Sorts after every day. */
const NO_DATE = '~';

/** Currencies cannot be compared, so each stands together, the default one first. */
function byCost(bills: Bill[], today: Day, defaultCurrency: string): Bill[] {
  return bills
    .map((bill) => {
      const { amount, currency } = yearlyCost(bill, today);
      return { bill, amount, rank: currency === defaultCurrency ? '' : currency };
    })
    .sort((a, b) => compareText(a.rank, b.rank) || b.amount - a.amount)
    .map(({ bill }) => bill);
}

/** Ties go by name. */
export function sortBills(
  bills: readonly Bill[],
  sort: Sort,
  today: Day,
  defaultCurrency: string,
  compareNames: (a: string, b: string) => number,
): Bill[] {
  const named = byName(bills, compareNames);
  if (sort === 'cost') return byCost(named, today, defaultCurrency);
  return sort === 'name'
    ? named
    : named.sort((a, b) => compareText(a.nextDueDate ?? NO_DATE, b.nextDueDate ?? NO_DATE));
}

const rowsOf = (bills: Bill[]): BillItem[] =>
  bills.map((bill, index) => ({ key: bill.id, kind: 'bill', bill, place: placeOf(index, bills.length) }));

/** Finished bills have a group of their own, at the end. */
export function billItems(bills: Bill[], today: Day): BillItem[] {
  const finished = rowsOf(bills.filter((bill) => isFinished(bill, today)));
  const heading: BillItem[] = finished.length > 0 ? [{ key: 'finished', kind: 'finishedHeading' }] : [];
  return [...rowsOf(bills.filter((bill) => !isFinished(bill, today))), ...heading, ...finished];
}
