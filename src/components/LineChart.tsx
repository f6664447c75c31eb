import { useId, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import type { Month } from '@/domain/calendar/day';
import { useLocale } from '@/i18n/LocaleProvider';
import { Text } from './Text';

const HEIGHT = 160;
/** Room above and below the plot for a dot, and for half of an axis label. */
const INSET = 9;
const MONTHS_PER_LABEL = 3;
/** The rough width of one character of an axis label. */
const CHARACTER_WIDTH = 6.5;

interface LineChartProps {
  title: string;
  /** Twelve, oldest first. */
  months: Month[];
  /** Null leaves the month without a point. A screen reader gets the text of each. */
  points: ({ value: number; text: string } | null)[];
  max: number;
  formatTick: (value: number) => string;
  /** The month with the large dot, the last one with a point unless told. */
  chosen?: Month;
  /** A tap chooses the nearest point. The screen must have buttons that choose a month too. */
  onChoose?: (month: Month) => void;
  testID: string;
}

const dot = ({ x, y }: { x: number; y: number }, radius: number): string =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

/** Fills a card. Its width is estimated and the drawing stretched to the true one, which saves a second render. */
export function LineChart({
  title,
  months,
  points,
  max,
  formatTick,
  chosen,
  onChoose,
  testID,
}: LineChartProps): ReactElement {
  const { colors, contentWidth } = useTheme();
  const { t, format, isRtl } = useLocale();
  const fillId = useId().replace(/\W/g, '');

  const ticks = [max, max / 2, 0];
  const width = contentWidth - 2 * SPACE.md - SPACE.xs - formatTick(max).length * CHARACTER_WIDTH;
  const yOf = (value: number): number => INSET + (1 - value / max) * (HEIGHT - 2 * INSET);
  const drawn = months.flatMap((month, index) => {
    const point = points[index];
    const x = (width * ((isRtl ? months.length - 1 - index : index) + 0.5)) / months.length;
    return point ? [{ month, text: point.text, x, y: yOf(point.value) }] : [];
  });
  const line = `M${drawn.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const [first, last] = [drawn[0], drawn[drawn.length - 1]];
  const marked = drawn.find(({ month }) => month === (chosen ?? last?.month));
  const figures = drawn.map(({ month, text }) =>
    t('common.nameAndValue', { name: format.month(month), value: text }),
  );
  const labelled = months.filter((_, index) => (months.length - 1 - index) % MONTHS_PER_LABEL === 0);

  const trueWidth = useRef(width);
  function chooseNearest(x: number): void {
    const [nearest] = [...drawn].sort((a, b) => Math.abs(a.x - x) - Math.abs(b.x - x));
    if (nearest) onChoose?.(nearest.month);
  }

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={[title, ...figures].join('\n')}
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
      <View style={layout.fill}>
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${width} ${HEIGHT}`} preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={fillId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.brand} stopOpacity={0.22} />
              <Stop offset="1" stopColor={colors.brand} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={ticks.map((tick) => `M0 ${yOf(tick)}H${width}`).join('')} stroke={colors.hairline} />
          {chosen && marked && (
            <Path d={`M${marked.x} ${INSET}V${yOf(0)}`} stroke={colors.brand} strokeDasharray="3 3" />
          )}
          {first && (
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
              <Path
                d={drawn.map((point) => dot(point, point === marked ? 6 : 3)).join('')}
                fill={colors.brand}
              />
            </>
          )}
        </Svg>
        <View style={styles.months}>
          {labelled.map((month, index) => (
            <View key={month} style={index === labelled.length - 1 ? styles.lastLabel : styles.label}>
              <Text variant="fixed" color={month === chosen ? 'brand' : 'faint'}>
                {format.shortMonth(month)}
              </Text>
            </View>
          ))}
        </View>
        {onChoose && (
          <View
            onLayout={({ nativeEvent }) => (trueWidth.current = nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent }) =>
              chooseNearest((nativeEvent.locationX * width) / trueWidth.current)
            }
            testID={`${testID}-plot`}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACE.xs },
  ticks: { height: HEIGHT, justifyContent: 'space-between', alignItems: 'flex-end' },
  // Each label is centred on its month, but for the last, which ends with the plot.
  months: { flexDirection: 'row', paddingStart: `${100 / 12}%` },
  label: { flex: MONTHS_PER_LABEL, alignItems: 'center' },
  lastLabel: { flex: MONTHS_PER_LABEL - 1, minWidth: 44, alignItems: 'flex-end' },
});
