import type { Day } from '../calendar/day';
import type { Split } from './split';

/** Room for everyone in every split to have paid back. An import has the same limit. */
export const MAX_REPAYMENTS = 100_000;

/** Money that one person gave back to another. No edit of a split changes its amount. */
export interface Repayment {
  id: string;
  amount: number;
  currency: string;
  /** Names. One is empty for an unnamed person. */
  from: string;
  to: string;
  /** Empty outside any group. */
  group: string;
  /** Null for a tick made in 1.1.0, which did not note the day. */
  paidOn: Day | null;
  /** The split that it was recorded on. It moves and is deleted with that split. */
  splitId: string | null;
  /** Where the two stand in that split, which tells unnamed people and namesakes apart. */
  fromPosition: number | null;
  toPosition: number | null;
  /** ISO 8601, in UTC. */
  createdAt: string;
  /** Null until it is changed. */
  updatedAt: string | null;
}

/** All that debts are worked out from. Both lists are newest first. */
export interface SplitBook {
  splits: Split[];
  repayments: Repayment[];
}
