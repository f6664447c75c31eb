const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';
const LEFT_TO_RIGHT_MARK = '\u200e';
export const RIGHT_TO_LEFT_MARK = '\u200f';

// Without the Arabic digits and their marks, which have no direction of their own.
const RTL_LETTERS = '\u0590-\u05ff\u0620-\u065f\u066e-\u06ef\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc';
const LTR_LETTERS = 'A-Za-z\u00c0-\u058f\u0900-\u1fff\u3040-\ud7af';
const RTL_LETTER = new RegExp(`[${RTL_LETTERS}]`);
const FIRST_LETTER = new RegExp(`[${RTL_LETTERS}${LTR_LETTERS}]`);
const RTL_BEFORE_LTR_WORD = new RegExp(`[${RTL_LETTERS}](?= \\d+[${LTR_LETTERS}])`, 'g');
const STARTS_RTL = /^[\u200f\u0621-\u064a]/;
const INNERMOST_ISOLATE = /[\u2066-\u2068][^\u2066-\u2069]*\u2069/g;

/** What is already isolated has no say in the direction of the text around it. */
function withoutIsolates(text: string): string {
  const outer = text.replace(INNERMOST_ISOLATE, '');
  return outer === text ? text : withoutIsolates(outer);
}

/**
 * The first letter does not tell: Arabic names often start with a Latin brand. In an Arabic app any Arabic
 * makes text right to left. Elsewhere it has to come first, or make up most of the words.
 */
export function readsRightToLeft(text: string, isRtl: boolean): boolean {
  if (!RTL_LETTER.test(text)) return false;
  const own = withoutIsolates(text);
  if (isRtl) return RTL_LETTER.test(own);
  const words = own.split(/\s/).flatMap((word) => FIRST_LETTER.exec(word) ?? []);
  const rtlWords = words.filter((letter) => RTL_LETTER.test(letter));
  return RTL_LETTER.test(words[0] ?? '') || rtlWords.length * 2 > words.length;
}

/** Keeps a value in its own order inside a sentence. Marks are added only where directions can mix. */
export function isolate(text: string, isRtl: boolean): string {
  if (!isRtl && !RTL_LETTER.test(text)) return text;
  if (readsRightToLeft(text, isRtl)) return RIGHT_TO_LEFT_ISOLATE + text + POP_ISOLATE;
  // Without the mark, the 5 of "5G" would stay with an Arabic word before it.
  return FIRST_STRONG_ISOLATE + text.replace(RTL_BEFORE_LTR_WORD, `$&${LEFT_TO_RIGHT_MARK}`) + POP_ISOLATE;
}

/** Without this, "US$" at the end of an Arabic amount shows as "$US". */
export const isolateLatinSign = (amount: string): string =>
  amount.replace(/[A-Z]+[$£¥€]/, `${LEFT_TO_RIGHT_ISOLATE}$&${POP_ISOLATE}`);

/** Android, and other apps that show our text, take a line's direction from its first letter. */
export const asLine = (text: string, isRtl: boolean): string =>
  isRtl && !STARTS_RTL.test(text) ? RIGHT_TO_LEFT_MARK + text : text;
