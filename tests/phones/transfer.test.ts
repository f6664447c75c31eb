import { beforeEach, expect, test } from 'vitest';
import { launch, perform, restart } from './support/appProcess';
import { device, takeKeptErrors } from './support/device';
import {
  addRent,
  answerAlert,
  deleteAllData,
  importShared,
  openRow,
  pendingReminders,
  share,
  storedPayments,
  tap,
} from './support/person';
import { count, textOf } from './support/screen';

const sharedNames = () => device.files.shared.map(({ name }) => name);

beforeEach(async () => {
  await launch();
  await addRent();
  await tap('pay-urgent', 'tab-settings');
});

test('an export opens one sheet, offers each file by its own button, and keeps the files until the next launch', async () => {
  await share('export-csv');
  expect(sharedNames()).toEqual(['bills.csv']);
  await share('share-payments.csv');
  expect(sharedNames()).toEqual(['bills.csv', 'payments.csv']);
  expect(device.files.shared[0].mimeType).toBe('text/csv');
  expect(String(device.files.shared[0].bytes)).toContain('Rent');
  expect(String(device.files.shared[1].bytes).trim().split('\n')).toHaveLength(2);
  expect(device.files.stored()).toEqual(expect.arrayContaining(sharedNames()));
  await restart();
  expect(device.files.stored()).toEqual([]);
});

test('a second export opens its sheet', async () => {
  for (let round = 0; round < 2; round += 1) {
    await tap('export-csv');
    while (device.files.isSharing()) await perform(device.files.closeShareSheet);
  }
  expect(sharedNames().filter((name) => name === 'bills.csv')).toHaveLength(2);
});

test('a sheet that never reports its closing does not hold up the next', async () => {
  await tap('export-csv');
  device.files.loseShareSheet();
  await share('share-payments.csv');
  expect(sharedNames()).toEqual(['bills.csv', 'payments.csv']);
});

test('an export that cannot be written says so, and shares nothing', async () => {
  device.files.fillStorage();
  await tap('export-csv');
  expect(textOf('toast')).toBe('Export failed, check storage');
  expect(device.files.shared).toEqual([]);
  expect(takeKeptErrors().join()).toContain('No space left');
});

test('Delete all data leaves no reminder or file, and the backup brings everything back', async () => {
  const [payments, reminders] = [storedPayments(), pendingReminders()];
  expect([payments.length, reminders.length]).toEqual([1, 3]);
  await share('back-up');
  expect(device.files.shared).toEqual([expect.objectContaining({ mimeType: 'application/zip' })]);
  await deleteAllData();
  expect(device.database.query('SELECT name FROM bills')).toEqual([]);
  expect([storedPayments(), pendingReminders(), device.files.stored()]).toEqual([[], [], []]);

  await importShared();
  await tap('tab-dashboard');
  expect(count('row-paid')).toBe(1);
  expect([storedPayments(), pendingReminders()]).toEqual([payments, reminders]);
});

test('a list typed in a spreadsheet is imported, and gets its reminders', async () => {
  const bytes = Buffer.from('Name,Amount,Due date,Repeat\nWater,34.10,2027-02-22,Monthly\n');
  device.files.willPick([{ name: 'my bills.csv', bytes }]);
  await tap('import-csv', 'import-confirm', 'tab-dashboard');
  expect(textOf('row-upcoming')).toMatch(/Water.*\$34\.10/);
  expect(pendingReminders()).toContain('2027-02-21 09:00 Water due tomorrow');
});

test('several files are chosen together, compared with what is stored, and the restore is undone', async () => {
  await share('export-csv');
  await share('share-payments.csv');
  await tap('tab-history');
  await openRow('payment-row');
  await tap('payment-delete', 'tab-settings');
  device.files.willPick(device.files.shared);
  await tap('import-csv');
  expect(textOf('difference-file')).toMatch(/Paid Jan 28, 2027/);
  await tap('keep-all-file', 'import-confirm');
  expect(storedPayments()).toHaveLength(1);
  await tap('undo');
  expect(storedPayments()).toEqual([]);
});

test('a picker that is cancelled opens nothing, and can be opened again', async () => {
  await tap('import-csv');
  expect(count('sheet')).toBe(0);
  device.files.willPick([{ name: 'letter.txt', bytes: Buffer.from('Dear Sam') }]);
  await tap('import-csv');
  expect(count('import-problem')).toBe(1);
});

test('only Android offers to save a backup to a folder, and backing out of that saves nothing', async () => {
  expect(count('back-up-to-folder')).toBe(device.os === 'android' ? 1 : 0);
  if (device.os === 'ios') return;
  await tap('back-up-to-folder');
  expect(device.files.stored()).toEqual([]);
  device.files.willPickFolder('content://documents/tree/Bills');
  await tap('back-up-to-folder');
  const bytes = device.files.read('content://documents/tree/Bills/bills-backup-2027-01-28.zip')!;
  expect([textOf('toast'), device.files.shared]).toEqual(['Backup saved', []]);
  device.files.willPick([{ name: 'backup.zip', bytes }]);
  await tap('import-csv');
  expect([textOf('import-made-on'), textOf('import-stored')]).toEqual(['Jan 28, 2027', '2']);
});

test('backing out at the second question deletes nothing', async () => {
  await tap('delete-all');
  await answerAlert('Delete all data?', 'Continue');
  await answerAlert('Are you sure?', 'Cancel');
  expect([storedPayments().length, pendingReminders().length]).toEqual([1, 3]);
});
