import { monthOf } from '@/domain/calendar/day';
import { listedOn, type Payment } from '@/domain/payments/payment';
import { PAYMENT_FIELDS } from '@/domain/records/paymentFields';
import { foldForSearch } from '@/domain/text/text';
import type { SqlConnection, SqlValue } from '@/platform/sqlite';
import { clause, selectJson, type Clause } from './clause';
import { insertEach } from './insertRows';
import { columnsOf, recordAsJson, type Columns } from './recordSql';

/** The columns of the index `payments_in_order`. No two payments share them, so paging cannot drop or repeat a row. */
export const PAYMENT_ORDER = ['listed_on', 'due_date', 'bill_id', 'settles', 'id'] as const;

export const orderKeyOf = (payment: Payment): SqlValue[] => [
  listedOn(payment),
  payment.dueDate,
  payment.billId,
  Number(payment.settles),
  payment.id,
];

const PAYMENT_AS_JSON = recordAsJson(PAYMENT_FIELDS);

/** As one value, which crosses from SQLite far faster than a row each. `which` follows `FROM payments`, and sets their order. */
export const paymentsAsJson = (which: Clause): Clause =>
  clause`(SELECT json_group_array(${PAYMENT_AS_JSON}) FROM (SELECT * FROM payments ${which}))`;

export const selectPayments = async (sql: SqlConnection, which: Clause): Promise<Payment[]> =>
  (await selectJson<{ payments: Payment[] }>(sql, clause`SELECT ${paymentsAsJson(which)} AS payments`))
    .payments;

const PAYMENT_COLUMNS: Columns<Payment> = {
  ...columnsOf(PAYMENT_FIELDS),
  search_note: ({ note }) => note && foldForSearch(note),
  listed_on: listedOn,
  listed_month: (payment) => monthOf(listedOn(payment)),
};

export const insertPayments = (
  sql: SqlConnection,
  payments: readonly Payment[],
  onInserted?: (count: number) => Promise<void> | void,
): Promise<void> => insertEach(sql, 'payments', PAYMENT_COLUMNS, payments, onInserted);
