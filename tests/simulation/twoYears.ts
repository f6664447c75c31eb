import { expect } from 'vitest';
import { DAY, HOUR, MINUTE } from '../support/fakePhone/localTime';
import { createRandom } from '../support/household';
import { installApp, TRAVELLING_PHONES, type App } from './appOnPhone';
import { createPerson, HABITS } from './person';
import { createReferee, LONGEST_DELAY } from './referee';

const SEED = Number(process.env.SEED ?? 2027);
/** A run takes about a minute, and several on a busy machine. */
export const PATIENCE_MS = 600_000;
const ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Asia/Tokyo',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const FALLIBLE_CALLS = [
  'setAlarm',
  'scheduleNotificationAsync',
  'cancelScheduledNotificationAsync',
  'getAllScheduledNotificationsAsync',
  'getPresentedNotificationsAsync',
  'dismissNotificationAsync',
  'getPermissionsAsync',
] as const;

/** A run that did less than this has not proved enough. */
const FLOORS = {
  ...Object.fromEntries(Object.keys(HABITS).map((habit) => [habit, 5])),
  'shown:before': 500,
  'shown:untilPaid': 200,
  'shown:snoozed': 10,
  'shown:weekly': 50,
  'shown:cancelBy': 10,
  'shown:dueAndCancelBy': 5,
  'shown:untold': 10,
  runWithSummary: 50,
  permissionWithdrawn: 3,
  mergedShown: 20,
  late: 5,
  runOverLimit: 10,
  runUnderLimit: 50,
  failedRun: 50,
  killedRun: 5,
  launch: 50,
  backgroundRun: 100,
  twoAtOnce: 20,
  dayWithNoRun: 100,
  flight: 20,
  forceStop: 2,
};

/** Fails at the first reminder that breaks a rule, or if too little happened. */
export async function liveTwoYears(system: (typeof TRAVELLING_PHONES)[number]) {
  const random = createRandom(SEED + TRAVELLING_PHONES.indexOf(system));
  const app = await installApp({ ...system, at: '2027-01-06 12:00' });
  const { phone } = app;
  const counts: Record<string, number> = {};
  const count = (event: string) => void (counts[event] = (counts[event] ?? 0) + 1);
  const person = createPerson(app, random);
  const referee = createReferee(app, person, count);
  let isRunning = false;
  let isStopped = false;
  // On iOS, the app cannot know of a reminder that came, and was swiped away, in a zone that it never ran in.
  let hasRunInThisZone = false;

  async function run(start: App['launch'], mayFail = true) {
    const isSabotaged = mayFail && random.chance(0.2);
    const breaksStorage = isSabotaged && random.chance(0.15);
    const call = isSabotaged && !breaksStorage ? random.pick(FALLIBLE_CALLS) : null;
    if (call) phone.failNext(call, random.pick([0, 0, 1, 4]));
    await app.readBills();
    if (breaksStorage) app.repository.failNextWrite();
    const succeeded = await referee.watch(start, call === 'cancelScheduledNotificationAsync');
    phone.stopFailing();
    // Uses up the failure if the run had nothing to write.
    if (breaksStorage)
      await app.repository
        .replaceReminderRecords((await app.repository.getReminderSources()).records)
        .catch(() => undefined);
    expect(succeeded || isSabotaged, 'a run failed with no cause').toBe(true);
    if (!succeeded) count('failedRun');
    hasRunInThisZone ||= succeeded;
  }

  async function crashAndRelaunch() {
    let callsLeft = random.between(1, 10);
    await referee.watch(async () => void (await app.syncUntilKilled(() => (callsLeft -= 1) < 0)), true);
    count('killedRun');
    await run(app.launch, false);
  }

  async function openApp() {
    const isLaunch = !isRunning || random.chance(0.4);
    count(isLaunch ? 'launch' : 'return');
    await run(isLaunch ? app.launch : () => app.sync('soonest'));
    isRunning = true;
    isStopped = false;
    phone.setForeground(true);
    for (let left = random.between(0, 4); left > 0; left -= 1) {
      await referee.wait(random.between(0, 3 * MINUTE));
      const action = await person.act();
      if (!action) continue;
      count(action);
      await (random.chance(0.03) ? crashAndRelaunch() : run(app.sync));
    }
    if (random.chance(0.03)) await withdrawPermission();
    phone.setForeground(false);
  }

  /** Whatever falls meanwhile never comes, so a date can be left with no reminder. */
  async function withdrawPermission() {
    referee.setAllowed(false);
    await run(app.sync, false);
    await referee.wait(random.between(HOUR, 8 * DAY));
    referee.setAllowed(true);
    await run(app.sync, false);
    count('permissionWithdrawn');
  }

  /** The system may run the app in the background about daily and late, twice over, or not at all. */
  async function stayAway(milliseconds: number, background: 'late' | 'twice' | 'never') {
    const back = phone.now() + milliseconds;
    for (
      let gap = random.between(HOUR, DAY);
      phone.now() + gap < back;
      gap = random.between(DAY, 40 * HOUR)
    ) {
      await referee.wait(gap);
      if (background === 'never' || isStopped) count('dayWithNoRun');
      else if (background === 'twice') {
        await run(async () => (await Promise.all([app.wake(), app.sync('soonest')]))[1], false);
        count('twoAtOnce');
      } else {
        await run(random.pick([app.wake, () => app.sync('soonest')]));
        count('backgroundRun');
      }
    }
    await referee.wait(back - phone.now());
  }

  for (let index = 0; index < 24; index += 1) await person.add();
  const end = phone.now() + 731 * DAY;
  while (phone.now() < end) {
    await openApp();
    if (system.os === 'android') phone.delayAlarms(random.pick([0, random.between(0, LONGEST_DELAY)]));
    if (random.chance(0.03)) {
      referee.forceStop();
      isRunning = false;
      isStopped = true;
      count('forceStop');
    }
    const absence = random.between(MINUTE, random.chance(0.02) ? 45 * DAY : random.pick([3 * HOUR, 5 * DAY]));
    const untilFlight = random.between(0, absence);
    const background = random.pick(['late', 'late', 'twice', 'never', 'never'] as const);
    await stayAway(untilFlight, background);
    if (hasRunInThisZone && random.chance(0.15)) {
      referee.fly(random.pick(ZONES.filter((zone) => zone !== phone.timeZone())));
      hasRunInThisZone = false;
      count('flight');
    }
    await stayAway(absence - untilFlight, background);
    if (random.chance(0.5)) phone.clearTray();
  }
  if (process.env.SHOW_COUNTS) console.info(system, JSON.stringify(counts));
  const floors = { ...FLOORS, ...(system.os === 'ios' && { lapseWarning: 1 }) };
  for (const [event, floor] of Object.entries(floors))
    expect(counts[event] ?? 0, event).toBeGreaterThan(floor);
}
