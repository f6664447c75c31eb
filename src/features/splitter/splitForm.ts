import type { Control, UseFormReturn } from 'react-hook-form';
import type { SplitSource } from '@/components/splitterRoutes';
import {
  MIN_PEOPLE,
  scaleAmounts,
  TIP_PRESETS,
  type SplitInput,
  type SplitMethod,
} from '@/domain/splits/split';
import type { Locale } from '@/i18n/locale';

export const TIP_CHOICES = [...TIP_PRESETS, 'custom'] as const;

interface PersonForm {
  /** Stays with a person when others are added or removed. */
  serial: number;
  name: string;
  percent: string;
  amount: string;
}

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
  people: PersonForm[];
  billId: string | null;
}

export type SplitFormHandle = UseFormReturn<SplitForm, unknown, SplitInput>;
export type SplitControl = Control<SplitForm, unknown, SplitInput>;

let lastSerial = 0;

export const newPerson = (name = ''): PersonForm => ({
  serial: (lastSerial += 1),
  name,
  percent: '',
  amount: '',
});

export const EMPTY_FORM: SplitForm = {
  title: '',
  currency: null,
  subtotal: '',
  tax: '',
  tip: 0,
  customTip: '',
  tipOnPreTax: true,
  method: 'equal',
  people: Array.from({ length: MIN_PEOPLE }, () => newPerson()),
  billId: null,
};

/** Zero is shown as an empty field. */
export const amountText = (
  { format }: Locale,
  amount: number | null | undefined,
  currency: string,
): string => (amount ? format.amountForField({ amount, currency }) : '');

export function formOfSplit(split: SplitInput, locale: Locale): SplitForm {
  const { format } = locale;
  const { title, currency, tipOnPreTax, method, tipBasisPoints, billId } = split;
  const preset = TIP_PRESETS.find((percent) => percent * 100 === tipBasisPoints);
  return {
    title,
    currency,
    subtotal: amountText(locale, split.subtotal, currency),
    tax: amountText(locale, split.tax, currency),
    tip: preset ?? 'custom',
    customTip: preset === undefined ? format.percentForField(tipBasisPoints) : '',
    tipOnPreTax,
    method,
    people: split.people.map(({ name, basisPoints, customAmount }) => ({
      ...newPerson(name),
      percent: basisPoints === null ? '' : format.percentForField(basisPoints),
      amount: amountText(locale, customAmount, currency),
    })),
    billId,
  };
}

/** With the people and the method of the bill's last split. Their amounts keep their proportions. */
export function formOfBill(source: SplitSource, last: SplitInput | null, locale: Locale): SplitForm {
  const { billId, title, amount, currency } = source;
  const form = { ...EMPTY_FORM, billId, title, currency, subtotal: amountText(locale, amount, currency) };
  if (!last) return form;
  const amounts = scaleAmounts(last, amount);
  const people = formOfSplit(last, locale).people.map((person, index) => ({
    ...person,
    amount: amountText(locale, amounts[index], currency),
  }));
  return { ...form, method: last.method, people };
}
