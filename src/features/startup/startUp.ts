import { loadIconFont } from '@/components/Icon';
import { repository } from '@/data/appRepository';
import { OpenFailure, type OpenProblem } from '@/data/database';
import { loadLocale } from '@/state/locale';
import { todayStore } from '@/platform/clock';
import { scheduler } from '@/platform/notifications/scheduler';
import { holdSplash } from '@/platform/shell';
import { createStore } from 'zustand';
import { dashboardRead } from '../dashboard/dashboardRead';
import { permissionStore } from '../reminders/reminderState';
import { queryClient } from '@/state/queryClient';

export const startUpStore = createStore<'starting' | 'ready' | OpenProblem>(() => 'starting');

/** The first screen's data is read here too, so that it is drawn once, filled. */
export async function openData(): Promise<void> {
  try {
    await repository.open();
    await queryClient.prefetchQuery(dashboardRead(todayStore.getState()));
    startUpStore.setState('ready');
  } catch (error) {
    startUpStore.setState(error instanceof OpenFailure ? error.problem : 'unreadable');
  }
}

function prepareTheRest(): void {
  void loadLocale();
  // The banner is then part of the first frame, and a reminder that comes meanwhile is shown. The first sync reports a failure.
  scheduler.permissionStatus().then(permissionStore.setState, () => undefined);
  // Each icon asks for the font again if this fails.
  loadIconFont().catch(() => undefined);
}

/** SQLite has a thread of its own. It is started first, and gets ready while the rest of the code is evaluated. */
export function startUp(): void {
  holdSplash();
  void openData();
  setTimeout(prepareTheRest);
}
