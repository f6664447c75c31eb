import { expect, it } from 'vitest';
import { linesOf, reviewOf, understood } from '../../../tests/support/listedBills';

const HEADER = 'Bill,Amount,Due,Repeat';
const APRIL_TO_JANUARY = '1 4 5 6 7 8 9 10 11 12';

/** Gives each answer to the one question that is open, and lists the bill as it would then be stored. */
async function billAfter(text: string, ...answers: string[]) {
  const given: Record<string, string> = {};
  for (const answer of answers) {
    const open = (await reviewOf(text, given)).questions.filter((question) => !question.answer);
    expect(open[0]?.options).toContain(answer);
    given[open[0].key] = answer;
  }
  return linesOf(await reviewOf(text, given)).join(' | ');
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
])('asks about %j', async (text, answer, result) => {
  expect(await billAfter(text, answer)).toContain(result);
});

it.each([
  [`${HEADER}\nA,5,28/04/27,Yearly\nB,5,13/04/27,Yearly`, 'due 2027-04-28'],
  [`${HEADER}\nA,5,Friday,Weekly`, '/ 1 week, due 2027-03-12'],
  [`${HEADER}\nA,5,2nd Tuesday,Monthly`, 'on weekday 2 2, due 2027-04-13'],
  ['Concepto,Monto,Fecha de pago,Frecuencia\nA,5,25/03/2027,Mensual', 'due 2027-03-25'],
  [`${HEADER}\nA,320 ر.س,2027年8月1日(日),Yearly`, '320.00 SAR / 1 year, due 2027-08-01'],
  [
    `${HEADER}\nA,5,2027-04-05,Monthly\nAbroad\nDue,Bill,Amount (EUR),Repeat\n2027-05-01,B,7,Yearly`,
    'B 7.00 EUR / 1 year',
  ],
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
])('refuses %s as a due date, since it is not one day', async (due) => {
  expect(await understood(`${HEADER}\nA,5,${due},Monthly`)).toEqual(['! 2 Due badDate']);
});

it('does not take an account number for an amount that it cannot read', async () => {
  expect(await understood(`${HEADER},Account\nA,1.2E+3,2027-04-05,Monthly,4421`)).toEqual([
    '! 2 Amount notANumber',
  ]);
});

it.each(['mar. 6 avr. 2027', 'Tue 6 April 2027', 'Apr 6 (Tue)'])('reads %s as one day', async (due) => {
  expect(await understood(`${HEADER}\nA,5,${due},Yearly`)).toEqual(['A 5.00 USD / 1 year, due 2027-04-06']);
});
