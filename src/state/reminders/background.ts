import { defineBackgroundTasks } from '@/platform/background';
import { keepUpWithToday } from '../bills';
import { databaseStore, openData } from '../database';
import { followDeviceLocale, loadLocale, localeStore } from '../locale';
import { syncReminders } from './commands';
import { actInBackground } from './responses';

/** A task shares the app's process, and so its one connection and queue, whether or not a screen was ever drawn. */
async function wakeUp(): Promise<void> {
  if (localeStore.getState()) followDeviceLocale();
  else await loadLocale();
  // Either records the autopay that has come due.
  await (databaseStore.getState().status === 'ready' ? keepUpWithToday() : openData());
}

/** Part of every start. What the tasks need is loaded only when one runs. */
export function defineBackgroundWork(): void {
  defineBackgroundTasks({
    onRun: () => wakeUp().then(() => syncReminders('soonest')),
    onButton: (response) => wakeUp().then(() => actInBackground(response)),
  });
}
