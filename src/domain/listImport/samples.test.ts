import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { importInto, review } from '../../../tests/support/csv';
import { openLedger } from '../../../tests/support/ledger';
import { lineOf, linesOf, MONTHLY, TODAY } from '../../../tests/support/listedBills';
import { openDates, overdueDates } from '../bills/schedule';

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
    'repeat-and-interval': [
      'Water filter 30.00 USD / 2 month, due 2027-04-03, utilities',
      'Domain 45.00 USD / 3 year, due 2027-05-03, utilities',
      'Music 10.00 USD / 1 month, due 2027-03-20, utilities',
      'Old films 9.00 USD / 1 month, finished, utilities',
    ],
    'marked-overdue': [
      'Rent 1200.00 USD / 1 month, due 2027-04-01',
      'Electric 85.00 USD / 1 month, due 2027-03-05',
      'Phone 45.00 USD / 1 month, due 2027-03-20',
    ],
    'currency-after-underscore': [
      'Miete 820.00 EUR / 1 month, due 2027-04-01',
      'Hausrat 96.40 EUR / 1 year, due 2027-06-01',
    ],
    'currency-words': [
      'Films 220.00 TRY / 1 month, due 2027-04-15',
      'Music 11.99 USD / 1 month, due 2027-04-05',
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
  expect(linesOf(await importInto(ledger, sample(name), MONTHLY))).toEqual(lines);
  const bills = await ledger.listBills();
  expect(bills.map(lineOf)).toEqual(lines.filter((line) => !line.startsWith('-')));

  ledger.calendar.today = '2027-06-20';
  await ledger.set(bills[0].id, { name: 'Renamed' });
  expect(await importInto(ledger, sample(name), MONTHLY)).toMatchObject({
    additions: { bills: [], payments: [] },
    alreadyStored: bills.length,
  });
});

it.each([
  [
    'times-a-year',
    { 'repeat-2 per month · 2027-03-15': 'month 1 15' },
    ['Water 96.00 USD / 3 month, due 2027-04-12', 'Cleaner 60.00 USD / 1 month, on 1 15, due 2027-03-15'],
  ],
  [
    'headed-blocks',
    { 'heading-monthly bills': '1 month', 'heading-yearly bills': '1 year' },
    [/Rent.*1 month/, /Phone.*1 month/, /Car insurance.*1 year/, /Delivery club.*1 year/],
  ],
  [
    'repeat-in-notes',
    { ...MONTHLY, 'repeat-yearly': '1 year', 'repeat-car insurance (annual)': '1 year' },
    [/Rent.*1 month/, /Home cover.*1 year/, /Phone.*1 month/, /Gym.*1 month/, /Car insurance.*1 year/],
  ],
  [
    'debt-column-as-amount',
    { '0-bills-name': '1', '0-bills-amount': '2' },
    [/Car loan 210.00.*1 month/, /Store card 35.00/, /Holiday flat 120.00/],
  ],
  ['start-from-today', { pastDates: 'today' }, [/due 2027-03-20/, /due 2027-03-15/, /due 2027-06-05/]],
  [
    'chinese-statuses',
    { '0-bills-8': 'none', 'status-活跃': 'active', 'repeat-一次性购买': 'once' },
    [/25.00 CNY . 1 month/, /1 year/, /USD . 3 month, paused/, /6 month/, /once/],
  ],
  ['repeat-in-months', { 'unit-0': 'month' }, [/Storage.*1 month/, /Delivery club.*1 year/]],
])('asks about %s, and then reads it rightly', async (name, answers, lines) => {
  const ledger = await openLedger(TODAY);
  const { questions } = await review(ledger, sample(name));
  expect(questions.filter(({ answer }) => !answer).map(({ key }) => key)).toEqual(Object.keys(answers));
  await importInto(ledger, sample(name), answers);
  expect((await ledger.listBills()).map(lineOf)).toEqual(lines.map((line) => expect.stringMatching(line)));
});

it('makes one bill that ends out of a row for each instalment', async () => {
  const ledger = await openLedger(TODAY);
  await importInto(ledger, sample('instalment-rows'), { ...MONTHLY, sameBill: 'ends' });
  const amounts = (await ledger.listBills()).map((bill) =>
    openDates(bill, { max: 9 }).map(({ amount }) => amount),
  );
  expect(amounts).toEqual([
    [80_000, 30_000, 30_000, 30_000],
    [15_000, 15_000, 15_000],
  ]);
});

it('stores a paid date as a payment, and a late bill as overdue', async () => {
  const ledger = await openLedger(TODAY);
  await importInto(ledger, sample('portuguese-paid'), MONTHLY);
  expect((await ledger.listBills()).map(({ nextDueDate }) => nextDueDate)).toEqual([
    '2027-04-02',
    '2027-03-04',
  ]);
  expect((await ledger.readEverything()).payments).toMatchObject([
    { paidDate: '2027-03-02', amountPaid: 12_000 },
  ]);
});

it('does not take a history of payments for more bills', async () => {
  const ledger = await openLedger(TODAY);
  await importInto(ledger, sample('payment-history-bills'));
  expect(linesOf(await review(ledger, sample('payment-history')))).toEqual(['! noDueDates']);
});

it('refuses an amount that an unquoted comma has cut in two', async () => {
  expect(linesOf(await review(await openLedger(TODAY), sample('unquoted-thousands')))).toEqual([
    '! 2 extraCells',
  ]);
});

it('names the bills that lack an amount, and takes one in the review', async () => {
  const ledger = await openLedger(TODAY);
  const { problems, correctable } = await review(ledger, sample('unknown-amount'));
  expect(problems.map(({ name }) => name)).toEqual(['Power', 'Trial']);
  const answers = problems.map((problem) => {
    const { key, cells } = correctable.get(problem)!;
    return [key, JSON.stringify({ ...cells, amount: '12,50' })];
  });
  expect(linesOf(await importInto(ledger, sample('unknown-amount'), Object.fromEntries(answers)))).toEqual([
    FLAT,
    'Power 12.50 USD / 3 month, due 2027-04-15',
    'Trial 12.50 USD / 1 month, due 2027-04-20',
  ]);
});

it('does not take row numbers for identities', async () => {
  const ledger = await openLedger(TODAY);
  await importInto(ledger, sample('ids-first-file'), MONTHLY);
  await importInto(ledger, sample('ids-second-file'), MONTHLY);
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
  const { questions } = await review(ledger, sample('old-first-date'), MONTHLY);
  expect(questions.at(-1)).toMatchObject({ topic: 'pastDates', count: 73, answer: undefined });
  await importInto(ledger, sample('old-first-date'), { ...MONTHLY, pastDates });
  const [bill] = await ledger.listBills();
  expect([overdueDates(bill, TODAY).length, bill.nextDueDate]).toEqual([overdue, nextDueDate]);
});
