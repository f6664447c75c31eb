import { createStore } from 'zustand';
import { minuteStore } from '@/platform/clock';
import { noteError } from '@/platform/errorLog';
import { loadIconFont } from '@/platform/iconFont';
import { scheduler } from '@/platform/notifications/scheduler';
import { holdSplash } from '@/platform/shell';
import { keepUpWithToday } from '@/state/bills';
import { databaseStore, openData } from '@/state/database';
import { loadLocale } from '@/state/locale';
import { defineBackgroundWork } from '@/state/reminders/background';
import { permissionStore } from '@/state/reminders/stores';

/** A phone does not draw text again when its font arrives, so the first screen waits for the icons'. */
export const iconFontSettled = createStore(() => false);

function prepareTheRest(): void {
  void loadLocale();
  minuteStore.subscribe(() => databaseStore.getState().status === 'ready' && keepUpWithToday());
  // The banner is then part of the first frame, and a reminder that comes meanwhile is shown. The first sync reports a failure.
  scheduler.permissionStatus().then(permissionStore.setState, () => undefined);
  void loadIconFont()
    .catch((error) => noteError('icon font', error))
    .then(() => iconFontSettled.setState(true));
}

/** SQLite has a thread of its own. It is started first, and gets ready while the rest of the code is evaluated. */
export function startUp(): void {
  holdSplash();
  void openData();
  // Not on the timer: when Android starts the app with no screen, timers wait for a task, which must exist by then.
  defineBackgroundWork();
  setTimeout(prepareTheRest);
}
