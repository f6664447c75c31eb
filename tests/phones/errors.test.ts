import { beforeEach, expect, test } from 'vitest';
import { version } from '../../package.json';
import { app, launch, quit, restart, whileAway } from './support/appProcess';
import { device, takeKeptErrors } from './support/device';
import { addRent, openRow, storedPayments, tap } from './support/person';
import { textOf, wordsIn } from './support/screen';

/** Taps "Copy details", and returns what it copied. */
async function copyDetails() {
  await tap('copy-details');
  expect(takeKeptErrors()).not.toEqual([]);
  expect(device.system.clipboard).toContain(`${version}, ${device.os}`);
  expect(device.system.clipboard).not.toMatch(/Rent|1,200\.00|\b120000\b/);
  return device.system.clipboard;
}

beforeEach(async () => {
  await launch();
  await addRent();
});

test('the cause of a failed write is in Settings, also after a restart', async () => {
  device.database.setFull(true);
  await tap('pay-urgent');
  expect(storedPayments()).toEqual([]);
  device.database.setFull(false);
  await restart();
  await tap('tab-settings');
  expect(await copyDetails()).toContain('database or disk is full');
  expect(textOf('toast')).toContain('no bill names or amounts');
});

test('so is the cause of reminders that could not be set', async () => {
  device.phone.beforeEachCall((name) => {
    if (name === 'getAllScheduledNotificationsAsync') throw new Error('SecurityException: Rent is 1,200.00');
  });
  await whileAway(() => undefined);
  await tap('tab-settings');
  expect(await copyDetails()).toContain('SecurityException');
});

test('an error in one screen stays there, with its details and a way back', async () => {
  app().fabric.breakView('bill-title');
  await openRow('row-upcoming');
  expect(wordsIn()).toContain('This screen ran into a problem');
  expect(device.problems.splice(0).join()).toContain('Broken on purpose');
  expect(await copyDetails()).toMatch(/ screen\nError\n {2}at /);
  expect(textOf('details-answer')).toContain('Copied');
  await tap('back');
  expect(textOf('row-upcoming')).toContain('Rent');
});

test('the screen for data that will not open has the cause too', async () => {
  quit();
  device.database.writeFile(device.database.readFile().fill(0x5a, 0, 200));
  await launch();
  expect(await copyDetails()).toContain('file is not a database');
  expect(textOf('details-answer')).toContain('Copied');
});
