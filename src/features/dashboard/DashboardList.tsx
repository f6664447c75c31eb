import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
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
import { onTimePercent } from '@/domain/history';
import { totalsByCurrency } from '@/domain/money';
import { moneyOf, type Payment } from '@/domain/payment';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { householdStore } from '@/state/bills';
import { useStore } from 'zustand';
import { clearFilters } from '../history/filters';
import { PaymentRow } from '../payments/PaymentRow';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { dashboardItems, type DashboardItem } from './dashboardItems';
import { MonthSummary } from './MonthSummary';
import { OwedRow, UrgentCard, type OwedProps } from './OwedRows';

const ROWS_AT_A_TIME = 40;

export function DashboardList(): ReactElement {
  const { bills, paidThisMonth: paid, paidCount, onTimeCount } = useStore(householdStore);
  const [rowCount, setRowCount] = useState(ROWS_AT_A_TIME);
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const today = useToday();
  const currency = useSetting('currency');
  const agenda = buildAgenda(bills, today, currency);
  const totals = {
    overdue: agenda.overdue.totals,
    upcoming: agenda.upcoming.totals,
    paid: totalsByCurrency(paid.map(moneyOf), currency),
  };
  const hasMoreRows = rowCount < agenda.overdue.count + agenda.upcoming.count + paid.length;
  const hasBills = bills.length > 0;

  const onOpen = (billId: string, dueDate?: Day): void =>
    navigation.navigate('BillDetail', { billId, dueDate });
  const openPaid = ({ billId }: Payment): void => onOpen(billId);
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
            {totals[item.section].length > 0 && <Totals totals={totals[item.section]} color={color} />}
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
      items={
        hasBills
          ? dashboardItems({ bills, agenda, paid, today, compareNames: format.compareNames }, rowCount)
          : []
      }
      onEndReached={() => hasMoreRows && setRowCount(rowCount + ROWS_AT_A_TIME)}
      renderItem={renderItem}
      header={
        <View style={layout.stack}>
          <ReminderBanner isWanted={bills.some(({ reminderOffsets }) => reminderOffsets.length > 0)} />
          <MonthSummary
            month={monthOf(today)}
            due={agenda.thisMonth.totals.length > 0 ? agenda.thisMonth.totals : [{ amount: 0, currency }]}
            percent={onTimePercent(onTimeCount, paidCount)}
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
