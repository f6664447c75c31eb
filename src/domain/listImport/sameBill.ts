// A sheet with a row for each month lists one bill many times. Such rows are a run, and become one bill.
import type { BillRecord } from '../bills/bill';
import { withGap } from '../bills/periods';
import { countsInMonths, isSameRepeat } from '../bills/repeat';
import { dateFrom, type Series } from '../bills/series';
import { countDueDates, lastPeriod } from '../bills/timeline';
import { addDays, daysBetween, type Day } from '../calendar/day';
import { compareText, foldForSearch } from '../text/text';
import type { ListedBill } from './readListedBill';

export interface RunRow extends ListedBill {
  /** The date of the bill's series that the row stands for. Its own may be a few days off. */
  seriesDate: Day;
}

export type Run = [RunRow, ...RunRow[]];

const DAYS_A_MONTHLY_DATE_MAY_DRIFT = 6;

const dateOf = ({ bill }: ListedBill): Day => lastPeriod(bill).firstDueDate;
const lastOf = (run: Run): RunRow => run[run.length - 1] ?? run[0];

export const runOfOne = (listed: ListedBill): Run => [{ ...listed, seriesDate: dateOf(listed) }];

/** The series' date after its first that a row's day stands for, if any. */
export function dateMeantBy(series: Series, day: Day): Day | undefined {
  const drift = countsInMonths(series) && !series.daysOfMonth ? DAYS_A_MONTHLY_DATE_MAY_DRIFT : 0;
  const date = dateFrom(series, addDays(day, -drift));
  return daysBetween(day, date) <= drift && date > series.firstDueDate ? date : undefined;
}

/** The later date of the run that the row stands for, if any. Rows with the same date are twins, not a run. */
function placeIn(run: Run, listed: ListedBill): Day | undefined {
  if (dateOf(listed) === dateOf(lastOf(run))) return undefined;
  const [series, own] = [lastPeriod(run[0].bill), lastPeriod(listed.bill)];
  const isAlike = series.currency === own.currency && isSameRepeat(series, own) && own.repeatUnit !== 'once';
  if (!isAlike || listed.status === 'finished' || run[0].status === 'finished') return undefined;
  const date = dateMeantBy(series, own.firstDueDate);
  return date && date > lastOf(run).seriesDate ? date : undefined;
}

/** Every row is in one, and they are in the order of the file. */
export function findRuns(rows: readonly ListedBill[]): Run[] {
  const runsByName = new Map<string, Run[]>();
  for (const listed of [...rows].sort((a, b) => compareText(dateOf(a), dateOf(b)))) {
    const name = foldForSearch(listed.bill.name);
    const runs = runsByName.get(name) ?? [];
    const run = runs.find((each) => placeIn(each, listed));
    const seriesDate = run && placeIn(run, listed);
    if (seriesDate) run.push({ ...listed, seriesDate });
    else runsByName.set(name, [...runs, runOfOne(listed)]);
  }
  return [...runsByName.values()].flat().sort(([a], [b]) => a.row.source.number - b.row.source.number);
}

/** Leaves out the dates that no row lists, and those that are paid with no day to record a payment on. */
function withListedDatesOnly(bill: BillRecord, run: Run): BillRecord {
  const owed = run.filter(({ status, payment }) => status !== 'paid' || payment);
  let { periods } = bill;
  let lastOwed = addDays(run[0].seriesDate, -1);
  for (const resumesOn of [...owed.map(({ seriesDate }) => seriesDate), addDays(lastOf(run).seriesDate, 1)]) {
    const between = { from: addDays(lastOwed, 1), to: addDays(resumesOn, -1) };
    if (between.from <= between.to && countDueDates(bill, between) > 0)
      periods = withGap(periods, { lastOwed, resumesOn });
    lastOwed = resumesOn;
  }
  const paidUnrecorded = bill.instalments === null ? 0 : run.length - owed.length;
  const instalmentsBefore = Math.min(bill.instalments ?? 0, bill.instalmentsBefore + paidUnrecorded);
  return { ...bill, periods, instalmentsBefore };
}

/** The last row's amount is the usual one, and other dates keep their own. */
export function billOfRun(run: Run, endsWithIt: boolean): BillRecord {
  const [{ bill }, last] = [run[0], lastOf(run)];
  const { amount } = lastPeriod(last.bill);
  const listed = withListedDatesOnly(bill, run);
  if (run.length === 1) return listed;
  const ownAmounts = run.map((row) => [dateOf(row), lastPeriod(row.bill).amount] as const);
  const moves = run.map((row) => [row.seriesDate, dateOf(row)] as const);
  return {
    ...listed,
    periods: listed.periods.map((period) => ({ ...period, amount })),
    dateAmounts: Object.fromEntries(ownAmounts.filter(([, own]) => own !== amount)),
    movedDates: Object.fromEntries(moves.filter(([from, to]) => from !== to)),
    pausedOn: last.bill.pausedOn,
    endsOn: endsWithIt ? last.seriesDate : (run.flatMap((row) => row.bill.endsOn ?? []).at(-1) ?? null),
  };
}
