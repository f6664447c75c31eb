import { CATEGORIES } from '../bills/categories';
import { MAX_CELL_LENGTH } from '../csv/limits';
import { memoize } from '../shared/memoize';
import { toPlainDigits } from '../text/digits';
import { foldForSearch } from '../text/text';

/** What a header or a cell can be found to mean. */
export type Term =
  | 'name'
  | 'amount'
  | 'dueDate'
  | 'next'
  | 'currency'
  | 'repeat'
  | 'category'
  | 'notes'
  | 'status'
  | 'type'
  | 'autopay'
  | 'method'
  | 'varies'
  | 'paidDate'
  | 'endsOn'
  | 'instalments'
  | 'ending'
  | 'renewal'
  | 'starting'
  | 'except'
  | 'season'
  | 'identifier'
  | 'noticePeriod'
  | 'reminders'
  | 'yes'
  | 'no'
  | 'active'
  | 'paused'
  | 'finished'
  | 'paid'
  | 'unpaid'
  | 'overdue'
  | 'skipped'
  | 'income'
  | 'credit'
  | 'total'
  | 'each'
  | 'once'
  | 'day'
  | 'week'
  | 'fortnight'
  | 'twiceMonthly'
  | 'month'
  | 'twoDays'
  | 'twoMonths'
  | 'twoYears'
  | 'quarter'
  | 'halfYear'
  | 'year'
  | 'lastDay'
  | 'aroundDay';

export interface WordLists {
  /** For each language, a term's words between commas. Those after a semicolon are looser matches. */
  wordsFor: (term: Term) => string[];
  categoryNames: () => Map<number, string[]>;
  /** Every language's words for numbers, with what each is worth. */
  numberWords: () => (readonly [word: string, worth: number])[];
}

/** How well a header fits a term. */
export const FIT = { whole: 4, likely: 3, loose: 2, none: 0 };

const IN_BRACKETS = /[([（［].*/s;

const fold = (text: string): string => toPlainDigits(foldForSearch(text.slice(0, MAX_CELL_LENGTH)));

/** "First Due Date", "first_due_date" and "firstDueDate" are one word. */
export const toWord = memoize((text: string): string => fold(text).replace(/[\s_\-.:*?/'()]/g, ''));

const spaced = memoize(
  (text: string): string =>
    ` ${fold(text.replace(/([a-z])([A-Z])/g, '$1 $2'))
      .replace(/[\s!-/:-@[-`]+/g, ' ')
      .trim()} `,
);

/** Those before any bracket, and of three letters or more. */
export const wordsOfHeader = (header: string): string[] =>
  spaced(header.replace(IN_BRACKETS, '')).match(/\S{3,}|[\u3040-\u9fff]+/g) ?? [];

/** German joins its words, and Chinese and Japanese put no space between theirs. */
const isFoundInsideWords = (word: string): boolean => word.length >= 6 || /[\u3040-\u9fff]{2}/.test(word);

/** The words of all ten languages at once, so that a file reads the same whatever language the app is in. */
export class Vocabulary {
  constructor(private readonly lists: WordLists) {}

  private readonly entriesOf = memoize((term: Term) =>
    this.lists.wordsFor(term).flatMap((list) =>
      list.split(';').flatMap((words, tier) =>
        words.split(',').map((word) => ({
          word: toWord(word),
          part: isFoundInsideWords(word.trim()) ? spaced(word).trim() : spaced(word),
          isSure: tier === 0,
        })),
      ),
    ),
  );

  readonly wordsOf = memoize((term: Term) => new Set(this.entriesOf(term).map(({ word }) => word)));

  private categories?: Map<string, number>;

  /** The first of the terms that the whole text means. */
  meaningOf<Known extends Term>(text: string, terms: readonly Known[]): Known | undefined {
    const word = toWord(text);
    return terms.find((term) => this.wordsOf(term).has(word));
  }

  /** The same, without the looser words. */
  sureMeaningOf<Known extends Term>(text: string, terms: readonly Known[]): Known | undefined {
    const term = this.meaningOf(text, terms);
    const word = toWord(text);
    return term && this.entriesOf(term).some((entry) => entry.isSure && entry.word === word)
      ? term
      : undefined;
  }

  means(text: string, term: Term): boolean {
    return this.meaningOf(text, [term]) !== undefined;
  }

  /** Counts a header that is one of the term's words, but for anything in brackets. */
  wholeFit(header: string, term: Term): number {
    const word = toWord(header.replace(IN_BRACKETS, ''));
    const entries = this.entriesOf(term).filter((entry) => entry.word === word);
    if (entries.length === 0) return FIT.none;
    return entries.some(({ isSure }) => isSure) ? FIT.whole : FIT.likely;
  }

  /** Also counts a header that has one of the words in it. */
  fit(header: string, term: Term): number {
    return this.fitOf(term)(header);
  }

  /** Without its number, "残り6回" or "(10x)" is words that can be looked up. */
  mentions(text: string, term: Term): boolean {
    return this.fit(text.replace(/\d+/g, ' '), term) > 0;
  }

  // Every row asks about the same headers.
  private readonly fitOf = memoize((term: Term) =>
    memoize((header: string): number => {
      const words = spaced(header);
      const entries = this.entriesOf(term).filter(({ part }) => words.includes(part));
      const inPart = entries.some(({ isSure }) => isSure) ? FIT.likely : FIT.loose;
      return this.wholeFit(header, term) || (entries.length > 0 ? inPart : FIT.none);
    }),
  );

  /** The thousands or millions that a header names after a bracket or "in", as "Amount (k)" and 金额(万元) do. */
  readonly scalesIn = memoize((header: string): number[] => {
    const [, unit] = /(?:[([]| (?:in|en|em|в) )(.*)/.exec(fold(header)) ?? [];
    if (unit === undefined) return [];
    // In "Cost (p/m)", the m is a month.
    const parts = unit.replace(/\/.*/, '').split(/[\s!-/:-@[-`€£¥₹]+/);
    const isNamed = (word: string): boolean =>
      /[\u4e00-\u9fff]/.test(word)
        ? unit.includes(word)
        : parts.some((part) => (word.length < 3 ? part === word : part.startsWith(word)));
    const named = [...this.lists.numberWords(), ['000', 1000] as const].filter(
      ([word, worth]) => worth >= 1000 && isNamed(fold(word)),
    );
    return [...new Set(named.map(([, worth]) => worth))];
  });

  /** By its key, its number or its name. */
  categoryOf(text: string): number | undefined {
    const exported = CATEGORIES.find(({ id, key }) => text === key || text === String(id));
    if (exported) return exported.id;
    this.categories ??= new Map(
      [...this.lists.categoryNames()].flatMap(([id, names]) =>
        names.map((name) => [toWord(name), id] as const),
      ),
    );
    return this.categories.get(toWord(text));
  }
}
