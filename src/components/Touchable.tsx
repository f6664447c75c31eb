import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '@/design/tokens';
import { acceptTap } from './recentTap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'role' | 'onPress'> {
  label: string;
  role?: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
  onPress: () => void;
  /** For a stepper, where every tap counts. Otherwise the second half of a double tap does nothing. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Everything that can be tapped: it has a label and a role, is a thumb high, and shows that it is pressed. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  repeats = role !== 'button' && role !== 'radio',
  style,
  ...props
}: TouchableProps): ReactElement {
  const control = useRef(null);
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={(event) => (repeats || acceptTap(control, event)) && onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
});
