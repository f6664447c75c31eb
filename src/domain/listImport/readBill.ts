import { readBill } from '../backup/billsCsv';
import { MAX_NAME_LENGTH, REMINDER_OFFSETS, type BillRecord, type ReminderOffset } from '../bills/bill';
import { OTHER_CATEGORY } from '../bills/categories';
import { isRepeatCount, REPEAT_RANGE, REPEAT_UNITS } from '../bills/repeat';
import type { Series } from '../bills/series';
import { clampedDay, dayOfMonth, monthNumberOf, type Day } from '../calendar/day';
import { toPlainDigits } from '../text/digits';
import { STATUS_TERMS } from './columnScores';
import {
  cycleInHeader,
  MONTHLY,
  readCycle,
  readDaysOfMonth,
  toDaysOfMonth,
  type Cycle,
} from './repeatSpellings';
import type { Row } from './row';

export interface ImportContext {
  /** ISO 8601, for rows that do not say when they were made. */
  timestamp: string;
  today: Day;
  defaultCurrency: string;
  defaultOffsets: ReminderOffset[];
}

function readRepeatCell(row: Row): Cycle {
  const { words } = row.reader;
  const cell = row.cell('repeat_unit');
  if (cell === undefined) return (!row.isExported && cycleInHeader(row.header('amount'), words)) || MONTHLY;
  const unit = REPEAT_UNITS.find((known) => known === cell);
  if (unit) return { unit, every: 1 };
  if (/^\d/.test(cell) && !readCycle(cell, words)) {
    const counted = cycleInHeader(row.header('repeat_unit'), words) ?? row.fail('badRepeat', 'repeat_unit');
    return { ...counted, every: counted.every * (row.count('repeat_unit', REPEAT_RANGE.max) ?? 1) };
  }
  // Under "Recurring", a yes or a no.
  const answer = words.meaningOf(cell, ['yes', 'no']);
  const answered = answer && cell.length > 1 ? { ...MONTHLY, isOnce: answer === 'no' } : undefined;
  return readCycle(cell, words) ?? answered ?? row.fail('badRepeat', 'repeat_unit');
}

/** The first date from today on that falls on one of the days. */
const nextOn = (days: number[], today: Day): Day =>
  [0, 1]
    .flatMap((ahead) => days.map((day) => clampedDay(monthNumberOf(today) + ahead, day)))
    .find((day) => day >= today) ?? today;

type ListedSeries = Pick<Series, 'firstDueDate' | 'repeatUnit' | 'repeatEvery' | 'daysOfMonth'>;

function readSeries(row: Row, today: Day): ListedSeries {
  const { unit, every, isOnce = false, isTwiceMonthly, days: daysOfRepeat } = readRepeatCell(row);
  const repeatEvery = every * (row.count('repeat_every', REPEAT_RANGE.max) ?? 1);
  if (!isRepeatCount(repeatEvery)) row.fail({ is: 'badCount', max: REPEAT_RANGE.max }, 'repeat_unit');

  const cell = row.cell('first_due_date') ?? row.fail('missing', 'first_due_date');
  const typedDays = row.isExported ? null : readDaysOfMonth(cell, row.reader.words);
  // A day of the month says nothing of the month or the week in which another repeat starts.
  if (typedDays && (unit !== 'month' || repeatEvery > 1 || isOnce)) row.fail('badDate', 'first_due_date');
  const firstDueDate = typedDays ? nextOn(typedDays, today) : (row.date('first_due_date') as Day);

  const listed = row.cell('days_of_month')?.split(' ');
  const exported = listed && (toDaysOfMonth(listed) ?? row.fail('badList', 'days_of_month'));
  const days = daysOfRepeat ?? typedDays;
  if (isTwiceMonthly && days?.length !== 2) row.fail('needsDays', 'repeat_unit');
  const isDayOfFirstDate = days?.length === 1 && days[0] === dayOfMonth(firstDueDate);
  return {
    firstDueDate,
    repeatUnit: isOnce ? 'once' : unit,
    repeatEvery,
    daysOfMonth: exported ?? (isDayOfFirstDate ? null : days),
  };
}

function readOffsets(row: Row): ReminderOffset[] | undefined {
  const cell = row.cell('reminder_days');
  if (cell === undefined) return undefined;
  if (cell === 'none' || row.reader.words.means(cell, 'no')) return [];
  const days = new Set(
    toPlainDigits(cell)
      .replace(/[.,]0+$/, '')
      .replace(/ ?days?( before)?/gi, '')
      .split(/[\s,;|/]+/)
      .map(Number),
  );
  const offsets = REMINDER_OFFSETS.filter((offset) => days.has(offset));
  return offsets.length === days.size ? offsets : row.fail('badReminders', 'reminder_days');
}

export function statusOf(row: Row): (typeof STATUS_TERMS)[number] | undefined {
  const cell = row.cell('status');
  if (cell === undefined || cell === 'active' || cell === 'paused') return cell;
  return row.reader.words.meaningOf(cell, STATUS_TERMS) ?? row.fail('badStatus', 'status');
}

/**
 * Reads the columns that people spell in ways of their own, and leaves the others to the bill's description.
 * `readListedBill` adds the columns that no export has.
 */
export function readLooseBill(
  row: Row,
  id: string,
  context: ImportContext,
  { ignoresSign = false } = {},
): BillRecord {
  const name = row.text('name', MAX_NAME_LENGTH) ?? row.fail('missing', 'name');
  const currency = row.currency(context.defaultCurrency);
  const amount =
    (ignoresSign ? row.magnitude('amount', currency) : row.amount('amount', currency)) ||
    row.fail('missing', 'amount');
  const series = readSeries(row, context.today);
  const [status, pausedOn] = [statusOf(row), row.date('paused_on')];
  const category = row.cell('category') ?? row.cell('type');
  const createdAt = row.timestamp('created_at') ?? context.timestamp;
  const known = {
    id,
    name,
    categoryId: (category && row.reader.words.categoryOf(category)) || OTHER_CATEGORY.id,
    reminderOffsets: readOffsets(row) ?? context.defaultOffsets,
    pausedOn: (status ? status === 'paused' : pausedOn) ? (pausedOn ?? context.today) : null,
    createdAt,
    updatedAt: row.timestamp('updated_at') ?? createdAt,
  };
  return readBill(row, known, { ...series, amount, currency });
}
