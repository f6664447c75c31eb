import type { Day } from '../calendar/day';

export type RefusalReason =
  | 'billGone'
  | 'paymentGone'
  | 'notOwed'
  | 'paidInFuture'
  | 'amountNeeded'
  | 'answerNeeded'
  | 'full'
  | 'outOfRange'
  | 'datesClash'
  | 'clockBack';

/** A change that the rules do not allow, as opposed to one that storage failed to make. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}

export type DateProblem =
  | { kind: 'tooEarly'; previous: Day }
  | { kind: 'tooLate'; next: Day }
  /** It is off the bill's named days, weekday or months. */
  | { kind: 'offRules' }
  | { kind: 'afterEnd' };

/** A typed date cannot be taken as it is. Forms show the problem at the date's field. */
export class DateRefusal extends Refusal {
  constructor(readonly problem: DateProblem) {
    super('datesClash');
  }
}

/** What a rule gives, or its refusal. */
export function attempt<Result>(rule: () => Result): Result | Refusal {
  try {
    return rule();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
