import { monthOf } from '@/domain/day';
import { listedOn, type Payment } from '@/domain/payment';
import type { SqlValue } from '@/platform/sqlite';

export const PAYMENT_COLUMNS = `payments.id, bill_id AS billId, due_date AS dueDate, paid_date AS paidDate,
  amount_paid AS amountPaid, currency, state, on_time AS onTime, payments.created_at AS createdAt`;

export type PaymentRow<Shape extends Payment = Payment> = Omit<Shape, 'onTime'> & { onTime: number };

export const fromPaymentRow = <Shape extends Payment>(row: PaymentRow<Shape>): Shape =>
  ({ ...row, onTime: row.onTime === 1 }) as Shape;

export const toPaymentRow = (payment: Payment): Record<string, SqlValue> => ({
  id: payment.id,
  bill_id: payment.billId,
  due_date: payment.dueDate,
  paid_date: payment.paidDate,
  amount_paid: payment.amountPaid,
  currency: payment.currency,
  state: payment.state,
  on_time: Number(payment.onTime),
  listed_on: listedOn(payment),
  listed_month: monthOf(listedOn(payment)),
  created_at: payment.createdAt,
});
