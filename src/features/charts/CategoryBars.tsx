import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Amount } from '@/components/Amount';
import { Text } from '@/components/Text';
import type { CategorySpending } from '@/data/history';
import { categoryColors } from '@/design/color';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { categoryOf } from '@/domain/categories';
import { apportion } from '@/domain/rounding';
import { useLocale } from '@/i18n/LocaleProvider';
import { categoryName } from '@/i18n/phrases';

const BAR_HEIGHT = 7;
const BAR = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };

export function CategoryBars({ spending }: { spending: CategorySpending[] }): ReactElement[] {
  const locale = useLocale();
  const { format, isRtl } = locale;
  const { colors, isDark } = useTheme();
  // Rounded together, so that they add up to 100.
  const percents = apportion(
    100,
    spending.map(({ amount }) => amount),
  );

  return spending.map((category, index) => {
    const percent = percents[index] ?? 0;
    const width = Math.max(percent, 2);
    const name = categoryName(locale, category.categoryId);
    const fill = categoryColors(categoryOf(category.categoryId).color, colors.card, isDark).glyph;
    return (
      <View key={category.categoryId} accessible testID="category-bar">
        <View style={layout.spread}>
          <Text style={layout.shrink}>{name}</Text>
          <Amount money={category} />
        </View>
        <View style={layout.row}>
          <View aria-hidden style={layout.fill}>
            <Svg width="100%" height={BAR_HEIGHT}>
              <Rect {...BAR} width="100%" fill={colors.tint} />
              <Rect {...BAR} x={`${isRtl ? 100 - width : 0}%`} width={`${width}%`} fill={fill} />
            </Svg>
          </View>
          <View style={{ minWidth: 44, alignItems: 'flex-end' }}>
            <Text variant="captionStrong" color="secondary">
              {format.percent(percent)}
            </Text>
          </View>
        </View>
      </View>
    );
  });
}
