import * as Notifications from 'expo-notifications';
import { minutesOf, wallClockAt } from '@/domain/calendar/zone';
import { reminderId } from '@/domain/reminders/reminder';
import { CATEGORIES, contentOf, IN_APP, readRequest, readResponse } from './expoPayload';
import type { PendingReminder, PermissionStatus, ReminderScheduler, ReminderText } from './ReminderScheduler';

const CHANNEL_ID = 'due-dates';
const RECEIPT_CHANNEL_ID = 'receipts';
const TEST_ID = 'test';
const LAPSE_PREFIX = 'lapse/';

/** iOS keeps 64 pending and Android throws past 500. The rest is room for the test reminder. */
const LIMITS = { ios: 60, android: 450 };

/** A request crosses a broadcast on Android, and is silently deleted if its time passes on the way. */
const ANDROID_LEAD_MS = 10_000;
/** For the same reason, what is to show now has no time at all. */
const AT_ONCE = { channelId: CHANNEL_ID };
const AT_ONCE_QUIETLY = { channelId: RECEIPT_CHANNEL_ID };

export interface Phone {
  os: 'ios' | 'android';
  now: () => number;
  timeZone: () => string;
  isInForeground: () => boolean;
}

export function createExpoScheduler({ os, now, timeZone, isInForeground }: Phone): ReminderScheduler {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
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
    if (os === 'android')
      return { type: DATE, date: Math.max(fireAt, now() + ANDROID_LEAD_MS), channelId: CHANNEL_ID };
    // With no zone named, iOS may keep to the local clock when the phone travels. The sync is right either way.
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

  function hand(reminder: PendingReminder, trigger: Notifications.NotificationTriggerInput): Promise<string> {
    const identifier = reminder.notificationId;
    arrived.delete(identifier);
    return Notifications.scheduleNotificationAsync({ identifier, content: contentOf(reminder), trigger });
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

  async function setLapseWarnings(times: readonly number[], text: ReminderText): Promise<void> {
    // The new ones are set before the old ones go, so that being killed here cannot leave none.
    const ids: string[] = [];
    for (const fireAt of times.filter((time) => time > now())) {
      const identifier = `${LAPSE_PREFIX}${ids.length}`;
      const content = { ...text, sound: true };
      ids.push(
        await Notifications.scheduleNotificationAsync({ identifier, content, trigger: triggerAt(fireAt) }),
      );
    }
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync())
      if (identifier.startsWith(LAPSE_PREFIX) && !ids.includes(identifier))
        await Notifications.cancelScheduledNotificationAsync(identifier);
    for (const { request } of await Notifications.getPresentedNotificationsAsync())
      if (request.identifier.startsWith(LAPSE_PREFIX))
        await Notifications.dismissNotificationAsync(request.identifier);
  }

  return {
    limit: LIMITS[os],
    remindsWhenClosed: true,
    ...(os === 'ios' && { setLapseWarnings }),
    permissionStatus,
    listPending,
    async schedule(billId, dueDate, offsetDays, fireAt, content) {
      if ((lastStatus ?? (await permissionStatus())) !== 'granted' || fireAt <= now()) return null;
      const key = { billId, dueDate, offsetDays };
      return hand({ ...key, notificationId: reminderId(key), fireAt, ...content }, triggerAt(fireAt));
    },
    showNow: async (reminder) => void (await hand(reminder, reminder.paymentId ? AT_ONCE_QUIETLY : AT_ONCE)),
    async cancelForBill(billId, only) {
      const ids =
        only ??
        (await listPending()).filter((held) => held.billId === billId).map((held) => held.notificationId);
      await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
    },
    listShown: async () =>
      (await Notifications.getPresentedNotificationsAsync()).flatMap(({ request }) => readRequest(request)),
    dismiss: (notificationId) => Notifications.dismissNotificationAsync(notificationId),
    async requestPermission() {
      lastStatus = undefined;
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async setLabels({ channel, receiptChannel, markPaid, snooze, undo, opensApp }) {
      // On iOS, an app that is not running hears a button only if the button opens it.
      const button = (action: string, buttonTitle: string): Notifications.NotificationAction => ({
        identifier: os === 'android' && opensApp ? action + IN_APP : action,
        buttonTitle,
        options: { opensAppToForeground: os === 'ios' || opensApp },
      });
      if (os === 'android') {
        const { HIGH, LOW } = Notifications.AndroidImportance;
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name: channel, importance: HIGH });
        await Notifications.setNotificationChannelAsync(RECEIPT_CHANNEL_ID, {
          name: receiptChannel,
          importance: LOW,
        });
        await Notifications.setNotificationCategoryAsync(CATEGORIES.undo, [button('undo', undo)]);
      }
      await Notifications.setNotificationCategoryAsync(CATEGORIES.pay, [
        button('pay', markPaid),
        button('snooze', snooze),
      ]);
      await Notifications.setNotificationCategoryAsync(CATEGORIES.enterAmount, [
        { identifier: 'enterAmount', buttonTitle: markPaid, options: { opensAppToForeground: true } },
        button('snooze', snooze),
      ]);
    },
    async showTest(text) {
      await Notifications.scheduleNotificationAsync({
        identifier: TEST_ID,
        content: { ...text, sound: true },
        trigger: AT_ONCE,
      });
    },
    listen({ onShown, onResponse }) {
      const respond = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        readResponse(response, os === 'android' && !isInForeground()).forEach((read) => onResponse(read));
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
