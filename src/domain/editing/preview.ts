// What an edit would do, told by the difference between the ledger as it is and as it would be.
import type { Bill } from '../bills/bill';
import { presentTerms } from '../bills/present';
import { openDateOn, openDates, overdueWindow, owedIn, type Occurrence } from '../bills/schedule';
import { dueDateOn, endless, lastPeriod, periodOn, unmovedDateOf } from '../bills/timeline';
import {
  addDays,
  earlierOf,
  firstDayOf,
  LAST_DAY,
  laterOf,
  monthOf,
  weekdayOf,
  type Day,
} from '../calendar/day';
import { dryRun } from '../ledger/finishWrite';
import { settledDatesOf, type BillLedger } from '../ledger/ledger';
import { resumeBill } from '../ledger/lifecycle';
import { billOf } from '../ledger/standing';
import { isSamePrice } from '../money/money';
import type { Payment } from '../payments/payment';
import { compareText } from '../text/text';

export type Span = 'week' | 'month' | 'year';

/** A week, month or year that would have another number of dates. */
export interface CountChange {
  /** Its first day. */
  start: Day;
  countBefore: number;
  dates: Day[];
}

export interface Preview {
  /** As it would be stored. */
  ledger: BillLedger;
  bill: Bill;
  /** The next few open dates, and the first that differs if that is later. Of a paused bill, once it is resumed. */
  coming: Occurrence[];
  /** There are unchanged dates between the first of `coming` and the second. */
  leavesDatesOut: boolean;
  /** Of a bill with an end, the last open date. */
  lastDate: Day | null;
  /** Negative when fewer dates would be overdue. */
  moreOverdue: number;
  span: Span;
  /** In order, for a year past the last thing that changes. */
  countChanges: CountChange[];
  /** Payments that would have another date or amount, as they would be, by due date. */
  corrected: Payment[];
  /** Paid dates that would be open again. */
  opened: Occurrence[];
  /** Open dates that their part payments would settle. */
  settled: Day[];
  /** Payments whose dates stay paid, although these would cost more. */
  keptPaid: Payment[];
  /** Part payments that would count towards nothing: their date is gone, or has another currency. */
  uncounted: Payment[];
  /** How many payments autopay would record, and how many would go. */
  recordedCount: number;
  removedCount: number;
}

const COMING_DATES = 3;
const DAYS_IN_YEAR = 366;

const lastOpenDate = (bill: Bill): Day | null =>
  bill.lastInstalment ?? (bill.endsOn && openDates(bill, {}).pop()?.dueDate) ?? null;

/** Past the last change of either bill, each year goes as the one before. */
function horizonOf(bills: Bill[], today: Day): Day {
  const days = bills.flatMap((bill) => [lastPeriod(bill).startsOn, bill.lastSettledDate, lastOpenDate(bill)]);
  const last = days.reduce<Day>((latest, day) => laterOf(latest, day ?? latest), today);
  return earlierOf(LAST_DAY, addDays(last, DAYS_IN_YEAR));
}

const isSameDate = (a: Occurrence, b?: Occurrence): boolean => a.dueDate === b?.dueDate && isSamePrice(a, b);

function comingDates(
  before: Bill,
  after: Bill,
  today: Day,
  horizon: Day,
): Pick<Preview, 'coming' | 'leavesDatesOut'> {
  const old = openDates(before, { from: today, to: horizon });
  const dates = openDates(after, { from: today, max: old.length + COMING_DATES });
  const changed = dates.findIndex((date, index) => index < old.length && !isSameDate(date, old[index]));
  const leavesDatesOut = changed >= COMING_DATES;
  const coming = leavesDatesOut
    ? [...dates.slice(0, 1), ...dates.slice(changed, changed + COMING_DATES - 1)]
    : dates.slice(0, COMING_DATES);
  return { coming, leavesDatesOut };
}

function spanOf(bills: Bill[], today: Day): Span {
  const terms = bills.map((bill) => presentTerms(bill, today));
  if (terms.every(({ repeatUnit }) => repeatUnit === 'year')) return 'year';
  return terms.every(({ repeatUnit, repeatEvery }) => repeatUnit === 'week' && repeatEvery === 1)
    ? 'week'
    : 'month';
}

const SPAN_STARTS: Record<Span, (day: Day) => Day> = {
  week: (day) => addDays(day, 1 - weekdayOf(day)),
  month: (day) => firstDayOf(monthOf(day)),
  year: (day) => `${day.slice(0, 4)}-01-01`,
};

/** Open and settled dates alike. One that is moved off a weekend still belongs to the month that it came from. */
function datesBySpan(bill: Bill, payments: Payment[], span: Span, horizon: Day): Map<Day, Day[]> {
  const whole = endless(bill);
  const settled = [...settledDatesOf(payments)].map((dueDate) => dueDateOn(whole, dueDate) ?? { dueDate });
  const bySpan = new Map<Day, Day[]>();
  for (const date of [...settled, ...openDates(bill, { to: addDays(horizon, DAYS_IN_YEAR) })]) {
    const start = SPAN_STARTS[span](unmovedDateOf(date));
    if (start <= horizon) bySpan.set(start, [...(bySpan.get(start) ?? []), date.dueDate].sort());
  }
  return bySpan;
}

const countChangesBetween = (before: Map<Day, Day[]>, after: Map<Day, Day[]>): CountChange[] =>
  [...new Set([...before.keys(), ...after.keys()])]
    .sort()
    .map((start) => ({ start, countBefore: before.get(start)?.length ?? 0, dates: after.get(start) ?? [] }))
    .filter(({ countBefore, dates }) => countBefore !== dates.length);

type PaymentChanges = Pick<
  Preview,
  'corrected' | 'opened' | 'settled' | 'keptPaid' | 'uncounted' | 'recordedCount' | 'removedCount'
>;

function paymentChanges(stored: BillLedger, ledger: BillLedger, before: Bill, after: Bill): PaymentChanges {
  const oldById = new Map(stored.payments.map((payment) => [payment.id, payment]));
  const [wasSettled, isSettled] = [settledDatesOf(stored.payments), settledDatesOf(ledger.payments)];
  const pairs = ledger.payments
    .flatMap((now) => {
      const old = oldById.get(now.id);
      return old ? [{ old, now }] : [];
    })
    .sort((a, b) => compareText(a.now.dueDate, b.now.dueDate));
  const those = (test: (old: Payment, now: Payment) => boolean): Payment[] =>
    pairs.filter(({ old, now }) => test(old, now)).map(({ now }) => now);
  const isTowardsOpenDate = (bill: Bill, { dueDate, currency }: Payment): boolean =>
    currency === periodOn(bill, dueDate).currency && openDateOn(bill, dueDate) !== undefined;
  /** The dates with a payment that were settled and would not be, or the other way round. */
  const datesTurning = (settled: boolean): Day[] => {
    const turning = those(
      (old, now) => wasSettled.has(old.dueDate) !== settled && isSettled.has(now.dueDate) === settled,
    );
    return [...new Set(turning.map(({ dueDate }) => dueDate))];
  };
  return {
    corrected: those(
      (old, now) =>
        old.dueDate !== now.dueDate || old.amountPaid !== now.amountPaid || old.currency !== now.currency,
    ),
    opened: datesTurning(false).flatMap((day) => openDateOn(after, day) ?? []),
    settled: datesTurning(true),
    keptPaid: those((old, now) => now.countsAsFull && !old.countsAsFull),
    uncounted: those(
      (old, now) =>
        !isSettled.has(now.dueDate) && isTowardsOpenDate(before, old) && !isTowardsOpenDate(after, now),
    ),
    recordedCount: ledger.payments.length - pairs.length,
    removedCount: stored.payments.length - pairs.length,
  };
}

export function previewOf(stored: BillLedger, ledger: BillLedger, today: Day): Preview {
  const [before, after] = [billOf(stored), billOf(ledger)];
  const [resumedBefore, resumed] = [stored, ledger].map((one) => billOf(dryRun(one, resumeBill, today))) as [
    Bill,
    Bill,
  ];
  const horizon = horizonOf([resumedBefore, resumed], today);
  const span = spanOf([before, after], today);
  const overdue = overdueWindow(today);
  return {
    ledger,
    bill: after,
    ...comingDates(resumedBefore, resumed, today, horizon),
    lastDate: lastOpenDate(resumed),
    moreOverdue: owedIn(after, overdue).count - owedIn(before, overdue).count,
    span,
    countChanges: countChangesBetween(
      datesBySpan(resumedBefore, stored.payments, span, horizon),
      datesBySpan(resumed, ledger.payments, span, horizon),
    ),
    ...paymentChanges(stored, ledger, before, after),
  };
}

/** Whether the edit reaches what is paid or overdue, so that even a plain one is shown before it is saved. */
export const reachesThePast = ({ moreOverdue, opened, settled, uncounted, removedCount }: Preview): boolean =>
  moreOverdue !== 0 || opened.length + settled.length + uncounted.length + removedCount > 0;
