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

export const askForAmount = (bill: Bill, owed: Occurrence): void =>
  openSheet(<PaymentSheet bill={bill} owed={owed} />);

// A tick and a swipe on one row can both arrive before the first is stored.
const beingPaid = new Set<string>();

/** Pays what an open date owes, today. An estimate opens the sheet instead. False when the write failed. */
export async function payToday(billId: string, dueDate: Day): Promise<boolean> {
  const key = `${billId}/${dueDate}`;
  const bill = findBill(billId);
  const owed = bill && openDateOn(bill, dueDate);
  if (!bill || !owed || beingPaid.has(key)) return true;
  if (owed.isEstimate) {
    askForAmount(bill, owed);
    return true;
  }
  beingPaid.add(key);
  return record(bill, { dueDate, paidDate: today() }).finally(() => beingPaid.delete(key));
}

export async function editPayment(payment: Payment): Promise<void> {
  const ledger = await readLedger(payment.billId).catch(reportUnreadable);
  if (!ledger) return;
  openSheet(<CorrectionSheet opened={ledger} paymentId={payment.id} />);
}
