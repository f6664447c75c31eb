import { isPaidAutomatically, type Bill } from '@/domain/bills/bill';
import { instalmentNumber } from '@/domain/bills/cost';
import { isOnce, presentTerms } from '@/domain/bills/present';
import { LAST_OF_MONTH, type Repeat } from '@/domain/bills/repeat';
import type { Occurrence } from '@/domain/bills/schedule';
import type { DueDate } from '@/domain/bills/timeline';
import { addDays, daysBetween, monthOf, shiftMonth, type Day } from '@/domain/calendar/day';
import { LAST } from '@/domain/calendar/weekend';
import type { Locale } from '@/i18n/locale';
import { repeatName } from '@/i18n/phrases';

function daysOfMonthName({ t, format }: Locale, [first = 0, second]: number[]): string {
  if (second === undefined)
    return first === LAST_OF_MONTH
      ? t('schedule.onLastDay')
      : t('schedule.onDay', { day: format.monthDay(first) });
  return second === LAST_OF_MONTH
    ? t('schedule.onDayAndLast', { day: format.monthDay(first) })
    : t('schedule.onDays', { first: format.monthDay(first), second: format.monthDay(second) });
}

/** 1 January 2024 was a Monday. */
const A_MONDAY = '2024-01-01';

export const weekdayName = ({ format }: Locale, weekday: number, width: 'long' | 'short'): string =>
  format.weekday(addDays(A_MONDAY, weekday - 1), width);

export const monthName = ({ format }: Locale, month: number): string =>
  format.shortMonth(shiftMonth(monthOf(A_MONDAY), month - 1));

const NTH_KEYS = ['first', 'second', 'third', 'fourth'] as const;

export const nthWeekdayName = (
  locale: Locale,
  { nth, weekday }: NonNullable<Repeat['weekdayOfMonth']>,
): string =>
  locale.t(`schedule.weekday.${NTH_KEYS[nth - 1] ?? 'last'}`, {
    weekday: weekdayName(locale, weekday, 'long'),
  });

export const workingDayName = ({ t }: Locale, nth: number): string =>
  nth === LAST ? t('schedule.lastWorkingDay') : t('schedule.workingDay', { number: nth });

/** The repeat with its rules, a part for each. */
export function repeatParts(locale: Locale, repeat: Repeat): string[] {
  const { t, format } = locale;
  const { daysOfMonth, weekdayOfMonth, workingDayOfMonth, months, onWeekend } = repeat;
  return [
    months
      ? t('schedule.inMonths', { months: format.facts(...months.map((month) => monthName(locale, month))) })
      : repeatName(locale, repeat),
    repeat.repeatUnit === 'month' && daysOfMonth && daysOfMonthName(locale, daysOfMonth),
    weekdayOfMonth && nthWeekdayName(locale, weekdayOfMonth),
    workingDayOfMonth && workingDayName(locale, workingDayOfMonth),
    onWeekend !== 'stay' && t(`schedule.weekend.${onWeekend}`),
  ].flatMap((part) => part || []);
}

/** How a bill repeats at present, and how it ends, such as "Monthly · on the last day · 14 instalments". */
export function scheduleName(locale: Locale, bill: Bill, today: Day): string {
  const { t, format } = locale;
  const { endsOn, instalments } = bill;
  const parts = repeatParts(locale, presentTerms(bill, today));
  if (instalments !== null) parts.push(t('schedule.instalments', { count: instalments }));
  if (endsOn && !isOnce(bill, today)) parts.push(t('schedule.until', { date: format.dayWithYear(endsOn) }));
  return parts.length === 1 ? parts.join() : format.facts(...parts);
}

/** A date that has moved by a few days names the weekday that it came from, and any other the date. */
function movedNote({ t, format }: Locale, { dueDate, movedFrom }: DueDate, today: Day): string | undefined {
  if (!movedFrom) return undefined;
  const isNear = Math.abs(daysBetween(movedFrom, dueDate)) < 4;
  return t('bill.movedFrom', {
    day: isNear ? format.weekday(movedFrom, 'long') : format.day(movedFrom, today),
  });
}

/** "Mar 8", or "Mar 8 (moved from Saturday)". */
export function movedDateName(locale: Locale, date: DueDate, today: Day): string {
  const [day, note] = [locale.format.day(date.dueDate, today), movedNote(locale, date, today)];
  return note ? locale.t('bill.dateWithNote', { date: day, note }) : day;
}

/** "3 of 14", for an open or paid date of a bill with instalments. */
export function instalmentName({ t }: Locale, bill: Bill, dueDate: Day): string | undefined {
  if (bill.instalments === null) return undefined;
  const number = instalmentNumber(bill, dueDate);
  return number > bill.instalments ? undefined : t('bill.instalmentOf', { number, total: bill.instalments });
}

/** What sets an open date apart, such as "Autopay · 3 of 14". Undefined for an ordinary one. */
export function owedDateNote(locale: Locale, bill: Bill, owed: Occurrence, today: Day): string | undefined {
  const { t, format } = locale;
  const { dueDate, paidSoFar, currency } = owed;
  const parts = [
    paidSoFar !== undefined && t('bill.paidSoFar', { amount: format.money({ amount: paidSoFar, currency }) }),
    isPaidAutomatically(bill, dueDate) && t('bill.autopay'),
    instalmentName(locale, bill, dueDate),
    movedNote(locale, owed, today),
  ];
  return parts.some(Boolean) ? format.facts(...parts) : undefined;
}
