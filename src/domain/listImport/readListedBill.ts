import type { BillRecord } from '../bills/bill';
import { lastPeriod } from '../bills/timeline';
import { addDays, earlierOf, FIRST_DAY, laterOf, monthOf, type Day } from '../calendar/day';
import { isFilled } from '../csv/rows';
import { outcomeOf, type Payment } from '../payments/payment';
import { PAYMENT_DEFAULTS } from '../records/paymentFields';
import type { Column } from './columns';
import { readLooseBill, statusOf, type ImportContext } from './readBill';
import { readDaysOfMonth } from './repeatSpellings';
import type { Row } from './row';
import type { Term } from './vocabulary';

export type LeftOutReason = 'total' | 'income' | 'sameBill' | 'known';

export interface ListedBill {
  bill: BillRecord;
  /** Of its first date, where the row says when that was paid. */
  payment?: Payment;
}

const says = (row: Row, column: Column, term: Term): boolean =>
  row.reader.words.means(row.cell(column) ?? '', term);

const isDayOfMonth = (row: Row): boolean =>
  readDaysOfMonth(row.cell('first_due_date') ?? '', row.reader.words) !== null;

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

/** A bank writes money going out as negative, and then the positive rows are income. */
function areBillsNegative(row: Row, hasNegatives: boolean): boolean {
  return (
    hasNegatives && row.reader.questions.ask('negative', { topic: 'negative' }, ['no', 'yes'], 'no') === 'yes'
  );
}

/** Whether the row's date is behind the person. "Paid" beside a date to come may speak of the one before. */
function isFirstDatePaid(row: Row, dueDate: Day, today: Day): boolean {
  const { words, questions } = row.reader;
  const status = statusOf(row);
  const said =
    row.cell('paid') &&
    (words.meaningOf(row.cell('paid') ?? '', ['paid', 'unpaid']) ?? (row.isYes('paid') ? 'paid' : 'unpaid'));
  const isMarked =
    (said ?? status) === 'paid' || (!said && status !== 'unpaid' && row.cell('paid_date') !== undefined);
  if (!isMarked || words.fit(row.header('first_due_date'), 'next') > 0) return false;
  if (dueDate <= today) return true;
  // The day of the month has passed, and the date that was worked out from it is next month's.
  if (isDayOfMonth(row) && monthOf(dueDate) !== monthOf(today)) return false;
  return questions.ask('paidAhead', { topic: 'paidAhead' }, ['owed', 'paid']) === 'paid';
}

export const startingOn = (bill: BillRecord, day: Day): BillRecord => ({
  ...bill,
  periods: [
    ...bill.periods.slice(0, -1),
    { ...lastPeriod(bill), startsOn: laterOf(lastPeriod(bill).startsOn, day) },
  ],
});

/** A row of a person's own list, or of another app's export. */
export function readListedBill(
  row: Row,
  id: string,
  context: ImportContext,
  hasNegatives: boolean,
): ListedBill | LeftOutReason {
  const { today, timestamp } = context;
  if (isTotal(row)) return 'total';
  if (says(row, 'type', 'income') || says(row, 'category', 'income')) return 'income';
  const price = row.price('amount');
  const ignoresSign = areBillsNegative(row, hasNegatives);
  if (ignoresSign && price && !price.isNegative) return 'income';

  const read = readLooseBill(row, id, context, { ignoresSign });
  const { firstDueDate, amount, currency } = lastPeriod(read);
  const isAutopay = statusOf(row) === 'autopay' || says(row, 'autopay', 'autopay') || row.isYes('autopay');
  const bill = {
    ...read,
    varies: read.varies || Boolean(price?.isRough),
    autopayFrom: read.autopayFrom ?? (isAutopay ? today : null),
    pausedOn: read.pausedOn ?? (row.isYes('active') === false ? today : null),
  };
  if (statusOf(row) === 'finished' || row.isYes('archived')) {
    // It ends before its first date, so that it owes nothing.
    const endsOn = laterOf(FIRST_DAY, earlierOf(today, addDays(firstDueDate, -1)));
    return { bill: { ...startingOn(bill, addDays(endsOn, 1)), endsOn, pausedOn: null } };
  }

  if (!isFirstDatePaid(row, firstDueDate, today)) return { bill };
  const paidDate = row.date('paid_date');
  // With no day of payment, a made-up one would count in the on-time figure.
  if (paidDate === undefined) return { bill: startingOn(bill, addDays(firstDueDate, 1)) };
  if (paidDate > today) row.fail('paidInFuture', 'paid_date');
  const outcome = outcomeOf(firstDueDate, paidDate, amount);
  return {
    bill,
    payment: {
      ...PAYMENT_DEFAULTS,
      id,
      billId: id,
      dueDate: firstDueDate,
      currency,
      ...outcome,
      createdAt: timestamp,
    },
  };
}
