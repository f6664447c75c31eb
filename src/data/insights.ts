import type { Day } from '@/domain/calendar/day';
import { presetRange, rangeAYearBefore, type DayRange } from '@/domain/history/history';
import {
  comparedRange,
  LATEST_DATES,
  type RecordScope,
  type StoredRecord,
} from '@/domain/history/onTimeRecord';
import type { StoredYear } from '@/domain/history/yearReview';
import { allOf, clause, fixed, selectJson, type Clause } from './clause';
import type { Database } from './database';
import { COUNTED, foundBillIds, listedInByMonth, ofBills } from './paymentFilter';
import {
  COUNTS,
  DATE_TOTAL,
  PRICED,
  talliesAsJson,
  tallyRows,
  toCounts,
  toTally,
  type CountCells,
  type TallyCells,
} from './tallies';
import { selectYear } from './yearReview';

export interface InsightRepository {
  getRecord: (scope: RecordScope, today: Day) => Promise<StoredRecord>;
  getYear: (year: number, today: Day) => Promise<StoredYear>;
}

interface RecordColumns extends Pick<StoredRecord, 'foundBillIds' | 'dates' | 'lateBills' | 'trail'> {
  tallies: TallyCells[];
  counts: CountCells;
  recent: CountCells;
  yearBefore: CountCells;
}

const countsIn = (range: Partial<DayRange>, bills: Clause): Clause =>
  clause`(SELECT ${COUNTS} FROM payments WHERE ${listedInByMonth(range)} AND ${bills})`;

/** By due date, since by paid date a range would lose a payment for being late. */
const datesDueIn = (range: DayRange | undefined, bills: Clause): Clause => clause`
  (SELECT json_group_array(json_array(due_date, on_time, late, days_late)) FROM (
    SELECT due_date, sum(on_time) AS on_time, sum(1 - on_time) AS late,
      sum(iif(on_time, 0, julianday(listed_on) - julianday(due_date))) AS days_late
    FROM payments
    WHERE ${allOf(COUNTED, bills, range !== undefined && clause`due_date BETWEEN ${range.from} AND ${range.to}`)}
    GROUP BY due_date ORDER BY due_date))`;

const lateBillsIn = (range: DayRange, bills: Clause): Clause => clause`
  (SELECT json_group_array(json_object('billId', bill_id, 'lateCount', late, 'paidCount', paid)) FROM (
    SELECT bill_id, late, paid FROM (
      SELECT bill_id, sum(1 - on_time) AS late, count(*) AS paid FROM payments
      WHERE ${allOf(COUNTED, listedInByMonth(range), bills)} GROUP BY +bill_id HAVING late > 0)
    CROSS JOIN bills ON id = bill_id ORDER BY late DESC, paid, search_name, id))`;

const trailOf = (billId: string): Clause => clause`json_object(
  'latestDates', json((SELECT json_group_array(
      json_object('dueDate', due_date, 'paidDate', paid_date, 'amount', total, 'currency', currency))
    FROM (SELECT due_date, paid_date, currency, ${DATE_TOTAL} AS total FROM payments
      WHERE bill_id = ${billId} AND settles ORDER BY due_date DESC LIMIT ${LATEST_DATES}))),
  'amountChange', json((SELECT json_object('since', due_date,
      'before', json_object('amount', old_total, 'currency', old_currency),
      'after', json_object('amount', total, 'currency', currency))
    FROM (SELECT *, lag(total) OVER earlier AS old_total, lag(currency) OVER earlier AS old_currency
      FROM (SELECT due_date, currency, ${DATE_TOTAL} AS total FROM payments WHERE bill_id = ${billId} AND ${PRICED})
      WINDOW earlier AS (ORDER BY due_date))
    WHERE total != old_total OR currency != old_currency ORDER BY due_date DESC LIMIT 1)))`;

export const createInsightRepository = ({ read }: Database): InsightRepository => ({
  getRecord: (scope, today) =>
    read(async (sql) => {
      const [bills, compared] = [ofBills(scope), comparedRange(scope.range, today)];
      const { tallies, counts, recent, yearBefore, ...rest } = await selectJson<RecordColumns>(
        sql,
        clause`SELECT ${foundBillIds(scope.search)} AS foundBillIds,
          ${talliesAsJson(tallyRows(allOf(listedInByMonth(presetRange('last12Months', today)), bills)))} AS tallies,
          ${countsIn(scope.range ?? {}, bills)} AS counts,
          ${countsIn(compared, bills)} AS recent,
          ${countsIn(rangeAYearBefore(compared), bills)} AS yearBefore,
          ${datesDueIn(scope.range, bills)} AS dates,
          ${lateBillsIn(compared, bills)} AS lateBills,
          ${scope.billId === undefined ? fixed('NULL') : trailOf(scope.billId)} AS trail`,
      );
      return {
        ...rest,
        tallies: tallies.map(toTally),
        counts: toCounts(counts),
        recent: toCounts(recent),
        yearBefore: toCounts(yearBefore),
      };
    }),

  getYear: (year, today) => read((sql) => selectYear(sql, year, today)),
});
