import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Totals } from '@/components/Amount';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { summarize } from '@/domain/history/history';
import { useLocale } from '@/i18n/LocaleProvider';
import { percentOrDash } from '@/i18n/phrases';
import type { PaymentPages } from '@/state/historyPages';
import { useSetting } from '@/state/settings';
import { FigureCard, RecordLink } from './FigureCard';
import { spokenFigure } from './figureWords';
import { OnTimeFigure } from './OnTimeFigure';
import { useHistoryLinks } from './useHistoryLinks';

export function SummaryCard({
  tallies,
  overdue: { overdueCount, overdueBillIds },
}: Pick<PaymentPages, 'tallies' | 'overdue'>): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { showOverdue } = useHistoryLinks();
  const { totals, ...figure } = summarize(tallies, useSetting('currency'));
  const label = [spokenFigure(locale, figure), t('history.totalPaid'), ...totals.map(format.money)].join(
    ', ',
  );
  return (
    <FigureCard
      overdueCount={overdueCount}
      onShowOverdue={() => showOverdue(overdueBillIds)}
      testID="history-unpaid"
    >
      <RecordLink label={label} testID="open-on-time">
        <View style={[layout.fill, layout.spread]}>
          <OnTimeFigure figure={figure} overdueCount={overdueCount} testID="history-on-time" />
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
      </RecordLink>
    </FigureCard>
  );
}

const styles = StyleSheet.create({ totals: { flexGrow: 1, alignItems: 'flex-end', maxWidth: '100%' } });
