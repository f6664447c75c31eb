import type { Bill } from '../bills/bill';
import type { Series } from '../bills/repeat';
import { openDateOn, openDates } from '../bills/schedule';
import { periodOn, type Period } from '../bills/timeline';
import { addDays, daysBetween, earlierOf, FIRST_DAY, type Day } from '../calendar/day';
import { billOf, type BillLedger } from '../ledger/ledger';
import type { Money } from '../money/money';
import { counterparts, keepsRhythmFrom } from './counterparts';
import { cyclesStart, editedPeriod, lastCycleUpTo, nearestCycle } from './cycles';
import {
  changesDates,
  changesPrice,
  editedSeries,
  endOf,
  NOTHING_MOVES,
  withEnd,
  type BillEdit,
  type Outcome,
} from './edit';
import { cutBefore, runAround } from './periods';
import { redate } from './redate';
import { correctPrice, isSamePrice, relabel } from './reprice';
import {
  dateAfter,
  dateFrom,
  daysOf,
  isSameSeries,
  nearestDate,
  sameTurn,
  seriesFrom,
  startingOn,
} from './series';

export interface Correction {
  /** In place of the one that follows from the typed date. */
  firstDate?: Day;
  /** An open date on earlier terms, from which on all is corrected. Null for none. */
  reachBackTo?: Day | null;
}

const isSameCurrency = (a: Money, b: Money): boolean => a.currency === b.currency;

/** The first period of the time for which the bill has had what is being corrected. */
function startOfRun(bill: Bill, today: Day, isAlike: (a: Period, b: Period) => boolean): Period {
  const period = editedPeriod(bill, today);
  return runAround(bill.periods, period, isAlike)[0] ?? period;
}

/** The open dates that a correction leaves as they are, unless it is told to reach back to them. */
function datesOnEarlierTerms(bill: Bill, edit: BillEdit, today: Day): Day[] {
  const isAlike = (a: Period, b: Period): boolean =>
    (!edit.amount || isSamePrice(a, b)) &&
    (!edit.currency || isSameCurrency(a, b)) &&
    (!changesDates(edit) || isSameSeries(a, b));
  return openDates(bill, { to: addDays(startOfRun(bill, today, isAlike).startsOn, -1) }).map(
    ({ dueDate }) => dueDate,
  );
}

/** How far back the edit itself reaches. Typing over an open date on earlier terms is a way of including it. */
function impliedReach(bill: Bill, { date, isAmountForAll }: BillEdit, today: Day): Day | null {
  if (isAmountForAll) return bill.nextDueDate;
  if (!date) return null;
  const replaced = nearestCycle(bill, date.dueDate);
  const isEarlier = replaced < startOfRun(bill, today, isSameSeries).startsOn;
  return isEarlier && openDateOn(bill, replaced) ? replaced : null;
}

/** The first date that a correction of the dates replaces. */
function firstReplaced(bill: Bill, reachBackTo: Day | null, today: Day): Day {
  const period = startOfRun(bill, today, isSameSeries);
  const first = dateFrom(period, cyclesStart(bill, period));
  return earlierOf(first, reachBackTo ?? first);
}

/** The last date that stays, which the corrected ones must follow. */
const lastKept = (bill: Bill, replaced: Day): Day | undefined => lastCycleUpTo(bill, addDays(replaced, -1));

function suggestedFirstDate(bill: Bill, typed: Series, replaced: Day): Day {
  const { firstDueDate } = typed;
  const counterpart = nearestCycle(bill, firstDueDate);
  const shifts =
    keepsRhythmFrom(bill, replaced, typed) && daysOf(typed).length < 2 && counterpart >= replaced;
  if (shifts) return nearestDate(typed, addDays(replaced, daysBetween(counterpart, firstDueDate)));
  const nearest = nearestDate(typed, sameTurn(periodOn(bill, replaced), replaced, typed));
  return lastKept(bill, replaced) ? nearest : earlierOf(nearest, firstDueDate);
}

function correctedSeries(
  bill: Bill,
  edit: BillEdit,
  replaced: Day,
  firstDate: Day | undefined,
  today: Day,
): Series {
  const typed = editedSeries(editedPeriod(bill, today), edit, replaced);
  const isGiven = !edit.date || endOf(bill, edit) === 'once';
  const series = firstDate
    ? seriesFrom(typed, firstDate)
    : startingOn(typed, isGiven ? typed.firstDueDate : suggestedFirstDate(bill, typed, replaced));
  const kept = lastKept(bill, replaced);
  return kept && series.firstDueDate <= kept ? startingOn(series, dateAfter(series, kept)) : series;
}

function withCorrectedPrice(
  ledger: BillLedger,
  edit: BillEdit,
  current: Period,
  reach: Day | null,
): BillLedger {
  const { bill, payments } = ledger;
  const periods = reach ? cutBefore(bill.periods, reach).flat() : bill.periods;
  const corrects = (isAlike: (a: Money, b: Money) => boolean, period: Period): boolean =>
    (reach !== null && period.startsOn >= reach) ||
    runAround(bill.periods, current, isAlike).includes(periodOn(bill, period.startsOn));
  return correctPrice({ bill: { ...bill, periods }, payments }, (period) => {
    if (edit.amount && corrects(isSamePrice, period)) return edit.amount;
    return edit.currency && corrects(isSameCurrency, period) ? relabel(period, edit.currency) : period;
  });
}

/** What the person can still decide about a correction. `reach` is their choice so far. */
export function choicesOf(
  stored: BillLedger,
  edit: BillEdit,
  reach: Correction['reachBackTo'],
  today: Day,
): { earlierDates: Day[]; reachBackTo: Day | null; earliestFirstDate: Day } {
  const bill = billOf(withEnd(stored, edit));
  const reachBackTo = reach === undefined ? impliedReach(bill, edit, today) : reach;
  const kept = lastKept(bill, firstReplaced(bill, reachBackTo, today));
  return {
    earlierDates: datesOnEarlierTerms(bill, edit, today),
    reachBackTo,
    earliestFirstDate: kept ? addDays(kept, 1) : FIRST_DAY,
  };
}

/** Each thing that the edit changes was wrong from the day that the bill first had it. */
export function fixMistake(stored: BillLedger, edit: BillEdit, correction: Correction, today: Day): Outcome {
  const ended = withEnd(stored, edit);
  const bill = billOf(ended);
  const { firstDate, reachBackTo = impliedReach(bill, edit, today) } = correction;
  const priced = changesPrice(edit)
    ? withCorrectedPrice(ended, edit, editedPeriod(bill, today), reachBackTo)
    : ended;
  const from = firstReplaced(bill, reachBackTo, today);
  if (!changesDates(edit)) return { ledger: priced, startsOn: from, successorOf: NOTHING_MOVES };

  const series = correctedSeries(bill, edit, from, firstDate, today);
  const successorOf = counterparts(priced.bill, from, series);
  const end = endOf(stored.bill, edit);
  return {
    ledger: redate(priced, { from, series, successorOf, end, today }),
    startsOn: series.firstDueDate,
    successorOf,
  };
}
