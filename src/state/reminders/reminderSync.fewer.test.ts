import { describe, expect, it } from 'vitest';
import { installApp, SYSTEMS, type App } from '../../../tests/simulation/appOnPhone';
import { DAY } from '../../../tests/support/fakePhone/localTime';

describe.each(SYSTEMS)('the daily summary on %s', (os) => {
  async function threeBills() {
    const app = await installApp({ os });
    app.settings.dailySummary = true;
    const rent = await app.add('Rent', '2027-05-05', [1, 3]);
    const gym = await app.add('Gym', '2027-05-03', [1], { amount: 2500 }, { autopayFrom: '2027-05-01' });
    await app.add('Water', '2027-05-05', [3], { amount: 4000 });
    await app.launch();
    return { app, rent, gym };
  }

  it('merges a day with several, with amounts, and leaves a day with one its buttons', async () => {
    const { app } = await threeBills();
    expect(app.pending()).toEqual([
      '2027-05-02 09:00 Reminders for 3 bills',
      '2027-05-04 09:00 Rent due tomorrow',
    ]);
    expect(app.bodies()[0]!.split('\n')).toEqual([
      'Tomorrow · Will be paid automatically: Gym ($25.00)',
      'In 3 days: Rent ($1,200.00) · Water ($40.00)',
    ]);
    expect(app.phone.pending().map(({ categoryIdentifier }) => categoryIdentifier)).toEqual([
      undefined,
      'dueDate',
    ]);
    expect(app.coverage()).toMatchObject({ mergedFrom: null, isCrowded: true });
  });

  it('has no amounts when they are hidden', async () => {
    const { app } = await threeBills();
    app.settings.hideAmounts = true;
    await app.sync();
    expect(app.bodies()[0]).toMatch(/: Gym\nIn 3 days: Rent · Water$/);
  });

  it('is not worth offering for two bills on a day', async () => {
    const { app, gym } = await threeBills();
    await app.repository.deleteBill(gym);
    await app.sync();
    expect(app.coverage().isCrowded).toBe(false);
  });

  it('comes once, and bills added since get one of their own, once', async () => {
    const { app } = await threeBills();
    await app.waitUntil('2027-05-02 10:00');
    await app.add('Gas', '2027-05-05', [3]);
    await app.add('Phone', '2027-05-05', [3]);
    for (const time of ['12:00', '20:00']) {
      app.settings.reminderTime = time;
      await app.launch();
      await app.waitUntil(`2027-05-02 ${time}`);
    }
    expect(app.shown()).toEqual([
      '2027-05-02 09:00 Reminders for 3 bills',
      '2027-05-02 12:00 Reminders for 2 bills',
    ]);
  });
});

describe.each(SYSTEMS)('the tray on %s', (os) => {
  it('keeps only the newest notification for a date', async () => {
    const app = await installApp({ os });
    const rent = await app.add('Rent', '2027-05-10', [1, 3, 7]);
    await app.launch();
    await app.waitUntil('2027-05-09 10:00');
    await app.wake();
    expect(app.phone.tray()).toEqual([`${rent}/2027-05-10/1`]);
  });

  it("keeps the twenty newest, but all of today's", async () => {
    const app = await installApp({ os });
    for (let index = 0; index < 30; index += 1)
      await app.add('Rent', index < 5 ? '2027-05-09' : '2027-05-10', [1]);
    await app.launch();
    await app.waitUntil('2027-05-09 10:00');
    await app.wake();
    expect(app.phone.tray().map((id) => id.slice(-12))).toEqual(Array(25).fill('2027-05-10/1'));
    await app.phone.advanceBy(DAY);
    await app.wake();
    expect(app.phone.tray()).toHaveLength(20);
  });
});

describe("Android's alarms", () => {
  async function callsDuring(app: App, run: () => Promise<unknown>) {
    let calls = 0;
    app.phone.beforeEachCall((call) => (calls += Number(call === 'scheduleNotificationAsync')));
    await run();
    return calls;
  }

  async function withBothSwitches(size: number) {
    const app = await installApp({ os: 'android' });
    Object.assign(app.settings, { furtherAhead: true, untilPaid: true });
    for (let index = 0; index < size; index += 1)
      await app.add('Rent', `2027-05-${String(2 + (index % 27)).padStart(2, '0')}`, [1, 3, 7]);
    await app.launch();
    return app;
  }

  it.each([18, 100])('are all set at a launch, and under a tenth at a wake, with %i bills', async (size) => {
    const app = await withBothSwitches(size);
    const all = app.pending().length;
    expect(all).toBeGreaterThan(400);
    expect(await callsDuring(app, app.launch)).toBe(all);
    expect(await callsDuring(app, app.wake)).toBeLessThanOrEqual(all / 10);
    expect(await callsDuring(app, app.sync)).toBe(0);
  });

  it('are set for the next three days by a wake, should the system have dropped them', async () => {
    const app = await installApp({ os: 'android' });
    await app.add('Rent', '2027-05-10', [1, 7]);
    await app.launch();
    app.phone.forceStop();
    await app.wake();
    expect(app.pending()).toEqual(['never Rent due tomorrow', '2027-05-03 09:00 Rent due in 7 days']);
  });

  it('are set by the next wake where one failed, though the system lists it and it is far off', async () => {
    const app = await installApp({ os: 'android' });
    await app.add('Rent', '2027-05-20', [1]);
    app.phone.failNext('setAlarm');
    await app.wake();
    await app.wake();
    expect(app.pending()).toEqual(['2027-05-19 09:00 Rent due tomorrow']);
  });
});
