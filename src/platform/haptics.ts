import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A phone without a vibration motor rejects, and nothing depends on the tap being felt. */
export const confirmByTouch = (): void =>
  void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
