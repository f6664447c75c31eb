import {
  findSplitProblem,
  MAX_PERSON_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  SPLIT_METHODS,
  type Split,
} from '../split';
import { ownName } from '../splitNames';
import type { ImportContext } from './importContext';
import type { Row } from './row';

const METHODS = new Map(SPLIT_METHODS.map((method) => [method as string, method]));

/** A split has one row for each person. What they share is read from the first. */
export function readSplit(first: Row, rows: readonly Row[], context: ImportContext): Split {
  const currency = first.currency() ?? context.defaultCurrency;
  const method = first.choice('method', METHODS) ?? first.fail('missing', 'method');
  const payer = rows.findIndex((row) => row.isYes('is_payer'));
  const split: Split = {
    id: first.text('id') ?? first.fail('missing', 'id'),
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
      hasPaidBack: payer >= 0 && payer !== index && row.isYes('paid_back') === true,
      basisPoints: method === 'percent' ? (row.percent('percent') ?? 0) : null,
      customAmount:
        method === 'custom' ? (row.amount('custom_amount', currency, { allowZero: true }) ?? 0) : null,
    })),
  };
  return findSplitProblem(split) ? first.fail('badSplit') : split;
}
