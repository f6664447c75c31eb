import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { review } from '../../../tests/support/csv';
import { openLedger } from '../../../tests/support/ledger';
import { TODAY, understood } from '../../../tests/support/listedBills';
import { longestData } from '../../../tests/support/longestData';
import { writeEarlierPeriods } from '../backup/earlierPeriods';
import { exportFiles } from '../backup/exportFiles';
import { daysBetween, FIRST_DAY, LAST_DAY } from '../calendar/day';
import { MAX_CELLS, MAX_IMPORT_BYTES, MAX_ROW_LENGTH } from '../csv/limits';
import { MAX_BILLS, MAX_PAYMENTS } from '../ledger/ledger';
import { OWN_LAYOUTS } from '../listImport/columns';
import { AMOUNTS_BY_DAY, DAYS } from '../records/kinds';
import { MAX_REPAYMENTS } from '../splits/repayment';
import { MAX_PEOPLE, MAX_SPLITS } from '../splits/split';

const HEADER = 'name,amount,due,notes';

it('has limits above the largest export', async () => {
  const files = await exportFiles(longestData({ bills: 1, payments: 1, splits: 1 }));
  const [bill, payment, split, repayment] = files.map(({ text }) =>
    Buffer.byteLength(text.slice(text.indexOf('\n'))),
  );
  expect(
    bill * MAX_BILLS + payment * MAX_PAYMENTS + split * MAX_SPLITS + repayment * MAX_REPAYMENTS,
  ).toBeLessThan(MAX_IMPORT_BYTES * 0.8);
  const [bills, payments, splits, repayments] = Object.values(OWN_LAYOUTS).map(({ headers }) => headers);
  expect(
    bills.length * MAX_BILLS +
      payments.length * MAX_PAYMENTS +
      splits.length * MAX_SPLITS * MAX_PEOPLE +
      repayments.length * MAX_REPAYMENTS,
  ).toBeLessThan(MAX_CELLS);
});

it('has room in a row for a bill with other terms on every day that there is', () => {
  const [bill] = longestData({ bills: 1, payments: 0, splits: 0 }).bills;
  const period = {
    ...bill.periods[0],
    endsOn: TODAY,
    repeatUnit: 'month' as const,
    repeatEvery: 365,
    daysOfMonth: [30, 31],
  };
  const oneDay = [
    writeEarlierPeriods([period]),
    DAYS.write([TODAY], () => period.currency),
    AMOUNTS_BY_DAY.write({ [TODAY]: period.amount }, () => period.currency),
    '',
  ];
  expect(oneDay.join(' / ').length * daysBetween(FIRST_DAY, LAST_DAY)).toBeLessThan(MAX_ROW_LENGTH);
});

it('counts rows rightly across megabytes of blank lines, and keeps those inside a cell', async () => {
  const blank = '\r\n,,,\r\n \r\n'.repeat(200_000);
  const text = `${blank}${HEADER}\r\n${blank}Gas,5,2027-04-01,"a\r\n\r\n\r\nb"\r\n${blank}Gym,5,soon,`;
  expect(await understood(text)).toEqual([
    '! 1800003 due badDate',
    'Gas 5.00 USD / 1 month, due 2027-04-01, a\n\n\nb',
  ]);
});

it('reads the same wherever a piece of the file ends', async () => {
  const ledger = await openLedger(TODAY);
  const row = '"電,""😀",5,2027-04-01,"a\r\nb"\r\n';
  for (let shift = 0; shift <= Buffer.byteLength(row); shift += 1) {
    const text = `${HEADER}\r\n${' '.repeat(2 ** 17 - HEADER.length - 4 - shift)}\r\n${row}Gym,5,soon,`;
    const { additions, problems } = await review(ledger, { text });
    expect([additions.bills.map(({ name, notes }) => [name, notes]), problems.map(({ row }) => row)]).toEqual(
      [[['電,"😀', 'a\nb']], [4]],
    );
  }
});

function zipClaiming(size: number, level: 0 | 1) {
  const zip = Buffer.from(zipSync({ 'bills.csv': strToU8(HEADER) }, { level }));
  zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24);
  return zip;
}

it.each([
  ['a cell', () => `${HEADER}\nGas,5,2027-04-01${' '.repeat(3_000_000)}x,`, '! 2 due tooLong'],
  ['a row', () => `${HEADER}\nGas,5,2027-04-01,\n"${'x'.repeat(2 * MAX_ROW_LENGTH)}`, '! 3 rowTooLong'],
  ['columns', () => `${HEADER}\nGas,5,2027-04-01${','.repeat(100_000)}x`, '! 2 extraCells'],
  ['bills', () => HEADER + '\nGas,5,2027-04-01'.repeat(2 * MAX_BILLS + 1), '! tooManyRows'],
  ['rows', () => HEADER + '\nx'.repeat(MAX_CELLS), '! tooManyRows'],
  ['a file', () => new Uint8Array(MAX_IMPORT_BYTES + 1), '! tooBig'],
  ['a zip, unpacked', () => zipClaiming(MAX_IMPORT_BYTES + 1, 0), '! tooBig'],
  ['a zip that understates its size', () => zipClaiming(5, 1), '! damaged'],
])('refuses past the limit of %s', async (_, make, problem) => {
  expect(await understood(make())).toEqual([problem]);
});
