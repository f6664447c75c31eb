import { repository } from '@/data/appRepository';
import { settingsStore } from '@/state/settings';
import { currentLocale, localeStore } from '@/state/locale';
import { now, timeZone, timeZoneStore, todayStore } from '@/platform/clock';
import { onForeground } from '@/platform/foreground';
import { scheduler } from '@/platform/notifications/scheduler';
import { householdStore } from '@/state/bills';
import { outcomeStore, permissionStore } from './reminderState';
import { createReminderSync } from './reminderSync';
import { respond, type OpenBill } from './responses';

const sync = createReminderSync({
  repository,
  scheduler,
  now,
  timeZone,
  settings: settingsStore.getState,
  locale: currentLocale,
  onPermission: permissionStore.setState,
});

export const syncReminders = async (options?: { rearm: boolean }): Promise<void> =>
  outcomeStore.setState(await sync(options));

/** Keeps reminders in step with everything that they depend on, and acts on taps. */
export function followReminders(openBill: OpenBill): () => void {
  const onChange = (): void => void syncReminders();
  const stops = [
    ...[householdStore, settingsStore, localeStore, todayStore, timeZoneStore].map((store) =>
      store.subscribe(onChange),
    ),
    // Permissions may have changed meanwhile, and an alarm becomes exact only when it is set again.
    onForeground(() => void syncReminders({ rearm: true })),
    scheduler.listen({ onShown: onChange, onResponse: (response) => void respond(response, openBill) }),
  ];
  onChange();
  return () => stops.forEach((stop) => stop());
}
