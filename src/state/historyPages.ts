import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { repository } from '@/data/appRepository';
import type { History } from '@/data/history';
import type { Day } from '@/domain/calendar/day';
import type { PaymentFilter } from '@/domain/history/history';
import { billsChosenBy, overdueOf, type Overdue } from '@/domain/history/onTimeRecord';
import type { Payment } from '@/domain/payments/payment';
import { todayStore, useToday } from '@/platform/clock';
import { householdStore } from './bills';
import { filtersStore, toPaymentFilter, type Filters } from './historyFilters';
import { queryClient } from './queryClient';
import { useScreenMeta } from './useRead';

/** The first page is one screenful, so that a new filter shows at once. */
const pageSize = (after: Payment | undefined): number => (after ? 40 : 7);

/** Long enough for a prefetch to outlast the press. After that, going back to a filter starts from its first page. */
const KEPT_MS = 1000;

/** The payments read so far, and the totals of all that match. */
export interface PaymentPages extends Omit<History, 'foundBillIds'> {
  /** What they were read with: the last filter's payments stay in sight until the next one's are here. */
  filter: PaymentFilter;
  /** Of the same bills, whatever the dates. */
  overdue: Overdue;
}

async function readPage(
  filter: PaymentFilter,
  today: Day,
  after: Payment | undefined,
): Promise<PaymentPages> {
  const limit = pageSize(after);
  if (after)
    return {
      filter,
      payments: await repository.listPayments(filter, { limit, after }),
      tallies: [],
      overdue: overdueOf([], today),
    };
  const { foundBillIds, ...history } = await repository.getHistory(filter, limit);
  const bills = billsChosenBy(householdStore.getState().bills, filter, foundBillIds);
  return { ...history, filter, overdue: overdueOf(bills, today) };
}

const join = ({ pages }: InfiniteData<PaymentPages>): PaymentPages | undefined =>
  pages[0] && { ...pages[0], payments: pages.flatMap(({ payments }) => payments) };

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the library's type ties a key to its data
const pagesOf = (filters: Filters, today: Day) =>
  infiniteQueryOptions({
    queryKey: ['payments', toPaymentFilter(filters, today), today],
    initialPageParam: undefined as Payment | undefined,
    queryFn: ({ pageParam }) => readPage(toPaymentFilter(filters, today), today, pageParam),
    getNextPageParam: ({ payments }, _pages, after) => payments[pageSize(after) - 1],
    gcTime: KEPT_MS,
  });

/** What History shows first with these filters. */
export const prefetchHistory = (filters = filtersStore.getState()): void =>
  void queryClient.prefetchInfiniteQuery(pagesOf(filters, todayStore.getState()));

interface PaymentPagesResult {
  data: PaymentPages | undefined;
  isError: boolean;
  refetch: () => unknown;
  readMore: () => void;
}

/** After a write, every page in hand is read again, so the list keeps its length and its scroll position. */
export function usePaymentPages(filters: Filters): PaymentPagesResult {
  const { data, isError, refetch, fetchNextPage } = useInfiniteQuery({
    ...pagesOf(filters, useToday()),
    select: join,
    meta: useScreenMeta(),
    placeholderData: keepPreviousData,
  });
  // After the last page this reads nothing.
  const readMore = useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);
  return { data, isError, refetch, readMore };
}
