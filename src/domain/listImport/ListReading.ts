import { byId, inSteps, type ReportProgress } from '../backup/backup';
import { readRepayment } from '../backup/repaymentsCsv';
import { readOldTicks, readSplit } from '../backup/splitsCsv';
import type { Bill } from '../bills/bill';
import { problemOf, type ImportProblem } from '../csv/importError';
import type { Draft } from '../restore/Draft';
import type { FileRecords, Objection } from '../restore/FileRecords';
import { groupBy } from '../shared/groupBy';
import type { FileKind } from './columns';
import { createIdMaker } from './identity';
import type { Layout } from './matchColumns';
import { Questions, type Answers, type Question } from './questions';
import { readLooseBill } from './readBill';
import { readCurrency } from './readCurrency';
import { createReaders, type ListSource } from './readers';
import type { LeftOutReason } from './readListedBill';
import { createBillFinder, readLoosePayment } from './readPayment';
import { Row, type Correctable, type Reader } from './row';
import { TypedRows, type RowLog } from './TypedRows';

export interface LeftOutRow {
  file: string;
  row: number;
  name?: string;
  reason: LeftOutReason;
}

/** What the review shows of lists. */
export interface ListReview {
  /** Of the files that are not the app's own. */
  layouts: Layout[];
  /** The bills of typed rows, as they will stand. */
  listed: Bill[];
  leftOut: LeftOutRow[];
  questions: Question[];
  /** The typed row behind a bill or a problem. */
  correctable: Map<Bill | ImportProblem, Correctable>;
}

const ROWS_PER_STEP = 500;

function failIf(objection: Objection, row: Row): void {
  if (objection) row.fail(objection);
}

/** Reads the files that are not exactly as the app wrote them, and accounts for every row that it leaves out. */
export class ListReading implements RowLog {
  private readonly questions: Questions;
  private readonly layouts: Layout[];
  private readonly readers: Reader[];
  private readonly leftOut: LeftOutRow[] = [];
  private readonly correctable: ListReview['correctable'] = new Map();
  private readonly typedRows = new Map<Reader, Row[]>();

  constructor(
    private readonly source: ListSource,
    answers: Answers,
    private readonly problems: ImportProblem[],
  ) {
    this.questions = new Questions(answers);
    ({ layouts: this.layouts, readers: this.readers } = createReaders(source, this.questions, problems));
  }

  attempt(row: Row, read: () => void): void {
    try {
      row.checkShape();
      read();
    } catch (error) {
      const problem = problemOf(error);
      this.problems.push(problem);
      if (this.typedRows.has(row.reader) && !row.isExported && !row.source.hasOpenQuote)
        this.correctable.set(problem, row.correctable(problem.field));
    }
  }

  leaveOut(row: Row, reason: LeftOutReason): void {
    this.leftOut.push({ file: row.reader.table.file, row: row.source.number, name: row.name(), reason });
  }

  private readersOf(kind: FileKind): Reader[] {
    return this.readers.filter((reader) => reader.kind === kind);
  }

  /** Reads the exported rows of each table of a kind, and keeps the typed ones for later. */
  private async readExported(
    kind: FileKind,
    read: (row: Row, id: string) => Objection,
    report?: ReportProgress,
  ): Promise<void> {
    for (const reader of this.readersOf(kind)) {
      const [typed, idOf] = [[] as Row[], createIdMaker()];
      this.typedRows.set(reader, typed);
      const take = (row: Row): unknown =>
        row.isExported ? this.attempt(row, () => failIf(read(row, idOf(row)), row)) : typed.push(row);
      await inSteps(reader.table.rows, ROWS_PER_STEP, (source) => take(new Row(reader, source)), report);
    }
  }

  /** Rows are grouped within one table, since two exports have the same people under the same id. */
  private readSplits(reader: Reader, records: FileRecords): void {
    const groups = groupBy(
      reader.table.rows.map((source) => new Row(reader, source)),
      (row) => row.whole('id'),
    );
    const idOf = createIdMaker();
    for (const rows of groups.values()) {
      const [first] = rows;
      this.attempt(first, () => {
        if (first.whole('id') === undefined) first.fail('missing', 'id');
        for (const row of rows) row.checkShape();
        const split = readSplit(rows, {
          id: idOf(first),
          currency: readCurrency(first, reader.defaultCurrency, 'subtotal'),
          createdAt: first.timestamp('created_at') ?? reader.timestamp,
        });
        failIf(records.addSplit(split), first);
        for (const tick of readOldTicks(rows, split)) failIf(records.addRepayment(tick), first);
      });
    }
  }

  /** Those that a spreadsheet has respelled. */
  async gatherExportedRows(records: FileRecords, report?: ReportProgress): Promise<void> {
    await this.readExported('bills', (row, id) => records.addBill(readLooseBill(row, id)));
    const findBill = createBillFinder(
      new Map([...byId(this.source.stored.bills), ...records.bills]),
      new Map(),
    );
    const addPayment = (row: Row, id: string): Objection => {
      records.hasPayments = true;
      const payment = readLoosePayment(row, id, findBill(row));
      return payment && records.addPayment(payment);
    };
    await this.readExported('payments', addPayment, report);
    for (const reader of this.readersOf('splits')) this.readSplits(reader, records);
    for (const reader of this.readersOf('repayments'))
      for (const row of reader.table.rows.map((source) => new Row(reader, source)))
        this.attempt(row, () => failIf(records.addRepayment(readRepayment(row)), row));
  }

  async addTypedRows(draft: Draft, report?: ReportProgress): Promise<ListReview> {
    const typed = new TypedRows(draft, this.questions, this);
    const rowsOf = (reader: Reader): Row[] => this.typedRows.get(reader) ?? [];
    for (const readers of groupBy(this.readersOf('bills'), ({ table }) => table.file).values())
      typed.addBills(readers.flatMap(rowsOf), createIdMaker());
    for (const reader of this.readersOf('payments'))
      await typed.addPayments(rowsOf(reader), createIdMaker(), report);

    const listed = typed.finish(this.source.today);
    for (const [bill, row] of listed) this.correctable.set(bill, row.correctable());
    return {
      layouts: this.layouts.filter(({ table }) => table.ownKind === undefined),
      listed: [...listed.keys()],
      leftOut: this.leftOut,
      questions: this.questions.list(),
      correctable: this.correctable,
    };
  }
}
