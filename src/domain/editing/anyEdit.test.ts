import fc from 'fast-check';
import { expect, it } from 'vitest';
import { billIn, openEditor, type Typed } from '../../../tests/support/editing';
import { DETAILS, openLedger } from '../../../tests/support/ledger';
import { buildAgenda } from '../bills/agenda';
import type { Bill } from '../bills/bill';
import { pausesOf } from '../bills/periods';
import { isOnce } from '../bills/present';
import { openDates, overdueDates } from '../bills/schedule';
import { dueDates, lastPeriod, periodOn } from '../bills/timeline';
import { addDays, earlierOf, isDay, type Day } from '../calendar/day';
import { settledDatesOf, type BillLedger } from '../ledger/ledger';
import { endBill } from '../ledger/lifecycle';
import { billOf } from '../ledger/standing';
import type { Money } from '../money/money';
import { setDateAmount } from '../payments/paying';
import type { Payment } from '../payments/payment';
import { changesDates, changesEnd, changesPrice, type BillEdit } from './edit';
import { editBill } from './editBill';

const START = '2027-01-06';
const days = (min: number, max: number) => fc.integer({ min, max });
const sometimes = <Value>(value: fc.Arbitrary<Value>) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 2 }, value);

const anyBill = fc.record({
  offset: days(-70, 40),
  repeat: fc.constantFrom(
    ...([
      ['month', 1, null],
      ['month', 1, null],
      ['month', 1, [31]],
      ['month', 1, [1, 15]],
      ['month', 1, [30, 31]],
      ['month', 3, null],
      ['week', 1, null],
      ['day', 10, null],
      ['year', 1, null],
    ] as const),
  ),
  end: fc.constantFrom('never', 'never', 'once', 'date', 'count'),
  startsToday: fc.boolean(),
  varies: fc.boolean(),
  autopay: fc.constantFrom(false, false, true),
});

const anyEdit = fc.record({
  do: fc.constant('edit'),
  amount: sometimes(fc.constantFrom('20', '55', '600')),
  currency: sometimes(sometimes(fc.constantFrom('USD', 'JPY', 'KWD'))),
  shift: fc.option(fc.oneof(days(-20, 20), days(-400, 400)), { nil: undefined, freq: 2 }),
  repeat: sometimes(
    fc.constantFrom<Typed>(
      { repeat: 'once' },
      { repeat: 'week' },
      { repeat: 'month' },
      { repeat: 'year' },
      { repeat: 'month', monthDay: 'twice', firstDay: '5', secondDay: '31' },
      { repeat: 'month', monthDay: 'own' },
      { end: 'never' },
      { end: 'count', instalments: '4' },
      { end: 'date', endsOn: '2027-03-01' },
      { autopay: true },
      { autopay: false },
      { varies: true },
      { name: 'Renamed' },
    ),
  ),
  kind: fc.constantFrom('mistake', 'fromDate'),
  /** Which open date the person starts from, or reaches back to. */
  chosen: sometimes(fc.nat(3)),
  undo: fc.boolean(),
});

const anyStep = fc.oneof(
  { arbitrary: anyEdit, weight: 4 },
  {
    arbitrary: fc.record({
      do: fc.constantFrom('pay', 'pay', 'skip', 'part', 'own', 'unpay'),
      which: fc.nat(2),
    }),
    weight: 4,
  },
  { arbitrary: fc.record({ do: fc.constantFrom('pause', 'pause', 'pause', 'cancel') }), weight: 1 },
  {
    arbitrary: fc.record({
      do: fc.constant('clock'),
      by: fc.oneof(days(1, 50), days(1, 50), fc.constantFrom(-365, 365)),
    }),
    weight: 2,
  },
);

type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;
type Stored = ReturnType<typeof billIn>;

const isAutopaysOwn = ({ isAutomatic, isCorrected }: Payment) => isAutomatic && !isCorrected;
const byId = ({ bill, payments }: BillLedger) => ({
  bill,
  payments: [...payments].sort((a, b) => (a.id < b.id ? -1 : 1)),
});
const openDays = (bill: Bill, to: Day) => openDates(bill, { to }).map(({ dueDate }) => dueDate);

/** What has become of each of a bill's first dates, wherever they fall. */
function story({ bill, payments }: BillLedger): string[] {
  return dueDates({ ...bill, pausedOn: null }, { max: 12 }).map(({ dueDate }) =>
    [
      dueDate in bill.dateAmounts,
      ...payments
        .filter((payment) => payment.dueDate === dueDate)
        .map(({ id }) => id)
        .sort(),
    ].join(),
  );
}

interface Edited {
  before: BillLedger;
  after: BillLedger;
  edit: BillEdit;
  answer: Answer;
  preview: EditPreview;
  today: Day;
}

function expectPaymentsKept({ before, after, edit, answer, preview }: Edited) {
  const now = new Map(after.payments.map((payment) => [payment.id, payment]));
  const gone = before.payments.filter(({ id }) => !now.has(id));
  expect(gone.filter(isAutopaysOwn)).toHaveLength(gone.length);
  expect(gone).toHaveLength(preview.takenBackCount);
  for (const old of before.payments.filter((payment) => !isAutopaysOwn(payment))) {
    const { paidDate, state, amountPaid, currency, dueDate } = old;
    expect(now.get(old.id)).toMatchObject({
      paidDate,
      state,
      ...((answer.kind === 'fromDate' || !changesPrice(edit)) && { amountPaid, currency }),
      ...(!changesDates(edit) && { dueDate }),
    });
  }
}

function expectOnlyWhatWasShown({ before, after, edit, answer, preview, today }: Edited) {
  const [was, is] = [billOf(before), billOf(after)];
  const settled = settledDatesOf(after.payments);
  expect({ ...is, updatedAt: '' }).toEqual({ ...preview.bill, updatedAt: '' });
  expect(overdueDates(is, today)).toHaveLength(preview.overdue.count);
  if (changesEnd(edit) || edit.repeat === 'once' || isOnce(was)) return;

  // Dates that the edit does not reach are owed as before, unless they were settled on the way.
  const untouchedUntil = !changesDates(edit)
    ? addDays(today, 400)
    : answer.kind === 'fromDate' && addDays(changeStart(before, edit, today, answer.from)!, -1);
  if (untouchedUntil && preview.takenBackCount === 0) {
    const added = openDays(is, untouchedUntil).filter((day) => day < preview.startsOn || !changesDates(edit));
    expect(added).toEqual(openDays(was, untouchedUntil).filter((day) => !settled.has(day)));
  }
  for (const { lastOwed, resumesOn } of pausesOf(before.bill))
    expect(dueDates(is, { from: addDays(lastOwed, 1), to: addDays(resumesOn, -1) })).toEqual([]);

  // With nothing said to be dropped, and no pause to cross, each date has the same story as before.
  const keepsRhythm = !edit.repeat && daysOf(lastPeriod(was)).length === daysOf(lastPeriod(is)).length;
  const isPlain = was.periods.length === 1 && pausesOf(was).length === 0 && was.pausedOn === null;
  const isOnDates = before.payments.every(
    ({ dueDate }) => dueDates(was, { from: dueDate, to: dueDate }).length > 0,
  );
  const autopayActs = preview.recordedCount + preview.takenBackCount > 0;
  if (!isPlain || !isOnDates || autopayActs || preview.dropped.length > 0) return;
  if (
    was.endsOn === null ? keepsRhythm || answer.kind !== 'fromDate' : keepsRhythm && answer.kind !== 'simply'
  )
    expect(story(after)).toEqual(story(before));
}

/** From a date, the old prices end and the new one begins exactly there. */
function expectPricesDivide({ before, after, edit, answer, preview, today }: Edited) {
  if (answer.kind !== 'fromDate' || !changesPrice(edit)) return;
  const from = changeStart(before, edit, today, answer.from)!;
  const price = ({ amount, currency }: Money) => ({ amount, currency });
  for (const date of dueDates(after.bill, { to: addDays(earlierOf(from, preview.startsOn), -1) }))
    expect(price(date)).toEqual(price(periodOn(before.bill, date.dueDate)));
  for (const date of dueDates(after.bill, { from: preview.startsOn, max: 30 }))
    expect(date).toMatchObject(edit.amount ?? { currency: edit.currency });
}

function expectScreensAgree(bill: Bill, today: Day) {
  const { form, changes } = openEditor(bill, today);
  expect(changes({})).toEqual({});
  expect(form.dates.dueDate).toBe(bill.nextDueDate ?? form.dates.dueDate);
  expect(buildAgenda([bill], today, 'USD').overdue.count).toBe(overdueDates(bill, today).length);
  const [coming] = openDates(bill, { from: today, max: 1 });
  if (coming && !bill.varies && !coming.paidSoFar && !(coming.dueDate in bill.dateAmounts))
    expect(changes({ isPriceForAll: true })!.amount).toEqual({
      amount: coming.amount,
      currency: coming.currency,
    });
  bill.periods.forEach(({ startsOn, endsOn, firstDueDate }, index) => {
    expect([startsOn, endsOn ?? startsOn, firstDueDate].every(isDay)).toBe(true);
    expect(
      endsOn === null
        ? index === bill.periods.length - 1
        : endsOn >= startsOn && endsOn < bill.periods[index + 1].startsOn,
    ).toBe(true);
  });
}

async function edit(stored: Stored, step: Extract<Step, { do: 'edit' }>, seen: Set<string>) {
  const { ledger, id } = stored;
  const { today } = ledger.calendar;
  const before = await stored.stored();
  const was = billOf(before);
  const { form, changes } = openEditor(was, today);
  const { amount = form.amount, currency = form.currency, shift } = step;
  const date = shift
    ? {
        dueDate: addDays(form.dates.dueDate, shift),
        ...(form.dates.monthDay !== 'twice' && { monthDay: 'own' as const }),
      }
    : {};
  const edit = changes({ amount: amount.replace(/\.0+$/, ''), currency, ...date, ...step.repeat });
  if (!edit) return;
  const chosen = step.chosen === undefined ? undefined : openDates(was, { max: 4 })[step.chosen]?.dueDate;
  const answer: Answer = !needsAnswer(before, edit, today)
    ? { kind: 'simply' }
    : step.kind === 'fromDate' && changeStart(before, edit, today)
      ? { kind: 'fromDate', from: chosen }
      : { kind: 'mistake', reachBackTo: chosen };
  const preview = previewEdit(before, edit, answer, today);
  if (!preview)
    return expect(ledger.change(id, editBill(edit, answer))).rejects.toMatchObject({ reason: 'outOfRange' });

  const change = await ledger.change(id, editBill(edit, answer));
  const edited = { before, after: await stored.stored(), edit, answer, preview, today };
  seen.add(answer.kind);
  expectPaymentsKept(edited);
  expectOnlyWhatWasShown(edited);
  expectPricesDivide(edited);
  if (isOnce(was) && !edit.repeat && !changesEnd(edit)) expect(isOnce(edited.after.bill)).toBe(true);
  if (Object.keys(edit).length === 0) expect(edited.after).toEqual(before);
  if (!step.undo) return;
  await stored.undo(change);
  expect(byId(await stored.stored())).toEqual(byId(before));
}

async function live(stored: Stored, step: Exclude<Step, { do: 'edit' }>) {
  const { ledger, id } = stored;
  const bill = await stored.bill();
  if (step.do === 'clock') {
    ledger.calendar.today = addDays(ledger.calendar.today, step.by);
    return ledger.change(id, (now) => now);
  }
  if (!('which' in step))
    return step.do === 'cancel'
      ? ledger.change(id, endBill('keep'))
      : ledger.setPaused(id, bill.pausedOn === null);
  const payment = (await stored.stored()).payments[step.which];
  if (step.do === 'unpay') return payment && ledger.unpay(payment);
  const date = openDates(bill, { max: 3 })[step.which];
  if (!date) return;
  if (step.do === 'own') return ledger.change(id, setDateAmount(date.dueDate, 90_000));
  if (step.do === 'part') return stored.payPart(date.dueDate, Math.ceil(date.amount / 3));
  return stored.pay(date.dueDate, step.do === 'skip' ? null : ledger.calendar.today, date.amount);
}

it('any edit of any bill does what its preview showed, loses nothing, and can be undone', async () => {
  const ledger = await openLedger(START);
  const seen = new Set<string>();
  await fc.assert(
    fc.asyncProperty(
      anyBill,
      fc.array(anyStep, { minLength: 1, maxLength: 14, size: 'max' }),
      async (start, steps) => {
        ledger.calendar.today = START;
        const [repeatUnit, repeatEvery, named] = start.repeat;
        const dueDate = addDays(START, start.offset);
        const { id } = await ledger.add(
          { ...DETAILS, varies: start.varies, autopayFrom: start.autopay ? START : null },
          {
            dueDate,
            repeatUnit,
            repeatEvery,
            daysOfMonth: named && start.end !== 'once' ? [...named] : null,
            amount: 60_000,
            currency: 'USD',
            startsToday: start.startsToday && start.end !== 'once',
            endsOn: { once: dueDate, date: addDays(dueDate, 150) }[start.end as string] ?? null,
            instalments: start.end === 'count' ? 5 : null,
          },
        );
        const stored = billIn(ledger, id);
        try {
          for (const step of steps) {
            await (step.do === 'edit' ? edit(stored, step, seen) : live(stored, step));
            expectScreensAgree(await stored.bill(), ledger.calendar.today);
          }
        } finally {
          await ledger.deleteBill(id);
        }
      },
    ),
  );
  expect([...seen].sort()).toEqual(['fromDate', 'mistake', 'simply']);
});
