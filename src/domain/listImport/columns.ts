/** The headers of each file, as exported. They are the same in every language. */
export const COLUMNS = {
  bills: [
    'id',
    'name',
    'amount',
    'currency',
    'category',
    'first_due_date',
    'repeat_unit',
    'repeat_every',
    'reminder_days',
    'notes',
    'status',
    'paused_on',
    'next_due_date',
    'starts_on',
    'earlier_periods',
    'created_at',
    'updated_at',
    'days_of_month',
    'ends_on',
    'instalments',
    'varies',
    'date_amounts',
    'autopay_from',
    'autopay_declined',
  ],
  payments: [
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
  splits: [
    'id',
    'title',
    'currency',
    'subtotal',
    'tax',
    'tip_percent',
    'tip_on_pre_tax',
    'method',
    'person',
    'percent',
    'custom_amount',
    'total',
    'created_at',
    'bill_id',
    'is_payer',
    'paid_back',
  ],
} as const;

export type FileKind = keyof typeof COLUMNS;

/** What people's own lists say in a column of its own, and an export does not. */
type ListColumn = 'active' | 'archived' | 'type' | 'autopay' | 'paid';

export type Column = (typeof COLUMNS)[FileKind][number] | ListColumn;

/** Where each column is in a file. */
export type Positions = Partial<Record<Column, number>>;

/** A header with all of these is the app's own, from any version. */
export const OWN_HEADERS: [FileKind, Column[]][] = [
  ['bills', ['id', 'name', 'amount', 'first_due_date', 'repeat_unit', 'earlier_periods', 'created_at']],
  ['payments', ['id', 'bill_id', 'due_date', 'paid_date', 'amount', 'state', 'created_at']],
  ['splits', ['id', 'person', 'subtotal', 'method']],
];

export const DATE_COLUMNS: Column[] = [
  'first_due_date',
  'paused_on',
  'next_due_date',
  'starts_on',
  'ends_on',
  'autopay_from',
  'due_date',
  'paid_date',
];
export const NUMBER_COLUMNS: Column[] = [
  'amount',
  'subtotal',
  'tax',
  'tip_percent',
  'percent',
  'custom_amount',
  'total',
];

/**
 * Text that a spreadsheet would run gets a leading apostrophe. So does text that only looks guarded
 * already, which lets the import remove exactly one.
 */
export const NEEDS_GUARD = /^'*[=+\-@\t\r＝＋－＠]/;

export const withoutGuard = (cell: string): string =>
  cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
