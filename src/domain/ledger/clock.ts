// What to do when the phone's date has gone back. The clock alone never changes a record: the person is asked.
import { firstDayHolding, gapBefore, joined } from '../bills/periods';
import { lastDayHolding, type Period } from '../bills/timeline';
import { addDays, earlierOf, laterOf, type Day } from '../calendar/day';
import { isUntouchedAutomatic, withOutcome } from '../payments/payment';
import { keepingPaidDates } from './account';
import { amend, mapPayments, type BillLedger, type LedgerRule } from './ledger';

/** Flying west moves the date back by up to this many days, with no clock being wrong. */
const TRAVEL_DAYS = 2;

export const hasClockGoneBack = (latestDay: Day | null, today: Day): boolean =>
  latestDay !== null && addDays(today, TRAVEL_DAYS) < latestDay;

/** Each period that was resumed after `day` is resumed on it instead, or was never paused. */
function resumedBy(periods: Period[], day: Day): Period[] {
  const resumed = periods.map((period, index) => {
    const gap = gapBefore(periods, index);
    if (!gap || gap.resumesOn <= day) return period;
    return { ...period, startsOn: [day, addDays(gap.lastOwed, 1), period.firstDueDate].reduce(laterOf) };
  });
  return resumed.every((period, index) => period === periods[index]) ? periods : joined(resumed);
}

/** For when the phone's date is right, and the app had seen a later one: nothing stays dated after today. */
export const mendLaterDates: LedgerRule = (ledger, context) => {
  const { today } = context;
  const { bill } = ledger;
  const lastDay = lastDayHolding(bill, today);
  const wasEndedLater = bill.endedOn !== null && bill.endedOn > today;
  const redated = mapPayments(ledger, (payment) => {
    if (payment.paidDate === null || payment.paidDate <= today) return payment;
    return isUntouchedAutomatic(payment) ? null : withOutcome(payment, { paidDate: today });
  });
  const periods = resumedBy(bill.periods, firstDayHolding(bill, today));
  const fields = {
    periods,
    pausedOn: bill.pausedOn && earlierOf(bill.pausedOn, lastDay),
    autopayFrom: bill.autopayFrom && earlierOf(bill.autopayFrom, today),
    autopayDeclined: bill.autopayDeclined.filter((day) => day <= today),
    ...(wasEndedLater && { endedOn: today, endsOn: earlierOf(bill.endsOn ?? lastDay, lastDay) }),
  };
  const mended = amend(redated, fields, context);
  return periods === bill.periods ? mended : keepingPaidDates(mended);
};

export const MENDED_EVENTS = ['pause', 'resume', 'end', 'autopay'] as const;

/** What mending does to one bill. */
export interface Mending {
  billId: string;
  name: string;
  /** Automatic payments. */
  removedCount: number;
  redatedCount: number;
  /** Those that are dated today. */
  events: (typeof MENDED_EVENTS)[number][];
}

export function describeMending(before: BillLedger, after: BillLedger): Mending {
  const [old, bill] = [before.bill, after.bill];
  const paidDates = new Map(before.payments.map(({ id, paidDate }) => [id, paidDate]));
  const isChanged = {
    pause: old.pausedOn !== bill.pausedOn,
    resume: old.periods !== bill.periods,
    end: old.endedOn !== bill.endedOn,
    autopay: old.autopayFrom !== bill.autopayFrom,
  };
  return {
    billId: bill.id,
    name: bill.name,
    removedCount: before.payments.length - after.payments.length,
    redatedCount: after.payments.filter(({ id, paidDate }) => paidDates.get(id) !== paidDate).length,
    events: MENDED_EVENTS.filter((event) => isChanged[event]),
  };
}
