import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand';

let sheetsOpened = 0;

export const currentSheet = createStore<{ id: number; content: ReactElement } | null>(() => null);

/** Shows a part that draws a `Sheet`. One shows at a time, over the tab bar and under toasts. */
export function openSheet(content: ReactElement): void {
  Keyboard.dismiss();
  sheetsOpened += 1;
  currentSheet.setState({ id: sheetsOpened, content });
}

export const closeSheet = (): void => currentSheet.setState(null);
