import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { AppState, BackHandler, Platform } from 'react-native';

export const canLock: boolean = true;

/** By face, fingerprint or passcode. A phone that has no passcode cannot tell who holds it. */
export async function checkOwner(
  promptMessage: string,
  cancelLabel: string,
): Promise<'owner' | 'refused' | 'noPasscode'> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
  return (await authenticateAsync({ promptMessage, cancelLabel })).success ? 'owner' : 'refused';
}

/** `obscured` is in the app switcher, or under something that the system has put up. */
export type Presence = 'present' | 'obscured' | 'away';

export function onPresence(listener: (presence: Presence) => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) =>
      listener(state === 'active' ? 'present' : state === 'background' ? 'away' : 'obscured'),
    ),
  ];
  // Android stays "active" under its switcher, and only takes the focus away.
  if (Platform.OS === 'android')
    subscriptions.push(
      AppState.addEventListener('blur', () => listener('obscured')),
      AppState.addEventListener('focus', () => listener('present')),
    );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export const leaveApp = (): void => BackHandler.exitApp();
