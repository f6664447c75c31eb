import { describe, expect, it } from 'vitest';
import { reminderDay } from '@/domain/reminders/reminder';
import { installApp, SYSTEMS } from '../../../tests/simulation/appOnPhone';

const ALL_SET = { problem: null, setUntil: null };
const FOR_MAY = [
  '2027-05-03 09:00 Rent due in 7 days',
  '2027-05-07 09:00 Rent due in 3 days',
  '2027-05-09 09:00 Rent due tomorrow',
];

describe.each(SYSTEMS)('a failure on %s', (os) => {
  async function addRent() {
    const app = await installApp({ os });
    await app.launch();
    return { app, rent: await app.add('Rent', '2027-05-10', [1, 3, 7]) };
  }

  it.each(['scheduleNotificationAsync', 'setAlarm'] as const)(
    'of one %s spares the rest, names the last whole day, and heals',
    async (call) => {
      const { app } = await addRent();
      app.phone.failNext(call, 1);
      expect(await app.sync()).toEqual({ problem: 'failed', setUntil: '2027-05-06' });
      expect(app.errors).toHaveLength(1);
      expect(app.coverage().pending.map(reminderDay)).toEqual(['2027-05-03', '2027-05-09']);
      expect(app.pending()).toEqual(expect.arrayContaining([FOR_MAY[0], FOR_MAY[2]]));
      expect(await app.sync()).toEqual(ALL_SET);
      expect(app.pending()).toEqual(FOR_MAY);
    },
  );

  it.each(['getPermissionsAsync', 'getAllScheduledNotificationsAsync'] as const)(
    'of %s cancels nothing',
    async (call) => {
      const { app } = await addRent();
      await app.sync();
      app.phone.failNext(call);
      expect(await app.sync()).toEqual({ problem: 'failed', setUntil: null });
      expect(app.pending()).toEqual(FOR_MAY);
    },
  );

  it.each(['setNotificationCategoryAsync', 'getPresentedNotificationsAsync'] as const)(
    'of %s holds up no reminder',
    async (call) => {
      const { app } = await addRent();
      app.phone.failNext(call);
      expect(await app.launch()).toEqual({ problem: 'failed', setUntil: null });
      expect(app.pending()).toEqual(FOR_MAY);
      expect(await app.sync()).toEqual(ALL_SET);
    },
  );

  it('to write the records holds up no reminder', async () => {
    const { app } = await addRent();
    app.repository.failNextWrite();
    expect(await app.sync()).toEqual({ problem: 'failed', setUntil: null });
    expect(app.pending()).toEqual(FOR_MAY);
  });

  it('to cancel heals', async () => {
    const { app, rent } = await addRent();
    await app.sync();
    await app.repository.setPaused(rent, true);
    app.phone.failNext('cancelScheduledNotificationAsync', 1);
    expect(await app.sync()).toEqual({ problem: 'failed', setUntil: null });
    expect(await app.sync()).toEqual(ALL_SET);
    expect(app.pending()).toEqual([]);
  });

  it('of the launch after a force-stop leaves the next run to arm everything', async () => {
    const { app } = await addRent();
    await app.sync();
    app.phone.forceStop();
    app.phone.failNext('getAllScheduledNotificationsAsync');
    await app.launch();
    await app.sync();
    expect(app.pending()).toEqual(FOR_MAY);
  });

  it('to schedule is not later taken for a delivery', async () => {
    const { app } = await addRent();
    app.phone.failNext('scheduleNotificationAsync');
    await app.sync();
    await app.waitUntil('2027-05-03 10:00');
    app.settings.reminderTime = '20:00';
    await app.sync();
    expect(app.pending()[0]).toBe('2027-05-03 20:00 Rent due in 7 days');
  });
});
