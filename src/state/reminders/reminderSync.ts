import type { ReminderRepository } from '@/data/reminderRecords';
import type { Bill } from '@/domain/bills/bill';
import { addDays, type Day } from '@/domain/calendar/day';
import { coverEither, findLate } from '@/domain/reminders/delivery';
import { planReminders } from '@/domain/reminders/plan';
import {
  reminderDay,
  type ScheduledReminder,
  type Snooze,
  type Notice,
  type Reminder,
} from '@/domain/reminders/reminder';
import type { Settings } from '@/domain/settings/settings';
import { createQueue } from '@/domain/shared/queue';
import type { Locale } from '@/i18n/locale';
import type { PermissionStatus, ReminderScheduler } from '@/platform/notifications/ReminderScheduler';
import { handOver, type Attempt } from './handOver';
import { toWanted } from './noticeText';
import { dismissOutdated, recordKeeper, showLate, surveySystem } from './syncSteps';

/** The settings that what is pending depends on. */
export const SYNCED_SETTINGS = ['reminderTime', 'hideAmounts', 'furtherAhead', 'untilPaid'] as const;

/** What the system holds after a run. */
export interface Coverage {
  reminders: Reminder[];
  mergedFrom: Day | null;
  snoozes: Snooze[];
}

export interface SyncParts {
  repository: ReminderRepository;
  scheduler: ReminderScheduler;
  now: () => number;
  timeZone: () => string;
  bills: () => readonly Bill[];
  settings: () => Pick<Settings, (typeof SYNCED_SETTINGS)[number]>;
  locale: () => Locale;
  onPermission: (status: PermissionStatus) => void;
  onCoverage: (coverage: Coverage) => void;
  onError: (error: unknown) => void;
}

export interface SyncOutcome {
  problem: 'limit' | 'failed' | null;
  /** With a problem, the last day whose reminders are all set, when that is known. */
  setUntil: Day | null;
}

/** Makes the system match the plan. It never rejects: what fails is reported, and heals at the next run. */
export type SyncReminders = (options?: { rearm?: boolean }) => Promise<SyncOutcome>;

/** One run. Returns the first day with a reminder that is not set. */
async function matchPlan(parts: SyncParts, rearm: boolean, attempt: Attempt): Promise<Day | null> {
  const { repository, scheduler } = parts;
  const permission = await scheduler.permissionStatus();
  parts.onPermission(permission);
  const { snoozes, records } = await repository.getReminderSources();
  const { reminderTime, hideAmounts, furtherAhead, untilPaid } = parts.settings();
  const moment = { now: parts.now(), timeZone: parts.timeZone(), reminderTime };
  const system = await surveySystem(scheduler, records, moment, attempt);

  const bills = parts.bills();
  const wording = {
    locale: parts.locale(),
    hideAmounts,
    bills: new Map(bills.map((bill) => [bill.id, bill])),
  };
  const input = {
    ...moment,
    bills: permission === 'granted' ? bills : [],
    limit: scheduler.limit,
    furtherAhead,
    untilPaid,
    snoozes,
    delivered: system.delivered,
  };
  const { shownNow, spared } = await showLate(scheduler, findLate(system.waiting, input), wording, attempt);
  const plan = planReminders(input);
  const wanted = plan.batches.map((batch, index) =>
    toWanted(wording, batch, plan.firstDayLeftOut !== null && index === plan.batches.length - 1),
  );

  const asRecords = (notices: Notice[], delivered: boolean): ScheduledReminder[] =>
    notices.map((notice) => ({ ...notice, time: reminderTime, delivered }));
  const [before, after] = [system.waitingRecords, asRecords(wanted, false)];
  const keep = recordKeeper(repository, records);
  const store = (pending: ScheduledReminder[]): Promise<boolean> =>
    attempt(keep([...pending, ...system.delivered, ...asRecords(shownNow, true)]));

  // Recorded first, so that nothing is ever pending without a record. Reminders go on even if this fails.
  await store(coverEither(before, after));
  const failed = await handOver(scheduler, { held: system.held, wanted, spared, rearm }, attempt);
  const hasFailed = ({ notificationId }: Notice): boolean => failed.has(notificationId);
  await store([...after.filter((record) => !hasFailed(record)), ...before.filter(hasFailed)]);
  await attempt(dismissOutdated(scheduler, system.shown, wording.bills));

  const isSet = wanted.map((notice) => !hasFailed(notice));
  parts.onCoverage({
    reminders: plan.batches.filter((_, index) => isSet[index]).flat(),
    mergedFrom: plan.mergedFrom,
    snoozes,
  });
  const firstFailed = wanted.find(hasFailed);
  return firstFailed ? reminderDay(firstFailed) : plan.firstDayLeftOut;
}

export function createReminderSync(parts: SyncParts): SyncReminders {
  let labelledIn: Locale | undefined;

  async function label(): Promise<void> {
    const locale = parts.locale();
    if (labelledIn === locale) return;
    const { t } = locale;
    await parts.scheduler.setLabels({
      channel: t('notification.channel'),
      markPaid: t('payment.markPaid'),
      snooze: t('notification.snooze'),
    });
    labelledIn = locale;
  }

  async function run(rearm: boolean): Promise<SyncOutcome> {
    let hasFailed = false;
    const fail = (error: unknown): null => {
      // One cause can fail hundreds of calls.
      if (!hasFailed) parts.onError(error);
      hasFailed = true;
      return null;
    };
    const attempt: Attempt = async (step) => (await step.then(() => true, fail)) !== null;
    await attempt(label());
    const firstMissingDay = await matchPlan(parts, rearm, attempt).catch(fail);
    const setUntil = firstMissingDay && addDays(firstMissingDay, -1);
    if (hasFailed) return { problem: 'failed', setUntil };
    return { problem: setUntil === null ? null : 'limit', setUntil };
  }

  // Runs never overlap, and any number of requests during one run share the next.
  const enqueue = createQueue();
  let waiting: Promise<SyncOutcome> | undefined;
  let owesRearm = true;

  return ({ rearm = false } = {}) => {
    owesRearm ||= rearm;
    return (waiting ??= enqueue(async () => {
      const isRearming = owesRearm;
      waiting = undefined;
      owesRearm = false;
      const outcome = await run(isRearming);
      // Android lists a reminder even when setting its alarm failed, so the list cannot be trusted after a failure.
      owesRearm ||= outcome.problem === 'failed';
      return outcome;
    }));
  };
}
