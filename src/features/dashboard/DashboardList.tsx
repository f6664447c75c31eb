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
import { ClockQuestion } from '../clock/ClockQuestion';
import { OwedRow } from '../payments/OwedRow';
import { PaymentRow } from '../payments/PaymentRow';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { RestoreButton } from '../transfer/RestoreButton';
import { DashboardHeading } from './DashboardHeading';
import { dashboardItems, type DashboardItem } from './dashboardItems';
import { MonthSummary } from './MonthSummary';
import { UrgentCard } from './UrgentCard';
import { WithSuggestions } from './WithSuggestions';

const ROWS_AT_A_TIME = 40;

const Header = (): ReactElement => (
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
      <RestoreButton />
    </EmptyState>
  );
}

export function DashboardList(): ReactElement {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const today = useToday();
  const bills = useBills();
  const paid = useHousehold(({ paidThisMonth }) => paidThisMonth);
  const agenda = useAgenda();
  const [rowCount, setRowCount] = useState(ROWS_AT_A_TIME);
  const hasMoreRows = rowCount < agenda.overdue.count + agenda.upcoming.count + paid.length;
  const hasOverdue = agenda.overdue.count > 0;
  const sources = { bills, agenda, paid, today, compareNames: format.compareNames };

  const onOpen = (billId: string, dueDate?: Day): void =>
    navigation.navigate('BillDetail', { billId, dueDate });
  const openPaid = ({ billId }: Payment): void => onOpen(billId);

  function renderItem(item: DashboardItem): ReactElement {
    if (item.kind === 'heading') return <DashboardHeading section={item.section} />;
    if (item.kind === 'paid')
      return <PaymentRow payment={item.payment} onPress={openPaid} testID="row-paid" {...item.place} />;
    if (item.kind === 'nothingUpcoming') {
      const card = (
        <Card>
          <Text color="secondary">{t('dashboard.nothingUpcoming')}</Text>
        </Card>
      );
      return hasOverdue ? card : <WithSuggestions>{card}</WithSuggestions>;
    }
    const { bill, dueDate } = item.owed;
    const props = { bill, dueDate, today, onOpen, testID: dueDate < today ? 'row-overdue' : 'row-upcoming' };
    if (item.kind === 'owed') return <OwedRow {...props} {...item.place} />;
    return (
      <WithSuggestions>
        <UrgentCard {...props} />
      </WithSuggestions>
    );
  }

  return (
    <List
      testID="dashboard-list"
      items={bills.length > 0 ? dashboardItems(sources, rowCount) : []}
      renderItem={renderItem}
      onEndReached={() => hasMoreRows && setRowCount(rowCount + ROWS_AT_A_TIME)}
      header={<Header />}
      empty={<NoBills />}
    />
  );
}
