import { CATEGORIES } from '@/domain/categories';
import { createCategorySuggester } from '@/domain/categorySuggestion';
import { memoize } from '@/domain/memoize';
import { CATALOGUES } from './catalogues';
import type { Locale } from './locale';

const suggesterFor = memoize(({ t, language }: Locale) =>
  createCategorySuggester((key) =>
    key === 'other'
      ? []
      : // English too, since brands are listed there once, and bills are often named in it.
        [language, 'en'].flatMap((lng) => {
          const plain = { lng, postProcess: [] };
          return [t(`category.${key}`, plain), ...t(`categoryWords.${key}`, plain).split(',')];
        }),
  ),
);

/** The id of the category that a bill's name speaks of, or null. */
export const suggestCategory = (locale: Locale, name: string): number | null => suggesterFor(locale)(name);

/** By category id, its name in each language. It evaluates every catalogue, so it is not for start-up. */
export function categoryNamesInEveryLanguage(): Map<number, string[]> {
  const catalogues = Object.values(CATALOGUES).map((load) => load());
  return new Map(CATEGORIES.map(({ id, key }) => [id, catalogues.map(({ category }) => category[key])]));
}
