import type { UseFormReturn } from 'react-hook-form';
import type { SplitSource } from '@/components/splitterRoutes';
import { dateInNextMonth } from '@/domain/bills/periods';
import type { Day } from '@/domain/calendar/day';
import {
  dayOfNextSplit,
  MIN_PEOPLE,
  scaleAmounts,
  TIP_PRESETS,
  type SplitInput,
  type SplitMethod,
} from '@/domain/splits/split';
import type { Locale } from '@/i18n/locale';
import { findBill } from '@/state/bills';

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
  /** The serial of the person who paid. */
  payer: number | null;
  payTo: string;
  /** Null until it is chosen, which stands for the day of saving. */
  date: string | null;
  group: string;
  source: Pick<SplitInput, 'billId' | 'dueDate' | 'paymentId'>;
}

export type SplitFormHandle = UseFormReturn<SplitForm, unknown, SplitInput>;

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
  payer: null,
  payTo: '',
  date: null,
  group: '',
  source: { billId: null, dueDate: null, paymentId: null },
};

/** Zero is shown as an empty field. */
export const amountText = (
  { format }: Locale,
  amount: number | null | undefined,
  currency: string,
): string => (amount ? format.amountForField({ amount, currency }) : '');

export function formOfSplit(split: SplitInput, locale: Locale): SplitForm {
  const { format } = locale;
  const {
    title,
    currency,
    tipOnPreTax,
    method,
    tipBasisPoints,
    date,
    group,
    payTo,
    billId,
    dueDate,
    paymentId,
  } = split;
  const preset = TIP_PRESETS.find((percent) => percent * 100 === tipBasisPoints);
  const people = split.people.map(({ name, basisPoints, customAmount }) => ({
    ...newPerson(name),
    percent: basisPoints === null ? '' : format.percentForField(basisPoints),
    amount: amountText(locale, customAmount, currency),
  }));
  return {
    title,
    currency,
    subtotal: amountText(locale, split.subtotal, currency),
    tax: amountText(locale, split.tax, currency),
    tip: preset ?? 'custom',
    customTip: preset === undefined ? format.percentForField(tipBasisPoints) : '',
    tipOnPreTax,
    method,
    people,
    payer: people[split.paidBy ?? -1]?.serial ?? null,
    payTo,
    date,
    group,
    source: { billId, dueDate, paymentId },
  };
}

/** With the people, payer, group and method of the bill's last split. Their amounts keep their proportions. */
export function formOfBill(bill: SplitSource, last: SplitInput | null, locale: Locale): SplitForm {
  const { title, amount, currency, ...source } = bill;
  const subtotal = amountText(locale, amount, currency);
  const form = { ...EMPTY_FORM, source, title, currency, subtotal, date: source.dueDate };
  if (!last) return form;
  const amounts = scaleAmounts(last, amount);
  const { people, method, payer, payTo, group } = formOfSplit(last, locale);
  const scaled = people.map((person, index) => ({
    ...person,
    amount: amountText(locale, amounts[index], currency),
  }));
  return { ...form, people: scaled, method, payer, payTo, group };
}

/** The same split a month after `day`, with nothing paid back. One for a bill follows that bill's dates. */
export function formOfNextMonth(split: SplitInput, day: Day, earlier: Day[], locale: Locale): SplitForm {
  const bill = findBill(split.billId ?? '');
  const date = (bill && dateInNextMonth(bill, day)) ?? dayOfNextSplit(day, earlier);
  return formOfSplit({ ...split, date, dueDate: null, paymentId: null }, locale);
}
