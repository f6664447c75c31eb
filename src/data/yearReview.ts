import type { Day, Month } from '@/domain/calendar/day';
import { rangeAYearBefore, yearOf, yearRange, type DayRange } from '@/domain/history/history';
import { daysSoFar, type StoredYear } from '@/domain/history/yearReview';
import type { SqlConnection } from '@/platform/sqlite';
import { allOf, clause, selectJson, type Clause } from './clause';
import { inCategory, listedInByMonth } from './paymentFilter';
import { toMoney } from './tallies';

type SumCells = [amount: number, isEstimate: number];
type CostCells = [
  billId: string,
  currency: string,
  paymentCount: number,
  paid: SumCells,
  paidCompared: SumCells,
  paidBefore: SumCells,
];

interface YearColumns {
  firstMonthOfAll: Month | null;
  firstMonth: Month | null;
  costs: CostCells[];
}

const PAID = clause`state = 'paid'`;

const firstMonthOf = (which: Clause): Clause =>
  clause`(SELECT listed_month FROM payments WHERE ${which} ORDER BY listed_month LIMIT 1)`;

const sumWhere = (flag: Clause): Clause =>
  clause`json_array(sum(amount_paid * ${flag}), max(is_estimate * ${flag}))`;

/** Reads the year and the days that it is compared with, from the index by month alone. */
export async function selectYear(
  sql: SqlConnection,
  year: number,
  today: Day,
  categoryId?: number,
): Promise<StoredYear> {
  const chosen = allOf(PAID, inCategory(categoryId));
  const paidIn = (range: DayRange): Clause =>
    clause`FROM payments WHERE ${chosen} AND ${listedInByMonth(range)}`;
  const { firstMonthOfAll, firstMonth, costs } = await selectJson<YearColumns>(
    sql,
    clause`WITH
      start AS MATERIALIZED (SELECT ${firstMonthOf(chosen)} AS month),
      paid AS (
        SELECT bill_id, currency, amount_paid, is_estimate, 1 AS now,
          listed_month >= (SELECT (substr(month, 1, 4) + 1) || substr(month, 5) FROM start) AS compared
        ${paidIn(yearRange(year))}
        UNION ALL
        SELECT bill_id, currency, amount_paid, is_estimate, 0, 0 ${paidIn(rangeAYearBefore(daysSoFar(year, today)))})
    SELECT
      json_quote(${firstMonthOf(PAID)}) AS firstMonthOfAll,
      (SELECT json_quote(month) FROM start) AS firstMonth,
      (SELECT json_group_array(json(cells)) FROM (
        SELECT json_array(bill_id, currency, sum(now),
          ${sumWhere(clause`now`)}, ${sumWhere(clause`compared`)}, ${sumWhere(clause`(NOT now)`)}) AS cells
        FROM paid GROUP BY bill_id, currency)) AS costs`,
  );
  return {
    year,
    firstYear: firstMonthOfAll === null ? null : yearOf(firstMonthOfAll),
    firstMonth,
    costs: costs.map(([billId, currency, paymentCount, paid, paidCompared, paidBefore]) => ({
      billId,
      paymentCount,
      paid: toMoney(paid[0], currency, paid[1]),
      paidCompared: toMoney(paidCompared[0], currency, paidCompared[1]),
      paidBefore: toMoney(paidBefore[0], currency, paidBefore[1]),
    })),
  };
}
