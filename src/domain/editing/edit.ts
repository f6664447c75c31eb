import type { BillDetails, BillRecord } from '../bills/bill';
import type { Repeat } from '../bills/repeat';
import type { Day } from '../calendar/day';
import type { Money } from '../money/money';

/** Only what the person changed or answered. Whatever is left out stays as it is stored at the moment of saving. */
export interface BillEdit {
  /** What can change without touching what is owed. */
  details?: Partial<BillDetails & Pick<BillRecord, 'varies' | 'payTo' | 'cancelBy'>>;
  amount?: Money;
  /** The amount is also meant for open dates that had another. */
  isAmountForAll?: boolean;
  currency?: string;
  repeat?: Repeat;
  /** Corrects the first date of the present terms. Like `nextDate`, it is the date before any move off a weekend. */
  firstDate?: Day;
  /** Replaces the first open date from `from` on. */
  nextDate?: Day;
  /** A change starts with the first open date from this day on. By default that is today. */
  from?: Day;
  /** Whether a new amount, currency or repeat starts with `from`. Otherwise it was always so. */
  startsLater?: boolean;
  endsOn?: Day | null;
  instalments?: number | null;
  autopay?: 'off' | 'fromToday' | 'withOpenDates';
  /** For a bill with no past: owe none of its new dates that are before today. */
  startsToday?: boolean;
  /** Removes the automatic payments that lie after the bill's new end. */
  dropsLaterAutopay?: boolean;
}

export const changesPrice = ({ amount, currency }: BillEdit): boolean =>
  amount !== undefined || currency !== undefined;

/** These have two readings, so the person is asked when they start. */
export const changesTerms = (edit: BillEdit): boolean => changesPrice(edit) || edit.repeat !== undefined;

export const changesDates = ({ repeat, firstDate, nextDate }: BillEdit): boolean =>
  (repeat ?? firstDate ?? nextDate) !== undefined;

export const changesEnd = ({ endsOn, instalments }: BillEdit): boolean =>
  endsOn !== undefined || instalments !== undefined;

export const changesWhatIsOwed = (edit: BillEdit): boolean =>
  changesPrice(edit) || changesDates(edit) || changesEnd(edit);
