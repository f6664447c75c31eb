import { describe, expect, it, vi } from 'vitest';
import { switchOnPhone, SYSTEMS } from '../../../tests/simulation/appOnPhone';
import { HOUR, instantOf } from '../../../tests/support/fakePhone/localTime';

const LABELS = { channel: 'Bill reminders', markPaid: 'Mark paid', snooze: 'Snooze' };
const TEXT = { title: 'Rent due tomorrow', body: '$1,200.00 · May 10', buttons: 'pay' } as const;
const KEY = { billId: 'rent', dueDate: '2027-05-10', offsetDays: 1 };
const ID = 'rent/2027-05-10/1';
const NINE = instantOf('2027-05-09 09:00', 'America/New_York');

async function setUp(start: Parameters<typeof switchOnPhone>[0]) {
  const { phone, newScheduler } = switchOnPhone(start);
  const scheduler = newScheduler();
  await scheduler.setLabels(LABELS);
  const schedule = ({ billId = 'rent', offsetDays = 1, fireAt = NINE } = {}) =>
    scheduler.schedule(billId, KEY.dueDate, offsetDays, fireAt, TEXT);
  const events = { onShown: vi.fn(), onResponse: vi.fn() };
  return { phone, scheduler, newScheduler, schedule, events };
}

describe.each(SYSTEMS)('the phone adapter on %s', (os) => {
  describe('scheduling', () => {
    it('lists a reminder until its time, and then shows it', async () => {
      const { phone, scheduler, schedule } = await setUp({ os });
      expect(await schedule()).toBe(ID);
      await phone.advanceTo(NINE - 1);
      expect(await scheduler.listPending()).toEqual([{ notificationId: ID, ...KEY, fireAt: NINE, ...TEXT }]);
      await phone.advanceTo(NINE);
      expect(phone.shown).toMatchObject([{ id: ID, at: NINE, title: TEXT.title, body: TEXT.body }]);
      expect(await scheduler.listPending()).toEqual([]);
    });

    it('replaces the same reminder', async () => {
      const { phone, schedule } = await setUp({ os });
      await schedule();
      await schedule({ fireAt: NINE + HOUR });
      expect(phone.pending()).toMatchObject([{ id: ID, firesAt: NINE + HOUR }]);
    });

    it.each([0, HOUR])('leaves what is pending alone when given a time %i ms ago', async (age) => {
      const { phone, schedule } = await setUp({ os });
      await schedule();
      expect(await schedule({ fireAt: phone.now() - age })).toBeNull();
      expect(phone.pending()).toMatchObject([{ firesAt: NINE }]);
    });

    it.each(['2027-12-31 23:59', '2028-01-01 00:00', '2027-11-07 01:30'])('fires at %s', async (time) => {
      const { phone, schedule } = await setUp({ os });
      const fireAt = instantOf(time, phone.timeZone());
      await schedule({ fireAt });
      expect(phone.pending()).toMatchObject([{ firesAt: fireAt }]);
    });

    it('leaves room for the test reminder when full, and does not list it', async () => {
      const { phone, scheduler, schedule } = await setUp({ os });
      for (let index = 0; index < scheduler.limit; index += 1) await schedule({ billId: `bill${index}` });
      await scheduler.showTest({ title: 'Test', body: '' });
      expect(await scheduler.listPending()).toHaveLength({ ios: 60, android: 450 }[os]);
      await phone.advanceTo(NINE);
      expect(phone.shown).toHaveLength(scheduler.limit + 1);
      expect(phone.shown[0].title).toBe('Test');
    });

    it('rejects when the system fails halfway, and works on the next try', async () => {
      const { phone, schedule } = await setUp({ os });
      phone.failNext('setAlarm');
      await expect(schedule()).rejects.toThrow('Failed to schedule');
      await schedule();
      expect(phone.pending()).toMatchObject([{ firesAt: NINE }]);
    });

    it("cancels one bill's reminders, some or all", async () => {
      const { phone, scheduler, schedule } = await setUp({ os });
      for (const reminder of [{}, { offsetDays: 3 }, { billId: 'rent2' }]) await schedule(reminder);
      await scheduler.cancelForBill('rent', ['rent/2027-05-10/3']);
      expect(phone.pending().map(({ id }) => id)).toEqual([ID, 'rent2/2027-05-10/1']);
      await scheduler.cancelForBill('rent');
      expect(phone.pending().map(({ id }) => id)).toEqual(['rent2/2027-05-10/1']);
    });

    it('shows a late reminder and the test one, however long a request takes', async () => {
      const { phone, scheduler, schedule } = await setUp({ os });
      await schedule();
      const start = phone.now();
      phone.slowBroadcasts(3000);
      await scheduler.showNow((await scheduler.listPending())[0]);
      await scheduler.showTest(TEXT);
      await phone.advanceBy(HOUR);
      expect(phone.shown).toMatchObject([
        { id: ID, at: start },
        { id: 'test', at: start },
      ]);
    });

    it('hands over a merged notification with no null, and no buttons', async () => {
      const { phone, scheduler } = await setUp({ os });
      await scheduler.schedule(null, '2027-05-09', 0, NINE, { ...TEXT, buttons: 'none' });
      expect(Object.values(phone.pending()[0].data!)).not.toContain(null);
      expect(await scheduler.listPending()).toMatchObject([{ billId: null, buttons: 'none' }]);
      await phone.advanceTo(NINE);
      expect(phone.buttonsOf('all/2027-05-09/0')).toEqual([]);
    });
  });

  describe('permission', () => {
    it.each(['granted', 'denied'] as const)('is askable, and then %s as answered', async (answer) => {
      const { phone, scheduler, schedule } = await setUp({ os, permission: 'notAsked' });
      expect(await scheduler.permissionStatus()).toBe('askable');
      expect(await schedule()).toBeNull();
      expect(phone.promptCount()).toBe(0);

      phone.answerPromptsWith(answer);
      await scheduler.requestPermission();
      await schedule();
      expect(phone.pending()).toHaveLength(answer === 'granted' ? 1 : 0);
      expect(await scheduler.permissionStatus()).toBe(answer);
    });
  });

  describe('a shown reminder', () => {
    it('is listed until it is dismissed', async () => {
      const { phone, scheduler, schedule } = await setUp({ os });
      await schedule();
      await phone.advanceTo(NINE);
      expect(await scheduler.listShown()).toMatchObject([{ notificationId: ID, ...KEY }]);
      await scheduler.dismiss(ID);
      expect(phone.tray()).toEqual([]);
    });

    it('appears while the app is open', async () => {
      const { phone, scheduler, schedule, events } = await setUp({ os });
      scheduler.listen(events);
      phone.setForeground(true);
      await schedule();
      await phone.advanceTo(NINE);
      expect(phone.tray()).toEqual([ID]);
      expect(events.onShown).toHaveBeenCalledOnce();
    });

    it('is not pending, even while the system still lists it', async () => {
      const { phone, scheduler, schedule, events } = await setUp({ os });
      scheduler.listen(events);
      phone.setForeground(true);
      phone.keepListedAfterFiring(200);
      await schedule();
      await phone.advanceTo(NINE);
      expect(await scheduler.listPending()).toEqual([]);
      await schedule({ fireAt: NINE + HOUR });
      expect(await scheduler.listPending()).toHaveLength(1);
    });

    it.each([
      [undefined, 'open'],
      ['pay', 'pay'],
      ['snooze', 'snooze'],
    ])('reports a press on %s from a cold start, once', async (button, action) => {
      const { phone, newScheduler, schedule, events } = await setUp({ os });
      await schedule();
      phone.quit();
      await phone.advanceTo(NINE);
      phone.press(ID, button);
      const scheduler = newScheduler();
      const stop = scheduler.listen(events);
      stop();
      scheduler.listen(events);
      expect(events.onResponse.mock.calls).toMatchObject([
        [{ reminder: KEY, action, isInBackground: os === 'android' && action !== 'open' }],
      ]);
    });

    it('gives a press the same id each time that it is reported, until listening stops', async () => {
      const { phone, scheduler, schedule, events } = await setUp({ os });
      const stop = scheduler.listen(events);
      await schedule();
      await schedule({ offsetDays: 3 });
      await phone.advanceTo(NINE);
      const reportAgain = phone.press(ID, 'pay');
      reportAgain();
      phone.press('rent/2027-05-10/3', 'pay');
      stop();
      reportAgain();
      const ids = events.onResponse.mock.calls.map(([{ responseId }]) => responseId);
      expect(ids).toEqual([ids[0], ids[0], expect.not.stringMatching(ids[0])]);
    });

    it('reports no tap on the test reminder', async () => {
      const { phone, scheduler, events } = await setUp({ os });
      scheduler.listen(events);
      await scheduler.showTest(TEXT);
      await phone.advanceBy(1000);
      phone.press(phone.tray()[0]);
      expect(events.onResponse).not.toHaveBeenCalled();
    });
  });
});

describe('the phone adapter on iOS alone', () => {
  it('names no zone, so that a reminder is free to follow the local clock', async () => {
    const { phone, schedule } = await setUp({ os: 'ios' });
    await schedule();
    phone.setTimeZone('Asia/Tokyo');
    expect(phone.pending()).toMatchObject([{ firesAt: instantOf('2027-05-09 09:00', 'Asia/Tokyo') }]);
  });

  it('takes provisional permission as granted', async () => {
    const { scheduler, schedule } = await setUp({ os: 'ios', permission: 'provisional' });
    expect(await scheduler.permissionStatus()).toBe('granted');
    expect(await schedule()).toBe(ID);
  });
});

describe('the phone adapter on Android alone', () => {
  it('sets an instant on a named channel', async () => {
    const { phone, schedule } = await setUp({ os: 'android' });
    await schedule();
    const [{ trigger }] = phone.pending();
    expect(trigger).toMatchObject({ type: 'date', date: NINE });
    expect(phone.channels.get(trigger!.channelId!)?.name).toBe('Bill reminders');
  });

  it('takes a permission that is held but switched off as denied', async () => {
    const { scheduler } = await setUp({ os: 'android', permission: 'switchedOff' });
    expect(await scheduler.permissionStatus()).toBe('denied');
  });

  it('takes a switched-off channel as denied, also after naming it again', async () => {
    const { phone, scheduler, schedule } = await setUp({ os: 'android' });
    phone.switchChannel([...phone.channels.keys()][0], false);
    await scheduler.setLabels(LABELS);
    expect(await scheduler.permissionStatus()).toBe('denied');
    expect(await schedule()).toBeNull();
  });
});
