import type { Day } from '@/domain/calendar/day';
import type { WriteContext } from '@/domain/ledger/ledger';

/** What a write needs from outside. SQLite's own clock is never used. */
export interface Stamps {
  newId: () => string;
  now: () => number;
  today: () => Day;
}

export const timestamp = ({ now }: Stamps): string => new Date(now()).toISOString();

export const contextOf = (stamps: Stamps): WriteContext => ({
  today: stamps.today(),
  timestamp: timestamp(stamps),
  newId: stamps.newId,
});
