import { beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { launch, quit, restart } from './support/appProcess';
import { device } from './support/device';
import { addRent, count, pendingReminders, tap, textOf } from './support/person';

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
    await quit();
    const sound = device.database.readFile();
    spoil();
    const spoilt = device.database.readFile();

    await launch();
    await tap('retry');
    expect(textOf('cannot-open')).toContain(message);
    expect(device.database.readFile().equals(spoilt)).toBe(true);
    expect(pendingReminders()).toHaveLength(2);

    device.database.writeFile(sound);
    await tap('retry');
    expect(textOf('row-upcoming')).toContain('Rent');
  },
);

test('a database that opens but cannot be read is reported, and its reminders are kept', async () => {
  await quit();
  // The second page is the bills table's first.
  const pageBytes = 4096;
  device.database.writeFile(device.database.readFile().fill(0x5a, pageBytes, 2 * pageBytes));
  await launch();
  await tap('retry');
  expect(screen.getByText('Your data could not be read')).toBeTruthy();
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
