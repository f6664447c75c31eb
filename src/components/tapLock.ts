import { createStore, useStore } from 'zustand';

const DOUBLE_TAP_MS = 450;

const locked = createStore(() => false);

/**
 * Runs an action unless one has only just run. Paying a date moves the next one under the same finger,
 * so the second half of a double tap would otherwise pay that too.
 */
export function oncePerTap(action: () => void): void {
  if (locked.getState()) return;
  locked.setState(true);
  setTimeout(() => locked.setState(false), DOUBLE_TAP_MS);
  action();
}

export const useTapLock = (): boolean => useStore(locked);
