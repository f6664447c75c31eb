import { beforeEach, describe, expect, inject, test } from 'vitest';
import {
  app,
  launch,
  leave,
  pressNotification,
  quit,
  runInBackground,
  waitUntil,
} from './support/appProcess';
import { device, takeKeptErrors } from './support/device';
import {
  addRent,
  declineExactAlarms,
  fillBill,
  firstReminder,
  pendingReminders,
  pressBack,
  storedPayments,
  tap,
  type,
} from './support/person';
import { count, textOf } from './support/screen';

const isAndroid = inject('os') === 'android';
const PAID_ONCE = [['2027-02-02', '2027-01-30', 120000]];
const MARCH_REMINDERS = [
  '2027-02-23 09:00 Rent due in 7 days',
  '2027-02-27 09:00 Rent due in 3 days',
  '2027-03-01 09:00 Rent due tomorrow',
];

const RECEIPT = 'Rent marked paid for Feb 2';

const trayTitles = () =>
  device.phone.tray().map((id) => device.phone.shown.findLast((shown) => shown.id === id)!.title);

/** Android starts a new process for a task. With scenes, iOS has the app's code only in one that is suspended. */
const putAway = () => (isAndroid ? quit() : leave());

async function addRentWith(option: string) {
  await fillBill('Rent', '1200.00', '2027-02-02');
  await tap(option);
  await tap('bill-save');
  await declineExactAlarms();
}

beforeEach(() => launch());

test("the daily run sets the next date's reminders, and tells the system that it is done", async () => {
  await addRent();
  expect(device.tasks.optionsOf('backgroundFetch')).toEqual([
    expect.objectContaining({ stopOnTerminate: false, startOnBoot: true }),
  ]);
  await putAway();
  await waitUntil('2027-02-03 03:00');
  expect(pendingReminders()).toEqual([]);
  await runInBackground();
  expect(pendingReminders()).toEqual(MARCH_REMINDERS);
  expect(device.tasks.isBusy()).toBe(false);
  expect(app().hasWindow()).toBe(!isAndroid);
});

test('the daily run records autopay, which Home shows when the same process gets its window', async () => {
  await addRentWith('bill-autopay');
  await putAway();
  await waitUntil('2027-02-03 03:00');
  await runInBackground();
  expect(storedPayments()).toEqual([['2027-02-02', '2027-02-02', 120000]]);
  await launch();
  expect([count('row-paid'), count('row-overdue')]).toEqual([1, 0]);
});

describe.runIf(isAndroid)("with the app closed, a reminder's buttons", () => {
  test.each([
    ['the same process', () => undefined],
    ['a new process', quit],
  ])('pay without a window, and not again at a launch in %s', async (_name, meanwhile) => {
    await addRent();
    await pressNotification(await firstReminder(), 'pay');
    expect([app().hasWindow(), device.tasks.isBusy()]).toEqual([false, false]);
    expect(storedPayments()).toEqual(PAID_ONCE);
    expect([trayTitles(), pendingReminders()]).toEqual([[RECEIPT], MARCH_REMINDERS]);

    meanwhile();
    await launch();
    expect(storedPayments()).toEqual(PAID_ONCE);
    expect([count('row-paid'), count('toast')]).toEqual([1, 0]);
  });

  test('say so when the write fails, and work at the next press', async () => {
    await addRent();
    const id = await firstReminder();
    device.database.setFull(true);
    await pressNotification(id, 'pay');
    expect([storedPayments(), device.phone.tray()]).toEqual([[], [id]]);
    expect(device.phone.shown.at(-1)!.body).toContain('Not marked paid');
    expect(takeKeptErrors().join()).toContain('database or disk is full');

    device.database.setFull(false);
    await pressNotification(id, 'pay');
    expect([storedPayments(), trayTitles()]).toEqual([PAID_ONCE, [RECEIPT]]);
  });

  test.each([
    ['the same process', () => undefined],
    ['a new process', quit],
    ['the open app', launch],
  ])("are taken back by the receipt's Undo, in %s", async (name, meanwhile) => {
    await addRent();
    await pressNotification(await firstReminder(), 'pay');
    await meanwhile();
    await pressNotification(device.phone.tray()[0], 'undo');
    expect([app().hasWindow(), device.tasks.isBusy()]).toEqual([name === 'the open app', false]);
    expect([storedPayments(), trayTitles()]).toEqual([[], []]);
    expect(pendingReminders()).toEqual(['2027-02-01 09:00 Rent due tomorrow']);
  });

  test('snooze without a window', async () => {
    await addRent();
    await pressNotification(await firstReminder(), 'snooze');
    expect([app().hasWindow(), device.tasks.isBusy()]).toEqual([false, false]);
    expect(pendingReminders()[0]).toBe('2027-01-31 09:00 Rent due in 2 days');
  });
});

test('Mark paid on an estimate opens the app, and asks for the real amount', async () => {
  await addRentWith('bill-varies');
  await pressNotification(await firstReminder(), 'enterAmount');
  expect(textOf('sheet')).toContain('Rent');
  expect(storedPayments()).toEqual([]);
});

test.runIf(isAndroid)('Mark paid on an estimate works again after its sheet was closed', async () => {
  await addRentWith('bill-varies');
  const id = await firstReminder();
  await pressNotification(id, 'enterAmount');
  await pressBack();
  expect(count('sheet')).toBe(0);
  await leave();
  await pressNotification(id, 'enterAmount');
  await type('paid-amount', '1100');
  await tap('payment-save');
  expect([storedPayments(), trayTitles()]).toEqual([[['2027-02-02', '2027-01-30', 110000]], []]);
});

test.runIf(!isAndroid)('from a closed app, Mark paid opens it, pays once and offers Undo', async () => {
  await addRent();
  await pressNotification(await firstReminder(), 'pay');
  expect([storedPayments(), trayTitles(), pendingReminders()]).toEqual([PAID_ONCE, [], MARCH_REMINDERS]);
  await tap('undo');
  expect(storedPayments()).toEqual([]);
});

test.runIf(!isAndroid)(
  'with no run at all, the app asks to be opened, and a tap sets the next reminders',
  async () => {
    await addRent();
    quit();
    await waitUntil('2027-02-23 10:00');
    expect(trayTitles().at(-1)).toBe('Open the app to keep getting reminders');
    await pressNotification(device.phone.tray().at(-1)!);
    expect([count('row-overdue'), pendingReminders()]).toEqual([1, MARCH_REMINDERS.slice(1)]);
  },
);

test.runIf(isAndroid)('only a launch with a window sets every alarm again', async () => {
  await addRent();
  await tap('keep-reminding');
  const all = pendingReminders().length;
  async function callsDuring(run: () => Promise<unknown>) {
    let calls = 0;
    device.phone.beforeEachCall((call) => (calls += Number(call === 'scheduleNotificationAsync')));
    await run();
    return calls;
  }
  await leave();
  expect([await callsDuring(launch), all > 80]).toEqual([1, true]);
  quit();
  expect(await callsDuring(runInBackground)).toBe(1);
  expect(await callsDuring(launch)).toBe(all);
});
