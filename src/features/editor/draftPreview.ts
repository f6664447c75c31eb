import { ORDINARY_BILL, type Bill } from '@/domain/bill';
import type { Day } from '@/domain/day';
import type { RemindedBill } from '@/domain/reminderPlan';
import { editTimeline, firstEditableDay } from '@/domain/billEdit';
import { dueDates, startTimeline } from '@/domain/timeline';
import type { Locale } from '@/i18n/locale';
import { billSchema, type BillForm } from './billForm';

export interface DraftPreview {
  nextDates: Day[];
  bill: RemindedBill;
}

export type DatesOfForm = Pick<
  BillForm,
  'dueDate' | 'repeat' | 'customEvery' | 'customUnit' | 'reminderOffsets'
>;

/** The dates that saving would give, whatever the other fields hold. Null while the date or the repeat is wrong. */
export function previewDraft(
  dates: DatesOfForm,
  bill: Bill | null,
  locale: Locale,
  today: Day,
): DraftPreview | null {
  const form = { ...dates, name: '-', amount: '1', currency: 'USD', categoryId: 1, notes: '' };
  const terms = billSchema(form, bill, locale, today).safeParse(form).data?.terms;
  if (!terms) return null;
  const timeline = bill ? { ...bill, ...editTimeline(bill, terms, today) } : startTimeline(terms, today);
  const from = (bill && firstEditableDay(bill, today)) ?? undefined;
  const nextDates = dueDates({ ...timeline, pausedOn: null }, { from, max: 3 }).map(({ dueDate }) => dueDate);
  // Before the first editable day the bill's dates are as they were, so an open one there is still the next.
  const stillOpen = from && bill?.nextDueDate && bill.nextDueDate < from ? bill : null;
  const nextDueDate = stillOpen?.nextDueDate ?? nextDates[0] ?? null;
  return {
    nextDates,
    bill: {
      ...ORDINARY_BILL,
      lastInstalment: null,
      partPaid: {},
      estimate: null,
      ...timeline,
      id: '',
      nextDueDate,
      settledAhead: stillOpen?.settledAhead ?? [],
      reminderOffsets: dates.reminderOffsets,
    },
  };
}
