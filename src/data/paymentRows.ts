import { monthOf } from '@/domain/calendar/day';
import { listedOn, outcomeOf, type Payment } from '@/domain/payments/payment';
import { foldForSearch } from '@/domain/text/text';
import type { SqlConnection, SqlValue } from '@/platform/sqlite';
import { clause, fixed, selectJson, type Clause } from './clause';

/** The columns of the index `payments_in_order`. No two payments share them, so paging cannot drop or repeat a row. */
export const PAYMENT_ORDER = ['listed_on', 'due_date', 'bill_id', 'settles', 'id'] as const;

export const orderKeyOf = (payment: Payment): SqlValue[] => [
  listedOn(payment),
  payment.dueDate,
  payment.billId,
  Number(payment.settles),
  payment.id,
];

/** Any number of payments cross from SQLite as one value, which costs far less than a row each. */
const PAYMENTS_AS_JSON =
  fixed(`json_group_array(json_array(id, bill_id, due_date, paid_date, amount_paid, currency,
  settles, is_automatic, is_corrected, is_estimate, note, created_at))`);

export type PaymentCells = [
  string,
  string,
  string,
  string | null,
  number,
  string,
  number,
  number,
  number,
  number,
  string,
  string,
];

export const toPayments = (rows: readonly PaymentCells[]): Payment[] =>
  rows.map(
    ([
      id,
      billId,
      dueDate,
      paidDate,
      amount,
      currency,
      settles,
      automatic,
      corrected,
      estimate,
      note,
      createdAt,
    ]) => ({
      id,
      billId,
      dueDate,
      currency,
      ...outcomeOf(dueDate, paidDate, amount, settles === 1),
      isAutomatic: automatic === 1,
      isCorrected: corrected === 1,
      isEstimate: estimate === 1,
      note,
      createdAt,
    }),
  );

/** `which` is what follows `FROM payments`, and sets their order. */
export const paymentsAsJson = (which: Clause): Clause =>
  clause`(SELECT ${PAYMENTS_AS_JSON} FROM (SELECT * FROM payments ${which}))`;

export async function selectPayments(sql: SqlConnection, which: Clause): Promise<Payment[]> {
  const { payments } = await selectJson<{ payments: PaymentCells[] }>(
    sql,
    clause`SELECT ${paymentsAsJson(which)} AS payments`,
  );
  return toPayments(payments);
}

export const toPaymentRow = (payment: Payment): Record<string, SqlValue> => ({
  id: payment.id,
  bill_id: payment.billId,
  due_date: payment.dueDate,
  paid_date: payment.paidDate,
  amount_paid: payment.amountPaid,
  currency: payment.currency,
  state: payment.state,
  settles: Number(payment.settles),
  on_time: Number(payment.onTime),
  is_automatic: Number(payment.isAutomatic),
  is_corrected: Number(payment.isCorrected),
  is_estimate: Number(payment.isEstimate),
  note: payment.note,
  search_note: payment.note && foldForSearch(payment.note),
  listed_on: listedOn(payment),
  listed_month: monthOf(listedOn(payment)),
  created_at: payment.createdAt,
});
