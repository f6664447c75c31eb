import type { ReactElement } from 'react';
import { themedStyles } from '@/design/theme';
import { RADIUS, SPACE } from '@/design/tokens';
import { Box, type BoxProps } from './Box';

/** `flush` is for rows, which bring their own padding. */
export function Card({ flush, style, ...props }: BoxProps & { flush?: boolean }): ReactElement {
  const styles = useStyles();
  return <Box style={[styles.card, flush ? styles.flush : styles.padded, style]} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: RADIUS.medium,
    boxShadow: '0 1px 3px #0000000D',
  },
  padded: { padding: SPACE.md, gap: SPACE.sm },
  flush: { overflow: 'hidden' },
}));
