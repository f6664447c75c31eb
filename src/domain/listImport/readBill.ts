import { readBill } from '../backup/billsCsv';
import { MAX_NAME_LENGTH, REMINDER_OFFSETS, type BillRecord, type ReminderOffset } from '../bills/bill';
import { OTHER_CATEGORY } from '../bills/categories';
import { MAX_INSTALMENTS } from '../bills/timeline';
import { toPlainDigits } from '../text/digits';
import { readDate } from './dateSpellings';
import { PART_OF_WHOLE } from './numberSpellings';
import { readCurrency } from './readCurrency';
import { readSeries, type ListedSeries } from './readSeries';
import { statedStatus, type Status } from './readStatus';
import type { Row } from './row';

function toOffsets(text: string): ReminderOffset[] | undefined {
  const days = new Set(
    toPlainDigits(text)
      .replace(/[.,]0+$/, '')
      .replace(/ ?days?( before)?/gi, '')
      .split(/[\s,;|/]+/)
      .map(Number),
  );
  const offsets = REMINDER_OFFSETS.filter((offset) => days.has(offset));
  return offsets.length === days.size ? offsets : undefined;
}

function readOffsets(row: Row): ReminderOffset[] {
  const { words, defaultOffsets } = row.reader;
  const cell = row.cell('reminder_days');
  if (cell === undefined) return defaultOffsets;
  if (cell === 'none' || words.means(cell, 'no')) return [];
  const options = [...new Set([defaultOffsets.join(' ') || 'none', ...REMINDER_OFFSETS.map(String), 'none'])];
  return toOffsets(cell) ?? toOffsets(row.askWord('reminder_days', cell, options)) ?? [];
}

function readCategory(row: Row, name: string): number {
  const { words, suggestCategory } = row.reader;
  const cell = row.cell('category');
  const id =
    cell === undefined
      ? (words.categoryOf(row.cell('type') ?? '') ?? suggestCategory(name))
      : words.categoryOf(cell);
  return id ?? OTHER_CATEGORY.id;
}

/** "3/10" is the third of ten, so two are paid already. Words, as in "14 left", are left to `withRemarks`. */
function readInstalmentNumber(row: Row): Partial<BillRecord> {
  const cell = row.cell('instalments') ?? '';
  const [, nth = 0, total = 0] = (PART_OF_WHOLE.exec(cell) ?? []).map(Number);
  if (nth >= 1 && nth <= total && total <= MAX_INSTALMENTS)
    return { instalments: total, instalmentsBefore: nth - 1 };
  return !row.isExported && total === 0 && /\p{L}/u.test(cell) ? { instalments: null } : {};
}

/** Such as "Dec 2027", "Ongoing", or the first date again, as a calendar has it. These are left to `withRemarks` too. */
function hasUnclearEnd(row: Row, { firstDueDate, repeatUnit }: ListedSeries): boolean {
  const cell = row.cell('ends_on') ?? '';
  if (row.isExported) return false;
  if (/\p{L}/u.test(cell) && readDate(cell, []) === null) return true;
  return repeatUnit !== 'once' && row.date('ends_on') === firstDueDate;
}

/**
 * Reads the columns that people spell in ways of their own, and leaves the others to the bill's description.
 * `readListedBill` adds the columns that no export has.
 */
export function readLooseBill(
  row: Row,
  id: string,
  { ignoresSign, status }: { ignoresSign?: boolean; status?: Status } = {},
): BillRecord {
  const { today, timestamp, defaultCurrency } = row.reader;
  const name = row.text('name', MAX_NAME_LENGTH) ?? row.fail('missing', 'name');
  const currency = readCurrency(row, defaultCurrency);
  const amount =
    (ignoresSign ? row.magnitude('amount', currency) : row.amount('amount', currency)) ||
    row.fail('missing', 'amount');
  const series = readSeries(row, status);
  const [stated, pausedOn] = [statedStatus(row), row.date('paused_on')];
  const createdAt = row.timestamp('created_at') ?? timestamp;
  const known = {
    id,
    name,
    categoryId: readCategory(row, name),
    reminderOffsets: readOffsets(row),
    pausedOn: (stated ? stated === 'paused' : pausedOn) ? (pausedOn ?? today) : null,
    createdAt,
    updatedAt: row.timestamp('updated_at') ?? createdAt,
    ...readInstalmentNumber(row),
    ...(hasUnclearEnd(row, series) && { endsOn: null }),
  };
  return readBill(row, known, { ...series, amount, currency });
}
