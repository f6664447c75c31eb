import type { BillRecord } from '../bills/bill';
import { categoryOf, OTHER_CATEGORY } from '../bills/categories';
import { cutBefore } from '../bills/periods';
import { datesFromFirst } from '../bills/series';
import { lastPeriod, type Period } from '../bills/timeline';
import { addDays, daysBetween, earlierOf, FIRST_DAY, isDay, laterOf, type Day } from '../calendar/day';
import { isFilled } from '../csv/rows';
import { outcomeOf, type Payment } from '../payments/payment';
import { PAYMENT_DEFAULTS } from '../records/paymentFields';
import type { Column } from './columns';
import { isOnAutopay } from './readAutopay';
import { readLooseBill } from './readBill';
import { withMeantFirstDate } from './readFirstDate';
import { readHeading } from './readHeading';
import { withMeantPrice } from './readPrice';
import { instalmentsPaid, withRemarks } from './readRemarks';
import { readStatus, type Status } from './readStatus';
import type { Reader, Row } from './row';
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

/** "Income tax" and "Income insurance" are not, but "Income after tax" is. */
function isNamedLikeIncome({ words, suggestCategory }: Reader, name: string): boolean {
  if (!words.fit(name, 'income')) return false;
  const { key } = categoryOf(suggestCategory(name) ?? OTHER_CATEGORY.id);
  return (key !== 'taxes' && key !== 'insurance') || (name.match(/\S{3,}/g) ?? []).length > 2;
}

function isIncome(row: Row): boolean {
  const { words } = row.reader;
  if (says(row, 'type', 'income') || words.sureMeaningOf(row.cell('category') ?? '', ['income'])) return true;
  // "Credit" is money coming in on a bank's list, and a loan or a card on a person's.
  // A "Salary" is earned, or paid to a nanny.
  const [doubt] = [
    ...row.remarkIn('type').filter(({ text }) => words.means(text, 'credit')),
    ...row.remarkIn('category').filter(({ text }) => words.means(text, 'income')),
    ...row.remarkIn('name').filter(({ text }) => isNamedLikeIncome(row.reader, text)),
  ];
  if (doubt?.column && row.askWord(doubt.column, doubt.text, ['bill', 'income']) === 'income') return true;
  return readHeading(row) === 'income';
}

/** It is no nearer to the row's date than to the one before. */
function isPaidLongBefore(row: Row, period: Period): boolean {
  const { dateAt } = datesFromFirst(period);
  const [paidDate, before] = [row.paidDate(), dateAt(-1)];
  if (paidDate === undefined || !isDay(before)) return false;
  return daysBetween(before, paidDate) <= daysBetween(paidDate, period.firstDueDate);
}

/** "Paid" may speak of the date before, if the row's is to come or the payment is old. Beside a "next" date it does. */
function isFirstDatePaid(row: Row, period: Period): boolean {
  const { words, today } = row.reader;
  if (words.fit(row.header('first_due_date'), 'next') > 0) return false;
  const options = ['owed', 'paid'];
  if (period.firstDueDate > today) return row.ask('paidAhead', { topic: 'paidAhead' }, options) === 'paid';
  const isMarkedPaid = says(row, 'status', 'paid') || row.cell('paid') !== undefined;
  if (isMarkedPaid || !isPaidLongBefore(row, period)) return true;
  const quote = (column: Column): string => `${row.header(column)}: ${row.cell(column)}`;
  const subject = { topic: 'word' as const, word: quote('paid_date'), header: quote('first_due_date') };
  return row.ask(`${subject.word} ${subject.header}`, subject, options) === 'paid';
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
  const paid = instalmentsPaid(row, bill) ? undefined : row.amount('amount_paid', currency);
  const outcome = outcomeOf(dueDate, paidDate, paid ?? amount);
  const { id, createdAt } = bill;
  return { ...PAYMENT_DEFAULTS, id, billId: id, dueDate, currency, ...outcome, createdAt };
}

/** An amount paid on no known day is no payment that can be stored, but it is not owed either. */
function withUndatedPayment(listed: ListedBill): ListedBill {
  const { row, bill } = listed;
  const period = lastPeriod(bill);
  const { firstDueDate, amount, currency } = period;
  const cell = row.cell('amount_paid');
  if (cell === undefined || instalmentsPaid(row, bill)) return listed;
  const paid = row.price('amount_paid') && row.amount('amount_paid', currency, { allowZero: true });
  if (paid === 0 || !isFirstDatePaid(row, period)) return listed;
  // More than the amount may be all that was ever paid.
  if (paid === undefined || paid > amount)
    return { ...listed, status: row.askWord<Status>('amount_paid', cell, ['unpaid', 'paid']) };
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
  const bill = {
    ...(status === 'finished' ? read : withMeantPrice(row, withRemarks(row, withMeantFirstDate(row, read)))),
    varies: read.varies || Boolean(price?.isRough),
    autopayFrom: read.autopayFrom ?? (isOnAutopay(row) ? today : null),
    pausedOn: read.pausedOn ?? (row.isYes('active') === false ? today : null),
  };
  if (status === 'finished') return { row, bill: finished(bill, today), status };
  if (status !== 'paid') return withUndatedPayment({ row, bill, status });
  if (!isFirstDatePaid(row, lastPeriod(bill))) return { row, bill, status: undefined };
  return { row, bill, status, payment: readPaymentOf(row, bill) };
}
