import {
  addDays,
  clampedDay,
  dayOfMonth,
  daysBetween,
  laterOf,
  monthNumberOf,
  SHORTEST_MONTH,
  type Day,
} from '../calendar/day';

export const REPEAT_UNITS = ['day', 'week', 'month', 'year'] as const;
export type RepeatUnit = (typeof REPEAT_UNITS)[number];

/** The limits of `repeatEvery`. */
export const REPEAT_RANGE = { min: 1, max: 365 } as const;
export const isRepeatCount = (count: number): boolean =>
  Number.isInteger(count) && count >= REPEAT_RANGE.min && count <= REPEAT_RANGE.max;

/** As a day of the month, it clamps to the last one. */
export const LAST_OF_MONTH = 31;

export interface Repeat {
  repeatUnit: RepeatUnit;
  repeatEvery: number;
  /** For a repeat in months: one or two days, ascending. Null keeps to the day of the first date. */
  daysOfMonth: number[] | null;
}

export interface Series extends Repeat {
  /** Every date is counted from this one, and none falls before it. */
  firstDueDate: Day;
}

export const countsInMonths = ({ repeatUnit }: Pick<Repeat, 'repeatUnit'>): boolean =>
  repeatUnit === 'month' || repeatUnit === 'year';

const STEPS: Record<RepeatUnit, number> = { day: 1, week: 7, month: 1, year: 12 };

/** The interval in months, or in days for a repeat that does not count in months. */
export const stepOf = (repeat: Repeat): number => STEPS[repeat.repeatUnit] * repeat.repeatEvery;

/** Slots number the dates from the first one's cycle on. Two days that clamp to one date take two slots. */
interface Slots {
  dateIn: (slot: number) => Day;
  firstFrom: (from: Day) => number;
}

function slotsOf(series: Series): Slots {
  const { firstDueDate } = series;
  const step = stepOf(series);
  if (!countsInMonths(series)) {
    return {
      dateIn: (slot) => addDays(firstDueDate, slot * step),
      firstFrom: (from) => Math.ceil(daysBetween(firstDueDate, laterOf(from, firstDueDate)) / step),
    };
  }
  const firstMonth = monthNumberOf(firstDueDate);
  const days = series.daysOfMonth ?? [dayOfMonth(firstDueDate)];
  const dateIn = (slot: number): Day =>
    clampedDay(firstMonth + Math.floor(slot / days.length) * step, days[slot % days.length] as number);
  function firstFrom(from: Day): number {
    const day = laterOf(from, firstDueDate);
    let slot = Math.floor((monthNumberOf(day) - firstMonth) / step) * days.length;
    while (dateIn(slot) < day) slot += 1;
    return slot;
  }
  return { dateIn, firstFrom };
}

/** Visits the dates from `from` through `to` in order, until `visit` returns false. */
export function walkDates(series: Series, from: Day, to: Day, visit: (day: Day) => boolean): void {
  const { dateIn, firstFrom } = slotsOf(series);
  let previous: Day | undefined;
  for (let slot = firstFrom(from); ; slot += 1) {
    const day = dateIn(slot);
    if (day > to || (day !== previous && !visit(day))) return;
    previous = day;
  }
}

/** By arithmetic, so that decades of a daily bill cost no more than a week. */
export function countDates(series: Series, from: Day, to: Day): number {
  if (from > to) return 0;
  const [first = 0, second] = series.daysOfMonth ?? [];
  if (second === undefined || first < SHORTEST_MONTH) {
    const { firstFrom } = slotsOf(series);
    return firstFrom(addDays(to, 1)) - firstFrom(from);
  }
  let count = 0;
  walkDates(series, from, to, () => (count += 1) > 0);
  return count;
}
