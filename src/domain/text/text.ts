/** Counts an emoji outside the basic plane as one character, as SQLite does. */
export const lengthOf = (text: string): number => [...text].length;

/** Text as it is stored, typed or imported. SQLite would end it at a NUL, which can come with a paste. */
export const cleanText = (text: string): string => text.replace(/\r\n?/g, '\n').replaceAll('\0', '').trim();

// Spaces, controls, joiners, direction marks, variation selectors, and the fillers that draw nothing.
const NOTHING_TO_SEE =
  /^(?:[\s\0-\x1f\x7f-\x9f\u00ad\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0]|[\u034f\ufe00-\ufe0f])*$/;

export const isBlank = (text: string): boolean => NOTHING_TO_SEE.test(text);

const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** The form in which text is searched: no case, no accents, no Arabic vowel marks. */
export const foldForSearch = (text: string): string =>
  text
    // On Android `normalize` is a call into Java, which plain Latin text can do without.
    .replace(/[^\0-\x7f].*/s, (rest) => rest.normalize('NFKD'))
    .toLowerCase()
    .replace(/[\u0300-\u036f\u064b-\u065f\u0640\u093c]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[’‘]/g, "'")
    .trim();

export const matchesSearch = (text: string, search: string): boolean =>
  foldForSearch(text).includes(foldForSearch(search));

/** Orders ids and days by code unit, the same on every phone and in every language. */
export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
