// A typed row that names a stored bill. What it says anew applies from now on, as a change from a date does in the editor.
import type { BillRecord } from '../bills/bill';
import { isFinished } from '../bills/present';
import { repeatOf, type Repeat } from '../bills/repeat';
import { dateFrom } from '../bills/series';
import { dateUnmovedOn, dueDateOn, endless, lastPeriod } from '../bills/timeline';
import { isDay, type Day } from '../calendar/day';
import type { BillEdit } from '../editing/edit';
import { editBill } from '../editing/editBill';
import { amend, type BillLedger, type LedgerRule } from '../ledger/ledger';
import { billOf } from '../ledger/standing';
import { isSameValue } from '../shared/sameValue';

const rhythmOf = ({ repeatUnit, repeatEvery, daysOfMonth }: Repeat): string =>
  [repeatUnit, repeatEvery, daysOfMonth?.length === 2 && daysOfMonth].join();

/** A list may count all of a bill's instalments, or those left. Where it agrees with neither, its last date decides. */
function newEnd(stored: BillLedger, typed: BillRecord, today: Day): BillEdit {
  const { endsOn, instalments, lastInstalment } = billOf(stored);
  // Beside a date that has passed, the count may or may not include it, which was settled when it was stored.
  const isSettled =
    instalments !== null && (typed.instalments === instalments || lastPeriod(typed).firstDueDate <= today);
  const last = isSettled ? null : billOf({ bill: typed, payments: [] }).lastInstalment;
  if (last && last !== lastInstalment && last !== endsOn) return { endsOn: last, instalments: null };
  return typed.endsOn !== null && typed.endsOn !== endsOn ? { endsOn: typed.endsOn } : {};
}

function newTerms(stored: BillLedger, typed: BillRecord, today: Day): BillEdit {
  const { bill } = stored;
  const [old, next] = [lastPeriod(bill), lastPeriod(typed)];
  const { amount, currency } = next;
  const coming = dateFrom(next, today);
  const isKnownDate =
    !isDay(coming) || Boolean(dueDateOn(endless(bill), coming) ?? dateUnmovedOn(bill, coming));
  // A row that says nothing of months or weekdays leaves the bill's as they are.
  const hasNewRule = (['months', 'weekdayOfMonth'] as const).some(
    (rule) => next[rule] && !isSameValue(next[rule], old[rule]),
  );
  const hasNewRepeat = hasNewRule || rhythmOf(old) !== rhythmOf(next);
  return {
    ...((old.amount !== amount || old.currency !== currency) && { amount: { amount, currency } }),
    ...(hasNewRepeat && { repeat: repeatOf(next) }),
    ...((hasNewRepeat || !isKnownDate) && isDay(coming) && { nextDate: coming }),
    ...newEnd(stored, typed, today),
    ...(typed.autopayFrom !== null && bill.autopayFrom === null && { autopay: 'fromToday' }),
  };
}

/** Undefined when the row says nothing new. */
export function updateFor(
  stored: BillLedger,
  typed: BillRecord,
  today: Day,
  saysManual: boolean,
): LedgerRule | undefined {
  const { bill } = stored;
  if (isFinished(billOf({ bill: typed, payments: [] }), today) && lastPeriod(typed).repeatUnit !== 'once')
    return isFinished(billOf(stored), today) ? undefined : editBill({ endsOn: today });

  const terms = newTerms(stored, typed, today);
  if (saysManual && bill.autopayFrom !== null) terms.autopay = 'off';
  const pauses = typed.pausedOn !== null && bill.pausedOn === null;
  const hasOtherNotes = typed.notes !== '' && bill.notes !== '' && typed.notes !== bill.notes;
  if (Object.keys(terms).length === 0 && !pauses && !hasOtherNotes) return undefined;
  const edit = editBill({ ...terms, startsLater: true, details: { notes: typed.notes || bill.notes } });
  return (ledger, context) => amend(edit(ledger, context), pauses ? { pausedOn: today } : {}, context);
}
