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
import type { OnTimeRecord } from '@/domain/history/onTimeRecord';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useFromBill } from '@/state/bills';
import { filtersStore, toRecordScope } from '@/state/historyFilters';
import { useRecord } from '@/state/historyReads';
import { BillTrailCard } from './BillTrailCard';
import { FigureCard } from './FigureCard';
import { useFilterNames, useScopeNames } from './filterNames';
import { LateBills } from './LateBills';
import { LateFees } from './LateFees';
import { MethodSheet } from './MethodSheet';
import { OnTimeFigure } from './OnTimeFigure';
import { OnTimeTrend } from './OnTimeTrend';
import { PunctualityFacts } from './PunctualityFacts';
import { ShareRecordButton } from './ShareRecordButton';
import { useHistoryLinks } from './useHistoryLinks';
import { YearComparison } from './YearComparison';

/** Of one bill when it is opened with one, and otherwise of what History is filtered to. */
export function OnTimeScreen({ navigation, route }: ScreenProps<'OnTime'>): ReactElement {
  const { t, format } = useLocale();
  const { showPayments, showOverdue, showBill } = useHistoryLinks();
  const today = useToday();
  const historyFilters = useStore(filtersStore);
  const billId = route.params?.billId;
  const filters = billId === undefined ? historyFilters : { billId };
  const scope = toRecordScope(filters, today);
  const query = useRecord(scope, today);
  const chosen = useScopeNames(filters);
  const comparedName = useFilterNames(filters).range ?? t('filter.range.last12Months');
  // Without the dates: History goes by the day paid, and could leave out the very payment that was late.
  const showPaymentsOf = (billId: string): void => showPayments({ billId });

  const isGone = !useFromBill(billId, Boolean) && billId !== undefined;
  useEffect(() => {
    if (isGone) navigation.goBack();
  }, [isGone, navigation]);

  function renderRecord(record: OnTimeRecord): ReactElement {
    const { figure, overdueCount, comparison, lateBills, fees, trail } = record;
    return (
      <Body>
        <FigureCard
          overdueCount={overdueCount}
          onShowOverdue={() => (billId === undefined ? showOverdue(record.overdueBillIds) : showBill(billId))}
          testID="record-unpaid"
        >
          <View style={styles.lead}>
            {chosen.length > 0 && <Pill text={format.facts(...chosen)} tone="brand" />}
            <OnTimeFigure figure={figure} overdueCount={overdueCount} testID="on-time-detail" />
            {scope.range && (
              <Text variant="caption" color="secondary" testID="record-basis">
                {t('onTime.byDueDate')}
              </Text>
            )}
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
          onOpen={showPaymentsOf}
        />

        <SectionHeading title={t('onTime.streaks')} />
        <Card>
          <PunctualityFacts {...record} />
        </Card>

        <Later>
          <LateFees fees={fees} onOpen={showPaymentsOf} />
          {trail && <BillTrailCard {...trail} hasFees={fees.length > 0} />}
          <OnTimeTrend tallies={record.months} />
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
    <Screen
      title={t('onTime.title')}
      onBack={navigation.goBack}
      actions={<ShareRecordButton billId={billId} color="onBar" testID="share-record" />}
    >
      <Loaded query={query}>{renderRecord}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lead: { padding: SPACE.md, gap: SPACE.sm },
  links: { paddingTop: SPACE.lg, gap: SPACE.xs },
});
