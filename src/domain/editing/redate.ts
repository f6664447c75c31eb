// Puts a bill on a new series from one of its dates on. Counted from there, the k-th date becomes the new k-th date.
import { cutBefore, everyDateOf, pausesOf, withGap } from '../bills/periods';
import { keepsRhythm } from '../bills/repeat';
import type { Series } from '../bills/series';
import {
  countDueDates,
  dueDateOn,
  endless,
  lastDueDateBy,
  lastPeriod,
  nthDueDate,
  offWeekend,
  unmovedDateOf,
  type Period,
  type Timeline,
} from '../bills/timeline';
import { addDays, earlierOf, LAST_DAY, laterOf, type Day } from '../calendar/day';
import { settledDatesOf, type BillLedger } from '../ledger/ledger';
import { DateRefusal, Refusal } from '../ledger/refusal';
import { carry, type Places } from './carry';
import { roomAround } from './moveDate';

export interface Redating {
  /** The first date to give way, before any move. */
  from: Day;
  /** Its first date takes the place of `from`. */
  series: Series;
  /** It corrects a mistake. Otherwise what was settled on the old repeat has no place in a new one, and stays. */
  isCorrection: boolean;
}

/** Pairs two runs of dates by their count. */
function placesBetween(old: Timeline, next: Timeline): Places {
  const placeAfter = (count: number): Day | undefined => nthDueDate(next, count)?.dueDate;
  return {
    placeOf(day) {
      const place = dueDateOn(old, day) ? placeAfter(countDueDates(old, { to: day }) - 1) : day;
      if (!place && lastPeriod(next).repeatUnit !== 'once') throw new Refusal('outOfRange');
      return place ?? day;
    },
    sameDatesUpTo(day) {
      const count = countDueDates(old, { to: day });
      const [last, following] = [placeAfter(count - 1), placeAfter(count)];
      if (last && dueDateOn(old, day)) return last;
      return earlierOf(laterOf(day, last ?? day), following ? addDays(following, -1) : LAST_DAY);
    },
  };
}

const partFrom = ({ periods, movedDates }: Timeline, day: Day): Timeline =>
  endless({ periods: cutBefore(periods, day)[1], movedDates });

const unmoved = (periods: Period[]): Timeline =>
  endless({ periods: periods.map((period) => ({ ...period, onWeekend: 'stay' })), movedDates: {} });

/** The new first date must follow all that stays: the bill's earlier dates, and any other that has a payment. */
function requireAfterPrevious({ bill, payments }: BillLedger, { from, series }: Redating): void {
  const last = lastDueDateBy(endless({ ...bill, periods: cutBefore(bill.periods, from)[0] }), LAST_DAY);
  const replaced = nthDueDate(partFrom(everyDateOf(bill), from), 0)?.dueDate ?? from;
  const previous = [
    ...(last ? [last.dueDate, unmovedDateOf(last)] : []),
    ...payments.map(({ dueDate }) => dueDate).filter((day) => day < replaced),
  ].reduce(laterOf, '');
  const first = series.firstDueDate;
  if (earlierOf(first, offWeekend(series, first)) <= previous)
    throw new DateRefusal({ kind: 'tooEarly', previous });
}

/** The earlier periods, and then each later price on the new series. Pauses stay on their days. */
function newPeriods(
  { bill }: BillLedger,
  { from, series }: Redating,
  lastDayFor: (day: Day) => Day,
): Period[] {
  const first = series.firstDueDate;
  const pauses = pausesOf(bill).filter(({ resumesOn }) => resumesOn > from);
  const [earlier] = cutBefore(bill.periods, earlierOf(from, first));
  const periods = partFrom(bill, from).periods.reduce((before, period, index) => {
    const isFromFirst = index === 0 && (period.startsOn === from || pauses[0]?.resumesOn === period.startsOn);
    const startsOn = isFromFirst
      ? first
      : laterOf(first, addDays(lastDayFor(addDays(period.startsOn, -1)), 1));
    return [...cutBefore(before, startsOn)[0], { ...period, ...series, startsOn, endsOn: null }];
  }, earlier);
  return pauses.reduce(withGap, periods);
}

/** A later date that was moved by hand keeps its day, as long as that is still between its neighbours. */
function withMoves(
  periods: Period[],
  moves: Timeline['movedDates'],
  redating: Redating,
  places?: Places,
): Timeline {
  const { from, series } = redating;
  const inOrder = Object.entries(moves).sort();
  const earlier = endless({ periods, movedDates: Object.fromEntries(inOrder.filter(([day]) => day < from)) });
  const later = inOrder.filter(([day]) => day > from || (day === from && series.firstDueDate === from));
  return later.reduce((timeline, [day, movedTo]) => {
    const place = places?.placeOf(day);
    if (!place || !dueDateOn(unmoved(everyDateOf(timeline).periods), place)) return timeline;
    const room = roomAround(timeline, offWeekend(series, place));
    const fits = room.from <= movedTo && movedTo <= room.to;
    return fits ? { ...timeline, movedDates: { ...timeline.movedDates, [place]: movedTo } } : timeline;
  }, earlier);
}

/** With the same rhythm, the end and later prices stay with their dates. With another, they stay on their days. */
export function redate(
  ledger: BillLedger,
  redating: Redating,
  today: Day,
): BillLedger & Pick<Places, 'placeOf'> {
  const { bill, payments } = ledger;
  const { from, series, isCorrection } = redating;
  requireAfterPrevious(ledger, redating);

  const isSameRhythm = partFrom(bill, from).periods.every((period) => keepsRhythm(period, series));
  // Where dates pair off, those inside a pause count too, so that its edge shifts no later payment.
  const countedFrom = (timeline: Timeline, day: Day): Timeline =>
    partFrom(isSameRhythm ? everyDateOf(timeline) : timeline, day);
  const old = countedFrom(bill, from);
  const plain = { ...lastPeriod(bill), ...series, startsOn: series.firstDueDate };
  const unmovedPlaces = isSameRhythm ? placesBetween(unmoved(old.periods), unmoved([plain])) : undefined;
  const lastDayFor = (day: Day): Day => unmovedPlaces?.sameDatesUpTo(day) ?? day;
  const timeline = withMoves(
    newPeriods(ledger, redating, lastDayFor),
    bill.movedDates,
    redating,
    unmovedPlaces,
  );

  const places = placesBetween(old, countedFrom(timeline, series.firstDueDate));
  const staying = isSameRhythm || isCorrection ? undefined : settledDatesOf(payments);
  const placeOf = (day: Day): Day => (staying?.has(day) ? day : places.placeOf(day));
  const { periods, movedDates } = timeline;
  const redated = { ...bill, periods, movedDates, endsOn: bill.endsOn && lastDayFor(bill.endsOn) };
  const sameDatesUpTo = isSameRhythm ? places.sameDatesUpTo : (day: Day): Day => day;
  return { ...carry({ bill: redated, payments }, { placeOf, sameDatesUpTo }, today), placeOf };
}
