import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormText } from '@/components/form/FormText';
import { MomentField } from '@/components/form/MomentField';
import { useField } from '@/components/form/useField';
import { FIRST_DAY, LAST_DAY } from '@/domain/calendar/day';
import { payToOf } from '@/domain/splits/names';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useRecentSplits } from '@/state/splits';
import { PayerChoice } from './PayerChoice';
import { useReading } from './RunningReading';
import type { SplitFormHandle } from './splitForm';

interface DetailsProps {
  form: SplitFormHandle;
}

function PayerFields({ form }: DetailsProps): ReactElement {
  const { t } = useLocale();
  const { split } = useReading();
  const recent = useRecentSplits();

  function choose(position: number | null): void {
    if (position === split.paidBy) return;
    form.setValue('payer', form.getValues('people')[position ?? -1]?.serial ?? null);
    // One person's details must never go out under another's name.
    form.setValue('payTo', payToOf(recent, split.people[position ?? -1]?.name ?? ''), {
      shouldValidate: true,
    });
  }

  return (
    <>
      <PayerChoice split={split} onChoose={choose} testID="split-form-payer" />
      {split.paidBy !== null && (
        <FormText
          control={form.control}
          name="payTo"
          label={t('split.payToField')}
          hint={t('split.payToHint')}
          autoCapitalize="none"
          autoCorrect={false}
          testID="split-pay-to"
        />
      )}
    </>
  );
}

function DateField({ form }: DetailsProps): ReactElement {
  const { t } = useLocale();
  const today = useToday();
  const { field, fieldState } = useField({ control: form.control, name: 'date' });
  return (
    <MomentField
      mode="date"
      label={t('split.date')}
      value={field.value ?? today}
      onChange={field.onChange}
      min={FIRST_DAY}
      max={LAST_DAY}
      error={fieldState.error?.message}
      testID="split-date"
    />
  );
}

/** Who paid, the date and the group. Nobody at a restaurant table needs them, so they show when asked for or set. */
export function SplitDetails({ form }: DetailsProps): ReactElement {
  const { t } = useLocale();
  const isSet = useWatch({
    control: form.control,
    compute: ({ payer, date, group }) => payer !== null || date !== null || group !== '',
  });
  const [isOpen, setOpen] = useState(false);
  if (isSet && !isOpen) setOpen(true);

  if (!isOpen)
    return (
      <Button
        title={t('split.details')}
        kind="link"
        icon="add"
        onPress={() => setOpen(true)}
        testID="split-details"
      />
    );
  return (
    <>
      <PayerFields form={form} />
      <DateField form={form} />
      <FormText
        control={form.control}
        name="group"
        label={t('split.groupField')}
        hint={t('split.groupHint')}
        autoCapitalize="sentences"
        testID="split-group"
      />
    </>
  );
}
