import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { importInto } from '../../../tests/support/csv';
import { ALWAYS, billOn, FROM_NEXT } from '../../../tests/support/editing';
import { monthly } from '../../../tests/support/ledger';
import type { BillRecord } from '../bills/bill';
import { instalmentNumber } from '../bills/cost';
import type { Terms } from '../bills/periods';
import { autopayAfterEnd } from '../editing/editBill';
import { sumOf } from '../money/rounding';
import { correctPayment, recordPayments, removePayment } from '../payments/paying';
import { dryRun } from './finishWrite';
import type { LedgerRule } from './ledger';

const TODAY = '2027-03-10';
const DUE = '2027-03-05';
const bill = (more: Partial<Terms> = {}, fields: Partial<BillRecord> = {}) =>
  billOn(TODAY, monthly(DUE, more), fields);

describe('a date’s account', () => {
  it('asks when a correction leaves the date short, and then owes the rest or counts it as paid', async () => {
    const rent = await bill();
    const part = await rent.payPart(DUE, 30_000, '2027-03-01');
    await rent.payPart(DUE, 20_000, '2027-03-04');
    await expect(rent.change(correctPayment(part.id, { amount: 3000 }))).rejects.toThrow('answerNeeded');
    await rent.change(correctPayment(part.id, { amount: 3000, inFull: false }));
    expect(await rent.owed(1)).toEqual([`${DUE} 270`]);
    await rent.change(correctPayment(part.id, { inFull: true }));
    expect(await rent.paid()).toEqual([`${DUE} 200 on time`, `${DUE} 30 part`]);
    await rent.change(correctPayment(part.id, { note: 'A note changes no answer' }));
    expect(await rent.owed(1)).toEqual(['2027-04-05 500']);
  });

  it('is the same in whatever order its parts are entered', async () => {
    const parts = fc.array(
      fc.record({ amount: fc.integer({ min: 1, max: 12_000 }), day: fc.integer({ min: 1, max: 9 }) }),
      {
        minLength: 1,
        maxLength: 4,
      },
    );
    const entered = parts.chain((some) => {
      const all = [...some, { amount: 50_000 - sumOf(some.map(({ amount }) => amount)), day: 3 }];
      return fc.shuffledSubarray(all, { minLength: all.length });
    });
    await fc.assert(
      fc.asyncProperty(entered, async (all) => {
        const rent = await bill();
        for (const { amount, day } of all) await rent.payPart(DUE, amount, `2027-03-0${day}`);
        const lastDay = Math.max(...all.map(({ day }) => day));
        const settling = (await rent.stored()).payments.filter(({ settles }) => settles);
        expect(settling).toMatchObject([{ paidDate: `2027-03-0${lastDay}`, onTime: lastDay <= 5 }]);
      }),
      { numRuns: 30 },
    );
  });

  it('opens again when the import that completed it is undone', async () => {
    const rent = await bill();
    await rent.payPart(DUE, 20_000);
    const { additions, replaced } = await importInto(rent.ledger, {
      'payments.csv': `bill,due_date,paid_date,amount\nRent,${DUE},${DUE},300`,
    });
    expect(await rent.paid()).toEqual([`${DUE} 200 late`, `${DUE} 300 part`]);
    await rent.ledger.removeBackup(additions, replaced);
    expect([await rent.paid(), await rent.owed(1)]).toEqual([[`${DUE} 200 part`], [`${DUE} 300`]]);
  });

  it('takes no late fee for the price', async () => {
    const power = await bill({}, { varies: true });
    await power.change(recordPayments([{ dueDate: DUE, paidDate: TODAY, amount: 9500, lateFee: 1500 }]));
    expect(await power.owed(1)).toEqual(['2027-04-05 ~80']);
    const rent = await bill();
    await rent.change(
      recordPayments([{ dueDate: DUE, paidDate: TODAY, amount: 50_000, lateFee: 1500, inFull: false }]),
    );
    expect(await rent.owed(1)).toEqual([`${DUE} 15`]);
  });

  it('drops a skip once the date has been paid after all', async () => {
    const rent = await bill();
    const part = await rent.payPart(DUE, 20_000, DUE);
    await rent.pay(DUE, null);
    await rent.change(correctPayment(part.id, { amount: 50_000 }));
    expect(await rent.paid()).toEqual([`${DUE} 500 on time`]);
  });
});

describe('an amount that varies', () => {
  it('pays one month with two halves, when the first is said to be only part of it', async () => {
    const card = await bill({ amount: 60_000 }, { varies: true });
    await card.change(recordPayments([{ dueDate: DUE, paidDate: DUE, amount: 30_000, fullAmount: 60_000 }]));
    await card.pay(DUE, DUE, 30_000);
    expect(await card.owed(1)).toEqual(['2027-04-05 ~600']);
  });

  it('follows a newly typed figure, and starts its mean afresh', async () => {
    for (const answer of [ALWAYS, FROM_NEXT]) {
      const power = await bill({}, { varies: true });
      await power.pay(DUE, DUE, 8000);
      await power.save({ amount: '120' }, answer);
      expect(await power.owed(1)).toEqual(['2027-04-05 ~120']);
      await power.pay('2027-04-05', TODAY, 13_000);
      expect(await power.owed(1)).toEqual(['2027-05-05 ~130']);
    }
  });

  it('keeps today’s mean until a later figure starts, and keeps paid dates paid when it stops varying', async () => {
    const power = await bill({}, { varies: true });
    await power.pay(DUE, DUE, 8000);
    await power.save({ amount: '120' }, { ...FROM_NEXT, from: '2027-05-01' });
    expect(await power.owed()).toEqual(['2027-04-05 ~80', '2027-05-05 ~120']);
    await power.save({ varies: false });
    expect(await power.paid()).toEqual([`${DUE} 80 on time`]);
  });
});

describe('autopay', () => {
  const ON = { autopayFrom: '2027-03-01' };
  const early = () => billOn('2027-03-01', monthly(DUE), ON);

  it.each<[string, (id: string) => LedgerRule]>([
    ['deleted', removePayment],
    ['moved', (id) => correctPayment(id, { dueDate: '2027-04-05', inFull: false })],
  ])('never records a date whose payment, skip or part by hand is %s once it has come', async (_, open) => {
    for (const entry of [
      { paidDate: '2027-03-01' },
      { paidDate: null },
      { paidDate: '2027-03-01', amount: 100, inFull: false },
    ]) {
      const net = await early();
      const [made] = (await net.change(recordPayments([{ dueDate: DUE, ...entry }]))).added;
      const automatic = (await net.visit(TODAY)).added.length;
      await net.change(open(made.id));
      await net.visit('2027-03-11');
      expect((await net.bill()).nextDueDate).toBe(DUE);
      expect((await net.stored()).payments.filter(({ isAutomatic }) => isAutomatic)).toHaveLength(automatic);
    }
  });

  it('does record a date that was opened before its day', async () => {
    const net = await early();
    await net.ledger.unpay(await net.pay(DUE));
    await net.visit(DUE);
    expect(await net.paid()).toEqual([`${DUE} 500 on time`]);
  });

  it('lets its estimate take a note and stay an estimate', async () => {
    const [estimate] = (await (await billOn(TODAY, monthly(DUE), { ...ON, varies: true })).stored()).payments;
    const ledger = { bill: (await (await early()).stored()).bill, payments: [estimate] };
    const [noted] = dryRun(ledger, correctPayment(estimate.id, { note: 'Ask for the bill' }), TODAY).payments;
    expect(noted).toMatchObject({
      note: 'Ask for the bill',
      isEstimate: true,
      isAutomatic: true,
      amountPaid: 50_000,
    });
  });

  it('shifts no instalment’s number when one fails', async () => {
    const loan = await billOn(TODAY, monthly('2027-01-05', { instalments: 6 }), {
      autopayFrom: '2027-01-01',
    });
    const dates = ['2027-01-05', '2027-02-05', DUE, '2027-04-05'];
    const numbers = async () =>
      Promise.all(dates.map(async (day) => instalmentNumber(await loan.bill(), day)));
    expect(await numbers()).toEqual([1, 2, 3, 4]);
    await loan.ledger.unpay((await loan.stored()).payments.find(({ dueDate }) => dueDate === '2027-02-05')!);
    expect(await numbers()).toEqual([1, 2, 3, 4]);
  });

  it('is asked about the payments that an earlier end leaves behind', async () => {
    for (const end of [
      { end: 'date', endsOn: '2027-01-31' },
      { end: 'count', instalments: '1' },
    ] as const) {
      const net = await billOn(TODAY, monthly('2027-01-05'), { autopayFrom: '2027-01-01' });
      expect(
        autopayAfterEnd((await net.preview(end)).ledger)
          .map(({ dueDate }) => dueDate)
          .sort(),
      ).toEqual(['2027-02-05', DUE]);
      await net.save(end, { dropsLaterAutopay: true });
      expect([await net.paid(), await net.owed()]).toEqual([['2027-01-05 500 on time'], []]);
    }
  });
});
