// From a stored bill to what the editor shows, and from what it then holds to an edit or a new bill.
import type { Bill } from '@/domain/bills/bill';
import { nextCancelDay } from '@/domain/bills/cancelBy';
import { startTimeline } from '@/domain/bills/periods';
import { presentTerms } from '@/domain/bills/present';
import { isSameRepeat, repeatOf } from '@/domain/bills/repeat';
import type { Instalments } from '@/domain/bills/schedule';
import { canStartOn, dateFrom, seriesOf } from '@/domain/bills/series';
import type { Timeline } from '@/domain/bills/timeline';
import type { Day } from '@/domain/calendar/day';
import type { BillEdit } from '@/domain/editing/edit';
import { relabel } from '@/domain/editing/reprice';
import { DateRefusal } from '@/domain/ledger/refusal';
import { isSamePrice, type Money } from '@/domain/money/money';
import { BILL_DEFAULTS } from '@/domain/records/billFields';
import type { NewBill } from '@/state/bills';
import type { DraftDates } from './datesForm';

/** What the editor's fields say, once read. */
export interface BillDraft {
  details: Required<NonNullable<BillEdit['details']>>;
  price: Money;
  /** The price is meant for every open date, even if it was not retyped. */
  isPriceForAll: boolean;
  dates: DraftDates;
  autopay: boolean;
}

export function draftOf(bill: Bill, today: Day): BillDraft {
  const { name, categoryId, reminderOffsets, notes, varies, payTo, endsOn } = bill;
  const terms = presentTerms(bill, today);
  return {
    details: {
      name,
      categoryId,
      reminderOffsets,
      notes,
      varies,
      payTo,
      cancelBy: nextCancelDay(bill, today),
    },
    price: { amount: terms.amount, currency: terms.currency },
    isPriceForAll: false,
    // The form shows one end. A loan that was ended by hand has both, and its count is left alone.
    dates: { repeat: repeatOf(terms), endsOn, instalments: endsOn === null ? bill.instalments : null },
    autopay: bill.autopayFrom !== null,
  };
}

export function dateChanges(
  opened: DraftDates,
  { repeat, endsOn, instalments, ...typed }: DraftDates,
): BillEdit {
  const repeats = repeat.repeatUnit !== 'once';
  return {
    ...typed,
    ...(!isSameRepeat(opened.repeat, repeat) && { repeat }),
    ...(repeats && opened.endsOn !== endsOn && { endsOn }),
    ...(repeats && opened.instalments !== instalments && { instalments }),
  };
}

/** Until the person is asked, a new repeat goes with the date that they typed. */
export const asTyped = (edit: BillEdit): BillEdit => ({
  ...edit,
  startsLater: edit.repeat !== undefined && edit.nextDate !== undefined,
});

/** What the form holds that the bill does not. */
export function changesBetween(opened: BillDraft, draft: BillDraft): BillEdit {
  const { price, autopay } = draft;
  const details = Object.entries(draft.details).filter(
    ([name, value]) => String(value) !== String(opened.details[name as keyof BillDraft['details']]),
  );
  const hasNewFigure = !isSamePrice(price, relabel(opened.price, price.currency));
  return {
    ...(details.length > 0 && { details: Object.fromEntries(details) }),
    ...(hasNewFigure && { amount: price }),
    ...(draft.isPriceForAll && { amount: price, isAmountForAll: true }),
    ...(price.currency !== opened.price.currency && { currency: price.currency }),
    ...dateChanges(opened.dates, draft.dates),
    ...(autopay !== opened.autopay && { autopay: autopay ? 'fromToday' : 'off' }),
  };
}

/** Until a date is typed, a new bill starts with its first date from today on. It throws a `DateRefusal`. */
export function newTimeline(dates: DraftDates, price: Money, today: Day): Timeline & Instalments {
  const { repeat, nextDate, endsOn, instalments } = dates;
  const dueDate = nextDate ?? dateFrom(seriesOf(repeat, today), today);
  if (!canStartOn(repeat, dueDate)) throw new DateRefusal({ kind: 'offRules' });
  if (endsOn !== null && endsOn < dueDate) throw new DateRefusal({ kind: 'afterEnd' });
  return startTimeline({ ...repeat, ...price, dueDate, endsOn, instalments }, today);
}

export const newBillOf = ({ details, price, dates, autopay }: BillDraft, today: Day): NewBill => ({
  ...BILL_DEFAULTS,
  ...details,
  ...newTimeline(dates, price, today),
  autopayFrom: autopay ? today : null,
});
