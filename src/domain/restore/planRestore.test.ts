import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyStep, START, take } from '../../../tests/support/anyHistory';
import { awkwardLedger } from '../../../tests/support/awkwardData';
import { exported, importInto, review, type Texts } from '../../../tests/support/csv';
import { DETAILS, monthly, openLedger, type Ledger } from '../../../tests/support/ledger';
import { isFinished } from '../bills/present';
import { overdueDates } from '../bills/schedule';
import { addDays } from '../calendar/day';
import { editBill } from '../editing/editBill';
import { isAnswered } from '../importing/planImport';
import { Refusal } from '../ledger/refusal';
import { correctPayment } from '../payments/paying';
import { comparePayments, isUntouchedAutomatic } from '../payments/payment';
import { setPayer } from '../splits/changes';

/** What the app does after every import, and each day. */
const runAutopay = async (ledger: Ledger) =>
  ledger.changeBills(new Map((await ledger.listBills()).map(({ id }) => [id, (same) => same])));

async function restore(ledger: Ledger, files: Texts, answers = {}) {
  const plan = await importInto(ledger, files, answers);
  await runAutopay(ledger);
  return plan;
}

const copyOf = (ledger: Ledger) => openLedger(ledger.calendar.today, ledger.sqlite.export());
const paymentsOf = async (ledger: Ledger) => (await ledger.readEverything()).payments;

it.each([
  ['march', 'april'],
  ['april', 'march'],
])('gives April’s state after the backups of %s and %s', async (...months) => {
  const ledger = await openLedger('2027-04-21');
  for (const month of months) {
    const { madeOn } = await restore(ledger, { zip: readFileSync(`tests/fixtures/backup-${month}.zip`) });
    expect(madeOn).toMatch(month === 'march' ? /^2027-03/ : /^2027-04/);
  }
  const bills = await ledger.listBills();
  const [power, gym, music] = ['Power', 'Gym', 'Music'].map((name) =>
    bills.find((bill) => bill.name === name)!,
  );
  const payments = await paymentsOf(ledger);
  expect(
    payments.filter(({ billId, dueDate }) => billId === power.id && dueDate === '2027-04-15'),
  ).toMatchObject([{ amountPaid: 14_320, isEstimate: false }]);
  expect([isFinished(gym, '2027-04-21'), payments.filter(({ billId }) => billId === gym.id)]).toEqual([
    true,
    [],
  ]);
  expect(overdueDates(music, '2027-04-21')).toMatchObject([{ dueDate: '2027-04-12' }]);
});

it('gives one ledger when the due day was corrected in between, and takes that back whole', async () => {
  const first = await openLedger('2027-03-20');
  const { id } = await first.add(DETAILS, monthly('2027-01-05'));
  for (const month of ['01', '02', '03']) await first.pay(id, `2027-${month}-05`);
  const second = await copyOf(first);
  first.calendar.today = second.calendar.today = '2027-04-01';
  await first.change(id, editBill({ firstDate: '2027-01-08' }));

  const before = second.dump();
  const { additions, replaced } = await restore(second, await exported(first));
  expect(second.dump()).toEqual(first.dump());
  await second.removeBackup(additions, replaced);
  expect(second.dump()).toEqual(before);
});

it('keeps the real amounts when bills.csv and then payments.csv are imported, and Undo drops what autopay added', async () => {
  const first = await openLedger('2027-03-20');
  const { id } = await first.add(
    { ...DETAILS, varies: true, autopayFrom: '2027-01-01' },
    monthly('2027-01-05'),
  );
  await first.change(id, correctPayment((await paymentsOf(first))[1].id, { amount: 14_320, note: 'Cold' }));
  const files = await exported(first);

  const second = await copyOf(await openLedger('2027-03-21'));
  await restore(second, { bills: files['bills.csv'] });
  const before = second.dump();
  const { additions, replaced } = await restore(second, { payments: files['payments.csv'] });
  expect(await paymentsOf(second)).toEqual(await paymentsOf(first));
  second.calendar.today = '2027-04-06';
  await runAutopay(second);
  await second.removeBackup(additions, replaced);
  expect(second.dump()).toEqual(before);
});

describe('two phones that have each recorded a payment', () => {
  async function forked(otherDate: string, otherPaidDate: string) {
    const first = await openLedger('2027-03-20');
    const { id } = await first.add(DETAILS, monthly('2027-02-05'));
    const second = await copyOf(first);
    await first.pay(id, '2027-02-05');
    await second.pay(id, otherDate, otherPaidDate);
    return { second, id, files: await exported(first) };
  }

  it('have nothing chosen, and can keep both', async () => {
    const { second, id, files } = await forked('2027-03-05', '2027-03-05');
    expect(isAnswered(await review(second, files))).toBe(false);
    await restore(second, files, { [`keep-bill-${id}`]: 'both' });
    expect(await second.bill(id)).toMatchObject({ paidCount: 2, nextDueDate: '2027-04-05' });
  });

  it('cannot keep both for one date', async () => {
    const { second, files } = await forked('2027-02-05', '2027-02-06');
    expect((await review(second, files)).differences).toMatchObject([
      { options: ['stored', 'file'], answer: undefined },
    ]);
  });

  it('do not differ when it is the same payment', async () => {
    const { second, files } = await forked('2027-02-05', '2027-02-05');
    expect(await review(second, files)).toMatchObject({ differences: [], additions: { bills: [] } });
  });

  it('compare only their terms when bills.csv is chosen alone', async () => {
    const { second, files } = await forked('2027-03-05', '2027-03-05');
    expect((await review(second, { bills: files['bills.csv'] })).differences).toEqual([]);
  });

  it('keep a payment that is made while the review is open', async () => {
    const { second, id, files } = await forked('2027-03-05', '2027-03-05');
    const { additions, replaced } = await review(second, files, { [`keep-bill-${id}`]: 'file' });
    await second.pay(id, '2027-04-05', '2027-03-20');
    await second.addBackup(additions, replaced);
    expect((await paymentsOf(second)).map(({ dueDate }) => dueDate)).toEqual(['2027-02-05', '2027-04-05']);
  });
});

it('takes the later copy of a split, and takes that back', async () => {
  const first = await awkwardLedger();
  const second = await copyOf(first);
  const split = (await first.readEverything()).splits.find(({ paidBy }) => paidBy === null)!;
  first.calendar.today = '2027-04-21';
  await first.changeSplits(setPayer(split.id, 1));

  const before = second.dump();
  const { differences, additions, replaced } = await importInto(second, await exported(first));
  expect(differences).toMatchObject([{ kind: 'split', answer: 'file' }]);
  expect(await exported(second)).toEqual(await exported(first));
  await second.removeBackup(additions, replaced);
  expect(second.dump()).toEqual(before);
});

/** Autopay gives its records new ids and times, and estimates from what it knew on the day. */
async function stateOf(ledger: Ledger, billIds: string[]) {
  return (await ledger.getLedgers(billIds))
    .sort((a, b) => a.bill.id.localeCompare(b.bill.id))
    .map(({ bill, payments }) => ({
      bill: { ...bill, updatedAt: null },
      payments: payments
        .sort(comparePayments)
        .map((payment) =>
          isUntouchedAutomatic(payment) ? payment.dueDate : { ...payment, id: null, createdAt: null },
        ),
    }));
}

it('gives the later state from two backups of one history, in either order', async () => {
  const steps = fc.array(anyStep, { minLength: 6, maxLength: 14 });
  let differenceCount = 0;
  await fc.assert(
    fc.asyncProperty(steps, steps, async (...halves) => {
      const history = await openLedger(START);
      const backups: Texts[] = [];
      for (const half of halves) {
        for (const step of half) {
          history.calendar.today = addDays(history.calendar.today, 1 + (Math.abs(step.clock) % 20));
          await runAutopay(history);
          await take(history, step).catch((error) => expect(error).toBeInstanceOf(Refusal));
        }
        backups.push(await exported(history));
      }
      const billIds = (await history.listBills()).map(({ id }) => id);

      for (const order of [backups, [...backups].reverse()]) {
        const empty = await openLedger(history.calendar.today);
        const phone = await copyOf(empty);
        for (const files of order) {
          const { differences } = await review(phone, files);
          differenceCount += differences.length;
          await restore(phone, files, Object.fromEntries(differences.map(({ key, later }) => [key, later])));
        }
        expect(await stateOf(phone, billIds)).toEqual(await stateOf(history, billIds));
        for (const { sqlite } of [empty, phone]) sqlite.close();
      }
      history.sqlite.close();
    }),
    { numRuns: Number(process.env.RUNS ?? 30), endOnFailure: true },
  );
  expect(differenceCount).toBeGreaterThan(30);
}, 120_000);
