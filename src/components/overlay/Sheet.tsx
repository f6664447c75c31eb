import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { layout } from '@/design/layout';
import { themedStyles } from '@/design/theme';
import { CONTENT_WIDTH, RADIUS, SPACE } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { focusForReading, onDismissKey } from '@/platform/shell';
import { IconButton } from '../IconButton';
import { guardTap } from '../tapGuard';
import { Text } from '../Text';
import { confirmDiscard } from './confirm';
import { closeSheet } from './sheets';
import { roomForToast } from './toast';

const FULL_HEIGHT = ['100%'];
const ANIMATION = { duration: 200 };
// With the library's `overflow: hidden`, a browser would still scroll this frame to show a focused field, and shift
// the sheet. Only a value for each axis outranks it.
const CLIPPED = Platform.OS === 'web' ? ({ overflowX: 'clip', overflowY: 'clip' } as ViewStyle) : undefined;

interface FrameProps {
  title: string;
  /** Something was typed, so leaving asks first. */
  hasChanges?: boolean;
  /** Work is under way that cannot be called off. */
  isLocked?: boolean;
  children: ReactNode;
}

interface LayoutProps extends Omit<FrameProps, 'children'> {
  isTall?: boolean;
  children: (header: ReactElement, bottomSpace: number) => ReactNode;
}

export function SheetFrame({ title, hasChanges, isLocked, isTall, children }: LayoutProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sideMargin = Math.max(0, (width - CONTENT_WIDTH) / 2);
  const topInset = top + Math.max(SPACE.xxl, useStore(roomForToast) + 2 * SPACE.xs);
  const heading = useRef<View>(null);

  async function dismiss(): Promise<void> {
    if (!isLocked && (!hasChanges || (await confirmDiscard(t)))) closeSheet();
  }
  const onKey = useEffectEvent(dismiss);
  useEffect(() => onDismissKey(() => void onKey()), []);

  const header = (
    <View style={styles.header}>
      <View ref={heading} accessible role="heading" style={styles.title}>
        <Text variant="section">{title}</Text>
      </View>
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={() => void dismiss()}
        disabled={isLocked}
        testID="sheet-close"
      />
    </View>
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={dismiss}
      testID="sheet"
      style={layout.fill}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={(event) => guardTap(heading, event, dismiss)}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      {/* By default the library labels the sheet and its handle in English, and makes it all one element to a screen reader. */}
      <BottomSheet
        containerStyle={CLIPPED}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={Handle}
        backgroundComponent={null}
        style={[styles.sheet, { marginHorizontal: sideMargin }]}
        topInset={topInset}
        // When its room shrinks, the library does not move a sheet to the very top, and its end stays out of reach.
        maxDynamicContentSize={height - topInset - 1}
        snapPoints={isTall ? FULL_HEIGHT : undefined}
        enableDynamicSizing={!isTall}
        enablePanDownToClose={!hasChanges && !isLocked}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        keyboardBehavior={isTall ? 'extend' : 'interactive'}
        keyboardBlurBehavior="restore"
        animationConfigs={ANIMATION}
        onChange={(index) => index === 0 && focusForReading(heading.current)}
        onClose={closeSheet}
      >
        {children(header, bottom + SPACE.md)}
      </BottomSheet>
    </View>
  );
}

/** A sheet as high as its content. */
export function Sheet({ children, ...frame }: FrameProps): ReactElement {
  const styles = useStyles();
  return (
    <SheetFrame {...frame}>
      {(header, paddingBottom) => (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {header}
          <View style={[styles.content, { paddingBottom }]}>{children}</View>
        </BottomSheetScrollView>
      )}
    </SheetFrame>
  );
}

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
  },
  handleArea: { alignItems: 'center', paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  handle: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.outline },
  header: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACE.md, paddingEnd: SPACE.xxs },
  title: { flex: 1, paddingVertical: SPACE.xs },
  content: { paddingHorizontal: SPACE.md, gap: SPACE.md },
}));
