import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { memoize } from '../shared/memoize';

dayjs.extend(utc);

/** A calendar day, `YYYY-MM-DD`. It is never an instant, and compares correctly as a string. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;

export const FIRST_DAY: Day = '1970-01-01';
export const LAST_DAY: Day = '2199-12-31';
export const DAY_MS = 86_400_000;

interface MonthFacts {
  month: Month;
  /** The days of the month that have been asked for, so that each string is built once. */
  days: Day[];
}

export const firstDayNumberOf = memoize(
  (monthNumber: number): number => Date.UTC(1970, monthNumber) / DAY_MS,
);

const factsOf = memoize((monthNumber: number): MonthFacts => {
  const years = Math.floor(monthNumber / 12);
  const month = monthNumber - 12 * years + 1;
  return { month: `${1970 + years}-${month < 10 ? '0' : ''}${month}`, days: [] };
});

export const SHORTEST_MONTH = 28;

// dayjs is asked at most once for each month. Date objects are too slow on Hermes for the loops over bills.
const lengthOf = memoize((monthNumber: number): number =>
  dayjs.utc(firstDayNumberOf(monthNumber) * DAY_MS).daysInMonth(),
);

const dayIn = ({ month, days }: MonthFacts, date: number): Day =>
  (days[date] ??= `${month}-${date < 10 ? '0' : ''}${date}`);

export const monthNumberOf = (day: Day | Month): number =>
  (Number(day.slice(0, 4)) - 1970) * 12 + Number(day.slice(5, 7)) - 1;

export const dayOfMonth = (day: Day): number => Number(day.slice(8));

export const monthOf = (day: Day): Month => day.slice(0, 7);

/** Whether the text names a day that exists and that the app supports. */
export function isDay(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text) || text < FIRST_DAY || text > LAST_DAY) return false;
  return dayOfMonth(text) >= 1 && clampedDay(monthNumberOf(text), dayOfMonth(text)) === text;
}

/** Days since 1 January 1970. */
export const toDayNumber = memoize(
  (day: Day): number => firstDayNumberOf(monthNumberOf(day)) + dayOfMonth(day) - 1,
);

export const fromDayNumber = memoize((dayNumber: number): Day => {
  let monthNumber = Math.floor(dayNumber / 30.436875) + 1;
  while (firstDayNumberOf(monthNumber) > dayNumber) monthNumber -= 1;
  return dayIn(factsOf(monthNumber), dayNumber - firstDayNumberOf(monthNumber) + 1);
});

export const addDays = (day: Day, days: number): Day => fromDayNumber(toDayNumber(day) + days);

export const daysBetween = (from: Day, to: Day): number => toDayNumber(to) - toDayNumber(from);

/** The given date of a month, or the month's last day when it is too short. */
export function clampedDay(monthNumber: number, date: number): Day {
  return dayIn(factsOf(monthNumber), date <= SHORTEST_MONTH ? date : Math.min(date, lengthOf(monthNumber)));
}

/** From 1 for Monday to 7 for Sunday. Day number 0 was a Thursday. */
export const weekdayOfNumber = (dayNumber: number): number => ((((dayNumber + 3) % 7) + 7) % 7) + 1;

export const weekdayOf = (day: Day): number => weekdayOfNumber(toDayNumber(day));

/** The same day of a later or earlier month, or that month's last. */
export const addMonths = (day: Day, months: number): Day =>
  clampedDay(monthNumberOf(day) + months, dayOfMonth(day));

export const shiftMonth = (month: Month, months: number): Month =>
  factsOf(monthNumberOf(month) + months).month;

export const firstDayOf = (month: Month): Day => `${month}-01`;

export const lastDayOf = (month: Month): Day => clampedDay(monthNumberOf(month), 31);

/** The twelve months that end with the month of `today`, oldest first. */
export const lastTwelveMonths = (today: Day): Month[] =>
  Array.from({ length: 12 }, (_, index) => shiftMonth(monthOf(today), index - 11));

export const laterOf = (a: Day, b: Day): Day => (a > b ? a : b);

export const earlierOf = (a: Day, b: Day): Day => (a < b ? a : b);
