import type { Day } from '@/domain/day';
import type { PaymentFilter } from '@/domain/history';
import type { Money } from '@/domain/money';
import type { Payment } from '@/domain/payment';
import { punctualityOf, type DueDateTally, type Punctuality } from '@/domain/punctuality';
import type { Database } from './database';
import { conditionFor } from './paymentFilter';
import { selectPayments } from './paymentRows';

export interface LateBill {
  billId: string;
  name: string;
  categoryId: number;
  lateCount: number;
  paidCount: number;
}

export interface AmountChange {
  before: Money;
  after: Money;
  /** The first due date that was paid at the new amount. */
  since: Day;
}

export interface InsightRepository {
  getPunctuality: (filter: PaymentFilter) => Promise<Punctuality>;
  listMostOftenLate: (filter: PaymentFilter, limit: number) => Promise<LateBill[]>;
  /** A bill's latest settled dates, oldest first. */
  listLatestDates: (billId: string, limit: number) => Promise<Payment[]>;
  /** The latest time that the amount paid differed from the one before. */
  getLatestAmountChange: (billId: string) => Promise<AmountChange | null>;
}

export const createInsightRepository = ({ read }: Database): InsightRepository => ({
  getPunctuality: (filter) =>
    read(async (sql) => {
      const { where, values } = conditionFor(filter);
      const dates = await sql.all<DueDateTally>(
        `SELECT sum(on_time) AS onTimeCount, sum(1 - on_time) AS lateCount,
           sum(iif(on_time, 0, julianday(paid_date) - julianday(due_date))) AS daysLate
         FROM payments WHERE state = 'paid' AND settles AND ${where} GROUP BY due_date ORDER BY due_date`,
        values,
      );
      return punctualityOf(dates);
    }),

  listMostOftenLate: (filter, limit) =>
    read((sql) => {
      const { where, values } = conditionFor(filter);
      return sql.all<LateBill>(
        `SELECT billId, name, category_id AS categoryId, lateCount, paidCount
         FROM (SELECT bill_id AS billId, sum(1 - on_time) AS lateCount, count(*) AS paidCount
               FROM payments WHERE state = 'paid' AND settles AND ${where} GROUP BY bill_id)
         JOIN bills ON id = billId WHERE lateCount > 0 ORDER BY lateCount DESC, paidCount, search_name, id LIMIT ?`,
        [...values, limit],
      );
    }),

  listLatestDates: (billId, limit) =>
    read(async (sql) => {
      const latest = 'WHERE bill_id = ? AND settles ORDER BY due_date DESC LIMIT ?';
      return (await selectPayments(sql, latest, [billId, limit])).reverse();
    }),

  getLatestAmountChange: (billId) =>
    read(async (sql) => {
      const [row] = await sql.all<Money & { since: Day; oldAmount: number; oldCurrency: string }>(
        `SELECT * FROM (
           SELECT due_date AS since, amount_paid AS amount, currency,
             lag(amount_paid) OVER earlier AS oldAmount, lag(currency) OVER earlier AS oldCurrency
           FROM payments WHERE bill_id = ? AND state = 'paid' WINDOW earlier AS (ORDER BY due_date))
         WHERE amount != oldAmount OR currency != oldCurrency ORDER BY since DESC LIMIT 1`,
        [billId],
      );
      if (!row) return null;
      return {
        before: { amount: row.oldAmount, currency: row.oldCurrency },
        after: { amount: row.amount, currency: row.currency },
        since: row.since,
      };
    }),
});
