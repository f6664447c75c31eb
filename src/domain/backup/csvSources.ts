import { unparse } from 'papaparse';
import type { BillRecord } from '../bills/bill';
import { categoryOf } from '../bills/categories';
import { currentPeriod, isPaused } from '../bills/timeline';
import { standingOf } from '../ledger/ledger';
import { COLUMNS, NEEDS_GUARD, type FileKind } from '../listImport/columns';
import { writeDateAmounts, writeDates, writePeriods } from '../listImport/listCells';
import { decimalsOf } from '../money/currency';
import { toDecimalString } from '../money/money';
import { countsForOnTime, type Payment } from '../payments/payment';
import { breakDown, type Split } from '../splits/split';
import type { Backup, ReportProgress } from './backup';

type Cells<Kind extends FileKind> = Record<(typeof COLUMNS)[Kind][number], string | number | null>;

const ROWS_PER_STEP = 2000;
const BYTE_ORDER_MARK = '\ufeff';

const amountCell = (amount: number | null, currency: string): string | null =>
  amount === null ? null : toDecimalString(amount, decimalsOf(currency));
const percentCell = (basisPoints: number | null): string | null =>
  basisPoints === null ? null : toDecimalString(basisPoints, 2);
const yesOrNo = (value: boolean): string => (value ? 'yes' : 'no');

function billCells(bill: BillRecord, payments: Payment[]): Cells<'bills'> {
  const period = currentPeriod(bill);
  return {
    id: bill.id,
    name: bill.name,
    amount: amountCell(period.amount, period.currency),
    currency: period.currency,
    category: categoryOf(bill.categoryId).key,
    first_due_date: period.firstDueDate,
    repeat_unit: period.repeatUnit,
    repeat_every: period.repeatEvery,
    reminder_days: bill.reminderOffsets.join(' ') || 'none',
    notes: bill.notes,
    status: isPaused(bill) ? 'paused' : 'active',
    paused_on: bill.pausedOn,
    next_due_date: standingOf({ bill, payments }).nextDueDate,
    starts_on: period.startsOn === period.firstDueDate ? null : period.startsOn,
    earlier_periods: writePeriods(bill.periods.slice(0, -1)),
    created_at: bill.createdAt,
    updated_at: bill.updatedAt,
    days_of_month: period.daysOfMonth?.join(' ') ?? null,
    ends_on: bill.endsOn,
    instalments: bill.instalments,
    varies: yesOrNo(bill.varies),
    date_amounts: writeDateAmounts(bill),
    autopay_from: bill.autopayFrom,
    autopay_declined: writeDates(bill.autopayDeclined),
  };
}

function paymentCells(payment: Payment, billName: string): Cells<'payments'> {
  return {
    id: payment.id,
    bill_id: payment.billId,
    bill_name: billName,
    due_date: payment.dueDate,
    paid_date: payment.paidDate,
    amount: amountCell(payment.amountPaid, payment.currency),
    currency: payment.currency,
    state: payment.state,
    on_time: countsForOnTime(payment) ? yesOrNo(payment.onTime) : null,
    created_at: payment.createdAt,
    settles: yesOrNo(payment.settles),
    automatic: yesOrNo(payment.isAutomatic),
    corrected: yesOrNo(payment.isCorrected),
    estimate: yesOrNo(payment.isEstimate),
    note: payment.note,
  };
}

const splitCells = (split: Split): Cells<'splits'>[] =>
  breakDown(split).people.map(({ name, total }, index) => ({
    id: split.id,
    title: split.title,
    currency: split.currency,
    subtotal: amountCell(split.subtotal, split.currency),
    tax: amountCell(split.tax, split.currency),
    tip_percent: percentCell(split.tipBasisPoints),
    tip_on_pre_tax: yesOrNo(split.tipOnPreTax),
    method: split.method,
    person: name || `Person ${index + 1}`,
    percent: percentCell(split.people[index]?.basisPoints ?? null),
    custom_amount: amountCell(split.people[index]?.customAmount ?? null, split.currency),
    total: amountCell(total, split.currency),
    created_at: split.createdAt,
    bill_id: split.billId ?? null,
    is_payer: yesOrNo(split.paidBy === index),
    paid_back: yesOrNo(split.people[index]?.hasPaidBack === true),
  }));

export interface CsvSource {
  name: string;
  /** Hands the text over a piece at a time, so that a zip need never hold all of it. */
  write: (take: (piece: string) => void) => Promise<void>;
}

/** `bills.csv` and `payments.csv`, and `splits.csv` when there are saved splits. */
export function csvSources({ bills, payments, splits }: Backup, report?: ReportProgress): CsvSource[] {
  const byBill = new Map(bills.map(({ id, name }) => [id, { name, payments: [] as Payment[] }]));
  for (const payment of payments) byBill.get(payment.billId)?.payments.push(payment);
  let done = 0;

  const source = <Kind extends FileKind, Item>(
    kind: Kind,
    items: Item[],
    cellsOf: (item: Item) => Cells<Kind> | Cells<Kind>[],
  ): CsvSource => ({
    name: `${kind}.csv`,
    async write(take) {
      const columns: (keyof Cells<Kind>)[] = [...COLUMNS[kind]];
      take(`${BYTE_ORDER_MARK}${columns.join(',')}\r\n`);
      for (let start = 0; start < items.length; start += ROWS_PER_STEP) {
        const step = items.slice(start, start + ROWS_PER_STEP);
        const rows = step.flatMap(cellsOf).map((cells) => columns.map((column) => cells[column]));
        // Joined rather than added, which would keep every cell as a string of its own.
        take([unparse(rows, { escapeFormulae: NEEDS_GUARD }), ''].join('\r\n'));
        await report?.((done += step.length) / (bills.length + payments.length + splits.length));
      }
    },
  });

  return [
    source('bills', bills, (bill) => billCells(bill, byBill.get(bill.id)?.payments ?? [])),
    source('payments', payments, (payment) => paymentCells(payment, byBill.get(payment.billId)?.name ?? '')),
    ...(splits.length > 0 ? [source('splits', splits, splitCells)] : []),
  ];
}
