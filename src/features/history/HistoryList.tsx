import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Totals } from '@/components/Amount';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/list/List';
import { SectionHeading } from '@/components/Section';
import { layout } from '@/design/layout';
import type { Month } from '@/domain/calendar/day';
import { paidTotals, talliesOf, type MonthTally } from '@/domain/history/history';
import { useLocale } from '@/i18n/LocaleProvider';
import { clearFilters, hasFilters } from '@/state/historyFilters';
import type { PaymentPages } from '@/state/historyPages';
import { useSetting } from '@/state/settings';
import { editPayment } from '../payments/openPayment';
import { PaymentRow } from '../payments/PaymentRow';
import { FilterBar } from './FilterBar';
import { historyItems, type HistoryItem } from './historyItems';
import { SummaryCard } from './SummaryCard';
import { useHistoryLinks } from './useHistoryLinks';

const MonthHeading = memo(function MonthHeading({
  month,
  tallies,
}: {
  month: Month;
  tallies: MonthTally[];
}): ReactElement {
  const totals = paidTotals(talliesOf(tallies, month), useSetting('currency'));
  return (
    <SectionHeading title={useLocale().format.month(month)} testID="month-heading">
      <Totals totals={totals} color="secondary" />
    </SectionHeading>
  );
});

function NoPayments({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const { t } = useLocale();
  const { showHome } = useHistoryLinks();
  return isFiltered ? (
    <EmptyState icon="search-off" title={t('history.noMatch')}>
      <Button title={t('filter.clear')} onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState icon="history" title={t('history.emptyTitle')} text={t('history.emptyText')}>
      <Button title={t('common.seeBills')} onPress={showHome} />
    </EmptyState>
  );
}

interface HistoryListProps {
  pages: PaymentPages;
  onEndReached: () => void;
}

/** It takes the filter from `pages` and not from the store, so it renders only when a filter's payments arrive. */
export const HistoryList = memo(function HistoryList({
  pages,
  onEndReached,
}: HistoryListProps): ReactElement {
  const { payments, filter, tallies, overdue } = pages;
  const header = (
    <View style={layout.stack}>
      <SummaryCard tallies={tallies} overdue={overdue} />
      <FilterBar />
    </View>
  );

  const renderItem = (item: HistoryItem): ReactElement =>
    item.kind === 'payment' ? (
      <PaymentRow payment={item.payment} onPress={editPayment} testID="payment-row" {...item.place} />
    ) : (
      <MonthHeading month={item.month} tallies={tallies} />
    );

  return (
    <List
      testID="history-list"
      items={historyItems(payments)}
      renderItem={renderItem}
      onEndReached={onEndReached}
      header={header}
      empty={<NoPayments isFiltered={hasFilters(filter)} />}
    />
  );
});
