// Pausing, ending and restarting a bill.
import type { Bill } from '../bills/bill';
import { nextCancelDay } from '../bills/cancelBy';
import { hasEnd } from '../bills/cost';
import { cutAfter, everyDateOf, firstDayHolding, withGap } from '../bills/periods';
import { instalmentsPutOff, presentTerms, usualAmount } from '../bills/present';
import { openDateOn, openDates, owedIn, type Occurrence } from '../bills/schedule';
import { canStartOn, dateFrom, seriesOf, startingOn } from '../bills/series';
import { dueDates, endless, lastDayHolding, MAX_INSTALMENTS, unmovedDateOf } from '../bills/timeline';
import { addDays, earlierOf, FIRST_DAY, LAST_DAY, laterOf, type Day } from '../calendar/day';
import type { Money } from '../money/money';
import { sumOf } from '../money/rounding';
import { recordPayments, type PaymentEntry } from '../payments/paying';
import { keepingPaidDates, withAccounts } from './account';
import { amend, type BillLedger, type LedgerRule, type WriteContext } from './ledger';
import { DateRefusal, Refusal } from './refusal';
import { billOf } from './standing';

export const pauseBill: LedgerRule = (ledger, context) =>
  amend(ledger, { pausedOn: ledger.bill.pausedOn ?? lastDayHolding(ledger.bill, context.today) }, context);

export const resumeBill: LedgerRule = (ledger, context) => {
  const { bill } = ledger;
  if (bill.pausedOn === null) return ledger;
  const gap = { lastOwed: bill.pausedOn, resumesOn: firstDayHolding(bill, context.today) };
  return keepingPaidDates(amend(ledger, { periods: withGap(bill.periods, gap), pausedOn: null }, context));
};

/** The answer "Keep" to a last day for cancelling: a yearly one moves on, and any other is done with. */
export const keepPastCancelDay =
  (day: Day): LedgerRule =>
  (ledger, context) =>
    amend(ledger, { cancelBy: nextCancelDay(billOf(ledger), addDays(day, 1)) }, context);

const partPaidDates = (bill: Bill): Occurrence[] =>
  Object.keys(bill.partPaid)
    .sort()
    .flatMap((day) => openDateOn(bill, day) ?? []);

/** Today, or the due date of one that has been put off from today or before. */
function lastDayOwedAtEnd(bill: Bill, today: Day): Day {
  // Each one that was moved by hand, and one off a weekend.
  const mostPutOff = Object.keys(bill.movedDates).length + 1;
  const coming = dueDates(bill, { from: addDays(today, 1), max: mostPutOff });
  return coming.filter((date) => unmovedDateOf(date) <= today).pop()?.dueDate ?? today;
}

/** What ending the bill has to ask about: the open dates that have come or were put off, and later ones that are part-paid. */
export function openAtEnd(bill: Bill, today: Day): Occurrence[] {
  const to = lastDayOwedAtEnd(bill, today);
  return [...openDates(bill, { to }), ...partPaidDates(bill).filter(({ dueDate }) => dueDate > to)];
}

/** Ends the bill with `day`, or with a later date that is part-paid. Open dates other than `kept` are skipped. */
function endWith(
  ledger: BillLedger,
  day: Day,
  kept: readonly Occurrence[],
  context: WriteContext,
): BillLedger {
  const bill = billOf(ledger);
  // A skip uses up no instalment, so the end must not lie past the last one.
  const last = earlierOf(
    laterOf(day, partPaidDates(bill).pop()?.dueDate ?? day),
    bill.lastInstalment ?? LAST_DAY,
  );
  const endsOn = [bill.pausedOn ?? LAST_DAY, bill.endsOn ?? LAST_DAY, lastDayHolding(bill, last)].reduce(
    earlierOf,
  );
  const keptDays = new Set(kept.map(({ dueDate }) => dueDate));
  const skips = openDates(bill, { to: last })
    .filter(({ dueDate }) => !keptDays.has(dueDate))
    .map(({ dueDate }) => ({ dueDate, paidDate: null }));
  return recordPayments(skips)(
    amend(ledger, { endsOn, endedOn: context.today, pausedOn: null }, context),
    context,
  );
}

/** No later date is owed. Those of `openAtEnd` stay owed, or are skipped. */
export const endBill =
  (openOnes: 'keep' | 'skip'): LedgerRule =>
  (ledger, context) => {
    const [bill, { today }] = [billOf(ledger), context];
    return endWith(
      ledger,
      lastDayOwedAtEnd(bill, today),
      openOnes === 'keep' ? openAtEnd(bill, today) : [],
      context,
    );
  };

/** Whether one payment covers all that is left of a bill that has an end, and several dates to go. */
export function paysOff(bill: Bill, paid: Money, today: Day): boolean {
  if (!hasEnd(bill)) return false;
  const { count, amounts } = owedIn(bill, {});
  const putOff = instalmentsPutOff(bill);
  const left = sumOf(amounts.map(({ amount }) => amount)) + putOff * usualAmount(bill, today).amount;
  return (
    count + putOff > 1 && amounts.every(({ currency }) => currency === paid.currency) && paid.amount >= left
  );
}

/** Records the payment, and finishes the bill with it. */
export const payOff =
  (entry: PaymentEntry): LedgerRule =>
  (ledger, context) =>
    endWith(withAccounts(recordPayments([entry])(ledger, context)), entry.dueDate, [], context);

export interface Restart {
  /** Before any move off a weekend. */
  dueDate: Day;
  endsOn: Day | null;
  /** How many more. */
  instalments: number | null;
}

/** The last date that a bill which has ended owes, or has settled. */
const lastDateOf = (bill: Bill): Day =>
  [bill.lastSettledDate, openDates(bill, {}).pop()?.dueDate].reduce<Day>(
    (last, day) => laterOf(last, day ?? last),
    addDays(FIRST_DAY, -1),
  );

/** The day that the old repeat would give next, for the person to accept or change. */
export function nextDateOnRestart(bill: Bill, today: Day): Day {
  const from = laterOf(today, addDays(lastDayHolding(bill, lastDateOf(bill)), 1));
  const terms = presentTerms(bill, today);
  return terms.repeatUnit === 'once' ? from : dateFrom(terms, from);
}

/** Those paid or still owed, to which a restart adds. */
export const instalmentsUsed = (bill: Bill): number =>
  bill.instalmentsBefore + bill.paidCount + owedIn(bill, {}).count;

/** A bill that has ended goes on from the given date. What it still owes stays owed, and nothing is for the time between. */
export const restartBill =
  ({ dueDate, endsOn, instalments: more }: Restart): LedgerRule =>
  (ledger, context) => {
    const bill = billOf(ledger);
    const terms = presentTerms(bill, context.today);
    const previous = lastDateOf(bill);
    const lastDay = earlierOf(
      lastDayHolding(everyDateOf(bill), previous),
      bill.pausedOn ?? bill.endsOn ?? LAST_DAY,
    );
    if (!canStartOn(terms, dueDate)) throw new DateRefusal({ kind: 'offRules' });
    if (endsOn !== null && endsOn < dueDate) throw new DateRefusal({ kind: 'afterEnd' });

    const series =
      dateFrom(terms, dueDate) === dueDate ? startingOn(terms, dueDate) : seriesOf(terms, dueDate);
    const period = { ...terms, ...series, startsOn: dueDate, endsOn: null };
    const movedDates = Object.fromEntries(Object.entries(bill.movedDates).filter(([day]) => day <= lastDay));
    const [first] = dueDates(endless({ periods: [period], movedDates }), { max: 1 });
    if (dueDate <= lastDay || !first || first.dueDate <= previous)
      throw new DateRefusal({ kind: 'tooEarly', previous: laterOf(previous, lastDay) });

    const instalments = more && instalmentsUsed(bill) + more;
    if ((instalments ?? 0) > MAX_INSTALMENTS) throw new Refusal('outOfRange');
    const periods = [...cutAfter(bill.periods, lastDay)[0], period];
    const fields = { periods, movedDates, endsOn, instalments, endedOn: null, pausedOn: null };
    return keepingPaidDates(amend(ledger, fields, context));
  };
