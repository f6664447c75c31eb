import { monthOf, type Day } from '@/domain/calendar/day';
import { monthsRange, yearOf, yearRange, type DayRange, type StatusFilter } from '@/domain/history/history';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import { categoryName } from '@/i18n/phrases';
import { useToday } from '@/platform/clock';
import { useBillField } from '@/state/bills';
import type { Filters } from '@/state/historyFilters';

export type FilterName = 'bill' | 'category' | 'range' | 'status';

export function statusFilterName({ t }: Locale, status: StatusFilter): string {
  if (status === 'automatic') return t('payment.automatic');
  return status === 'byHand' ? t('filter.byHand') : t(`status.${status}`);
}

export const yearName = ({ format }: Locale, year: number): string => format.digits(String(year));

/** A whole month or year goes by its name. Without `today`, other days always say their year. */
export function rangeName(locale: Locale, { from, to }: DayRange, today?: Day): string {
  const { t, format } = locale;
  const is = (whole: DayRange): boolean => whole.from === from && whole.to === to;
  if (is(monthsRange(monthOf(from)))) return format.month(monthOf(from));
  if (is(yearRange(yearOf(from)))) return yearName(locale, yearOf(from));
  const name = (day: Day): string => (today ? format.day(day, today) : format.dayWithYear(day));
  return t('filter.between', { from: name(from), to: name(to) });
}

/** Each filter's value in words, or undefined where it is not set. */
export function useFilterNames({
  billId,
  categoryId,
  range,
  status,
}: Filters): Record<FilterName, string | undefined> {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const billName = useBillField(billId, 'name');
  return {
    bill: billName && format.userText(billName),
    category: categoryId === undefined ? undefined : categoryName(locale, categoryId),
    range: typeof range === 'object' ? rangeName(locale, range, today) : range && t(`filter.range.${range}`),
    status: status && statusFilterName(locale, status),
  };
}
