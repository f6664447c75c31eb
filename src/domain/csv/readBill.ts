import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  REMINDER_OFFSETS,
  type BillRecord,
  type ReminderOffset,
} from '../bill';
import { CATEGORIES, OTHER_CATEGORY } from '../categories';
import { parseWholeNumber, toPlainDigits } from '../digits';
import { isRepeatCount, REPEAT_UNITS, type Repeat, type RepeatUnit } from '../repeat';
import type { ImportContext } from './importContext';
import { readDateAmounts, readDates, readDaysOfMonth, readPeriods } from './periodText';
import type { Row } from './row';
import { toWord } from './table';

const REPEATS = new Map<string, [RepeatUnit, number]>([
  ...REPEAT_UNITS.flatMap((unit) =>
    [unit, `${unit}s`, `${unit}ly`].map((word): [string, [RepeatUnit, number]] => [word, [unit, 1]]),
  ),
  ['daily', ['day', 1]],
  ['fortnightly', ['week', 2]],
  ['quarterly', ['month', 3]],
  ['annual', ['year', 1]],
  ['annually', ['year', 1]],
]);

const IS_PAUSED = new Map([
  ['active', false],
  ['paused', true],
]);

export const categoryWords = ({ categoryNames }: ImportContext): Map<string, number> =>
  new Map(
    CATEGORIES.flatMap(({ id, key }) =>
      [categoryNames[id - 1] ?? key, key, String(id)].map((word) => [toWord(word), id] as const),
    ),
  );

function readRepeat(row: Row): Repeat {
  const [repeatUnit, times] = row.choice('repeat_unit', REPEATS) ?? ['month', 1];
  const repeatEvery =
    times * (parseWholeNumber((row.cell('repeat_every') ?? '1').replace(/[.,]0+$/, '')) ?? 0);
  const days = row.cell('days_of_month');
  const daysOfMonth =
    days === undefined ? null : (readDaysOfMonth(days) ?? row.fail('unknownValue', 'days_of_month'));
  return isRepeatCount(repeatEvery)
    ? { repeatUnit, repeatEvery, daysOfMonth }
    : row.fail('badRepeat', 'repeat_every');
}

function readOffsets(row: Row): ReminderOffset[] | undefined {
  const cell = row.cell('reminder_days');
  if (cell === undefined) return undefined;
  if (['none', '0'].includes(toWord(cell))) return [];
  const days = new Set(
    toPlainDigits(cell)
      .replace(/[.,]0+$/, '')
      .split(/[\s,;|/]+/)
      .map(Number),
  );
  const offsets = REMINDER_OFFSETS.filter((offset) => days.has(offset));
  return offsets.length === days.size ? offsets : row.fail('unknownValue', 'reminder_days');
}

export function readBill(
  row: Row,
  context: ImportContext,
  categories: ReadonlyMap<string, number>,
): BillRecord {
  const name = row.text('name', MAX_NAME_LENGTH) ?? row.fail('missing', 'name');
  const currency = row.currency() ?? context.defaultCurrency;
  const amount = row.amount('amount', currency) ?? row.fail('missing', 'amount');
  const firstDueDate = row.date('first_due_date') ?? row.fail('missing', 'first_due_date');
  const last = {
    firstDueDate,
    ...readRepeat(row),
    amount,
    currency,
    startsOn: row.date('starts_on') ?? firstDueDate,
    endsOn: null,
  };
  const periods =
    readPeriods(row.cell('earlier_periods') ?? '', last) ?? row.fail('badPeriods', 'earlier_periods');
  const instalments = row.cell('instalments');
  const pausedOn = row.date('paused_on');
  const createdAt = row.timestamp('created_at') ?? context.timestamp;
  return {
    id: row.text('id') ?? context.newId(),
    name,
    categoryId: row.choice('category', categories) ?? OTHER_CATEGORY.id,
    reminderOffsets: readOffsets(row) ?? context.defaultOffsets,
    notes: row.text('notes', MAX_NOTES_LENGTH) ?? '',
    periods,
    pausedOn: (row.choice('status', IS_PAUSED) ?? pausedOn) ? (pausedOn ?? context.today) : null,
    endsOn: row.date('ends_on') ?? null,
    instalments:
      instalments === undefined
        ? null
        : parseWholeNumber(instalments) || row.fail('unknownValue', 'instalments'),
    varies: row.isYes('varies') ?? false,
    dateAmounts:
      readDateAmounts(row.cell('date_amounts') ?? '', periods) ?? row.fail('unknownValue', 'date_amounts'),
    autopayFrom: row.date('autopay_from') ?? null,
    autopayDeclined:
      readDates(row.cell('autopay_declined') ?? '') ?? row.fail('unknownValue', 'autopay_declined'),
    createdAt,
    updatedAt: row.timestamp('updated_at') ?? createdAt,
  };
}
