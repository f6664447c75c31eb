import { useLocale } from '@/i18n/LocaleProvider';
import { categoryName } from '@/i18n/phrases';
import { useToday } from '@/platform/clock';
import { useBill } from '@/state/bills';
import type { Filters } from '@/state/historyFilters';

export type FilterName = 'bill' | 'category' | 'range' | 'status';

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
  const bill = useBill(billId);
  return {
    bill: billId && (bill?.id === billId ? format.userText(bill.name) : t('filter.bill')),
    category: categoryId === undefined ? undefined : categoryName(locale, categoryId),
    range:
      typeof range === 'object'
        ? t('filter.between', { from: format.day(range.from, today), to: format.day(range.to, today) })
        : range && t(`filter.range.${range}`),
    status: status && t(`status.${status}`),
  };
}
