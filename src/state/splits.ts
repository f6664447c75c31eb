import type { UseQueryResult } from '@tanstack/react-query';
import { repository } from '@/data/appRepository';
import { withPaidBack, type Debt } from '@/domain/splits/debts';
import type { Split, SplitInput } from '@/domain/splits/split';
import { readAgain } from './queryClient';
import { useRead } from './useRead';

/** Newest first. */
export const useSplits = (): UseQueryResult<Split[]> =>
  useRead({ queryKey: ['splits'], queryFn: repository.listSplits });

/** Undefined until it is read, and if it is not stored. */
export function useSplit(id: string | undefined): Split | undefined {
  const { data } = useRead({
    queryKey: ['split', id],
    queryFn: async () => (id === undefined ? null : repository.getSplit(id)),
  });
  return data && data.id === id ? data : undefined;
}

/** The most recent first. */
export const useSplitNames = (): string[] | undefined =>
  useRead({ queryKey: ['splitNames'], queryFn: repository.listSplitNames }).data;

export const readLastSplitOfBill = (billId: string): Promise<Split | null> =>
  repository.getLastSplitOfBill(billId);

async function written<Result>(write: Promise<Result>): Promise<Result> {
  const result = await write;
  readAgain();
  return result;
}

export const saveSplit = (input: SplitInput): Promise<Split> => written(repository.saveSplit(input));
export const deleteSplit = (id: string): Promise<void> => written(repository.deleteSplit(id));
export const restoreSplit = (split: Split): Promise<void> => written(repository.restoreSplit(split));

/** Gives the split back as it was, or nothing if it is gone. */
export const changeSplit = async (id: string, rule: (split: Split) => Split): Promise<Split | undefined> =>
  (await written(repository.changeSplits([id], rule)))[0];

/** Ticks or unticks every share of a debt. */
export function setDebtPaid({ shares }: Debt, hasPaidBack: boolean): Promise<Split[]> {
  const positions = new Map(shares.map(({ split, position }) => [split.id, position]));
  return written(
    repository.changeSplits([...positions.keys()], (split) =>
      withPaidBack(split, positions.get(split.id) ?? -1, hasPaidBack),
    ),
  );
}
