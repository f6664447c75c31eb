import { OWN_LAYOUTS, type Column, type Positions } from './columns';
import {
  couldBe,
  MATCHABLE,
  possibleMeanings,
  scoreOf,
  type FileColumn,
  type ListKind,
  type Matchable,
} from './columnScores';
import { currenciesOf } from './currencySpellings';
import { cycleInHeader, readDaysOfMonth } from './repeatSpellings';
import { cellsIn, namedPositions, type Table } from './table';
import { FIT, wordsOfHeader, type Vocabulary } from './vocabulary';

export interface Proposal {
  positions: Positions;
  /** For a column that the file leaves in doubt, the positions that it could have. */
  doubts: Map<Matchable, number[]>;
  /** What the column at a position could mean, if it is left unused. */
  meaningsAt: (position: number) => Matchable[];
}

type Assignment = Omit<Proposal, 'meaningsAt'>;

export const REQUIRED = {
  bills: ['name', 'amount', 'first_due_date'],
  payments: ['bill_name', 'due_date', 'paid_date'],
} as const;

export const isMissing = (column: Column, positions: Positions): boolean =>
  !(column in positions) && !(column === 'bill_name' && 'bill_id' in positions);

const RULED_BY_DUE_DATE: Column[] = ['first_due_date', 'ends_on', 'paid_date'];

const ROWS_SAMPLED = 10_000;
const CELLS_SAMPLED = 40;

/** A wrong guess at one of these changes what is owed, so a tie is put to the person. */
const ASKED_ABOUT: Column[] = [...REQUIRED.bills, ...REQUIRED.payments, 'repeat_unit', 'currency'];

function sampleColumns(table: Table): FileColumn[] {
  const rows = table.rows.slice(0, ROWS_SAMPLED);
  return table.headers.map((header, at) => ({
    header,
    cells: rows.flatMap(({ cells }) => cells[at]?.trim() || []).slice(0, CELLS_SAMPLED),
    allValues: () => [...cellsIn({ ...table, rows }, [at])],
  }));
}

interface Match {
  column: Matchable;
  at: number;
  score: number;
}

/** Every match that is possible, the surest first. */
function rankMatches(file: FileColumn[], kind: ListKind, words: Vocabulary): Match[] {
  // A payment is of "Amount paid" on a "Payment date", where a bill is of "Amount due" and may be due on one.
  const weightOf = (column: Matchable, { header }: FileColumn): number =>
    kind === 'payments' &&
    words.fit(header, column === 'paid_date' ? 'paidDate' : 'paid') &&
    column !== 'due_date'
      ? 2
      : 1;
  // Among equals the name goes last, since any text could be one.
  const isName = ({ column }: Match): number => Number(column === REQUIRED[kind][0]);
  return MATCHABLE[kind]
    .flatMap((column) =>
      file.map((own, at) => ({ column, at, score: scoreOf(column, own, words) * weightOf(column, own) })),
    )
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || isName(a) - isName(b));
}

function assign(file: FileColumn[], matches: Match[], positions: Positions): Assignment {
  const taken = new Set(Object.values(positions));
  const doubts: Proposal['doubts'] = new Map();
  for (const { column, at, score } of matches) {
    if (taken.has(at) || column in positions || doubts.has(column)) continue;
    const differs = (other: Match): boolean =>
      String(file[other.at]?.allValues()) !== String(file[at]?.allValues());
    const rivals = ASKED_ABOUT.includes(column)
      ? matches.filter(
          (other) =>
            other.column === column && other.score === score && !taken.has(other.at) && differs(other),
        )
      : [];
    if (rivals.length > 0) {
      doubts.set(column, [at, ...rivals.map((rival) => rival.at)]);
    } else {
      positions[column] = at;
      taken.add(at);
    }
  }
  return { positions, doubts };
}

/** What may stand in a header over plain amounts, as in "Est. bill amount due". */
const AROUND_AMOUNT = ['amount', 'name', 'dueDate', 'next', 'varies', 'paid', 'each'] as const;

/** With a word that is not known, as in "Balance", "Total owed" or "Amount to save", the figures may be no payment's. */
function mayBeOtherMoney(header: string, words: Vocabulary): boolean {
  if (words.wholeFit(header, 'amount') || cycleInHeader(header, words)) return false;
  const isKnown = (word: string): boolean =>
    AROUND_AMOUNT.some((term) => words.fit(word, term)) ||
    currenciesOf(word).length > 0 ||
    /^cents?$/.test(word);
  return !wordsOfHeader(header).every(isKnown);
}

/** In a list of bills, the columns whose best match could well mean something else. */
function unsureMatches(
  positions: Positions,
  file: FileColumn[],
  rivalsOf: (column: Matchable) => number[],
  words: Vocabulary,
): Matchable[] {
  const headerOf = (column: Column): string => file[positions[column] ?? -1]?.header ?? '';
  const cellsAt = (at = -1): string[] => file[at]?.cells ?? [];
  const othersFor = (column: Matchable): number[] =>
    rivalsOf(column).filter((at) => at !== positions[column]);
  const hasTwins = (at?: number): boolean => new Set(cellsAt(at)).size < cellsAt(at).length;
  const holdsDays = (at: number): boolean => cellsAt(at).every((cell) => readDaysOfMonth(cell, words));
  const amount = headerOf('amount');
  // Beside a column of repeats, "Monthly cost" may be a yearly price divided by twelve.
  const isWorkedOut = 'repeat_unit' in positions && cycleInHeader(amount, words);

  const signs: [Matchable, unknown][] = [
    // Under "Item" or "Description", the same few words on every row are more likely a group than names.
    [
      'name',
      words.wholeFit(headerOf('name'), 'name') < FIT.whole &&
        hasTwins(positions.name) &&
        !rivalsOf('name').every(hasTwins),
    ],
    // "24 months" under "Term" or "Period" may be how long the bill lasts.
    [
      'repeat_unit',
      words.wholeFit(headerOf('repeat_unit'), 'repeat') < FIT.whole &&
        cellsAt(positions.repeat_unit).some((cell) => /^\d+ ?[^\dx×/]+$/.test(cell)),
    ],
    // Beside days of the month, a "Renewal date" may be the contract's.
    [
      'first_due_date',
      words.fit(headerOf('first_due_date'), 'renewal') && othersFor('first_due_date').some(holdsDays),
    ],
    ['amount', (isWorkedOut || !words.wholeFit(amount, 'amount')) && rivalsOf('amount').length > 1],
    ['amount', mayBeOtherMoney(amount, words)],
    // Such as "Autopay available".
    ['autopay', 'autopay' in positions && !words.wholeFit(headerOf('autopay'), 'autopay')],
  ];
  return signs.flatMap(([column, isFound]) => (isFound ? column : []));
}

/** Adds the doubts that no tie shows. */
function addDoubts(
  { positions, doubts }: Assignment,
  file: FileColumn[],
  kind: ListKind,
  words: Vocabulary,
): void {
  const candidates = (column: Matchable): number[] =>
    file.flatMap((own, at) => (couldBe(column, own, words) ? at : []));
  const headerOf = (column: Column): string => file[positions[column] ?? -1]?.header ?? '';
  const doubt = (column: Matchable, among = candidates(column)): unknown =>
    among.length > 0 && !doubts.has(column) && doubts.set(column, among);

  const [name] = REQUIRED[kind];
  const isFree = (at: number): boolean => !Object.values(positions).includes(at);
  // "Account" may hold names, but no figure under it is an amount or a date.
  const isAside = (at: number): boolean => words.wholeFit(file[at]?.header ?? '', 'identifier') > 0;
  const rivalsOf = (column: Matchable): number[] =>
    candidates(column).filter(
      (at) => (isFree(at) && (column === name || !isAside(at))) || at === positions[column],
    );

  // As a list's only date, "Fecha de pago" is when to pay.
  if (
    kind === 'bills' &&
    isMissing('first_due_date', positions) &&
    words.fit(headerOf('paid_date'), 'dueDate')
  ) {
    positions.first_due_date = positions.paid_date;
    delete positions.paid_date;
  }

  for (const column of REQUIRED[kind])
    if (isMissing(column, positions)) doubt(column, column === name ? candidates(name) : rivalsOf(column));
  const fit = words.wholeFit(headerOf(name), 'name');
  // Text that is merely left over, such as "Account", is taken for the name only where a name would stand.
  if (name in positions && fit === FIT.none && candidates(name)[0] !== positions[name]) doubt(name);
  if (kind === 'bills')
    for (const column of unsureMatches(positions, file, rivalsOf, words)) doubt(column, rivalsOf(column));
}

/** Gives each column of a list to what its header and its values fit best. */
export function proposeColumns(table: Table, kind: ListKind, words: Vocabulary): Proposal {
  const file = sampleColumns(table);
  const matchable: readonly Column[] = MATCHABLE[kind];
  const others = OWN_LAYOUTS[kind].established.filter(
    (column) => column !== 'next_due_date' && !matchable.includes(column),
  );
  const proposal = assign(file, rankMatches(file, kind, words), namedPositions(table, others));

  addDoubts(proposal, file, kind, words);
  const { positions } = proposal;
  const isSettled = (column: Matchable, { header }: FileColumn): boolean =>
    // With a sure due date, "Start date" and the like add nothing, unless instalments are counted from them.
    RULED_BY_DUE_DATE.includes(column) &&
    words.wholeFit(header, 'dueDate') === FIT.likely &&
    !words.fit(header, 'paidDate') &&
    !('instalments' in positions) &&
    words.wholeFit(file[positions.first_due_date ?? -1]?.header ?? '', 'dueDate') === FIT.whole;
  const meaningsAt = (at: number): Matchable[] => {
    const own = file[at];
    return own ? possibleMeanings(own, kind, words).filter((column) => !isSettled(column, own)) : [];
  };
  return { ...proposal, meaningsAt };
}
