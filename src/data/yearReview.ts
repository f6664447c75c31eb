import type { Day, Month } from '@/domain/day';
import { yearOf, yearRange } from '@/domain/history';
import { daysComparedWith, type PriceRise, type StoredYear } from '@/domain/yearReview';
import type { SqlConnection } from '@/platform/sqlite';
import { clause, selectJson, type Clause } from './clause';
import { listedInByMonth } from './paymentFilter';
import { DATE_TOTAL, PRICED, toMoney } from './tallies';

type CostCells = [
  billId: string,
  currency: string,
  paymentCount: number,
  amount: number,
  isEstimate: number,
  amountBefore: number,
  wasEstimate: number,
];

interface YearColumns {
  firstMonth: Month | null;
  costs: CostCells[];
  rises: PriceRise[];
}

/** In a query of `bills`: the price of the bill's first date that `dates` chooses and orders. */
const price = (dates: Clause): Clause => clause`
  (SELECT json_object('dueDate', due_date, 'amount', ${DATE_TOTAL}, 'currency', currency)
   FROM payments WHERE bill_id = bills.id AND ${PRICED} AND ${dates} LIMIT 1)`;

export async function selectYear(sql: SqlConnection, year: number, today: Day): Promise<StoredYear> {
  const { from, to } = yearRange(year);
  const compared = daysComparedWith(year, today);
  const { firstMonth, costs, rises } = await selectJson<YearColumns>(
    sql,
    clause`WITH
      paid AS (
        SELECT bill_id, currency, amount_paid, is_estimate, listed_on >= ${from} AS now FROM payments
        WHERE state = 'paid' AND ${listedInByMonth({ from: compared.from, to })} AND (now OR listed_on <= ${compared.to})),
      prices AS MATERIALIZED (
        SELECT id, ${price(clause`due_date BETWEEN ${from} AND ${to} ORDER BY due_date DESC`)} AS latest,
          coalesce(${price(clause`due_date < ${from} ORDER BY due_date DESC`)},
            ${price(clause`due_date >= ${from} ORDER BY due_date`)}) AS earlier
        FROM bills)
    SELECT (SELECT json_quote(listed_month) FROM payments WHERE state = 'paid' ORDER BY listed_month LIMIT 1) AS firstMonth,
      (SELECT json_group_array(json(cells)) FROM (
        SELECT json_array(bill_id, currency, sum(now), sum(amount_paid * now), max(is_estimate * now),
          sum(amount_paid * NOT now), max(is_estimate * NOT now)) AS cells
        FROM paid GROUP BY +bill_id, currency)) AS costs,
      (SELECT json_group_array(json_object('billId', id, 'before', json(earlier), 'after', json(latest), 'spread',
          json((SELECT json_array(count(*), count(DISTINCT ${DATE_TOTAL})) FROM payments
            WHERE bill_id = prices.id AND ${PRICED} AND due_date BETWEEN ${compared.from} AND ${to}))))
        FROM prices
        WHERE latest ->> 'amount' > earlier ->> 'amount' AND latest ->> 'currency' = earlier ->> 'currency') AS rises`,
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
    rises,
  };
}
