const FIRST_STRONG_ISOLATE = '\u2068';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_MARK = '\u200f';
const RTL_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const STARTS_RTL = /^[\u200f\u0621-\u064a]/;

/** Keeps a value in its own order inside a sentence. Marks are added only where directions can mix. */
export const isolate = (text: string, isRtl: boolean): string =>
  isRtl || RTL_LETTER.test(text) ? `${FIRST_STRONG_ISOLATE}${text}${POP_ISOLATE}` : text;

/** Without this, "US$" at the end of an Arabic amount shows as "$US". */
export const isolateLatinSign = (amount: string): string =>
  amount.replace(/[A-Z]+[$£¥€]/, `${LEFT_TO_RIGHT_ISOLATE}$&${POP_ISOLATE}`);

/** Android, and other apps that show our text, take a line's direction from its first letter. */
export const asLine = (text: string, isRtl: boolean): string =>
  isRtl && !STARTS_RTL.test(text) ? RIGHT_TO_LEFT_MARK + text : text;
