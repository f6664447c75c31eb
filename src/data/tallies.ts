import type { Month } from '@/domain/calendar/day';
import type { MonthTally, OnTimeCounts } from '@/domain/history/history';
import type { Money } from '@/domain/money/money';
import { clause, type Clause } from './clause';
import { COUNTED } from './paymentFilter';

type CountCells = [paid: number, onTime: number, byHand: number, byHandOnTime: number];
export type TallyCells = [month: Month, currency: string, amount: number, isEstimate: number, CountCells];

const COUNTS = clause`json_array(
  count(*) FILTER (WHERE ${COUNTED}), count(*) FILTER (WHERE on_time),
  count(*) FILTER (WHERE ${COUNTED} AND NOT is_automatic), count(*) FILTER (WHERE on_time AND NOT is_automatic))`;

/** A row for each month and currency, oldest first. */
export const tallyRows = (where: Clause): Clause => clause`
  SELECT listed_month AS month, currency, sum(amount_paid) AS amount, max(is_estimate) AS is_estimate,
    ${COUNTS} AS counts
  FROM payments WHERE ${where} GROUP BY listed_month, currency ORDER BY listed_month, currency`;

export const talliesAsJson = (rows: Clause): Clause =>
  clause`(SELECT json_group_array(json_array(month, currency, amount, is_estimate, json(counts))) FROM (${rows}))`;

export const toMoney = (amount: number, currency: string, isEstimate: number): Money =>
  isEstimate === 1 ? { amount, currency, isEstimate: true } : { amount, currency };

const toCounts = ([paidCount, onTimeCount, byHandCount, byHandOnTimeCount]: CountCells): OnTimeCounts => ({
  paidCount,
  onTimeCount,
  byHandCount,
  byHandOnTimeCount,
});

export const toTally = ([month, currency, amount, isEstimate, counts]: TallyCells): MonthTally => ({
  month,
  ...toMoney(amount, currency, isEstimate),
  ...toCounts(counts),
});
