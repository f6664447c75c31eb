import type { BillRecord } from '../bills/bill';
import type { Repeat, Series } from '../bills/repeat';
import { currentPeriod, isOnce } from '../bills/timeline';
import type { Day } from '../calendar/day';
import type { BillLedger } from '../ledger/ledger';
import type { Money } from '../money/money';
import { isSameSeries, seriesFrom, startingOn } from './series';

export type Interval = Pick<Repeat, 'repeatUnit' | 'repeatEvery'>;

/** Only what the person changed. Whatever is left out stays as it is stored at the moment of saving. */
export interface BillEdit {
  /** What can change without a question. */
  details?: Partial<Pick<BillRecord, 'name' | 'categoryId' | 'reminderOffsets' | 'notes' | 'varies'>>;
  amount?: Money;
  /** The amount is also meant for open dates that had another. */
  isAmountForAll?: boolean;
  currency?: string;
  repeat?: Interval | 'once';
  date?: { dueDate: Day } & Pick<Repeat, 'daysOfMonth'>;
  endsOn?: Day | null;
  instalments?: number | null;
  autopay?: 'off' | 'fromToday' | 'withOpenDates';
}

/** What an edit comes to, with enough to tell the person about it. */
export interface Outcome {
  ledger: BillLedger;
  /** The first date on the new terms. */
  startsOn: Day;
  /** The date that takes an old one's place. Null for one that stays, or that nothing replaces. */
  successorOf: (day: Day) => Day | null;
}

export const NOTHING_MOVES: Outcome['successorOf'] = () => null;

export const changesPrice = ({ amount, currency }: BillEdit): boolean =>
  amount !== undefined || currency !== undefined;

export const changesDates = ({ repeat, date }: BillEdit): boolean =>
  repeat !== undefined || date !== undefined;

export const changesEnd = ({ endsOn, instalments }: BillEdit): boolean =>
  endsOn !== undefined || instalments !== undefined;

export const changesWhatIsOwed = (edit: BillEdit): boolean =>
  changesPrice(edit) || changesDates(edit) || changesEnd(edit);

/** What new dates do to the bill's last day: it is their first, is as the person typed it, or moves with them. */
export function endOf(bill: BillRecord, edit: BillEdit): 'once' | 'fixed' | 'carried' {
  if (edit.repeat === 'once' || (isOnce(bill) && !edit.repeat && !changesEnd(edit))) return 'once';
  return edit.endsOn === undefined ? 'carried' : 'fixed';
}

/** The bill with the edit's end. One that was due once has no repeat to keep, so it takes the new one at once. */
export function withEnd({ bill, payments }: BillLedger, edit: BillEdit): BillLedger {
  const { repeat, endsOn = bill.endsOn, instalments = bill.instalments } = edit;
  if (repeat === 'once') return { bill: { ...bill, endsOn: null, instalments: null }, payments };
  if (!isOnce(bill) || repeat === undefined) return { bill: { ...bill, endsOn, instalments }, payments };
  const periods = bill.periods.map((period) =>
    isSameSeries(period, currentPeriod(bill))
      ? { ...period, ...seriesFrom({ ...repeat, daysOfMonth: null }, period.firstDueDate) }
      : period,
  );
  return { bill: { ...bill, periods, endsOn: edit.endsOn ?? null, instalments }, payments };
}

/** The dates that the edit asks for: through the typed date, or else from `untyped` on the old day of the month. */
export function editedSeries(old: Series, { repeat, date }: BillEdit, untyped: Day): Series {
  const { repeatUnit, repeatEvery } = repeat === undefined || repeat === 'once' ? old : repeat;
  if (date) return seriesFrom({ repeatUnit, repeatEvery, daysOfMonth: date.daysOfMonth }, date.dueDate);
  return seriesFrom({ ...startingOn(old, untyped), repeatUnit, repeatEvery }, untyped);
}
