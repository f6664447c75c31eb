import { ImportError } from '../csv/importError';
import { OWN_LAYOUTS, type Column, type FileKind, type Positions } from './columns';
import { MATCHABLE, type ListKind } from './columnScores';
import { REQUIRED, type Proposal } from './proposeColumns';
import { columnKey, NO_COLUMN, type Answers, type Questions } from './questions';
import { namedPositions, type Table } from './table';
import { toWord } from './vocabulary';

/** What a table is taken to hold, and where. */
export interface Layout {
  /** Of the table, among those chosen. */
  index: number;
  table: Table;
  kind: FileKind;
  positions: Positions;
}

export function ownLayout(table: Table, index: number, kind: FileKind): Layout {
  const positions = namedPositions(table, OWN_LAYOUTS[kind].headers);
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
    const canBeNone = !REQUIRED[kind].some((required) => required === column);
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
