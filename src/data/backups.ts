import type { Backup, ReportProgress } from '@/domain/backup';
import { MAX_BILLS, MAX_PAYMENTS, type BillLedger } from '@/domain/ledger';
import type { Payment } from '@/domain/payment';
import { Refusal } from '@/domain/refusal';
import type { SqlConnection } from '@/platform/sqlite';
import { selectBills, selectLedgers, toBillRow, toPeriodRows, updateBillRow } from './billRows';
import type { Database } from './database';
import { insertRows } from './insertRows';
import { orderKeyOf, PAYMENT_ORDER, selectPayments, toPaymentRow } from './paymentRows';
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
    const order = PAYMENT_ORDER.join(', ');
    payments.push(
      ...(await selectPayments(
        sql,
        `WHERE (${order}) > (?, ?, ?, ?, ?) ORDER BY ${order} LIMIT ${PAYMENTS_PER_READ}`,
        last ? orderKeyOf(last) : ['', '', '', 0, ''],
      )),
    );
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
      const stored = await selectLedgers(sql, [...new Set(payments.map(({ billId }) => billId))]);
      if (stored.billCount + bills.length > MAX_BILLS || stored.paymentCount + payments.length > MAX_PAYMENTS)
        throw new Refusal('full');
      const fresh = bills.map((bill): BillLedger => ({ bill, payments: [] }));
      const byId = new Map([...stored.ledgers, ...fresh].map((ledger) => [ledger.bill.id, ledger]));
      for (const payment of payments) byId.get(payment.billId)?.payments.push(payment);
      let done = 0;
      const advance = (count: number): Promise<void> | void => report?.((done += count) / payments.length);
      await insertRows(
        sql,
        'bills',
        fresh.map((ledger) => toBillRow(ledger)),
      );
      await insertRows(sql, 'periods', bills.flatMap(toPeriodRows));
      await insertRows(sql, 'payments', payments.map(toPaymentRow), advance);
      await insertSplits(sql, splits);
      for (const ledger of stored.ledgers) await updateBillRow(sql, toBillRow(ledger));
    }),

  deleteEverything: () => write((sql) => sql.exec('DELETE FROM bills; DELETE FROM splits')),
});
