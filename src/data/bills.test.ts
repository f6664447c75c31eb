import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '@/domain/day';
import { dueDates } from '@/domain/timeline';
import { earliestOpenDate, openDates, overdueDates, type Schedule } from '@/domain/schedule';
import { REPEAT_UNITS } from '@/domain/repeat';
import { editableDueDate } from '@/domain/billEdit';
import { DETAILS, monthly, openLedger } from '../../tests/support/ledger';

const next = (bill: Schedule, max = 3) =>
  openDates(bill, { max }).map(({ dueDate, amount }) => `${dueDate} ${amount}`);

describe('paying', () => {
  it('moves a bill of 31 January to the last of February, and then back to the 31st', async () => {
    const ledger = await openLedger('2027-01-31');
    const { id } = await ledger.add(DETAILS, monthly('2027-01-31'));
    await ledger.pay(id, '2027-01-31');
    expect(next(await ledger.bill(id))).toEqual(['2027-02-28 50000', '2027-03-31 50000', '2027-04-30 50000']);
  });

  it('settles 25 February, late, when paid on 1 March, and still owes 25 March', async () => {
    const ledger = await openLedger('2027-03-01');
    const { id } = await ledger.add(DETAILS, monthly('2027-02-25'));
    expect(await ledger.pay(id, '2027-02-25', '2027-03-01')).toMatchObject({
      dueDate: '2027-02-25',
      onTime: false,
      amountPaid: 50_000,
    });
    expect((await ledger.bill(id)).nextDueDate).toBe('2027-03-25');
  });

  it('pays a date once when asked twice at the same moment', async () => {
    const ledger = await openLedger('2027-03-01');
    const { id } = await ledger.add(DETAILS, monthly('2027-03-01'));
    const results = await Promise.allSettled([ledger.pay(id, '2027-03-01'), ledger.pay(id, '2027-03-01')]);
    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { reason: 'notOwed' } }]);
    expect(await ledger.listPayments({})).toHaveLength(1);
  });

  it('refuses a paid date in the future, and a day that is not a due date', async () => {
    const ledger = await openLedger('2027-03-01');
    const { id } = await ledger.add(DETAILS, monthly('2027-03-05'));
    await expect(ledger.pay(id, '2027-03-05', '2027-03-02')).rejects.toThrow('paidInFuture');
    await expect(ledger.pay(id, '2027-03-06', '2027-03-01')).rejects.toThrow('notOwed');
    const payment = await ledger.pay(id, '2027-03-05', '2027-03-01');
    await expect(ledger.correctPayment(payment.id, '2027-03-02', 1)).rejects.toThrow('paidInFuture');
  });

  it('does not restore a payment over one made since', async () => {
    const ledger = await openLedger('2027-03-01');
    const { id } = await ledger.add(DETAILS, monthly('2027-03-01'));
    const first = await ledger.pay(id, '2027-03-01');
    await ledger.deletePayments(id, [first.id]);
    await ledger.pay(id, '2027-03-01', null);
    await expect(ledger.restorePayment(first)).rejects.toThrow('notOwed');
  });
});

describe('editing', () => {
  it('leaves payments alone, and reopens a deleted one at its old amount', async () => {
    const ledger = await openLedger('2027-02-20');
    const { id } = await ledger.add(DETAILS, monthly('2027-01-05'));
    await ledger.pay(id, '2027-01-05');
    const february = await ledger.pay(id, '2027-02-05');
    const before = await ledger.listPayments({});

    const edited = await ledger.editBill(
      id,
      DETAILS,
      monthly('2027-03-10', { amount: 55_000, currency: 'EUR' }),
    );
    expect(await ledger.listPayments({})).toEqual(before);
    expect(next(edited, 2)).toEqual(['2027-03-10 55000', '2027-04-10 55000']);

    await ledger.deletePayments(id, [february.id]);
    expect(overdueDates(await ledger.bill(id), '2027-02-20')).toEqual([
      { dueDate: '2027-02-05', amount: 50_000, currency: 'USD' },
    ]);
  });

  it('corrects a bill without payments whole', async () => {
    const ledger = await openLedger('2027-03-10');
    const { id } = await ledger.add(DETAILS, monthly('2027-03-01'));
    expect(next(await ledger.editBill(id, DETAILS, monthly('2027-03-02', { amount: 1 })), 2)).toEqual([
      '2027-03-02 1',
      '2027-04-02 1',
    ]);
  });

  it('keeps a start of today through a change of name or amount', async () => {
    const ledger = await openLedger('2027-03-10');
    const { id } = await ledger.add(DETAILS, monthly('2026-01-05', { startsToday: true }));
    expect(
      next(await ledger.editBill(id, { ...DETAILS, name: 'Flat' }, monthly('2026-01-05', { amount: 1 })), 1),
    ).toEqual(['2027-04-05 1']);
  });

  it.each([
    ['amount', { amount: 7 }, ['2027-02-28 7', '2027-03-31 7', '2027-04-30 7']],
    ['repeat', { repeatEvery: 3 }, ['2027-02-28 50000', '2027-05-31 50000', '2027-08-31 50000']],
  ])('keeps the 31st when only the %s changes in February', async (_, change, expected) => {
    const ledger = await openLedger('2027-02-10');
    const { id } = await ledger.add(DETAILS, monthly('2027-01-31'));
    await ledger.pay(id, '2027-01-31');
    expect(editableDueDate(await ledger.bill(id), '2027-02-10')).toBe('2027-02-28');
    expect(next(await ledger.editBill(id, DETAILS, monthly('2027-02-28', change)))).toEqual(expected);
  });

  it('refuses a next date on or before one that was paid early', async () => {
    const ledger = await openLedger('2027-03-01');
    const { id } = await ledger.add(DETAILS, monthly('2027-03-15'));
    await ledger.pay(id, '2027-03-15', '2027-03-01');
    await expect(ledger.editBill(id, DETAILS, monthly('2027-03-15'))).rejects.toThrow('dateTooEarly');
  });
});

it('loses no date to a short pause that follows an edit', async () => {
  const ledger = await openLedger('2027-02-20');
  const { id } = await ledger.add(DETAILS, monthly('2027-02-25'));
  await ledger.pay(id, '2027-03-25', '2027-02-20');
  await ledger.editBill(id, DETAILS, monthly('2027-04-25', { amount: 7 }));
  expect((await ledger.setPaused(id, true)).nextDueDate).toBeNull();
  ledger.calendar.today = '2027-02-23';
  expect(next(await ledger.setPaused(id, false), 2)).toEqual(['2027-02-25 50000', '2027-04-25 7']);
});

it('deletes payments, periods and snoozes with their bill', async () => {
  const ledger = await openLedger('2027-03-01');
  const empty = ledger.dump();
  const { id } = await ledger.add(DETAILS, monthly('2027-03-01'));
  await ledger.pay(id, '2027-03-01');
  await ledger.snoozeUntilTomorrow(id, '2027-04-01');
  await ledger.deleteBill(id);
  expect(ledger.dump()).toEqual(empty);
});

it('never rewrites the past, and always stores the earliest open date', async () => {
  const repeat = fc.record({
    repeatUnit: fc.constantFrom(...REPEAT_UNITS),
    repeatEvery: fc.integer({ min: 1, max: 9 }),
  });
  const step = fc.record({
    action: fc.constantFrom('pay', 'unpay', 'edit', 'reprice', 'pause', 'resume'),
    days: fc.nat(40),
    pick: fc.nat(5),
    repeat,
  });
  await fc.assert(
    fc.asyncProperty(repeat, fc.array(step, { minLength: 10, maxLength: 25 }), async (firstRepeat, steps) => {
      const ledger = await openLedger('2027-01-31');
      const { id } = await ledger.add(DETAILS, monthly('2027-01-31', firstRepeat));
      await ledger.pay(id, '2027-01-31');
      for (const { action, days, pick, repeat } of steps) {
        const today = (ledger.calendar.today = addDays(ledger.calendar.today, days));
        const before = await ledger.bill(id);
        const shown = editableDueDate(before, today);
        const open = openDates(before, { max: 6 })[pick];
        const deletable = (await ledger.listPayments({})).slice(1)[pick];
        if (action === 'pay' && open) await ledger.pay(id, open.dueDate, today);
        if (action === 'unpay' && deletable) await ledger.deletePayments(id, [deletable.id]);
        if (action === 'edit') await ledger.editBill(id, DETAILS, monthly(addDays(shown, pick), repeat));
        if (action === 'reprice')
          await ledger.editBill(id, DETAILS, monthly(shown, { ...before.periods.at(-1), amount: days + 1 }));
        if (action === 'pause' || action === 'resume') await ledger.setPaused(id, action === 'pause');

        const after = await ledger.bill(id);
        const past = { to: addDays(today, -1) };
        expect(dueDates(after, past)).toEqual(dueDates(before, past));
        expect(after.nextDueDate).toBe(
          earliestOpenDate(
            after,
            (await ledger.listPayments({})).map(({ dueDate }) => dueDate),
          ),
        );
        expect(
          after.periods.every(
            (period, index) => index === 0 || after.periods[index - 1].endsOn! < period.startsOn,
          ),
        ).toBe(true);
        expect(after.periods.at(-1)!.endsOn).toBeNull();
      }
    }),
    { numRuns: 80 },
  );
});
