import { foldForSearch } from '../text/text';
import { CATEGORIES, type Category } from './categories';

type Key = Category['key'];

/** "Car insurance" is insurance, and "Gym membership" is the gym. */
const WEIGHTS: Partial<Record<Key, number>> = {
  taxes: 1,
  insurance: 1,
  loan: 1,
  creditCard: 1,
  subscription: -1,
};

/** From this length a word also counts inside another, as "miete" does in "Kaltmiete". */
const MIN_STEM_LENGTH = 5;
const WRITTEN_WITHOUT_SPACES = /[\u3040-\u30ff\u4e00-\u9fff]/;
const BETWEEN_WORDS = /[\s!-@[-`،、。・]+/;

/** With a space on both sides of each word, and without the Arabic article. */
const spaced = (text: string): string =>
  ` ${foldForSearch(text).split(BETWEEN_WORDS).join(' ').trim()} `.replace(/ ال(?=\S\S)/g, ' ');

/** Makes a function from a bill's name to the id of the category that it speaks of, or null. */
export function createCategorySuggester(wordsOf: (key: Key) => string[]): (name: string) => number | null {
  const clues = CATEGORIES.flatMap(({ id, key }) =>
    wordsOf(key).map((word) => {
      const whole = spaced(word);
      const isStem = whole.length - 2 >= MIN_STEM_LENGTH || WRITTEN_WITHOUT_SPACES.test(word);
      return { id, weight: WEIGHTS[key] ?? 0, length: whole.length, text: isStem ? whole.trim() : whole };
    }),
  ).sort((a, b) => b.weight - a.weight || b.length - a.length);

  return (name) => {
    const words = spaced(name);
    return clues.find(({ text }) => words.includes(text))?.id ?? null;
  };
}
