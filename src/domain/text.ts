/** Counts an emoji outside the basic plane as one character, as SQLite does. */
export const lengthOf = (text: string): number => [...text].length;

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
    .normalize('NFKD')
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
