import type { Backup, ReportProgress } from '@/domain/backup';
import { refreshNextDueDate, selectBills, toBillRow, toPeriodRows } from './billRows';
import type { Database } from './database';
import { insertRows } from './insertRows';
import { fromPaymentRow, PAYMENT_COLUMNS, toPaymentRow, type PaymentRow } from './paymentRows';
import { insertSplits, selectSplits } from './splits';

export interface BackupRepository {
  readEverything: () => Promise<Backup>;
  /** Only ever inserts. A row that is stored already fails the whole write. */
  addBackup: (additions: Backup, report?: ReportProgress) => Promise<void>;
  deleteEverything: () => Promise<void>;
}

export const createBackupRepository = ({ read, write }: Database): BackupRepository => ({
  readEverything: () =>
    read(async (sql) => ({
      bills: await selectBills(sql),
      payments: (
        await sql.all<PaymentRow>(
          `SELECT ${PAYMENT_COLUMNS} FROM payments ORDER BY listed_on, due_date, bill_id`,
        )
      ).map(fromPaymentRow),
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
