import { daysBetween, type Day } from '../calendar/day';
import type { Money } from '../money/money';
import { compareText } from '../text/text';

export const MAX_PAYMENT_NOTE_LENGTH = 100;

/** Money paid towards a date, or a skip of it. */
export interface Payment {
  id: string;
  billId: string;
  dueDate: Day;
  /** Null for a skip. */
  paidDate: Day | null;
  /** Zero for a skip. */
  amountPaid: number;
  /** The part of `amountPaid` that was a fee for paying late. It does not go towards the date's amount. */
  lateFee: number;
  currency: string;
  state: 'paid' | 'skipped';
  /** The person has said that the date is paid, even if its payments come to less than its amount. */
  countsAsFull: boolean;
  /** It is the one payment that settles its date. `ledger/account.ts` works this out after every change. */
  settles: boolean;
  /** False for a skip and for a payment that does not settle its date. */
  onTime: boolean;
  /** Recorded by autopay. */
  isAutomatic: boolean;
  /** An automatic payment that the person has changed. From then on it is theirs, and the app leaves it alone. */
  isCorrected: boolean;
  /** Recorded by autopay for a bill that varies, with the real amount not entered yet. */
  isEstimate: boolean;
  note: string;
  /** ISO 8601, in UTC. */
  createdAt: string;
}

export const isUntouchedAutomatic = ({ isAutomatic, isCorrected }: Payment): boolean =>
  isAutomatic && !isCorrected;

/** What it takes off its date's amount. */
export const paidTowards = ({ amountPaid, lateFee }: Payment): number => amountPaid - lateFee;

export const PAYMENT_STATUSES = ['onTime', 'late', 'partial', 'skipped'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

const isOnTime = (dueDate: Day, paidDate: Day): boolean => paidDate <= dueDate;

/** The fields of a payment that follow from when it was paid. A null `paidDate` is a skip. */
export function outcomeOf(
  dueDate: Day,
  paidDate: Day | null,
  amount: number,
  settles = true,
): Pick<Payment, 'paidDate' | 'amountPaid' | 'state' | 'settles' | 'onTime'> {
  return paidDate === null
    ? { paidDate, amountPaid: 0, state: 'skipped', settles: true, onTime: false }
    : {
        paidDate,
        amountPaid: amount,
        state: 'paid',
        settles,
        onTime: settles && isOnTime(dueDate, paidDate),
      };
}

/** A payment with some of its fields changed, and those that follow from them. */
export function withOutcome(payment: Payment, changes: Partial<Payment>): Payment {
  const changed = { ...payment, ...changes };
  return { ...changed, ...outcomeOf(changed.dueDate, changed.paidDate, changed.amountPaid, changed.settles) };
}

type Dates = Pick<Payment, 'dueDate' | 'paidDate'>;

export function statusOf({ dueDate, paidDate, settles }: Dates & Pick<Payment, 'settles'>): PaymentStatus {
  if (paidDate === null) return 'skipped';
  if (!settles) return 'partial';
  return isOnTime(dueDate, paidDate) ? 'onTime' : 'late';
}

export const daysLate = ({ dueDate, paidDate }: Dates): number =>
  paidDate === null ? 0 : Math.max(0, daysBetween(dueDate, paidDate));

/** A payment further ahead of its due date than this may have a slip in its year, so it is questioned. */
const PLAUSIBLE_DAYS_EARLY = 180;

export const isImplausiblyEarly = (dueDate: Day, paidDate: Day): boolean =>
  daysBetween(paidDate, dueDate) > PLAUSIBLE_DAYS_EARLY;

/** The on-time figure counts a date once, by the payment that settled it. */
export const countsForOnTime = ({ state, settles }: Payment): boolean => state === 'paid' && settles;

export const moneyOf = ({ amountPaid: amount, currency, isEstimate }: Payment): Money =>
  isEstimate ? { amount, currency, isEstimate } : { amount, currency };

/** The day under which History lists a payment. */
export const listedOn = ({ dueDate, paidDate }: Dates): Day => paidDate ?? dueDate;

/** Oldest first, as the index `payments_in_order` has them. */
export const comparePayments = (a: Payment, b: Payment): number =>
  compareText(listedOn(a), listedOn(b)) ||
  compareText(a.dueDate, b.dueDate) ||
  compareText(a.billId, b.billId) ||
  Number(a.settles) - Number(b.settles) ||
  compareText(a.id, b.id);
