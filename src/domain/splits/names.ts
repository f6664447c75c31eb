import { toPlainDigits } from '../text/digits';
import { foldForSearch } from '../text/text';

// What 1.0.0 stored for an unnamed person, in its ten languages. The catalogues may change; this list may not.
const UNNAMED = /^(?:Person|Persona|Personne|Pessoa|Участник|الشخص|व्यक्ति|メンバー|成员) ?(?:[1-9]|1\d|20)$/;

/** "Person 3" is not a name, whether it was typed, stored or imported. */
export const ownName = (name: string): string => (UNNAMED.test(toPlainDigits(name)) ? '' : name);

/** Names that differ only in case or spacing are one person's. Accents count: René is not Rene. */
export const nameKey = (name: string): string => name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');

/** Each person once, as first spelled, and without the unnamed. */
export function distinctNames(names: readonly string[]): string[] {
  const seen = new Set(['']);
  return names.filter((name) => !seen.has(nameKey(name)) && seen.add(nameKey(name)));
}

/** The known names that are not in use and that start with what was typed. */
export function namesToOffer(known: readonly string[], inUse: readonly string[], typed = ''): string[] {
  const taken = new Set(inUse.map(nameKey));
  const start = foldForSearch(typed);
  return known.filter((name) => !taken.has(nameKey(name)) && foldForSearch(name).startsWith(start));
}
