// What a row says only in passing of its end or its dates: "6 payments left", "until June", "Apr-Jan only" or
// "first Monday". None of it is taken as read. The person is shown what it could mean, and chooses.
import type { BillRecord } from '../bills/bill';
import { hasEnd } from '../bills/cost';
import { withLastPeriod } from '../bills/periods';
import { countsInMonths, keepsOwnDay, LAST_OF_MONTH, MAX_NTH_WEEKDAY, stepOf } from '../bills/repeat';
import { canStartOn, type Series } from '../bills/series';
import { lastPeriod, MAX_INSTALMENTS, type Period } from '../bills/timeline';
import {
  addMonths,
  clampedDay,
  dayOfMonth,
  isDay,
  lastDayOf,
  monthNumberOf,
  monthOf,
  shiftMonth,
  weekdayOf,
  type Day,
} from '../calendar/day';
import { LAST } from '../calendar/weekend';
import { parseWholeNumber, toPlainDigits } from '../text/digits';
import { foldForSearch } from '../text/text';
import {
  monthsIn,
  namesWeekday,
  readDate,
  readDateWithoutYear,
  readShortMonth,
  withYear,
} from './dateSpellings';
import { PART_OF_WHOLE } from './numberSpellings';
import { NONE } from './questions';
import { readCycle, TIMES } from './repeatSpellings';
import type { Remark, Row } from './row';
import { FIT, type Term, type Vocabulary } from './vocabulary';

type MeantTerms = Partial<
  Pick<BillRecord, 'endsOn' | 'instalments'> &
    Pick<Series, 'firstDueDate' | 'repeatEvery' | 'months' | 'weekdayOfMonth'>
>;

/**
 * A reading is `until 2027-06-30`, `instalments 6`, `months 2 5 8 11`, `weekday 1 5` for the first Friday,
 * or `due 2027-03-14`, which a last day may follow.
 */
export function termsOfReading(reading: string): MeantTerms {
  const [kind, ...values] = reading.split(' ');
  const [first = 0, second = 0] = values.map(Number);
  if (kind === 'due') return { firstDueDate: values[0], endsOn: values[1] };
  if (kind === 'until') return { endsOn: values[0] };
  if (kind === 'instalments') return { instalments: first };
  if (kind === 'months') return { repeatEvery: 1, months: values.map(Number) };
  return kind === 'weekday' ? { weekdayOfMonth: { nth: first, weekday: second } } : {};
}

/** "Ongoing", "None" and "Never". */
const NO_END = ['active', 'no', 'once'] as const;
const ALL_MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

const asInstalments = (count: number): string[] =>
  Number.isInteger(count) && count >= 1 && count <= MAX_INSTALMENTS ? [`instalments ${count}`] : [];

const YEAR = /(?<!\d)2[01]\d\d(?!\d)/;
const NUMBERED_MONTH = /(?<![\d./-])\d\d?(?=[./-]2[01]\d\d)|(?<=2[01]\d\d[./-])\d\d?/;
const NUMBERED_DATE = /\d\d?[./-]\d\d?[./-]\d{2,4}|\d{4}[./年-]\d\d?[./月-]\d\d?/;

/** The text's date, in each way that it can be read. Without one, the end of its month, or else of its year. */
function lastDaysIn(text: string, from: Day): Day[] {
  // From the word before its first number on, which may be the month.
  const spelled = NUMBERED_DATE.exec(text)?.[0] ?? text.replace(/^\D*?(?=\S+ \d|\d)/, '');
  const dated = withYear(/(?<![\d/])\d\d?\/\d\d?$/.exec(spelled)?.[0] ?? spelled, from);
  const month = readShortMonth(text, from);
  const dates = [
    month && lastDayOf(month),
    ...(['dayFirst', 'monthFirst'] as const).map((order) => readDate(dated, [order])),
    readDateWithoutYear(spelled, addMonths(from, 6)),
  ];
  const days = dates.filter((date): date is Day => isDay(date ?? ''));
  if (days.length > 0) return days;

  const [year] = YEAR.exec(text) ?? [];
  const months = NUMBERED_MONTH.exec(text)?.map(Number) ?? monthsIn(text);
  if (months.length === 0) return year ? [`${year}-12-31`] : [];
  const start = monthNumberOf(year ? `${year}-01` : from);
  return months.map((month) => clampedDay(start + ((month + 11 - (start % 12)) % 12), LAST_OF_MONTH));
}

const readingsAsLastDay = (text: string, earliest: Day): string[] =>
  lastDaysIn(text, earliest).flatMap((day) => (day >= earliest ? `until ${day}` : []));

/** How many payments are left. */
function readingsAsCount(text: string): string[] {
  const [, nth, total] = (PART_OF_WHOLE.exec(text) ?? []).map(Number);
  return asInstalments(nth && total ? total - nth + 1 : Number(/^\D*(\d{1,3})\D*$/.exec(text)?.[1]));
}

const monthsFrom = (first: number, count: number): number[] =>
  ALL_MONTHS.filter((month) => (month - first + 12) % 12 < count);

/** The ways in which the months could be the bill's only ones. A quarterly bill needs four, and not its own four. */
function asMonths(choices: number[][], period: Period): string[] {
  const step = stepOf(period);
  const fitsRepeat = (months: number[]): boolean =>
    step === 1
      ? months.length > 1 && months.length < 12
      : months.length * step === 12 && months.some((month) => (month - (months[0] ?? 0)) % step !== 0);
  const canStart = (months: number[]): boolean =>
    canStartOn({ ...period, repeatEvery: 1, months }, period.firstDueDate);
  return choices
    .filter((months) => period.repeatUnit === 'month' && fitsRepeat(months) && canStart(months))
    .map((months) => `months ${months.join(' ')}`);
}

/** So many months of each year, from that of the bill's first date. */
const asMonthsFromStart = (count: number, period: Period): string[] =>
  asMonths([monthsFrom((monthNumberOf(period.firstDueDate) % 12) + 1, count)], period);

/** "Apr-Jan" is a span, "Jun, Aug, Oct" a list, and "not Feb or Mar" all the others. */
function readingsOfMonths(text: string, period: Period, words: Vocabulary): string[] {
  const named = monthsIn(text);
  const [first = 0, last, third] = named;
  // One month alone is more often a name, or a day that is past.
  if (last === undefined && !(words.fit(text, 'except') && text.split(' ').length <= 3)) return [];
  const span = last && !third ? [monthsFrom(first, ((last - first + 12) % 12) + 1)] : [];
  const those = (areNamed: boolean): number[] =>
    ALL_MONTHS.filter((month) => named.includes(month) === areNamed);
  return asMonths([...span, those(true), those(false)], period);
}

/** "24 months" may be how long the bill lasts. "10 months" and "10x a year" may be its part of each year. */
function readingsOfLength(text: string, period: Period, words: Vocabulary): string[] {
  const [, digits, rest = ''] = /^\D*(?<![$€£¥₹])(\d{1,3})(\D+)$/.exec(text) ?? [];
  const count = Number(digits);
  const { unit } = rest.split(/[\s)/]+/).flatMap((word) => readCycle(`1 ${word}`, words) ?? [])[0] ?? {};
  const length = unit && { repeatUnit: unit, repeatEvery: count };
  if (!length || unit === 'day' || countsInMonths(length) !== countsInMonths(period)) return [];
  const eachYear = asMonthsFromStart(count, period);
  if (TIMES.test(rest)) return unit === 'year' ? eachYear : [];
  const dates = stepOf(length) / stepOf(period);
  return [...(dates > 1 ? asInstalments(dates) : []), ...(unit === 'month' ? eachYear : [])];
}

const MONTHS_IN_A_SEASON = [3, 6, 10];

/** "Summer only" names no months, so some spans from the row's own date are offered. A weekly bill can only end. */
function readingsOfSeason(text: string, period: Period, words: Vocabulary): string[] {
  const isFrequent = !countsInMonths(period) || stepOf(period) === 1;
  if (!isFrequent || period.months || !words.mentions(text, 'season')) return [];
  return MONTHS_IN_A_SEASON.flatMap((count) =>
    countsInMonths(period)
      ? asMonthsFromStart(count, period)
      : `until ${lastDayOf(shiftMonth(monthOf(period.firstDueDate), count - 1))}`,
  );
}

/** The row's own date says which of the month's Mondays is meant. */
function readingsOfWeekday(text: string, period: Period): string[] {
  const weekday = weekdayOf(period.firstDueDate);
  if (!keepsOwnDay(period) || !namesWeekday(text, weekday)) return [];
  return [Math.min(Math.ceil(dayOfMonth(period.firstDueDate) / 7), MAX_NTH_WEEKDAY), LAST]
    .filter((nth) => canStartOn({ ...period, weekdayOfMonth: { nth, weekday } }, period.firstDueDate))
    .map((nth) => `weekday ${nth} ${weekday}`);
}

function readingsAsEnd({ column, text }: Remark, period: Period, words: Vocabulary): string[] {
  const plain = toPlainDigits(text);
  const has = (...terms: Term[]): boolean => terms.some((term) => words.mentions(plain, term));
  const hasEndWord = column === 'ends_on' || has('endsOn', 'ending', 'finished');
  // In any language, a later month with its year may be the last.
  const hasMonthAndYear = YEAR.test(plain) && (monthsIn(text).length > 0 || /\d[./-]\d/.test(plain));
  const earliest = addMonths(period.firstDueDate, hasEndWord ? 0 : 1);
  const countsPayments = has('instalments', 'ending') && !has('day');
  const mayBeCount = column === 'instalments' || countsPayments || PART_OF_WHOLE.test(plain);
  return [
    ...readingsOfLength(plain, period, words),
    ...(hasEndWord || hasMonthAndYear ? readingsAsLastDay(plain, earliest) : []),
    ...(mayBeCount ? readingsAsCount(plain) : []),
    // Such as "final payment".
    ...(words.means(text, 'endsOn') ? asInstalments(1) : []),
  ];
}

export const repeatsForever = (bill: BillRecord): boolean =>
  !hasEnd(bill) && lastPeriod(bill).repeatUnit !== 'once';

function askAbout(row: Row, remark: Remark, bill: BillRecord): MeantTerms {
  const { column, header, text } = remark;
  const period = lastPeriod(bill);
  const isEndless = repeatsForever(bill);
  const { words } = row.reader;
  const stated = [
    ...(isEndless ? readingsAsEnd(remark, period, words) : []),
    ...readingsOfMonths(text, period, words),
    ...readingsOfWeekday(text, period),
  ];
  const readings = new Set(isEndless && stated.length === 0 ? readingsOfSeason(text, period, words) : stated);
  if (readings.size === 0 && column !== 'ends_on' && column !== 'instalments') return {};
  // The readings depend on the row's date, so the same words can be another question in another row.
  const key = [column ?? 'spare', foldForSearch(text), ...readings].join('-');
  return termsOfReading(row.ask(key, { topic: 'word', word: text, header }, [NONE, ...readings]));
}

export function withRemarks(row: Row, bill: BillRecord): BillRecord {
  const { words } = row.reader;
  const remarks = [
    // Such as "Monthly (Apr-Jan)" and "14 left", which have more in them than their columns can take.
    ...row.remarkIn('repeat_unit').filter(({ text }) => !readCycle(text, words)),
    ...(bill.instalments === null ? row.remarkIn('instalments') : []),
    ...(bill.endsOn === null
      ? row.remarkIn('ends_on').filter(({ text }) => !words.meaningOf(text, NO_END))
      : []),
    ...row.remarks(),
  ];
  return remarks.reduce((soFar, remark) => {
    const { endsOn = soFar.endsOn, instalments = soFar.instalments, ...rules } = askAbout(row, remark, soFar);
    return withLastPeriod({ ...soFar, endsOn, instalments }, rules);
  }, bill);
}

/** Beside 12 instalments, "Paid: 4" is a count and not money. */
export function instalmentsPaid(row: Row, { instalments }: BillRecord): number | undefined {
  const count = parseWholeNumber(row.cell('amount_paid') ?? '');
  const isMoney = row.reader.words.fit(row.header('amount_paid'), 'amount') >= FIT.likely;
  return !isMoney && count && instalments && count <= instalments ? count : undefined;
}

/** How many instalments are owed, where the row counts those left or paid, and its dates come to `byDates`. */
export function askInstalmentsLeft(row: Row, typed: BillRecord, byDates: number): number {
  const [stated, paid] = [typed.instalments ?? 0, instalmentsPaid(row, typed)];
  const saysLeft = ({ header, text }: Remark): boolean =>
    row.reader.words.mentions(`${header} ${text}`, 'ending');
  const [remark] = paid
    ? row.remarkIn('amount_paid')
    : [...row.remarkIn('instalments'), ...row.remarks()].filter(saysLeft);
  const byWords = stated - (paid ?? typed.instalmentsBefore);
  if (!remark || byWords === byDates) return byDates;
  const subject = { topic: 'word' as const, word: remark.text, header: remark.header };
  const options = [byWords, byDates].map((count) => asInstalments(count)[0] ?? 'finished');
  return termsOfReading(row.ask(`left-${typed.id}`, subject, options)).instalments ?? 0;
}
