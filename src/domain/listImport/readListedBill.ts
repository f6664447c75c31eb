import type { BillRecord } from '../bills/bill';
import { cutBefore } from '../bills/periods';
import { lastPeriod } from '../bills/timeline';
import { addDays, earlierOf, FIRST_DAY, laterOf, type Day } from '../calendar/day';
import { isFilled } from '../csv/rows';
import { outcomeOf, type Payment } from '../payments/payment';
import { PAYMENT_DEFAULTS } from '../records/paymentFields';
import type { Column } from './columns';
import { readLooseBill } from './readBill';
import { readHeading } from './readHeading';
import { withMeantPrice } from './readPrice';
import { withRemarks } from './readRemarks';
import { readStatus, statedStatus, type Status } from './readStatus';
import type { Row } from './row';
import type { Term } from './vocabulary';

export type LeftOutReason = 'total' | 'income' | 'sameBill' | 'known' | 'chosen';

/** What one typed row says. */
export interface ListedBill {
  row: Row;
  bill: BillRecord;
  /** Of its first date. */
  status: Status | undefined;
  /** Where the row says on which day that date was paid. A made-up day would count in the on-time figure. */
  payment?: Payment;
}

const says = (row: Row, column: Column, term: Term): boolean =>
  row.reader.words.means(row.cell(column) ?? '', term);

function isTotal(row: Row): boolean {
  const { words } = row.reader;
  // A column of days of the month may have been added up too. With a real date, "Total" is a company.
  const date = row.cell('first_due_date') ?? '';
  if (/^\d+$/.test(date) && date.length < 5) return says(row, 'name', 'total');
  if (date !== '' && !says(row, 'first_due_date', 'total')) return false;
  const filled = row.source.cells.filter(isFilled);
  const isBareSum = filled.length === 1 && row.cell('amount') !== undefined;
  return isBareSum || filled.some((cell) => words.fit(cell, 'total') > 0);
}

function isIncome(row: Row): boolean {
  if (says(row, 'type', 'income') || says(row, 'category', 'income')) return true;
  // "Credit" is money coming in on a bank's list, and a loan or a card on a person's.
  // A "Salary" is earned, or paid to a nanny.
  const inDoubt = says(row, 'type', 'credit') ? 'type' : says(row, 'name', 'income') && 'name';
  if (inDoubt && row.askWord(inDoubt, row.cell(inDoubt) ?? '', ['bill', 'income']) === 'income') return true;
  return readHeading(row) === 'income';
}

/** "Paid" beside a date to come may speak of the one before. Beside a "next" date it does. */
function isFirstDatePaid(row: Row, dueDate: Day): boolean {
  const { words, today } = row.reader;
  if (words.fit(row.header('first_due_date'), 'next') > 0) return false;
  return dueDate <= today || row.ask('paidAhead', { topic: 'paidAhead' }, ['owed', 'paid']) === 'paid';
}

/** It ends before its first date, so that it owes nothing. */
function finished(bill: BillRecord, today: Day): BillRecord {
  const endsOn = laterOf(FIRST_DAY, earlierOf(today, addDays(lastPeriod(bill).firstDueDate, -1)));
  return { ...bill, periods: cutBefore(bill.periods, addDays(endsOn, 1))[1], endsOn, pausedOn: null };
}

function readPaymentOf(row: Row, bill: BillRecord): Payment | undefined {
  const paidDate = row.paidDate();
  if (paidDate === undefined) return undefined;
  const { firstDueDate: dueDate, amount, currency } = lastPeriod(bill);
  const outcome = outcomeOf(dueDate, paidDate, row.amount('amount_paid', currency) ?? amount);
  const { id, createdAt } = bill;
  return { ...PAYMENT_DEFAULTS, id, billId: id, dueDate, currency, ...outcome, createdAt };
}

/** An amount paid on no known day is no payment that can be stored, but it is not owed either. */
function withUndatedPayment(listed: ListedBill): ListedBill {
  const { row, bill } = listed;
  const { firstDueDate, amount, currency } = lastPeriod(bill);
  const paid = row.amount('amount_paid', currency, { allowZero: true });
  if (!paid || !isFirstDatePaid(row, firstDueDate)) return listed;
  // More than the amount may be all that was ever paid.
  if (paid > amount)
    return {
      ...listed,
      status: row.askWord<Status>('amount_paid', row.cell('amount_paid') ?? '', ['unpaid', 'paid']),
    };
  if (
    paid === amount ||
    row.ask(`short-${bill.id}`, { topic: 'short' }, ['partial', 'settles']) === 'settles'
  )
    return { ...listed, status: 'paid' };
  return { row, bill: { ...bill, dateAmounts: { [firstDueDate]: amount - paid } }, status: 'unpaid' };
}

/** A row of a person's own list, or of another app's export. */
export function readListedBill(row: Row, id: string, hasNegatives: boolean): ListedBill | LeftOutReason {
  const { today, questions } = row.reader;
  if (isTotal(row)) return 'total';
  const price = row.price('amount');
  // A bank writes money going out as negative, and then the positive rows are income.
  const ignoresSign =
    hasNegatives && questions.ask('negative', { topic: 'negative' }, ['no', 'yes']) === 'yes';
  if ((ignoresSign && price && !price.isNegative) || isIncome(row)) return 'income';

  const status = readStatus(row);
  const read = readLooseBill(row, id, { ignoresSign, status });
  const isAutopay =
    statedStatus(row) === 'autopay' || says(row, 'autopay', 'autopay') || row.isYes('autopay');
  const bill = {
    ...(status === 'finished' ? read : withMeantPrice(row, withRemarks(row, read))),
    varies: read.varies || Boolean(price?.isRough),
    autopayFrom: read.autopayFrom ?? (isAutopay ? today : null),
    pausedOn: read.pausedOn ?? (row.isYes('active') === false ? today : null),
  };
  if (status === 'finished') return { row, bill: finished(bill, today), status };
  if (status !== 'paid') return withUndatedPayment({ row, bill, status });
  if (!isFirstDatePaid(row, lastPeriod(bill).firstDueDate)) return { row, bill, status: undefined };
  return { row, bill, status, payment: readPaymentOf(row, bill) };
}
