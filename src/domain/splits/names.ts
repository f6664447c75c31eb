import { memoize } from '../shared/memoize';
import { toPlainDigits } from '../text/digits';
import { foldForSearch } from '../text/text';

// What 1.0.0 stored for an unnamed person, in its ten languages. The catalogues may change; this list may not.
const UNNAMED = /^(?:Person|Persona|Personne|Pessoa|Участник|الشخص|व्यक्ति|メンバー|成员) ?(?:[1-9]|1\d|20)$/;

/** For files from before 1.2, which do not say whether "Person 3" was typed. */
export const isMadeUpName = (name: string): boolean => UNNAMED.test(toPlainDigits(name));

/** Names that differ only in case or spacing are one person's. Accents count: René is not Rene. */
export const nameKey = memoize((name: string): string =>
  name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' '),
);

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

export const isInGroupOf = (split: { group: string }, { group }: { group: string }): boolean =>
  nameKey(group) === nameKey(split.group);

/** The splits with this one's title and group, such as each month's rent. */
export const namedLike = <Named extends { title: string; group: string }>(
  split: Named,
  all: readonly Named[],
): Named[] =>
  all.filter((other) => nameKey(other.title) === nameKey(split.title) && isInGroupOf(split, other));

/** What the form offers from a saved split. Lists of them are newest first. */
export interface RecentSplit {
  people: { name: string }[];
  group: string;
  paidBy: number | null;
  payTo: string;
}

export const namesIn = (splits: readonly Pick<RecentSplit, 'people'>[]): string[] =>
  distinctNames(splits.flatMap(({ people }) => people.map(({ name }) => name)));

/** Everyone who has been in one of the group's splits, in the order in which they joined. */
export const membersOf = (splits: readonly RecentSplit[], group: string): string[] =>
  namesIn(splits.filter((split) => isInGroupOf(split, { group })).reverse());

/** The payment details that someone last gave as a payer. */
export function payToOf(splits: readonly RecentSplit[], name: string): string {
  const isTheirs = ({ people, paidBy, payTo }: RecentSplit): boolean =>
    payTo !== '' && nameKey(people[paidBy ?? -1]?.name ?? '') === nameKey(name);
  return (name && splits.find(isTheirs)?.payTo) ?? '';
}
