import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/i18n/LocaleProvider';
import { householdStore } from '@/state/bills';
import { syncReminders } from '@/state/reminders/commands';
import { outcomeStore, permissionStore, useSomeBillWantsReminders } from '@/state/reminders/stores';
import { managePermission } from './permission';

/** Says when reminders will not come. Where no bill wants any, only a refusal before the first bill is worth saying. */
export function ReminderBanner(): ReactElement | null {
  const { t, format } = useLocale();
  const permission = useStore(permissionStore);
  const outcome = useStore(outcomeStore);
  const isWanted = useSomeBillWantsReminders();
  const hasBills = useStore(householdStore, ({ bills }) => bills.length > 0);

  if (permission === 'denied' ? isWanted || !hasBills : permission === 'askable' && isWanted) {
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
  if (outcome.problem !== 'failed') return null;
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
      <Button title={t('common.retry')} kind="link" onPress={() => void syncReminders('all')} />
    </Notice>
  );
}
