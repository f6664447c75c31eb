import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { isPaidAutomatically } from '@/domain/bills/bill';
import { openDates } from '@/domain/bills/schedule';
import { addDays, monthOf } from '@/domain/calendar/day';
import type { BillChange } from '@/domain/ledger/ledger';
import { Refusal } from '@/domain/ledger/refusal';
import { billOf } from '@/domain/ledger/standing';
import { anyAction, anyBill } from '../../tests/support/everyKind';
import { DETAILS, monthly, openLedger, type Ledger } from '../../tests/support/ledger';
import {
  addBill,
  changeBill,
  deleteBill,
  householdStore,
  keepUpWithToday,
  loadHousehold,
  undoChanges,
} from './bills';
import { acceptToday, isClockBack, readMendings } from './clock';

const app = vi.hoisted(() => ({ repository: {} as Ledger }));
vi.mock('@/data/appRepository', () => app);
vi.mock('@/platform/clock', () => ({ today: () => app.repository.calendar.today }));
vi.mock('@/platform/ids', () => ({ newId: () => 'unused' }));
vi.mock('./queryClient', () => ({ readAgain: () => undefined }));

const START = '2027-01-28';

async function launch(today = START, file?: Uint8Array) {
  const ledger = await openLedger(today, file);
  Object.assign(app.repository, ledger);
  await loadHousehold();
  return ledger;
}

/** A refusal or the disk. Anything else is a fault. */
function expectedFailure(error: unknown): null {
  if (error instanceof Refusal || String(error).includes('disk is full')) return null;
  throw error;
}

const anyStep = fc.record({
  kind: fc.constantFrom(
    'add',
    'act',
    'act',
    'act',
    'act',
    'actAndUndo',
    'twoAtOnce',
    'wait',
    'clockBack',
    'delete',
  ),
  bill: anyBill(START),
  action: anyAction,
  other: anyAction,
  pick: fc.nat(45),
  failAt: fc
    .option(fc.nat(6), { freq: 2, nil: undefined })
    .map((at) => (at !== undefined && at % 3 === 0 ? at : undefined)),
});

it('holds in memory what a fresh read gives, after any run of commands, failed ones included', async () => {
  const seen = { failed: 0, undone: 0, parts: 0, automatic: 0 };
  await fc.assert(
    fc.asyncProperty(
      anyBill(START),
      fc.array(anyStep, { minLength: 15, maxLength: 30 }),
      async (first, steps) => {
        const ledger = await launch();
        await addBill(first);
        for (const { kind, bill, action, other, pick, failAt } of steps) {
          const { bills } = householdStore.getState();
          const id = bills[pick % bills.length]?.id ?? 'gone';
          const before = ledger.dump();
          if (kind === 'wait' || kind === 'clockBack') {
            ledger.calendar.today = addDays(ledger.calendar.today, kind === 'wait' ? pick : -pick);
            await keepUpWithToday();
            if (kind === 'clockBack') expect(ledger.dump()).toEqual(before);
            if (isClockBack()) await acceptToday(await readMendings());
          } else if (kind === 'twoAtOnce') {
            await Promise.all([action, other].map(({ rule }) => changeBill(id, rule).catch(expectedFailure)));
          } else {
            const commands: Record<string, () => Promise<BillChange[]>> = {
              add: () => addBill(bill),
              delete: () => deleteBill(id),
            };
            ledger.failNextWrite(failAt ?? Infinity);
            const changes = await (commands[kind]?.() ?? changeBill(id, action.rule)).catch(expectedFailure);
            ledger.failNextWrite(Infinity);
            if (changes && kind === 'actAndUndo') await undoChanges(changes);
            if (!changes || kind === 'actAndUndo') expect(ledger.dump()).toEqual(before);
            seen.failed += Number(!changes);
            seen.undone += Number(changes !== null && kind === 'actAndUndo');
          }

          const { today } = ledger.calendar;
          const fresh = await ledger.getHousehold(monthOf(today));
          expect(householdStore.getState()).toEqual(fresh);
          for (const stored of fresh.bills) {
            const whole = (await ledger.getLedger(stored.id))!;
            expect(stored).toEqual(billOf(whole));
            const open = openDates(stored, { to: addDays(today, 60) });
            expect(open.filter(({ amount }) => amount <= 0)).toEqual([]);
            expect(
              open.filter(({ dueDate }) => dueDate <= today && isPaidAutomatically(stored, dueDate)),
            ).toEqual([]);
            seen.parts += Number(open.some(({ paidSoFar }) => paidSoFar));
            seen.automatic += Number(whole.payments.some(({ isAutomatic }) => isAutomatic));
          }
        }
      },
    ),
    { numRuns: 40 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(10);
});

it('autopay records each date once through restarts, months away, failed writes, flights and a wrong clock', async () => {
  const event = fc.record({
    kind: fc.constantFrom('day', 'away', 'restart', 'failure', 'flyWest', 'clockFast', 'clockLost'),
    size: fc.integer({ min: 1, max: 200 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(event, { minLength: 5, maxLength: 15 }), async (events) => {
      let ledger = await launch('2027-01-10');
      await ledger.add({ ...DETAILS, autopayFrom: '2027-01-10' }, monthly('2026-12-31'));
      await loadHousehold();
      const visit = (day: string) => ((ledger.calendar.today = day), keepUpWithToday());
      let today = '2027-01-10';
      for (const { kind, size } of events) {
        today = addDays(today, kind === 'away' ? size : 1);
        if (kind === 'restart') ledger = await launch(today, ledger.sqlite.export());
        if (kind === 'failure') ledger.failNextWrite(size % 5);
        if (kind === 'flyWest') await visit(addDays(today, 1));
        if (kind === 'clockFast') await visit(addDays(today, size * 4));
        if (kind === 'clockLost') await visit('2001-01-01');
        await visit(today);
        ledger.failNextWrite(Infinity);
        await visit(today);
        if (isClockBack()) await acceptToday(await readMendings());

        // The last day of each month from January 2027, by Date rather than by the product.
        const expected = Array.from({ length: 120 }, (_, month) =>
          new Date(Date.UTC(2027, month + 1, 0)).toISOString().slice(0, 10),
        ).filter((day) => day <= householdStore.getState().latestDay!);
        const payments = (await ledger.listPayments({})).reverse();
        expect(
          payments.map(({ dueDate, paidDate, isAutomatic, onTime }) => [
            dueDate,
            paidDate,
            isAutomatic,
            onTime,
          ]),
        ).toEqual(expected.map((day) => [day, day, true, true]));
        expect(householdStore.getState().bills[0].nextDueDate).toBe('2026-12-31');
      }
    }),
    { numRuns: 40 },
  );
});
