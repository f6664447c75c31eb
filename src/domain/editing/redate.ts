import type { BillRecord } from '../bills/bill';
import type { Series } from '../bills/repeat';
import { countDueDates, type Period } from '../bills/timeline';
import { addDays, earlierOf, isDay, LAST_DAY, laterOf, type Day } from '../calendar/day';
import type { BillLedger } from '../ledger/ledger';
import { Refusal } from '../ledger/refusal';
import { withOutcome, type Payment } from '../payments/payment';
import { keepsRhythmFrom } from './counterparts';
import { cyclesNear, lastCycleUpTo, pausesOf } from './cycles';
import type { endOf, Outcome } from './edit';
import { cutBefore, endless, withPauses } from './periods';
import { dateAfter, dateFrom } from './series';

export interface Redating extends Pick<Outcome, 'successorOf'> {
  /** The first of the old dates to give way. */
  from: Day;
  /** The new dates. Their first is later than every date that stays. */
  series: Series;
  end: ReturnType<typeof endOf>;
  today: Day;
}

/** A later price stays with its cycle where there is one, and otherwise with its day. */
function newPeriods(bill: BillRecord, { from, series, successorOf }: Redating): Period[] {
  const [earlier, replaced] = cutBefore(bill.periods, from);
  const first = series.firstDueDate;
  const followsCycles = keepsRhythmFrom(bill, from, series);
  const startOf = (period: Period): Day =>
    (followsCycles ? successorOf(dateFrom(period, period.startsOn)) : null) ?? period.startsOn;
  return withPauses(
    replaced.reduce((periods, period, index) => {
      const startsOn = index === 0 ? first : laterOf(first, earlierOf(startOf(period), LAST_DAY));
      return [...cutBefore(periods, startsOn)[0], { ...period, ...series, startsOn, endsOn: null }];
    }, earlier),
    pausesOf(bill),
  );
}

/** Where each date with payments goes. No two share a place, so none is lost or settled twice. */
function placesOf(payments: readonly Payment[], { series, successorOf }: Redating): Map<Day, Day> {
  const moves = [...new Set(payments.map(({ dueDate }) => dueDate))]
    .sort()
    .map((day) => ({ day, successor: successorOf(day) }));
  const taken = new Set(moves.flatMap(({ day, successor }) => (successor === null ? day : [])));
  const places = new Map<Day, Day>();
  for (const { day, successor } of moves) {
    if (successor === null) continue;
    let place = successor;
    while (taken.has(place)) place = dateAfter(series, place);
    if (!isDay(place)) throw new Refusal('outOfRange');
    taken.add(place);
    places.set(day, place);
  }
  return places;
}

/** Autopay recorded its payment on the due day only for want of a better one, so that day moves too. */
function movedPayment(payment: Payment, dueDate: Day, today: Day): Payment {
  if (dueDate === payment.dueDate) return payment;
  const isUntouched = payment.isAutomatic && !payment.isCorrected;
  return withOutcome(payment, {
    dueDate,
    paidDate: isUntouched ? earlierOf(dueDate, today) : payment.paidDate,
  });
}

/** The nearest last day that keeps the same cycles inside the bill's life. */
function carriedEnd(bill: BillRecord, endsOn: Day, { series, successorOf }: Redating): Day {
  const oldLast = lastCycleUpTo(bill, endsOn);
  const last = oldLast && successorOf(oldLast);
  if (!last) return endsOn;
  const end =
    oldLast === endsOn ? last : earlierOf(laterOf(endsOn, last), addDays(dateAfter(series, last), -1));
  if (!isDay(end)) throw new Refusal('outOfRange');
  return end;
}

/** The nearest start that leaves the same cycles to autopay. It is never ahead of today. */
function carriedAutopay(bill: BillRecord, start: Day, { successorOf, today }: Redating): Day {
  const byHand = lastCycleUpTo(bill, addDays(start, -1));
  const automatic = cyclesNear(bill, addDays(start, -1)).find((cycle) => cycle >= start);
  const lastByHand = byHand && successorOf(byHand);
  const earliest = lastByHand ? laterOf(start, earlierOf(addDays(lastByHand, 1), today)) : start;
  return earlierOf(earliest, (automatic && successorOf(automatic)) ?? earliest);
}

/** Puts a bill on new dates, with everything that hangs on the old ones. Pauses stay where they are. */
export function redate({ bill, payments }: BillLedger, redating: Redating): BillLedger {
  const { from, series, successorOf, end, today } = redating;
  const { endsOn, autopayFrom } = bill;
  if (!isDay(series.firstDueDate)) throw new Refusal('outOfRange');
  const periods = newPeriods(bill, redating);
  const places = placesOf(payments, redating);
  const followsCycles = keepsRhythmFrom(bill, from, series);

  function placeOf(day: Day): Day[] {
    const place = places.get(day) ?? successorOf(day) ?? day;
    return day < from || countDueDates(endless(periods), { from: place, to: place }) > 0 ? [place] : [];
  }
  // Where several dates become one, the earliest's amount is written last.
  const dateAmounts = Object.entries(bill.dateAmounts)
    .reverse()
    .flatMap(([day, amount]) => placeOf(day).map((place): [Day, number] => [place, amount]));
  const keptEnd = endsOn && followsCycles && end === 'carried' ? carriedEnd(bill, endsOn, redating) : endsOn;

  return {
    bill: {
      ...bill,
      periods,
      endsOn: end === 'once' ? series.firstDueDate : keptEnd,
      dateAmounts: Object.fromEntries([...new Map(dateAmounts)].sort()),
      autopayFrom: autopayFrom && followsCycles ? carriedAutopay(bill, autopayFrom, redating) : autopayFrom,
      autopayDeclined: [...new Set(bill.autopayDeclined.flatMap(placeOf))].sort(),
    },
    payments: payments.map((payment) =>
      movedPayment(payment, places.get(payment.dueDate) ?? payment.dueDate, today),
    ),
  };
}
