import { isPaidAutomatically, type Bill } from '../bills/bill';
import { openDates, type Occurrence } from '../bills/schedule';
import type { Day } from '../calendar/day';
import { outcomeOf, type Payment } from '../payments/payment';
import { PAYMENT_DEFAULTS } from '../records/paymentFields';
import { withAccounts } from './account';
import { amend, settledDatesOf, type BillLedger, type LedgerRule, type WriteContext } from './ledger';
import { billOf } from './standing';

/** The dates that autopay has yet to record. It needs no payments, so it can be asked of every bill. */
export const datesToRecord = (bill: Bill, today: Day): Occurrence[] =>
  bill.autopayFrom === null
    ? []
    : openDates(bill, { from: bill.autopayFrom, to: today }).filter(({ dueDate }) =>
        isPaidAutomatically(bill, dueDate),
      );

/**
 * The dates that were settled before a write and may be open after it. When the bill has been given new dates,
 * an old day means another date now, so only payments that are still there say which theirs is.
 */
function formerlySettled(before: BillLedger, after: BillLedger): Set<Day> {
  const settlingIds = new Set(before.payments.filter(({ settles }) => settles).map(({ id }) => id));
  return new Set([
    ...after.payments.filter(({ id }) => settlingIds.has(id)).map(({ dueDate }) => dueDate),
    ...(after.bill.periods === before.bill.periods ? settledDatesOf(before.payments) : []),
  ]);
}

const automaticPayment = (
  { dueDate, amount, currency, isEstimate = false }: Occurrence,
  billId: string,
  { timestamp, newId }: WriteContext,
): Payment => ({
  ...PAYMENT_DEFAULTS,
  id: newId(),
  billId,
  dueDate,
  currency,
  ...outcomeOf(dueDate, dueDate, amount),
  countsAsFull: isEstimate,
  isAutomatic: true,
  isEstimate,
  createdAt: timestamp,
});

/**
 * Ends every write, so that what follows from it is part of the same transaction and of its Undo. It does each
 * date's account, and autopay records the dates that have come, except those that this write has opened again.
 */
export function finishWrite(
  before: BillLedger | null,
  changed: BillLedger,
  context: WriteContext,
): BillLedger {
  const ledger = withAccounts(changed);
  const { bill, payments } = ledger;
  const due = bill.autopayFrom === null ? [] : datesToRecord(billOf(ledger), context.today);
  if (due.length === 0) return ledger;

  const opened = before ? formerlySettled(before, ledger) : new Set<Day>();
  const declined = due.map(({ dueDate }) => dueDate).filter((day) => opened.has(day));
  const recorded = due
    .filter(({ dueDate }) => !opened.has(dueDate))
    .map((date) => automaticPayment(date, bill.id, context));
  const autopayDeclined = [...bill.autopayDeclined, ...declined].sort();
  return withAccounts(amend({ bill, payments: [...payments, ...recorded] }, { autopayDeclined }, context));
}

/** The ledger that a write of this rule would store. It throws the rule's refusal. */
export function dryRun(stored: BillLedger, rule: LedgerRule, today: Day): BillLedger {
  let ids = 0;
  const context = { today, timestamp: stored.bill.updatedAt, newId: () => `preview-${(ids += 1)}` };
  return finishWrite(stored, rule(stored, context), context);
}
