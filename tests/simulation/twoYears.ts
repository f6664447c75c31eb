import { expect } from 'vitest';
import { DAY, HOUR, MINUTE } from '../support/fakePhone/localTime';
import { createRandom } from '../support/household';
import { installApp, SYSTEMS, type App } from './appOnPhone';
import { createPerson } from './person';
import { createReferee, LONGEST_DELAY } from './referee';

const SEED = Number(process.env.SEED ?? 2027);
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
export const FLOORS = {
  shown: 1500,
  snoozeShown: 10,
  late: 5,
  runAtLimit: 30,
  failedRun: 50,
  killedRun: 10,
  launch: 200,
  flight: 50,
  forceStop: 5,
  pay: 200,
  skip: 20,
  undo: 50,
  editDetails: 50,
  editDates: 50,
  pause: 30,
  resume: 30,
  replaceBill: 15,
  snooze: 30,
  changeTime: 50,
};

/** Fails at the first reminder that breaks a rule, and returns how often each thing happened. */
export async function liveTwoYears(os: (typeof SYSTEMS)[number]) {
  const random = createRandom(SEED + SYSTEMS.indexOf(os));
  const app = await installApp({ os, at: '2027-01-06 12:00' });
  const { phone } = app;
  const counts: Record<string, number> = {};
  const count = (event: string) => void (counts[event] = (counts[event] ?? 0) + 1);
  const person = createPerson(app, random);
  const referee = createReferee(app, person.bills, count);
  let isRunning = false;
  // On iOS, the app cannot know of a reminder that came, and was swiped away, in a zone that it never ran in.
  let hasRunInThisZone = false;

  async function run(start: App['launch'], mayFail = true) {
    const isSabotaged = mayFail && random.chance(0.2);
    const breaksStorage = isSabotaged && random.chance(0.15);
    if (isSabotaged && !breaksStorage) phone.failNext(random.pick(FALLIBLE_CALLS), random.pick([0, 0, 1, 4]));
    if (breaksStorage) app.repository.failNextWrite();
    const succeeded = await referee.watch(start);
    phone.stopFailing();
    // Uses up the failure if the run had nothing to write.
    if (breaksStorage) await app.repository.deleteBill('none').catch(() => undefined);
    expect(succeeded || isSabotaged, 'a run failed with no cause').toBe(true);
    if (!succeeded) count('failedRun');
    hasRunInThisZone ||= succeeded;
  }

  async function crashAndRelaunch() {
    let callsLeft = random.between(1, 10);
    await referee.watch(async () => void (await app.syncUntilKilled(() => (callsLeft -= 1) < 0)));
    count('killedRun');
    await run(app.launch, false);
  }

  async function openApp() {
    const isLaunch = !isRunning || random.chance(0.4);
    count(isLaunch ? 'launch' : 'return');
    await run(isLaunch ? app.launch : () => app.sync({ rearm: true }));
    isRunning = true;
    phone.setForeground(true);
    for (let left = random.between(0, 4); left > 0; left -= 1) {
      await referee.wait(random.between(0, 3 * MINUTE));
      const action = await person.act();
      if (!action) continue;
      count(action);
      await (random.chance(0.03) ? crashAndRelaunch() : run(app.sync));
    }
    phone.setForeground(false);
  }

  for (let index = 0; index < 40; index += 1) await person.add();
  const end = phone.now() + 731 * DAY;
  while (phone.now() < end) {
    await openApp();
    if (os === 'android') phone.delayAlarms(random.pick([0, random.between(0, LONGEST_DELAY)]));
    if (random.chance(0.03)) {
      referee.forceStop();
      isRunning = false;
      count('forceStop');
    }
    const absence = random.between(MINUTE, random.chance(0.02) ? 20 * DAY : random.pick([3 * HOUR, 3 * DAY]));
    const untilFlight = random.between(0, absence);
    await referee.wait(untilFlight);
    if (hasRunInThisZone && random.chance(0.15)) {
      referee.fly(random.pick(ZONES.filter((zone) => zone !== phone.timeZone())));
      hasRunInThisZone = false;
      count('flight');
    }
    await referee.wait(absence - untilFlight);
    if (random.chance(0.5)) phone.clearTray();
  }
  if (process.env.SHOW_COUNTS) console.info(os, JSON.stringify(counts));
  return counts;
}
