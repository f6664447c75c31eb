import { expect, it } from 'vitest';
import { cutBefore, type Terms } from '@/domain/bills/periods';
import { overdueDates } from '@/domain/bills/schedule';
import { reviewYear, yearToReview } from '@/domain/history/yearReview';
import { DETAILS, monthly, openLedger, type Ledger } from '../../../../tests/support/ledger';
import { localeOf } from '../../../../tests/support/localeOf';
import { yearAsText } from './yearWords';

const TODAY = '2028-01-02';

async function addPaidUp(ledger: Ledger, name: string, terms: Terms, from2027July?: Partial<Terms>) {
  let bill = await ledger.add({ ...DETAILS, name }, terms);
  const [earlier, later] = cutBefore(bill.periods, '2027-07-01');
  if (from2027July)
    bill = await ledger.set(bill.id, { periods: [...earlier, { ...later[0], ...from2027July }] });
  await ledger.settle(
    bill.id,
    overdueDates(bill, TODAY).map(({ dueDate, amount }) => ({ dueDate, paidDate: dueDate, amount })),
  );
  return bill;
}

async function reviewOf(ledger: Ledger) {
  const bills = await ledger.listBills();
  return reviewYear(await ledger.getYear(yearToReview(bills, TODAY), TODAY), bills, 'USD', TODAY);
}

const sharedText = async (ledger: Ledger) => yearAsText(localeOf('en'), await reviewOf(ledger), TODAY);

it('compares only the months that both years cover, and says so', async () => {
  const ledger = await openLedger(TODAY);
  await addPaidUp(ledger, 'Rent', monthly('2026-10-05', { amount: 100_000 }));
  expect(await sharedText(ledger)).toBe(`Bills paid: 2027
Compared with Oct 1, 2026 – Dec 31, 2026
Only the months recorded in both years are compared.

Rent: $12,000.00 · No change

Total paid: $12,000.00 · No change`);
});

it('gives a bill that has ended its line, so that the lines add up to the total', async () => {
  const ledger = await openLedger(TODAY);
  await addPaidUp(ledger, 'Rent', monthly('2026-01-05'), { amount: 55_000 });
  await addPaidUp(ledger, 'Gym', monthly('2026-01-09', { amount: 4000, endsOn: '2026-02-28' }));
  expect(await sharedText(ledger)).toBe(`Bills paid: 2027
Compared with 2026

Rent: $6,300.00 · $300.00 more
Gym: $0.00 · $80.00 less

Total paid: $6,300.00 · $220.00 more

Prices that rose
Rent: From $500.00 to $550.00`);
});

it('takes no late fee for a rise, whether or not it was named as one', async () => {
  const ledger = await openLedger(TODAY);
  for (const lateFee of [0, 2500]) {
    const { id } = await ledger.add(DETAILS, monthly('2027-11-05'));
    await ledger.pay(id, '2027-11-05');
    await ledger.settle(id, [{ dueDate: '2027-12-05', paidDate: '2027-12-20', amount: 52_500, lateFee }]);
  }
  expect(await reviewOf(ledger)).toMatchObject({ rises: [], totals: [{ paid: { amount: 205_000 } }] });
});

it("takes no year's fee, other currency or new estimate for a rise", async () => {
  const ledger = await openLedger(TODAY);
  const terms = monthly('2027-01-05');
  await addPaidUp(ledger, 'Yearly', terms, {
    amount: 500_000,
    repeatUnit: 'year',
    firstDueDate: '2027-07-05',
  });
  await addPaidUp(ledger, 'Abroad', terms, { amount: 90_000, currency: 'JPY' });
  await ledger.set((await addPaidUp(ledger, 'Power', terms, { amount: 60_000 })).id, { varies: true });
  await addPaidUp(ledger, 'Rent', terms, { amount: 60_000 });
  expect((await reviewOf(ledger)).rises.map(({ bill }) => bill.name)).toEqual(['Rent']);
});
