import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Totals } from '@/components/Amount';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import type { Summary } from '@/domain/history';
import { useLocale } from '@/i18n/LocaleProvider';
import { percentOrDash } from '@/i18n/phrases';
import { onTimeCounts, OnTimeFigure } from './OnTimeFigure';

export function SummaryCard({ summary, onPress }: { summary: Summary; onPress: () => void }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { isCramped } = useTheme();
  const { totals, percent } = summary;
  const label = [
    t('onTime.title'),
    percentOrDash(locale, percent),
    onTimeCounts(locale, summary),
    t('history.totalPaid'),
    ...totals.map(format.money),
  ];
  return (
    <Touchable label={label.join(', ')} onPress={onPress} testID="open-on-time">
      <Card style={[layout.tightRow, styles.card]}>
        <View style={[layout.fill, layout.spread]}>
          <OnTimeFigure summary={summary} testID="history-on-time" />
          <View style={styles.totals}>
            <Text variant="caption" color="secondary">
              {t('history.totalPaid')}
            </Text>
            <View testID="history-totals" style={styles.totals}>
              {totals.length > 0 ? (
                <Totals totals={totals} variant={totals.length > 1 ? 'strong' : 'total'} />
              ) : (
                <Text variant="total">{percentOrDash(locale, null)}</Text>
              )}
            </View>
          </View>
        </View>
        {!isCramped && <Icon name="chevron-right" color="faint" />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.sm, paddingEnd: SPACE.xs },
  totals: { flexGrow: 1, alignItems: 'flex-end', maxWidth: '100%' },
});
