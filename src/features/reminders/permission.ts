import { showToast } from '@/components/overlay/toast';
import { saveSetting, settingsStore } from '@/state/settings';
import { currentLocale } from '@/state/locale';
import { scheduler } from '@/platform/notifications/scheduler';
import { openNotificationSettings } from '@/platform/notifications/systemSettings';
import { syncReminders } from './appReminders';
import { permissionStore } from './reminderState';

async function prompt(): Promise<void> {
  // If asking fails the permission stays off, which the banner shows.
  await scheduler.requestPermission().catch(() => undefined);
  await syncReminders();
}

/** The one time that the app asks unprompted: when the reason for it is plain. */
export async function askAtFirstBill(): Promise<void> {
  if (settingsStore.getState().askedForPermission) return;
  // The sync also creates Android's channel, without which the system shows no prompt.
  await syncReminders();
  if (permissionStore.getState() !== 'askable') return;
  await saveSetting('askedForPermission', true).catch(() => undefined);
  await prompt();
}

/** Asks again where the system allows it, and otherwise opens its settings. */
export async function managePermission(): Promise<void> {
  if (permissionStore.getState() === 'askable') return prompt();
  if (!(await openNotificationSettings().catch(() => false)))
    showToast(currentLocale().t('reminders.changeInSettings'));
}
