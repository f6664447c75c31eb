import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Box } from '@/components/Box';
import { layout } from '@/design/layout';
import { clampedDay, isDay, monthNumberOf, type Day } from '@/domain/day';
import { openDates, type Schedule } from '@/domain/schedule';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import type { EditorProps } from './billForm';
import { DayField } from './DayField';
import { useDraftSchedule } from './useDraftSchedule';
import { Hint } from './Hint';
import { RepeatField } from './RepeatField';
import { RepeatOptions } from './RepeatOptions';

const DATES_SHOWN = 3;

function describeDates({ t, format }: Locale, schedule: Schedule, today: Day): string {
  const next = openDates(schedule, { from: today, max: DATES_SHOWN }).map(({ dueDate }) =>
    format.day(dueDate, today),
  );
  const { lastInstalment } = schedule;
  return [
    next.length > 0 && t('editor.nextDates', { dates: format.facts(...next) }),
    lastInstalment && t('editor.lastDate', { date: format.dayWithYear(lastInstalment) }),
  ]
    .filter(Boolean)
    .join('\n');
}

/** When the bill is due, and what that comes to. */
export function DateFields({ form, opened }: EditorProps): ReactElement {
  const { control, getFieldState, trigger } = form;
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const dates = useWatch({ control, name: 'dates' });
  const schedule = useDraftSchedule(dates, opened);
  const repeats = dates.repeat !== 'once';
  const label = !repeats
    ? t('field.dueDate')
    : opened?.hasPast
      ? t('field.nextDueDate')
      : t('field.firstDueDate');
  const summary =
    schedule === 'asks'
      ? t('editor.askedOnSave')
      : repeats && schedule && describeDates(locale, schedule, today);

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
      <Box style={layout.tightStack}>
        <RepeatField control={control} />
        {repeats && <RepeatOptions form={form} dates={dates} opened={opened} />}
        {summary ? <Hint text={summary} testID="next-dates" /> : null}
      </Box>
    </>
  );
}
