import { beforeEach, describe, expect, test } from 'vitest';
import { launch, perform, waitUntil } from './support/appProcess';
import { device } from './support/device';
import { addRent, answerAlert, openPicker, openRow, pick, storedPayments, tap } from './support/person';
import { changeRent, launchBehind, onBill, openRepayment } from './support/places';
import { textOf } from './support/screen';

test.each([
  ['Pacific/Kiritimati', '00:10'],
  ['Asia/Kolkata', '23:40'],
  ['UTC', '12:00'],
  ['Pacific/Pago_Pago', '23:40'],
])('in %s at %s, the paid date can be today and no later, and is the day tapped', async (zone, time) => {
  device.phone.setTimeZone(zone);
  await waitUntil(`2027-01-30 ${time}`);
  await launch();
  await addRent();
  await openRow('row-upcoming');
  await tap('mark-paid');

  const { request, close } = await openPicker('paid-date');
  expect(device.datePicker.daysOf(request)).toMatchObject({ chosen: '2027-01-30', last: '2027-01-30' });
  await perform(() => close(device.datePicker.timestampFor(request, '2027-01-29')));
  await tap('payment-save');
  expect(storedPayments()).toEqual([['2027-02-02', '2027-01-29', 120000]]);
});

describe('every picker opens on its field, offers the days that make sense, and hands back the one tapped', () => {
  const ANY_DAY = { first: '1970-01-01', last: '2199-12-31' };
  const inWords = (day: string) =>
    new Date(day).toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: 'UTC' });

  async function expectPicker(testID: string, days: object, choice: string) {
    const { request, close } = await openPicker(testID);
    expect(device.datePicker.daysOf(request)).toEqual(days);
    await perform(() => close(device.datePicker.timestampFor(request, choice)));
    expect(textOf(testID)).toBe(inWords(choice));
  }

  beforeEach(launchBehind);

  test('in the editor, across the change to summer time', async () => {
    await tap('add-bill');
    await expectPicker('bill-due-date', { ...ANY_DAY, chosen: '2027-03-10' }, '2027-03-14');
    await tap('bill-end', 'option-date', 'bill-has-cancel-by');
    await expectPicker('bill-ends-on', { ...ANY_DAY, chosen: '2028-03-14' }, '2027-11-07');
    await expectPicker('bill-cancel-by', { ...ANY_DAY, chosen: '2027-03-10' }, '2027-03-31');
  });

  test('in the question about an edit', async () => {
    await changeRent();
    await tap('edit-from-date');
    await expectPicker('edit-start', { ...ANY_DAY, chosen: '2027-04-02' }, '2027-05-02');
  });

  test("in a bill's sheets", async () => {
    await onBill('Rent', 'catch-up');
    await expectPicker(
      'catch-up-until',
      { first: '2027-02-02', chosen: '2027-03-09', last: '2027-03-09' },
      '2027-02-02',
    );
    await tap('sheet-close', 'move-date');
    await expectPicker('move-to', { ...ANY_DAY, chosen: '2027-02-02', last: '2027-03-01' }, '2027-03-01');
    await tap('move-save', 'cancel-bill');
    await answerAlert('End “Rent”?', 'Still owed');
    await tap('restart-bill', 'restart-end-date');
    await expectPicker('restart-date', { ...ANY_DAY, chosen: '2027-04-02' }, '2027-05-02');
    await expectPicker('restart-ends-on', { ...ANY_DAY, chosen: '2028-04-02' }, '2027-12-31');
  });

  test("in History's dates", async () => {
    await tap('pay-urgent', 'tab-history', 'filter-range', 'option-custom');
    await expectPicker('range-from', { chosen: '2027-03-01' }, '2027-01-01');
    await expectPicker('range-to', { chosen: '2027-03-31' }, '2027-02-28');
  });

  test('in paying back', async () => {
    await openRepayment();
    await expectPicker('repay-date', { ...ANY_DAY, chosen: '2027-03-10', last: '2027-03-10' }, '2027-03-05');
  });

  test('and so does the time of reminders, at both ends of the day', async () => {
    await tap('tab-settings');
    for (const [time, words] of [
      ['00:00', /12:00\sAM/],
      ['23:59', /11:59\sPM/],
    ] as const) {
      await tap('open-reminder-time');
      await pick('reminder-time', time);
      await tap('reminder-time-save');
      expect(textOf('open-reminder-time')).toMatch(words);
    }
  });
});
