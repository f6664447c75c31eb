import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/design/layout';
import { themedStyles, useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { PinnedFooter } from './PinnedFooter';
import { TopBar, type TopBarProps } from './TopBar';

const AboveKeyboard = (props: ViewProps): ReactElement => (
  <KeyboardAvoidingView behavior="padding" {...props} />
);

// On iOS a scroll view makes room for the keyboard, but a footer pinned under it does not.
const FormFrame = Platform.OS === 'ios' ? AboveKeyboard : View;

// A browser's keyboard can scroll only what takes the focus.
const SCROLLER_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

export function Screen({ children, ...bar }: TopBarProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <TopBar {...bar} />
      {children}
    </View>
  );
}

interface BodyProps {
  children: ReactNode;
  /** Stays in sight above the keyboard, unless large text leaves no room for that. */
  footer?: ReactNode;
  ref?: Ref<ScrollView>;
  testID?: string;
}

/** A screen's content when it is not a long list. */
export function Body({ children, footer, ...props }: BodyProps): ReactElement {
  const styles = useStyles();
  const { isCramped } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isPinned = Boolean(footer) && !isCramped;
  const scroller = (
    <ScrollView
      automaticallyAdjustKeyboardInsets={!isPinned}
      keyboardShouldPersistTaps="handled"
      tabIndex={SCROLLER_TAB_INDEX}
      {...props}
    >
      <View style={[layout.column, styles.content, { paddingBottom: SPACE.xxl + bottom }]}>
        {children}
        {footer && !isPinned && <View style={styles.content}>{footer}</View>}
      </View>
    </ScrollView>
  );
  if (!isPinned) return scroller;
  return (
    <FormFrame style={layout.fill}>
      {scroller}
      <PinnedFooter>{footer}</PinnedFooter>
    </FormFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { paddingTop: SPACE.md },
}));
