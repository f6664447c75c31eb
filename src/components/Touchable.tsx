import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '@/design/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'role' | 'onPress'> {
  label: string;
  role?: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Everything that can be tapped: it has a label and a role, is a thumb high, and shows that it is pressed. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
});
