import fc from 'fast-check';
import { expect, it } from 'vitest';
import { without } from '@/data/bills';
import { asTyped } from '@/features/editor/billDraft';
import { openEditor, type Typed } from '../../../tests/support/editing';
import { anyAction, anyBill } from '../../../tests/support/everyKind';
import type { Bill } from '../bills/bill';
import { comingDate, presentTerms } from '../bills/present';
import { openDateOn, openDates } from '../bills/schedule';
import { dateFrom, seriesOf } from '../bills/series';
import {
  dateUnmovedOn,
  dueDateOn,
  dueDates,
  endless,
  isPaused,
  keepsDatesInOrder,
  unmovedDateOf,
} from '../bills/timeline';
import { addDays, earlierOf, FIRST_DAY, isDay, monthOf, type Day } from '../calendar/day';
import { finishWrite } from '../ledger/finishWrite';
import {
  revert,
  settledDatesOf,
  type BillLedger,
  type LedgerRule,
  type WriteContext,
} from '../ledger/ledger';
import { attempt, DateRefusal, Refusal } from '../ledger/refusal';
import { billOf } from '../ledger/standing';
import { isUntouchedAutomatic } from '../payments/payment';
import { compareText } from '../text/text';
import { hasPast, nextDateFrom, startOfTerms } from './dateFields';
import { changesDates, changesEnd, changesPrice, changesTerms, type BillEdit } from './edit';
import { editBill } from './editBill';
import { previewOf, type Preview } from './preview';

const START = '2027-01-06';
const days = (min: number, max: number) => fc.integer({ min, max });
const sometimes = <Value>(value: fc.Arbitrary<Value>) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 2 }, value);

const anyEdit = fc.record({
  amount: sometimes(fc.constantFrom('20', '55', '600')),
  currency: sometimes(sometimes(fc.constantFrom('USD', 'JPY', 'KWD'))),
  field: fc.constantFrom('first', 'next', 'next', null),
  shift: fc.oneof(days(-20, 20), days(-400, 400)),
  /** The typed date is the nearest that the bill's rules give. */
  fits: fc.boolean(),
  other: sometimes(
    fc.constantFrom<Typed>(
      { repeat: 'once' },
      { repeat: 'week' },
      { repeat: 'month' },
      { repeat: 'year' },
      { repeat: 'month', monthDay: 'twice', firstDay: '5', secondDay: '31' },
      { repeat: 'month', monthDay: 'own' },
      { repeat: 'month', monthDay: 'weekday', nthWeekday: 2, weekday: 3 },
      { repeat: 'month', hasMonths: true, months: [1, 2, 7] },
      { onWeekend: 'later', weekend: [6, 7] },
      { onWeekend: 'earlier', weekend: [5, 6] },
      { onWeekend: 'stay' },
      { end: 'never' },
      { end: 'count', instalments: '4' },
      { end: 'date', endsOn: '2027-03-01' },
      { autopay: true },
      { varies: true },
      { name: 'Renamed' },
    ),
  ),
  startsLater: fc.boolean(),
  undo: fc.boolean(),
});

const anyStep = fc.oneof(
  { arbitrary: fc.record({ edit: anyEdit }), weight: 4 },
  { arbitrary: fc.record({ action: anyAction }), weight: 5 },
  { arbitrary: fc.record({ wait: days(1, 50) }), weight: 2 },
);

type EditStep = typeof anyEdit extends fc.Arbitrary<infer Value> ? Value : never;

interface Edited {
  before: BillLedger;
  after: BillLedger;
  edit: BillEdit;
  preview: Preview;
  today: Day;
}

const byId = ({ bill, payments }: BillLedger) => ({
  bill,
  payments: [...payments].sort((a, b) => compareText(a.id, b.id)),
});

function expectPaymentsKept({ before, after, edit, preview }: Edited) {
  const now = new Map(after.payments.map((payment) => [payment.id, payment]));
  const gone = before.payments.filter(({ id }) => !now.has(id));
  expect(gone.filter((payment) => !isUntouchedAutomatic(payment) && payment.state === 'paid')).toEqual([]);
  expect(gone).toHaveLength(preview.removedCount);
  for (const old of before.payments.filter(
    (payment) => now.has(payment.id) && !isUntouchedAutomatic(payment),
  )) {
    const { paidDate, state, amountPaid, currency, dueDate } = old;
    expect(now.get(old.id)).toMatchObject({
      paidDate,
      state,
      ...((edit.startsLater || !changesPrice(edit)) && { amountPaid, currency }),
      ...(!changesDates(edit) && { dueDate }),
    });
    const day = now.get(old.id)!.dueDate;
    const [was, is] = [settledDatesOf(before.payments).has(dueDate), settledDatesOf(after.payments).has(day)];
    if (was && openDateOn(billOf(after), day))
      expect(preview.opened.map((date) => date.dueDate)).toContain(day);
    if (!was && is) expect(preview.settled).toContain(day);
  }
}

/** A typed next date that has already passed is overdue, and is named beside the field instead. */
function expectFieldShowsWhatWasTyped({ before, after, edit, today }: Edited) {
  const bill = billOf(after);
  // A repeat that starts later becomes the present terms, whose own first date the field then holds.
  if (edit.firstDate && !(edit.repeat && edit.startsLater))
    expect(startOfTerms(bill, today).firstDueDate).toBe(edit.firstDate);
  if (!edit.nextDate) return;
  const typed = dateUnmovedOn(bill, edit.nextDate)!;
  const isSettled = settledDatesOf(after.payments).has(typed.dueDate);
  const isPaidOff = edit.instalments !== undefined && !openDateOn(bill, typed.dueDate);
  if (isSettled || isPaidOff) return;
  expect(openDateOn(bill, typed.dueDate)).toBeDefined();
  const from = hasPast(billOf(before), today) ? earlierOf(typed.dueDate, today) : FIRST_DAY;
  if (edit.repeat === undefined || edit.startsLater)
    expect(unmovedDateOf(nextDateFrom(bill, from)!)).toBe(edit.nextDate);
}

/** By listing every open and settled date of the next two years, month by month. */
function expectMonthsNamed({ before, after, preview, today }: Edited) {
  if (preview.span !== 'month' || isPaused(before.bill)) return;
  const lastMonth = monthOf(addDays(today, 330));
  function countByMonth(ledger: BillLedger) {
    const counts: Record<string, number> = {};
    const settled = [...settledDatesOf(ledger.payments)].map(
      (dueDate) => dueDateOn(endless(ledger.bill), dueDate) ?? { dueDate },
    );
    for (const date of [...settled, ...openDates(billOf(ledger), { to: addDays(today, 800) })]) {
      const month = monthOf(unmovedDateOf(date));
      if (month <= lastMonth) counts[month] = (counts[month] ?? 0) + 1;
    }
    return counts;
  }
  const [was, is] = [countByMonth(before), countByMonth(after)];
  const changed = Object.keys({ ...was, ...is }).filter((month) => was[month] !== is[month]);
  const named = preview.countChanges.map(({ start }) => monthOf(start)).filter((month) => month <= lastMonth);
  expect(named).toEqual(changed.sort());
}

function expectEarlierDatesUntouched({ before, after, edit, today }: Edited) {
  const isLater = !edit.firstDate && (edit.startsLater || !changesTerms(edit)) && !changesEnd(edit);
  if (!isLater || !hasPast(billOf(before), today) || edit.repeat?.repeatUnit === 'once') return;
  const untouched = { to: addDays(earlierOf(today, edit.nextDate ?? today), edit.repeat ? -40 : -7) };
  expect(dueDates(after.bill, untouched)).toEqual(dueDates(before.bill, untouched));
}

function expectSound(bill: Bill, today: Day) {
  expect(openEditor(bill, today).changes({})).toEqual({});
  bill.periods.forEach(({ startsOn, endsOn, firstDueDate }, index) => {
    expect([startsOn, endsOn ?? startsOn, firstDueDate].every(isDay)).toBe(true);
    const next = bill.periods[index + 1];
    expect(endsOn === null ? !next : endsOn >= startsOn && endsOn < next.startsOn).toBe(true);
  });
  const dates = dueDates(endless(bill), { max: 80 }).map(({ dueDate }) => dueDate);
  expect(dates).toEqual([...new Set(dates)].sort());
  expect(keepsDatesInOrder(bill)).toBe(true);
}

function typedFor(bill: Bill, { field, shift, fits }: EditStep, today: Day): Typed {
  const isPast = hasPast(bill, today);
  const next = nextDateFrom(bill, isPast ? today : FIRST_DAY);
  const shown =
    field === 'first' && isPast
      ? startOfTerms(bill, today).firstDueDate
      : field === 'next' && next && unmovedDateOf(next);
  if (!field || !shown) return {};
  const day = addDays(shown, shift);
  return { [field]: fits ? dateFrom(seriesOf(presentTerms(bill, today), day), day) : day };
}

/** Gives the ledger as it is afterwards. */
function edit(before: BillLedger, step: EditStep, context: WriteContext, seen: Set<string>): BillLedger {
  const { today } = context;
  const bill = billOf(before);
  const { form, changes } = openEditor(bill, today);
  const { amount = form.amount, currency = form.currency } = step;
  const typed = changes({
    amount: amount.replace(/\.0+$/, ''),
    currency,
    ...typedFor(bill, step, today),
    ...step.other,
  });
  if (!typed) return before;
  const isAsked = hasPast(bill, today) && changesTerms(typed) && comingDate(bill, today);
  const edit = { ...typed, ...(isAsked && { startsLater: step.startsLater }) };
  const save = (one: BillEdit) => finishWrite(before, editBill(one)(before, context), context);
  // As the editor does: a date that its field refuses never reaches the question.
  const after = attempt(() => (save(asTyped(typed)), save(edit)));
  if (after instanceof Refusal) {
    seen.add(after instanceof DateRefusal ? after.problem.kind : 'refused');
    return before;
  }

  const edited = { before, after, edit, preview: previewOf(before, after, today), today };
  for (const name of ['firstDate', 'nextDate', 'startsLater'] as const) if (edit[name]) seen.add(name);
  expectPaymentsKept(edited);
  expectFieldShowsWhatWasTyped(edited);
  expectMonthsNamed(edited);
  expectEarlierDatesUntouched(edited);
  if (Object.keys(edit).length === 0) expect(after).toEqual(before);
  if (!step.undo) return after;
  const [removed, added] = [
    without(before.payments, after.payments),
    without(after.payments, before.payments),
  ];
  const undone = revert(after, {
    billId: bill.id,
    before: before.bill,
    after: billOf(after),
    removed,
    added,
  });
  expect(byId(finishWrite(after, undone, context))).toEqual(byId(before));
  return before;
}

it('any edit of any bill takes its date literally, names each month that it changes, loses nothing and can be undone', () => {
  const seen = new Set<string>();
  fc.assert(
    fc.property(
      anyBill(START),
      fc.array(anyStep, { minLength: 1, maxLength: 14, size: 'max' }),
      (bill, steps) => {
        let ids = 0;
        const context = { today: START, timestamp: `${START}T12:00:00.000Z`, newId: () => `p${(ids += 1)}` };
        const write = (ledger: BillLedger, rule: LedgerRule) =>
          finishWrite(ledger, rule(ledger, context), context);
        const record = { ...bill, id: 'bill', createdAt: context.timestamp, updatedAt: context.timestamp };
        let ledger = write({ bill: record, payments: [] }, (same) => same);
        for (const step of steps) {
          if ('wait' in step) context.today = addDays(context.today, step.wait);
          const stored = ledger;
          const result =
            'edit' in step
              ? edit(stored, step.edit, context, seen)
              : attempt(() => write(stored, 'action' in step ? step.action.rule : (same) => same));
          if (!(result instanceof Refusal)) ledger = result;
          expectSound(billOf(ledger), context.today);
        }
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 250) },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining(['firstDate', 'nextDate', 'startsLater', 'tooEarly', 'offRules']),
  );
});
