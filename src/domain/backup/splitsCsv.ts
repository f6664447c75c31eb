import { sumOf } from '../money/rounding';
import {
  readField,
  readFields,
  writeFields,
  type Cells,
  type CellSource,
  type CurrencyOn,
} from '../records/fields';
import { AMOUNT_OR_ZERO, YES_OR_NO } from '../records/kinds';
import { PERSON_FIELDS } from '../records/personFields';
import { REPAYMENT_DEFAULTS } from '../records/repaymentFields';
import { SPLIT_FIELDS } from '../records/splitFields';
import type { Share } from '../splits/debts';
import { isMadeUpName } from '../splits/names';
import type { Repayment } from '../splits/repayment';
import { breakDown, findSplitProblem, tipAndGrand, type Split, type SplitPerson } from '../splits/split';
import { csvLayout } from './csvLayout';

// A split has a row for each person, and each repeats the split's fields. The payer is marked on their own row.
const { paidBy: _, ...REPEATED_FIELDS } = SPLIT_FIELDS;
const IS_PAYER = { column: 'is_payer', kind: YES_OR_NO, default: false };
const IS_UNNAMED = { column: 'unnamed', kind: YES_OR_NO, default: false };
// Only for people to read, now that repayments have a file of their own. In 1.1.0 it was the record.
const PAID_BACK = { column: 'paid_back', kind: YES_OR_NO, default: false };

const isFromBeforeRepayments = (row: CellSource): boolean => !row.hasColumn(IS_UNNAMED.column);

export const SPLITS_CSV = csvLayout(
  [
    'id',
    'title',
    'currency',
    'subtotal',
    'tax',
    'tip_percent',
    'tip_on_pre_tax',
    'method',
    'person',
    'percent',
    'custom_amount',
    'total',
    'created_at',
    'bill_id',
    'is_payer',
    'paid_back',
  ],
  REPEATED_FIELDS,
  PERSON_FIELDS,
  { IS_UNNAMED },
);

/** `shares` are the split's own, from `sharesOf`. */
export function writeSplit(split: Split, shares: readonly Share[] = []): Cells[] {
  const currencyOn = (): string => split.currency;
  const repeated = writeFields(REPEATED_FIELDS, split, currencyOn);
  const totals = breakDown(split).people;
  return split.people.map((person, index) => ({
    ...repeated,
    ...writeFields(PERSON_FIELDS, person, currencyOn),
    person: person.name || `Person ${index + 1}`,
    total: AMOUNT_OR_ZERO.write(totals[index]?.total ?? 0, currencyOn),
    is_payer: YES_OR_NO.write(split.paidBy === index, currencyOn),
    paid_back: YES_OR_NO.write(
      shares.some(({ position, stillOwed }) => position === index && stillOwed === 0),
      currencyOn,
    ),
    unnamed: YES_OR_NO.write(person.name === '', currencyOn),
  }));
}

function readPerson(row: CellSource, { method, currency }: Omit<Split, 'people'>): SplitPerson {
  const person = readFields(PERSON_FIELDS, row, () => currency, {
    ...(method !== 'percent' && { basisPoints: null }),
    ...(method !== 'custom' && { customAmount: null }),
  });
  if (isMadeUpName(person.name) && (isFromBeforeRepayments(row) || readField(IS_UNNAMED, row)))
    person.name = '';
  if (method === 'percent') person.basisPoints ??= 0;
  if (method === 'custom') person.customAmount ??= 0;
  return person;
}

/** Two exports pasted into one file list everyone twice, which an equal split would take for more people. */
function isListedAgain(split: Split, rows: readonly CellSource[]): boolean {
  const currencyOn: CurrencyOn = () => split.currency;
  // A total is only for people to read, so one that is spelled otherwise is no fault.
  const totalOf = (row: CellSource): number =>
    AMOUNT_OR_ZERO.read(row.cellOf('total', 'list', currencyOn) ?? '', currencyOn) ?? 0;
  const [total, { grand }] = [sumOf(rows.map(totalOf)), tipAndGrand(split)];
  return total > grand && total % grand === 0;
}

/** What the rows share is read from the first. `known` is taken in place of its cells. */
export function readSplit(rows: readonly [CellSource, ...CellSource[]], known: Partial<Split> = {}): Split {
  const [first] = rows;
  const currency = known.currency ?? readField(SPLIT_FIELDS.currency, first);
  const payer = rows.findIndex((row) => readField(IS_PAYER, row));
  const shared = readFields(SPLIT_FIELDS, first, () => currency, {
    ...known,
    paidBy: payer < 0 ? null : payer,
  });
  const people = rows.map((row) => readPerson(row, shared));
  const split = { ...shared, people };
  return findSplitProblem(split) || isListedAgain(split, rows) ? first.fail({ is: 'badSplit' }) : split;
}

/**
 * The ticks in a split's rows from 1.1.0, as repayments of each share. Any other file has none. The format 3
 * migration makes the very same records, so restoring an old file over an upgraded database adds nothing.
 */
export function readOldTicks(rows: readonly CellSource[], split: Split): Repayment[] {
  const { id, paidBy, currency, createdAt } = split;
  if (paidBy === null) return [];
  const { people } = breakDown(split);
  return rows.flatMap((row, position) => {
    const { name = '', total = 0 } = people[position] ?? {};
    if (!isFromBeforeRepayments(row) || position === paidBy || total === 0 || !readField(PAID_BACK, row))
      return [];
    const parties = {
      from: name,
      fromPosition: position,
      to: people[paidBy]?.name ?? '',
      toPosition: paidBy,
    };
    return [
      {
        ...REPAYMENT_DEFAULTS,
        ...parties,
        id: `${id}-${position}`,
        amount: total,
        currency,
        splitId: id,
        createdAt,
      },
    ];
  });
}
