import { AccessibilityInfo, type LayoutChangeEvent } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { createStore } from 'zustand';
import { localeStore } from '@/state/locale';
import { currentSheet } from './sheets';

export interface ToastAction {
  title: string;
  onPress: () => unknown;
  testID: string;
}

export interface ToastOptions {
  isError?: boolean;
  onUndo?: () => void;
  /** A second button, beside Undo. */
  action?: ToastAction;
}

/** How far the pinned footer in sight reaches above the tabs. A toast moves up by this much. */
export const footerHeight = createStore(() => 0);

/** The height of the tallest toast that has shown while this sheet was open. The sheet keeps under it. */
export const roomForToast = createStore(() => 0);

let showing: ToastShowParams | null = null;
let toastHeight = 0;

export function measureToast({ nativeEvent }: LayoutChangeEvent): void {
  toastHeight = nativeEvent.layout.height;
  if (currentSheet.getState()) roomForToast.setState((room) => Math.max(room, toastHeight));
}

/** A sheet has its buttons where a toast would be. */
function placeToast(): void {
  if (showing) Toast.show({ ...showing, position: currentSheet.getState() ? 'top' : 'bottom' });
}

currentSheet.subscribe((_sheet, last) => {
  // A sheet that learnt of the toast only after opening would jump under the finger.
  if (!last) roomForToast.setState(showing ? toastHeight : 0);
  placeToast();
});

// A toast was worded in the last language. It goes, unless it has an Undo, which stays under a plain "Done".
localeStore.subscribe((locale, last) => {
  if (!showing || !locale || locale.language === last?.language) return;
  const { onUndo } = showing.props as ToastOptions;
  if (onUndo) showToast(locale.t('common.done'), { onUndo });
  else Toast.hide();
});

export function showToast(text: string, options: ToastOptions = {}): void {
  const needsTime = options.isError || options.onUndo || options.action;
  showing = {
    text1: text,
    props: options,
    visibilityTime: needsTime ? 8000 : 4000,
    onHide: () => (showing = null),
  };
  placeToast();
  AccessibilityInfo.announceForAccessibility(text);
}
