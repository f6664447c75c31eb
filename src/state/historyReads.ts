import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { repository } from '@/data/appRepository';
import type { Bill } from '@/domain/bills/bill';
import type { Day, Month } from '@/domain/calendar/day';
import type { OnTimeRecord, RecordScope } from '@/domain/history/onTimeRecord';
import type { Spending } from '@/domain/history/spending';
import type { StatementSource } from '@/domain/history/statement';
import { yearToReview, type StoredYear } from '@/domain/history/yearReview';
import { todayStore } from '@/platform/clock';
import { householdStore } from './bills';
import { queryClient } from './queryClient';
import { useRead, type Read } from './useRead';

const allBills = (): Bill[] => householdStore.getState().bills;

const spendingIn = (month: Month | null, today: Day): Read<Spending> => ({
  queryKey: ['spending', month, today],
  queryFn: () => repository.getSpending(month, today),
});

/** With null, the categories are those of the latest month with a payment. */
export const useSpending = (month: Month | null, today: Day): UseQueryResult<Spending> =>
  useRead(spendingIn(month, today));

/** What Charts opens on. */
export const prefetchSpending = (): void =>
  void queryClient.prefetchQuery(spendingIn(null, todayStore.getState()));

const recordOf = (scope: RecordScope, today: Day): Read<OnTimeRecord> => ({
  queryKey: ['record', scope, today],
  queryFn: () => repository.getRecord(allBills(), scope, today),
});

export const useRecord = (scope: RecordScope, today: Day): UseQueryResult<OnTimeRecord> =>
  useRead(recordOf(scope, today));

/** The streaks go through every payment, so this read starts while the finger is still down. */
export const prefetchRecord = (scope: RecordScope, today: Day): void =>
  void queryClient.prefetchQuery(recordOf(scope, today));

export const countStatementRows = (scope: RecordScope, today: Day): Promise<number> =>
  repository.countStatementRows(allBills(), scope, today);

export const useStatementRowCount = (scope: RecordScope, today: Day): UseQueryResult<number> =>
  useQuery({
    queryKey: ['statementRows', scope, today],
    queryFn: () => countStatementRows(scope, today),
    placeholderData: keepPreviousData,
  });

export const readStatement = (scope: RecordScope): Promise<StatementSource> =>
  repository.getStatement(allBills(), scope);

const reviewOf = (year: number, today: Day, categoryId?: number): Read<StoredYear> => ({
  queryKey: ['year', year, today, categoryId],
  queryFn: () => repository.getYear(year, today, categoryId),
});

export const useStoredYear = (year: number, today: Day, categoryId?: number): UseQueryResult<StoredYear> =>
  useRead(reviewOf(year, today, categoryId));

/** Of the year that the review opens on. */
export const prefetchYear = (today: Day): void =>
  void queryClient.prefetchQuery(reviewOf(yearToReview(allBills(), today), today));
