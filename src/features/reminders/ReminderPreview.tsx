import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import type { Day } from '@/domain/calendar/day';
import type { RemindedBill } from '@/domain/reminders/reminder';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { outcomeStore, permissionStore } from '@/state/reminders/stores';
import { useSetting } from '@/state/settings';
import { usePreview, whySilent } from './usePreview';

/** A daily bill has reminders for a week of dates. */
const DATES_SHOWN = 3;

/** The days on which a bill will be reminded of, apart from those that the system does not hold. */
export function ReminderPreview({ bill }: { bill: RemindedBill }): ReactElement {
  const { t, format } = useLocale();
  const [today, time] = [useToday(), useSetting('reminderTime')];
  const dates = usePreview(bill).slice(0, DATES_SHOWN);
  const permission = useStore(permissionStore);
  const { problem, setUntil } = useStore(outcomeStore);

  const isOff = permission === 'denied' || permission === 'askable';
  const isSet = (day: Day): boolean => !isOff && (setUntil === null || day <= setUntil);
  const set = dates
    .map(({ dueDate, days }) => ({ dueDate, days: days.filter(isSet) }))
    .filter(({ days }) => days.length > 0);
  const unset = dates.flatMap(({ days }) => days.filter((day) => !isSet(day))).sort();

  // A line breaks between days, never inside one.
  const list = (days: Day[]): string =>
    format.facts(...days.map((day) => format.day(day, today).replaceAll(' ', '\u00a0')));
  const named = (name: string, days: Day[]): string => t('common.nameAndValue', { name, value: list(days) });
  return (
    <View accessible style={[layout.row, styles.top]}>
      <Icon
        name={set.length > 0 ? 'notifications-active' : 'notifications-off'}
        color={set.length > 0 ? 'brand' : 'faint'}
      />
      <View style={layout.fill}>
        <Text>
          {set.length > 0 ? format.facts(t('reminders.title'), format.time(time)) : t('reminders.title')}
        </Text>
        {set.map(({ dueDate, days }) => (
          <Text key={dueDate} variant="caption" color="secondary" testID="reminder-preview">
            {dueDate === bill.nextDueDate
              ? list(days)
              : named(t('due.on', { date: format.day(dueDate, today) }), days)}
          </Text>
        ))}
        {unset.length > 0 && (
          <Text variant="caption" color="due" testID="reminder-unset">
            {isOff ? t('reminders.why.off') : named(t(`reminders.why.${problem ?? 'failed'}`), unset)}
          </Text>
        )}
        {dates.length === 0 && (
          <Text variant="caption" color="secondary">
            {t(`reminders.why.${whySilent(bill)}`)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' } });
