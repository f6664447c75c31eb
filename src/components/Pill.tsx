import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
    <View style={[styles.pill, { backgroundColor: colors[SOFT_FILLS[tone]] }]}>
      <Text variant="captionStrong" color={tone}>
        {text}
      </Text>
    </View>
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
