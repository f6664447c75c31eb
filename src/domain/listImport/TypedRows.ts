import { inSteps, type ReportProgress } from '../backup/backup';
import type { Bill, BillRecord } from '../bills/bill';
import { doubtsAboutPastDates, PAST_DATES_ANSWERS } from '../bills/pastDates';
import { fromToday } from '../bills/periods';
import { openDateOn, overdueWindow, owedIn } from '../bills/schedule';
import { dueDateOn, MAX_INSTALMENTS } from '../bills/timeline';
import type { Day } from '../calendar/day';
import type { BillLedger } from '../ledger/ledger';
import { attempt, Refusal } from '../ledger/refusal';
import { billOf } from '../ledger/standing';
import type { Payment } from '../payments/payment';
import type { Draft } from '../restore/Draft';
import { findKnown } from './identity';
import { takeApart } from './numberSpellings';
import type { Questions } from './questions';
import { readListedBill, type LeftOutReason, type ListedBill } from './readListedBill';
import { createBillFinder, readLoosePayment } from './readPayment';
import { askInstalmentsLeft } from './readRemarks';
import type { Row } from './row';
import { billOfRun, findRuns, runOfOne, type Run, type RunRow } from './sameBill';
import { TypedPayments } from './TypedPayments';
import { startsAgain, updateFor } from './updateBill';
import { FIT } from './vocabulary';

/** Where the rows that are not imported are accounted for. */
export interface RowLog {
  /** Notes the problem if `read` fails. */
  attempt: (row: Row, read: () => void) => void;
  leaveOut: (row: Row, reason: LeftOutReason) => void;
}

const ROWS_PER_STEP = 500;

/** Puts typed rows into the draft: new bills, changes to stored ones, and payments. */
export class TypedRows {
  private readonly ledgers: Map<string, BillLedger>;
  /** The rows behind each new or changed bill, by its id. */
  private readonly runs = new Map<string, Run>();
  private readonly newIds = new Set<string>();
  private readonly billsByListedId = new Map<string, BillRecord | 'several'>();
  private readonly payments = new Map<string, TypedPayments>();

  constructor(
    private readonly draft: Draft,
    private readonly questions: Questions,
    private readonly log: RowLog,
  ) {
    this.ledgers = draft.allLedgers();
  }

  private put(ledger: BillLedger): void {
    this.ledgers.set(ledger.bill.id, ledger);
    this.draft.put(ledger);
  }

  private bills(): Map<string, BillRecord> {
    return new Map([...this.ledgers].map(([id, { bill }]) => [id, bill]));
  }

  /** Refuses what a row says of a stored date but cannot bring about. Only a payment, with its day, settles one. */
  private checkStatus(billId: string, { row, status, seriesDate }: RunRow): void {
    const ledger = this.ledgers.get(billId) ?? row.fail('unknownBill');
    if (status === 'paid' && openDateOn(billOf(ledger), seriesDate)) row.fail('missing', 'paid_date');
    if (status === 'overdue' && !dueDateOn(ledger.bill, seriesDate))
      row.fail('notADueDate', 'first_due_date');
  }

  private addPayment(payment: Payment, row: Row): void {
    const ledger = this.ledgers.get(payment.billId) ?? row.fail('unknownBill');
    if (!dueDateOn(ledger.bill, payment.dueDate) && !ledger.payments.some(({ id }) => id === payment.id))
      row.fail('notADueDate', row.reader.kind === 'bills' ? 'first_due_date' : 'due_date');
    const added = this.payments.get(payment.billId) ?? new TypedPayments(ledger);
    this.payments.set(payment.billId, added);
    if (added.add(payment, row)) this.draft.newPayments += 1;
    else this.draft.alreadyStored += 1;
  }

  /** After each table, so that the next one finds them. */
  private putPayments(): void {
    for (const added of this.payments.values()) {
      const ledger = added.result(this.questions);
      if (ledger) this.put(ledger);
    }
    this.payments.clear();
  }

  private joinRuns(listed: ListedBill[]): Map<BillRecord, Run> {
    const runs = findRuns(listed);
    const [answer] = runs
      .filter(({ length }) => length > 1)
      .map(([{ row }]) => row.ask('sameBill', { topic: 'sameBill' }, ['one', 'ends', 'separate']));
    const chosen = answer === 'separate' ? listed.map(runOfOne) : runs;
    return new Map(chosen.map((run) => [billOfRun(run, answer === 'ends'), run]));
  }

  /** Gives the bill that the run's rows speak of, or nothing if the person leaves them out. */
  private addRun(bill: BillRecord, run: Run, match?: BillRecord): BillRecord | undefined {
    const [{ row }] = run;
    const { today, timestamp } = row.reader;
    const stored = match && this.ledgers.get(match.id);
    // A row that was imported before is as it was then, so it is the stored bill that has changed.
    const changed = match?.id === bill.id ? undefined : stored;
    const isRestart = changed && startsAgain(changed, bill, today);
    const update = changed && !isRestart ? updateFor(changed, bill, run[0]) : undefined;
    if (stored && !update && !isRestart) {
      this.draft.alreadyStored += 1;
      this.log.leaveOut(row, 'known');
      return stored.bill;
    }

    const options = [...(update ? ['update'] : []), 'separate', 'leaveOut'];
    const answer = stored && row.ask(`update-${bill.id}`, { topic: 'update', stored: stored.bill }, options);
    if (answer === 'leaveOut') return void this.log.leaveOut(row, 'chosen');
    const ledger =
      stored && update && answer === 'update'
        ? attempt(() => update(stored, { today, timestamp, newId: () => bill.id }))
        : { bill, payments: [] };
    if (ledger instanceof Refusal) return row.fail({ is: 'refused', refusal: ledger });
    if (ledger.bill === bill) this.newIds.add(bill.id);
    this.put(ledger);
    this.runs.set(ledger.bill.id, run);
    return ledger.bill;
  }

  /** The rows of one file. */
  addBills(rows: Row[], idOf: (row: Row) => string): void {
    const hasNegatives = rows.some(
      (row) => takeApart(row.whole('amount') ?? '', row.reader.words)?.isNegative,
    );
    const listed: ListedBill[] = [];
    for (const row of rows)
      this.log.attempt(row, () => {
        const read = readListedBill(row, idOf(row), hasNegatives);
        if (typeof read === 'string') this.log.leaveOut(row, read);
        else listed.push(read);
      });

    const runs = this.joinRuns(listed);
    const known = findKnown([...runs.keys()], this.bills());
    for (const [typed, run] of runs)
      this.log.attempt(run[0].row, () => {
        const bill = this.addRun(typed, run, known.get(typed));
        if (!bill) return;
        for (const listedRow of run) {
          const { row, payment } = listedRow;
          const listedId = row.whole('id');
          if (listedId)
            this.billsByListedId.set(listedId, this.billsByListedId.has(listedId) ? 'several' : bill);
          if (payment) this.log.attempt(row, () => this.addPayment({ ...payment, billId: bill.id }, row));
          else if (row !== run[0].row) this.log.leaveOut(row, 'sameBill');
          if (!payment && bill.id !== typed.id)
            this.log.attempt(row, () => this.checkStatus(bill.id, listedRow));
        }
      });
    this.putPayments();
  }

  async addPayments(rows: Row[], idOf: (row: Row) => string, report?: ReportProgress): Promise<void> {
    const findBill = createBillFinder(this.bills(), this.billsByListedId);
    const add = (row: Row): void => {
      const payment = readLoosePayment(row, idOf(row), findBill(row));
      if (payment) this.addPayment(payment, row);
      else this.log.leaveOut(row, 'chosen');
    };
    await inSteps(rows, ROWS_PER_STEP, (row) => this.log.attempt(row, () => add(row)), report);
    this.putPayments();
  }

  /** The editor's question, asked once for all the new bills that begin in the past. */
  private chooseStart(today: Day): void {
    const late = [...this.runs].flatMap(([id, run]) => {
      const ledger = this.newIds.has(id) ? this.ledgers.get(id) : undefined;
      const count = ledger ? owedIn(billOf(ledger), overdueWindow(today)).count : 0;
      const saidOwed = run.filter(
        ({ status, payment }) => status === 'overdue' || status === 'unpaid' || payment,
      );
      return ledger && count > saidOwed.length ? { ledger, count, row: run[0].row } : [];
    });
    const isInDoubt = ({ ledger: { bill }, count, row }: (typeof late)[number]): boolean => {
      const doubts = doubtsAboutPastDates(count, {
        startsAutopay: bill.autopayFrom !== null,
        hasNewStart: true,
      });
      // Under "Start date" or just "Date", even one past date may only say when the bill began.
      const isDueDate = row.reader.words.wholeFit(row.header('first_due_date'), 'dueDate') === FIT.whole;
      return doubts.mayBePaid || doubts.mayNotBeOwed || bill.pausedOn !== null || !isDueDate;
    };
    const unanswered = late.filter(({ row }) => !row.wasAsked('passed'));
    if (!unanswered.some(isInDoubt)) return;
    const count = unanswered.reduce((sum, each) => sum + each.count, 0);
    for (const { ledger, row } of unanswered) {
      if (row.ask('pastDates', { topic: 'pastDates', count }, PAST_DATES_ANSWERS) === 'track') continue;
      this.put({ ...ledger, bill: startedToday(ledger, today) });
    }
  }

  /** Once it is known which dates count as paid. */
  private chooseInstalments(): void {
    for (const [id, [{ row, bill: typed }, second]] of this.runs) {
      const ledger = this.newIds.has(id) && !second ? this.ledgers.get(id) : undefined;
      if (!ledger?.bill.instalments) continue;
      const recorded = billOf(ledger).paidInstalments.length;
      const paid = ledger.bill.instalmentsBefore + recorded;
      const left = askInstalmentsLeft(row, typed, Math.max(0, ledger.bill.instalments - paid));
      const instalments = Math.min(Math.max(ledger.bill.instalments, paid + left), MAX_INSTALMENTS);
      const instalmentsBefore = Math.max(0, instalments - left - recorded);
      this.put({ ...ledger, bill: { ...ledger.bill, instalments, instalmentsBefore } });
    }
  }

  /** Gives the new and the changed bills as they will stand, each with its first row. */
  finish(today: Day): Map<Bill, Row> {
    this.chooseStart(today);
    this.chooseInstalments();
    return new Map(
      [...this.runs].flatMap(([id, [{ row }]]) => {
        const ledger = this.ledgers.get(id);
        return ledger ? [[billOf(ledger), row] as const] : [];
      }),
    );
  }
}

/** Instalments that have a payment are counted by it, and so not among those paid before. */
function startedToday(ledger: BillLedger, today: Day): BillRecord {
  const started = fromToday(ledger.bill, today);
  const recorded = billOf(ledger).paidInstalments.filter((day) => day < today).length;
  return { ...started, instalmentsBefore: Math.max(0, started.instalmentsBefore - recorded) };
}
