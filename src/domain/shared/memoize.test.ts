import { expect, it, vi } from 'vitest';
import { memoize } from './memoize';

it('computes once for each value, and once for each object', () => {
  const compute = vi.fn((key: unknown) => [key]);
  const remembered = memoize(compute);
  const [bill, twin] = [{ id: 1 }, { id: 1 }];
  const keys = ['1', 1, null, bill, twin];
  const first = keys.map((key) => remembered(key));
  keys.forEach((key, index) => expect(remembered(key)).toBe(first[index]));
  expect(compute).toHaveBeenCalledTimes(keys.length);
});

it('starts afresh rather than grow without end', () => {
  const remembered = memoize((key: number) => [key]);
  const first = remembered(0);
  for (let key = 1; key < 50_000; key += 1) remembered(key);
  expect(remembered(0)).not.toBe(first);
  expect(remembered(0)).toEqual(first);
});
