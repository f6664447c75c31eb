import type { Money } from '../money/money';
import { nameKey } from './names';
import { breakDown, type Split, type SplitInput } from './split';

/** One person's part of one split. */
export interface Share {
  split: Split;
  position: number;
}

/** What one person still owes another, in one currency. Debts in opposite directions are not set off. */
export interface Debt extends Money {
  key: string;
  /** In the order of the splits given. */
  shares: [Share, ...Share[]];
}

/** What each person of a split still owes its payer. Nothing is owed until there is one. */
export function owedByEach(split: SplitInput): number[] {
  const owes = split.people.map(
    ({ hasPaidBack }, position) => split.paidBy !== null && position !== split.paidBy && !hasPaidBack,
  );
  if (!owes.includes(true)) return owes.map(() => 0);
  return breakDown(split).people.map(({ total }, position) => (owes[position] ? total : 0));
}

/** A name is the same person in every split. Someone unnamed, or one of two namesakes, is known in theirs alone. */
function identitiesOf({ id, people }: Split): unknown[] {
  const keys = people.map(({ name }) => nameKey(name));
  return keys.map((key, position) =>
    key !== '' && keys.indexOf(key) === keys.lastIndexOf(key) ? key : [id, position],
  );
}

/** A person's debts stand together, and people come in the order of the splits given. */
export function debtsOf(splits: readonly Split[]): Debt[] {
  const byDebtor = new Map<string, Map<string, Debt>>();
  for (const split of splits) {
    const owed = owedByEach(split);
    if (split.paidBy === null || !owed.some(Boolean)) continue;
    const identities = identitiesOf(split);
    for (const [position, amount] of owed.entries()) {
      if (amount === 0) continue;
      const debtor = JSON.stringify(identities[position]);
      const debts = byDebtor.get(debtor) ?? new Map<string, Debt>();
      byDebtor.set(debtor, debts);
      const key = debtor + JSON.stringify([identities[split.paidBy], split.currency]);
      const debt = debts.get(key);
      if (debt) {
        debt.amount += amount;
        debt.shares.push({ split, position });
      } else {
        debts.set(key, { key, amount, currency: split.currency, shares: [{ split, position }] });
      }
    }
  }
  return [...byDebtor.values()].flatMap((debts) => [...debts.values()]);
}

/** Sets the payer and the ticks together, so that neither the payer nor anyone without one is ticked. */
function withRepayments(split: Split, paidBy: number | null, hasPaid: (position: number) => boolean): Split {
  const people = split.people.map((person, position) => ({
    ...person,
    hasPaidBack: paidBy !== null && position !== paidBy && hasPaid(position),
  }));
  return { ...split, paidBy, people };
}

const isTicked = (split: Split, position = -1): boolean => split.people[position]?.hasPaidBack ?? false;

export const withPayer = (split: Split, paidBy: number | null): Split =>
  withRepayments(split, paidBy, (position) => isTicked(split, position));

export const withPaidBack = (
  split: Split,
  position: number,
  hasPaidBack = !isTicked(split, position),
): Split =>
  withRepayments(split, split.paidBy, (other) => (other === position ? hasPaidBack : isTicked(split, other)));

/**
 * A saved split with new terms. The payer and the ticks stay with their people: `origins` holds each new
 * person's old position, or -1 for one who was added.
 */
export function withTerms(split: Split, terms: SplitInput, origins: readonly number[]): Split {
  const payer = split.paidBy === null ? -1 : origins.indexOf(split.paidBy);
  return withRepayments({ ...split, ...terms }, payer < 0 ? null : payer, (position) =>
    isTicked(split, origins[position]),
  );
}
