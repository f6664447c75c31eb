import { periodOn, type Period } from '../bills/timeline';
import type { BillLedger } from '../ledger/ledger';
import { decimalsOf } from '../money/currency';
import type { Money } from '../money/money';
import { divideHalfUp } from '../money/rounding';
import type { Payment } from '../payments/payment';

export const isSamePrice = (a: Money, b: Money): boolean =>
  a.amount === b.amount && a.currency === b.currency;

/** The same figure in another currency: 900.00 dollars are 900 yen. It is rounded only where decimals are lost. */
export const relabel = ({ amount, currency }: Money, label: string): Money => ({
  amount: Math.max(1, divideHalfUp(amount, 10 ** decimalsOf(label), 10 ** decimalsOf(currency))),
  currency: label,
});

/** Gives periods new prices. A date's own amount keeps its figure, in its period's currency. */
export function reprice({ bill, payments }: BillLedger, priceOf: (period: Period) => Money): BillLedger {
  const periods = bill.periods.map((period) => {
    const { amount, currency } = priceOf(period);
    return { ...period, amount, currency };
  });
  const dateAmounts = Object.entries(bill.dateAmounts).map(([day, amount]): [string, number] => [
    day,
    relabel({ amount, currency: periodOn(bill, day).currency }, periodOn({ periods }, day).currency).amount,
  ]);
  return { bill: { ...bill, periods, dateAmounts: Object.fromEntries(dateAmounts) }, payments };
}

/** As `reprice`, for a price that was never true: payments of exactly that take the new one, and all its currency. */
export function correctPrice(ledger: BillLedger, priceOf: (period: Period) => Money): BillLedger {
  const { bill } = reprice(ledger, priceOf);
  function correct(payment: Payment): Payment {
    const [old, price] = [periodOn(ledger.bill, payment.dueDate), periodOn(bill, payment.dueDate)];
    if (payment.currency !== old.currency) return payment;
    const paid = { amount: payment.amountPaid, currency: payment.currency };
    const wasUsual = isSamePrice(paid, old) && bill.dateAmounts[payment.dueDate] === undefined;
    const { amount, currency } = wasUsual ? price : relabel(paid, price.currency);
    const amountPaid = payment.state === 'skipped' ? 0 : amount;
    return isSamePrice(paid, { amount: amountPaid, currency })
      ? payment
      : { ...payment, amountPaid, currency };
  }
  return { bill, payments: ledger.payments.map(correct) };
}
