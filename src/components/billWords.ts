import { isPaidAutomatically, type Bill } from '@/domain/bills/bill';
import { instalmentNumber } from '@/domain/bills/cost';
import { LAST_OF_MONTH } from '@/domain/bills/repeat';
import type { Occurrence } from '@/domain/bills/schedule';
import { currentPeriod, isOnce, type Timeline } from '@/domain/bills/timeline';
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

/** How a bill repeats and ends, such as "Monthly · on the last day · 14 instalments". */
export function scheduleName(locale: Locale, timeline: Timeline): string {
  const { t, format } = locale;
  if (isOnce(timeline)) return t('schedule.once');
  const period = currentPeriod(timeline);
  const { endsOn, instalments } = timeline;
  const parts = [
    period.repeatUnit === 'month' && period.daysOfMonth && daysOfMonthName(locale, period.daysOfMonth),
    instalments !== null && t('schedule.instalments', { count: instalments }),
    endsOn && t('schedule.until', { date: format.dayWithYear(endsOn) }),
  ].flatMap((part) => part || []);
  return parts.length === 0 ? repeatName(locale, period) : format.facts(repeatName(locale, period), ...parts);
}

/** What sets an open date apart, such as "Autopay · 3 of 14". Undefined for an ordinary one. */
export function owedDateNote(
  { t, format }: Locale,
  bill: Bill,
  { dueDate, paidSoFar, currency }: Occurrence,
): string | undefined {
  const parts = [
    paidSoFar !== undefined && t('bill.paidSoFar', { amount: format.money({ amount: paidSoFar, currency }) }),
    isPaidAutomatically(bill, dueDate) && t('bill.autopay'),
    bill.instalments !== null &&
      t('bill.instalmentOf', { number: instalmentNumber(bill, dueDate), total: bill.instalments }),
  ].flatMap((part) => part || []);
  return parts.length === 0 ? undefined : format.facts(...parts);
}
