import { OWN_LAYOUTS, type Column, type Positions } from './columns';
import {
  couldBe,
  MATCHABLE,
  SCORE,
  scoreOf,
  type FileColumn,
  type ListKind,
  type Matchable,
} from './columnScores';
import { cycleInHeader } from './repeatSpellings';
import { cellsIn, namedPositions, type Table } from './table';
import { FIT, toWord, type Vocabulary } from './vocabulary';

export interface Proposal {
  positions: Positions;
  /** For a column that the file leaves in doubt, the positions that it could have. */
  doubts: Map<Matchable, number[]>;
}

export const REQUIRED = {
  bills: ['name', 'amount', 'first_due_date'],
  payments: ['bill_name', 'due_date', 'paid_date'],
} as const;

export const isMissing = (column: Column, positions: Positions): boolean =>
  !(column in positions) && !(column === 'bill_name' && 'bill_id' in positions);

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
  // A payment is of "Amount paid", where a bill is of "Amount due".
  const weightOf = (column: Matchable, { header }: FileColumn): number =>
    kind === 'payments' && column === 'amount' && words.fit(header, 'paid') ? 2 : 1;
  // Among equals the name goes last, since any text could be one.
  const isName = ({ column }: Match): number => Number(column === REQUIRED[kind][0]);
  return MATCHABLE[kind]
    .flatMap((column) =>
      file.map((own, at) => ({ column, at, score: scoreOf(column, own, words) * weightOf(column, own) })),
    )
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || isName(a) - isName(b));
}

function assign(file: FileColumn[], matches: Match[], positions: Positions): Proposal {
  const taken = new Set(Object.values(positions));
  const doubts: Proposal['doubts'] = new Map();
  for (const { column, at, score } of matches) {
    if (taken.has(at) || column in positions || doubts.has(column)) continue;
    // A header that names the column, over cells that cannot be read, rivals a match that is less than sure.
    const isRival = (other: Match): boolean =>
      other.score === score ||
      (other.score === SCORE.headerAlone && score < FIT.whole && column !== 'repeat_unit');
    const differs = (other: Match): boolean =>
      String(file[other.at]?.allValues()) !== String(file[at]?.allValues());
    const rivals = ASKED_ABOUT.includes(column)
      ? matches.filter(
          (other) => other.column === column && isRival(other) && !taken.has(other.at) && differs(other),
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

/** Adds the doubts that no tie shows. */
function addDoubts(
  { positions, doubts }: Proposal,
  file: FileColumn[],
  kind: ListKind,
  words: Vocabulary,
): void {
  const candidates = (column: Matchable): number[] =>
    file.flatMap((own, at) => (couldBe(column, own, words) ? at : []));
  const headerOf = (column: Column): string => file[positions[column] ?? -1]?.header ?? '';
  const doubt = (column: Matchable, among = candidates(column)): unknown =>
    among.length > 0 && !doubts.has(column) && doubts.set(column, among);

  for (const column of REQUIRED[kind]) if (isMissing(column, positions)) doubt(column);
  // Text that is merely left over, such as "Account", is taken for the name only where a name would stand.
  const [name] = REQUIRED[kind];
  if (name in positions && !words.wholeFit(headerOf(name), 'name') && candidates(name)[0] !== positions[name])
    doubt(name);
  if (kind === 'payments') return;
  // Beside a column of repeats, "Monthly cost" may be a yearly price divided by twelve.
  if ('repeat_unit' in positions && cycleInHeader(headerOf('amount'), words)) doubt('amount');
  if ('repeat_unit' in positions) return;
  // Some repeats in an unused column, or mostly repeats in one such as the notes.
  const mayBeRepeat = (at: number): boolean =>
    !Object.values(positions).includes(at) ||
    (at !== positions.name && file[at] !== undefined && scoreOf('repeat_unit', file[at], words) > 0);
  doubt('repeat_unit', candidates('repeat_unit').filter(mayBeRepeat));
}

/** Gives each column of a list to what its header and its values fit best. */
export function proposeColumns(table: Table, kind: ListKind, words: Vocabulary): Proposal {
  const file = sampleColumns(table);
  const matchable: readonly Column[] = MATCHABLE[kind];
  const others = OWN_LAYOUTS[kind].established.filter(
    (column) => column !== 'next_due_date' && !matchable.includes(column),
  );
  const proposal = assign(file, rankMatches(file, kind, words), namedPositions(table, others));

  // "Frequency: 12" with no unit beside it could be months, days or times a year, so it is read as a repeat.
  const { positions } = proposal;
  const count = positions.repeat_every;
  if (
    !('repeat_unit' in positions) &&
    count !== undefined &&
    toWord(file[count]?.header ?? '') !== 'repeatevery'
  ) {
    positions.repeat_unit = count;
    delete positions.repeat_every;
  }
  addDoubts(proposal, file, kind, words);
  return proposal;
}
