import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Amount } from '@/components/Amount';
import { Card } from '@/components/Card';
import { LineChart } from '@/components/LineChart';
import { PeriodStepper } from '@/components/PeriodStepper';
import { Fact } from '@/components/Section';
import { lastTwelveMonths, monthOf, shiftMonth, type Month } from '@/domain/calendar/day';
import { axisMaximum, spendingIn, type CurrencySpan, type MonthSpending } from '@/domain/history/spending';
import { totalsByCurrency, type Money } from '@/domain/money/money';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';

interface MonthlySpendingProps {
  spent: MonthSpending[];
  span: CurrencySpan;
  month: Month;
  /** Of that month. */
  total: Money | undefined;
  /** Ahead of `month` while a month is being read, so that quick taps all count. */
  stepsFrom: Month;
  onChoose: (month: Month) => void;
}

/** The last twelve months, under the chosen one and its total. The arrows also reach the months before them. */
export function MonthlySpending({
  spent,
  span,
  month,
  total,
  stepsFrom,
  onChoose,
}: MonthlySpendingProps): ReactElement {
  const { t, format } = useLocale();
  const today = useToday();
  const months = lastTwelveMonths(today);
  const { currency } = span;
  const amounts = months.map((shown) => spendingIn(shown, spent, span));
  const known = amounts.filter((money) => money !== null);
  const nothing = { amount: 0, currency };
  return (
    <Card>
      <View>
        <PeriodStepper
          title={format.month(month)}
          unit="month"
          previous={{ label: t('charts.previousMonth'), disabled: stepsFrom <= span.first }}
          next={{ label: t('charts.nextMonth'), disabled: stepsFrom >= monthOf(today) }}
          onStep={(step) => onChoose(shiftMonth(stepsFrom, step))}
          testID="chart-month"
        />
        <Amount money={total ?? nothing} variant="total" color="brand" centered testID="chart-month-total" />
      </View>
      <LineChart
        title={t('charts.byMonth')}
        months={months}
        points={amounts.map((money) => money && { value: money.amount, text: format.money(money) })}
        max={axisMaximum(Math.max(0, ...known.map(({ amount }) => amount)), currency)}
        formatTick={(amount) => format.roundMoney({ amount, currency })}
        chosen={month}
        onChoose={onChoose}
        testID="spending-chart"
      />
      <Fact name={t('filter.range.last12Months')}>
        <Amount money={totalsByCurrency(known, currency)[0] ?? nothing} testID="chart-year-total" />
      </Fact>
    </Card>
  );
}
