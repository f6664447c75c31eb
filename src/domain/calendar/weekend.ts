import { firstDayNumberOf, fromDayNumber, toDayNumber, weekdayOfNumber, type Day } from './day';

/** From 1 for Monday to 7 for Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The weekdays that are not working days. It is never all seven. */
export type Weekend = number[];

/** Unicode CLDR's week data, for the regions that do not rest on Saturday and Sunday. */
const OTHER_WEEKENDS: [regions: string, Weekend][] = [
  ['BH DZ EG IL IQ JO KW LY OM QA SA SD SY YE', [5, 6]],
  ['IN UG', [7]],
  ['AF', [4, 5]],
  ['IR', [5]],
];

export const weekendOfRegion = (region: string | null): Weekend =>
  OTHER_WEEKENDS.find(([regions]) => regions.split(' ').includes(region ?? ''))?.[1] ?? [6, 7];

export const workingWeekdays = (weekend: Weekend): number[] =>
  WEEKDAYS.filter((weekday) => !weekend.includes(weekday));

/** The day itself if it is a working day, and otherwise the next one in that direction. */
export function workingDayFrom(day: Day, direction: 1 | -1, weekend: Weekend): Day {
  const start = toDayNumber(day);
  let dayNumber = start;
  while (weekend.includes(weekdayOfNumber(dayNumber))) dayNumber += direction;
  return dayNumber === start ? day : fromDayNumber(dayNumber);
}

/** As `nth`, the last one of the month. */
export const LAST = -1;

export const firstToLast = (count: number): number[] => [
  ...Array.from({ length: count }, (_, index) => index + 1),
  LAST,
];

/** The `nth` of a month's days that fall on these weekdays. A month with too few gives its last such day. */
export function nthDayOfMonth(monthNumber: number, nth: number, weekdays: readonly number[]): Day {
  const first = firstDayNumberOf(monthNumber);
  let last = firstDayNumberOf(monthNumber + 1) - 1;
  while (!weekdays.includes(weekdayOfNumber(last))) last -= 1;
  // Each whole week has every weekday once, so only the week that holds the day is walked.
  const weeks = Math.floor((nth - 1) / weekdays.length);
  let left = nth === LAST ? 0 : nth - weeks * weekdays.length;
  for (let dayNumber = first + 7 * weeks; left > 0 && dayNumber < last; dayNumber += 1) {
    if (weekdays.includes(weekdayOfNumber(dayNumber))) left -= 1;
    if (left === 0) return fromDayNumber(dayNumber);
  }
  return fromDayNumber(last);
}

/** The most days of rest in a row, which is also the furthest that a date can move. */
export const longestRest = (weekend: Weekend): number =>
  Math.max(
    ...[...WEEKDAYS, ...WEEKDAYS]
      .map((weekday) => (weekend.includes(weekday) ? 'x' : ' '))
      .join('')
      .split(' ')
      .map(({ length }) => length),
  );
