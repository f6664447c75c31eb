import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View, type ScrollViewProps } from 'react-native';
import { layout } from '@/design/layout';
import { themedStyles } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TopBar, type TopBarProps } from './TopBar';

export function Screen({ children, ...bar }: TopBarProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    // Android draws edge to edge and no longer makes room for the keyboard. On iOS the scroll view does.
    <KeyboardAvoidingView behavior={Platform.OS === 'android' ? 'padding' : undefined} style={styles.screen}>
      <TopBar {...bar} />
      {children}
    </KeyboardAvoidingView>
  );
}

/** A screen's content when it is not a long list. */
export function Body({
  children,
  ...props
}: ScrollViewProps & { ref?: React.Ref<ScrollView> }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      {...props}
    >
      <View style={[layout.column, styles.content, { paddingBottom: SPACE.xxl + bottom }]}>{children}</View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { paddingTop: SPACE.md },
}));
