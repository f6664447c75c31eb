import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStore } from 'zustand';
import { layout, useTabBarHeight } from '@/design/layout';
import { themedStyles, useTheme } from '@/design/theme';
import { RADIUS, SPACE } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { footerHeight, measureToast, type ToastAction, type ToastOptions } from './toast';

function ToastButton({ title, onPress, testID }: ToastAction): ReactElement {
  const styles = useStyles();
  function press(): void {
    Toast.hide();
    onPress();
  }
  return (
    <Touchable label={title} onPress={press} testID={testID} style={[layout.centered, styles.button]}>
      <Text variant="strong" color="toastAction" centered>
        {title}
      </Text>
    </Touchable>
  );
}

function ToastCard({
  text,
  isError,
  onUndo,
  action,
  isAtTop,
}: ToastOptions & { text?: string; isAtTop: boolean }): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const { isCramped } = useTheme();
  const footer = useStore(footerHeight);
  return (
    <View
      key={String(isAtTop)}
      onLayout={measureToast}
      style={[layout.column, styles.passThrough, !isAtTop && { marginBottom: footer }]}
    >
      <View
        testID="toast"
        role={Platform.OS === 'web' ? 'alert' : undefined}
        style={[styles.card, styles.passThrough]}
      >
        <View style={[layout.row, isCramped ? styles.ownLine : layout.flexible, styles.words]}>
          {isError && <Icon name="error-outline" size={20} color="onToast" />}
          <Text variant="label" color="onToast" style={layout.fill}>
            {text}
          </Text>
        </View>
        {(action || onUndo) && (
          <View style={styles.buttons}>
            {action && <ToastButton {...action} />}
            {onUndo && <ToastButton title={t('common.undo')} onPress={onUndo} testID="undo" />}
          </View>
        )}
      </View>
    </View>
  );
}

// The library only moves a hidden toast off the screen, where a screen reader could still press Undo.
const CONFIG: ToastConfig = {
  // Its default type, so that none of the library's own toasts is ever drawn.
  success: ({ isVisible, text1, position, props }) =>
    isVisible && <ToastCard text={text1} isAtTop={position === 'top'} {...(props as ToastOptions)} />,
};

// Sliding in, Undo would cross the tabs and the footer, and take a tap that was meant for them.
const IN_PLACE = { type: 'timing', duration: 0 } as const;

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const barHeight = useTabBarHeight();
  return (
    <Toast
      config={CONFIG}
      topOffset={top + SPACE.xs}
      bottomOffset={barHeight + SPACE.xs}
      swipeable={false}
      animationConfig={IN_PLACE}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.small,
    backgroundColor: colors.toast,
    boxShadow: '0 2px 8px #00000040',
  },
  button: { flexShrink: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.lg,
    maxWidth: '100%',
  },
  ownLine: { width: '100%' },
  words: { paddingVertical: 14, pointerEvents: 'none' },
  passThrough: { pointerEvents: 'box-none' },
}));
