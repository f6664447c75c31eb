import { repository } from '@/data/appRepository';
import type { Day } from '@/domain/calendar/day';
import { Refusal } from '@/domain/ledger/refusal';
import { afterPaint } from '@/platform/afterPaint';
import { registerBackgroundTasks } from '@/platform/background';
import { now, timeZone, timeZoneStore, todayStore } from '@/platform/clock';
import { noteError } from '@/platform/errorLog';
import { onForeground } from '@/platform/foreground';
import type { ReminderResponse } from '@/platform/notifications/ReminderScheduler';
import { scheduler } from '@/platform/notifications/scheduler';
import { householdStore } from '../bills';
import { isClockBack } from '../clock';
import { databaseStore } from '../database';
import { currentLocale, localeStore } from '../locale';
import { settingsStore } from '../settings';
import type { Rearm } from './handOver';
import { createReminderSync, SYNCED_SETTINGS } from './reminderSync';
import { coverageStore, outcomeStore, permissionStore } from './stores';

const sync = createReminderSync({
  repository,
  scheduler,
  now,
  timeZone,
  bills: () => householdStore.getState().bills,
  settings: settingsStore.getState,
  locale: currentLocale,
  onPermission: permissionStore.setState,
  onCoverage: coverageStore.setState,
  onError: (error) => noteError('reminder sync', error),
});

let wasClockBack = false;

/** It never rejects. */
export async function syncReminders(rearm?: Rearm): Promise<void> {
  // Until the bills are read there seem to be none, and everything would be cancelled.
  if (databaseStore.getState().status !== 'ready') return;
  // A plan made for a wrong date would replace the right one. The first run afterwards makes up for those skipped.
  const owed = wasClockBack ? 'all' : rearm;
  wasClockBack = isClockBack();
  if (!wasClockBack) outcomeStore.setState(await sync(owed));
}

/** Android leaves a notification up after one of its buttons is pressed. It never rejects. */
export const dismiss = (notificationId: string): Promise<void> =>
  scheduler.dismiss(notificationId).catch((error) => noteError('reminder tap', error));

/** Rejects when nothing was stored. The reminder is set by the next sync. */
export async function snoozeUntilTomorrow(billId: string, dueDate: Day): Promise<void> {
  if (isClockBack()) throw new Refusal('clockBack');
  await repository.snoozeUntilTomorrow(billId, dueDate);
}

/** If asking fails the permission stays off, which the banner shows. */
export async function requestPermission(): Promise<void> {
  await scheduler.requestPermission().catch((error) => noteError('notification permission', error));
  await syncReminders();
}

/** Keeps reminders in step with everything that they depend on, and reports taps. */
export function keepRemindersInStep(onResponse: (response: ReminderResponse) => void): () => void {
  const syncNow = (): void => void syncReminders();
  // What a tap changed is drawn first. The clock's changes do not wait, since a hidden page never paints.
  const syncAfterPaint = (): void => void afterPaint(syncNow);
  const stops = [
    householdStore.subscribe(
      (next, last) => (next.bills !== last.bills || next.latestDay !== last.latestDay) && syncAfterPaint(),
    ),
    settingsStore.subscribe(
      (next, last) => SYNCED_SETTINGS.some((name) => next[name] !== last[name]) && syncAfterPaint(),
    ),
    localeStore.subscribe(syncAfterPaint),
    todayStore.subscribe(syncNow),
    timeZoneStore.subscribe(syncNow),
    // Permissions may have changed meanwhile.
    onForeground(() => void syncReminders('soonest')),
    scheduler.listen({ onShown: syncNow, onResponse }),
  ];
  // This launch may follow a force stop, which drops every alarm.
  void syncReminders('all');
  registerBackgroundTasks().catch((error) => noteError('background registration', error));
  return () => stops.forEach((stop) => stop());
}
