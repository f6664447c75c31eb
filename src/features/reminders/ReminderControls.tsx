import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/list/CardSlice';
import { SettingRow } from '@/components/list/SettingRow';
import { showToast } from '@/components/overlay/toast';
import { hasExactAlarmSetting, openExactAlarmSettings } from '@/platform/notifications/systemSettings';
import { scheduler } from '@/platform/notifications/scheduler';
import { managePermission } from './permission';
import { permissionStore } from './reminderState';

export function TestReminderRow(): ReactElement {
  const { t } = useTranslation();
  async function send(): Promise<void> {
    if (permissionStore.getState() === 'askable') await managePermission();
    if (permissionStore.getState() !== 'granted') return showToast(t('reminders.offText'), { isError: true });
    await scheduler.showTest({ title: t('notification.testTitle'), body: t('notification.testBody') }).then(
      () => showToast(t('reminders.testSent')),
      () => showToast(t('reminders.testFailed'), { isError: true }),
    );
  }
  return (
    <SettingRow
      icon="send"
      title={t('reminders.sendTest')}
      onPress={() => void send()}
      testID="send-test-reminder"
    />
  );
}

export function ExactAlarmRow(): ReactElement | null {
  const { t } = useTranslation();
  if (!hasExactAlarmSetting) return null;
  const open = (): void =>
    void openExactAlarmSettings().catch(() => showToast(t('reminders.changeInSettings')));
  return (
    <>
      <Divider />
      <SettingRow
        icon="alarm"
        title={t('reminders.exactTitle')}
        caption={t('reminders.exactText')}
        onPress={open}
        testID="exact-alarms"
      />
    </>
  );
}
