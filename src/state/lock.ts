import { createStore } from 'zustand';
import { now } from '@/platform/clock';
import { noteError } from '@/platform/errorLog';
import { checkOwner, onPresence, type Presence } from '@/platform/lock';
import { currentLocale } from './locale';
import { settingsStore } from './settings';

const MS_AWAY_BEFORE_LOCKING = 60_000;

interface LockState {
  /** The owner has shown who they are since the launch, or since they were last away for long. */
  isOpen: boolean;
  /** The system's prompt is up. It can take the app out of the foreground, which is not leaving. */
  isAsking: boolean;
  isObscured: boolean;
  leftAt: number | null;
}

export const lockStore = createStore<LockState>(() => ({
  isOpen: false,
  isAsking: false,
  isObscured: false,
  leftAt: null,
}));

/** A clock that has been set back does not keep the app open. */
const wasAwayLong = ({ leftAt }: LockState): boolean =>
  leftAt !== null && (now() < leftAt || now() - leftAt >= MS_AWAY_BEFORE_LOCKING);

// A notification's tap can arrive before the news that the app is back, so this goes by the time.
function isLocked(): boolean {
  const state = lockStore.getState();
  return settingsStore.getState().appLock && (!state.isOpen || wasAwayLong(state));
}

/** Shows the system's prompt. With no passcode on the phone the app opens, so that it never locks its owner out. */
export async function unlock(): Promise<Awaited<ReturnType<typeof checkOwner>>> {
  if (lockStore.getState().isAsking) return 'refused';
  const { t } = currentLocale();
  lockStore.setState({ isAsking: true });
  const result = await checkOwner(t('lock.unlock'), t('common.cancel')).catch((error: unknown) => {
    noteError('lock', error);
    return 'refused' as const;
  });
  lockStore.setState({ isAsking: false, ...(result !== 'refused' && { isOpen: true, leftAt: null }) });
  return result;
}

function notePresence(presence: Presence): void {
  const state = lockStore.getState();
  if (presence !== 'present') {
    const leftAt = presence === 'away' && !state.isAsking ? (state.leftAt ?? now()) : state.leftAt;
    return lockStore.setState({ isObscured: true, leftAt });
  }
  lockStore.setState({ isObscured: false, isOpen: state.isOpen && !wasAwayLong(state), leftAt: null });
  if (state.leftAt !== null && isLocked()) void unlock();
}

/** While the lock is switched on: asks now if need be, and again after a minute away. */
export function followLock(): () => void {
  if (isLocked()) void unlock();
  return onPresence(notePresence);
}

/** False if the app is left while still locked, so that a stranger's tap is not carried out when the owner next opens it. */
export function whenUnlocked(): Promise<boolean> {
  if (!isLocked()) return Promise.resolve(true);
  return new Promise((resolve) => {
    const stop = lockStore.subscribe(({ leftAt }, before) => {
      const hasLeft = leftAt !== null && before.leftAt === null;
      if (isLocked() && !hasLeft) return;
      stop();
      resolve(!isLocked());
    });
  });
}
