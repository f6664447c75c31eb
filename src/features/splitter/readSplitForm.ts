import * as z from 'zod/mini';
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

/** Keeps the text of each field for which `isKept(path)`, and empties the others. */
function keepFields(form: SplitForm, isKept: (path: string) => boolean): SplitForm {
  const kept = (path: string, text: string): string => (isKept(path) ? text : '');
  return {
    ...form,
    title: kept('title', form.title),
    subtotal: kept('subtotal', form.subtotal),
    tax: kept('tax', form.tax),
    customTip: kept('customTip', form.customTip),
    people: form.people.map(({ serial, name, percent, amount }, index) => ({
      serial,
      name: kept(`people.${index}.name`, name),
      percent: kept(`people.${index}.percent`, percent),
      amount: kept(`people.${index}.amount`, amount),
    })),
  };
}

/** A hidden field keeps its text for when it is shown again, and must not stand in the way meanwhile. */
function isShown({ tip, method }: SplitForm, path: string): boolean {
  if (path === 'customTip') return tip === 'custom';
  if (path.endsWith('.percent')) return method === 'percent';
  return !path.endsWith('.amount') || method === 'custom';
}

function schemaIn(locale: Locale, currency: string): z.ZodMiniType<SplitInput, SplitForm> {
  const amount = amountRule(locale, currency, { isOptional: true });
  const percent = percentRule(locale);
  const fields = z.object({
    title: textRule(locale, MAX_TITLE_LENGTH),
    subtotal: amount,
    tax: amount,
    tip: z.custom<SplitForm['tip']>(),
    customTip: percent,
    tipOnPreTax: z.boolean(),
    method: z.custom<SplitForm['method']>(),
    people: z.array(z.object({ name: textRule(locale, MAX_PERSON_NAME_LENGTH), percent, amount })),
    billId: z.custom<SplitForm['billId']>(),
  });
  const toSplit = ({ tip, customTip, people, ...same }: z.output<typeof fields>): SplitInput => ({
    ...same,
    currency,
    tipBasisPoints: tip === 'custom' ? customTip : tip * 100,
    people: people.map((person) => ({
      name: person.name && ownName(person.name),
      basisPoints: same.method === 'percent' ? person.percent : null,
      customAmount: same.method === 'custom' ? person.amount : null,
      hasPaidBack: false,
    })),
    paidBy: null,
  });
  const shownFields = (form: SplitForm): z.input<typeof fields> =>
    keepFields(form, (path) => isShown(form, path));
  return z.pipe(z.transform(shownFields), z.pipe(fields, z.transform(toSplit)));
}

const schemas = memoize((locale: Locale) => memoize((currency: string) => schemaIn(locale, currency)));

/** The rules of each field. Any may be empty; whether the shares add up is the reading's `obstacle`. */
export const splitSchema = (
  form: SplitForm,
  defaultCurrency: string,
  locale: Locale,
): z.ZodMiniType<SplitInput, SplitForm> => schemas(locale)(form.currency ?? defaultCurrency);

/** What the form comes to while it is being filled in. */
export interface SplitReading {
  /** A field that cannot be read counts as empty here, so that the running figures go on. */
  split: SplitInput;
  totals: number[];
  /** What is left to hand out, in basis points or in minor units. Below zero, too much has been. */
  rest: number;
  /** Why it cannot be calculated yet. */
  obstacle: SplitProblem | 'badField' | null;
}

export function readSplitForm(form: SplitForm, defaultCurrency: string, locale: Locale): SplitReading {
  const schema = splitSchema(form, defaultCurrency, locale);
  const { data, error } = schema.safeParse(form);
  const badPaths = error?.issues.map(({ path }) => path.join('.')) ?? [];
  const split = data ?? schema.parse(keepFields(form, (path) => !badPaths.includes(path)));
  return {
    split,
    totals: totalsSoFar(split),
    rest: split.method === 'percent' ? remainingBasisPoints(split) : remainingAmount(split),
    obstacle: error ? 'badField' : findSplitProblem(split),
  };
}
