import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useSetting } from '@/state/settings';
import { layout } from '@/design/layout';
import { isPaused } from '@/domain/timeline';
import type { RemindedBill } from '@/domain/reminderPlan';
import { previewReminders, type OffsetPreview } from '@/domain/reminderPreview';
import { useLocale } from '@/i18n/LocaleProvider';
import { offsetName } from '@/i18n/phrases';
import { timeZoneStore, useMinute, useToday } from '@/platform/clock';
import { useStore } from 'zustand';
import { permissionStore } from './reminderState';

function OffsetLine({ offset, day, isPast, needsFurtherAhead }: OffsetPreview): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const when = format.facts(format.day(day, useToday()), format.time(useSetting('reminderTime')));
  return (
    <View accessible testID="reminder-preview">
      <View style={layout.spread}>
        <Text variant="caption" color={isPast ? 'faint' : 'secondary'} style={layout.shrink}>
          {offsetName(locale, offset)}
        </Text>
        <Text
          variant={isPast ? 'caption' : 'captionStrong'}
          color={isPast ? 'faint' : 'text'}
          style={layout.shrink}
        >
          {isPast ? t('reminders.alreadyPast') : when}
        </Text>
      </View>
      {needsFurtherAhead && (
        <Text variant="caption" color="due">
          {t('reminders.needsFurtherAhead')}
        </Text>
      )}
    </View>
  );
}

/** When a bill's reminders will come, by the same plan that schedules them. */
export function ReminderPreview({ bill }: { bill: RemindedBill }): ReactElement {
  const { t, format } = useLocale();
  const today = useToday();
  const moment = {
    now: useMinute(),
    timeZone: useStore(timeZoneStore),
    reminderTime: useSetting('reminderTime'),
  };
  const dates = previewReminders(bill, moment, useSetting('furtherAhead'));
  const isOff = useStore(permissionStore) === 'denied';

  if (dates.length === 0) {
    return (
      <Text variant="caption" color="secondary">
        {isPaused(bill) ? t('reminders.why.paused') : t('reminders.why.noneChosen')}
      </Text>
    );
  }
  return (
    <>
      {dates.map(({ dueDate, offsets }, index) => (
        <View key={dueDate} style={layout.tightStack}>
          <Text variant="label">{t('due.on', { date: format.day(dueDate, today) })}</Text>
          {offsets.map((preview) => (
            <OffsetLine
              key={preview.offset}
              {...preview}
              needsFurtherAhead={preview.needsFurtherAhead && index === dates.length - 1}
            />
          ))}
        </View>
      ))}
      {isOff && (
        <Text variant="captionStrong" color="due">
          {t('reminders.offText')}
        </Text>
      )}
    </>
  );
}
