// A date's account: its state follows from all of its payments, in whatever order they were entered.
import type { BillRecord } from '../bills/bill';
import { periodOn } from '../bills/timeline';
import type { Day } from '../calendar/day';
import type { Money } from '../money/money';
import { countsForOnTime, listedOn, paidTowards, withOutcome, type Payment } from '../payments/payment';
import { groupBy } from '../shared/groupBy';
import { compareText } from '../text/text';
import { mapPayments, type BillLedger } from './ledger';

/** What a date costs in all. For an amount that varies, that is the typed figure. */
export function priceOn(bill: BillRecord, dueDate: Day): Money {
  const { amount, currency } = periodOn(bill, dueDate);
  return { amount: bill.dateAmounts[dueDate] ?? amount, currency };
}

export interface Account {
  /** In the date's currency. A payment in another one cannot be counted. */
  paid: number;
  isCovered: boolean;
  /** The payment or skip that settles the date. It decides whether that was on time. */
  settledBy: Payment | undefined;
}

const inPaidOrder = (a: Payment, b: Payment): number =>
  compareText(listedOn(a), listedOn(b)) || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

/** Of one date's payments. */
export function accountOf(price: Money, payments: readonly Payment[]): Account {
  let paid = 0;
  let [covering, last, skip]: (Payment | undefined)[] = [];
  let lessCounts = false;
  for (const payment of payments.length > 1 ? [...payments].sort(inPaidOrder) : payments) {
    if (payment.state === 'skipped') {
      skip ??= payment;
      continue;
    }
    last = payment;
    lessCounts ||= payment.countsAsFull;
    if (payment.currency === price.currency) paid += paidTowards(payment);
    if (paid >= price.amount) covering ??= payment;
  }
  return { paid, isCovered: covering !== undefined, settledBy: covering ?? (lessCounts ? last : skip) };
}

export const paymentsByDate = (payments: readonly Payment[]): Map<Day, Payment[]> =>
  groupBy(payments, ({ dueDate }) => dueDate);

function settlingPayments({ bill, payments }: BillLedger): Map<Day, Payment | undefined> {
  const settling = new Map<Day, Payment | undefined>();
  paymentsByDate(payments).forEach((ofDate, day) =>
    settling.set(day, accountOf(priceOn(bill, day), ofDate).settledBy),
  );
  return settling;
}

/** Marks the payment that settles each date. A skip goes once its date has been paid after all. */
export function withAccounts(ledger: BillLedger): BillLedger {
  const settling = settlingPayments(ledger);
  return mapPayments(ledger, (payment) => {
    const settles = settling.get(payment.dueDate) === payment;
    if (settles === payment.settles) return payment;
    return payment.state === 'skipped' ? null : withOutcome(payment, { settles });
  });
}

/** For a change that is not about the past: a date that was paid stays paid, whatever price it now falls under. */
export function keepingPaidDates(ledger: BillLedger): BillLedger {
  const settling = settlingPayments(ledger);
  return mapPayments(ledger, (payment) =>
    countsForOnTime(payment) && !settling.get(payment.dueDate) ? { ...payment, countsAsFull: true } : payment,
  );
}
