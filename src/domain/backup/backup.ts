import type { BillRecord } from '../bills/bill';
import type { Payment } from '../payments/payment';
import type { Split } from '../splits/split';

/** Everything that an export holds, or that an import adds. */
export interface Backup {
  bills: BillRecord[];
  payments: Payment[];
  splits: Split[];
}

export type PaymentKeys = Pick<Payment, 'id' | 'billId' | 'dueDate' | 'settles'>;

/** Enough of what is stored for an import to know what it has already. */
export interface Inventory extends Omit<Backup, 'payments'> {
  payments: PaymentKeys[];
}

/** Hears how much of a long job is done, from 0 to 1. Awaiting it lets the screen draw. */
export type ReportProgress = (fraction: number) => Promise<void> | void;
