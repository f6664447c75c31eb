import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { categoryColors } from '@/design/color';
import { useTheme } from '@/design/theme';
import { DARK, type Colors } from '@/design/tokens';
import { categoryOf } from '@/domain/categories';
import { memoize } from '@/domain/memoize';
import { Box } from './Box';
import { Icon } from './Icon';

const TILE_SIZE = 44;

const looksIn = memoize((colors: Colors) =>
  memoize((categoryId: number) => {
    const { icon, color } = categoryOf(categoryId);
    const { glyph, tile } = categoryColors(color, colors.card, colors === DARK);
    return { icon, glyph, fill: { backgroundColor: tile } };
  }),
);

export function CategoryTile({ categoryId }: { categoryId: number }): ReactElement {
  const { icon, glyph, fill } = looksIn(useTheme().colors)(categoryId);
  return (
    <Box style={[styles.tile, fill]}>
      <Icon name={icon} tint={glyph} />
    </Box>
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
