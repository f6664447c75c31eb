import { MAX_PERSON_NAME_LENGTH, type SplitPerson } from '../splits/split';
import { defaultsOf, type Fields } from './fields';
import { AMOUNT_OR_ZERO, nullable, PERCENT, text } from './kinds';

/** A person's row of splits.csv repeats the split's fields, so the two may not use the same header. */
export const PERSON_FIELDS = {
  name: { column: 'name', header: 'person', kind: text(MAX_PERSON_NAME_LENGTH), default: '' },
  basisPoints: { column: 'basis_points', header: 'percent', kind: nullable(PERCENT), default: null },
  customAmount: { column: 'custom_amount', kind: nullable(AMOUNT_OR_ZERO), default: null },
} satisfies Fields<SplitPerson>;

export const PERSON_DEFAULTS = defaultsOf(PERSON_FIELDS);
