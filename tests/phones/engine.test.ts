import { runInContext } from 'node:vm';
import { expect, test } from 'vitest';
import { createRealm } from './support/runtime/realm';

const typeOf = (code: string) => runInContext(`typeof ${code}`, createRealm({ now: () => 0 } as never));

test.each([
  '[].toSorted',
  'new Uint8Array().toReversed',
  'Object.groupBy',
  '[].values().map',
  'FinalizationRegistry',
])('the engine lacks %s, as Hermes does', (code) => expect(typeOf(code)).toBe('undefined'));

test.each(['[].toReversed', '[].findLast', '[].values()[Symbol.iterator]', 'WeakRef'])('it has %s', (code) =>
  expect(typeOf(code)).toBe('function'),
);
