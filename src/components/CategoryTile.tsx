import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { categoryColors } from '@/design/color';
import { useTheme } from '@/design/theme';
import { DARK, type Colors } from '@/design/tokens';
import { categoryOf } from '@/domain/bills/categories';
import { memoize } from '@/domain/shared/memoize';
import { Icon } from './Icon';

const TILE_SIZE = 44;
const GLYPH_SIZE = 24;

const looksIn = memoize((colors: Colors) =>
  memoize((categoryId: number) => {
    const { icon, color } = categoryOf(categoryId);
    const { glyph, tile } = categoryColors(color, colors.card, colors === DARK);
    return { icon, style: [styles.tile, { color: glyph, backgroundColor: tile }] };
  }),
);

export function CategoryTile({ categoryId }: { categoryId: number }): ReactElement {
  const { icon, style } = looksIn(useTheme().colors)(categoryId);
  return <Icon name={icon} size={GLYPH_SIZE} style={style} />;
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE, padding: (TILE_SIZE - GLYPH_SIZE) / 2, borderRadius: 14 },
});
