// Starting, cutting and joining a bill's periods.
import { addDays, addMonths, FIRST_DAY, laterOf, monthNumberOf, type Day } from '../calendar/day';
import { isSamePrice, type Money } from '../money/money';
import type { BillRecord } from './bill';
import { repeatOf, type DateRules, type Interval } from './repeat';
import type { Instalments } from './schedule';
import { isSameSeries } from './series';
import {
  countDueDates,
  dueDates,
  endless,
  lastDayHolding,
  lastPeriod,
  unmovedDateOf,
  type Period,
  type Timeline,
} from './timeline';

/** What a new bill's dates and price come from. */
export interface Terms extends Interval, Partial<DateRules>, Money {
  dueDate: Day;
  endsOn?: Day | null;
  instalments?: number | null;
  /** Owe none of the dates before today. */
  startsToday?: boolean;
}

/** The periods up to and including `day`, and those after it. One that spans the day is cut in two. */
export function cutAfter(periods: readonly Period[], day: Day): [Period[], Period[]] {
  const endsAfter = ({ endsOn }: Period): boolean => endsOn === null || endsOn > day;
  return [
    periods
      .filter(({ startsOn }) => startsOn <= day)
      .map((period) => (endsAfter(period) ? { ...period, endsOn: day } : period)),
    periods
      .filter(endsAfter)
      .map((period) => ({ ...period, startsOn: laterOf(period.startsOn, addDays(day, 1)) })),
  ];
}

export const cutBefore = (periods: readonly Period[], day: Day): [Period[], Period[]] =>
  cutAfter(periods, addDays(day, -1));

export const withLastPeriod = (bill: BillRecord, changes: Partial<Period>): BillRecord => ({
  ...bill,
  periods: [...bill.periods.slice(0, -1), { ...lastPeriod(bill), ...changes }],
});

/** The days after `lastOwed` and before `resumesOn`. */
export interface Gap {
  lastOwed: Day;
  resumesOn: Day;
}

export function withGap(periods: Period[], { lastOwed, resumesOn }: Gap): Period[] {
  if (addDays(lastOwed, 1) >= resumesOn) return periods;
  return [...cutAfter(periods, lastOwed)[0], ...cutBefore(periods, resumesOn)[1]];
}

/** The day to start a period on so that it holds exactly the dates due from `day` on. */
export const firstDayHolding = (timeline: Timeline, day: Day): Day =>
  addDays(lastDayHolding(timeline, addDays(day, -1)), 1);

const BEFORE_ALL = addDays(FIRST_DAY, -1);

/** Owes none of the dates before today. Of instalments, those count as paid already. */
export function fromToday<Dated extends Timeline & Instalments>(timeline: Dated, today: Day): Dated {
  const { instalments, instalmentsBefore } = timeline;
  const passed = countDueDates(timeline, { to: addDays(today, -1) });
  return {
    ...timeline,
    periods: withGap(timeline.periods, { lastOwed: BEFORE_ALL, resumesOn: firstDayHolding(timeline, today) }),
    instalmentsBefore: instalments === null ? 0 : Math.min(instalments, instalmentsBefore + passed),
  };
}

export function startTimeline(terms: Terms, today: Day): Timeline & Instalments {
  const { dueDate, amount, currency, endsOn = null, instalments = null } = terms;
  const days = { firstDueDate: dueDate, startsOn: dueDate, endsOn: null, meanFrom: null };
  const timeline = {
    periods: [{ ...repeatOf(terms), ...days, amount, currency }],
    movedDates: {},
    pausedOn: null,
    endsOn,
    instalments,
    instalmentsBefore: 0,
  };
  return terms.startsToday ? fromToday(timeline, today) : timeline;
}

/** The gap before a period, if its series has gone on through it: a pause, or the time before "Start from today". */
export function gapBefore(periods: readonly Period[], index: number): Gap | null {
  const period = periods[index];
  const lastOwed = periods[index - 1]?.endsOn ?? BEFORE_ALL;
  const isGap = period && period.firstDueDate < period.startsOn && addDays(lastOwed, 1) < period.startsOn;
  return isGap ? { lastOwed, resumesOn: period.startsOn } : null;
}

/** The pauses that have ended. "Start from today" is stored like one, but ends as the bill is added. */
export const pausesOf = ({ periods, createdAt }: BillRecord): Gap[] =>
  periods
    .flatMap((_, index) => gapBefore(periods, index) ?? [])
    .filter(
      ({ lastOwed, resumesOn }) => lastOwed >= FIRST_DAY || resumesOn > addDays(createdAt.slice(0, 10), 1),
    );

/** Every date of the bill's series, owed or not: as if it had never been paused, and had no end. */
export const everyDateOf = ({ periods, movedDates }: Timeline): Timeline =>
  endless({
    movedDates,
    periods: periods.map((period, index) => {
      const gap = gapBefore(periods, index);
      return gap ? { ...period, startsOn: laterOf(period.firstDueDate, addDays(gap.lastOwed, 1)) } : period;
    }),
  });

/** The bill's date in the month after that of `day`, if `day` is one of its dates and that month has just one. */
export function dateInNextMonth(timeline: Timeline, day: Day): Day | undefined {
  const dates = dueDates(everyDateOf(timeline), { from: day, to: addMonths(day, 3) });
  const months = dates.map((date) => monthNumberOf(unmovedDateOf(date)));
  const next = dates.filter((_, index) => months[index] === (months[0] ?? 0) + 1);
  return dates[0]?.dueDate === day && next.length === 1 ? next[0]?.dueDate : undefined;
}

/** Joins neighbours that nothing sets apart, so that changes which cancel out leave no trace. */
export const joined = (periods: readonly Period[]): Period[] =>
  periods.reduce<Period[]>((kept, period) => {
    const last = kept[kept.length - 1];
    const continues =
      last?.endsOn === addDays(period.startsOn, -1) &&
      isSamePrice(last, period) &&
      last.meanFrom === period.meanFrom &&
      isSameSeries(last, period);
    return continues ? [...kept.slice(0, -1), { ...last, endsOn: period.endsOn }] : [...kept, period];
  }, []);

/** The unbroken run of periods around `period` that are like it. */
export function runAround(
  periods: readonly Period[],
  period: Period,
  isAlike: (a: Period, b: Period) => boolean,
): Period[] {
  const at = periods.indexOf(period);
  const breaks = periods.flatMap((other, index) => (isAlike(other, period) ? [] : index));
  const before = breaks.filter((index) => index < at).pop() ?? -1;
  return periods.slice(
    before + 1,
    breaks.find((index) => index > at),
  );
}
