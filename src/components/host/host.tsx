// Cheaper to run again than for the compiler to remember.
'use no memo';

import type { ComponentType, ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  Text,
  unstable_NativeText as NativeText,
  unstable_NativeView as NativeView,
  type StyleProp,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@/design/tokens';
import {
  PRESSED_OPACITY,
  type BoxProps,
  type HostButtonProps,
  type HostTextProps,
  type PressListener,
} from './HostProps';

declare module 'react-native' {
  export const unstable_NativeView: ComponentType<BoxProps>;
  export const unstable_NativeText: ComponentType<TextProps>;
}

export const Box: ComponentType<BoxProps> = NativeView;

export function useHostText(props: HostTextProps, style: StyleProp<TextStyle>): ReactElement {
  const isHidden = props['aria-hidden'];
  // Android has an element of its own for text that can be selected.
  const Element = props.selectable ? Text : NativeText;
  return (
    <Element
      selectable={props.selectable}
      style={style}
      allowFontScaling={false}
      // As React Native's Text has it: Android reads text without being told to.
      accessible={Platform.OS === 'ios' && !isHidden}
      role={props.role}
      accessibilityLabel={props['aria-label']}
      accessibilityLiveRegion={props['aria-live']}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : undefined}
      testID={props.testID}
    >
      {props.children}
    </Element>
  );
}

export function useHostButton(props: HostButtonProps, onPress: PressListener): ReactElement {
  return (
    <Pressable
      role={props.role ?? 'button'}
      aria-label={props.label}
      aria-checked={props['aria-checked']}
      aria-selected={props['aria-selected']}
      aria-expanded={props['aria-expanded']}
      disabled={props.disabled}
      onPress={onPress}
      onPressIn={props.onPressIn}
      style={({ pressed }) => [styles.target, props.style, pressed && styles.pressed]}
      testID={props.testID}
    >
      {props.children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
});
