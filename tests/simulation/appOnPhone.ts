import { vi } from 'vitest';
import type { ReminderOffset } from '@/domain/bill';
import type { Terms } from '@/domain/timeline';
import { createReminderSync } from '@/features/reminders/reminderSync';
import { createLocale } from '@/i18n/locale';
import { createExpoScheduler } from '@/platform/notifications/expoScheduler';
import type { PermissionStatus } from '@/platform/notifications/ReminderScheduler';
import { ledgerOn } from '../support/ledger';
import { createFakePhone, type PhoneOptions } from '../support/fakePhone';
import { instantOf, localTime } from '../support/fakePhone/localTime';

const library = vi.hoisted(() => ({}));
vi.mock('expo-notifications', () => library);

export const SYSTEMS = ['ios', 'android'] as const;

interface Start extends Pick<PhoneOptions, 'os' | 'permission'> {
  /** On the local clock, as `YYYY-MM-DD HH:mm`. */
  at?: string;
  timeZone?: string;
}

export const localeOf = (language: string) =>
  createLocale(language, { languageTags: ['en-US'], region: 'US', currency: 'USD', uses24HourClock: false });

export const detailsOf = (name: string, reminderOffsets: ReminderOffset[]) => ({
  name,
  reminderOffsets,
  categoryId: 1,
  notes: '',
});

export const termsOf = (dueDate: string, changes?: Partial<Terms>): Terms => ({
  dueDate,
  repeatUnit: 'month',
  repeatEvery: 1,
  daysOfMonth: null,
  amount: 120000,
  currency: 'USD',
  ...changes,
});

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
  const settings = { reminderTime: '09:00', hideAmounts: false, furtherAhead: false, locale: localeOf('en') };
  const permissionsReported: PermissionStatus[] = [];
  let isKilled = false;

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
      settings: () => settings,
      locale: () => settings.locale,
      onPermission: (status) => permissionsReported.push(status),
    });
    return { scheduler, sync };
  }
  let running = startProcess();

  return {
    phone,
    repository,
    settings,
    permissionsReported,
    sync: (options?: { rearm: boolean }) => running.sync(options),
    /** A cold start, which keeps only what was stored. */
    launch() {
      phone.quit();
      running = startProcess();
      running.scheduler.listen({ onShown: () => undefined, onResponse: () => undefined });
      return running.sync();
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
    addBill: async (name: string, dueDate: string, offsets: ReminderOffset[], changes?: Partial<Terms>) =>
      (await repository.add(detailsOf(name, offsets), termsOf(dueDate, changes))).id,
    pay: async (billId: string, dueDate: string) =>
      (await repository.settle(billId, [{ dueDate, paidDate: local(phone.now()).slice(0, 10) }]))[0].id,
    waitUntil: (time: string) => phone.advanceTo(instantOf(time, phone.timeZone())),
    /** Each as its local time and title. */
    pending: () =>
      phone.pending().map(({ firesAt, title }) => `${firesAt ? local(firesAt) : 'never'} ${title}`),
    shown: () => phone.shown.map(({ at, title }) => `${local(at)} ${title}`),
  };
}

export type App = Awaited<ReturnType<typeof installApp>>;
