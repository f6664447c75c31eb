import { expect, it } from 'vitest';
import { importInto } from '../../../tests/support/csv';
import { openLedger } from '../../../tests/support/ledger';

const HEADER = 'name,amount,first_due_date';
const RENT = `${HEADER}\nRent,1200,2027-01-05`;
const PAYMENTS = 'bill,due date,paid date';

it('takes name, amount and first due date as monthly bills, once', async () => {
  const ledger = await openLedger('2027-04-20');
  const files = {
    'mine.csv': 'Name,Amount,First due date\nRent,"$1,200.50",1 May 2027\nGym,39,2027-05-31\n',
  };
  await importInto(ledger, files);
  expect(await ledger.listBills()).toMatchObject([
    {
      name: 'Rent',
      nextDueDate: '2027-05-01',
      reminderOffsets: [1, 3, 7],
      periods: [{ amount: 120_050, currency: 'USD', repeatUnit: 'month', repeatEvery: 1 }],
    },
    { name: 'Gym', nextDueDate: '2027-05-31', periods: [{ amount: 3900 }] },
  ]);
  expect(await importInto(ledger, files)).toMatchObject({ additions: { bills: [] }, alreadyStored: 2 });
});

it('takes repeats and categories in words, and payments by the name of their bill', async () => {
  const ledger = await openLedger('2027-04-20');
  await importInto(ledger, {
    a: `${PAYMENTS}\nrent,2027-01-05,2027-01-06`,
    b: `${HEADER},repeat,category\nRent,1200,2027-01-05,Quarterly,Miete`,
  });
  expect(await ledger.listBills()).toMatchObject([{ categoryId: 1, nextDueDate: '2027-04-05' }]);
  expect(await ledger.listPayments({})).toMatchObject([{ amountPaid: 120_000, onTime: false }]);
});

it('reads yen padded with decimals', async () => {
  const { additions } = await importInto(await openLedger('2027-04-20'), {
    a: `${HEADER},currency\nRent,80000.00,2027-05-01,jpy`,
  });
  expect(additions.bills[0].periods[0]).toMatchObject({ amount: 80_000, currency: 'JPY' });
});

it.each([
  [
    `Title\n${HEADER}\n\nRent,1200,03/04/2027`,
    { row: 4, column: 'first_due_date', value: '03/04/2027', cause: { row: 'ambiguousDate' } },
  ],
  [`${HEADER}\nA,1,13/04/2027\nB,1,04/13/2027\nC,1,03/04/2027`, { row: 4, cause: { row: 'ambiguousDate' } }],
  [`${HEADER}\nRent,1200,2027-02-31`, { row: 2, cause: { row: 'badDate' } }],
  [`${HEADER}\nRent,1200,27-01-05`, { row: 2, cause: { row: 'badDate' } }],
  [`${HEADER}\nRent,1200,46392`, { row: 2, cause: { row: 'badDate' } }],
  [`${HEADER}\nRent,1200,May 2027`, { row: 2, cause: { row: 'badDate' } }],
  [`name,first_due_date,amount\nRent,2027-05-01,1,200.50`, { row: 2, cause: { row: 'extraCells' } }],
  [`${HEADER}\nRent,0,2027-05-01`, { column: 'amount', cause: { amount: 'zero' } }],
  [`${HEADER},currency\nRent,"1,250",2027-05-01,KWD`, { cause: { amount: 'ambiguous' } }],
  [`${HEADER},currency\nRent,5,2027-05-01,dollars`, { column: 'currency', cause: { row: 'unknownValue' } }],
  [`${HEADER},repeat_every\nRent,5,2027-05-01,366`, { cause: { row: 'badRepeat' } }],
  [`${HEADER}\n,5,2027-05-01`, { column: 'name', cause: { row: 'missing' } }],
  [`${HEADER}\n${'x'.repeat(61)},5,2027-05-01`, { cause: { row: 'tooLong' } }],
  [
    `${HEADER}\nOk,5,2027-05-01\n"Rent,5,2027-05-01\nGym,5,2027-05-01`,
    { row: 3, cause: { row: 'openQuote' } },
  ],
  [`id,${HEADER}\n1,A,5,2027-05-01\n1,B,5,2027-05-01`, { row: 3, cause: { row: 'conflict' } }],
  [`${HEADER},Amount\nRent,5,2027-05-01,6`, { cause: { file: 'repeatedColumn' } }],
  [`${PAYMENTS}\nWater,2027-01-05,2027-01-05`, { row: 2, value: 'Water', cause: { row: 'unknownBill' } }],
  [`${PAYMENTS}\nRent,2027-01-06,2027-01-05`, { cause: { row: 'notADueDate' } }],
  [`${PAYMENTS}\nRent,2027-01-05,2028-01-05`, { cause: { row: 'paidInFuture' } }],
  [
    'id,subtotal,method,person,percent\n1,10,percent,A,50\n1,10,percent,B,40',
    { row: 2, cause: { row: 'badSplit' } },
  ],
  [Buffer.from(`${HEADER}\nÉlectricité,5,2027-05-01`, 'latin1'), { cause: { file: 'notUtf8' } }],
  [Buffer.from(RENT, 'utf16le'), { cause: { file: 'notUtf8' } }],
  ['', { cause: { file: 'noHeader' } }],
  [new Uint8Array(20 * 2 ** 20 + 1), { cause: { file: 'tooBig' } }],
])('refuses bad file %#, naming the place and the cause, and writes nothing', async (text, problem) => {
  const ledger = await openLedger('2027-04-20');
  await expect(importInto(ledger, { 'good.csv': RENT, 'bad.csv': text })).rejects.toMatchObject({
    problem: { file: 'bad.csv', ...problem },
  });
  expect(await ledger.listBills()).toEqual([]);
});
