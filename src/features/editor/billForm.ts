import type { Control, UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';
import { amountRule, textRule } from '@/components/form/rules';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  REMINDER_OFFSETS,
  type Bill,
  type ReminderOffset,
} from '@/domain/bills/bill';
import { OTHER_CATEGORY } from '@/domain/bills/categories';
import type { Day } from '@/domain/calendar/day';
import { hasPast } from '@/domain/editing/cycles';
import type { Settings } from '@/domain/settings/settings';
import type { Locale } from '@/i18n/locale';
import { draftOf, plainDates, type BillDraft } from './billDraft';
import { datesFormOf, datesSchema, type DatesForm } from './datesForm';

/** The editor's fields, as typed. */
export interface BillForm {
  name: string;
  amount: string;
  currency: string;
  isPriceForAll: boolean;
  varies: boolean;
  autopay: boolean;
  dates: DatesForm;
  categoryId: number;
  reminderOffsets: ReminderOffset[];
  notes: string;
}

export type BillControl = Control<BillForm, unknown, BillDraft>;

/** A stored bill as the editor opened on it, which is what a change is measured against. */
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

export const blankForm = ({ currency, defaultOffsets }: Settings, locale: Locale, today: Day): BillForm => ({
  name: '',
  amount: '',
  currency,
  isPriceForAll: false,
  varies: false,
  autopay: false,
  dates: datesFormOf(plainDates(today), locale),
  categoryId: OTHER_CATEGORY.id,
  reminderOffsets: defaultOffsets,
  notes: '',
});

export const formOf = ({ details, price, dates, ...choices }: BillDraft, locale: Locale): BillForm => ({
  ...details,
  ...choices,
  amount: locale.format.amountForField(price),
  currency: price.currency,
  dates: datesFormOf(dates, locale),
});

/** A bill with a past can end before its next date, and so can one that was cancelled before its first. */
export const mayEndEarlier = ({ dueDate, endsOn }: DatesForm, opened: OpenedBill | null): boolean =>
  opened !== null &&
  (opened.hasPast || (dueDate === opened.draft.dates.dueDate && endsOn === opened.draft.dates.endsOn));

/** Built for the form as it stands, since its currency and repeat decide how other fields are read. */
export function billSchema(
  form: BillForm,
  opened: OpenedBill | null,
  locale: Locale,
): z.ZodMiniType<BillDraft, BillForm> {
  // Stored text that was left alone is not cleaned again, or an untouched form could change it.
  const text = (
    field: 'name' | 'notes',
    maxLength: number,
    whenBlank?: string,
  ): z.ZodMiniType<string, string> =>
    form[field] === opened?.bill[field] ? z.string() : textRule(locale, maxLength, whenBlank);
  const flag = z.boolean();
  return z.pipe(
    z.object({
      name: text('name', MAX_NAME_LENGTH, locale.t('problem.nameBlank')),
      amount: amountRule(locale, form.currency),
      currency: z.string(),
      isPriceForAll: flag,
      varies: flag,
      autopay: flag,
      dates: datesSchema(form.dates, locale, mayEndEarlier(form.dates, opened)),
      categoryId: z.number(),
      reminderOffsets: z.array(z.literal(REMINDER_OFFSETS)),
      notes: text('notes', MAX_NOTES_LENGTH),
    }),
    z.transform(({ amount, currency, isPriceForAll, dates, autopay, ...details }) => ({
      details,
      price: { amount, currency },
      isPriceForAll,
      dates,
      autopay,
    })),
  );
}
