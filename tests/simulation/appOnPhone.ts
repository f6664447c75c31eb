import { vi } from 'vitest';
import type { Bill, BillRecord, ReminderOffset } from '@/domain/bills/bill';
import type { Terms } from '@/domain/bills/periods';
import { datesToRecord } from '@/domain/ledger/finishWrite';
import { createExpoScheduler } from '@/platform/notifications/expoScheduler';
import type { PermissionStatus } from '@/platform/notifications/ReminderScheduler';
import type { Rearm } from '@/state/reminders/handOver';
import { createReminderSync, type Coverage } from '@/state/reminders/reminderSync';
import { createFakePhone, type PhoneOptions } from '../support/fakePhone';
import { instantOf, localTime } from '../support/fakePhone/localTime';
import { DETAILS, ledgerOn, monthly } from '../support/ledger';
import { localeOf } from '../support/localeOf';

const library = vi.hoisted(() => ({}));
vi.mock('expo-notifications', () => library);

export const SYSTEMS = ['ios', 'android'] as const;

/** With iOS twice, once for each thing that it may do after a flight. */
export const TRAVELLING_PHONES = [
  { os: 'ios', travel: 'followsClock' },
  { os: 'ios', travel: 'keepsInstant' },
  { os: 'android', travel: 'keepsInstant' },
] as const;

interface Start extends Pick<PhoneOptions, 'os' | 'permission' | 'travel'> {
  /** On the local clock, as `YYYY-MM-DD HH:mm`. */
  at?: string;
  timeZone?: string;
}

/** Puts a new phone behind expo-notifications. One phone is in use at a time. */
export function switchOnPhone({ at = '2027-05-01 12:00', timeZone = 'America/New_York', ...rest }: Start) {
  const phone = createFakePhone({ ...rest, now: instantOf(at, timeZone), timeZone });
  Object.assign(library, phone.module);
  return { phone, newScheduler: () => createExpoScheduler(phone) };
}

/** The real repository, sync and adapter on a stand-in phone. Nothing runs until a test launches or syncs. */
export async function installApp(start: Start) {
  const { phone, newScheduler } = switchOnPhone(start);
  const local = (instant: number) => localTime(instant, phone.timeZone());
  let idCount = 0;
  const repository = await ledgerOn({
    newId: () => `id${String((idCount += 1)).padStart(5, '0')}`,
    now: phone.now,
    today: () => local(phone.now()).slice(0, 10),
  });
  const settings = {
    reminderTime: '09:00',
    hideAmounts: false,
    furtherAhead: false,
    untilPaid: false,
    dailySummary: false,
    appLock: false,
    locale: localeOf('en'),
  };
  const permissionsReported: PermissionStatus[] = [];
  const errors: unknown[] = [];
  const today = () => local(phone.now()).slice(0, 10);
  let bills: Bill[] = [];
  let coverage: Coverage | undefined;
  let isKilled = false;

  /** As in the app, a bill that has not changed stays the same object, so what is cached for it gets used. */
  async function holdBills() {
    const held = new Map(bills.map((bill) => [JSON.stringify(bill), bill]));
    bills = (await repository.listBills()).map((bill) => held.get(JSON.stringify(bill)) ?? bill);
  }

  /** What the state layer does ahead of a sync: it records autopay, and holds the bills in memory. */
  async function readBills() {
    await holdBills();
    const behind = bills.filter((bill) => datesToRecord(bill, today()).length > 0);
    if (behind.length === 0) return;
    await repository.changeBills(new Map(behind.map(({ id }) => [id, (ledger) => ledger])));
    await holdBills();
  }

  function startProcess() {
    const scheduler = newScheduler();
    const sync = createReminderSync({
      repository: {
        ...repository,
        replaceReminderRecords: (records) =>
          isKilled ? Promise.reject(new Error('killed')) : repository.replaceReminderRecords(records),
      },
      scheduler,
      now: phone.now,
      timeZone: phone.timeZone,
      bills: () => bills,
      settings: () => settings,
      locale: () => settings.locale,
      onPermission: (status) => permissionsReported.push(status),
      onCoverage: (held) => (coverage = held),
      onError: (error) => errors.push(error),
    });
    return { scheduler, sync: (rearm?: Rearm) => readBills().then(() => sync(rearm)) };
  }
  let running = startProcess();

  return {
    phone,
    repository,
    settings,
    permissionsReported,
    errors,
    readBills,
    coverage: () => coverage!,
    sync: (rearm?: Rearm) => running.sync(rearm),
    /** A cold start, which keeps only what was stored. */
    launch() {
      phone.quit();
      running = startProcess();
      running.scheduler.listen({ onShown: () => undefined, onResponse: () => undefined });
      return running.sync('all');
    },
    /** A background run, in a new process with no window. */
    wake() {
      phone.quit();
      running = startProcess();
      return running.sync('soonest');
    },
    /** A run in which nothing takes effect from the call that `isLast` picks. Launch next. */
    async syncUntilKilled(isLast: (call: string) => boolean) {
      phone.beforeEachCall((call) => {
        isKilled ||= isLast(call);
        if (isKilled) throw new Error('killed');
      });
      await running.sync();
      phone.beforeEachCall();
      isKilled = false;
    },
    /** $1,200 a month, unless the terms say otherwise. */
    add: async (
      name: string,
      dueDate: string,
      reminderOffsets: ReminderOffset[],
      terms?: Partial<Terms>,
      more?: Partial<BillRecord>,
    ) =>
      (
        await repository.add(
          { ...DETAILS, name, reminderOffsets, ...more },
          monthly(dueDate, { amount: 120_000, ...terms }),
        )
      ).id,
    pay: (billId: string, dueDate: string) => repository.pay(billId, dueDate, today()),
    waitUntil: (time: string) => phone.advanceTo(instantOf(time, phone.timeZone())),
    /** Each as its local time and title. */
    pending: () =>
      phone.pending().map(({ firesAt, title }) => `${firesAt ? local(firesAt) : 'never'} ${title}`),
    lapseWarnings: () => phone.lapseWarnings().map(({ firesAt }) => local(firesAt!)),
    bodies: () => phone.pending().map(({ body }) => body),
    shown: () => phone.shown.map(({ at, title }) => `${local(at)} ${title}`),
  };
}

export type App = Awaited<ReturnType<typeof installApp>>;
