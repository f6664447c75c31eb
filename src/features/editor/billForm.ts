import * as z from 'zod/mini';
import { amountRule, dayRule, textRule, typedRule } from '@/components/form/rules';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  REMINDER_OFFSETS,
  type Bill,
  type BillDetails,
  type ReminderOffset,
} from '@/domain/bill';
import { OTHER_CATEGORY } from '@/domain/categories';
import type { Day } from '@/domain/day';
import { parseWholeNumber } from '@/domain/digits';
import { isRepeatCount, REPEAT_RANGE, REPEAT_UNITS, type RepeatUnit } from '@/domain/repeat';
import type { Settings } from '@/domain/settings';
import { editableDueDate, firstEditableDay } from '@/domain/billEdit';
import { currentPeriod, type Terms } from '@/domain/timeline';
import type { Locale } from '@/i18n/locale';

export const REPEAT_CHOICES = ['week', 'month', 'year', 'custom'] as const;

/** The editor's fields, as typed. */
export interface BillForm {
  name: string;
  amount: string;
  currency: string;
  categoryId: number;
  dueDate: string;
  repeat: (typeof REPEAT_CHOICES)[number];
  customEvery: string;
  customUnit: RepeatUnit;
  reminderOffsets: ReminderOffset[];
  notes: string;
}

export interface BillDraft {
  details: BillDetails;
  terms: Terms;
}

export function initialForm(bill: Bill | null, settings: Settings, { format }: Locale, today: Day): BillForm {
  if (!bill) {
    const { currency, defaultOffsets: reminderOffsets } = settings;
    const repeat = { repeat: 'month', customEvery: format.number(2), customUnit: 'week' } as const;
    return {
      name: '',
      amount: '',
      currency,
      categoryId: OTHER_CATEGORY.id,
      dueDate: today,
      ...repeat,
      reminderOffsets,
      notes: '',
    };
  }
  const period = currentPeriod(bill);
  const { repeatUnit, repeatEvery } = period;
  return {
    name: bill.name,
    amount: format.amountForField(period),
    currency: period.currency,
    categoryId: bill.categoryId,
    dueDate: editableDueDate(bill, today),
    repeat: repeatEvery === 1 && repeatUnit !== 'day' ? repeatUnit : 'custom',
    customEvery: format.number(repeatEvery),
    customUnit: repeatUnit,
    reminderOffsets: bill.reminderOffsets,
    notes: bill.notes,
  };
}

/** Built for the form as it stands, since its currency and repeat decide how other fields are read. */
export function billSchema(
  form: BillForm,
  bill: Bill | null,
  locale: Locale,
  today: Day,
): z.ZodMiniType<BillDraft, BillForm> {
  const { t, format } = locale;
  const earliest = bill && firstEditableDay(bill, today);
  const fields = z.object({
    name: textRule(locale, MAX_NAME_LENGTH, t('problem.nameBlank')),
    amount: amountRule(locale, form.currency),
    dueDate: dayRule(
      locale,
      (day) =>
        earliest !== null && day < earliest && t('problem.dateFrom', { date: format.dayWithYear(earliest) }),
    ),
    currency: z.string(),
    categoryId: z.number(),
    reminderOffsets: z.array(z.literal(REMINDER_OFFSETS)),
    repeat: z.enum(REPEAT_CHOICES),
    customUnit: z.enum(REPEAT_UNITS),
    customEvery: typedRule((text) => {
      const value = form.repeat === 'custom' ? (parseWholeNumber(text) ?? 0) : 1;
      return isRepeatCount(value) ? { value } : { error: t('problem.repeatRange', REPEAT_RANGE) };
    }),
    notes: textRule(locale, MAX_NOTES_LENGTH),
  });
  return z.pipe(
    fields,
    z.transform(
      ({ name, categoryId, reminderOffsets, notes, repeat, customUnit, customEvery, ...terms }) => ({
        details: { name, categoryId, reminderOffsets, notes },
        terms: {
          ...terms,
          repeatUnit: repeat === 'custom' ? customUnit : repeat,
          repeatEvery: customEvery,
          daysOfMonth: null,
        },
      }),
    ),
  );
}
