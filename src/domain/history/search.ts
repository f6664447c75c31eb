import type { Money } from '../money/money';
import { foldForSearch } from '../text/text';

/** Matches a payment that has the text in its bill's name or its note, or that is one of the amounts. */
export interface SearchTerm {
  /** Folded for search. */
  text: string;
  /** What the text reads as, in each currency in which it is an amount. */
  amounts: Money[];
}

/** Each word is a condition in SQL, so a longer text is looked for whole. */
const MAX_WORDS = 12;

/** A payment must match every term. An amount is one term even with spaces in it. Undefined for a blank search. */
export function searchTermsOf(
  typed: string,
  readAmounts: (text: string) => Money[],
): SearchTerm[] | undefined {
  const termOf = (text: string): SearchTerm => ({ text: foldForSearch(text), amounts: readAmounts(text) });
  const whole = termOf(typed.trim());
  if (whole.text === '') return undefined;
  const words = typed.trim().split(/\s+/);
  return whole.amounts.length > 0 || words.length > MAX_WORDS ? [whole] : words.map(termOf);
}
