// The one rule behind the editor: a ledger and an edit give the new ledger.
import type { Bill, BillRecord } from '../bills/bill';
import { cutBefore, fromToday, joined, runAround } from '../bills/periods';
import { comingDate, presentTerms } from '../bills/present';
import { keepsOwnDay, type Repeat } from '../bills/repeat';
import { openDateOn } from '../bills/schedule';
import { canStartOn, dateFrom, datesFromFirst, seriesOf, startingOn, type Series } from '../bills/series';
import { dueDateOn, endless, periodOn, unmovedDateOf, type DueDate, type Period } from '../bills/timeline';
import {
  addDays,
  earlierOf,
  FIRST_DAY,
  firstDayOf,
  isDay,
  LAST_DAY,
  laterOf,
  monthOf,
  type Day,
} from '../calendar/day';
import { keepingPaidDates } from '../ledger/account';
import { amend, mapPayments, type BillLedger, type LedgerRule } from '../ledger/ledger';
import { DateRefusal, Refusal } from '../ledger/refusal';
import { billOf } from '../ledger/standing';
import { isSamePrice } from '../money/money';
import { isUntouchedAutomatic, type Payment } from '../payments/payment';
import { hasPast, startOfTerms } from './dateFields';
import { changesEnd, changesPrice, changesWhatIsOwed, type BillEdit } from './edit';
import { redate } from './redate';
import { correctPrice, relabel, reprice } from './reprice';

function typedSeries(repeat: Repeat, typed: Day): Series {
  if (!canStartOn(repeat, typed)) throw new DateRefusal({ kind: 'offRules' });
  return seriesOf(repeat, typed);
}

/** A new repeat with no typed date starts on the old date. If that is off its rules, it starts with their day of that month. */
function untypedSeries(repeat: Repeat, old: Series, date: Day): Series {
  const { daysOfMonth } = keepsOwnDay(repeat) && keepsOwnDay(old) ? startingOn(old, date) : repeat;
  const rules = { ...repeat, daysOfMonth };
  if (canStartOn(rules, date)) return seriesOf(rules, date);
  const monthStart = firstDayOf(monthOf(date));
  const isSecondOfMonth = old.daysOfMonth?.length === 2 && dateFrom(old, monthStart) < date;
  const { dateAt, indexFrom } = datesFromFirst(seriesOf(rules, date));
  const first = dateAt(indexFrom(monthStart) + Number(isSecondOfMonth && daysOfMonth?.length === 2));
  if (!isDay(first)) throw new Refusal('outOfRange');
  return startingOn(seriesOf(rules, date), first);
}

/** A newly typed figure starts the mean of an amount that varies afresh. */
function withNewPrice(bill: Bill, period: Period, { amount, currency }: BillEdit, from: Day): Period {
  if (!amount) return { ...period, ...relabel(period, currency ?? period.currency) };
  const afterSettled = bill.lastSettledDate && addDays(bill.lastSettledDate, 1);
  const meanFrom = bill.varies && afterSettled ? laterOf(from, afterSettled) : null;
  return { ...period, amount: amount.amount, currency: amount.currency, meanFrom };
}

/** The amount was wrong for as long as the bill has had it, and so was the currency. */
function withCorrectedPrice(ledger: BillLedger, edit: BillEdit, today: Day): BillLedger {
  const bill = billOf(ledger);
  const terms = presentTerms(bill, today);
  const samePrice = runAround(bill.periods, terms, isSamePrice);
  const sameCurrency = runAround(bill.periods, terms, (a, b) => a.currency === b.currency);
  const firstOpen = edit.isAmountForAll && bill.nextDueDate && openDateOn(bill, bill.nextDueDate);
  const allFrom = firstOpen ? unmovedDateOf(firstOpen) : null;
  const periods = bill.periods.flatMap((whole) =>
    (allFrom ? cutBefore([whole], allFrom).flat() : [whole]).map((period) => {
      if (samePrice.includes(whole) || (allFrom && period.startsOn >= allFrom))
        return withNewPrice(bill, period, edit, FIRST_DAY);
      return sameCurrency.includes(whole)
        ? withNewPrice(bill, period, { currency: edit.currency }, FIRST_DAY)
        : period;
    }),
  );
  return correctPrice(ledger, periods);
}

function withPriceFrom(ledger: BillLedger, edit: BillEdit, start: DueDate): BillLedger {
  const bill = billOf(ledger);
  const [earlier, later] = cutBefore(bill.periods, unmovedDateOf(start));
  return reprice(ledger, [
    ...earlier,
    ...later.map((period) => withNewPrice(bill, period, edit, start.dueDate)),
  ]);
}

/** Corrects the first date, the repeat or both, for as long as the bill has had its present terms. */
function withCorrectedDates(ledger: BillLedger, edit: BillEdit, today: Day): ReturnType<typeof redate> {
  const old = startOfTerms(billOf(ledger), today);
  const repeat = (!edit.startsLater && edit.repeat) || old;
  const from = old.firstDueDate;
  const series = edit.firstDate ? typedSeries(repeat, edit.firstDate) : untypedSeries(repeat, old, from);
  return redate(ledger, { from, series, isCorrection: true }, today);
}

/** Changes the date, the repeat or both from `start` on. Nothing earlier changes. */
function withDatesFrom(ledger: BillLedger, edit: BillEdit, start: DueDate, today: Day): BillLedger {
  const old = periodOn(ledger.bill, start.dueDate);
  const from = unmovedDateOf(start);
  const repeat = edit.repeat ?? old;
  const series = edit.nextDate ? typedSeries(repeat, edit.nextDate) : untypedSeries(repeat, old, from);
  return redate(ledger, { from, series, isCorrection: false }, today);
}

/** For a bill with a past. What was always so comes first, and then what starts with a later date. */
function withNewTerms(stored: BillLedger, edit: BillEdit, today: Day): BillLedger {
  const { startsLater, repeat, firstDate, nextDate } = edit;
  const correctsPrice = changesPrice(edit) && !startsLater;
  const priced = correctsPrice ? withCorrectedPrice(stored, edit, today) : stored;
  const corrected = firstDate || (repeat && !startsLater) ? withCorrectedDates(priced, edit, today) : null;
  let ledger = corrected ?? priced;

  if (nextDate || startsLater) {
    // A typed next date replaces the one that its field held, wherever a correction has taken that.
    const from = edit.from ?? today;
    const held = nextDate && comingDate(billOf(stored), from)?.dueDate;
    const start = comingDate(billOf(ledger), held ? (corrected?.placeOf(held) ?? held) : from);
    if (!start) throw new Refusal('notOwed');
    if (startsLater && changesPrice(edit)) ledger = withPriceFrom(ledger, edit, start);
    if (nextDate || repeat) ledger = withDatesFrom(ledger, edit, start, today);
  }
  return correctsPrice ? ledger : keepingPaidDates(ledger);
}

/** With no past, the bill becomes what the form shows: its one date field holds its first open date. */
function simplyCorrected(stored: BillLedger, edit: BillEdit, today: Day): BillLedger {
  const priced = changesPrice(edit) ? withCorrectedPrice(stored, edit, today) : stored;
  const start = comingDate(billOf(priced), today);
  const nextDate = edit.nextDate ?? edit.firstDate;
  if (!start || !(nextDate || edit.repeat)) return priced;
  const { bill, payments } = withDatesFrom(priced, { ...edit, nextDate }, start, today);
  const shown = { ...bill, endsOn: stored.bill.endsOn, autopayFrom: stored.bill.autopayFrom };
  return { bill: edit.startsToday ? fromToday(shown, today) : shown, payments };
}

function endOf({ repeat, endsOn, instalments }: BillEdit): Partial<BillRecord> {
  if (repeat?.repeatUnit === 'once')
    return { endsOn: null, instalments: null, instalmentsBefore: 0, endedOn: null };
  return {
    ...(endsOn !== undefined && { endsOn, endedOn: null }),
    ...(instalments !== undefined && { instalments }),
    ...(instalments === null && { instalmentsBefore: 0 }),
  };
}

/** The untouched automatic payments for dates that lie past the bill's last day, or its last instalment. */
export function autopayAfterEnd(ledger: BillLedger): Payment[] {
  const bill = billOf(ledger);
  const surplus = bill.paidInstalments.slice(Math.max(0, (bill.instalments ?? 0) - bill.instalmentsBefore));
  const whole = endless(bill);
  const isAfterEnd = (day: Day): boolean =>
    surplus.includes(day) ||
    unmovedDateOf(dueDateOn(whole, day) ?? { dueDate: day }) > (bill.endsOn ?? LAST_DAY);
  return ledger.payments.filter((payment) => isUntouchedAutomatic(payment) && isAfterEnd(payment.dueDate));
}

function autopayOf(ledger: BillLedger, { autopay }: BillEdit, today: Day): Partial<BillRecord> {
  if (autopay === undefined) return {};
  if (autopay === 'off') return { autopayFrom: null };
  const autopayFrom = ledger.bill.autopayFrom ?? today;
  if (autopay === 'fromToday') return { autopayFrom };
  return { autopayFrom: earlierOf(autopayFrom, billOf(ledger).nextDueDate ?? today), autopayDeclined: [] };
}

/** A typed date that the bill's end would cut off could not be shown in its field again. */
function isCutOff(
  ledger: BillLedger,
  { firstDate, nextDate, repeat, startsLater }: BillEdit,
  today: Day,
): boolean {
  if (nextDate) return nextDate > (ledger.bill.endsOn ?? nextDate);
  if (!firstDate || (repeat && startsLater)) return false;
  return startOfTerms(billOf(ledger), today).firstDueDate !== firstDate;
}

function withWhatIsOwed(stored: BillLedger, edit: BillEdit, today: Day): BillLedger {
  const change = hasPast(billOf(stored), today) ? withNewTerms : simplyCorrected;
  const end = endOf(edit);
  // An end moves with the dates. One that was typed too is lifted meanwhile, and then taken as it is.
  const lifted = {
    ...('endsOn' in end && { endsOn: null }),
    ...('instalments' in end && { instalments: null }),
  };
  const { bill, payments } = change(
    { ...stored, bill: { ...stored.bill, ...edit.details, ...lifted } },
    edit,
    today,
  );
  const ledger = { bill: { ...bill, periods: joined(bill.periods), ...end }, payments };
  if (isCutOff(ledger, edit, today)) throw new DateRefusal({ kind: 'afterEnd' });
  const dropped = new Set(changesEnd(edit) && edit.dropsLaterAutopay ? autopayAfterEnd(ledger) : []);
  return mapPayments(ledger, (payment) => (dropped.has(payment) ? null : payment));
}

export const editBill =
  (edit: BillEdit): LedgerRule =>
  (stored, context) => {
    const ledger = changesWhatIsOwed(edit) ? withWhatIsOwed(stored, edit, context.today) : stored;
    const fields = { ...ledger.bill, ...edit.details, ...autopayOf(ledger, edit, context.today) };
    return amend({ bill: stored.bill, payments: ledger.payments }, fields, context);
  };
