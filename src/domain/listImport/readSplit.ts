import { sumOf } from '../money/rounding';
import { ownName } from '../splits/names';
import {
  findSplitProblem,
  MAX_PERSON_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  SPLIT_METHODS,
  tipAndGrand,
  type Split,
} from '../splits/split';
import { readExportedAmount } from './numberSpellings';
import type { ImportContext } from './readBill';
import type { Row } from './row';

/** Two exports pasted into one file list everyone twice, which an equal split would take for more people. */
function isListedAgain(split: Split, rows: readonly Row[]): boolean {
  const total = sumOf(rows.map((row) => readExportedAmount(row.cell('total') ?? '', split.currency) ?? 0));
  const { grand } = tipAndGrand(split);
  return total > grand && total % grand === 0;
}

/** A split has one row for each person. What they share is read from the first. */
export function readSplit(first: Row, rows: readonly Row[], id: string, context: ImportContext): Split {
  const currency = first.currency(context.defaultCurrency, 'subtotal');
  const method = first.oneOf('method', SPLIT_METHODS) ?? first.fail('missing', 'method');
  const payer = rows.findIndex((row) => row.isYes('is_payer'));
  const split: Split = {
    id,
    title: first.text('title', MAX_TITLE_LENGTH) ?? '',
    currency,
    subtotal: first.amount('subtotal', currency) ?? first.fail('missing', 'subtotal'),
    tax: first.amount('tax', currency, { allowZero: true }) ?? 0,
    tipBasisPoints: first.percent('tip_percent') ?? 0,
    tipOnPreTax: first.isYes('tip_on_pre_tax') ?? true,
    method,
    createdAt: first.timestamp('created_at') ?? context.timestamp,
    billId: first.text('bill_id') ?? null,
    paidBy: payer < 0 ? null : payer,
    people: rows.map((row, index) => ({
      name: ownName(row.text('person', MAX_PERSON_NAME_LENGTH) ?? ''),
      basisPoints: method === 'percent' ? (row.percent('percent') ?? 0) : null,
      customAmount:
        method === 'custom' ? (row.amount('custom_amount', currency, { allowZero: true }) ?? 0) : null,
      hasPaidBack: payer >= 0 && payer !== index && row.isYes('paid_back') === true,
    })),
  };
  return findSplitProblem(split) || isListedAgain(split, rows) ? first.fail('badSplit') : split;
}
