import { beforeEach, expect, inject, test } from 'vitest';
import { launch, restart, waitUntil, whileAway } from './support/appProcess';
import { device } from './support/device';
import {
  addBill,
  addRent,
  answerAlert,
  declineExactAlarms,
  EXACT_ALARMS,
  fillBill,
  pendingReminders,
  tap,
} from './support/person';
import { count, textOf } from './support/screen';

beforeEach(() => launch());

test('the prompt comes with the first bill, once, and allowing sets its reminders', async () => {
  expect(device.phone.promptCount()).toBe(0);
  await addRent();
  expect([device.phone.promptCount(), count('reminders-off'), pendingReminders().length]).toEqual([1, 0, 2]);
  await restart();
  await addBill('Water', '40', '2027-02-20');
  expect([device.phone.promptCount(), pendingReminders().length]).toEqual([1, 5]);
});

test('a bill due tomorrow is reminded of on the day when permission comes after the hour', async () => {
  device.phone.answerPromptsWith('denied');
  await addRent();
  await whileAway(async () => {
    await waitUntil('2027-02-01 15:00');
    device.phone.setPermission('granted');
  });
  await declineExactAlarms();
  expect(pendingReminders()[0]).toBe('2027-02-02 09:00 Rent due today');
});

test('after a refusal the banner opens system settings, and allowing there schedules on return', async () => {
  expect(count('reminders-off')).toBe(0);
  device.phone.answerPromptsWith('denied');
  await addRent();
  expect(textOf('reminders-off')).toContain('Reminders are off');
  expect(count('row-upcoming')).toBe(1);
  expect(pendingReminders()).toEqual([]);

  await tap('turn-on-reminders');
  expect(device.system.opened).toEqual(['settings']);
  expect(device.phone.promptCount()).toBe(1);

  await whileAway(() => device.phone.setPermission('granted'));
  await declineExactAlarms();
  expect(count('reminders-off')).toBe(0);
  expect(pendingReminders()).toEqual([
    '2027-01-30 09:00 Rent due in 3 days',
    '2027-02-01 09:00 Rent due tomorrow',
  ]);
});

if (inject('os') === 'android') {
  test("the offer after the prompt, and the exact-alarm row, open the app's own page in system settings", async () => {
    await fillBill('Rent', '1200.00', '2027-02-02');
    await tap('bill-save');
    await answerAlert(EXACT_ALARMS, 'Turn on');
    await tap('tab-settings', 'exact-alarms');
    const page = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM package:app.billreminder.splitter';
    expect(device.system.opened).toEqual([page, page]);
  });
} else {
  test('there is no exact-alarm row', async () => {
    await tap('tab-settings');
    expect([count('notification-permission'), count('exact-alarms')]).toEqual([1, 0]);
  });
}
