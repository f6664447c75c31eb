import type { ReminderRepository } from '@/data/reminderRecords';
import type { Bill } from '@/domain/bill';
import { addDays, type Day } from '@/domain/day';
import { reminderDay, reminderId, type PlannedReminder, type ScheduledReminder } from '@/domain/reminder';
import { coverEither, findDelivered, findLate } from '@/domain/reminderDelivery';
import { planReminders } from '@/domain/reminderPlan';
import { openDateOn } from '@/domain/schedule';
import type { Settings } from '@/domain/settings';
import type { Locale } from '@/i18n/locale';
import type {
  PendingReminder,
  PermissionStatus,
  ReminderScheduler,
  ShownReminder,
} from '@/platform/notifications/ReminderScheduler';
import { createQueue } from '@/domain/queue';
import { handOver } from './handOver';
import { reminderText } from './reminderText';

export interface SyncParts {
  repository: ReminderRepository;
  scheduler: ReminderScheduler;
  now: () => number;
  timeZone: () => string;
  settings: () => Pick<Settings, 'reminderTime' | 'hideAmounts' | 'furtherAhead'>;
  locale: () => Locale;
  onPermission?: (status: PermissionStatus) => void;
}

export interface SyncOutcome {
  problem: 'limit' | 'failed' | null;
  /** With a problem, the last day whose reminders are all set, when that is known. */
  setUntil: Day | null;
}

/** Makes the system match the plan. It never rejects: what fails is reported, and heals at the next run. */
export type SyncReminders = (options?: { rearm?: boolean }) => Promise<SyncOutcome>;

const fingerprint = (records: readonly ScheduledReminder[]): string =>
  records
    .map(({ notificationId, fireAt, time, delivered }) => `${notificationId} ${fireAt} ${time} ${delivered}`)
    .sort()
    .join();

const idsOf = (reminders: readonly { notificationId: string }[]): Set<string> =>
  new Set(reminders.map(({ notificationId }) => notificationId));

export function createReminderSync(parts: SyncParts): SyncReminders {
  const { repository, scheduler } = parts;
  const broughtForward = new Set<string>();
  let labelledIn: Locale | undefined;

  async function dismissSettled(
    shown: readonly ShownReminder[],
    bills: ReadonlyMap<string, Bill>,
  ): Promise<void> {
    for (const { notificationId, billId, dueDate } of shown) {
      const bill = bills.get(billId);
      if (!bill || !openDateOn(bill, dueDate)) await scheduler.dismiss(notificationId);
    }
  }

  async function run(rearm: boolean): Promise<SyncOutcome> {
    let hasFailed = false;
    const attempt = <Result>(step: Promise<Result>): Promise<Result | undefined> =>
      step.catch(() => void (hasFailed = true));
    const locale = parts.locale();
    const { t } = locale;
    if (labelledIn !== locale) {
      const labels = {
        channel: t('notification.channel'),
        markPaid: t('payment.markPaid'),
        snooze: t('notification.snooze'),
      };
      await attempt(scheduler.setLabels(labels).then(() => (labelledIn = locale)));
    }
    const permission = await scheduler.permissionStatus();
    parts.onPermission?.(permission);

    const { bills, snoozes, records } = await repository.getReminderSources();
    const billsById = new Map(bills.map((bill) => [bill.id, bill]));
    const { reminderTime, hideAmounts, furtherAhead } = parts.settings();
    // The time is taken before the list, so one that fires between the two is not taken for a late one.
    const moment = { now: parts.now(), timeZone: parts.timeZone(), reminderTime };
    const held = await scheduler.listPending();
    const heldIds = idsOf(held);
    // One in the tray has come, whatever its record says, and though Android may go on listing it for a moment.
    const shown = (await attempt(scheduler.listShown())) ?? [];
    const shownIds = idsOf(shown);
    const delivered = findDelivered(
      records.map((record) =>
        shownIds.has(record.notificationId) ? { ...record, delivered: true } : record,
      ),
      heldIds,
      moment,
    );
    const deliveredIds = idsOf([...delivered, ...shown]);
    const isUndelivered = ({ notificationId }: ShownReminder): boolean =>
      heldIds.has(notificationId) && !deliveredIds.has(notificationId);

    const allowed = permission === 'granted';
    const late = allowed ? findLate(held.filter(isUndelivered), billsById, snoozes, moment) : [];
    const plan = planReminders({
      ...moment,
      bills: allowed ? bills : [],
      snoozes,
      furtherAhead,
      limit: Math.max(0, scheduler.limit - late.length),
      delivered: deliveredIds,
    });
    const worded = (reminder: PlannedReminder): PendingReminder[] => {
      const bill = billsById.get(reminder.billId);
      return bill
        ? [
            {
              ...reminder,
              notificationId: reminderId(reminder),
              ...reminderText(locale, bill, reminder, hideAmounts),
            },
          ]
        : [];
    };

    const showing = idsOf(late);
    for (const id of broughtForward) if (!showing.has(id)) broughtForward.delete(id);
    for (const reminder of late.flatMap(worded)) {
      const id = reminder.notificationId;
      if (!broughtForward.has(id))
        await attempt(scheduler.showNow(reminder).then(() => broughtForward.add(id)));
    }

    const wanted = plan.reminders.flatMap(worded);
    const toRecord = (reminder: PendingReminder): ScheduledReminder => ({
      ...reminder,
      time: reminderTime,
      delivered: false,
    });
    const before = records.filter(isUndelivered);
    const after = [
      ...late.map((reminder) => toRecord({ ...reminder, fireAt: Math.min(reminder.fireAt, moment.now) })),
      ...wanted.map(toRecord),
    ];
    let stored = fingerprint(records);
    const store = async (undelivered: ScheduledReminder[]): Promise<void> => {
      const all = [...delivered, ...undelivered];
      const next = fingerprint(all);
      if (next !== stored) await attempt(repository.replaceReminderRecords(all).then(() => (stored = next)));
    };

    // Recorded first, so that nothing is ever pending without a record. Reminders go on even if this fails.
    await store(coverEither(before, after));
    const failed = await handOver(scheduler, { held, wanted, showing, rearm });
    await store([
      ...after.filter(({ notificationId }) => !failed.has(notificationId)),
      ...before.filter(({ notificationId }) => failed.has(notificationId)),
    ]);
    await attempt(dismissSettled(shown, billsById));

    const firstFailed = wanted.find(({ notificationId }) => failed.has(notificationId));
    const firstMissingDay = firstFailed ? reminderDay(firstFailed) : plan.firstDayLeftOut;
    const setUntil = firstMissingDay && addDays(firstMissingDay, -1);
    return {
      problem: hasFailed || failed.size > 0 ? 'failed' : setUntil === null ? null : 'limit',
      setUntil,
    };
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
      const outcome = await run(isRearming).catch((): SyncOutcome => ({ problem: 'failed', setUntil: null }));
      // Android lists a reminder even when setting its alarm failed, so the list cannot be trusted after a failure.
      owesRearm ||= outcome.problem === 'failed';
      return outcome;
    }));
  };
}
