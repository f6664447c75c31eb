import { countsInMonths, stepOf, walkDates, type Repeat, type Series } from '../bills/repeat';
import {
  addDays,
  clampedDay,
  dayOfMonth,
  daysBetween,
  monthNumberOf,
  monthOf,
  type Day,
} from '../calendar/day';

const END_OF_TIME: Day = '9999-12-31';

/** The days of the month that a series means, which a short month may not show. None for days and weeks. */
export const daysOf = (series: Series): number[] =>
  countsInMonths(series) ? (series.daysOfMonth ?? [dayOfMonth(series.firstDueDate)]) : [];

/** Whether the two fall due equally often, so that each date of one has its counterpart in the other. */
export const keepsRhythm = (a: Series, b: Series): boolean =>
  stepOf(a) === stepOf(b) && daysOf(a).length === daysOf(b).length;

export const isSameSeries = (a: Series, b: Series): boolean =>
  a.firstDueDate === b.firstDueDate &&
  a.repeatUnit === b.repeatUnit &&
  a.repeatEvery === b.repeatEvery &&
  daysOf(a).join() === daysOf(b).join();

/** The last date up to `day` and the first after it, as if the series had no beginning. */
export function datesAround(series: Series, day: Day): [Day, Day] {
  const { firstDueDate } = series;
  const step = stepOf(series);
  const cycleBefore = (distance: number): number => (Math.floor(distance / step) - 1) * step;
  const month = monthNumberOf(firstDueDate);
  const start = countsInMonths(series)
    ? clampedDay(month + cycleBefore(monthNumberOf(day) - month), 1)
    : addDays(firstDueDate, cycleBefore(daysBetween(firstDueDate, day)));
  const around: [Day, Day] = [start, start];
  walkDates({ ...series, firstDueDate: start, daysOfMonth: daysOf(series) }, start, END_OF_TIME, (date) => {
    around[date <= day ? 0 : 1] = date;
    return date <= day;
  });
  return around;
}

export const dateAfter = (series: Series, day: Day): Day => datesAround(series, day)[1];

export const dateFrom = (series: Series, day: Day): Day => dateAfter(series, addDays(day, -1));

/** Of dates in order. A tie goes to the one in the day's own month, and then to the earlier. */
export function nearestOf(dates: readonly Day[], day: Day): Day {
  const distance = (date: Day): number =>
    Math.abs(daysBetween(date, day)) * 2 + Number(monthOf(date) !== monthOf(day));
  return dates.reduce((best, date) => (distance(date) < distance(best) ? date : best), dates[0] ?? day);
}

export const nearestDate = (series: Series, day: Day): Day => nearestOf(datesAround(series, day), day);

/** Between two series that are due twice a month, the first day answers to the first. Otherwise it is the date itself. */
export function sameTurn(old: Series, date: Day, series: Series): Day {
  const [oldDays, days, month] = [daysOf(old), daysOf(series), monthNumberOf(date)];
  const day = days[oldDays.findIndex((oldDay) => clampedDay(month, oldDay) === date)];
  return day && oldDays.length > 1 && days.length > 1 ? clampedDay(month, day) : date;
}

/** The same series from one of its dates on. Starting on 28 February, a bill of the 31st stays one. */
export function startingOn(series: Series, firstDueDate: Day): Series {
  const { repeatUnit, repeatEvery, daysOfMonth } = series;
  const days = daysOf(series);
  const isClamped = days.some((day) => day !== dayOfMonth(firstDueDate));
  return { repeatUnit, repeatEvery, firstDueDate, daysOfMonth: daysOfMonth ?? (isClamped ? days : null) };
}

/** The series that a person means by a date. It overrules one day of the month, and two days overrule it. */
export function seriesFrom({ repeatUnit, repeatEvery, daysOfMonth }: Repeat, day: Day): Series {
  const days = daysOfMonth ?? [];
  const fits =
    days.length > 1
      ? repeatUnit === 'month'
      : countsInMonths({ repeatUnit }) && days.some((meant) => clampedDay(monthNumberOf(day), meant) === day);
  const series = { repeatUnit, repeatEvery, daysOfMonth: fits ? days : null, firstDueDate: day };
  return startingOn(series, dateFrom(series, day));
}
