import type { Month } from '@/domain/day';
import type { MonthTally, PaymentFilter } from '@/domain/history';
import type { Money } from '@/domain/money';
import type { Payment } from '@/domain/payment';
import type { Database } from './database';
import { conditionFor } from './paymentFilter';
import { orderKeyOf, PAYMENT_ORDER, selectPayments } from './paymentRows';

export interface CategorySpending extends Money {
  categoryId: number;
}

export interface HistoryRepository {
  /** Newest first, from after the given payment. With no `limit`, all of them. */
  listPayments: (filter: PaymentFilter, page?: { limit: number; after?: Payment }) => Promise<Payment[]>;
  /** Oldest month first. */
  tallyPayments: (filter: PaymentFilter) => Promise<MonthTally[]>;
  /** Largest first. */
  spendingByCategory: (month: Month, currency: string) => Promise<CategorySpending[]>;
}

const COUNTS =
  "count(*) FILTER (WHERE state = 'paid' AND settles) AS paidCount, coalesce(sum(on_time), 0) AS onTimeCount";

export const createHistoryRepository = ({ read }: Database): HistoryRepository => ({
  listPayments: (filter, page) =>
    read((sql) => {
      const { where, values } = conditionFor(filter);
      const after = page?.after;
      return selectPayments(
        sql,
        `WHERE ${where} ${after ? `AND (${PAYMENT_ORDER.join(', ')}) < (?, ?, ?, ?, ?)` : ''}
         ORDER BY ${PAYMENT_ORDER.map((column) => `${column} DESC`).join(', ')} LIMIT ?`,
        [...values, ...(after ? orderKeyOf(after) : []), page?.limit ?? -1],
      );
    }),

  tallyPayments: (filter) =>
    read((sql) => {
      const { where, values } = conditionFor(filter, { byMonth: true });
      return sql.all<MonthTally>(
        `SELECT listed_month AS month, currency, sum(amount_paid) AS amount, ${COUNTS},
           count(*) FILTER (WHERE state = 'skipped') AS skippedCount
         FROM payments WHERE ${where} GROUP BY listed_month, currency ORDER BY listed_month, currency`,
        values,
      );
    }),

  spendingByCategory: (month, currency) =>
    read((sql) =>
      sql.all<CategorySpending>(
        `SELECT category_id AS categoryId, currency, sum(amount_paid) AS amount
         FROM payments CROSS JOIN bills ON bills.id = bill_id
         WHERE listed_month = ? AND currency = ? AND state = 'paid'
         GROUP BY category_id ORDER BY amount DESC, category_id`,
        [month, currency],
      ),
    ),
});
