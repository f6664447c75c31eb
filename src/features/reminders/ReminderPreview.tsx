import type { ReactElement } from 'react';
import { Box } from '@/components/Box';
import { useStore } from 'zustand';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import type { Day } from '@/domain/day';
import type { RemindedBill } from '@/domain/reminder';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { outcomeStore, permissionStore } from '@/state/reminders/stores';
import { useSetting } from '@/state/settings';
import { usePreview, whySilent } from './usePreview';

/** A daily bill that is overdue has reminders for a week of dates. */
const DATES_SHOWN = 3;

function Line({ name, value, isSet = true, testID }: LineProps): ReactElement {
  return (
    <Box accessible style={layout.spread} testID={testID}>
      <Text variant="caption" color={isSet ? 'secondary' : 'due'} style={layout.shrink}>
        {name}
      </Text>
      <Text
        variant={isSet ? 'captionStrong' : 'caption'}
        color={isSet ? 'text' : 'due'}
        style={layout.shrink}
      >
        {value}
      </Text>
    </Box>
  );
}

interface LineProps {
  name: string;
  value: string;
  isSet?: boolean;
  testID?: string;
}

/** The days on which a bill will be reminded of, apart from those that the system does not hold. */
export function ReminderPreview({ bill }: { bill: RemindedBill }): ReactElement {
  const { t, format } = useLocale();
  const [today, time] = [useToday(), useSetting('reminderTime')];
  const dates = usePreview(bill).slice(0, DATES_SHOWN);
  const permission = useStore(permissionStore);
  const { problem, setUntil } = useStore(outcomeStore);

  if (dates.length === 0) {
    return (
      <Text variant="caption" color="secondary">
        {t(`reminders.why.${whySilent(bill)}`)}
      </Text>
    );
  }
  const isOff = permission === 'denied' || permission === 'askable';
  const isSet = (day: Day): boolean => !isOff && (setUntil === null || day <= setUntil);
  const list = (days: Day[]): string => format.facts(...days.map((day) => format.day(day, today)));
  const set = dates
    .map(({ dueDate, days }) => ({ dueDate, days: days.filter(isSet) }))
    .filter(({ days }) => days.length > 0);
  const unset = dates.flatMap(({ days }) => days.filter((day) => !isSet(day))).sort();
  return (
    <Box style={layout.tightStack}>
      {set.map(({ dueDate, days }) => (
        <Line
          key={dueDate}
          name={t('due.on', { date: format.day(dueDate, today) })}
          value={list(days)}
          testID="reminder-preview"
        />
      ))}
      {set.length > 0 && <Line name={t('settings.reminderTime')} value={format.time(time)} />}
      {unset.length > 0 && (
        <Line
          name={t(`reminders.why.${isOff ? 'off' : (problem ?? 'failed')}`)}
          value={list(unset)}
          isSet={false}
          testID="reminder-unset"
        />
      )}
    </Box>
  );
}
