import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import type { Summary } from '@/domain/history';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import { percentOrDash } from '@/i18n/phrases';

export const onTimeCounts = ({ t }: Locale, { onTimeCount, paidCount }: Summary): string =>
  paidCount === 0 ? t('onTime.nothingCounts') : t('onTime.counts', { onTime: onTimeCount, paid: paidCount });

/** The percentage never stands without the counts that it comes from. */
export function OnTimeFigure({ summary, testID }: { summary: Summary; testID: string }): ReactElement {
  const locale = useLocale();
  return (
    <View style={layout.shrink}>
      <Text variant="figure" color="brand" testID={testID}>
        {percentOrDash(locale, summary.percent)}
      </Text>
      <Text variant="caption" color="secondary" testID={`${testID}-counts`}>
        {onTimeCounts(locale, summary)}
      </Text>
    </View>
  );
}
