import { CATEGORIES } from '@/domain/bills/categories';
import { createCategorySuggester } from '@/domain/bills/categorySuggestion';
import { memoize } from '@/domain/shared/memoize';
import { toPlainDigits } from '@/domain/text/digits';
import { CATALOGUES } from './catalogues';
import type { Locale } from './locale';

// English too, since brands are listed there once, and bills are often named in it.
const suggesterFor = memoize(({ t }: Locale) =>
  createCategorySuggester((key) => {
    const { category, categoryWords } = CATALOGUES.en();
    const names = key === 'other' ? [] : [t(`category.${key}`), category[key]];
    const lists = [...names, t(`categoryWords.${key}`), categoryWords[key]];
    return toPlainDigits(lists.join()).split(',');
  }),
);

/** The id of the category that a bill's name speaks of, or null. */
export const suggestCategory = (locale: Locale, name: string): number | null => suggesterFor(locale)(name);

/** By category id, its name in each language. It evaluates every catalogue, so it is not for start-up. */
export function categoryNamesInEveryLanguage(): Map<number, string[]> {
  const catalogues = Object.values(CATALOGUES).map((load) => load());
  return new Map(CATEGORIES.map(({ id, key }) => [id, catalogues.map(({ category }) => category[key])]));
}
