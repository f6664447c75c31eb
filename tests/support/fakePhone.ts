import { createAlarms, type Os, type Request, type Travel } from './fakePhone/alarms';
import {
  AndroidImportance,
  createPermissions,
  IosAuthorizationStatus,
  type Permission,
} from './fakePhone/permissions';
import { createTray, DEFAULT_ACTION_IDENTIFIER } from './fakePhone/tray';

export interface PhoneOptions {
  os: Os;
  /** Milliseconds since the epoch. */
  now: number;
  timeZone: string;
  permission?: Permission;
  travel?: Travel;
}

type Calls = Record<string, (...args: never[]) => unknown>;
type Promised<Sync extends Calls> = {
  [Name in keyof Sync]: (...args: Parameters<Sync[Name]>) => Promise<Awaited<ReturnType<Sync[Name]>>>;
};

/**
 * A stand-in for expo-notifications and the system behind it, written from the library's Swift and Kotlin.
 * Mock the library with `module`; the rest is the phone's side. It imports no test runner, so both can use it.
 */
export function createFakePhone({
  os,
  now,
  timeZone,
  permission = 'granted',
  travel = 'followsClock',
}: PhoneOptions) {
  const clock = { now, timeZone };
  const alarms = createAlarms(os, clock, travel);
  const permissions = createPermissions(os, permission);
  const tray = createTray(os, clock);
  const callsBeforeFailure = new Map<string, number>();
  let beforeCall: ((name: string) => unknown) | undefined;
  let alarmDelay = 0;
  let staysListedFor = 0;
  let unnamedCount = 0;

  function isDueToFail(name: string) {
    const left = callsBeforeFailure.get(name) ?? -1;
    callsBeforeFailure.set(name, left - 1);
    return left === 0;
  }

  async function deliver(request: Request) {
    if (permissions.allows(request.trigger?.channelId)) await tray.present(request);
  }

  const calls = {
    ...permissions.calls,
    ...tray.calls,
    async scheduleNotificationAsync(input: Omit<Request, 'identifier'> & { identifier?: string }) {
      const { identifier = `unnamed-${(unnamedCount += 1)}`, trigger } = input;
      const request = { identifier, trigger, content: JSON.parse(JSON.stringify(input.content)) };
      if (trigger?.type) alarms.add(request, trigger, isDueToFail('setAlarm'));
      else {
        // Android shows it without touching a pending one of the same id.
        if (os === 'ios') alarms.remove(identifier);
        await deliver(request);
      }
      return identifier;
    },
    cancelScheduledNotificationAsync: alarms.remove,
    // The trigger is left out, because iOS does not report a date back.
    getAllScheduledNotificationsAsync: () =>
      alarms.list().map(({ request }) => ({ ...request, trigger: null })),
  };

  const bridged = Object.entries(calls as Calls).map(([name, call]) => [
    name,
    async (...args: never[]) => {
      await beforeCall?.(name);
      if (isDueToFail(name)) throw new Error(`${name} failed`);
      return call(...args);
    },
  ]);

  async function advanceTo(instant: number) {
    for (
      let next = alarms.soonest();
      next && next.firesAt! + alarmDelay <= instant;
      next = alarms.soonest()
    ) {
      clock.now = Math.max(clock.now, next.firesAt! + alarmDelay);
      alarms.markFired(next, staysListedFor);
      await deliver(next.request);
    }
    clock.now = Math.max(clock.now, instant);
  }

  /** Soonest first. `firesAt` is null where no alarm stands behind it. */
  const listed = () =>
    alarms
      .list()
      .map(({ request: { identifier, content, trigger }, firesAt }) => ({
        id: identifier,
        firesAt,
        trigger,
        ...content,
      }))
      .sort((a, b) => (a.firesAt ?? 0) - (b.firesAt ?? 0));

  return {
    os,
    travel,
    module: {
      ...(Object.fromEntries(bridged) as Promised<typeof calls>),
      ...tray.instantCalls,
      AndroidImportance,
      IosAuthorizationStatus,
      DEFAULT_ACTION_IDENTIFIER,
      SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date', TIME_INTERVAL: 'timeInterval' },
    },
    ...permissions.controls,
    ...tray.controls,
    now: () => clock.now,
    timeZone: () => clock.timeZone,
    /** Moves the clock forward, delivering what falls due on the way. */
    advanceTo,
    advanceBy: (milliseconds: number) => advanceTo(clock.now + milliseconds),
    setTimeZone(zone: string) {
      clock.timeZone = zone;
      alarms.followZone();
    },
    /** The reminders that the system lists. */
    pending: () => listed().filter(({ id }) => !id.startsWith('lapse/')),
    /** What it lists besides: the notifications that only ask the person to open the app. */
    lapseWarnings: () => listed().filter(({ id }) => id.startsWith('lapse/')),
    /** Android without the exact-alarm permission, or in Doze. */
    delayAlarms: (milliseconds: number) => void (alarmDelay = milliseconds),
    /** A busy Android phone, on which a request takes this long to reach the alarm service. */
    slowBroadcasts: alarms.slowBroadcasts,
    /** Android shows a notification first, and takes it off the list two broadcasts later. */
    keepListedAfterFiring: (milliseconds: number) => void (staysListedFor = milliseconds),
    /** On Android this drops the alarms and the tray, but not the list. */
    forceStop() {
      tray.controls.quit();
      if (os === 'ios') return;
      alarms.disarmAll();
      tray.controls.clearTray();
    },
    /** Rejects one call, after letting `skip` through. `setAlarm` fails a schedule call halfway. */
    failNext: (name: keyof typeof calls | 'setAlarm', skip = 0) => void callsBeforeFailure.set(name, skip),
    stopFailing: () => callsBeforeFailure.clear(),
    /** Runs ahead of each asynchronous call. It can move the clock, hold the call up, or throw to fail it. */
    beforeEachCall: (hook?: (name: string) => unknown) => void (beforeCall = hook),
  };
}

export type FakePhone = ReturnType<typeof createFakePhone>;
