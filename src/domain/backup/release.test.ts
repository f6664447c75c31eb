import { readdirSync, readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { parse } from 'papaparse';
import { describe, expect, it } from 'vitest';
import { exported, importInto, opened, type Texts } from '../../../tests/support/csv';
import { openLedger } from '../../../tests/support/ledger';

const fixture = (path: string) => readFileSync(`tests/fixtures/${path}`);

const exportOf = (version: string) =>
  Object.fromEntries(
    readdirSync(`tests/fixtures/export-${version}`).map((name) => [
      name,
      String(fixture(`export-${version}/${name}`)),
    ]),
  );

async function imported(files: Texts) {
  const ledger = await openLedger('2027-04-20');
  await importInto(ledger, files);
  return ledger;
}

const migrated = async (format: number) =>
  (await openLedger('2027-04-20', fixture(`format-${format}.db`))).readEverything();

// Each version wrote its files itself, from the data in its format's database.
describe.each([
  ['1.0.0', 1],
  ['1.1.0', 2],
  ['1.2.0', 3],
])('an export of %s', (version, format) => {
  const files = exportOf(version);
  const count = format < 3 ? 3 : 4;

  it('is read exactly, and not as a list', async () =>
    expect(await opened(files)).toMatchObject({ exports: { length: count }, tables: [], problems: [] }));

  it('imports to the same data as its database migrates to', async () =>
    expect(await (await imported(files)).readEverything()).toEqual(await migrated(format)));

  it('imports to the same data when it is read as a list', async () => {
    const titled = Object.fromEntries(
      Object.entries(files).map(([name, text]) => [name, `My copy\n${text}`]),
    );
    expect((await opened(titled)).tables).toHaveLength(count);
    expect(await (await imported(titled)).readEverything()).toEqual(await migrated(format));
  });

  it('has every column in the place that it still has', async () => {
    const written = await exported(await imported(files));
    for (const [name, text] of Object.entries(files)) {
      const [[before], [now]] = [parse<string[]>(text).data, parse<string[]>(written[name]).data];
      expect(now.slice(0, before.length)).toEqual(before);
    }
  });
});

it('keeps every column of 1.0.0 in its place, with the same cells', async () => {
  const files = exportOf('1.0.0');
  for (const [name, text] of Object.entries(await exported(await imported(files)))) {
    const before = parse<string[]>(files[name]).data;
    expect(parse<string[]>(text).data.map((cells) => cells.slice(0, before[0].length))).toEqual(before);
  }
});

it('restores a backup of 1.1.0, with its settings', async () => {
  const ledger = await openLedger('2027-04-20');
  const { settings } = await importInto(ledger, { zip: fixture('backup-1.1.0.zip') });
  expect(settings).toMatchObject({ hideAmounts: true, currency: 'EUR' });
  expect(await ledger.readEverything()).toEqual(await migrated(2));
});

describe('a backup of format 3, which has a value in every column', () => {
  const zip = fixture('backup-format-3.zip');
  const { 'settings.json': _, ...files } = unzipSync(zip);

  it.each(Object.keys(files))('gives the same cells in the same places in %s', async (name) => {
    const before = parse<string[]>(strFromU8(files[name]), { skipEmptyLines: true }).data;
    const now = parse<string[]>((await exported(await imported({ zip })))[name], {
      skipEmptyLines: true,
    }).data;
    expect(now.map((cells) => cells.slice(0, before[0].length))).toEqual(before);
    expect(before[0].filter((_header, at) => before.slice(1).every((cells) => !cells[at]))).toEqual([]);
  });
});
