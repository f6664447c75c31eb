import { expect, test } from 'vitest';
import { exportFiles } from '@/domain/backup/exportFiles';
import { household } from '../support/household';
import { intlCalls } from '../support/imitateHermesIntl';
import { launch, quit, settle } from './support/appProcess';
import { device } from './support/device';
import { deleteAllData, tap } from './support/person';

const AT_REST_MS = 20_000;
/** Half of what version 1.1.0 made with 30 bills. */
const MOST_CALLS = 103;

/** Imports bills that each have an amount of their own, and lists the calls of the next start. */
async function callsAtStart(billCount: number) {
  const backup = household({ bills: billCount, payments: billCount * 12, today: '2027-01-28' });
  for (const [index, bill] of backup.bills.entries()) {
    const amount = (bill.periods[0].amount += index);
    for (const payment of backup.payments)
      if (payment.billId === bill.id && payment.paidDate) payment.amountPaid = amount;
  }
  const files = await exportFiles(backup);
  device.files.willPick(files.map(({ name, text }) => ({ name, bytes: Buffer.from(text) })));
  for (const testID of ['import-csv', 'import-confirm']) {
    await tap(testID);
    await settle(AT_REST_MS);
  }
  const reminders = () =>
    device.phone
      .pending()
      .map(({ title, body }) => `${title} ${body}`)
      .sort();
  const before = reminders();
  quit();

  const calls: string[] = [];
  intlCalls.listener = (call) => calls.push(call);
  await launch();
  await settle(AT_REST_MS);
  delete intlCalls.listener;
  expect(before.length).toBeGreaterThan(20);
  expect(reminders()).toEqual(before);
  // Its formatters go on reporting.
  return [...calls];
}

// The exact number varies with the rows on the first screen.
test('a cold start makes few calls to Intl, with 30 bills or with 300', async () => {
  device.window.height = 844;
  device.phone.setPermission('granted');
  await launch();
  for (const billCount of [30, 100, 300]) {
    await tap('tab-settings');
    const calls = await callsAtStart(billCount);
    expect(calls).toContainEqual(expect.stringContaining('NumberFormat.format'));
    expect(calls.length, calls.join('\n')).toBeLessThanOrEqual(MOST_CALLS);
    await tap('tab-settings');
    await deleteAllData();
  }
});
