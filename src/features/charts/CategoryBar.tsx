import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Amount } from '@/components/Amount';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { categoryColors } from '@/design/color';
import { layout } from '@/design/layout';
import { themedStyles, useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { categoryOf } from '@/domain/bills/categories';
import type { CategorySpending } from '@/domain/history/spending';
import { useLocale } from '@/i18n/LocaleProvider';
import { categoryName } from '@/i18n/phrases';

const BAR_HEIGHT = 7;

interface CategoryBarProps {
  spending: CategorySpending;
  percent: number;
  onPress: () => void;
}

export function CategoryBar({ spending, percent, onPress }: CategoryBarProps): ReactElement {
  const locale = useLocale();
  const { format, isRtl } = locale;
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const width = Math.max(percent, 2);
  const name = categoryName(locale, spending.categoryId);
  const fill = categoryColors(categoryOf(spending.categoryId).color, colors.card, isDark).glyph;
  return (
    <Touchable
      label={[name, format.money(spending), format.percent(percent)].join(', ')}
      onPress={onPress}
      testID="category-bar"
      style={styles.category}
    >
      <View style={layout.spread}>
        <Text style={layout.shrink}>{name}</Text>
        <Amount money={spending} />
      </View>
      <View style={layout.row}>
        <View style={styles.track}>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect
              x={`${isRtl ? 100 - width : 0}%`}
              width={`${width}%`}
              height={BAR_HEIGHT}
              rx={BAR_HEIGHT / 2}
              fill={fill}
            />
          </Svg>
        </View>
        <View style={styles.percent}>
          <Text variant="captionStrong" color="secondary">
            {format.percent(percent)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  category: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  track: { flex: 1, minWidth: 0, borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.tint },
  percent: { minWidth: 44, alignItems: 'flex-end' },
}));
