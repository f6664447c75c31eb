import { Additions, type Objection } from '../backup/Additions';
import type { ReportProgress } from '../backup/backup';
import { readSplit } from '../backup/splitsCsv';
import type { BillRecord } from '../bills/bill';
import { problemOf, type ImportProblem } from '../csv/importError';
import { createIdMaker, findKnown } from './identity';
import { takeApart } from './numberSpellings';
import { readLooseBill } from './readBill';
import type { ListSource } from './readers';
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

function failIf(objection: Objection, row: Row): void {
  if (objection) row.fail(objection);
}

/** Reads the tables' rows into additions, and accounts for every row that it leaves out. */
export class ListReading {
  readonly additions: Additions;
  /** The new bills that came from typed rows. */
  readonly listed = new Set<BillRecord>();
  readonly leftOut: LeftOutRow[] = [];

  private readonly billsByListedId = new Map<string, BillRecord | 'several'>();

  constructor(
    private readonly source: ListSource,
    private readonly problems: ImportProblem[],
  ) {
    this.additions = new Additions(source.stored);
  }

  private attempt(row: Row, read: (row: Row) => void): void {
    try {
      row.checkShape();
      read(row);
    } catch (error) {
      this.problems.push(problemOf(error));
    }
  }

  private leaveOut(row: Row, reason: LeftOutReason): void {
    this.leftOut.push({
      file: row.reader.table.file,
      row: row.source.number,
      name: row.whole('name'),
      reason,
    });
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
        if (row.isExported)
          return failIf(this.additions.addBill(readLooseBill(row, idOf(row), this.source)), row);
        const read = readListedBill(row, idOf(row), this.source, hasNegatives);
        if (typeof read === 'string') this.leaveOut(row, read);
        else typed.set(row, read);
      });

    this.dropSpareRows(typed, reader);
    const known = findKnown(
      [...typed.values()].map(({ bill }) => bill),
      this.additions.billsById,
    );
    for (const [row, { bill, payment }] of typed) {
      const listedId = row.whole('id');
      if (listedId)
        this.billsByListedId.set(
          listedId,
          this.billsByListedId.has(listedId) ? 'several' : (known.get(bill) ?? bill),
        );
      if (known.has(bill)) {
        this.additions.alreadyStored += 1;
        this.leaveOut(row, 'known');
        continue;
      }
      this.additions.addBill(bill);
      this.listed.add(bill);
      if (payment) this.additions.addPayment(payment);
    }
  }

  async addPayments(reader: Reader, report?: ReportProgress): Promise<void> {
    const idOf = createIdMaker();
    const findBill = createBillFinder(this.additions.billsById, this.billsByListedId);
    const add = (row: Row): void =>
      failIf(this.additions.addPayment(readLoosePayment(row, idOf(row), this.source, findBill(row))), row);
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
        failIf(this.additions.addSplit(split), first);
      });
  }
}
