import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/design/theme';
import { RADIUS, SPACE, type ColorName } from '@/design/tokens';
import { Text } from './Text';

export const SOFT_FILLS = {
  brand: 'brandSoft',
  due: 'dueSoft',
  danger: 'dangerSoft',
  secondary: 'tint',
} satisfies Partial<Record<ColorName, ColorName>>;

export type Tone = keyof typeof SOFT_FILLS;

export function Pill({ text, tone }: { text: string; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      variant="captionStrong"
      color={tone}
      style={[styles.pill, { backgroundColor: colors[SOFT_FILLS[tone]] }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.small,
  },
});
