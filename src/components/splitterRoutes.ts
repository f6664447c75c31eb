import type { Money } from '@/domain/money';
import type { SplitInput } from '@/domain/split';

/** A bill or a payment to split. */
export interface SplitSource extends Money {
  billId: string;
  title: string;
}

export type SplitterRoutes = {
  /** Params start the form again, from `split` or empty. `isFormSpent` says that what it holds was calculated. */
  Splitter: { split?: SplitInput; isFormSpent?: boolean; from?: SplitSource } | undefined;
  SplitResult: { split: SplitInput; isReopened?: boolean };
  SavedSplits: undefined;
};
