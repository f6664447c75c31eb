import fc from 'fast-check';
import { REPEAT_UNITS } from '@/domain/bills/repeat';
import { openDates } from '@/domain/bills/schedule';
import { startTimeline } from '@/domain/bills/timeline';
import { addDays } from '@/domain/calendar/day';
import { amend, billOf, type LedgerRule } from '@/domain/ledger/ledger';
import { cancelBill, pauseBill, restartBill, resumeBill } from '@/domain/ledger/lifecycle';
import { catchUp } from '@/domain/payments/catchUp';
import { correctPayment, recordPayments, removePayment, setDateAmount } from '@/domain/payments/paying';
import { BILL_DEFAULTS } from '@/domain/records/billFields';
import { PERIOD_DEFAULTS } from '@/domain/records/periodFields';
import { DETAILS } from './ledger';

/** A new bill of any kind, first due within some weeks of `today`. */
export const anyBill = (today: string) =>
  fc
    .record({
      offset: fc.integer({ min: -70, max: 30 }),
      repeatUnit: fc.constantFrom(...REPEAT_UNITS, 'month', 'month'),
      repeatEvery: fc.integer({ min: 1, max: 3 }),
      days: fc.constantFrom(null, null, [31], [1, 15], [29, 31], [15, 31]),
      end: fc.constantFrom('never', 'never', 'once', 'day', 'instalments'),
      size: fc.integer({ min: 1, max: 6 }),
      amount: fc.integer({ min: 100, max: 90_000 }),
      currency: fc.constantFrom('USD', 'USD', 'JPY'),
      varies: fc.boolean(),
      autopay: fc.boolean(),
    })
    .map(({ offset, days, end, size, varies, autopay, ...terms }) => {
      const dueDate = addDays(today, offset);
      const endsOn = { once: dueDate, day: addDays(dueDate, size * 30) }[end as string] ?? null;
      const daysOfMonth = terms.repeatUnit === 'month' && end !== 'once' && days ? [...days] : null;
      const instalments = end === 'instalments' ? size : null;
      return {
        ...BILL_DEFAULTS,
        ...DETAILS,
        ...startTimeline({ ...PERIOD_DEFAULTS, ...terms, dueDate, daysOfMonth, endsOn, instalments }, today),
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
      recordPayments([{ dueDate, paidDate, amount: Math.ceil((owed * (pick + 1)) / 5), settles: false }]),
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
        settles: pick % 2 === 0,
      }),
    ),
  move: (pick) =>
    onOpenDate(pick, (dueDate) =>
      onPayment(pick, (id, _, paidDate) => correctPayment(id, { dueDate, paidDate, amount: 90 })),
    ),
  catchUp: (pick) => (ledger, context) =>
    catchUp(pick % 2 ? 'skip' : 'onDueDates', addDays(context.today, -1), {})(ledger, context),
  pause: () => pauseBill,
  resume: () => resumeBill,
  cancel: (pick) => cancelBill(pick % 2 ? 'keep' : 'skip'),
  restart: (pick) => restartBill(pick % 2 ? 'once' : 'repeating'),
  autopay: (pick) => (ledger, context) =>
    amend(ledger, { autopayFrom: pick % 2 ? context.today : null }, context),
};

/** Anything that a person can do to a bill outside the editor. It may be refused. */
export const anyAction = fc
  .record({ name: fc.constantFrom(...Object.keys(ACTIONS), 'pay', 'payPart'), pick: fc.nat(6) })
  .map((action) => ({ ...action, rule: ACTIONS[action.name](action.pick) }));
