import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildAgenda } from '@/domain/bills/agenda';
import { addDays } from '@/domain/calendar/day';
import { DETAILS, monthly, openLedger } from '../../../tests/support/ledger';
import { dashboardItems } from './dashboardItems';

const TODAY = '2027-03-10';
const compareNames = (a: string, b: string): number => a.localeCompare(b);

it('lists the same first rows however few are asked for', async () => {
  const ledger = await openLedger(TODAY);
  // Several bills share each day, and some have more than one date to show.
  for (let index = 0; index < 24; index += 1) {
    const terms = monthly(addDays(TODAY, ((index * 5) % 8) * 9 - 25), {
      repeatUnit: index % 3 === 0 ? 'week' : 'month',
    });
    await ledger.add({ ...DETAILS, name: `Bill ${(index * 7) % 24}` }, terms);
  }
  const all = await ledger.listBills();

  fc.assert(
    fc.property(fc.subarray(all), fc.integer({ min: 1, max: 30 }), (bills, count) => {
      const agenda = buildAgenda(bills, TODAY, 'USD');
      const rowsOf = (rowCount: number): unknown[] =>
        dashboardItems({ bills, agenda, paid: [], today: TODAY, compareNames }, rowCount).filter(
          (item) => 'owed' in item,
        );
      const whole = rowsOf(1000);
      expect(whole).toHaveLength(agenda.overdue.count + agenda.upcoming.count);
      expect(rowsOf(count)).toEqual(whole.slice(0, count));
    }),
  );
});
