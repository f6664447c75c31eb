// What a row says only in passing of its end or its dates: "6 payments left", "until June", "Apr-Jan only" or
// "first Monday". None of it is taken as read. The person is shown what it could mean, and chooses.
import type { BillRecord } from '../bills/bill';
import { countsInMonths, keepsOwnDay, MAX_NTH_WEEKDAY, stepOf, type DateRules } from '../bills/repeat';
import { canStartOn } from '../bills/series';
import { lastPeriod, MAX_INSTALMENTS, type Period } from '../bills/timeline';
import { clampedDay, dayOfMonth, isDay, lastDayOf, monthNumberOf, monthOf, weekdayOf } from '../calendar/day';
import { LAST } from '../calendar/weekend';
import { toPlainDigits } from '../text/digits';
import { foldForSearch } from '../text/text';
import { monthsIn, namesWeekday, readDate } from './dateSpellings';
import { NONE } from './questions';
import { readCycle, TIMES } from './repeatSpellings';
import type { Remark, Row } from './row';
import type { Vocabulary } from './vocabulary';

type MeantTerms = Partial<
  Pick<BillRecord, 'endsOn' | 'instalments'> & Pick<DateRules, 'months' | 'weekdayOfMonth'>
>;

/** A reading is `until 2027-06-30`, `instalments 6`, `months 2 5 8 11`, or `weekday 1 5` for the first Friday. */
export function termsOfReading(reading: string): MeantTerms {
  const [kind, ...values] = reading.split(' ');
  const [first = 0, second = 0] = values.map(Number);
  if (kind === 'until') return { endsOn: values[0] };
  if (kind === 'instalments') return { instalments: first };
  if (kind === 'months') return { months: values.map(Number) };
  return kind === 'weekday' ? { weekdayOfMonth: { nth: first, weekday: second } } : {};
}

const PART_OF_WHOLE = /(?:^|[\s(])(\d{1,3}) ?(?:\/|of) ?(\d{1,3})(?:$|[\s)])/;
const ALL_MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

const asInstalments = (count: number): string[] =>
  Number.isInteger(count) && count >= 1 && count <= MAX_INSTALMENTS ? [`instalments ${count}`] : [];

/** A last day, or how many payments are left. */
function readingsAsEnd(text: string, { firstDueDate }: Period): string[] {
  const [, nth, total] = (PART_OF_WHOLE.exec(text) ?? []).map(Number);
  const day = readDate(/\d[\d./-]{5,}\d/.exec(text)?.[0] ?? text, []);
  const month = readDate(`1 ${text.replace(/^\S+ /, '')}`, []);
  const start = monthNumberOf(firstDueDate);
  const comingMonths = /\d{4}/.test(text)
    ? []
    : monthsIn(text).map((named) => start + ((named + 11 - (start % 12)) % 12));
  return [
    ...(day && isDay(day) ? [`until ${day}`] : []),
    ...(month && isDay(month) ? [`until ${lastDayOf(monthOf(month))}`] : []),
    ...comingMonths.map((coming) => `until ${clampedDay(coming, 31)}`),
    ...asInstalments(nth && total ? total - nth + 1 : Number(/^\D*(\d{1,3})\D*$/.exec(text)?.[1])),
  ];
}

const monthsFrom = (first: number, count: number): number[] =>
  ALL_MONTHS.filter((month) => (month - first + 12) % 12 < count);

/** The ways in which the months could be the only ones of a monthly bill. */
function asMonths(choices: number[][], period: Period): string[] {
  if (period.repeatUnit !== 'month' || period.repeatEvery !== 1) return [];
  return choices
    .filter(
      (months) =>
        months.length > 1 && months.length < 12 && canStartOn({ ...period, months }, period.firstDueDate),
    )
    .map((months) => `months ${months.join(' ')}`);
}

/** "Apr-Jan" is a span, "Jun, Aug, Oct" a list, and "not Feb or Mar" all the others. */
function readingsOfMonths(text: string, period: Period): string[] {
  const named = monthsIn(text);
  const [first = 0, last, third] = named;
  if (last === undefined) return [];
  const span = third === undefined ? [monthsFrom(first, ((last - first + 12) % 12) + 1)] : [];
  const those = (areNamed: boolean): number[] =>
    ALL_MONTHS.filter((month) => named.includes(month) === areNamed);
  return asMonths([...span, those(true), those(false)], period);
}

/** "24 months" may be how long the bill lasts. "10 months" and "10x a year" may be its part of each year. */
function readingsOfLength(text: string, period: Period, words: Vocabulary): string[] {
  const [, digits, rest = ''] = /^\D*(\d{1,3})(\D+)$/.exec(text) ?? [];
  const count = Number(digits);
  const { unit } = rest.split(/[\s)/]+/).flatMap((word) => readCycle(`1 ${word}`, words) ?? [])[0] ?? {};
  if (!countsInMonths(period) || (unit !== 'month' && unit !== 'year')) return [];
  const eachYear = asMonths([monthsFrom((monthNumberOf(period.firstDueDate) % 12) + 1, count)], period);
  if (TIMES.test(rest)) return unit === 'year' ? eachYear : [];
  const dates = (unit === 'year' ? 12 * count : count) / stepOf(period);
  return [...(dates > 1 ? asInstalments(dates) : []), ...(unit === 'month' ? eachYear : [])];
}

/** The row's own date says which of the month's Mondays is meant. */
function readingsOfWeekday(text: string, period: Period): string[] {
  const weekday = weekdayOf(period.firstDueDate);
  if (!keepsOwnDay(period) || !namesWeekday(text, weekday)) return [];
  return [Math.min(Math.ceil(dayOfMonth(period.firstDueDate) / 7), MAX_NTH_WEEKDAY), LAST]
    .filter((nth) => canStartOn({ ...period, weekdayOfMonth: { nth, weekday } }, period.firstDueDate))
    .map((nth) => `weekday ${nth} ${weekday}`);
}

function askAbout(row: Row, { column, header, text }: Remark, bill: BillRecord): MeantTerms {
  const { words } = row.reader;
  const [period, plain] = [lastPeriod(bill), toPlainDigits(text)];
  const hasEnd = (bill.endsOn ?? bill.instalments) !== null;
  const hasEndWord = words.fit(text, 'endsOn') > 0 || words.fit(text, 'instalments') > 0;
  const hasEndInWords = hasEndWord && (/\d/.test(plain) || monthsIn(text).length > 0);
  const mentionsEnd = !hasEnd && (column === 'instalments' || hasEndInWords || PART_OF_WHOLE.test(plain));
  const readings = new Set([
    ...(hasEnd ? [] : readingsOfLength(plain, period, words)),
    ...(mentionsEnd ? readingsAsEnd(plain, period) : []),
    ...readingsOfMonths(text, period),
    ...readingsOfWeekday(text, period),
  ]);
  if (readings.size === 0 && !mentionsEnd) return {};
  // The readings depend on the row's date, so the same words can be another question in another row.
  const key = [column ?? 'spare', foldForSearch(text), ...readings].join('-');
  return termsOfReading(row.ask(key, { topic: 'word', word: text, header }, [NONE, ...readings]));
}

export function withRemarks(row: Row, bill: BillRecord): BillRecord {
  const remarks = [
    // Such as "Monthly (Apr-Jan)" and "14 left", which have more in them than their columns can take.
    ...row.remarkIn('repeat_unit').filter(({ text }) => !readCycle(text, row.reader.words)),
    ...(bill.instalments === null ? row.remarkIn('instalments') : []),
    ...row.remarks(),
  ];
  return remarks.reduce((soFar, remark) => {
    const period = lastPeriod(soFar);
    const {
      months = period.months,
      weekdayOfMonth = period.weekdayOfMonth,
      ...end
    } = askAbout(row, remark, soFar);
    return {
      ...soFar,
      ...end,
      periods: [...soFar.periods.slice(0, -1), { ...period, months, weekdayOfMonth }],
    };
  }, bill);
}
