import { beforeEach, expect, test } from '@jest/globals';
import { launch, perform, quit, restart, waitUntil, whileAway } from './support/appProcess';
import { device } from './support/device';
import {
  addRent,
  answerAlert,
  count,
  flip,
  openRow,
  pendingReminders,
  storedPayments,
  tap,
  textOf,
} from './support/person';

const PAID_ONCE = [['2027-02-02', '2027-01-30', 120000]];

/** Closes the app until the first reminder has come, and returns its id. */
async function firstReminder() {
  await quit();
  await waitUntil('2027-01-30 09:05');
  expect(device.phone.tray()).toHaveLength(1);
  return device.phone.tray()[0];
}

/** Presses the reminder, but leaves it to the test to say when the app hears of it. */
function pressUnheard(id: string, action?: string) {
  const report = device.phone.press(id, action);
  device.phone.quit();
  return report;
}

beforeEach(async () => {
  await launch();
  await addRent();
});

test('a tap from a cold start opens that bill, with a way back to the Dashboard', async () => {
  device.phone.press(await firstReminder());
  await launch();
  expect(textOf('bill-title')).toBe('Rent');
  expect(textOf('date-to-pay')).toContain('Feb 2 · in 3 days');
  expect(storedPayments()).toEqual([]);
  await tap('back');
  expect(count('row-upcoming')).toBe(1);
});

test("a tap opens the reminder's date, though an earlier one is still owed", async () => {
  await tap('open-reminders');
  await flip('further-ahead');
  await quit();
  await waitUntil('2027-02-23 09:05');
  device.phone.press(device.phone.tray().at(-1)!);
  await launch();
  expect(textOf('date-to-pay')).toContain('Mar 2 · in 7 days');
});

test('a tap for a bill since deleted says so', async () => {
  const report = pressUnheard(await firstReminder());
  await launch();
  await openRow('row-upcoming');
  await tap('edit-bill', 'bill-delete');
  await answerAlert('Delete “Rent”?', 'Delete');
  expect(pendingReminders()).toEqual([]);
  await perform(report);
  expect(textOf('toast')).toBe('That bill has been deleted.');
  expect(count('bill-title')).toBe(0);
});

test('Mark paid records once: when reported twice, after Undo, and again after a restart', async () => {
  const reportAgain = device.phone.press(await firstReminder(), 'pay');
  await launch();
  await perform(reportAgain);
  expect(storedPayments()).toEqual(PAID_ONCE);
  expect(textOf('toast')).toContain('Rent marked paid for Feb 2');
  expect(device.phone.tray()).toEqual([]);

  await tap('undo');
  await perform(reportAgain);
  expect(storedPayments()).toEqual([]);

  await quit();
  reportAgain();
  await launch();
  expect(storedPayments()).toEqual([]);
});

test('Mark paid reported twice in one instant records once, and shows no error', async () => {
  const report = pressUnheard(await firstReminder(), 'pay');
  await launch();
  await perform(() => [report(), report()]);
  expect(storedPayments()).toEqual(PAID_ONCE);
  expect(textOf('toast')).toContain('Rent marked paid for Feb 2');
});

test('Mark paid for a date no longer owed only opens the bill', async () => {
  const report = pressUnheard(await firstReminder(), 'pay');
  await launch();
  await tap('pay-urgent');
  await restart();
  await perform(report);
  expect(textOf('bill-title')).toBe('Rent');
  expect(count('toast')).toBe(0);
  expect(storedPayments()).toEqual(PAID_ONCE);
});

test('Snooze reminds tomorrow in words true for that day, outlives a restart, and ends with the payment', async () => {
  device.phone.press(await firstReminder(), 'snooze');
  await launch();
  expect(textOf('toast')).toMatch(/reminded again tomorrow at 9:00\sAM/);
  expect(device.phone.tray()).toEqual([]);
  await restart();
  expect(pendingReminders()).toEqual([
    '2027-01-31 09:00 Rent due in 2 days',
    '2027-02-01 09:00 Rent due in 1 day',
  ]);
  await tap('pay-urgent');
  expect(pendingReminders()[0]).toBe('2027-02-23 09:00 Rent due in 7 days');
});

test("after a flight, the day and the reminders follow the phone's new zone", async () => {
  await whileAway(() => device.phone.setTimeZone('Asia/Tokyo'));
  expect(textOf('row-upcoming')).toContain('Feb 2 · in 4 days');
  expect(pendingReminders()).toEqual([
    '2027-01-30 09:00 Rent due in 3 days',
    '2027-02-01 09:00 Rent due in 1 day',
  ]);
});
