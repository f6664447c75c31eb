import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anySplit, splitAmong } from '../../../tests/support/splits';
import { sumOf } from '../money/rounding';
import {
  deleteSplit,
  editSplit,
  renamedWithRepayments,
  repayDebt,
  setPayer,
  toggleTick,
  type SplitRule,
} from './changes';
import { debtsOf, debtsRaised, sharesOf } from './debts';
import { nameKey } from './names';
import { partiesOf, partyOf } from './parties';
import type { SplitBook } from './repayment';
import { breakDown, type Split } from './split';

let lastId = 0;
const CONTEXT = {
  today: '2027-03-10',
  timestamp: '2027-03-10T12:00:00.000Z',
  newId: () => `r${(lastId += 1)}`,
};

const after = (book: SplitBook, ...rules: SplitRule[]) =>
  rules.reduce((last, rule) => rule(last, CONTEXT), book);

/** Oldest first, with the ids s0, s1 and so on. */
const bookOf = (...splits: Split[]): SplitBook => ({
  splits: splits.map((split, index) => ({ ...split, id: `s${index}` })).reverse(),
  repayments: [],
});

const worded = (debts: ReturnType<typeof debtsOf>) =>
  debts.map(
    ({ from, to, amount }) =>
      `${from.name || from.seat!.position} > ${to.name || to.seat!.position} ${amount}`,
  );
const owed = (book: SplitBook) => worded(debtsOf(book));

const payFirstDebt: SplitRule = (book, context) =>
  repayDebt(debtsOf(book)[0], debtsOf(book)[0].amount, context.today)(book, context);

const namedSplit = fc
  .tuple(anySplit, fc.shuffledSubarray(['Ada', 'Bo', 'Cy', 'Di', 'Eve'], { minLength: 2 }), fc.nat())
  .map(([{ group, subtotal }, names, payer]) =>
    splitAmong(names, { group, subtotal, paidBy: payer % names.length }),
  );

/** With some people ticked, and some transfers paid in part. */
const anyBook = (split = fc.oneof(anySplit, namedSplit)) =>
  fc
    .tuple(
      fc.array(split, { minLength: 1, maxLength: 8 }),
      fc.array(fc.tuple(fc.boolean(), fc.nat(), fc.nat()), { maxLength: 5 }),
    )
    .map(([splits, steps]) =>
      steps.reduce(
        (book, [isTick, which, part]) => {
          const debt = debtsOf(book)[which % debtsOf(book).length];
          return isTick || !debt
            ? after(book, toggleTick(`s${which % splits.length}`, part % 3))
            : after(book, repayDebt(debt, 1 + (part % debt.amount), CONTEXT.today));
        },
        bookOf(...splits),
      ),
    );

describe('whatever was split and paid back', () => {
  it('the transfers bring every balance to zero, in each group and currency', () => {
    fc.assert(
      fc.property(anyBook(), (book) => {
        const balances = new Map<string, number>();
        function move({ group, currency }, giver: string, taker: string, amount: number) {
          const pool = `${nameKey(group)} ${currency} `;
          balances.set(pool + giver, (balances.get(pool + giver) ?? 0) + amount);
          balances.set(pool + taker, (balances.get(pool + taker) ?? 0) - amount);
        }
        for (const split of book.splits.filter(({ paidBy }) => paidBy !== null))
          for (const [position, { total }] of breakDown(split).people.entries())
            move(split, partiesOf(split)[split.paidBy!].key, partiesOf(split)[position].key, total);
        for (const each of book.repayments) {
          const split = book.splits.find(({ id }) => id === each.splitId);
          move(each, partyOf(each, 'from', split).key, partyOf(each, 'to', split).key, each.amount);
        }
        expect(sumOf([...balances.values()])).toBe(0);
        for (const debt of debtsOf(book)) {
          expect(debt.amount).toBeGreaterThan(0);
          move(debt, debt.from.key, debt.to.key, debt.amount);
        }
        expect([...balances].filter(([, balance]) => balance !== 0)).toEqual([]);
      }),
      { numRuns: 300 },
    );
  });

  it('paying one transfer, in whole or part, changes no other', () => {
    const amountsOf = (book: SplitBook) =>
      Object.fromEntries(debtsOf(book).map(({ key, amount }) => [key, amount]));
    fc.assert(
      fc.property(anyBook(), fc.nat(), fc.option(fc.nat(), { freq: 2 }), (book, which, part) => {
        const debt = debtsOf(book)[which % debtsOf(book).length];
        fc.pre(debt !== undefined);
        const amount = part === null ? debt.amount : 1 + (part % debt.amount);
        expect(amountsOf(after(book, repayDebt(debt, amount, CONTEXT.today)))).toEqual({
          ...amountsOf(book),
          [debt.key]: debt.amount - amount || undefined,
        });
      }),
      { numRuns: 300 },
    );
  });

  it('a group needs fewer transfers than it has people, and nobody both pays and is paid', () => {
    fc.assert(
      fc.property(anyBook(namedSplit.map((split) => ({ ...split, group: 'Trip' }))), (book) => {
        const debts = debtsOf(book);
        const people = new Set(book.splits.flatMap(partiesOf).map(({ key }) => key));
        expect(debts.length).toBeLessThan(people.size);
        expect(debts.filter(({ from }) => debts.some(({ to }) => to.key === from.key))).toEqual([]);
      }),
    );
  });

  it('no edit changes an amount paid back, and one that changes nothing changes no debt', () => {
    const amountsOf = ({ repayments }: SplitBook) =>
      repayments.map(({ id, amount, currency }) => [id, amount, currency]);
    fc.assert(
      fc.property(anyBook(), anySplit, (book, { id: _, ...terms }) => {
        const [split] = book.splits;
        const origins = terms.people.map((__, position) => (position < split.people.length ? position : -1));
        expect(amountsOf(after(book, editSplit(split.id, terms, origins)))).toEqual(amountsOf(book));
        expect(owed(after(book, editSplit(split.id, split, [...split.people.keys()])))).toEqual(owed(book));
      }),
    );
  });
});

it('joins a name across splits, nets two people, and keeps currencies apart', () => {
  const book = bookOf(
    splitAmong(['Ada', 'Bo Li', 'Cy']),
    splitAmong(['ada', 'bo  li'], { subtotal: 4000 }),
    splitAmong(['Ada', 'Bo Li'], { currency: 'EUR' }),
    splitAmong(['Ada', 'Bo Li'], { paidBy: 1, subtotal: 1000 }),
    splitAmong(['Ada', 'Bo Li'], { paidBy: null }),
  );
  expect(owed(book)).toEqual(['Bo Li > Ada 2500', 'Bo Li > Ada 1000', 'Cy > Ada 1000']);
});

it.each([[['Ada', '']], [['', 'Bo']], [['Sam', 'Sam']]])('never joins %j across splits', (names) => {
  expect(owed(bookOf(splitAmong(names), splitAmong(names)))).toHaveLength(2);
});

describe('a tick', () => {
  it('is for nobody but those who owe, and is taken back by a second', () => {
    const book = bookOf(splitAmong(['Ada', 'Bo']), splitAmong(['Ada', 'Cy'], { paidBy: null }));
    expect(after(book, toggleTick('s0', 0), toggleTick('s1', 1))).toEqual(book);
    expect(owed(after(book, toggleTick('s0', 1)))).toEqual([]);
    expect(after(book, toggleTick('s0', 1), toggleTick('s0', 1))).toEqual(book);
  });

  it('records what is owed after netting if that is less, and stays ticked as new splits come', () => {
    const [rent, taxi] = [splitAmong(['Ada', 'Bo']), splitAmong(['Ada', 'Bo'], { paidBy: 1, subtotal: 600 })];
    const { repayments } = after(bookOf(rent, taxi), toggleTick('s0', 1));
    expect(repayments).toMatchObject([{ from: 'Bo', to: 'Ada', amount: 700 }]);
    const later = { ...bookOf(rent, taxi, rent), repayments };
    expect(['s0', 's1', 's2'].map((id) => sharesOf(later, id)[0].stillOwed)).toEqual([0, 0, 1000]);
  });
});

describe('an edit', () => {
  const edit = (names: string[], origins: number[], changes: Partial<Split> = {}, id = 's0') =>
    editSplit(id, splitAmong(names, { id, ...changes }), origins);
  const ticked = (names: string[]) => after(bookOf(splitAmong(names)), toggleTick('s0', 1));
  const flat = ticked(['Ada', 'Bo', 'Cy']);

  it('shows any difference as owed, one way or the other', () => {
    const total = (subtotal: number) => owed(after(flat, edit(['Ada', 'Bo', 'Cy'], [0, 1, 2], { subtotal })));
    expect(total(3090)).toEqual(['Bo > Ada 30', 'Cy > Ada 1030']);
    expect(total(2940)).toEqual(['Ada > Bo 20', 'Cy > Ada 980']);
    expect(owed(after(flat, setPayer('s0', null)))).toEqual(['Ada > Bo 1000']);
  });

  it('keeps money paid back with the same person under a new name, and from a newcomer', () => {
    const names = ['Ada', 'Eve', 'Cyril'];
    expect(renamedWithRepayments(flat, flat.splits[0], splitAmong(names), [0, 1, 2])).toEqual([1]);
    expect(owed(after(flat, edit(names, [0, 1, 2])))).toEqual(['Cyril > Ada 1000']);
    expect(owed(after(flat, edit(names, [0, -1, 2])))).toEqual([
      'Eve > Ada 1000',
      'Cyril > Ada 1000',
      'Ada > Bo 1000',
    ]);
  });

  it('follows unnamed people as they move, leave and are named', () => {
    const book = ticked(['', '', '']);
    expect(owed(after(book, edit(['', '', 'Bo'], [0, 2, 1])))).toEqual(['1 > 0 1000']);
    const left = after(book, edit(['', ''], [0, 2]));
    expect(owed(left)).toEqual(['1 > 0 1000', '0 > 2 1000']);
    expect(owed(after(left, edit(['', '', ''], [0, 1, -1])))).toEqual([
      '1 > 0 1000',
      '2 > 0 1000',
      '0 > 3 1000',
    ]);
  });

  it('renames a person in all the splits that one transfer paid for', () => {
    const book = after(bookOf(splitAmong(['Ada', 'Bo']), splitAmong(['Ada', 'Bo'])), payFirstDebt);
    expect(owed(after(book, edit(['Ada', 'Bob'], [0, 1])))).toEqual([]);
  });

  it('moves a tick to the new group, and leaves a transfer behind as a debt', () => {
    const regroup = edit(['Ada', 'Bo', 'Cy'], [0, 1, 2], { group: 'Flat' });
    expect(debtsRaised(flat, after(flat, regroup))).toEqual([]);
    const paid = after(flat, payFirstDebt);
    expect(worded(debtsRaised(paid, after(paid, regroup)))).toEqual(['Ada > Cy 1000', 'Cy > Ada 1000']);
  });
});

it('deleting a split takes its ticks along, and raises a debt only where something else balanced it', () => {
  const raised = (book: SplitBook) => worded(debtsRaised(book, after(book, deleteSplit('s0'))));
  const rent = splitAmong(['Ada', 'Bo']);
  expect(raised(after(bookOf(rent), toggleTick('s0', 1)))).toEqual([]);
  expect(raised(after(bookOf(rent), payFirstDebt))).toEqual(['Ada > Bo 1000']);
  expect(raised(bookOf(rent, { ...rent, paidBy: 1 }))).toEqual(['Ada > Bo 1000']);
});
