import { beforeEach, expect, test } from 'vitest';
import { launch, perform, pressNotification, quit, restart, waitUntil } from './support/appProcess';
import { device } from './support/device';
import {
  addRent,
  answerAlert,
  firstReminder,
  flip,
  openRow,
  pendingReminders,
  pick,
  storedPayments,
  tap,
  type,
} from './support/person';
import { count, textOf } from './support/screen';

const PAID_ONCE = [['2027-02-02', '2027-01-30', 120000]];

/** Presses the reminder, but leaves it to the test to say when the app hears of it. */
function pressUnheard(id: string, button?: string) {
  const report = device.phone.press(id, button);
  device.phone.quit();
  return report;
}

beforeEach(async () => {
  await launch();
  await addRent();
});

test('a tap from a cold start opens that bill, with a way back to Home', async () => {
  await pressNotification(await firstReminder());
  expect(textOf('bill-title')).toBe('Rent');
  expect(textOf('date-to-pay')).toContain('in 3 days');
  expect(storedPayments()).toEqual([]);
  await tap('back');
  expect(count('row-upcoming')).toBe(1);
});

test("a tap opens the reminder's date, though an earlier one is still owed", async () => {
  await tap('open-reminders');
  await flip('further-ahead');
  quit();
  await waitUntil('2027-02-23 09:05');
  await pressNotification(device.phone.tray().at(-1)!);
  expect(textOf('date-to-pay')).toContain('in 7 days');
});

test('a last day to cancel has words of its own and no buttons, and a tap opens its bill', async () => {
  await tap('add-bill');
  await type('bill-name', 'Trial');
  await type('bill-amount', '9.99');
  await tap('bill-has-cancel-by');
  await pick('bill-cancel-by', '2027-02-12');
  await tap('bill-save');
  quit();
  await waitUntil('2027-02-05 09:05');
  const { id, title } = device.phone.shown.at(-1)!;
  expect([title, device.phone.buttonsOf(id)]).toEqual(['Trial: 7 days left to cancel', []]);
  await pressNotification(id);
  expect([textOf('bill-title'), storedPayments()]).toEqual(['Trial', []]);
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

test('Mark paid with the app open records once: when reported twice, after Undo, and after a restart', async () => {
  const id = await firstReminder();
  await launch();
  const reportAgain = await pressNotification(id, 'pay');
  await perform(reportAgain);
  expect(storedPayments()).toEqual(PAID_ONCE);
  expect(textOf('toast')).toContain('Rent marked paid for Feb 2');
  expect(device.phone.tray()).toEqual([]);

  await tap('undo');
  await perform(reportAgain);
  expect(storedPayments()).toEqual([]);

  quit();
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

test('Mark paid for a date no longer owed records nothing more', async () => {
  const report = pressUnheard(await firstReminder(), 'pay');
  await launch();
  await tap('pay-urgent');
  await restart();
  await perform(report);
  expect(count('toast')).toBe(0);
  expect(storedPayments()).toEqual(PAID_ONCE);
});

test('Snooze reminds tomorrow in words true for that day, outlives a restart, and ends with the payment', async () => {
  await pressNotification(await firstReminder(), 'snooze');
  if (device.os === 'ios') expect(textOf('toast')).toMatch(/reminded again tomorrow at 9:00\sAM/);
  expect(device.phone.tray()).toEqual([]);
  await restart();
  expect(pendingReminders()).toEqual([
    '2027-01-31 09:00 Rent due in 2 days',
    '2027-02-01 09:00 Rent due tomorrow',
  ]);
  await tap('pay-urgent');
  expect(pendingReminders()[0]).toBe('2027-02-23 09:00 Rent due in 7 days');
});
