import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/design/theme';
import { RADIUS, SPACE } from '@/design/tokens';
import type { Place } from './place';

/** One row's part of a card, since a virtualised list cannot put one view around several rows. */
export function CardSlice({
  isFirst,
  isLast,
  testID,
  children,
}: Place & { testID?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  slice: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.medium,
    borderTopRightRadius: RADIUS.medium,
  },
  last: {
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.medium,
    borderBottomRightRadius: RADIUS.medium,
  },
  divider: { height: 1, marginHorizontal: SPACE.sm, backgroundColor: colors.hairline },
}));
