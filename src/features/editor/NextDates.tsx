import type { ReactElement } from 'react';
import { openDates, type Schedule } from '@/domain/bills/schedule';
import type { Day } from '@/domain/calendar/day';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import type { OpenedBill } from './billForm';
import type { DatesForm } from './datesForm';
import { Hint } from './Hint';
import { useDraftSchedule } from './useDraftSchedule';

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

/** What the date fields come to. */
export function NextDates({
  dates,
  opened,
}: {
  dates: DatesForm;
  opened: OpenedBill | null;
}): ReactElement | null {
  const locale = useLocale();
  const today = useToday();
  const schedule = useDraftSchedule(dates, opened);
  if (schedule === 'asks') return <Hint text={locale.t('editor.askedOnSave')} testID="next-dates" />;
  const text = dates.repeat !== 'once' && schedule && describeDates(locale, schedule, today);
  return text ? <Hint text={text} testID="next-dates" /> : null;
}
