import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import type { BillRecord } from '@/domain/bills/bill';
import type { Terms } from '@/domain/bills/periods';
import { addDays } from '@/domain/calendar/day';
import { editBill } from '@/domain/editing/editBill';
import { paymentsByDate, priceOn, withAccounts } from '@/domain/ledger/account';
import type { LedgerRule } from '@/domain/ledger/ledger';
import { endBill, pauseBill, resumeBill } from '@/domain/ledger/lifecycle';
import { Refusal } from '@/domain/ledger/refusal';
import { sumOf } from '@/domain/money/rounding';
import { correctPayment } from '@/domain/payments/paying';
import { countsForOnTime, paidTowards, type Payment } from '@/domain/payments/payment';
import { billOn } from '../../tests/support/editing';
import { anyAction, anyBill } from '../../tests/support/everyKind';
import { DETAILS, monthly, openLedger, type Ledger } from '../../tests/support/ledger';
import { changeBill, keepUpWithToday, loadHousehold, undoChanges } from './bills';
import { acceptToday, isClockBack, readMendings } from './clock';

const app = vi.hoisted(() => ({ repository: {} as Ledger }));
vi.mock('@/data/appRepository', () => app);
vi.mock('@/platform/clock', () => ({ today: () => app.repository.calendar.today }));
vi.mock('@/platform/ids', () => ({ newId: () => 'unused' }));
vi.mock('./queryClient', () => ({ readAgain: () => undefined }));

/** The app with one bill, opened on each day that `visit` names. */
async function launch(today: string, terms: Terms, fields: Partial<BillRecord> = {}) {
  const stored = await billOn(today, terms, fields);
  const { ledger, id } = stored;
  Object.assign(app.repository, ledger);
  await loadHousehold();
  const visit = (day: string) => ((ledger.calendar.today = day), keepUpWithToday());
  return { ...stored, visit, change: (rule: LedgerRule) => changeBill(id, rule) };
}

const sayTodayIsRight = async () => acceptToday(await readMendings());

describe('a date that goes back', () => {
  async function sixAutomaticPayments() {
    const net = await launch('2027-01-01', monthly('2027-01-05'), { autopayFrom: '2027-01-01' });
    await net.visit('2027-06-05');
    await net.change(editBill({ autopay: 'off' }));
    return net;
  }

  it.each([
    ['2027-06-04', false],
    ['2027-06-03', false],
    ['2027-06-02', true],
    ['2027-01-15', true],
    ['2001-01-01', true],
  ])('to %s changes nothing by itself; whether it is asked about: %s', async (day, isAsked) => {
    const net = await sixAutomaticPayments();
    const before = net.ledger.dump();
    await net.visit(day);
    expect(isClockBack()).toBe(isAsked);
    await net.visit('2027-06-06');
    expect([isClockBack(), net.ledger.dump()]).toEqual([false, before]);
    expect(await net.paid()).toHaveLength(6);
  });

  it('stops every change, also after a restart, but not reading', async () => {
    const net = await sixAutomaticPayments();
    const restarted = await openLedger('2027-01-15', net.ledger.sqlite.export());
    const everything = await restarted.readEverything();
    for (const write of [
      () => restarted.pay(net.id, '2027-07-05', null),
      () => restarted.add(DETAILS, monthly('2027-02-01')),
      () => restarted.deleteBill(net.id),
      () => restarted.deleteEverything(),
    ])
      await expect(write()).rejects.toThrow('clockBack');
    expect([everything.payments.length, await restarted.readEverything()]).toEqual([6, everything]);
  });

  it.each([editBill({ autopay: 'fromToday' }), pauseBill])(
    'leaves three overdue dates overdue',
    async (rule) => {
      const rent = await launch('2027-03-10', monthly('2027-01-05'));
      await rent.change(rule);
      for (const day of ['2027-01-02', '2027-03-10']) await rent.visit(day);
      expect([await rent.owed(3), await rent.paid()]).toEqual([
        ['2027-01-05 500', '2027-02-05 500', '2027-03-05 500'],
        [],
      ]);
    },
  );
});

describe('once the person says that today is right', () => {
  it('removes untouched automatic payments, dates the others today, and can be undone', async () => {
    const net = await launch('2027-03-01', monthly('2027-03-05'), { autopayFrom: '2027-03-01' });
    await net.visit('2027-06-10');
    const may = (await net.stored()).payments.find(({ dueDate }) => dueDate === '2027-05-05')!;
    await net.change(correctPayment(may.id, { note: 'Mine now' }));
    await net.visit('2027-03-06');
    const before = net.ledger.dump();
    expect(await readMendings()).toMatchObject([
      { name: 'Rent', removedCount: 2, redatedCount: 1, events: [] },
    ]);
    const undo = await sayTodayIsRight();
    expect(
      (await net.stored()).payments.map(({ dueDate, paidDate }) => `${dueDate} ${paidDate}`).sort(),
    ).toEqual(['2027-03-05 2027-03-05', '2027-05-05 2027-03-06']);
    expect(isClockBack()).toBe(false);
    await undo();
    expect([isClockBack(), net.ledger.dump()]).toEqual([true, before]);
  });

  it.each<[string, LedgerRule, LedgerRule, string[]]>([
    ['pause', (same) => same, pauseBill, []],
    ['resume', pauseBill, resumeBill, ['2027-02-20 500']],
    ['end', (same) => same, endBill('keep'), []],
    ['autopay', (same) => same, editBill({ autopay: 'fromToday' }), ['2027-02-20 500']],
  ])('dates today a %s that was made in 2031', async (event, first, made, owed) => {
    const gym = await launch('2027-01-06', monthly('2027-02-20'));
    await gym.change(first);
    await gym.visit('2031-01-06');
    await gym.change(made);
    await gym.visit('2027-02-01');
    expect(await readMendings()).toMatchObject([{ events: [event] }]);
    await sayTodayIsRight();
    expect(await gym.owed(1)).toEqual(owed);
    expect([null, '2027-02-01']).toContain((await gym.bill()).autopayFrom);
  });

  it('leaves alone a last day and a price that were typed for later', async () => {
    const gym = await launch('2027-03-10', monthly('2027-01-20', { endsOn: '2028-01-01' }));
    await gym.change(
      editBill({ amount: { amount: 1, currency: 'USD' }, startsLater: true, from: '2027-09-01' }),
    );
    await gym.visit('2027-02-01');
    expect(await readMendings()).toEqual([]);
  });
});

it('holds through any commands and clock moves: the clock alters nothing, a paid date is covered or was said to be, and Undo is exact', async () => {
  const START = '2027-01-28';
  const step = fc.record({
    action: anyAction,
    undo: fc.boolean(),
    move: fc.constantFrom(0, 0, 0, 9, 40, 400, -1, -2, -3, -60, -400),
    isRight: fc.boolean(),
  });
  const seen = { held: 0, mended: 0, undone: 0, lessCounts: 0 };
  await fc.assert(
    fc.asyncProperty(
      anyBill(START),
      fc.array(step, { minLength: 8, maxLength: 16 }),
      async (record, steps) => {
        const bill = await launch(START, monthly(START), record);
        const { ledger } = bill;
        for (const { action, undo, move, isRight } of steps) {
          const before = await bill.stored();
          await bill.visit(addDays(ledger.calendar.today, move));
          const moved = await bill.stored();
          expect(moved.bill).toEqual(before.bill);
          // Autopay may add its payments, which can also settle a date that was part-paid.
          const facts = ({ settles: _, onTime: __, ...payment }: Payment) => payment;
          expect(moved.payments.map(facts)).toEqual(expect.arrayContaining(before.payments.map(facts)));

          if (isClockBack() && isRight) {
            await sayTodayIsRight();
            const { today } = ledger.calendar;
            expect(
              (await bill.stored()).payments.filter(({ paidDate }) => paidDate && paidDate > today),
            ).toEqual([]);
            expect(await readMendings()).toEqual([]);
            seen.mended += 1;
          }
          const dump = ledger.dump();
          const changes = await bill
            .change(action.rule)
            .catch((error) => (error instanceof Refusal ? null : Promise.reject(error)));
          if (isClockBack()) expect(changes).toBeNull();
          seen.held += Number(isClockBack());
          if (changes && undo) await undoChanges(changes);
          if (!changes || undo) expect(ledger.dump()).toEqual(dump);
          seen.undone += Number(changes !== null && undo);

          const now = await bill.stored();
          for (const [day, payments] of paymentsByDate(now.payments)) {
            const isCovered = sumOf(payments.map(paidTowards)) >= priceOn(now.bill, day).amount;
            const wasSaid = payments.some(({ countsAsFull }) => countsAsFull);
            expect(payments.filter(countsForOnTime)).toHaveLength(Number(isCovered || wasSaid));
            seen.lessCounts += Number(wasSaid && !isCovered);
          }
          const reversed = { ...now, payments: [...now.payments].reverse() };
          expect(withAccounts(reversed)).toBe(reversed);
        }
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 40) },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(5);
});
