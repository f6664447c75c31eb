import type { Bill } from '../bills/bill';
import { openDateOn, openDates, type Occurrence } from '../bills/schedule';
import { periodOn } from '../bills/timeline';
import { addDays, type Day } from '../calendar/day';
import { amend, billOf, fullAmountOn, type BillLedger, type LedgerRule } from '../ledger/ledger';
import { Refusal } from '../ledger/refusal';
import { sumOf } from '../money/rounding';
import { BY_HAND, countsForOnTime, outcomeOf, withOutcome, type Payment } from './payment';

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

/** The date that was tapped while that is open. Otherwise one that is part-paid, and otherwise the earliest. */
export function dateToPay(bill: Bill, tapped?: Day): Occurrence | undefined {
  const candidates = [tapped, ...Object.keys(bill.partPaid).sort(), bill.nextDueDate];
  return candidates.flatMap((day) => (day && openDateOn(bill, day)) || [])[0];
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

/** What the sheet needs to correct a payment. */
export interface Correction {
  payment: Payment;
  /** What its date would owe without it. Nothing, if the bill has since changed currency. */
  owed: Occurrence;
  isSettledByAnother: boolean;
  /** The nearest open dates, to which it can be moved. */
  otherDates: Occurrence[];
}

const DAYS_LOOKED_BACK = 366;
const DATES_EACH_WAY = 4;

function openDatesAround(bill: Bill, { dueDate, currency }: Payment): Occurrence[] {
  const before = openDates(bill, { from: addDays(dueDate, -DAYS_LOOKED_BACK), to: addDays(dueDate, -1) });
  const after = openDates(bill, { from: addDays(dueDate, 1), max: DATES_EACH_WAY });
  const all = [...openDates(bill, { max: 1 }), ...before.slice(-DATES_EACH_WAY), ...after];
  return [...new Map(all.map((date) => [date.dueDate, date])).values()].filter(
    (date) => date.dueDate !== dueDate && date.currency === currency,
  );
}

export function correctionOf(ledger: BillLedger, payment: Payment): Correction {
  const { bill } = ledger;
  const { id, dueDate, currency } = payment;
  const others = ledger.payments.filter((other) => other.dueDate === dueDate && other.id !== id);
  const left = fullAmountOn(bill, dueDate) - sumOf(others.map(({ amountPaid }) => amountPaid));
  const isEstimate = bill.varies && !(dueDate in bill.dateAmounts) && payment.settles && others.length === 0;
  const amount = periodOn(bill, dueDate).currency === currency ? Math.max(0, left) : 0;
  return {
    payment,
    owed: { dueDate, currency, isEstimate, amount: payment.isEstimate ? payment.amountPaid : amount },
    isSettledByAnother: others.some(({ settles }) => settles),
    otherDates: openDatesAround(billOf(ledger), payment),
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
    if (isMoved && openDateOn(billOf(ledger), dueDate)?.currency !== old.currency)
      throw new Refusal('notOwed');
    const corrected = withOutcome(old, {
      dueDate,
      paidDate,
      amountPaid: amount,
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
