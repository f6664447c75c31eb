import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text, type TextProps } from './Text';

/**
 * iOS has no live regions, so a view with `aria-live` also says there what it now reads.
 * What it reads at first is part of the screen, and is said only if it `isNews`.
 */
export function useLiveMessage(message: string, isNews = false): void {
  const said = useRef(isNews ? '' : message);
  useEffect(() => {
    if (Platform.OS === 'ios' && message !== '' && message !== said.current)
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    said.current = message;
  }, [message]);
}

/** Text that a screen reader says whenever it changes. An alert is also said when it appears. */
export function LiveText(props: TextProps & { children: string }): ReactElement {
  useLiveMessage(props.children, props.role === 'alert');
  // Unlike View, Text does not pass `aria-live` on to Android.
  return <Text accessibilityLiveRegion="polite" {...props} />;
}
