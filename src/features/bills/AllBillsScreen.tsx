import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { BillRow } from '@/components/list/BillRow';
import { CardSlice, placeOf } from '@/components/list/CardSlice';
import { List } from '@/components/list/List';
import { Screen } from '@/components/Screen';
import { SPACE } from '@/design/tokens';
import { byName, type Bill } from '@/domain/bill';
import { isPaused, currentPeriod } from '@/domain/timeline';
import { matchesSearch } from '@/domain/text';
import { useLocale } from '@/i18n/LocaleProvider';
import { repeatName } from '@/i18n/phrases';
import type { ScreenProps } from '@/components/routes';
import { useToday } from '@/platform/clock';
import { useBills } from '@/state/bills';

function Row({ bill, onPress }: { bill: Bill; onPress: () => void }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const period = currentPeriod(bill);
  const due = bill.nextDueDate === null ? [] : [t('due.on', { date: format.day(bill.nextDueDate, today) })];
  return (
    <BillRow
      categoryId={bill.categoryId}
      name={bill.name}
      money={period}
      caption={format.facts(repeatName(locale, period), ...due)}
      captionColor={(bill.nextDueDate ?? today) < today ? 'danger' : 'secondary'}
      status={isPaused(bill) ? { text: t('bill.paused'), color: 'due' } : undefined}
      onPress={onPress}
    />
  );
}

export function AllBillsScreen({ navigation }: ScreenProps<'AllBills'>): ReactElement {
  const { t, format } = useLocale();
  const [search, setSearch] = useState('');
  const sorted = byName(useBills(), format.compareNames);
  const items = sorted
    .filter(({ name }) => matchesSearch(name, search))
    .map((bill, index, found) => ({ key: bill.id, kind: 'bill', bill, place: placeOf(index, found.length) }));

  return (
    <Screen title={t('bills.title')} onBack={navigation.goBack}>
      <List
        items={items}
        renderItem={({ bill, place }) => (
          <CardSlice {...place} testID="bill-row">
            <Row bill={bill} onPress={() => navigation.navigate('BillDetail', { billId: bill.id })} />
          </CardSlice>
        )}
        header={
          <View style={styles.search}>
            <SearchField
              label={t('bills.search')}
              value={search}
              onChange={setSearch}
              testID="bills-search"
            />
          </View>
        }
        empty={
          <EmptyState
            icon="search-off"
            title={sorted.length > 0 ? t('common.noMatch') : t('dashboard.emptyTitle')}
          >
            <Button title={t('editor.addTitle')} onPress={() => navigation.navigate('BillEditor', {})} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginBottom: SPACE.md } });
