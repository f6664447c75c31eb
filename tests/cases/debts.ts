import { addDays } from '@/domain/calendar/day';
import { sumOf } from '@/domain/money/rounding';
import { addRepayment } from '@/domain/splits/changes';
import { debtsOf } from '@/domain/splits/debts';
import { openLedger } from '../support/ledger';
import { splitAmong } from '../support/splits';

interface Transfer {
  group: string | null;
  from: string;
  to: string;
  amount: number;
}

interface DebtsCase {
  splits: { group: string | null; payer: string | null; people: { name: string; share: number }[] }[];
  repayments?: Transfer[];
}

const sortKey = ({ group, from, to }: Transfer) => [group ?? '', from, to].join('\n');

/** Saves each split and repayment on a day of its own, and works out the debts from what SQL gives back. */
export async function runDebts({ splits, repayments = [] }: DebtsCase): Promise<Transfer[]> {
  const ledger = await openLedger('2027-01-01');
  const nextDay = () => (ledger.calendar.today = addDays(ledger.calendar.today, 1));
  for (const { group, payer, people: given } of splits) {
    // Someone who paid without sharing is in the split with nothing to pay.
    const isListed = payer === null || given.some(({ name }) => name === payer);
    const people = isListed ? given : [...given, { name: payer, share: 0 }];
    await ledger.saveSplit(
      splitAmong([], {
        date: nextDay(),
        group: group ?? '',
        method: 'custom',
        subtotal: sumOf(people.map(({ share }) => share)),
        people: people.map(({ name, share }) => ({ name, basisPoints: null, customAmount: share })),
        paidBy: payer === null ? null : people.findIndex(({ name }) => name === payer),
      }),
    );
  }
  for (const { group, from, to, amount } of repayments) {
    nextDay();
    await ledger.changeSplits(addRepayment({ from, to, amount, group: group ?? '', currency: 'USD' }));
  }
  return debtsOf(await ledger.getSplitBook())
    .map(({ group, from, to, amount }) => ({ group: group || null, from: from.name, to: to.name, amount }))
    .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
}
