import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { LineChart } from '@/components/LineChart';
import { BillRow } from '@/components/list/BillRow';
import { CardSlice, placeOf } from '@/components/list/CardSlice';
import { Loaded } from '@/components/Loaded';
import { Pill } from '@/components/Pill';
import { Body, Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/Section';
import { Text } from '@/components/Text';
import { repository } from '@/data/appRepository';
import { useSetting } from '@/state/settings';
import { lastTwelveMonths } from '@/domain/day';
import { summarize, summarizeMonth } from '@/domain/history';
import { useLocale } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/components/routes';
import { useToday } from '@/platform/clock';
import { useStore } from 'zustand';
import { useRead } from '@/state/useRead';
import { changeFilters, filtersStore, toPaymentFilter } from '@/state/historyFilters';
import { OnTimeFigure } from './OnTimeFigure';
import { PunctualityFacts } from './PunctualityFacts';
import { useFilterNames } from './useFilterNames';

const LATE_BILLS_SHOWN = 5;

export function OnTimeScreen({ navigation }: ScreenProps<'OnTime'>): ReactElement {
  const { t, format } = useLocale();
  const today = useToday();
  const currency = useSetting('currency');
  const filters = useStore(filtersStore);
  const filterNames = [...Object.values(useFilterNames(filters)), filters.search?.trim()].filter(
    (name): name is string => Boolean(name),
  );
  const filter = toPaymentFilter(filters, today);
  const months = lastTwelveMonths(today);
  const query = useRead({
    queryKey: ['onTime', filter],
    queryFn: async () => ({
      tallies: await repository.tallyPayments(filter),
      punctuality: await repository.getPunctuality(filter),
      lateBills: await repository.listMostOftenLate(filter, LATE_BILLS_SHOWN),
    }),
  });

  function showPaymentsOf(billId: string): void {
    changeFilters({ billId });
    navigation.goBack();
  }

  return (
    <Screen title={t('onTime.title')} onBack={navigation.goBack}>
      <Loaded query={query}>
        {({ tallies, punctuality, lateBills }) => (
          <Body>
            <Card>
              {filterNames.length > 0 && <Pill text={format.facts(...filterNames)} tone="brand" />}
              <OnTimeFigure summary={summarize(tallies, currency)} testID="on-time-detail" />
              <Text variant="caption" color="secondary">
                {t('onTime.method')}
              </Text>
            </Card>

            <SectionHeading title={t('filter.range.last12Months')} />
            <Card>
              <LineChart
                title={t('onTime.title')}
                months={months}
                values={months.map((month) => summarizeMonth(tallies, month, currency).percent)}
                max={100}
                formatTick={format.percent}
                formatValue={(percent) =>
                  percent === null ? t('onTime.nothingCounts') : format.percent(percent)
                }
                testID="on-time-trend"
              />
            </Card>

            <SectionHeading title={t('onTime.streaks')} />
            <Card>
              <PunctualityFacts {...punctuality} />
              <Text variant="caption" color="secondary">
                {t('onTime.streakMethod')}
              </Text>
            </Card>

            {lateBills.length > 0 && <SectionHeading title={t('onTime.mostOftenLate')} />}
            {lateBills.map(({ billId, name, categoryId, lateCount, paidCount }, index) => (
              <CardSlice key={billId} {...placeOf(index, lateBills.length)} testID="late-bill">
                <BillRow
                  categoryId={categoryId}
                  name={name}
                  caption={t('onTime.lateCounts', { late: lateCount, paid: paidCount })}
                  onPress={() => showPaymentsOf(billId)}
                />
              </CardSlice>
            ))}
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
