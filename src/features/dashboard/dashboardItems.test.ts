import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildAgenda } from '@/domain/bills/agenda';
import { addDays } from '@/domain/calendar/day';
import { DETAILS, monthly, openLedger } from '../../../tests/support/ledger';
import { dashboardItems } from './dashboardItems';

const TODAY = '2027-03-10';

it('lists the same first rows however few are asked for', async () => {
  const ledger = await openLedger(TODAY);
  // Several bills share each day, and some have more than one date to show.
  for (let index = 0; index < 24; index += 1) {
    const terms = monthly(addDays(TODAY, ((index * 5) % 8) * 9 - 25), {
      repeatUnit: index % 3 === 0 ? 'week' : 'month',
    });
    await ledger.add(
      {
        ...DETAILS,
        name: `Bill ${(index * 7) % 24}`,
        cancelBy: index % 5 === 0 ? addDays(TODAY, index) : null,
      },
      terms,
    );
  }
  const all = await ledger.listBills();

  fc.assert(
    fc.property(fc.subarray(all), fc.integer({ min: 1, max: 30 }), (bills, count) => {
      const agenda = buildAgenda(bills, TODAY, 'USD');
      const rowsOf = (rowCount: number): unknown[] =>
        dashboardItems({ bills, agenda, paid: [], today: TODAY }, rowCount).filter((item) => 'place' in item);
      const whole = rowsOf(1000);
      const cancelDays = bills.filter(({ cancelBy }) => cancelBy !== null).length;
      expect(whole).toHaveLength(agenda.overdue.count + agenda.upcoming.count + cancelDays);
      expect(rowsOf(count)).toEqual(whole.slice(0, count));
    }),
  );
});

it('highlights the first date that is not paid automatically, and makes its offers after the next seven days', async () => {
  const ledger = await openLedger(TODAY);
  await ledger.add({ ...DETAILS, name: 'Music', autopayFrom: TODAY }, monthly('2027-03-11'));
  await ledger.add({ ...DETAILS, name: 'Rent' }, monthly('2027-03-12'));
  await ledger.add({ ...DETAILS, name: 'Gym', cancelBy: '2027-03-17' }, monthly('2027-03-18'));
  const bills = await ledger.listBills();
  const agenda = buildAgenda(bills, TODAY, 'USD');
  const items = dashboardItems({ bills, agenda, paid: [], today: TODAY }, 40);
  expect(items.map((item) => ('owed' in item ? `${item.kind} ${item.owed.bill.name}` : item.kind))).toEqual([
    'heading',
    'owed Music',
    'urgent Rent',
    'cancelBy',
    'offers',
    'heading',
    'owed Gym',
  ]);
  expect(items.slice(1, 4)).toMatchObject([
    { place: { isFirst: true, isLast: true } },
    { place: { isFirst: false, isLast: false } },
    { place: { isFirst: true, isLast: true } },
  ]);
});

it('orders one day’s bills by name, whatever their case and accents', async () => {
  const ledger = await openLedger(TODAY);
  for (const name of ['Zins', 'Ärzte', 'bahn', 'Économies'])
    await ledger.add({ ...DETAILS, name }, monthly(TODAY));
  const bills = await ledger.listBills();
  const items = dashboardItems(
    { bills, agenda: buildAgenda(bills, TODAY, 'USD'), paid: [], today: TODAY },
    40,
  );
  expect(items.flatMap((item) => ('owed' in item ? item.owed.bill.name : []))).toEqual([
    'Ärzte',
    'bahn',
    'Économies',
    'Zins',
  ]);
});
