import type { ReactElement } from 'react';
import { movedDateName } from '@/components/billWords';
import type { Bill } from '@/domain/bills/bill';
import { openDates } from '@/domain/bills/schedule';
import type { Day } from '@/domain/calendar/day';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import type { DraftOutcome } from './draftOutcome';
import { Hint } from './Hint';

const DATES_SHOWN = 3;

function describeDates(locale: Locale, bill: Bill, today: Day): string {
  const { t, format } = locale;
  const next = openDates(bill, { from: today, max: DATES_SHOWN }).map((date) =>
    movedDateName(locale, date, today),
  );
  return [
    next.length > 0 && t('editor.nextDates', { dates: format.facts(...next) }),
    bill.lastInstalment && t('editor.lastDate', { date: format.dayWithYear(bill.lastInstalment) }),
  ]
    .filter(Boolean)
    .join('\n');
}

/** What the date fields come to. */
export function NextDates({ dates, bill, asks }: DraftOutcome): ReactElement | null {
  const locale = useLocale();
  const today = useToday();
  if (asks) return <Hint text={locale.t('editor.askedOnSave')} testID="next-dates" />;
  const text = dates.repeat !== 'once' && bill && describeDates(locale, bill, today);
  return text ? <Hint text={text} testID="next-dates" /> : null;
}
