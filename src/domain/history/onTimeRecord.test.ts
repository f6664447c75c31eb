import { expect, it } from 'vitest';
import { DETAILS, monthly, openLedger, type Ledger } from '../../../tests/support/ledger';
import { addReminder, canStillSlip, earlierOffset } from '../reminders/earlierReminder';
import {
  isGoodNews,
  lateBehindFullMarks,
  monthsRange,
  onTimePercent,
  presetRange,
  RANGE_PRESETS,
  rangeAYearBefore,
} from './history';
import { compare, type RecordScope } from './onTimeRecord';

async function recordOf(ledger: Ledger, scope: RecordScope = {}) {
  return ledger.getRecord(await ledger.listBills(), scope, ledger.calendar.today);
}

it('keeps a late payment in every figure of a range that it was paid after', async () => {
  const ledger = await openLedger('2027-02-03');
  const { id } = await ledger.add(DETAILS, monthly('2027-01-03', { repeatUnit: 'week' }));
  for (const day of ['03', '10', '24', '31']) await ledger.pay(id, `2027-01-${day}`);
  await ledger.pay(id, '2027-01-17', '2027-02-02');
  expect(await recordOf(ledger, { range: monthsRange('2027-01') })).toMatchObject({
    figure: { percent: 80 },
    averageDaysLate: 16,
    lateBills: [{ lateCount: 1, paidCount: 5 }],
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

it('gives date presets whole months, across New Year', () => {
  expect(RANGE_PRESETS.map((preset) => Object.values(presetRange(preset, '2027-01-15')).join(' '))).toEqual([
    '2027-01-01 2027-01-31',
    '2026-12-01 2026-12-31',
    '2027-01-01 2027-12-31',
    '2026-01-01 2026-12-31',
    '2026-02-01 2027-01-31',
  ]);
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

it('hides no overdue date outside a range, and shows no current streak beside one', async () => {
  const ledger = await openLedger('2027-05-10');
  const { id } = await ledger.add(DETAILS, monthly('2027-01-05'));
  for (const month of ['02', '03', '04']) await ledger.pay(id, `2027-${month}-05`);
  expect(await recordOf(ledger, { range: monthsRange('2027-02', '2027-04') })).toMatchObject({
    figure: { percent: 100 },
    overdueCount: 2,
    overdueBillIds: [id],
    currentStreak: 0,
    bestStreak: 3,
  });
});

it.each([
  ['84% against 83%', [84, 100], [83, 100], 0, 'same'],
  ['a point, over many payments', [840, 1000], [830, 1000], 0, 'same'],
  ['two payments in all', [1, 1], [0, 1], 0, undefined],
  ['nine payments in one year', [12, 12], [2, 9], 0, undefined],
  ['one payment of twelve', [12, 12], [11, 12], 0, 'same'],
  ['two payments of twelve', [12, 12], [10, 12], 0, 'better'],
  ['five points of a hundred', [80, 100], [85, 100], 0, 'worse'],
  ['better, with dates overdue', [12, 12], [6, 12], 3, undefined],
  ['worse, with dates overdue', [6, 12], [12, 12], 3, 'worse'],
])(
  'gives a verdict only with enough payments and a real difference: %s',
  (_, now, then, overdue, verdict) => {
    const [recent, before] = [now, then].map(([onTimeCount, paidCount]) => ({ onTimeCount, paidCount }));
    expect(compare(recent, before, overdue)?.verdict).toBe(verdict);
  },
);

it('rounds 213 of 214 to 100%, and names the late one', () => {
  expect(onTimePercent(213, 214)).toBe(100);
  const lateOf = (onTimeCount: number) => lateBehindFullMarks({ onTimeCount, paidCount: 214 });
  expect([214, 213, 212].map(lateOf)).toEqual([0, 1, 0]);
});

it('takes 96% for good news only while nothing is overdue', () => {
  expect([isGoodNews(96, 0), isGoodNews(96, 70), isGoodNews(40, 0), isGoodNews(null, 0)]).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

it('adds up late fees by bill, and takes none for a change of amount', async () => {
  const ledger = await openLedger('2027-03-01');
  const { id } = await ledger.add(DETAILS, monthly('2027-01-05'));
  await ledger.pay(id, '2027-01-05');
  await ledger.settle(id, [{ dueDate: '2027-02-05', paidDate: '2027-02-20', lateFee: 2500 }]);
  expect(await recordOf(ledger, { billId: id })).toMatchObject({
    fees: [{ billId: id, amount: 2500, currency: 'USD', count: 1 }],
    trail: { amountChange: null, latestDates: [{ amount: 50_000 }, { amount: 50_000 }] },
  });
});
