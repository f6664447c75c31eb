import { decimalsOf } from '@/domain/currency';
import { DAY_MS, firstDayOf, toDayNumber, type Day, type Month } from '@/domain/day';
import { memoize } from '@/domain/memoize';
import { toDecimalString, type Money } from '@/domain/money';
import { minutesOf, type WallTime } from '@/domain/zone';
import { asLine, isolate, isolateLatinSign } from './bidi';

export interface Format {
  locale: string;
  money: (money: Money) => string;
  /** For a chart's axis, whose amounts are whole units. */
  roundMoney: (money: Money) => string;
  /** Without sign or grouping. `parseAmount` reads it back as the same amount. */
  amountForField: (money: Money) => string;
  percentForField: (basisPoints: number) => string;
  number: (value: number) => string;
  percent: (whole: number) => string;
  basisPoints: (basisPoints: number) => string;
  /** With the year only when it is not that of `today`. */
  day: (day: Day, today: Day) => string;
  dayWithYear: (day: Day) => string;
  dayWithWeekday: (day: Day) => string;
  month: (month: Month) => string;
  shortMonth: (month: Month) => string;
  time: (time: WallTime) => string;
  currencyName: (currency: string) => string;
  /** What a person typed, safe to put beside text of either direction. */
  userText: (text: string) => string;
  /** Separate facts on one line. */
  facts: (...parts: string[]) => string;
  compareNames: (a: string, b: string) => number;
}

export interface FormatOptions {
  locale: string;
  isRtl: boolean;
  uses24HourClock: boolean | null;
}

/** Building a formatter costs as much as fifty uses, so each is built once, when first needed. */
function lazy<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

const decimal = (units: number, decimals: number): Intl.StringNumericLiteral =>
  toDecimalString(units, decimals) as Intl.StringNumericLiteral;

const fixed = (decimals: number): Intl.NumberFormatOptions => ({
  minimumFractionDigits: decimals,
  maximumFractionDigits: decimals,
});

/** Some languages write months in lower case, which looks wrong as a heading. */
const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export function createFormat({ locale, isRtl, uses24HourClock }: FormatOptions): Format {
  const numbers = (options: Intl.NumberFormatOptions): (() => Intl.NumberFormat) =>
    lazy(() => new Intl.NumberFormat(locale, options));
  const dates = (options: Intl.DateTimeFormatOptions): (() => Intl.DateTimeFormat) =>
    lazy(() => new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, { ...options, timeZone: 'UTC' }));

  function days(options: Intl.DateTimeFormatOptions): (day: Day) => string {
    const formatter = dates(options);
    return memoize((day: Day) => formatter().format(toDayNumber(day) * DAY_MS));
  }

  function amounts(optionsFor: (currency: string) => Intl.NumberFormatOptions): (money: Money) => string {
    const formatterFor = memoize((currency: string) => new Intl.NumberFormat(locale, optionsFor(currency)));
    return ({ amount, currency }) => {
      const text = formatterFor(currency).format(decimal(amount, decimalsOf(currency)));
      return isRtl ? isolateLatinSign(text) : text;
    };
  }

  const plain = numbers({ maximumFractionDigits: 1 });
  const fieldPercent = numbers({ maximumFractionDigits: 2, useGrouping: false });
  const percent = numbers({ style: 'percent', maximumFractionDigits: 2 });
  const basisPoints = (value: number): string => percent().format(decimal(value, 4));
  const shortDay = days({ day: 'numeric', month: 'short' });
  const dayWithYear = days({ day: 'numeric', month: 'short', year: 'numeric' });
  const dayWithWeekday = days({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' });
  const month = days({ month: 'long', year: 'numeric' });
  const shortMonth = days({ month: 'short' });
  const clock = dates(
    uses24HourClock === null
      ? { timeStyle: 'short' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  );
  const twoDigits = numbers({ minimumIntegerDigits: 2 });
  // Beside Arabic digits, a middle dot reads as a zero.
  const separator = isRtl ? '، ' : ' · ';
  const collator = lazy(() => new Intl.Collator(locale));

  return {
    locale,
    money: amounts((currency) => ({ style: 'currency', currency, ...fixed(decimalsOf(currency)) })),
    roundMoney: amounts((currency) => ({ style: 'currency', currency, ...fixed(0) })),
    amountForField: amounts((currency) => ({ useGrouping: false, ...fixed(decimalsOf(currency)) })),
    percentForField: (value) => fieldPercent().format(decimal(value, 2)),
    number: (value) => plain().format(value),
    percent: (whole) => basisPoints(whole * 100),
    basisPoints,
    day: (day, today) => (day.slice(0, 4) === today.slice(0, 4) ? shortDay(day) : dayWithYear(day)),
    dayWithYear,
    dayWithWeekday: (day) => capitalize(dayWithWeekday(day)),
    month: (value) => capitalize(month(firstDayOf(value))),
    shortMonth: (value) => shortMonth(firstDayOf(value)),
    // Hermes cannot be asked for a 24-hour clock: iOS ignores it, and Android writes 00:30 as 24:30.
    time: (time) =>
      uses24HourClock
        ? time.replace(/\d+/g, (part) => twoDigits().format(Number(part)))
        : clock().format(minutesOf(time) * 60_000),
    // Hermes has no DisplayNames, so the name is taken from an amount that spells it out.
    currencyName: memoize((currency: string) => {
      const options = { style: 'currency', currency, currencyDisplay: 'name', ...fixed(0) } as const;
      return capitalize(
        new Intl.NumberFormat(locale, options).format(1).replace(plain().format(1), '').trim(),
      );
    }),
    userText: (text) => isolate(text, isRtl),
    facts: (...parts) => asLine(parts.map((part) => isolate(part, isRtl)).join(separator), isRtl),
    compareNames: (a, b) => collator().compare(a, b),
  };
}
