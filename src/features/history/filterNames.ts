import type { StatusFilter } from '@/domain/history/history';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import { categoryName } from '@/i18n/phrases';
import { useToday } from '@/platform/clock';
import { useFromBill } from '@/state/bills';
import type { Filters } from '@/state/historyFilters';
import { rangeName } from './rangeName';

export type FilterName = 'bill' | 'category' | 'range' | 'status';

export function statusFilterName({ t }: Locale, status: StatusFilter): string {
  if (status === 'automatic') return t('payment.automatic');
  return status === 'byHand' ? t('filter.byHand') : t(`status.${status}`);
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
  const billName = useFromBill(billId, (bill) => bill.name);
  return {
    bill: billName && format.userText(billName),
    category: categoryId === undefined ? undefined : categoryName(locale, categoryId),
    range: typeof range === 'object' ? rangeName(locale, range, today) : range && t(`filter.range.${range}`),
    status: status && statusFilterName(locale, status),
  };
}

/** The filters that the record and a statement go by, in words. */
export function useScopeNames(filters: Filters): string[] {
  const { bill, category, range } = useFilterNames(filters);
  return [bill, category, range, filters.search?.trim()].flatMap((name) => name || []);
}
