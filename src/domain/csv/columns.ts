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
export type Column = (typeof COLUMNS)[FileKind][number];

/** The columns by which a header is recognised, tried in this order. One of each list must be there. */
export const REQUIRED: [FileKind, Column[][]][] = [
  ['splits', [['id'], ['person'], ['subtotal'], ['method']]],
  ['payments', [['bill_id', 'bill_name'], ['due_date'], ['paid_date']]],
  ['bills', [['name'], ['amount'], ['first_due_date']]],
];

/** Other headers that people type. Each counts only where the column's own header is missing. */
export const ALIASES: Record<FileKind, Partial<Record<Column, string[]>>> = {
  bills: {
    name: ['bill name', 'bill'],
    first_due_date: ['first due', 'due date', 'due', 'next due date', 'date'],
    repeat_unit: ['repeat', 'repeats', 'frequency'],
    reminder_days: ['reminder offsets', 'reminders'],
    category: ['category id'],
    notes: ['note'],
  },
  payments: { bill_name: ['bill', 'name'], amount: ['amount paid'], state: ['status'] },
  splits: {},
};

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
