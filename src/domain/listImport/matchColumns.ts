import { ImportError } from '../csv/importError';
import { OWN_LAYOUTS, type Column, type FileKind, type Positions } from './columns';
import type { ListKind } from './columnScores';
import { REQUIRED, type Proposal } from './proposeColumns';
import { NONE, withAnswer, type Answers, type Questions } from './questions';
import { namedPositions, type Table } from './table';
import { toWord } from './vocabulary';

/** What a table is taken to hold, and where. */
export interface Layout {
  /** Of the table, among those chosen. */
  index: number;
  table: Table;
  kind: FileKind;
  positions: Positions;
  /** The columns of a list that are neither used nor asked about. */
  spare: number[];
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
  return { index, table, kind, positions, spare: [] };
}

/** An answer is keyed by a meaning and gives a position, or is keyed by a position and gives a meaning. */
const answerKey = ({ index, kind }: Pick<Layout, 'index' | 'kind'>, about: Column | number): string =>
  `${index}-${kind}-${about}`;

function place(positions: Positions, column: string, position: string): Positions {
  const others = Object.entries(positions).filter(
    ([other, at]) => other !== column && String(at) !== position,
  );
  return Object.fromEntries(
    column === NONE || position === NONE ? others : [...others, [column, Number(position)]],
  );
}

/** The proposal, as the person has changed it. */
export function listLayout(
  table: Table,
  index: number,
  kind: ListKind,
  proposal: Proposal,
  questions: Questions,
): Layout {
  const keyOf = (about: Column | number): string => answerKey({ index, kind }, about);
  let { positions } = proposal;
  const seen = new Set([...Object.values(positions), ...[...proposal.doubts.values()].flat()]);
  /** For a column that the person did not choose, what it is then not. */
  const ruledOut = new Map<number, Column[]>();
  for (const [column, candidates] of proposal.doubts) {
    const canBeNone = !REQUIRED[kind].some((required) => required === column);
    const options = [...candidates.map(String), ...(canBeNone ? [NONE] : [])];
    positions = place(
      positions,
      column,
      questions.ask(keyOf(column), { topic: 'column', table, column }, options),
    );
    if (keyOf(column) in questions.answers)
      for (const at of candidates) ruledOut.set(at, column === 'amount' ? [column, 'amount_paid'] : [column]);
  }
  for (const at of ruledOut.keys()) if (!Object.values(positions).includes(at)) seen.delete(at);

  const spare: number[] = [];
  table.headers.forEach((_, position) => {
    if (seen.has(position)) return;
    const meanings = proposal.meaningsAt(position).filter((each) => !ruledOut.get(position)?.includes(each));
    const given = questions.answers[keyOf(position)];
    const options = [...new Set([NONE, ...meanings, ...(given ? [given] : [])])];
    if (meanings.length > 0) questions.ask(keyOf(position), { topic: 'unused', table, position }, options);
    else if (!given) spare.push(position);
  });

  // Answers can contradict each other, so they apply in the order in which they were given.
  for (const [key, answer] of Object.entries(questions.answers)) {
    const about = key.startsWith(`${index}-${kind}-`) ? key.split('-')[2] : undefined;
    if (about)
      positions = /^\d/.test(about) ? place(positions, answer, about) : place(positions, about, answer);
  }
  return { index, table, kind, positions, spare };
}

export const columnAt = ({ positions }: Layout, position: number): Column | undefined =>
  (Object.keys(positions) as Column[]).find((column) => positions[column] === position);

/** The answers after the person has given a column of the file another meaning, or none. */
export const withMatch = (answers: Answers, layout: Layout, position: number, column?: Column): Answers =>
  withAnswer(answers, answerKey(layout, position), column ?? NONE);
