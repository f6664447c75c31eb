import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { parse, unparse } from 'papaparse';
import { expect, it, vi } from 'vitest';
import { exported, importInto, review } from '../../../tests/support/csv';
import { household } from '../../../tests/support/household';
import { openLedger } from '../../../tests/support/ledger';
import { addDays } from '../calendar/day';

// Adds a field of every kind to the real descriptions, and its column to the schema. Nothing else is told of them.
const { extraFields, withExtraFields } = await vi.hoisted(async () => {
  const kinds = await import('./kinds');
  const { defaultsOf } = await import('./fields');
  const { nullable } = kinds;
  const extraFields = (record: string) =>
    Object.fromEntries(
      Object.entries({
        weekday: [nullable(kinds.WEEKDAY_OF_MONTH), null],
        nth: [nullable(kinds.nthOrLast(10)), null],
        months: [nullable(kinds.numbersUpTo(12)), null],
        rule: [kinds.oneOf(['stay', 'dayAfter']), 'stay'],
        weekend: [kinds.numbersUpTo(7), [6, 7]],
        moved: [kinds.DAYS_BY_DAY, {}],
        tally: [kinds.count(0, 999), 0],
        day: [nullable(kinds.DAY), null],
        days: [kinds.DAYS, []],
        amounts: [kinds.AMOUNTS_BY_DAY, {}],
        flag: [kinds.YES_OR_NO, true],
        answer: [nullable(kinds.YES_OR_NO), null],
        price: [nullable(kinds.AMOUNT), null],
        ...(record !== 'period' && { words: [nullable(kinds.text(20)), null] }),
      }).map(([name, [kind, value]]) => [
        `extra_${name}`,
        { column: `extra_${record}_${name}`, kind, default: value },
      ]),
    );
  const withExtraFields = (record: string) => async (original: () => Promise<Record<string, object>>) => {
    const name = record.toUpperCase();
    const fields = { ...(await original())[`${name}_FIELDS`], ...extraFields(record) };
    return { [`${name}_FIELDS`]: fields, [`${name}_DEFAULTS`]: defaultsOf(fields) };
  };
  return { extraFields, withExtraFields };
});

vi.mock('./billFields', (original) => withExtraFields('bill')(original));
vi.mock('./periodFields', (original) => withExtraFields('period')(original));
vi.mock('./paymentFields', (original) => withExtraFields('payment')(original));
vi.mock('@/data/migrations', async (original) => {
  const { MIGRATIONS } = await original<typeof import('@/data/migrations')>();
  const steps = ['bill', 'period', 'payment'].flatMap((record) =>
    Object.values(extraFields(record)).map(({ column }) => `ALTER TABLE ${record}s ADD ${column} ANY`),
  );
  return { MIGRATIONS: [...MIGRATIONS, steps] };
});

const TODAY = '2027-04-20';
const day = fc.nat(900).map((ahead) => addDays('2026-01-01', ahead));
const amount = fc.integer({ min: 1, max: 99_999 });
const nthUpTo = (max: number) => fc.oneof(fc.constant(-1), fc.integer({ min: 1, max }));
const numbersUpTo = (max: number) => fc.uniqueArray(fc.integer({ min: 1, max }));
const plain = { noNullPrototype: true, maxKeys: 3 };

const VALUES = {
  extra_weekday: fc.option(fc.record({ nth: nthUpTo(4), weekday: fc.integer({ min: 1, max: 7 }) })),
  extra_nth: fc.option(nthUpTo(10)),
  extra_months: fc.option(numbersUpTo(12)),
  extra_rule: fc.constantFrom('stay', 'dayAfter'),
  extra_weekend: numbersUpTo(7),
  extra_moved: fc.dictionary(day, day, plain),
  extra_tally: fc.nat(999),
  extra_day: fc.option(day),
  extra_days: fc.array(day, { maxLength: 3 }),
  extra_amounts: fc.dictionary(day, amount, plain),
  extra_flag: fc.boolean(),
  extra_answer: fc.option(fc.boolean()),
  extra_price: fc.option(amount),
};
const anyValues = fc.record(VALUES);
const withWords = fc.record({ ...VALUES, extra_words: fc.constantFrom(null, '=1;2', "'+x", 'a\n"b"', '-') });

const anyBackup = fc
  .tuple(withWords, withWords, anyValues, anyValues, anyValues, fc.constantFrom('USD', 'JPY', 'KWD'))
  .map(([ofBill, ofPayment, first, second, current, currency]) => {
    const backup = household({ bills: 1, payments: 1, today: TODAY, currency });
    const [period] = backup.bills[0].periods;
    const periods = [
      { ...period, ...first, startsOn: '2026-01-01', endsOn: '2026-01-31' },
      { ...period, ...second, startsOn: '2026-02-01', endsOn: '2026-02-28', daysOfMonth: [1, 15] },
      { ...period, ...current },
    ];
    Object.assign(backup.bills[0], ofBill, { periods });
    Object.assign(backup.payments[0], ofPayment);
    return { ...backup, repayments: [] };
  });

/** As a German spreadsheet saves it. */
const resaved = (text: string) =>
  unparse(
    parse<string[]>(text, { skipEmptyLines: true }).data.map((row) =>
      row.map((cell) =>
        cell.replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3.$2.$1').replace(/^(\d+)\.(\d+)$/, '$1,$2'),
      ),
    ),
    { delimiter: ';' },
  );

it('stores, exports and restores a field of any kind, also after a spreadsheet has saved the files', async () => {
  const [ledger, empty] = [await openLedger(TODAY), await openLedger(TODAY)];
  await fc.assert(
    fc.asyncProperty(anyBackup, async (backup) => {
      await ledger.deleteEverything();
      await ledger.addBackup(backup);
      expect(await ledger.getLedger('bill-0')).toEqual({ bill: backup.bills[0], payments: backup.payments });

      const files = await exported(ledger);
      expect((await review(empty, files)).additions).toEqual(backup);
      const saved = Object.fromEntries(Object.entries(files).map(([name, text]) => [name, resaved(text)]));
      expect((await review(empty, saved)).additions).toEqual(backup);
    }),
    { numRuns: 40 },
  );
});

it('gives a field its default where a file is older than the field', async () => {
  const ledger = await openLedger(TODAY);
  const read = (name: string) => readFileSync(`tests/fixtures/export-1.0.0/${name}.csv`, 'utf8');
  await importInto(ledger, { bills: read('bills'), payments: read('payments') });
  const { bill, payments } = (await ledger.getLedger('id-1'))!;
  expect([bill.periods.length, payments.length]).toEqual([2, 2]);
  for (const record of [bill, ...bill.periods, ...payments])
    expect(record).toMatchObject({
      extra_weekend: [6, 7],
      extra_flag: true,
      extra_rule: 'stay',
      extra_day: null,
    });
});

it('never takes a column of a person’s own list for a new field that happens to have its name', async () => {
  const list = 'Bill,Amount,Due,extra_bill_tally\nRent,1200,2027-05-01,12';
  const { additions } = await review(await openLedger(TODAY), { list });
  expect(additions.bills).toMatchObject([{ name: 'Rent', extra_tally: 0 }]);
});
