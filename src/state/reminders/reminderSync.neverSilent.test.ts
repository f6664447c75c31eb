import { beforeEach, describe, expect, it } from 'vitest';
import { startTimeline } from '@/domain/bills/periods';
import { installApp, SYSTEMS, type App } from '../../../tests/simulation/appOnPhone';
import { monthly } from '../../../tests/support/ledger';

const ON_THE_DAY = '2027-05-02 09:00 Rent due today';
const ONCE = (dueDate: string) => ({ endsOn: dueDate });

describe.each(SYSTEMS)('on %s at noon on 1 May', (os) => {
  let app: App;
  beforeEach(async () => void (app = await installApp({ os, at: '2027-04-20 12:00' })));
  const inMay = () => app.pending().filter((line) => line < '2027-05-20');

  describe('a date due tomorrow that has had no reminder gets one on the day', () => {
    it.each(['asked for late', 'withdrawn while the app was closed'])(
      'after permission was %s',
      async (how) => {
        await app.add('Rent', '2027-05-02', [1]);
        if (how !== 'asked for late') await app.launch();
        app.phone.setPermission('denied');
        await app.waitUntil('2027-05-01 12:00');
        await app.launch();
        app.phone.setPermission('granted');
        await app.sync();
        expect(inMay()).toEqual([ON_THE_DAY]);
      },
    );

    it('after the bill is resumed', async () => {
      const rent = await app.add('Rent', '2027-05-02', [1]);
      await app.launch();
      await app.repository.setPaused(rent, true);
      await app.sync();
      await app.waitUntil('2027-05-01 12:00');
      await app.repository.setPaused(rent, false);
      await app.launch();
      expect(inMay()).toEqual([ON_THE_DAY]);
    });

    it('after its date is corrected, though the wrong date had one', async () => {
      const rent = await app.add('Rent', '2027-05-05', [7]);
      await app.launch();
      await app.waitUntil('2027-05-01 12:00');
      await app.repository.set(rent, startTimeline(monthly('2027-05-02'), '2027-05-01'));
      await app.launch();
      expect(inMay()).toEqual([ON_THE_DAY]);
    });

    it('but not if a summary spoke of it six days ago, and was swiped away', async () => {
      app.settings.dailySummary = true;
      await app.add('Rent', '2027-05-02', [7]);
      await app.add('Water', '2027-05-02', [7]);
      await app.launch();
      await app.waitUntil('2027-05-01 12:00');
      app.phone.clearTray();
      await app.add('Gas', '2027-05-02', [7]);
      await app.launch();
      expect(inMay()).toEqual(['2027-05-02 09:00 Gas due today']);
    });
  });

  describe('Until it is paid goes on weekly', () => {
    beforeEach(() => void (app.settings.untilPaid = true));

    it('for a bill that was long overdue, with no end', async () => {
      await app.add('Tax', '2027-01-05', [1], ONCE('2027-01-05'));
      await app.launch();
      expect(app.pending()[0]).toBe('2027-04-27 09:00 Tax is 112 days overdue');
      await app.waitUntil('2028-04-26 12:00');
      await app.wake();
      expect(app.pending().map((line) => line.slice(0, 10))).toEqual([
        '2028-05-02',
        '2028-05-09',
        '2028-05-16',
        '2028-05-23',
      ]);
    });

    it('for an automatic payment that failed, with Mark paid', async () => {
      const gym = await app.add('Gym', '2027-04-20', [1], ONCE('2027-04-20'), { autopayFrom: '2027-04-20' });
      await app.launch();
      await app.waitUntil('2027-05-01 12:00');
      await app.repository.unpay((await app.repository.getLedger(gym))!.payments[0]);
      await app.sync();
      expect(app.pending()[0]).toBe('2027-05-04 09:00 Gym is 14 days overdue');
      expect(app.phone.pending().map(({ categoryIdentifier }) => categoryIdentifier)).toEqual(
        Array(4).fill('dueDate'),
      );
    });
  });
});

describe('lapse warnings', () => {
  const FROM_JUNE = ['06-03', '06-10', '07-03', '09-01'].map((day) => `2027-${day} 09:00`);

  it("start on the day of an iPhone's first reminder that is not set, and move on at every run", async () => {
    const app = await installApp({ os: 'ios' });
    await app.add('Rent', '2027-05-10', [1, 7]);
    await app.launch();
    expect(app.lapseWarnings()).toEqual(FROM_JUNE);
    expect(app.coverage().pending).toHaveLength(2);
    await app.waitUntil('2027-06-03 12:00');
    expect(app.shown().at(-1)).toBe('2027-06-03 09:00 Open the app to keep getting reminders');
    await app.launch();
    expect([app.lapseWarnings()[0], app.lapseWarnings().length]).toEqual(['2027-07-03 09:00', 4]);
    expect(app.phone.tray().filter((id) => id.startsWith('lapse'))).toEqual([]);
  });

  it('go when no reminder will be missing', async () => {
    const app = await installApp({ os: 'ios' });
    const rent = await app.add('Rent', '2027-05-10', [7]);
    await app.add('Dentist', '2027-05-10', [7], ONCE('2027-05-10'));
    await app.launch();
    await app.repository.setPaused(rent, true);
    await app.sync();
    expect([app.lapseWarnings(), app.pending().length]).toEqual([[], 1]);
  });

  it('count towards the limit', async () => {
    const app = await installApp({ os: 'ios' });
    app.settings.furtherAhead = true;
    await app.add('Milk', '2027-05-03', [1], { repeatUnit: 'day' });
    expect(await app.launch()).toEqual({ problem: 'limit', setUntil: '2027-06-26' });
    expect([app.pending().length, app.lapseWarnings()[0]]).toEqual([56, '2027-06-27 09:00']);
  });

  it('are not set on Android, which runs the app in the background', async () => {
    const app = await installApp({ os: 'android' });
    await app.add('Rent', '2027-05-10', [1, 7]);
    await app.launch();
    expect(app.lapseWarnings()).toEqual([]);
  });
});
