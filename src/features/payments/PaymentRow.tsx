import { memo, type ReactElement } from 'react';
import { BillRow } from '@/components/list/BillRow';
import { CardSlice, type Place } from '@/components/list/CardSlice';
import { moneyOf, statusOf, type Payment } from '@/domain/payment';
import { useLocale } from '@/i18n/LocaleProvider';
import { paymentStatusName } from '@/i18n/phrases';
import { useToday } from '@/platform/clock';
import { useBillField } from '@/state/bills';
import { STATUS_LOOKS } from './statusLook';

interface PaymentRowProps extends Place {
  payment: Payment;
  onPress: (payment: Payment) => void;
  testID: string;
}

export const PaymentRow = memo(function PaymentRow({
  payment,
  onPress,
  ...slice
}: PaymentRowProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const { billId, paidDate, dueDate } = payment;
  const billName = useBillField(billId, 'name') ?? '';
  const categoryId = useBillField(billId, 'categoryId');
  // The paid date says the year, so the due date repeats it only when it differs.
  const due = t('due.on', { date: format.day(dueDate, paidDate ?? today) });
  return (
    <CardSlice {...slice}>
      <BillRow
        categoryId={categoryId}
        name={billName}
        money={paidDate === null ? undefined : moneyOf(payment)}
        caption={
          paidDate === null
            ? due
            : format.facts(t('payment.paidOn', { date: format.day(paidDate, today) }), due)
        }
        status={{ text: paymentStatusName(locale, payment), color: STATUS_LOOKS[statusOf(payment)].tone }}
        onPress={() => onPress(payment)}
      />
    </CardSlice>
  );
});
