import type { BillRecord } from '../bill';
import { addDays } from '../day';
import { MAX_PAYMENT_NOTE_LENGTH, outcomeOf, type Payment } from '../payment';
import { dueDates, periodOn } from '../timeline';
import { foldForSearch } from '../text';
import type { ImportContext } from './importContext';
import type { Row } from './row';

const IS_SKIPPED = new Map([
  ['paid', false],
  ['skipped', true],
  ['skip', true],
]);

export type BillFinder = (row: Row) => BillRecord;

/** Finds a payment's bill by its id or, in a row without one, by its name. */
export function createBillFinder(bills: readonly BillRecord[]): BillFinder {
  const byId = new Map(bills.map((bill) => [bill.id, bill]));
  const byName = new Map<string, BillRecord | 'several'>();
  for (const bill of bills)
    byName.set(foldForSearch(bill.name), byName.has(foldForSearch(bill.name)) ? 'several' : bill);

  return (row) => {
    const id = row.text('bill_id');
    if (id !== undefined)
      return byId.get(id) ?? row.fail('unknownBill', row.cell('bill_name') ? 'bill_name' : 'bill_id');
    const bill =
      byName.get(foldForSearch(row.text('bill_name') ?? row.fail('missing', 'bill_name'))) ??
      row.fail('unknownBill', 'bill_name');
    return bill === 'several' ? row.fail('ambiguousBill', 'bill_name') : bill;
  };
}

export function readPayment(row: Row, context: ImportContext, findBill: BillFinder): Payment {
  const bill = findBill(row);
  const id = row.text('id');
  const dueDate = row.date('due_date') ?? row.fail('missing', 'due_date');
  const [owed] = dueDates(bill, { from: dueDate, to: dueDate });
  // An export can hold a date that was paid early and then paused over. In a typed row it is a slip.
  if (!owed && id === undefined) row.fail('notADueDate', 'due_date');
  const terms = periodOn(bill, dueDate);
  const currency = row.currency() ?? terms.currency;

  const paidDate = row.choice('state', IS_SKIPPED)
    ? null
    : (row.date('paid_date') ?? row.fail('missing', 'paid_date'));
  // The phone that exported it may have been in a zone that is a day ahead.
  if (paidDate !== null && id === undefined && paidDate > addDays(context.today, 1))
    row.fail('paidInFuture', 'paid_date');
  const amount =
    row.amount('amount', currency, { allowZero: paidDate === null }) ??
    (paidDate === null || currency === terms.currency ? terms.amount : row.fail('missing', 'amount'));

  return {
    id: id ?? context.newId(),
    billId: bill.id,
    dueDate,
    currency,
    createdAt: row.timestamp('created_at') ?? context.timestamp,
    ...outcomeOf(dueDate, paidDate, amount, row.isYes('settles')),
    isAutomatic: row.isYes('automatic') ?? false,
    isCorrected: row.isYes('corrected') ?? false,
    isEstimate: row.isYes('estimate') ?? false,
    note: row.text('note', MAX_PAYMENT_NOTE_LENGTH) ?? '',
  };
}
