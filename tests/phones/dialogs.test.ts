import { beforeEach, expect, inject, test } from 'vitest';
import { perform } from './support/appProcess';
import { device } from './support/device';
import { fillBill, pick, pressBack, storedPayments, tap, type } from './support/person';
import { launchBehind, onBill } from './support/places';
import { count, textOf } from './support/screen';

const stored = () => ['bills', 'payments'].map((table) => device.database.query(`SELECT * FROM ${table}`));

/**
 * The button asks, with all of these answers, which Android would cut to three. Backing out changes nothing, and
 * leaves the button working. Then the last answer is given.
 */
async function backOutThenAgree(opener: string, answers: RegExp[]) {
  const { alerts } = device.system;
  const before = stored();
  const answer = (words: RegExp) =>
    perform(Object.entries(alerts.shift()!.buttons).find(([text]) => words.test(text))![1]);
  const waysOut = [() => answer(answers[0]), ...(inject('os') === 'android' ? [pressBack] : [])];
  for (const backOut of waysOut) {
    await tap(opener);
    expect(alerts.map(({ buttons }) => Object.keys(buttons))).toEqual([
      expect.arrayContaining(answers.map((words) => expect.stringMatching(words))),
    ]);
    await backOut();
    expect([alerts, stored()]).toEqual([[], before]);
  }
  await tap(opener);
  await answer(answers.at(-1)!);
}

beforeEach(launchBehind);

test('a new bill with dates in the past', async () => {
  await fillBill('Gym', '30', '2027-01-03');
  await backOutThenAgree('bill-save', [/^Cancel$/, /^Start/, /overdue/i]);
  expect(textOf('on-time-unpaid')).toBe('7');
});

test('ending a bill that is overdue', async () => {
  await onBill('Rent');
  await backOutThenAgree('cancel-bill', [/^Back$/, /^Still owed/, /^No longer/]);
  expect(textOf('date-to-pay')).toContain('Finished');
});

test('deleting a bill', async () => {
  await onBill('Rent', 'edit-bill');
  await backOutThenAgree('bill-delete', [/^Cancel$/, /^Delete/]);
  expect([count('add-bill'), textOf('on-time-unpaid')]).toEqual([1, '2']);
});

test('a paid date that is far too early', async () => {
  await onBill('Rent', 'mark-paid');
  await pick('paid-date', '2026-02-02');
  await backOutThenAgree('payment-save', [/^Cancel$/, /right/]);
  expect(storedPayments()).toEqual([['2027-02-02', '2026-02-02', 120000]]);
});

test('paying off a loan', async () => {
  await fillBill('Loan', '100', '2027-03-09');
  await tap('bill-end', 'option-count');
  await type('bill-instalments', '3');
  await tap('bill-save');
  await onBill('Loan', 'mark-paid');
  await type('paid-amount', '300');
  await backOutThenAgree('payment-save', [/^Back$/, /^No/, /^Yes/]);
  expect(textOf('date-to-pay')).toContain('Finished');
});

test('deleting all data, which asks twice', async () => {
  await tap('tab-settings');
  const before = stored();
  await backOutThenAgree('delete-all', [/^Cancel$/, /^Continue$/]);
  await perform(device.system.alerts.shift()!.buttons.Cancel);
  expect(stored()).toEqual(before);
});
