import { expect, it } from 'vitest';
import { dueDates } from '@/domain/bills/timeline';
import { STATUS_FILTERS, summarize } from '@/domain/history/history';
import { billsChosenBy, overdueOf } from '@/domain/history/onTimeRecord';
import { reviewYear } from '@/domain/history/yearReview';
import type { Payment } from '@/domain/payments/payment';
import { mixedHousehold, TODAY } from '../../tests/support/mixedHousehold';
import {
  billsIn,
  byDueDate,
  counts,
  daysLateOf,
  feesOf,
  figureOf,
  finds,
  HAS_STATUS,
  inEveryHousehold,
  isLate,
  listed,
  missedIn,
  moneyIn,
  percentOf,
  sum,
  totalOfDate,
  totalsOf,
  within,
  type Row,
} from '../../tests/support/recount';

it('has every status, and late fees, among the payments of a household', async () => {
  const ledger = await mixedHousehold(1);
  for (const status of STATUS_FILTERS) expect(await ledger.listPayments({ status })).not.toEqual([]);
  expect((await ledger.listPayments({})).some(({ lateFee }) => lateFee > 0)).toBe(true);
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
          (!rest.currency || rest.currency === row.currency) &&
          finds(row, rest.typed),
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
        totals: totalsOf(found),
      });
      expect(tallies).toMatchObject(
        tallies.map(({ currency, month }) =>
          moneyIn(
            currency,
            found.filter((row) => listed(row).startsWith(month)),
          ),
        ),
      );
      const missed = missedIn(world, rest);
      expect(overdueOf(billsChosenBy(bills, filter, foundBillIds), TODAY)).toEqual({
        overdueCount: missed.length,
        overdueBillIds: [...new Set(missed.map(({ bill }) => bill.id))],
      });
    }
  }));

it("recounts the record's figure, streaks, comparison, late bills and fees, all by due date", () =>
  inEveryHousehold(async (world) => {
    for (const scope of world.choices) {
      const record = await world.ledger.getRecord(world.bills, scope, TODAY);
      const chosen = billsIn(world, scope);
      const rows = world.rows.filter((row) => chosen.includes(row.bill));
      const missed = missedIn(world, scope);
      const due = rows.filter((row) => counts(row) && within(row.due, scope.range));
      const runs = [
        ...due.map((row) => row.due + (isLate(row) ? 'x' : 'o')),
        ...missed.filter(({ dueDate }) => within(dueDate, scope.range)).map(({ dueDate }) => `${dueDate}x`),
      ]
        .sort()
        .map((entry) => entry.at(-1))
        .join('')
        .split('x');
      const delays = due.filter(isLate).map(daysLateOf);

      const compared = scope.range ?? { from: '2028-03-01', to: '2029-02-28' };
      const recent = rows.filter((row) => within(row.due, compared));
      // A year earlier, 28 February is the last of its month where it was so, and there may be no 29th.
      const back = (day: string) => `${Number(day.slice(0, 4)) - 1}${day.slice(4)}`;
      const earlier = {
        from: back(compared.from).replace('2027-02-29', '2027-02-28'),
        to: back(compared.to).replace('2028-02-28', '2028-02-29'),
      };
      const before = rows.filter((row) => within(row.due, earlier));
      const [now, then] = [figureOf(recent), figureOf(before)];
      const fewer = Math.min(now.paidCount, then.paidCount);
      const gap = now.onTimeCount / now.paidCount - then.onTimeCount / then.paidCount;
      const isReal = Math.abs(now.percent! - then.percent!) >= 5 && Math.abs(gap) * fewer > 2 - 1e-9;
      const verdict = ['worse', 'same', 'better'][isReal ? Math.sign(gap) + 1 : 1];

      expect(record).toMatchObject({
        figure: figureOf(due),
        overdueCount: missed.length,
        currentStreak: missed.length > 0 ? 0 : runs.at(-1)!.length,
        bestStreak: Math.max(...runs.map((run) => run.length)),
        averageDaysLate: delays.length === 0 ? null : delays.reduce((a, b) => a + b) / delays.length,
        comparison:
          fewer < 10 || (missed.length > 0 && verdict !== 'worse')
            ? null
            : { verdict, percent: percentOf(recent), percentBefore: percentOf(before) },
      });
      const fees = feesOf(rows.filter((row) => within(row.due, scope.range)));
      expect(record.fees.map(({ bill, amount, count }) => [bill.id, amount, count]).sort()).toEqual(
        chosen
          .map((bill) => fees.filter((row) => row.bill === bill))
          .flatMap((own) => (own.length > 0 ? [[own[0].bill.id, sum(own), own.length]] : []))
          .sort(),
      );
      const lastYear = rows.filter(
        (row) => counts(row) && within(row.due, { from: '2028-03-01', to: TODAY }),
      );
      expect(record.months).toEqual(
        [...new Set(lastYear.map(({ due }) => due.slice(0, 7)))].sort().map((month) => {
          const { paidCount, onTimeCount } = figureOf(lastYear.filter(({ due }) => due.startsWith(month)));
          return { month, paidCount, onTimeCount };
        }),
      );
      const lateBills = chosen
        .map((bill) => recent.filter((row) => row.bill === bill))
        .filter((own) => own.some(isLate))
        .map((own) => [own.filter(isLate).length, own.filter(counts).length]);
      expect(record.lateBills.map(({ lateCount, paidCount }) => [lateCount, paidCount])).toEqual(
        lateBills.sort((a, b) => b[0] - a[0] || a[1] - b[1]),
      );
    }
  }));

it("recounts a bill's latest dates and change of amount, a date costing the sum of its parts less fees", () =>
  inEveryHousehold(async ({ ledger, bills, rows }) => {
    for (const bill of bills) {
      const settled = byDueDate(rows.filter((row) => row.bill === bill && row.settles)).reverse();
      const priceOf = (row: Row) => ({ amount: totalOfDate(rows, row), currency: row.currency });
      const priced = settled.filter((row) => row.paid && !row.estimate);
      const at = priced.findLastIndex((row, index) =>
        priced.slice(0, index).every((later) => priceOf(later).amount === priceOf(row).amount),
      );
      expect((await ledger.getRecord(bills, { billId: bill.id }, TODAY)).trail).toEqual({
        latestDates: settled
          .slice(0, 12)
          .map((row) => ({ dueDate: row.due, paidDate: row.paid, ...priceOf(row) })),
        amountChange: priced[at + 1]
          ? { since: priced[at].due, after: priceOf(priced[at]), before: priceOf(priced[at + 1]) }
          : null,
      });
    }
  }));

it('recounts the year in review, comparing only the days that both years cover', () =>
  inEveryHousehold(async ({ ledger, bills, rows: allRows }) => {
    for (const [year, categoryId] of [[2026], [2027], [2028], [2029], [2027, 1], [2028, 2], [2029, 3]]) {
      const review = reviewYear(await ledger.getYear(year, TODAY, categoryId), bills, 'USD', TODAY);
      const rows = allRows.filter((row) => row.paid && (!categoryId || row.bill.categoryId === categoryId));
      const paidIn = (from: string, to: string) => rows.filter(({ paid }) => within(paid!, { from, to }));
      const [first = ''] = rows.map(listed).sort();
      const month = first.startsWith(`${year - 1}`) ? first.slice(5, 7) : '01';
      const daysBefore = {
        from: `${year - 1}-${month}-01`,
        to: year === 2029 ? '2028-02-29' : `${year - 1}-12-31`,
      };
      const [now, before] = [
        paidIn(`${year}-01-01`, `${year}-12-31`),
        paidIn(daysBefore.from, daysBefore.to),
      ];
      const compared = first < `${year}` ? paidIn(`${year}-${month}-01`, `${year}-12-31`) : [];
      const costOf = (currency: string, which: (row: Row) => boolean = () => true) => ({
        paid: moneyIn(currency, now.filter(which)),
        paidCompared: moneyIn(currency, compared.filter(which)),
        paidBefore: moneyIn(currency, before.filter(which)),
      });
      const reviewed = bills.filter((bill) => [...now, ...before].some((row) => row.bill === bill));

      expect(review.comparison).toEqual(
        before.length > 0
          ? {
              daysBefore,
              isPartial: month !== '01',
            }
          : null,
      );
      expect(review.totals).toEqual(
        [costOf('USD'), costOf('JPY')].filter(({ paid, paidBefore }) => paid.amount + paidBefore.amount > 0),
      );
      expect(new Set(review.costs)).toEqual(
        new Set(
          reviewed.map((bill) => ({
            bill,
            billId: bill.id,
            paymentCount: now.filter((row) => row.bill === bill).length,
            ...costOf(bill.periods[0].currency, (row) => row.bill === bill),
          })),
        ),
      );
      const rises = reviewed.flatMap((bill) => {
        const dates = dueDates(bill, { to: year === 2029 ? TODAY : `${year}-12-31` });
        const [was, is] = [dates.findLast(({ dueDate }) => dueDate < `${year}`) ?? dates[0], dates.at(-1)];
        return !bill.varies && is && is.amount > was.amount ? [`${bill.id} ${was.amount} ${is.amount}`] : [];
      });
      expect(
        review.rises.map(({ bill, before, after }) => `${bill.id} ${before.amount} ${after.amount}`).sort(),
      ).toEqual(rises.sort());
    }
  }));

it('gives Home, History and Charts the same figures, and recounts each category', () =>
  inEveryHousehold(async ({ ledger, rows }) => {
    const { paidCount, onTimeCount } = await ledger.getHousehold('2029-02');
    const { tallies } = await ledger.getHistory({}, 1);
    expect(summarize(tallies, 'USD')).toMatchObject({ paidCount, onTimeCount });
    for (const chosen of [null, '2026-01', '2027-12', '2028-02', '2029-01']) {
      const spending = await ledger.getSpending(chosen, TODAY);
      expect(spending.months).toEqual(
        tallies
          .filter(({ month, amount }) => month >= '2028-03' && amount > 0)
          .map(({ month, amount, currency, isEstimate }) => ({ month, amount, currency, isEstimate })),
      );
      for (const currency of ['USD', 'JPY']) {
        const paid = rows.filter((row) => row.paid && row.currency === currency);
        const months = paid.map((row) => listed(row).slice(0, 7)).sort();
        expect(spending.spans.find((span) => span.currency === currency)).toEqual(
          months[0] && { currency, first: months[0], latest: months.at(-1) },
        );
        const month = chosen ?? months.at(-1);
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
