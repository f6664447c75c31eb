import { beforeEach, describe, expect, inject, test } from 'vitest';
import { restart } from './support/appProcess';
import { device } from './support/device';
import { answerAlert, openRow, pick, pressBack, storedPayments, tap, type } from './support/person';
import { changeRent, launchBehind, onBill, openRepayment } from './support/places';
import { byId, count, textOf } from './support/screen';

const DISCARD = 'Discard changes?';

/** Back asks, Back again calls the question off, and only Discard leaves. */
async function expectBackToAsk(field: string, behind: string) {
  await pressBack();
  expect(device.system.alerts.map(({ title }) => title)).toEqual([DISCARD]);
  await pressBack();
  expect([device.system.alerts, count(field) > 0]).toEqual([[], true]);
  await pressBack();
  await answerAlert(DISCARD, 'Discard');
  expect([count(field), count(behind)]).toEqual([0, 1]);
}

/** Back closes the sheet without a question, and leaves the screen behind it. */
async function expectBackToClose(behind: string) {
  expect(count('sheet')).toBe(1);
  await pressBack();
  expect([device.system.alerts, count('sheet'), count(behind)]).toEqual([[], 0, 1]);
}

async function expectEachToClose(...openers: string[]) {
  for (const opener of openers) {
    await tap(opener);
    await expectBackToClose(opener);
  }
}

describe.runIf(inject('os') === 'android')("Android's Back button", () => {
  beforeEach(launchBehind);

  test("closes a bill's sheets, and asks first once they hold something", async () => {
    await onBill('Power');
    await expectEachToClose('mark-paid', 'edit-date-amount', 'catch-up', 'move-date');
    for (const [opener, field] of [
      ['mark-paid', 'paid-amount'],
      ['edit-date-amount', 'date-amount'],
      ['catch-up', 'catch-up-amount'],
    ]) {
      await tap(opener);
      await type(field, '5');
      await expectBackToAsk(field, opener);
    }
    await tap('move-date');
    await pick('move-to', '2027-02-08');
    await expectBackToAsk('move-to', 'move-date');

    await tap('cancel-bill');
    await answerAlert('End “Power”?', 'Still owed');
    await expectEachToClose('restart-bill');
    await tap('restart-bill', 'restart-end-count');
    await type('restart-instalments', '3');
    await expectBackToAsk('restart-instalments', 'restart-bill');
    expect(storedPayments()).toEqual([]);
  });

  test("asks before it drops a payment's correction", async () => {
    await tap('pay-urgent', 'tab-history');
    await openRow('payment-row');
    await expectBackToClose('history-search');
    await openRow('payment-row');
    await type('paid-amount', '5');
    await expectBackToAsk('paid-amount', 'history-search');
    expect(storedPayments()).toEqual([['2027-02-02', '2027-03-10', 120000]]);
  });

  test('leaves an empty editor, and closes only the sheet over one that is filled in', async () => {
    await tap('add-bill');
    await pressBack();
    expect([device.system.alerts, count('add-bill')]).toEqual([[], 1]);

    await tap('add-bill');
    await type('bill-name', 'Gym');
    await expectEachToClose('bill-currency', 'bill-month-day', 'bill-end');
    await expectBackToAsk('bill-name', 'add-bill');
  });

  test('goes from the question about an edit back to the edit', async () => {
    await changeRent();
    await expectBackToClose('bill-amount');
    expect(byId('bill-amount').props.text).toBe('1300');
    await expectEachToClose('bill-later-date');
    await expectBackToAsk('bill-amount', 'bill-title');
    expect(textOf('amount-owed')).toBe('$1,200.00');
  });

  test('asks before it drops the amounts typed in Catch up', async () => {
    await tap('catch-up-all', 'catch-up-all-today');
    await type('catch-up-amount', '91');
    await tap('catch-up-answer');
    await expectBackToClose('catch-up-confirm');
    await expectBackToAsk('catch-up-amount', 'add-bill');
  });

  test('closes the sheets of History and Settings', async () => {
    await tap('pay-urgent', 'tab-history');
    await expectEachToClose(
      'filter-bill',
      'filter-category',
      'filter-status',
      'filter-range',
      'share-history',
    );
    await tap('filter-range', 'option-custom');
    await expectBackToClose('filter-range');
    await tap('open-on-time');
    await expectEachToClose('on-time-method', 'share-record');
    await tap('tab-settings');
    await expectEachToClose('open-theme', 'open-currency', 'open-reminder-time');
  });

  test('keeps a split that is being typed, and asks before it drops a repayment', async () => {
    await openRepayment();
    await type('repay-amount', '20');
    await expectBackToAsk('repay-amount', 'owed-row');
    await pressBack();
    await type('split-total', '64');
    await tap('split-calculate');
    await pressBack();
    await pressBack();
    expect([device.system.alerts, count('add-bill')]).toEqual([[], 1]);
    await tap('tab-splitter');
    expect(byId('split-total').props.text).toBe('64');
  });

  test('asks before it drops the answers to an import', async () => {
    const bytes = Buffer.from('name,amount,due\nGym,30,01/04/2027');
    device.files.willPick([{ name: 'bills.csv', bytes }]);
    await tap('tab-settings', 'import-csv');
    await expectBackToClose('import-csv');
    device.files.willPick([{ name: 'bills.csv', bytes }]);
    await tap('import-csv', 'answer-dateOrder-dayFirst');
    await expectBackToAsk('sheet', 'import-csv');
  });

  test("leaves the question about the phone's date open for later", async () => {
    device.database.query("UPDATE clock SET latest_day = '2027-06-01'");
    await restart();
    await expectBackToClose('clock-check');
  });

  test('closes a picker, and neither its sheet nor its value changes', async () => {
    await onBill('Rent', 'mark-paid', 'paid-date');
    await pressBack();
    expect(textOf('paid-date')).toBe('Mar 10, 2027');
    await expectBackToClose('mark-paid');
  });
});
