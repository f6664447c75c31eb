import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Later } from '@/components/Later';
import { SettingRow } from '@/components/list/SettingRow';
import { Loaded } from '@/components/Loaded';
import { openSheet } from '@/components/overlay/sheets';
import { Pill } from '@/components/Pill';
import type { ScreenProps } from '@/components/routes';
import { Body, Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/Section';
import { Text } from '@/components/Text';
import { SPACE } from '@/design/tokens';
import { buildRecord, type StoredRecord } from '@/domain/history/onTimeRecord';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { findBill, useBills } from '@/state/bills';
import { filtersStore, toRecordScope } from '@/state/historyFilters';
import { useStoredRecord } from '@/state/historyReads';
import { BillTrailCard } from './BillTrailCard';
import { FigureCard } from './FigureCard';
import { useFilterNames } from './filterNames';
import { LateBills } from './LateBills';
import { MethodSheet } from './MethodSheet';
import { OnTimeFigure } from './OnTimeFigure';
import { OnTimeTrend } from './OnTimeTrend';
import { PunctualityFacts } from './PunctualityFacts';
import { useHistoryLinks } from './useHistoryLinks';
import { YearComparison } from './YearComparison';

/** Of one bill when it is opened with one, and otherwise of what History is filtered to. */
export function OnTimeScreen({ navigation, route }: ScreenProps<'OnTime'>): ReactElement {
  const { t, format } = useLocale();
  const { showPayments, showOverdue, showBill } = useHistoryLinks();
  const today = useToday();
  const bills = useBills();
  const historyFilters = useStore(filtersStore);
  const billId = route.params?.billId;
  const filters = billId === undefined ? historyFilters : { billId };
  const scope = toRecordScope(filters, today);
  const query = useStoredRecord(scope, today);
  const names = useFilterNames(filters);
  const chosen = [names.bill, names.category, names.range, filters.search?.trim()].flatMap(
    (name) => name || [],
  );
  const comparedName = names.range ?? t('filter.range.last12Months');

  const isGone = billId !== undefined && !findBill(billId);
  useEffect(() => {
    if (isGone) navigation.goBack();
  }, [isGone, navigation]);

  function renderRecord(stored: StoredRecord): ReactElement {
    const { figure, overdueCount, comparison, lateBills, ...punctuality } = buildRecord(
      stored,
      bills,
      scope,
      today,
    );
    return (
      <Body>
        <FigureCard
          overdueCount={overdueCount}
          onShowOverdue={billId === undefined ? showOverdue : () => showBill(billId)}
          testID="record-unpaid"
        >
          <View style={styles.lead}>
            {chosen.length > 0 && <Pill text={format.facts(...chosen)} tone="brand" />}
            <OnTimeFigure figure={figure} testID="on-time-detail" />
            {filters.status && (
              <Text variant="caption" color="secondary">
                {t('onTime.allStatuses')}
              </Text>
            )}
            {comparison && <YearComparison {...comparison} name={comparedName} />}
          </View>
        </FigureCard>

        <LateBills
          lateBills={lateBills}
          isOneBill={filters.billId !== undefined}
          when={comparedName}
          onOpen={(billId) => showPayments({ billId, range: filters.range })}
        />

        <SectionHeading title={t('onTime.streaks')} />
        <Card>
          <PunctualityFacts {...punctuality} />
        </Card>

        <Later>
          {stored.trail && <BillTrailCard {...stored.trail} />}
          <OnTimeTrend tallies={stored.tallies} />
          <View style={styles.links}>
            {billId === undefined && (
              <Card flush>
                <SettingRow
                  icon="event-note"
                  title={t('year.title')}
                  caption={t('year.hint')}
                  onPress={() => navigation.navigate('YearReview')}
                  testID="record-year-review"
                />
              </Card>
            )}
            <Button
              title={t('onTime.how')}
              kind="link"
              icon="info-outline"
              onPress={() => openSheet(<MethodSheet />)}
              testID="on-time-method"
            />
          </View>
        </Later>
      </Body>
    );
  }

  return (
    <Screen title={t('onTime.title')} onBack={navigation.goBack}>
      <Loaded query={query}>{renderRecord}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lead: { padding: SPACE.md, gap: SPACE.sm },
  links: { paddingTop: SPACE.lg, gap: SPACE.xs },
});
