import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DETAILS, monthly } from '../../../tests/support/ledger';
import type { ReminderOffset } from '../bills/bill';
import { startTimeline, withGap, type Terms } from '../bills/periods';
import { REPEAT_UNITS } from '../bills/repeat';
import { dueDates } from '../bills/timeline';
import { addDays, DAY_MS } from '../calendar/day';
import { billOf } from '../ledger/standing';
import { outcomeOf } from '../payments/payment';
import { BILL_DEFAULTS } from '../records/billFields';
import { PAYMENT_DEFAULTS } from '../records/paymentFields';
import { planReminders } from './plan';
import { previewReminders } from './preview';

const TODAY = '2027-03-10';
const MOMENT = { now: Date.parse(`${TODAY}T12:00:00Z`), timeZone: 'UTC', reminderTime: '09:00' };
const createdAt = '2026-01-01T00:00:00.000Z';

function billWith(
  id: string,
  terms: Terms,
  reminderOffsets: ReminderOffset[] = [1, 3, 7],
  paid: number[] = [],
  gap = 0,
) {
  const timeline = startTimeline(terms, TODAY);
  const periods = withGap(timeline.periods, { lastOwed: TODAY, resumesOn: addDays(TODAY, gap) });
  const bill = {
    ...BILL_DEFAULTS,
    ...DETAILS,
    ...timeline,
    periods,
    id,
    reminderOffsets,
    createdAt,
    updatedAt: createdAt,
  };
  const payments = dueDates(bill, { max: 6 })
    .filter((_, index) => paid.includes(index))
    .map(({ dueDate, currency }) => ({
      ...PAYMENT_DEFAULTS,
      id: dueDate,
      billId: id,
      dueDate,
      currency,
      createdAt,
      ...outcomeOf(dueDate, dueDate, 1),
    }));
  return billOf({ bill, payments });
}

const near = (min: number, max: number) => fc.integer({ min, max }).map((days) => addDays(TODAY, days));
const anyBill = fc
  .tuple(
    fc.uuid(),
    near(-40, 40),
    fc.record({
      repeatUnit: fc.constantFrom(...REPEAT_UNITS),
      repeatEvery: fc.integer({ min: 1, max: 4 }),
      endsOn: fc.option(near(40, 200), { freq: 2 }),
      instalments: fc.option(fc.integer({ min: 7, max: 20 }), { freq: 2 }),
    }),
    fc.subarray<ReminderOffset>([1, 3, 7]),
    fc.subarray([0, 1, 2, 3, 4, 5]),
    fc.nat(30),
  )
  .map(([id, dueDate, terms, offsets, paid, gap]) =>
    billWith(id, monthly(dueDate, terms), offsets, paid, gap),
  );

it('under any limit keeps every reminder up to the cut, in order, and one a day for a bill', () => {
  const switches = fc.record({ furtherAhead: fc.boolean(), untilPaid: fc.boolean() });
  const bills = fc.uniqueArray(anyBill, { maxLength: 8, selector: ({ id }) => id });
  fc.assert(
    fc.property(bills, switches, fc.integer({ min: 1, max: 70 }), (bills, switches, limit) => {
      const all = planReminders({ ...MOMENT, ...switches, bills, limit: Infinity }).reminders;
      const { batches, reminders, firstDayLeftOut } = planReminders({ ...MOMENT, ...switches, bills, limit });
      const cutAt = firstDayLeftOut ? Date.parse(firstDayLeftOut) : Infinity;
      expect(reminders).toEqual(all.filter(({ fireAt }) => fireAt < cutAt));
      expect(batches.length).toBeLessThanOrEqual(limit);
      if (firstDayLeftOut) expect(new Set(batches.map(([{ fireAt }]) => fireAt)).size).toBe(limit);
      const order = all.map(({ fireAt, dueDate, billId }) => `${fireAt} ${dueDate} ${billId}`);
      expect(order).toEqual([...order].sort());
      expect(new Set(all.map(({ fireAt, billId }) => `${fireAt} ${billId}`)).size).toBe(all.length);
    }),
    { numRuns: 40 },
  );
});

it('plans a year for 200 monthly bills, and 60 whole days for 1,000 daily ones', () => {
  const plan = (count: number, terms: Terms) => {
    const bills = Array.from({ length: count }, (_, index) => billWith(`b${index}`, terms));
    return planReminders({ ...MOMENT, bills, limit: 450, furtherAhead: true, untilPaid: true });
  };
  expect(plan(200, monthly(TODAY)).firstDayLeftOut).toBeNull();
  const { batches, firstDayLeftOut } = plan(1000, monthly(TODAY, { repeatUnit: 'day' }));
  expect(batches.map(({ length }) => length)).toEqual(Array(60).fill(1000));
  expect(firstDayLeftOut).toBe(addDays(TODAY, 61));
});

it('previews a bill under the dates that its reminders speak of', () => {
  const preview = (bill: ReturnType<typeof billWith>, more = {}) =>
    previewReminders(bill, { ...MOMENT, ...more }).map(({ dueDate, offsetDays }) => [dueDate, offsetDays]);
  const rent = billWith('rent', monthly('2027-03-11'));
  const april = [7, 3, 1].map((offset) => ['2027-04-11', offset]);
  expect(preview(rent)).toEqual(april);
  expect(preview(rent, { delivered: [] })).toEqual([['2027-03-11', 0], ...april]);
  const weekly = billWith('cleaner', monthly('2027-03-12', { repeatUnit: 'week' }), [7]);
  expect(preview(weekly)).toEqual([['2027-03-12', 0]]);
});

it('warns on the first day that a year’s plan would fill and the usual plan does not', () => {
  const days = (bill: ReturnType<typeof billWith>, more: object) =>
    planReminders({ ...MOMENT, bills: [bill], limit: Infinity, ...more }).reminders.map(
      ({ fireAt }) => fireAt,
    );
  fc.assert(
    fc.property(anyBill, (bill) => {
      const planned = days(bill, {});
      const lacking = days(bill, { furtherAhead: true }).find((time) => !planned.includes(time));
      const [warning] = planReminders({
        ...MOMENT,
        bills: [bill],
        limit: 60,
        warnsOfLapse: true,
      }).lapseWarnings;
      if (lacking) expect(warning).toBe(lacking);
      else expect(warning ?? Infinity).toBeGreaterThan(MOMENT.now + 365 * DAY_MS);
    }),
  );
});
