import type { Backup, Inventory, PaymentKeys, ReportProgress } from '@/domain/backup/backup';
import { withAccounts } from '@/domain/ledger/account';
import { MAX_BILLS, MAX_PAYMENTS, type BillLedger } from '@/domain/ledger/ledger';
import { Refusal } from '@/domain/ledger/refusal';
import type { Payment } from '@/domain/payments/payment';
import type { SqlConnection } from '@/platform/sqlite';
import {
  insertBillRows,
  insertPeriods,
  selectBills,
  selectLedgers,
  selectLedgersAndCounts,
  toBillRow,
  updateBillRow,
} from './billRows';
import { without } from './bills';
import { fixed, selectJson } from './clause';
import type { Database } from './database';
import { deleteRows } from './deleteRows';
import { insertPayments, orderKeyOf, PAYMENT_ORDER, selectPayments } from './paymentRows';
import { insertSplits, selectSplits } from './splits';
import { wipe } from './wipe';

export interface BackupRepository {
  readEverything: (report?: ReportProgress) => Promise<Backup>;
  readInventory: () => Promise<Inventory>;
  /** A row that is stored already fails the whole write. */
  addBackup: (additions: Backup, report?: ReportProgress) => Promise<void>;
  /** Takes `addBackup` back. */
  removeBackup: (additions: Backup) => Promise<void>;
  deleteEverything: (report?: ReportProgress) => Promise<void>;
}

const PAYMENTS_PER_READ = 2000;
const LARGE_IMPORT = 10_000;

async function selectAllPayments(sql: SqlConnection, report?: ReportProgress): Promise<Payment[]> {
  const { total } = await sql.one<{ total: number }>('SELECT count(*) AS total FROM payments');
  const payments: Payment[] = [];
  for (let start = 0; start < total; start += PAYMENTS_PER_READ) {
    const last = payments[start - 1];
    const order = PAYMENT_ORDER.join(', ');
    payments.push(
      ...(await selectPayments(sql, {
        text: `WHERE (${order}) > (?, ?, ?, ?, ?) ORDER BY ${order} LIMIT ${PAYMENTS_PER_READ}`,
        values: last ? orderKeyOf(last) : ['', '', '', 0, ''],
      })),
    );
    await report?.(payments.length / total);
  }
  return payments;
}

async function selectPaymentKeys(sql: SqlConnection): Promise<PaymentKeys[]> {
  const { keys } = await selectJson<{ keys: [string, string, string, number][] }>(
    sql,
    fixed('SELECT json_group_array(json_array(id, bill_id, due_date, settles)) AS keys FROM payments'),
  );
  return keys.map(([id, billId, dueDate, settles]) => ({ id, billId, dueDate, settles: settles === 1 }));
}

/** Building an index afresh is far quicker than updating it for each row. If the write fails, the old indexes come back. */
async function withoutIndexes(sql: SqlConnection, table: string, work: () => Promise<void>): Promise<void> {
  const indexes = await sql.all<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_master WHERE type = 'index' AND tbl_name = ? AND sql IS NOT NULL",
    [table],
  );
  await sql.exec(indexes.map(({ name }) => `DROP INDEX ${name}`).join('; '));
  await work();
  await sql.exec(indexes.map((index) => index.sql).join('; '));
}

/**
 * SQLite writes its file one page at a time, which in a browser is most of a large import's time, so larger pages
 * are quicker. Changing their size rewrites the whole file, so it is done only while there are no payments.
 */
async function enlargePages(sql: SqlConnection): Promise<void> {
  const payments = await sql.all('SELECT 1 FROM payments LIMIT 1');
  if (payments.length === 0) await sql.exec('PRAGMA page_size = 32768; VACUUM');
}

const billIdsOf = (payments: readonly Payment[]): string[] => [
  ...new Set(payments.map(({ billId }) => billId)),
];

async function addBackup(
  sql: SqlConnection,
  { bills, payments, splits }: Backup,
  report?: ReportProgress,
): Promise<void> {
  const stored = await selectLedgersAndCounts(sql, billIdsOf(payments));
  if (stored.billCount + bills.length > MAX_BILLS || stored.paymentCount + payments.length > MAX_PAYMENTS)
    throw new Refusal('full');
  const storedPayments = stored.ledgers.flatMap((ledger) => ledger.payments);
  const fresh = bills.map((bill): BillLedger => ({ bill, payments: [] }));
  const byId = new Map([...stored.ledgers, ...fresh].map((ledger) => [ledger.bill.id, ledger]));
  for (const payment of payments) byId.get(payment.billId)?.payments.push(payment);
  // Payments from two sources may share a date, so only the stored ones and the new ones together say what settles it.
  const ledgers = [...byId.values()].map(withAccounts);
  const all = ledgers.flatMap((ledger) => ledger.payments);
  const rewritten = without(all, storedPayments);
  await deleteRows(sql, 'payments', without(storedPayments, all));

  await insertBillRows(sql, ledgers.slice(stored.ledgers.length).map(toBillRow));
  await insertPeriods(sql, bills);
  const insertAll = (): Promise<void> =>
    insertPayments(sql, rewritten, (count) => report?.(count / rewritten.length));
  await (payments.length > stored.paymentCount ? withoutIndexes(sql, 'payments', insertAll) : insertAll());
  await insertSplits(sql, splits);
  for (const ledger of ledgers.slice(0, stored.ledgers.length)) await updateBillRow(sql, toBillRow(ledger));
}

async function removeBackup(sql: SqlConnection, { bills, payments, splits }: Backup): Promise<void> {
  await deleteRows(sql, 'payments', payments);
  await deleteRows(sql, 'bills', bills);
  await deleteRows(sql, 'splits', splits);
  const ledgers = await selectLedgers(sql, billIdsOf(payments));
  for (const before of ledgers) {
    const after = withAccounts(before);
    await deleteRows(sql, 'payments', without(before.payments, after.payments));
    await insertPayments(sql, without(after.payments, before.payments));
    await updateBillRow(sql, toBillRow(after));
  }
}

export const createBackupRepository = (database: Database): BackupRepository => ({
  readEverything: (report) =>
    database.read(async (sql) => ({
      bills: await selectBills(sql),
      payments: await selectAllPayments(sql, report),
      splits: await selectSplits(sql),
    })),
  readInventory: () =>
    database.read(async (sql) => ({
      bills: await selectBills(sql),
      payments: await selectPaymentKeys(sql),
      splits: await selectSplits(sql),
    })),
  async addBackup(additions, report) {
    if (additions.payments.length >= LARGE_IMPORT) await database.read(enlargePages);
    await database.write((sql) => addBackup(sql, additions, report));
  },
  removeBackup: (additions) => database.write((sql) => removeBackup(sql, additions)),
  deleteEverything: (report) => wipe(database, report),
});
