import type { Day, Month } from '@/domain/calendar/day';
import { presetRange } from '@/domain/history/history';
import type { CurrencySpan, Spending } from '@/domain/history/spending';
import type { SqlConnection } from '@/platform/sqlite';
import { clause, selectJson, type Clause } from './clause';
import { listedInByMonth } from './paymentFilter';
import { toMoney } from './tallies';

type MonthCells = [month: Month, amount: number, currency: string, isEstimate: number];

interface SpendingColumns {
  spans: CurrencySpan[];
  months: MonthCells[];
  categories: [categoryId: number, ...MonthCells][];
}

/** The next month and currency with a payment, as one text: `2027-03USD`. A `~` sorts after every code. */
const keyAfter = (key: Clause): Clause => clause`(SELECT listed_month || currency FROM payments
  WHERE (listed_month, currency) >= (substr(${key}, 1, 7), substr(${key}, 8) || '~') AND state = 'paid'
  ORDER BY listed_month, currency LIMIT 1)`;

/** It adds up only the months that are shown. To find the others, it hops through the index a month at a time. */
export async function selectSpending(sql: SqlConnection, month: Month | null, today: Day): Promise<Spending> {
  const { spans, months, categories } = await selectJson<SpendingColumns>(
    sql,
    clause`WITH RECURSIVE
      hops(key) AS (SELECT ${keyAfter(clause`''`)} UNION ALL SELECT ${keyAfter(clause`key`)} FROM hops WHERE key NOT NULL),
      spans AS MATERIALIZED (
        SELECT substr(key, 8) AS currency, substr(min(key), 1, 7) AS first, substr(max(key), 1, 7) AS latest
        FROM hops WHERE key NOT NULL GROUP BY 1 ORDER BY 1)
    SELECT
      (SELECT json_group_array(json_object('currency', currency, 'first', first, 'latest', latest)) FROM spans) AS spans,
      (SELECT json_group_array(json(cells)) FROM (
        SELECT json_array(listed_month, sum(amount_paid), currency, max(is_estimate)) AS cells FROM payments
        WHERE state = 'paid' AND ${listedInByMonth(presetRange('last12Months', today))}
        GROUP BY listed_month, currency)) AS months,
      (SELECT json_group_array(json(cells)) FROM (
        SELECT json_array(category_id, listed_month, sum(amount_paid), currency, max(is_estimate)) AS cells
        FROM spans CROSS JOIN payments USING (currency) CROSS JOIN bills ON bills.id = bill_id
        WHERE listed_month = coalesce(${month}, latest) AND state = 'paid'
        GROUP BY currency, category_id ORDER BY sum(amount_paid) DESC, category_id)) AS categories`,
  );
  return {
    spans,
    months: months.map(([month, ...money]) => ({ month, ...toMoney(...money) })),
    month,
    categories: categories.map(([categoryId, month, ...money]) => ({
      month,
      categoryId,
      ...toMoney(...money),
    })),
  };
}
