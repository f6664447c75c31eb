import { readFileSync } from 'node:fs';
import { beforeEach, expect, test } from 'vitest';
import { launch, quit, restart } from './support/appProcess';
import { device, takeKeptErrors } from './support/device';
import { addRent, pendingReminders, tap } from './support/person';
import { count, textOf } from './support/screen';

const FAULTS = [
  {
    kind: 'damaged',
    message: 'The file is damaged',
    spoil: () => device.database.writeFile(device.database.readFile().fill(0x5a, 0, 200)),
  },
  {
    kind: 'schemaless',
    message: 'The file is damaged',
    spoil: () => device.database.writeFile(device.database.readFile().fill(0x5a, 100, 4096)),
  },
  {
    kind: 'newer',
    message: 'saved by a newer version',
    spoil: () => device.database.query('PRAGMA user_version = 999'),
  },
  {
    kind: 'unmigratable',
    message: 'could not be prepared for this version',
    // The first migration gets as far as its second table, which is already there.
    spoil: () => device.database.query('ALTER TABLE bills RENAME TO old_bills; PRAGMA user_version = 0'),
  },
];

beforeEach(async () => {
  await launch();
  await addRent();
});

test.each(FAULTS)(
  'a $kind database is explained and left untouched, and Retry opens a sound one',
  async ({ message, spoil }) => {
    quit();
    const sound = device.database.readFile();
    spoil();
    const spoilt = device.database.readFile();

    await launch();
    await tap('retry');
    expect(textOf('cannot-open')).toContain(message);
    expect(device.database.readFile().equals(spoilt)).toBe(true);
    expect(pendingReminders()).toHaveLength(2);
    expect(takeKeptErrors()).not.toEqual([]);

    device.database.writeFile(sound);
    await tap('retry');
    expect(textOf('row-upcoming')).toContain('Rent');
  },
);

test('a database that opens but cannot be read is reported, and its reminders are kept', async () => {
  quit();
  const [[page]] = device.database.query("SELECT rootpage FROM sqlite_master WHERE name = 'bills'");
  const end = Number(page) * 4096;
  device.database.writeFile(device.database.readFile().fill(0x5a, end - 4096, end));
  await launch();
  await tap('retry');
  expect(textOf('cannot-open')).toContain('The file is damaged');
  expect(takeKeptErrors()).not.toEqual([]);
  expect(pendingReminders()).toHaveLength(2);
});

test('unreadable settings start the app on its defaults, and are not overwritten', async () => {
  await tap('tab-settings', 'open-language', 'language-de');
  const stored = new Map(device.settings.items.set('settings.currency', '"EUR"'));
  device.settings.setReadable(false);
  await restart();
  expect([textOf('tab-settings'), count('row-upcoming')]).toEqual(['Settings', 1]);
  expect(device.settings.items).toEqual(stored);

  device.settings.setReadable(true);
  await restart();
  expect(textOf('tab-settings')).not.toBe('Settings');
});

test('damaged settings give way to defaults, and are not overwritten', async () => {
  for (const name of ['currency', 'language', 'reminderTime'])
    device.settings.items.set(`settings.${name}`, '{"cut');
  const stored = new Map(device.settings.items);
  await restart();
  expect(textOf('row-upcoming')).toContain('Rent');
  expect(pendingReminders()[0]).toBe('2027-01-30 09:00 Rent due in 3 days');
  expect(device.settings.items).toEqual(stored);
});

test("the last release's database upgrades itself, and keeps every bill and payment", async () => {
  quit();
  device.database.writeFile(readFileSync('tests/fixtures/format-1.db'));
  const contents = () =>
    ['SELECT id, name FROM bills', 'SELECT id, due_date, paid_date, amount_paid FROM payments'].map((sql) =>
      device.database.query(`${sql} ORDER BY id`),
    );
  const before = contents();
  await launch();
  await tap('tab-history');
  expect(count('payment-row')).toBe(before[1].length);
  expect(contents()).toEqual(before);
  expect(device.database.query('PRAGMA user_version')).not.toEqual([[1]]);
});
