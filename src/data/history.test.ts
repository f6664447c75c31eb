import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '@/domain/day';
import { summarize, type ListedPayment, type PaymentFilter } from '@/domain/history';
import { outcomeOf, PAYMENT_STATUSES } from '@/domain/payment';
import { startTimeline } from '@/domain/timeline';
import { DETAILS, monthly, openLedger } from '../../tests/support/ledger';

const createdAt = '2027-01-01T00:00:00.000Z';
/** Each name with what a search sees in it. */
const NAMES = [
  ['Électricité', 'electricite'],
  ['RENT', 'rent'],
  ['100%_off', '100%_off'],
  ['Straße', 'strasse'],
  ['Ёлка', 'елка'],
];
const SEARCHES = [
  ['ELEC', 'elec'],
  ['é', 'e'],
  ['%', '%'],
  ['_', '_'],
  ['strasse', 'strasse'],
  ['елк', 'елк'],
  [" ' OR 1=1", "' or 1=1"],
  ['  ', ''],
];

const day = fc.nat(70).map((days) => addDays('2027-01-20', days));
const anyPayments = fc.uniqueArray(
  fc.record({
    bill: fc.nat(NAMES.length - 1),
    dueDate: day,
    paidDate: fc.option(fc.oneof(day, fc.constant('2027-02-28'))),
    amount: fc.integer({ min: 1, max: 1e10 }),
    currency: fc.constantFrom('USD', 'JPY'),
  }),
  { selector: ({ bill, dueDate }) => `${bill} ${dueDate}`, maxLength: 80, size: 'max' },
);
const sometimes = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.oneof({ weight: 2, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary });
const anyFilter = fc.record({
  billId: sometimes(fc.nat(NAMES.length).map((bill) => `bill-${bill}`)),
  categoryId: sometimes(fc.constantFrom(1, 2)),
  from: sometimes(day),
  to: sometimes(day),
  status: sometimes(fc.constantFrom(...PAYMENT_STATUSES)),
  search: sometimes(fc.constantFrom(...SEARCHES.map(([typed]) => typed))),
});

type Given = typeof anyPayments extends fc.Arbitrary<(infer Item)[]> ? Item : never;

async function ledgerOf(given: Given[]) {
  const ledger = await openLedger('2027-06-01');
  const timeline = startTimeline(monthly('2027-01-01', { repeatUnit: 'day' }), '2027-01-01');
  await ledger.addBackup({
    bills: NAMES.map(([name], bill) => ({
      ...DETAILS,
      ...timeline,
      id: `bill-${bill}`,
      name,
      categoryId: 1 + (bill % 2),
      createdAt,
      updatedAt: createdAt,
    })),
    payments: given.map(({ bill, dueDate, paidDate, amount, currency }) => ({
      id: `${bill} ${dueDate}`,
      billId: `bill-${bill}`,
      dueDate,
      currency,
      createdAt,
      ...outcomeOf(dueDate, paidDate, amount),
    })),
    splits: [],
  });
  return ledger;
}

const isLate = ({ dueDate, paidDate }: Given) => paidDate! > dueDate;

function matches(payment: Given, { billId, categoryId, from, to, status, search }: PaymentFilter) {
  const listed = payment.paidDate ?? payment.dueDate;
  const ownStatus = payment.paidDate === null ? 'skipped' : isLate(payment) ? 'late' : 'onTime';
  return (
    (!billId || billId === `bill-${payment.bill}`) &&
    (!categoryId || categoryId === 1 + (payment.bill % 2)) &&
    (!from || listed >= from) &&
    (!to || listed <= to) &&
    (!status || status === ownStatus) &&
    NAMES[payment.bill][1].includes(SEARCHES.find(([typed]) => typed === search)?.[1] ?? '')
  );
}

it('holds every list, total, percentage and streak to a plain recount', async () => {
  await fc.assert(
    fc.asyncProperty(anyPayments, anyFilter, fc.integer({ min: 1, max: 7 }), async (given, filter, limit) => {
      const ledger = await ledgerOf(given);
      const found = given.filter((payment) => matches(payment, filter));
      const paid = found.filter(({ paidDate }) => paidDate !== null);
      const late = paid.filter(isLate);

      const pages: ListedPayment[] = [];
      for (
        let page = await ledger.listPayments(filter, { limit });
        page.length > 0;
        page = await ledger.listPayments(filter, { limit, after: pages.at(-1) })
      ) {
        pages.push(...page);
      }
      const newestFirst = found
        .map(({ bill, dueDate, paidDate }) => `${paidDate ?? dueDate} ${dueDate} bill-${bill}`)
        .sort()
        .reverse();
      expect(
        pages.map(({ billId, dueDate, paidDate }) => `${paidDate ?? dueDate} ${dueDate} ${billId}`),
      ).toEqual(newestFirst);

      const tallies = await ledger.tallyPayments(filter);
      const sumOf = (currency: string, month = '') =>
        paid
          .filter((payment) => payment.currency === currency && payment.paidDate!.startsWith(month))
          .reduce((sum, { amount }) => sum + amount, 0);
      expect(summarize(tallies, 'USD')).toEqual({
        paidCount: paid.length,
        onTimeCount: paid.length - late.length,
        skippedCount: found.length - paid.length,
        percent:
          paid.length === 0
            ? null
            : Math.floor((200 * (paid.length - late.length) + paid.length) / (2 * paid.length)),
        totals: ['USD', 'JPY']
          .map((currency) => ({ amount: sumOf(currency), currency }))
          .filter(({ amount }) => amount > 0),
      });
      expect(tallies.map(({ amount }) => amount)).toEqual(
        tallies.map(({ currency, month }) => sumOf(currency, month)),
      );

      const runs = paid
        .map((payment) => `${payment.dueDate}${isLate(payment) ? 'x' : 'o'}`)
        .sort()
        .map((entry) => entry.at(-1))
        .join('')
        .split('x');
      const daysLate = late.reduce(
        (sum, { dueDate, paidDate }) => sum + (Date.parse(paidDate!) - Date.parse(dueDate)) / 86_400_000,
        0,
      );
      expect(await ledger.getPunctuality(filter)).toEqual({
        currentStreak: runs.at(-1)!.length,
        bestStreak: Math.max(...runs.map((run) => run.length)),
        averageDaysLate: late.length === 0 ? null : daysLate / late.length,
      });

      const lateCounts = NAMES.map(
        (_, bill) => late.filter((payment) => payment.bill === bill).length,
      ).filter(Boolean);
      expect((await ledger.listMostOftenLate(filter, 3)).map(({ lateCount }) => lateCount)).toEqual(
        lateCounts.sort((a, b) => b - a).slice(0, 3),
      );
    }),
    { numRuns: 300 },
  );
});

it('gives the Dashboard, History and the charts the same figures', async () => {
  await fc.assert(
    fc.asyncProperty(anyPayments, async (given) => {
      const ledger = await ledgerOf(given);
      const tallies = await ledger.tallyPayments({});
      expect(summarize(tallies, 'USD')).toMatchObject(await ledger.countOnTime());
      for (const { month, currency, amount } of tallies) {
        expect(
          (await ledger.spendingByCategory(month, currency)).reduce(
            (sum, category) => sum + category.amount,
            0,
          ),
        ).toBe(amount);
      }
    }),
    { numRuns: 30 },
  );
});

it('finds the latest change of amount, passing over skips', async () => {
  const ledger = await openLedger('2027-06-01');
  const { id } = await ledger.add(DETAILS, monthly('2027-01-05'));
  await ledger.pay(id, '2027-01-05');
  expect(await ledger.getLatestAmountChange(id)).toBeNull();
  await ledger.pay(id, '2027-02-05', null);
  await ledger.pay(id, '2027-03-05', '2027-03-05', 55_000);
  await ledger.pay(id, '2027-04-05', '2027-04-05', 55_000);
  expect(await ledger.getLatestAmountChange(id)).toMatchObject({
    before: { amount: 50_000 },
    after: { amount: 55_000 },
    since: '2027-03-05',
  });
  expect((await ledger.listLatestDates(id, 2)).map(({ dueDate }) => dueDate)).toEqual([
    '2027-03-05',
    '2027-04-05',
  ]);
});
