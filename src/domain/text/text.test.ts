import { expect, it } from 'vitest';
import { cleanText, isBlank } from './text';

it.each([
  '',
  ' \n\t',
  '\0',
  '\u200b',
  '\u200f \u2060',
  '\u2067\u2069',
  '\u00ad',
  '\u3164',
  '\ufe0f',
  '\u3000',
])('takes %j as blank', (text) => expect(isBlank(text)).toBe(true));

it.each(['0', '-', '\u200bA', '🏠', 'ँ'])('takes %j as text', (text) => expect(isBlank(text)).toBe(false));

it('cleans line ends, NULs and outer spaces, and keeps the joiners that scripts and emoji need', () => {
  expect(cleanText(' a\r\nb\rc\0 👨\u200d👩\u200d👧 ')).toBe('a\nb\nc 👨\u200d👩\u200d👧');
});
