import type { Bill, BillStanding } from '../bills/bill';
import { dueDates, periodOn, type Period } from '../bills/timeline';
import { FIRST_DAY, type Day } from '../calendar/day';
import { divideHalfUp, sumOf } from '../money/rounding';
import { countsForOnTime, paidTowards, type Payment } from '../payments/payment';
import { settledDatesOf, type BillLedger } from './ledger';

const DATES_IN_ESTIMATE = 3;

function paidByDate(payments: readonly Payment[]): Record<Day, number> {
  const totals: Record<Day, number> = {};
  for (const payment of payments)
    totals[payment.dueDate] = (totals[payment.dueDate] ?? 0) + paidTowards(payment);
  return totals;
}

const paidDatesOf = (payments: readonly Payment[]): Day[] =>
  payments
    .filter(countsForOnTime)
    .map(({ dueDate }) => dueDate)
    .sort();

/** Autopay's own estimates are left out, or the figure would feed on itself. */
function meanOf(payments: readonly Payment[], { currency, meanFrom }: Period): number | null {
  const real = payments.filter(
    (payment) =>
      payment.currency === currency && !payment.isEstimate && payment.dueDate >= (meanFrom ?? FIRST_DAY),
  );
  const totals = paidByDate(real);
  const latest = paidDatesOf(real).slice(-DATES_IN_ESTIMATE);
  return latest.length === 0
    ? null
    : divideHalfUp(sumOf(latest.map((day) => totals[day] ?? 0)), 1, latest.length);
}

const estimatesOf = ({ bill, payments }: BillLedger): BillStanding['estimates'] =>
  Object.fromEntries(
    bill.periods.flatMap((period) => {
      const mean = meanOf(payments, period);
      return mean ? [[period.startsOn, mean]] : [];
    }),
  );

/** Everything that the screens need to know of a bill's payments. It is stored with the bill at each write. */
export function standingOf(ledger: BillLedger): BillStanding {
  const { bill, payments } = ledger;
  const { instalments, instalmentsBefore } = bill;
  const settled = settledDatesOf(payments);
  const paidCount = payments.filter(countsForOnTime).length;
  const max = instalments === null ? 1 : instalments - instalmentsBefore - paidCount;
  const open = dueDates(bill, { max }, settled);
  const nextDueDate = open[0]?.dueDate ?? null;
  const settledInOrder = [...settled].sort();
  return {
    nextDueDate,
    settledAhead: nextDueDate === null ? [] : settledInOrder.filter((day) => day > nextDueDate),
    lastInstalment: instalments === null ? null : (open[open.length - 1]?.dueDate ?? null),
    partPaid: paidByDate(
      payments.filter(
        ({ dueDate, currency }) => !settled.has(dueDate) && currency === periodOn(bill, dueDate).currency,
      ),
    ),
    estimates: bill.varies ? estimatesOf(ledger) : {},
    lastSettledDate: settledInOrder[settledInOrder.length - 1] ?? null,
    paidCount,
    paidInstalments: instalments === null ? [] : paidDatesOf(payments),
  };
}

export const billOf = (ledger: BillLedger): Bill => ({ ...ledger.bill, ...standingOf(ledger) });
