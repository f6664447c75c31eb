import type { ZodMiniType } from 'zod/mini';
import { amountRule, percentRule, textRule } from '@/components/form/rules';
import {
  findSplitProblem,
  MAX_PERSON_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_PEOPLE,
  remainingAmount,
  remainingBasisPoints,
  TIP_PRESETS,
  type SplitInput,
  type SplitMethod,
} from '@/domain/split';
import type { Locale } from '@/i18n/locale';

export const TIP_CHOICES = [...TIP_PRESETS, 'custom'] as const;

/** The splitter's fields, as typed. */
export interface SplitForm {
  title: string;
  /** Null follows the default currency. */
  currency: string | null;
  subtotal: string;
  tax: string;
  tip: (typeof TIP_CHOICES)[number];
  customTip: string;
  tipOnPreTax: boolean;
  method: SplitMethod;
  people: { name: string; percent: string; amount: string }[];
}

export const NEW_PERSON = { name: '', percent: '', amount: '' };

export const NEW_SPLIT: SplitForm = {
  title: '',
  currency: null,
  subtotal: '',
  tax: '',
  tip: 0,
  customTip: '',
  tipOnPreTax: true,
  method: 'equal',
  people: Array.from({ length: MIN_PEOPLE }, () => NEW_PERSON),
};

export function toSplitForm(split: SplitInput, { format }: Locale): SplitForm {
  const { title, currency, tipOnPreTax, method, tipBasisPoints } = split;
  const amountText = (amount: number | null): string =>
    amount === null ? '' : format.amountForField({ amount, currency });
  const preset = TIP_PRESETS.find((percent) => percent * 100 === tipBasisPoints);
  return {
    title,
    currency,
    subtotal: amountText(split.subtotal),
    tax: amountText(split.tax || null),
    tip: preset ?? 'custom',
    customTip: preset === undefined ? format.percentForField(tipBasisPoints) : '',
    tipOnPreTax,
    method,
    people: split.people.map(({ name, basisPoints, customAmount }) => ({
      name,
      percent: basisPoints === null ? '' : format.percentForField(basisPoints),
      amount: amountText(customAmount),
    })),
  };
}

export interface SplitReading {
  /** A field that cannot be read counts as zero here, so that the running figures go on. */
  split: SplitInput;
  /** By the field's path. */
  errors: Record<string, string | undefined>;
  /** What is left to hand out, in words. Null for an equal split. */
  remainder: string | null;
  /** Why it cannot be calculated yet. */
  obstacle: string | null;
}

function describeRemainder(split: SplitInput, { t, format }: Locale): string | null {
  if (split.method === 'equal') return null;
  const left = split.method === 'percent' ? remainingBasisPoints(split) : remainingAmount(split);
  const value =
    split.method === 'percent'
      ? format.basisPoints(Math.abs(left))
      : format.money({ amount: Math.abs(left), currency: split.currency });
  return left < 0 ? t('split.over', { value }) : t('split.remaining', { value });
}

export function readSplitForm(form: SplitForm, defaultCurrency: string, locale: Locale): SplitReading {
  const { t, format } = locale;
  const errors: SplitReading['errors'] = {};
  function read<Value>(path: string, rule: ZodMiniType<Value, string>, text: string): Value | undefined {
    const { data, error } = rule.safeParse(text);
    if (error) errors[path] = error.issues[0]?.message;
    return data;
  }

  const currency = form.currency ?? defaultCurrency;
  const [amount, percent, name] = [
    amountRule(locale, currency, { isOptional: true }),
    percentRule(locale),
    textRule(locale, MAX_PERSON_NAME_LENGTH),
  ];
  const { method, tipOnPreTax } = form;
  const split: SplitInput = {
    title: read('title', textRule(locale, MAX_TITLE_LENGTH), form.title) ?? '',
    currency,
    subtotal: read('subtotal', amount, form.subtotal) ?? 0,
    tax: read('tax', amount, form.tax) ?? 0,
    tipBasisPoints:
      form.tip === 'custom' ? (read('customTip', percent, form.customTip) ?? 0) : form.tip * 100,
    tipOnPreTax,
    method,
    people: form.people.map((person, index) => ({
      name: read(`people.${index}.name`, name, person.name) || t('split.person', { number: index + 1 }),
      basisPoints:
        method === 'percent' ? (read(`people.${index}.percent`, percent, person.percent) ?? 0) : null,
      customAmount: method === 'custom' ? (read(`people.${index}.amount`, amount, person.amount) ?? 0) : null,
    })),
  };

  function describeObstacle(): string | null {
    if (Object.keys(errors).length > 0) return t('split.fixFields');
    const problem = findSplitProblem(split);
    if (problem === 'percentSum') return t('split.mustAddUp', { value: format.percent(100) });
    if (problem === 'customSum')
      return t('split.mustAddUp', { value: format.money({ amount: split.subtotal + split.tax, currency }) });
    return problem && t('split.enterTotal');
  }
  return { split, errors, remainder: describeRemainder(split, locale), obstacle: describeObstacle() };
}
