import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '@/design/theme';
import { RADIUS, SPACE } from '@/design/tokens';

/** `flush` is for rows, which bring their own padding. */
export function Card({ flush, style, ...props }: ViewProps & { flush?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, flush ? styles.flush : styles.padded, style]} {...props} />;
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
