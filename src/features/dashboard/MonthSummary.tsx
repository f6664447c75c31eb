import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Totals } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import type { Month } from '@/domain/day';
import type { Money } from '@/domain/money';
import { useLocale } from '@/i18n/LocaleProvider';
import { percentOrDash } from '@/i18n/phrases';

interface MonthSummaryProps {
  month: Month;
  due: Money[];
  percent: number | null;
  onOpenHistory: () => void;
  onOpenBills?: () => void;
}

export function MonthSummary({
  month,
  due,
  percent,
  onOpenHistory,
  onOpenBills,
}: MonthSummaryProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const figure = percentOrDash(locale, percent);
  return (
    <View style={layout.tightStack}>
      <View style={layout.spread}>
        <Text role="heading" variant="title" style={layout.shrink}>
          {format.month(month)}
        </Text>
        {onOpenBills && (
          <Button
            title={t('bills.title')}
            kind="link"
            icon="list"
            onPress={onOpenBills}
            testID="open-all-bills"
          />
        )}
      </View>
      <View style={styles.cards}>
        <Card accessible style={[styles.card, styles.due]}>
          <Text variant="caption" color="secondary">
            {t('dashboard.dueThisMonth')}
          </Text>
          <View testID="due-this-month">
            <Totals
              totals={due}
              variant="total"
              color={due.some(({ amount }) => amount > 0) ? 'due' : 'text'}
            />
          </View>
        </Card>
        <Touchable
          label={t('common.nameAndValue', { name: t('status.onTime'), value: figure })}
          onPress={onOpenHistory}
          style={styles.onTime}
        >
          <Card style={styles.card}>
            <Text variant="caption" color="secondary">
              {t('status.onTime')}
            </Text>
            <View style={layout.spread}>
              <Text testID="on-time-percent" variant="total" color="brand">
                {figure}
              </Text>
              <Icon name="chevron-right" size={20} color="faint" />
            </View>
          </Card>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  card: { flexGrow: 1, gap: 2, paddingVertical: SPACE.sm },
  due: { flexGrow: 3, maxWidth: '100%' },
  onTime: { flexGrow: 1, maxWidth: '100%' },
});
