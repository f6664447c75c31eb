import type { BillRecord } from '../bills/bill';
import { withLastPeriod } from '../bills/periods';
import { stepOf, type Interval } from '../bills/repeat';
import { lastPeriod } from '../bills/timeline';
import { divideHalfUp } from '../money/rounding';
import { cycleInHeader } from './repeatSpellings';
import type { Row } from './row';

/** As a fraction. A year has 52 weeks here, as it has when people reckon a price. */
function timesAYear(interval: Interval): [times: number, years: number] {
  const times = { day: 365, week: 52 * 7, month: 12, year: 12, once: 0 }[interval.repeatUnit];
  return [times, stepOf(interval)];
}

/** What each payment is, if the row's figure is what its header says. */
function amountByHeader(row: Row, bill: BillRecord): number {
  const { words } = row.reader;
  const [header, period] = [row.header('amount'), lastPeriod(bill)];
  if (bill.instalments !== null && words.fit(header, 'total'))
    return divideHalfUp(period.amount, 1, bill.instalments);
  const cycle = cycleInHeader(header, words);
  if (!cycle || cycle.isTwiceMonthly || period.repeatUnit === 'once') return period.amount;
  const [quoted, quotedIn] = timesAYear({ repeatUnit: cycle.unit, repeatEvery: cycle.every });
  const [due, dueIn] = timesAYear(period);
  return divideHalfUp(period.amount, quoted * dueIn, quotedIn * due * (period.daysOfMonth?.length ?? 1));
}

/** Asks about "Total" beside instalments, and about "Monthly cost" beside another repeat. */
export function withMeantPrice(row: Row, bill: BillRecord): BillRecord {
  const period = lastPeriod(bill);
  const other = amountByHeader(row, bill);
  if (other === period.amount || other === 0) return bill;
  const word = `${row.header('amount')}: ${row.cell('amount')}`;
  const subject = { topic: 'eachPayment' as const, word, currency: period.currency };
  const amount = Number(row.ask(`eachPayment-${bill.id}`, subject, [other, period.amount].map(String)));
  return withLastPeriod(bill, { amount });
}
