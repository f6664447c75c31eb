import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/list/List';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import type { Day } from '@/domain/calendar/day';
import type { Payment } from '@/domain/payments/payment';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useAgenda } from '@/state/agenda';
import { useBills, useHousehold } from '@/state/bills';
import { CancelByRow } from '../bills/CancelByRow';
import { ClockQuestion } from '../clock/ClockQuestion';
import { OwedRow } from '../payments/OwedRow';
import { PaymentRow } from '../payments/PaymentRow';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { pickAndReview } from '../transfer/pickAndReview';
import { RestoreButton } from '../transfer/RestoreButton';
import { DashboardHeading } from './DashboardHeading';
import { dashboardItems, type DashboardItem } from './dashboardItems';
import { MonthSummary } from './MonthSummary';
import { Offers } from './Offers';
import { UrgentCard } from './UrgentCard';

const ROWS_AT_A_TIME = 40;

// The same element each time, so that a change to the list does not draw it again.
const HEADER = (
  <View style={layout.stack}>
    <ClockQuestion />
    <ReminderBanner />
    <MonthSummary />
  </View>
);

function NoBills(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <EmptyState icon="receipt-long" title={t('dashboard.emptyTitle')} text={t('dashboard.emptyText')}>
      <Button
        title={t('dashboard.addFirst')}
        onPress={() => navigation.navigate('BillEditor', {})}
        testID="add-first-bill"
      />
      <Button
        title={t('dashboard.importList')}
        kind="link"
        icon="file-upload"
        onPress={pickAndReview}
        testID="import-list"
      />
      <RestoreButton />
    </EmptyState>
  );
}

export function DashboardList(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  const today = useToday();
  const bills = useBills();
  const paid = useHousehold(({ paidThisMonth }) => paidThisMonth);
  const agenda = useAgenda();
  const [rowCount, setRowCount] = useState(ROWS_AT_A_TIME);
  const items = bills.length > 0 ? dashboardItems({ bills, agenda, paid, today }, rowCount) : [];

  const onOpen = (billId: string, dueDate?: Day): void =>
    navigation.navigate('BillDetail', { billId, dueDate });
  const openPaid = ({ billId }: Payment): void => onOpen(billId);

  function renderItem(item: DashboardItem): ReactElement {
    if (item.kind === 'heading') return <DashboardHeading section={item.section} />;
    if (item.kind === 'paid')
      return <PaymentRow payment={item.payment} onPress={openPaid} testID="row-paid" {...item.place} />;
    if (item.kind === 'offers') return <Offers />;
    if (item.kind === 'cancelBy')
      return <CancelByRow {...item.cancel} today={today} onOpen={onOpen} {...item.place} />;
    if (item.kind === 'nothingUpcoming')
      return (
        <Card>
          <Text color="secondary">{t('dashboard.nothingUpcoming')}</Text>
        </Card>
      );
    const { bill, dueDate } = item.owed;
    const props = { bill, dueDate, today, onOpen, testID: dueDate < today ? 'row-overdue' : 'row-upcoming' };
    return item.kind === 'owed' ? (
      <OwedRow {...props} {...item.place} />
    ) : (
      <UrgentCard {...props} {...item.place} />
    );
  }

  return (
    <List
      testID="dashboard-list"
      items={items}
      renderItem={renderItem}
      onEndReached={() => items.length > rowCount && setRowCount(rowCount + ROWS_AT_A_TIME)}
      header={HEADER}
      empty={<NoBills />}
    />
  );
}
