import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { categoryColors } from '@/design/color';
import { useTheme } from '@/design/theme';
import { categoryOf } from '@/domain/categories';
import { Icon } from './Icon';

const TILE_SIZE = 44;

export function CategoryTile({ categoryId }: { categoryId: number }): ReactElement {
  const { colors, isDark } = useTheme();
  const { icon, color } = categoryOf(categoryId);
  const { glyph, tile } = categoryColors(color, colors.card, isDark);
  return (
    <View style={[styles.tile, { backgroundColor: tile }]}>
      <Icon name={icon} tint={glyph} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
