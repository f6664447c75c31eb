import type { Money } from '@/domain/money/money';
import type { SplitInput } from '@/domain/splits/split';

/** A bill or a payment to split. */
export interface SplitSource extends Money {
  billId: string;
  title: string;
}

export type SplitterRoutes = {
  /** `from` starts the form again, filled in. */
  Splitter: { from?: SplitSource } | undefined;
  /** What the form holds, or with `reopenedId` a saved split. */
  SplitResult: { split: SplitInput; reopenedId?: string };
  SavedSplits: undefined;
};
