import type { ReminderRepository } from '@/data/reminderRecords';
import type { Bill } from '@/domain/bills/bill';
import { addDays, type Day } from '@/domain/calendar/day';
import { coverEither, findLate, findMissed, recordOf } from '@/domain/reminders/delivery';
import { planReminders, todayOf } from '@/domain/reminders/plan';
import {
  reminderDay,
  type Notice,
  type Reminder,
  type ScheduledReminder,
  type Snooze,
} from '@/domain/reminders/reminder';
import type { Settings } from '@/domain/settings/settings';
import { createQueue } from '@/domain/shared/queue';
import type { Locale } from '@/i18n/locale';
import type { PermissionStatus, ReminderScheduler } from '@/platform/notifications/ReminderScheduler';
import { handOver, type Attempt, type Rearm } from './handOver';
import { wordsToHold, wordsOf } from './noticeText';
import { recordKeeper, surveySystem, tidyTray } from './syncSteps';

/** The settings that what is pending depends on. */
export const SYNCED_SETTINGS = [
  'reminderTime',
  'hideAmounts',
  'furtherAhead',
  'untilPaid',
  'dailySummary',
  'appLock',
] as const;

/** Where the reminders stand. */
export interface Coverage {
  /** Those that the system holds or is being given, each with the date that it speaks of. */
  pending: Reminder[];
  delivered: Reminder[];
  snoozes: Snooze[];
  mergedFrom: Day | null;
  isCrowded: boolean;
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
export type SyncReminders = (rearm?: Rearm) => Promise<SyncOutcome>;

const coveredBy = (records: readonly ScheduledReminder[]): Reminder[] =>
  records.flatMap(({ covers }) => covers);

/** One run. Returns the first day with a reminder that is not set. */
async function matchPlan(parts: SyncParts, rearm: Rearm, attempt: Attempt): Promise<Day | null> {
  const { repository, scheduler } = parts;
  const permission = await scheduler.permissionStatus();
  parts.onPermission(permission);
  const isAllowed = permission === 'granted';
  const { snoozes, records } = await repository.getReminderSources();
  const { reminderTime, hideAmounts, furtherAhead, untilPaid, dailySummary } = parts.settings();
  const moment = { now: parts.now(), timeZone: parts.timeZone(), reminderTime };
  const system = await surveySystem(scheduler, { records, moment, isAllowed }, attempt);

  const bills = new Map(parts.bills().map((bill) => [bill.id, bill]));
  const wording = { locale: parts.locale(), hideAmounts, dailySummary, bills };
  const input = {
    ...moment,
    bills: isAllowed ? [...bills.values()] : [],
    limit: scheduler.limit,
    warnsOfLapse: scheduler.setLapseWarnings !== undefined,
    furtherAhead,
    untilPaid,
    dailySummary,
    snoozes,
    delivered: coveredBy(system.delivered),
  };

  // What should have come is shown now. Where that fails, the one that the system holds may yet come.
  const shownNow: ScheduledReminder[] = [];
  const spared = new Set<string>();
  const late = scheduler.remindsWhenClosed
    ? findLate(system.waiting, input)
    : findMissed(system.missed, input);
  for (const { batch, heldId } of late) {
    const record = { ...recordOf(batch, bills, reminderTime, system.delivered), delivered: true };
    if (await attempt(scheduler.showNow({ ...record, ...wordsOf(wording, record) }))) shownNow.push(record);
    else if (heldId) spared.add(heldId);
  }

  const delivered = [...system.delivered, ...shownNow];
  const plan = planReminders({ ...input, delivered: coveredBy(delivered) });
  const wanted = plan.batches.map((batch) => ({
    ...recordOf(batch, bills, reminderTime, delivered),
    asksToOpen: plan.askToOpen.has(batch),
  }));

  const { mergedFrom, isCrowded } = plan;
  const publish = (pending: ScheduledReminder[]): void =>
    parts.onCoverage({
      pending: coveredBy(pending),
      delivered: coveredBy(delivered),
      snoozes,
      mergedFrom,
      isCrowded,
    });
  // The screen does not wait for hundreds of calls to the system. What fails is taken off it afterwards.
  publish(wanted);

  const before = system.waitingRecords;
  const keep = recordKeeper(repository, records);
  // Recorded first, so that nothing is ever pending without a record. Reminders go on even if this fails.
  await attempt(keep([...coverEither(before, wanted), ...delivered]));
  const failed = await handOver(
    scheduler,
    {
      held: system.held,
      recorded: records,
      wanted,
      word: (record, held) => wordsToHold(wording, record, record.asksToOpen, held),
      spared,
      rearm,
      now: moment.now,
      today: () => todayOf({ ...moment, now: parts.now() }),
    },
    attempt,
  );
  const hasFailed = ({ notificationId }: Notice): boolean => failed.has(notificationId);
  const set = wanted.filter((record) => !hasFailed(record));
  await attempt(keep([...set, ...before.filter(hasFailed), ...delivered]));

  if (scheduler.setLapseWarnings) {
    const { t } = wording.locale;
    const text = { title: t('notification.lapseTitle'), body: t('notification.lapseText') };
    await attempt(scheduler.setLapseWarnings(plan.lapseWarnings, text));
  }
  await attempt(tidyTray(scheduler, system, shownNow, bills, moment));

  if (failed.size > 0) publish(set);
  const firstFailed = wanted.find(hasFailed);
  return firstFailed ? reminderDay(firstFailed) : plan.firstDayLeftOut;
}

export function createReminderSync(parts: SyncParts): SyncReminders {
  let labelled: { locale: Locale; appLock: boolean } | undefined;

  async function label(): Promise<void> {
    const locale = parts.locale();
    const { appLock } = parts.settings();
    if (labelled?.locale === locale && labelled.appLock === appLock) return;
    const { t } = locale;
    await parts.scheduler.setLabels({
      channel: t('notification.channel'),
      receiptChannel: t('notification.receiptChannel'),
      markPaid: t('payment.markPaid'),
      snooze: t('notification.snooze'),
      undo: t('common.undo'),
      opensApp: appLock,
    });
    labelled = { locale, appLock };
  }

  async function run(rearm: Rearm): Promise<SyncOutcome> {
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
  let owed: Rearm = 'none';
  const owe = (rearm: Rearm): void => {
    if (owed !== 'all' && rearm !== 'none') owed = rearm;
  };

  return (rearm = 'none') => {
    owe(rearm);
    return (waiting ??= enqueue(async () => {
      const taken = owed;
      waiting = undefined;
      owed = 'none';
      const outcome = await run(taken);
      if (outcome.problem === 'failed') owe(taken);
      return outcome;
    }));
  };
}
