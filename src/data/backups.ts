import type { Backup, ReportProgress } from '@/domain/backup';
import { listedOn, type Payment } from '@/domain/payment';
import type { SqlConnection } from '@/platform/sqlite';
import { refreshNextDueDate, selectBills, toBillRow, toPeriodRows } from './billRows';
import type { Database } from './database';
import { insertRows } from './insertRows';
import { fromPaymentRow, PAYMENT_COLUMNS, toPaymentRow, type PaymentRow } from './paymentRows';
import { insertSplits, selectSplits } from './splits';

export interface BackupRepository {
  readEverything: (report?: ReportProgress) => Promise<Backup>;
  /** Only ever inserts. A row that is stored already fails the whole write. */
  addBackup: (additions: Backup, report?: ReportProgress) => Promise<void>;
  deleteEverything: () => Promise<void>;
}

const PAYMENTS_PER_READ = 2000;

async function selectAllPayments(sql: SqlConnection, report?: ReportProgress): Promise<Payment[]> {
  const [{ total } = { total: 0 }] = await sql.all<{ total: number }>(
    'SELECT count(*) AS total FROM payments',
  );
  const payments: Payment[] = [];
  for (let start = 0; start < total; start += PAYMENTS_PER_READ) {
    const last = payments[start - 1];
    const rows = await sql.all<PaymentRow>(
      `SELECT ${PAYMENT_COLUMNS} FROM payments WHERE (listed_on, due_date, bill_id) > (?, ?, ?)
       ORDER BY listed_on, due_date, bill_id LIMIT ${PAYMENTS_PER_READ}`,
      last ? [listedOn(last), last.dueDate, last.billId] : ['', '', ''],
    );
    payments.push(...rows.map(fromPaymentRow));
    await report?.(payments.length / total);
  }
  return payments;
}

export const createBackupRepository = ({ read, write }: Database): BackupRepository => ({
  readEverything: (report) =>
    read(async (sql) => ({
      bills: await selectBills(sql),
      payments: await selectAllPayments(sql, report),
      splits: await selectSplits(sql),
    })),

  addBackup: ({ bills, payments, splits }, report) =>
    write(async (sql) => {
      const touchedIds = new Set([...bills.map(({ id }) => id), ...payments.map(({ billId }) => billId)]);
      let done = 0;
      const advance = (count: number): Promise<void> | void =>
        report?.((done += count) / (payments.length + touchedIds.size));

      await insertRows(sql, 'bills', bills.map(toBillRow));
      await insertRows(sql, 'periods', bills.flatMap(toPeriodRows));
      await insertRows(sql, 'payments', payments.map(toPaymentRow), advance);
      await insertSplits(sql, splits);
      for (const bill of (await selectBills(sql)).filter(({ id }) => touchedIds.has(id))) {
        await refreshNextDueDate(sql, bill);
        await advance(1);
      }
    }),

  deleteEverything: () => write((sql) => sql.exec('DELETE FROM bills; DELETE FROM splits')),
});
