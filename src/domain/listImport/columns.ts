import { BILLS_CSV } from '../backup/billsCsv';
import { PAYMENTS_CSV } from '../backup/paymentsCsv';
import { REPAYMENTS_CSV } from '../backup/repaymentsCsv';
import { SPLITS_CSV } from '../backup/splitsCsv';

export const OWN_LAYOUTS = {
  bills: BILLS_CSV,
  payments: PAYMENTS_CSV,
  splits: SPLITS_CSV,
  repayments: REPAYMENTS_CSV,
};

export type FileKind = keyof typeof OWN_LAYOUTS;

/** What people's own lists say in a column of its own, and an export does not. */
type ListColumn = 'active' | 'archived' | 'type' | 'autopay' | 'paid' | 'amount_paid';

export type Column = (typeof OWN_LAYOUTS)[FileKind]['established'][number] | ListColumn;

/** Where each column is in a file. */
export type Positions = Partial<Record<Column, number>>;

/** A header with all of these is the app's own, from any version. */
export const OWN_HEADERS: [FileKind, string[]][] = [
  ['bills', ['id', 'name', 'amount', 'first_due_date', 'repeat_unit', 'earlier_periods', 'created_at']],
  ['payments', ['id', 'bill_id', 'due_date', 'paid_date', 'amount', 'state', 'created_at']],
  ['splits', ['id', 'person', 'subtotal', 'method']],
  ['repayments', REPAYMENTS_CSV.headers.slice(0, 5)],
];

const columnsLike = (...looks: string[]): Column[] =>
  Object.values(OWN_LAYOUTS)
    .flatMap(({ fields }) => fields)
    .filter(({ kind }) => looks.includes(kind.looksLike))
    .map(({ header }) => header as Column);

export const DATE_COLUMNS: Column[] = [...new Set(columnsLike('day')), 'next_due_date'];
export const NUMBER_COLUMNS: Column[] = [...new Set(columnsLike('amount', 'percent')), 'total'];
