import type { Month } from '@/domain/day';
import type { ListedPayment, MonthTally, PaymentFilter } from '@/domain/history';
import type { Money } from '@/domain/money';
import { listedOn, type Payment } from '@/domain/payment';
import type { Database } from './database';
import { conditionFor } from './paymentFilter';
import { fromPaymentRow, PAYMENT_COLUMNS, type PaymentRow } from './paymentRows';

export interface CategorySpending extends Money {
  categoryId: number;
}

export interface HistoryRepository {
  /** Newest first, from after the given payment. With no `limit`, all of them. */
  listPayments: (
    filter: PaymentFilter,
    page?: { limit: number; after?: Payment },
  ) => Promise<ListedPayment[]>;
  /** Oldest month first. */
  tallyPayments: (filter: PaymentFilter) => Promise<MonthTally[]>;
  /** The two counts behind the on-time figure of all payments. */
  countOnTime: () => Promise<{ paidCount: number; onTimeCount: number }>;
  /** Largest first. */
  spendingByCategory: (month: Month, currency: string) => Promise<CategorySpending[]>;
}

const COUNTS =
  "count(*) FILTER (WHERE state = 'paid') AS paidCount, coalesce(sum(on_time), 0) AS onTimeCount";

export const createHistoryRepository = ({ read }: Database): HistoryRepository => ({
  listPayments: (filter, page) =>
    read(async (sql) => {
      const { where, values } = conditionFor(filter);
      const after = page?.after;
      // A bill has one payment for a due date, so this key is unique and paging cannot drop or repeat a row.
      const rows = await sql.all<PaymentRow<ListedPayment>>(
        `SELECT ${PAYMENT_COLUMNS}, name AS billName, category_id AS categoryId
         FROM payments CROSS JOIN bills ON bills.id = bill_id
         WHERE ${where} ${after ? 'AND (listed_on, due_date, bill_id) < (?, ?, ?)' : ''}
         ORDER BY listed_on DESC, due_date DESC, bill_id DESC LIMIT ?`,
        [...values, ...(after ? [listedOn(after), after.dueDate, after.billId] : []), page?.limit ?? -1],
      );
      return rows.map(fromPaymentRow);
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

  countOnTime: () =>
    read(async (sql) => {
      const [counts] = await sql.all<{ paidCount: number; onTimeCount: number }>(
        `SELECT ${COUNTS} FROM payments`,
      );
      return counts ?? { paidCount: 0, onTimeCount: 0 };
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
