import { memoize } from '../shared/memoize';
import { dateFormat } from '../text/intl';
import { DAY_MS, fromDayNumber, toDayNumber, type Day } from './day';

/** A time on the wall clock, `HH:mm`. */
export type WallTime = string;

const MINUTE_MS = 60_000;

export const isWallTime = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const toWallTime = (hour: number, minute: number): WallTime =>
  `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;

export const minutesOf = (time: WallTime): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const clockIn = memoize((timeZone: string) =>
  dateFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  }),
);

// Intl rather than Date, because Hermes' Date keeps the old zone until the process restarts.
function readOffset(instant: number, timeZone: string): number {
  // Android names a zone this way when the network gives it only an offset, and Intl rejects the name.
  const [, sign, fixed] = /^GMT([+-])(\d\d:\d\d)$/.exec(timeZone) ?? [];
  if (fixed) return (sign === '-' ? -1 : 1) * minutesOf(fixed) * MINUTE_MS;
  const fields = clockIn(timeZone).format(instant).match(/\d+/g) ?? [];
  const [month = NaN, day, year = NaN, hour = NaN, minute] = fields.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

/** No zone changes its clocks twice within this time, so the same offset at both ends holds all through it. */
const STEADY_MS = 6 * DAY_MS;

const knownOffsets = memoize((timeZone: string) =>
  memoize((instant: number) => readOffset(instant, timeZone)),
);

/** Asks Intl seldom, as on Android each answer is a call into Java. */
function offsetAt(instant: number, timeZone: string): number {
  const known = knownOffsets(timeZone);
  const start = Math.floor(instant / STEADY_MS) * STEADY_MS;
  return known(start) === known(start + STEADY_MS)
    ? known(start)
    : known(Math.floor(instant / MINUTE_MS) * MINUTE_MS);
}

export function wallClockAt(instant: number, timeZone: string): { day: Day; time: WallTime } {
  const wall = instant + offsetAt(instant, timeZone);
  const minutes = Math.floor((wall % DAY_MS) / MINUTE_MS);
  return {
    day: fromDayNumber(Math.floor(wall / DAY_MS)),
    time: toWallTime(Math.floor(minutes / 60), minutes % 60),
  };
}

/** A time that the clock skips moves forward by the gap. A time that it repeats is the first of the two. */
export function instantAt(day: Day, time: WallTime, timeZone: string): number {
  const dayNumber = toDayNumber(day);
  const wall = dayNumber * DAY_MS + minutesOf(time) * MINUTE_MS;
  const before = offsetAt((dayNumber - 1) * DAY_MS, timeZone);
  const after = offsetAt((dayNumber + 2) * DAY_MS, timeZone);
  if (before === after || offsetAt(wall - before, timeZone) === before) return wall - before;
  return offsetAt(wall - after, timeZone) === after ? wall - after : wall - before;
}
