import { expect, it } from 'vitest';
import type { Backup } from '@/domain/backup/backup';
import { resumeBill } from '@/domain/ledger/lifecycle';
import { catchUp } from '@/domain/payments/catchUp';
import { removePayment } from '@/domain/payments/paying';
import { setPayer, toggleTick } from '@/domain/splits/changes';
import { awkwardLedger, DINNER } from '../../tests/support/awkwardData';
import { household } from '../../tests/support/household';
import { DETAILS, monthly, type Ledger } from '../../tests/support/ledger';
import { createDatabase } from './database';
import { createRepository } from './repository';
import type { Stamps } from './stamps';

type Write = (ledger: Ledger, stored: Backup) => Promise<unknown>;

const WRITES: Record<string, Write> = {
  addBill: (ledger) => ledger.add({ ...DETAILS, autopayFrom: '2027-03-01' }, monthly('2027-03-01')),
  changeBills: (ledger, { bills, payments }) =>
    ledger.changeBills(
      new Map([
        [bills[0].id, removePayment(payments.find(({ billId }) => billId === bills[0].id)!.id)],
        [bills[1].id, catchUp('today', '2027-04-19', {})],
        [bills[2].id, resumeBill],
      ]),
    ),
  noteToday: (ledger) => ((ledger.calendar.today = '2027-04-21'), ledger.noteToday()),
  setLatestDay: (ledger, { bills }) =>
    ledger.setLatestDay('2027-04-20', new Map([[bills[2].id, resumeBill]])),
  deleteBill: (ledger, { bills }) => ledger.deleteBill(bills[0].id),
  snoozeUntilTomorrow: (ledger, { bills }) => ledger.snoozeUntilTomorrow(bills[0].id, '2027-05-10'),
  replaceReminderRecords: (ledger, { bills }) =>
    ledger.replaceReminderRecords([
      {
        notificationId: 'n',
        billId: bills[0].id,
        dueDate: '2027-05-10',
        offsetDays: 1,
        fireAt: 1,
        time: '09:00',
        delivered: false,
        covers: [],
      },
    ]),
  saveSplit: (ledger) => ledger.saveSplit(DINNER),
  changeSplits: (ledger, { splits }) =>
    ledger.changeSplits((book, context) =>
      toggleTick(splits[0].id, 1)(setPayer(splits[0].id, 0)(book, context), context),
    ),
  revertSplitChange: (ledger, { splits }) =>
    ledger.revertSplitChange({
      removed: { splits: [{ ...splits[0], title: 'Before' }], repayments: [] },
      added: { splits: [splits[0]], repayments: [] },
    }),
  addBackup: (ledger) => ledger.addBackup(household({ bills: 5, payments: 600, today: '2027-04-20' })),
  removeBackup: (ledger, { bills, payments, splits }) =>
    ledger.removeBackup({ bills: bills.slice(0, 1), payments, splits }),
  deleteEverything: (ledger) => ledger.deleteEverything(),
};

it('tries every call of the repository that writes', () => {
  const calls = Object.keys(
    createRepository(
      createDatabase(() => Promise.reject(new Error('never opened'))),
      {} as Stamps,
    ),
  );
  expect(Object.keys(WRITES).sort()).toEqual(
    calls.filter((name) => !/^(list|get|tally|count|spending|read|open)/.test(name)).sort(),
  );
});

it.each(Object.entries(WRITES))(
  '%s rejects and changes nothing, whichever statement fails',
  async (_, write) => {
    const ledger = await awkwardLedger();
    const dump = () => [ledger.dump(), ledger.sqlite.exec('SELECT * FROM clock')];
    const [stored, before] = [await ledger.readEverything(), dump()];
    let statement = 0;
    for (; ; statement += 1) {
      ledger.failNextWrite(statement);
      const error = await write(ledger, stored).then(() => null, String);
      if (error === null) break;
      expect(error).toContain('disk is full');
      expect(dump()).toEqual(before);
    }
    // At least BEGIN, one statement and COMMIT have failed, and with no failure it did write.
    expect(statement).toBeGreaterThanOrEqual(3);
    expect(dump()).not.toEqual(before);
  },
);

it('keeps a failed write from taking an overlapping one with it', async () => {
  const ledger = await awkwardLedger();
  const before = (await ledger.listBills()).length;
  ledger.failNextWrite();
  const results = await Promise.allSettled(
    ['Lost', 'Kept'].map((name) => ledger.add({ ...DETAILS, name }, monthly('2027-05-01'))),
  );
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect((await ledger.listBills()).slice(before).map(({ name }) => name)).toEqual(['Kept']);
});
