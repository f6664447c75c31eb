import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { importInto, review } from '../../../tests/support/csv';
import { openLedger } from '../../../tests/support/ledger';
import { lineOf, linesOf, TODAY } from '../../../tests/support/listedBills';
import { overdueDates } from '../bills/schedule';

// The layouts of other apps' exports and of ordinary spreadsheets, with invented rows.
const sample = (name: string) => ({ [name]: readFileSync(`tests/fixtures/lists/${name}.csv`) });

const MOBILE = 'Mobile 25.00 USD / 1 month, due 2027-04-05';
const FLAT = 'Flat 900.00 USD / 1 month, due 2027-04-01';

it.each(
  Object.entries({
    billmanager: [
      'Flat 1150.00 USD / 1 month, due 2027-04-01',
      'Cleaner 60.00 USD / 2 week, due 2027-04-02',
      'Power 82.10 USD / 1 month, due 2027-04-06, varies, autopay, utilities',
      'Old club 20.00 USD / 1 month, finished',
      '- Wages: income',
    ],
    wallos: [
      'Domain 18.00 USD / 1 year, due 2027-04-12, utilities',
      'Lessons 90.50 USD / 3 month, paused, education',
    ],
    'billing-cycle': [
      'Car insurance 640.00 EUR / 1 year, due 2027-03-15',
      'Cleaner 60.00 EUR / 2 week, due 2027-03-12',
      '- Total: total',
    ],
    'template-status': [FLAT],
    'template-amount-usd': ['Power 61.00 USD / 1 month, due 2027-03-20, utilities'],
    'day-of-month': [FLAT],
    'paid-date-column': ['Power 61.00 USD / 1 month, due 2027-04-02'],
    'twins-identical': [MOBILE, MOBILE],
    'twins-other-notes': [`${MOBILE}, line 1`, `${MOBILE}, line 2`],
  }),
)('imports %s as it is, and once only, even months later', async (name, lines) => {
  const ledger = await openLedger(TODAY);
  expect(linesOf(await importInto(ledger, sample(name)))).toEqual(lines);
  const bills = await ledger.listBills();
  expect(bills.map(lineOf)).toEqual(lines.filter((line) => !line.startsWith('-')));

  ledger.calendar.today = '2027-06-20';
  await ledger.set(bills[0].id, { name: 'Renamed' });
  expect(await importInto(ledger, sample(name))).toMatchObject({
    additions: { bills: [], payments: [] },
    alreadyStored: bills.length,
  });
});

it('does not take row numbers for identities', async () => {
  const ledger = await openLedger(TODAY);
  await importInto(ledger, sample('ids-first-file'));
  await importInto(ledger, sample('ids-second-file'));
  expect((await ledger.listBills()).map(({ name }) => name)).toEqual([
    'Flat',
    'Water',
    'Music',
    'Films',
    'News',
  ]);
});

it.each([
  ['track', 73, '2021-03-01'],
  ['today', 0, '2027-04-01'],
])('asks about an old first date, and takes "%s" for an answer', async (pastDates, overdue, nextDueDate) => {
  const ledger = await openLedger(TODAY);
  const { questions } = await review(ledger, sample('old-first-date'));
  expect(questions).toMatchObject([{ topic: 'pastDates', count: 73, answer: undefined }]);
  await importInto(ledger, sample('old-first-date'), { pastDates });
  const [bill] = await ledger.listBills();
  expect([overdueDates(bill, TODAY).length, bill.nextDueDate]).toEqual([overdue, nextDueDate]);
});
