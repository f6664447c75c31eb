const DIGIT = /\p{Nd}/u;

/** Unicode lays out every script's digits in runs of ten that start at zero. */
function valueOfDigit(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (code - zero) % 10;
}

/** Rewrites full-width forms and any script's digits as ASCII, and drops invisible direction marks. */
export const toPlainDigits = (text: string): string =>
  text
    .replace(/[\uff01-\uffe6\u00a0\u2000-\u200a\u202f\u3000]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/(?![0-9])\p{Nd}/gu, (digit) => String(valueOfDigit(digit)));

export function parseWholeNumber(text: string): number | null {
  const digits = toPlainDigits(text).trim();
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}
