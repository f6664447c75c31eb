import { DAY_MS, dayOfMonth, firstDayOf, toDayNumber, type Day, type Month } from '@/domain/calendar/day';
import { memoize } from '@/domain/shared/memoize';
import { dateFormat } from '@/domain/text/intl';
import type { Language } from './languages';

export interface DateFormat {
  /** With the year only when it is not that of `today`. */
  day: (day: Day, today: Day) => string;
  dayWithYear: (day: Day) => string;
  dayWithWeekday: (day: Day) => string;
  /** "Monday", "Mon" or "M". */
  weekday: (day: Day, width: 'long' | 'short' | 'narrow') => string;
  month: (month: Month) => string;
  shortMonth: (month: Month) => string;
  /** On its own, as a heading: "2027", or "2027年". */
  year: (year: number) => string;
}

/** French says "1er février", which Intl does not know. */
export const FRENCH_FIRST = '1er';

/** Some languages write months in lower case, which looks wrong as a heading. */
export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export function createDateFormat(language: Language, locale: string): DateFormat {
  function days(options: Intl.DateTimeFormatOptions): (day: Day) => string {
    const formatter = memoize(() => dateFormat(locale, { ...options, timeZone: 'UTC' }));
    return memoize((day: Day) => {
      // Russian's "г." for "year" must not start a line.
      const text = formatter()
        .format(toDayNumber(day) * DAY_MS)
        .replace(' г.', '\u00a0г.');
      return language === 'fr' && dayOfMonth(day) === 1 ? text.replace(/\b1(?=\s)/, FRENCH_FIRST) : text;
    });
  }

  const shortDay = days({ day: 'numeric', month: 'short' });
  const dayWithYear = days({ day: 'numeric', month: 'short', year: 'numeric' });
  const dayWithWeekday = days({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' });
  const weekdays = memoize((weekday: Intl.DateTimeFormatOptions['weekday']) => days({ weekday }));
  const month = days({ month: 'long', year: 'numeric' });
  const shortMonth = days({ month: 'short' });
  const year = days({ year: 'numeric' });

  return {
    day: (day, today) => (day.slice(0, 4) === today.slice(0, 4) ? shortDay(day) : dayWithYear(day)),
    dayWithYear,
    dayWithWeekday: (day) => capitalize(dayWithWeekday(day)),
    weekday: (day, width) => weekdays(width)(day),
    month: (value) => capitalize(month(firstDayOf(value))),
    shortMonth: (value) => shortMonth(firstDayOf(value)),
    year: (value) => year(`${value}-01-01`),
  };
}
