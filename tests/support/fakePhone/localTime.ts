// Zone arithmetic that shares nothing with the app's, so that a fault there cannot hide itself.
// A "wall" is what a local clock reads, held as the milliseconds at which a UTC clock reads the same.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const zones = new Map<string, { names: Intl.DateTimeFormat; offsets: Map<number, number> }>();

function offsetAt(instant: number, timeZone: string) {
  const zone = zones.get(timeZone) ?? {
    names: new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
    offsets: new Map<number, number>(),
  };
  zones.set(timeZone, zone);
  // Clocks change only on a quarter of an hour.
  const quarter = Math.floor(instant / (15 * MINUTE));
  if (!zone.offsets.has(quarter)) {
    const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(zone.names.format(instant)) ?? [];
    zone.offsets.set(quarter, (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE));
  }
  return zone.offsets.get(quarter)!;
}

export const wallAt = (instant: number, timeZone: string) => instant + offsetAt(instant, timeZone);

/** A reading that the clock skips moves forward by the gap. One that it repeats is the first of the two. */
export function instantOfWall(wall: number, timeZone: string) {
  const guesses = [wall - DAY, wall + DAY].map((near) => wall - offsetAt(near, timeZone));
  return guesses.find((guess) => wallAt(guess, timeZone) === wall) ?? guesses[0];
}

/** From `YYYY-MM-DD HH:mm`. */
export const instantOf = (local: string, timeZone: string) =>
  instantOfWall(Date.parse(`${local.replace(' ', 'T')}Z`), timeZone);

/** As `YYYY-MM-DD HH:mm`. */
export const localTime = (instant: number, timeZone: string) =>
  new Date(wallAt(instant, timeZone)).toISOString().slice(0, 16).replace('T', ' ');
