import { showToast } from '@/components/overlay/toast';
import { ask } from '@/platform/dialogs';
import { noteError } from '@/platform/errorLog';
import {
  isExactAlarmOffAtFirst,
  openExactAlarmSettings,
  openNotificationSettings,
} from '@/platform/notifications/systemSettings';
import { currentLocale } from '@/state/locale';
import { requestPermission, syncReminders } from '@/state/reminders/commands';
import { permissionStore } from '@/state/reminders/stores';
import { saveSetting, settingsStore } from '@/state/settings';

/** The one time that the app asks unprompted: when the reason for it is plain. */
export async function askAtFirstBill(): Promise<void> {
  if (settingsStore.getState().askedForPermission || permissionStore.getState() === 'granted') return;
  // The sync also creates Android's channel, without which the system shows no prompt.
  await syncReminders();
  if (permissionStore.getState() !== 'askable') return;
  await saveSetting('askedForPermission', true).catch((error) => noteError('write', error));
  await requestPermission();
}

const pointToSettings = (): void => showToast(currentLocale().t('reminders.changeInSettings'));

function reportUnopened(error: unknown): void {
  noteError('system settings', error);
  pointToSettings();
}

/** Asks again where the system allows it, and otherwise opens its settings. */
export async function managePermission(): Promise<void> {
  if (permissionStore.getState() === 'askable') return requestPermission();
  if ((await openNotificationSettings().catch(reportUnopened)) === false) pointToSettings();
}

export async function manageExactAlarms(): Promise<void> {
  await openExactAlarmSettings().catch(reportUnopened);
  // Back from the system's page. An alarm becomes exact only when it is set again.
  await syncReminders('all');
}

async function offerExactAlarms(): Promise<void> {
  const { t } = currentLocale();
  const answer = await ask({
    title: t('reminders.exactTitle'),
    message: t('reminders.exactText'),
    cancelLabel: t('reminders.offerDecline'),
    answers: [{ value: 'open', label: t('reminders.turnOn') }],
  });
  if (answer) await manageExactAlarms();
}

/** Whether notifications were allowed at the prompt or in the system's settings. */
export const offerExactAlarmsOnceAllowed = (): (() => void) =>
  permissionStore.subscribe((status, before) => {
    if (isExactAlarmOffAtFirst && status === 'granted' && before !== null) void offerExactAlarms();
  });
