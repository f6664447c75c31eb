import type { Backup, PaymentKeys, ReportProgress } from '../backup/backup';
import { readSplit } from '../backup/splitsCsv';
import type { BillRecord } from '../bills/bill';
import type { Day } from '../calendar/day';
import { problemOf, type ImportProblem } from '../csv/importError';
import type { Payment } from '../payments/payment';
import type { Split } from '../splits/split';
import { createIdMaker, findKnown, isSameEntry } from './identity';
import { takeApart } from './numberSpellings';
import type { ImportSource } from './openImport';
import { readLooseBill } from './readBill';
import { readListedBill, type LeftOutReason, type ListedBill } from './readListedBill';
import { createBillFinder, readLoosePayment } from './readPayment';
import { Row, type Reader } from './row';
import { findSpareRows } from './sameBill';

export interface LeftOutRow {
  file: string;
  row: number;
  name?: string;
  reason: LeftOutReason;
}

const ROWS_PER_STEP = 2000;

const byId = <Entry extends { id: string }>(entries: readonly Entry[]): Map<string, Entry> =>
  new Map(entries.map((entry) => [entry.id, entry]));

/** Gathers what the tables add to what is stored, and accounts for every row that it leaves out. */
export class Additions implements Backup {
  readonly bills: BillRecord[] = [];
  readonly payments: Payment[] = [];
  readonly splits: Split[] = [];
  /** The new bills that came from typed rows. */
  readonly listed = new Set<BillRecord>();
  readonly leftOut: LeftOutRow[] = [];
  alreadyStored = 0;

  private readonly stored: Set<object>;
  private readonly billsById: Map<string, BillRecord>;
  private readonly billsByListedId = new Map<string, BillRecord | 'several'>();
  private readonly paymentsById: Map<string, PaymentKeys>;
  private readonly settlers = new Map<string, Map<Day, PaymentKeys>>();
  private readonly splitsById: Map<string, Split>;

  constructor(
    private readonly source: ImportSource,
    private readonly problems: ImportProblem[],
  ) {
    const { bills, payments, splits } = source.stored;
    this.stored = new Set([...bills, ...payments, ...splits]);
    [this.billsById, this.paymentsById, this.splitsById] = [byId(bills), new Map(), byId(splits)];
    for (const payment of payments) this.remember(payment);
  }

  private attempt(row: Row, read: (row: Row) => void): void {
    try {
      row.checkShape();
      read(row);
    } catch (error) {
      this.problems.push(problemOf(error));
    }
  }

  /** What is stored stays as it is. Two rows for one new entry, as in two exports, must agree. */
  private isNew(row: Row, entry: object, known: object | undefined): boolean {
    if (known === undefined) return true;
    if (this.stored.has(known)) this.alreadyStored += 1;
    else if (!isSameEntry(entry, known)) row.fail('conflict');
    return false;
  }

  private leaveOut(row: Row, reason: LeftOutReason): void {
    this.leftOut.push({
      file: row.reader.table.file,
      row: row.source.number,
      name: row.whole('name'),
      reason,
    });
  }

  private keepBill(bill: BillRecord): void {
    this.bills.push(bill);
    this.billsById.set(bill.id, bill);
  }

  private remember(payment: PaymentKeys): void {
    const { id, billId, dueDate, settles } = payment;
    this.paymentsById.set(id, payment);
    if (!settles) return;
    const dates = this.settlers.get(billId);
    if (dates) dates.set(dueDate, payment);
    else this.settlers.set(billId, new Map([[dueDate, payment]]));
  }

  private addPayment(row: Row, payment: Payment): void {
    const { id, billId, dueDate, settles } = payment;
    const known =
      this.paymentsById.get(id) ?? (settles ? this.settlers.get(billId)?.get(dueDate) : undefined);
    if (!this.isNew(row, payment, known)) return;
    this.payments.push(payment);
    this.remember(payment);
  }

  private dropSpareRows(typed: Map<Row, ListedBill>, { questions }: Reader): void {
    const spare = findSpareRows([...typed.values()]);
    const [example] = spare;
    if (!example) return;
    const subject = { topic: 'sameBill', name: example.bill.name } as const;
    if (questions.ask('sameBill', subject, ['one', 'separate']) === 'separate') return;
    for (const [row, listed] of typed)
      if (spare.has(listed) && typed.delete(row)) this.leaveOut(row, 'sameBill');
  }

  addBills(reader: Reader): void {
    const idOf = createIdMaker();
    const rows = reader.table.rows.map((source) => new Row(reader, source));
    const hasNegatives = rows.some(
      (row) => !row.isExported && takeApart(row.whole('amount') ?? '', reader.words)?.isNegative,
    );
    const typed = new Map<Row, ListedBill>();
    for (const each of rows)
      this.attempt(each, (row) => {
        if (row.isExported) {
          const bill = readLooseBill(row, idOf(row), this.source);
          if (this.isNew(row, bill, this.billsById.get(bill.id))) this.keepBill(bill);
          return;
        }
        const read = readListedBill(row, idOf(row), this.source, hasNegatives);
        if (typeof read === 'string') this.leaveOut(row, read);
        else typed.set(row, read);
      });

    this.dropSpareRows(typed, reader);
    const known = findKnown(
      [...typed.values()].map(({ bill }) => bill),
      this.billsById,
    );
    for (const [row, { bill, payment }] of typed) {
      const listedId = row.whole('id');
      if (listedId)
        this.billsByListedId.set(
          listedId,
          this.billsByListedId.has(listedId) ? 'several' : (known.get(bill) ?? bill),
        );
      if (known.has(bill)) {
        this.alreadyStored += 1;
        this.leaveOut(row, 'known');
        continue;
      }
      this.keepBill(bill);
      this.listed.add(bill);
      if (payment) this.addPayment(row, payment);
    }
  }

  async addPayments(reader: Reader, report?: ReportProgress): Promise<void> {
    const idOf = createIdMaker();
    const findBill = createBillFinder(this.billsById, this.billsByListedId);
    const add = (row: Row): void =>
      this.addPayment(row, readLoosePayment(row, idOf(row), this.source, findBill(row)));
    const { rows } = reader.table;
    for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
      for (const source of rows.slice(start, start + ROWS_PER_STEP))
        this.attempt(new Row(reader, source), add);
      await report?.(start / rows.length);
    }
  }

  /** Rows are grouped within one table, since two exports have the same people under the same id. */
  addSplits(reader: Reader): void {
    const groups = new Map<string | undefined, Row[]>();
    for (const source of reader.table.rows) {
      const row = new Row(reader, source);
      if (!groups.get(row.whole('id'))?.push(row)) groups.set(row.whole('id'), [row]);
    }
    const idOf = createIdMaker();
    for (const rows of groups.values())
      this.attempt(rows[0] as Row, (first) => {
        if (first.whole('id') === undefined) first.fail('missing', 'id');
        for (const row of rows) row.checkShape();
        const split = readSplit([first, ...rows.slice(1)], {
          id: idOf(first),
          currency: first.currency(this.source.defaultCurrency, 'subtotal'),
          createdAt: first.timestamp('created_at') ?? this.source.timestamp,
        });
        if (!this.isNew(first, split, this.splitsById.get(split.id))) return;
        this.splits.push(split);
        this.splitsById.set(split.id, split);
      });
  }
}
