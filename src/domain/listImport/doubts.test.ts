import { describe, expect, it } from 'vitest';
import { suggestCategory } from '@/i18n/categoryWords';
import { review } from '../../../tests/support/csv';
import { openLedger } from '../../../tests/support/ledger';
import { linesOf, reviewOf, TODAY, understood } from '../../../tests/support/listedBills';
import { localeOf } from '../../../tests/support/localeOf';
import { openDates } from '../bills/schedule';

const HEADER = 'Bill,Amount,Due,Repeat';
const APRIL_TO_JANUARY = '1 4 5 6 7 8 9 10 11 12';

/** Gives each answer to the first question that is open. */
async function reviewAfter(text: string, answers: string[]) {
  const given: Record<string, string> = {};
  for (const answer of answers) {
    const open = (await reviewOf(text, given)).questions.filter((question) => !question.answer);
    expect(open[0]?.options).toContain(answer);
    given[open[0].key] = answer;
  }
  return reviewOf(text, given);
}

/** The bills as they would then be stored. No question may be left. */
async function billAfter(text: string, ...answers: string[]) {
  const lines = linesOf(await reviewAfter(text, answers));
  expect(lines.filter((line) => line.startsWith('?'))).toEqual([]);
  return lines.join(' | ');
}

it.each([
  ['Apr-Jan', `months ${APRIL_TO_JANUARY}`, `in months ${APRIL_TO_JANUARY}`],
  ['not in Feb and March', `months ${APRIL_TO_JANUARY}`, `in months ${APRIL_TO_JANUARY}`],
  ['10 months a year', `months ${APRIL_TO_JANUARY}`, `in months ${APRIL_TO_JANUARY}`],
  ['"Jan, Apr, Juli, Okt"', 'months 1 4 7 10', 'in months 1 4 7 10'],
  ['4月・7月・12月', 'months 4 7 12', 'in months 4 7 12'],
  ['first Monday', 'weekday 1 1', 'on weekday 1 1'],
  ['premier lundi du mois', 'weekday 1 1', 'on weekday 1 1'],
  ['6 payments left', 'instalments 6', '6 instalments'],
  ['for 2 years', 'instalments 24', '24 instalments'],
  ['ends 8/31', 'until 2027-08-31', 'until 2027-08-31'],
  ['ends Dec', 'until 2027-12-31', 'until 2027-12-31'],
  ['until Feb', 'until 2028-02-29', 'until 2028-02-29'],
  ['until June 2029', 'until 2029-06-30', 'until 2029-06-30'],
  ['last payment Aug 2027', 'until 2027-08-31', 'until 2027-08-31'],
  ['through 12/2027', 'until 2027-12-31', 'until 2027-12-31'],
  ['2027年8月まで', 'until 2027-08-31', 'until 2027-08-31'],
  ['final payment', 'instalments 1', '1 instalments'],
  ['4 more to go', 'instalments 4', '4 instalments'],
  ['残り6回', 'instalments 6', '6 instalments'],
  ['parcela 2 de 6', 'instalments 5', '5 instalments'],
  ['till December', 'until 2027-12-31', 'until 2027-12-31'],
  ['ends 06/28', 'until 2028-06-30', 'until 2028-06-30'],
  ['except August', 'months 1 2 3 4 5 6 7 9 10 11 12', 'in months 1 2 3 4 5 6 7 9 10'],
  ['summer only', 'months 4 5 6 7 8 9', 'in months 4 5 6 7 8 9,'],
  ['nur im Sommer', 'months 4 5 6', 'in months 4 5 6,'],
  ['term time', `months ${APRIL_TO_JANUARY}`, `in months ${APRIL_TO_JANUARY}`],
  ['paid yearly', '1 year', '/ 1 year'],
  ['cancelled in May', 'finished', 'finished'],
])('asks what %s means, in the notes or in a spare column', async (remark, answer, result) => {
  for (const header of ['Notes', 'Info']) {
    const text = `${HEADER},${header}\nA,5,2027-04-05,Monthly,${remark}`;
    expect(await billAfter(text, answer)).toMatch(new RegExp(`^A 5.00 USD.*${result}`));
  }
});

it.each([
  'Call Jan about it',
  'acct 12345',
  'card ends in 1234',
  '200 GB',
  '22 days remaining',
  'Ana',
  'since May 2020',
  'may go up',
  'Joint account',
  'no contract since Jan',
  'Monthly pass',
  'Office shut on Fridays',
])('asks nothing about %s', async (remark) => {
  const text = `${HEADER},Info\nDay care,5,2027-04-05,Monthly,${remark}`;
  expect(await billAfter(text)).toMatch(/^Day care 5.00 USD \/ 1 month, due 2027-04-05/);
});

it.each([
  ['Monthly (Apr-Jan)', APRIL_TO_JANUARY],
  ['10x a year', APRIL_TO_JANUARY],
  ['"Apr, Jun, Oct"', '4 6 10'],
])('offers the months of the repeat %s', async (repeat, months) => {
  expect(await billAfter(`${HEADER}\nA,5,2027-04-05,${repeat}`, '1 month', `months ${months}`)).toBe(
    `A 5.00 USD / 1 month, in months ${months}, due 2027-04-05`,
  );
});

it('asks again where the same words give another row other months', async () => {
  const rows = 'A,5,2027-04-05,Monthly,10 months\nB,5,2027-09-05,Monthly,10 months';
  const months = [APRIL_TO_JANUARY, '1 2 3 4 5 6 9 10 11 12'];
  expect(await billAfter(`${HEADER},Notes\n${rows}`, ...months.map((each) => `months ${each}`))).toMatch(
    new RegExp(`^A .*in months ${months[0]},.* B .*in months ${months[1]},`),
  );
});

it.each([
  ['Term', '3 years', ['instalments', 'instalments 36'], '36 instalments'],
  ['Instalments', '14 left', ['instalments 14'], '14 instalments'],
  ['End date', 'Dec 2027', ['until 2027-12-31'], 'until 2027-12-31'],
  ['End date', 'Ongoing', [], 'due 2027-04-05$'],
  ['Notes', 'cancelled from 30 June 2027', ['active', 'until 2027-06-30'], 'until 2027-06-30'],
  ['Notes', 'in EUR', ['EUR'], '5.00 EUR'],
  ['Account', '4421', [], 'due 2027-04-05$'],
  ['Payee', 'Landlord', [], 'due 2027-04-05$'],
  ['Notes', '2nd of 6', ['instalments 5'], '5 instalments'],
  ['Notes', 'ends Aug 28', ['until 2028-08-31'], 'until 2028-08-31'],
  ['Notes', 'ends Aug 28', ['until 2027-08-28'], 'until 2027-08-28'],
  ['Notes', 'about $30 a month', [], '/ 1 month, due 2027-04-05'],
  ['Notes', '"payment 3 of 12, no interest"', ['instalments 10'], '10 instalments'],
  ['Account', 'Closed', ['finished'], 'finished'],
  ['Notifications', 'Disabled', [], 'due 2027-04-05$'],
  ['Notice period', '3 months', [], 'due 2027-04-05$'],
  ['Income/Expense', 'Income', [], '- A: income'],
  ['Category', 'Wages', ['bill'], 'due 2027-04-05$'],
  ['Amount paid', 'not yet', ['paid', 'unpaid'], 'due 2027-04-05$'],
  ['Type', 'In', ['income'], '- A: income'],
  ['Status', 'Cancelado', ['active'], 'due 2027-04-05$'],
])('reads a column %s that holds %s', async (header, cell, answers, result) => {
  expect(await billAfter(`${HEADER},${header}\nA,5,2027-04-05,Monthly,${cell}`, ...answers)).toMatch(
    new RegExp(result),
  );
});

it.each([
  ['Bill,Total,Instalments,Due,Repeat\nA,1200,12,2027-04-05,Monthly', '10000', 'A 100.00 USD / 1 month'],
  ['Bill,Monthly cost,Due,Repeat\nA,50,2027-04-05,Yearly', '60000', 'A 600.00 USD / 1 year'],
  ['Bill,Annual cost,Due,Repeat\nA,520,2027-04-05,Every 2 weeks', '2000', 'A 20.00 USD / 2 week'],
  ['Bill,Annual cost,Due,Repeat\nA,600,2027-04-05,Monthly', '60000', 'A 600.00 USD / 1 month'],
  [`${HEADER}\nA,5,27/04/28,Yearly`, 'yearFirst', 'due 2027-04-28'],
  [`${HEADER}\nA,5,27/04/28,Yearly`, 'dayFirst', 'due 2028-04-27'],
  [`Cancelled subscriptions\n${HEADER}\nA,5,2027-04-05,Monthly`, 'finished', 'finished'],
  [`${HEADER}\nA,5,last Friday,Monthly`, 'weekday -1 5', 'on weekday -1 5, due 2027-03-26'],
  [`${HEADER}\nSalary,5,2027-04-05,Monthly`, 'income', '- Salary: income'],
  [`${HEADER}\nSam’s paycheck,5,2027-04-05,Monthly`, 'income', 'paycheck: income'],
  ['Income,Amount,Due,Repeat\nA,5,2027-04-05,Monthly', 'income', '- A: income'],
  [`${HEADER},Status,Notes\nA,5,2027-04-05,Monthly,Unpaid,cancelled`, 'finished', 'finished'],
  [`${HEADER},Notes\nA,5,2027-04-05,Every 2 weeks,for 8 weeks`, 'instalments 4', '4 instalments'],
  [
    `${HEADER},Notes\nA,5,2027-04-05,Quarterly,Apr Jun Sep Jan`,
    'months 1 4 6 9',
    '/ 1 month, in months 1 4 6 9',
  ],
  [`${HEADER},Last paid\nA,5,2027-03-01,Monthly,2027-02-03`, 'owed', 'due 2027-03-01'],
  [`${HEADER},Last paid\nA,5,2027-03-01,Monthly,2027-02-03`, 'paid', 'due 2027-04-01'],
  [`${HEADER},Notes\nA,5,2027-04-05,Weekly,seasonal`, 'until 2027-09-30', 'until 2027-09-30'],
  [`${HEADER}\nA,5,4/5,Monthly`, 'dayFirst', 'due 2027-05-04'],
])('asks about %j', async (text, answer, result) => {
  expect(await billAfter(text, answer)).toContain(result);
});

it.each([
  [`${HEADER}\nA,5,28/04/27,Yearly\nB,5,13/04/27,Yearly`, 'due 2027-04-28'],
  [`${HEADER}\nA,5,Friday,Weekly`, '/ 1 week, due 2027-03-12'],
  [`${HEADER}\nA,5,2nd Tuesday,Monthly`, 'on weekday 2 2, due 2027-04-13'],
  ['Concepto,Monto,Fecha de pago,Frecuencia\nA,5,25/03/2027,Mensual', 'due 2027-03-25'],
  [`${HEADER}\nA,320 ر.س,2027年8月1日(日),Yearly`, '320.00 SAR / 1 year, due 2027-08-01'],
  [`${HEADER}\nA,5,4/5,Monthly\nB,5,3/15,Monthly`, 'due 2027-04-05'],
  [`${HEADER}\nA,5,01.06.,Yearly`, 'due 2027-06-01'],
  ['Bill,Amount,Due (MM/DD/YYYY),Repeat\nA,5,04/05/2027,Monthly', 'due 2027-04-05'],
  ['Bill,Amount in euros,Due,Repeat\nA,5,2027-04-05,Monthly', '5.00 EUR'],
  ['Bill;Сумма, руб.;Due;Repeat\nA;5;2027-04-05;Monthly', '5.00 RUB'],
  [`${HEADER}\nA,5,4/30,Quarterly`, 'due 2027-04-30'],
  ['Bill,Amount,Month,Day,Repeat\nA,5,June,15,Yearly', 'due 2027-06-15'],
  ['Bill,Amount,Due,,Repeat,Autopay,Notes\nA,5,2027-04-05,,Yearly,No,', '/ 1 year'],
  [`${HEADER},,Paid,Date paid,Notes\nA,5,2027-03-01,Monthly,,Yes,2027-03-01,`, 'due 2027-04-01'],
  [`${HEADER},Status,Date paid\nA,5,2027-03-08,Monthly,Paid,2027-02-19`, 'due 2027-04-08'],
  [`${HEADER},Instalments,Amount paid\nA,10,2027-03-05,Monthly,12,10`, 'due 2027-04-05'],
  [`${HEADER}\nSeason ticket,5,2027-04-05,Yearly`, '/ 1 year'],
  ['Bill,Cost (p/m),Due\nA,£9,2027-04-05', '9.00 GBP / 1 month'],
  ['Bill,Amount,Due\nA,£250 p.a.,2027-04-05', '250.00 GBP / 1 year'],
  [`${HEADER},Last paid\nA,5,2027-03-01,Monthly,2027-02-25`, 'due 2027-04-01'],
  [`${HEADER},Notes\nA,5,2027-04-05,Quarterly,Jan Apr Jul Oct`, '/ 3 month'],
  [`Income and expenses\nMonthly income,4200\n${HEADER}\nA,5,2027-04-05,Monthly`, 'due 2027-04-05'],
])('asks nothing about %j', async (text, result) => {
  expect(await billAfter(text)).toContain(result);
});

it.each([
  ['Amount (k)', '1000', '1500.00'],
  ['Amount (k)', '1', '1.50'],
  ['金额(万元)', '10000', '15000.00'],
  ['Importe (miles)', '1000', '1500.00'],
  ['Сумма (тыс.)', '1000', '1500.00'],
])('asks whether the figures under %s are multiplied', async (header, answer, amount) => {
  const text = `Bill,${header},Due,Repeat,Currency\nA,1.5,2027-04-05,Monthly,USD`;
  expect(await billAfter(text, answer)).toBe(`A ${amount} USD / 1 month, due 2027-04-05`);
});

it('does not count as owed what was paid on a day that the row does not give', async () => {
  const paid = (amount: number) => `${HEADER},Amount paid\nA,900,2027-03-01,Monthly,${amount}`;
  expect(await billAfter(paid(900))).toContain('due 2027-04-01');
  expect(await billAfter(paid(2700), 'unpaid')).toContain('due 2027-03-01');
  expect(await billAfter(paid(0))).toContain('due 2027-03-01');
  expect(await billAfter(paid(400), 'settles')).toContain('due 2027-04-01');
  const [{ key }] = (await reviewOf(paid(400))).questions.filter(({ topic }) => topic === 'short');
  expect((await reviewOf(paid(400), { [key]: 'partial' })).listed).toMatchObject([
    { nextDueDate: '2027-03-01', dateAmounts: { '2027-03-01': 50_000 } },
  ]);
});

it.each([
  '15 Jan & 15 Jul',
  '"Mar 15, Sep 15"',
  'Jan & Jul 15',
  '2nd Monday of April',
  '5th-10th',
  '2027年8月',
  '1st and 3rd Friday',
  'Friday 2nd',
  '10-15',
  '2027-04-05 (cancelled)',
  '5 April 2027 (paid)',
])('refuses %s as a due date, since it is not one day', async (due) => {
  expect(await understood(`${HEADER}\nA,5,${due},Monthly`)).toEqual(['! 2 Due badDate']);
});

it('does not take an account number for an amount that it cannot read', async () => {
  expect(await understood(`${HEADER},Account\nA,1.2E+3,2027-04-05,Monthly,4421`)).toEqual([
    '! 2 Amount notANumber',
  ]);
});

it.each([
  'mar. 6 avr. 2027',
  'Tue 6 April 2027',
  'Apr 6 (Tue)',
  '2027-04-06 (Tues)',
  '"April 6, 2027 11:00 PM (PST)"',
])('reads %s as one day', async (due) => {
  expect(await understood(`${HEADER}\nA,5,${due},Yearly`)).toEqual(['A 5.00 USD / 1 year, due 2027-04-06']);
});

it.each([
  ['Instalments,Paid', '2027-04-05,12,4', ['instalments 8'], 8],
  ['Instalments,Paid', '2027-04-05,12,12', ['finished'], 0],
  ['Payments left,Status', '2027-03-01,6,Paid', ['instalments 6'], 6],
  ['Payments left,Status', '2027-03-01,6,Paid', ['instalments 5'], 5],
  ['Payments left', '2026-09-15,10', ['today', 'instalments 10'], 10],
  ['Instalments', '2026-09-15,10', ['today'], 4],
])('counts what is owed of %s with %s, given %j', async (headers, cells, answers, owed) => {
  const text = `Bill,Amount,Repeat,Due,${headers}\nA,80,Monthly,${cells}`;
  const { listed, questions } = await reviewAfter(text, answers);
  expect(questions.filter(({ answer }) => !answer)).toEqual([]);
  expect(openDates(listed[0], {})).toHaveLength(owed);
});

it.each([
  [
    'Loan,EMI,Due,Repeat,Tenure\nA,5,2027-04-05,Monthly,36 months',
    ['0', 'instalments', 'instalments 36'],
    '36 inst',
  ],
  ['Bill,Amount,Repeat,Aaa,Bbb\nA,5,Monthly,2027-04-05,2027-09-05', ['3', 'ends_on'], 'until 2027-09-05'],
])('asks about the column that was not chosen in %j', async (text, answers, result) => {
  expect(await billAfter(text, ...answers)).toContain(result);
});

it('asks about rental income, and not about income tax', async () => {
  const text = `${HEADER}\nIncome tax,5,2027-04-05,Monthly\nRental income,9,2027-04-05,Monthly`;
  const suggest = (name: string) => suggestCategory(localeOf('en'), name);
  const lines = linesOf(await review(await openLedger(TODAY), { text }, {}, 'USD', suggest));
  expect(lines.filter((line) => line.startsWith('?'))).toEqual(['? name-rental income: bill income']);
});

it('keeps an end that the first of one bill’s rows gives', async () => {
  const text = `${HEADER},Info\nA,5,2027-04-05,Monthly,ends Dec\nA,5,2027-05-05,Monthly,`;
  expect(await billAfter(text, 'until 2027-12-31', 'one')).toContain('until 2027-12-31');
});

describe('a sheet with a row for each month', () => {
  const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

  it.each<[string, (month: string, index: number) => string]>([
    [HEADER, (month) => `A,5,${month} 15,Monthly`],
    [HEADER, (_, index) => `A,5,${index + 1}/15,Monthly`],
    [`Month,${HEADER}`, (month) => `${month},A,5,15,Monthly`],
  ])('is one bill within one year, under %s (%#)', async (header, rowOf) => {
    for (const rows of [MONTHS.map(rowOf), MONTHS.map(rowOf).reverse()]) {
      const { listed } = await reviewAfter([header, ...rows].join('\n'), ['ends', 'track']);
      expect(listed).toMatchObject([{ nextDueDate: '2027-01-15', endsOn: '2027-12-15' }]);
    }
  });

  it('is not what two yearly bills of one name are', async () => {
    expect(await billAfter(`${HEADER}\nA,5,Mar 1,Yearly\nA,7,Aug 1,Yearly`, 'next')).toBe(
      'A 5.00 USD / 1 year, due 2028-03-01 | A 7.00 USD / 1 year, due 2027-08-01',
    );
  });
});

describe('a sheet with several tables', () => {
  const A = 'A,5,2027-04-05,Monthly';
  const SECOND = 'Due,Bill,Amount,Repeat\n2027-04-05,B,7,Yearly';
  const BOTH = 'A 5.00 USD / 1 month, due 2027-04-05 | B 7.00 USD / 1 year, due 2027-04-05';

  it.each([
    ['under each other', `${HEADER}\n${A}\n${SECOND}`, []],
    ['beside each other', `${HEADER},,${HEADER}\n${A},,B,7,2027-04-05,Yearly`, []],
    ['with a barer header first', `Loans,Amount,Due\nA,5,2027-04-05\n${SECOND}`, ['1 month']],
    ['with a title between them', `${HEADER}\n${A}\nAbroad\n${SECOND}`, ['none']],
  ])('gives the bills of each, %s', async (_, text, answers) => {
    expect(await billAfter(text, ...answers)).toBe(BOTH);
  });

  it('asks whether the first one’s currency is the second’s too', async () => {
    expect(await billAfter(`Bills (EUR)\n${HEADER}\n${A}\n${SECOND}`, 'EUR')).toBe(
      BOTH.replaceAll('USD', 'EUR'),
    );
  });

  it('asks what one is that is headed by a word of its own', async () => {
    const text = `Source,Amount,Date,Repeat\nAcme,9,2027-04-05,Monthly\n${HEADER}\n${A}`;
    expect(await billAfter(text, 'income')).toBe('A 5.00 USD / 1 month, due 2027-04-05 | - Acme: income');
  });

  it('asks about the second one’s own columns', async () => {
    const text = `${HEADER}\n${A}\nDebt,Balance,Payoff,Due,Repeat,Notes\nB,4000,70,2027-04-05,Monthly,`;
    expect(await understood(text)).toContain('? 1-bills-amount: 1 2');
  });

  it('has two bills where both have the same row', async () => {
    expect((await reviewOf(`${HEADER}\n${A}\n${HEADER},Notes\n${A},`)).listed).toHaveLength(2);
  });

  it('does not start one at a row that lacks its figures', async () => {
    const text = `${HEADER},Category,Status\n${A},,\nGym,,,Monthly,Subscription,Due\nB,7,2027-04-05,Yearly,,`;
    expect(await billAfter(text)).toBe(`! 3 Amount missing | ${BOTH}`);
  });
});

describe('a list’s only figures', () => {
  const under = (header: string) => understood(`Bill,${header},Due,Repeat\nA,4200,2027-04-05,Monthly`);

  it.each(['Balance', 'Limit', 'Amount left', 'Restschuld', 'Total owed', 'Loan amount', 'Amount to save'])(
    'are asked about under "%s"',
    async (header) => {
      expect(await under(header)).toContain('? 0-bills-amount: 1');
    },
  );

  it.each(['$', 'USD', 'Monthly', 'EMI', 'Bill amount'])('are the amounts under "%s"', async (header) => {
    expect(await under(header)).toEqual(['A 4200.00 USD / 1 month, due 2027-04-05']);
  });
});

describe('autopay', () => {
  const BILL = 'A 5.00 USD / 1 month, due 2027-04-05';
  const paidBy = (method: string) => `${HEADER},Payment method\nA,5,2027-04-05,Monthly,${method}`;

  it.each(['Autopay', 'direct debit', 'Lastschrift', '口座振替'])('is read from "%s"', async (method) => {
    expect(await billAfter(paidBy(method))).toBe(`${BILL}, autopay`);
  });

  it('is asked about among other words', async () => {
    expect(await billAfter(paidBy('Autopay (Visa)'), 'autopay')).toBe(`${BILL}, autopay`);
    expect(await billAfter(paidBy('not on autopay'), 'manual')).toBe(BILL);
  });

  it.each(['Auto/Manual', 'Auto?', 'DD/SO', 'Auto draft'])('is read under "%s"', async (header) => {
    expect(await billAfter(`${HEADER},${header}\nA,5,2027-04-05,Monthly,Auto`)).toBe(`${BILL}, autopay`);
  });

  it('is not read from a renewal, or from a car', async () => {
    expect(await billAfter(`${HEADER},Renewal\nA,5,2027-04-05,Monthly,Automatic`)).toBe(BILL);
    expect(await billAfter(`${HEADER},Auto-renew\nA,5,2027-04-05,Monthly,Yes`, 'none')).toBe(BILL);
    expect(await billAfter(`${HEADER}\nAuto,5,2027-04-05,Monthly`)).not.toContain('autopay');
  });

  it('is asked about where its column names a card', async () => {
    expect(await billAfter(`${HEADER},Autopay\nA,5,2027-04-05,Monthly,Visa`, 'yes')).toBe(`${BILL}, autopay`);
  });

  it.each([
    `Direct debits\n${HEADER}\nA,5,2027-04-05,Monthly`,
    `Direct debits\n${HEADER},Autopay\nA,5,2027-04-05,Monthly,`,
    'Bill,Amount,Direct debit date,Repeat\nA,5,2027-04-05,Monthly',
    `${HEADER},Autopay account\nA,5,2027-04-05,Monthly,Checking`,
    paidBy('autopay?'),
    paidBy('SO'),
    paidBy('Auto - Visa'),
    `${HEADER},To do\nA,5,2027-04-05,Monthly,Autopay`,
  ])('is asked about in %j', async (text) => {
    expect(await billAfter(text, 'autopay')).toBe(`${BILL}, autopay`);
  });

  it('gives way to a column of its own', async () => {
    expect(await billAfter(`${HEADER},Autopay,Method\nA,5,2027-04-05,Monthly,No,Direct debit`)).toBe(BILL);
  });
});

describe('a date that may not be the next payment’s', () => {
  const BILL = 'A 5.00 USD / 1 month';

  it.each(['Renewal date', 'Expires', 'Gültig bis', '更新日'])(
    'is asked about under "%s"',
    async (header) => {
      const text = `Bill,Amount,Repeat,${header}\nA,5,Monthly,2027-08-14`;
      expect(await billAfter(text, 'due 2027-03-14')).toBe(`${BILL}, due 2027-03-14`);
      expect(await billAfter(text, 'due 2027-03-14 2027-08-14')).toBe(
        `${BILL}, due 2027-03-14, until 2027-08-14`,
      );
      expect(await billAfter(text, 'due 2027-08-14')).toBe(`${BILL}, due 2027-08-14`);
    },
  );

  it('is not asked about when it is the repeat’s next date, or is headed as due', async () => {
    expect(await billAfter('Bill,Amount,Repeat,Renews\nA,5,Yearly,2027-08-14')).toContain('due 2027-08-14');
    expect(await billAfter('Bill,Amount,Repeat,Renews\nA,5,Monthly,2027-04-02')).toContain('due 2027-04-02');
    expect(await billAfter(`${HEADER}\nA,5,2027-08-14,Monthly`)).toContain('due 2027-08-14');
  });

  it('keeps the 31st when it starts in a short month', async () => {
    const { listed } = await reviewAfter(`${HEADER},Notes\nA,5,31st,Monthly,starts in June`, [
      'due 2027-06-30',
    ]);
    expect(openDates(listed[0], { max: 2 }).map(({ dueDate }) => dueDate)).toEqual([
      '2027-06-30',
      '2027-07-31',
    ]);
  });

  it('does not win unasked over a column of days', async () => {
    const text = 'Bill,Amount,Repeat,Day,Renewal date\nA,5,Monthly,14th,2027-08-20';
    expect(await billAfter(text, '3', 'none')).toBe(`${BILL}, due 2027-03-14`);
  });

  it('is asked about where the title names a later month', async () => {
    const under = (title: string) => `${title}\n${HEADER}\nA,5,20th,Monthly`;
    expect(await billAfter(under('April 2027 bills'), 'due 2027-04-20')).toBe(`${BILL}, due 2027-04-20`);
    expect(await billAfter(under('March 2027 bills'))).toBe(`${BILL}, due 2027-03-20`);
  });
});

it.each(['Term', 'Contract period', 'Laufzeit'])(
  'asks whether "24 months" under "%s" is the repeat',
  async (header) => {
    const text = `Bill,Amount,Due,${header}\nA,5,2027-04-05,24 months`;
    expect(await billAfter(text, '3')).toBe('A 5.00 USD / 24 month, due 2027-04-05');
    expect(await billAfter(text, 'none', 'instalments', '1 month', 'instalments 24')).toBe(
      'A 5.00 USD / 1 month, due 2027-04-05, 24 instalments',
    );
  },
);

it('asks about an end on the first date of a bill that repeats', async () => {
  const text = `${HEADER},End date\nA,5,2027-04-05,Monthly,2027-04-05`;
  expect(await billAfter(text, 'none')).toBe('A 5.00 USD / 1 month, due 2027-04-05');
});

it.each([
  ['March', 'status'],
  ['Notes', 'paid'],
])('asks about "Paid" under "%s"', async (header, answer) => {
  expect(await billAfter(`${HEADER},${header}\nA,5,2027-03-01,Monthly,Paid`, answer)).toContain(
    'due 2027-04-01',
  );
});

it('takes dates under "Paid" for the days of payments', async () => {
  const text = `${HEADER},Paid\nA,5,2027-03-01,Monthly,2027-02-27`;
  expect(await billAfter(text)).toBe('A 5.00 USD / 1 month, due 2027-04-01');
  expect((await reviewOf(text)).additions.payments).toMatchObject([
    { dueDate: '2027-03-01', paidDate: '2027-02-27' },
  ]);
});

it.each([
  [`${HEADER}\nA,$5 USD,Mon 4/5/2027,Monthly\nB,1,4/20/2027,Monthly`, 'A 5.00 USD / 1 month, due 2027-04-05'],
  [`${HEADER}\nA,89.900,2027-04-05,Monthly\nB,1.200.000,2027-04-05,Monthly`, 'A 89900.00 USD'],
  ['Concepto,Importe,Día de pago,Frecuencia\nA,5,20,Mensual', 'A 5.00 USD / 1 month, due 2027-03-20'],
  [`${HEADER},Account #,Last 4\nA,5,2027-04-05,Monthly,123456,4421`, 'A 5.00 USD / 1 month, due 2027-04-05'],
])('reads %j with no question', async (text, bill) => {
  expect(await billAfter(text)).toContain(bill);
});
