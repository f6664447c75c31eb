import { openDates, type Occurrence, type Schedule } from '../bills/schedule';
import { addDays, type Day } from '../calendar/day';
import type { LedgerRule } from '../ledger/ledger';
import { billOf } from '../ledger/standing';
import { recordPayments } from './paying';

export const CATCH_UP_WAYS = ['onDueDates', 'today', 'skip'] as const;
export type CatchUpWay = (typeof CATCH_UP_WAYS)[number];

/** Each estimated date needs its real amount typed, so only this many are taken at once. */
const ESTIMATES_AT_ONCE = 12;

export interface CatchUpReach {
  /** The last day that is settled. */
  until: Day;
  /** The dates that need an amount. */
  estimates: Occurrence[];
}

export function reachOf(schedule: Schedule, way: CatchUpWay, until: Day): CatchUpReach {
  if (way === 'skip' || !schedule.varies) return { until, estimates: [] };
  const exact = Object.keys(schedule.dateAmounts).length + Object.keys(schedule.partPaid).length;
  const estimates = openDates(schedule, { to: until, max: exact + ESTIMATES_AT_ONCE + 1 }).filter(
    ({ isEstimate }) => isEstimate,
  );
  const firstLeft = estimates[ESTIMATES_AT_ONCE];
  return {
    until: firstLeft ? addDays(firstLeft.dueDate, -1) : until,
    estimates: estimates.slice(0, ESTIMATES_AT_ONCE),
  };
}

/** Settles every open date through `until`. `amounts` are the real ones of those that are estimates. */
export const catchUp =
  (way: CatchUpWay, until: Day, amounts: Readonly<Record<Day, number | undefined>>): LedgerRule =>
  (ledger, context) => {
    const paidDates = { today: context.today, skip: null };
    const entries = openDates(billOf(ledger), { to: until }).map(({ dueDate }) => ({
      dueDate,
      paidDate: way === 'onDueDates' ? dueDate : paidDates[way],
      amount: amounts[dueDate],
    }));
    return recordPayments(entries)(ledger, context);
  };
