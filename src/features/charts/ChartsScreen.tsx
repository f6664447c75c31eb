import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Loaded } from '@/components/Loaded';
import { Body, Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/Section';
import { Text } from '@/components/Text';
import type { Month } from '@/domain/calendar/day';
import { paidTotals } from '@/domain/history/history';
import { paidMonthsOf, type Spending } from '@/domain/history/spending';
import { useLocale } from '@/i18n/LocaleProvider';
import { useSpending } from '@/state/historyReads';
import { useSetting } from '@/state/settings';
import { useHistoryLinks } from '../history/useHistoryLinks';
import { CategoryBreakdown } from './CategoryBreakdown';
import { MonthlySpending } from './MonthlySpending';

function NothingToChart(): ReactElement {
  const { t } = useLocale();
  return (
    <EmptyState icon="insights" title={t('charts.empty')}>
      <Button title={t('common.seeBills')} onPress={useHistoryLinks().showHome} />
    </EmptyState>
  );
}

function Charts(): ReactElement {
  const { t, format } = useLocale();
  const defaultCurrency = useSetting('currency');
  const [chosenCurrency, setCurrency] = useState<string>();
  const [chosenMonth, setMonth] = useState<Month | null>(null);

  function chooseCurrency(code: string): void {
    setCurrency(code);
    setMonth(null);
  }

  function renderCharts({ tallies, categories, month }: Spending): ReactElement {
    const currencies = paidTotals(tallies, defaultCurrency).map((total) => total.currency);
    const currency = currencies.find((code) => code === chosenCurrency) ?? currencies[0];
    const latestMonth = currency && paidMonthsOf(tallies, currency).pop();
    if (!currency || !latestMonth) return <NothingToChart />;
    return (
      <>
        {currencies.length > 1 && (
          <ChoiceChips
            label={t('field.currency')}
            values={currencies}
            chosen={currency}
            titleOf={(code) => code}
            onPress={chooseCurrency}
            testID="chart-currency"
          />
        )}
        <SectionHeading title={t('charts.byMonth')} isFirst={currencies.length === 1} />
        <MonthlySpending
          tallies={tallies}
          currency={currency}
          month={chosenMonth ?? latestMonth}
          onChoose={setMonth}
        />
        <SectionHeading title={t('charts.byCategory')}>
          <Text variant="label" color="secondary">
            {format.month(month ?? latestMonth)}
          </Text>
        </SectionHeading>
        <CategoryBreakdown categories={categories.filter((category) => category.currency === currency)} />
      </>
    );
  }

  return (
    <Loaded query={useSpending(chosenMonth)}>{(spending) => <Body>{renderCharts(spending)}</Body>}</Loaded>
  );
}

export const ChartsScreen = (): ReactElement => (
  <Screen title={useLocale().t('tab.charts')}>
    <Charts />
  </Screen>
);
