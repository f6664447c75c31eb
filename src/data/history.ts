import type { MonthTally, PaymentFilter } from '@/domain/history/history';
import type { Payment } from '@/domain/payments/payment';
import { allOf, clause, fixed, selectJson, type Clause } from './clause';
import type { Database } from './database';
import { conditionFor, foundBillIds, listedInByMonth } from './paymentFilter';
import { orderKeyOf, PAYMENT_ORDER, paymentsAsJson, selectPayments } from './paymentRows';
import { talliesAsJson, tallyRows, toTally, type TallyCells } from './tallies';

export interface History {
  /** Newest first. */
  payments: Payment[];
  /** Of everything that matches, listed or not. Oldest month first. */
  tallies: MonthTally[];
  /** The bills that a search found. Null without one. */
  foundBillIds: string[] | null;
}

interface Page {
  limit: number;
  after?: Payment;
}

export interface HistoryRepository {
  /** The first payments, with the totals of all. */
  getHistory: (filter: PaymentFilter, limit: number) => Promise<History>;
  /** Newest first, from after the given payment. With no `limit`, all of them. */
  listPayments: (filter: PaymentFilter, page?: Page) => Promise<Payment[]>;
}

interface HistoryColumns extends Pick<History, 'foundBillIds'> {
  payments: Payment[];
  tallies: TallyCells[];
}

const NEWEST_FIRST = fixed(PAYMENT_ORDER.map((column) => `${column} DESC`).join(', '));

function pageOf(filter: PaymentFilter, { limit, after }: Page): Clause {
  const isLater = after !== undefined && {
    text: `(${PAYMENT_ORDER.join(', ')}) < (?, ?, ?, ?, ?)`,
    values: orderKeyOf(after),
  };
  return clause`WHERE ${allOf(conditionFor(filter), isLater)} ORDER BY ${NEWEST_FIRST} LIMIT ${limit}`;
}

export const createHistoryRepository = ({ read }: Database): HistoryRepository => ({
  getHistory: (filter, limit) =>
    read(async (sql) => {
      const { payments, tallies, ...found } = await selectJson<HistoryColumns>(
        sql,
        clause`SELECT ${paymentsAsJson(pageOf(filter, { limit }))} AS payments,
          ${talliesAsJson(tallyRows(conditionFor(filter, listedInByMonth)))} AS tallies,
          ${foundBillIds(filter.search)} AS foundBillIds`,
      );
      return { payments, tallies: tallies.map(toTally), ...found };
    }),

  listPayments: (filter, page = { limit: -1 }) => read((sql) => selectPayments(sql, pageOf(filter, page))),
});
