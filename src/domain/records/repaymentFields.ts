import type { Repayment } from '../splits/repayment';
import { MAX_GROUP_LENGTH, MAX_PERSON_NAME_LENGTH } from '../splits/split';
import { defaultsOf, type Fields } from './fields';
import { AMOUNT, count, CURRENCY, DAY, ID, nullable, text, TIMESTAMP } from './kinds';

const NAME = text(MAX_PERSON_NAME_LENGTH);
// Someone unnamed who was taken out of a split is numbered after its people, so this passes their limit.
const POSITION = nullable(count(0, 9999));

export const REPAYMENT_FIELDS = {
  id: { column: 'id', kind: ID },
  from: { column: 'from_person', kind: NAME, default: '' },
  to: { column: 'to_person', kind: NAME, default: '' },
  amount: { column: 'amount', header: 'amount_repaid', kind: AMOUNT },
  currency: { column: 'currency', kind: CURRENCY },
  group: { column: 'group_name', header: 'group', kind: text(MAX_GROUP_LENGTH), default: '' },
  paidOn: { column: 'paid_on', kind: nullable(DAY), default: null },
  splitId: { column: 'split_id', kind: nullable(ID), default: null },
  fromPosition: { column: 'from_position', kind: POSITION, default: null },
  toPosition: { column: 'to_position', kind: POSITION, default: null },
  createdAt: { column: 'created_at', kind: TIMESTAMP },
  updatedAt: { column: 'updated_at', kind: nullable(TIMESTAMP), default: null },
} satisfies Fields<Repayment>;

export const REPAYMENT_DEFAULTS = defaultsOf(REPAYMENT_FIELDS);
