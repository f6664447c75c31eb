import { describe, expect, it } from 'vitest';
import { installApp, SYSTEMS } from '../../../tests/simulation/appOnPhone';
import { HOUR } from '../../../tests/support/fakePhone/localTime';

const ALL_SET = { problem: null, setUntil: null };

describe.each(SYSTEMS)('the limit on %s', (os) => {
  const limit = { ios: 60, android: 450 }[os];

  async function fillToTheLimit() {
    const app = await installApp({ os });
    // Bills that end, so that an iPhone needs no room for lapse warnings.
    for (let index = 0; index < limit / 3; index += 1)
      await app.add('Rent', '2027-05-10', [1, 3, 7], { endsOn: '2027-05-10' });
    expect(await app.launch()).toEqual(ALL_SET);
    expect(app.pending()).toHaveLength(limit);
    await app.add('Water', '2027-05-03', [1], { endsOn: '2027-05-03' });
    return app;
  }

  it('merges the furthest day, and takes it apart again once there is room', async () => {
    const app = await fillToTheLimit();
    expect(await app.sync()).toEqual(ALL_SET);
    expect(app.pending()).toHaveLength((limit * 2) / 3 + 2);
    expect(app.pending().at(-1)).toBe(`2027-05-09 09:00 Reminders for ${limit / 3} bills`);
    expect(app.coverage().mergedFrom).toBe('2027-05-09');
    await app.waitUntil('2027-05-03 12:00');
    await app.sync();
    expect(app.pending().filter((line) => line === '2027-05-09 09:00 Rent due tomorrow')).toHaveLength(
      limit / 3,
    );
  });

  it('is not passed when making room fails', async () => {
    const app = await fillToTheLimit();
    app.phone.beforeEachCall(
      (call) => call === 'cancelScheduledNotificationAsync' && Promise.reject(new Error(call)),
    );
    expect(await app.sync()).toEqual({ problem: 'failed', setUntil: '2027-05-01' });
    expect(app.pending()).toHaveLength(limit);
  });
});

describe('a merged notification', () => {
  async function crowdedIphone() {
    const app = await installApp({ os: 'ios' });
    Object.assign(app.settings, { furtherAhead: true, untilPaid: true });
    await app.add('Rent', '2027-05-05', [3]);
    await app.add('Water', '2027-05-05', [3]);
    await app.add('Gym', '2027-05-03', [1], {}, { autopayFrom: '2027-05-01' });
    await app.add('Loan', '2027-05-02', [1]);
    await app.add('Card', '2027-03-29', [1]);
    await app.launch();
    return app;
  }

  it('lists its bills, the most pressing first, and the last before the cut says to open the app', async () => {
    const app = await crowdedIphone();
    expect(app.pending()[0]).toBe('2027-05-02 09:00 Reminders for 5 bills');
    expect(app.bodies()[0]!.split('\n')).toEqual([
      '3 days overdue: Card',
      'Today: Loan',
      'Tomorrow · Will be paid automatically: Gym',
      'In 3 days: Rent · Water',
      'Earlier payments are also overdue: Card',
    ]);
    expect(app.bodies().at(-1)).toMatch(/^Open the app to keep reminders coming\.\n/);
  });

  it('comes once, though the time is then moved later, and does not silence a bill added since', async () => {
    const app = await crowdedIphone();
    await app.waitUntil('2027-05-02 10:00');
    app.phone.clearTray();
    await app.add('Phone', '2027-05-05', [3]);
    app.settings.reminderTime = '20:00';
    await app.launch();
    await app.waitUntil('2027-05-02 23:00');
    expect(app.shown()).toEqual([
      '2027-05-02 09:00 Reminders for 5 bills',
      '2027-05-02 20:00 Phone due in 3 days',
    ]);
  });

  it('is shown once when it is late, and leaves the tray with the last bill', async () => {
    const app = await crowdedIphone();
    app.phone.delayAlarms(HOUR);
    await app.waitUntil('2027-05-02 09:30');
    await app.launch();
    await app.waitUntil('2027-05-02 23:00');
    expect(app.shown()).toEqual(['2027-05-02 09:30 Reminders for 5 bills']);
    for (const { id } of await app.repository.listBills()) await app.repository.deleteBill(id);
    await app.sync();
    expect([app.phone.tray(), app.pending(), (await app.repository.getReminderSources()).records]).toEqual([
      [],
      [],
      [],
    ]);
  });
});
