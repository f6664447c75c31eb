// Cheaper to run again than for the compiler to remember.
'use no memo';

import { useState, type ComponentType, type ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  Text,
  unstable_NativeText as NativeText,
  unstable_NativeView as NativeView,
  usePressability,
  type PressableProps,
  type StyleProp,
  type TextProps,
  type TextStyle,
  type ViewProps,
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
  export const unstable_NativeView: ComponentType<ViewProps>;
  export const unstable_NativeText: ComponentType<TextProps>;
  export function usePressability(
    config: Pick<PressableProps, 'disabled' | 'onPress' | 'onPressIn' | 'onPressOut'>,
  ): ViewProps;
}

export const Box = NativeView as ComponentType<BoxProps>;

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

/** React Native's Pressable, without its two components and the props that it unpacks. */
export function useHostButton(props: HostButtonProps, onPress: PressListener): ReactElement {
  const { disabled, onPressIn } = props;
  const [isPressed, setPressed] = useState(false);
  const handlers = usePressability({
    disabled,
    onPress,
    onPressIn() {
      setPressed(true);
      onPressIn?.();
    },
    onPressOut: () => setPressed(false),
  });
  return (
    <NativeView
      {...handlers}
      accessible
      focusable
      collapsable={false}
      role={props.role ?? 'button'}
      accessibilityLabel={props.label}
      accessibilityState={{
        checked: props['aria-checked'],
        selected: props['aria-selected'],
        expanded: props['aria-expanded'],
        disabled,
      }}
      style={[styles.target, props.style, isPressed && styles.pressed]}
      testID={props.testID}
    >
      {props.children}
    </NativeView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
});
