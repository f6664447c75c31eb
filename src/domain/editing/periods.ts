import { cutAfter, withGap, type Period, type Timeline } from '../bills/timeline';
import { addDays, type Day } from '../calendar/day';
import type { Pause } from './cycles';
import { isSamePrice } from './reprice';
import { isSameSeries } from './series';

export const endless = (periods: Period[]): Timeline => ({
  periods,
  pausedOn: null,
  endsOn: null,
  instalments: null,
});

export const withPauses = (periods: Period[], pauses: readonly Pause[]): Period[] =>
  pauses.reduce((cut, { lastOwed, resumesOn }) => withGap(cut, lastOwed, resumesOn), periods);

/** The periods before a day, and those from it on. */
export const cutBefore = (periods: readonly Period[], day: Day): [Period[], Period[]] =>
  cutAfter(periods, addDays(day, -1));

/** Joins neighbours that nothing sets apart, so that edits which cancel out leave no trace. */
export const joined = (periods: readonly Period[]): Period[] =>
  periods.reduce<Period[]>((kept, period) => {
    const last = kept[kept.length - 1];
    const continues =
      last?.endsOn === addDays(period.startsOn, -1) &&
      isSamePrice(last, period) &&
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
