import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anySplit, splitAmong } from '../../../tests/support/splits';
import { sumOf } from '../money/rounding';
import { debtsOf, withPaidBack, withPayer, withTerms } from './debts';
import { breakDown } from './split';

const anySplits = fc
  .array(anySplit, { maxLength: 8 })
  .map((splits) => splits.map((split, index) => ({ ...split, id: `split-${index}` })));

it('adds up to the unsettled shares in every currency, counting each share once and for its own people', () => {
  fc.assert(
    fc.property(anySplits, (splits) => {
      const unsettled = splits.flatMap((split) =>
        breakDown(split)
          .people.map(({ total }, position) => ({ split, position, total }))
          .filter(({ position }) => split.paidBy !== null && split.paidBy !== position)
          .filter(({ position, total }) => total > 0 && !split.people[position].hasPaidBack),
      );
      const totalOf = new Map(
        unsettled.map(({ split, position, total }) => [`${split.id} ${position}`, total]),
      );
      const counted: string[] = [];
      for (const { amount, currency, shares } of debtsOf(splits)) {
        const keys = shares.map(({ split, position }) => `${split.id} ${position}`);
        counted.push(...keys);
        expect(amount).toBe(sumOf(keys.map((key) => totalOf.get(key)!)));
        const parties = shares.map(({ split, position }) =>
          [split.currency, split.people[position].name, split.people[split.paidBy!].name]
            .join()
            .toLowerCase(),
        );
        expect([new Set(parties).size, shares[0].split.currency]).toEqual([1, currency]);
      }
      expect(counted.sort()).toEqual([...totalOf.keys()].sort());
    }),
    { numRuns: 300 },
  );
});

const owed = (...splits: ReturnType<typeof splitAmong>[]) =>
  debtsOf(splits.map((split, index) => ({ ...split, id: `split-${index}` }))).map(
    ({ shares: [{ split, position }], amount, currency }) =>
      `${split.people[position].name} > ${split.people[split.paidBy!].name} ${amount} ${currency}`,
  );

it('joins a name across splits, keeps currencies and payers apart, and sets nothing off', () => {
  expect(
    owed(
      splitAmong(['Ada', 'Bo Li', 'Cy']),
      splitAmong(['ada', 'bo  li']),
      splitAmong(['Ada', 'Bo Li'], { currency: 'EUR' }),
      splitAmong(['Ada', 'Bo Li'], { paidBy: 1 }),
      splitAmong(['Ada', 'Bo Li'], { paidBy: null }),
    ),
  ).toEqual(['Bo Li > Ada 2000 USD', 'Bo Li > Ada 1000 EUR', 'Cy > Ada 1000 USD', 'Ada > Bo Li 1000 USD']);
});

it.each([[['Ada', '']], [['', 'Bo']], [['Sam', 'Sam']]])('never joins %j across splits', (names) => {
  expect(owed(splitAmong(names), splitAmong(names))).toHaveLength(2);
});

it('ticks neither the payer, nor anyone while there is none', () => {
  const ticked = withPaidBack(withPaidBack(splitAmong(['Ada', 'Bo', 'Cy']), 1), 2);
  const ticks = (split: typeof ticked) => split.people.map(({ hasPaidBack }) => hasPaidBack);
  expect(ticks(withPaidBack(ticked, 0))).toEqual([false, true, true]);
  expect(ticks(withPaidBack(ticked, 1))).toEqual([false, false, true]);
  expect(ticks(withPayer(ticked, 1))).toEqual([false, false, true]);
  expect(ticks(withPayer(ticked, null))).toEqual([false, false, false]);
});

it('keeps the payer and the ticks with their people through an edit', () => {
  const saved = withPaidBack(splitAmong(['Ada', 'Bo', 'Cy', 'Di'], { paidBy: 1 }), 2);
  const edit = (names: string[], origins: number[]) => {
    const { paidBy, people } = withTerms(saved, splitAmong(names), origins);
    return [paidBy, people.filter(({ hasPaidBack }) => hasPaidBack).map(({ name }) => name)];
  };
  expect(edit(['Bo', 'Cyril', 'Di'], [1, 2, 3])).toEqual([0, ['Cyril']]);
  expect(edit(['Ada', 'Bo', 'Eve'], [0, 1, -1])).toEqual([1, []]);
  expect(edit(['Ada', 'Cy', 'Eve'], [0, 2, -1])).toEqual([null, []]);
});
