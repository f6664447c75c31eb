import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { MomentField } from '@/components/form/MomentField';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import type { Bill } from '@/domain/bill';
import { FIRST_DAY, LAST_DAY } from '@/domain/day';
import { firstEditableDay } from '@/domain/billEdit';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { OffsetChips } from '../reminders/OffsetChips';
import { ReminderPreview } from '../reminders/ReminderPreview';
import type { BillDraft, BillForm } from './billForm';
import { previewDraft } from './draftPreview';
import { RepeatField } from './RepeatField';

/** When the bill is due and when it reminds, each with what that comes to. */
export function DateFields({
  control,
  bill,
}: {
  control: Control<BillForm, unknown, BillDraft>;
  bill: Bill | null;
}): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const { field: date, fieldState } = useController({ control, name: 'dueDate' });
  const offsets = useController({ control, name: 'reminderOffsets' }).field;
  const [repeat, customEvery, customUnit] = useWatch({
    control,
    name: ['repeat', 'customEvery', 'customUnit'],
  });
  const preview = previewDraft(
    { dueDate: date.value, repeat, customEvery, customUnit, reminderOffsets: offsets.value },
    bill,
    locale,
    today,
  );
  const earliest = bill && firstEditableDay(bill, today);

  return (
    <>
      <MomentField
        mode="date"
        label={earliest ? t('field.nextDueDate') : t('field.firstDueDate')}
        value={date.value}
        onChange={date.onChange}
        min={earliest ?? FIRST_DAY}
        max={LAST_DAY}
        error={fieldState.error?.message}
        hint={earliest ? t('editor.pastKept') : undefined}
        testID="bill-due-date"
      />
      <View style={layout.tightStack}>
        <RepeatField control={control} />
        {preview && (
          <Text variant="caption" color="secondary" testID="next-dates">
            {t('editor.nextDates', {
              dates: format.facts(...preview.nextDates.map((day) => format.day(day, today))),
            })}
          </Text>
        )}
      </View>
      <Field label={t('reminders.title')}>
        <OffsetChips
          label={t('reminders.title')}
          offsets={offsets.value}
          onChange={offsets.onChange}
          testID="offset"
        />
        {preview && (
          <Card>
            <ReminderPreview bill={preview.bill} />
          </Card>
        )}
      </Field>
    </>
  );
}
