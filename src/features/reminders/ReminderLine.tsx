import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Text } from '@/components/Text';
import type { Bill } from '@/domain/bills/bill';
import { reminderDay } from '@/domain/reminders/reminder';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { permissionStore } from '@/state/reminders/stores';
import { useSetting } from '@/state/settings';
import { usePreview, whySilent } from './usePreview';

/** When a bill, as it is being typed, would next be reminded of. */
export function ReminderLine({ bill }: { bill: Bill }): ReactElement {
  const { t, format } = useLocale();
  const [today, time] = [useToday(), useSetting('reminderTime')];
  const [next] = usePreview(bill);
  const day = next && reminderDay(next);
  const isOff = useStore(permissionStore) === 'denied' && day !== undefined;
  const when = day && format.facts(format.day(day, today), format.time(time));
  const line = when
    ? t('common.nameAndValue', { name: t('reminders.next'), value: when })
    : t(`reminders.why.${whySilent(bill)}`);
  return (
    <Text variant="caption" color={isOff ? 'due' : 'secondary'} testID="reminder-line">
      {isOff ? t('reminders.offText') : line}
    </Text>
  );
}
