import { COLUMNS, type Column, type FileKind, type Positions } from './columns';
import {
  couldBe,
  MATCHABLE,
  SCORE,
  scoreOf,
  type FileColumn,
  type ListKind,
  type Matchable,
} from './columnScores';
import { ImportError } from './importError';
import { columnKey, NO_COLUMN, type Answers, type Questions } from './questions';
import { cycleInHeader } from './repeatSpellings';
import { isFilled } from './sourceRows';
import type { Table } from './table';
import { toWord, type Vocabulary } from './vocabulary';

/** What a table is taken to hold, and where. */
export interface Layout {
  /** Of the table, among those chosen. */
  index: number;
  table: Table;
  kind: FileKind;
  positions: Positions;
}

export const REQUIRED: Record<ListKind, Matchable[]> = {
  bills: ['name', 'amount', 'first_due_date'],
  payments: ['bill_name', 'due_date', 'paid_date'],
};

const ROWS_SAMPLED = 200;
/** A wrong guess at one of these changes what is owed, so a tie is put to the person. */
const ASKED_ABOUT: Column[] = [...REQUIRED.bills, ...REQUIRED.payments, 'repeat_unit', 'currency'];

/** The export's columns that a header names outright. */
export function namedPositions({ headers }: Table, columns: readonly Column[]): Positions {
  const words = headers.map(toWord);
  return Object.fromEntries(
    columns.map((column) => [column, words.indexOf(toWord(column))] as const).filter(([, at]) => at >= 0),
  );
}

export function ownLayout(table: Table, index: number, kind: FileKind): Layout {
  const positions = namedPositions(table, COLUMNS[kind]);
  const words = table.headers.map(toWord);
  const repeated = Object.values(positions).find((at) => words.lastIndexOf(words[at] ?? '') !== at);
  if (repeated !== undefined)
    throw new ImportError({
      file: table.file,
      column: table.headers[repeated],
      cause: { is: 'repeatedColumn' },
    });
  return { index, table, kind, positions };
}

export interface Proposal {
  positions: Positions;
  /** For a column that the file leaves in doubt, the positions that it could have. */
  doubts: [Matchable, number[]][];
}

function sampleColumns({ headers, rows }: Table): FileColumn[] {
  // A title for a group of rows, or a total, says little of the columns.
  const sample = rows
    .slice(0, ROWS_SAMPLED)
    .filter(({ cells }) => cells.filter(isFilled).length >= Math.min(3, rows.length));
  return headers.map((header, at) => ({
    header,
    cells: (sample.length > 0 ? sample : rows.slice(0, ROWS_SAMPLED))
      .map(({ cells }) => cells[at]?.trim() ?? '')
      .filter(Boolean),
  }));
}

/** Gives each column of the file to what it fits best, the surest matches first. */
export function proposeColumns(table: Table, kind: ListKind, words: Vocabulary): Proposal {
  const file = sampleColumns(table);
  const wanted: readonly Matchable[] = MATCHABLE[kind];
  const positions = namedPositions(
    table,
    COLUMNS[kind].filter((column) => column !== 'next_due_date' && !wanted.some((other) => other === column)),
  );
  const taken = new Set(Object.values(positions));
  const doubts = new Map<Matchable, number[]>();
  // Among equals the repeat and the currency go first, since any text could be a name.
  const lastIfName = (column: Matchable): number => Number(column === REQUIRED[kind][0]);
  // A payment is of "Amount paid", where a bill is of "Amount due".
  const weightOf = (column: Matchable, { header }: FileColumn): number =>
    kind === 'payments' && column === 'amount' && words.fit(header, 'paid') ? 2 : 1;
  const scores = wanted
    .flatMap((column) =>
      file.map((own, at) => ({ column, at, score: scoreOf(column, own, words) * weightOf(column, own) })),
    )
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || lastIfName(a.column) - lastIfName(b.column));

  for (const { column, at, score } of scores) {
    if (taken.has(at) || column in positions || doubts.has(column)) continue;
    const differs = (other: number): boolean =>
      other === at || file[other]?.cells.join() !== file[at]?.cells.join();
    // A header that names the column, over cells that cannot be read, still rivals a guess from values alone.
    const isRival = (other: (typeof scores)[number]): boolean =>
      other.score === score || (score === SCORE.valuesAlone && column !== 'repeat_unit');
    const rivals = scores.filter(
      (other) => other.column === column && isRival(other) && !taken.has(other.at) && differs(other.at),
    );
    if (rivals.length > 1 && ASKED_ABOUT.includes(column)) {
      doubts.set(
        column,
        rivals.map((rival) => rival.at),
      );
    } else {
      positions[column] = at;
      taken.add(at);
    }
  }

  const [unit, count] = [positions.repeat_unit, positions.repeat_every];
  // "Frequency: 12" with no unit beside it could be months, days or times a year, so it is read as a repeat.
  if (
    unit === undefined &&
    count !== undefined &&
    toWord(file[count]?.header ?? '') !== toWord('repeat_every')
  ) {
    positions.repeat_unit = count;
    delete positions.repeat_every;
  }
  const candidates = (column: Matchable): number[] =>
    file.flatMap((own, at) => (couldBe(column, own, words) ? at : []));
  // Beside a column of repeats, "Monthly cost" may be a yearly price divided by twelve.
  if (unit !== undefined && cycleInHeader(file[positions.amount ?? -1]?.header ?? '', words))
    doubts.set('amount', candidates('amount'));
  for (const column of REQUIRED[kind]) {
    const isFound =
      column in positions || doubts.has(column) || (column === 'bill_name' && 'bill_id' in positions);
    if (!isFound && candidates(column).length > 0) doubts.set(column, candidates(column));
  }
  if (kind === 'bills' && !('repeat_unit' in positions) && !doubts.has('repeat_unit')) {
    const partly = candidates('repeat_unit').filter((at) => !taken.has(at));
    if (partly.length > 0) doubts.set('repeat_unit', partly);
  }
  return { positions, doubts: [...doubts] };
}

function place(positions: Positions, column: Column, answer: string): Positions {
  const others = Object.entries(positions).filter(([other, at]) => other !== column && String(at) !== answer);
  return Object.fromEntries(answer === NO_COLUMN ? others : [...others, [column, Number(answer)]]);
}

/** The proposal, as the person has changed it. */
export function listLayout(
  table: Table,
  index: number,
  kind: ListKind,
  proposal: Proposal,
  questions: Questions,
): Layout {
  let { positions } = proposal;
  for (const [column, candidates] of proposal.doubts) {
    const key = columnKey(index, kind, column);
    const given = questions.answers[key];
    const canBeNone = !REQUIRED[kind].includes(column);
    const options = new Set([
      ...candidates.map(String),
      ...(canBeNone ? [NO_COLUMN] : []),
      ...(given ? [given] : []),
    ]);
    positions = place(
      positions,
      column,
      questions.ask(key, { topic: 'column', table, column }, [...options]),
    );
  }
  for (const column of MATCHABLE[kind]) {
    const answer = questions.answers[columnKey(index, kind, column)];
    if (answer !== undefined) positions = place(positions, column, answer);
  }
  return { index, table, kind, positions };
}

export const columnAt = ({ positions }: Layout, position: number): Column | undefined =>
  (Object.keys(positions) as Column[]).find((column) => positions[column] === position);

/** The answers after the person has given a column of the file another meaning, or none. */
export function withMatch(
  answers: Answers,
  layout: Layout,
  position: number,
  column: Column | undefined,
): Answers {
  const keyOf = (name: Column): string => columnKey(layout.index, layout.kind, name);
  const before = columnAt(layout, position);
  return {
    ...answers,
    ...(before && { [keyOf(before)]: NO_COLUMN }),
    ...(column && { [keyOf(column)]: String(position) }),
  };
}
