export type RefusalReason =
  'billGone' | 'paymentGone' | 'notOwed' | 'paidInFuture' | 'amountNeeded' | 'full' | 'outOfRange';

/** A change that the rules do not allow, as opposed to one that storage failed to make. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}
