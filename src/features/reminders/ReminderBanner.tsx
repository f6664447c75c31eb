import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/i18n/LocaleProvider';
import { useStore } from 'zustand';
import { syncReminders } from './appReminders';
import { managePermission } from './permission';
import { outcomeStore, permissionStore } from './reminderState';

/** Says when reminders will not come. Before the first ask it stays away, unless a bill wants reminders. */
export function ReminderBanner({ isWanted }: { isWanted: boolean }): ReactElement | null {
  const { t, format } = useLocale();
  const permission = useStore(permissionStore);
  const outcome = useStore(outcomeStore);

  if (permission === 'denied' || (permission === 'askable' && isWanted)) {
    return (
      <Notice
        icon="notifications-off"
        tone="due"
        title={t('reminders.offTitle')}
        text={t('reminders.offText')}
        testID="reminders-off"
      >
        <Button
          title={t('reminders.turnOn')}
          kind="link"
          onPress={() => void managePermission()}
          testID="turn-on-reminders"
        />
      </Notice>
    );
  }
  if (outcome?.problem !== 'failed') return null;
  const text = outcome.setUntil
    ? t('reminders.setUntil', { date: format.dayWithYear(outcome.setUntil) })
    : t('reminders.failedText');
  return (
    <Notice
      icon="error-outline"
      tone="danger"
      title={t('reminders.failedTitle')}
      text={text}
      testID="reminders-failed"
    >
      <Button title={t('common.retry')} kind="link" onPress={() => void syncReminders({ rearm: true })} />
    </Notice>
  );
}
