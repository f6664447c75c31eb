import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand';

let sheetsOpened = 0;

export const currentSheet = createStore<{ id: number; content: ReactElement } | null>(() => null);

/** How far below the status bar a toast has reached while this sheet was open. The sheet keeps under that. */
export const toastReach = createStore(() => 0);

/** Shows a part that draws a `Sheet`. One shows at a time, over the tab bar and under toasts. */
export function openSheet(content: ReactElement): void {
  Keyboard.dismiss();
  if (!currentSheet.getState()) toastReach.setState(0);
  sheetsOpened += 1;
  currentSheet.setState({ id: sheetsOpened, content });
}

export const closeSheet = (): void => currentSheet.setState(null);
