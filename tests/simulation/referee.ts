import { expect } from 'vitest';
import type { SyncOutcome } from '@/state/reminders/reminderSync';
import { instantOfWall, localTime, MINUTE, wallAt } from '../support/fakePhone/localTime';
import type { App } from './appOnPhone';
import { faultsInPending, LEAD, LIMITS, slotOf } from './checkPending';
import { faultsInTray } from './checkTray';
import { dayAt, dayNumber, instantOn, recordAutopay } from './model';
import type { Person } from './person';
import { isLapseWarning, read } from './reading';
import { messagesFor, type Message, type Situation, type Told } from './rules';

export const LONGEST_DELAY = 120 * MINUTE;
/** No bill's next reminder is further off. */
const DAYS_LOOKED_AT = 430;

/** A message that has to come. `wall` is set for one that iOS moves with the local clock. */
interface Appointment {
  message: Message;
  at: number;
  wall?: number;
}

const isLacking = (owed?: Message, planned?: Message) =>
  (['due', 'cancelBy'] as const).some((part) => owed?.[part] !== undefined && planned?.[part] === undefined);

/** Holds what the phone does against the rules. A slot is one bill's one notification of a day. */
export function createReferee(app: App, { bills, everNamed }: Person, count: (event: string) => void) {
  const { phone } = app;
  const slack = phone.os === 'android' ? LONGEST_DELAY + LEAD : 0;
  const shownSlots = new Set<string>();
  /** Each date that a notification has spoken of. */
  const toldDates = new Set<string>();
  let isAllowed = true;
  let judged = 0;
  let appointments = new Map<string, Appointment>();
  /** Called for at the last successful run, or at a failed one since. */
  let allowed = new Set<string>();
  let wasMerged = false;
  let holdsLeftovers = false;

  const fail = (what: string) => expect.fail(`${localTime(phone.now(), phone.timeZone())}: ${what}`);

  const mayMerge = (ahead: Message[], { dailySummary }: Situation) =>
    dailySummary || ahead.length > LIMITS[phone.os] - 4;

  function expectation() {
    const situation = { ...app.settings, now: phone.now(), timeZone: phone.timeZone() };
    const today = dayAt(situation.now, situation.timeZone);
    const firstDay =
      instantOn(today, situation.reminderTime, situation.timeZone) > situation.now ? today : today + 1;
    const heldFromEarlier = phone
      .pending()
      .filter(({ id }) => firstDay > today && read({ id }).day === today)
      .map(({ id }) => id.split('/')[0]);
    const [ahead, late]: Message[][] = [[], []];
    let firstLacking = Infinity;
    for (const bill of bills) recordAutopay(bill, today);
    for (const bill of isAllowed ? bills : []) {
      const soFar: Told = {
        onDay: (day) => day <= today + 2 && shownSlots.has(slotOf({ bill, day })),
        ofDate: (date, isCancelBy) => toldDates.has(`${bill.id} ${date} ${isCancelBy}`),
      };
      const isHeld = heldFromEarlier.includes(bill.id) || heldFromEarlier.includes('all');
      const owed = isHeld ? messagesFor(bill, situation, soFar, 'everyDate')(today) : undefined;
      if (owed) late.push(owed);
      const told: Told = {
        ...soFar,
        ofDate: (date, isCancelBy) =>
          soFar.ofDate(date, isCancelBy) || date === (isCancelBy ? owed?.cancelBy : owed?.due),
      };
      const messageOn = messagesFor(bill, situation, told);
      for (let day = firstDay; day < today + DAYS_LOOKED_AT; day += 1) {
        const message = messageOn(day);
        if (message) ahead.push(message);
      }
      if (phone.os === 'ios') {
        const owedOn = messagesFor(bill, situation, told, 'forEver');
        for (let day = firstDay; day < Math.min(firstLacking, today + 2 * DAYS_LOOKED_AT); day += 1)
          if (isLacking(owedOn(day), messageOn(day))) firstLacking = day;
      }
    }
    return { situation, today, ahead, late, firstLacking };
  }
  type Expectation = ReturnType<typeof expectation>;

  function checkSuccess(expected: Expectation, outcome: SyncOutcome) {
    const { situation, today, ahead, late } = expected;
    for (const fault of faultsInPending(phone, expected, outcome)) fail(fault);
    for (const message of late)
      if (!shownSlots.has(slotOf(message))) fail(`${slotOf(message)} is late, and not shown`);
    const billNamed = (name: string) => bills.find((bill) => bill === everNamed.get(name));
    for (const fault of faultsInTray(phone, today, billNamed)) fail(fault);
    const lastDay = outcome.setUntil ? dayNumber(outcome.setUntil) : Infinity;
    appointments = new Map();
    for (const message of ahead.filter(({ day }) => day <= lastDay)) {
      const at = instantOn(message.day, situation.reminderTime, situation.timeZone);
      const wall =
        phone.os === 'ios' && phone.travel === 'followsClock' ? wallAt(at, situation.timeZone) : undefined;
      appointments.set(slotOf(message), { message, at, wall });
    }
    allowed = new Set(appointments.keys());
    wasMerged = mayMerge(ahead, situation);
    holdsLeftovers = false;
    late.forEach(() => count('late'));
    count(situation.dailySummary ? 'runWithSummary' : wasMerged ? 'runOverLimit' : 'runUnderLimit');
  }

  /** A failed run may or may not make a change, but it must not lose what it had no cause to touch. */
  function allowForFailure({ situation, ahead, late }: Expectation) {
    const isUntouched = ({ message, at }: Appointment, now?: Message) =>
      now !== undefined &&
      now.due === message.due &&
      now.cancelBy === message.cancelBy &&
      at === instantOn(now.day, situation.reminderTime, situation.timeZone);
    const bySlot = new Map(ahead.map((message) => [slotOf(message), message]));
    wasMerged ||= mayMerge(ahead, situation);
    for (const [slot, appointment] of appointments)
      if (wasMerged || !isUntouched(appointment, bySlot.get(slot))) appointments.delete(slot);
    for (const slot of bySlot.keys()) allowed.add(slot);
    // A late one that could not be shown leaves its date untold.
    for (const { bill, due, cancelBy } of late)
      for (const day of [due, cancelBy]) if (day !== undefined) allowed.add(slotOf({ bill, day }));
  }

  function judgeShown() {
    for (const notification of phone.shown.slice(judged)) {
      if (isLapseWarning(notification)) {
        count('lapseWarning');
        continue;
      }
      const { day, names, mentions, isMerged } = read(notification);
      for (const { name, date, isCancelBy } of mentions)
        toldDates.add(`${everNamed.get(name)!.id} ${date} ${isCancelBy}`);
      if (isMerged) count('mergedShown');
      for (const slot of names.map((name) => slotOf({ bill: everNamed.get(name)!, day }))) {
        if (shownSlots.has(slot) && !holdsLeftovers) fail(`${slot} came twice`);
        if (!allowed.has(slot)) fail(`${slot} came though settled, paused, deleted or never called for`);
        const { at = notification.at, message } = appointments.get(slot) ?? {};
        if (notification.at < at || notification.at > at + slack) fail(`${slot} came at the wrong time`);
        shownSlots.add(slot);
        appointments.delete(slot);
        if (message) count(`shown:${message.reason}`);
        if (message?.due && message.cancelBy) count('shown:dueAndCancelBy');
      }
    }
    judged = phone.shown.length;
  }

  return {
    /** Judges one run, which gives no outcome if it was killed. Only one that cannot cancel may leave a double. */
    async watch(run: () => Promise<SyncOutcome | undefined>, cannotCancel = false) {
      const expected = expectation();
      const outcome = await run();
      for (const slot of expected.late.map(slotOf)) {
        allowed.add(slot);
        appointments.delete(slot);
      }
      judgeShown();
      const succeeded = outcome !== undefined && outcome.problem !== 'failed';
      if (succeeded) checkSuccess(expected, outcome);
      else allowForFailure(expected);
      holdsLeftovers ||= !succeeded && cannotCancel;
      return succeeded;
    },
    async wait(milliseconds: number) {
      await phone.advanceBy(milliseconds);
      judgeShown();
      for (const [slot, { at }] of appointments) if (at + slack <= phone.now()) fail(`${slot} was missed`);
    },
    fly(timeZone: string) {
      phone.setTimeZone(timeZone);
      for (const [slot, appointment] of appointments) {
        if (appointment.wall === undefined) continue;
        appointment.at = instantOfWall(appointment.wall, timeZone);
        // One that the clock jumped over is owed again only if the app runs that day.
        if (appointment.at <= phone.now()) appointments.delete(slot);
      }
    },
    setAllowed(allow: boolean) {
      isAllowed = allow;
      phone.setPermission(allow ? 'granted' : 'denied');
      appointments.clear();
    },
    forceStop() {
      phone.forceStop();
      if (phone.os === 'android') appointments.clear();
    },
  };
}
