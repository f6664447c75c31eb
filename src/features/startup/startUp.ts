import { loadIconFont } from '@/components/Icon';
import { loadLocale } from '@/state/locale';
import { minuteStore } from '@/platform/clock';
import { keepUpWithToday } from '@/state/bills';
import { databaseStore, openData } from '@/state/database';
import { scheduler } from '@/platform/notifications/scheduler';
import { holdSplash } from '@/platform/shell';
import { permissionStore } from '../reminders/reminderState';

function prepareTheRest(): void {
  void loadLocale();
  minuteStore.subscribe(() => databaseStore.getState().status === 'ready' && keepUpWithToday());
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
