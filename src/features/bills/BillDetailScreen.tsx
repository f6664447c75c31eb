import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { placeOf } from '@/components/list/CardSlice';
import { List } from '@/components/list/List';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/Section';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import type { ScreenProps } from '@/components/routes';
import { BillTrackRecord } from '../history/BillTrackRecord';
import { editPayment } from '../payments/openPayment';
import { PaymentRow } from '../payments/PaymentRow';
import { usePaymentPages } from '@/state/historyPages';
import { ReminderPreview } from '../reminders/ReminderPreview';
import { useBill } from '@/state/bills';
import { BillActions } from './BillActions';
import { BillFacts } from './BillFacts';

export function BillDetailScreen({ navigation, route }: ScreenProps<'BillDetail'>): ReactElement {
  const { billId, dueDate } = route.params;
  const { t } = useTranslation();
  const bill = useBill(billId);
  const pages = usePaymentPages({ billId });
  const { payments = [], tallies = [] } = pages.data ?? {};

  const isGone = bill === undefined;
  useEffect(() => {
    if (isGone) navigation.goBack();
  }, [isGone, navigation]);

  return (
    <Screen title={t('bill.title')} onBack={navigation.goBack}>
      <Loaded query={{ ...pages, data: bill }}>
        {(bill) =>
          bill && (
            <List
              items={payments.map((payment, index) => ({
                key: payment.id,
                kind: 'payment',
                payment,
                place: placeOf(index, payments.length),
              }))}
              renderItem={({ payment, place }) => (
                <PaymentRow payment={payment} onPress={editPayment} testID="bill-payment-row" {...place} />
              )}
              onEndReached={pages.readMore}
              header={
                <>
                  <View style={layout.looseStack}>
                    <BillFacts bill={bill} />
                    <BillActions
                      bill={bill}
                      tappedDate={dueDate}
                      onEdit={() => navigation.navigate('BillEditor', { billId })}
                    />
                  </View>
                  <SectionHeading title={t('reminders.title')} />
                  <Card>
                    <ReminderPreview bill={bill} />
                  </Card>
                  {payments.length > 0 && <BillTrackRecord billId={billId} tallies={tallies} />}
                  <SectionHeading title={t('bill.payments')} />
                </>
              }
              empty={pages.data && <Text color="secondary">{t('history.emptyTitle')}</Text>}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
