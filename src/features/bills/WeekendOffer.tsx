import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { commit, commitWithUndo } from '@/components/commit';
import { Notice } from '@/components/Notice';
import { layout } from '@/design/layout';
import { weekendOfRegion } from '@/domain/calendar/weekend';
import { acceptWeekendRule, declineWeekendRule, suggestsWeekendRule } from '@/domain/editing/weekendOffer';
import type { Payment } from '@/domain/payments/payment';
import { useLocale } from '@/i18n/LocaleProvider';
import { readDeviceLocale } from '@/platform/deviceLocale';
import { changeBill, useBills } from '@/state/bills';

const isLate = ({ dueDate, paidDate }: Payment): boolean => paidDate !== null && paidDate > dueDate;

/** For the first of these payments that was made on the working day after a weekend date. Either answer is final for its bill. */
export function WeekendOffer({ payments }: { payments: readonly Payment[] }): ReactElement | null {
  const { t, format } = useLocale();
  const bills = useBills();
  const late = payments.filter(isLate);
  if (late.length === 0) return null;
  const weekend = weekendOfRegion(readDeviceLocale().region);
  const [offer] = late.flatMap((payment) => {
    const bill = bills.find(({ id }) => id === payment.billId);
    return bill && suggestsWeekendRule(bill, payment, weekend) ? [{ bill, dueDate: payment.dueDate }] : [];
  });
  if (!offer) return null;
  const { bill, dueDate } = offer;

  const accept = (): Promise<boolean> =>
    commitWithUndo(
      () => changeBill(bill.id, acceptWeekendRule(dueDate, weekend)),
      () => t('weekendOffer.done'),
    );
  return (
    <Notice
      icon="event"
      title={t('weekendOffer.title', { name: bill.name, date: format.dayWithWeekday(dueDate) })}
      text={t('weekendOffer.text')}
      testID="weekend-offer"
    >
      <View style={layout.wrap}>
        <Button
          title={t('weekendOffer.decline')}
          kind="link"
          onPress={() => commit(() => changeBill(bill.id, declineWeekendRule))}
          testID="weekend-offer-decline"
        />
        <Button title={t('weekendOffer.accept')} kind="link" onPress={accept} testID="weekend-offer-accept" />
      </View>
    </Notice>
  );
}
