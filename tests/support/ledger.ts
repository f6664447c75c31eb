import { createMemoryRepository } from '@/data/memoryRepository';
import type { BillDetails, BillRecord } from '@/domain/bills/bill';
import { startTimeline, type Terms } from '@/domain/bills/periods';
import { amend, type LedgerRule } from '@/domain/ledger/ledger';
import { pauseBill, resumeBill } from '@/domain/ledger/lifecycle';
import { recordPayments, removePayment, type PaymentEntry } from '@/domain/payments/paying';
import { BILL_DEFAULTS } from '@/domain/records/billFields';
import { PERIOD_DEFAULTS } from '@/domain/records/periodFields';

export const DETAILS: BillDetails = { name: 'Rent', categoryId: 1, reminderOffsets: [1, 3, 7], notes: '' };

export const monthly = (dueDate: string, more: Partial<Terms> = {}): Terms => ({
  ...PERIOD_DEFAULTS,
  dueDate,
  repeatUnit: 'month',
  repeatEvery: 1,
  amount: 50_000,
  currency: 'USD',
  ...more,
});

type Stamps = Parameters<typeof createMemoryRepository>[0];

/** The real repository on an in-memory SQLite, with short ways to do what a person does. */
export async function ledgerOn(stamps: Stamps, file?: Uint8Array) {
  const repository = await createMemoryRepository(stamps, file);
  const change = async (id: string, rule: LedgerRule) =>
    (await repository.changeBills(new Map([[id, rule]])))[0];
  const settle = async (id: string, entries: PaymentEntry[]) =>
    (await change(id, recordPayments(entries))).added;
  return {
    ...repository,
    stamps,
    change,
    settle,
    add: async (details: BillDetails & Partial<BillRecord>, terms: Terms) =>
      (await repository.addBill({ ...BILL_DEFAULTS, ...startTimeline(terms, stamps.today()), ...details }))
        .after!,
    /** Sets stored fields outright, with none of the editor's questions. */
    set: async (id: string, fields: Partial<BillRecord>) =>
      (await change(id, (ledger, context) => amend(ledger, fields, context))).after!,
    setPaused: async (id: string, paused: boolean) =>
      (await change(id, paused ? pauseBill : resumeBill)).after!,
    bill: async (id: string) => (await repository.listBills()).find((bill) => bill.id === id)!,
    pay: async (billId: string, dueDate: string, paidDate: string | null = dueDate, amount?: number) =>
      (await settle(billId, [{ dueDate, paidDate, amount, inFull: true }]))[0],
    unpay: (payment: { billId: string; id: string }) => change(payment.billId, removePayment(payment.id)),
    /** Every row of every table, apart from the latest day seen. */
    dump: () =>
      repository.sqlite
        .exec("SELECT name FROM sqlite_master WHERE type = 'table' AND name != 'clock' ORDER BY name")[0]
        .values.map(([table]) => [
          table,
          repository.sqlite.exec(`SELECT * FROM ${table} ORDER BY 1, 2`)[0]?.values ?? [],
        ]),
  };
}

let reopenings = 0;

/** The same, with a calendar that the test turns. */
export async function openLedger(today: string, file?: Uint8Array) {
  const calendar = { today };
  let ids = 0;
  // A file that is opened again must not be given ids that it has.
  const prefix = file ? `run${(reopenings += 1)}` : 'id';
  const stamps = {
    newId: () => `${prefix}-${(ids += 1)}`,
    now: () => Date.parse(`${calendar.today}T12:00:00Z`),
    today: () => calendar.today,
  };
  return { ...(await ledgerOn(stamps, file)), calendar };
}

export type Ledger = Awaited<ReturnType<typeof openLedger>>;
