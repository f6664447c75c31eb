// The dates that a repeat gives, before any of them is moved. They are numbered, so counting them is a subtraction.
import {
  addDays,
  clampedDay,
  dayOfMonth,
  daysBetween,
  FIRST_DAY,
  LAST_DAY,
  monthNumberOf,
  SHORTEST_MONTH,
  type Day,
} from '../calendar/day';
import { nthDayOfMonth, workingWeekdays } from '../calendar/weekend';
import { memoize } from '../shared/memoize';
import { countsInMonths, isSameRepeat, keepsOwnDay, repeatOf, stepOf, type Repeat } from './repeat';

export interface Series extends Repeat {
  /** Every date is counted from this one, and none falls before it. */
  firstDueDate: Day;
}

/** They go on backwards too, to the dates that the repeat would have had before its first. */
export interface NumberedDates {
  dateAt: (index: number) => Day;
  /** Of the first date on or after the day. */
  indexFrom: (day: Day) => number;
}

/** Later than every date. */
export const NEVER: Day = '9999-12-31';

const singleDate = (date: Day): NumberedDates => ({
  dateAt: (index) => (index === 0 ? date : NEVER),
  indexFrom: (day) => Number(day > date),
});

const datesInDays = (first: Day, step: number): NumberedDates => ({
  dateAt: (index) => addDays(first, index * step),
  indexFrom: (day) => Math.ceil(daysBetween(first, day) / step),
});

/** Finds a month's date, or with `turn` 1 the second of its two. */
function dateInMonthOf(series: Series): (monthNumber: number, turn: number) => Day {
  const { weekdayOfMonth, workingDayOfMonth, weekend } = series;
  const nth = weekdayOfMonth?.nth ?? workingDayOfMonth;
  if (nth) {
    const weekdays = weekdayOfMonth ? [weekdayOfMonth.weekday] : workingWeekdays(weekend);
    return memoize((month) => nthDayOfMonth(month, nth, weekdays));
  }
  const days = series.daysOfMonth ?? [dayOfMonth(series.firstDueDate)];
  return (month, turn) => clampedDay(month, days[turn] as number);
}

/** The months with a date come round in laps: one step long, or twelve where only some months count. */
function datesInMonths(series: Series): NumberedDates {
  const { months, daysOfMonth } = series;
  const step = stepOf(series);
  const firstMonth = monthNumberOf(series.firstDueDate);
  const lap = months ? 12 * step : step;
  const monthsOfLap = months
    ? Array.from({ length: 12 }, (_, count) => count * step).filter((offset) =>
        months.includes(((firstMonth + offset) % 12) + 1),
      )
    : [0];
  const perMonth = daysOfMonth?.length ?? 1;
  const perLap = monthsOfLap.length * perMonth;
  const dateInMonth = dateInMonthOf(series);

  function dateAt(index: number): Day {
    const laps = Math.floor(index / perLap);
    const inLap = index - laps * perLap;
    const offset = monthsOfLap[Math.floor(inLap / perMonth)] as number;
    return dateInMonth(firstMonth + laps * lap + offset, inLap % perMonth);
  }
  function indexFrom(day: Day): number {
    const distance = monthNumberOf(day) - firstMonth;
    const laps = Math.floor(distance / lap);
    let index = laps * perLap;
    for (const offset of monthsOfLap) if (laps * lap + offset < distance) index += perMonth;
    while (dateAt(index) < day) index += 1;
    return index;
  }
  return { dateAt, indexFrom };
}

/** The 30th and the 31st are one date in a short month. No arithmetic counts those, so they are all listed once. */
function withoutDoubles({ dateAt, indexFrom }: NumberedDates): NumberedDates {
  const [start, end] = [indexFrom(FIRST_DAY), indexFrom(addDays(LAST_DAY, 1))];
  const dates = [...new Set(Array.from({ length: end - start }, (_, index) => dateAt(start + index)))];
  const indexes = new Map(dates.map((date, index) => [date, index]));
  return {
    dateAt: (index) => dates[index] ?? NEVER,
    indexFrom: (day) => (day < FIRST_DAY ? 0 : (indexes.get(dateAt(indexFrom(day))) ?? dates.length)),
  };
}

/** For listing and counting, where it does not matter which date has index 0. */
export const repeatedDates = memoize((series: Series): NumberedDates => {
  const { firstDueDate, daysOfMonth } = series;
  if (series.repeatUnit === 'once') return singleDate(firstDueDate);
  if (!countsInMonths(series)) return datesInDays(firstDueDate, stepOf(series));
  const hasDoubles = daysOfMonth?.length === 2 && Math.min(...daysOfMonth) >= SHORTEST_MONTH;
  return hasDoubles ? withoutDoubles(datesInMonths(series)) : datesInMonths(series);
});

/** The first date has index 0. */
export function datesFromFirst(series: Series): NumberedDates {
  const { dateAt, indexFrom } = repeatedDates(series);
  const first = indexFrom(series.firstDueDate);
  return { dateAt: (index) => dateAt(first + index), indexFrom: (day) => indexFrom(day) - first };
}

export const seriesOf = (repeat: Repeat, firstDueDate: Day): Series => ({
  ...repeatOf(repeat),
  firstDueDate,
});

export const isSameSeries = (a: Series, b: Series): boolean =>
  a.firstDueDate === b.firstDueDate && isSameRepeat(a, b);

/** The series' first date on or after a day. */
export function dateFrom(series: Series, day: Day): Day {
  const { dateAt, indexFrom } = repeatedDates(series);
  return dateAt(indexFrom(day));
}

/** False for a day that is off the repeat's named days, weekday or months. */
export const canStartOn = (repeat: Repeat, day: Day): boolean => dateFrom(seriesOf(repeat, day), day) === day;

/** The same series from one of its dates on. Starting on 28 February, a bill of the 31st stays one. */
export function startingOn(series: Series, date: Day): Series {
  const ownDay = dayOfMonth(series.firstDueDate);
  const isClamped = keepsOwnDay(series) && ownDay !== dayOfMonth(date);
  return seriesOf(isClamped ? { ...series, daysOfMonth: [ownDay] } : series, date);
}
