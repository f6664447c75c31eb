import type { Bill, BillRecord } from '@/domain/bills/bill';
import type { Month } from '@/domain/calendar/day';
import type { DayRange } from '@/domain/history/history';
import { finishWrite } from '@/domain/ledger/finishWrite';
import type { Household } from '@/domain/ledger/household';
import {
  MAX_BILLS,
  MAX_PAYMENTS,
  type BillChange,
  type BillLedger,
  type LedgerRule,
  type WriteContext,
} from '@/domain/ledger/ledger';
import { Refusal } from '@/domain/ledger/refusal';
import { comparePayments, type Payment } from '@/domain/payments/payment';
import type { SqlConnection } from '@/platform/sqlite';
import {
  BILLS_AS_JSON,
  insertBillRows,
  insertPeriods,
  selectBills,
  selectLedgers,
  selectLedgersAndCounts,
  toBillRow,
  toBills,
  updateBillRow,
  type BillCells,
} from './billRows';
import { clause, selectJson } from './clause';
import type { Database } from './database';
import { deleteRows } from './deleteRows';
import { insertPayments, paymentsAsJson, selectPayments } from './paymentRows';
import { contextOf, type Stamps } from './stamps';

export type NewBill = Omit<BillRecord, 'id' | 'createdAt' | 'updatedAt'>;

export interface BillRepository {
  /** Oldest first. */
  listBills: () => Promise<Bill[]>;
  getHousehold: (month: Month) => Promise<Household>;
  /** By their due dates, oldest first. */
  listPaymentsDue: (range: DayRange) => Promise<Payment[]>;
  getLedger: (billId: string) => Promise<BillLedger | null>;
  /** Of those bills that exist. */
  getLedgers: (billIds: readonly string[]) => Promise<BillLedger[]>;
  addBill: (bill: NewBill) => Promise<BillChange>;
  /** Applies each rule to its bill as that is stored now, all in one transaction. */
  changeBills: (rules: ReadonlyMap<string, LedgerRule>) => Promise<BillChange[]>;
  /** Its payments, reminders and snoozes go with it. */
  deleteBill: (id: string) => Promise<BillChange>;
}

interface HouseholdColumns extends Pick<Household, 'paidCount' | 'onTimeCount' | 'latestDay'> {
  bills: BillCells[];
  paid: Payment[];
}

export function without<Item>(items: readonly Item[], others: readonly Item[]): Item[] {
  const left = new Set(others);
  return items.filter((item) => !left.has(item));
}

/** Writes what differs between the two. `room` is how many more payments may be stored. */
async function writeLedger(
  sql: SqlConnection,
  before: BillLedger | null,
  changed: BillLedger,
  context: WriteContext,
  room: number,
): Promise<BillChange> {
  const after = finishWrite(before, changed, context);
  const { bill } = after;
  const removed = without(before?.payments ?? [], after.payments);
  const added = without(after.payments, before?.payments ?? []);
  if (added.length - removed.length > Math.max(room, 0)) throw new Refusal('full');
  const row = toBillRow(after);
  await (before ? updateBillRow(sql, row) : insertBillRows(sql, [row]));
  if (bill.periods !== before?.bill.periods) {
    if (before) await sql.run('DELETE FROM periods WHERE bill_id = ?', [bill.id]);
    await insertPeriods(sql, [bill]);
  }
  await deleteRows(sql, 'payments', removed);
  await insertPayments(sql, added);
  return {
    billId: bill.id,
    before: before?.bill ?? null,
    after: { ...bill, ...row.standing },
    removed,
    added,
  };
}

export async function applyRules(
  sql: SqlConnection,
  rules: ReadonlyMap<string, LedgerRule>,
  context: WriteContext,
): Promise<BillChange[]> {
  const { ledgers, paymentCount } = await selectLedgersAndCounts(sql, [...rules.keys()]);
  const byId = new Map(ledgers.map((ledger) => [ledger.bill.id, ledger]));
  const changes: BillChange[] = [];
  let room = MAX_PAYMENTS - paymentCount;
  for (const [id, rule] of rules) {
    const before = byId.get(id);
    if (!before) throw new Refusal('billGone');
    const change = await writeLedger(sql, before, rule(before, context), context, room);
    room -= change.added.length - change.removed.length;
    changes.push(change);
  }
  return changes;
}

export const createBillRepository = ({ read, write }: Database, stamps: Stamps): BillRepository => ({
  listBills: () => read(selectBills),

  getHousehold: (month) =>
    read(async (sql) => {
      const { bills, paid, ...counts } = await selectJson<HouseholdColumns>(
        sql,
        clause`SELECT ${BILLS_AS_JSON} AS bills,
           ${paymentsAsJson(clause`WHERE listed_month = ${month} AND state = 'paid'`)} AS paid,
           (SELECT json_quote(latest_day) FROM clock) AS latestDay,
           count(*) AS paidCount, coalesce(sum(on_time), 0) AS onTimeCount
         FROM payments WHERE state = 'paid' AND settles`,
      );
      const paidThisMonth = paid.sort((a, b) => comparePayments(b, a));
      return { bills: toBills(bills), month, paidThisMonth, ...counts };
    }),

  listPaymentsDue: ({ from, to }) =>
    read(async (sql) => {
      // Naming every bill lets SQLite seek in each one's dates, rather than read all payments.
      const ofEveryBill = clause`WHERE bill_id IN (SELECT id FROM bills) AND due_date BETWEEN ${from} AND ${to}`;
      return (await selectPayments(sql, ofEveryBill)).sort(comparePayments);
    }),

  getLedger: (id) => read(async (sql) => (await selectLedgers(sql, [id]))[0] ?? null),

  getLedgers: (ids) => read((sql) => selectLedgers(sql, ids)),

  addBill: (fields) =>
    write(async (sql) => {
      const { billCount, paymentCount } = await selectLedgersAndCounts(sql, []);
      if (billCount >= MAX_BILLS) throw new Refusal('full');
      const context = contextOf(stamps);
      const bill = {
        id: context.newId(),
        ...fields,
        createdAt: context.timestamp,
        updatedAt: context.timestamp,
      };
      return writeLedger(sql, null, { bill, payments: [] }, context, MAX_PAYMENTS - paymentCount);
    }),

  changeBills: (rules) => write((sql) => applyRules(sql, rules, contextOf(stamps))),

  deleteBill: (billId) =>
    write(async (sql) => {
      const [before] = await selectLedgers(sql, [billId]);
      if (!before) throw new Refusal('billGone');
      await sql.run('DELETE FROM bills WHERE id = ?', [billId]);
      return { billId, before: before.bill, after: null, removed: before.payments, added: [] };
    }),
});
