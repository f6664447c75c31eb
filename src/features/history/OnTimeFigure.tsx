import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import type { Figure } from '@/domain/history/history';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import { percentOrDash } from '@/i18n/phrases';

const countsOf = ({ t }: Locale, { onTimeCount, paidCount }: Figure): string =>
  paidCount === 0 ? t('onTime.nothingCounts') : t('onTime.counts', { onTime: onTimeCount, paid: paidCount });

const byHandOf = ({ t, format }: Locale, { byHandPercent }: Figure): string | null =>
  byHandPercent === null ? null : t('onTime.byHand', { percent: format.percent(byHandPercent) });

/** For the label of a card that shows the figure. */
export const spokenFigure = (locale: Locale, figure: Figure): string =>
  [
    locale.t('onTime.title'),
    percentOrDash(locale, figure.percent),
    countsOf(locale, figure),
    byHandOf(locale, figure),
  ]
    .filter(Boolean)
    .join(', ');

interface OnTimeFigureProps {
  figure: Figure;
  /** Smaller, with the counts beside it. */
  isCompact?: boolean;
  testID: string;
}

/** The percentage never stands without the counts that it comes from. */
export function OnTimeFigure({ figure, isCompact, testID }: OnTimeFigureProps): ReactElement {
  const locale = useLocale();
  const byHand = byHandOf(locale, figure);
  return (
    <View style={isCompact ? styles.compact : layout.shrink}>
      <Text variant={isCompact ? 'total' : 'figure'} color="brand" testID={testID}>
        {percentOrDash(locale, figure.percent)}
      </Text>
      <View style={layout.shrink}>
        <Text variant="caption" color="secondary" testID={`${testID}-counts`}>
          {countsOf(locale, figure)}
        </Text>
        {byHand && (
          <Text variant="caption" color="secondary" testID={`${testID}-by-hand`}>
            {byHand}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  compact: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.xs,
  },
});
