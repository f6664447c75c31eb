import { beforeEach, expect, inject, test } from 'vitest';
import { exportFiles } from '@/domain/backup/exportFiles';
import { fromToday } from '@/domain/bills/periods';
import { household } from '../support/household';
import { intlCalls } from '../support/imitateHermesIntl';
import { launch, quit, settle } from './support/appProcess';
import { device } from './support/device';
import { deleteAllData, tap } from './support/person';
import { wordsIn } from './support/screen';

const TODAY = '2027-01-28';
const AT_REST_MS = 20_000;
/** Half of what version 1.1.0 made with 30 bills. */
const MOST_CALLS = 103;

/** Imports bills that each have an amount of their own, and lists the calls of the next start. */
async function callsAtStart(billCount: number, isUpToDate: boolean) {
  await tap('tab-settings');
  const backup = household({ bills: billCount, payments: billCount * 12, today: TODAY });
  for (const [index, bill] of backup.bills.entries()) {
    const amount = (bill.periods[0].amount += index);
    for (const payment of backup.payments)
      if (payment.billId === bill.id && payment.paidDate) payment.amountPaid = amount;
  }
  if (isUpToDate) {
    backup.bills = backup.bills.map((bill) => fromToday(bill, TODAY));
    backup.payments = [];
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
  expect(calls).toContainEqual(expect.stringContaining('NumberFormat.format'));
  expect(calls.length, calls.join('\n')).toBeLessThanOrEqual(MOST_CALLS);
  const home = wordsIn();
  const counts = {
    all: calls.length,
    unseen: calls.filter((call) => !home.includes(call.split('): ')[1])).length,
  };
  await tap('tab-settings');
  await deleteAllData();
  return counts;
}

beforeEach(async () => {
  device.window.height = 844;
  device.phone.setPermission('granted');
  await launch();
});

test('a cold start makes no more calls to Intl with 100 or 300 bills than with 30', async () => {
  const { all } = await callsAtStart(30, true);
  for (const billCount of [100, 300])
    expect((await callsAtStart(billCount, true)).all).toBeLessThanOrEqual(all);
});

// A pile of overdue bills puts more dates on the first screen, and fewer headings.
test.runIf(inject('os') === 'android')('with overdue bills, only what Home shows adds to them', async () => {
  const { unseen } = await callsAtStart(30, false);
  expect((await callsAtStart(100, false)).unseen).toBeLessThanOrEqual(unseen);
});
