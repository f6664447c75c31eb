import { ORDINARY_BILL } from '@/domain/bills/bill';
import type { Schedule } from '@/domain/bills/schedule';
import { dueDates, startTimeline } from '@/domain/bills/timeline';
import type { Day } from '@/domain/calendar/day';
import { changesDates, changesWhatIsOwed } from '@/domain/editing/edit';
import { previewEdit } from '@/domain/editing/preview';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useLedger } from '@/state/billEdits';
import { dateChanges, termsOf, type DraftDates } from './billDraft';
import { mayEndEarlier, type OpenedBill } from './billForm';
import { datesSchema, type DatesForm } from './datesForm';

/** Dates do not depend on the price, so they are shown before one is typed. */
const NO_PRICE = { amount: 0, currency: '' };

function newSchedule(dates: DraftDates, today: Day): Schedule {
  const timeline = startTimeline(termsOf(dates, NO_PRICE), today);
  const open = dueDates(timeline, { max: dates.instalments ?? 1 }).map(({ dueDate }) => dueDate);
  return {
    ...ORDINARY_BILL,
    ...timeline,
    nextDueDate: open[0] ?? null,
    lastInstalment: dates.instalments === null ? null : (open.pop() ?? null),
    settledAhead: [],
    partPaid: {},
    estimate: null,
  };
}

/** The dates that saving would give. Null while a field is wrong, and `asks` when the person's answer decides. */
export function useDraftSchedule(form: DatesForm, opened: OpenedBill | null): Schedule | 'asks' | null {
  const today = useToday();
  const dates = datesSchema(form, useLocale(), mayEndEarlier(form, opened)).safeParse(form).data;
  const edit = opened && dates ? dateChanges(opened.draft.dates, dates) : {};
  const asks = opened?.hasPast && changesDates(edit);
  const ledger = useLedger(opened && !asks && changesWhatIsOwed(edit) ? opened.bill.id : null);
  if (!dates) return null;
  if (!opened) return newSchedule(dates, today);
  if (asks) return 'asks';
  if (!changesWhatIsOwed(edit)) return opened.bill;
  return (ledger && previewEdit(ledger, edit, { kind: 'simply' }, today)?.bill) ?? null;
}
