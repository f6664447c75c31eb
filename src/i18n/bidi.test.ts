import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isolate, keepRunsInOrder, readsRightToLeft, withoutMarks } from './bidi';

it.each([
  ['iPhone قسط 3 من 12', true, true],
  ['STC باقة 5G', true, false],
  ['Pay محمد in cash', true, false],
  ['إيجار Tower Bridge flat', true, true],
  ['Netflix 4K', false, false],
  ['١٢٣', false, false],
  ['\u2067إيجار\u2069 due today', false, false],
])('takes %j as right to left: in Arabic %s, in English %s', (text, inArabic, inEnglish) =>
  expect([readsRightToLeft(text, true), readsRightToLeft(text, false)]).toEqual([inArabic, inEnglish]),
);

it('names the direction in the marks, which notifications and shared text take with them', () => {
  expect(isolate('STC باقة 5G', true)).toBe('\u2067STC باقة 5G\u2069');
  expect(isolate('STC باقة 5G', false)).toBe('\u2068STC باقة\u200e 5G\u2069');
  expect(isolate('Rent', false)).toBe('Rent');
});

it.each([
  ['جوال 010 1234 5678', 'جوال |010 1234 5678'],
  ['اشتراك OSN+', 'اشتراك OSN+|'],
  ['جوال +20 (10) 1234-5678، البيت', 'جوال |+20 (10) 1234-5678، البيت'],
  ['٠١٠ ١٢٣٤', '٠١٠| |١٢٣٤'],
  ['قسط 3 من 12 (باقة 5G) 1,200.50', 'قسط 3 من 12 (باقة 5G) 1,200.50'],
  ['حساب SA03 8000 0000', 'حساب SA03 8000 0000'],
  ['Phone 010 1234 5678', 'Phone 010 1234 5678'],
])('marks %j only where it would be drawn out of order', (text, marked) =>
  expect(keepRunsInOrder(text).replaceAll('\u200e', '|')).toBe(marked),
);

it('adds nothing but marks', () => {
  const text = fc.string({ unit: fc.constantFrom(...'جوA1٢ +-()%،\n') });
  fc.assert(fc.property(text, (typed) => withoutMarks(keepRunsInOrder(typed)) === typed));
});
