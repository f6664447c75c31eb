import { reportUnreadable } from '@/components/commit';
import { openSheet } from '@/components/overlay/sheets';
import type { Bill } from '@/domain/bills/bill';
import { openDateOn, type Occurrence } from '@/domain/bills/schedule';
import type { Day } from '@/domain/calendar/day';
import type { Payment } from '@/domain/payments/payment';
import { today } from '@/platform/clock';
import { findBill, readLedger } from '@/state/bills';
import { record } from './paymentActions';
import { CorrectionSheet, PaymentSheet } from './PaymentSheet';

export const askForAmount = (bill: Bill, owed: Occurrence, paidOn?: Day): void =>
  openSheet(<PaymentSheet bill={bill} owed={owed} paidOn={paidOn} />);

/** Pays what an open date owes. An estimate opens the sheet instead. False when the write failed. */
export async function payInFull(billId: string, dueDate: Day, paidDate: Day): Promise<boolean> {
  const bill = findBill(billId);
  const owed = bill && openDateOn(bill, dueDate);
  if (!bill || !owed) return true;
  if (!owed.isEstimate) return record(bill, { dueDate, paidDate });
  askForAmount(bill, owed, paidDate);
  return true;
}

export const payToday = (billId: string, dueDate: Day): Promise<boolean> =>
  payInFull(billId, dueDate, today());

export async function editPayment(payment: Payment): Promise<void> {
  const ledger = await readLedger(payment.billId).catch(reportUnreadable);
  if (!ledger) return;
  openSheet(<CorrectionSheet opened={ledger} paymentId={payment.id} />);
}
