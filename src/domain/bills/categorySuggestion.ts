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

/** A word that ends in "?" is only a hint: "School installment" is education, and "Apartment gas" is utilities. */
const HINT_WEIGHT = -3;

/** From this length a word also counts inside another, as "miete" does in "Kaltmiete". */
const MIN_STEM_LENGTH = 5;
const WRITTEN_WITHOUT_SPACES = /[\u3040-\u30ff\u4e00-\u9fff]+/g;
const BETWEEN_WORDS = /[\s!-@[-`،、。・「」【】]+/;

/** With a space on both sides of each word, also in "NHK受信料". Arabic loses its article, and ة is often typed ه. */
function spaced(text: string): string {
  const words = foldForSearch(text).replace(WRITTEN_WITHOUT_SPACES, ' $& ').split(BETWEEN_WORDS);
  return ` ${words.join(' ').trim()} `.replace(/ ال(?=\S\S)/g, ' ').replaceAll('ة', 'ه');
}

/** What to look for in a spaced name. */
function patternOf(word: string): string {
  const whole = spaced(word);
  const isStem = whole.length - 2 >= MIN_STEM_LENGTH || word.search(WRITTEN_WITHOUT_SPACES) >= 0;
  return isStem ? whole.trim() : whole;
}

/**
 * Makes a function from a bill's name to the id of the category that it speaks of, or null.
 * The words of `other` are phrases that speak of none, such as "including tax".
 */
export function createCategorySuggester(wordsOf: (key: Key) => string[]): (name: string) => number | null {
  const asides = wordsOf('other').map(patternOf);
  const clues = CATEGORIES.filter(({ key }) => key !== 'other')
    .flatMap(({ id, key }) =>
      wordsOf(key).map((word) => {
        const weight = (WEIGHTS[key] ?? 0) + (word.endsWith('?') ? HINT_WEIGHT : 0);
        return { id, weight, pattern: patternOf(word) };
      }),
    )
    .sort((a, b) => b.weight - a.weight || b.pattern.trim().length - a.pattern.trim().length);

  return (name) => {
    const words = asides.reduce((rest, aside) => rest.replaceAll(aside, ' '), spaced(name));
    return clues.find(({ pattern }) => words.includes(pattern))?.id ?? null;
  };
}
