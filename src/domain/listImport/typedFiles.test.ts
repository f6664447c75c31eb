import { describe, expect, it } from 'vitest';
import { suggestCategory } from '@/i18n/categoryWords';
import { importInto, review } from '../../../tests/support/csv';
import { DETAILS, monthly, openLedger } from '../../../tests/support/ledger';
import { lineOf, linesOf, MONTHLY, reviewOf, TODAY, understood } from '../../../tests/support/listedBills';
import { localeOf } from '../../../tests/support/localeOf';
import { categoryOf } from '../bills/categories';
import { openDates } from '../bills/schedule';
import { isAnswered } from '../importing/planImport';

const HEADER = 'name,amount,due';
const RENT = `${HEADER}\nRent,1200,2027-03-05`;
const PAYMENTS = 'bill,due date,paid date';

it.each([
  ['"$1,200.50",1 May 2027', '1200.50 USD / 1 month, due 2027-05-01'],
  ['"1.200,50 €",2027-05-01', '1200.50 EUR / 1 month, due 2027-05-01'],
  ['JPY 80000.00,2027-05-01', '80000 JPY / 1 month, due 2027-05-01'],
  ['$.50,2027-05-01', '0.50 USD / 1 month, due 2027-05-01'],
  ['"12,-",2027-05-01', '12.00 USD / 1 month, due 2027-05-01'],
  ['~80,2027-05-01', '80.00 USD / 1 month, due 2027-05-01, varies'],
  ['5,15-Apr', '5.00 USD / 1 month, due 2027-04-15'],
  ['5,Feb 1,,Paid', '5.00 USD / 1 month, due 2027-03-01'],
  ['$15.49/mo,Apr 1', '15.49 USD / 1 month, due 2027-04-01'],
  ['€99 per year,Apr 1', '99.00 EUR / 1 year, due 2027-04-01'],
  ['5,2027-04-15,2x a year', '5.00 USD / 6 month, due 2027-04-15'],
  ['5,20th,,Overdue', '5.00 USD / 1 month, due 2027-02-20'],
  ['5,18th', '5.00 USD / 1 month, due 2027-03-18'],
  ['5,10', '5.00 USD / 1 month, due 2027-03-10'],
  ['5,毎月27日', '5.00 USD / 1 month, due 2027-03-27'],
  ['5,1st and 15th', '5.00 USD / 1 month, on 1 15, due 2027-03-15'],
  ['5,Last day', '5.00 USD / 1 month, due 2027-03-31'],
  ['5,2027-04-15,"Monthly (1, 15)"', '5.00 USD / 1 month, on 1 15, due 2027-04-15'],
  ['5,2027-04-15,every other week', '5.00 USD / 2 week, due 2027-04-15'],
  ['5,2027-04-15,Semi-annually', '5.00 USD / 6 month, due 2027-04-15'],
  ['5,2027-04-15,One-time', '5.00 USD / once, due 2027-04-15'],
  ['5,2027-04-15,,Cancelled', '5.00 USD / 1 month, finished'],
  ['5,1970-01-01,,Cancelled', '5.00 USD / 1 month, finished'],
  ['5,2027-04-01,,Autopay', '5.00 USD / 1 month, due 2027-04-01, autopay'],
  ['5,2027-03-01,,Paid', '5.00 USD / 1 month, due 2027-04-01'],
  ['5,2027-03-01,,Overdue', '5.00 USD / 1 month, due 2027-03-01'],
])('reads %s', async (cells, line) => {
  expect(await understood(`${HEADER},repeat,status\nRent,${cells}`)).toEqual([`Rent ${line}`]);
});

it('lists every row that it cannot read, with the cause, and keeps the rest', async () => {
  const rows = {
    'A,5,2027-02-31': 'due badDate',
    'A,5,27-01-05': 'due badDate',
    'A,5,46392': 'due badDate',
    'A,5,May 2027': 'due badDate',
    'A,5,Jun-27,Yearly': 'due badDate',
    'A,5,15,Yearly': 'due badDate',
    'A,5,03/04/2027': 'due ambiguousDate',
    'A,0,2027-05-01': 'amount zero',
    'A,-5,2027-05-01': 'amount negative',
    'A,(5),2027-05-01': 'amount negative',
    'A,1E+3,2027-05-01': 'amount notANumber',
    'A,5k,2027-05-01': 'amount notANumber',
    'A,10-20,2027-05-01': 'amount notANumber',
    'A,99999999,2027-05-01': 'amount tooLarge',
    'A,"1,250",2027-05-01,,KWD': 'amount ambiguous',
    'A,£5,2027-05-01,,EUR': 'amount notANumber',
    'A,5,2027-05-01,Every 366 days': 'repeat badCount',
    'A,5,2027-05-01,,,6': 'extraCells',
    ',5,2027-05-01': 'name missing',
    '\u200b,5,2027-05-01': 'name missing',
    [`${'x'.repeat(61)},5,2027-05-01`]: 'name tooLong',
    '"A,5,2027-05-01': 'openQuote',
  };
  const text = [
    `${HEADER},repeat,currency`,
    'B,5,13/04/2027',
    '',
    'C,5,04/13/2027',
    ...Object.keys(rows),
  ].join('\n');
  expect(await understood(text, { 'unmarked-0': 'USD', negative: 'no' })).toEqual([
    ...Object.values(rows).map((problem, index) => `! ${index + 5} ${problem}`),
    'B 5.00 USD / 1 month, due 2027-04-13',
    'C 5.00 USD / 1 month, due 2027-04-13',
  ]);
});

it.each([
  ['name,due,amount,notes\nRent,2027-05-01,1,200.50,', '! 2 extraCells'],
  [Buffer.from(`${HEADER}\nÉlectricité,5,2027-05-01`, 'latin1'), '! notUtf8'],
  [Buffer.from(RENT, 'utf16le'), '! notUtf8'],
  ['', '! noHeader'],
  ['Name,Amount\nFlat,900', '! noHeader'],
  [`${HEADER},repeat\nA,5,2027-05-02,"Monthly (1, 15)"`, '! 2 due offDays'],
  ['Dear Sam,\nthe rent, as agreed, is due.', '! noHeader'],
  ['id,subtotal,method,person,percent\n1,10,percent,A,50\n1,10,percent,B,40', '! 2 badSplit'],
])('refuses %s', async (text, problem) => {
  expect(await understood(text)).toEqual([problem]);
});

describe('asks rather than guess', () => {
  it.each([
    [`${HEADER}\nA,5,04/05/2027`, 'dateOrder', { dayFirst: 'due 2027-05-04', monthFirst: 'due 2027-04-05' }],
    [`${HEADER}\nA,¥500,2027-05-01`, 'currency-¥', { JPY: '500 JPY', CNY: '500.00 CNY' }],
    [`${HEADER},paid\nA,5,2027-03-20,Yes`, 'paidAhead', { owed: 'due 2027-03-20', paid: 'due 2027-04-20' }],
    [
      `${HEADER},notes\nA,5,2027-04-01,6 payments left`,
      'notes-6 payments left-instalments 6',
      { none: '04-01, 6 pay', 'instalments 6': '6 instalments' },
    ],
    [
      `${HEADER},notes\nA,5,2027-04-01,ends June 2027`,
      'notes-ends june 2027-until 2027-06-30',
      { none: '04-01, ends', 'until 2027-06-30': 'until 2027-06-30' },
    ],
    [
      `${HEADER}\nSofa 3/10,5,2027-04-01`,
      'name-sofa 3/10-instalments 8',
      { none: 'due 2027-04-01', 'instalments 8': '8 instalments' },
    ],
    [`${HEADER}\nA,5,Mar 1`, 'passed', { next: 'due 2027-04-01', overdue: 'due 2027-03-01' }],
    [`${HEADER},status\nA,5,5th,Unpaid`, 'passed', { next: 'due 2027-04-05', overdue: 'due 2027-03-05' }],
    [
      'name,amount,start date\nA,5,2027-03-01',
      'pastDates',
      { track: 'due 2027-03-01', today: 'due 2027-04-01' },
    ],
    [`${HEADER},paid\nA,5,20,x`, 'paidAhead', { owed: 'due 2027-03-20', paid: 'due 2027-04-20' }],
    [
      `${HEADER},autopay\nA,5,2027-03-01,Yes`,
      'pastDates',
      { track: 'due 2027-03-01', today: 'due 2027-04-01' },
    ],
  ])('%s', async (text, key, results) => {
    expect((await understood(text))[0]).toBe(`? ${key}: ${Object.keys(results).join(' ')}`);
    for (const [answer, result] of Object.entries(results))
      expect(await understood(text, { [key]: answer })).toEqual([expect.stringContaining(result)]);
  });

  it('whether a row for each month is one bill, and then starts it at the first unpaid', async () => {
    const text = `${HEADER},paid\nGas,5,2027-02-05,yes\nGas,7,2027-04-05,no\nGas,6,2027-03-05,yes\nGas,9,2027-04-20,no`;
    expect((await understood(text))[0]).toBe('? sameBill: one ends separate');
    expect(await understood(text, { sameBill: 'separate' })).toHaveLength(4);
    expect(await understood(text, { sameBill: 'one' })).toEqual([
      'Gas 7.00 USD / 1 month, due 2027-04-05',
      'Gas 9.00 USD / 1 month, due 2027-04-20',
      '- Gas: sameBill',
      '- Gas: sameBill',
    ]);
  });

  it('what the unmarked amounts are, in a list that names only another currency', async () => {
    const text = `${HEADER}\nA,45 000 ₽,2027-05-01\nB,8 200,2027-05-01`;
    expect((await understood(text))[0]).toBe('? unmarked-0: RUB USD EUR GBP');
    expect((await understood(text, { 'unmarked-0': 'RUB' }))[1]).toContain('8200.00 RUB');
    expect((await understood(text, { 'unmarked-0': 'USD' }))[1]).toContain('8200.00 USD');
  });

  it('once what an unknown word means, for all of its rows, and takes an answer in other words too', async () => {
    const text = `${HEADER},repeat\nA,5,2027-05-01,Bimonthly\nB,5,2027-05-01,BIMONTHLY`;
    const open = (await reviewOf(text)).questions.filter(({ answer }) => !answer);
    expect(open).toMatchObject([{ key: 'repeat-bimonthly', names: new Set(['A', 'B']) }]);
    expect(await understood(text, { 'repeat-bimonthly': 'every 8 weeks' })).toEqual([
      'A 5.00 USD / 8 week, due 2027-05-01',
      'B 5.00 USD / 8 week, due 2027-05-01',
    ]);
    expect((await understood(text, { 'repeat-bimonthly': 'sometimes' }))[0]).toMatch(/^\? repeat-bimonthly/);
  });

  it('how often a row is due when nothing says, while a tidy list has only its assumptions to confirm', async () => {
    expect(isAnswered(await reviewOf(RENT))).toBe(false);
    const tidy = await reviewOf(`${HEADER},repeat\nRent,5,1st,Monthly`);
    expect(tidy.questions).toMatchObject([
      { topic: 'currency', answer: 'USD', isAssumed: true },
      { topic: 'passed', answer: 'next', isAssumed: true },
    ]);
  });

  it('what an unused column is for, and counts instalments from it', async () => {
    const text = `${HEADER},Nr\nSofa,5,2027-04-01,9/10`;
    const [bill] = (await reviewOf(text, { '0-bills-3': 'instalments' })).listed;
    expect(bill).toMatchObject({ instalments: 10, lastInstalment: '2027-05-01' });
  });

  it('which dollar is meant, unless the default currency is one', async () => {
    const text = `${HEADER}\nA,$5,2027-05-01`;
    expect(await understood(text, {}, 'CAD')).toEqual(['A 5.00 CAD / 1 month, due 2027-05-01']);
    expect((await understood(text, {}, 'EUR'))[0]).toMatch(/^\? currency-\$: USD CAD/);
  });

  it.each([
    ['Type', 'Debit', 'Credit'],
    ['Dr/Cr', 'DR', 'CR'],
  ])('whether a credit under %s is income', async (header, debit, credit) => {
    const text = `${HEADER},${header}\nFlat,5,2027-05-01,${debit}\nRefund,9,2027-05-01,${credit}`;
    const key = `type-${credit.toLowerCase()}`;
    expect((await understood(text))[0]).toBe(`? ${key}: bill income`);
    expect(await understood(text, { [key]: 'income' })).toEqual([
      'Flat 5.00 USD / 1 month, due 2027-05-01',
      '- Refund: income',
    ]);
  });

  it('whether a bill whose name says so has stopped', async () => {
    const text = `${HEADER}\nClub (cancelled),5,2027-05-01`;
    expect((await understood(text))[0]).toBe('? status-club (cancelled): active finished');
    expect(await understood(text, { 'status-club (cancelled)': 'finished' })).toEqual([
      'Club (cancelled) 5.00 USD / 1 month, finished',
    ]);
  });

  it('whether the negative amounts are the bills', async () => {
    expect(
      await understood(`${HEADER}\nRent,-5,2027-05-01\nWages,9,2027-05-01`, { negative: 'yes' }),
    ).toEqual(['Rent 5.00 USD / 1 month, due 2027-05-01', '- Wages: income']);
  });
});

it('leaves out totals and income, however far down they stand and whatever the ids', async () => {
  const id = '0b9f1c1e-7a52-4c1d-9d0e-3f6a8b2c4d5e';
  const rows = Array.from({ length: 60 }, (_, index) => `${id},Bill ${index},5,1,Expense`);
  const lines = await understood(
    [`id,${HEADER},type`, ...rows, `${id},Wages,9,1,Income`, ',Total,309,61,'].join('\n'),
  );
  expect(lines.slice(59)).toEqual([
    'Bill 59 5.00 USD / 1 month, due 2027-04-01',
    '- Wages: income',
    '- Total: total',
  ]);
});

it('never takes a next date for paid', async () => {
  expect(await understood('Name,Amount,Next due,Status\nA,5,2027-03-20,Paid')).toEqual([
    'A 5.00 USD / 1 month, due 2027-03-20',
  ]);
});

it('suggests a category from the name only where the list gives none', async () => {
  const text = `${HEADER},category\nGym,5,2027-04-01,\nGym,5,2027-04-20,Odds and ends`;
  const suggest = (name: string) => suggestCategory(localeOf('en'), name);
  const { listed } = await review(await openLedger(TODAY), { text }, MONTHLY, 'USD', suggest);
  expect(listed.map(({ categoryId }) => categoryOf(categoryId).key)).toEqual(['gym', 'other']);
});

it.each([
  ['update', [[120_000, 130_000]]],
  [
    'separate',
    [
      [120_000, 120_000],
      [130_000, 130_000],
    ],
  ],
  ['leaveOut', [[120_000, 120_000]]],
])(
  'offers to update a stored bill whose price has changed, and takes "%s" for an answer',
  async (answer, amounts) => {
    const ledger = await openLedger(TODAY);
    await importInto(ledger, { RENT }, MONTHLY);
    const before = ledger.dump();
    const text = `${HEADER},repeat\nrent,1300,2027-04-05,Monthly`;
    const question = (await review(ledger, { text })).questions.find((each) => !each.answer)!;
    const { additions, replaced } = await importInto(ledger, { text }, { [question.key]: answer });
    const bills = await ledger.listBills();
    expect(bills.map((bill) => openDates(bill, { max: 2 }).map(({ amount }) => amount))).toEqual(amounts);
    await ledger.removeBackup(additions, replaced);
    expect(ledger.dump()).toEqual(before);
  },
);

it.each([
  ['Apr-Jan', 'months 1 4 5 6 7 8 9 10 11 12', 'in months 1 4 5 6 7 8 9 10 11 12'],
  ['first Monday', 'weekday 1 1', 'on weekday 1 1'],
  ['6 payments left', 'instalments 6', 'until 2027-09-05'],
])('updates a stored bill with what "%s" was said to mean', async (remark, meaning, result) => {
  const ledger = await openLedger(TODAY);
  await importInto(ledger, { text: `${HEADER}\nTax,100,2027-04-05` }, MONTHLY);
  const text = `${HEADER},repeat,info\nTax,100,2027-04-05,Monthly,${remark}`;
  const answers: Record<string, string> = {};
  for (const answer of [meaning, 'update'])
    answers[(await review(ledger, { text }, answers)).questions.find((each) => !each.answer)!.key] = answer;
  await importInto(ledger, { text }, answers);
  expect((await ledger.listBills()).map(lineOf)).toEqual([expect.stringContaining(result)]);
});

it.each([
  'Bill,Amount,Next due,Last paid\nPhone,40,2027-03-20,2027-02-20',
  'Bill,Amount,Due,Last paid\nPhone,40,2027-03-20,2027-02-20',
  'Bill,Amount,Due day,Last paid\nPhone,40,20,2027-02-20',
])('does not take %j for payments when it is imported again', async (text) => {
  const ledger = await openLedger(TODAY);
  const answers = { ...MONTHLY, paidAhead: 'owed' };
  await importInto(ledger, { text }, answers);
  const before = ledger.dump();
  await importInto(ledger, { text }, answers);
  expect(ledger.dump()).toEqual(before);
});

it('keeps a count of instalments that was confirmed, when the row comes again with a new price', async () => {
  const ledger = await openLedger(TODAY);
  for (const [amount, answer] of [
    [50, 'instalments 6'],
    [55, 'update'],
  ] as const) {
    const text = `${HEADER},repeat,payments left,status\nSofa,${amount},2027-03-05,Monthly,6,Paid`;
    const { key } = (await review(ledger, { text })).questions.find((each) => !each.answer)!;
    await importInto(ledger, { text }, { [key]: answer });
  }
  expect((await ledger.listBills()).map((bill) => openDates(bill, {}).length)).toEqual([6]);
});

it('takes the year of a paid date from its due date', async () => {
  const ledger = await openLedger(TODAY);
  const text = `${HEADER},paid date\nRent,900,2026-01-01,Jan 2`;
  await importInto(ledger, { text }, { ...MONTHLY, pastDates: 'track' });
  expect((await ledger.readEverything()).payments).toMatchObject([{ paidDate: '2026-01-02' }]);
});

it('joins rows whose day drifts from month to month, with their own days, amounts and payments', async () => {
  const ledger = await openLedger(TODAY);
  const text = `${HEADER},paid date\nGas,40,2027-01-05,2027-01-04\nGas,55,2027-02-07,2027-02-07\nGas,48,2027-03-04,`;
  await importInto(ledger, { text }, { ...MONTHLY, sameBill: 'one', pastDates: 'track' });
  expect((await ledger.listBills()).map(lineOf)).toEqual(['Gas 48.00 USD / 1 month, due 2027-03-04']);
  expect((await ledger.readEverything()).payments).toMatchObject([
    { amountPaid: 4000, onTime: true },
    { amountPaid: 5500, onTime: true },
  ]);
});

it('matches each stored bill with one row at most', async () => {
  const ledger = await openLedger(TODAY);
  await ledger.add({ ...DETAILS, name: 'mobile', notes: 'line 2' }, monthly('2027-04-05', { amount: 2500 }));
  const text = `${HEADER},notes\nMobile,25,2027-04-05,line 1\nMobile,25,2027-04-05,line 2`;
  expect(linesOf(await review(ledger, { text }, MONTHLY))).toEqual([
    'Mobile 25.00 USD / 1 month, due 2027-04-05, line 1',
    '- Mobile: known',
  ]);
});

describe('payments', () => {
  it.each([
    [RENT, `${PAYMENTS}\nrent,2027-03-05,2027-03-06`],
    [RENT, `${PAYMENTS},amount due,amount paid\nRent,2027-03-05,2027-03-06,1,1200`],
    [`id,${HEADER}\n1,Rent,1200,2027-03-05`, 'id,bill_id,due_date,paid_date\n1,1,2027-03-05,2027-03-06'],
    [`${HEADER},paid date\nRent,1200,2027-03-05,2027-03-06`, `${PAYMENTS}\n`],
  ])('are added once, and taken back whole: %s with %s', async (bills, payments) => {
    const ledger = await openLedger(TODAY);
    const [empty, answers] = [
      ledger.dump(),
      { ...MONTHLY, ...(payments.includes('amount due') && { '0-payments-3': 'none' }) },
    ];
    const { additions, replaced } = await importInto(ledger, { payments, bills }, answers);
    expect((await ledger.listBills()).map(lineOf)).toEqual(['Rent 1200.00 USD / 1 month, due 2027-04-05']);
    expect((await ledger.readEverything()).payments).toMatchObject([{ amountPaid: 120_000, onTime: false }]);
    expect((await importInto(ledger, { payments, bills }, answers)).additions).toEqual({
      bills: [],
      payments: [],
      splits: [],
      repayments: [],
    });
    await ledger.removeBackup(additions, replaced);
    expect(ledger.dump()).toEqual(empty);
  });

  it('of a stored bill open its date again when they are taken back', async () => {
    const ledger = await openLedger(TODAY);
    await importInto(ledger, { RENT }, MONTHLY);
    const before = ledger.dump();
    const { additions, replaced } = await importInto(ledger, {
      a: `${PAYMENTS}\nRent,2027-03-05,2027-03-06`,
    });
    expect(ledger.dump()).not.toEqual(before);
    await ledger.removeBackup(additions, replaced);
    expect(ledger.dump()).toEqual(before);
  });

  it.each([
    ['partial', '2027-03-05'],
    ['settles', '2027-04-05'],
  ])('of less than the amount are asked about, and "%s" leaves %s due', async (answer, nextDueDate) => {
    for (const files of [
      { RENT, a: `${PAYMENTS},amount\nRent,2027-03-05,2027-03-06,700` },
      { a: `${HEADER},paid date,amount paid\nRent,1200,2027-03-05,2027-03-06,700` },
    ]) {
      const ledger = await openLedger(TODAY);
      const open = (await review(ledger, files, MONTHLY)).questions.filter((each) => !each.answer);
      expect(open).toMatchObject([{ topic: 'short' }]);
      await importInto(ledger, files, { ...MONTHLY, [open[0].key]: answer });
      expect(await ledger.listBills()).toMatchObject([{ nextDueDate }]);
    }
  });

  it('are held to the rules for new input', async () => {
    const rows = [
      'Water,2027-03-05,2027-03-05',
      'Rent,2027-03-06,2027-03-05',
      'Rent,2027-03-05,2028-01-05',
      'Rent,2027-03-05,2027-03-01',
      'Rent,2027-03-05,2027-03-02',
    ];
    const { problems, additions } = await review(await openLedger(TODAY), {
      RENT,
      a: [PAYMENTS, ...rows].join('\n'),
    });
    expect(problems.map(({ row, cause }) => [row, cause.is])).toEqual([
      [2, 'unknownBill'],
      [3, 'notADueDate'],
      [4, 'paidInFuture'],
      [6, 'conflict'],
    ]);
    expect(additions.payments).toHaveLength(1);
  });
});

it.each([
  ['No', 'Yes', true],
  ['Yes', 'No', false],
])('updates a stored bill whose autopay went from %s to %s', async (before, after, isOn) => {
  const ledger = await openLedger(TODAY);
  const text = (cell: string) => `${HEADER},autopay\nPhone,80,2027-03-20,${cell}`;
  await importInto(ledger, { text: text(before) }, MONTHLY);
  const { key } = (await review(ledger, { text: text(after) }, MONTHLY)).questions.find(
    (each) => !each.answer,
  )!;
  await importInto(ledger, { text: text(after) }, { ...MONTHLY, [key]: 'update' });
  expect((await ledger.listBills()).map(({ autopayFrom }) => autopayFrom !== null)).toEqual([isOn]);
});

it.each([
  ['Payment method', 'Direct debit', 'Card', 'manual', ''],
  ['Payment method', 'Direct debit', 'Card', 'autopay', ', autopay'],
  ['Autopay', 'x', '', 'manual', ''],
  ['Autopay', 'x', '', 'autopay', ', autopay'],
  ['End date', '2027-09-30', '', 'endless', ''],
  ['End date', '2027-09-30', 'Ongoing', 'endless', ''],
  ['End date', '2027-09-30', '', 'until 2027-09-30', ', until 2027-09-30'],
])('asks when %s goes from "%s" to "%s", and takes "%s"', async (header, before, after, answer, result) => {
  const ledger = await openLedger(TODAY);
  const texts = (cells: string) => ({
    text: `${HEADER},${header}\nZed,${cells}`,
  });
  await importInto(ledger, texts(`80,2027-03-20,${before}`), MONTHLY);
  const later = texts(`90,2027-03-20,${after}`);
  const [meaning, update] = (await review(ledger, later, MONTHLY)).questions.filter((each) => !each.answer);
  await importInto(ledger, later, { ...MONTHLY, [meaning.key]: answer, [update.key]: 'update' });
  expect((await ledger.listBills()).map(lineOf)).toContain(
    `Zed 90.00 USD / 1 month, due 2027-03-20${result}`,
  );
});

describe('a sheet that is imported again with a change', () => {
  const TOP = 'Bill,Amount,Due,Repeat,Status,Autopay';

  async function reviewChange(before: string, after: string) {
    const ledger = await openLedger(TODAY);
    await importInto(ledger, { text: `${TOP}\n${before}` });
    const texts = { text: `${TOP}\n${after}` };
    return { ledger, texts, ...(await review(ledger, texts)) };
  }

  it.each([
    [
      'Zed,40,2027-03-15,Monthly,,',
      'Zed,40,2027-06-15,Monthly,,',
      'update',
      ['Zed 40.00 USD / 1 month, due 2027-06-15'],
    ],
    [
      'Zed,40,2027-03-15,Monthly,,',
      'Zed,40,2027-06-20,Monthly,,',
      'update',
      ['Zed 40.00 USD / 1 month, due 2027-06-20'],
    ],
    [
      'Zeds,40,15,Monthly,,',
      'Zeds Plus,40,15,Monthly,,',
      'update',
      ['Zeds Plus 40.00 USD / 1 month, due 2027-03-15'],
    ],
    [
      'Zed,40,15,Monthly,Paused,',
      'Zed,40,15,Monthly,Active,',
      'update',
      ['Zed 40.00 USD / 1 month, due 2027-03-15'],
    ],
    [
      'Zed,40,15,Monthly,Cancelled,',
      'Zed,40,15,Monthly,Active,',
      'separate',
      ['Zed 40.00 USD / 1 month, due 2027-03-15'],
    ],
  ])('asks when %j becomes %j', async (before, after, answer, bills) => {
    const { ledger, texts, questions } = await reviewChange(before, after);
    await importInto(ledger, texts, { [questions.find((each) => !each.answer)!.key]: answer });
    expect((await ledger.listBills()).filter(({ nextDueDate }) => nextDueDate).map(lineOf)).toEqual(bills);
  });

  it.each([
    ['Zed,40,2027-03-08,Monthly,Unpaid,', 'Zed,40,2027-03-08,Monthly,Paid,', 'paid_date'],
    ['Zed,40,5,Monthly,,', 'Zed,40,5,Monthly,Overdue,', 'first_due_date'],
  ])('names the row when %j becomes %j', async (before, after, field) => {
    expect((await reviewChange(before, after)).problems).toMatchObject([{ name: 'Zed', field }]);
  });
});

it.each([
  ['10', '9'],
  ['3/12', '4/12'],
])('owes one instalment less when a sheet moves on a month from "%s" to "%s"', async (before, after) => {
  const ledger = await openLedger(TODAY);
  const texts = (row: string) => ({ text: `${HEADER},instalments\nSofa,80,${row}` });
  await importInto(ledger, texts(`2027-03-15,${before}`), MONTHLY);
  const later = texts(`2027-04-15,${after}`);
  const { key } = (await review(ledger, later, MONTHLY)).questions.find((each) => !each.answer)!;
  await importInto(ledger, later, { ...MONTHLY, [key]: 'update' });
  const dates = openDates((await ledger.listBills())[0], {}).map(({ dueDate }) => dueDate);
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([9, '2027-04-15', '2027-12-15']);
});
