import { isPaidAutomatically, type Bill, type BillRecord } from '../bills/bill';
import { openDates, type Occurrence } from '../bills/schedule';
import { addDays, type Day } from '../calendar/day';
import { BY_HAND, outcomeOf, type Payment } from '../payments/payment';
import {
  amend,
  billOf,
  settleCoveredDates,
  type BillLedger,
  type LedgerRule,
  type WriteContext,
} from './ledger';

// What the passing of time does to a bill: autopay, and putting right what a clock that ran ahead left behind.

/** Flying west moves the date back by up to this many days, with no clock being wrong. */
const ZONE_SLACK = 2;

/** A phone that has lost the time starts years back, and must not be taken for one that was just put right. */
const predatesBill = ({ createdAt, periods }: BillRecord, today: Day): boolean =>
  addDays(today, ZONE_SLACK) < createdAt && periods.every(({ startsOn }) => today < startsOn);

/** A pause, or a start of autopay, is always made "today". One that lies ahead was made on a wrong clock. */
function pulledBack(bill: BillRecord, today: Day): Pick<BillRecord, 'pausedOn' | 'autopayFrom'> {
  const pull = (day: Day | null): Day | null =>
    day !== null && day > addDays(today, ZONE_SLACK) && !predatesBill(bill, today) ? today : day;
  return { pausedOn: pull(bill.pausedOn), autopayFrom: pull(bill.autopayFrom) };
}

const datesToRecord = (bill: Bill, today: Day): Occurrence[] =>
  bill.autopayFrom === null
    ? []
    : openDates(bill, { from: bill.autopayFrom, to: today }).filter(({ dueDate }) =>
        isPaidAutomatically(bill, dueDate),
      );

/** On a clock that cannot be right, only what autopay will record again is taken back. */
const isTakenBack = (bill: BillRecord, dueDate: Day, today: Day): boolean =>
  dueDate > today && (isPaidAutomatically(bill, dueDate) || !predatesBill(bill, today));

/** Whether `keepUpWithClock` would change anything. It needs no payments, so it can be asked of every bill. */
export function isBehindClock(bill: Bill, today: Day): boolean {
  const { pausedOn, autopayFrom } = pulledBack(bill, today);
  return (
    pausedOn !== bill.pausedOn ||
    autopayFrom !== bill.autopayFrom ||
    (bill.lastAutomaticDate !== null && isTakenBack(bill, bill.lastAutomaticDate, today)) ||
    datesToRecord(bill, today).length > 0
  );
}

function recordAutopay(ledger: BillLedger, { today, timestamp, newId }: WriteContext): BillLedger {
  if (ledger.bill.autopayFrom === null) return ledger;
  const added = datesToRecord(billOf(ledger), today).map(
    ({ dueDate, amount, currency, isEstimate = false }): Payment => ({
      id: newId(),
      billId: ledger.bill.id,
      dueDate,
      currency,
      ...outcomeOf(dueDate, dueDate, amount),
      ...BY_HAND,
      isAutomatic: true,
      isEstimate,
      createdAt: timestamp,
    }),
  );
  return { ...ledger, payments: [...ledger.payments, ...added] };
}

export const keepUpWithClock: LedgerRule = (ledger, context) => {
  const { bill } = amend(ledger, pulledBack(ledger.bill, context.today), context);
  const payments = ledger.payments.filter(
    ({ isAutomatic, isCorrected, dueDate }) =>
      !(isAutomatic && !isCorrected && isTakenBack(bill, dueDate, context.today)),
  );
  return recordAutopay({ bill, payments }, context);
};

/** Ends every write, so that what follows from it is part of the same transaction and of its Undo. */
export const finishWrite: LedgerRule = (ledger, context) =>
  keepUpWithClock(settleCoveredDates(ledger), context);
