import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { repository } from '@/data/appRepository';
import type { SplitChange, SplitRule } from '@/domain/splits/changes';
import type { RecentSplit } from '@/domain/splits/names';
import type { SplitBook } from '@/domain/splits/repayment';
import type { Split, SplitInput } from '@/domain/splits/split';
import { readAgain } from './queryClient';
import { useRead, useScreenMeta } from './useRead';

export const useSplitBook = ({ enabled = true } = {}): UseQueryResult<SplitBook> =>
  useQuery({ queryKey: ['splitBook'], queryFn: repository.getSplitBook, meta: useScreenMeta(), enabled });

/** Newest first. */
export const useRecentSplits = (): RecentSplit[] =>
  useRead({ queryKey: ['recentSplits'], queryFn: repository.listRecentSplits }).data ?? [];

export const readSplitBook = (): Promise<SplitBook> => repository.getSplitBook();

export const readSplitsOfBill: typeof repository.getSplitsOfBill = (source) =>
  repository.getSplitsOfBill(source);

async function written<Result>(write: Promise<Result>): Promise<Result> {
  const result = await write;
  readAgain();
  return result;
}

export const saveSplit = (input: SplitInput): Promise<Split> => written(repository.saveSplit(input));

export const changeSplits = (rule: SplitRule): Promise<SplitChange> => written(repository.changeSplits(rule));

export const revertSplitChange = (change: SplitChange): Promise<void> =>
  written(repository.revertSplitChange(change));
