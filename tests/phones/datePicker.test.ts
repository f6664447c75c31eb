import { expect, test } from 'vitest';
import { launch, perform, waitUntil } from './support/appProcess';
import { device } from './support/device';
import { addRent, openPicker, openRow, storedPayments, tap } from './support/person';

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
