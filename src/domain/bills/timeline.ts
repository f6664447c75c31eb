import { addDays, earlierOf, FIRST_DAY, LAST_DAY, laterOf, type Day } from '../calendar/day';
import type { Money } from '../money/money';
import { countDates, walkDates, type Repeat, type Series } from './repeat';

export const MAX_INSTALMENTS = 999;

/** A stretch of a bill's life with one set of terms. A date is owed only inside a period. */
export interface Period extends Series, Money {
  /** The first due date may lie before it. */
  startsOn: Day;
  /** Included. Null for the last period, and only for it. */
  endsOn: Day | null;
}

export interface Timeline {
  /** In order, never empty, never overlapping. */
  periods: Period[];
  /** While paused, the last day that can be owed. Resuming cuts the gap out of the periods. */
  pausedOn: Day | null;
  /** The bill's last day, included. */
  endsOn: Day | null;
  /** It ends once this many dates are paid. Skips do not count. */
  instalments: number | null;
}

/** What a new bill's dates and price come from. */
export interface Terms extends Repeat, Money, Partial<Pick<Timeline, 'endsOn' | 'instalments'>> {
  dueDate: Day;
  /** Owe none of the dates before today. */
  startsToday?: boolean;
}

export interface DateWindow {
  from?: Day;
  /** Included. */
  to?: Day;
  max?: number;
}

export interface DueDate extends Money {
  dueDate: Day;
}

/** The part of a period that lies in a window and can be owed. It is empty when `from` is after `to`. */
export function stretchOf(
  { pausedOn, endsOn }: Timeline,
  period: Period,
  { from = FIRST_DAY, to = LAST_DAY }: DateWindow,
): { from: Day; to: Day } {
  return {
    from: laterOf(from, period.startsOn),
    to: earlierOf(
      earlierOf(to, period.endsOn ?? LAST_DAY),
      earlierOf(pausedOn ?? LAST_DAY, endsOn ?? LAST_DAY),
    ),
  };
}

/** The dates that a timeline calls for, in order, less those in `except`. Instalments need payments, so are not counted here. */
export function dueDates(timeline: Timeline, window: DateWindow, except?: ReadonlySet<Day>): DueDate[] {
  const { max = Infinity } = window;
  const found: DueDate[] = [];
  for (const period of timeline.periods) {
    const { from, to } = stretchOf(timeline, period, window);
    if (from > to || found.length >= max) continue;
    walkDates(period, from, to, (dueDate) => {
      if (!except?.has(dueDate)) found.push({ dueDate, amount: period.amount, currency: period.currency });
      return found.length < max;
    });
  }
  return found;
}

export function countDueDates(timeline: Timeline, window: DateWindow): number {
  return timeline.periods.reduce((count, period) => {
    const { from, to } = stretchOf(timeline, period, window);
    return count + countDates(period, from, to);
  }, 0);
}

/** The terms that apply from here on. */
export function currentPeriod({ periods }: Pick<Timeline, 'periods'>): Period {
  const period = periods[periods.length - 1];
  if (!period) throw new Error('A bill has no period');
  return period;
}

/** The terms of a day. One outside every period, such as a date paid early and then paused over, takes the next. */
export const periodOn = (timeline: Pick<Timeline, 'periods'>, day: Day): Period =>
  timeline.periods.find(({ endsOn }) => endsOn === null || day <= endsOn) ?? currentPeriod(timeline);

export const isPaused = ({ pausedOn }: Pick<Timeline, 'pausedOn'>): boolean => pausedOn !== null;

export const isOnce = (timeline: Timeline): boolean =>
  timeline.endsOn === currentPeriod(timeline).firstDueDate;

export function startTimeline(terms: Terms, today: Day): Timeline {
  const {
    dueDate,
    repeatUnit,
    repeatEvery,
    daysOfMonth,
    amount,
    currency,
    endsOn = null,
    instalments = null,
  } = terms;
  const startsOn = terms.startsToday ? laterOf(dueDate, today) : dueDate;
  return {
    periods: [
      {
        firstDueDate: dueDate,
        repeatUnit,
        repeatEvery,
        daysOfMonth,
        amount,
        currency,
        startsOn,
        endsOn: null,
      },
    ],
    pausedOn: null,
    endsOn,
    instalments,
  };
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

/** The periods without the days after `lastOwed` and before `resumesOn`. */
export function withGap(periods: Period[], lastOwed: Day, resumesOn: Day): Period[] {
  const lastOfGap = addDays(resumesOn, -1);
  if (lastOwed >= lastOfGap) return periods;
  return [...cutAfter(periods, lastOwed)[0], ...cutAfter(periods, lastOfGap)[1]];
}
