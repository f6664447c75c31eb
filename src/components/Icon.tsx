import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf';
import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GLYPHS } from '@/design/glyphs';
import { useTheme } from '@/design/theme';
import type { ColorName } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';

export type IconName = keyof typeof GLYPHS;

const MaterialIcons = createIconSet(GLYPHS, 'material', font);

const POINTS_ALONG_THE_LINE = new Set<IconName>([
  'arrow-back',
  'chevron-left',
  'chevron-right',
  'list',
  'send',
]);

export const loadIconFont = (): Promise<void> => MaterialIcons.loadFont();

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour from outside the palette, such as a category's. */
  tint?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 24, color = 'secondary', tint }: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useLocale().isRtl && POINTS_ALONG_THE_LINE.has(name);
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? colors[color]}
      style={[{ width: size, height: size, lineHeight: size }, isMirrored && styles.mirrored]}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
