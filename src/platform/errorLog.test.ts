import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createErrorLog, noteError, readErrors } from './errorLog';
import { describeError } from './errorText';

const NOON = Date.UTC(2027, 0, 6, 12);

function createStorage() {
  const items = new Map<string, string>();
  return {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
  };
}

describe('the log', () => {
  test('keeps the last ten errors across a restart, newest first', async () => {
    const storage = createStorage();
    const log = createErrorLog(storage, () => NOON);
    for (let step = 1; step <= 12; step += 1) log.noteError(`step ${step}`, 'failed');
    await log.readErrors();

    const kept = await createErrorLog(storage, () => NOON).readErrors();
    expect(kept).toHaveLength(10);
    expect(kept[0]).toBe('2027-01-06T12:00:00.000Z step 12\nstring');
    expect(kept[9]).toContain('step 3');
  });

  test('keeps an error that repeats once, at its latest time', async () => {
    let time = NOON;
    const log = createErrorLog(createStorage(), () => (time += 1000));
    log.noteError('write', 'failed');
    for (let run = 0; run < 20; run += 1) log.noteError('sync', 'failed');
    expect(await log.readErrors()).toEqual([
      '2027-01-06T12:00:21.000Z sync\nstring',
      '2027-01-06T12:00:01.000Z write\nstring',
    ]);
  });

  test('still has the errors when there is no storage, as here in Node', async () => {
    noteError('write', new Error('database or disk is full'));
    noteError('odd', Object.create(null));
    expect((await readErrors()).at(-1)).toContain('write\nError: database or disk is full');
  });
});

describe('an error’s description', () => {
  test('names its kind, its known phrases and its cause', () => {
    const cause = Object.assign(new Error('Error code 19: UNIQUE constraint failed: bills.id'), {
      code: 'ERR_INTERNAL_SQLITE_ERROR',
    });
    const text = describeError(Object.assign(new Error('x', { cause }), { problem: 'migrationFailed' }));
    expect(text).toMatch(/^Error migrationFailed\n {2}at /);
    expect(text).toContain('caused by Error ERR_INTERNAL_SQLITE_ERROR: UNIQUE constraint\n');
  });

  test.each([
    'TypeError: oops\n    at save (address at index.android.bundle:1:2345)\n    at forEach (native)',
    'TypeError: oops\n    at async save (http://localhost:8081/index.js:1:2345)',
    'save@http://localhost:8081/index.js:1:2345',
  ])('has the place that it was thrown from: %j', (stack) => {
    expect(describeError(Object.assign(new TypeError('oops'), { stack }))).toBe(
      'TypeError\n  at save:1:2345',
    );
  });

  // Hermes' messages are those of its source.
  test.each([
    [() => [...(1 as never)], 'is not iterable', 'iterator method is not callable', 'iterator method'],
    [() => new Date(NaN).toISOString(), 'Invalid time', 'Date value out of bounds', 'Date value'],
    [() => Object.keys(null as never), 'null to object', 'Cannot convert null value to object', 'null value'],
    [() => 'a'.repeat(2 ** 31), 'string length', 'String.prototype.repeat result exceeds limit', 'exceeds'],
    [() => new Function('rent')(), 'is not defined', "Property 'rent' doesn't exist", "doesn't exist"],
  ])('names fault %# in the words of V8 and of Hermes', (fail, inV8, hermesMessage, inHermes) => {
    expect.assertions(2);
    try {
      fail();
    } catch (error) {
      expect(describeError(error)).toContain(inV8);
    }
    expect(describeError(new Error(hermesMessage))).toContain(inHermes);
  });

  test('holds nothing of a name or an amount, however the error carries them', () => {
    const describeAll = (text: string): string[] => {
      const error = new Error(text, { cause: text });
      error.stack = `Error: ${text}\n    at save (index.js:1:2)`;
      return [error, text, { name: text, reason: text }].map((thrown) => describeError(thrown));
    };
    const text = fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 8 }),
      fc.constantFrom('iCloud', '120000', 'note\n    at Netflix (home:12:99)', 'Netflix@home:12:99'),
    );
    fc.assert(fc.property(text, (own) => void expect(describeAll(own)).toEqual(describeAll('Rent'))));
  });
});
