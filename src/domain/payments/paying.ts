// What a person can do to payments. These rules store what was said; `ledger/account.ts` decides what it comes to.
import type { Bill, BillRecord } from '../bills/bill';
import { openDateOn, openDates, type Occurrence } from '../bills/schedule';
import { addDays, type Day } from '../calendar/day';
import { accountOf, priceOn } from '../ledger/account';
import { amend, mapPayments, type BillLedger, type LedgerRule, type WriteContext } from '../ledger/ledger';
import { Refusal } from '../ledger/refusal';
import { billOf } from '../ledger/standing';
import { PAYMENT_DEFAULTS } from '../records/paymentFields';
import { outcomeOf, paidTowards, withOutcome, type Payment } from './payment';

/** What a person says about a date. */
export interface PaymentEntry {
  dueDate: Day;
  /** Null skips the date. */
  paidDate: Day | null;
  /** All that is owed when left out, which an estimate does not allow. */
  amount?: number;
  /** The part of the amount that was a fee for paying late. */
  lateFee?: number;
  /** Needed when the date is left short: whether it counts as paid all the same. */
  inFull?: boolean;
  /** For a payment that is only part of an estimate: what the date really costs. */
  fullAmount?: number;
  note?: string;
}

/** The date that was tapped while that is open. Otherwise one that is part-paid, and otherwise the earliest. */
export function dateToPay(bill: Bill, tapped?: Day): Occurrence | undefined {
  const candidates = [tapped, ...Object.keys(bill.partPaid).sort(), bill.nextDueDate];
  return candidates.flatMap((day) => (day && openDateOn(bill, day)) || [])[0];
}

/** Whether a payment's date counts as paid with less than it owes. That is never assumed, except of an estimate. */
function countsAsFull(
  owed: Occurrence,
  paid: number,
  { inFull, fullAmount }: Partial<PaymentEntry>,
): boolean {
  if (owed.isEstimate) return fullAmount === undefined;
  if (paid >= owed.amount) return false;
  if (inFull === undefined) throw new Refusal('answerNeeded');
  return inFull;
}

function withDateAmount(
  ledger: BillLedger,
  dueDate: Day,
  amount: number | null,
  context: WriteContext,
): BillLedger {
  const others = Object.entries(ledger.bill.dateAmounts).filter(([day]) => day !== dueDate);
  const own: [Day, number][] = amount === null ? [] : [[dueDate, amount]];
  return amend(ledger, { dateAmounts: Object.fromEntries([...others, ...own].sort()) }, context);
}

function paymentFor(bill: Bill, entry: PaymentEntry, { today, timestamp, newId }: WriteContext): Payment {
  const { dueDate, paidDate, lateFee = 0, note = '' } = entry;
  if (paidDate !== null && paidDate > today) throw new Refusal('paidInFuture');
  const owed = openDateOn(bill, dueDate);
  if (!owed) throw new Refusal('notOwed');
  if (entry.amount === undefined && paidDate !== null && owed.isEstimate) throw new Refusal('amountNeeded');
  const amount = entry.amount ?? owed.amount + lateFee;
  return {
    ...PAYMENT_DEFAULTS,
    id: newId(),
    billId: bill.id,
    dueDate,
    currency: owed.currency,
    ...outcomeOf(dueDate, paidDate, amount),
    ...(paidDate !== null && { lateFee, countsAsFull: countsAsFull(owed, amount - lateFee, entry) }),
    note,
    createdAt: timestamp,
  };
}

/** Refuses unless every date is open. That is what keeps a date from being paid twice. */
export const recordPayments =
  (entries: readonly PaymentEntry[]): LedgerRule =>
  (ledger, context) => {
    if (new Set(entries.map(({ dueDate }) => dueDate)).size < entries.length) throw new Refusal('notOwed');
    const bill = billOf(ledger);
    const added = entries.map((entry) => paymentFor(bill, entry, context));
    return entries.reduce(
      (result, { dueDate, fullAmount }) =>
        fullAmount ? withDateAmount(result, dueDate, fullAmount, context) : result,
      { ...ledger, payments: [...ledger.payments, ...added] },
    );
  };

function requirePayment({ payments }: BillLedger, id: string): Payment {
  const payment = payments.find((candidate) => candidate.id === id);
  if (!payment) throw new Refusal('paymentGone');
  return payment;
}

/** "Less counts as paid" was said of the date's payments as they were, so it goes when one of them changes. */
const withdrawn = (ledger: BillLedger, gone: Payment): BillLedger =>
  mapPayments(ledger, (payment) => {
    if (payment === gone) return null;
    return payment.dueDate === gone.dueDate && payment.countsAsFull
      ? { ...payment, countsAsFull: false }
      : payment;
  });

/** A new payment says when it was made. A changed or deleted one cannot, so its bill does, for a restore to compare. */
const stamped = ({ bill, payments }: BillLedger, { timestamp }: WriteContext): BillLedger => ({
  bill: { ...bill, updatedAt: timestamp },
  payments,
});

/** If that leaves its date short, the date is open again. */
export const removePayment =
  (id: string): LedgerRule =>
  (ledger, context) =>
    stamped(withdrawn(ledger, requirePayment(ledger, id)), context);

/** What the sheet needs to correct a payment. */
export interface Correction {
  payment: Payment;
  /** What its date would owe without it. */
  owed: Occurrence;
  /** The date's other payments cover it, or it is skipped. */
  isSettledByOthers: boolean;
}

/** The amount of a date that varies is still unknown while it has no amount of its own, and no other payment. */
const isEstimated = (bill: BillRecord, dueDate: Day, others: readonly Payment[]): boolean =>
  bill.varies && !(dueDate in bill.dateAmounts) && others.length === 0;

export function correctionOf({ bill, payments }: BillLedger, payment: Payment): Correction {
  const { id, dueDate } = payment;
  const others = payments.filter((other) => other.dueDate === dueDate && other.id !== id);
  const price = priceOn(bill, dueDate);
  const { paid, isCovered } = accountOf(price, others);
  const isSettledByOthers = isCovered || others.some(({ state }) => state === 'skipped');
  // A skip has no money, so it takes the date's currency when it becomes a payment.
  const currency = payment.state === 'skipped' ? price.currency : payment.currency;
  const left = isSettledByOthers || currency !== price.currency ? 0 : price.amount - paid;
  const amount = payment.isEstimate ? payment.amountPaid : left;
  const isEstimate = payment.isEstimate || isEstimated(bill, dueDate, others);
  return { payment, owed: { dueDate, amount, currency, isEstimate }, isSettledByOthers };
}

const DAYS_LOOKED_BACK = 366;
const DATES_EACH_WAY = 4;

/** The open dates around a payment's own, to which it can be moved. */
export function datesToMoveTo(bill: Bill, { dueDate, currency }: Payment): Occurrence[] {
  const before = openDates(bill, { from: addDays(dueDate, -DAYS_LOOKED_BACK), to: addDays(dueDate, -1) });
  const after = openDates(bill, { from: addDays(dueDate, 1), max: DATES_EACH_WAY });
  const all = [...openDates(bill, { max: 1 }), ...before.slice(-DATES_EACH_WAY), ...after];
  return [...new Map(all.map((date) => [date.dueDate, date])).values()].filter(
    (date) => date.dueDate !== dueDate && date.currency === currency,
  );
}

/** Changes only what is given: the payment's note, day or amount, whether it is a skip, or the date that it is for. */
export const correctPayment =
  (id: string, changes: Partial<PaymentEntry>): LedgerRule =>
  (ledger, context) => {
    const old = requirePayment(ledger, id);
    const { note = old.note, ...facts } = changes;
    if (Object.values(facts).every((value) => value === undefined)) {
      if (note === old.note) return ledger;
      const noted = { ...old, note, isCorrected: old.isAutomatic };
      return stamped(
        mapPayments(ledger, (payment) => (payment === old ? noted : payment)),
        context,
      );
    }

    const { dueDate = old.dueDate, paidDate = old.paidDate, lateFee = old.lateFee, fullAmount } = facts;
    const isPaid = paidDate !== null;
    if (isPaid && paidDate !== old.paidDate && paidDate > context.today) throw new Refusal('paidInFuture');
    if (isPaid && old.state === 'skipped' && facts.amount === undefined) throw new Refusal('amountNeeded');
    const own = correctionOf(ledger, old);
    const isMoved = dueDate !== old.dueDate;
    const owed = isMoved ? openDateOn(billOf(ledger), dueDate) : own.owed;
    if (owed?.currency !== own.owed.currency || (!isPaid && !isMoved && own.isSettledByOthers))
      throw new Refusal('notOwed');

    const isEstimate = isPaid && old.isEstimate && facts.amount === undefined;
    const draft = withOutcome(old, {
      dueDate,
      paidDate,
      amountPaid: facts.amount ?? old.amountPaid,
      lateFee: isPaid ? lateFee : 0,
      currency: owed.currency,
      isAutomatic: old.isAutomatic && isPaid,
      isCorrected: old.isAutomatic && isPaid,
      isEstimate,
      note,
    });
    // A payment in a currency that its date no longer has cannot be measured against it, and counts as it did.
    const isForeign = owed.currency !== priceOn(ledger.bill, dueDate).currency;
    const isFull = isForeign
      ? old.settles
      : isEstimate || (isPaid && countsAsFull(owed, paidTowards(draft), facts));
    const { bill, payments } = stamped(withdrawn(ledger, old), context);
    const corrected = { bill, payments: [...payments, { ...draft, countsAsFull: isPaid && isFull }] };
    return fullAmount ? withDateAmount(corrected, dueDate, fullAmount, context) : corrected;
  };

/** Gives one open date an amount of its own, or with null takes it away. */
export const setDateAmount =
  (dueDate: Day, amount: number | null): LedgerRule =>
  (ledger, context) => {
    if (!openDateOn(billOf(ledger), dueDate)) throw new Refusal('notOwed');
    return withDateAmount(ledger, dueDate, amount, context);
  };
