import { memoize } from '../shared/memoize';
import { nameKey } from './names';
import type { Repayment } from './repayment';
import type { Split } from './split';

/** Someone who can owe or be owed. */
export interface Party {
  /** The same wherever this person appears. */
  key: string;
  /** Empty for an unnamed person. */
  name: string;
  /** Set for someone unnamed, or one of two namesakes, who is known in one split alone. */
  seat: { splitId: string; position: number } | null;
}

export const SIDES = ['from', 'to'] as const;
export type Side = (typeof SIDES)[number];

const named = (name: string): Party => ({ key: nameKey(name), name, seat: null });

// No name's key holds a line break, so the two kinds of key never meet.
const seated = (name: string, splitId: string, position: number): Party => ({
  key: `${position}\n${splitId}`,
  name,
  seat: { splitId, position },
});

/** A split's people, in order. A name is the same person in every split. */
export const partiesOf = memoize(({ id, people }: Split): Party[] => {
  const keys = people.map(({ name }) => nameKey(name));
  const isUnique = (key = ''): boolean => key !== '' && keys.indexOf(key) === keys.lastIndexOf(key);
  return people.map(({ name }, position) =>
    isUnique(keys[position]) ? named(name) : seated(name, id, position),
  );
});

/** One side of a repayment. `split` is the one that it was recorded on. */
export function partyOf(repayment: Repayment, side: Side, split: Split | undefined): Party {
  const [name, position] = [repayment[side], repayment[`${side}Position`]];
  if (repayment.splitId === null || position === null) return named(name);
  if (!split) return name ? named(name) : seated(name, repayment.splitId, position);
  const party = partiesOf(split)[position];
  if (party?.name === name) return party;
  // A restore can put another version of the split in its place, so a name counts for more than a position.
  return party && name ? named(name) : seated(name, split.id, position);
}
