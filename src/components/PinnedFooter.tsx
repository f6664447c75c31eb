import { useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, useTabBarHeight } from '@/design/layout';
import { themedStyles } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { footerHeight } from './overlay/toast';
import { hasTabBar } from './routes';

/** Toasts keep this far above the tabs while the screen is the one in sight. */
export function useToastsAbove(height: number): void {
  useFocusEffect(
    useCallback(() => {
      footerHeight.setState(height);
      // The next screen may have set its own already.
      return () => footerHeight.setState((current) => (current === height ? 0 : current));
    }, [height]),
  );
}

/** Holds a screen's main button. */
export function PinnedFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const tabsHeight = useTabBarHeight() - useSafeAreaInsets().bottom;
  // Without tabs, the footer stands in their place.
  useToastsAbove(hasTabBar(useRoute().name) ? height : height - tabsHeight);
  return (
    <View style={styles.footer} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <View style={layout.column}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: {
    paddingTop: SPACE.xxs,
    paddingBottom: SPACE.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
}));
