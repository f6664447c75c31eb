import type { ReminderOffset } from '../bill';
import type { Day } from '../day';
import type { Row } from './row';

export interface ImportContext {
  newId: () => string;
  /** ISO 8601, for rows that do not say when they were made. */
  timestamp: string;
  today: Day;
  defaultCurrency: string;
  defaultOffsets: ReminderOffset[];
  /** The categories' names in the app's language, in the order of their ids. */
  categoryNames: string[];
}

/** Tells new rows from those stored already, and refuses two different rows that claim to be one. */
export class Newcomers {
  alreadyStored = 0;
  private readonly seen = new Map<string, string>();

  constructor(private readonly storedKeys: ReadonlySet<string>) {}

  admit(row: Row, keys: string[]): boolean {
    if (keys.some((key) => this.storedKeys.has(key))) {
      this.alreadyStored += 1;
      return false;
    }
    const { content } = row;
    const twin = keys.map((key) => this.seen.get(key)).find(Boolean);
    if (twin !== undefined) return twin === content ? false : row.fail('conflict');
    for (const key of keys) this.seen.set(key, content);
    return true;
  }
}
