import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { createStore } from 'zustand';
import { currentSheet } from './sheets';

export interface ToastOptions {
  isError?: boolean;
  onUndo?: () => void;
}

/** Of the pinned footer in sight. A toast moves up by this much. */
export const footerHeight = createStore(() => 0);

let showing: ToastShowParams | null = null;

/** A sheet has its buttons where a toast would be. */
function placeToast(): void {
  if (showing) Toast.show({ ...showing, position: currentSheet.getState() ? 'top' : 'bottom' });
}

currentSheet.subscribe(placeToast);

export function showToast(text: string, options: ToastOptions = {}): void {
  const needsTime = options.isError || options.onUndo;
  showing = {
    text1: text,
    props: options,
    visibilityTime: needsTime ? 8000 : 4000,
    onHide: () => (showing = null),
  };
  placeToast();
  AccessibilityInfo.announceForAccessibility(text);
}
