import { expect, it } from 'vitest';
import { DETAILS, monthly, openLedger } from '../../../tests/support/ledger';
import { buildAgenda, countOverdue } from './agenda';

it('counts the first and the last day of the month as due this month', async () => {
  const ledger = await openLedger('2027-07-01');
  const first = await ledger.add(DETAILS, monthly('2027-07-01', { amount: 4000 }));
  await ledger.add(DETAILS, monthly('2027-07-31', { amount: 1000 }));
  const due = async () => buildAgenda(await ledger.listBills(), '2027-07-01', 'USD').thisMonth.totals;
  expect(await due()).toEqual([{ amount: 5000, currency: 'USD' }]);
  await ledger.pay(first.id, '2027-07-01');
  expect(await due()).toEqual([{ amount: 1000, currency: 'USD' }]);
});

it("totals older overdue money apart from this month's", async () => {
  const ledger = await openLedger('2027-03-10');
  await ledger.add(DETAILS, monthly('2027-01-05', { amount: 100 }));
  const { overdue, thisMonth, overdueThisMonth } = buildAgenda(await ledger.listBills(), '2027-03-10', 'USD');
  expect([overdue, thisMonth, overdueThisMonth].map(({ totals }) => totals[0].amount)).toEqual([
    300, 100, 100,
  ]);
});

it('counts today and the day a week on as soon, and no other', async () => {
  const ledger = await openLedger('2027-03-10');
  await ledger.add(DETAILS, monthly('2027-03-09', { amount: 100, repeatUnit: 'day' }));
  const { soon } = buildAgenda(await ledger.listBills(), '2027-03-10', 'USD');
  expect(soon).toEqual({ count: 8, totals: [{ amount: 800, currency: 'USD' }] });
});

it('moves a date from upcoming to overdue when only the day has changed', async () => {
  const ledger = await openLedger('2027-03-10');
  await ledger.add(DETAILS, monthly('2027-03-10', { amount: 100 }));
  const bills = await ledger.listBills();
  const countsOn = (today: string) => {
    const { overdue, upcoming, thisMonth } = buildAgenda(bills, today, 'USD');
    return [overdue.count, upcoming.count, thisMonth.count, countOverdue(bills, today)];
  };
  expect(countsOn('2027-03-10')).toEqual([0, 1, 1, 0]);
  expect(countsOn('2027-04-11')).toEqual([2, 1, 1, 2]);
});
