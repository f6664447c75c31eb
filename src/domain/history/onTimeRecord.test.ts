import { expect, it } from 'vitest';
import { DETAILS, monthly, openLedger, type Ledger } from '../../../tests/support/ledger';
import { addReminder, canStillSlip, earlierOffset } from '../reminders/earlierReminder';
import { monthsRange, rangeAYearBefore } from './history';
import { buildRecord, type RecordScope } from './onTimeRecord';
import { reviewYear, yearToReview } from './yearReview';

async function recordOf(ledger: Ledger, scope: RecordScope = {}) {
  const { today } = ledger.calendar;
  return buildRecord(await ledger.getRecord(scope, today), await ledger.listBills(), scope, today);
}

it('keeps a late payment in the streak of a range that it was paid after', async () => {
  const ledger = await openLedger('2027-02-03');
  const { id } = await ledger.add(DETAILS, monthly('2027-01-03', { repeatUnit: 'week' }));
  for (const day of ['03', '10', '24', '31']) await ledger.pay(id, `2027-01-${day}`);
  await ledger.pay(id, '2027-01-17', '2027-02-02');
  expect(await recordOf(ledger, { range: monthsRange('2027-01') })).toMatchObject({
    figure: { percent: 100 },
    currentStreak: 2,
    bestStreak: 2,
  });
});

it('ends the current streak while a date is overdue, and starts it after that date once it is paid', async () => {
  const ledger = await openLedger('2027-04-10');
  const { id } = await ledger.add(DETAILS, monthly('2027-01-05'));
  for (const month of ['01', '03', '04']) await ledger.pay(id, `2027-${month}-05`);
  expect(await recordOf(ledger)).toMatchObject({ overdueCount: 1, currentStreak: 0, bestStreak: 2 });
  await ledger.pay(id, '2027-02-05', '2027-04-10');
  expect(await recordOf(ledger)).toMatchObject({ overdueCount: 0, currentStreak: 2, bestStreak: 2 });
});

it.each([
  ['2029-02-01', '2029-02-28', '2028-02-01', '2028-02-29'],
  ['2028-02-01', '2028-02-28', '2027-02-01', '2027-02-28'],
  ['2028-02-29', '2028-03-10', '2027-02-28', '2027-03-10'],
])('finds the year before %s to %s', (from, to, fromBefore, toBefore) => {
  expect(rangeAYearBefore({ from, to })).toEqual({ from: fromBefore, to: toBefore });
});

it('offers one step earlier than the earliest reminder, to a bill that can still slip', async () => {
  const ledger = await openLedger('2027-01-01');
  let bill = await ledger.add({ ...DETAILS, reminderOffsets: [] }, monthly('2027-01-05'));
  const offered = [];
  for (let offset = earlierOffset(bill); offset; offset = earlierOffset(bill)) {
    offered.push(offset);
    bill = (await ledger.change(bill.id, addReminder(offset))).after!;
  }
  expect([offered, bill.reminderOffsets]).toEqual([
    [1, 3, 7],
    [1, 3, 7],
  ]);
  expect(earlierOffset({ ...DETAILS, reminderOffsets: [7] })).toBeUndefined();
  const others = [{}, { autopayFrom: '2027-01-01' }, { pausedOn: '2027-01-01' }, { nextDueDate: null }];
  expect(others.map((fields) => canStillSlip({ ...bill, ...fields }))).toEqual([true, false, false, false]);
});

it('finds no rise in amounts that are seldom the same, but one after a late fee', async () => {
  const ledger = await openLedger('2027-06-30');
  for (const [name, amounts] of Object.entries({
    Water: [31, 35, 30, 38, 36],
    Rent: [500, 525, 500, 550, 550],
  })) {
    const { id } = await ledger.add({ ...DETAILS, name }, monthly('2027-01-05'));
    for (const [index, amount] of amounts.entries())
      await ledger.pay(id, `2027-0${index + 1}-05`, '2027-06-01', amount);
  }
  const review = reviewYear(
    await ledger.getYear(2027, '2027-06-30'),
    await ledger.listBills(),
    'USD',
    '2027-06-30',
  );
  expect(review.rises).toMatchObject([
    { bill: { name: 'Rent' }, before: { amount: 500 }, after: { amount: 550 } },
  ]);
});

it("takes a year's fee for no rise over a month's, and reviews the last year with a payment", async () => {
  const ledger = await openLedger('2028-01-02');
  const { id, periods } = await ledger.add(DETAILS, monthly('2027-01-05'));
  const yearly = {
    firstDueDate: '2027-02-05',
    startsOn: '2027-02-01',
    repeatUnit: 'year',
    amount: 500_000,
  } as const;
  await ledger.set(id, {
    periods: [
      { ...periods[0], endsOn: '2027-01-31' },
      { ...periods[0], ...yearly },
    ],
  });
  await ledger.pay(id, '2027-01-05');
  await ledger.pay(id, '2027-02-05');
  const bills = await ledger.listBills();
  const stored = await ledger.getYear(yearToReview(bills, '2028-01-02'), '2028-01-02');
  expect(stored).toMatchObject({
    year: 2027,
    firstYear: 2027,
    rises: [{ billId: id, after: { amount: 500_000 } }],
  });
  expect(reviewYear(stored, bills, 'USD', '2028-01-02').rises).toEqual([]);
});
