import type { Money } from '../money/money';
import { sumOf } from '../money/rounding';
import { memoize } from '../shared/memoize';
import { nameKey } from './names';
import { partiesOf, partyOf, type Party } from './parties';
import type { SplitBook } from './repayment';
import { totalsOf, type Split } from './split';

/** A transfer that is still to be made, after netting. */
export interface Debt extends Money {
  key: string;
  /** Empty outside any group. */
  group: string;
  from: Party;
  to: Party;
  /** The splits in which `from` has yet to pay, newest first. None, if they were paid back too much. */
  splits: Split[];
}

/** One person's part of a split that someone else paid. */
export interface Share {
  split: Split;
  position: number;
  total: number;
  /** What they paid back on this split itself. */
  paidBack: number;
  /** What is still owed of it. Money that was netted, or paid back on no split, covers the oldest shares first. */
  stillOwed: number;
  /** What ticking it records: the rest of the share, or what they owe after netting if that is less. */
  toTick: number;
}

interface Account {
  party: Party;
  /** Above zero they are owed, and below zero they owe. */
  balance: number;
  /** Oldest first. */
  shares: Map<Split, Share>;
}

/** People whose balances are netted together in one currency: a whole group, or else two people. */
interface Pool {
  group: string;
  currency: string;
  accounts: Map<string, Account>;
}

function obtain<Value>(map: Map<string, Value>, key: string, create: () => Value): Value {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = create()));
  return value;
}

/** Joins the parts of a key. No stored text holds it. */
const SEPARATOR = '\0';

const accountIn = ({ accounts }: Pool, party: Party): Account =>
  obtain(accounts, party.key, () => ({ party, balance: 0, shares: new Map() }));

function poolsOf({ splits, repayments }: SplitBook): Map<string, Pool> {
  const pools = new Map<string, Pool>();

  /** Notes that `giver` put money in for `taker`, and gives both their accounts. */
  function move(
    giver: Party,
    taker: Party,
    amount: number,
    { group, currency }: Omit<Pool, 'accounts'>,
  ): { giving: Account; taking: Account } {
    const isPooled = group !== '' && !giver.seat && !taker.seat;
    const key = [nameKey(group), currency, ...(isPooled ? [] : [giver.key, taker.key].sort())].join(
      SEPARATOR,
    );
    const pool = obtain(pools, key, () => ({ group, currency, accounts: new Map() }));
    const giving = accountIn(pool, giver);
    const taking = accountIn(pool, taker);
    giving.balance += amount;
    taking.balance -= amount;
    return { giving, taking };
  }

  for (const split of [...splits].reverse()) {
    const parties = partiesOf(split);
    const payer = parties[split.paidBy ?? -1];
    if (!payer) continue;
    totalsOf(split).forEach((total, position) => {
      const party = parties[position];
      if (!party || party === payer || total === 0) return;
      const { shares } = move(payer, party, total, split).taking;
      shares.set(split, { split, position, total, paidBack: 0, stillOwed: 0, toTick: 0 });
    });
  }

  const byId = new Map(splits.map((split) => [split.id, split]));
  for (const repayment of [...repayments].reverse()) {
    const split = byId.get(repayment.splitId ?? '');
    const [from, to] = [partyOf(repayment, 'from', split), partyOf(repayment, 'to', split)];
    const { shares } = move(from, to, repayment.amount, repayment).giving;
    const isToPayer = split && partiesOf(split)[split.paidBy ?? -1]?.key === to.key;
    const share = isToPayer && shares.get(split);
    if (share) share.paidBack += repayment.amount;
  }
  return pools;
}

/** Spreads what a person owes over their shares, the newest first. */
function spreadOverShares({ balance, shares }: Account): void {
  const owed = Math.max(0, -balance);
  let rest = owed;
  for (const share of [...shares.values()].reverse()) {
    const unpaid = Math.max(0, share.total - share.paidBack);
    share.toTick = Math.min(unpaid, owed);
    share.stillOwed = Math.min(unpaid, rest);
    rest -= share.stillOwed;
  }
}

/** For each group, its people's keys in the order in which they first appear in its splits. */
function appearancesIn(splits: readonly Split[]): Map<string, Set<string>> {
  const groups = new Map<string, Set<string>>();
  for (const split of splits.filter(({ group }) => group !== '').reverse()) {
    const keys = obtain(groups, nameKey(split.group), () => new Set());
    for (const { key } of partiesOf(split)) keys.add(key);
  }
  return groups;
}

/** Those who owe pay those who are owed, both in a fixed order. That is why paying one transfer moves no other. */
function transfersOf(poolKey: string, { group, currency, accounts }: Pool, order: Iterable<string>): Debt[] {
  const inOrder = [...new Set([...order, ...accounts.keys()])].flatMap((key) => accounts.get(key) ?? []);
  const creditors = inOrder.filter(({ balance }) => balance > 0).map((account) => ({ ...account }));
  const debts: Debt[] = [];
  for (const { party: from, balance, shares } of inOrder) {
    const splits = [...shares.values()]
      .flatMap(({ split, stillOwed }) => (stillOwed > 0 ? [split] : []))
      .reverse();
    let owed = -balance;
    for (const creditor of creditors) {
      const [to, amount] = [creditor.party, Math.min(owed, creditor.balance)];
      if (amount <= 0) continue;
      debts.push({
        key: [poolKey, from.key, to.key].join(SEPARATOR),
        group,
        currency,
        from,
        to,
        amount,
        splits,
      });
      owed -= amount;
      creditor.balance -= amount;
    }
  }
  return debts;
}

const reckon = memoize((book: SplitBook) => {
  const appearances = appearancesIn(book.splits);
  const byGroup = new Map<string, Map<string, Debt[]>>([['', new Map()]]);
  const sharesBySplit = new Map<string, Share[]>();
  for (const [key, pool] of poolsOf(book)) {
    for (const account of pool.accounts.values()) {
      spreadOverShares(account);
      for (const share of account.shares.values())
        obtain(sharesBySplit, share.split.id, () => []).push(share);
    }
    const group = nameKey(pool.group);
    const byDebtor = obtain(byGroup, group, () => new Map<string, Debt[]>());
    for (const debt of transfersOf(key, pool, appearances.get(group) ?? []))
      obtain(byDebtor, debt.from.key, () => []).push(debt);
  }
  return { debts: [...byGroup.values()].flatMap((byDebtor) => [...byDebtor.values()].flat()), sharesBySplit };
});

/** Who is to pay whom. Debts outside any group come first, and those of one group, or one person in it, stand together. */
export const debtsOf = (book: SplitBook): Debt[] => reckon(book).debts;

/** One for each person who had anything to pay back, in no order. A split with no payer has none. */
export const sharesOf = (book: SplitBook, splitId: string): Share[] =>
  reckon(book).sharesBySplit.get(splitId) ?? [];

export const stillOwedOf = (book: SplitBook, splitId: string): number =>
  sumOf(sharesOf(book, splitId).map(({ stillOwed }) => stillOwed));

/** The new and larger debts of those whom a change would leave owing more in all. */
export function debtsRaised(before: SplitBook, after: SplitBook): Debt[] {
  const debtorOf = ({ from, currency }: Debt): string => currency + from.key;
  const growth = new Map<string, number>();
  for (const [book, sign] of [
    [before, -1],
    [after, 1],
  ] as const)
    for (const debt of debtsOf(book))
      growth.set(debtorOf(debt), (growth.get(debtorOf(debt)) ?? 0) + sign * debt.amount);
  const amounts = new Map(debtsOf(before).map(({ key, amount }) => [key, amount]));
  return debtsOf(after).filter(
    (debt) => (growth.get(debtorOf(debt)) ?? 0) > 0 && debt.amount > (amounts.get(debt.key) ?? 0),
  );
}
