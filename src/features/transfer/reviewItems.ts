import { placeOf, type Place } from '@/components/list/place';
import type { Bill } from '@/domain/bills/bill';
import type { ImportProblem } from '@/domain/csv/importError';
import type { ImportPlan } from '@/domain/importing/planImport';
import type { LeftOutRow } from '@/domain/listImport/ListReading';
import type { Layout } from '@/domain/listImport/matchColumns';
import type { Question } from '@/domain/listImport/questions';

type Section = 'problems' | 'bills' | 'leftOut' | 'columns';

export type ReviewItem = { key: string } & (
  | { kind: 'heading'; section: Section; count?: number }
  | { kind: 'question'; question: Question }
  | { kind: 'problem'; problem: ImportProblem; place: Place }
  | { kind: 'bill'; bill: Bill; place: Place }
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

/** What needs the person comes first. With the app's own files there is nothing at all. */
export function reviewItems({ questions, problems, listed, leftOut, layouts }: ImportPlan): ReviewItem[] {
  return [
    ...questions.map((question): ReviewItem => ({
      key: `question-${question.key}`,
      kind: 'question',
      question,
    })),
    ...section('problems', problems, (problem, key, place) => ({ key, kind: 'problem', problem, place })),
    ...section('bills', listed, (bill, key, place) => ({ key, kind: 'bill', bill, place })),
    ...section('leftOut', leftOut, (row, key, place) => ({ key, kind: 'leftOut', row, place })),
    ...section('columns', layouts, (file, key) => ({ key, kind: 'columns', file })),
  ];
}
