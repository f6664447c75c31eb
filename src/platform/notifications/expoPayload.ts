import type { NotificationContentInput, NotificationRequest, NotificationResponse } from 'expo-notifications';
import type { PendingReminder, ReminderResponse } from './ReminderScheduler';

// A reminder as it travels through expo-notifications and back. All of it is in `data`, because iOS does not
// report a trigger's date.

/** The system stores these names with each pending notification. */
export const CATEGORIES = { pay: 'dueDate', enterAmount: 'estimate', undo: 'receipt' };

type Data = Partial<Omit<PendingReminder, 'notificationId' | 'title' | 'body'>>;

export function contentOf(reminder: PendingReminder): NotificationContentInput {
  const { billId, dueDate, offsetDays, fireAt, title, body, buttons, isCancelBy, paymentId, draft } =
    reminder;
  return {
    title,
    body,
    sound: !paymentId,
    ...(buttons !== 'none' && { categoryIdentifier: CATEGORIES[buttons] }),
    data: {
      dueDate,
      offsetDays,
      fireAt,
      buttons,
      // iOS stores this as a property list, which has no null.
      ...(billId !== null && { billId }),
      ...(isCancelBy && { isCancelBy }),
      ...(paymentId && { paymentId }),
      ...(draft && { draft }),
    },
  };
}

/** Empty for the test reminder and for a lapse warning. */
export function readRequest({ identifier, content }: NotificationRequest): PendingReminder[] {
  const { dueDate, offsetDays, fireAt, ...rest } = (content.data ?? {}) as Data;
  if (dueDate === undefined || offsetDays === undefined || fireAt === undefined) return [];
  const text = { title: content.title ?? '', body: content.body ?? '' };
  const notice = { notificationId: identifier, billId: null, dueDate, offsetDays, fireAt };
  return [{ ...notice, buttons: 'pay', ...rest, ...text }];
}

/** A button's id is its action. Android's have this ending while they open the app. */
export const IN_APP = 'InApp';
const BUTTONS = ['pay', 'enterAmount', 'snooze', 'undo'] as const;

/** On Android, these leave the app closed. */
const QUIET_BUTTONS = ['pay', 'snooze', 'undo'];

export function readResponse(
  { actionIdentifier, notification }: NotificationResponse,
  isClosedOnAndroid: boolean,
): ReminderResponse[] {
  const action = BUTTONS.find((button) => [button, button + IN_APP].includes(actionIdentifier)) ?? 'open';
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
