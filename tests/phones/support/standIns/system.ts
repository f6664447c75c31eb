import { inert, type Bridge } from '../runtime/bridge';

interface Alert {
  title: string;
  /** By their words. */
  buttons: Record<string, () => void>;
  /** What Android's Back button does, unless the alert is not cancelable. */
  dismiss?: () => void;
}

type Callback = (...args: unknown[]) => void;
type IosAlert = { title: string; buttons: Record<string, string>[] };

const ANDROID_BUTTONS = { buttonPositive: -1, buttonNegative: -2, buttonNeutral: -3 };

/** What the app asks the system to show or open, kept for the test to look at. */
export function createSystem() {
  const seen = {
    alerts: [] as Alert[],
    sharedTexts: [] as string[],
    /** `settings`, or an Android intent's action and data. */
    opened: [] as string[],
    clipboard: '',
    /** What a screen reader was told to say. */
    announced: [] as string[],
  };

  function modules({ callBack, expose }: Bridge) {
    const showAlert = (
      title: string,
      answers: [string, ...unknown[]][],
      answer: Callback,
      isCancelable = false,
    ) =>
      void seen.alerts.push({
        title,
        dismiss: isCancelable ? () => callBack(answer, 'dismissed') : undefined,
        buttons: Object.fromEntries(
          answers.map(([text, ...args]) => [text, () => callBack(answer, ...args)]),
        ),
      });
    const linking = inert(
      expose({
        getInitialURL: async () => null,
        openSettings: async () => void seen.opened.push('settings'),
      }),
    );

    return {
      AlertManager: {
        alertWithArgs: ({ title, buttons }: IosAlert, answer: Callback) =>
          showAlert(
            title,
            buttons.flatMap(Object.entries).map(([id, text]) => [text, id]),
            answer,
          ),
      },
      DialogManagerAndroid: {
        getConstants: () => ({ buttonClicked: 'clicked', dismissed: 'dismissed', ...ANDROID_BUTTONS }),
        showAlert: (alert: Record<string, string>, _onError: Callback, answer: Callback) =>
          showAlert(
            alert.title,
            Object.entries(ANDROID_BUTTONS)
              .filter(([button]) => alert[button])
              .map(([button, key]) => [alert[button], 'clicked', key]),
            answer,
            Boolean(alert.cancelable),
          ),
      },
      ActionSheetManager: {
        showShareActionSheetWithOptions(
          { message }: { message: string },
          _onError: Callback,
          onDone: Callback,
        ) {
          seen.sharedTexts.push(message);
          callBack(onDone, true);
        },
      },
      ShareModule: expose({
        async share({ message }: { message: string }) {
          seen.sharedTexts.push(message);
          return { action: 'sharedAction' };
        },
      }),
      LinkingManager: linking,
      IntentAndroid: linking,
    };
  }

  const expoModules = ({ expoModule }: Bridge) => ({
    ExpoClipboard: expoModule({
      async setStringAsync(text: string) {
        seen.clipboard = text;
        return true;
      },
    }),
    ExpoIntentLauncher: expoModule({
      async startActivity(action: string, { data }: { data: string }) {
        seen.opened.push(`${action} ${data}`);
        return { resultCode: 0 };
      },
    }),
  });

  return Object.assign(seen, { modules, expoModules });
}
