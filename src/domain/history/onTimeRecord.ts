import { countOverdue } from '../bills/agenda';
import type { Bill } from '../bills/bill';
import { owedIn } from '../bills/schedule';
import type { DateWindow } from '../bills/timeline';
import { addDays, earlierOf, LAST_DAY, type Day } from '../calendar/day';
import type { Money } from '../money/money';
import { sumOf } from '../money/rounding';
import {
  figureOf,
  presetRange,
  type DayRange,
  type Figure,
  type MonthTally,
  type OnTimeCounts,
  type PaymentFilter,
} from './history';
import { punctualityOf, type DueDateTally, type Punctuality } from './punctuality';

/** Chooses whole bills and a stretch of time, never single payments, so that no late one can be left out. */
export interface RecordScope extends Pick<PaymentFilter, 'billId' | 'categoryId' | 'search'> {
  range?: DayRange;
}

export interface LateBill {
  billId: string;
  lateCount: number;
  paidCount: number;
}

/** A date that was paid or skipped, with all that was paid towards it. */
export interface SettledDate extends Money {
  dueDate: Day;
  paidDate: Day | null;
}

export interface AmountChange {
  before: Money;
  after: Money;
  /** The first due date that was paid at the new amount. */
  since: Day;
}

export const LATEST_DATES = 12;

/** What only the record of a single bill shows. */
export interface BillTrail {
  /** Newest first. */
  latestDates: SettledDate[];
  /** The latest time that a date cost something else than the one before. */
  amountChange: AmountChange | null;
}

/** The record's part that comes from the payments. */
export interface StoredRecord {
  /** The bills that a search found. Null without one. */
  foundBillIds: string[] | null;
  /** Of the last twelve months, whatever the range. */
  tallies: MonthTally[];
  counts: OnTimeCounts;
  /** Of the compared range, and of the same days a year earlier. */
  recent: OnTimeCounts;
  yearBefore: OnTimeCounts;
  /** Those that fell due in the range, in order. */
  dates: DueDateTally[];
  /** In the compared range, most often late first. */
  lateBills: LateBill[];
  trail: BillTrail | null;
}

export interface Comparison {
  verdict: 'better' | 'worse' | 'same';
  percent: number;
  percentBefore: number;
}

export interface OnTimeRecord extends Punctuality {
  figure: Figure;
  overdueCount: number;
  /** Null unless both stretches have a figure. */
  comparison: Comparison | null;
  lateBills: (LateBill & { bill: Bill })[];
}

/** What is compared with the year before, and searched for bills that slip. */
export const comparedRange = (range: DayRange | undefined, today: Day): DayRange =>
  range ?? presetRange('last12Months', today);

export function billsChosenBy(
  bills: readonly Bill[],
  { billId, categoryId }: Pick<PaymentFilter, 'billId' | 'categoryId'>,
  foundBillIds: readonly string[] | null,
): Bill[] {
  const found = foundBillIds && new Set(foundBillIds);
  return bills.filter(
    (bill) =>
      (billId ?? bill.id) === bill.id &&
      (categoryId ?? bill.categoryId) === bill.categoryId &&
      (found?.has(bill.id) ?? true),
  );
}

const overduePartOf = ({ from, to = LAST_DAY }: Partial<DayRange>, today: Day): DateWindow => ({
  from,
  to: earlierOf(to, addDays(today, -1)),
});

export function countOverdueIn(bills: readonly Bill[], range: Partial<DayRange>, today: Day): number {
  // Home has worked this one out already.
  if (range.from === undefined && range.to === undefined) return countOverdue(bills, today);
  const window = overduePartOf(range, today);
  return sumOf(bills.map((bill) => owedIn(bill, window).count));
}

function compare(recent: OnTimeCounts, yearBefore: OnTimeCounts): Comparison | null {
  const [percent, percentBefore] = [figureOf([recent]).percent, figureOf([yearBefore]).percent];
  if (percent === null || percentBefore === null) return null;
  const change = percent > percentBefore ? 'better' : 'worse';
  return { verdict: percent === percentBefore ? 'same' : change, percent, percentBefore };
}

export function buildRecord(
  stored: StoredRecord,
  allBills: readonly Bill[],
  scope: RecordScope,
  today: Day,
): OnTimeRecord {
  const bills = billsChosenBy(allBills, scope, stored.foundBillIds);
  const byId = new Map(bills.map((bill) => [bill.id, bill]));
  return {
    figure: figureOf([stored.counts]),
    overdueCount: countOverdueIn(bills, scope.range ?? {}, today),
    comparison: compare(stored.recent, stored.yearBefore),
    lateBills: stored.lateBills.flatMap((late) => {
      const bill = byId.get(late.billId);
      return bill ? [{ ...late, bill }] : [];
    }),
    ...punctualityOf(stored.dates, bills, overduePartOf(scope.range ?? {}, today)),
  };
}
