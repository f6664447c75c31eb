import { MAX_PAYMENT_NOTE_LENGTH, type Payment } from '../payments/payment';
import { defaultsOf, type Fields } from './fields';
import { AMOUNT_OR_ZERO, CURRENCY, DAY, ID, nullable, oneOf, text, TIMESTAMP, YES_OR_NO } from './kinds';

export const PAYMENT_FIELDS = {
  id: { column: 'id', kind: ID },
  billId: { column: 'bill_id', kind: ID },
  dueDate: { column: 'due_date', kind: DAY },
  paidDate: { column: 'paid_date', kind: nullable(DAY), default: null },
  amountPaid: { column: 'amount_paid', header: 'amount', kind: AMOUNT_OR_ZERO },
  currency: { column: 'currency', kind: CURRENCY },
  state: { column: 'state', kind: oneOf(['paid', 'skipped']) },
  settles: { column: 'settles', kind: YES_OR_NO, default: true },
  onTime: { column: 'on_time', kind: YES_OR_NO },
  isAutomatic: { column: 'is_automatic', header: 'automatic', kind: YES_OR_NO, default: false },
  isCorrected: { column: 'is_corrected', header: 'corrected', kind: YES_OR_NO, default: false },
  isEstimate: { column: 'is_estimate', header: 'estimate', kind: YES_OR_NO, default: false },
  note: { column: 'note', kind: text(MAX_PAYMENT_NOTE_LENGTH), default: '' },
  createdAt: { column: 'created_at', kind: TIMESTAMP },
  countsAsFull: { column: 'counts_as_full', kind: YES_OR_NO, default: false },
  lateFee: { column: 'late_fee', kind: AMOUNT_OR_ZERO, default: 0 },
} satisfies Fields<Payment>;

export const PAYMENT_DEFAULTS = defaultsOf(PAYMENT_FIELDS);
