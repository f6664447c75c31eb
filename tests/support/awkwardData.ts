import { PERSON_DEFAULTS } from '@/domain/records/personFields';
import { SPLIT_DEFAULTS } from '@/domain/records/splitFields';
import { toggleTick } from '@/domain/splits/changes';
import type { SplitInput } from '@/domain/splits/split';
import { DETAILS, monthly, openLedger } from './ledger';

export const DINNER: SplitInput = {
  ...SPLIT_DEFAULTS,
  title: 'Dinner; "late"',
  currency: 'EUR',
  subtotal: 12_050,
  tax: 830,
  tipBasisPoints: 1250,
  tipOnPreTax: false,
  method: 'percent',
  people: [
    { ...PERSON_DEFAULTS, name: 'Zoë', basisPoints: 2000 },
    { ...PERSON_DEFAULTS, name: '+Sam', basisPoints: 3000 },
    { ...PERSON_DEFAULTS, name: 'علي', basisPoints: 5000 },
  ],
};

/** Everything that is hard to store or to write as CSV, as of 20 April 2027. */
export async function awkwardLedger() {
  const ledger = await openLedger('2027-02-20');
  const add = (name: string, terms: ReturnType<typeof monthly>, notes = '') =>
    ledger.add({ ...DETAILS, name, notes }, terms);

  const gas = await add('Gas, "home"', monthly('2027-01-05'), 'Meter 4711\nSecond line, with a comma');
  await ledger.pay(gas.id, '2027-01-05');
  await ledger.pay(gas.id, '2027-02-05', '2027-02-13', 123_456);
  const raised = { ...gas.periods[0], firstDueDate: '2027-03-10', startsOn: '2027-03-10', amount: 55_000 };
  await ledger.set(gas.id, { periods: [{ ...gas.periods[0], endsOn: '2027-02-19' }, raised] });

  const formula = await add('=1+1', monthly('2027-01-31', { amount: 1200, currency: 'JPY' }), '@SUM(A1)');
  await ledger.pay(formula.id, '2027-01-31', null);

  const quoted = await add(
    "'quoted",
    monthly('2027-02-14', { amount: 1250, currency: 'KWD', repeatUnit: 'week', repeatEvery: 2 }),
    "'=guarded",
  );
  await ledger.pay(quoted.id, '2027-02-14');
  await ledger.pay(quoted.id, '2027-02-28', '2027-02-20');
  await ledger.setPaused(quoted.id, true);

  const power = await ledger.add(
    { ...PERSON_DEFAULTS, name: 'Électricité 電気', categoryId: 2, reminderOffsets: [], notes: '' },
    monthly('2026-10-25', { currency: 'EUR', startsToday: true }),
  );
  await ledger.setPaused(power.id, true);
  ledger.calendar.today = '2027-04-20';
  await ledger.setPaused(power.id, false);

  const dinner = await ledger.saveSplit({ ...DINNER, paidBy: 0, group: '=Trip' });
  await ledger.changeSplits(toggleTick(dinner.id, 1));
  const people = [10, 20].map((customAmount) => ({ ...PERSON_DEFAULTS, customAmount }));
  await ledger.saveSplit({ ...DINNER, title: '', subtotal: 30, tax: 0, method: 'custom', people });
  return ledger;
}
