import fc from 'fast-check';
import { expect, it } from 'vitest';
import { monthOf } from '@/domain/calendar/day';
import { withAccounts } from '@/domain/ledger/account';
import { settledDatesOf } from '@/domain/ledger/ledger';
import { billOf } from '@/domain/ledger/standing';
import { sumOf } from '@/domain/money/rounding';
import { openLedger } from '../../tests/support/ledger';
import { createDatabase } from './database';
import { connectTo, openMemorySqlite } from './memoryRepository';
import { MIGRATIONS } from './migrations';

const STAMP = '2027-01-01T00:00:00.000Z';

const anyDate = fc.record({
  parts: fc.array(
    fc.record({ amount: fc.constantFrom(100, 200, 300, 500), day: fc.integer({ min: 1, max: 9 }) }),
    { maxLength: 3 },
  ),
  /** Format 2 settled a date with the payment that was entered last, whatever they came to. */
  isSettled: fc.boolean(),
  ownAmount: fc.constantFrom(null, 300),
});

it('shows the same paid and owed dates as format 2 did, and changes on time only to what the payments say', async () => {
  const seen = new Set<string>();
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyDate, { minLength: 4, maxLength: 4 }),
      fc.boolean(),
      async (dates, varies) => {
        const sqlite = await openMemorySqlite();
        await createDatabase(async () => connectTo(sqlite), MIGRATIONS.slice(0, 2)).open();
        const dueDateOf = (index: number) => `2027-0${index + 1}-05`;
        const own = dates.flatMap(({ ownAmount }, index) =>
          ownAmount ? [[dueDateOf(index), ownAmount]] : [],
        );
        sqlite.run(
          `INSERT INTO bills (id, name, search_name, category_id, reminder_offsets, notes, created_at, updated_at, varies, date_amounts, instalments)
         VALUES ('b', 'Rent', 'rent', 1, '[]', '', ?, ?, ?, ?, 9)`,
          [STAMP, STAMP, Number(varies), JSON.stringify(Object.fromEntries(own))],
        );
        sqlite.run(`INSERT INTO periods VALUES ('b', '2027-01-05', '2027-02-20', '2027-01-05', 'month', 1, 500, 'USD', NULL),
        ('b', '2027-02-21', NULL, '2027-01-05', 'month', 1, 400, 'USD', NULL)`);
        const settledBefore = new Map<string, boolean>();
        dates.forEach(({ parts, isSettled, ownAmount }, index) => {
          const dueDate = dueDateOf(index);
          const isCovered =
            sumOf(parts.map(({ amount }) => amount)) >= (ownAmount ?? (index < 2 ? 500 : 400));
          parts.forEach(({ amount, day }, turn) => {
            const paidDate = `${monthOf(dueDate)}-0${day}`;
            const settles = (isSettled || isCovered) && turn === parts.length - 1;
            if (settles) settledBefore.set(dueDate, day <= 5);
            sqlite.run(
              `INSERT INTO payments (id, bill_id, due_date, paid_date, amount_paid, currency, state, settles, on_time, listed_on, listed_month, created_at)
             VALUES (?, 'b', ?, ?, ?, 'USD', 'paid', ?, ?, ?, ?, ?)`,
              [
                `p${index}${turn}`,
                dueDate,
                paidDate,
                amount,
                Number(settles),
                Number(settles && day <= 5),
                paidDate,
                monthOf(paidDate),
                STAMP,
              ],
            );
          });
        });

        const upgraded = await openLedger('2027-06-01', sqlite.export());
        const ledger = (await upgraded.getLedger('b'))!;
        expect([...settledDatesOf(ledger.payments)].sort()).toEqual([...settledBefore.keys()]);
        expect(withAccounts(ledger)).toEqual(ledger);
        const { estimates, paidInstalments } = billOf(ledger);
        expect(await upgraded.bill('b')).toMatchObject({ paidInstalments });
        expect((await upgraded.bill('b')).estimates).toEqual(estimates);
        for (const { dueDate, settles, onTime } of ledger.payments)
          if (settles) seen.add(`${settledBefore.get(dueDate)} to ${onTime}`);
      },
    ),
    { numRuns: 40 },
  );
  expect([...seen].sort()).toEqual(['false to false', 'false to true', 'true to false', 'true to true']);
});
