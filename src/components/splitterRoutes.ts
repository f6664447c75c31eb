import type { Money } from '@/domain/money/money';
import type { Split, SplitInput } from '@/domain/splits/split';

/** A bill or a payment to split. */
export interface SplitSource extends Money, Pick<SplitInput, 'title' | 'dueDate' | 'paymentId'> {
  billId: string;
}

export type SplitterRoutes = {
  /** `from` starts the form again, filled in. */
  Splitter: { from?: SplitSource } | undefined;
  /** A saved split, or else what the form last calculated. */
  SplitResult: { reopened: Split } | undefined;
  SavedSplits: undefined;
};
