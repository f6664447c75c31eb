import * as z from 'zod/mini';
import { parseAmount, parsePercent, type Reading } from '@/domain/amount';
import { isDay, type Day } from '@/domain/day';
import { lengthOf } from '@/domain/text';
import type { Locale } from '@/i18n/locale';
import { amountProblemText } from '@/i18n/phrases';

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
    // SQLite would end the text at a NUL, which can come with a paste.
    const value = typed.replace(/\r\n?/g, '\n').replaceAll('\0', '').trim();
    if (whenBlank && value.replace(/[\u200b-\u200f\u2060]/g, '') === '') return { error: whenBlank };
    return lengthOf(value) > maxLength ? { error: t('problem.tooLong', { count: maxLength }) } : { value };
  });

function numberRule(
  locale: Locale,
  read: (text: string) => Reading,
  isOptional: boolean,
  currency?: string,
): Rule<number> {
  return typedRule((text) => {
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
    (text) => parseAmount(text, locale.format.locale, currency, { allowZero: isOptional }),
    isOptional,
    currency,
  );

/** In basis points. Empty is zero. */
export const percentRule = (locale: Locale): Rule<number> =>
  numberRule(locale, (text) => parsePercent(text, locale.format.locale), true);

/** `check` words what else is wrong with a real date. */
export const dayRule = ({ t }: Locale, check: (day: Day) => string | false): Rule<Day> =>
  typedRule((text) => {
    const error = isDay(text) ? check(text) : t('problem.badDate');
    return error ? { error } : { value: text };
  });
