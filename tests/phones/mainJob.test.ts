import { expect, test } from 'vitest';
import arabic from '@/i18n/locales/ar.json';
import { launch, pressNotification, quit, restart, waitUntil } from './support/appProcess';
import { device } from './support/device';
import {
  addBill,
  chooseLanguage,
  deleteAllData,
  importShared,
  pendingReminders,
  share,
  storedPayments,
  tap,
} from './support/person';
import { count, textOf } from './support/screen';

/** Each is due more than a week from today, so it has all three reminders. */
const BILLS = [
  ['Rent', '1,450.00', '2027-02-05'],
  ['Electricity', '86.40', '2027-02-08'],
  ['Broadband', '49.99', '2027-02-12'],
  ['Mobile plan', '32', '2027-02-15'],
  ['Home insurance', '28.75', '2027-02-20'],
  ['Car loan', '312', '2027-02-25'],
  ['Netflix, "4K"', '15.49', '2027-02-18'],
  ['Credit card', '420', '2027-02-27'],
  ['Gym', '39', '2027-02-09'],
  ['Water', '34.10', '2027-02-22'],
  ["Zoë's daycare", '620', '2027-02-10'],
  ['Pet insurance', '21.99', '2027-02-16'],
];

const daysBefore = (day: string, days: number) =>
  new Date(Date.parse(day) - days * 864e5).toISOString().slice(0, 10);

const remindersOf = ([name, , due]: string[]) =>
  [7, 3, 1].map(
    (days) => `${daysBefore(due, days)} 09:00 ${name} due ${days > 1 ? `in ${days} days` : 'tomorrow'}`,
  );

const expectReminders = (bills: string[][]) =>
  expect(pendingReminders().sort()).toEqual(bills.flatMap(remindersOf).sort());

test('a dozen bills remind, one is paid from its notification, and all outlives a restart, an export and Arabic', async () => {
  await launch();
  for (const [name, amount, due] of BILLS) await addBill(name, amount, due);
  expect(count('row-upcoming')).toBe(12);
  expectReminders(BILLS);

  quit();
  await waitUntil('2027-01-29 09:05');
  expect(device.phone.shown).toMatchObject([{ title: 'Rent due in 7 days', body: '$1,450.00 · Feb 5' }]);
  await pressNotification(device.phone.tray()[0], 'pay');
  const afterPaying = [['Rent', '', '2027-03-05'], ...BILLS.slice(1)];
  const expectRentPaid = () => {
    expect(storedPayments()).toEqual([['2027-02-05', '2027-01-29', 145000]]);
    expect(textOf('row-paid')).toMatch(/Rent.*\$1,450\.00/);
    expect(count('row-upcoming')).toBe(11);
    expectReminders(afterPaying);
  };

  await restart();
  expectRentPaid();

  await tap('tab-settings');
  await share('export-csv');
  await share('share-payments.csv');
  await deleteAllData();
  expectReminders([]);
  await importShared();
  await tap('tab-dashboard');
  expectRentPaid();

  await chooseLanguage('ar');
  expect(textOf('tab-settings')).toBe(arabic.tab.settings);
  expect(textOf('row-upcoming')).toContain('فبراير');
  const pending = device.phone.pending();
  expect(pending).toHaveLength(36);
  for (const { title, body } of pending)
    expect([title, body]).toEqual([
      expect.stringMatching(/غدًا|أيام/),
      expect.stringMatching(/يناير|فبراير|مارس/),
    ]);
});
