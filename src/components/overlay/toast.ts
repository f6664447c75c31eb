import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { createStore } from 'zustand';
import { currentSheet } from './sheets';

export interface ToastOptions {
  isError?: boolean;
  onUndo?: () => void;
}

/** Zero while no toast shows. The add button moves up by this much, so that nothing covers it. */
export const toastHeight = createStore(() => 0);

export function showToast(text: string, options: ToastOptions = {}): void {
  const needsTime = options.isError || options.onUndo;
  // An error leaves its sheet open, with its buttons where a toast would be.
  const position = options.isError && currentSheet.getState() ? 'top' : 'bottom';
  Toast.show({
    position,
    text1: text,
    props: options,
    visibilityTime: needsTime ? 8000 : 4000,
  });
  AccessibilityInfo.announceForAccessibility(text);
}
