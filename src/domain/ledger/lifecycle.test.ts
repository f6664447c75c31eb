import { describe, expect, it } from 'vitest';
import { billOn } from '../../../tests/support/editing';
import { monthly } from '../../../tests/support/ledger';
import { nextCancelDay } from '../bills/cancelBy';
import { instalmentNumber, yearlyCost } from '../bills/cost';
import { billStatus, presentTerms } from '../bills/present';
import { moveDate } from '../editing/moveDate';
import { endBill, keepPastCancelDay, openAtEnd, payOff, paysOff, restartBill } from './lifecycle';

const TODAY = '2027-03-10';
const NO_END = { endsOn: null, instalments: null };

describe('a loan', () => {
  it('that starts from today counts the earlier dates as paid', async () => {
    const loan = await billOn('2027-01-02', monthly('2026-08-10', { instalments: 12, startsToday: true }));
    expect(await loan.owed(99)).toHaveLength(7);
    expect(instalmentNumber(await loan.bill(), '2027-01-10')).toBe(6);
    await loan.pay('2027-01-10');
    await loan.save({ first: '2026-08-01' });
    expect([(await loan.owed(99)).length, await loan.paid()]).toEqual([6, ['2027-01-01 500 late']]);
  });

  it('owes nothing once it is ended as no longer owed', async () => {
    const loan = await billOn(TODAY, monthly('2026-06-05', { instalments: 3 }));
    await loan.change(endBill('skip'));
    expect(await loan.owed()).toEqual([]);
    expect(await loan.paid()).toEqual(['2026-06-05 skipped', '2026-07-05 skipped', '2026-08-05 skipped']);
  });

  it('is paid off by all that is left, on whichever of its dates', async () => {
    for (const dueDate of ['2027-02-05', '2027-04-05']) {
      const loan = await billOn(TODAY, monthly('2027-02-05', { instalments: 4 }));
      const covers = async (amount: number) => paysOff(await loan.bill(), { amount, currency: 'USD' }, TODAY);
      expect([await covers(199_999), await covers(200_000)]).toEqual([false, true]);
      await loan.change(payOff({ dueDate, paidDate: TODAY, amount: 200_000 }));
      expect(billStatus(await loan.bill(), TODAY)).toBe('finished');
    }
  });

  it('costs in a year no more than it has left', async () => {
    const loan = await billOn(TODAY, monthly('2027-04-05', { instalments: 10, amount: 100 }));
    expect(yearlyCost(await loan.bill(), TODAY).amount).toBe(1000);
  });
});

describe('ending by hand', () => {
  it('leaves a one-off once, and a monthly bill monthly', async () => {
    for (const repeatUnit of ['once', 'month'] as const)
      for (const first of [TODAY, '2027-03-20']) {
        const bill = await billOn(TODAY, monthly(first, { repeatUnit }));
        await bill.change(endBill('skip'));
        expect([presentTerms(await bill.bill(), TODAY).repeatUnit, await bill.owed()]).toEqual([
          repeatUnit,
          [],
        ]);
      }
  });

  it('asks about a coming date that is part-paid, and makes no other date owed', async () => {
    for (const [answer, owed] of [
      ['keep', ['2027-04-20 400']],
      ['skip', []],
    ] as const) {
      const rent = await billOn(TODAY, monthly('2027-03-20'));
      await rent.payPart('2027-04-20', 10_000);
      expect(openAtEnd(await rent.bill(), TODAY)).toMatchObject([{ dueDate: '2027-04-20', amount: 40_000 }]);
      await rent.change(endBill(answer));
      expect(await rent.owed(9)).toEqual(owed);
    }
  });
});

describe('restarting', () => {
  it('takes the next date and the end as they are given', async () => {
    const loan = await billOn(TODAY, monthly('2027-01-05', { instalments: 1 }));
    await loan.pay('2027-01-05');
    await expect(loan.change(restartBill({ ...NO_END, dueDate: '2027-01-05' }))).rejects.toMatchObject({
      problem: { kind: 'tooEarly' },
    });
    await loan.change(restartBill({ dueDate: '2027-05-20', endsOn: null, instalments: 2 }));
    expect(await loan.owed(9)).toEqual(['2027-05-20 500', '2027-06-20 500']);
  });

  it('gives a one-off one more date', async () => {
    const dentist = await billOn(TODAY, monthly('2027-01-05', { repeatUnit: 'once' }));
    await dentist.pay('2027-01-05');
    await dentist.change(restartBill({ ...NO_END, dueDate: '2027-07-01' }));
    expect(await dentist.owed(9)).toEqual(['2027-07-01 500']);
  });
});

it('a paused bill is finished once its last date has passed, with nothing written', async () => {
  const gym = await billOn(TODAY, monthly('2027-03-20', { endsOn: '2027-05-31' }));
  const paused = await gym.ledger.setPaused(gym.id, true);
  expect(['2027-05-20', '2027-05-21'].map((day) => billStatus(paused, day))).toEqual(['paused', 'finished']);
});

it('a last day for cancelling moves on a year for a yearly bill, and otherwise is done with', async () => {
  const yearly = await billOn(TODAY, monthly('2027-06-01', { repeatUnit: 'year' }), {
    cancelBy: '2027-04-30',
  });
  expect(nextCancelDay(await yearly.bill(), '2027-05-01')).toBe('2028-04-30');
  expect((await yearly.change(keepPastCancelDay('2027-04-30'))).after!.cancelBy).toBe('2028-04-30');
  expect(nextCancelDay((await yearly.change(endBill('keep'))).after!, TODAY)).toBeNull();
  const trial = await billOn(TODAY, monthly('2027-04-01'), { cancelBy: '2027-03-31' });
  expect((await trial.change(keepPastCancelDay('2027-03-31'))).after!.cancelBy).toBeNull();
});

it.each([
  ['keep', ['2027-03-25 500'], []],
  ['skip', [], ['2027-03-25 skipped']],
] as const)(
  'asks about an overdue date that was put off, when the bill is ended: %s',
  async (answer, owed, paid) => {
    const water = await billOn(TODAY, monthly('2027-03-09'));
    await water.change(moveDate('2027-03-09', '2027-03-25'));
    expect(openAtEnd(await water.bill(), TODAY)).toMatchObject([{ dueDate: '2027-03-25' }]);
    await water.change(endBill(answer));
    expect([await water.owed(), await water.paid()]).toEqual([owed, paid]);
  },
);
