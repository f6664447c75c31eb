import { periodOn, type Period } from '../bills/timeline';
import type { Day } from '../calendar/day';
import { mapPayments, type BillLedger } from '../ledger/ledger';
import { decimalsOf } from '../money/currency';
import { isSamePrice, type Money } from '../money/money';
import { divideHalfUp } from '../money/rounding';
import { paidTowards, type Payment } from '../payments/payment';

/** The same figure in another currency: 900.00 dollars are 900 yen. It is rounded only where decimals are lost. */
export const relabel = ({ amount, currency }: Money, label: string): Money => ({
  amount: Math.max(1, divideHalfUp(amount, 10 ** decimalsOf(label), 10 ** decimalsOf(currency))),
  currency: label,
});

/** Gives the bill periods with new prices. A date's own amount keeps its figure, in its period's currency. */
export function reprice({ bill, payments }: BillLedger, periods: Period[]): BillLedger {
  const repriced = { ...bill, periods };
  const dateAmounts = Object.entries(bill.dateAmounts).map(([day, amount]): [Day, number] => [
    day,
    relabel({ amount, currency: periodOn(bill, day).currency }, periodOn(repriced, day).currency).amount,
  ]);
  return { bill: { ...repriced, dateAmounts: Object.fromEntries(dateAmounts) }, payments };
}

/** As `reprice`, for a price that was never true: payments of exactly that take the new one, and all its currency. */
export function correctPrice(ledger: BillLedger, periods: Period[]): BillLedger {
  const repriced = reprice(ledger, periods);
  const { bill } = repriced;
  return mapPayments(repriced, (payment): Payment => {
    const [old, price] = [periodOn(ledger.bill, payment.dueDate), periodOn(bill, payment.dueDate)];
    if (payment.currency !== old.currency || isSamePrice(old, price)) return payment;
    const { currency } = price;
    const relabelled = (amount: number): number => amount && relabel({ ...old, amount }, currency).amount;
    const wasUsual = paidTowards(payment) === old.amount && !(payment.dueDate in bill.dateAmounts);
    const lateFee = relabelled(payment.lateFee);
    const amountPaid = (wasUsual ? price.amount : relabelled(paidTowards(payment))) + lateFee;
    const isUnchanged = amountPaid === payment.amountPaid && currency === payment.currency;
    return isUnchanged ? payment : { ...payment, amountPaid, lateFee, currency };
  });
}
