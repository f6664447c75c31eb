import { createQueue } from '@/domain/shared/queue';
import { describeError } from './errorText';
import { keyValueStorage } from './keyValue';

const KEY = 'errors';
const MAX_ENTRIES = 10;
const SEPARATOR = '\n\n';

export interface ErrorLog {
  /** `where` is a fixed label, such as "reminder sync". Never throws. */
  noteError: (where: string, error: unknown) => void;
  /** Newest first. */
  readErrors: () => Promise<string[]>;
}

const withoutTime = (entry: string): string => entry.slice(entry.indexOf(' '));

/** Entries are held in memory too, because the error to be kept is often that storage has failed. */
export function createErrorLog(
  storage: Pick<typeof keyValueStorage, 'getItem' | 'setItem'>,
  now: () => number,
): ErrorLog {
  const enqueue = createQueue();
  let entries: string[] | undefined;

  const load = async (): Promise<string[]> =>
    (entries ??= (await storage.getItem(KEY).catch(() => null))?.split(SEPARATOR) ?? []);

  async function keep(where: string, error: unknown, at: number): Promise<void> {
    const entry = `${new Date(at).toISOString()} ${where}\n${describeError(error)}`;
    // One that keeps coming back must not push out the others.
    const others = (await load()).filter((other) => withoutTime(other) !== withoutTime(entry));
    entries = [entry, ...others].slice(0, MAX_ENTRIES);
    await storage.setItem(KEY, entries.join(SEPARATOR));
  }

  return {
    noteError: (where, error) => {
      const at = now();
      enqueue(() => keep(where, error, at)).catch(() => undefined);
    },
    readErrors: () => enqueue(load),
  };
}

// eslint-disable-next-line no-restricted-syntax -- platform/clock needs a device, and every layer imports this file.
export const { noteError, readErrors } = createErrorLog(keyValueStorage, () => Date.now());
