import type { Day } from '@/domain/day';
import { outcomeOf, type Payment } from '@/domain/payment';
import { Refusal } from '@/domain/refusal';
import { openDateOn, openDates } from '@/domain/schedule';
import { refreshNextDueDate, requireBill, storeNextDueDate } from './billRows';
import type { Database } from './database';
import { insertRows } from './insertRows';
import { fromPaymentRow, PAYMENT_COLUMNS, toPaymentRow, type PaymentRow } from './paymentRows';
import { timestamp, type Stamps } from './stamps';

export interface Settlement {
  dueDate: Day;
  /** Null skips the date. */
  paidDate: Day | null;
  /** In full when left out. */
  amount?: number;
}

export interface PaymentRepository {
  /** Refuses, and writes nothing, unless every date is open. That is what keeps a date from being paid twice. */
  settle: (billId: string, settlements: readonly Settlement[]) => Promise<Payment[]>;
  correctPayment: (id: string, paidDate: Day | null, amount: number) => Promise<void>;
  /** Opens their dates again. */
  deletePayments: (billId: string, ids: readonly string[]) => Promise<void>;
  /** Puts back a deleted payment as it was. */
  restorePayment: (payment: Payment) => Promise<void>;
}

export function createPaymentRepository(database: Database, stamps: Stamps): PaymentRepository {
  function refuseFuture(paidDates: (Day | null)[]): void {
    const today = stamps.today();
    if (paidDates.some((paidDate) => paidDate !== null && paidDate > today))
      throw new Refusal('paidInFuture');
  }

  return {
    settle: (billId, settlements) =>
      database.write(async (sql) => {
        refuseFuture(settlements.map(({ paidDate }) => paidDate));
        const bill = await requireBill(sql, billId);
        const createdAt = timestamp(stamps);
        const payments = settlements.map(({ dueDate, paidDate, amount }): Payment => {
          const owed = openDateOn(bill, dueDate);
          if (!owed) throw new Refusal('notOwed');
          const outcome = outcomeOf(dueDate, paidDate, amount ?? owed.amount);
          return { id: stamps.newId(), billId, dueDate, currency: owed.currency, createdAt, ...outcome };
        });
        await insertRows(sql, 'payments', payments.map(toPaymentRow));
        const settledAhead = [...bill.settledAhead, ...payments.map(({ dueDate }) => dueDate)];
        await storeNextDueDate(
          sql,
          billId,
          openDates({ ...bill, settledAhead }, { max: 1 })[0]?.dueDate ?? null,
        );
        return payments;
      }),

    correctPayment: (id, paidDate, amount) =>
      database.write(async (sql) => {
        const [row] = await sql.all<PaymentRow>(`SELECT ${PAYMENT_COLUMNS} FROM payments WHERE id = ?`, [id]);
        if (!row) throw new Refusal('paymentGone');
        refuseFuture([paidDate]);
        await sql.run('DELETE FROM payments WHERE id = ?', [id]);
        await insertRows(sql, 'payments', [
          toPaymentRow({ ...fromPaymentRow(row), ...outcomeOf(row.dueDate, paidDate, amount) }),
        ]);
      }),

    deletePayments: (billId, ids) =>
      database.write(async (sql) => {
        const bill = await requireBill(sql, billId);
        await sql.run('DELETE FROM payments WHERE id IN (SELECT value FROM json_each(?))', [
          JSON.stringify(ids),
        ]);
        await refreshNextDueDate(sql, bill);
      }),

    restorePayment: (payment) =>
      database.write(async (sql) => {
        const bill = await requireBill(sql, payment.billId);
        const taken = await sql.all('SELECT 1 FROM payments WHERE bill_id = ? AND due_date = ?', [
          bill.id,
          payment.dueDate,
        ]);
        if (taken.length > 0) throw new Refusal('notOwed');
        await insertRows(sql, 'payments', [toPaymentRow(payment)]);
        await refreshNextDueDate(sql, bill);
      }),
  };
}
