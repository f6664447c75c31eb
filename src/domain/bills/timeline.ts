// The dates that a bill calls for. Each comes from a period's series, and may then be moved: off a weekend, or by
// hand. Periods, pauses and the end are held against the unmoved date, and everything else against the due date.
import { addDays, earlierOf, FIRST_DAY, LAST_DAY, laterOf, type Day } from '../calendar/day';
import { workingDayFrom } from '../calendar/weekend';
import type { Money } from '../money/money';
import { memoize } from '../shared/memoize';
import { NEVER, repeatedDates, type Series } from './series';

export const MAX_INSTALMENTS = 999;

/** A part of a bill's life with one series and one price. A date is owed only inside a period. */
export interface Period extends Series, Money {
  /** The first due date may lie before it. */
  startsOn: Day;
  /** Included. Null for the last period, and only for it. */
  endsOn: Day | null;
  /** For an amount that varies: dates before this were paid before `amount` was typed, and are left out of the mean. */
  meanFrom: Day | null;
}

export interface Timeline {
  /** In order, never empty, never overlapping. */
  periods: Period[];
  /** Single dates that the person moved, by their unmoved date. Each stays between its neighbours. */
  movedDates: Record<Day, Day>;
  /** While paused, the last day that can be owed. Resuming cuts the gap out of the periods. */
  pausedOn: Day | null;
  /** The bill's last day, included. */
  endsOn: Day | null;
}

export interface DateWindow {
  from?: Day;
  /** Included. */
  to?: Day;
  max?: number;
}

export interface DueDate extends Money {
  dueDate: Day;
  /** Only when it was moved. */
  movedFrom?: Day;
}

export const unmovedDateOf = ({ dueDate, movedFrom }: Pick<DueDate, 'dueDate' | 'movedFrom'>): Day =>
  movedFrom ?? dueDate;

/** Where the weekend rule puts a date. */
export const offWeekend = ({ onWeekend, weekend }: Series, day: Day): Day =>
  onWeekend === 'stay' ? day : workingDayFrom(day, onWeekend === 'later' ? 1 : -1, weekend);

/** The due dates of one period. Their indexes count up by one, from wherever they start. */
interface PeriodDates {
  period: Period;
  /** Undefined outside the period. */
  dateAt: (index: number) => DueDate | undefined;
  /** Of the first one due on or after the day. Past the last one, the index that would come next. */
  indexFrom: (day: Day) => number;
}

function periodDatesOf({ movedDates, pausedOn, endsOn }: Timeline, period: Period): PeriodDates {
  const { amount, currency, onWeekend } = period;
  const series = repeatedDates(period);
  const firstDay = laterOf(period.startsOn, period.firstDueDate);
  const lastDay = earlierOf(period.endsOn ?? LAST_DAY, earlierOf(pausedOn ?? LAST_DAY, endsOn ?? LAST_DAY));
  const isMovedByHand = Object.keys(movedDates).length > 0;
  const movesLater = isMovedByHand || onWeekend === 'later';
  const movesEarlier = isMovedByHand || onWeekend === 'earlier';

  function dateAt(index: number): DueDate | undefined {
    const movedFrom = series.dateAt(index);
    if (movedFrom < firstDay || movedFrom > lastDay) return undefined;
    const dueDate = movedDates[movedFrom] ?? offWeekend(period, movedFrom);
    return dueDate === movedFrom ? { dueDate, amount, currency } : { dueDate, amount, currency, movedFrom };
  }
  function indexFrom(day: Day): number {
    let index = series.indexFrom(laterOf(firstDay, day > lastDay ? addDays(lastDay, 1) : day));
    // Moving keeps the dates in order, so the answer is close to the unmoved one.
    while (movesLater && (dateAt(index - 1)?.dueDate ?? '') >= day) index -= 1;
    while (movesEarlier && (dateAt(index)?.dueDate ?? day) < day) index += 1;
    return index;
  }
  return { period, dateAt, indexFrom: memoize(indexFrom) };
}

const datesByPeriod = memoize((timeline: Timeline) =>
  timeline.periods.map((period) => periodDatesOf(timeline, period)),
);

/** In order, less those in `except`. Instalments depend on the payments, so they are not counted here. */
export function dueDates(timeline: Timeline, window: DateWindow, except?: ReadonlySet<Day>): DueDate[] {
  const { from = FIRST_DAY, to = LAST_DAY, max = Infinity } = window;
  const found: DueDate[] = [];
  for (const { dateAt, indexFrom } of datesByPeriod(timeline)) {
    for (let index = indexFrom(from); found.length < max; index += 1) {
      const date = dateAt(index);
      if (!date || date.dueDate > to) break;
      if (!except?.has(date.dueDate)) found.push(date);
    }
  }
  return found;
}

export const dueDateOn = (timeline: Timeline, day: Day): DueDate | undefined =>
  dueDates(timeline, { from: day, to: day })[0];

/** How many dates each period has in the window. Decades of a daily bill cost no more than a week. */
export const countByPeriod = (
  timeline: Timeline,
  { from = FIRST_DAY, to = LAST_DAY }: DateWindow,
): { period: Period; count: number }[] =>
  datesByPeriod(timeline).map(({ period, indexFrom }) => ({
    period,
    count: Math.max(0, indexFrom(addDays(to, 1)) - indexFrom(from)),
  }));

export const countDueDates = (timeline: Timeline, window: DateWindow): number =>
  countByPeriod(timeline, window).reduce((sum, { count }) => sum + count, 0);

/** The date that has this many before it. */
export function nthDueDate(timeline: Timeline, before: number): DueDate | undefined {
  let left = before;
  for (const { dateAt, indexFrom } of before < 0 ? [] : datesByPeriod(timeline)) {
    const start = indexFrom(FIRST_DAY);
    const count = indexFrom(NEVER) - start;
    if (left < count) return dateAt(start + left);
    left -= count;
  }
  return undefined;
}

export const lastDueDateBy = (timeline: Timeline, day: Day): DueDate | undefined =>
  nthDueDate(timeline, countDueDates(timeline, { to: day }) - 1);

export const firstDueDateAfter = (timeline: Timeline, day: Day): DueDate | undefined =>
  dueDates(timeline, { from: addDays(day, 1), max: 1 })[0];

/** As if it were neither paused nor to end. */
export const endless = ({ periods, movedDates }: Pick<Timeline, 'periods' | 'movedDates'>): Timeline => ({
  periods,
  movedDates,
  pausedOn: null,
  endsOn: null,
});

/** The last day to give a period, a pause or the bill so that it holds exactly the dates due by `day`. */
export function lastDayHolding(timeline: Timeline, day: Day): Day {
  const whole = endless(timeline);
  const [last, next] = [lastDueDateBy(whole, day), firstDueDateAfter(whole, day)];
  const withLast = last ? laterOf(day, unmovedDateOf(last)) : day;
  return next ? earlierOf(withLast, addDays(unmovedDateOf(next), -1)) : withLast;
}

/** The date that comes from the given unmoved one, if the series has that. */
export function dateUnmovedOn({ periods, movedDates }: Timeline, day: Day): DueDate | undefined {
  const period = periods.find(({ startsOn, endsOn }) => startsOn <= day && day <= (endsOn ?? day));
  return (
    period && nthDueDate(endless({ periods: [{ ...period, startsOn: day, endsOn: day }], movedDates }), 0)
  );
}

/** Whether every date that was moved by hand is still between its neighbours. */
export function keepsDatesInOrder({ periods, movedDates }: Timeline): boolean {
  const byRule = endless({
    periods: periods.map((period) => ({ ...period, onWeekend: 'stay' })),
    movedDates: {},
  });
  const whole = endless({ periods, movedDates });
  return Object.entries(movedDates).every(([from, to]) => {
    if (!dueDateOn(byRule, from)) return true;
    const before = countDueDates(byRule, { to: from }) - 1;
    const [previous, next] = [nthDueDate(whole, before - 1), nthDueDate(whole, before + 1)];
    return (!previous || previous.dueDate < to) && (!next || to < next.dueDate);
  });
}

export function lastPeriod({ periods }: Pick<Timeline, 'periods'>): Period {
  const period = periods[periods.length - 1];
  if (!period) throw new Error('A bill has no period');
  return period;
}

/** The terms of a due date. One outside every period, such as a date paid early and then paused over, takes the next. */
export function periodOn(timeline: Timeline, dueDate: Day): Period {
  if (timeline.periods.length === 1) return lastPeriod(timeline);
  return (
    countByPeriod(timeline, { from: dueDate, to: dueDate }).find(({ count }) => count > 0)?.period ??
    timeline.periods.find(({ endsOn }) => endsOn === null || dueDate <= endsOn) ??
    lastPeriod(timeline)
  );
}

export const isPaused = ({ pausedOn }: Pick<Timeline, 'pausedOn'>): boolean => pausedOn !== null;
