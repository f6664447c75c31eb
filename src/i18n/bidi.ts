const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';
const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_MARK = '\u200f';

// Without the Arabic digits and their marks, which have no direction of their own.
const RTL_LETTERS = '\u0590-\u05ff\u0620-\u065f\u066e-\u06ef\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc';
const LTR_LETTERS = 'A-Za-z\u00c0-\u058f\u0900-\u1fff\u3040-\ud7af';
const RTL_LETTER = new RegExp(`[${RTL_LETTERS}]`);
const FIRST_LETTER = new RegExp(`[${RTL_LETTERS}${LTR_LETTERS}]`);
const RTL_BEFORE_LTR_WORD = new RegExp(`[${RTL_LETTERS}](?= \\d+[${LTR_LETTERS}])`, 'g');
const STARTS_RTL = /^[\u200f\u0621-\u064a]/;
const INNERMOST_ISOLATE = /[\u2066-\u2068][^\u2066-\u2069]*\u2069/g;

const ARABIC_DIGITS = '\u0660-\u0669\u066b\u066c';
const DIGITS = `0-9\u06f0-\u06f9${ARABIC_DIGITS}`;
const ARABIC_DIGIT = new RegExp(`[${ARABIC_DIGITS}]`);
const LTR_LETTER = new RegExp(`[${LTR_LETTERS}]`);
const LETTER_OR_DIGIT = new RegExp(`[${LTR_LETTERS}${DIGITS}]`);
const SIGN = '[+#*@%$€£¥₹°®™]';
const WORD = `(?:[${LTR_LETTERS}${DIGITS}]|\\([^${RTL_LETTERS}()\n]+\\))`;
const GAP = `[^${RTL_LETTERS}${LTR_LETTERS}${DIGITS}()[\\]{}«»،؛؟\n]`;
/** Latin words and numbers with what joins them, and the signs at their ends: "+20 (10) 1234-5678", "OSN+". */
const RUN = new RegExp(`${SIGN}*${WORD}(?:${GAP}*${WORD})*${SIGN}*`, 'g');
const GAPS = new RegExp(`[^${LTR_LETTERS}${DIGITS}]+`, 'g');
/** These come out right by themselves: "1,200.50", "9:30", "5G". */
const ONE_WORD = new RegExp(`^(?:[${DIGITS}]+[.,:/])*[${LTR_LETTERS}${DIGITS}]+$`);
/** Amounts from Intl, and sentences that have been through `isolate`, bring their own marks. */
const ALREADY_MARKED = /[\u061c\u200f\u2066-\u2068]/;

function markRun(run: string): string {
  if (ONE_WORD.test(run)) return run;
  // Arabic digits turn every gap beside them right to left, wherever the run starts.
  if (ARABIC_DIGIT.test(run)) return run.replace(GAPS, `${LEFT_TO_RIGHT_MARK}$&${LEFT_TO_RIGHT_MARK}`);
  const start = LTR_LETTER.test(run.charAt(0)) ? '' : LEFT_TO_RIGHT_MARK;
  const end = LETTER_OR_DIGIT.test(run.slice(-1)) ? '' : LEFT_TO_RIGHT_MARK;
  return start + run + end;
}

/**
 * Beside Arabic, "010 1234 5678" is drawn as "5678 1234 010", and "OSN+" as "+OSN". This adds the invisible
 * marks that keep each such run in the order in which it was typed.
 */
export const keepRunsInOrder = (text: string): string =>
  (RTL_LETTER.test(text) || ARABIC_DIGIT.test(text)) && !ALREADY_MARKED.test(text)
    ? text.replace(RUN, markRun)
    : text;

/** Takes out what `keepRunsInOrder` and `asLine` put in. */
export const withoutMarks = (text: string): string => text.replace(/[\u200e\u200f]/g, '');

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
  const marked = keepRunsInOrder(text);
  if (!isRtl && !RTL_LETTER.test(text)) return marked;
  if (readsRightToLeft(text, isRtl)) return RIGHT_TO_LEFT_ISOLATE + marked + POP_ISOLATE;
  // Without the mark, the 5 of "5G" would stay with an Arabic word before it.
  return FIRST_STRONG_ISOLATE + marked.replace(RTL_BEFORE_LTR_WORD, `$&${LEFT_TO_RIGHT_MARK}`) + POP_ISOLATE;
}

/** Without this, "US$" at the end of an Arabic amount shows as "$US". */
export const isolateLatinSign = (amount: string): string =>
  amount.replace(/[A-Z]+[$£¥€]/, `${LEFT_TO_RIGHT_ISOLATE}$&${POP_ISOLATE}`);

/** Android, and other apps that show our text, take a line's direction from its first letter. */
export const asLine = (text: string, isRtl: boolean): string =>
  isRtl && !STARTS_RTL.test(text) ? RIGHT_TO_LEFT_MARK + text : text;
