import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Totals } from '@/components/Amount';
import { scheduleName } from '@/components/billWords';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { SearchField } from '@/components/form/SearchField';
import { BillRow } from '@/components/list/BillRow';
import { CardSlice } from '@/components/list/CardSlice';
import { List } from '@/components/list/List';
import type { Place } from '@/components/list/place';
import type { ScreenProps } from '@/components/routes';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/Section';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import type { Bill } from '@/domain/bills/bill';
import { runningCosts } from '@/domain/bills/cost';
import { billStatus, costsAsUsual, isFinished, usualAmount } from '@/domain/bills/present';
import { firstOverdueDay, openDates } from '@/domain/bills/schedule';
import type { Money } from '@/domain/money/money';
import { matchesSearch } from '@/domain/text/text';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useBills } from '@/state/bills';
import { useSetting } from '@/state/settings';
import { billItems, sortBills, SORTS, type BillItem, type Sort } from './billItems';

const Row = memo(function Row({
  bill,
  onOpen,
  ...place
}: Place & { bill: Bill; onOpen: (billId: string) => void }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const due = bill.nextDueDate === null ? [] : [t('due.on', { date: format.day(bill.nextDueDate, today) })];
  // The amount is that of the date beside it, as on Home and in Bill details.
  const [owed] = openDates(bill, { max: 1 });
  const usual = usualAmount(bill, today);
  const usually =
    owed && !costsAsUsual(bill, owed, today)
      ? [t('common.nameAndValue', { name: t('bill.usualAmount'), value: format.money(usual) })]
      : [];
  const autopay =
    bill.autopayFrom !== null && !isFinished(bill, today)
      ? ({ text: t('bill.autopay'), color: 'brand' } as const)
      : undefined;
  return (
    <CardSlice {...place} testID="bill-row">
      <BillRow
        categoryId={bill.categoryId}
        name={bill.name}
        money={owed ?? usual}
        caption={format.facts(scheduleName(locale, bill, today), ...due, ...usually)}
        captionColor={firstOverdueDay(bill, today) ? 'danger' : 'secondary'}
        status={billStatus(bill, today) === 'paused' ? { text: t('bill.paused'), color: 'due' } : autopay}
        onPress={() => onOpen(bill.id)}
      />
    </CardSlice>
  );
});

function RunningCosts(): ReactElement | null {
  const { t } = useLocale();
  const { month, year } = runningCosts(useBills(), useToday(), useSetting('currency'));
  const figure = (name: string, totals: Money[], testID: string): ReactElement => (
    <View accessible style={styles.figure}>
      <Text variant="caption" color="secondary">
        {name}
      </Text>
      <View testID={testID}>
        <Totals totals={totals} variant="total" />
      </View>
    </View>
  );
  if (year.length === 0) return null;
  return (
    <Card style={styles.costs}>
      <View style={layout.wrap}>
        {figure(t('bills.perMonth'), month, 'cost-per-month')}
        {figure(t('bills.perYear'), year, 'cost-per-year')}
      </View>
      <Text variant="caption" color="faint">
        {t('bills.costNote')}
      </Text>
    </Card>
  );
}

export function AllBillsScreen({ navigation }: ScreenProps<'AllBills'>): ReactElement {
  const { t, format } = useLocale();
  const [search, setSearch] = useState('');
  const [sort, setSort] = useState<Sort>('name');
  const today = useToday();
  const sorted = sortBills(useBills(), sort, today, useSetting('currency'), format.compareNames);
  const onOpen = (billId: string): void => navigation.navigate('BillDetail', { billId });

  const renderItem = (item: BillItem): ReactElement =>
    item.kind === 'bill' ? (
      <Row bill={item.bill} onOpen={onOpen} {...item.place} />
    ) : (
      <SectionHeading title={t('bills.finished')} testID="finished-bills" />
    );

  return (
    <Screen title={t('bills.title')} onBack={navigation.goBack}>
      <List
        items={billItems(
          search === '' ? sorted : sorted.filter(({ name }) => matchesSearch(name, search)),
          today,
        )}
        renderItem={renderItem}
        header={
          <View style={styles.header}>
            <RunningCosts />
            <SearchField
              label={t('bills.search')}
              value={search}
              onChange={setSearch}
              testID="bills-search"
            />
            <View style={layout.spread}>
              <Text variant="label" color="secondary">
                {t('bills.sortBy')}
              </Text>
              <View style={layout.shrink}>
                <ChoiceChips
                  label={t('bills.sortBy')}
                  values={SORTS}
                  chosen={sort}
                  titleOf={(value) => t(`bills.sort.${value}`)}
                  onPress={setSort}
                  testID="sort"
                />
              </View>
            </View>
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

const styles = StyleSheet.create({
  header: { gap: SPACE.xs, marginBottom: SPACE.xs },
  costs: { gap: SPACE.xxs, paddingVertical: SPACE.sm, marginBottom: SPACE.xxs },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
