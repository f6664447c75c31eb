import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { repository } from '@/data/appRepository';
import { layout } from '@/design/layout';
import { shiftMonth, type Month } from '@/domain/day';
import { useLocale } from '@/i18n/LocaleProvider';
import { useRead } from '@/state/useRead';
import { CategoryBars } from './CategoryBars';

interface MonthBreakdownProps {
  currency: string;
  /** The months with payments in this currency, oldest first. It opens on the last. */
  paidMonths: Month[];
  thisMonth: Month;
}

export function MonthBreakdown({ currency, paidMonths, thisMonth }: MonthBreakdownProps): ReactElement {
  const { t, format } = useLocale();
  const [chosen, setChosen] = useState<Month>();
  const month = chosen ?? paidMonths[paidMonths.length - 1] ?? thisMonth;
  const { data, isError } = useRead({
    queryKey: ['categories', month, currency],
    queryFn: () => repository.spendingByCategory(month, currency),
  });
  return (
    <Card>
      <View style={layout.tightRow}>
        <IconButton
          icon="chevron-left"
          label={t('charts.previousMonth')}
          onPress={() => setChosen(shiftMonth(month, -1))}
          disabled={month <= (paidMonths[0] ?? month)}
          testID="previous-month"
        />
        <Text variant="bar" centered aria-live="polite" style={layout.fill} testID="chart-month">
          {format.month(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('charts.nextMonth')}
          onPress={() => setChosen(shiftMonth(month, 1))}
          disabled={month >= thisMonth}
          testID="next-month"
        />
      </View>
      {data && <CategoryBars spending={data} />}
      {(isError || data?.length === 0) && (
        <Text color="secondary" centered>
          {isError ? t('failure.readTitle') : t('charts.nothingPaid')}
        </Text>
      )}
    </Card>
  );
}
