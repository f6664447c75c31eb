import { readFileSync } from 'node:fs';
import { parse } from 'papaparse';
import { expect, it } from 'vitest';
import { exported, importInto } from '../../../tests/support/csv';
import { openLedger } from '../../../tests/support/ledger';

// Written by version 1.0.0 itself, from the data in tests/fixtures/format-1.db.
const FILES = Object.fromEntries(
  ['bills.csv', 'payments.csv', 'splits.csv'].map((name) => [
    name,
    readFileSync(`tests/fixtures/export-1.0.0/${name}`, 'utf8'),
  ]),
);

async function imported() {
  const ledger = await openLedger('2027-04-20');
  await importInto(ledger, FILES);
  return ledger;
}

it('imports an export of 1.0.0 to the same data as its database migrates to', async () => {
  const migrated = await openLedger('2027-04-20', readFileSync('tests/fixtures/format-1.db'));
  expect(await (await imported()).readEverything()).toEqual(await migrated.readEverything());
});

it('keeps every column of 1.0.0 in its place, with the same cells', async () => {
  for (const [name, text] of Object.entries(await exported(await imported()))) {
    const before = parse<string[]>(FILES[name]).data;
    expect(parse<string[]>(text).data.map((cells) => cells.slice(0, before[0].length))).toEqual(before);
  }
});
