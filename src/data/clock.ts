import type { Day } from '@/domain/calendar/day';
import { hasClockGoneBack } from '@/domain/ledger/clock';
import type { BillChange, LedgerRule } from '@/domain/ledger/ledger';
import { Refusal } from '@/domain/ledger/refusal';
import { applyRules } from './bills';
import type { Database } from './database';
import { contextOf, type Stamps } from './stamps';

export interface ClockRepository {
  /** Remembers today, if it is the latest day that the app has seen. */
  noteToday: () => Promise<void>;
  /** Sets the latest day outright, and applies the rules in the same transaction. */
  setLatestDay: (day: Day, rules: ReadonlyMap<string, LedgerRule>) => Promise<BillChange[]>;
}

const KEEP_LATEST = `INSERT INTO clock VALUES (1, ?)
  ON CONFLICT DO UPDATE SET latest_day = max(latest_day, excluded.latest_day) RETURNING latest_day AS day`;

/** Also gives the database for everything that a person changes, which refuses to write while the date has gone back. */
export function createClock(database: Database, stamps: Stamps): [ClockRepository, guarded: Database] {
  // Only the first write of a day has to look.
  let checkedDay: Day | undefined;

  const write: Database['write'] = async (work) => {
    let day: Day | undefined;
    const result = await database.write(async (sql) => {
      day = stamps.today();
      const latest = day === checkedDay ? day : (await sql.one<{ day: Day }>(KEEP_LATEST, [day])).day;
      if (hasClockGoneBack(latest, day)) throw new Refusal('clockBack');
      return work(sql);
    });
    checkedDay = day;
    return result;
  };

  const repository: ClockRepository = {
    noteToday() {
      checkedDay = undefined;
      return write(async () => undefined);
    },
    setLatestDay: (day, rules) =>
      database.write(async (sql) => {
        checkedDay = undefined;
        await sql.run('REPLACE INTO clock VALUES (1, ?)', [day]);
        return applyRules(sql, rules, contextOf(stamps));
      }),
  };
  return [repository, { ...database, write }];
}
