import { unparse } from 'papaparse';
import type { Backup, ReportProgress } from '../backup';
import type { BillRecord } from '../bill';
import { categoryOf } from '../categories';
import { decimalsOf } from '../currency';
import type { Day } from '../day';
import { toDecimalString } from '../money';
import type { Payment } from '../payment';
import { isPaused, currentPeriod } from '../timeline';
import { dueDates } from '../timeline';
import { breakDown, type Split } from '../split';
import { COLUMNS, NEEDS_GUARD, type FileKind } from './columns';
import { writePeriods } from './periodText';

type Cells<Kind extends FileKind> = Record<(typeof COLUMNS)[Kind][number], string | number | null>;

export interface CsvFile {
  name: string;
  text: string;
}

const ROWS_PER_STEP = 2000;
const BYTE_ORDER_MARK = '\ufeff';

const amountCell = (amount: number | null, currency: string): string | null =>
  amount === null ? null : toDecimalString(amount, decimalsOf(currency));
const percentCell = (basisPoints: number | null): string | null =>
  basisPoints === null ? null : toDecimalString(basisPoints, 2);
const yesOrNo = (value: boolean): string => (value ? 'yes' : 'no');

function billCells(bill: BillRecord, settled: Day[]): Cells<'bills'> {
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
    next_due_date: dueDates(bill, { max: 1 }, new Set(settled))[0]?.dueDate ?? null,
    starts_on: period.startsOn === period.firstDueDate ? null : period.startsOn,
    earlier_periods: writePeriods(bill.periods.slice(0, -1)),
    created_at: bill.createdAt,
    updated_at: bill.updatedAt,
  };
}

function paymentCells(payment: Payment, billName: string): Cells<'payments'> {
  const isPaid = payment.state === 'paid';
  return {
    id: payment.id,
    bill_id: payment.billId,
    bill_name: billName,
    due_date: payment.dueDate,
    paid_date: payment.paidDate,
    amount: amountCell(payment.amountPaid, payment.currency),
    currency: payment.currency,
    state: payment.state,
    on_time: isPaid ? yesOrNo(payment.onTime) : null,
    created_at: payment.createdAt,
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
    person: name,
    percent: percentCell(split.people[index]?.basisPoints ?? null),
    custom_amount: amountCell(split.people[index]?.customAmount ?? null, split.currency),
    total: amountCell(total, split.currency),
    created_at: split.createdAt,
  }));

/** `bills.csv` and `payments.csv`, and `splits.csv` when there are saved splits. */
export async function exportFiles(
  { bills, payments, splits }: Backup,
  report?: ReportProgress,
): Promise<CsvFile[]> {
  const byBill = new Map(bills.map(({ id, name }) => [id, { name, settled: [] as Day[] }]));
  for (const { billId, dueDate } of payments) byBill.get(billId)?.settled.push(dueDate);
  let done = 0;

  async function write<Kind extends FileKind, Item>(
    kind: Kind,
    items: Item[],
    cellsOf: (item: Item) => Cells<Kind> | Cells<Kind>[],
  ): Promise<CsvFile> {
    const columns: (keyof Cells<Kind>)[] = [...COLUMNS[kind]];
    const lines = [columns.join(',')];
    for (let start = 0; start < items.length; start += ROWS_PER_STEP) {
      const step = items.slice(start, start + ROWS_PER_STEP);
      const rows = step.flatMap(cellsOf).map((cells) => columns.map((column) => cells[column]));
      lines.push(unparse(rows, { escapeFormulae: NEEDS_GUARD }));
      await report?.((done += step.length) / (bills.length + payments.length + splits.length));
    }
    return { name: `${kind}.csv`, text: `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n` };
  }

  return [
    await write('bills', bills, (bill) => billCells(bill, byBill.get(bill.id)?.settled ?? [])),
    await write('payments', payments, (payment) =>
      paymentCells(payment, byBill.get(payment.billId)?.name ?? ''),
    ),
    ...(splits.length > 0 ? [await write('splits', splits, splitCells)] : []),
  ];
}
