import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Totals } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/list/List';
import { SectionHeading } from '@/components/Section';
import { Text } from '@/components/Text';
import { useSetting } from '@/state/settings';
import { layout } from '@/design/layout';
import { buildAgenda, type OwedDate } from '@/domain/agenda';
import { monthOf, type Day } from '@/domain/day';
import type { ListedPayment } from '@/domain/history';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { byName } from '../bills/billReads';
import { clearFilters } from '../history/filters';
import { PaymentRow } from '../payments/PaymentRow';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { dashboardItems, type DashboardItem } from './dashboardItems';
import type { DashboardData } from './dashboardRead';
import { MonthSummary } from './MonthSummary';
import { OwedRow, UrgentCard, type OwedProps } from './OwedRows';

export function DashboardList({ bills, paidThisMonth, percent }: DashboardData): ReactElement {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const today = useToday();
  const currency = useSetting('currency');
  const agenda = buildAgenda(byName(bills, format), today, currency);
  const hasBills = bills.length > 0;

  const onOpen = (billId: string, dueDate?: Day): void =>
    navigation.navigate('BillDetail', { billId, dueDate });
  const openPaid = ({ billId }: ListedPayment): void => onOpen(billId);
  const propsOf = ({ bill, ...date }: OwedDate): OwedProps => ({
    ...date,
    billId: bill.id,
    name: bill.name,
    categoryId: bill.categoryId,
    onOpen,
  });

  function openHistory(): void {
    clearFilters();
    navigation.navigate('HistoryTab', { screen: 'History', pop: true });
  }

  function renderItem(item: DashboardItem): ReactElement {
    switch (item.kind) {
      case 'heading': {
        const color = item.section === 'overdue' ? 'danger' : 'text';
        return (
          <SectionHeading title={t(`dashboard.${item.section}`)} color={color}>
            {item.totals.length > 0 && <Totals totals={item.totals} color={color} />}
          </SectionHeading>
        );
      }
      case 'nothingUpcoming':
        return (
          <Card>
            <Text color="secondary">{t('dashboard.nothingUpcoming')}</Text>
            <Button
              title={t('bills.title')}
              kind="outlined"
              onPress={() => navigation.navigate('AllBills')}
            />
          </Card>
        );
      case 'urgent':
        return <UrgentCard {...propsOf(item.owed)} />;
      case 'owed':
        return <OwedRow {...propsOf(item.owed)} {...item.place} />;
      case 'paid':
        return <PaymentRow payment={item.payment} onPress={openPaid} testID="row-paid" {...item.place} />;
    }
  }

  return (
    <List
      testID="dashboard-list"
      items={hasBills ? dashboardItems(agenda, paidThisMonth, currency) : []}
      renderItem={renderItem}
      header={
        <View style={layout.stack}>
          <ReminderBanner isWanted={bills.some(({ reminderOffsets }) => reminderOffsets.length > 0)} />
          <MonthSummary
            month={monthOf(today)}
            due={agenda.dueThisMonth.length > 0 ? agenda.dueThisMonth : [{ amount: 0, currency }]}
            percent={percent}
            onOpenHistory={openHistory}
            onOpenBills={hasBills ? () => navigation.navigate('AllBills') : undefined}
          />
        </View>
      }
      empty={
        <EmptyState icon="receipt-long" title={t('dashboard.emptyTitle')} text={t('dashboard.emptyText')}>
          <Button
            title={t('dashboard.addFirst')}
            onPress={() => navigation.navigate('BillEditor', {})}
            testID="add-first-bill"
          />
        </EmptyState>
      }
    />
  );
}
