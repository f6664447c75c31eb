import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyAction, anyBill } from '../../../tests/support/everyKind';
import { DETAILS, monthly } from '../../../tests/support/ledger';
import { addDays } from '../calendar/day';
import { finishWrite } from '../ledger/finishWrite';
import type { BillLedger } from '../ledger/ledger';
import { Refusal } from '../ledger/refusal';
import { billOf } from '../ledger/standing';
import { totalsByCurrency } from '../money/money';
import { BILL_DEFAULTS } from '../records/billFields';
import { compareText } from '../text/text';
import { buildAgenda, listOwed, totalOwed } from './agenda';
import { startTimeline } from './periods';
import { openDates } from './schedule';
import type { Series } from './series';
import { countDueDates, dueDates } from './timeline';

const TODAY = '2027-02-10';
const STAMPS = { createdAt: '2027-01-01T00:00:00.000Z', updatedAt: '2027-01-01T00:00:00.000Z' };

const usedBill = fc
  .tuple(anyBill(TODAY), fc.array(anyAction, { maxLength: 10 }), fc.uuid())
  .map(([bill, actions, id]) => {
    let ids = 0;
    let ledger: BillLedger = { bill: { ...bill, ...STAMPS, id, name: id }, payments: [] };
    for (const [index, { rule }] of actions.entries()) {
      const context = {
        today: addDays(TODAY, index * 9),
        timestamp: STAMPS.createdAt,
        newId: () => `p${(ids += 1)}`,
      };
      try {
        ledger = finishWrite(ledger, rule(ledger, context), context);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    }
    return billOf(ledger);
  });

it('counts, totals and lists the open dates of many bills as going through them one by one does', () => {
  fc.assert(
    fc.property(
      fc.array(usedBill, { maxLength: 4 }),
      fc.nat(150),
      fc.nat(300),
      fc.nat(30),
      (bills, start, length, max) => {
        const window = { from: addDays(TODAY, start - 80), to: addDays(TODAY, start - 80 + length) };
        const all = bills
          .flatMap((bill) => openDates(bill, window).map((date) => ({ ...date, bill })))
          .sort((a, b) => compareText(a.dueDate, b.dueDate) || compareText(a.bill.name, b.bill.name));
        expect(totalOwed(bills, window, 'USD')).toEqual({
          count: all.length,
          totals: totalsByCurrency(all, 'USD'),
        });
        expect(listOwed(bills, { ...window, max }, compareText)).toEqual(all.slice(0, max));
      },
    ),
    { numRuns: 300 },
  );
});

it('gives the days of the month that a walk through the calendar finds', () => {
  const days = fc.uniqueArray(fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 27, max: 31 })), {
    minLength: 1,
    maxLength: 2,
  });
  fc.assert(
    fc.property(
      days,
      fc.nat(800),
      fc.integer({ min: 1, max: 3 }),
      fc.nat(100),
      (chosen, start, repeatEvery, skipped) => {
        const firstDueDate = addDays('2027-01-01', start);
        const series = {
          firstDueDate,
          repeatUnit: 'month',
          repeatEvery,
          daysOfMonth: [...chosen].sort((a, b) => a - b),
        } satisfies Partial<Series>;
        const [from, to] = [addDays(firstDueDate, skipped - 20), addDays(firstDueDate, 500)];
        const monthOf = (date: Date) => date.getUTCFullYear() * 12 + date.getUTCMonth();
        const expected = Array.from({ length: 501 }, (_, index) => addDays(firstDueDate, index)).filter(
          (day) => {
            const date = new Date(day);
            const length = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0)).getUTCDate();
            const isInCycle = (monthOf(date) - monthOf(new Date(firstDueDate))) % repeatEvery === 0;
            return (
              day >= from &&
              isInCycle &&
              chosen.some((wanted) => Math.min(wanted, length) === date.getUTCDate())
            );
          },
        );
        const timeline = startTimeline(monthly(firstDueDate, series), firstDueDate);
        expect(dueDates(timeline, { from, to }).map(({ dueDate }) => dueDate)).toEqual(expected);
        expect(countDueDates(timeline, { from, to })).toBe(expected.length);
      },
    ),
  );
});

it('totals a thousand daily bills unpaid since 1970, and lists only the rows asked for', () => {
  const timeline = startTimeline(monthly('1970-01-01', { repeatUnit: 'day', amount: 100 }), TODAY);
  const bills = Array.from({ length: 1000 }, (_, index) =>
    billOf({
      bill: { ...DETAILS, ...BILL_DEFAULTS, ...timeline, ...STAMPS, id: String(index) },
      payments: [],
    }),
  );
  expect(buildAgenda(bills, TODAY, 'USD').overdue).toEqual({
    count: 20_859_000,
    totals: [{ amount: 2_085_900_000, currency: 'USD' }],
  });
  expect(listOwed(bills, { max: 1001 }, compareText).at(-1)).toMatchObject({ dueDate: '1970-01-02' });
});
