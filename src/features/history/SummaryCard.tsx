import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Totals } from '@/components/Amount';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { summarize } from '@/domain/history/history';
import { billsChosenBy, countOverdueIn } from '@/domain/history/onTimeRecord';
import { useLocale } from '@/i18n/LocaleProvider';
import { percentOrDash } from '@/i18n/phrases';
import { useToday } from '@/platform/clock';
import { useBills } from '@/state/bills';
import type { PaymentPages } from '@/state/historyPages';
import { useSetting } from '@/state/settings';
import { FigureCard, RecordLink } from './FigureCard';
import { OnTimeFigure, spokenFigure } from './OnTimeFigure';
import { useHistoryLinks } from './useHistoryLinks';

export function SummaryCard({ filter, tallies, foundBillIds }: Omit<PaymentPages, 'payments'>): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { showOverdue } = useHistoryLinks();
  const { totals, ...figure } = summarize(tallies, useSetting('currency'));
  // A write on Home need not wait for this card, whose figures also follow after the paint.
  const bills = useDeferredValue(useBills());
  const overdueCount = countOverdueIn(billsChosenBy(bills, filter, foundBillIds), filter, useToday());
  const label = [spokenFigure(locale, figure), t('history.totalPaid'), ...totals.map(format.money)].join(
    ', ',
  );
  return (
    <FigureCard overdueCount={overdueCount} onShowOverdue={showOverdue} testID="history-unpaid">
      <RecordLink label={label} testID="open-on-time">
        <View style={[layout.fill, layout.spread]}>
          <OnTimeFigure figure={figure} testID="history-on-time" />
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
