import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Field } from '@/components/form/Field';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { OffsetChips } from '../reminders/OffsetChips';
import { ReminderLine } from '../reminders/ReminderLine';
import type { EditorProps } from './billForm';
import { useDraftSchedule } from './useDraftSchedule';

export function ReminderFields({ form: { control }, opened }: EditorProps): ReactElement {
  const { t } = useLocale();
  const today = useToday();
  const offsets = useController({ control, name: 'reminderOffsets' }).field;
  const [dates, autopay] = useWatch({ control, name: ['dates', 'autopay'] });
  const schedule = useDraftSchedule(dates, opened);
  const autopayFrom = autopay ? (opened?.bill.autopayFrom ?? today) : null;
  return (
    <Field label={t('reminders.title')}>
      <OffsetChips
        label={t('reminders.title')}
        offsets={offsets.value}
        onChange={offsets.onChange}
        testID="offset"
      />
      {schedule && schedule !== 'asks' && (
        <ReminderLine
          bill={{ id: '', autopayDeclined: [], ...schedule, autopayFrom, reminderOffsets: offsets.value }}
        />
      )}
    </Field>
  );
}
