import { monthOf, type Day } from '@/domain/calendar/day';
import { monthsRange, yearOf, yearRange, type DayRange } from '@/domain/history/history';
import type { Locale } from '@/i18n/locale';

/** A whole month or year goes by its name. Without `today`, other days always say their year. */
export function rangeName(locale: Locale, { from, to }: DayRange, today?: Day): string {
  const { t, format } = locale;
  const is = (whole: DayRange): boolean => whole.from === from && whole.to === to;
  if (is(monthsRange(monthOf(from)))) return format.month(monthOf(from));
  if (is(yearRange(yearOf(from)))) return format.year(yearOf(from));
  const name = (day: Day): string => (today ? format.day(day, today) : format.dayWithYear(day));
  return t('filter.between', { from: name(from), to: name(to) });
}
