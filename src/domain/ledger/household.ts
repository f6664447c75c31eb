import type { Bill } from '../bills/bill';
import { monthOf, type Day, type Month } from '../calendar/day';
import { comparePayments, countsForOnTime, type Payment } from '../payments/payment';
import type { BillChange } from './ledger';

/** What the app holds in memory: all that Home shows. Longer history stays in SQL. */
export interface Household {
  /** Oldest first. */
  bills: Bill[];
  month: Month;
  /** Money paid in `month`, newest first. */
  paidThisMonth: Payment[];
  /** The two counts behind the on-time figure of all payments. */
  paidCount: number;
  onTimeCount: number;
  /** The latest day that the app has seen. Null until one is stored. */
  latestDay: Day | null;
}

/** What reading it again would give after a write. Whatever the write left alone stays the same object. */
export function withChanges(household: Household, changes: readonly BillChange[]): Household {
  const { bills, month, paidThisMonth, paidCount, onTimeCount } = household;
  const changed = new Map(changes.map(({ billId, after }) => [billId, after]));
  const [removed, added] = [
    changes.flatMap((change) => change.removed),
    changes.flatMap((change) => change.added),
  ];
  const removedIds = new Set(removed.map(({ id }) => id));
  const gain = (counts: (payment: Payment) => boolean): number =>
    added.filter(counts).length - removed.filter(counts).length;
  return {
    bills: [
      ...bills.flatMap((bill) => (changed.has(bill.id) ? (changed.get(bill.id) ?? []) : bill)),
      ...changes.flatMap(({ before, after }) => (before === null && after) || []),
    ],
    month,
    latestDay: household.latestDay,
    paidThisMonth: [
      ...added.filter(({ paidDate }) => paidDate !== null && monthOf(paidDate) === month),
      ...paidThisMonth.filter(({ id }) => !removedIds.has(id)),
    ].sort((a, b) => comparePayments(b, a)),
    paidCount: paidCount + gain(countsForOnTime),
    onTimeCount: onTimeCount + gain(({ onTime }) => onTime),
  };
}
