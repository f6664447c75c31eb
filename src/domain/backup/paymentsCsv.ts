import { countsForOnTime, outcomeOf, type Payment } from '../payments/payment';
import { readField, readFields, writeFields, type Cells, type CellSource } from '../records/fields';
import { PAYMENT_FIELDS } from '../records/paymentFields';
import { csvLayout } from './csvLayout';

export const PAYMENTS_CSV = csvLayout(
  [
    'id',
    'bill_id',
    'bill_name',
    'due_date',
    'paid_date',
    'amount',
    'currency',
    'state',
    'on_time',
    'created_at',
    'settles',
    'automatic',
    'corrected',
    'estimate',
    'note',
  ],
  PAYMENT_FIELDS,
);

export function writePayment(payment: Payment, billName: string): Cells {
  const cells = writeFields(PAYMENT_FIELDS, payment, () => payment.currency);
  cells.bill_name = billName;
  if (!countsForOnTime(payment)) cells.on_time = '';
  return cells;
}

/** `known` is taken in place of its cells. `on_time` is only for people to read, and is worked out again. */
export function readPayment(row: CellSource, known: Partial<Payment> = {}): Payment {
  const currency = known.currency ?? readField(PAYMENT_FIELDS.currency, row);
  const payment = readFields(
    PAYMENT_FIELDS,
    row,
    () => currency,
    Object.assign({ currency, onTime: false }, known),
  );
  const { dueDate, state, amountPaid, settles } = payment;
  const paidDate =
    state === 'skipped' ? null : (payment.paidDate ?? row.fail({ is: 'missing' }, 'paid_date'));
  if (paidDate !== null && amountPaid === 0) row.fail({ is: 'amount', problem: 'zero', currency }, 'amount');
  if (payment.lateFee > 0 && payment.lateFee >= amountPaid)
    row.fail({ is: 'amount', problem: 'tooLarge', currency }, 'late_fee');
  // Before this column, a payment that settled its date did so whatever its size.
  if (!row.hasColumn('counts_as_full')) payment.countsAsFull = settles && paidDate !== null;
  return Object.assign(payment, outcomeOf(dueDate, paidDate, amountPaid, settles));
}
