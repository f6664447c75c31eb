import {
  byId,
  inSteps,
  ledgersOf,
  NOTHING,
  partOf,
  type Backup,
  type ReportProgress,
} from '@/domain/backup/backup';
import { withAccounts } from '@/domain/ledger/account';
import { MAX_BILLS, MAX_PAYMENTS, type BillLedger } from '@/domain/ledger/ledger';
import { Refusal } from '@/domain/ledger/refusal';
import { isUntouchedAutomatic, type Payment } from '@/domain/payments/payment';
import { isSameValue } from '@/domain/shared/sameValue';
import type { SqlConnection } from '@/platform/sqlite';
import {
  insertBillRows,
  insertPeriods,
  selectBills,
  selectLedgersAndCounts,
  toBillRow,
  updateBillRow,
} from './billRows';
import type { Database } from './database';
import { deleteRows } from './deleteRows';
import { insertPayments, orderKeyOf, PAYMENT_ORDER, selectPayments } from './paymentRows';
import { insertRepayments, insertSplits, selectRepayments, selectSplits } from './splits';
import { wipe } from './wipe';

export interface BackupRepository {
  readEverything: (report?: ReportProgress) => Promise<Backup>;
  /** Stores `additions` in the place of `replaced`. In both, a bill comes with all of its payments. */
  addBackup: (additions: Partial<Backup>, replaced?: Backup, report?: ReportProgress) => Promise<void>;
  /** Takes `addBackup` back. */
  removeBackup: (additions: Partial<Backup>, replaced?: Backup) => Promise<void>;
  deleteEverything: (report?: ReportProgress) => Promise<void>;
}

type BillRow = ReturnType<typeof toBillRow>;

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

/** Those of `payments` that `others` does not have with the same values. */
function differing(payments: readonly Payment[], others: readonly Payment[]): Payment[] {
  const known = byId(others);
  return payments.filter((payment) => !isSameValue(payment, known.get(payment.id)));
}

/** A payment made since the review, as from a notification, is in neither list and stays. Autopay records its own again. */
function withRecentPayments(next: BillLedger, stored: BillLedger, old?: BillLedger): BillLedger {
  const reviewed = byId([...next.payments, ...(old?.payments ?? [])]);
  const recent = stored.payments.filter(
    (payment) => !reviewed.has(payment.id) && !isUntouchedAutomatic(payment),
  );
  return { bill: next.bill, payments: [...next.payments, ...recent] };
}

async function replaceBills(
  sql: SqlConnection,
  old: Backup,
  next: Backup,
  report?: ReportProgress,
): Promise<void> {
  const [oldLedgers, nextLedgers] = [ledgersOf(old), ledgersOf(next)];
  await deleteRows(
    sql,
    'bills',
    old.bills.filter(({ id }) => !nextLedgers.has(id)),
  );
  const { ledgers, billCount, paymentCount } = await selectLedgersAndCounts(sql, [...nextLedgers.keys()]);
  const storedLedgers = new Map(ledgers.map((ledger) => [ledger.bill.id, ledger]));
  const [newRows, changedRows]: [BillRow[], BillRow[]] = [[], []];
  const [added, removed]: [Payment[][], Payment[][]] = [[], []];

  function prepare(ledger: BillLedger): void {
    const stored = storedLedgers.get(ledger.bill.id);
    const after = withAccounts(
      stored ? withRecentPayments(ledger, stored, oldLedgers.get(ledger.bill.id)) : ledger,
    );
    (stored ? changedRows : newRows).push(toBillRow(after));
    added.push(stored ? differing(after.payments, stored.payments) : after.payments);
    if (stored) removed.push(differing(stored.payments, after.payments));
  }

  await inSteps([...nextLedgers.values()], 1, prepare, partOf(report, 0, 0.2));
  const [inserted, deleted] = [added.flat(), removed.flat()];
  if (
    billCount + newRows.length > MAX_BILLS ||
    paymentCount + inserted.length - deleted.length > MAX_PAYMENTS
  )
    throw new Refusal('full');

  await deleteRows(sql, 'payments', deleted);
  // A stored bill keeps its row, since its reminders and snoozes would be deleted with it.
  for (const row of changedRows) {
    await updateBillRow(sql, row);
    await sql.run('DELETE FROM periods WHERE bill_id = ?', [row.id]);
  }
  await insertBillRows(sql, newRows);
  await insertPeriods(sql, next.bills);
  const reportInserting = partOf(report, 0.2, 1);
  const insertAll = (): Promise<void> =>
    insertPayments(sql, inserted, (count) => reportInserting(count / inserted.length));
  await (inserted.length > paymentCount ? withoutIndexes(sql, 'payments', insertAll) : insertAll());
}

async function replace(
  sql: SqlConnection,
  old: Backup,
  next: Backup,
  report?: ReportProgress,
): Promise<void> {
  await replaceBills(sql, old, next, report);
  await deleteRows(sql, 'splits', old.splits);
  await insertSplits(sql, next.splits);
  await deleteRows(sql, 'repayments', old.repayments);
  await insertRepayments(sql, next.repayments);
}

export const createBackupRepository = (database: Database): BackupRepository => ({
  readEverything: (report) =>
    database.read(async (sql) => ({
      bills: await selectBills(sql),
      payments: await selectAllPayments(sql, report),
      splits: await selectSplits(sql),
      repayments: await selectRepayments(sql),
    })),
  async addBackup(additions, replaced = NOTHING, report) {
    const next = { ...NOTHING, ...additions };
    if (next.payments.length >= LARGE_IMPORT) await database.read(enlargePages);
    await database.write((sql) => replace(sql, replaced, next, report));
  },
  removeBackup: (additions, replaced = NOTHING) =>
    database.write((sql) => replace(sql, { ...NOTHING, ...additions }, replaced)),
  deleteEverything: (report) => wipe(database, report),
});
