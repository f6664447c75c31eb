import type { Day, Month } from '@/domain/calendar/day';
import { yearOf, yearRange } from '@/domain/history/history';
import { daysComparedWith, type Price, type StoredYear } from '@/domain/history/yearReview';
import type { SqlConnection } from '@/platform/sqlite';
import { clause, selectJson } from './clause';
import { listedInByMonth } from './paymentFilter';
import { DATE_TOTAL, PRICED, toMoney } from './tallies';

/** A due date and what it cost, as one text, so that `max` finds the latest date's price. */
type PriceText = `${Day} ${number}`;

type CostCells = [
  billId: string,
  currency: string,
  paymentCount: number,
  amount: number,
  isEstimate: number,
  amountBefore: number,
  wasEstimate: number,
];

type RiseCells = [
  billId: string,
  currency: string,
  before: PriceText,
  after: PriceText,
  dates: number,
  amounts: number,
];

interface YearColumns {
  firstMonth: Month | null;
  costs: CostCells[];
  rises: RiseCells[];
}

function toPrice(text: PriceText, currency: string): Price {
  const [dueDate = '', amount] = text.split(' ');
  return { dueDate, amount: Number(amount), currency };
}

/** One pass over the two years in the index by month. It reads no other payment, and none of the table. */
export async function selectYear(sql: SqlConnection, year: number, today: Day): Promise<StoredYear> {
  const { from, to } = yearRange(year);
  const compared = daysComparedWith(year, today);
  const { firstMonth, costs, rises } = await selectJson<YearColumns>(
    sql,
    clause`WITH
      paid AS MATERIALIZED (
        SELECT bill_id, currency, due_date, amount_paid, is_estimate, iif(${PRICED}, ${DATE_TOTAL}, NULL) AS price,
          listed_on >= ${from} AS now, listed_on <= ${compared.to} AS was
        FROM payments WHERE state = 'paid' AND ${listedInByMonth({ from: compared.from, to })}),
      by_bill AS MATERIALIZED (
        SELECT bill_id, currency, count(price) AS dates, count(DISTINCT price) AS amounts,
          json_array(bill_id, currency, sum(now), sum(amount_paid * now), max(is_estimate * now),
            sum(amount_paid * was), max(is_estimate * was)) AS cost,
          coalesce(max(due_date || ' ' || price) FILTER (WHERE NOT now), min(due_date || ' ' || price)) AS earlier,
          max(due_date || ' ' || price) FILTER (WHERE now) AS latest
        FROM paid GROUP BY bill_id, currency HAVING max(now OR was))
    SELECT
      (SELECT json_quote(listed_month) FROM payments WHERE state = 'paid' ORDER BY listed_month LIMIT 1) AS firstMonth,
      (SELECT json_group_array(json(cost)) FROM by_bill) AS costs,
      (SELECT json_group_array(json_array(bill_id, currency, earlier, latest, dates, amounts)) FROM by_bill
        WHERE latest > earlier AND CAST(substr(latest, 12) AS INTEGER) > CAST(substr(earlier, 12) AS INTEGER)) AS rises`,
  );
  return {
    year,
    firstYear: firstMonth === null ? null : yearOf(firstMonth),
    costs: costs.map(([billId, currency, paymentCount, amount, isEstimate, amountBefore, wasEstimate]) => ({
      billId,
      paymentCount,
      paid: toMoney(amount, currency, isEstimate),
      paidBefore: toMoney(amountBefore, currency, wasEstimate),
    })),
    rises: rises.map(([billId, currency, before, after, dateCount, amountCount]) => ({
      billId,
      before: toPrice(before, currency),
      after: toPrice(after, currency),
      dateCount,
      amountCount,
    })),
  };
}
