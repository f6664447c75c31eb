import { ORDINARY_BILL, type Bill, type BillDetails } from '@/domain/bills/bill';
import { LAST_OF_MONTH } from '@/domain/bills/repeat';
import { isOnce, startTimeline, type Terms } from '@/domain/bills/timeline';
import { dayOfMonth, type Day } from '@/domain/calendar/day';
import { editedDate, editedPeriod } from '@/domain/editing/cycles';
import type { BillEdit, Interval } from '@/domain/editing/edit';
import { isSamePrice, relabel } from '@/domain/editing/reprice';
import { daysOf, seriesFrom } from '@/domain/editing/series';
import type { Money } from '@/domain/money/money';
import type { NewBill } from '@/state/bills';

export interface DraftDates {
  dueDate: Day;
  repeat: Interval | 'once';
  /** Null for the day of `dueDate`. */
  daysOfMonth: number[] | null;
  endsOn: Day | null;
  instalments: number | null;
}

/** What the editor's fields say, once read. */
export interface BillDraft {
  details: BillDetails & Pick<Bill, 'varies'>;
  price: Money;
  /** The price is meant for every open date, even if it was not retyped. */
  isPriceForAll: boolean;
  dates: DraftDates;
  autopay: boolean;
}

const MONTHLY: Interval = { repeatUnit: 'month', repeatEvery: 1 };

export const plainDates = (dueDate: Day, repeat: DraftDates['repeat'] = MONTHLY): DraftDates => ({
  dueDate,
  repeat,
  daysOfMonth: null,
  endsOn: null,
  instalments: null,
});

function datesOf(bill: Bill, today: Day): DraftDates {
  const dueDate = editedDate(bill, today);
  if (isOnce(bill)) return plainDates(dueDate, 'once');
  const period = editedPeriod(bill, today);
  const { repeatUnit, repeatEvery } = period;
  const isOwnDay =
    daysOf(period).join() === String(dayOfMonth(dueDate)) && !period.daysOfMonth?.includes(LAST_OF_MONTH);
  return {
    dueDate,
    repeat: { repeatUnit, repeatEvery },
    daysOfMonth: repeatUnit === 'month' && !isOwnDay ? daysOf(period) : null,
    endsOn: bill.endsOn,
    // The form shows one end. A cancelled loan has both, and its count is left alone.
    instalments: bill.endsOn === null ? bill.instalments : null,
  };
}

export function draftOf(bill: Bill, today: Day): BillDraft {
  const { name, categoryId, reminderOffsets, notes, varies } = bill;
  const { amount, currency } = editedPeriod(bill, today);
  return {
    details: { name, categoryId, reminderOffsets, notes, varies },
    price: { amount, currency },
    isPriceForAll: false,
    dates: datesOf(bill, today),
    autopay: bill.autopayFrom !== null,
  };
}

const differs = (a: unknown, b: unknown): boolean => JSON.stringify(a) !== JSON.stringify(b);

export function dateChanges(opened: DraftDates, dates: DraftDates): BillEdit {
  const { dueDate, repeat, daysOfMonth, endsOn, instalments } = dates;
  const repeats = repeat !== 'once';
  const hasNewDays = repeats && repeat.repeatUnit === 'month' && differs(opened.daysOfMonth, daysOfMonth);
  return {
    ...(differs(opened.repeat, repeat) && { repeat }),
    ...((opened.dueDate !== dueDate || hasNewDays) && { date: { dueDate, daysOfMonth } }),
    ...(repeats && opened.endsOn !== endsOn && { endsOn }),
    ...(repeats && opened.instalments !== instalments && { instalments }),
  };
}

/** What the person changed since the editor opened. It is empty for an untouched form. */
export function changesBetween(opened: BillDraft, draft: BillDraft): BillEdit {
  const { price, autopay } = draft;
  const details = Object.entries(draft.details).filter(([name, value]) =>
    differs(value, opened.details[name as keyof BillDraft['details']]),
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

export function termsOf(
  { dueDate, repeat, daysOfMonth, endsOn, instalments }: DraftDates,
  price: Money,
): Terms {
  const { firstDueDate, ...series } = seriesFrom(
    { ...(repeat === 'once' ? MONTHLY : repeat), daysOfMonth },
    dueDate,
  );
  return {
    ...series,
    ...price,
    dueDate: firstDueDate,
    endsOn: repeat === 'once' ? dueDate : endsOn,
    instalments,
  };
}

export const newBillOf = ({ details, price, dates, autopay }: BillDraft, today: Day): NewBill => ({
  ...ORDINARY_BILL,
  ...details,
  ...startTimeline(termsOf(dates, price), today),
  autopayFrom: autopay ? today : null,
});
