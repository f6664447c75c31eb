import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { GLYPHS } from '@/design/glyphs';
import { useTheme } from '@/design/theme';
import type { ColorName } from '@/design/tokens';
import { memoize } from '@/domain/shared/memoize';
import { ICON_FONT } from '@/platform/iconFont';

export type IconName = keyof typeof GLYPHS;

const POINTS_ALONG_THE_LINE = new Set<IconName>([
  'arrow-back',
  'chevron-left',
  'chevron-right',
  'list',
  'send',
  'trending-down',
  'trending-flat',
  'trending-up',
]);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

const squareOf = memoize((size: number): TextStyle => {
  const square = { width: size, height: size, fontSize: size, lineHeight: size };
  return StyleSheet.create({ glyph: { ...square, fontFamily: ICON_FONT, flexShrink: 0 } }).glyph;
});

/** Decorative: the control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  color = 'secondary',
  style,
}: IconProps): ReactElement {
  const { inks, isRtl } = useTheme();
  const isMirrored = isRtl && POINTS_ALONG_THE_LINE.has(name);
  return (
    <Text
      aria-hidden
      accessible={false}
      allowFontScaling={false}
      style={[squareOf(size), inks[color], isMirrored && styles.mirrored, style]}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
