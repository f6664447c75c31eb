import { memo, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';
import { instalmentName } from '@/components/billWords';
import { BillRow } from '@/components/list/BillRow';
import { CardSlice } from '@/components/list/CardSlice';
import type { Place } from '@/components/list/place';
import { moneyOf, statusOf, type Payment } from '@/domain/payments/payment';
import { useLocale } from '@/i18n/LocaleProvider';
import { paymentStatusName } from '@/i18n/phrases';
import { useToday } from '@/platform/clock';
import { useFromBill } from '@/state/bills';
import { STATUS_LOOKS } from './statusLook';

interface PaymentRowProps extends Place {
  payment: Payment;
  /** On its bill's own screen, where the name and icon have been said. */
  isUnderItsBill?: boolean;
  onPress: (payment: Payment) => void;
  testID: string;
}

/** After a write, a list reads all its payments again, and nearly all are as they were. */
const showsTheSame = (before: PaymentRowProps, after: PaymentRowProps): boolean =>
  (Object.keys(after) as (keyof PaymentRowProps)[]).every((prop) => shallow(before[prop], after[prop]));

export const PaymentRow = memo(function PaymentRow({
  payment,
  isUnderItsBill,
  onPress,
  ...slice
}: PaymentRowProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const { billId, paidDate, dueDate, note, lateFee, currency } = payment;
  const name = useFromBill(billId, (bill) => bill.name) ?? '';
  const categoryId = useFromBill(billId, (bill) => bill.categoryId);
  // The paid date says the year, so the due date repeats it only when it differs.
  const due = t('due.on', { date: format.day(dueDate, paidDate ?? today) });
  const dates = paidDate === null ? [due] : [t('payment.paidOn', { date: format.day(paidDate, today) }), due];
  const instalment = useFromBill(billId, (bill) =>
    paidDate === null ? undefined : instalmentName(locale, bill, dueDate),
  );
  const fee = lateFee > 0 && t('payment.withFee', { amount: format.money({ amount: lateFee, currency }) });
  const [title = '', ...facts] = [!isUnderItsBill && name, ...dates, instalment, fee, note].flatMap(
    (part) => part || [],
  );
  const status = statusOf(payment);
  return (
    <CardSlice {...slice}>
      <BillRow
        categoryId={isUnderItsBill ? undefined : categoryId}
        name={title}
        money={paidDate === null ? undefined : moneyOf(payment)}
        caption={format.facts(...facts)}
        status={{
          text:
            payment.isAutomatic && status === 'onTime'
              ? t('payment.automatic')
              : paymentStatusName(locale, payment),
          color: STATUS_LOOKS[status].tone,
        }}
        onPress={() => onPress(payment)}
      />
    </CardSlice>
  );
}, showsTheSame);
