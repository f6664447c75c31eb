import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { LANGUAGE_TAGS } from '@/i18n/languages';
import { awkwardLedger } from '../../../tests/support/awkwardData';
import { exported, importInto, opened, review } from '../../../tests/support/csv';
import { anyAction, anyBill } from '../../../tests/support/everyKind';
import { openLedger, type Ledger } from '../../../tests/support/ledger';
import { anySplit } from '../../../tests/support/splits';
import { addDays, earlierOf, FIRST_DAY, LAST_DAY, laterOf } from '../calendar/day';
import { editBill } from '../editing/editBill';
import { Refusal } from '../ledger/refusal';
import { DEFAULT_SETTINGS, THEME_CHOICES } from '../settings/settings';
import { cleanText, isBlank } from '../text/text';
import { writeBackup } from './backupFile';

const START = '2027-01-28';
const NOTHING = { bills: [], payments: [], splits: [] };

const anyText = fc
  .string({
    unit: fc.constantFrom(...`=+-@'",;\t\n |\\/a1é電😀ع\u200b`, 'n/a', 'Total', '\n\n'),
    maxLength: 8,
  })
  .map(cleanText);

/** Mostly time passing, and now and then a clock that is far off. */
const anyClock = fc.oneof(
  { arbitrary: fc.integer({ min: -2, max: 40 }), weight: 12 },
  fc.constantFrom(-400, 400, -20_850),
);

const anyEdit = fc.record(
  {
    amount: fc.record({ amount: fc.constantFrom(1, 999, 10_000_000), currency: fc.constant('USD') }),
    currency: fc.constantFrom('JPY', 'KWD', 'IQD'),
    repeat: fc.constantFrom('once' as const, { repeatUnit: 'week' as const, repeatEvery: 2 }),
    instalments: fc.constantFrom(null, 3, 999),
    autopay: fc.constantFrom('off' as const, 'withOpenDates' as const),
  },
  { requiredKeys: [] },
);

const anyStep = fc.record({
  kind: fc.constantFrom(
    'add',
    'act',
    'act',
    'act',
    'act',
    'act',
    'mistake',
    'fromDate',
    'note',
    'split',
    'delete',
  ),
  clock: anyClock,
  pick: fc.nat(),
  bill: anyBill(START),
  action: anyAction,
  edit: anyEdit,
  split: anySplit.map((split) => ({
    ...split,
    people: split.people.map((person) => ({
      ...person,
      basisPoints: split.method === 'percent' ? person.basisPoints : null,
      customAmount: split.method === 'custom' ? person.customAmount : null,
    })),
  })),
  name: anyText.filter((text) => !isBlank(text)),
  note: anyText,
});

const anySettings = fc.record({
  defaultOffsets: fc.subarray([1, 3, 7] as const satisfies number[]),
  reminderTime: fc.constantFrom('00:00', '18:45'),
  hideAmounts: fc.boolean(),
  furtherAhead: fc.boolean(),
  untilPaid: fc.boolean(),
  currency: fc.constantFrom('EUR', 'JPY'),
  language: fc.constantFrom('system', ...LANGUAGE_TAGS),
  theme: fc.constantFrom(...THEME_CHOICES),
});

async function take(ledger: Ledger, step: typeof anyStep extends fc.Arbitrary<infer Step> ? Step : never) {
  const { kind, pick, name, note } = step;
  const bills = await ledger.listBills();
  const id = bills[pick % bills.length]?.id;
  if (kind === 'add' || !id) return ledger.addBill({ ...step.bill, name, notes: note });
  if (kind === 'split') return ledger.saveSplit({ ...step.split, title: note, billId: id });
  if (kind === 'delete') return ledger.deleteBill(id);
  if (kind === 'act') return ledger.change(id, step.action.rule);
  if (kind !== 'note') return ledger.change(id, editBill(step.edit, { kind }));
  return ledger.change(id, ({ bill, payments }) => ({
    bill,
    payments: payments.map((payment) => ({ ...payment, note })),
  }));
}

const backUp = async (ledger: Ledger, settings = {}) =>
  writeBackup(await ledger.readEverything(), { ...DEFAULT_SETTINGS, ...settings }, ledger.calendar.today);

it('restores any state that the app can reach, under another clock, zone and language', async () => {
  const seen = { future: 0, parts: 0, automatic: 0, periods: 0, ownAmounts: 0, declined: 0, splits: 0 };
  const zone = process.env.TZ;
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, { minLength: 15, maxLength: 30 }),
      anySettings,
      fc.constantFrom(FIRST_DAY, '2026-06-01', START, LAST_DAY),
      fc.shuffledSubarray(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kolkata'], { minLength: 2 }),
      async (steps, settings, otherDay, [firstZone, otherZone]) => {
        process.env.TZ = firstZone;
        const ledger = await openLedger(START);
        let trueDay = START;
        for (const step of steps) {
          if (Math.abs(step.clock) < 100) trueDay = addDays(trueDay, step.clock);
          const shown = Math.abs(step.clock) < 100 ? trueDay : addDays(trueDay, step.clock);
          ledger.calendar.today = earlierOf(laterOf(shown, FIRST_DAY), LAST_DAY);
          await take(ledger, step).catch((error) => expect(error).toBeInstanceOf(Refusal));
        }
        const zip = await backUp(ledger, settings);

        // The restore is given no language at all, and another default currency.
        process.env.TZ = otherZone;
        const other = await openLedger(otherDay);
        const plan = await review(other, { zip }, {}, 'CHF');
        expect([plan.problems, plan.questions, plan.layouts, plan.settings]).toEqual([[], [], [], settings]);
        expect((await opened({ zip })).tables).toEqual([]);
        await other.addBackup(plan.additions);
        expect(other.dump()).toEqual(ledger.dump());
        expect(await exported(other)).toEqual(await exported(ledger));

        const { bills, payments, splits } = plan.additions;
        seen.future += Number(payments.some(({ paidDate }) => paidDate && paidDate > trueDay));
        seen.parts += Number(payments.some(({ settles }) => !settles));
        seen.automatic += Number(payments.some(({ isAutomatic }) => isAutomatic));
        seen.periods += Number(bills.some(({ periods }) => periods.length > 1));
        seen.ownAmounts += Number(bills.some(({ dateAmounts }) => Object.keys(dateAmounts).length > 0));
        seen.declined += Number(bills.some(({ autopayDeclined }) => autopayDeclined.length > 0));
        seen.splits += splits.length;
        for (const { sqlite } of [ledger, other]) sqlite.close();
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 40), endOnFailure: true },
  );
  if (zone === undefined) delete process.env.TZ;
  else process.env.TZ = zone;
  expect(Object.entries(seen).filter(([, count]) => count === 0)).toEqual([]);
}, 120_000);

it('is a zip of the export and the settings, which also restores once a computer has packed it again', async () => {
  const ledger = await awkwardLedger();
  const { 'settings.json': json, ...csv } = unzipSync(
    await backUp(ledger, { hideAmounts: true, askedForPermission: true }),
  );
  const files = await exported(ledger);
  expect(Object.entries(csv).map(([name, bytes]) => [name, Buffer.from(bytes).toString()])).toEqual(
    Object.entries(files),
  );
  expect(strFromU8(json)).not.toContain('askedForPermission');

  const other = await openLedger(START);
  const settings = strToU8('{"hideAmounts":true,"reminderTime":"noon","handledResponses":["x"]}');
  const zip = zipSync({
    Backup: { ...csv, 'settings.json': settings },
    __MACOSX: { '._bills.csv': new Uint8Array(9) },
  });
  expect((await importInto(other, { zip })).settings).toEqual({ hideAmounts: true });
  expect(await exported(other)).toEqual(files);
});

it('restores a damaged backup rightly or not at all', async () => {
  const ledger = await awkwardLedger();
  const [zip, empty] = [await backUp(ledger), await openLedger(START)];
  const { additions } = await review(empty, { zip });
  const wrong: number[] = [];
  for (let at = 0; at < zip.length; at += 3) {
    const plan = await review(empty, { zip: zip.map((byte, index) => (index === at ? byte ^ 4 : byte)) });
    const expected = plan.problems.length > 0 ? NOTHING : additions;
    if (JSON.stringify(plan.additions) !== JSON.stringify(expected)) wrong.push(at);
  }
  expect(wrong).toEqual([]);
});

it.each([
  ['damaged', async () => (await backUp(await awkwardLedger())).slice(0, -30)],
  ['notABackup', async () => zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
  ['tooNew', async () => zipSync({ 'bills.csv': strToU8(''), 'settings.json': strToU8('{"format":4}') })],
])('refuses a zip as %s', async (is, make) => {
  expect(await review(await openLedger(START), { zip: await make() })).toMatchObject({
    problems: [{ file: 'zip', cause: { is } }],
    additions: NOTHING,
  });
});
