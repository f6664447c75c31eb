import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createFakePhone, type FakePhone } from '../../../tests/support/fakePhone';
import { instantOf, localTime } from '../../../tests/support/fakePhone/localTime';
import { AndroidImportance } from '../../../tests/support/fakePhone/permissions';
import { ledgerOn, DETAILS, monthly, type Ledger } from '../../../tests/support/ledger';

// The real state layer and tasks with no screen, on a stand-in Android phone. Each start is a new process.

type Task = (body: { data: unknown }) => Promise<unknown>;

let phone: FakePhone;
let ledger: Omit<Ledger, 'calendar'>;
let tasks: Map<string, Task>;
let stored: Record<string, unknown>;
let opens: boolean;

let wrongNow: number | undefined;
const now = () => wrongNow ?? phone.now();
const today = () => localTime(now(), 'UTC').slice(0, 10);
const waitUntil = (time: string) => phone.advanceTo(instantOf(time, 'UTC'));
const paidDates = async (id: string) => (await ledger.getLedger(id))!.payments.map(({ dueDate }) => dueDate);
const pendingDays = () => phone.pending().map(({ firesAt }) => localTime(firesAt!, 'UTC').slice(5, 10));

async function startProcess() {
  phone.quit();
  vi.resetModules();
  const open = () => (opens ? ledger.open() : Promise.reject(new Error('damaged')));
  const { Refusal } = await import('@/domain/ledger/refusal');
  // The repository outlives the process, and its errors have to be of this process's class.
  const refusing =
    (call: (...args: never[]) => Promise<unknown>) =>
    (...args: never[]) =>
      call(...args).catch((error) => Promise.reject(error.reason ? new Refusal(error.reason) : error));
  const repository = {
    ...ledger,
    open,
    changeBills: refusing(ledger.changeBills),
    snoozeUntilTomorrow: refusing(ledger.snoozeUntilTomorrow),
  };
  vi.doMock('@/data/appRepository', () => ({ repository }));
  vi.doMock('@/data/settings', () => ({
    readSettings: async () => ({ settings: stored, isFirstLaunch: false }),
    writeSettings: async (settings: object) => void Object.assign(stored, settings),
  }));
  vi.doMock('@/platform/clock', () => ({ now, timeZone: phone.timeZone, today }));
  vi.doMock('@/platform/deviceLocale', () => ({
    readDeviceLocale: () => ({ languageTags: ['en-US'], region: 'US' }),
  }));
  vi.doMock('@/platform/ids', () => ({ newId: ledger.stamps.newId }));
  vi.doMock('@/platform/errorLog', () => ({ noteError: () => undefined }));
  vi.doMock('@/platform/afterPaint', () => ({ afterPaint: () => undefined }));
  vi.doMock('react-native', () => ({
    Platform: { OS: 'android' },
    AppState: { currentState: 'background' },
  }));
  vi.doMock('expo-notifications', () => phone.module);
  vi.doMock('expo-background-fetch', () => ({ BackgroundFetchResult: { NewData: 2 } }));
  vi.doMock('expo-task-manager', () => ({ defineTask: (name: string, task: Task) => tasks.set(name, task) }));
  (await import('./background')).defineBackgroundWork();
}

async function runInBackground() {
  await startProcess();
  await tasks.get('roll-reminders')!({ data: {} });
}

/** Returns a way to report the same press again. */
async function press(button: string, id = phone.tray()[0]) {
  let payload: unknown;
  phone.onButtonTask((data) => (payload = data));
  phone.press(id, button);
  const report = () => tasks.get('reminder-button')!({ data: payload });
  await report();
  return report;
}

const RECEIPT = 'paid/id1/2027-05-10';
let rent: string;

beforeEach(async () => {
  phone = createFakePhone({ os: 'android', now: instantOf('2027-05-01 12:00', 'UTC'), timeZone: 'UTC' });
  let ids = 0;
  ledger = await ledgerOn({ newId: () => `id${(ids += 1)}`, now: phone.now, today });
  [tasks, stored, opens, wrongNow] = [new Map(), {}, true, undefined];
  rent = (await ledger.add({ ...DETAILS, reminderOffsets: [3] }, monthly('2027-05-10'))).id;
  await runInBackground();
  await waitUntil('2027-05-07 10:00');
});

describe('a background run', () => {
  it('records autopay once, and rolls the window on', async () => {
    const gym = await ledger.add(
      { ...DETAILS, reminderOffsets: [1], autopayFrom: today() },
      monthly('2027-05-09'),
    );
    await waitUntil('2027-05-09 03:00');
    await runInBackground();
    await tasks.get('roll-reminders')!({ data: {} });
    expect(await paidDates(gym.id)).toEqual(['2027-05-09']);
    expect(pendingDays()).toEqual(['06-07', '06-08']);
  });

  it('cancels nothing when the database does not open', async () => {
    await runInBackground();
    opens = false;
    await runInBackground();
    expect(pendingDays()).toEqual(['06-07']);
  });
});

describe('a button with the app closed', () => {
  beforeEach(startProcess);

  it('pays once, leaves only a quiet receipt, and sets the next date', async () => {
    await press('pay');
    expect(await paidDates(rent)).toEqual(['2027-05-10']);
    expect([phone.tray(), pendingDays(), phone.isInForeground()]).toEqual([[RECEIPT], ['06-07'], false]);
    expect(phone.shown.at(-1)).toMatchObject({ title: 'Rent marked paid for May 10', body: '$500.00' });
    expect(phone.channels.get(phone.shown.at(-1)!.channelId!)!.importance).toBe(AndroidImportance.LOW);
  });

  it("takes the payment back at the receipt's Undo, in a new process, and only once", async () => {
    await press('pay');
    await startProcess();
    const reportAgain = await press('undo');
    expect([await paidDates(rent), phone.tray(), phone.isInForeground()]).toEqual([[], [], false]);
    await ledger.pay(rent, '2027-05-10', today());
    await reportAgain();
    expect(await paidDates(rent)).toEqual(['2027-05-10']);
  });

  it('says so when Undo cannot be stored, and works at the next press', async () => {
    await press('pay');
    ledger.failNextWrite();
    await phone.advanceBy(1000);
    await press('undo');
    expect([phone.shown.at(-1)!.body, await paidDates(rent)]).toEqual([
      expect.stringMatching(/^Not undone/),
      ['2027-05-10'],
    ]);
    await press('undo');
    expect([await paidDates(rent), phone.tray()]).toEqual([[], []]);
  });

  it('keeps the amount out of the receipt when amounts are hidden', async () => {
    stored.hideAmounts = true;
    await press('pay');
    expect(phone.shown.at(-1)).toMatchObject({ title: 'Rent marked paid for May 10', body: '' });
  });

  it.each([
    ['after a day', () => waitUntil('2027-05-08 11:00')],
    ['once the payment is deleted', async () => ledger.unpay((await ledger.getLedger(rent))!.payments[0])],
  ])('takes the receipt down %s', async (_, meanwhile) => {
    await press('pay');
    await runInBackground();
    expect(phone.tray()).toEqual([RECEIPT]);
    await meanwhile();
    await runInBackground();
    expect(phone.tray()).toEqual([]);
  });

  it("stores a second press while the first one's sync is still at work", async () => {
    const water = (await ledger.add({ ...DETAILS, reminderOffsets: [1] }, monthly('2027-05-09'))).id;
    await runInBackground();
    await waitUntil('2027-05-08 10:00');
    const [first, second] = phone.tray();
    let finishSync = () => {};
    const syncIsHeld = new Promise<void>((resolve) => (finishSync = resolve));
    phone.beforeEachCall((call) => call === 'getAllScheduledNotificationsAsync' && syncIsHeld);
    const presses = [press('pay', first), press('pay', second)];
    await vi.waitFor(async () => expect(await paidDates(water)).toEqual(['2027-05-09']));
    finishSync();
    await Promise.all(presses);
    expect(await paidDates(rent)).toEqual(['2027-05-10']);
  });

  it('does not pay again when the press is reported anew after the payment was deleted', async () => {
    const reportAgain = await press('pay');
    await ledger.unpay((await ledger.getLedger(rent))!.payments[0]);
    await startProcess();
    await reportAgain();
    expect(await paidDates(rent)).toEqual([]);
  });

  it('never pays the next date for one that is settled already', async () => {
    await ledger.pay(rent, '2027-05-10', today());
    await press('pay');
    expect([await paidDates(rent), phone.tray()]).toEqual([['2027-05-10'], []]);
  });

  it('snoozes until tomorrow', async () => {
    await press('snooze');
    expect([phone.tray(), pendingDays()]).toEqual([[], ['05-08', '06-07']]);
  });

  it.each([
    ['pay', /^Not marked paid/, ['06-07']],
    ['snooze', /^Not snoozed/, ['05-08', '06-07']],
  ])(
    'says so when %s cannot be stored, and tries again only at a new press',
    async (button, words, afterwards) => {
      // The day's first run stores the day, which would use up the failure.
      await runInBackground();
      ledger.failNextWrite();
      const reportAgain = await press(button);
      await reportAgain();
      expect(phone.shown.at(-1)!.body).toMatch(words);
      expect([await paidDates(rent), pendingDays(), phone.tray().length]).toEqual([[], ['06-07'], 1]);
      await press(button);
      expect([phone.tray(), pendingDays()]).toEqual([button === 'pay' ? [RECEIPT] : [], afterwards]);
      expect(await paidDates(rent)).toHaveLength(button === 'pay' ? 1 : 0);
    },
  );

  it('says so when the database does not open', async () => {
    opens = false;
    await press('pay');
    expect(phone.shown.at(-1)!.body).toMatch(/^Not marked paid/);
  });

  it.each(['pay', 'snooze'])(
    'refuses %s while the date has gone back, and leaves the reminders set',
    async (button) => {
      await runInBackground();
      wrongNow = instantOf('2027-04-01 12:00', 'UTC');
      const before = phone.pending();
      await runInBackground();
      await press(button);
      expect(phone.shown.at(-1)!.body).toMatch(/^The phone’s date was set back/);
      expect([await paidDates(rent), phone.pending()]).toEqual([[], before]);
      expect((await ledger.getReminderSources()).snoozes).toEqual([]);
    },
  );

  it('does not pass by the lock: it comes back with buttons that open the app', async () => {
    stored.appLock = true;
    await press('pay');
    expect(phone.shown.at(-1)!.body).toMatch(/^The app is locked/);
    expect(phone.buttonsOf(phone.tray()[0]).map(({ options }) => options?.opensAppToForeground)).toEqual([
      true,
      true,
    ]);
    await press('payInApp');
    expect([await paidDates(rent), phone.isInForeground()]).toEqual([[], true]);
  });

  it('promises no snooze for a paused bill', async () => {
    await waitUntil('2027-05-11 10:00');
    await ledger.setPaused(rent, true);
    await press('snooze');
    expect(phone.shown.at(-1)!.body).toBe('Not snoozed: a paused bill has no reminders.');
    expect((await ledger.getReminderSources()).snoozes).toEqual([]);
  });

  it('never pays an estimate: it asks for the amount, with a button that is left to the app', async () => {
    await ledger.set(rent, { varies: true });
    await press('pay');
    expect(phone.shown.at(-1)!.body).toMatch(/^This amount is an estimate/);
    await press('enterAmount');
    expect([await paidDates(rent), phone.isInForeground()]).toEqual([[], true]);
    expect(stored.handledResponses).toHaveLength(1);
  });
});
