import { expect, inject, test } from 'vitest';
import { TRAVEL_BEHAVIOURS } from '../support/fakePhone/alarms';
import { HOUR } from '../support/fakePhone/localTime';
import { launch, quit, restart, settle, waitUntil, whileAway } from './support/appProcess';
import { device, replaceDevice } from './support/device';
import { addRent, pendingReminders, tap } from './support/person';
import { textOf } from './support/screen';

const shownTitles = () => device.phone.shown.map(({ title }) => title);

/** A busy Android phone, on which a request takes seconds to reach the alarm service. */
async function launchBusy() {
  device.phone.slowBroadcasts(3000);
  await launch();
  await addRent();
}

test('the test reminder comes, though the phone is busy and the app is open', async () => {
  await launchBusy();
  await tap('open-reminders', 'send-test-reminder');
  await settle(5000);
  expect(shownTitles()).toEqual(['Test reminder']);
});

test.runIf(inject('os') === 'android')(
  'a late reminder comes when the app opens on a busy phone, and only once',
  async () => {
    await launchBusy();
    quit();
    device.phone.delayAlarms(HOUR);
    await waitUntil('2027-01-30 09:20');
    expect(shownTitles()).toEqual([]);
    await launch();
    device.phone.delayAlarms(0);
    await settle(5000);
    expect(shownTitles()).toEqual(['Rent due in 3 days']);
    await waitUntil('2027-01-30 12:00');
    await restart();
    expect(shownTitles()).toEqual(['Rent due in 3 days']);
  },
);

test("after a flight, the day and the reminders follow the phone's new zone", async () => {
  await launch();
  await addRent();
  await whileAway(() => device.phone.setTimeZone('Asia/Tokyo'));
  expect(textOf('row-upcoming')).toContain('Feb 2 · in 4 days');
  expect(pendingReminders()).toEqual([
    '2027-01-30 09:00 Rent due in 3 days',
    '2027-02-01 09:00 Rent due tomorrow',
  ]);
});

const FLIGHTS = TRAVEL_BEHAVIOURS.flatMap((travel) => [
  { travel, leaves: '08:00', to: 'Europe/London' },
  { travel, leaves: '09:30', to: 'Pacific/Honolulu' },
]);

test.each(FLIGHTS)(
  'leaving for $to at $leaves on its day, a reminder comes once (iOS: $travel)',
  async ({ travel, leaves, to }) => {
    replaceDevice({ ...device, travel });
    await launch();
    await addRent();
    await whileAway(async () => {
      await waitUntil(`2027-01-30 ${leaves}`);
      device.phone.setTimeZone(to);
    });
    await settle(5000);
    await whileAway(() => waitUntil('2027-01-31 12:00'));
    expect(shownTitles()).toEqual(['Rent due in 3 days']);
    expect(pendingReminders()).toEqual(['2027-02-01 09:00 Rent due tomorrow']);
  },
);
