import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anySplit } from '../../../tests/support/splits';
import { addDays, addMonths } from '../calendar/day';
import { axisMaximum } from '../history/spending';
import { apportion, sumOf } from '../money/rounding';
import { breakDown, dayOfNextSplit, findSplitProblem, lacksOnlyTax, scaleAmounts } from './split';

const weights = fc.array(fc.nat(1000), { minLength: 2, maxLength: 20 }).filter((list) => sumOf(list) > 0);

it('makes every column add up, with nothing negative', () => {
  fc.assert(
    fc.property(anySplit, (split) => {
      expect(findSplitProblem(split)).toBeNull();
      const { tip, grand, people } = breakDown(split);
      const column = (name: 'share' | 'tip' | 'total') => sumOf(people.map((person) => person[name]));
      expect([column('share'), column('tip'), column('total')]).toEqual([
        split.subtotal + split.tax,
        tip,
        grand,
      ]);
      expect(
        people
          .flatMap(({ share, tip, total }) => [share, tip, total])
          .filter((value) => value < 0 || !Number.isInteger(value)),
      ).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

it('keeps equal shares within one minor unit, the larger ones first', () => {
  fc.assert(
    fc.property(anySplit, (split) => {
      const totals = breakDown({ ...split, method: 'equal' }).people.map(({ total }) => total);
      expect(totals).toEqual([...totals].sort((a, b) => b - a));
      expect(totals[0] - totals.at(-1)!).toBeLessThanOrEqual(1);
    }),
  );
});

it('spreads the tax over amounts that lack only it, to the last minor unit and taking from nobody', () => {
  fc.assert(
    fc.property(anySplit, fc.integer({ min: 1, max: 1_000_000 }), (any, tax) => {
      const split = { ...any, method: 'custom' as const, subtotal: any.subtotal + any.tax, tax };
      expect(lacksOnlyTax(split)).toBe(true);
      const amounts = scaleAmounts(split, split.subtotal + tax);
      const people = split.people.map((person, index) => ({ ...person, customAmount: amounts[index] }));
      expect(findSplitProblem({ ...split, people })).toBeNull();
      for (const [index, { customAmount }] of split.people.entries())
        expect(
          Math.abs(amounts[index] - customAmount! - (tax * customAmount!) / split.subtotal),
        ).toBeLessThan(1);
    }),
  );
});

it('rounds chart percentages to a sum of 100, each within one of its true value', () => {
  fc.assert(
    fc.property(weights, (list) => {
      const percents = apportion(100, list);
      expect(sumOf(percents)).toBe(100);
      expect(
        Math.max(...percents.map((percent, index) => Math.abs(percent - (100 * list[index]) / sumOf(list)))),
      ).toBeLessThan(1);
    }),
  );
});

it('tops a chart axis with a round amount', () => {
  expect([axisMaximum(0, 'USD'), axisMaximum(487_312, 'USD'), axisMaximum(1001, 'JPY')]).toEqual([
    200, 600_000, 2000,
  ]);
});

it('keeps its day of the month when it is used again month after month', () => {
  expect(dayOfNextSplit('2027-02-28', ['2027-01-31'])).toBe('2027-03-31');
  expect(dayOfNextSplit('2027-02-28', [])).toBe('2027-03-28');
  fc.assert(
    fc.property(fc.nat(1500), (offset) => {
      const days = [addDays('2027-01-01', offset)];
      for (let month = 1; month <= 14; month++) {
        days.push(dayOfNextSplit(days[month - 1], days));
        expect(days[month]).toBe(addMonths(days[0], month));
      }
    }),
  );
});
