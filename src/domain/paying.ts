import type { Day } from './day';
import { amend, billOf, fullAmountOn, type BillLedger, type LedgerRule } from './ledger';
import { BY_HAND, countsForOnTime, outcomeOf, withOutcome, type Payment } from './payment';
import { Refusal } from './refusal';
import { sumOf } from './rounding';
import { openDateOn, type Occurrence } from './schedule';
import { periodOn } from './timeline';

/** What a person says about a date. */
export interface PaymentEntry {
  dueDate: Day;
  /** Null skips the date. */
  paidDate: Day | null;
  /** All that is owed when left out, which an estimate does not allow. */
  amount?: number;
  /** False when the rest is still owed. */
  settles?: boolean;
  note?: string;
}

function amountOf({ paidDate, amount }: PaymentEntry, owed: Occurrence): number {
  if (amount === undefined && paidDate !== null && owed.isEstimate) throw new Refusal('amountNeeded');
  return amount ?? owed.amount;
}

/** Refuses unless every date is open. That is what keeps a date from being paid twice. */
export const recordPayments =
  (entries: readonly PaymentEntry[]): LedgerRule =>
  (ledger, { today, timestamp, newId }) => {
    const bill = billOf(ledger);
    const added = entries.map((entry): Payment => {
      const { dueDate, paidDate, settles, note = '' } = entry;
      if (paidDate !== null && paidDate > today) throw new Refusal('paidInFuture');
      const owed = openDateOn(bill, dueDate);
      if (!owed) throw new Refusal('notOwed');
      return {
        id: newId(),
        billId: bill.id,
        dueDate,
        currency: owed.currency,
        ...outcomeOf(dueDate, paidDate, amountOf(entry, owed), settles),
        ...BY_HAND,
        note,
        createdAt: timestamp,
      };
    });
    return { ...ledger, payments: [...ledger.payments, ...added] };
  };

function requirePayment({ payments }: BillLedger, id: string): Payment {
  const payment = payments.find((candidate) => candidate.id === id);
  if (!payment) throw new Refusal('paymentGone');
  return payment;
}

/** Its date is open again: autopay leaves it alone, and a payment that only finished it becomes a part. */
export const removePayment =
  (id: string): LedgerRule =>
  (ledger, context) => {
    const { bill } = ledger;
    const gone = requirePayment(ledger, id);
    const others = ledger.payments.filter((payment) => payment !== gone);
    const sameDate = others.filter(({ dueDate }) => dueDate === gone.dueDate);
    const isShort = sumOf(sameDate.map(({ amountPaid }) => amountPaid)) < fullAmountOn(bill, gone.dueDate);
    const reopened = isShort ? sameDate.find(countsForOnTime) : undefined;
    const payments = others.map((payment) =>
      payment === reopened ? withOutcome(payment, { settles: false }) : payment,
    );
    const declined = gone.isAutomatic ? [gone.dueDate] : [];
    const autopayDeclined = [...new Set([...bill.autopayDeclined, ...declined])].sort();
    return amend({ bill, payments }, { autopayDeclined }, context);
  };

/** What a payment's date would owe without it: its amount, less the other payments towards it. */
export function owedWithout({ bill, payments }: BillLedger, { id, dueDate, currency }: Payment): Occurrence {
  const others = payments.filter((other) => other.dueDate === dueDate && other.id !== id);
  const paidByOthers = sumOf(others.map(({ amountPaid }) => amountPaid));
  const isKnown = periodOn(bill, dueDate).currency === currency;
  return {
    dueDate,
    currency,
    amount: isKnown ? Math.max(0, fullAmountOn(bill, dueDate) - paidByOthers) : 0,
    isEstimate: bill.varies && bill.dateAmounts[dueDate] === undefined && others.length === 0,
  };
}

/** Changes a payment, turns it into a skip or back, or moves it to another open date. */
export const correctPayment =
  (id: string, entry: PaymentEntry & { amount: number }): LedgerRule =>
  (ledger, context) => {
    const { dueDate, paidDate, amount } = entry;
    const old = requirePayment(ledger, id);
    if (paidDate !== null && paidDate !== old.paidDate && paidDate > context.today)
      throw new Refusal('paidInFuture');
    const isMoved = dueDate !== old.dueDate;
    const target = isMoved ? openDateOn(billOf(ledger), dueDate) : undefined;
    if (isMoved && !target) throw new Refusal('notOwed');
    const corrected = withOutcome(old, {
      dueDate,
      paidDate,
      amountPaid: amount,
      currency: target?.currency ?? old.currency,
      settles: entry.settles ?? old.settles,
      note: entry.note ?? old.note,
      isAutomatic: old.isAutomatic && paidDate !== null,
      isCorrected: old.isAutomatic && paidDate !== null,
      isEstimate: false,
    });
    // An automatic payment that is moved or made a part leaves a date that the bank did not pay.
    const leavesDate = isMoved || (old.settles && !corrected.settles);
    const { bill, payments } = leavesDate ? removePayment(id)(ledger, context) : ledger;
    const others = payments.filter((payment) => payment !== old);
    if (corrected.settles && others.some((other) => other.settles && other.dueDate === dueDate))
      throw new Refusal('notOwed');
    return { bill, payments: [...others, corrected] };
  };

/** Gives one open date an amount of its own, or with null takes it away. */
export const setDateAmount =
  (dueDate: Day, amount: number | null): LedgerRule =>
  (ledger, context) => {
    if (!openDateOn(billOf(ledger), dueDate)) throw new Refusal('notOwed');
    const others = Object.entries(ledger.bill.dateAmounts).filter(([day]) => day !== dueDate);
    const own: [Day, number][] = amount === null ? [] : [[dueDate, amount]];
    return amend(ledger, { dateAmounts: Object.fromEntries([...others, ...own].sort()) }, context);
  };
