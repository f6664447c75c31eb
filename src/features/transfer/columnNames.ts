import type { Matchable } from '@/domain/listImport/columnScores';
import type { Table } from '@/domain/listImport/table';
import type { Locale } from '@/i18n/locale';

const VALUE_SHOWN = 60;

/** Enough of a cell to find it by. */
export const excerpt = (cell: string): string =>
  cell.length > VALUE_SHOWN ? `${[...cell.slice(0, VALUE_SHOWN + 1)].slice(0, -1).join('')}…` : cell;

const KEYS = {
  name: 'field.name',
  bill_name: 'filter.bill',
  amount: 'field.amount',
  first_due_date: 'importField.dueDate',
  due_date: 'importField.dueDate',
  repeat_unit: 'field.repeat',
  repeat_every: 'field.interval',
  currency: 'field.currency',
  category: 'field.category',
  notes: 'field.notes',
  note: 'field.notes',
  status: 'filter.status',
  state: 'filter.status',
  paid: 'status.paid',
  paid_date: 'payment.paidDate',
  amount_paid: 'importField.amountPaid',
  active: 'importField.active',
  archived: 'bill.finished',
  type: 'importField.type',
  autopay: 'bill.autopay',
  varies: 'importField.varies',
  ends_on: 'importField.endsOn',
  instalments: 'importField.instalments',
  reminder_days: 'reminders.title',
} as const satisfies Record<Matchable, string>;

export const isMatchable = (column?: string): column is Matchable => column !== undefined && column in KEYS;

/** What the app uses a column for. */
export const meaningName = ({ t }: Locale, column: Matchable): string => t(KEYS[column]);

/** What the file calls it. */
export const headerName = ({ t }: Locale, { headers }: Table, position: number): string =>
  excerpt(headers[position] ?? '') || t('importReview.column', { number: position + 1 });

/** Its first value, which tells columns apart where headers do not. */
export const firstValue = ({ rows }: Table, position: number): string =>
  excerpt(rows.find(({ cells }) => cells[position]?.trim())?.cells[position]?.trim() ?? '');
