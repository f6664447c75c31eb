import type { Day, Month } from '@/domain/day';
import { yearOf, yearRange } from '@/domain/history';
import { daysComparedWith, type Price, type StoredYear } from '@/domain/yearReview';
import type { SqlConnection } from '@/platform/sqlite';
import { clause, selectJson } from './clause';
import { listedInByMonth } from './paymentFilter';
import { DATE_TOTAL, PRICED, toMoney } from './tallies';

/** A due date and what it cost, as one text, so that `max` finds the latest date's price. */
type PriceText = `${Day} ${number}`;

interface BillCells {
  billId: string;
  currency: string;
  paymentCount: number;
  paid: [amount: number, isEstimate: number];
  paidBefore: [amount: number, isEstimate: number];
  before: PriceText | null;
  after: PriceText | null;
  dateCount: number;
  amountCount: number;
}

function toPrice(text: PriceText, currency: string): Price {
  const [dueDate = '', amount] = text.split(' ');
  return { dueDate, amount: Number(amount), currency };
}

/** One pass over the two years in the index by month. It reads no other payment, and none of the table. */
export async function selectYear(sql: SqlConnection, year: number, today: Day): Promise<StoredYear> {
  const { from, to } = yearRange(year);
  const compared = daysComparedWith(year, today);
  const { firstMonth, bills } = await selectJson<{ firstMonth: Month | null; bills: BillCells[] }>(
    sql,
    clause`WITH paid AS MATERIALIZED (
      SELECT bill_id, currency, due_date, amount_paid, is_estimate, iif(${PRICED}, ${DATE_TOTAL}, NULL) AS price,
        listed_on >= ${from} AS now, listed_on <= ${compared.to} AS was
      FROM payments WHERE state = 'paid' AND ${listedInByMonth({ from: compared.from, to })})
    SELECT
      (SELECT json_quote(listed_month) FROM payments WHERE state = 'paid' ORDER BY listed_month LIMIT 1) AS firstMonth,
      (SELECT json_group_array(json(cells)) FROM (
        SELECT json_object('billId', bill_id, 'currency', currency, 'paymentCount', sum(now),
          'paid', json_array(sum(amount_paid * now), max(is_estimate * now)),
          'paidBefore', json_array(sum(amount_paid * was), max(is_estimate * was)),
          'before', coalesce(max(due_date || ' ' || price) FILTER (WHERE NOT now), min(due_date || ' ' || price)),
          'after', max(due_date || ' ' || price) FILTER (WHERE now),
          'dateCount', count(price), 'amountCount', count(DISTINCT price)) AS cells
        FROM paid GROUP BY bill_id, currency HAVING max(now OR was))) AS bills`,
  );
  return {
    year,
    firstYear: firstMonth === null ? null : yearOf(firstMonth),
    costs: bills.map(({ billId, currency, paymentCount, paid, paidBefore }) => ({
      billId,
      paymentCount,
      paid: toMoney(paid[0], currency, paid[1]),
      paidBefore: toMoney(paidBefore[0], currency, paidBefore[1]),
    })),
    prices: bills.flatMap(({ billId, currency, before, after, dateCount, amountCount }) =>
      before && after
        ? {
            billId,
            before: toPrice(before, currency),
            after: toPrice(after, currency),
            dateCount,
            amountCount,
          }
        : [],
    ),
  };
}
