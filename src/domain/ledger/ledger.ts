import type { Bill, BillRecord, BillStanding } from '../bills/bill';
import { currentPeriod, dueDates, periodOn } from '../bills/timeline';
import type { Day } from '../calendar/day';
import type { Money } from '../money/money';
import { divideHalfUp, sumOf } from '../money/rounding';
import { comparePayments, countsForOnTime, withOutcome, type Payment } from '../payments/payment';
import { Refusal } from './refusal';

/** Far above any household's, and low enough that a phone can back all of it up and restore it. */
export const MAX_BILLS = 5000;
export const MAX_PAYMENTS = 250_000;

/** One bill with all of its payments. Every change to either is a pure function of this. */
export interface BillLedger {
  bill: BillRecord;
  payments: Payment[];
}

/** What a rule needs from outside. */
export interface WriteContext {
  today: Day;
  /** ISO 8601, in UTC. */
  timestamp: string;
  newId: () => string;
}

/** Returns what it leaves alone as the same objects, since only the others are written. */
export type LedgerRule = (ledger: BillLedger, context: WriteContext) => BillLedger;

/** What one write did to one bill. A payment that was changed is in both lists. */
export interface BillChange {
  billId: string;
  /** Null for a new bill. */
  before: BillRecord | null;
  /** Null for a deleted one. */
  after: Bill | null;
  removed: Payment[];
  added: Payment[];
}

const DATES_IN_ESTIMATE = 3;

function paidByDate(payments: readonly Payment[]): Record<Day, number> {
  const totals: Record<Day, number> = {};
  for (const { dueDate, amountPaid } of payments) totals[dueDate] = (totals[dueDate] ?? 0) + amountPaid;
  return totals;
}

const latestOf = (payments: readonly Payment[]): Day | null =>
  payments.reduce<Day | null>((latest, { dueDate }) => (latest && latest > dueDate ? latest : dueDate), null);

/** Autopay's own estimates are left out, or the figure would feed on itself. */
function estimateFrom({ bill, payments }: BillLedger): Money | null {
  const { currency } = currentPeriod(bill);
  const real = payments.filter((payment) => payment.currency === currency && !payment.isEstimate);
  const totals = paidByDate(real);
  const latest = real
    .filter(countsForOnTime)
    .map(({ dueDate }) => dueDate)
    .sort()
    .slice(-DATES_IN_ESTIMATE);
  if (latest.length === 0) return null;
  return { amount: divideHalfUp(sumOf(latest.map((day) => totals[day] ?? 0)), 1, latest.length), currency };
}

export const settledDatesOf = (payments: readonly Payment[]): Set<Day> =>
  new Set(payments.filter(({ settles }) => settles).map(({ dueDate }) => dueDate));

export function standingOf(ledger: BillLedger): BillStanding {
  const { bill, payments } = ledger;
  const settled = settledDatesOf(payments);
  const paidCount = payments.filter(countsForOnTime).length;
  const open = dueDates(bill, { max: bill.instalments === null ? 1 : bill.instalments - paidCount }, settled);
  const nextDueDate = open[0]?.dueDate ?? null;
  return {
    nextDueDate,
    settledAhead: nextDueDate === null ? [] : [...settled].filter((day) => day > nextDueDate).sort(),
    lastInstalment: bill.instalments === null ? null : (open[open.length - 1]?.dueDate ?? null),
    partPaid: paidByDate(
      payments.filter(
        ({ dueDate, currency }) => !settled.has(dueDate) && currency === periodOn(bill, dueDate).currency,
      ),
    ),
    estimate: bill.varies ? estimateFrom(ledger) : null,
    lastSettledDate: latestOf(payments.filter(({ settles }) => settles)),
    paidCount,
    lastAutomaticDate: latestOf(
      payments.filter(({ isAutomatic, isCorrected }) => isAutomatic && !isCorrected),
    ),
  };
}

export const billOf = (ledger: BillLedger): Bill => ({ ...ledger.bill, ...standingOf(ledger) });

/** What a date costs in all, taking a bill that varies at its typed figure. */
export const fullAmountOn = (bill: BillRecord, dueDate: Day): number =>
  bill.dateAmounts[dueDate] ?? periodOn(bill, dueDate).amount;

const isSame = (a: unknown, b: unknown): boolean => a === b || JSON.stringify(a) === JSON.stringify(b);

const fieldsThatDiffer = (fields: Partial<BillRecord>, other: BillRecord): (keyof BillRecord)[] =>
  (Object.keys(fields) as (keyof BillRecord)[]).filter((name) => !isSame(fields[name], other[name]));

/** Sets some of a bill's fields. If they are so already, nothing changes, not even `updatedAt`. */
export function amend(
  ledger: BillLedger,
  fields: Partial<BillRecord>,
  { timestamp }: WriteContext,
): BillLedger {
  if (fieldsThatDiffer(fields, ledger.bill).length === 0) return ledger;
  return { ...ledger, bill: { ...ledger.bill, ...fields, updatedAt: timestamp } };
}

/** Once part payments reach a date's amount, by a further one or by a lower price, the latest of them settles it. */
export function settleCoveredDates(ledger: BillLedger): BillLedger {
  const { bill, payments } = ledger;
  if (payments.every(({ settles }) => settles)) return ledger;
  const lastOfCovered = Object.entries(standingOf(ledger).partPaid)
    .filter(([day, paid]) => paid >= fullAmountOn(bill, day))
    .map(([day]) =>
      payments
        .filter(({ dueDate }) => dueDate === day)
        .sort(comparePayments)
        .pop(),
    );
  return {
    bill,
    payments: payments.map((payment) =>
      lastOfCovered.includes(payment) ? withOutcome(payment, { settles: true }) : payment,
    ),
  };
}

/** Takes a change back and leaves alone whatever else has happened since. */
export function revert(
  { bill, payments }: BillLedger,
  { before, after, removed, added }: BillChange,
): BillLedger {
  const changed = before && after ? fieldsThatDiffer(before, after).map((name) => [name, before[name]]) : [];
  const touchedIds = new Set([...added, ...removed].map(({ id }) => id));
  const kept = payments.filter(({ id }) => !touchedIds.has(id));
  const settled = settledDatesOf(kept);
  if (removed.some(({ settles, dueDate }) => settles && settled.has(dueDate))) throw new Refusal('notOwed');
  return {
    bill: changed.length === 0 ? bill : { ...bill, ...Object.fromEntries(changed) },
    payments: [...kept, ...removed],
  };
}
