import { useRef, useState, type KeyboardEvent, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@/design/tokens';
import { guardTap } from './tapGuard';

/** Most actions end sooner, and the control need not be drawn again for them. `guardTap` holds it from the start. */
const BUSY_AFTER_MS = 100;

// Android draws it without JavaScript. Only one in the foreground is cut to the control's round corners.
const RIPPLE = { color: '#80808066', foreground: true };

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'disabled' | 'style' | 'children'> {
  label: string;
  role?: 'button' | 'checkbox' | 'radio' | 'tab';
  /** If it returns a promise, the control takes no tap until that settles. */
  onPress: () => unknown;
  /** For a stepper, where every tap counts. Otherwise the second half of a double tap does nothing. */
  repeats?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Everything that can be tapped: it has a label and a role, is a thumb high, and shows that it is pressed. */
export function Touchable({
  label,
  role = 'button',
  repeats,
  onPress,
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  const control = useRef(null);
  const [isBusy, setBusy] = useState(false);

  function press(event?: GestureResponderEvent): void {
    if (repeats ?? (role === 'checkbox' || role === 'tab')) return void onPress();
    const running = guardTap(control, event, onPress);
    if (!running) return;
    const timer = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
    void running.finally(() => {
      clearTimeout(timer);
      setBusy(false);
    });
  }

  // In a browser the space bar presses only buttons, though it is the usual key for a checkbox or a tab.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    if (!event.repeat) press();
  }

  return (
    <Pressable
      role={role}
      accessibilityLabel={label}
      disabled={disabled || isBusy}
      onPress={press}
      android_ripple={RIPPLE}
      style={
        Platform.OS === 'android'
          ? [styles.target, styles.rippled, style]
          : ({ pressed }) => [styles.target, style, pressed && styles.pressed]
      }
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  rippled: { overflow: 'hidden' },
  pressed: { opacity: 0.6 },
});
