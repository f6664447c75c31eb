import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { repository } from '@/data/appRepository';
import type { MonthTally, PaymentFilter } from '@/domain/history';
import type { Payment } from '@/domain/payment';
import { useScreenMeta } from './useRead';

/** The first page is one screenful, so that a new filter shows at once. */
const pageSize = (after: Payment | undefined): number => (after ? 40 : 8);

export interface PaymentPages {
  /** The pages read so far. */
  payments: Payment[];
  /** Of everything that matches, read or not. */
  tallies: MonthTally[];
}

const join = ({ pages }: InfiniteData<PaymentPages>): PaymentPages => ({
  payments: pages.flatMap(({ payments }) => payments),
  tallies: pages[0]?.tallies ?? [],
});

interface PaymentPagesResult {
  data: PaymentPages | undefined;
  isError: boolean;
  refetch: () => unknown;
  readMore: () => void;
}

/** After a write, every page in hand is read again, so the list keeps its length and its scroll position. */
export function usePaymentPages(filter: PaymentFilter): PaymentPagesResult {
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['payments', filter],
    initialPageParam: undefined as Payment | undefined,
    queryFn: async ({ pageParam: after }): Promise<PaymentPages> => ({
      payments: await repository.listPayments(filter, { limit: pageSize(after), after }),
      tallies: after ? [] : await repository.tallyPayments(filter),
    }),
    getNextPageParam: ({ payments }, _pages, after) => payments[pageSize(after) - 1],
    select: join,
    meta: useScreenMeta(),
    placeholderData: keepPreviousData,
    // An earlier filter starts again from its first page.
    gcTime: 0,
  });
  return {
    data,
    isError,
    refetch,
    readMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}
