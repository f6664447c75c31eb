import * as z from 'zod/mini';
import { FIRST_DAY, isDay, LAST_DAY, type Day } from '@/domain/calendar/day';
import { parsePercent, type Reading } from '@/domain/money/amount';
import { parseWholeNumber } from '@/domain/text/digits';
import { cleanText, isBlank, lengthOf } from '@/domain/text/text';
import type { Locale } from '@/i18n/locale';
import { amountProblemText } from '@/i18n/phrases';
import { readAmount } from '@/i18n/readAmount';

// The rules that forms are made of. Each reads what was typed, and words its own error.

type Rule<Value> = z.ZodMiniType<Value, string>;

export function typedRule<Value>(
  read: (text: string) => { value: Value; error?: undefined } | { value?: undefined; error: string },
): Rule<Value> {
  return z.pipe(
    z.string(),
    z.transform((text, context) => {
      const result = read(text);
      if (result.error === undefined) return result.value;
      context.issues.push({ code: 'custom', message: result.error, input: text });
      return z.NEVER;
    }),
  );
}

/** `whenBlank` is the error for an empty field. Without it, the field may be empty. */
export const textRule = ({ t }: Locale, maxLength: number, whenBlank?: string): Rule<string> =>
  typedRule((typed) => {
    if (isBlank(typed)) return whenBlank ? { error: whenBlank } : { value: '' };
    const value = cleanText(typed);
    return lengthOf(value) > maxLength ? { error: t('problem.tooLong', { count: maxLength }) } : { value };
  });

function numberRule(
  locale: Locale,
  read: (text: string) => Reading,
  isOptional: boolean,
  currency?: string,
): Rule<number> {
  return typedRule((text) => {
    if (text === '' && isOptional) return { value: 0 };
    const { value, problem } = read(text);
    if (problem === undefined) return { value };
    return problem === 'empty' && isOptional
      ? { value: 0 }
      : { error: amountProblemText(locale, problem, currency) };
  });
}

/** An optional amount may be empty or zero. */
export const amountRule = (locale: Locale, currency: string, { isOptional = false } = {}): Rule<number> =>
  numberRule(
    locale,
    (text) => readAmount(locale, text, currency, { allowZero: isOptional }),
    isOptional,
    currency,
  );

/** In basis points. Empty is zero. */
export const percentRule = (locale: Locale): Rule<number> =>
  numberRule(locale, (text) => parsePercent(text, locale.format.locale), true);

/** `check` words what else is wrong with a real date. */
export const dayRule = ({ t, format }: Locale, check: (day: Day) => string | false): Rule<Day> =>
  typedRule((text) => {
    const error = isDay(text)
      ? check(text)
      : t('problem.badDate', {
          first: format.digits(FIRST_DAY.slice(0, 4)),
          last: format.digits(LAST_DAY.slice(0, 4)),
        });
    return error ? { error } : { value: text };
  });

/** A whole number from 1 to `max`. */
export const countRule = ({ t }: Locale, max: number): Rule<number> =>
  typedRule((text) => {
    const value = parseWholeNumber(text) ?? 0;
    return value >= 1 && value <= max ? { value } : { error: t('problem.repeatRange', { min: 1, max }) };
  });
