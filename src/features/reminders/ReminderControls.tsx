import type { ReactElement } from 'react';
import { changeSetting, commit } from '@/components/commit';
import { Divider } from '@/components/list/CardSlice';
import { SettingRow } from '@/components/list/SettingRow';
import { SwitchRow } from '@/components/list/SwitchRow';
import { showToast } from '@/components/overlay/toast';
import { useLocale } from '@/i18n/LocaleProvider';
import { noteError } from '@/platform/errorLog';
import { scheduler } from '@/platform/notifications/scheduler';
import { hasExactAlarmSetting } from '@/platform/notifications/systemSettings';
import { permissionStore } from '@/state/reminders/stores';
import { saveSettings, useSetting } from '@/state/settings';
import { manageExactAlarms, managePermission } from './permission';

/** Two tabs show these, each under its own ids. */
export function ReminderSwitches({ idPrefix = '' }: { idPrefix?: string }): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <SwitchRow
        icon="autorenew"
        title={t('reminders.untilPaid')}
        caption={t('reminders.untilPaidText')}
        value={useSetting('untilPaid')}
        onChange={(value) => void changeSetting('untilPaid', value)}
        testID={`${idPrefix}until-paid`}
      />
      <Divider />
      <SwitchRow
        icon="event"
        title={t('reminders.furtherAhead')}
        caption={t('reminders.furtherAheadText')}
        value={useSetting('furtherAhead')}
        onChange={(value) => void changeSetting('furtherAhead', value)}
        testID={`${idPrefix}further-ahead`}
      />
      <Divider />
      <SwitchRow
        icon="list"
        title={t('reminders.dailySummary')}
        caption={t('reminders.dailySummaryText')}
        value={useSetting('dailySummary')}
        onChange={(value) =>
          void commit(() => saveSettings({ dailySummary: value, answeredSummaryOffer: true }))
        }
        testID={`${idPrefix}daily-summary`}
      />
    </>
  );
}

export function TestReminderRow(): ReactElement {
  const { t } = useLocale();
  async function send(): Promise<void> {
    if (permissionStore.getState() === 'askable') await managePermission();
    if (permissionStore.getState() !== 'granted') return showToast(t('reminders.offText'), { isError: true });
    try {
      await scheduler.showTest({ title: t('notification.testTitle'), body: t('notification.testBody') });
      showToast(t('reminders.testSent'));
    } catch (error) {
      noteError('test reminder', error);
      showToast(t('reminders.testFailed'), { isError: true });
    }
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
  const { t } = useLocale();
  if (!hasExactAlarmSetting) return null;
  return (
    <>
      <Divider />
      <SettingRow
        icon="alarm"
        title={t('reminders.exactTitle')}
        caption={t('reminders.exactText')}
        onPress={() => void manageExactAlarms()}
        testID="exact-alarms"
      />
    </>
  );
}
