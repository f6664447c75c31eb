import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { readOldTicks, readSplit, writeSplit } from '@/domain/backup/splitsCsv';
import type { Cells, CellSource } from '@/domain/records/fields';
import { deleteSplit, repayDebt, setPayer, toggleTick } from '@/domain/splits/changes';
import { debtsOf } from '@/domain/splits/debts';
import { membersOf, namesIn } from '@/domain/splits/names';
import { MAX_SPLITS } from '@/domain/splits/split';
import { DETAILS, monthly, openLedger } from '../../tests/support/ledger';
import { splitAmong } from '../../tests/support/splits';
import { openMemorySqlite } from './memoryRepository';

it('loses neither of two ticks made at once, and undoes a deletion with its ticks', async () => {
  const ledger = await openLedger('2027-03-10');
  const { id } = await ledger.saveSplit(splitAmong(['Ada', 'Bo', 'Cy'], { billId: 'gone' }));
  const other = await ledger.saveSplit(splitAmong(['Ada', 'Di']));
  await Promise.all([1, 2].map((position) => ledger.changeSplits(toggleTick(id, position))));
  const book = await ledger.getSplitBook();
  expect(book.repayments).toMatchObject(
    ['Bo', 'Cy'].map((from) => ({ from, to: 'Ada', amount: 1000, paidOn: '2027-03-10', splitId: id })),
  );
  const change = await ledger.changeSplits(deleteSplit(id));
  expect(await ledger.getSplitBook()).toEqual({ splits: [other], repayments: [] });
  await ledger.revertSplitChange(change);
  expect(await ledger.getSplitBook()).toEqual(book);
});

it('does not pay a transfer twice', async () => {
  const ledger = await openLedger('2027-03-10');
  await ledger.saveSplit(splitAmong(['Ada', 'Bo']));
  const [debt] = debtsOf(await ledger.getSplitBook());
  await Promise.all([1, 2].map(() => ledger.changeSplits(repayDebt(debt, debt.amount, '2027-03-09'))));
  expect((await ledger.getSplitBook()).repayments).toMatchObject([{ amount: 1000, paidOn: '2027-03-09' }]);
});

const asRows = (rows: Cells[]) =>
  rows.map((cells): CellSource => ({
    hasColumn: (header) => header in cells,
    cellOf: (header) => cells[header] || undefined,
    fail(cause) {
      throw new Error(cause.is);
    },
  })) as [CellSource, ...CellSource[]];

/** A split of 10.00 each that the first person paid, as 1.1.0 stored it and as it exported it. */
async function fromFormat2(names: string[], ticked: number[]) {
  const sqlite = await openMemorySqlite(readFileSync('tests/fixtures/format-2.db'));
  const split = splitAmong(names);
  sqlite.exec('DELETE FROM split_people; DELETE FROM splits');
  sqlite.run("INSERT INTO splits VALUES ('split', '', 'USD', ?, 0, 0, 1, 'equal', ?, NULL, 0)", [
    split.subtotal,
    split.createdAt,
  ]);
  for (const [position, name] of names.entries())
    sqlite.run("INSERT INTO split_people VALUES ('split', ?, ?, NULL, NULL, 1000, ?)", [
      position,
      name,
      Number(ticked.includes(position)),
    ]);
  const rows = asRows(
    writeSplit(split).map(({ unnamed: _, ...cells }, position) => ({
      ...cells,
      paid_back: ticked.includes(position) ? 'yes' : 'no',
    })),
  );
  const read = readSplit(rows);
  const migrated = await (await openLedger('2027-04-20', sqlite.export())).getSplitBook();
  expect({ splits: [read], repayments: readOldTicks(rows, read) }).toEqual(migrated);
  return migrated;
}

it("turns 1.1.0's ticks into the same repayments from a database and from a file, and keeps each balance", async () => {
  const book = await fromFormat2(['Ada', 'Bo', 'Cy', '', '', 'Émile', 'ÉMILE', 'Person 8'], [1, 3, 6, 7]);
  expect(book.repayments.map(({ amount, paidOn }) => [amount, paidOn])).toEqual(Array(4).fill([1000, null]));
  expect(
    debtsOf(book).map(({ from, to, amount }) => [from.seat?.position ?? from.name, to.name, amount]),
  ).toEqual([
    ['Cy', 'Ada', 1000],
    [4, 'Ada', 1000],
    [5, 'Ada', 1000],
  ]);
});

it('reads what 1.0.0 stored for the unnamed as no name, in each of its languages', async () => {
  const unnamed = [
    ...['Person 1', 'Persona 2', 'Personne 3', 'Pessoa 10', 'Участник 20', 'व्यक्ति ६', 'メンバー7', '成员8'],
    ...['الشخص ٩', 'الشخص 10', 'الشخص ١٢'],
  ];
  const named = ['Person', 'Person 21', 'Persona 5 fan'];
  const { splits } = await fromFormat2([...unnamed, ...named], []);
  expect(splits[0].people.map(({ name }) => name)).toEqual([...unnamed.map(() => ''), ...named]);
});

it('keeps a typed "Person 3" apart from an unnamed person, in SQL and in a file', async () => {
  const ledger = await openLedger('2027-03-10');
  const saved = await ledger.saveSplit(splitAmong(['Person 3', 'Person 2', '']));
  expect((await ledger.getSplitBook()).splits).toEqual([saved]);
  const rows = asRows(writeSplit(saved).map((cells) => ({ ...cells, paid_back: 'yes' })));
  expect(readSplit(rows)).toEqual(saved);
  expect(readOldTicks(rows, saved)).toEqual([]);
});

it("finds a bill's last split, and names each person once, the most recent first", async () => {
  const ledger = await openLedger('2027-03-10');
  const on = (day: number, billId: string, names: string[]) => {
    const [id, createdAt] = [`on-${day}`, `2027-03-0${day}T12:00:00.000Z`];
    return splitAmong(names, { id, billId, createdAt, group: billId });
  };
  const splits = [on(2, 'rent', ['Ada', 'Cy']), on(1, 'rent', ['ada', 'Bo']), on(3, 'power', ['Di', ''])];
  await ledger.changeSplits((book) => ({ ...book, splits }));
  const of = (billId: string) => ledger.getSplitsOfBill({ billId, dueDate: null, paymentId: null });
  expect(await of('rent')).toMatchObject({ same: null, last: { id: 'on-2' } });
  expect(await of('water')).toEqual({ same: null, near: [], last: null });
  expect(namesIn(await ledger.listRecentSplits())).toEqual(['Di', 'Ada', 'Cy', 'Bo']);
  expect(membersOf(await ledger.listRecentSplits(), 'Rent')).toEqual(['ada', 'Bo', 'Cy']);
});

it("finds a date's split from its payment, but not from another part of that date", async () => {
  const ledger = await openLedger('2027-03-10');
  await ledger.add(DETAILS, monthly('2027-03-01'));
  const [{ id: billId }] = await ledger.listBills();
  await ledger.pay(billId, '2027-03-01');
  const [{ id: paymentId }] = (await ledger.getLedger(billId))!.payments;
  const save = async (terms) => (await ledger.saveSplit(splitAmong(['Ada', 'Bo'], { billId, ...terms }))).id;
  const march = await save({ dueDate: '2027-03-01', paymentId, date: '2027-03-04' });
  const april = await save({ date: '2027-04-01' });
  const may = await save({ dueDate: '2027-05-01', paymentId: 'deleted' });
  const find = async (dueDate: string, id: string | null) =>
    (await ledger.getSplitsOfBill({ billId, dueDate, paymentId: id })).same?.id;
  expect(await find('2027-03-01', null)).toBe(march);
  expect(await find('2027-03-02', paymentId)).toBe(march);
  expect(await find('2027-03-01', 'other part')).toBeUndefined();
  expect(await find('2027-04-01', 'new')).toBe(april);
  expect(await find('2027-05-01', 'new')).toBe(may);
  expect(await find('2027-06-01', null)).toBeUndefined();
});

it('finds the splits near a date, and those of 1.1.0 by when they were saved', async () => {
  const ledger = await openLedger('2027-03-10');
  const savedOn = (day: string, terms = {}) =>
    splitAmong(['Ada', 'Bo'], { id: day, billId: 'rent', createdAt: `${day}T10:00:00.000Z`, ...terms });
  const splits = [
    savedOn('2027-01-03'),
    savedOn('2027-01-30'),
    savedOn('2027-01-02', { dueDate: '2027-03-01' }),
  ];
  await ledger.changeSplits((book) => ({ ...book, splits }));
  const find = async (dueDate: string) =>
    (await ledger.getSplitsOfBill({ billId: 'rent', dueDate, paymentId: null })).near.map(({ id }) => id);
  expect(await find('2027-01-01')).toEqual(['2027-01-03', '2027-01-30']);
  expect(await find('2027-02-20')).toEqual(['2027-01-02', '2027-01-30']);
  expect(await find('2027-05-01')).toEqual([]);
});

it('refuses a split past the limit, and still changes those that it holds', async () => {
  const ledger = await openLedger('2027-03-10');
  const splits = Array.from({ length: MAX_SPLITS }, (_, index) =>
    splitAmong(['Ada', 'Bo'], { id: `s${index}` }),
  );
  await ledger.changeSplits((book) => ({ ...book, splits }));
  await expect(ledger.saveSplit(splits[0])).rejects.toMatchObject({ reason: 'full' });
  const { added } = await ledger.changeSplits(setPayer('s0', 1));
  expect(added.splits).toMatchObject([{ id: 's0', paidBy: 1 }]);
});
