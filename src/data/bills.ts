import type { Bill, BillDetails, BillRecord } from '@/domain/bill';
import { earliestOpenDate } from '@/domain/schedule';
import { editTimeline, pause, resume, startTimeline, type Terms } from '@/domain/timelineChanges';
import { refreshNextDueDate, requireBill, selectBills, toBillRow, toPeriodRows } from './billRows';
import type { Database } from './database';
import { insertRows } from './insertRows';
import { timestamp, type Stamps } from './stamps';

export interface BillRepository {
  listBills: () => Promise<Bill[]>;
  getBill: (id: string) => Promise<Bill | null>;
  addBill: (details: BillDetails, terms: Terms) => Promise<Bill>;
  editBill: (id: string, details: BillDetails, terms: Terms) => Promise<Bill>;
  setPaused: (id: string, paused: boolean) => Promise<Bill>;
  /** Its payments, reminders and snoozes go with it. */
  deleteBill: (id: string) => Promise<void>;
}

export function createBillRepository(database: Database, stamps: Stamps): BillRepository {
  const change = (id: string, changesTo: (bill: Bill) => Partial<BillRecord>): Promise<Bill> =>
    database.write(async (sql) => {
      const before = await requireBill(sql, id);
      const bill = { ...before, ...changesTo(before), updatedAt: timestamp(stamps) };
      const row = toBillRow(bill);
      const assignments = Object.keys(row).map((column) => `${column} = ?`);
      await sql.run(`UPDATE bills SET ${assignments.join(', ')} WHERE id = ?`, [...Object.values(row), id]);
      await sql.run('DELETE FROM periods WHERE bill_id = ?', [id]);
      await insertRows(sql, 'periods', toPeriodRows(bill));
      await refreshNextDueDate(sql, bill);
      return requireBill(sql, id);
    });

  return {
    listBills: () => database.read((sql) => selectBills(sql)),
    getBill: (id) => database.read(async (sql) => (await selectBills(sql, id))[0] ?? null),
    addBill: (details, terms) =>
      database.write(async (sql) => {
        const createdAt = timestamp(stamps);
        const bill = {
          id: stamps.newId(),
          ...details,
          ...startTimeline(terms, stamps.today()),
          createdAt,
          updatedAt: createdAt,
        };
        const nextDueDate = earliestOpenDate(bill, []);
        await insertRows(sql, 'bills', [{ ...toBillRow(bill), next_due_date: nextDueDate }]);
        await insertRows(sql, 'periods', toPeriodRows(bill));
        return { ...bill, nextDueDate, settledAhead: [], lastSettledDate: null };
      }),
    editBill: (id, details, terms) =>
      change(id, (bill) => ({ ...details, ...editTimeline(bill, terms, stamps.today()) })),
    setPaused: (id, paused) => change(id, (bill) => (paused ? pause : resume)(bill, stamps.today())),
    deleteBill: (id) =>
      database.write(async (sql) => void (await sql.run('DELETE FROM bills WHERE id = ?', [id]))),
  };
}
