import { beforeEach, expect, test } from 'vitest';
import { device } from './support/device';
import { answerAlert, tap, type } from './support/person';
import { launchBehind, onBill, openRepayment } from './support/places';
import { findAll } from './support/screen';

const [LETTERS, AMOUNT, WHOLE] = ['default', 'decimal-pad', 'number-pad'];

const fields = () => findAll(({ name }) => /TextInput/.test(name));

/** Every field in sight, so that a new one fails here until its keypad is named. */
const keypads = () =>
  Object.fromEntries(fields().map(({ props }) => [props.testID, props.keyboardType ?? LETTERS]));

const uncorrected = () =>
  fields()
    .filter(({ props }) => props.autoCorrect === false && props.autoCapitalize === 'none')
    .map(({ props }) => props.testID);

beforeEach(launchBehind);

test('the editor', async () => {
  const always = {
    'bill-name': LETTERS,
    'bill-amount': AMOUNT,
    'bill-pay-to': LETTERS,
    'bill-notes': LETTERS,
  };
  await tap('add-bill', 'bill-month-day', 'option-twice', 'bill-end', 'option-count');
  expect(keypads()).toEqual({
    ...always,
    'bill-first-day': WHOLE,
    'bill-second-day': WHOLE,
    'bill-instalments': WHOLE,
  });
  expect(uncorrected()).toEqual(['bill-pay-to']);
  await tap('repeat-custom');
  expect(keypads()).toMatchObject({ 'repeat-every': WHOLE });
  await tap('bill-currency');
  expect([keypads(), uncorrected()]).toEqual([{ 'option-search': LETTERS }, ['option-search']]);
});

test("a bill's sheets", async () => {
  await onBill('Power', 'edit-date-amount');
  expect(keypads()).toEqual({ 'date-amount': AMOUNT });
  await tap('sheet-close', 'catch-up');
  expect(keypads()).toEqual({ 'catch-up-amount': AMOUNT });
  await tap('sheet-close', 'cancel-bill');
  await answerAlert('End “Power”?', 'Still owed');
  await tap('restart-bill', 'restart-end-count');
  expect(keypads()).toEqual({ 'restart-instalments': WHOLE });
});

test('the payment sheet', async () => {
  await onBill('Power', 'mark-paid', 'payment-more', 'payment-partial');
  expect(keypads()).toEqual({
    'paid-amount': AMOUNT,
    'late-fee': AMOUNT,
    'full-amount': AMOUNT,
    'payment-note': LETTERS,
  });
});

test('Catch up, and the searches', async () => {
  await tap('open-all-bills');
  expect([keypads(), uncorrected()]).toEqual([{ 'bills-search': LETTERS }, ['bills-search']]);
  await tap('back', 'pay-urgent', 'catch-up-all', 'catch-up-all-today');
  expect(keypads()).toEqual({ 'catch-up-amount': AMOUNT });
  await tap('tab-history');
  expect([keypads(), uncorrected()]).toEqual([{ 'history-search': LETTERS }, ['history-search']]);
});

test('the splitter', async () => {
  const always = {
    'split-total': AMOUNT,
    'split-tax': AMOUNT,
    'split-custom-tip': AMOUNT,
    'split-person-name': LETTERS,
    'split-title': LETTERS,
    'split-pay-to': LETTERS,
    'split-group': LETTERS,
  };
  await tap('tab-splitter', 'tip-custom', 'split-details', 'split-form-payer-0', 'method-percent');
  expect(keypads()).toEqual({ ...always, 'split-person-percent': AMOUNT });
  await tap('method-custom');
  expect(keypads()).toEqual({ ...always, 'split-person-amount': AMOUNT });
  expect(uncorrected()).toContain('split-pay-to');
});

test("an import's typed answer and corrections, which are read as the file's own text", async () => {
  const bytes = Buffer.from('name,amount,due,repeat\nPiano,30,2027-04-20,now and then');
  device.files.willPick([{ name: 'bills.csv', bytes }]);
  await tap('tab-settings', 'import-csv');
  expect(keypads()).toEqual({ 'answer-other': LETTERS });
  await type('answer-other', 'monthly');
  await tap('answer-other-done', 'import-correct');
  expect(keypads()).toMatchObject({ 'correct-name': LETTERS, 'correct-amount': LETTERS });
});

test('paying back', async () => {
  await openRepayment();
  expect(keypads()).toEqual({ 'repay-amount': AMOUNT });
});
