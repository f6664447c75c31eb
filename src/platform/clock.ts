import { getCalendars } from 'expo-localization';
import { createStore, useStore } from 'zustand';
import { earlierOf, FIRST_DAY, LAST_DAY, laterOf, type Day } from '@/domain/calendar/day';
import { wallClockAt } from '@/domain/calendar/zone';
import { onForeground } from './foreground';

const MINUTE_MS = 60_000;

export const now = (): number => Date.now();

/** Asked of the system each time, because Date keeps the old zone until the process restarts. */
export const timeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

/** A phone that has lost the time may start before 1970, and nothing may be stored with such a day. */
export const today = (): Day => earlierOf(laterOf(wallClockAt(now(), timeZone()).day, FIRST_DAY), LAST_DAY);

export const todayStore = createStore(() => today());
export const timeZoneStore = createStore(() => timeZone());

/** Changes on each minute, and on return to the app. */
export const minuteStore = createStore(() => now());

export const useToday = (): Day => useStore(todayStore);

/** The time, as of the start of this minute at the earliest. */
export const useMinute = (): number => useStore(minuteStore);

/** Keeps the stores current. Midnight and a new zone are noticed on the minute, and on return to the app. */
export function followClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (now() % MINUTE_MS));
    timeZoneStore.setState(timeZone());
    todayStore.setState(today());
    minuteStore.setState(now());
  };
  tick();
  const stopListening = onForeground(tick);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
