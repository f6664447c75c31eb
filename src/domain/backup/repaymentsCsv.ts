import { readField, readFields, writeFields, type Cells, type CellSource } from '../records/fields';
import { REPAYMENT_FIELDS } from '../records/repaymentFields';
import type { Repayment } from '../splits/repayment';
import { csvLayout } from './csvLayout';

export const REPAYMENTS_CSV = csvLayout([], REPAYMENT_FIELDS);

export const writeRepayment = (repayment: Repayment): Cells =>
  writeFields(REPAYMENT_FIELDS, repayment, () => repayment.currency);

/** `known` is taken in place of its cells. */
export function readRepayment(row: CellSource, known: Partial<Repayment> = {}): Repayment {
  const currency = known.currency ?? readField(REPAYMENT_FIELDS.currency, row);
  const repayment = readFields(REPAYMENT_FIELDS, row, () => currency, known);
  // Without a name, a person is known only by their place in a split.
  for (const side of ['from', 'to'] as const) {
    const isPlaced = repayment.splitId !== null && repayment[`${side}Position`] !== null;
    if (repayment[side] === '' && !isPlaced) row.fail({ is: 'missing' }, REPAYMENT_FIELDS[side].column);
  }
  return repayment;
}
