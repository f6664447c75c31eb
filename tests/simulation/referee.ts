import { expect } from 'vitest';
import type { SyncOutcome } from '@/features/reminders/reminderSync';
import { instantOfWall, localTime, MINUTE, wallAt } from '../support/fakePhone/localTime';
import type { App } from './appOnPhone';
import { calledFor, dayNumber, idOf, openDatesOf, titleOf, type ModelBill } from './model';

export const LONGEST_DELAY = 120 * MINUTE;
const LIMITS = { ios: 60, android: 450 };

/** When a reminder has to come. `wall` is set for one that iOS moves with the local clock. */
interface Appointment {
  earliest: number;
  latest: number;
  wall?: number;
}

/** Holds what the phone does against what the model calls for. */
export function createReferee(app: App, bills: ModelBill[], count: (event: string) => void) {
  const { phone } = app;
  const slack = phone.os === 'android' ? LONGEST_DELAY : 0;
  const shown = new Set<string>();
  let appointments = new Map<string, Appointment>();
  /** Called for at the last successful run, or at a failed one since. */
  let allowed = new Set<string>();

  const fail = (what: string) => expect.fail(`${localTime(phone.now(), phone.timeZone())}: ${what}`);

  function expectation() {
    const held = phone.pending().flatMap(({ id }) => {
      const [billId, dueDate, offset] = id.split('/');
      const bill = bills.find((candidate) => candidate.id === billId);
      return bill ? [{ bill, due: dayNumber(dueDate), day: dayNumber(dueDate) - Number(offset) }] : [];
    });
    const moment = { now: phone.now(), timeZone: phone.timeZone() };
    return calledFor({ ...app.settings, ...moment, bills, shown, held, limit: LIMITS[phone.os] });
  }

  function checkSuccess({ ahead, late, setUntil }: ReturnType<typeof expectation>, outcome: SyncOutcome) {
    const pending = new Map(phone.pending().map((request) => [request.id, request]));
    appointments = new Map();
    for (const reminder of ahead) {
      const [id, { at }] = [idOf(reminder), reminder];
      const { firesAt, title } = pending.get(id) ?? {};
      if (firesAt !== at) fail(`${id} should be set for ${at}, not ${firesAt}`);
      if (title !== titleOf(reminder)) fail(`${id} reads "${title}"`);
      const wall = phone.os === 'ios' ? wallAt(at, phone.timeZone()) : undefined;
      appointments.set(id, { earliest: at, latest: at + slack, wall });
    }
    for (const id of late.map(idOf)) {
      const soon = phone.now() + 1000;
      if ((pending.get(id)?.firesAt ?? Infinity) > soon) fail(`${id} is late, and is not about to be shown`);
      appointments.set(id, { earliest: phone.now(), latest: soon + slack });
      count('late');
    }
    allowed = new Set(appointments.keys());
    for (const id of pending.keys()) if (!allowed.has(id)) fail(`${id} is pending but not called for`);
    for (const id of phone.tray()) {
      const [billId, dueDate] = id.split('/');
      const bill = bills.find((candidate) => candidate.id === billId);
      if (!bill || !openDatesOf(bill).includes(dayNumber(dueDate))) fail(`${id} is still in the tray`);
    }
    expect(outcome).toEqual({ problem: setUntil && 'limit', setUntil });
    count(setUntil ? 'runAtLimit' : 'runUnderLimit');
  }

  /** A failed run may or may not make a change, but it must not lose what it had no cause to touch. */
  function allowForFailure({ ahead, late }: ReturnType<typeof expectation>) {
    const instants = new Map(ahead.map((reminder) => [idOf(reminder), reminder.at]));
    for (const [id, { earliest }] of appointments) if (instants.get(id) !== earliest) appointments.delete(id);
    for (const id of [...instants.keys(), ...late.map(idOf)]) allowed.add(id);
  }

  return {
    /** Judges one run, which gives no outcome if it was killed. Returns whether it succeeded. */
    async watch(run: () => Promise<SyncOutcome | undefined>) {
      const expected = expectation();
      const outcome = await run();
      const succeeded = outcome !== undefined && outcome.problem !== 'failed';
      if (succeeded) checkSuccess(expected, outcome);
      else allowForFailure(expected);
      return succeeded;
    },
    async wait(milliseconds: number) {
      await phone.advanceBy(milliseconds);
      for (const { id, at } of phone.shown.slice(shown.size)) {
        if (shown.has(id)) fail(`${id} came twice`);
        if (!allowed.has(id)) fail(`${id} came though settled, paused, deleted or never called for`);
        const { earliest = at, latest = at } = appointments.get(id) ?? {};
        if (at < earliest || at > latest) fail(`${id} came at the wrong time`);
        shown.add(id);
        appointments.delete(id);
        count('shown');
        if (![1, 3, 7].includes(Number(id.split('/')[2]))) count('snoozeShown');
      }
      for (const [id, { latest }] of appointments) if (latest <= phone.now()) fail(`${id} was missed`);
    },
    fly(timeZone: string) {
      phone.setTimeZone(timeZone);
      for (const [id, { wall }] of appointments) {
        if (wall === undefined) continue;
        const at = instantOfWall(wall, timeZone);
        // One that the clock jumped over is owed again only if the app is opened that day.
        if (at <= phone.now()) appointments.delete(id);
        else appointments.set(id, { earliest: at, latest: at, wall });
      }
    },
    forceStop() {
      phone.forceStop();
      if (phone.os === 'android') appointments.clear();
    },
  };
}
