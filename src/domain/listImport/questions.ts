import type { BillRecord } from '../bills/bill';
import type { Day } from '../calendar/day';
import type { Matchable } from './columnScores';
import type { Table } from './table';

/** What the person has said about the files, by the key of each question. The latest comes last. */
export type Answers = Readonly<Record<string, string>>;

export function withAnswer(answers: Answers, key: string, answer: string): Answers {
  const { [key]: _, ...others } = answers;
  return { ...others, [key]: answer };
}

/** The answer that leaves a column unused, or gives a heading no meaning. */
export const NONE = 'none';

/** How a question quotes a cell with nothing in it. */
export const EMPTY_CELL = '—';

export const kindKey = (table: number): string => `${table}-kind`;

export type Subject =
  | { topic: 'column'; table: Table; column: Matchable }
  | { topic: 'unused'; table: Table; position: number }
  | { topic: 'dateOrder'; example: string; days: ReadonlyMap<string, Day> }
  | { topic: 'eachPayment'; word: string; currency: string }
  /** With no word, the rows do not say. */
  | { topic: 'repeat' | 'currency'; word?: string }
  | { topic: 'word'; word: string; header: string }
  | { topic: 'unit' | 'heading' | 'scale'; word: string }
  | { topic: 'update'; stored: BillRecord }
  | { topic: 'negative' | 'paidAhead' | 'passed' | 'sameBill' | 'short' }
  | { topic: 'pastDates'; count: number };

export type Question = Subject & {
  key: string;
  options: readonly string[];
  /** Nothing is imported while a question has none. */
  answer?: string;
  /** It came answered with what the app assumes, and importing confirms that. */
  isAssumed: boolean;
  /** It also takes an answer in the person's own words. */
  takesText: boolean;
  /** The bills that it is about. */
  names: Set<string>;
};

export interface Asking {
  /** The bill that the question is about this time. */
  name?: string;
  assumesFirst?: boolean;
  /** Makes an answer out of what the person has typed, if that is one. */
  readText?: (text: string) => string | undefined;
}

/** Collects what the files leave in doubt. Each key is asked once, however many rows raise it. */
export class Questions {
  private readonly asked = new Map<string, Question>();

  constructor(readonly answers: Answers) {}

  /** Until the person answers, reading goes on with the first option, so that every question shows at once. */
  ask<Option extends string>(
    key: string,
    subject: Subject,
    options: readonly Option[],
    { name, assumesFirst = false, readText }: Asking = {},
  ): Option {
    let question = this.asked.get(key);
    if (!question) {
      const given = this.answers[key];
      const assumed = assumesFirst ? options[0] : undefined;
      question = {
        ...subject,
        key,
        options,
        answer:
          given === undefined ? assumed : (options.find((option) => option === given) ?? readText?.(given)),
        isAssumed: assumesFirst,
        takesText: readText !== undefined,
        names: new Set(),
      };
      this.asked.set(key, question);
    }
    if (name) question.names.add(name);
    return (question.answer ?? question.options[0]) as Option;
  }

  list(): Question[] {
    return [...this.asked.values()];
  }
}
