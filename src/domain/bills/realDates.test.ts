import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { billOn, type Typed } from '../../../tests/support/editing';
import { anyRepeat } from '../../../tests/support/everyKind';
import { monthly } from '../../../tests/support/ledger';
import { addDays, monthOf, shiftMonth } from '../calendar/day';
import { WEEKDAYS, weekendOfRegion } from '../calendar/weekend';
import { acceptWeekendRule, declineWeekendRule, suggestsWeekendRule } from '../editing/weekendOffer';
import { endBill, openAtEnd, pauseBill, resumeBill } from '../ledger/lifecycle';
import type { Payment } from '../payments/payment';
import { yearlyCost } from './cost';
import { dateInNextMonth, startTimeline, type Terms } from './periods';
import { findRuleProblem, repeatOf, type Repeat } from './repeat';
import { dateFrom, seriesOf, type Series } from './series';
import { countDueDates, dueDates, unmovedDateOf } from './timeline';

const START = '2027-01-01';
const SATURDAY_BILL = { onWeekend: 'later', weekend: [6, 7] } satisfies Partial<Terms>;

const anySeries = fc.tuple(anyRepeat, fc.nat(800)).map(([repeat, offset]) => {
  const day = addDays(START, offset);
  return seriesOf(repeat, dateFrom(seriesOf(repeat, day), day));
});

const timelineOf = (series: Series) => startTimeline(monthly(series.firstDueDate, series), START);

/** By looking at every day, with `Date` rather than the product's arithmetic. */
function datesByWalking(series: Series, days: number): string[] {
  const {
    firstDueDate,
    repeatUnit,
    repeatEvery,
    daysOfMonth,
    weekdayOfMonth,
    workingDayOfMonth,
    months,
    weekend,
    onWeekend,
  } = series;
  const first = new Date(firstDueDate);
  const weekdayOf = (date: Date) => date.getUTCDay() || 7;
  const plus = (date: Date, count: number) => new Date(date.getTime() + count * 86_400_000);
  function isDue(date: Date, distance: number): boolean {
    if (repeatUnit === 'once') return distance === 0;
    if (repeatUnit === 'day' || repeatUnit === 'week')
      return distance % (repeatEvery * (repeatUnit === 'week' ? 7 : 1)) === 0;
    const monthsOn =
      (date.getUTCFullYear() - first.getUTCFullYear()) * 12 + date.getUTCMonth() - first.getUTCMonth();
    if (monthsOn % (repeatEvery * (repeatUnit === 'year' ? 12 : 1)) !== 0) return false;
    if (months && !months.includes(date.getUTCMonth() + 1)) return false;
    const month = Array.from({ length: 31 }, (_, index) => plus(date, index + 1 - date.getUTCDate())).filter(
      (day) => day.getUTCMonth() === date.getUTCMonth(),
    );
    const isNth = (nth: number, counts: (day: Date) => boolean) =>
      month
        .filter(counts)
        .at(nth > 0 ? nth - 1 : -1)
        ?.getTime() === date.getTime();
    if (weekdayOfMonth) return isNth(weekdayOfMonth.nth, (day) => weekdayOf(day) === weekdayOfMonth.weekday);
    if (workingDayOfMonth) return isNth(workingDayOfMonth, (day) => !weekend.includes(weekdayOf(day)));
    return (daysOfMonth ?? [first.getUTCDate()]).some(
      (day) => Math.min(day, month.length) === date.getUTCDate(),
    );
  }
  return Array.from({ length: days }, (_, distance) => plus(first, distance))
    .filter(isDue)
    .map((date) => {
      let moved = date;
      while (onWeekend !== 'stay' && weekend.includes(weekdayOf(moved)))
        moved = plus(moved, onWeekend === 'later' ? 1 : -1);
      return moved.toISOString().slice(0, 10);
    });
}

it('gives the dates that a walk through the calendar finds, strictly in order, and counts as many as it lists', () => {
  fc.assert(
    fc.property(anySeries, fc.integer({ min: -10, max: 400 }), fc.nat(380), (series, start, length) => {
      const from = addDays(series.firstDueDate, start);
      const to = addDays(from, length);
      const all = datesByWalking(series, 800);
      expect(all).toEqual([...new Set(all)].sort());
      const expected = all.filter((day) => day >= from && day <= to);
      const timeline = timelineOf(series);
      expect(dueDates(timeline, { from, to }).map(({ dueDate }) => dueDate)).toEqual(expected);
      expect(countDueDates(timeline, { from, to })).toBe(expected.length);
    }),
    { numRuns: 200 },
  );
});

it('loses or doubles no month when a rule is switched on and off, and moves no date that was paid before', async () => {
  const rules = fc.constantFrom<Typed>(
    { onWeekend: 'later', weekend: [6, 7] },
    { onWeekend: 'earlier', weekend: [5, 6] },
    { monthDay: 'weekday', nthWeekday: -1, weekday: 5 },
    { monthDay: 'weekday', nthWeekday: 1, weekday: 1 },
    { monthDay: 'workingDay', nthWorkingDay: 3, weekend: [6, 7] },
    { monthDay: 31 },
  );
  await fc.assert(
    fc.asyncProperty(
      fc.nat(365),
      fc.nat(30),
      rules,
      fc.boolean(),
      async (offset, waited, rule, startsLater) => {
        const first = addDays(START, offset);
        const rent = await billOn(addDays(first, waited + 1), monthly(first));
        await rent.pay(first, first);
        for (const typed of [rule, { onWeekend: 'stay', monthDay: 'own' } as const]) {
          expect((await rent.preview(typed, { startsLater })).countChanges).toEqual([]);
          await rent.save(typed, { startsLater });
          const months = dueDates(await rent.bill(), { max: 14 }).map((date) => monthOf(unmovedDateOf(date)));
          expect(months).toEqual(months.map((_, index) => shiftMonth(monthOf(first), index)));
          if (startsLater) expect(await rent.paid()).toEqual([`${first} 500 on time`]);
        }
      },
    ),
    { numRuns: 60 },
  );
});

describe('a date that has moved from Saturday 20 March to Monday 22', () => {
  const bill = (today: string, more: Partial<Terms> = {}) =>
    billOn(today, monthly('2027-03-20', { ...SATURDAY_BILL, ...more }));

  it('is on time when paid on the Monday, is not recorded by autopay before it, and can be skipped', async () => {
    const [paid, skipped, automatic] = [
      await bill('2027-03-22'),
      await bill('2027-03-21'),
      await bill('2027-03-21'),
    ];
    await paid.pay('2027-03-22');
    await skipped.pay('2027-03-22', null);
    await automatic.save({ autopay: true });
    expect([await paid.paid(), await skipped.owed(1), await automatic.paid()]).toEqual([
      ['2027-03-22 500 on time'],
      ['2027-04-20 500'],
      [],
    ]);
  });

  it.each([
    ['2027-03-19', {}, [], []],
    ['2027-03-21', {}, [], ['2027-03-22 500']],
    ['2027-03-22', {}, ['2027-03-22 500'], ['2027-03-22 500']],
    ['2027-03-19', { onWeekend: 'earlier' }, ['2027-03-19 500'], ['2027-03-19 500']],
    ['2027-03-18', { onWeekend: 'earlier' }, [], []],
  ] as const)(
    'is owed after a pause once it is due, and after an end once either day has come: %s %j',
    async (today, terms, whenPaused, whenEnded) => {
      const [paused, ended] = [await bill(today, terms), await bill(today, terms)];
      expect(openAtEnd(await ended.bill(), today)).toHaveLength(whenEnded.length);
      await paused.change(pauseBill);
      await ended.change(endBill('keep'));
      expect([await paused.owed(), await ended.owed()]).toEqual([whenPaused, whenEnded]);
    },
  );

  it('is owed when the bill is resumed, or started, on the Sunday', async () => {
    const rent = await bill('2027-03-01');
    await rent.change(pauseBill);
    await rent.visit('2027-03-21');
    await rent.change(resumeBill);
    expect(await rent.owed(1)).toEqual(['2027-03-22 500']);
    expect(await (await bill('2027-03-21', { startsToday: true })).owed(1)).toEqual(['2027-03-22 500']);
  });
});

it('offers the weekend rule for a Monday payment of a weekend date, once, and that payment is then on time', async () => {
  const rent = await billOn('2027-03-22', monthly('2027-02-20'));
  const [february, march] = [
    await rent.pay('2027-02-20', '2027-02-23'),
    await rent.pay('2027-03-20', '2027-03-22'),
  ];
  const offers = async (payment: Payment) => suggestsWeekendRule(await rent.bill(), payment, [6, 7]);
  expect([await offers(february), await offers(march)]).toEqual([false, true]);
  const accepted = await rent.change(acceptWeekendRule('2027-03-20', [6, 7]));
  expect(await rent.paid()).toEqual(['2027-02-20 500 late', '2027-03-22 500 on time']);
  await rent.undo(accepted);
  await rent.change(declineWeekendRule);
  expect(await offers(march)).toBe(false);
});

it('costs ten months a year for a bill of ten months', async () => {
  const tax = await billOn(
    START,
    monthly('2027-04-01', { amount: 100, months: [1, 4, 5, 6, 7, 8, 9, 10, 11, 12] }),
  );
  expect(yearlyCost(await tax.bill(), START).amount).toBe(1000);
});

it.each<[Partial<Repeat>, string | null]>([
  [{ months: [] }, 'noMonth'],
  [{ onWeekend: 'later', weekend: [] }, 'noWeekend'],
  [{ onWeekend: 'later', weekend: WEEKDAYS }, 'noWorkingDay'],
  [{ workingDayOfMonth: 9, weekend: [1, 2, 3, 4, 5] }, 'tooFewWorkingDays'],
  [{ ...SATURDAY_BILL, daysOfMonth: [14, 16] }, 'datesCouldMeet'],
  [{ ...SATURDAY_BILL, daysOfMonth: [2, 31] }, 'datesCouldMeet'],
  [{ ...SATURDAY_BILL, daysOfMonth: [14, 17] }, null],
])('finds what is wrong with %o', (rules, problem) => {
  expect(findRuleProblem(repeatOf({ repeatUnit: 'month', repeatEvery: 1, ...rules }))).toBe(problem);
});

it.each<[string, Partial<Terms>, string, string | undefined]>([
  ['2027-01-31', {}, '2027-02-28', '2027-03-31'],
  ['2027-01-28', {}, '2027-02-28', '2027-03-28'],
  ['2027-01-31', SATURDAY_BILL, '2027-02-01', '2027-03-01'],
  ['2027-01-31', SATURDAY_BILL, '2027-03-01', '2027-03-31'],
  ['2027-01-31', {}, '2027-02-27', undefined],
  ['2027-01-01', { daysOfMonth: [1, 15] }, '2027-01-15', undefined],
  ['2027-01-05', { repeatEvery: 3 }, '2027-01-05', undefined],
])('a bill from %s with %o has, in the month after %s, the date %s', (first, rules, day, next) => {
  expect(dateInNextMonth(startTimeline(monthly(first, rules), START), day)).toBe(next);
});

it('has the weekend of every region as Node’s own copy of CLDR has it', () => {
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const regions = letters
    .flatMap((a) => letters.map((b) => a + b))
    .filter((code) => names.of(code) && new Intl.Locale(`und-${code}`).region === code);
  const weekendOf = (region: string) => {
    const locale = new Intl.Locale(`en-${region}`) as Intl.Locale & {
      weekInfo?: { weekend: number[] };
      getWeekInfo?: () => { weekend: number[] };
    };
    return (locale.getWeekInfo?.() ?? locale.weekInfo)!.weekend;
  };
  expect(regions.map((region) => [region, weekendOfRegion(region)])).toEqual(
    regions.map((region) => [region, weekendOf(region)]),
  );
});
