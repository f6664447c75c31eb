import { beforeEach, expect, test } from '@jest/globals';
import { Platform } from 'react-native';
import { launch, whileAway } from './support/appProcess';
import { device } from './support/device';
import { addRent, count, pendingReminders, tap, textOf } from './support/person';

beforeEach(launch);

test('after a refusal the banner opens system settings, and allowing there schedules on return', async () => {
  expect(count('reminders-off')).toBe(0);
  device.phone.answerPromptsWith('denied');
  await addRent();
  expect(textOf('reminders-off')).toContain('Reminders are off');
  expect(count('row-upcoming')).toBe(1);
  expect(pendingReminders()).toEqual([]);

  await tap('turn-on-reminders');
  expect(device.system.openSettings).toHaveBeenCalledTimes(1);
  expect(device.phone.promptCount()).toBe(1);

  await whileAway(() => device.phone.setPermission('granted'));
  expect(count('reminders-off')).toBe(0);
  expect(pendingReminders()).toEqual([
    '2027-01-30 09:00 Rent due in 3 days',
    '2027-02-01 09:00 Rent due in 1 day',
  ]);
});

if (Platform.OS === 'android') {
  test("the exact-alarm row opens the app's own page in system settings", async () => {
    await tap('tab-settings', 'exact-alarms');
    expect(device.system.startActivity.mock.calls).toEqual([
      ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:app.billreminder.splitter' }],
    ]);
  });
} else {
  test('there is no exact-alarm row', async () => {
    await tap('tab-settings');
    expect([count('notification-permission'), count('exact-alarms')]).toEqual([1, 0]);
  });
}
