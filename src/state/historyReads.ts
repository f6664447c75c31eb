import type { UseQueryResult } from '@tanstack/react-query';
import { repository } from '@/data/appRepository';
import type { Day, Month } from '@/domain/calendar/day';
import type { RecordScope, StoredRecord } from '@/domain/history/onTimeRecord';
import type { Spending } from '@/domain/history/spending';
import { yearToReview, type StoredYear } from '@/domain/history/yearReview';
import { householdStore } from './bills';
import { queryClient } from './queryClient';
import { useRead, type Read } from './useRead';

// Each of these screens is one statement.

const spendingIn = (month: Month | null): Read<Spending> => ({
  queryKey: ['spending', month],
  queryFn: () => repository.getSpending(month),
});

/** With null, the categories are those of the latest month with a payment. */
export const useSpending = (month: Month | null): UseQueryResult<Spending> => useRead(spendingIn(month));

/** What Charts opens on. */
export const prefetchSpending = (): void => void queryClient.prefetchQuery(spendingIn(null));

const recordOf = (scope: RecordScope, today: Day): Read<StoredRecord> => ({
  queryKey: ['record', scope, today],
  queryFn: () => repository.getRecord(scope, today),
});

export const useStoredRecord = (scope: RecordScope, today: Day): UseQueryResult<StoredRecord> =>
  useRead(recordOf(scope, today));

/** The streaks go through every payment, so this read starts while the finger is still down. */
export const prefetchRecord = (scope: RecordScope, today: Day): void =>
  void queryClient.prefetchQuery(recordOf(scope, today));

const reviewOf = (year: number, today: Day): Read<StoredYear> => ({
  queryKey: ['year', year, today],
  queryFn: () => repository.getYear(year, today),
});

export const useStoredYear = (year: number, today: Day): UseQueryResult<StoredYear> =>
  useRead(reviewOf(year, today));

/** Of the year that the review opens on. */
export const prefetchYear = (today: Day): void =>
  void queryClient.prefetchQuery(reviewOf(yearToReview(householdStore.getState().bills, today), today));
