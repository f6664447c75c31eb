import { openSheet } from '@/components/overlay/sheets';
import { showToast } from '@/components/overlay/toast';
import { repository } from '@/data/appRepository';
import type { ListedPayment } from '@/domain/history';
import { currentPeriod, dueDates } from '@/domain/schedule';
import { currentLocale } from '@/i18n/currentLocale';
import { PaymentSheet } from './PaymentSheet';

/** A skip has no amount, so turning it into a payment starts from what was owed that day. */
async function amountOwed({ billId, dueDate, currency }: ListedPayment): Promise<number> {
  const bill = await repository.getBill(billId);
  const terms = bill && (dueDates(bill, { from: dueDate, to: dueDate })[0] ?? currentPeriod(bill));
  return terms?.currency === currency ? terms.amount : 0;
}

export async function editPayment(payment: ListedPayment): Promise<void> {
  const { billId, billName, dueDate, currency } = payment;
  try {
    const amount = payment.state === 'paid' ? payment.amountPaid : await amountOwed(payment);
    openSheet(
      <PaymentSheet
        bill={{ id: billId, name: billName }}
        owed={{ dueDate, amount, currency }}
        payment={payment}
      />,
    );
  } catch {
    showToast(currentLocale().t('failure.readTitle'), { isError: true });
  }
}
