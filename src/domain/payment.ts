import { daysBetween, type Day } from './day';

export interface Payment {
  id: string;
  billId: string;
  dueDate: Day;
  /** Null for a skip. */
  paidDate: Day | null;
  /** Zero for a skip. */
  amountPaid: number;
  currency: string;
  state: 'paid' | 'skipped';
  /** False for a skip. */
  onTime: boolean;
  /** ISO 8601, in UTC. */
  createdAt: string;
}

export const PAYMENT_STATUSES = ['onTime', 'late', 'skipped'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

const isOnTime = (dueDate: Day, paidDate: Day): boolean => paidDate <= dueDate;

/** The fields of a payment that follow from when it was paid. A null `paidDate` is a skip. */
export function outcomeOf(
  dueDate: Day,
  paidDate: Day | null,
  amount: number,
): Pick<Payment, 'paidDate' | 'amountPaid' | 'state' | 'onTime'> {
  return paidDate === null
    ? { paidDate, amountPaid: 0, state: 'skipped', onTime: false }
    : { paidDate, amountPaid: amount, state: 'paid', onTime: isOnTime(dueDate, paidDate) };
}

type Dates = Pick<Payment, 'dueDate' | 'paidDate'>;

export function statusOf({ dueDate, paidDate }: Dates): PaymentStatus {
  if (paidDate === null) return 'skipped';
  return isOnTime(dueDate, paidDate) ? 'onTime' : 'late';
}

export const daysLate = ({ dueDate, paidDate }: Dates): number =>
  paidDate === null ? 0 : Math.max(0, daysBetween(dueDate, paidDate));

/** The day under which History lists a payment. */
export const listedOn = ({ dueDate, paidDate }: Dates): Day => paidDate ?? dueDate;
