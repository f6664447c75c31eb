import { jest } from '@jest/globals';
import {
  Alert,
  AppState,
  BackHandler,
  Linking,
  Share,
  type AlertButton,
  type AppStateStatus,
} from 'react-native';

/** What React Native asks of the system: alerts, settings, sharing, the foreground and the back button. */
export function createSystem() {
  const alerts: { title: string; buttons: AlertButton[] }[] = [];
  const stateListeners = new Set<(state: AppStateStatus) => void>();
  const backListeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();

  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((title, _, buttons = []) => void alerts.push({ title, buttons }));
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    stateListeners.add(listener);
    return { remove: () => void stateListeners.delete(listener) };
  });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => void backListeners.delete(listener) };
  });

  return {
    alerts,
    openSettings: jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue(),
    share: jest.spyOn(Share, 'share').mockClear().mockResolvedValue({ action: 'sharedAction' }),
    startActivity: jest.fn(async (..._request: unknown[]) => ({ resultCode: 0 })),
    setAppState: (state: AppStateStatus) => stateListeners.forEach((listener) => listener(state)),
    pressBack: () => [...backListeners].reverse().some((listener) => (listener as () => unknown)()),
  };
}
