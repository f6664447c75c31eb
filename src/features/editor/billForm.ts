import type { Control, UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';
import { amountRule, dayRule, textRule, typedRule } from '@/components/form/rules';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PAY_TO_LENGTH,
  type Bill,
  type ReminderOffset,
} from '@/domain/bills/bill';
import { OTHER_CATEGORY } from '@/domain/bills/categories';
import { repeatOf } from '@/domain/bills/repeat';
import type { Day } from '@/domain/calendar/day';
import { hasPast } from '@/domain/editing/dateFields';
import type { Settings } from '@/domain/settings/settings';
import { NO_END } from '@/features/bills/endForm';
import type { Locale } from '@/i18n/locale';
import { draftOf, type BillDraft } from './billDraft';
import { datesFormOf, datesRules, draftDatesIn, type DatesForm } from './datesForm';

/** The editor's fields, as typed. */
export interface BillForm extends DatesForm {
  name: string;
  amount: string;
  currency: string;
  isPriceForAll: boolean;
  varies: boolean;
  autopay: boolean;
  categoryId: number;
  reminderOffsets: ReminderOffset[];
  notes: string;
  payTo: string;
  hasCancelBy: boolean;
  cancelBy: string;
}

export type BillControl = Control<BillForm, unknown, BillDraft>;

/** The stored bill as it is now, which is what a change is measured against. */
export interface OpenedBill {
  bill: Bill;
  draft: BillDraft;
  hasPast: boolean;
}

export interface EditorProps {
  form: UseFormReturn<BillForm, unknown, BillDraft>;
  /** Null for a new bill. */
  opened: OpenedBill | null;
}

export const openBill = (bill: Bill, today: Day): OpenedBill => ({
  bill,
  draft: draftOf(bill, today),
  hasPast: hasPast(bill, today),
});

export const formOf = ({ details, price, dates, ...choices }: BillDraft, locale: Locale): BillForm => ({
  ...details,
  ...choices,
  ...datesFormOf(dates, locale),
  amount: price.amount === 0 ? '' : locale.format.amountForField(price),
  currency: price.currency,
  hasCancelBy: details.cancelBy !== null,
  cancelBy: details.cancelBy ?? '',
});

export const blankDraft = ({ currency, defaultOffsets }: Settings): BillDraft => ({
  details: {
    name: '',
    categoryId: OTHER_CATEGORY.id,
    reminderOffsets: defaultOffsets,
    notes: '',
    varies: false,
    payTo: '',
    cancelBy: null,
  },
  price: { amount: 0, currency },
  isPriceForAll: false,
  dates: { repeat: repeatOf({ repeatUnit: 'month', repeatEvery: 1 }), ...NO_END },
  autopay: false,
});

/** Sets several fields as the person's own change. */
export function fillIn({ setValue }: EditorProps['form'], fields: Partial<BillForm>): void {
  for (const [name, value] of Object.entries(fields))
    setValue(name as keyof BillForm, value, { shouldDirty: true });
}

/** Built for the form as it stands, since its currency and repeat decide how other fields are read. */
export function billSchema(
  form: BillForm,
  opened: OpenedBill | null,
  locale: Locale,
): z.ZodMiniType<BillDraft> {
  const { categoryId, reminderOffsets, varies, currency, isPriceForAll, autopay } = form;
  // Stored text that was left alone is not cleaned again, or an untouched form could change it.
  const text = (
    field: 'name' | 'notes' | 'payTo',
    maxLength: number,
    whenBlank?: string,
  ): z.ZodMiniType<string> =>
    form[field] === opened?.bill[field] ? z.string() : textRule(locale, maxLength, whenBlank);
  const typed = {
    name: text('name', MAX_NAME_LENGTH, locale.t('problem.nameBlank')),
    amount: amountRule(locale, currency),
    notes: text('notes', MAX_NOTES_LENGTH),
    payTo: text('payTo', MAX_PAY_TO_LENGTH),
    cancelBy: form.hasCancelBy ? dayRule(locale, () => false) : typedRule(() => ({ value: null })),
  };
  return z.pipe(
    z.object({ ...(datesRules(form, locale) as object), ...typed }),
    z.transform(({ name, amount, notes, payTo, cancelBy }) => ({
      details: { name, categoryId, reminderOffsets, notes, varies, payTo, cancelBy },
      price: { amount, currency },
      isPriceForAll,
      dates: draftDatesIn(form),
      autopay,
    })),
  );
}
