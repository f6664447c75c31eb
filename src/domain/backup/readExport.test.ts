import fc from 'fast-check';
import { parse, unparse } from 'papaparse';
import { describe, expect, it } from 'vitest';
import { awkwardLedger } from '../../../tests/support/awkwardData';
import { exported, opened, review } from '../../../tests/support/csv';
import { DETAILS, monthly, openLedger } from '../../../tests/support/ledger';

const TODAY = '2027-04-20';
const NOTHING = { bills: [], payments: [], splits: [], repayments: [] };

/** Each file's last row has text with quotes and line breaks, or is a split's last person. */
async function files() {
  const ledger = await awkwardLedger();
  const notes = 'Été, "one"\ntwo\n\nthree';
  const { id } = await ledger.add({ ...DETAILS, notes, instalments: 12 }, monthly(TODAY));
  await ledger.settle(id, [{ dueDate: TODAY, paidDate: TODAY, amount: 12_345, inFull: false, note: notes }]);
  return exported(ledger);
}

const rowsOf = (text: string) => parse<string[]>(text, { skipEmptyLines: true }).data;

describe.each(['bills.csv', 'payments.csv', 'splits.csv'])('%s', (name) => {
  it('is refused whole when it is cut off anywhere in its last row', async () => {
    const [all, empty] = [await files(), await openLedger(TODAY)];
    const bytes = Buffer.from(all[name]);
    const lastRowStart = bytes.lastIndexOf('\r\n', -3) + 2;
    const causes = new Set<string>();
    for (let end = lastRowStart + 1; end <= bytes.length - 2; end += 1) {
      const { additions, problems } = await review(empty, { [name]: bytes.subarray(0, end) });
      expect([additions, problems.length]).toEqual([NOTHING, 1]);
      // A cut through a letter leaves half of it, which is not UTF-8.
      if (bytes[end] < 0x80 || bytes[end] > 0xbf) causes.add(problems[0].cause.is);
    }
    expect([...causes]).toEqual(['cutOff']);
  });

  it('is refused when its last row is short, though the byte order mark is gone', async () => {
    const text = (await files())[name].slice(1);
    const cut = text.slice(0, text.lastIndexOf('\r\n', text.length - 3) + 12);
    expect((await opened({ cut })).problems).toMatchObject([{ cause: { is: 'cutOff' } }]);
  });
});

it('reads files that a spreadsheet saved with no last line end', async () => {
  const [all, empty] = [await files(), await openLedger(TODAY)];
  const saved = Object.fromEntries(Object.entries(all).map(([name, text]) => [name, unparse(rowsOf(text))]));
  expect(await review(empty, saved)).toEqual(await review(empty, all));
});

it('takes a row that is typed under an export, with no line end, as a new bill', async () => {
  const bills = `${(await files())['bills.csv']},Gym,39,,,2027-05-01`;
  const { additions, listed, problems } = await review(await openLedger(TODAY), { bills });
  expect([additions.bills.length, listed.map(({ name }) => name), problems]).toEqual([6, ['Gym'], []]);
});

it('names the rows whose bill is missing, and those that two exports disagree on', async () => {
  const [all, empty] = [await files(), await openLedger(TODAY)];
  const alone = await review(empty, { payments: all['payments.csv'] });
  expect(alone.problems.map(({ row, cause }) => [row, cause.is])).toEqual(
    [2, 3, 4, 5, 6, 7].map((row) => [row, 'unknownBill']),
  );
  const both = await review(empty, {
    first: all['bills.csv'],
    second: all['bills.csv'].replace('550.00', '551.00'),
  });
  expect(both.problems).toEqual([{ file: 'second', row: 2, cause: { is: 'conflict' } }]);
});

it('gives what the reader of lists gives, whichever cell has been edited', async () => {
  const [all, empty] = [await files(), await openLedger(TODAY)];
  const cells = Object.values(all).flatMap((text) => rowsOf(text).slice(1).flat());
  const anyCell = fc.constantFrom(...new Set(cells), '-', 'n/a', '0', '0.00', '7 1', 'PAID', ' x ');
  let exact = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(all)),
      fc.nat(),
      fc.nat(),
      anyCell,
      async (name, row, column, cell) => {
        const rows = rowsOf(all[name]);
        rows[1 + (row % (rows.length - 1))][column % rows[0].length] = cell;
        const edited = { ...all, [name]: `${unparse(rows)}\r\n` };
        // A file with semicolons is never as the app wrote it, so beside one all of them are read as lists.
        const asLists = await review(empty, { ...edited, other: rowsOf(all['bills.csv'])[0].join(';') });
        exact += Number((await opened(edited)).tables.length === 0);
        const { additions, problems } = await review(empty, edited);
        expect(additions).toEqual(asLists.additions);
        expect(problems.map(({ row, cause }) => [row, cause])).toEqual(
          asLists.problems.map(({ row, cause }) => [row, cause]),
        );
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 200) },
  );
  expect(exact).toBeGreaterThan(20);
});
