import { describe, expect, it } from 'vitest';
import type { Bill } from '@/domain/bills/bill';
import { instalmentNumber, leftToPay } from '@/domain/bills/cost';
import { isFinished } from '@/domain/bills/present';
import { openDates } from '@/domain/bills/schedule';
import { revert, type BillChange, type LedgerRule } from '@/domain/ledger/ledger';
import { endBill, nextDateOnRestart, restartBill } from '@/domain/ledger/lifecycle';
import { billOf } from '@/domain/ledger/standing';
import { catchUp, reachOf } from '@/domain/payments/catchUp';
import { correctPayment, dateToPay, removePayment, setDateAmount } from '@/domain/payments/paying';
import { DETAILS, monthly, openLedger, type Ledger } from '../../tests/support/ledger';

const next = (bill: Bill | null, max = 3) =>
  openDates(bill!, { max }).map(
    ({ dueDate, amount, isEstimate }) => `${dueDate} ${isEstimate ? '~' : ''}${amount}`,
  );

const undo = (ledger: Ledger, change: BillChange) =>
  ledger.change(change.billId, (now) => revert(now, change));

/** On the date that the sheet offers, with no end. */
const restartAsOffered: LedgerRule = (ledger, context) =>
  restartBill({ dueDate: nextDateOnRestart(billOf(ledger), context.today), endsOn: null, instalments: null })(
    ledger,
    context,
  );

async function billOn(today: string, terms: ReturnType<typeof monthly>, fields: Partial<Bill> = {}) {
  const ledger = await openLedger(today);
  const { id } = await ledger.add({ ...DETAILS, ...fields }, terms);
  /** Lets time pass, as opening the app does. */
  const visit = async (day: string) => (
    (ledger.calendar.today = day),
    (await ledger.change(id, (same) => same)).after!
  );
  const payPart = async (dueDate: string, amount: number) =>
    (await ledger.settle(id, [{ dueDate, paidDate: ledger.calendar.today, amount, inFull: false }]))[0];
  return { ledger, id, visit, payPart, open: async (max?: number) => next(await ledger.bill(id), max) };
}

describe('paying', () => {
  it('moves a bill of 31 January to the last of February, and then back to the 31st', async () => {
    const { ledger, id, open } = await billOn('2027-01-31', monthly('2027-01-31'));
    await ledger.pay(id, '2027-01-31');
    expect(await open()).toEqual(['2027-02-28 50000', '2027-03-31 50000', '2027-04-30 50000']);
  });

  it('settles 25 February, late, when paid on 1 March, and still owes 25 March', async () => {
    const { ledger, id, open } = await billOn('2027-03-01', monthly('2027-02-25'));
    expect(await ledger.pay(id, '2027-02-25', '2027-03-01')).toMatchObject({
      onTime: false,
      amountPaid: 50_000,
    });
    expect(await open(1)).toEqual(['2027-03-25 50000']);
  });

  it('pays a date once when asked twice at the same moment, or twice in one write', async () => {
    const { ledger, id } = await billOn('2027-03-01', monthly('2027-03-01'));
    const results = await Promise.allSettled([ledger.pay(id, '2027-03-01'), ledger.pay(id, '2027-03-01')]);
    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { reason: 'notOwed' } }]);
    const skip = { dueDate: '2027-04-01', paidDate: null };
    await expect(ledger.settle(id, [skip, skip])).rejects.toThrow('notOwed');
    expect(await ledger.listPayments({})).toHaveLength(1);
  });

  it('refuses a paid date in the future, and a day that is not a due date', async () => {
    const { ledger, id } = await billOn('2027-03-01', monthly('2027-03-05'));
    await expect(ledger.pay(id, '2027-03-05', '2027-03-02')).rejects.toThrow('paidInFuture');
    await expect(ledger.pay(id, '2027-03-06', '2027-03-01')).rejects.toThrow('notOwed');
    const payment = await ledger.pay(id, '2027-03-05', '2027-03-01');
    const later = correctPayment(payment.id, { dueDate: '2027-03-05', paidDate: '2027-03-02' });
    await expect(ledger.change(id, later)).rejects.toThrow('paidInFuture');
  });

  it('does not restore a payment over one made since', async () => {
    const { ledger, id } = await billOn('2027-03-01', monthly('2027-03-01'));
    const deletion = await ledger.unpay(await ledger.pay(id, '2027-03-01'));
    await ledger.pay(id, '2027-03-01', null);
    await expect(undo(ledger, deletion)).rejects.toThrow('notOwed');
  });

  it('gives back the amount and date of a payment that was turned into a skip', async () => {
    const { ledger, id } = await billOn('2027-03-09', monthly('2027-03-05'));
    const payment = await ledger.pay(id, '2027-03-05', '2027-03-07', 51_234);
    await undo(
      ledger,
      await ledger.change(
        id,
        correctPayment(payment.id, { dueDate: '2027-03-05', paidDate: null, amount: 0 }),
      ),
    );
    expect(await ledger.listPayments({})).toEqual([payment]);
  });

  it('moves a payment to another open date only, and derives on time again', async () => {
    const { ledger, id, open } = await billOn('2027-03-09', monthly('2027-03-05'));
    const payment = await ledger.pay(id, '2027-04-05', '2027-03-09');
    const moveTo = (dueDate: string) =>
      ledger.change(id, correctPayment(payment.id, { dueDate, paidDate: '2027-03-09', amount: 50_000 }));
    await expect(moveTo('2027-03-06')).rejects.toThrow('notOwed');
    expect((await moveTo('2027-03-05')).added).toMatchObject([
      { id: payment.id, dueDate: '2027-03-05', onTime: false },
    ]);
    expect(await open(1)).toEqual(['2027-04-05 50000']);
  });
});

describe('part payments', () => {
  const CARD = monthly('2027-03-20', { amount: 60_000 });

  it('keeps the date open for the rest, and counts it once, by the payment that settled it', async () => {
    const { ledger, id, visit, payPart, open } = await billOn('2027-03-15', CARD);
    await payPart('2027-03-20', 30_000);
    expect(await open(2)).toEqual(['2027-03-20 30000', '2027-04-20 60000']);
    expect(await ledger.getHousehold('2027-03')).toMatchObject({
      paidCount: 0,
      paidThisMonth: [{ amountPaid: 30_000 }],
    });
    await visit('2027-03-22');
    expect(await ledger.pay(id, '2027-03-20', '2027-03-22')).toMatchObject({
      amountPaid: 30_000,
      onTime: false,
    });
    expect(await ledger.getHousehold('2027-03')).toMatchObject({ paidCount: 1, onTimeCount: 0 });
  });

  it('offers the remainder of a later date before an earlier one that is untouched', async () => {
    const { ledger, id, payPart } = await billOn('2027-03-15', CARD);
    await payPart('2027-04-20', 10_000);
    expect(dateToPay(await ledger.bill(id))).toMatchObject({ dueDate: '2027-04-20', amount: 50_000 });
  });

  it('settles the date once the parts reach its amount, by a payment or by a lower statement', async () => {
    const { ledger, id, payPart, open } = await billOn('2027-03-15', CARD);
    await payPart('2027-03-20', 30_000);
    await payPart('2027-03-20', 30_000);
    await payPart('2027-04-20', 20_000);
    await ledger.change(id, setDateAmount('2027-04-20', 20_000));
    expect(await open(1)).toEqual(['2027-05-20 60000']);
  });

  it('owes a deleted part again', async () => {
    const { ledger, id, payPart, open } = await billOn('2027-03-15', CARD);
    const part = await payPart('2027-03-20', 25_000);
    await ledger.pay(id, '2027-03-20', '2027-03-15');
    await ledger.unpay(part);
    expect(await open(1)).toEqual(['2027-03-20 25000']);
  });
});

describe('an amount that varies', () => {
  const POWER = monthly('2026-10-08', { amount: 8000 });

  it('is the typed figure, then the mean of the last three paid, and exact for a date with its own', async () => {
    const { ledger, id, open } = await billOn('2027-02-20', POWER, { varies: true });
    expect(await open(1)).toEqual(['2026-10-08 ~8000']);
    for (const [day, amount] of Object.entries({
      '2026-10-08': 100,
      '2026-11-08': 9000,
      '2026-12-08': 9001,
      '2027-02-08': 9001,
    }))
      await ledger.pay(id, day, day, amount);
    await ledger.pay(id, '2027-01-08', null);
    await ledger.change(id, setDateAmount('2027-03-08', 12_345));
    expect(await open(2)).toEqual(['2027-03-08 12345', '2027-04-08 ~9001']);
  });

  it('is never paid without the real amount, in a catch-up either', async () => {
    const { ledger, id } = await billOn('2026-11-20', POWER, { varies: true });
    await expect(ledger.pay(id, '2026-10-08')).rejects.toThrow('amountNeeded');
    await expect(ledger.change(id, catchUp('today', '2026-11-19', { '2026-10-08': 1 }))).rejects.toThrow(
      'amountNeeded',
    );
    expect(reachOf(await ledger.bill(id), 'today', '2030-01-01')).toMatchObject({ until: '2027-10-07' });
  });
});

describe('ends', () => {
  it('numbers instalments and totals what is left, with a skip using none up', async () => {
    const { ledger, id } = await billOn(
      '2027-04-01',
      monthly('2027-01-05', { instalments: 14, amount: 100 }),
    );
    await ledger.pay(id, '2027-01-05');
    await ledger.pay(id, '2027-02-05', null);
    await ledger.pay(id, '2027-03-05');
    const bill = await ledger.bill(id);
    expect([instalmentNumber(bill, '2027-04-05'), bill.lastInstalment]).toEqual([3, '2028-03-05']);
    expect(leftToPay(bill, '2027-04-01', 'USD')).toEqual([{ amount: 1200, currency: 'USD' }]);
    expect(leftToPay(await ledger.setPaused(id, true), '2027-04-01', 'USD')).toEqual([
      { amount: 1200, currency: 'USD' },
    ]);
  });

  it('cancels with the open dates kept or skipped, and restarts on the same day of the month', async () => {
    const { ledger, id, visit } = await billOn('2027-03-10', monthly('2027-01-31'));
    await ledger.pay(id, '2027-01-31');
    const kept = await ledger.change(id, endBill('keep'));
    expect(next(kept.after)).toEqual(['2027-02-28 50000']);
    await undo(ledger, kept);
    expect(isFinished((await ledger.change(id, endBill('skip'))).after!, '2027-03-10')).toBe(true);
    await visit('2027-06-15');
    expect(next((await ledger.change(id, restartAsOffered)).after, 2)).toEqual([
      '2027-06-30 50000',
      '2027-07-31 50000',
    ]);
    expect(await ledger.listPayments({})).toHaveLength(2);
  });

  it('restarts a cancelled bill that still owes without losing that date', async () => {
    const { ledger, id, visit } = await billOn('2027-03-10', monthly('2027-03-05'));
    await ledger.change(id, endBill('keep'));
    await visit('2027-06-15');
    expect(next((await ledger.change(id, restartAsOffered)).after, 2)).toEqual([
      '2027-03-05 50000',
      '2027-07-05 50000',
    ]);
  });

  it('restarts a paid-off loan with nothing owed for the time between, and a one-off as one more date', async () => {
    for (const [end, expected] of [
      [{ instalments: 1 }, ['2027-07-05 50000', '2027-08-05 50000']],
      [{ repeatUnit: 'once' }, ['2027-06-15 50000']],
    ] as const) {
      const { ledger, id, visit } = await billOn('2027-03-10', monthly('2027-03-05', end));
      await ledger.pay(id, '2027-03-05');
      await visit('2027-06-15');
      expect(next((await ledger.change(id, restartAsOffered)).after, 2)).toEqual(expected);
    }
  });
});

describe('autopay', () => {
  const AUTOPAY = { autopayFrom: '2027-03-01' };

  it('leaves a deleted payment deleted, and its date overdue, until that is undone', async () => {
    const { ledger, id, visit } = await billOn('2027-03-01', monthly('2027-03-05'), AUTOPAY);
    await visit('2027-03-06');
    const [payment] = await ledger.listPayments({});
    const deletion = await ledger.change(id, removePayment(payment.id));
    expect(next(await visit('2027-04-06'), 2)).toEqual(['2027-03-05 50000', '2027-05-05 50000']);
    expect((await undo(ledger, deletion)).after).toMatchObject({
      nextDueDate: '2027-05-05',
      autopayDeclined: [],
    });
  });

  it('leaves its own estimates out of later ones', async () => {
    const { ledger, id, visit, open } = await billOn('2027-03-01', monthly('2027-01-05'), { varies: true });
    await ledger.pay(id, '2027-01-05', '2027-01-05', 6000);
    await ledger.pay(id, '2027-02-05', '2027-02-05', 9000);
    await ledger.set(id, AUTOPAY);
    await visit('2027-04-06');
    // Counting the two estimates of 7,500 would give 8,000.
    expect(await open(1)).toEqual(['2027-05-05 ~7500']);
  });

  it('pays only the remainder of a part-paid date, and marks what it could only estimate', async () => {
    const { ledger, id, visit, payPart } = await billOn('2027-03-01', monthly('2027-03-05'), {
      ...AUTOPAY,
      varies: true,
    });
    await ledger.change(id, setDateAmount('2027-03-05', 9000));
    await payPart('2027-03-05', 4000);
    await visit('2027-03-05');
    await visit('2027-04-05');
    expect(await ledger.listPayments({})).toMatchObject([
      { amountPaid: 9000, isEstimate: true },
      { amountPaid: 5000, isEstimate: false, isAutomatic: true },
      { amountPaid: 4000, isAutomatic: false },
    ]);
  });
});

it('deletes payments, periods and snoozes with their bill', async () => {
  const empty = (await openLedger('2027-03-01')).dump();
  const { ledger, id } = await billOn('2027-03-01', monthly('2027-03-01'));
  await ledger.pay(id, '2027-03-01');
  await ledger.snoozeUntilTomorrow(id, '2027-04-01');
  await ledger.deleteBill(id);
  expect(ledger.dump()).toEqual(empty);
});
