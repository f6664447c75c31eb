import { unparse } from 'papaparse';
import { BYTE_ORDER_MARK, SAFE_FOR_SPREADSHEETS } from '../csv/formulaGuard';
import type { Cells } from '../records/fields';
import { sharesOf } from '../splits/debts';
import { ledgersOf, type Backup, type ReportProgress } from './backup';
import { BILLS_CSV, writeBill } from './billsCsv';
import type { CsvLayout } from './csvLayout';
import { PAYMENTS_CSV, writePayment } from './paymentsCsv';
import { REPAYMENTS_CSV, writeRepayment } from './repaymentsCsv';
import { SPLITS_CSV, writeSplit } from './splitsCsv';

const ROWS_PER_STEP = 1000;

interface CsvSource {
  name: string;
  /** Hands the text over a piece at a time, so that a backup never holds all of it as one string. */
  write: (take: (piece: string) => void) => Promise<void>;
}

/** `bills.csv` and `payments.csv`, and `splits.csv` and `repayments.csv` when there are any. */
export function csvSources(backup: Backup, report?: ReportProgress): CsvSource[] {
  const { bills, payments, splits, repayments } = backup;
  const ledgers = ledgersOf(backup);
  let done = 0;

  const source = <Item>(
    name: string,
    { headers }: CsvLayout,
    items: Item[],
    cellsOf: (item: Item) => Cells | Cells[],
  ): CsvSource => ({
    name,
    async write(take) {
      take(`${BYTE_ORDER_MARK}${headers.join(',')}\r\n`);
      for (let start = 0; start < items.length; start += ROWS_PER_STEP) {
        const step = items.slice(start, start + ROWS_PER_STEP);
        const rows = step.flatMap<Cells>(cellsOf);
        // join() makes one flat string. With +, the engine would keep every cell as a string of its own.
        take([unparse(rows, { ...SAFE_FOR_SPREADSHEETS, columns: headers, header: false }), ''].join('\r\n'));
        await report?.(
          (done += step.length) / (bills.length + payments.length + splits.length + repayments.length),
        );
      }
    },
  });

  return [
    source('bills.csv', BILLS_CSV, [...ledgers.values()], writeBill),
    source('payments.csv', PAYMENTS_CSV, payments, (payment) =>
      writePayment(payment, ledgers.get(payment.billId)?.bill.name ?? ''),
    ),
    ...(splits.length > 0
      ? [source('splits.csv', SPLITS_CSV, splits, (split) => writeSplit(split, sharesOf(backup, split.id)))]
      : []),
    ...(repayments.length > 0 ? [source('repayments.csv', REPAYMENTS_CSV, repayments, writeRepayment)] : []),
  ];
}
