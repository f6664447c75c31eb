import { FIRST_DAY, type Day } from '../calendar/day';
import type { WriteContext } from '../ledger/ledger';
import { REPAYMENT_DEFAULTS } from '../records/repaymentFields';
import { isSameValue } from '../shared/sameValue';
import { debtsOf, sharesOf, type Debt } from './debts';
import { isInGroupOf, nameKey, payToOf } from './names';
import { partiesOf, partyOf, SIDES, type Party } from './parties';
import type { Repayment, SplitBook } from './repayment';
import type { Split, SplitInput } from './split';

// Everything that a person can do to saved splits and repayments. Previews run the same rules as writes.

/** Leaves the records that it does not change as the same objects. */
export type SplitRule = (book: SplitBook, context: WriteContext) => SplitBook;

/** What a rule did. A changed record is in both. */
export interface SplitChange {
  removed: SplitBook;
  added: SplitBook;
}

/** What a rule would make of the book. */
export const preview = (book: SplitBook, rule: SplitRule): SplitBook =>
  rule(book, { today: FIRST_DAY, timestamp: '', newId: () => '' });

export const findSplit = ({ splits }: SplitBook, id: string | null | undefined): Split | undefined =>
  splits.find((split) => split.id === id);

type NewRepayment = Pick<Repayment, 'from' | 'to' | 'amount' | 'currency' | 'group'> & Partial<Repayment>;

export const addRepayment =
  (entry: NewRepayment): SplitRule =>
  (book, { newId, today, timestamp }) => ({
    ...book,
    repayments: [
      { ...REPAYMENT_DEFAULTS, paidOn: today, ...entry, id: newId(), createdAt: timestamp },
      ...book.repayments,
    ],
  });

const removeRepayments = (book: SplitBook, isRemoved: (repayment: Repayment) => boolean): SplitBook => ({
  ...book,
  repayments: book.repayments.filter((repayment) => !isRemoved(repayment)),
});

export const deleteRepayment =
  (id: string): SplitRule =>
  (book) =>
    removeRepayments(book, (repayment) => repayment.id === id);

/** Pays a transfer in whole or part. Does nothing if it is no longer owed, so nothing is paid twice. */
export const repayDebt =
  ({ key }: Pick<Debt, 'key'>, amount: number, paidOn: Day): SplitRule =>
  (book, context) => {
    const debt = debtsOf(book).find((each) => each.key === key);
    if (!debt) return book;
    const { from, to, currency, group } = debt;
    return addRepayment({
      from: from.name,
      to: to.name,
      amount,
      currency,
      group,
      paidOn,
      splitId: (from.seat ?? to.seat)?.splitId ?? null,
      fromPosition: from.seat?.position ?? null,
      toPosition: to.seat?.position ?? null,
    })(book, context);
  };

/** Ticks a person, or takes their tick back if nothing is left of their share. */
export const toggleTick =
  (splitId: string, position: number): SplitRule =>
  (book, context) => {
    const share = sharesOf(book, splitId).find((each) => each.position === position);
    if (!share) return book;
    const { split } = share;
    const [from, to] = [partiesOf(split)[position], partiesOf(split)[split.paidBy ?? -1]];
    if (!from || !to) return book;
    const { currency, group } = split;
    if (share.stillOwed === 0)
      return removeRepayments(
        book,
        (each) =>
          each.splitId === splitId &&
          each.currency === currency &&
          partyOf(each, 'from', split).key === from.key &&
          partyOf(each, 'to', split).key === to.key,
      );
    const parties = { from: from.name, fromPosition: position, to: to.name, toPosition: split.paidBy };
    return addRepayment({ ...parties, amount: share.toTick, currency, group, splitId })(book, context);
  };

export const deleteSplit =
  (id: string): SplitRule =>
  (book) => ({
    ...removeRepayments(book, ({ splitId }) => splitId === id),
    splits: book.splits.filter((split) => split.id !== id),
  });

export const setPayer =
  (id: string, paidBy: number | null): SplitRule =>
  (book, { timestamp }) => ({
    ...book,
    splits: book.splits.map((split) => {
      if (split.id !== id || split.paidBy === paidBy) return split;
      const payTo = payToOf(book.splits, split.people[paidBy ?? -1]?.name ?? '');
      return { ...split, paidBy, payTo, updatedAt: timestamp };
    }),
  });

/** Whether a repayment that was made on no split, or on this one, is from or to this person of the split. */
function involves(repayment: Repayment, split: Split, party: Party): boolean {
  const bears = repayment.splitId === null ? isInGroupOf(split, repayment) : repayment.splitId === split.id;
  return bears && SIDES.some((side) => partyOf(repayment, side, split).key === party.key);
}

/** For each person of an edited split, their position before the edit, or -1 for a newcomer. */
export type Origins = readonly number[];

/** The positions at which a new name was typed over someone who has paid back, or been paid back. */
export function renamedWithRepayments(
  book: SplitBook,
  split: Split,
  terms: SplitInput,
  origins: Origins,
): number[] {
  return terms.people.flatMap(({ name }, position) => {
    const party = partiesOf(split)[origins[position] ?? -1];
    const isRenamed = party && nameKey(party.name) !== nameKey(name);
    return isRenamed && book.repayments.some((each) => involves(each, split, party)) ? [position] : [];
  });
}

/** Gives the split's own repayments its new group, and their people's new names and positions. */
function followEdit(
  repayments: readonly Repayment[],
  before: Split,
  after: Split,
  origins: Origins,
): Repayment[] {
  const departed: string[] = [];
  function placeOf({ key, name, seat }: Party): [name: string, position: number | null] {
    const old = partiesOf(before).findIndex((party) => party.key === key);
    const position = old < 0 ? -1 : origins.indexOf(old);
    const person = after.people[position];
    if (person) return [person.name, position];
    if (!seat) return [name, null];
    // With no name to be known by, someone who has left is numbered after those who remain.
    if (!departed.includes(key)) departed.push(key);
    return [name, after.people.length + departed.indexOf(key)];
  }
  return repayments.map((repayment) => {
    if (repayment.splitId !== before.id) return repayment;
    const [from, fromPosition] = placeOf(partyOf(repayment, 'from', before));
    const [to, toPosition] = placeOf(partyOf(repayment, 'to', before));
    const moved = { ...repayment, from, fromPosition, to, toPosition, group: after.group };
    return isSameValue(moved, repayment) ? repayment : { ...moved, updatedAt: after.updatedAt };
  });
}

/** Money paid back on no split is known only by name, and covers any split of its group. So they all take the new name. */
function renameInGroup(
  book: SplitBook,
  edited: Split,
  party: Party,
  name: string,
  updatedAt: string,
): SplitBook {
  const isLoose = (each: Repayment): boolean => each.splitId === null && involves(each, edited, party);
  if (name === '' || !book.repayments.some(isLoose)) return book;
  const isOld = (each: string): boolean => nameKey(each) === party.key;
  const rename = (each: string): string => (isOld(each) ? name : each);
  const isOther = (record: { group: string }, splitId: string | null): boolean =>
    splitId !== edited.id && isInGroupOf(edited, record);
  return {
    splits: book.splits.map((split) =>
      isOther(split, split.id) && split.people.some((person) => isOld(person.name))
        ? {
            ...split,
            people: split.people.map((person) => ({ ...person, name: rename(person.name) })),
            updatedAt,
          }
        : split,
    ),
    repayments: book.repayments.map((each) =>
      isOther(each, each.splitId) && (isOld(each.from) || isOld(each.to))
        ? { ...each, from: rename(each.from), to: rename(each.to), updatedAt }
        : each,
    ),
  };
}

/** Changes shares, and never an amount paid back. What was paid back stays with the people that `origins` keeps. */
export const editSplit =
  (id: string, terms: SplitInput, origins: Origins): SplitRule =>
  (book, { timestamp }) => {
    const before = findSplit(book, id);
    if (!before) return book;
    const after = { ...before, ...terms, date: terms.date ?? before.date, updatedAt: timestamp };
    let edited: SplitBook = {
      splits: book.splits.map((split) => (split === before ? after : split)),
      repayments: followEdit(book.repayments, before, after, origins),
    };
    for (const position of renamedWithRepayments(book, before, terms, origins)) {
      const [party, person] = [partiesOf(before)[origins[position] ?? -1], terms.people[position]];
      if (party && person) edited = renameInGroup(edited, before, party, person.name, timestamp);
    }
    return edited;
  };
