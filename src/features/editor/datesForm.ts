import * as z from 'zod/mini';
import { dayRule, typedRule } from '@/components/form/rules';
import { LAST_OF_MONTH, REPEAT_RANGE, type RepeatUnit } from '@/domain/bills/repeat';
import { MAX_INSTALMENTS } from '@/domain/bills/timeline';
import { dayOfMonth, isDay, type Day } from '@/domain/calendar/day';
import { parseWholeNumber } from '@/domain/text/digits';
import type { Locale } from '@/i18n/locale';
import { plainDates, type DraftDates } from './billDraft';

export const REPEAT_CHOICES = ['once', 'week', 'month', 'year', 'custom'] as const;
export const END_CHOICES = ['never', 'date', 'count'] as const;

/** The fields that say when a bill is due, as typed. Those out of sight keep their text and are not read. */
export interface DatesForm {
  dueDate: string;
  repeat: (typeof REPEAT_CHOICES)[number];
  customEvery: string;
  customUnit: RepeatUnit;
  /** A number is a day that the date does not show, such as the 31st in February. */
  monthDay: 'own' | 'twice' | number;
  firstDay: string;
  secondDay: string;
  end: (typeof END_CHOICES)[number];
  endsOn: string;
  instalments: string;
}

export function datesFormOf(
  { dueDate, repeat, daysOfMonth, endsOn, instalments }: DraftDates,
  { format }: Locale,
): DatesForm {
  const text = (number?: number | null): string => (number ? format.number(number) : '');
  const isCustom = repeat !== 'once' && (repeat.repeatEvery > 1 || repeat.repeatUnit === 'day');
  const [first, second] = daysOfMonth ?? [];
  return {
    dueDate,
    repeat: repeat === 'once' ? repeat : isCustom ? 'custom' : (repeat.repeatUnit as DatesForm['repeat']),
    customEvery: text(isCustom ? repeat.repeatEvery : 2),
    customUnit: isCustom ? repeat.repeatUnit : 'week',
    monthDay: second ? 'twice' : (first ?? 'own'),
    firstDay: text(second && first),
    secondDay: text(second),
    end: endsOn ? 'date' : instalments ? 'count' : 'never',
    endsOn: endsOn ?? '',
    instalments: text(instalments),
  };
}

export const unitOf = ({
  repeat,
  customUnit,
}: Pick<DatesForm, 'repeat' | 'customUnit'>): RepeatUnit | null =>
  repeat === 'once' ? null : repeat === 'custom' ? customUnit : repeat;

const HALF_MONTH = 15;

/** The date's own day and the one half a month from it, as the 1st and 16th, or the 15th and the last. */
export function halfMonthDays(dueDate: Day): [number, number] {
  const day = dayOfMonth(dueDate);
  if (day === HALF_MONTH || day === LAST_OF_MONTH) return [HALF_MONTH, LAST_OF_MONTH];
  return day < HALF_MONTH ? [day, day + HALF_MONTH] : [day - HALF_MONTH, day];
}

/** Built for the form as it stands, since its choices decide which fields are read. */
export function datesSchema(
  form: DatesForm,
  locale: Locale,
  mayEndEarlier: boolean,
): z.ZodMiniType<DraftDates, DatesForm> {
  const { t, format } = locale;
  const repeatUnit = unitOf(form);
  const isTwice = repeatUnit === 'month' && form.monthDay === 'twice';
  const end = repeatUnit ? form.end : 'never';
  // Chips cannot hold a wrong value, and these are read from `form`.
  const picked = z.any();
  const unread = typedRule(() => ({ value: null }));
  const countRule = (max: number, other?: string): z.ZodMiniType<number | null, string> =>
    typedRule((text) => {
      const value = parseWholeNumber(text) ?? 0;
      if (value < 1 || value > max) return { error: t('problem.repeatRange', { min: 1, max }) };
      return other && parseWholeNumber(other) === value ? { error: t('problem.sameDays') } : { value };
    });
  const tooEarly = (day: Day): string | false =>
    !mayEndEarlier &&
    isDay(form.dueDate) &&
    day < form.dueDate &&
    t('problem.dateFrom', { date: format.dayWithYear(form.dueDate) });

  return z.pipe(
    z.object({
      dueDate: dayRule(locale, () => false),
      repeat: picked,
      customUnit: picked,
      monthDay: picked,
      end: picked,
      customEvery: form.repeat === 'custom' ? countRule(REPEAT_RANGE.max) : unread,
      firstDay: isTwice ? countRule(LAST_OF_MONTH) : unread,
      secondDay: isTwice ? countRule(LAST_OF_MONTH, form.firstDay) : unread,
      endsOn: end === 'date' ? dayRule(locale, tooEarly) : unread,
      instalments: end === 'count' ? countRule(MAX_INSTALMENTS) : unread,
    }),
    z.transform(({ dueDate, customEvery, firstDay, secondDay, endsOn, instalments }): DraftDates => {
      if (!repeatUnit) return plainDates(dueDate, 'once');
      const named = firstDay && secondDay ? [firstDay, secondDay].sort((a, b) => a - b) : null;
      const daysOfMonth =
        repeatUnit === 'month' && typeof form.monthDay === 'number' ? [form.monthDay] : named;
      return {
        dueDate,
        repeat: { repeatUnit, repeatEvery: customEvery ?? 1 },
        daysOfMonth,
        endsOn,
        instalments,
      };
    }),
  );
}
