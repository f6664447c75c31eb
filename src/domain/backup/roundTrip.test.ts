import { parse, unparse } from 'papaparse';
import { describe, expect, it } from 'vitest';
import { awkwardLedger, DINNER } from '../../../tests/support/awkwardData';
import { exported, importInto, review, type Texts } from '../../../tests/support/csv';
import { household } from '../../../tests/support/household';
import { DETAILS, monthly, openLedger } from '../../../tests/support/ledger';

async function restored(files: Texts) {
  const ledger = await openLedger('2027-04-20');
  await importInto(ledger, files);
  return exported(ledger);
}

describe('export', () => {
  it('writes UTF-8 with a BOM, ISO dates, plain decimals and every cell in quotes', async () => {
    const files = await exported(await awkwardLedger());
    expect(Object.keys(files)).toEqual(['bills.csv', 'payments.csv', 'splits.csv', 'repayments.csv']);
    expect(files['bills.csv']).toMatch(/^\ufeffid,name,amount,currency,/);
    expect(files['bills.csv']).toContain(
      '"Gas, ""home""","550.00","USD","rent","2027-03-10","month","1","1 3 7","Meter 4711\nSecond line, with a comma","active"',
    );
    expect(files['payments.csv']).toContain(
      ',"Gas, ""home""","2027-02-05","2027-02-13","1234.56","USD","paid","no",',
    );
    expect(files['payments.csv']).toContain(
      `,"'quoted","2027-02-14","2027-02-14","1.250","KWD","paid","yes",`,
    );
  });

  it('leaves no cell that a spreadsheet would run', async () => {
    const cells = Object.values(await exported(await awkwardLedger())).flatMap((text) =>
      parse<string[]>(text).data.flat(),
    );
    expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
    expect(cells).toEqual(expect.arrayContaining(["'=1+1", "'@SUM(A1)", "'+Sam"]));
  });

  it.each([';', '\t'])(
    'quotes text that holds %j, at which a spreadsheet may split a formula out',
    async (mark) => {
      const ledger = await openLedger('2027-04-20');
      const text = `Gas${mark}=1+1`;
      const { id } = await ledger.add({ ...DETAILS, name: text, notes: text }, monthly('2027-04-01'));
      await ledger.settle(id, [{ dueDate: '2027-04-01', paidDate: '2027-04-01', note: text }]);
      await ledger.saveSplit({ ...DINNER, title: text });
      const all = Object.values(await exported(ledger)).join('');
      expect(all.split(`"${text}"`)).toHaveLength(8);
      expect(all.replaceAll(`"${text}"`, '')).not.toContain(mark);
    },
  );

  it('leaves out splits.csv when there are none', async () => {
    expect(Object.keys(await exported(await openLedger('2027-04-20')))).toEqual([
      'bills.csv',
      'payments.csv',
    ]);
  });
});

it('gives the same files and the same data after export, delete all and import', async () => {
  const ledger = await awkwardLedger();
  const [files, before] = [await exported(ledger), await ledger.readEverything()];
  await ledger.deleteEverything();
  await importInto(ledger, files);
  expect(await exported(ledger)).toEqual(files);
  expect(await ledger.readEverything()).toEqual(before);
});

it('exports every payment of a history that takes several reads', async () => {
  const ledger = await openLedger('2027-04-20');
  const backup = household({ bills: 100, payments: 4100, today: '2027-04-20' });
  await ledger.addBackup(backup);
  const ids = parse<{ id: string }>((await exported(ledger))['payments.csv'], {
    header: true,
    skipEmptyLines: true,
  }).data.map(({ id }) => id);
  expect(ids.sort()).toEqual(backup.payments.map(({ id }) => id).sort());
});

it('takes two exports chosen together as one, and never doubles the people of a split', async () => {
  const ledger = await awkwardLedger();
  await ledger.saveSplit({
    ...DINNER,
    method: 'equal',
    people: DINNER.people.map((person) => ({ ...person, basisPoints: null })),
  });
  const files = await exported(ledger);
  const copies = Object.entries(files).map(([name, text]) => [`Copy of ${name}`, text]);
  expect(await restored({ ...files, ...Object.fromEntries(copies) })).toEqual(files);

  const pasted = files['splits.csv'] + files['splits.csv'].slice(1);
  const { additions, problems } = await review(await openLedger('2027-04-20'), { pasted });
  expect([additions.splits, problems.map(({ cause }) => cause.is)]).toEqual([
    [],
    ['badSplit', 'badSplit', 'badSplit'],
  ]);
});

it('settles a date whose part payments on two phones add up to its amount', async () => {
  const first = await openLedger('2027-04-20');
  const { id } = await first.add(DETAILS, monthly('2027-04-01'));
  const second = await openLedger('2027-04-20', first.sqlite.export());
  await first.settle(id, [{ dueDate: '2027-04-01', paidDate: '2027-04-01', amount: 30_000, inFull: false }]);
  await second.settle(id, [{ dueDate: '2027-04-01', paidDate: '2027-04-02', amount: 20_000, inFull: false }]);
  await importInto(second, await exported(first), { [`keep-bill-${id}`]: 'both' });
  expect(await second.bill(id)).toMatchObject({ nextDueDate: '2027-05-01', partPaid: {}, paidCount: 1 });
});

it('adds nothing twice, and keeps a later change', async () => {
  const ledger = await awkwardLedger();
  const files = await exported(ledger);
  const [bill] = await ledger.listBills();
  ledger.calendar.today = '2027-04-21';
  await ledger.set(bill.id, { name: 'Renamed' });
  const before = ledger.dump();
  expect(await importInto(ledger, files)).toMatchObject({
    additions: { bills: [], payments: [], splits: [], repayments: [] },
    differences: [{ answer: 'stored' }],
    alreadyStored: 9,
  });
  expect(ledger.dump()).toEqual(before);
});

const ISO = /^(\d{4})-(\d\d)-(\d\d)$/;
const cellwise =
  (change: (cell: string) => string, delimiter = ',') =>
  (rows: string[][]) =>
    unparse(
      rows.map((row) => row.map(change)),
      { delimiter },
    );
const inWords = (locale: string, month: 'long' | 'short') =>
  cellwise((cell) =>
    ISO.test(cell)
      ? new Date(cell).toLocaleDateString(locale, { day: 'numeric', month, year: 'numeric', timeZone: 'UTC' })
      : cell,
  );

const RESAVES: Record<string, (rows: string[][]) => string> = {
  semicolons: cellwise((cell) => cell, ';'),
  tabs: cellwise((cell) => cell, '\t'),
  'semicolons and decimal commas': cellwise((cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2'), ';'),
  'quoted decimal commas': cellwise((cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2')),
  'dropped trailing zeros': cellwise((cell) => (/^\d+\.\d+$/.test(cell) ? String(Number(cell)) : cell)),
  'grouped thousands': cellwise((cell) => cell.replace(/^(\d)(\d{3}(\.\d\d)?)$/, '$1,$2')),
  'CR line ends': (rows) => unparse(rows).replace(/\r?\n/g, '\r'),
  'CRLF inside cells too': (rows) => unparse(rows).replace(/\r?\n/g, '\r\n'),
  'headers in words and capitals': ([header, ...rows]) =>
    unparse([header.map((cell) => ` ${cell.toUpperCase().replaceAll('_', ' ')} `), ...rows]),
  'columns in another order': (rows) => unparse(rows.map((row) => [...row].reverse())),
  'blank rows': (rows) => unparse(rows.flatMap((row) => [row, row.map(() => ''), []])),
  'a title row': (rows) => `sep=;\nMy bills, April\n\n${unparse(rows, { delimiter: ';' })}`,
  'day first with dots': cellwise((cell) => cell.replace(ISO, '$3.$2.$1')),
  'day first with slashes': cellwise((cell) => cell.replace(ISO, '$3/$2/$1')),
  'month first with a short year': cellwise((cell) =>
    cell.replace(ISO, (_, year, month, day) => `${Number(month)}/${Number(day)}/${year.slice(2)}`),
  ),
  'year first with a time': cellwise((cell) => cell.replace(ISO, '$1/$2/$3 0:00')),
  'English month names': inWords('en-US', 'short'),
  'Russian month names': inWords('ru', 'long'),
  'Spanish month names': inWords('es', 'long'),
  'Japanese dates': inWords('ja', 'long'),
};

it.each(Object.entries(RESAVES))('reads the files as a spreadsheet saves them with %s', async (_, resave) => {
  const files = await exported(await awkwardLedger());
  const resaved = Object.entries(files).map(([name, text]) => [
    `Copy of ${name}`,
    resave(parse<string[]>(text, { skipEmptyLines: true }).data),
  ]);
  expect(await restored(Object.fromEntries(resaved.reverse()))).toEqual(files);
});
