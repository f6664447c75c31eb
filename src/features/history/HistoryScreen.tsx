import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Totals } from '@/components/Amount';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/list/List';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/Section';
import { useSetting } from '@/state/settings';
import { layout } from '@/design/layout';
import { summarize, summarizeMonth } from '@/domain/history';
import { useLocale } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/components/routes';
import { useToday } from '@/platform/clock';
import { useStore } from 'zustand';
import { editPayment } from '../payments/openPayment';
import { PaymentRow } from '../payments/PaymentRow';
import { usePaymentPages } from '@/state/historyPages';
import { FilterBar } from './FilterBar';
import { clearFilters, filtersStore, hasFilters, toPaymentFilter } from '@/state/historyFilters';
import { historyItems, type HistoryItem } from './historyItems';
import { SummaryCard } from './SummaryCard';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { t, format } = useLocale();
  const filters = useStore(filtersStore);
  const currency = useSetting('currency');
  const pages = usePaymentPages(toPaymentFilter(filters, useToday()));
  const { payments = [], tallies = [] } = pages.data ?? {};
  const isFiltered = hasFilters(filters);

  const renderItem = (item: HistoryItem): ReactElement =>
    item.kind === 'payment' ? (
      <PaymentRow payment={item.payment} onPress={editPayment} testID="payment-row" {...item.place} />
    ) : (
      <SectionHeading title={format.month(item.month)} testID="month-heading">
        <Totals totals={summarizeMonth(tallies, item.month, currency).totals} color="secondary" />
      </SectionHeading>
    );

  const empty = isFiltered ? (
    <EmptyState icon="search-off" title={t('history.noMatch')}>
      <Button title={t('filter.clear')} onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState icon="history" title={t('history.emptyTitle')} text={t('history.emptyText')}>
      <Button
        title={t('common.seeBills')}
        onPress={() => navigation.navigate('DashboardTab', { screen: 'Dashboard', pop: true })}
      />
    </EmptyState>
  );

  return (
    <Screen title={t('tab.history')}>
      <Loaded query={pages}>
        {() => (
          <List
            testID="history-list"
            items={historyItems(payments)}
            renderItem={renderItem}
            onEndReached={pages.readMore}
            header={
              <View style={layout.stack}>
                <SummaryCard
                  summary={summarize(tallies, currency)}
                  onPress={() => navigation.navigate('OnTime')}
                />
                <FilterBar />
              </View>
            }
            empty={empty}
          />
        )}
      </Loaded>
    </Screen>
  );
}
