import { parseWholeNumber } from '../text/digits';
import type { Column } from './columns';
import { currenciesOf } from './currencySpellings';
import { isDayAndMonth, looksLikeDate } from './dateSpellings';
import { looksLikeAmount, PART_OF_WHOLE } from './numberSpellings';
import { readCycle, readDaysOfMonth } from './repeatSpellings';
import { FIT, toWord, type Term, type Vocabulary } from './vocabulary';

/** The columns of a list that a person can match, in the order in which they are offered. */
export const MATCHABLE = {
  bills: [
    'name',
    'amount',
    'first_due_date',
    'repeat_unit',
    'repeat_every',
    'currency',
    'category',
    'notes',
    'status',
    'paid',
    'paid_date',
    'amount_paid',
    'active',
    'archived',
    'type',
    'autopay',
    'varies',
    'ends_on',
    'instalments',
    'reminder_days',
  ],
  payments: ['bill_name', 'due_date', 'paid_date', 'amount', 'currency', 'state', 'note'],
} as const;

export type ListKind = keyof typeof MATCHABLE;
export type Matchable = (typeof MATCHABLE)[ListKind][number];

export const STATUS_TERMS = ['active', 'paid', 'overdue', 'unpaid', 'paused', 'finished', 'autopay'] as const;

/** Above and below the fits of a header. */
export const SCORE = { ownName: 5, valuesAlone: 1, headerAlone: 0.5 };

export interface FileColumn {
  header: string;
  /** Its first filled cells. */
  cells: string[];
  allValues: () => string[];
}

type Check = (cell: string, words: Vocabulary) => unknown;

const isDate: Check = (cell) => looksLikeDate(cell);
const mayBeDate: Check = (cell) => looksLikeDate(cell) || isDayAndMonth(cell);
const isAmount: Check = (cell, words) => looksLikeAmount(cell, words) && !isDate(cell, words);
const isText: Check = (cell, words) => !looksLikeAmount(cell, words) && !isDate(cell, words);
const isCount: Check = (cell) => parseWholeNumber(cell.replace(/[.,]0+$/, '')) !== null;
const isPartOfWhole = (cell: string): boolean => PART_OF_WHOLE.exec(cell)?.[0] === cell;
const isDueDate: Check = (cell, words) => isDate(cell, words) || readDaysOfMonth(cell, words);
const isCurrencyCell: Check = (cell) => !/^[A-Z]?[a-z]{2,}$/.test(cell) && currenciesOf(cell).length > 0;
const isOneOf =
  (...terms: Term[]): Check =>
  (cell, words) =>
    words.meaningOf(cell, terms);

interface Rule {
  term: Term;
  /** What most of its cells must be. */
  holds?: Check;
  /** What most of its cells must be when its header says nothing. */
  shows?: Check;
  /** A header that only has the word in it counts too. */
  isLoose?: boolean;
}

const NAME: Rule = { term: 'name', holds: isText, shows: isText, isLoose: true };
const NOTES: Rule = { term: 'notes' };
const STATUS: Rule = { term: 'status', holds: isOneOf(...STATUS_TERMS, 'skipped') };

const RULES: Record<Matchable, Rule> = {
  name: NAME,
  bill_name: NAME,
  amount: { term: 'amount', holds: isAmount, shows: isAmount, isLoose: true },
  first_due_date: {
    term: 'dueDate',
    holds: (cell, words) => isDueDate(cell, words) || isDayAndMonth(cell),
    shows: (cell, words) => isDueDate(cell, words) && !isAmount(cell, words),
    isLoose: true,
  },
  due_date: { term: 'dueDate', holds: mayBeDate, shows: isDate, isLoose: true },
  repeat_unit: { term: 'repeat', holds: readCycle, shows: readCycle, isLoose: true },
  repeat_every: { term: 'repeat', holds: isCount, isLoose: true },
  currency: {
    term: 'currency',
    holds: (cell) => currenciesOf(cell).length > 0,
    shows: isCurrencyCell,
    isLoose: true,
  },
  category: { term: 'category' },
  notes: NOTES,
  note: NOTES,
  status: STATUS,
  state: STATUS,
  paid: { term: 'paid', holds: isOneOf('yes', 'no', 'paid', 'unpaid', 'overdue') },
  amount_paid: {
    term: 'paid',
    holds: (cell, words) => isAmount(cell, words) && !/^[01]$/.test(cell),
    isLoose: true,
  },
  paid_date: { term: 'paidDate', holds: mayBeDate },
  active: { term: 'active', holds: isOneOf('yes', 'no') },
  archived: { term: 'finished', holds: isOneOf('yes', 'no') },
  type: { term: 'type' },
  autopay: { term: 'autopay', holds: isOneOf('yes', 'no', 'autopay'), isLoose: true },
  varies: { term: 'varies', holds: isOneOf('yes', 'no') },
  ends_on: { term: 'endsOn', holds: isDate },
  instalments: {
    term: 'instalments',
    holds: (cell, words) => isCount(cell, words) || isPartOfWhole(cell),
  },
  reminder_days: { term: 'reminders', holds: (cell) => /^([137]\D*)+$|^none$/i.test(cell) },
};

/** Their header is enough. A cell that is not understood is then asked about, or named as a problem. */
const KEPT_BY_HEADER: Column[] = [
  'name',
  'bill_name',
  'amount',
  'first_due_date',
  'due_date',
  'repeat_unit',
  'currency',
  'status',
  'state',
  'paid',
  'autopay',
  'ends_on',
  'instalments',
];

/** With no cell filled they still say something: nothing is paid, ends or is on autopay. */
const KEPT_WHEN_EMPTY: Column[] = ['paid_date', 'ends_on', 'autopay'];

const shareOf = (cells: string[], check: Check, words: Vocabulary): number =>
  cells.length === 0 ? 0 : cells.filter((cell) => check(cell, words)).length / cells.length;

/** Whether any of its cells could be the column's, for the choices of a question. */
export const couldBe = (column: Matchable, { cells }: FileColumn, words: Vocabulary): boolean =>
  shareOf(cells, RULES[column].holds ?? isText, words) > 0;

/** What an unused column may say about what is owed, the likeliest first. */
export function possibleMeanings(file: FileColumn, kind: ListKind, words: Vocabulary): Matchable[] {
  const { header, cells } = file;
  if (words.wholeFit(header, 'identifier')) return [];
  const mostly = (check: Check): boolean => shareOf(cells, check, words) >= 0.5;
  const isNamed = (...terms: Term[]): boolean => terms.some((term) => words.fit(header, term) > 0);
  const hasRepeats = file.allValues().some((cell) => readCycle(cell, words));
  const clues: [unknown, Matchable[]][] = [
    [mostly(isDate), ['ends_on', 'paid_date', 'first_due_date', 'due_date']],
    [mostly(isAmount) && !isNamed('reminders'), ['amount', 'amount_paid']],
    [
      mostly(isCount) && !isNamed('reminders') && words.fit(header, 'amount') < FIT.likely,
      ['instalments', 'repeat_unit', 'repeat_every', 'first_due_date'],
    ],
    [cells.some(isPartOfWhole) || isNamed('instalments'), ['instalments']],
    [hasRepeats || isNamed('repeat'), ['repeat_unit']],
    [cells.some((cell) => /^\d+ /.test(cell) && readCycle(cell, words)), ['instalments']],
    [isNamed('currency'), ['currency']],
    [isNamed('endsOn'), ['ends_on']],
    [
      mostly(isOneOf('finished', 'paused', 'overdue', 'unpaid', 'paid')) && !mostly(isOneOf('no')),
      ['status'],
    ],
    [
      shareOf(cells, isOneOf('yes', 'no'), words) === 1 && !isNamed('reminders'),
      ['active', 'archived', 'paid', 'autopay'],
    ],
  ];
  const allowed: readonly Matchable[] = MATCHABLE[kind];
  const meanings = clues.flatMap(([isFound, columns]) => (isFound && cells.length > 0 ? columns : []));
  return [...new Set(meanings)].filter((column) => allowed.includes(column));
}

/** How well a file's column fits, from its header and its values. Zero is not at all. */
export function scoreOf(
  column: Matchable,
  { header, cells, allValues }: FileColumn,
  words: Vocabulary,
): number {
  const { term, holds, shows, isLoose } = RULES[column];
  const isOwnName = toWord(header) === toWord(column) && column.includes('_');
  const fit = isLoose ? words.fit(header, term) : words.wholeFit(header, term);
  if (isOwnName) return SCORE.ownName;
  // Only a list that has income in it needs its column of types.
  if (column === 'type') {
    const isNamed =
      fit > 0 || header === '' || words.fit(header, 'credit') > 0 || words.fit(header, 'income') > 0;
    const hasIncome = allValues().some((cell) => words.meaningOf(cell, ['income', 'credit']));
    return isNamed && hasIncome ? SCORE.ownName : 0;
  }
  // "Auto-renew" says that a contract goes on, and nothing of how it is paid.
  if (column === 'autopay' && words.fit(header, 'renewal')) return 0;
  if (column === 'paid_date' && words.means(header, 'paid') && shareOf(cells, mayBeDate, words) === 1)
    return FIT.likely;
  if (fit === FIT.none && term !== 'name' && words.wholeFit(header, 'identifier')) return 0;
  if (fit === FIT.none) return shows && shareOf(cells, shows, words) >= 0.5 ? SCORE.valuesAlone : 0;
  if (cells.length === 0) return KEPT_WHEN_EMPTY.includes(column) ? words.wholeFit(header, term) : 0;
  if (!holds || shareOf(cells, holds, words) >= 0.5) return fit;
  const isKept = KEPT_BY_HEADER.includes(column) || shareOf(cells, holds, words) > 0;
  // "Payee" is French for "paid", once its accent is gone.
  const isName = term !== 'name' && words.wholeFit(header, 'name') > 0 && shareOf(cells, isText, words) === 1;
  return isKept && !isName && words.wholeFit(header, term) ? SCORE.headerAlone : 0;
}
