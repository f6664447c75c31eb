import { openDates } from '../bills/schedule';
import { currentPeriod, cutAfter, withGap } from '../bills/timeline';
import { addDays, earlierOf, FIRST_DAY, laterOf, type Day } from '../calendar/day';
import { recordPayments } from '../payments/paying';
import { amend, billOf, type LedgerRule } from './ledger';

export const pauseBill: LedgerRule = (ledger, context) =>
  amend(ledger, { pausedOn: ledger.bill.pausedOn ?? context.today }, context);

export const resumeBill: LedgerRule = (ledger, context) => {
  const { periods, pausedOn } = ledger.bill;
  if (pausedOn === null) return ledger;
  return amend(ledger, { periods: withGap(periods, pausedOn, context.today), pausedOn: null }, context);
};

/** Nothing after today is owed. The dates that are still open stay owed, or are skipped. */
export const cancelBill =
  (openOnes: 'keep' | 'skip'): LedgerRule =>
  (ledger, context) => {
    const { today } = context;
    const { pausedOn, endsOn } = ledger.bill;
    const ended = amend(
      ledger,
      { endsOn: earlierOf(today, earlierOf(pausedOn ?? today, endsOn ?? today)), pausedOn: null },
      context,
    );
    if (openOnes === 'keep') return ended;
    const skips = openDates(billOf(ended), {}).map(({ dueDate }) => ({ dueDate, paidDate: null }));
    return recordPayments(skips)(ended, context);
  };

/** A bill that has ended goes on from today: on its old terms, or as one more single date. */
export const restartBill =
  (how: 'repeating' | 'once'): LedgerRule =>
  (ledger, context) => {
    const bill = billOf(ledger);
    const { today } = context;
    if (bill.endsOn === null && bill.instalments === null) return ledger;
    const hasInstalmentsLeft = bill.instalments !== null && bill.paidCount < bill.instalments;
    const instalments = hasInstalmentsLeft ? bill.instalments : null;
    // What it still owes stays owed. Past that and its last settled date, nothing has been owed since.
    const lastOpen = openDates(bill, {}).pop()?.dueDate;
    const lastOwed = [bill.lastSettledDate, lastOpen].reduce<Day>(
      (last, day) => laterOf(last, day ?? last),
      addDays(FIRST_DAY, -1),
    );
    const end = earlierOf(lastOwed, bill.endsOn ?? lastOwed);
    if (how === 'repeating')
      return amend(
        ledger,
        { periods: withGap(bill.periods, end, today), endsOn: null, instalments },
        context,
      );
    const day = laterOf(today, addDays(lastOwed, 1));
    const single = { ...currentPeriod(bill), firstDueDate: day, startsOn: day, daysOfMonth: null };
    return amend(
      ledger,
      { periods: [...cutAfter(bill.periods, end)[0], single], endsOn: day, instalments },
      context,
    );
  };
