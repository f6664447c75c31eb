import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Bill } from '@/domain/bills/bill';
import { overdueDates } from '@/domain/bills/schedule';
import { addDays } from '@/domain/calendar/day';
import { STATUS_FILTERS, summarize, type PaymentFilter } from '@/domain/history/history';
import { billsChosenBy, buildRecord, countOverdueIn, type RecordScope } from '@/domain/history/onTimeRecord';
import { reviewYear } from '@/domain/history/yearReview';
import type { Payment } from '@/domain/payments/payment';
import type { Ledger } from '../../tests/support/ledger';
import { FOLDED, mixedHousehold, TODAY } from '../../tests/support/mixedHousehold';

// Every figure is held to a plain recount of the stored rows, which shares no code with the queries.

const SEARCHES: Record<string, string> = {
  ELEC: 'elec',
  é: 'e',
  '%': '%',
  _: '_',
  strasse: 'strasse',
  елк: 'елк',
  'REF. ab': 'ref. ab',
  " ' OR 1=1": "' or 1=1",
  '  ': '',
};

const day = fc.nat(950).map((days) => addDays(TODAY, 20 - days));
const sometimes = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.oneof({ weight: 2, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary });
const anyChoice = fc.record({
  bill: sometimes(fc.nat(11)),
  categoryId: sometimes(fc.constantFrom(1, 2, 3)),
  range: sometimes(fc.tuple(day, day).map((days) => ({ from: days.sort()[0], to: days[1] }))),
  status: sometimes(fc.constantFrom(...STATUS_FILTERS)),
  search: sometimes(fc.constantFrom(...Object.keys(SEARCHES))),
});

interface Row {
  id: string;
  bill: Bill;
  due: string;
  paid: string | null;
  amount: number;
  currency: string;
  settles: number;
  automatic: number;
  estimate: number;
  note: string;
}

interface World {
  ledger: Ledger;
  bills: Bill[];
  rows: Row[];
  choices: (RecordScope & Pick<PaymentFilter, 'status'>)[];
}

function inEveryHousehold(check: (world: World) => Promise<void>): Promise<void> {
  const choices = fc.array(anyChoice, { minLength: 15, maxLength: 15 });
  const property = fc.asyncProperty(fc.noShrink(fc.integer()), choices, async (seed, choices) => {
    const ledger = await mixedHousehold(seed);
    const bills = await ledger.listBills();
    const [{ columns, values }] = ledger.sqlite
      .exec(`SELECT id, bill_id AS bill, due_date AS due, paid_date AS paid,
      amount_paid AS amount, currency, settles, is_automatic AS automatic, is_estimate AS estimate, note FROM payments`);
    const rows = values
      .map((cells) => Object.fromEntries(columns.map((name, index) => [name, cells[index]])))
      .map((row) => ({ ...row, bill: bills.find(({ id }) => id === row.bill) }) as Row);
    const chosen = choices.map(({ bill, ...rest }) => ({
      ...rest,
      billId: bill === undefined ? undefined : (bills[bill]?.id ?? 'gone'),
    }));
    await check({ ledger, bills, rows, choices: [{}, ...chosen] });
  });
  return fc.assert(property, { numRuns: 10, endOnFailure: true });
}

const sum = (rows: Row[]) => rows.reduce((total, { amount }) => total + amount, 0);
const listed = (row: Row) => row.paid ?? row.due;
const counts = (row: Row) => row.paid !== null && row.settles === 1;
const isLate = (row: Row) => counts(row) && row.paid! > row.due;
const within = (day: string, range?: { from: string; to: string }) =>
  !range || (day >= range.from && day <= range.to);
const finds = (text: string, search = '  ') => FOLDED[text].includes(SEARCHES[search]);
const byDueDate = (rows: Row[]) => rows.toSorted((a, b) => (a.due < b.due ? -1 : 1));
const totalOfDate = (rows: Row[], { bill, due }: Row) =>
  sum(rows.filter((row) => row.bill === bill && row.due === due));

const HAS_STATUS = {
  onTime: (row: Row) => counts(row) && !isLate(row),
  late: isLate,
  partial: (row: Row) => row.settles === 0,
  skipped: (row: Row) => row.paid === null,
  automatic: (row: Row) => row.automatic === 1,
  byHand: (row: Row) => row.paid !== null && row.automatic === 0,
};

const moneyIn = (currency: string, rows: Row[]) => {
  const own = rows.filter((row) => row.currency === currency);
  return { amount: sum(own), currency, ...(own.some((row) => row.estimate) && { isEstimate: true }) };
};

function percentOf(rows: Row[]) {
  const [paid, onTime] = [rows.filter(counts).length, rows.filter(HAS_STATUS.onTime).length];
  return paid === 0 ? null : Math.floor((200 * onTime + paid) / (2 * paid));
}

function figureOf(rows: Row[]) {
  const byHand = percentOf(rows.filter(HAS_STATUS.byHand));
  return {
    paidCount: rows.filter(counts).length,
    onTimeCount: rows.filter(HAS_STATUS.onTime).length,
    percent: percentOf(rows),
    byHandPercent: byHand === percentOf(rows) ? null : byHand,
  };
}

const billsIn = ({ bills, rows }: World, { billId, categoryId, search }: RecordScope) =>
  bills.filter(
    (bill) =>
      (!billId || billId === bill.id) &&
      (!categoryId || categoryId === bill.categoryId) &&
      (finds(bill.name, search) || rows.some((row) => row.bill === bill && finds(row.note, search))),
  );

const missedIn = (world: World, scope: RecordScope) =>
  billsIn(world, scope)
    .flatMap((bill) => overdueDates(bill, TODAY).map(({ dueDate }) => dueDate))
    .filter((day) => within(day, scope.range));

it('has every status among the payments of a household', async () => {
  const ledger = await mixedHousehold(1);
  for (const status of STATUS_FILTERS) expect(await ledger.listPayments({ status })).not.toEqual([]);
});

it("recounts History's list, totals, percentages and overdue dates under any filters", () =>
  inEveryHousehold(async (world) => {
    const { ledger, rows, bills } = world;
    for (const { range, ...rest } of world.choices) {
      const filter = { ...rest, ...range };
      const chosen = billsIn(world, rest);
      const found = rows.filter(
        (row) =>
          chosen.includes(row.bill) &&
          within(listed(row), range) &&
          (!rest.status || HAS_STATUS[rest.status](row)) &&
          (finds(row.bill.name, rest.search) || finds(row.note, rest.search)),
      );

      const { payments, tallies, foundBillIds } = await ledger.getHistory(filter, 3);
      for (let page: Payment[] = payments; page.length > 0; payments.push(...page))
        page = await ledger.listPayments(filter, { limit: 17, after: payments.at(-1) });
      const order = (row: Row) => [listed(row), row.due, row.bill.id, row.settles, row.id].join(' ');
      expect(payments.map(({ id }) => id)).toEqual(
        found.toSorted((a, b) => (order(a) < order(b) ? 1 : -1)).map(({ id }) => id),
      );

      expect(summarize(tallies, 'USD')).toEqual({
        ...figureOf(found),
        totals: [moneyIn('USD', found), moneyIn('JPY', found)].filter(({ amount }) => amount > 0),
      });
      expect(tallies).toMatchObject(
        tallies.map(({ currency, month }) =>
          moneyIn(
            currency,
            found.filter((row) => listed(row).startsWith(month)),
          ),
        ),
      );
      expect(countOverdueIn(billsChosenBy(bills, filter, foundBillIds), filter, TODAY)).toBe(
        missedIn(world, { ...rest, range }).length,
      );
    }
  }));

it("recounts the record's streaks, comparison and late bills", () =>
  inEveryHousehold(async (world) => {
    for (const scope of world.choices) {
      const stored = await world.ledger.getRecord(scope, TODAY);
      const record = buildRecord(stored, world.bills, scope, TODAY);
      const chosen = billsIn(world, scope);
      const rows = world.rows.filter((row) => chosen.includes(row.bill));
      const missed = missedIn(world, scope);
      const due = rows.filter((row) => counts(row) && within(row.due, scope.range));
      const runs = [
        ...due.map((row) => row.due + (isLate(row) ? 'x' : 'o')),
        ...missed.map((day) => `${day}x`),
      ]
        .sort()
        .map((entry) => entry.at(-1))
        .join('')
        .split('x');
      const delays = due
        .filter(isLate)
        .map((row) => (Date.parse(row.paid!) - Date.parse(row.due)) / 86_400_000);

      const compared = scope.range ?? { from: '2028-03-01', to: '2029-02-28' };
      const recent = rows.filter((row) => within(listed(row), compared));
      // A year earlier, 28 February is the last of its month where it was so, and there may be no 29th.
      const back = (day: string) => `${Number(day.slice(0, 4)) - 1}${day.slice(4)}`;
      const earlier = {
        from: back(compared.from).replace('2027-02-29', '2027-02-28'),
        to: back(compared.to).replace('2028-02-28', '2028-02-29'),
      };
      const [percent, percentBefore] = [
        percentOf(recent),
        percentOf(rows.filter((row) => within(listed(row), earlier))),
      ];
      const verdict = ['worse', 'same', 'better'][Math.sign(percent! - percentBefore!) + 1];

      expect(record).toMatchObject({
        figure: figureOf(rows.filter((row) => within(listed(row), scope.range))),
        overdueCount: missed.length,
        currentStreak: missed.length > 0 ? 0 : runs.at(-1)!.length,
        bestStreak: Math.max(...runs.map((run) => run.length)),
        averageDaysLate: delays.length === 0 ? null : delays.reduce((a, b) => a + b) / delays.length,
        comparison: percent === null || percentBefore === null ? null : { verdict, percent, percentBefore },
      });
      const lateBills = chosen
        .map((bill) => recent.filter((row) => row.bill === bill))
        .filter((own) => own.some(isLate))
        .map((own) => [own.filter(isLate).length, own.filter(counts).length]);
      expect(record.lateBills.map(({ lateCount, paidCount }) => [lateCount, paidCount])).toEqual(
        lateBills.sort((a, b) => b[0] - a[0] || a[1] - b[1]),
      );
    }
  }));

it("recounts a bill's latest dates and change of amount, a date costing the sum of its parts", () =>
  inEveryHousehold(async ({ ledger, bills, rows }) => {
    for (const bill of bills) {
      const settled = byDueDate(rows.filter((row) => row.bill === bill && row.settles)).reverse();
      const priceOf = (row: Row) => ({ amount: totalOfDate(rows, row), currency: row.currency });
      const priced = settled.filter((row) => row.paid && !row.estimate);
      const at = priced.findLastIndex((row, index) =>
        priced.slice(0, index).every((later) => priceOf(later).amount === priceOf(row).amount),
      );
      expect((await ledger.getRecord({ billId: bill.id }, TODAY)).trail).toEqual({
        latestDates: settled
          .slice(0, 12)
          .map((row) => ({ dueDate: row.due, paidDate: row.paid, ...priceOf(row) })),
        amountChange: priced[at + 1]
          ? { since: priced[at].due, after: priceOf(priced[at]), before: priceOf(priced[at + 1]) }
          : null,
      });
    }
  }));

it('recounts the year in review, comparing a year under way only up to the same day', () =>
  inEveryHousehold(async ({ ledger, bills, rows }) => {
    for (const year of [2026, 2027, 2028, 2029]) {
      const review = reviewYear(await ledger.getYear(year, TODAY), bills, 'USD', TODAY);
      const paidIn = (range: { from: string; to: string }) =>
        rows.filter(({ paid }) => paid && within(paid, range));
      const compared = { from: `${year - 1}-01-01`, to: year === 2029 ? '2028-02-29' : `${year - 1}-12-31` };
      const [now, before] = [paidIn({ from: `${year}-01-01`, to: `${year}-12-31` }), paidIn(compared)];
      const of = (bill: Bill, rows: Row[]) => rows.filter((row) => row.bill === bill);
      const costOf = (currency: string, now: Row[], before: Row[]) => ({
        paid: moneyIn(currency, now),
        paidBefore: moneyIn(currency, before),
      });

      expect(review.comparedWith).toEqual(before.length > 0 ? compared : null);
      expect(review.totals).toEqual(
        ['USD', 'JPY']
          .map((currency) => costOf(currency, now, before))
          .filter(({ paid, paidBefore }) => paid.amount + paidBefore.amount > 0),
      );
      expect(new Set(review.costs)).toEqual(
        new Set(
          bills
            .filter((bill) => of(bill, [...now, ...before]).length > 0)
            .map((bill) => ({
              bill,
              billId: bill.id,
              paymentCount: of(bill, now).length,
              ...costOf(bill.periods[0].currency, of(bill, now), of(bill, before)),
            })),
        ),
      );
      const rises = bills.flatMap((bill) => {
        const priced = byDueDate(of(bill, rows).filter((row) => counts(row) && !bill.varies));
        const inYear = priced.filter(({ paid }) => paid!.startsWith(`${year}`));
        if (inYear.length === 0) return [];
        const ends = [
          priced.findLast(({ paid }) => paid!.startsWith(`${year - 1}`)) ?? inYear[0],
          inYear.at(-1)!,
        ];
        const [was, is] = ends.map((row) => totalOfDate(rows, row));
        return is > was && ends[1].due > ends[0].due ? [`${bill.id} ${was} ${is}`] : [];
      });
      expect(
        review.rises.map(({ billId, before, after }) => `${billId} ${before.amount} ${after.amount}`).sort(),
      ).toEqual(rises.sort());
    }
  }));

it('gives Home, History and Charts the same figures, and recounts each category', () =>
  inEveryHousehold(async ({ ledger, rows }) => {
    const { paidCount, onTimeCount } = await ledger.getHousehold('2029-02');
    const { tallies } = await ledger.getHistory({}, 1);
    expect(summarize(tallies, 'USD')).toMatchObject({ paidCount, onTimeCount });
    for (const chosen of [null, '2026-01', '2027-12', '2028-02', '2029-01']) {
      const spending = await ledger.getSpending(chosen);
      expect(spending.tallies).toEqual(tallies);
      for (const currency of ['USD', 'JPY']) {
        const paid = rows.filter((row) => row.paid && row.currency === currency);
        const month = chosen ?? paid.map(listed).sort().at(-1)?.slice(0, 7);
        const categories = [1, 2, 3].map((categoryId) => ({
          month,
          categoryId,
          ...moneyIn(
            currency,
            paid.filter((row) => row.bill.categoryId === categoryId && row.paid!.startsWith(month!)),
          ),
        }));
        expect(spending.categories.filter((category) => category.currency === currency)).toEqual(
          categories.filter(({ amount }) => amount > 0).sort((a, b) => b.amount - a.amount),
        );
      }
    }
  }));
