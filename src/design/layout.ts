import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from './theme';
import { CONTENT_WIDTH, SPACE, TAB_BAR_HEIGHT, TALL_TAB_BAR_HEIGHT } from './tokens';

/** With the system's bar beneath it. */
export const useTabBarHeight = (): number =>
  (useTheme().isCramped ? TALL_TAB_BAR_HEIGHT : TAB_BAR_HEIGHT) + useSafeAreaInsets().bottom;

export const layout = StyleSheet.create({
  // Without `minWidth`, a browser keeps text as wide as its longest word.
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  /** Takes the room left in a row, and moves to its own line rather than get narrow. */
  flexible: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xxs },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  /** Two things at opposite ends, or on two lines when they do not fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  tightStack: { gap: SPACE.xxs },
  stack: { gap: SPACE.sm },
  looseStack: { gap: SPACE.lg },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
