import type { Bill, BillRecord } from '../bills/bill';
import { openDates, type Occurrence } from '../bills/schedule';
import { currentPeriod, dueDates, isPaused, periodOn, type Period } from '../bills/timeline';
import { addDays, earlierOf, FIRST_DAY, LAST_DAY, laterOf, type Day } from '../calendar/day';
import type { Money } from '../money/money';
import { isSamePrice } from './reprice';
import { dateFrom, datesAround, nearestOf } from './series';

// A cycle is a date that a bill's repeat calls for, whether it is open, settled or paused over.

export interface Pause {
  lastOwed: Day;
  resumesOn: Day;
}

/** "Start from today" and a pause before the first date are stored alike. Only the second ends after the bill was added. */
const startedToday = ({ createdAt }: BillRecord, { startsOn }: Period): boolean =>
  startsOn <= addDays(createdAt.slice(0, 10), 1);

/** Those that have ended. A gap before the first date of new terms is none. */
export const pausesOf = (bill: BillRecord): Pause[] =>
  bill.periods.flatMap((period, index) => {
    const { startsOn: resumesOn, firstDueDate } = period;
    const lastOwed = bill.periods[index - 1]?.endsOn ?? addDays(FIRST_DAY, -1);
    const isGap = index === 0 ? !startedToday(bill, period) : addDays(lastOwed, 1) < resumesOn;
    return isGap && firstDueDate < resumesOn ? { lastOwed, resumesOn } : [];
  });

/** The day from which a period's cycles count, which takes in a pause before it. */
export function cyclesStart(bill: BillRecord, period: Period): Day {
  const pause = pausesOf(bill).find(({ resumesOn }) => resumesOn === period.startsOn);
  return laterOf(period.firstDueDate, pause ? addDays(pause.lastOwed, 1) : period.startsOn);
}

/** By its end date or by its instalments. Null while nothing ends it. */
export function lastDayOfBill(bill: Bill): Day | null {
  const { endsOn, instalments, paidCount } = bill;
  const isPaidOff = instalments !== null && paidCount >= instalments;
  const byCount = isPaidOff ? bill.lastSettledDate : isPaused(bill) ? null : bill.lastInstalment;
  return byCount === null ? endsOn : earlierOf(byCount, endsOn ?? byCount);
}

/** In order, with the last cycle up to `day` and the first after it among them, where there are such. */
export const cyclesNear = (bill: BillRecord, day: Day, lastDay: Day | null = null): Day[] =>
  bill.periods.flatMap((period) => {
    const from = cyclesStart(bill, period);
    const to = earlierOf(period.endsOn ?? LAST_DAY, lastDay ?? LAST_DAY);
    return datesAround(period, laterOf(addDays(from, -1), earlierOf(day, to))).filter(
      (date) => date >= from && date <= to,
    );
  });

export const lastCycleUpTo = (bill: BillRecord, day: Day): Day | undefined =>
  cyclesNear(bill, day)
    .filter((cycle) => cycle <= day)
    .pop();

export const nearestCycle = (bill: Bill, day: Day): Day =>
  nearestOf(cyclesNear(bill, day, lastDayOfBill(bill)), day);

/** The first open date from today on. For a paused bill, the one that resuming today would give. */
export function comingDate(bill: Bill, today: Day): Day | null {
  const afterSettled = addDays(bill.lastSettledDate ?? FIRST_DAY, 1);
  const from = laterOf(today, bill.nextDueDate ?? afterSettled);
  const window = { from, to: lastDayOfBill(bill) ?? undefined, max: 1 };
  return dueDates({ ...bill, pausedOn: null }, window, new Set(bill.settledAhead))[0]?.dueDate ?? null;
}

/** The terms that the editor shows. They are not the last period's while a later change is waiting. */
export function editedPeriod(bill: Bill, today: Day): Period {
  const day = comingDate(bill, today) ?? lastDayOfBill(bill);
  return day === null ? currentPeriod(bill) : periodOn(bill, day);
}

/** The date that the editor shows: the one in Bill details, or for a bill with none, its coming or last one. */
export function editedDate(bill: Bill, today: Day): Day {
  const period = editedPeriod(bill, today);
  return (
    bill.nextDueDate ??
    comingDate(bill, today) ??
    lastCycleUpTo(bill, lastDayOfBill(bill) ?? today) ??
    dateFrom(period, period.startsOn)
  );
}

/** The earliest open date whose terms have another price, from before a change or after one that is waiting. */
export const dateAtOtherPrice = (bill: Bill, price: Money): Occurrence | undefined =>
  bill.periods
    .filter((period) => !isSamePrice(period, price))
    .flatMap(({ startsOn, endsOn }) =>
      openDates(bill, { from: startsOn, to: endsOn ?? undefined, max: 1 }),
    )[0];

/** Whether there is anything that an edit could either rewrite or leave alone. */
export const hasPast = (bill: Bill, today: Day): boolean =>
  bill.lastSettledDate !== null ||
  (bill.nextDueDate !== null && bill.nextDueDate < today) ||
  isPaused(bill) ||
  pausesOf(bill).length > 0;
