// A typed row that names a stored bill. What it says anew applies from now on, as a change from a date does in the editor.
import type { Bill, BillRecord } from '../bills/bill';
import { isFinished } from '../bills/present';
import { repeatOf, type Repeat } from '../bills/repeat';
import { openDates } from '../bills/schedule';
import { dateFrom } from '../bills/series';
import { dateUnmovedOn, dueDateOn, endless, lastPeriod, unmovedDateOf } from '../bills/timeline';
import { isDay, laterOf, type Day } from '../calendar/day';
import type { BillEdit } from '../editing/edit';
import { editBill } from '../editing/editBill';
import { amend, type BillLedger, type LedgerRule } from '../ledger/ledger';
import { resumeBill } from '../ledger/lifecycle';
import { billOf } from '../ledger/standing';
import { isSameValue } from '../shared/sameValue';
import { foldForSearch } from '../text/text';
import { EMPTY_CELL } from './questions';
import { hasLeftAutopay } from './readAutopay';
import type { ListedBill } from './readListedBill';
import { repeatsForever } from './readRemarks';
import type { Row } from './row';

const rhythmOf = ({ repeatUnit, repeatEvery, daysOfMonth }: Repeat): string =>
  [repeatUnit, repeatEvery, daysOfMonth?.length === 2 && daysOfMonth].join();

/** A list may count all of a bill's instalments, or those left. Where it agrees with neither, its last date decides. */
function newEnd(stored: Bill, typed: Bill, today: Day, isPutOff: boolean): BillEdit {
  const typedLast = typed.lastInstalment;
  // The dates passed over may have been paid, so the stored count would run too long.
  if (isPutOff && typedLast) return { endsOn: typedLast, instalments: null };
  const { endsOn, instalments, lastInstalment } = stored;
  // Beside a date that has passed, the count may or may not include it, which was settled when it was stored.
  const isSettled =
    instalments !== null && (typed.instalments === instalments || lastPeriod(typed).firstDueDate <= today);
  const last = isSettled ? null : typedLast;
  if (last && last !== lastInstalment && last !== endsOn) return { endsOn: last, instalments: null };
  return typed.endsOn !== null && typed.endsOn !== endsOn ? { endsOn: typed.endsOn } : {};
}

function newTerms(bill: Bill, typed: Bill, today: Day): BillEdit {
  const [old, next] = [lastPeriod(bill), lastPeriod(typed)];
  const { amount, currency } = next;
  const coming = dateFrom(next, laterOf(today, next.firstDueDate));
  const isKnownDate =
    !isDay(coming) || Boolean(dueDateOn(endless(bill), coming) ?? dateUnmovedOn(bill, coming));
  const [open] = openDates(bill, { from: today, max: 1 });
  const isPutOff = open !== undefined && unmovedDateOf(open) >= today && unmovedDateOf(open) < coming;
  // A row that says nothing of months or weekdays leaves the bill's as they are.
  const hasNewRule = (['months', 'weekdayOfMonth'] as const).some(
    (rule) => next[rule] && !isSameValue(next[rule], old[rule]),
  );
  const hasNewRepeat = hasNewRule || rhythmOf(old) !== rhythmOf(next);
  return {
    ...((old.amount !== amount || old.currency !== currency) && { amount: { amount, currency } }),
    ...(hasNewRepeat && { repeat: repeatOf(next) }),
    ...((hasNewRepeat || isPutOff || !isKnownDate) && isDay(coming) && { nextDate: coming }),
    ...newEnd(bill, typed, today, isPutOff),
  };
}

/** An empty end may have been cleared in the list, or the end may have been set only in the app. */
function clearedEnd({ endsOn }: Bill, typed: Bill, row: Row): BillEdit {
  if (endsOn === null || !repeatsForever(typed) || !row.hasColumn('ends_on')) return {};
  const subject = {
    topic: 'word' as const,
    word: row.cell('ends_on') ?? EMPTY_CELL,
    header: row.header('ends_on'),
  };
  const answer = row.ask(`cleared-${typed.id}`, subject, [`until ${endsOn}`, 'endless']);
  return answer === 'endless' ? { endsOn: null } : {};
}

function newAutopay(stored: Bill, typed: Bill, row: Row): BillEdit {
  if (stored.autopayFrom === null) return typed.autopayFrom === null ? {} : { autopay: 'fromToday' };
  return typed.autopayFrom === null && hasLeftAutopay(row) ? { autopay: 'off' } : {};
}

const saysActive = ({ row, bill, status }: ListedBill): boolean =>
  bill.pausedOn === null && (status === 'active' || row.isYes('active') === true);

/** Undefined when the row says nothing new. */
export function updateFor(
  stored: BillLedger,
  record: BillRecord,
  listed: ListedBill,
): LedgerRule | undefined {
  const { today } = listed.row.reader;
  const [bill, typed] = [billOf(stored), billOf({ bill: record, payments: [] })];
  if (isFinished(typed, today) && lastPeriod(typed).repeatUnit !== 'once')
    return isFinished(bill, today) ? undefined : editBill({ endsOn: today });

  const terms = {
    ...newTerms(bill, typed, today),
    ...clearedEnd(bill, typed, listed.row),
    ...newAutopay(bill, typed, listed.row),
  };
  const pauses = typed.pausedOn !== null && bill.pausedOn === null;
  const resumes = saysActive(listed) && bill.pausedOn !== null;
  const isRenamed = foldForSearch(typed.name) !== foldForSearch(bill.name);
  const hasOtherNotes = typed.notes !== '' && bill.notes !== '' && typed.notes !== bill.notes;
  if (Object.keys(terms).length === 0 && !pauses && !resumes && !isRenamed && !hasOtherNotes)
    return undefined;
  const details = { name: isRenamed ? typed.name : bill.name, notes: typed.notes || bill.notes };
  const edit = editBill({ ...terms, startsLater: true, details });
  return (ledger, context) =>
    amend(
      edit(resumes ? resumeBill(ledger, context) : ledger, context),
      pauses ? { pausedOn: today } : {},
      context,
    );
}

/** The stored bill has finished, and the row goes on past it. That is a new start, and no change to the old bill. */
export function startsAgain(stored: BillLedger, typed: BillRecord, today: Day): boolean {
  if (!isFinished(billOf(stored), today)) return false;
  const [coming] = openDates(billOf({ bill: typed, payments: [] }), { from: today, max: 1 });
  return coming !== undefined && !stored.payments.some(({ dueDate }) => dueDate === coming.dueDate);
}
