// A row's first date and repeat. A date with no year, or only a day of the month or the week, has to be placed in time.
import {
  countsInMonths,
  keepsOwnDay,
  MAX_NTH_WEEKDAY,
  repeatOf,
  type Interval,
  type Repeat,
} from '../bills/repeat';
import { canStartOn, dateFrom, seriesOf, startingOn, type Series } from '../bills/series';
import {
  addDays,
  addMonths,
  clampedDay,
  dayOfMonth,
  daysBetween,
  earlierOf,
  laterOf,
  monthNumberOf,
  weekdayOf,
  type Day,
} from '../calendar/day';
import { firstToLast, WEEKDAYS } from '../calendar/weekend';
import { toPlainDigits } from '../text/digits';
import {
  firstOfMonth,
  isDayAndMonth,
  isWeekday,
  looksLikeDate,
  monthsIn,
  namesWeekday,
} from './dateSpellings';
import { termsOfReading } from './readRemarks';
import { askBothDays, readRepeat } from './readRepeat';
import type { Status } from './readStatus';
import { readDaysOfMonth, toDaysOfMonth } from './repeatSpellings';
import { Row } from './row';
import { dateMeantBy } from './sameBill';

export type ListedSeries = Pick<Series, 'firstDueDate' | 'repeatUnit' | 'repeatEvery' | 'daysOfMonth'> &
  Partial<Pick<Series, 'weekdayOfMonth'>>;

/** Of the days given, the date that the row's status speaks of: this month's, or the last one if it is overdue. */
function dateOnDays(days: number[], status: Status | undefined, today: Day): Day {
  const datesIn = (months: number): Day[] =>
    days.map((day) => clampedDay(monthNumberOf(today) + months, day));
  const passed = [...(status === 'overdue' ? datesIn(-1) : []), ...datesIn(0)].filter((day) => day < today);
  return passed.pop() ?? datesIn(0)[0] ?? today;
}

/** What a column headed "Month" says, or a heading that is only a month. */
function monthTextOf(row: Row): string | undefined {
  const { words, table } = row.reader;
  const inColumn = row.remarks().find(({ column, header }) => !column && words.means(header, 'month'));
  return [inColumn?.text, table.headings.get(row.source)].find(
    (text) => text && /^(\S+|\S+ \d{4})$/.test(text) && monthsIn(text).length === 1,
  );
}

/** For a row whose date is not whole: it has no year, or is a day of the month that the row names elsewhere. */
function placedDate(row: Row, near: Day): Day | undefined {
  const [day, second] = readDaysOfMonth(row.cell('first_due_date') ?? '', row.reader.words) ?? [];
  const text = day && !second ? monthTextOf(row) : undefined;
  if (!day || !text) return row.dateWithoutYear('first_due_date', near);
  const [year] = /\d{4}/.exec(text) ?? [];
  const first = firstOfMonth(monthsIn(text)[0] ?? 1, year, addDays(near, 1 - day));
  return first && clampedDay(monthNumberOf(first), day);
}

/** In a sheet with a row for each month, the middle of a bill's rows. Its dates then keep to one year. */
function middleOfRows(row: Row, interval: Interval): Day | undefined {
  const rows = row.namesakes();
  const dateAt = (index: number, near: Day): Day | undefined =>
    rows[index] && placedDate(new Row(row.reader, rows[index]), near);
  const earlier = rows.length > 1 ? dateAt(Math.floor(rows.length / 2) - 1, row.reader.today) : undefined;
  const later = earlier && dateAt(Math.floor(rows.length / 2), earlier);
  if (!earlier || !later) return undefined;
  // Off each other's repeat, they are two bills of one name.
  const series = seriesOf(repeatOf(interval), earlierOf(earlier, later));
  if (!dateMeantBy(series, laterOf(earlier, later))) return undefined;
  return rows.length % 2 === 1 ? later : addDays(earlier, Math.floor(daysBetween(earlier, later) / 2));
}

/** The row gives no year or no month, and the date nearest today is past. It may as well mean the next one. */
function withMeantStart(row: Row, series: Series, status: Status | undefined, isDay: boolean): Series {
  const { today } = row.reader;
  if (series.firstDueDate >= today || status === 'paid' || status === 'overdue') return series;
  // "The 5th" with nothing said of it is simply when the bill is due.
  const assumesFirst = isDay && status !== 'unpaid';
  const key = assumesFirst ? 'passedDay' : 'passed';
  if (
    status !== 'finished' &&
    row.ask(key, { topic: 'passed' }, ['next', 'overdue'], { assumesFirst }) !== 'next'
  )
    return series;
  const isOnce = series.repeatUnit === 'once';
  return startingOn(series, isOnce ? addMonths(series.firstDueDate, 12) : dateFrom(series, today));
}

/** "Friday" for a weekly bill, or "2nd Friday" for a monthly one, from today on. Without a figure it asks which Friday. */
function readWeekdaySeries(row: Row, cell: string, interval: Interval): ListedSeries | undefined {
  // "Friday 2nd" is a day of the month.
  const fromFigure = toPlainDigits(cell).replace(/^\D+(?=\d)/, '');
  const [weekday, other] = looksLikeDate(cell)
    ? []
    : WEEKDAYS.filter((each) => namesWeekday(fromFigure, each) || isWeekday(cell, [each]));
  if (!weekday || other || interval.repeatEvery > 1 || monthsIn(cell).length > 0) return undefined;
  const { today } = row.reader;
  const figures = fromFigure.match(/\d+/g) ?? [];
  if (interval.repeatUnit === 'week' && figures.length === 0)
    return {
      ...interval,
      daysOfMonth: null,
      firstDueDate: addDays(today, (weekday - weekdayOf(today) + 7) % 7),
    };
  if (interval.repeatUnit !== 'month' || figures.length > 1) return undefined;

  const readings = firstToLast(MAX_NTH_WEEKDAY).map((nth) => `weekday ${nth} ${weekday}`);
  const stated = readings.find((reading) => reading === `weekday ${figures[0]} ${weekday}`);
  const rule = { ...interval, ...termsOfReading(stated ?? row.askWord('first_due_date', cell, readings)) };
  return { ...repeatOf(rule), firstDueDate: dateFrom(seriesOf(repeatOf(rule), today), today) };
}

export function readSeries(row: Row, status: Status | undefined): ListedSeries {
  const { words, today } = row.reader;
  const { unit, every, isOnce = false, isTwiceMonthly, days: daysOfRepeat } = readRepeat(row);
  const interval = { repeatUnit: isOnce ? ('once' as const) : unit, repeatEvery: every };
  if (row.isExported) {
    const listed = row.cell('days_of_month')?.split(' ');
    return {
      ...interval,
      firstDueDate: row.date('first_due_date') ?? row.fail('missing', 'first_due_date'),
      daysOfMonth: listed ? (toDaysOfMonth(listed) ?? row.fail('badList', 'days_of_month')) : null,
    };
  }

  const cell = row.cell('first_due_date') ?? '';
  const onWeekday =
    isTwiceMonthly || status === 'overdue' ? undefined : readWeekdaySeries(row, cell, interval);
  if (onWeekday) return onWeekday;
  const typedDays = readDaysOfMonth(cell, words);
  const middle = middleOfRows(row, interval);
  const inYear = placedDate(row, middle ?? today);
  const isMonthly = unit === 'month' && every === 1 && !isOnce;
  // A day of the month says nothing of the month or the week in which another repeat starts.
  const lacksMonth = typedDays && !inYear && !isMonthly;
  // "Jun-27" is how a spreadsheet writes June 2027, and twice a month "1/15" may be both days.
  const mayBeMonth =
    inYear && !typedDays && !isMonthly && countsInMonths(interval) && row.reader.mayGiveMonths();
  if (lacksMonth || mayBeMonth || (isTwiceMonthly && isDayAndMonth(cell)))
    row.fail('badDate', 'first_due_date');
  const placed = inYear ?? (typedDays && dateOnDays(typedDays, status, today));
  const date =
    placed ??
    row.date('first_due_date') ??
    (status === 'finished' ? today : row.fail('missing', 'first_due_date'));

  const given =
    daysOfRepeat ??
    (isMonthly ? typedDays : null) ??
    toDaysOfMonth(row.cell('days_of_month')?.split(' ') ?? []);
  const days = isTwiceMonthly && given?.length !== 2 ? askBothDays(row, dayOfMonth(date)) : given;
  const repeat: Repeat = repeatOf({ ...interval, daysOfMonth: days });
  if (!keepsOwnDay(repeat) && !canStartOn(repeat, date)) row.fail('offDays', 'first_due_date');
  const series = seriesOf(repeat, date);
  const { firstDueDate, daysOfMonth } =
    placed && !middle ? withMeantStart(row, series, status, !inYear) : series;
  const isOwnDay = daysOfMonth?.length === 1 && daysOfMonth[0] === dayOfMonth(firstDueDate);
  return { ...interval, firstDueDate, daysOfMonth: isOwnDay ? null : daysOfMonth };
}
