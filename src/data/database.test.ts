import { readdirSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { billOf } from '@/domain/ledger/standing';
import { awkwardLedger } from '../../tests/support/awkwardData';
import { openLedger } from '../../tests/support/ledger';
import { createDatabase } from './database';
import { connectTo, openMemorySqlite } from './memoryRepository';
import { MIGRATIONS } from './migrations';

const FIXTURES = 'tests/fixtures';

async function expectUntouched(file: Uint8Array, problem: string, migrations = MIGRATIONS) {
  const sqlite = await openMemorySqlite(file);
  const database = createDatabase(async () => connectTo(sqlite), migrations);
  await expect(database.open()).rejects.toMatchObject({ problem });
  await expect(database.write((sql) => sql.exec('DELETE FROM bills'))).rejects.toMatchObject({ problem });
  expect(Buffer.from(sqlite.export()).equals(file)).toBe(true);
}

const currentFile = async () => (await awkwardLedger()).sqlite.export();

it('sends a damaged database no statement that writes', async () => {
  const sqlite = await openMemorySqlite((await currentFile()).fill(7, 0, 200));
  const sent: string[] = [];
  const database = createDatabase(async () => connectTo(sqlite, (sql) => sent.push(sql)));
  await expect(database.write((sql) => sql.exec('DELETE FROM bills'))).rejects.toMatchObject({
    problem: 'unreadable',
  });
  expect(sent.filter((sql) => !sql.startsWith('PRAGMA'))).toEqual([]);
});

it('leaves a newer database untouched', async () =>
  expectUntouched(await currentFile(), 'tooNew', MIGRATIONS.slice(0, -1)));

it('leaves the database as it was when a migration fails half way', async () =>
  expectUntouched(await currentFile(), 'migrationFailed', [
    ...MIGRATIONS,
    ['DELETE FROM payments', 'ALTER TABLE nowhere ADD x'],
  ]));

it('keeps the children of a table that a migration rebuilds, and enforces keys again afterwards', async () => {
  const sqlite = await openMemorySqlite(await currentFile());
  const count = () => sqlite.exec('SELECT count(*) FROM split_people')[0].values[0][0];
  const before = count();
  const rebuild = [
    'CREATE TABLE rebuilt (id TEXT PRIMARY KEY); INSERT INTO rebuilt SELECT id FROM splits',
    'DROP TABLE splits; ALTER TABLE rebuilt RENAME TO splits',
  ];
  const database = createDatabase(async () => connectTo(sqlite), [...MIGRATIONS, rebuild]);
  await database.open();
  expect(before).toBeGreaterThan(0);
  expect(count()).toBe(before);
  await database.write((sql) => sql.exec('DELETE FROM splits'));
  expect(count()).toBe(0);
});

it('refuses a migration that leaves rows without their parent', async () =>
  expectUntouched(await currentFile(), 'migrationFailed', [...MIGRATIONS, ['DELETE FROM bills']]));

it('leaves format 1 untouched when its upgrade fails at any statement, and reports progress when it works', async () => {
  const file = readFileSync(`${FIXTURES}/format-1.db`);
  const statements = MIGRATIONS[1].flatMap((step) => step.split(';'));
  for (let index = 0; index <= statements.length; index += 1)
    await expectUntouched(new Uint8Array(file), 'migrationFailed', [
      MIGRATIONS[0],
      [...statements.slice(0, index), 'SELECT disk_is_full'],
    ]);
  const sqlite = await openMemorySqlite(new Uint8Array(file));
  const reported: number[] = [];
  await createDatabase(async () => connectTo(sqlite)).open((fraction) => void reported.push(fraction));
  expect(reported).toEqual([
    0,
    ...MIGRATIONS.slice(1)
      .flat()
      .map((_, index, steps) => (index + 1) / steps.length),
  ]);
});

it('opens at a later try once the obstacle is gone', async () => {
  const sqlite = await openMemorySqlite();
  let isHeld = true;
  const database = createDatabase(async () =>
    isHeld ? Promise.reject(new Error('NoModificationAllowedError')) : connectTo(sqlite),
  );
  await expect(database.open()).rejects.toMatchObject({ problem: 'openElsewhere' });
  isHeld = false;
  expect(await database.read((sql) => sql.all('SELECT * FROM bills'))).toEqual([]);
});

const versions = MIGRATIONS.map((_, index) => index + 1);

it('keeps a fixture of every format version', () => {
  expect(readdirSync(FIXTURES).filter((name) => name.endsWith('.db'))).toEqual(
    versions.map((version) => `format-${version}.db`),
  );
});

it.each(versions)('has not edited the migration that wrote format %i', async (version) => {
  const schemaOf = (sqlite) => sqlite.exec('SELECT sql FROM sqlite_master ORDER BY name');
  const fresh = await openMemorySqlite();
  await createDatabase(async () => connectTo(fresh), MIGRATIONS.slice(0, version)).open();
  const stored = await openMemorySqlite(readFileSync(`${FIXTURES}/format-${version}.db`));
  expect(schemaOf(fresh)).toEqual(schemaOf(stored));
});

/** What a fixture holds, with the few things that today's format spells another way. */
function inTodaysTerms(json: string, version: number) {
  // Format 1 stored a made-up name for an unnamed person, who now follows the language.
  const held = JSON.parse(version < 3 ? json.replace(/"Person \d"/g, '""') : json);
  for (const bill of version < 3 ? held.bills : []) {
    delete bill.estimate;
    delete bill.lastAutomaticDate;
    if (bill.endsOn !== bill.periods[0].firstDueDate) continue;
    bill.endsOn = null;
    bill.periods[0].repeatUnit = 'once';
  }
  // A tick is now a repayment, which splits.test.ts checks.
  for (const person of held.splits.flatMap(({ people }) => people)) delete person.hasPaidBack;
  return held;
}

it.each(versions)('opens a database of format %i whole, and can write to it', async (version) => {
  const ledger = await openLedger('2027-04-20', readFileSync(`${FIXTURES}/format-${version}.db`));
  const { snoozes, records } = await ledger.getReminderSources();
  expect({ ...(await ledger.readEverything()), snoozes, records }).toMatchObject(
    inTodaysTerms(readFileSync(`${FIXTURES}/format-${version}.json`, 'utf8'), version),
  );
  for (const bill of await ledger.listBills())
    expect(bill).toEqual(billOf((await ledger.getLedger(bill.id))!));
  const [{ id }] = await ledger.listBills();
  await ledger.pay(id, '2027-03-10');
  expect((await ledger.bill(id)).nextDueDate).toBe('2027-04-10');
});
