import { openSheet } from '@/components/overlay/sheets';
import { repository } from '@/data/appRepository';
import type { ListedPayment } from '@/domain/history';
import { currentPeriod, dueDates } from '@/domain/schedule';
import { reportUnreadable } from '@/components/commit';
import { PaymentSheet } from './PaymentSheet';

/** A skip has no amount, so turning it into a payment starts from what was owed that day. */
async function amountOwed({ billId, dueDate, currency }: ListedPayment): Promise<number> {
  const bill = await repository.getBill(billId);
  const terms = bill && (dueDates(bill, { from: dueDate, to: dueDate })[0] ?? currentPeriod(bill));
  return terms?.currency === currency ? terms.amount : 0;
}

export async function editPayment(payment: ListedPayment): Promise<void> {
  const { billId, billName, dueDate, currency } = payment;
  const amount =
    payment.state === 'paid' ? payment.amountPaid : await amountOwed(payment).catch(reportUnreadable);
  if (amount === null) return;
  openSheet(
    <PaymentSheet
      bill={{ id: billId, name: billName }}
      owed={{ dueDate, amount, currency }}
      payment={payment}
    />,
  );
}
