import type { Bridge } from '../runtime/bridge';

const LEVEL = { none: 0, biometric: 3 };

/** The native half of expo-local-authentication. Its prompt stays up until the test answers it. */
export function createLock() {
  let hasPasscode = true;
  let answer: ((result: object) => void) | undefined;

  async function authenticateAsync() {
    if (!hasPasscode) return { success: false, error: 'not_enrolled' };
    if (answer) return { success: false, error: 'app_cancel' };
    const result = await new Promise<object>((resolve) => (answer = resolve));
    answer = undefined;
    return result;
  }

  return {
    modules: ({ expoModule }: Bridge) => ({
      ExpoLocalAuthentication: expoModule({
        getEnrolledLevelAsync: async () => (hasPasscode ? LEVEL.biometric : LEVEL.none),
        authenticateAsync,
      }),
    }),
    isAsking: () => answer !== undefined,
    recognise: () => answer!({ success: true }),
    cancel: () => answer!({ success: false, error: 'user_cancel' }),
    removePasscode: () => void (hasPasscode = false),
  };
}
