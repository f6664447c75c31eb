import * as Notifications from 'expo-notifications';
import { reminderId, type PlannedReminder } from '@/domain/reminder';
import { minutesOf, wallClockAt } from '@/domain/zone';
import type {
  PendingReminder,
  PermissionStatus,
  ReminderResponse,
  ReminderScheduler,
  ReminderText,
} from './ReminderScheduler';

const CHANNEL_ID = 'due-dates';
const CATEGORY_ID = 'dueDate';
const TEST_ID = 'test';

/** iOS keeps 64 pending and Android throws past 500. The rest is room for the test reminder. */
const LIMITS = { ios: 60, android: 450 };

export interface Phone {
  os: 'ios' | 'android';
  now: () => number;
  timeZone: () => string;
}

/** The reminder travels in `data`, because iOS does not report a trigger's date back. */
function readRequest({ identifier, content }: Notifications.NotificationRequest): PendingReminder[] {
  const { billId, dueDate, offsetDays, fireAt } = (content.data ?? {}) as Partial<PlannedReminder>;
  if (billId === undefined || dueDate === undefined || offsetDays === undefined || fireAt === undefined)
    return [];
  return [
    {
      notificationId: identifier,
      billId,
      dueDate,
      offsetDays,
      fireAt,
      title: content.title ?? '',
      body: content.body ?? '',
    },
  ];
}

function readResponse({
  actionIdentifier,
  notification,
}: Notifications.NotificationResponse): ReminderResponse[] {
  const action = actionIdentifier === 'pay' || actionIdentifier === 'snooze' ? actionIdentifier : 'open';
  return readRequest(notification.request).map(({ notificationId, billId, dueDate, offsetDays }) => ({
    billId,
    dueDate,
    offsetDays,
    action,
    responseId: `${notificationId}/${action}`,
  }));
}

export function createExpoScheduler({ os, now, timeZone }: Phone): ReminderScheduler {
  const { CALENDAR, DATE, TIME_INTERVAL } = Notifications.SchedulableTriggerInputTypes;
  // A null trigger would show at once too, but Android would keep the old alarm and show it again.
  const inASecond = { type: TIME_INTERVAL, seconds: 1, channelId: CHANNEL_ID } as const;
  // Saves a call to the system for each reminder. Every run of the sync reads it afresh first.
  let lastStatus: PermissionStatus | undefined;
  // Android tells the app of a reminder before it takes it off the list, where it would pass for a late one.
  const arrived = new Set<string>();

  // Without a handler, a reminder that comes while the app is open is hidden.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  function triggerAt(fireAt: number): Notifications.NotificationTriggerInput {
    if (os === 'android') return { type: DATE, date: fireAt, channelId: CHANNEL_ID };
    // With no zone named, iOS keeps to the local clock when the phone travels.
    const wall = wallClockAt(fireAt, timeZone());
    const [year, month, day] = wall.day.split('-').map(Number);
    const minutes = minutesOf(wall.time);
    return {
      type: CALENDAR,
      year,
      month,
      day,
      hour: Math.floor(minutes / 60),
      minute: minutes % 60,
      second: 0,
    };
  }

  function hand(
    reminder: PlannedReminder & ReminderText,
    trigger: Notifications.NotificationTriggerInput,
  ): Promise<string> {
    const { billId, dueDate, offsetDays, fireAt, title, body } = reminder;
    arrived.delete(reminderId(reminder));
    return Notifications.scheduleNotificationAsync({
      identifier: reminderId(reminder),
      content: {
        title,
        body,
        sound: true,
        categoryIdentifier: CATEGORY_ID,
        data: { billId, dueDate, offsetDays, fireAt },
      },
      trigger,
    });
  }

  async function readPermission(): Promise<PermissionStatus> {
    const { status, granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
    if (ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
    // Android can report the permission as granted while notifications are switched off. Asking then shows nothing.
    if (status !== 'granted') return canAskAgain && !granted ? 'askable' : 'denied';
    if (os === 'ios') return 'granted';
    const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
    return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
  }

  const permissionStatus = async (): Promise<PermissionStatus> => (lastStatus = await readPermission());

  const listPending = async (): Promise<PendingReminder[]> =>
    (await Notifications.getAllScheduledNotificationsAsync())
      .filter(({ identifier }) => !arrived.has(identifier))
      .flatMap(readRequest);

  return {
    limit: LIMITS[os],
    permissionStatus,
    listPending,
    async schedule(billId, dueDate, offsetDays, fireAt, text) {
      if ((lastStatus ?? (await permissionStatus())) !== 'granted' || fireAt <= now()) return null;
      return hand({ billId, dueDate, offsetDays, fireAt, ...text }, triggerAt(fireAt));
    },
    showNow: async (reminder) => void (await hand({ ...reminder, fireAt: now() }, inASecond)),
    async cancelForBill(billId, keep) {
      const unwanted = (await listPending()).filter(
        (held) => held.billId === billId && !keep?.has(held.notificationId),
      );
      await Promise.all(
        unwanted.map(({ notificationId }) => Notifications.cancelScheduledNotificationAsync(notificationId)),
      );
    },
    listShown: async () =>
      (await Notifications.getPresentedNotificationsAsync()).flatMap(({ request }) => readRequest(request)),
    dismiss: (notificationId) => Notifications.dismissNotificationAsync(notificationId),
    async requestPermission() {
      lastStatus = undefined;
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async setLabels({ channel, markPaid, snooze }) {
      if (os === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channel,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      // An app that is not running hears a button only if the button opens it.
      const options = { opensAppToForeground: true };
      await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
        { identifier: 'pay', buttonTitle: markPaid, options },
        { identifier: 'snooze', buttonTitle: snooze, options },
      ]);
    },
    async showTest(text) {
      await Notifications.scheduleNotificationAsync({
        identifier: TEST_ID,
        content: { ...text, sound: true },
        trigger: inASecond,
      });
    },
    listen({ onShown, onResponse }) {
      const respond = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        readResponse(response).forEach((read) => onResponse(read));
        Notifications.clearLastNotificationResponse();
      };
      const subscriptions = [
        Notifications.addNotificationReceivedListener(({ request }) => {
          arrived.add(request.identifier);
          onShown();
        }),
        Notifications.addNotificationResponseReceivedListener(respond),
      ];
      respond(Notifications.getLastNotificationResponse());
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
