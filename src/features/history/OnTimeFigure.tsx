import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { isGoodNews, type Figure } from '@/domain/history/history';
import { useLocale } from '@/i18n/LocaleProvider';
import { percentOrDash } from '@/i18n/phrases';
import { byHandOf, countsOf, lateOf } from './figureWords';

interface OnTimeFigureProps {
  figure: Figure;
  overdueCount: number;
  /** Smaller, with the counts beside it. */
  isCompact?: boolean;
  testID: string;
}

/** The percentage never stands without the counts that it comes from. */
export function OnTimeFigure({ figure, overdueCount, isCompact, testID }: OnTimeFigureProps): ReactElement {
  const locale = useLocale();
  const byHand = byHandOf(locale, figure);
  const late = lateOf(locale, figure);
  const color = isGoodNews(figure.percent, overdueCount) ? 'brand' : 'text';
  return (
    <View style={isCompact ? styles.compact : layout.shrink}>
      <View style={styles.percent}>
        <Text variant={isCompact ? 'total' : 'figure'} color={color} testID={testID}>
          {percentOrDash(locale, figure.percent)}
        </Text>
        {late && (
          <Text variant="captionStrong" color="danger" testID={`${testID}-late`}>
            {late}
          </Text>
        )}
      </View>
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
  percent: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.xs,
    maxWidth: '100%',
  },
  compact: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.xs,
  },
});
