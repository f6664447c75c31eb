import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { createStore } from 'zustand';

let sheetsOpened = 0;

export const currentSheet = createStore<{ id: number; content: ReactElement } | null>(() => null);

/** Shows a part that draws a `Sheet`. One shows at a time, over the tab bar and under toasts. */
export function openSheet(content: ReactElement): void {
  Keyboard.dismiss();
  // An Undo left showing would lie over the sheet's own buttons.
  Toast.hide();
  sheetsOpened += 1;
  currentSheet.setState({ id: sheetsOpened, content });
}

export const closeSheet = (): void => currentSheet.setState(null);
