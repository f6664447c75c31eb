import { BackgroundFetchResult, registerTaskAsync as registerFetch } from 'expo-background-fetch';
import { registerTaskAsync as registerForButtons, type NotificationResponse } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { readTaskPayload } from './notifications/expoPayload';
import type { ReminderResponse } from './notifications/ReminderScheduler';

// The system stores these names.
const ROLL_TASK = 'roll-reminders';
const BUTTON_TASK = 'reminder-button';

/** Runs come late. Asking for several a day puts one between any two days' reminders. */
const SECONDS_BETWEEN_RUNS = 8 * 60 * 60;

export interface BackgroundWork {
  onRun: () => Promise<void>;
  onButton: (response: ReminderResponse) => Promise<void>;
}

/** Has to be called while the bundle is first evaluated: a task that is asked for before then is unregistered. */
export function defineBackgroundTasks({ onRun, onButton }: BackgroundWork): void {
  defineTask(ROLL_TASK, () => onRun().then(() => BackgroundFetchResult.NewData));
  defineTask<NotificationResponse>(BUTTON_TASK, async ({ data }) => {
    for (const response of readTaskPayload(data)) await onButton(response);
  });
}

/** expo-background-fetch is deprecated, but its successor runs only while the phone has a connection. */
export async function registerBackgroundTasks(): Promise<void> {
  await Promise.all([
    registerFetch(ROLL_TASK, {
      minimumInterval: SECONDS_BETWEEN_RUNS,
      stopOnTerminate: false,
      startOnBoot: true,
    }),
    Platform.OS === 'android' && registerForButtons(BUTTON_TASK),
  ]);
}
