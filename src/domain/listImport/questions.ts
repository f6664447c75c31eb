import type { Day } from '../calendar/day';
import type { Column, FileKind } from './columns';
import type { Matchable } from './columnScores';
import type { Table } from './table';

/** What the person has said about the files, by the key of each question. */
export type Answers = Readonly<Record<string, string>>;

/** The answer that leaves a column unmatched. Any other is a position in the file. */
export const NO_COLUMN = 'none';

export const columnKey = (table: number, kind: FileKind, column: Column): string =>
  `${table}-${kind}-${column}`;
export const kindKey = (table: number): string => `${table}-kind`;

type Subject =
  | { topic: 'column'; table: Table; column: Matchable }
  | { topic: 'dateOrder'; example: string; days: Day[] }
  | { topic: 'sameBill'; name: string }
  | { topic: 'currency'; sign: string }
  | { topic: 'negative' | 'paidAhead' }
  | { topic: 'pastDates'; count: number };

export type Question = Subject & {
  key: string;
  options: readonly string[];
  /** Nothing is imported while a question has none. */
  answer?: string;
};

/** Collects what the files leave in doubt. */
export class Questions {
  private readonly asked = new Map<string, Question>();

  constructor(readonly answers: Answers) {}

  /** Until the person answers, reading goes on with the first option, so that every question shows at once. */
  ask<Option extends string>(
    key: string,
    subject: Subject,
    options: readonly Option[],
    preset?: Option,
  ): Option {
    const answer = options.find((option) => option === this.answers[key]) ?? preset;
    if (!this.asked.has(key)) this.asked.set(key, { ...subject, key, options, answer });
    return answer ?? (options[0] as Option);
  }

  list(): Question[] {
    return [...this.asked.values()];
  }
}
