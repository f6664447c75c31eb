import { useEffect, useRef, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Field } from '@/components/form/Field';
import type { ReminderOffset } from '@/domain/bills/bill';
import { OffsetChips } from '@/features/reminders/OffsetChips';
import { ReminderLine } from '@/features/reminders/ReminderLine';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useSetting } from '@/state/settings';
import type { EditorProps } from './billForm';
import { useDraftOutcome } from './draftOutcome';

/** Enough warning to put the money in the account. */
const AUTOPAY_OFFSET = 3;

export function ReminderFields(props: EditorProps): ReactElement {
  const { form, opened } = props;
  const { control, setValue } = form;
  const { t } = useLocale();
  const today = useToday();
  const offsets = useController({ control, name: 'reminderOffsets' }).field;
  const autopay = useWatch({ control, name: 'autopay' });
  const { bill } = useDraftOutcome(props);
  const autopayFrom = autopay ? (opened?.bill.autopayFrom ?? today) : null;

  // A new bill that pays itself needs only one reminder, unless the person has chosen.
  const defaults = useSetting('defaultOffsets');
  const isChosen = useRef(opened !== null);
  useEffect(() => {
    const one: ReminderOffset[] = defaults.includes(AUTOPAY_OFFSET) ? [AUTOPAY_OFFSET] : defaults.slice(0, 1);
    if (!isChosen.current) setValue('reminderOffsets', autopay ? one : defaults);
  }, [autopay, defaults, setValue]);

  return (
    <Field label={t('reminders.title')}>
      <OffsetChips
        label={t('reminders.title')}
        offsets={offsets.value}
        onChange={(chosen) => {
          isChosen.current = true;
          offsets.onChange(chosen);
        }}
        testID="offset"
      />
      {bill && <ReminderLine bill={{ ...bill, autopayFrom, reminderOffsets: offsets.value }} />}
    </Field>
  );
}
