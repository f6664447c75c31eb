import type { Os } from './alarms';

/** `provisional` is iOS's. `switchedOff` is Android's: the permission is held, but the app's switch is off. */
export type Permission = 'notAsked' | 'granted' | 'denied' | 'provisional' | 'switchedOff';

export const AndroidImportance = { UNKNOWN: 0, UNSPECIFIED: 1, NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6 };
export const IosAuthorizationStatus = { NOT_DETERMINED: 0, DENIED: 1, AUTHORIZED: 2, PROVISIONAL: 3 };

interface Channel {
  name: string;
  importance: number;
}

const ios = (status: string, native: number) => ({
  status,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
  ios: { status: native },
});

const IOS_REPORTS = {
  notAsked: ios('undetermined', IosAuthorizationStatus.NOT_DETERMINED),
  granted: ios('granted', IosAuthorizationStatus.AUTHORIZED),
  denied: ios('denied', IosAuthorizationStatus.DENIED),
  switchedOff: ios('denied', IosAuthorizationStatus.DENIED),
  provisional: ios('undetermined', IosAuthorizationStatus.PROVISIONAL),
};

/** As of Android 13. */
const androidReport = (state: Permission) => ({
  status: state === 'granted' ? 'granted' : 'denied',
  granted: state === 'granted' || state === 'switchedOff',
  canAskAgain: state !== 'denied',
});

export function createPermissions(os: Os, initial: Permission) {
  const channels = new Map<string, Channel>();
  let state = initial;
  let answer: 'granted' | 'denied' = 'granted';
  let prompts = 0;
  const report = () => (os === 'ios' ? IOS_REPORTS[state] : androidReport(state));

  return {
    allows: (channelId = '') =>
      (state === 'granted' || state === 'provisional') &&
      channels.get(channelId)?.importance !== AndroidImportance.NONE,
    calls: {
      getPermissionsAsync: report,
      requestPermissionsAsync() {
        if (state === 'notAsked' && (os === 'ios' || channels.size > 0)) {
          prompts += 1;
          state = answer;
        }
        return report();
      },
      getNotificationChannelAsync: (id: string) => channels.get(id) ?? null,
      setNotificationChannelAsync(id: string, { name, importance }: Channel) {
        // Once a channel exists, its importance is the person's to change.
        if (os === 'android')
          channels.set(id, { name, importance: channels.get(id)?.importance ?? importance });
        return channels.get(id) ?? null;
      },
    },
    controls: {
      channels,
      promptCount: () => prompts,
      answerPromptsWith: (choice: typeof answer) => void (answer = choice),
      setPermission: (permission: Permission) => void (state = permission),
      switchChannel(id: string, isOn: boolean) {
        channels.get(id)!.importance = isOn ? AndroidImportance.HIGH : AndroidImportance.NONE;
      },
    },
  };
}
