import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sumOf } from '@/domain/money/rounding';
import { rowsBetween } from './rowWindow';

it('takes exactly the rows that reach into the stretch', () => {
  const heights = fc.array(fc.integer({ min: 1, max: 200 }), { maxLength: 30 });
  const [tops, lengths] = [fc.integer({ min: -500, max: 3000 }), fc.integer({ min: 1, max: 1500 })];
  fc.assert(
    fc.property(heights, tops, lengths, (rows, top, length) => {
      const { start, end } = rowsBetween(rows, top, top + length);
      const reaches = (index: number): boolean =>
        sumOf(rows.slice(0, index)) < top + length && sumOf(rows.slice(0, index + 1)) > top;
      expect([...rows.keys()].slice(start, end)).toEqual([...rows.keys()].filter(reaches));
    }),
  );
});
