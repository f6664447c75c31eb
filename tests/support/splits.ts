import fc from 'fast-check';
import { apportion, sumOf } from '@/domain/money/rounding';
import { PERSON_DEFAULTS } from '@/domain/records/personFields';
import { SPLIT_DEFAULTS } from '@/domain/records/splitFields';
import { SPLIT_METHODS, type Split } from '@/domain/splits/split';

/** 10.00 each, paid by the first. */
export const splitAmong = (names: string[], changes: Partial<Split> = {}): Split => ({
  ...SPLIT_DEFAULTS,
  id: 'split',
  currency: 'USD',
  subtotal: 1000 * names.length,
  method: 'equal',
  people: names.map((name) => ({ ...PERSON_DEFAULTS, name })),
  paidBy: 0,
  createdAt: '2027-03-01T12:00:00.000Z',
  ...changes,
});

const person = fc.record({
  name: fc.constantFrom('', 'Ada', 'ada', 'Bo', 'Cy', 'علي', 'Person 3'),
  weight: fc.nat(1000),
});

export const anySplit: fc.Arbitrary<Split> = fc
  .record({
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
    subtotal: fc.oneof(fc.integer({ min: 1, max: 50 }), fc.integer({ min: 1, max: 10_000_000_000 })),
    tax: fc.nat(1_000_000),
    tipBasisPoints: fc.nat(10_000),
    tipOnPreTax: fc.boolean(),
    method: fc.constantFrom(...SPLIT_METHODS),
    people: fc
      .oneof(
        fc.array(person, { minLength: 2, maxLength: 3 }),
        fc.array(person, { minLength: 2, maxLength: 20 }),
      )
      .filter((people) => sumOf(people.map(({ weight }) => weight)) > 0),
    group: fc.constantFrom('', 'Flat', 'flat', 'Trip'),
    slack: fc.constantFrom(-1, 0, 1),
    payer: fc.option(fc.nat()),
  })
  .map(({ people, slack, payer, ...terms }) => {
    const weights = people.map(({ weight }) => weight);
    const [percents, amounts] = [
      apportion(10_000 + slack, weights),
      apportion(terms.subtotal + terms.tax, weights),
    ];
    return splitAmong([], {
      ...terms,
      paidBy: payer === null ? null : payer % people.length,
      people: people.map(({ name }, index) => ({
        ...PERSON_DEFAULTS,
        name,
        basisPoints: percents[index],
        customAmount: amounts[index],
      })),
    });
  });
