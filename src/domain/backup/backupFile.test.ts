import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { LANGUAGE_TAGS } from '@/i18n/languages';
import { anyStep, START, take } from '../../../tests/support/anyHistory';
import { awkwardLedger } from '../../../tests/support/awkwardData';
import { exported, importInto, opened, review } from '../../../tests/support/csv';
import { openLedger, type Ledger } from '../../../tests/support/ledger';
import { addDays, earlierOf, FIRST_DAY, LAST_DAY, laterOf } from '../calendar/day';
import { Refusal } from '../ledger/refusal';
import { DEFAULT_SETTINGS, THEME_CHOICES } from '../settings/settings';
import { NOTHING } from './backup';
import { BACKED_UP_SETTINGS, writeBackup } from './backupFile';

const anySettings = fc.record({
  defaultOffsets: fc.subarray([1, 3, 7] as const satisfies number[]),
  reminderTime: fc.constantFrom('00:00', '18:45'),
  hideAmounts: fc.boolean(),
  furtherAhead: fc.boolean(),
  untilPaid: fc.boolean(),
  dailySummary: fc.boolean(),
  currency: fc.constantFrom('EUR', 'JPY'),
  language: fc.constantFrom('system', ...LANGUAGE_TAGS),
  theme: fc.constantFrom(...THEME_CHOICES),
});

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

it('holds every setting but those that describe one phone', () => {
  const left = Object.keys(DEFAULT_SETTINGS).filter(
    (name) => !BACKED_UP_SETTINGS.some((kept) => kept === name),
  );
  expect(left.sort()).toEqual([
    'answeredReminderOffer',
    'answeredSummaryOffer',
    'appLock',
    'askedForPermission',
    'backupNudgedOn',
    'handledResponses',
    'lastBackupOfferedOn',
    'lastExportedOn',
    'restoredOn',
  ]);
});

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

it('restores the settings too, and says when it was made, when its files are chosen unzipped', async () => {
  const ledger = await awkwardLedger();
  const other = await openLedger(START);
  const plan = await importInto(other, unzipSync(await backUp(ledger, { currency: 'EUR' })));
  expect(plan).toMatchObject({ settings: { currency: 'EUR' }, madeOn: '2027-04-20' });
  expect(await exported(other)).toEqual(await exported(ledger));
});

it('restores a damaged backup rightly or not at all', async () => {
  const ledger = await awkwardLedger();
  const [zip, empty] = [await backUp(ledger), await openLedger(START)];
  const { additions } = await review(empty, { zip });
  const wrong: number[] = [];
  for (let at = 0; at < zip.length; at += 7) {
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
