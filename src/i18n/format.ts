import { minutesOf, type WallTime } from '@/domain/calendar/zone';
import { nameOf } from '@/domain/money/currencyNames';
import { memoize } from '@/domain/shared/memoize';
import { collator, dateFormat, gregorianLocale, numberFormat } from '@/domain/text/intl';
import type { DeviceLocale } from '@/platform/deviceLocale';
import { asLine, isolate } from './bidi';
import { capitalize, createDateFormat, FRENCH_FIRST, type DateFormat } from './dateFormat';
import { formatLocale, LANGUAGES, type Language } from './languages';
import { createMoneyFormat, decimal, type MoneyFormat } from './moneyFormat';

/** Each remembers its results, so a list may call them for every row. */
export interface Format extends MoneyFormat, DateFormat {
  locale: string;
  /** For a system's date picker, which would show the region's own calendar. */
  dateLocale: string;
  percentForField: (basisPoints: number) => string;
  number: (value: number) => string;
  /** Gives text such as a year the region's digits, and changes nothing else. */
  digits: (text: string) => string;
  /** A day of the month on its own, as in "on day 1". */
  monthDay: (day: number) => string;
  percent: (whole: number) => string;
  basisPoints: (basisPoints: number) => string;
  time: (time: WallTime) => string;
  currencyName: (currency: string) => string;
  /** What a person typed, safe to put beside text of either direction. */
  userText: (text: string) => string;
  /** Separate facts on one line, without those that are not there. */
  facts: (...parts: (string | false | null | undefined)[]) => string;
  compareNames: (a: string, b: string) => number;
}

export function createFormat(language: Language, { region, uses24HourClock }: DeviceLocale): Format {
  const locale = formatLocale(language, region);
  const isRtl = LANGUAGES[language].isRtl ?? false;

  function numbers(decimals: number, options: Intl.NumberFormatOptions): (units: number) => string {
    const formatter = memoize(() => numberFormat(locale, { maximumFractionDigits: 2, ...options }));
    return memoize((units: number) => formatter().format(decimal(units, decimals)));
  }
  const plain = memoize(() => numberFormat(locale, { maximumFractionDigits: 1 }));
  // The region's digits from 0 to 9. One call gives them all, and with them every count under a thousand.
  const numerals = memoize(
    () =>
      plain()
        .format(9_876_543_210)
        .match(/\p{Nd}/gu)
        ?.reverse() ?? [],
  );
  const digits = (text: string): string => text.replace(/\d/g, (digit) => numerals()[Number(digit)] ?? digit);
  const number = memoize((value: number) =>
    /^\d{1,3}$/.test(String(value)) ? digits(String(value)) : plain().format(value),
  );
  const basisPoints = numbers(4, { style: 'percent' });
  const clock = memoize(() =>
    dateFormat(locale, {
      timeZone: 'UTC',
      ...(uses24HourClock === null
        ? { timeStyle: 'short' }
        : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' }),
    }),
  );
  // Beside Arabic digits, a middle dot reads as a zero.
  const separator = isRtl ? '، ' : ' · ';
  const names = memoize(() => collator(locale));

  return {
    ...createMoneyFormat(language, locale),
    ...createDateFormat(language, locale),
    locale,
    dateLocale: gregorianLocale(locale),
    percentForField: numbers(2, { useGrouping: false }),
    number,
    digits,
    monthDay: (day) => (language === 'fr' && day === 1 ? FRENCH_FIRST : number(day)),
    percent: (whole) => basisPoints(whole * 100),
    basisPoints,
    // Hermes cannot be asked for a 24-hour clock: iOS ignores it, and Android writes 00:30 as 24:30.
    time: memoize((time: WallTime) =>
      uses24HourClock ? digits(time) : clock().format(minutesOf(time) * 60_000),
    ),
    currencyName: (currency) => capitalize(nameOf(locale, currency)),
    userText: (text) => isolate(text, isRtl),
    facts: (...parts) =>
      asLine(parts.flatMap((part) => (part ? isolate(part, isRtl) : [])).join(separator), isRtl),
    compareNames: (a, b) => names().compare(a, b),
  };
}
