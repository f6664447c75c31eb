import type { NotificationContentInput, NotificationRequest, NotificationResponse } from 'expo-notifications';
import type { PendingReminder, ReminderResponse } from './ReminderScheduler';

// A reminder as it travels through expo-notifications and back. It is all in `data`, because iOS does not report a trigger's date.

export const CATEGORIES = { pay: 'dueDate', enterAmount: 'estimate' };

type Data = Partial<Pick<PendingReminder, 'billId' | 'dueDate' | 'offsetDays' | 'fireAt' | 'buttons'>>;

export function contentOf(reminder: Omit<PendingReminder, 'notificationId'>): NotificationContentInput {
  const { billId, dueDate, offsetDays, fireAt, title, body, buttons } = reminder;
  return {
    title,
    body,
    sound: true,
    ...(buttons !== 'none' && { categoryIdentifier: CATEGORIES[buttons] }),
    // iOS stores this as a property list, which has no null.
    data: { ...(billId !== null && { billId }), dueDate, offsetDays, fireAt, buttons },
  };
}

/** Empty for the test reminder. */
export function readRequest({ identifier, content }: NotificationRequest): PendingReminder[] {
  const { billId = null, dueDate, offsetDays, fireAt, buttons = 'pay' } = (content.data ?? {}) as Data;
  if (dueDate === undefined || offsetDays === undefined || fireAt === undefined) return [];
  const text = { title: content.title ?? '', body: content.body ?? '' };
  return [{ notificationId: identifier, billId, dueDate, offsetDays, fireAt, buttons, ...text }];
}

const ACTIONS: Record<string, ReminderResponse['action']> = {
  pay: 'pay',
  enterAmount: 'pay',
  snooze: 'snooze',
};

/** On Android, these leave the app closed. */
const QUIET_BUTTONS = ['pay', 'snooze'];

export function readResponse(
  { actionIdentifier, notification }: NotificationResponse,
  isClosedOnAndroid: boolean,
): ReminderResponse[] {
  const action = ACTIONS[actionIdentifier] ?? 'open';
  return readRequest(notification.request).map((reminder) => ({
    reminder,
    action,
    isInBackground: isClosedOnAndroid && QUIET_BUTTONS.includes(actionIdentifier),
    responseId: `${reminder.notificationId}/${reminder.fireAt}/${action}`,
  }));
}

/** Android's task is given every button, with its data unparsed. One that opens the app is left to the app. */
export function readTaskPayload({
  actionIdentifier,
  notification,
}: NotificationResponse): ReminderResponse[] {
  const { request } = notification;
  const { dataString = '{}' } = request.content as { dataString?: string };
  const content = { ...request.content, data: JSON.parse(dataString) as Data };
  const response = { actionIdentifier, notification: { ...notification, request: { ...request, content } } };
  return readResponse(response, true).filter(({ isInBackground }) => isInBackground);
}
