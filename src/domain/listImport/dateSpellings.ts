import { daysBetween, isDay, monthNumberOf, monthOf, type Day, type Month } from '../calendar/day';
import { WEEKDAYS } from '../calendar/weekend';
import { memoize } from '../shared/memoize';
import { toPlainDigits } from '../text/digits';
import { dateFormat } from '../text/intl';
import { foldForSearch } from '../text/text';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

const LANGUAGES_OF_MONTH_NAMES = ['en', 'es', 'fr', 'de', 'pt', 'ru', 'ar', 'hi'];
const LONGEST_DATE = 80;
const NEAR_DAYS = 3 * 365;
const TIME_OF_DAY =
  /[t ,]{1,5}\d\d?:\d\d(:\d\d(\.\d+)?)? ?([ap]m|z|[+-]\d\d:?\d\d)?( \((utc|\w{1,3}t)([+-][\d:]+)?\))?$/;
const BRACKETS_AFTER = / ?\(([^\d()]+)\)$/;
const WORD_AND_NUMBERED_DATE = /^([^\d\s,]+),? (\d+([-/.])\d+\3\d+)$/;
const DAY_AND_MONTH = /^\d\d?(?:(\/)\d\d?|\.\d\d?\.)$/;
const MONTH_AND_SHORT_YEAR = /(?<![\d./-])(\d\d?(?=[/-])|[^\d\s.,'/-]{3,})[ '/-]+(\d\d)(?![\d./-])/;
const YEAR_FIRST = /^(\d{4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)[日.]?$|^(\d{4})(\d\d)(\d\d)$/;
// With dashes and a short year, 27-01-05 could as well start with its year.
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|(?<!-)\d\d)$/;

const wordsIn = (text: string): string[] => text.match(/[^\d\s.,;&()/'–~-]{3,}/g) ?? [];

const monthNamesIn = memoize((language: string): string[] => {
  const format = dateFormat(language, {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  return Array.from(
    { length: 12 },
    (_, month) => wordsIn(toPlainDigits(foldForSearch(format.format(Date.UTC(2001, month, 15)))))[0] ?? '',
  );
});

/** The month, from 1, that a name or the start of one stands for. Zero when none does, or several do. */
const monthNamed = memoize((word: string): number => {
  const matches = LANGUAGES_OF_MONTH_NAMES.flatMap((language) =>
    monthNamesIn(language).flatMap((name, index) => (name.startsWith(word) ? [index + 1] : [])),
  );
  return new Set(matches).size === 1 ? (matches[0] ?? 0) : 0;
});

/** Empty for a date with a remark, such as "(cancelled)", which must not be passed over. */
function tidy(cell: string): string {
  const spaced = cell.replace(/\s+/g, ' ');
  const text =
    spaced.length > LONGEST_DATE ? '' : toPlainDigits(foldForSearch(spaced)).replace(TIME_OF_DAY, '');
  const [, remark] = BRACKETS_AFTER.exec(text) ?? [];
  if (remark && !isWeekday(remark)) return '';
  const [, word = '', numbers] = WORD_AND_NUMBERED_DATE.exec(text) ?? [];
  return numbers && isWeekday(word) ? numbers : text.replace(BRACKETS_AFTER, '');
}

function toDay(year = '', month = '', date = ''): Day | null {
  const day = `${year.length === 2 ? `20${year}` : year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isDay(day) ? day : null;
}

const monthsNamedIn = (text: string): number[] => [...new Set(wordsIn(text).map(monthNamed).filter(Boolean))];

/** The months that a text names, or numbers as in 4月, in its order. */
export function monthsIn(text: string): number[] {
  const folded = toPlainDigits(foldForSearch(text));
  const numbered = folded
    .match(/\d\d?(?=月)/g)
    ?.map(Number)
    .filter((month) => month >= 1 && month <= 12);
  return numbered ? [...new Set(numbered)] : monthsNamedIn(folded);
}

const weekdayNames = memoize((width: 'long' | 'short') =>
  memoize((weekday: number): string[] =>
    [...LANGUAGES_OF_MONTH_NAMES, 'ja', 'zh'].map((language) =>
      // 1 January 2001 was a Monday.
      foldForSearch(
        dateFormat(language, { weekday: width, timeZone: 'UTC' }).format(Date.UTC(2001, 0, weekday)),
      ),
    ),
  ),
);

export const namesWeekday = (text: string, weekday: number): boolean =>
  weekdayNames('long')(weekday).some((name) => foldForSearch(text).includes(name));

/** The whole text is a weekday's name, in full or as short as "Tues", "Mo." or 五. */
export function isWeekday(text: string, among: readonly number[] = WEEKDAYS): boolean {
  const word = foldForSearch(text).replace('.', '');
  return among.some(
    (weekday) =>
      weekdayNames('long')(weekday).some((name) => word.length > 2 && name.startsWith(word)) ||
      weekdayNames('short')(weekday).some((name) => [word, `${word}.`, `周${word}`].includes(name)),
  );
}

/** In French and Spanish, "mar. 5 janv." starts with a Tuesday. */
const TUESDAY = /^mar\.?,? \d\d? [^\d,&]+(\d{4})?$/;

/** Undefined for text that is more than one day: "15 Jan & 15 Jul", or "2nd Monday of March". */
function monthOfDate(text: string): number | undefined {
  const named = monthsNamedIn(text);
  const [month, other] = named.length === 2 && TUESDAY.test(text) ? named.slice(1) : named;
  const [, afterDay] = /^\D*\d\d?(?:st|nd|rd|th)? ([a-z]{3,})/.exec(text) ?? [];
  return other || (afterDay && !monthNamed(afterDay)) ? undefined : month;
}

function readNamedMonth(text: string): Day | null {
  const month = monthOfDate(text);
  const [first = '', second, extra] = text.match(/\d+/g) ?? [];
  if (!month || extra) return null;
  return first.length === 4 ? toDay(first, String(month), second) : toDay(second, String(month), first);
}

/** In the year that brings it nearest to `near`. */
export function nearestOf(month: number, date: number, near: Day): Day | undefined {
  const distance = (day: Day): number => Math.abs(daysBetween(near, day));
  return [-1, 0, 1]
    .flatMap((years) => toDay(String(Number(near.slice(0, 4)) + years), String(month), String(date)) ?? [])
    .sort((a, b) => distance(a) - distance(b))[0];
}

/** The first of a month, in its year if that is given, and else nearest to `near`. */
export const firstOfMonth = (month: number, year: string | undefined, near: Day): Day | undefined =>
  nearestOf(month, 1, year ? `${year}-07-01` : near);

/** `Feb 1`, `15-Jan` or `3月15日`. */
export function readDateWithoutYear(cell: string, near: Day): Day | undefined {
  const text = isDay(cell) ? '' : tidy(cell);
  const [, numbered, date] = /^(?:(\d\d?)月 ?)?\D*(\d\d?)\D*$/.exec(text) ?? [];
  const month = date && (numbered ?? monthOfDate(text));
  return month ? nearestOf(Number(month), Number(date), near) : undefined;
}

/** `3/15` or `01.06.`. Only a header can tell that these are dates. */
export const isDayAndMonth = (cell: string): boolean =>
  DAY_AND_MONTH.test(tidy(cell)) && readDate(withYear(cell, A_LEAP_DAY), []) !== null;

/** Gives such a date the year of `near`, so that it reads like any other in numbers. */
export const withYear = (cell: string, near: Day): string =>
  tidy(cell).replace(DAY_AND_MONTH, (date, separator = '') => date + separator + near.slice(0, 4));

/** `Jun-27`, `Aug 28` or `06/28` as a month, if that is not before `from` and within `years` of it. */
export function readShortMonth(text: string, from: Day, years = 10): Month | undefined {
  const [, name = '', year] = MONTH_AND_SHORT_YEAR.exec(tidy(text)) ?? [];
  const day = year && toDay(year, String(Number(name) || monthNamed(name)), '1');
  const monthsAhead = day ? monthNumberOf(day) - monthNumberOf(from) : -1;
  return day && monthsAhead >= 0 && monthsAhead <= 12 * years ? monthOf(day) : undefined;
}

const A_LEAP_DAY = '2028-02-29';

export const looksLikeDate = (cell: string): boolean =>
  Boolean(readDate(cell, []) ?? readDateWithoutYear(cell, A_LEAP_DAY));

/** The orders that these cells prove: 13/04/2027 can only have its day first, as can what is headed DD/MM/YYYY. */
export function provenOrders(cells: Iterable<string>): DateOrder[] {
  const orders = new Set<DateOrder>();
  for (const cell of cells) {
    const [, first, , second] = (isDay(cell) ? null : YEAR_LAST.exec(withYear(cell, A_LEAP_DAY))) ?? [];
    if (Number(first) > 12 || /\bdd.mm.(yy|aa)/i.test(cell)) orders.add('dayFirst');
    if (Number(second) > 12 || /\bmm.dd.yy/i.test(cell)) orders.add('monthFirst');
  }
  return [...orders];
}

/** `27/04/28` as Japan writes it, if that is within a few years of `near`. */
export function readYearFirst(cell: string, near: Day): Day | null {
  const [, year = '', month, date] = /^(\d\d)[/.](\d\d?)[/.](\d\d)$/.exec(tidy(cell)) ?? [];
  const day = toDay(year, month, date);
  return day && Math.abs(daysBetween(near, day)) < NEAR_DAYS ? day : null;
}

/** Null for text that is no date. */
export function readDate(cell: string, orders: readonly DateOrder[]): Day | 'ambiguous' | null {
  if (isDay(cell)) return cell;
  const text = tidy(cell);
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return toDay(...yearFirst.slice(1).filter(Boolean));
  const [, first, separator, second, year] = YEAR_LAST.exec(text) ?? [];
  if (!year) return readNamedMonth(text);

  const [dayFirst, monthFirst] = [toDay(year, second, first), toDay(year, first, second)];
  if (!dayFirst || !monthFirst || dayFirst === monthFirst) return dayFirst ?? monthFirst;
  if (orders.length === 1) return orders[0] === 'dayFirst' ? dayFirst : monthFirst;
  // No country writes the month first with dots.
  return separator === '.' && orders.length === 0 ? dayFirst : 'ambiguous';
}
