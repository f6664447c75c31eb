import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Loaded } from '@/components/Loaded';
import { Body, Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/Section';
import { Text } from '@/components/Text';
import type { Month } from '@/domain/calendar/day';
import type { Spending } from '@/domain/history/spending';
import { totalsByCurrency } from '@/domain/money/money';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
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
  const today = useToday();
  const defaultCurrency = useSetting('currency');
  const [chosenCurrency, setCurrency] = useState<string>();
  const [chosenMonth, setMonth] = useState<Month | null>(null);

  function chooseCurrency(code: string): void {
    setCurrency(code);
    setMonth(null);
  }

  function renderCharts({ spans, ...spending }: Spending): ReactElement {
    const ordered = [...spans].sort(
      (a, b) => Number(b.currency === defaultCurrency) - Number(a.currency === defaultCurrency),
    );
    const span = ordered.find(({ currency }) => currency === chosenCurrency) ?? ordered[0];
    if (!span) return <NothingToChart />;
    const { currency } = span;
    const currencies = ordered.map((other) => other.currency);
    const month = spending.month ?? span.latest;
    const categories = spending.categories.filter((category) => category.currency === currency);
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
          spent={spending.months}
          span={span}
          month={month}
          total={totalsByCurrency(categories, currency)[0]}
          onChoose={setMonth}
          stepsFrom={chosenMonth ?? span.latest}
        />
        <SectionHeading title={t('charts.byCategory')}>
          <Text variant="label" color="secondary">
            {format.month(month)}
          </Text>
        </SectionHeading>
        <CategoryBreakdown categories={categories} isOnlyCurrency={currencies.length === 1} />
      </>
    );
  }

  return (
    <Loaded query={useSpending(chosenMonth, today)}>
      {(spending) => <Body>{renderCharts(spending)}</Body>}
    </Loaded>
  );
}

export const ChartsScreen = (): ReactElement => (
  <Screen title={useLocale().t('tab.charts')}>
    <Charts />
  </Screen>
);
