import type { UseQueryResult } from '@tanstack/react-query';
import { repository } from '@/data/appRepository';
import type { Split, SplitInput } from '@/domain/split';
import { readAgain } from './queryClient';
import { useRead } from './useRead';

/** Newest first. */
export const useSplits = (): UseQueryResult<Split[]> =>
  useRead({ queryKey: ['splits'], queryFn: repository.listSplits });

export const saveSplit = (input: SplitInput): Promise<void> => repository.saveSplit(input).then(readAgain);
export const deleteSplit = (id: string): Promise<void> => repository.deleteSplit(id).then(readAgain);
export const restoreSplit = (split: Split): Promise<void> => repository.restoreSplit(split).then(readAgain);
