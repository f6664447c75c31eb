import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { repository } from '@/data/appRepository';
import type { History } from '@/data/history';
import type { PaymentFilter } from '@/domain/history/history';
import type { Payment } from '@/domain/payments/payment';
import { todayStore } from '@/platform/clock';
import { filtersStore, toPaymentFilter } from './historyFilters';
import { queryClient } from './queryClient';
import { useScreenMeta } from './useRead';

/** The first page is one screenful, so that a new filter shows at once. */
const pageSize = (after: Payment | undefined): number => (after ? 40 : 7);

/** Long enough for a read to wait for its screen. After that, an earlier filter starts from its first page. */
const KEPT_MS = 1000;

/** The payments read so far, and the totals of all that match. */
export interface PaymentPages extends History {
  /** What they were read with: the last filter's payments stay in sight until the next one's are here. */
  filter: PaymentFilter;
}

async function readPage(filter: PaymentFilter, after: Payment | undefined): Promise<PaymentPages> {
  const limit = pageSize(after);
  if (!after) return { filter, ...(await repository.getHistory(filter, limit)) };
  return {
    filter,
    payments: await repository.listPayments(filter, { limit, after }),
    tallies: [],
    foundBillIds: null,
  };
}

const join = ({ pages }: InfiniteData<PaymentPages>): PaymentPages | undefined =>
  pages[0] && { ...pages[0], payments: pages.flatMap(({ payments }) => payments) };

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the library's type ties a key to its data
const pagesOf = (filter: PaymentFilter) =>
  infiniteQueryOptions({
    queryKey: ['payments', filter],
    initialPageParam: undefined as Payment | undefined,
    queryFn: ({ pageParam }) => readPage(filter, pageParam),
    getNextPageParam: ({ payments }, _pages, after) => payments[pageSize(after) - 1],
    gcTime: KEPT_MS,
  });

/** What History shows first. */
export const prefetchHistory = (): Promise<void> =>
  queryClient.prefetchInfiniteQuery(pagesOf(toPaymentFilter(filtersStore.getState(), todayStore.getState())));

interface PaymentPagesResult {
  data: PaymentPages | undefined;
  isError: boolean;
  refetch: () => unknown;
  readMore: () => void;
}

/** After a write, every page in hand is read again, so the list keeps its length and its scroll position. */
export function usePaymentPages(filter: PaymentFilter): PaymentPagesResult {
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...pagesOf(filter),
    select: join,
    meta: useScreenMeta(),
    placeholderData: keepPreviousData,
  });
  const readMore = useCallback(
    () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    [hasNextPage, fetchNextPage],
  );
  return { data, isError, refetch, readMore };
}
