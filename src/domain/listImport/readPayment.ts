import { readPayment } from '../backup/paymentsCsv';
import type { BillRecord } from '../bills/bill';
import { dueDates, periodOn } from '../bills/timeline';
import type { Payment } from '../payments/payment';
import { readField } from '../records/fields';
import { PAYMENT_FIELDS } from '../records/paymentFields';
import { memoize } from '../shared/memoize';
import { foldForSearch } from '../text/text';
import type { ImportContext } from './readBill';
import type { Row } from './row';

export type BillFinder = (row: Row) => BillRecord;

/**
 * Finds a payment's bill. `byListedId` has the bills of typed lists by what their own id column said,
 * which means something only among files chosen together.
 */
export function createBillFinder(
  byId: ReadonlyMap<string, BillRecord>,
  byListedId: ReadonlyMap<string, BillRecord | 'several'>,
): BillFinder {
  const byName = new Map<string, BillRecord | 'several'>();
  for (const bill of byId.values())
    byName.set(foldForSearch(bill.name), byName.has(foldForSearch(bill.name)) ? 'several' : bill);
  const named = memoize((name: string) => byName.get(foldForSearch(name)));

  return (row) => {
    const id = row.text('bill_id');
    const exported = id !== undefined && row.isExported ? byId.get(id) : undefined;
    if (exported) return exported;
    const name = row.text('bill_name');
    if (id === undefined && name === undefined) row.fail('missing', 'bill_name');
    const column = name === undefined ? 'bill_id' : 'bill_name';
    const stored = byId.get(id ?? '');
    const isNamesake = name === undefined || (stored && foldForSearch(stored.name) === foldForSearch(name));
    const bill =
      byListedId.get(id ?? '') ??
      (isNamesake ? stored : undefined) ??
      (name === undefined || (id !== undefined && row.isExported) ? undefined : named(name)) ??
      row.fail('unknownBill', column);
    return bill === 'several' ? row.fail('ambiguousBill', column) : bill;
  };
}

function isSkip(row: Row): boolean {
  const cell = row.cell('state') ?? 'paid';
  const state =
    cell === 'paid' || cell === 'skipped' ? cell : row.reader.words.meaningOf(cell, ['paid', 'skipped']);
  return (state ?? readField(PAYMENT_FIELDS.state, row)) === 'skipped';
}

/** What a list leaves out is taken from the bill. */
export function readLoosePayment(row: Row, id: string, context: ImportContext, bill: BillRecord): Payment {
  const dueDate = row.date('due_date') ?? row.fail('missing', 'due_date');
  const paidDate = isSkip(row) ? null : (row.date('paid_date') ?? row.fail('missing', 'paid_date'));
  // An export can hold a date that was paid early and then paused over, or paid on a clock that ran fast.
  if (!row.isExported) {
    if (dueDates(bill, { from: dueDate, to: dueDate }).length === 0) row.fail('notADueDate', 'due_date');
    if (paidDate !== null && paidDate > context.today) row.fail('paidInFuture', 'paid_date');
  }
  const terms = periodOn(bill, dueDate);
  const currency = row.currency(terms.currency);
  const amount =
    row.amount('amount', currency, { allowZero: paidDate === null }) ??
    (paidDate === null || currency === terms.currency ? terms.amount : row.fail('missing', 'amount'));
  return readPayment(row, {
    id,
    billId: bill.id,
    dueDate,
    paidDate,
    amountPaid: amount,
    currency,
    state: paidDate === null ? 'skipped' : 'paid',
    createdAt: row.timestamp('created_at') ?? context.timestamp,
  });
}
