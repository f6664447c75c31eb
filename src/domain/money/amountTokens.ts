import { foldForSearch } from '../text/text';

/** The words that may stand in an amount of one currency, in one language. */
export interface AmountWords {
  /** Its signs, code and names. */
  currency: readonly string[];
  /** Names of its minor unit: "cents". */
  coin: readonly string[];
  /** With what each is worth: 1000 for "k", 0.1 for 角, 3 for 三. */
  numbers: readonly (readonly [word: string, worth: number])[];
  /** "and", between two parts of an amount. */
  joiners: readonly string[];
  /** What adds nothing at either end: "only". */
  fillers: readonly string[];
}

export type Token =
  | { kind: 'figure'; text: string }
  | { kind: 'scale'; power: number; word: string }
  /** `isAlsoScale`: K is both the kyat's sign and a thousand. */
  | { kind: 'currency'; isAlsoScale: boolean }
  | { kind: 'coin' | 'joiner' | 'filler' };

export interface Vocabulary {
  /** Folded, the longest first. */
  words: [string, Token][];
  /** Characters that are digits, such as 三. */
  digits: Map<string, number>;
}

export function createVocabulary({ currency, coin, numbers, joiners, fillers }: AmountWords): Vocabulary {
  const isDigit = (worth: number): boolean => Number.isInteger(worth) && worth < 10;
  // Of two meanings of a word, the one set later stands.
  const meanings = new Map<string, Token>();
  for (const word of coin) meanings.set(foldForSearch(word), { kind: 'coin' });
  for (const [word, worth] of numbers.filter(([, worth]) => !isDigit(worth)))
    meanings.set(foldForSearch(word), { kind: 'scale', power: Math.round(Math.log10(worth)), word });
  for (const word of new Set(currency.map(foldForSearch)))
    meanings.set(word, { kind: 'currency', isAlsoScale: meanings.get(word)?.kind === 'scale' });
  for (const word of joiners) meanings.set(foldForSearch(word), { kind: 'joiner' });
  for (const word of fillers) meanings.set(foldForSearch(word), { kind: 'filler' });
  meanings.delete('');
  return {
    words: [...meanings].sort(([a], [b]) => b.length - a.length),
    digits: new Map(numbers.filter(([, worth]) => isDigit(worth))),
  };
}

const FIGURE = /([.,٫]?\d(?:[\d.,٫٬ '’‘ʼ،。]*\d)?[.,]?)/;
/** Letters of the scripts that put a space between words. */
const TWO_LETTERS = /^[a-z\u0430-\u044f\u0621-\u064a\u0900-\u097f]{2}$/;

/** Null unless it is all known words. */
function readWords(text: string, { words }: Vocabulary): Token[] | null {
  const tokens: Token[] = [];
  let rest = foldForSearch(text);
  const startsRest = ([word]: [string, Token]): boolean =>
    rest.startsWith(word) && !TWO_LETTERS.test(rest.slice(word.length - 1, word.length + 1));
  while (rest !== '') {
    const [word, token] = words.find(startsRest) ?? [];
    if (!word || !token) return null;
    tokens.push(token);
    // Any name may be closed by a dot, as an abbreviation is.
    rest = rest.slice(word.length).replace(token.kind === 'scale' ? /^ +/ : /^\.? */, '');
  }
  return tokens;
}

/** Cuts an amount into its figures and words. Null when it holds anything else. */
export function tokensOf(text: string, vocabulary: Vocabulary): Token[] | null {
  const withDigits = [...text].map((character) => vocabulary.digits.get(character) ?? character).join('');
  // Words and figures take turns. Only words are folded, which would turn 5² into 52.
  const pieces = withDigits.split(FIGURE);
  const tokens: Token[] = [];
  for (let index = 0; index < pieces.length; index += 2) {
    const [before = '', figure = ''] = pieces.slice(index);
    // In Rs.500 the dot belongs to the sign, and in $.50 to the figure.
    const dotted = foldForSearch(`${before}.`);
    const ownsDot = figure.startsWith('.') && vocabulary.words.some(([word]) => dotted.endsWith(word));
    const words = readWords(ownsDot ? dotted : before, vocabulary);
    if (!words) return null;
    tokens.push(...words);
    if (figure) tokens.push({ kind: 'figure', text: ownsDot ? figure.slice(1) : figure });
  }
  return tokens;
}
