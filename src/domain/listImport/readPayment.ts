import { readPayment } from '../backup/paymentsCsv';
import type { BillRecord } from '../bills/bill';
import { priceOn } from '../ledger/account';
import type { Payment } from '../payments/payment';
import { memoize } from '../shared/memoize';
import { foldForSearch } from '../text/text';
import { readCurrency } from './readCurrency';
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

/** What a list leaves out is taken from the bill. Undefined for a row whose status the person has said is no payment. */
export function readLoosePayment(row: Row, id: string, bill: BillRecord): Payment | undefined {
  const state = row.meaning('state', ['paid', 'skipped'], ['leaveOut']);
  if (state === 'leaveOut') return undefined;
  const paidDate = state === 'skipped' ? null : (row.paidDate() ?? row.fail('missing', 'paid_date'));
  const dueDate =
    row.dateWithoutYear('due_date', paidDate ?? row.reader.today) ??
    row.date('due_date') ??
    row.fail('missing', 'due_date');
  const price = priceOn(bill, dueDate);
  const currency = readCurrency(row, price.currency);
  const amount =
    row.amount('amount', currency, { allowZero: paidDate === null }) ??
    (paidDate === null || currency === price.currency ? price.amount : row.fail('missing', 'amount'));
  const payment = readPayment(row, {
    id,
    billId: bill.id,
    dueDate,
    paidDate,
    amountPaid: amount,
    currency,
    state: paidDate === null ? 'skipped' : 'paid',
    createdAt: row.timestamp('created_at') ?? row.reader.timestamp,
  });
  // Only a row that says so pays its date with less than the amount.
  return row.isExported || row.cell('settles') ? payment : { ...payment, countsAsFull: false };
}
