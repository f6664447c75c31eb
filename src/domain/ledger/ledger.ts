import type { Bill, BillRecord } from '../bills/bill';
import type { Day } from '../calendar/day';
import type { Payment } from '../payments/payment';
import { isSameValue } from '../shared/sameValue';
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

export const settledDatesOf = (payments: readonly Payment[]): Set<Day> =>
  new Set(payments.filter(({ settles }) => settles).map(({ dueDate }) => dueDate));

/** Changes each payment, or with null removes it. */
export function mapPayments(ledger: BillLedger, change: (payment: Payment) => Payment | null): BillLedger {
  const payments = ledger.payments.flatMap((payment) => change(payment) ?? []);
  const isUnchanged = ledger.payments.every((payment, index) => payment === payments[index]);
  return isUnchanged ? ledger : { ...ledger, payments };
}

const fieldsThatDiffer = (fields: Partial<BillRecord>, other: BillRecord): (keyof BillRecord)[] =>
  (Object.keys(fields) as (keyof BillRecord)[]).filter((name) => !isSameValue(fields[name], other[name]));

/** Sets some of a bill's fields. If they are so already, nothing changes, not even `updatedAt`. */
export function amend(
  ledger: BillLedger,
  fields: Partial<BillRecord>,
  { timestamp }: WriteContext,
): BillLedger {
  if (fieldsThatDiffer(fields, ledger.bill).length === 0) return ledger;
  return { ...ledger, bill: { ...ledger.bill, ...fields, updatedAt: timestamp } };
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
