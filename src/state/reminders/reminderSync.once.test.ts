import { beforeEach, describe, expect, it } from 'vitest';
import { installApp, TRAVELLING_PHONES, type App } from '../../../tests/simulation/appOnPhone';
import { HOUR } from '../../../tests/support/fakePhone/localTime';

describe.each(TRAVELLING_PHONES)('a reminder for 10 May with offset 1 on $os that $travel', (system) => {
  let app: App;
  let rent: string;

  beforeEach(async () => {
    app = await installApp({ ...system, at: '2027-05-08 08:00', timeZone: 'Europe/Berlin' });
    rent = await app.add('Rent', '2027-05-10', [1]);
    await app.launch();
  });

  async function timesShown() {
    app.phone.delayAlarms(0);
    await app.waitUntil('2027-05-20 12:00');
    return app.shown().map((line) => line.slice(5, 16));
  }

  function moveReminderTimeTo(time: string) {
    app.settings.reminderTime = time;
    return app.sync();
  }

  it.each([
    ['had', 0, '05-09 09:00'],
    ['had not', HOUR, '05-09 09:01'],
  ])('is shown once when the system %s delivered it by a launch at 09:01', async (_, delay, time) => {
    for (const hour of ['12:00', '22:00']) {
      await app.waitUntil(`2027-05-08 ${hour}`);
      await app.launch();
    }
    expect(app.pending()).toEqual(['2027-05-09 09:00 Rent due tomorrow']);

    app.phone.delayAlarms(delay);
    await app.waitUntil('2027-05-09 09:01');
    expect(app.shown()).toHaveLength(delay === 0 ? 1 : 0);
    await app.launch();
    await app.sync('all');
    expect(await timesShown()).toEqual([time]);
  });

  it('is shown at a launch on a phone that takes seconds over each request', async () => {
    app.phone.delayAlarms(HOUR);
    app.phone.slowBroadcasts(3000);
    await app.waitUntil('2027-05-09 09:01');
    await app.launch();
    expect(await timesShown()).toEqual(['05-09 09:01']);
  });

  it('survives being set again in its last second on such a phone', async () => {
    app.phone.slowBroadcasts(3000);
    await app.waitUntil('2027-05-09 08:59');
    await app.phone.advanceBy(59_000);
    await app.launch();
    expect(await timesShown()).toEqual(['05-09 09:00']);
  });

  it('is shown when its time comes in the middle of the run that first sets it', async () => {
    await app.waitUntil('2027-05-09 08:00');
    await app.add('Water', '2027-05-10', [1]);
    app.phone.beforeEachCall(
      (call) => call === 'getPresentedNotificationsAsync' && app.waitUntil('2027-05-09 09:00'),
    );
    await app.sync();
    expect(app.shown()).toContain('2027-05-09 09:00 Water due tomorrow');
  });

  it('is not shown in stale words when the run that first sets it is suspended past its day', async () => {
    await app.add('Water', '2027-05-10', [1]);
    app.phone.beforeEachCall(
      (call) => call === 'getPresentedNotificationsAsync' && app.waitUntil('2027-05-10 08:00'),
    );
    await app.sync();
    await app.sync();
    expect(app.shown()).toEqual(['2027-05-09 09:00 Rent due tomorrow']);
    expect(app.pending()[0]).toBe('2027-05-10 09:00 Water due today');
  });

  it('is left to the system when showing it late fails', async () => {
    app.phone.delayAlarms(HOUR);
    await app.waitUntil('2027-05-09 09:01');
    app.phone.failNext('scheduleNotificationAsync');
    expect((await app.sync()).problem).toBe('failed');
    await app.waitUntil('2027-05-09 11:00');
    await app.sync();
    expect(await timesShown()).toEqual(['05-09 10:00']);
  });

  it('is not shown late once it is paid', async () => {
    app.phone.delayAlarms(HOUR);
    await app.waitUntil('2027-05-09 09:01');
    await app.pay(rent, '2027-05-10');
    await app.launch();
    expect(await timesShown()).toEqual([]);
  });

  it.each([
    ['open', true],
    ['in the background', false],
  ])('is not taken for late while the system is still unlisting it, with the app %s', async (_, isOpen) => {
    app.phone.setForeground(isOpen);
    app.phone.keepListedAfterFiring(200);
    await app.waitUntil('2027-05-09 09:00');
    expect(await app.sync()).toEqual({ problem: null, setUntil: null });
    expect(await timesShown()).toEqual(['05-09 09:00']);
  });

  it('is not shown again after the time is moved later that day', async () => {
    await app.waitUntil('2027-05-09 10:00');
    app.phone.clearTray();
    await moveReminderTimeTo('20:00');
    await app.launch();
    expect(await timesShown()).toEqual(['05-09 09:00']);
  });

  it('is shown at once when the time is moved to one already past', async () => {
    await app.waitUntil('2027-05-09 08:00');
    await moveReminderTimeTo('07:00');
    expect(await timesShown()).toEqual(['05-09 08:00']);
  });

  it('is not shown again after being brought forward, put off and brought forward', async () => {
    await app.waitUntil('2027-05-09 08:00');
    for (const time of ['07:00', '20:00', '07:00']) await moveReminderTimeTo(time);
    expect(await timesShown()).toEqual(['05-09 08:00']);
  });

  it('is not shown again after a payment and its undo', async () => {
    await app.waitUntil('2027-05-09 10:00');
    const payment = await app.pay(rent, '2027-05-10');
    await moveReminderTimeTo('20:00');
    await app.repository.unpay(payment);
    await app.sync();
    expect(await timesShown()).toEqual(['05-09 09:00']);
  });

  it('is not shown again after flying west', async () => {
    await app.waitUntil('2027-05-09 10:00');
    app.phone.clearTray();
    app.phone.setTimeZone('Pacific/Honolulu');
    await app.launch();
    await app.waitUntil('2027-05-09 08:00');
    await app.launch();
    expect(await timesShown()).toEqual(['05-08 21:00']);
  });

  it('waits for the local hour after flying west before it came', async () => {
    await app.waitUntil('2027-05-09 08:00');
    app.phone.setTimeZone('America/New_York');
    await app.launch();
    expect(await timesShown()).toEqual(['05-09 09:00']);
  });

  it('is shown at once after flying east past its hour', async () => {
    await app.waitUntil('2027-05-09 08:00');
    app.phone.setTimeZone('Asia/Tokyo');
    await app.launch();
    expect(await timesShown()).toEqual(['05-09 15:00']);
  });

  it('is shown once over a trip east on which the app was never opened', async () => {
    app.phone.setTimeZone('Asia/Tokyo');
    await app.waitUntil('2027-05-09 10:00');
    app.phone.setTimeZone('Europe/Berlin');
    await app.launch();
    expect(await timesShown()).toHaveLength(1);
  });

  it('is shown once when the app is opened in the east after it came, and again at home that day', async () => {
    app.phone.setTimeZone('Asia/Tokyo');
    await app.waitUntil('2027-05-09 10:00');
    app.phone.clearTray();
    await app.launch();
    app.phone.clearTray();
    app.phone.setTimeZone('Europe/Berlin');
    await app.launch();
    expect(await timesShown()).toHaveLength(1);
  });

  it('is shown once when the app is killed before it can move it', async () => {
    app.settings.reminderTime = '20:00';
    await app.syncUntilKilled((call) => call === 'scheduleNotificationAsync');
    await app.waitUntil('2027-05-09 10:00');
    app.phone.clearTray();
    await app.launch();
    expect(await timesShown()).toEqual(['05-09 09:00']);
  });

  it('is shown once when the app is killed before it can cancel it, and the payment is undone', async () => {
    const payment = await app.pay(rent, '2027-05-10');
    await app.syncUntilKilled((call) => call === 'cancelScheduledNotificationAsync');
    await app.waitUntil('2027-05-09 10:00');
    app.phone.clearTray();
    await app.repository.unpay(payment);
    app.settings.reminderTime = '20:00';
    await app.launch();
    expect(await timesShown()).toEqual(['05-09 09:00']);
  });

  it('is shown once when the first try at recording its new time fails', async () => {
    app.repository.failNextWrite();
    await moveReminderTimeTo('07:00');
    await app.waitUntil('2027-05-09 08:00');
    app.phone.clearTray();
    await moveReminderTimeTo('20:00');
    expect(await timesShown()).toEqual(['05-09 07:00']);
  });
});
