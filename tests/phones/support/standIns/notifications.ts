import type { FakePhone } from '../../../support/fakePhone';
import type { Request } from '../../../support/fakePhone/alarms';
import type { Bridge } from '../runtime/bridge';

type NativeTrigger = { type: string; timestamp?: number; channelId?: string } | null;

/** The fake phone takes a trigger as the app writes it, so this undoes what the library made of it. */
function asWritten(trigger: NativeTrigger) {
  if (trigger?.type === 'channel') return { channelId: trigger.channelId };
  return trigger?.type === 'date' ? { ...trigger, date: trigger.timestamp } : trigger;
}

/** Android carries a notification's data as text. */
export function withNativeData<Value>(value: Value, os: FakePhone['os']): Value {
  if (os === 'ios' || !value) return value;
  return JSON.parse(JSON.stringify(value), (key, part) => {
    if (key !== 'content') return part;
    const { data, ...content } = part;
    return { ...content, dataString: JSON.stringify(data) };
  });
}

/** The native modules under expo-notifications, over the fake phone that the unit tests use too. */
export function notificationModules({ expoModule }: Bridge, phone: FakePhone) {
  const system = phone.module;
  const native = <Value>(value: Value) => withNativeData(value, phone.os);

  const emitter = expoModule({
    getLastNotificationResponse: () => native(system.getLastNotificationResponse()),
    clearLastNotificationResponse: system.clearLastNotificationResponse,
  });
  system.addNotificationReceivedListener((shown) => emitter.send('onDidReceiveNotification', native(shown)));
  system.addNotificationResponseReceivedListener((response) =>
    emitter.send('onDidReceiveNotificationResponse', native(response)),
  );

  // The fake phone cannot wait for the app's thread. It shows one if the app has a handler that did not last say no.
  let behaviour = {};
  const handler = expoModule({
    handleNotificationAsync: async (_id: string, answer: object) => void (behaviour = answer),
  });
  system.setNotificationHandler({
    async handleNotification(notification) {
      handler.send('onHandleNotification', {
        id: notification.request.identifier,
        notification: native(notification),
      });
      return { shouldShowList: handler.listenerCount('onHandleNotification') > 0, ...behaviour };
    },
  });

  return {
    ExpoNotificationsEmitter: emitter,
    ExpoNotificationsHandlerModule: handler,
    ExpoNotificationScheduler: expoModule({
      scheduleNotificationAsync: (identifier: string, content: Request['content'], trigger: NativeTrigger) =>
        system.scheduleNotificationAsync({
          identifier,
          content,
          trigger: asWritten(trigger) as Request['trigger'],
        }),
      cancelScheduledNotificationAsync: system.cancelScheduledNotificationAsync,
      getAllScheduledNotificationsAsync: () => system.getAllScheduledNotificationsAsync().then(native),
    }),
    ExpoNotificationPresenter: expoModule({
      getPresentedNotificationsAsync: () => system.getPresentedNotificationsAsync().then(native),
      dismissNotificationAsync: system.dismissNotificationAsync,
    }),
    ExpoNotificationPermissionsModule: expoModule({
      getPermissionsAsync: system.getPermissionsAsync,
      requestPermissionsAsync: system.requestPermissionsAsync,
    }),
    ExpoNotificationChannelManager: expoModule({
      getNotificationChannelAsync: system.getNotificationChannelAsync,
      setNotificationChannelAsync: system.setNotificationChannelAsync,
    }),
    ExpoNotificationCategoriesModule: expoModule({
      setNotificationCategoryAsync: system.setNotificationCategoryAsync,
    }),
    ExpoNotificationChannelGroupManager: expoModule(),
    ExpoBadgeModule: expoModule(),
    ExpoPushTokenManager: expoModule(),
    NotificationsServerRegistrationModule: expoModule({ getRegistrationInfoAsync: async () => null }),
  };
}
