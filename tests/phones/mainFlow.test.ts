import { beforeEach, expect, test } from 'vitest';
import { launch, restart } from './support/appProcess';
import { device } from './support/device';
import {
  addRent,
  declineExactAlarms,
  fillBill,
  openRow,
  pendingReminders,
  pick,
  storedPayments,
  swipe,
  tap,
  type,
} from './support/person';
import { count, textOf, wordsIn } from './support/screen';

const FEBRUARY_REMINDERS = ['2027-01-30 09:00 Rent due in 3 days', '2027-02-01 09:00 Rent due tomorrow'];

beforeEach(() => launch());

test('a bill is added, reminds at 09:00, is paid through the sheet, and is still there after a restart', async () => {
  expect(wordsIn()).toContain('No bills yet');
  await fillBill('Rent', '1200.00', '2027-02-02');
  expect(textOf('bill-due-date')).toBe('Feb 2, 2027');
  await tap('bill-save');
  await declineExactAlarms();
  expect(textOf('row-upcoming')).toMatch(/Rent.*\$1,200\.00.*Feb 2 · in 5 days/);
  expect(pendingReminders()).toEqual(FEBRUARY_REMINDERS);
  expect(device.phone.pending()[0].body).toBe('$1,200.00 · Feb 2');

  await openRow('row-upcoming');
  expect(textOf('next-due-date')).toBe('Feb 2, 2027');
  await tap('mark-paid');
  await pick('paid-date', '2027-01-27');
  await type('paid-amount', '1190.50');
  await tap('payment-settles', 'payment-save');
  expect(count('sheet')).toBe(0);
  expect(textOf('next-due-date')).toBe('Mar 2, 2027');
  expect(storedPayments()).toEqual([['2027-02-02', '2027-01-27', 119050]]);

  await restart();
  expect(textOf('row-paid')).toMatch(/Rent.*\$1,190\.50/);
  expect(pendingReminders()).toEqual([
    '2027-02-23 09:00 Rent due in 7 days',
    '2027-02-27 09:00 Rent due in 3 days',
    '2027-03-01 09:00 Rent due tomorrow',
  ]);
});

test('permission is asked for at the first bill with reminders, and not before', async () => {
  await fillBill('Gym', '30', '2027-02-10');
  await tap('offset-1', 'offset-3', 'offset-7', 'bill-save');
  expect(count('row-upcoming')).toBe(1);
  expect(device.phone.promptCount()).toBe(0);
  await addRent();
  expect(device.phone.promptCount()).toBe(1);
  expect(pendingReminders()).toEqual(FEBRUARY_REMINDERS);
});

test('a long swipe pays in full today, and Undo brings back the date and its reminders', async () => {
  await addRent();
  await swipe('row-upcoming', 40);
  expect(storedPayments()).toEqual([]);
  await swipe('row-upcoming', -160);
  expect(storedPayments()).toEqual([['2027-02-02', '2027-01-28', 120000]]);
  expect(count('row-paid')).toBe(1);

  await tap('undo');
  expect(storedPayments()).toEqual([]);
  expect(textOf('row-upcoming')).toContain('Feb 2');
  expect(pendingReminders()).toEqual(FEBRUARY_REMINDERS);
});

test('a time chosen in the picker moves the reminders', async () => {
  await addRent();
  await tap('tab-settings', 'open-reminder-time');
  await pick('reminder-time', '18:30');
  await tap('reminder-time-save');
  expect(pendingReminders()).toEqual(FEBRUARY_REMINDERS.map((line) => line.replace('09:00', '18:30')));
});
