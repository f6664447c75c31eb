import type { ReminderRepository } from '@/data/reminderRecords';
import type { Bill } from '@/domain/bill';
import { addDays, type Day } from '@/domain/day';
import { reminderDay, reminderId, type PlannedReminder, type ScheduledReminder } from '@/domain/reminder';
import { findDelivered, findLate } from '@/domain/reminderDelivery';
import { planReminders } from '@/domain/reminderPlan';
import { openDateOn } from '@/domain/schedule';
import type { Settings } from '@/domain/settings';
import type { Locale } from '@/i18n/locale';
import type {
  PendingReminder,
  PermissionStatus,
  ReminderScheduler,
} from '@/platform/notifications/ReminderScheduler';
import { createQueue } from '@/platform/queue';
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

export function createReminderSync(parts: SyncParts): SyncReminders {
  const { repository, scheduler } = parts;
  const broughtForward = new Set<string>();
  let labelledIn: Locale | undefined;

  async function dismissSettled(bills: ReadonlyMap<string, Bill>): Promise<void> {
    for (const { notificationId, billId, dueDate } of await scheduler.listShown()) {
      const bill = bills.get(billId);
      if (!bill || !openDateOn(bill, dueDate)) await scheduler.dismiss(notificationId);
    }
  }

  async function run(rearm: boolean): Promise<SyncOutcome> {
    let hasFailed = false;
    const attempt = (step: Promise<unknown>): Promise<unknown> => step.catch(() => (hasFailed = true));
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
    const heldIds = new Set(held.map(({ notificationId }) => notificationId));
    const delivered = findDelivered(records, heldIds, moment);

    const allowed = permission === 'granted';
    const late = allowed ? findLate(held, billsById, snoozes, moment) : [];
    const plan = planReminders({
      ...moment,
      bills: allowed ? bills : [],
      snoozes,
      furtherAhead,
      limit: Math.max(0, scheduler.limit - late.length),
      delivered: new Set(delivered.map(({ notificationId }) => notificationId)),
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
    const expected = [
      ...delivered,
      ...late.map((reminder) => toRecord({ ...reminder, fireAt: Math.min(reminder.fireAt, moment.now) })),
      ...wanted.map(toRecord),
    ];
    // Recorded first, so that nothing is ever pending without a record. Reminders go on even if this fails.
    if (fingerprint(expected) !== fingerprint(records))
      await attempt(repository.replaceReminderRecords(expected));

    const showing = new Set(late.map(({ notificationId }) => notificationId));
    const failed = await handOver(scheduler, { held, wanted, showing, rearm });
    if (failed.size > 0) {
      const asBefore = records.filter(
        ({ notificationId }) => failed.has(notificationId) && heldIds.has(notificationId),
      );
      await attempt(
        repository.replaceReminderRecords([
          ...expected.filter(({ notificationId }) => !failed.has(notificationId)),
          ...asBefore,
        ]),
      );
    }
    await attempt(dismissSettled(billsById));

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
      owesRearm ||= isRearming && outcome.problem === 'failed';
      return outcome;
    }));
  };
}
