import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import type { Month } from '@/domain/day';
import { useLocale } from '@/i18n/LocaleProvider';
import { Text } from './Text';

const HEIGHT = 160;
/** Room above and below the plot for a dot, and for half of an axis label. */
const INSET = 9;
const MONTHS_PER_LABEL = 3;

interface LineChartProps {
  title: string;
  months: Month[];
  /** Null leaves the month without a point. */
  values: (number | null)[];
  max: number;
  formatTick: (value: number) => string;
  /** For a screen reader, which gets every figure. */
  formatValue: (value: number | null) => string;
  testID: string;
}

export function LineChart({
  title,
  months,
  values,
  max,
  formatTick,
  formatValue,
  testID,
}: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const { t, format, isRtl } = useLocale();
  const [width, setWidth] = useState(0);
  const fillId = useId().replace(/\W/g, '');

  const xOf = (index: number): number =>
    (width * ((isRtl ? months.length - 1 - index : index) + 0.5)) / months.length;
  const yOf = (value: number): number => INSET + (1 - value / max) * (HEIGHT - 2 * INSET);
  const points = values.flatMap((value, index) =>
    value === null ? [] : [{ index, x: xOf(index), y: yOf(value) }],
  );
  const line = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const [first, last] = [points[0], points[points.length - 1]];
  const ticks = [max, max / 2, 0];
  const figures = months.map((month, index) =>
    t('common.nameAndValue', { name: format.month(month), value: formatValue(values[index] ?? null) }),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={[title, ...figures].join('\n')}
      testID={testID}
      style={styles.chart}
    >
      <View style={styles.ticks}>
        {ticks.map((tick) => (
          <Text key={tick} variant="fixed" color="faint">
            {formatTick(tick)}
          </Text>
        ))}
      </View>
      <View style={layout.fill} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT}>
          <Defs>
            <LinearGradient id={fillId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.brand} stopOpacity={0.22} />
              <Stop offset="1" stopColor={colors.brand} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {ticks.map((tick) => (
            <Line key={tick} x1={0} x2={width} y1={yOf(tick)} y2={yOf(tick)} stroke={colors.hairline} />
          ))}
          {width > 0 && first && last && (
            <>
              <Path d={`${line}V${yOf(0)}H${first.x}Z`} fill={`url(#${fillId})`} />
              <Path
                d={line}
                fill="none"
                stroke={colors.brand}
                strokeWidth={3}
                strokeLinejoin="round"
                strokeLinecap="round"
              />
              {points.map((point) => (
                <Circle
                  key={point.index}
                  cx={point.x}
                  cy={point.y}
                  r={point === last ? 5 : 3}
                  fill={colors.brand}
                />
              ))}
            </>
          )}
        </Svg>
        <View style={styles.months}>
          {months
            .filter((_, index) => index % MONTHS_PER_LABEL === 1)
            .map((month) => (
              <Text key={month} variant="fixed" color="faint" centered style={layout.fill}>
                {format.shortMonth(month)}
              </Text>
            ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACE.xs },
  ticks: { height: HEIGHT, justifyContent: 'space-between', alignItems: 'flex-end' },
  months: { flexDirection: 'row' },
});
