import { beforeEach, expect, test } from '@jest/globals';
import { launch, perform, restart } from './support/appProcess';
import { device } from './support/device';
import { addRent, answerAlert, count, pendingReminders, storedPayments, tap, textOf } from './support/person';

const FILES = ['bills.csv', 'payments.csv'];

async function exportAll() {
  await tap('export-csv');
  while (device.files.isSharing()) await perform(device.files.closeShareSheet);
}

async function deleteAll() {
  await tap('delete-all');
  await answerAlert('Delete all data?', 'Continue');
  await answerAlert('Are you sure?', 'Delete everything');
}

beforeEach(async () => {
  await launch();
  await addRent();
  await tap('pay-urgent', 'tab-settings');
});

test('an export shares each file in turn, and the files stay until the next launch', async () => {
  await tap('export-csv');
  for (const [index] of FILES.entries()) {
    expect(device.files.shared.map(({ name }) => name)).toEqual(FILES.slice(0, index + 1));
    await perform(device.files.closeShareSheet);
  }
  expect(device.files.shared[0]).toMatchObject({
    mimeType: 'text/csv',
    text: expect.stringContaining('Rent'),
  });
  expect(textOf('export-csv')).toContain('Last exported Jan 28, 2027');
  expect(device.files.stored()).toEqual(FILES);
  await restart();
  expect(device.files.stored()).toEqual([]);
});

test('an export that cannot be written says so, and shares nothing', async () => {
  device.files.fillStorage();
  await tap('export-csv');
  expect(textOf('toast')).toBe('Export failed, check storage');
  expect(device.files.shared).toEqual([]);
  expect(textOf('export-csv')).toContain('Never exported');
});

test('Delete all data leaves no reminder or file, and an import brings everything back', async () => {
  const [payments, reminders] = [storedPayments(), pendingReminders()];
  expect([payments.length, reminders.length]).toEqual([1, 3]);
  await exportAll();
  await deleteAll();
  expect(device.database.query('SELECT name FROM bills')).toEqual([]);
  expect([storedPayments(), pendingReminders(), device.files.stored()]).toEqual([[], [], []]);

  device.files.willPick(device.files.shared);
  await tap('import-csv');
  expect([textOf('import-bills'), textOf('import-payments')]).toEqual(['1', '1']);
  await tap('import-confirm', 'tab-dashboard');
  expect(count('row-paid')).toBe(1);
  expect([storedPayments(), pendingReminders()]).toEqual([payments, reminders]);
});

test('backing out at the second question deletes nothing', async () => {
  await tap('delete-all');
  await answerAlert('Delete all data?', 'Continue');
  await answerAlert('Are you sure?', 'Cancel');
  expect([storedPayments().length, pendingReminders().length]).toEqual([1, 3]);
});
