import { useState, type ReactElement } from 'react';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { LineChart } from '@/components/LineChart';
import { Loaded } from '@/components/Loaded';
import { Body, Screen } from '@/components/Screen';
import { Fact, SectionHeading } from '@/components/Section';
import { repository } from '@/data/appRepository';
import { useSetting } from '@/state/settings';
import { lastTwelveMonths, monthOf } from '@/domain/day';
import { summarize } from '@/domain/history';
import { sumOf } from '@/domain/rounding';
import { axisMaximum, spendingByMonth } from '@/domain/spending';
import { useLocale } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/components/routes';
import { useToday } from '@/platform/clock';
import { useRead } from '@/state/useRead';
import { MonthBreakdown } from './MonthBreakdown';

export function ChartsScreen({ navigation }: ScreenProps<'Charts'>): ReactElement {
  const { t, format } = useLocale();
  const today = useToday();
  const query = useRead({ queryKey: ['tallies'], queryFn: () => repository.tallyPayments({}) });
  const tallies = query.data ?? [];
  const currencies = summarize(tallies, useSetting('currency')).totals.map((total) => total.currency);
  const [chosen, setChosen] = useState<string>();
  const currency = currencies.find((code) => code === chosen) ?? currencies[0];

  function charts(currency: string): ReactElement {
    const months = lastTwelveMonths(today);
    const amounts = spendingByMonth(tallies, months, currency);
    const paidMonths = tallies
      .filter((tally) => tally.currency === currency && tally.paidCount > 0)
      .map(({ month }) => month);
    return (
      <>
        {currencies.length > 1 && (
          <ChoiceChips
            label={t('field.currency')}
            values={currencies}
            chosen={currency}
            titleOf={(code) => code}
            onPress={setChosen}
            testID="chart-currency"
          />
        )}
        <SectionHeading title={t('charts.byMonth')} isFirst={currencies.length === 1} />
        <Card>
          <Fact name={t('filter.range.last12Months')}>
            <Amount money={{ amount: sumOf(amounts), currency }} variant="total" />
          </Fact>
          <LineChart
            title={t('charts.byMonth')}
            months={months}
            values={amounts}
            max={axisMaximum(Math.max(...amounts), currency)}
            formatTick={(amount) => format.roundMoney({ amount, currency })}
            formatValue={(amount) => format.money({ amount: amount ?? 0, currency })}
            testID="spending-chart"
          />
        </Card>
        <SectionHeading title={t('charts.byCategory')} />
        <MonthBreakdown
          key={currency}
          currency={currency}
          paidMonths={paidMonths}
          thisMonth={monthOf(today)}
        />
      </>
    );
  }

  return (
    <Screen title={t('tab.charts')}>
      <Loaded query={query}>
        {() => (
          <Body>
            {currency ? (
              charts(currency)
            ) : (
              <EmptyState icon="insights" title={t('charts.empty')}>
                <Button
                  title={t('common.seeBills')}
                  onPress={() => navigation.navigate('DashboardTab', { screen: 'Dashboard', pop: true })}
                />
              </EmptyState>
            )}
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
