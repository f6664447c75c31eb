// Everything in the record goes by due date. By paid date, a range would lose a payment for being late.
import { countOverdue } from '../bills/agenda';
import type { Bill } from '../bills/bill';
import { firstOverdueDay } from '../bills/schedule';
import { addDays, earlierOf, FIRST_DAY, LAST_DAY, laterOf, type Day, type Month } from '../calendar/day';
import type { Money } from '../money/money';
import {
  figureOf,
  onTimePercent,
  presetRange,
  type DayRange,
  type Figure,
  type OnTimeCounts,
  type PaymentFilter,
} from './history';
import { missedDays, streaksOf, type Punctuality } from './punctuality';

/** Chooses whole bills and a stretch of time, never single payments, so that no late one can be left out. */
export interface RecordScope extends Pick<PaymentFilter, 'billId' | 'categoryId' | 'search'> {
  range?: DayRange;
}

export type PaidCounts = Pick<OnTimeCounts, 'paidCount' | 'onTimeCount'>;

export interface LateBill {
  billId: string;
  lateCount: number;
  paidCount: number;
}

/** The late fees of one bill in one currency. */
export interface BillFees extends Money {
  billId: string;
  count: number;
}

/** A date that was paid or skipped, with all that was paid towards it apart from late fees. */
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
  counts: OnTimeCounts;
  /** See `streaksOf`. */
  marks: string;
  /** Added up over the late payments. */
  daysLate: number;
  /** Of the compared range, and of the same days a year earlier. */
  recent: PaidCounts;
  yearBefore: PaidCounts;
  /** In the compared range, most often late first. */
  lateBills: LateBill[];
  /** By currency, then dearest first. */
  fees: BillFees[];
  /** The last twelve, whatever the range. */
  months: (PaidCounts & { month: Month })[];
  trail: BillTrail | null;
}

export interface Comparison {
  verdict: 'better' | 'worse' | 'same';
  percent: number;
  percentBefore: number;
}

export interface OnTimeRecord extends Punctuality, Pick<StoredRecord, 'months' | 'trail'> {
  figure: Figure;
  /** The chosen bills that have a date overdue, and how many dates that is. A range hides none of them. */
  overdueBillIds: string[];
  overdueCount: number;
  comparison: Comparison | null;
  lateBills: (LateBill & { bill: Bill })[];
  fees: (BillFees & { bill: Bill })[];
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

/** Gives each row its bill, and drops the rows of other bills. */
export function withBills<Row extends { billId: string }>(
  rows: readonly Row[],
  bills: readonly Bill[],
): (Row & { bill: Bill })[] {
  const byId = new Map(bills.map((bill) => [bill.id, bill]));
  return rows.flatMap((row) => {
    const bill = byId.get(row.billId);
    return bill ? [{ ...row, bill }] : [];
  });
}

export type Overdue = Pick<OnTimeRecord, 'overdueBillIds' | 'overdueCount'>;

export function overdueOf(bills: readonly Bill[], today: Day): Overdue {
  const behind = bills.filter((bill) => firstOverdueDay(bill, today));
  return { overdueBillIds: behind.map(({ id }) => id), overdueCount: countOverdue(behind, today) };
}

export const overduePartOf = (range: DayRange | undefined, today: Day): DayRange => ({
  from: range?.from ?? FIRST_DAY,
  to: earlierOf(range?.to ?? LAST_DAY, addDays(today, -1)),
});

/** The overdue days that can break a streak. After the last date that was paid there is none left to break. */
export function streakBreakers(bills: readonly Bill[], range: DayRange | undefined, today: Day): Day[] {
  const { from, to } = overduePartOf(range, today);
  const lastSettled = bills.reduce((day, bill) => laterOf(day, bill.lastSettledDate ?? day), FIRST_DAY);
  return missedDays(bills, { from, to: earlierOf(to, lastSettled) });
}

/** What a verdict takes: this many payments in each year, and a difference of both so many points and payments. */
const VERDICT_NEEDS = { paidCount: 10, points: 5, payments: 2 };

export function compare(recent: PaidCounts, before: PaidCounts, overdueCount: number): Comparison | null {
  const percent = onTimePercent(recent.onTimeCount, recent.paidCount);
  const percentBefore = onTimePercent(before.onTimeCount, before.paidCount);
  const fewer = Math.min(recent.paidCount, before.paidCount);
  const more = Math.max(recent.paidCount, before.paidCount);
  if (percent === null || percentBefore === null || fewer < VERDICT_NEEDS.paidCount) return null;
  // The gap between the two shares, as payments of the year that has fewer.
  const gap = Math.abs(recent.onTimeCount * before.paidCount - before.onTimeCount * recent.paidCount) / more;
  const isReal = Math.abs(percent - percentBefore) >= VERDICT_NEEDS.points && gap >= VERDICT_NEEDS.payments;
  if (isReal && percent < percentBefore) return { verdict: 'worse', percent, percentBefore };
  // What is still overdue can only be paid late, so the recent figure is too good to praise.
  return overdueCount > 0 ? null : { verdict: isReal ? 'better' : 'same', percent, percentBefore };
}

/** `bills` are the chosen ones. */
export function buildRecord(stored: StoredRecord, bills: readonly Bill[], today: Day): OnTimeRecord {
  const { counts, months, trail } = stored;
  const overdue = overdueOf(bills, today);
  const lateCount = counts.paidCount - counts.onTimeCount;
  return {
    figure: figureOf([counts]),
    ...overdue,
    ...streaksOf(stored.marks, overdue.overdueCount),
    averageDaysLate: lateCount === 0 ? null : stored.daysLate / lateCount,
    comparison: compare(stored.recent, stored.yearBefore, overdue.overdueCount),
    lateBills: withBills(stored.lateBills, bills),
    fees: withBills(stored.fees, bills),
    months,
    trail,
  };
}
