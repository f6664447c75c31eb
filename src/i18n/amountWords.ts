import { createVocabulary } from '@/domain/money/amountTokens';
import { isCurrency } from '@/domain/money/currency';
import { namesOf, signsOf } from '@/domain/money/currencyNames';
import { memoize } from '@/domain/shared/memoize';
import { toPlainDigits } from '@/domain/text/digits';
import { CATALOGUES } from './catalogues';
import type { Locale } from './locale';

/** A catalogue lists entries as "USD buck bucks; GBP quid", or "1000 k thousand; & and". */
const entriesOf = memoize((list: string) =>
  toPlainDigits(list)
    .split('; ')
    .map((entry) => entry.split(' ')),
);

/** The words of a catalogue's `numberWords`, each with what it is worth. */
export const numbersIn = (list: string): (readonly [word: string, worth: number])[] =>
  entriesOf(list).flatMap(([label, ...words]) =>
    Number.isNaN(Number(label)) ? [] : words.map((word) => [word, Number(label)] as const),
  );

/** The words of every entry that names the currency. One entry may name several: "USD EUR cent cents". */
const listedFor = (currency: string, ...lists: string[]): string[] =>
  lists
    .flatMap(entriesOf)
    .filter((words) => words.includes(currency))
    .flatMap((words) => words.filter((word) => !isCurrency(word)));

/** A currency's code and signs, its name in each plural form, and what people call it in the language or in English. */
export const currencySpellings = ({ t, format }: Locale, currency: string): string[] => [
  ...signsOf(format.locale, currency),
  ...namesOf(format.locale, currency),
  ...listedFor(currency, t('currencyWords'), CATALOGUES.en().currencyWords),
];

/** Words for numbers are the language's alone, as "mil" is a thousand in Spanish and a million in English. */
export const vocabularyOf = memoize((locale: Locale) =>
  memoize((currency: string) => {
    const { t, format } = locale;
    const names = [...namesOf(format.locale, currency), ...namesOf('en', currency)];
    const entries = entriesOf(t('numberWords'));
    const wordsFor = (label: string): string[] => entries.find(([first]) => first === label)?.slice(1) ?? [];
    return createVocabulary({
      currency: [
        ...currencySpellings(locale, currency).flatMap((word) => [word, word.replace(/\.$/, '')]),
        // One word of a name is enough: рублей for российских рублей.
        ...names.flatMap((name) => [name, ...name.split(/[ -]/)]),
      ],
      coin: listedFor(currency, t('coinWords'), CATALOGUES.en().coinWords),
      numbers: numbersIn(t('numberWords')),
      joiners: wordsFor('&'),
      fillers: wordsFor('_'),
    });
  }),
);
