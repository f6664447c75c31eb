import {
  MAX_GROUP_LENGTH,
  MAX_PAY_TO_LENGTH,
  MAX_PEOPLE,
  MAX_TITLE_LENGTH,
  SPLIT_METHODS,
  type Split,
} from '../splits/split';
import { defaultsOf, type Fields } from './fields';
import {
  AMOUNT,
  AMOUNT_OR_ZERO,
  count,
  CURRENCY,
  DAY,
  ID,
  nullable,
  oneOf,
  PERCENT,
  text,
  TIMESTAMP,
  YES_OR_NO,
} from './kinds';

/** Its people are records of their own. */
export const SPLIT_FIELDS = {
  id: { column: 'id', kind: ID },
  title: { column: 'title', kind: text(MAX_TITLE_LENGTH), default: '' },
  currency: { column: 'currency', kind: CURRENCY },
  subtotal: { column: 'subtotal', kind: AMOUNT },
  tax: { column: 'tax', kind: AMOUNT_OR_ZERO, default: 0 },
  tipBasisPoints: { column: 'tip_basis_points', header: 'tip_percent', kind: PERCENT, default: 0 },
  tipOnPreTax: { column: 'tip_on_pre_tax', kind: YES_OR_NO, default: true },
  method: { column: 'method', kind: oneOf(SPLIT_METHODS) },
  billId: { column: 'bill_id', kind: nullable(ID), default: null },
  paidBy: { column: 'paid_by', kind: nullable(count(0, MAX_PEOPLE - 1)), default: null },
  createdAt: { column: 'created_at', kind: TIMESTAMP },
  updatedAt: { column: 'updated_at', kind: nullable(TIMESTAMP), default: null },
  date: { column: 'split_date', kind: nullable(DAY), default: null },
  group: { column: 'group_name', header: 'group', kind: text(MAX_GROUP_LENGTH), default: '' },
  payTo: { column: 'pay_to', kind: text(MAX_PAY_TO_LENGTH), default: '' },
  dueDate: { column: 'bill_due_date', kind: nullable(DAY), default: null },
  paymentId: { column: 'payment_id', kind: nullable(ID), default: null },
} satisfies Fields<Omit<Split, 'people'>>;

export const SPLIT_DEFAULTS = defaultsOf(SPLIT_FIELDS);
