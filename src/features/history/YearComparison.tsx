import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import type { ColorName } from '@/design/tokens';
import type { Comparison } from '@/domain/history/onTimeRecord';
import { useLocale } from '@/i18n/LocaleProvider';

const LOOKS: Record<Comparison['verdict'], { icon: IconName; color: ColorName }> = {
  better: { icon: 'trending-up', color: 'brand' },
  worse: { icon: 'trending-down', color: 'due' },
  same: { icon: 'trending-flat', color: 'secondary' },
};

/** `name` is that of the days compared. */
export function YearComparison({
  verdict,
  percent,
  percentBefore,
  name,
}: Comparison & { name: string }): ReactElement {
  const { t, format } = useLocale();
  const { isCramped } = useTheme();
  const { icon, color } = LOOKS[verdict];
  const figure = (name: string, value: number): ReactElement => (
    <Text variant="caption" color="secondary">
      {t('common.nameAndValue', { name, value: format.percent(value) })}
    </Text>
  );
  return (
    <View accessible style={layout.row} testID="year-comparison">
      {!isCramped && <Icon name={icon} color={color} />}
      <View style={layout.fill}>
        <Text variant="strong" color={color}>
          {t(`onTime.verdict.${verdict}`)}
        </Text>
        {figure(name, percent)}
        {figure(t('onTime.yearBefore'), percentBefore)}
      </View>
    </View>
  );
}
