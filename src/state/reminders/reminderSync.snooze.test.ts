import { describe, expect, it } from 'vitest';
import { installApp, SYSTEMS } from '../../../tests/simulation/appOnPhone';

describe.each(SYSTEMS)('a snooze on %s', (os) => {
  async function snoozeRentOn(day: string) {
    const app = await installApp({ os });
    const rent = await app.add('Rent', '2027-05-10', [1, 3]);
    await app.waitUntil(`${day} 10:00`);
    await app.repository.snoozeUntilTomorrow(rent, '2027-05-10');
    await app.launch();
    return { app, rent };
  }

  it.each([
    ['2027-05-07', '2027-05-08 09:00 Rent due in 2 days'],
    ['2027-05-09', '2027-05-10 09:00 Rent due today'],
    ['2027-05-10', '2027-05-11 09:00 Rent was due yesterday'],
    ['2027-05-12', '2027-05-13 09:00 Rent is 3 days overdue'],
  ])('made on %s is worded for the next day', async (day, reminder) => {
    const { app } = await snoozeRentOn(day);
    expect(app.pending()[0]).toBe(reminder);
  });

  it('survives a restart, comes once, and leaves the usual reminders alone', async () => {
    const { app } = await snoozeRentOn('2027-05-07');
    app.phone.forceStop();
    await app.launch();
    await app.waitUntil('2027-05-08 12:00');
    await app.launch();
    await app.waitUntil('2027-05-20 12:00');
    expect(app.shown()).toEqual([
      '2027-05-08 09:00 Rent due in 2 days',
      '2027-05-09 09:00 Rent due tomorrow',
    ]);
  });

  it('merges with a reminder due at the same moment', async () => {
    const { app } = await snoozeRentOn('2027-05-08');
    expect(await app.sync()).toEqual({ problem: null, setUntil: null });
    expect(app.pending()).toEqual(['2027-05-09 09:00 Rent due tomorrow']);
  });

  it('ends when the date is settled', async () => {
    const { app, rent } = await snoozeRentOn('2027-05-09');
    await app.pay(rent, '2027-05-10');
    await app.sync();
    await app.waitUntil('2027-05-20 12:00');
    expect(app.shown()).toEqual([]);
  });

  it('is silent while the bill is paused, though its overdue date is still owed', async () => {
    const { app, rent } = await snoozeRentOn('2027-05-12');
    await app.repository.setPaused(rent, true);
    await app.sync();
    expect(app.pending()).toEqual([]);
  });

  it('is refused for a paused bill, where it would promise what never comes', async () => {
    const { app, rent } = await snoozeRentOn('2027-05-12');
    await app.repository.setPaused(rent, true);
    await expect(app.repository.snoozeUntilTomorrow(rent, '2027-05-10')).rejects.toThrow('notOwed');
  });

  it('is shown at a launch if the system is late with it', async () => {
    const { app } = await snoozeRentOn('2027-05-09');
    app.phone.delayAlarms(3_600_000);
    await app.waitUntil('2027-05-10 09:30');
    await app.launch();
    app.phone.delayAlarms(0);
    await app.waitUntil('2027-05-20 12:00');
    expect(app.shown()).toEqual(['2027-05-10 09:30 Rent due today']);
  });
});
