import { expect, it } from 'vitest';
import { DETAILS, monthly, openLedger } from '../../../tests/support/ledger';
import { runningCosts } from './cost';
import { marksOf, weeksOf } from './monthMarks';

it.each([
  ['2027-02', 1, '2027-02-01', '2027-02-28'],
  ['2027-02', 0, '2027-01-31', '2027-03-06'],
  ['2027-05', 6, '2027-05-01', '2027-06-04'],
  ['2028-02', 1, '2028-01-31', '2028-03-05'],
  ['1970-01', 1, '1969-12-29', '1970-02-01'],
])('lays %s out in whole weeks from weekday %i', (month, weekday, first, last) => {
  const days = weeksOf(month, weekday).flat();
  expect([days[0], days.at(-1), days.length % 7]).toEqual([first, last, 0]);
});

it('marks days by their due dates, and a part-paid or skipped one not as paid', async () => {
  const ledger = await openLedger('2027-03-16');
  const { id } = await ledger.add(DETAILS, monthly('2027-03-01', { repeatUnit: 'week' }));
  await ledger.settle(id, [
    { dueDate: '2027-03-01', paidDate: '2027-02-27' },
    { dueDate: '2027-03-08', paidDate: null },
    { dueDate: '2027-03-15', paidDate: '2027-03-15', amount: 1, inFull: false },
  ]);
  const payments = await ledger.listPaymentsDue({ from: '2027-03-01', to: '2027-03-31' });
  const marks = marksOf('2027-03', await ledger.listBills(), payments, '2027-03-16');
  expect([...marks].map(([day, kinds]) => `${day} ${[...kinds]}`).sort()).toEqual([
    '2027-03-01 paid',
    '2027-03-15 overdue',
    '2027-03-22 due',
    '2027-03-29 due',
  ]);
});

it('costs a month and a year from the bills that go on repeating', async () => {
  const ledger = await openLedger('2027-03-16');
  const add = (terms: Parameters<typeof monthly>[1], fields = {}) =>
    ledger.add({ ...DETAILS, ...fields }, monthly('2027-04-01', terms));
  await add({ amount: 1000, repeatUnit: 'week' });
  await add({ amount: 30_000, repeatEvery: 3 });
  await add({ amount: 500, daysOfMonth: [1, 15] });
  await add({ amount: 900, currency: 'EUR' }, { varies: true });
  await add({ repeatUnit: 'once' });
  await add({}, { pausedOn: '2027-03-16' });
  expect(runningCosts(await ledger.listBills(), '2027-03-16', 'USD')).toEqual({
    year: [
      { amount: 184_000, currency: 'USD' },
      { amount: 10_800, currency: 'EUR', isEstimate: true },
    ],
    month: [
      { amount: 15_333, currency: 'USD' },
      { amount: 900, currency: 'EUR', isEstimate: true },
    ],
  });
});
