import * as z from 'zod/mini';
import { amountRule, dayRule, percentRule, textRule } from '@/components/form/rules';
import { memoize } from '@/domain/shared/memoize';
import { namesIn } from '@/domain/splits/names';
import {
  findSplitProblem,
  MAX_GROUP_LENGTH,
  MAX_PAY_TO_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  remainingAmount,
  remainingBasisPoints,
  totalsSoFar,
  type SplitInput,
  type SplitProblem,
} from '@/domain/splits/split';
import { isBlank } from '@/domain/text/text';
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
    payTo: kept('payTo', form.payTo),
    date: isKept('date') ? form.date : null,
    group: kept('group', form.group),
    people: form.people.map(({ serial, name, percent, amount }, index) => ({
      serial,
      name: kept(`people.${index}.name`, name),
      percent: kept(`people.${index}.percent`, percent),
      amount: kept(`people.${index}.amount`, amount),
    })),
  };
}

/** A hidden field keeps its text for when it is shown again, and must not stand in the way meanwhile. */
function isShown({ tip, method, payer, people }: SplitForm, path: string): boolean {
  if (path === 'customTip') return tip === 'custom';
  if (path === 'payTo') return people.some(({ serial }) => serial === payer);
  if (path.endsWith('.percent')) return method === 'percent';
  return !path.endsWith('.amount') || method === 'custom';
}

function positionOf(people: readonly { serial: number }[], serial: number | null): number | null {
  const position = people.findIndex((person) => person.serial === serial);
  return position < 0 ? null : position;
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
    people: z.array(
      z.object({ serial: z.number(), name: textRule(locale, MAX_PERSON_NAME_LENGTH), percent, amount }),
    ),
    payer: z.custom<SplitForm['payer']>(),
    payTo: textRule(locale, MAX_PAY_TO_LENGTH),
    date: z.nullable(dayRule(locale, () => false)),
    group: textRule(locale, MAX_GROUP_LENGTH),
    source: z.custom<SplitForm['source']>(),
  });
  const toSplit = ({
    tip,
    customTip,
    people,
    payer,
    source,
    ...same
  }: z.output<typeof fields>): SplitInput => ({
    ...same,
    ...source,
    currency,
    tipBasisPoints: tip === 'custom' ? customTip : tip * 100,
    people: people.map((person) => ({
      name: person.name,
      basisPoints: same.method === 'percent' ? person.percent : null,
      customAmount: same.method === 'custom' ? person.amount : null,
    })),
    paidBy: positionOf(people, payer),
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
  tip: SplitForm['tip'];
  totals: number[];
  /** What is left to hand out, in basis points or in minor units. Below zero, too much has been. */
  rest: number;
  /** The positions of the people whose percentage or amount is empty. */
  blanks: number[];
  /** Why it cannot be calculated yet. */
  obstacle: SplitProblem | 'badField' | 'groupNames' | null;
}

export function readSplitForm(form: SplitForm, defaultCurrency: string, locale: Locale): SplitReading {
  const schema = splitSchema(form, defaultCurrency, locale);
  const { data, error } = schema.safeParse(form);
  const badPaths = error?.issues.map(({ path }) => path.join('.')) ?? [];
  const split = data ?? schema.parse(keepFields(form, (path) => !badPaths.includes(path)));
  // A group's debts are netted by name.
  const lacksNames = split.group !== '' && namesIn([split]).length < split.people.length;
  return {
    split,
    tip: form.tip,
    totals: totalsSoFar(split),
    rest: split.method === 'percent' ? remainingBasisPoints(split) : remainingAmount(split),
    blanks: form.people.flatMap(({ percent, amount }, index) =>
      isBlank(form.method === 'percent' ? percent : amount) ? [index] : [],
    ),
    obstacle: error ? 'badField' : (findSplitProblem(split) ?? (lacksNames ? 'groupNames' : null)),
  };
}
