import { createMemoryRepository } from '@/data/memoryRepository';
import type { BillDetails } from '@/domain/bill';
import type { Terms } from '@/domain/timelineChanges';

export const DETAILS: BillDetails = { name: 'Rent', categoryId: 1, reminderOffsets: [1, 3, 7], notes: '' };

export const monthly = (dueDate: string, more: Partial<Terms> = {}): Terms => ({
  dueDate,
  repeatUnit: 'month',
  repeatEvery: 1,
  amount: 50_000,
  currency: 'USD',
  ...more,
});

/** The real repository on an in-memory SQLite, with a calendar that the test turns. */
export async function openLedger(today: string, file?: Uint8Array) {
  const calendar = { today };
  let ids = 0;
  const stamps = {
    newId: () => `id-${(ids += 1)}`,
    now: () => Date.parse(`${calendar.today}T12:00:00Z`),
    today: () => calendar.today,
  };
  const repository = await createMemoryRepository(stamps, file);
  return {
    ...repository,
    calendar,
    stamps,
    bill: async (id: string) => (await repository.getBill(id))!,
    pay: async (billId: string, dueDate: string, paidDate: string | null = dueDate, amount?: number) =>
      (await repository.settle(billId, [{ dueDate, paidDate, amount }]))[0],
    /** Every row of every table. */
    dump: () =>
      repository.sqlite
        .exec("SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name")[0]
        .values.map(([table]) => [table, repository.sqlite.exec(`SELECT * FROM ${table}`)[0]?.values ?? []]),
  };
}

export type Ledger = Awaited<ReturnType<typeof openLedger>>;
