import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Later } from '@/components/Later';
import { layout } from '@/design/layout';
import { clampedDay, isDay, monthNumberOf } from '@/domain/calendar/day';
import { useLocale } from '@/i18n/LocaleProvider';
import type { EditorProps } from './billForm';
import { DayField } from './DayField';
import { NextDates } from './NextDates';
import { RepeatField } from './RepeatField';
import { RepeatOptions } from './RepeatOptions';

/** When the bill is due, and what that comes to. */
export function DateFields({ form, opened }: EditorProps): ReactElement {
  const { control, getFieldState, trigger } = form;
  const { t } = useLocale();
  const dates = useWatch({ control, name: 'dates' });
  const repeats = dates.repeat !== 'once';
  const label = !repeats
    ? t('field.dueDate')
    : opened?.hasPast
      ? t('field.nextDueDate')
      : t('field.firstDueDate');

  // These fields depend on each other, so an error at one can be put right at another.
  const typed = JSON.stringify(dates);
  useEffect(() => {
    if (getFieldState('dates').invalid) void trigger('dates');
  }, [typed, getFieldState, trigger]);

  /** A picked date names its own day, unless it is the chosen day in a shorter month. */
  function followDate(day: string): void {
    const { monthDay } = dates;
    if (
      typeof monthDay === 'number' &&
      isDay(day) &&
      day !== dates.dueDate &&
      clampedDay(monthNumberOf(day), monthDay) !== day
    )
      form.setValue('dates.monthDay', 'own');
  }

  return (
    <>
      <DayField
        control={control}
        name="dates.dueDate"
        label={label}
        onPick={followDate}
        testID="bill-due-date"
      />
      <View style={layout.tightStack}>
        <RepeatField control={control} />
        <Later>
          {repeats && <RepeatOptions form={form} dates={dates} opened={opened} />}
          <NextDates dates={dates} opened={opened} />
        </Later>
      </View>
    </>
  );
}
