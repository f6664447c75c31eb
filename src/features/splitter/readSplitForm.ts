import type { ZodMiniType } from 'zod/mini';
import { amountRule, percentRule, textRule } from '@/components/form/rules';
import { memoize } from '@/domain/shared/memoize';
import { ownName } from '@/domain/splits/names';
import {
  findSplitProblem,
  MAX_PERSON_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  remainingAmount,
  remainingBasisPoints,
  totalsSoFar,
  type SplitInput,
  type SplitProblem,
} from '@/domain/splits/split';
import type { Locale } from '@/i18n/locale';
import type { SplitForm } from './splitForm';

export interface SplitReading {
  /** A field that cannot be read counts as zero here, so that the running figures go on. */
  split: SplitInput;
  /** Of the people, in order. */
  serials: number[];
  totals: number[];
  /** What is left to hand out, in basis points or in minor units. Below zero, too much has been. */
  rest: number;
  /** By the field's path. */
  errors: Record<string, string | undefined>;
  /** Why it cannot be calculated yet. */
  obstacle: SplitProblem | 'badField' | null;
}

export function readSplitForm(form: SplitForm, defaultCurrency: string, locale: Locale): SplitReading {
  const errors: SplitReading['errors'] = {};
  // Any field may be empty, so an empty form builds no rule.
  function read<Value>(
    path: string,
    rule: () => ZodMiniType<Value, string>,
    text: string,
  ): Value | undefined {
    if (text === '') return undefined;
    const { data, error } = rule().safeParse(text);
    if (error) errors[path] = error.issues[0]?.message;
    return data;
  }

  const { method, tipOnPreTax, billId } = form;
  const currency = form.currency ?? defaultCurrency;
  const amount = memoize(() => amountRule(locale, currency, { isOptional: true }));
  const percent = memoize(() => percentRule(locale));
  const name = memoize(() => textRule(locale, MAX_PERSON_NAME_LENGTH));
  const split: SplitInput = {
    title: read('title', () => textRule(locale, MAX_TITLE_LENGTH), form.title) ?? '',
    currency,
    subtotal: read('subtotal', amount, form.subtotal) ?? 0,
    tax: read('tax', amount, form.tax) ?? 0,
    tipBasisPoints:
      form.tip === 'custom' ? (read('customTip', percent, form.customTip) ?? 0) : form.tip * 100,
    tipOnPreTax,
    method,
    people: form.people.map((person, index) => ({
      name: person.name && ownName(read(`people.${index}.name`, name, person.name) ?? ''),
      basisPoints:
        method === 'percent' ? (read(`people.${index}.percent`, percent, person.percent) ?? 0) : null,
      customAmount: method === 'custom' ? (read(`people.${index}.amount`, amount, person.amount) ?? 0) : null,
      hasPaidBack: false,
    })),
    billId,
    paidBy: null,
  };
  return {
    split,
    serials: form.people.map(({ serial }) => serial),
    totals: totalsSoFar(split),
    rest: method === 'percent' ? remainingBasisPoints(split) : remainingAmount(split),
    errors,
    obstacle: Object.keys(errors).length > 0 ? 'badField' : findSplitProblem(split),
  };
}
