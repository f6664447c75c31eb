import type { Clock, Os, Request } from './alarms';

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

interface Notification {
  date: number;
  request: Request;
}

interface Response {
  actionIdentifier: string;
  notification: Notification;
}

interface Button {
  identifier: string;
  buttonTitle: string;
  options?: { opensAppToForeground?: boolean };
}

interface Handler {
  handleNotification: (notification: Notification) => Promise<{ shouldShowList?: boolean }>;
}

/** What Android gives the background task: the response, with its data still as text. */
function taskPayloadOf({ actionIdentifier, notification }: Response) {
  const { data, ...content } = notification.request.content;
  const request = { ...notification.request, content: { ...content, dataString: JSON.stringify(data) } };
  return { actionIdentifier, notification: { ...notification, request } };
}

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

/** What the person sees and presses, and how the app's process hears of it. */
export function createTray(os: Os, clock: Clock) {
  const visible = new Map<string, Notification>();
  const shown: { id: string; at: number; title?: string; body?: string; channelId?: string }[] = [];
  const categories = new Map<string, Button[]>();
  const receivedListeners = new Set<(notification: Notification) => void>();
  const responseListeners = new Set<(response: Response) => void>();
  let handler: Handler | null = null;
  let lastResponse: Response | null = null;
  let isInForeground = false;
  let buttonTask: ((payload: ReturnType<typeof taskPayloadOf>) => unknown) | undefined;

  // Android builds a notification's buttons as it shows it. iOS looks them up when they are needed.
  const buttonsWhenShown = new Map<string, Button[]>();
  const categoryOf = (id: string) =>
    categories.get(visible.get(id)?.request.content.categoryIdentifier ?? '') ?? [];
  const buttonsOf = (id: string) =>
    os === 'android' && visible.has(id) ? buttonsWhenShown.get(id)! : categoryOf(id);

  return {
    async present(request: Request) {
      const { identifier: id, content } = request;
      // iOS counts this date in seconds.
      const notification = { date: os === 'ios' ? clock.now / 1000 : clock.now, request };
      if (isInForeground) {
        receivedListeners.forEach((listener) => listener(notification));
        if (!(await handler?.handleNotification(notification))?.shouldShowList) return;
      }
      visible.set(id, notification);
      buttonsWhenShown.set(id, categoryOf(id));
      shown.push({
        id,
        at: clock.now,
        title: content.title,
        body: content.body,
        channelId: request.trigger?.channelId,
      });
    },
    calls: {
      getPresentedNotificationsAsync: () => [...visible.values()],
      dismissNotificationAsync: (id: string) => void visible.delete(id),
      setNotificationCategoryAsync: (id: string, buttons: Button[]) => void categories.set(id, buttons),
    },
    instantCalls: {
      setNotificationHandler: (next: Handler | null) => void (handler = next),
      addNotificationReceivedListener: (listener: (notification: Notification) => void) =>
        subscribe(receivedListeners, listener),
      addNotificationResponseReceivedListener: (listener: (response: Response) => void) =>
        subscribe(responseListeners, listener),
      getLastNotificationResponse: () => lastResponse,
      clearLastNotificationResponse: () => void (lastResponse = null),
    },
    controls: {
      /** Every notification that was ever put in front of the person, in order. */
      shown,
      categories,
      tray: () => [...visible.keys()],
      /** The buttons of a notification in the tray. */
      buttonsOf,
      clearTray: () => visible.clear(),
      setForeground: (isOpen: boolean) => void (isInForeground = isOpen),
      isInForeground: () => isInForeground,
      /** Registers Android's task for buttons, which outlives the process. */
      onButtonTask: (task: typeof buttonTask) => void (buttonTask = task),
      /** Ends the app's process. Alarms and the tray live on. */
      quit() {
        receivedListeners.clear();
        responseListeners.clear();
        handler = null;
        lastResponse = null;
        isInForeground = false;
      },
      /** Taps a notification or one of its buttons. Returns a way to report it again, as Android's Recents does. */
      press(id: string, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
        const notification = visible.get(id);
        if (!notification) throw new Error(`${id} is not in the tray`);
        const isTap = actionIdentifier === DEFAULT_ACTION_IDENTIFIER;
        const button = buttonsOf(id).find(({ identifier }) => identifier === actionIdentifier);
        if (!isTap && !button) throw new Error(`${id} has no ${actionIdentifier} button`);
        // Android leaves a notification up after one of its buttons is pressed.
        if (isTap || os === 'ios') visible.delete(id);
        const opensApp = isTap || button?.options?.opensAppToForeground === true;
        const response = { actionIdentifier, notification };
        // Android runs the task for every button, also one that opens the app, and tells the listeners as well.
        if (os === 'android' && !isTap && !isInForeground) buttonTask?.(taskPayloadOf(response));
        const report = () => {
          if (os === 'ios' && !opensApp && responseListeners.size === 0) return;
          isInForeground ||= opensApp;
          lastResponse = response;
          responseListeners.forEach((listener) => listener(response));
        };
        report();
        return report;
      },
    },
  };
}
