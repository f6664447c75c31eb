import type { Day } from '@/domain/day';

/** What a write needs from outside. SQLite's own clock is never used. */
export interface Stamps {
  newId: () => string;
  now: () => number;
  today: () => Day;
}

export const timestamp = ({ now }: Stamps): string => new Date(now()).toISOString();
