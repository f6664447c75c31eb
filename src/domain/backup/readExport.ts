import type { BillRecord } from '../bills/bill';
import { withoutGuard } from '../csv/formulaGuard';
import { failFile } from '../csv/importError';
import { rowsOf, type CellBudget, type NamedBytes, type SourceRow } from '../csv/rows';
import type { Payment } from '../payments/payment';
import type { CellSource } from '../records/fields';
import type { Repayment } from '../splits/repayment';
import type { Split } from '../splits/split';
import type { ReportProgress } from './backup';
import { BILLS_CSV, readBill, statusCell } from './billsCsv';
import type { CsvLayout } from './csvLayout';
import { PAYMENTS_CSV, readPayment } from './paymentsCsv';
import { readRepayment, REPAYMENTS_CSV } from './repaymentsCsv';
import { readOldTicks, readSplit, SPLITS_CSV } from './splitsCsv';

// Reads a file that is spelled exactly as some version of the app wrote it. It guesses nothing.

export interface Located<Item> {
  record: Item;
  /** As a spreadsheet numbers it. */
  row: number;
}

/** One file of an export, which holds one kind of record. The ticks in an old `splits.csv` are repayments. */
export interface ExportedFile {
  name: string;
  /** It is a `payments.csv`, even if one with no rows. */
  isOfPayments: boolean;
  bills: Located<BillRecord>[];
  payments: Located<Payment>[];
  splits: Located<Split>[];
  repayments: Located<Repayment>[];
}

class NotAsExported extends Error {}

class ExactRow implements CellSource {
  constructor(
    private readonly positions: ReadonlyMap<string, number>,
    readonly source: SourceRow,
  ) {
    if (source.hasOpenQuote || source.cells.length !== positions.size) this.fail();
  }

  hasColumn(header: string): boolean {
    return this.positions.has(header);
  }

  cellOf(header: string): string | undefined {
    const position = this.positions.get(header);
    const cell = position === undefined ? undefined : this.source.cells[position]?.trim();
    return cell ? withoutGuard(cell) : undefined;
  }

  fail(): never {
    throw new NotAsExported();
  }
}

/** An older file may lack any column that has a default. */
const fits = ({ headers, fields }: CsvLayout, found: readonly string[]): boolean =>
  found.every((header, index) => headers.includes(header) && found.indexOf(header) === index) &&
  fields.every((field) => field.default !== undefined || found.includes(field.header));

const hasByteOrderMark = (bytes: Uint8Array): boolean =>
  bytes[0] === 0xef && bytes[1] === 0xbb && bytes[2] === 0xbf;

/**
 * The app ends every row with a line end. Some spreadsheets leave the last one out, but they write all of its
 * cells, and no byte order mark. A row with no id was typed in afterwards.
 */
function isCutOff(
  { isUnfinished, hasOpenQuote, cells }: SourceRow,
  width: number,
  bytes: Uint8Array,
): boolean {
  if (!isUnfinished) return false;
  return hasOpenQuote || (cells[0] !== '' && (cells.length < width || hasByteOrderMark(bytes)));
}

function readExactBill(row: ExactRow): BillRecord {
  const bill = readBill(row);
  // The two differ when someone has paused or resumed the bill by editing the file.
  return row.cellOf('status') === statusCell(bill) ? bill : row.fail();
}

interface Header {
  layout: CsvLayout;
  positions: ReadonlyMap<string, number>;
}

function readHeader({ cells }: SourceRow): Header {
  const layout = [BILLS_CSV, PAYMENTS_CSV, SPLITS_CSV, REPAYMENTS_CSV].find((each) => fits(each, cells));
  if (!layout) throw new NotAsExported();
  return { layout, positions: new Map(cells.map((header, position) => [header, position])) };
}

async function readExactly(
  file: NamedBytes,
  budget: CellBudget,
  report?: ReportProgress,
): Promise<ExportedFile | undefined> {
  const read: Omit<ExportedFile, 'isOfPayments'> = {
    name: file.name,
    bills: [],
    payments: [],
    splits: [],
    repayments: [],
  };
  const rowsBySplit = new Map<string | undefined, [ExactRow, ...ExactRow[]]>();

  function take(source: SourceRow, { layout, positions }: Header): void {
    if (isCutOff(source, positions.size, file.bytes)) failFile(file.name, 'cutOff', source.number);
    const row = new ExactRow(positions, source);
    if (layout === BILLS_CSV) read.bills.push({ record: readExactBill(row), row: source.number });
    else if (layout === PAYMENTS_CSV) read.payments.push({ record: readPayment(row), row: source.number });
    else if (layout === REPAYMENTS_CSV)
      read.repayments.push({ record: readRepayment(row), row: source.number });
    else if (!rowsBySplit.get(row.cellOf('id'))?.push(row)) rowsBySplit.set(row.cellOf('id'), [row]);
  }

  let header: Header | undefined;
  for (const [rows, done] of rowsOf(file, ',', budget)) {
    for (const row of rows) {
      if (header) take(row, header);
      else header = readHeader(row);
    }
    await report?.(done);
  }
  for (const rows of rowsBySplit.values()) {
    const [split, row] = [readSplit(rows), rows[0].source.number];
    read.splits.push({ record: split, row });
    read.repayments.push(...readOldTicks(rows, split).map((record) => ({ record, row })));
  }
  return header && { ...read, isOfPayments: header.layout === PAYMENTS_CSV };
}

/** Undefined for any other file, such as a person's own list, or an export that a spreadsheet has respelled. */
export const readExport = (
  file: NamedBytes,
  budget: CellBudget,
  report?: ReportProgress,
): Promise<ExportedFile | undefined> =>
  readExactly(file, budget, report).catch((error: unknown) => {
    if (error instanceof NotAsExported) return undefined;
    throw error;
  });
