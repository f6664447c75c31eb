import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import type { Bill } from '@/domain/bills/bill';
import { reminderDay, type Reminder } from '@/domain/reminders/reminder';
import { groupBy } from '@/domain/shared/groupBy';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { outcomeStore, permissionStore } from '@/state/reminders/stores';
import { useSetting } from '@/state/settings';
import { purposeOf, usePreview, whySilent } from './usePreview';

/** A daily bill has reminders for a week of dates. */
const DATES_SHOWN = 3;

/** The reminders of each date, in the order of their first ones. */
const byDate = (reminders: readonly Reminder[]): [string, [Reminder, ...Reminder[]]][] => [
  ...groupBy(reminders, ({ dueDate, isCancelBy = false }) => `${dueDate}/${isCancelBy}`),
];

/** One date, and under it each reminder's day and what it is for. */
function DateReminders({ reminders }: { reminders: [Reminder, ...Reminder[]] }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const [{ dueDate, isCancelBy }] = reminders;
  return (
    <View style={styles.date} testID="reminder-preview">
      <Text variant="caption">
        {t(isCancelBy ? 'cancelBy.on' : 'due.on', { date: format.day(dueDate, today) })}
      </Text>
      {reminders.map((reminder) => (
        <Text
          key={reminder.offsetDays}
          variant="caption"
          color={reminder.offsetDays < 0 ? 'due' : 'secondary'}
        >
          {format.facts(format.day(reminderDay(reminder), today), purposeOf(locale, reminder))}
        </Text>
      ))}
    </View>
  );
}

/** A bill's coming reminders. Those that the system does not hold are named apart, with the reason. */
export function ReminderPreview({ bill }: { bill: Bill }): ReactElement {
  const { t, format } = useLocale();
  const [today, time] = [useToday(), useSetting('reminderTime')];
  const reminders = byDate(usePreview(bill))
    .slice(0, DATES_SHOWN)
    .flatMap(([, ofDate]) => ofDate);
  const permission = useStore(permissionStore);
  const { problem, setUntil } = useStore(outcomeStore);

  const isOff = permission === 'denied' || permission === 'askable';
  const isSet = (reminder: Reminder): boolean =>
    !isOff && (setUntil === null || reminderDay(reminder) <= setUntil);
  const set = reminders.filter(isSet);
  const unsetDays = [...new Set(reminders.filter((reminder) => !isSet(reminder)).map(reminderDay))].sort();
  // A line breaks between days, never inside one.
  const unset = format.facts(...unsetDays.map((day) => format.day(day, today).replaceAll(' ', '\u00a0')));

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
        {byDate(set).map(([key, ofDate]) => (
          <DateReminders key={key} reminders={ofDate} />
        ))}
        {unsetDays.length > 0 && (
          <Text variant="caption" color="due" testID="reminder-unset">
            {isOff
              ? t('reminders.why.off')
              : t('common.nameAndValue', { name: t(`reminders.why.${problem ?? 'failed'}`), value: unset })}
          </Text>
        )}
        {reminders.length === 0 && (
          <Text variant="caption" color="secondary">
            {t(`reminders.why.${whySilent(bill)}`)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' }, date: { marginTop: SPACE.xs } });
