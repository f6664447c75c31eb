import type { Backup, ReportProgress } from '../backup';
import type { BillRecord } from '../bill';
import type { Payment } from '../payment';
import { foldForSearch } from '../text';
import { DATE_COLUMNS, type FileKind } from './columns';
import { provenOrders } from './dateSpellings';
import { Newcomers, type ImportContext } from './importContext';
import { ImportError } from './importError';
import { provenMarks } from './numberSpellings';
import { categoryWords, readBill } from './readBill';
import { createBillFinder, readPayment } from './readPayment';
import { readSplit } from './readSplit';
import { Row } from './row';
import { cellsIn, readTable, type Table } from './table';

export const MAX_IMPORT_MEGABYTES = 20;
const ROWS_PER_STEP = 2000;

export interface ImportFile {
  name: string;
  size: number;
  read: () => Promise<Uint8Array>;
}

export interface ImportPlan {
  additions: Backup;
  /** Bills, payments and splits that are left as they are stored. */
  alreadyStored: number;
}

const keysByTerms = ({ name, periods }: BillRecord): string[] =>
  periods.map(({ amount, firstDueDate }) => `${foldForSearch(name)}\0${amount}\0${firstDueDate}`);

const keysOfPayment = ({ id, billId, dueDate, settles }: Payment): string[] =>
  settles ? [id, `${billId}\0${dueDate}`] : [id];

function rowsOf(tables: Table[]): Record<FileKind, Row[]> {
  const rows: Record<FileKind, Row[]> = { bills: [], payments: [], splits: [] };
  const ordersOf = new Map(tables.map((table) => [table, provenOrders(cellsIn(table, DATE_COLUMNS))]));
  // Files picked together come from one spreadsheet, so one can settle the order of another's dates.
  const ordersOfAll = [...new Set([...ordersOf.values()].flat())];
  for (const [table, orders] of ordersOf) {
    const spelling = { orders: orders.length > 0 ? orders : ordersOfAll, marks: provenMarks(table) };
    for (const source of table.rows) rows[table.kind].push(new Row(table, spelling, source));
  }
  return rows;
}

function groupById(rows: Row[]): Row[][] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const id = row.text('id') ?? row.fail('missing', 'id');
    if (!groups.get(id)?.push(row)) groups.set(id, [row]);
  }
  return [...groups.values()];
}

/** What the files would add to what is stored. Throws an ImportError at the first thing that is wrong or ambiguous. */
export async function planImport(
  files: readonly ImportFile[],
  readStored: () => Promise<Backup>,
  context: ImportContext,
  report?: ReportProgress,
): Promise<ImportPlan> {
  const tooBig = files.find(({ size }) => size > MAX_IMPORT_MEGABYTES * 2 ** 20);
  if (tooBig) throw new ImportError({ file: tooBig.name, cause: { file: 'tooBig' } });
  const rows = rowsOf(await Promise.all(files.map(async ({ name, read }) => readTable(name, await read()))));
  const stored = await readStored();
  const additions: Backup = { bills: [], payments: [], splits: [] };

  const bills = new Newcomers(new Set(stored.bills.flatMap((bill) => [bill.id, ...keysByTerms(bill)])));
  const categories = categoryWords(context);
  for (const row of rows.bills) {
    const bill = readBill(row, context, categories);
    if (bills.admit(row, row.cell('id') ? [bill.id] : keysByTerms(bill))) additions.bills.push(bill);
  }

  const payments = new Newcomers(new Set(stored.payments.flatMap(keysOfPayment)));
  const findBill = createBillFinder([...stored.bills, ...additions.bills]);
  for (const [index, row] of rows.payments.entries()) {
    const payment = readPayment(row, context, findBill);
    if (payments.admit(row, keysOfPayment(payment))) additions.payments.push(payment);
    if (index % ROWS_PER_STEP === 0) await report?.(index / rows.payments.length);
  }

  const splits = new Newcomers(new Set(stored.splits.map(({ id }) => id)));
  for (const [first, ...others] of groupById(rows.splits)) {
    if (!first) continue;
    const split = readSplit(first, [first, ...others], context);
    if (splits.admit(first, [split.id])) additions.splits.push(split);
  }

  return { additions, alreadyStored: bills.alreadyStored + payments.alreadyStored + splits.alreadyStored };
}
