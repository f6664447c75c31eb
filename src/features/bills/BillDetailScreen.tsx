import { StackActions } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { List } from '@/components/list/List';
import { placeOf } from '@/components/list/place';
import { Loaded } from '@/components/Loaded';
import type { ScreenProps } from '@/components/routes';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/Section';
import { Text } from '@/components/Text';
import { BarAction } from '@/components/TopBar';
import { layout } from '@/design/layout';
import type { Bill } from '@/domain/bills/bill';
import { isFinished } from '@/domain/bills/present';
import type { Day } from '@/domain/calendar/day';
import { dateToPay } from '@/domain/payments/paying';
import type { Payment } from '@/domain/payments/payment';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useBill } from '@/state/bills';
import { usePaymentPages } from '@/state/historyPages';
import { BillTrackRecord } from '../history/BillTrackRecord';
import { editPayment } from '../payments/openPayment';
import { PaymentRow } from '../payments/PaymentRow';
import { ReminderPreview } from '../reminders/ReminderPreview';
import { BillActions } from './BillActions';
import { BillSummary } from './BillSummary';
import { CancelByNotice } from './CancelByNotice';
import { WeekendOffer } from './WeekendOffer';

function Header({
  bill,
  tappedDate,
  payments,
}: {
  bill: Bill;
  tappedDate?: Day;
  payments: Payment[];
}): ReactElement {
  const { t } = useLocale();
  const today = useToday();
  const owed = dateToPay(bill, tappedDate);
  return (
    <>
      <View style={layout.stack}>
        <BillSummary bill={bill} owed={owed} />
        <BillActions bill={bill} owed={owed} />
        <CancelByNotice bill={bill} />
        <WeekendOffer payments={payments.slice(0, 1)} />
        {!isFinished(bill, today) && (
          <Card>
            <ReminderPreview bill={bill} />
          </Card>
        )}
        <BillTrackRecord billId={bill.id} />
      </View>
      <SectionHeading title={t('bill.payments')} />
    </>
  );
}

export function BillDetailScreen({ navigation, route }: ScreenProps<'BillDetail'>): ReactElement {
  const { billId, dueDate } = route.params;
  const { t } = useLocale();
  const bill = useBill(billId);
  const pages = usePaymentPages({ billId });
  const payments = pages.data?.payments ?? [];

  const isGone = bill === undefined;
  useEffect(() => {
    // With a target it closes itself, and not the editor above it.
    if (isGone) navigation.dispatch({ ...StackActions.pop(), target: navigation.getState().key });
  }, [isGone, navigation]);

  const edit = (
    <BarAction
      title={t('common.edit')}
      onPress={() => navigation.navigate('BillEditor', { billId })}
      testID="edit-bill"
    />
  );
  return (
    <Screen title={t('bill.title')} onBack={navigation.goBack} actions={edit}>
      {/* The bill is in memory, so it does not wait for its payments. */}
      <Loaded query={{ ...pages, data: bill }}>
        {(shown) => (
          <List
            items={payments.map((payment, index) => ({
              key: payment.id,
              kind: 'payment',
              payment,
              place: placeOf(index, payments.length),
            }))}
            renderItem={({ payment, place }) => (
              <PaymentRow
                payment={payment}
                isUnderItsBill
                onPress={editPayment}
                testID="bill-payment-row"
                {...place}
              />
            )}
            onEndReached={pages.readMore}
            header={<Header bill={shown} tappedDate={dueDate} payments={payments} />}
            empty={pages.data && <Text color="secondary">{t('history.emptyTitle')}</Text>}
          />
        )}
      </Loaded>
    </Screen>
  );
}
