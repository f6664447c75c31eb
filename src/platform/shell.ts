import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, BackHandler, type View } from 'react-native';

export interface ShellLook {
  theme: 'system' | 'light' | 'dark';
  isDark: boolean;
  background: string;
  language: string;
  title: string;
}

export const holdSplash = (): void => void preventAutoHideAsync();

export const hideSplash = (): void => void hideAsync();

/** Makes what the system draws (alerts, pickers, the keyboard, the window) match the app. */
export function dressShell({ theme, background }: ShellLook): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  void setBackgroundColorAsync(background);
}

/** Android's back button, or Escape in a browser. */
export function onDismissKey(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

/** Takes a screen reader to something that has just opened. */
export function focusForReading(view: View | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

export const startAgain = (retry: () => void): void => retry();
