import * as z from 'zod/mini';
import { countRule, dayRule } from '@/components/form/rules';
import {
  countsInMonths,
  findRuleProblem,
  LAST_OF_MONTH,
  REPEAT_RANGE,
  type Repeat,
  type RepeatUnit,
  type RuleProblem,
} from '@/domain/bills/repeat';
import { dayOfMonth, type Day } from '@/domain/calendar/day';
import type { BillEdit } from '@/domain/editing/edit';
import { parseWholeNumber } from '@/domain/text/digits';
import { endFormOf, endIn, endRules, NO_END, type End, type EndForm } from '@/features/bills/endForm';
import type { Locale } from '@/i18n/locale';

export const REPEAT_CHOICES = ['once', 'week', 'month', 'year', 'custom'] as const;

/** The fields that say when a bill is due, as typed. Those out of sight keep their text and are not read. */
export interface DatesForm extends EndForm {
  /** Which of the two dates was typed last. The other one shows what follows from it. */
  typedField: '' | 'firstDate' | 'nextDate';
  typedDate: string;
  /** The open date that "Next due date" stands for, when the person has chosen a later one. */
  from: string;
  repeat: (typeof REPEAT_CHOICES)[number];
  customEvery: string;
  customUnit: RepeatUnit;
  /** A number is a named day, and `own` the day of the date. */
  monthDay: 'own' | 'twice' | 'weekday' | 'workingDay' | number;
  firstDay: string;
  secondDay: string;
  nthWeekday: number;
  weekday: number;
  nthWorkingDay: number;
  hasMonths: boolean;
  months: number[];
  onWeekend: Repeat['onWeekend'];
  weekend: number[];
}

/** What those fields say, once read. */
export interface DraftDates extends Pick<BillEdit, 'firstDate' | 'nextDate' | 'from'>, End {
  repeat: Repeat;
}

function monthDayOf({ daysOfMonth, weekdayOfMonth, workingDayOfMonth }: Repeat): DatesForm['monthDay'] {
  if (weekdayOfMonth) return 'weekday';
  if (workingDayOfMonth) return 'workingDay';
  return daysOfMonth?.length === 2 ? 'twice' : (daysOfMonth?.[0] ?? 'own');
}

export function datesFormOf({ repeat, ...end }: DraftDates, locale: Locale): DatesForm {
  const text = (number?: number): string => (number ? locale.format.number(number) : '');
  const { repeatUnit, repeatEvery, daysOfMonth, weekdayOfMonth, months } = repeat;
  const isCustom = repeatUnit !== 'once' && (repeatEvery > 1 || repeatUnit === 'day');
  const [first, second] = daysOfMonth ?? [];
  return {
    typedField: '',
    typedDate: '',
    from: '',
    repeat: isCustom ? 'custom' : (repeatUnit as DatesForm['repeat']),
    customEvery: text(isCustom ? repeatEvery : 2),
    customUnit: isCustom ? repeatUnit : 'week',
    monthDay: monthDayOf(repeat),
    firstDay: text(second && first),
    secondDay: text(second),
    nthWeekday: weekdayOfMonth?.nth ?? 1,
    weekday: weekdayOfMonth?.weekday ?? 1,
    nthWorkingDay: repeat.workingDayOfMonth ?? 1,
    hasMonths: months !== null,
    months: months ?? [],
    onWeekend: repeat.onWeekend,
    weekend: repeat.weekend,
    ...endFormOf(end, locale),
  };
}

export const unitOf = ({ repeat, customUnit }: DatesForm): Repeat['repeatUnit'] =>
  repeat === 'custom' ? customUnit : repeat;

/** Which of the form's rules its repeat has a use for. The others are neither shown nor read. */
export function rulesInUse(
  form: DatesForm,
): Record<'day' | 'twice' | 'months' | 'weekendMove' | 'weekend', boolean> {
  const { monthDay } = form;
  const repeatUnit = unitOf(form);
  const day = countsInMonths({ repeatUnit });
  const weekendMove = repeatUnit === 'once' || (day && monthDay !== 'workingDay');
  return {
    day,
    twice: repeatUnit === 'month' && monthDay === 'twice',
    months: repeatUnit === 'month' && (form.repeat === 'month' || parseWholeNumber(form.customEvery) === 1),
    weekendMove,
    weekend: weekendMove ? form.onWeekend !== 'stay' : day,
  };
}

const ascending = (numbers: number[]): number[] => [...numbers].sort((a, b) => a - b);

/** The repeat that the form holds. It is only as sound as the fields, which `datesRules` checks. */
export function repeatIn(form: DatesForm): Repeat {
  const { monthDay } = form;
  const uses = rulesInUse(form);
  const count = (text: string): number => parseWholeNumber(text) ?? 1;
  const twoDays = uses.twice ? ascending([count(form.firstDay), count(form.secondDay)]) : null;
  return {
    repeatUnit: unitOf(form),
    repeatEvery: form.repeat === 'custom' ? count(form.customEvery) : 1,
    daysOfMonth: uses.day && typeof monthDay === 'number' ? [monthDay] : twoDays,
    weekdayOfMonth:
      uses.day && monthDay === 'weekday' ? { nth: form.nthWeekday, weekday: form.weekday } : null,
    workingDayOfMonth: uses.day && monthDay === 'workingDay' ? form.nthWorkingDay : null,
    months: uses.months && form.hasMonths ? ascending(form.months) : null,
    onWeekend: uses.weekendMove ? form.onWeekend : 'stay',
    weekend: uses.weekend ? ascending(form.weekend) : [],
  };
}

const FIELD_OF_PROBLEM: Record<RuleProblem, keyof DatesForm> = {
  noMonth: 'months',
  noWeekend: 'weekend',
  noWorkingDay: 'weekend',
  tooFewWorkingDays: 'weekend',
  datesCouldMeet: 'onWeekend',
};

/** The checks for the form as it stands, since its choices decide which fields are read. */
export function datesRules(form: DatesForm, locale: Locale): Partial<Record<keyof DatesForm, z.ZodMiniType>> {
  const { t } = locale;
  const problem = findRuleProblem(repeatIn(form));
  const isSameDay = parseWholeNumber(form.firstDay) === parseWholeNumber(form.secondDay);
  return {
    ...(form.typedField !== '' && { typedDate: dayRule(locale, () => false) }),
    ...(form.repeat === 'custom' && { customEvery: countRule(locale, REPEAT_RANGE.max) }),
    ...(rulesInUse(form).twice && {
      firstDay: countRule(locale, LAST_OF_MONTH),
      secondDay: countRule(locale, LAST_OF_MONTH).check(z.refine(() => !isSameDay, t('problem.sameDays'))),
    }),
    ...(problem && { [FIELD_OF_PROBLEM[problem]]: z.never(t(`problem.${problem}`)) }),
    ...(form.repeat !== 'once' && endRules(form, locale)),
  };
}

/** For a form that has passed `datesRules`. */
export const draftDatesIn = (form: DatesForm): DraftDates => ({
  repeat: repeatIn(form),
  ...(form.typedField !== '' && { [form.typedField]: form.typedDate }),
  ...(form.from !== '' && form.typedField !== 'firstDate' && { from: form.from }),
  ...(form.repeat === 'once' ? NO_END : endIn(form)),
});

/** Null while a field is wrong. */
export const readDates = (form: DatesForm, locale: Locale): DraftDates | null =>
  z.object(datesRules(form, locale)).safeParse(form).success ? draftDatesIn(form) : null;

const HALF_MONTH = 15;

/** The date's own day and the one half a month from it, as the 1st and 16th, or the 15th and the last. */
export function halfMonthDays(dueDate: Day): [number, number] {
  const day = dayOfMonth(dueDate);
  if (day === HALF_MONTH || day === LAST_OF_MONTH) return [HALF_MONTH, LAST_OF_MONTH];
  return day < HALF_MONTH ? [day, day + HALF_MONTH] : [day - HALF_MONTH, day];
}
