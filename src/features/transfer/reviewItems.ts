import { placeOf, type Place } from '@/components/list/place';
import type { Bill } from '@/domain/bills/bill';
import type { ImportProblem } from '@/domain/csv/importError';
import type { ImportPlan } from '@/domain/importing/planImport';
import type { LeftOutRow } from '@/domain/listImport/ListReading';
import type { Layout } from '@/domain/listImport/matchColumns';
import type { Question } from '@/domain/listImport/questions';
import type { Correctable } from '@/domain/listImport/row';
import type { Difference } from '@/domain/restore/planRestore';

type Section = 'differences' | 'problems' | 'bills' | 'leftOut' | 'columns';

export type ReviewItem = { key: string } & (
  | { kind: 'heading'; section: Section; count?: number }
  | { kind: 'question'; question: Question }
  | { kind: 'takeAll'; keys: string[] }
  | { kind: 'difference'; difference: Difference }
  | { kind: 'problem'; problem: ImportProblem; cells?: Correctable; place: Place }
  | { kind: 'bill'; bill: Bill; cells?: Correctable; place: Place }
  | { kind: 'leftOut'; row: LeftOutRow; place: Place }
  | { kind: 'columns'; file: Layout }
);

function section<Entry>(
  name: Section,
  entries: readonly Entry[],
  itemOf: (entry: Entry, key: string, place: Place) => ReviewItem,
): ReviewItem[] {
  if (entries.length === 0) return [];
  const heading: ReviewItem = {
    key: name,
    kind: 'heading',
    section: name,
    count: name === 'columns' ? undefined : entries.length,
  };
  return [
    heading,
    ...entries.map((entry, index) => itemOf(entry, `${name}-${index}`, placeOf(index, entries.length))),
  ];
}

function differenceItems(differences: Difference[]): ReviewItem[] {
  // Those that start with no choice come first, and stay there once they have one.
  const ordered = [...differences].sort((a, b) => Number(b.needsChoice) - Number(a.needsChoice));
  const [heading, ...cards] = section('differences', ordered, (difference) => ({
    key: difference.key,
    kind: 'difference',
    difference,
  }));
  const keys = differences.map(({ key }) => key);
  return heading ? [heading, { key: 'takeAll', kind: 'takeAll', keys }, ...cards] : [];
}

/** What needs the person comes first. With the app's own files there is often nothing at all. */
export function reviewItems(plan: ImportPlan): ReviewItem[] {
  const { questions, differences, problems, listed, leftOut, layouts, correctable } = plan;
  return [
    ...[...questions]
      .sort((a, b) => Number(a.isAssumed) - Number(b.isAssumed))
      .map((question): ReviewItem => ({ key: `question-${question.key}`, kind: 'question', question })),
    ...differenceItems(differences),
    // A row's key follows it, so that its open fields never pass to its neighbour.
    ...section('problems', problems, (problem, key, place) => {
      const cells = correctable.get(problem);
      return { key: cells ? `problem-${cells.key}` : key, kind: 'problem', problem, cells, place };
    }),
    ...section('bills', listed, (bill, _, place) => {
      return { key: `bill-${bill.id}`, kind: 'bill', bill, cells: correctable.get(bill), place };
    }),
    ...section('leftOut', leftOut, (row, key, place) => ({ key, kind: 'leftOut', row, place })),
    ...section('columns', layouts, (file, key) => ({ key, kind: 'columns', file })),
  ];
}
