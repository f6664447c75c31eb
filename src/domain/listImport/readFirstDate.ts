// A row's date may not be its next payment's: it can be when a contract renews, or the bill may only start later.
import type { BillRecord } from '../bills/bill';
import { withLastPeriod } from '../bills/periods';
import { dateFrom, datesFromFirst, startingOn } from '../bills/series';
import { lastPeriod, type Period } from '../bills/timeline';
import { addMonths, isDay, monthOf, type Day } from '../calendar/day';
import { firstOfMonth, monthsIn } from './dateSpellings';
import { termsOfReading } from './readRemarks';
import { readDaysOfMonth } from './repeatSpellings';
import type { Remark, Row } from './row';

interface Doubt extends Remark {
  readings: string[];
}

/** Under "Renewal date" or "Expires", with other dates of the repeat still to come before it. */
function doubtAsRenewal(row: Row, period: Period): Doubt[] {
  const { words, today } = row.reader;
  const [remark] = row.remarkIn('first_due_date');
  if (!remark || !(words.fit(remark.header, 'renewal') || words.fit(remark.header, 'endsOn'))) return [];
  const [sooner, stated] = [dateFrom(period, today), period.firstDueDate];
  const readings = [`due ${sooner}`, `due ${sooner} ${stated}`, `due ${stated}`];
  return sooner < stated && datesFromFirst(period).dateAt(-1) > today ? [{ ...remark, readings }] : [];
}

/** A bare day of the month, under a title such as "April 2027" or beside "starts in September". */
function doubtAsLaterStart(row: Row, period: Period): Doubt[] {
  const { words, today, table } = row.reader;
  if (!readDaysOfMonth(row.cell('first_due_date') ?? '', words)) return [];
  const inMonthOf = (text: string, near: Day): Day | undefined => {
    const [[month, other], year] = [monthsIn(text), /\b2\d{3}\b/.exec(text)?.[0]];
    const first = month && !other ? firstOfMonth(month, year, near) : undefined;
    return first && monthOf(first) > monthOf(period.firstDueDate) ? dateFrom(period, first) : undefined;
  };
  const remarks = row.remarks().filter(({ text }) => words.mentions(text, 'starting'));
  return [
    ...remarks.map((remark) => ({ ...remark, later: inMonthOf(remark.text, addMonths(today, 5)) })),
    { header: '', text: table.title, later: inMonthOf(table.title, today) },
  ].flatMap(({ later, ...remark }) =>
    later && isDay(later) ? { ...remark, readings: [`due ${period.firstDueDate}`, `due ${later}`] } : [],
  );
}

export function withMeantFirstDate(row: Row, bill: BillRecord): BillRecord {
  const period = lastPeriod(bill);
  if (period.repeatUnit === 'once') return bill;
  const [doubt] = [...doubtAsRenewal(row, period), ...doubtAsLaterStart(row, period)];
  if (!doubt) return bill;
  const { text: word, header, readings } = doubt;
  const answer = row.ask([word, ...readings].join('-'), { topic: 'word', word, header }, readings);
  const { firstDueDate = period.firstDueDate, endsOn = bill.endsOn } = termsOfReading(answer);
  return withLastPeriod({ ...bill, endsOn }, { ...startingOn(period, firstDueDate), startsOn: firstDueDate });
}
