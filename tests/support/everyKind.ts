import fc from 'fast-check';
import { startTimeline } from '@/domain/bills/periods';
import { comingDate, isOnce } from '@/domain/bills/present';
import { countsInMonths, hasSoundRules, REPEAT_UNITS, repeatOf, WEEKEND_MOVES } from '@/domain/bills/repeat';
import { openDates } from '@/domain/bills/schedule';
import { dateFrom, seriesOf } from '@/domain/bills/series';
import { addDays } from '@/domain/calendar/day';
import { moveDate } from '@/domain/editing/moveDate';
import { amend, type LedgerRule } from '@/domain/ledger/ledger';
import { endBill, nextDateOnRestart, pauseBill, restartBill, resumeBill } from '@/domain/ledger/lifecycle';
import { billOf } from '@/domain/ledger/standing';
import { catchUp } from '@/domain/payments/catchUp';
import { correctPayment, recordPayments, removePayment, setDateAmount } from '@/domain/payments/paying';
import { BILL_DEFAULTS } from '@/domain/records/billFields';
import { DETAILS } from './ledger';

const WEEKENDS = [[6, 7], [5, 6], [7], [4, 5, 6, 7]];

/** Any repeat that the editor lets through, with every rule for real due dates. */
export const anyRepeat = fc
  .record({
    repeatUnit: fc.constantFrom(...REPEAT_UNITS, 'month', 'month', 'month', 'once'),
    repeatEvery: fc.constantFrom(1, 1, 1, 2, 3),
    day: fc.oneof(
      { arbitrary: fc.constant({}), weight: 3 },
      fc.record({ daysOfMonth: fc.constantFrom([31], [1, 15], [29, 31], [15, 31]) }),
      fc.record({
        weekdayOfMonth: fc.record({
          nth: fc.constantFrom(1, 2, 4, -1),
          weekday: fc.integer({ min: 1, max: 7 }),
        }),
      }),
      fc.record({ workingDayOfMonth: fc.constantFrom(1, 3, 10, -1) }),
    ),
    months: fc.constantFrom(null, null, null, [1, 4, 5, 6, 7, 8, 9, 10, 11, 12], [2, 3, 10]),
    onWeekend: fc.constantFrom(...WEEKEND_MOVES, 'stay'),
    weekend: fc.constantFrom(...WEEKENDS),
  })
  .map(({ repeatUnit, repeatEvery, day, months, onWeekend, weekend }) => {
    if (!countsInMonths({ repeatUnit }))
      return repeatOf({ repeatUnit, repeatEvery: repeatUnit === 'once' ? 1 : repeatEvery });
    const isMonthly = repeatUnit === 'month' && repeatEvery === 1;
    const rules = {
      ...(repeatUnit === 'month' && structuredClone(day)),
      months: isMonthly && months ? [...months] : null,
    };
    const move = 'workingDayOfMonth' in rules ? 'stay' : onWeekend;
    const needsWeekend = move !== 'stay' || 'workingDayOfMonth' in rules;
    return repeatOf({
      repeatUnit,
      repeatEvery,
      ...rules,
      onWeekend: move,
      weekend: needsWeekend ? weekend : [],
    });
  })
  .filter(hasSoundRules);

/** A new bill of any kind, first due within some weeks of `today`. */
export const anyBill = (today: string) =>
  fc
    .record({
      offset: fc.integer({ min: -70, max: 30 }),
      repeat: anyRepeat,
      end: fc.constantFrom('never', 'never', 'day', 'instalments'),
      size: fc.integer({ min: 1, max: 6 }),
      amount: fc.integer({ min: 100, max: 90_000 }),
      currency: fc.constantFrom('USD', 'USD', 'JPY'),
      startsToday: fc.constantFrom(false, false, false, true),
      varies: fc.boolean(),
      autopay: fc.boolean(),
    })
    .map(({ offset, repeat, end, size, varies, autopay, ...terms }) => {
      const day = addDays(today, offset);
      const dueDate = dateFrom(seriesOf(repeat, day), day);
      const repeats = repeat.repeatUnit !== 'once';
      const endsOn = repeats && end === 'day' ? addDays(dueDate, size * 30) : null;
      const instalments = repeats && end === 'instalments' ? size : null;
      return {
        ...BILL_DEFAULTS,
        ...DETAILS,
        ...startTimeline({ ...repeat, ...terms, dueDate, endsOn, instalments }, today),
        varies,
        autopayFrom: autopay ? today : null,
      };
    });

const onOpenDate =
  (pick: number, ruleFor: (dueDate: string, owed: number, today: string) => LedgerRule): LedgerRule =>
  (ledger, context) => {
    const open = openDates(billOf(ledger), { max: 3 });
    const date = open[pick % open.length];
    return date ? ruleFor(date.dueDate, date.amount, context.today)(ledger, context) : ledger;
  };

const onPayment =
  (pick: number, ruleFor: (id: string, dueDate: string, today: string) => LedgerRule): LedgerRule =>
  (ledger, context) => {
    const payment = ledger.payments[pick % ledger.payments.length];
    return payment ? ruleFor(payment.id, payment.dueDate, context.today)(ledger, context) : ledger;
  };

const ACTIONS: Record<string, (pick: number) => LedgerRule> = {
  pay: (pick) =>
    onOpenDate(pick, (dueDate, amount, today) =>
      recordPayments([{ dueDate, amount, paidDate: addDays(today, -pick) }]),
    ),
  payPart: (pick) =>
    onOpenDate(pick, (dueDate, owed, paidDate) =>
      recordPayments([{ dueDate, paidDate, amount: Math.ceil((owed * (pick + 1)) / 5), inFull: false }]),
    ),
  skip: (pick) => onOpenDate(pick, (dueDate) => recordPayments([{ dueDate, paidDate: null }])),
  ownAmount: (pick) =>
    onOpenDate(pick, (dueDate, owed) => setDateAmount(dueDate, Math.ceil((owed * pick) / 3) || null)),
  remove: (pick) => onPayment(pick, removePayment),
  correct: (pick) =>
    onPayment(pick, (id, dueDate, today) =>
      correctPayment(id, {
        dueDate,
        paidDate: pick === 0 ? null : today,
        amount: 70 * pick,
        inFull: pick % 2 === 0,
      }),
    ),
  move: (pick) =>
    onOpenDate(pick, (dueDate) =>
      onPayment(pick, (id, _, paidDate) =>
        correctPayment(id, { dueDate, paidDate, amount: 90, inFull: false }),
      ),
    ),
  catchUp: (pick) => (ledger, context) =>
    catchUp(pick % 2 ? 'skip' : 'onDueDates', addDays(context.today, -1), {})(ledger, context),
  pause: () => pauseBill,
  resume: () => resumeBill,
  cancel: (pick) => endBill(pick % 2 ? 'keep' : 'skip'),
  restart: (pick) => (ledger, context) => {
    const bill = billOf(ledger);
    if (comingDate(bill, context.today)) return ledger;
    const instalments = pick % 2 && !isOnce(bill, context.today) ? pick : null;
    return restartBill({ dueDate: nextDateOnRestart(bill, context.today), endsOn: null, instalments })(
      ledger,
      context,
    );
  },
  moveDate: (pick) => onOpenDate(pick, (dueDate) => moveDate(dueDate, addDays(dueDate, pick * 4 - 11))),
  autopay: (pick) => (ledger, context) =>
    amend(ledger, { autopayFrom: pick % 2 ? context.today : null }, context),
};

/** Anything that a person can do to a bill outside the editor. It may be refused. */
export const anyAction = fc
  .record({ name: fc.constantFrom(...Object.keys(ACTIONS), 'pay', 'payPart'), pick: fc.nat(6) })
  .map((action) => ({ ...action, rule: ACTIONS[action.name](action.pick) }));
