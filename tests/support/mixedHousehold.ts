import type { BillRecord } from '@/domain/bills/bill';
import { cutAfter, type Terms } from '@/domain/bills/periods';
import { overdueDates } from '@/domain/bills/schedule';
import { addDays } from '@/domain/calendar/day';
import type { PaymentEntry } from '@/domain/payments/paying';
import { createRandom } from './household';
import { DETAILS, monthly, openLedger } from './ledger';

export const TODAY = '2029-02-28';
const DAYS_LIVED = 900;

/** Each text with what a search sees in it. */
export const FOLDED: Record<string, string> = {
  Électricité: 'electricite',
  RENT: 'rent',
  '100%_off': '100%_off',
  Straße: 'strasse',
  Ёлка: 'елка',
  'Réf. AB-12': 'ref. ab-12',
  '': '',
};
const NAMES = Object.keys(FOLDED).slice(0, 5);

const kindsFrom = (first: string): [Partial<Terms>, Partial<BillRecord>][] => [
  [{}, {}],
  [{ repeatUnit: 'week', repeatEvery: 3, currency: 'JPY' }, {}],
  [{ repeatUnit: 'year', amount: 1e9 }, {}],
  [{ daysOfMonth: [15, 31] }, {}],
  [{ repeatUnit: 'once' }, {}],
  [{}, { instalments: 6 }],
  [{}, { endsOn: addDays(first, 200) }],
  [{}, { pausedOn: addDays(first, 40) }],
  [{}, { varies: true }],
  [{ onWeekend: 'later', weekend: [6, 7] }, {}],
  [{ weekdayOfMonth: { nth: 2, weekday: 3 } }, {}],
  [{ workingDayOfMonth: -1, weekend: [6, 7] }, {}],
  [{ months: [1, 6, 8, 10] }, {}],
  [{}, { dateAmounts: { [first]: 61_000 } }],
  [{}, { autopayFrom: addDays(first, 40) }],
  [{}, { autopayFrom: addDays(first, 40), varies: true }],
];

/** Bills of every kind, some with a change of price, paid early, late, with a fee, in parts, by the bank, or not at all, all through the app's own rules. */
export async function mixedHousehold(seed: number) {
  const { between, chance, pick } = createRandom(seed);
  const ledger = await openLedger(TODAY);
  const forgetfulness = pick([0, 0.01, 0.1]);
  for (const kind of kindsFrom(TODAY).keys()) {
    // Few first dates, so that bills share due dates.
    const first = addDays(TODAY, -DAYS_LIVED + pick([0, 0, 9, 400, 800]));
    const [terms, fields] = kindsFrom(first)[kind];
    const { autopayFrom = null, ...others } = fields;
    const added = await ledger.add(
      { ...DETAILS, name: pick(NAMES), categoryId: between(1, 3), ...others },
      monthly(first, terms),
    );
    const [earlier, later] = cutAfter(added.periods, addDays(first, between(50, 800)));
    const change = pick([0, 0, 3000, -3000]);
    const repriced = [...earlier, ...later.map((period) => ({ ...period, amount: period.amount + change }))];
    const bill =
      change && terms.repeatUnit !== 'once' ? await ledger.set(added.id, { periods: repriced }) : added;
    await ledger.set(bill.id, { autopayFrom });
    const dayNear = (dueDate: string) =>
      [addDays(dueDate, chance(0.2) ? between(1, 40) : -between(0, 9)), TODAY].sort()[0];
    const dates = overdueDates(bill, TODAY).filter(({ dueDate }) => dueDate < (autopayFrom ?? TODAY));
    const inParts = dates.filter(() => chance(0.15));
    await ledger.settle(
      bill.id,
      inParts.map(({ dueDate, amount, isEstimate }) => ({
        dueDate,
        paidDate: dayNear(dueDate),
        amount: 700,
        inFull: false,
        fullAmount: isEstimate ? amount : undefined,
      })),
    );
    const entries = dates.flatMap((date): PaymentEntry[] => {
      if (chance(forgetfulness)) return [];
      const { dueDate, amount } = date;
      const rest = pick([amount, amount, amount + 900]) - 700 * Number(inParts.includes(date));
      const paidDate = chance(0.08) ? null : dayNear(dueDate);
      const lateFee = paidDate !== null && paidDate > dueDate && chance(0.4) ? pick([250, 2500]) : 0;
      return [{ dueDate, paidDate, amount: rest + lateFee, lateFee, note: chance(0.05) ? 'Réf. AB-12' : '' }];
    });
    await ledger.settle(bill.id, entries);
  }
  return ledger;
}
