import type { Bill } from '@/domain/bills/bill';
import type { Day } from '@/domain/calendar/day';
import { presetRange, rangeAYearBefore, type DayRange } from '@/domain/history/history';
import {
  buildRecord,
  comparedRange,
  LATEST_DATES,
  streakBreakers,
  type OnTimeRecord,
  type RecordScope,
  type StoredRecord,
} from '@/domain/history/onTimeRecord';
import type { SqlConnection } from '@/platform/sqlite';
import { allOf, clause, fixed, selectJson, type Clause } from './clause';
import { COUNTED, dueIn, idsOf, selectChosenBills } from './paymentFilter';

type WholeRange = Pick<StoredRecord, 'counts' | 'marks' | 'daysLate'>;

const PAID_COUNTS = clause`'paidCount', count(*), 'onTimeCount', total(on_time)`;

/**
 * One pass over the index by due date, with the missed days merged in. Where bills share a date, the late and
 * the missed come last, so that the current streak is never flattered.
 */
const wholeRangeOf = (counted: Clause, missed: Day[]): Clause => clause`(SELECT json_object(
    'marks', coalesce(group_concat(on_time, ''), ''),
    'daysLate', total(julianday(listed_on) - julianday(due_date)) FILTER (WHERE NOT on_time),
    'counts', json_object('paidCount', count(listed_on), 'onTimeCount', total(on_time),
      'byHandCount', count(*) FILTER (WHERE NOT is_automatic),
      'byHandOnTimeCount', count(*) FILTER (WHERE on_time AND NOT is_automatic)))
  FROM (SELECT due_date, on_time, is_automatic, listed_on ${counted}
    UNION ALL SELECT value, 0, NULL, NULL FROM json_each(${JSON.stringify(missed)})
    ORDER BY due_date, on_time DESC))`;

const lateBillsOf = (counted: Clause): Clause => clause`
  (SELECT json_group_array(json_object('billId', bill_id, 'lateCount', late, 'paidCount', paid)) FROM (
    SELECT bill_id, late, paid FROM (
      SELECT bill_id, sum(1 - on_time) AS late, count(*) AS paid ${counted} GROUP BY +bill_id HAVING late > 0)
    CROSS JOIN bills ON id = bill_id ORDER BY late DESC, paid, search_name, id))`;

const monthsOf = (counted: Clause): Clause => clause`(SELECT json_group_array(json(counts)) FROM (
  SELECT json_object('month', substr(due_date, 1, 7), ${PAID_COUNTS}) AS counts ${counted}
  GROUP BY substr(due_date, 1, 7)))`;

const feesOf = (which: Clause): Clause => clause`(SELECT json_group_array(json(fees)) FROM (
  SELECT json_object('billId', bill_id, 'amount', sum(late_fee), 'currency', currency, 'count', count(*)) AS fees
  FROM payments WHERE late_fee > 0 AND ${which}
  GROUP BY bill_id, currency ORDER BY currency, sum(late_fee) DESC, bill_id))`;

/** For a row of `payments`: all that was paid towards its date, which late fees are not. */
const DATE_TOTAL = clause`(SELECT sum(amount_paid - late_fee) FROM payments AS part
  WHERE (part.bill_id, part.due_date, part.currency) = (payments.bill_id, payments.due_date, payments.currency))`;

/** Autopay's estimate is no real price, so it is no change of amount. */
const trailOf = (billId: string): Clause => clause`json_object(
  'latestDates', json((SELECT json_group_array(
      json_object('dueDate', due_date, 'paidDate', paid_date, 'amount', total, 'currency', currency))
    FROM (SELECT due_date, paid_date, currency, ${DATE_TOTAL} AS total FROM payments
      WHERE bill_id = ${billId} AND settles ORDER BY due_date DESC LIMIT ${LATEST_DATES}))),
  'amountChange', json((SELECT json_object('since', due_date,
      'before', json_object('amount', old_total, 'currency', old_currency),
      'after', json_object('amount', total, 'currency', currency))
    FROM (SELECT *, lag(total) OVER earlier AS old_total, lag(currency) OVER earlier AS old_currency
      FROM (SELECT due_date, currency, ${DATE_TOTAL} AS total FROM payments
        WHERE bill_id = ${billId} AND ${COUNTED} AND NOT is_estimate)
      WINDOW earlier AS (ORDER BY due_date))
    WHERE total != old_total OR currency != old_currency ORDER BY due_date DESC LIMIT 1)))`;

export async function selectRecord(
  sql: SqlConnection,
  allBills: readonly Bill[],
  scope: RecordScope,
  today: Day,
): Promise<OnTimeRecord> {
  const { billId, range } = scope;
  const bills = await selectChosenBills(sql, allBills, scope);
  // One bill is quickest by its own index. For several, the unary plus keeps SQLite to the one by due date.
  const ofBills = allOf(
    billId !== undefined && clause`bill_id = ${billId}`,
    bills.length < allBills.length && clause`+bill_id IN (${idsOf(bills)})`,
  );
  const countedIn = (days: DayRange | undefined): Clause =>
    clause`FROM payments WHERE ${allOf(COUNTED, ofBills, dueIn(days))}`;
  const compared = comparedRange(range, today);
  const { whole, ...parts } = await selectJson<Omit<StoredRecord, keyof WholeRange> & { whole: WholeRange }>(
    sql,
    clause`SELECT ${wholeRangeOf(countedIn(range), streakBreakers(bills, range, today))} AS whole,
      (SELECT json_object(${PAID_COUNTS}) ${countedIn(compared)}) AS recent,
      (SELECT json_object(${PAID_COUNTS}) ${countedIn(rangeAYearBefore(compared))}) AS yearBefore,
      ${lateBillsOf(countedIn(compared))} AS lateBills,
      ${monthsOf(countedIn(presetRange('last12Months', today)))} AS months,
      ${feesOf(allOf(ofBills, dueIn(range)))} AS fees,
      ${billId === undefined ? fixed('NULL') : trailOf(billId)} AS trail`,
  );
  return buildRecord({ ...whole, ...parts }, bills, today);
}
