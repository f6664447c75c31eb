import { readdirSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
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
    'DELETE FROM payments; ALTER TABLE nowhere ADD x',
  ]));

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

it.each(versions)('opens a database of format %i whole, and can write to it', async (version) => {
  const ledger = await openLedger('2027-04-20', readFileSync(`${FIXTURES}/format-${version}.db`));
  const { snoozes, records } = await ledger.getReminderSources();
  expect({ ...(await ledger.readEverything()), snoozes, records }).toMatchObject(
    JSON.parse(readFileSync(`${FIXTURES}/format-${version}.json`, 'utf8')),
  );
  const [{ id }] = await ledger.listBills();
  await ledger.pay(id, '2027-03-10');
  expect((await ledger.bill(id)).nextDueDate).toBe('2027-04-10');
});
